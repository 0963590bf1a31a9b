where-station:
  from: 2ea545
  labels: où | être | la | gare
  keywords: train, SNCF, chemin de fer, station, trouver, direction
  glosses: de/der = le
  en: Le mot interrogatif vient en tête et le verbe passe devant son sujet. «Station» désigne aussi la gare.
  tr: Le turc n'a pas d'article défini et se passe ici du verbe être. «Nerede» occupe la place qu'aurait la réponse.
  es: Pour situer, on emploie «está», et non "es". À l'écrit, la question s'ouvre par un point d'interrogation renversé.
  de: L'ordre est celui du français. «Bahnhof», la gare, est masculin et prend donc «der».
  fr: Le français dit «gare» pour le train et "station" pour le métro. L'anglais, l'espagnol et l'italien ont un seul mot pour les deux.
  it: '"Dove" perd sa dernière voyelle devant «è», et les deux se prononcent comme un seul mot.'
  pt: Pour situer un lieu fixe, on emploie souvent «fica», qui signifie aussi "reste".
  ja: On nomme d'abord le thème, puis on pose la question. Le japonais n'a pas d'articles.
lost-passport:
  from: 10871d
  labels: je | perdre | mon | passeport
  keywords: égarer, papiers, pièce d'identité, ambassade, consulat, perdre
  en: L'anglais précise le possesseur, même évident. «Lost», passé irrégulier de "lose", se passe ici d'auxiliaire.
  tr: 'Vous apparaissez deux fois, chaque fois dans une terminaison : «-um-» sur le nom signifie "mon", et «-m» sur le verbe, "je".'
  es: Le «-í» accentué dit à la fois "je" et le passé. Avec "se me perdió el pasaporte", vous semblez moins fautif.
  de: Le passé de l'oral a deux parties, comme le nôtre, mais «habe» vient en deuxième place et «verloren» attend tout à la fin.
  fr: «Ai perdu» couvre deux temps que l'anglais distingue, "lost" et "have lost". Le français précise «mon», là où l'italien se contente de l'article.
  it: Quand le possesseur est évident, l'italien emploie souvent le simple article «il» au lieu de "mon".
  pt: 'Le passé en un mot «perdi» sert aussi pour ce qui vient d''arriver. Le Portugal ajoute un article : "o meu passaporte".'
  ja: Ni "je" ni "mon" ne sont dits. Si vous ne nommez personne d'autre, la perte comme le passeport sont les vôtres.
want-ticket:
  from: a7e390
  labels: je | vouloir | acheter | un | billet
  keywords: ticket, guichet, titre de transport, tarif, train, réserver
  glosses: de/eine = une | pt/uma = une
  en: «To» ne fait que relier les deux verbes. Le même mot «ticket» sert pour le train, l'avion, le spectacle et même la contravention.
  tr: Le billet vient en premier et le vouloir en dernier. «Almak» signifie à la fois "prendre" et "acheter".
  es: «Boleto» est le mot habituel au Mexique. Pour un voyage, une bonne part de l'Amérique du Sud dit "pasaje", et l'Espagne "billete".
  de: «Möchte» renvoie «kaufen» à la fin. Une «Fahrkarte» vaut pour le train ou le bus, pas pour l'avion ni le musée.
  fr: Le français sépare le «billet» de train du ticket de métro, quand l'anglais et l'italien n'ont qu'un mot. «Acheter» suit «voudrais» sans mot de liaison.
  it: Au guichet, «vorrei» est plus aimable que "voglio", je veux. Le second verbe suit sans mot de liaison.
  pt: Au Brésil, une «passagem» sert à voyager et un "ingresso" à voir un spectacle. Le Portugal dit "bilhete" pour les deux.
  ja: Vouloir est une terminaison, «-たい», ajoutée au radical du verbe acheter. Laissé en suspens sur «んですが», le souhait devient une demande polie.
train-leaves:
  from: 9b7929
  labels: quand | le | train | partir
  keywords: départ, horaire, heure, gare, partir, TGV
  glosses: does = aux. | what = quel
  en: «Does» ne sert qu'à construire la question. Les horaires se disent au présent, même pour demain.
  tr: Trains, bus et avions "se lèvent" quand ils partent. Le même verbe signifie aussi se lever du lit.
  es: Après un mot interrogatif, le sujet suit d'ordinaire le verbe. Le tableau des départs affiche "salidas", tiré du même verbe.
  de: Le verbe "abfahren" se coupe en deux autour du train, et «ab» ferme la question.
  fr: Après «quand», verbe et sujet s'inversent ici, sans l'auxiliaire qu'exige l'anglais. L'oral permet aussi "le train part quand ?".
  it: Le verbe suit aussitôt «quando», et le train vient donc en dernier. Les départs sont signalés par "partenze".
  pt: «Trem» est le mot brésilien. Au Portugal, le train est "o comboio".
  ja: «いつ» reste au milieu, à la place qu'aurait la réponse. «電車» signifie littéralement "véhicule électrique".
seat-free:
  from: 1dfc88
  labels: être | cette | place | libre
  keywords: siège, occupé, pris, s'asseoir, disponible, fauteuil
  en: '«Free» signifie ici libre, et non gratuit. Beaucoup demandent l''inverse : "is this seat taken?", cette place est-elle prise ?'
  tr: Le turc demande si la place est vide. La particule interrogative «mu» règle sa voyelle sur le o de «boş».
  es: Être libre est un état passager, d'où «está». Gratuit se dit avec un autre mot, "gratis".
  de: «Platz» est un siège, de l'espace ou une place publique, comme en français. Dans le train, on abrège souvent en "ist hier noch frei?".
  fr: La question soignée nomme la place, puis la reprend par «elle» derrière le verbe. L'anglais et l'allemand déplacent simplement le verbe.
  it: Ce que vous voulez savoir vient d'abord, et la place ensuite. En la montrant du doigt, «è libero» suffit.
  pt: Les mots sont ceux de l'affirmation "cette place est libre". Seule l'intonation en fait une question.
  ja: Libre est ici un verbe. «空いています» dit que la place s'est libérée et qu'elle l'est encore.
missed-flight:
  from: c3863f
  labels: nous | rater | notre | vol
  keywords: avion, manquer, louper, aéroport, retard, correspondance
  en: L'anglais emploie le même verbe, "miss", pour rater un avion et pour dire que quelqu'un vous manque.
  tr: On laisse l'avion s'échapper. Le k final de "uçak" s'adoucit en ğ devant «-ımız-», "notre".
  es: L'espagnol perd un vol comme il perd ses clés. Puisque vous l'avez raté, inutile d'ajouter que c'était le vôtre.
  de: «Verpasst» vaut pour les vols, les trains et les occasions. Quand une personne vous manque, il faut un autre verbe, "vermissen".
  fr: En français, un vol est «raté», comme un examen. L'espagnol, l'italien et le portugais disent ici qu'on l'a "perdu".
  it: Un vol raté est «perso», "perdu". L'auxiliaire «abbiamo» indique qui l'a perdu.
  pt: «Perdemos» signifie à la fois "nous perdons" et "nous avons perdu". La situation tranche.
  ja: Deux verbes, "monter" et "être en retard", s'unissent pour dire rater un transport. L'avion prend «に», comme lorsqu'on y monte.
call-taxi:
  from: def49f
  labels: pouvoir | vous | appeler | me | un | taxi
  keywords: commander, chauffeur, course, VTC, hôtel, réception
  glosses: 'pt/mim = moi | tr/çağırabilir = appeler-pouvoir : appeler + pouvoir + présent'
  en: On semble demander si c'est possible, mais chacun y entend une requête. Les Américains disent aussi "cab".
  tr: «Çağır-», c'est appeler quelqu'un pour qu'il vienne. Appeler pour parler au téléphone se dit "aramak".
  es: «Puede» est la forme de "usted", le vous de politesse. On peut aussi "pedir un taxi", en demander un.
  de: «Können» ouvre la question et «rufen» la ferme. «Rufen» fait venir, tandis que "anrufen" signifie téléphoner.
  fr: «M'» se place devant «appeler», là où l'espagnol et l'italien le mettent ici en tête. Un seul verbe sert à faire venir et à téléphoner.
  it: «Può» est une troisième personne qui sert à vouvoyer. À un ami, on dit "puoi".
  pt: «Chamar», c'est faire venir. Téléphoner à quelqu'un pour lui parler se dit "ligar".
  ja: C'est celui qui parle qui "peut". «もらえますか» demande si je peux recevoir de vous le service d'appeler.
to-airport:
  from: ba0af5
  labels: à | le | aéroport | s'il vous plaît
  keywords: taxi, chauffeur, terminal, vol, avion, navette
  en: Avec un chauffeur de taxi, pas besoin de verbe. «To» indique la destination, alors que "at" dirait où l'on est.
  tr: La direction est la terminaison «-na». Le nom réunit «hava-», air, et «-liman-», port.
  es: «Al» est la contraction de "a" et "el", obligatoire même devant une voyelle.
  de: '«Zum» est la contraction de "zu dem". Pour une ville, il faut une autre préposition : "nach Berlin".'
  fr: Devant une voyelle, l'article s'élide en «l'» et ne se contracte plus avec «à». L'espagnol et l'italien contractent quand même.
  it: «All'» fond "a" avec l'article, en doublant le l. Vous entendrez aussi "in aeroporto".
  pt: Dans le parler courant du Brésil, «para o» se réduit à "pro".
  ja: «まで» suit le lieu et marque la fin du trajet. N'importe quelle destination peut le précéder.
suitcase-not-arrived:
  from: 2dad7d
  labels: ma | valise | pas | arriver
  keywords: bagage, perdu, égaré, sac, aéroport, réclamation
  glosses: my = ma | the = la | arrived = arrivée
  en: "Le passé se porte sur «didn't» : «arrive» garde donc sa forme de base."
  tr: La négation «-me-» se loge dans le verbe, entre "venir" et la terminaison du passé «-di».
  es: L'Amérique latine préfère le passé simple «llegó». L'Espagne dirait "no ha llegado", et l'Argentine appelle la valise "valija".
  de: Les verbes de déplacement forment d'ordinaire leur passé composé avec «ist», être, comme notre "est arrivée". Mais le participe ne s'accorde pas.
  fr: La négation encadre l'auxiliaire «est». «Arrivée» s'accorde avec «valise», comme en italien, mais en français l'accord ne s'entend pas.
  it: L'italien dit "la ma valise". «La», «mia» et «arrivata» prennent tous le a du féminin.
  pt: «Minha» est au féminin parce que «mala» l'est, qu'un homme ou une femme parle.
  ja: "Comme elle peut encore arriver, le japonais décrit l'état présent : elle n'est pas arrivée pour l'instant. Ce verbe s'emploie pour les choses expédiées."
here-on-vacation:
  from: 0a9b87
  labels: je | être | ici | en | vacances
  keywords: touriste, tourisme, congés, douane, frontière, motif du séjour
  glosses: ja/来ました = suis-venu
  en: «On» donne le motif du voyage, comme dans "on business", pour affaires. «Vacation» est au singulier ; les Britanniques disent "on holiday".
  tr: «İçin», "pour", suit son nom. La terminaison «-yım» change "ici" en "je suis ici", sans verbe.
  es: «Vacaciones» est au pluriel, comme chez nous, mais on est "de" vacances, et non "en" vacances.
  de: «Urlaub» désigne les congés ou un voyage de vacances. Les vacances scolaires sont les "Ferien".
  fr: «Vacances» est au pluriel même pour un seul séjour, comme en espagnol et en portugais. L'anglais, l'allemand et l'italien emploient le singulier.
  it: «In vacanza» est au singulier, sans article. Pour les congés payés, les Italiens disent "in ferie".
  pt: «Férias» est au pluriel même pour un seul séjour. Un jour férié est un "feriado".
  ja: Le japonais dit que vous êtes venu, ce qui implique déjà "ici". Au contrôle des passeports, la réponse type est "kankō desu", tourisme.
stay-two-weeks:
  from: 560af2
  labels: je | rester | deux | semaines
  keywords: quinze jours, quinzaine, durée, séjour, combien de temps, séjourner
  en: Un projet déjà arrêté prend «-ing», alors que "I'll stay" semble décidé sur le moment. Devant «two weeks», "for" est facultatif.
  tr: Le futur est le suffixe «-acağ-». «Hafta» reste au singulier, car le nombre suffit.
  es: Rester quelque part est pronominal. Sans «me», le verbe peut signifier qu'il reste quelque chose, ou qu'on se donne rendez-vous.
  de: Le présent suffit pour un projet arrêté. L'allemand n'a pas besoin ici du futur.
  fr: «Vais» fait un futur avec le verbe aller, comme en portugais. Et nos "quinze jours" sont pour un Allemand "vierzehn Tage", quatorze.
  it: La terminaison accentuée «-ò», sur le radical du futur «rester-», dit "je resterai" en un mot.
  pt: 'Le nombre deux s''accorde en genre : «duas» avec le féminin «semanas», mais "dois dias".'
  ja: "Le japonais n'a pas de futur : «-します» vaut aussi pour les projets. Une durée ne prend pas de particule."
need-visa:
  from: b4341d
  labels: je | avoir besoin | un | visa
  keywords: entrée, autorisation, frontière, ambassade, formalités, falloir
  glosses: do = aux. | is-needed = sert
  en: Seul «do», en tête, distingue cette question de l'affirmation. «Need» prend son complément sans "de".
  tr: Le turc demande si votre besoin existe. La chose nécessaire prend la terminaison «-ye», "à".
  es: L'article disparaît quand on demande s'il en faut un ou non. L'Espagne dit "visado".
  de: Le verbe passe en tête pour interroger. «Visum» garde son singulier latin, et "Visa" est le pluriel.
  fr: Dans «ai-je besoin d'un», il faut un verbe, un nom et une préposition. L'anglais, l'allemand et l'espagnol n'emploient qu'un verbe.
  it: 'Le visa est le sujet : littéralement, il vous "sert", c''est-à-dire qu''il vous est nécessaire. Pour deux visas, le verbe deviendrait "servono".'
  pt: «Preciso» prend «de» devant un nom, comme "avoir besoin". «Visto» est aussi le participe "vu".
  ja: On demande si un visa est nécessaire. Le japonais n'ayant pas de son v à lui, le mot devient «ビザ», "biza".
bus-downtown:
  from: 32d770
  labels: ce | bus | aller | à | le | centre-ville
  keywords: autobus, ligne, trajet, transports en commun, navette, aller en ville
  glosses: does = aux.
  en: «Downtown» s'emploie comme "home", sans préposition ni article. Les Britanniques disent "to the city centre".
  tr: «Gider» est au temps de ce qui arrive d'habitude, idéal pour une ligne de bus. Le «-e» de «merkeze» signifie "à".
  es: «Autobús» se comprend partout, mais le Mexique dit aussi "camión", l'Argentine "colectivo" et Cuba "guagua".
  de: Pour un bus, on dit «fährt», car "gehen" évoque d'abord la marche. «Ins» est la contraction de "in das".
  fr: «Au» cache "à" et "le". L'intonation suffit à poser la question, là où l'allemand déplace le verbe et où l'anglais ajoute un auxiliaire.
  it: «In centro» ne prend pas d'article, et sert aussi bien pour y aller que pour y être.
  pt: «Ônibus» est identique au singulier et au pluriel. Au Portugal, un bus est un "autocarro".
  ja: «中心街» signifie littéralement "rues du centre", et «に», "à", le suit. Les habitants nomment souvent plutôt la gare principale.
change-trains:
  from: f62bb1
  labels: je | devoir | changer | train
  keywords: correspondance, direct, changement, gare, falloir, trajet
  glosses: do = aux. | that = que | de/umsteigen = changer | en/trains = trains
  en: «Trains» est au pluriel, car il en faut deux pour changer. «Have to» est le "devoir" de tous les jours.
  tr: Le turc demande si "mon fait de changer" est nécessaire. «Aktarma» sert aussi pour les bus et les vols.
  es: Comme en français, on dit «cambiar de» avec un nom au singulier, sans article. «Tengo que» signifie je dois.
  de: «Umsteigen» signifie déjà changer de véhicule. Il va avec "einsteigen", monter, et "aussteigen", descendre.
  fr: «De» dit qu'on échange un train contre un autre, au lieu de le transformer. L'anglais obtient le même effet par un pluriel.
  it: '«Treno» suit au singulier, sans "de". Déménager se dit de même : "cambiare casa".'
  pt: «Preciso», "j'ai besoin", sert couramment à dire "je dois". Les Brésiliens appellent aussi la correspondance "baldeação".
  ja: L'action est un nom, «乗り換え», formé de "monter" et "changer". On le voit sur les panneaux de toutes les grandes gares.
rent-car:
  from: 104f17
  labels: nous | vouloir | louer | une | voiture
  keywords: location, véhicule, auto, agence, conduire, loueur
  glosses: de/möchten = aimerions | pt/queríamos = voulions | es/un = un | de/ein = un | pt/um = un
  en: Les Américains louent une voiture avec «rent», les Britanniques plutôt avec "hire".
  tr: Sans terminaison, «araba» désigne une voiture quelconque. Le suffixe «-la-» tire un verbe de «kira-», le loyer.
  es: La voiture est «auto» ou "carro" en Amérique latine, "coche" en Espagne. Le Mexique préfère "rentar" à «alquilar».
  de: «Mieten» ne se dit que du client. L'agence qui met en location emploie "vermieten".
  fr: «Louer» sert au client comme à l'agence, que l'allemand distingue par deux verbes.
  it: «Auto» est féminin malgré son o, d'où l'apostrophe de «un'». Pour un logement, le verbe est "affittare".
  pt: «Queríamos» est un imparfait, mais le souhait est bien présent. Ce recul dans le temps le rend poli.
  ja: La phrase reste en suspens sur «が», "mais", ce qui invite l'employé à vous aider. Un même verbe signifie emprunter et louer.
flight-canceled:
  from: 74b39b
  labels: le | vol | annuler
  keywords: annulation, avion, supprimé, aéroport, compagnie aérienne, grève
  glosses: was = fut
  en: 'Le passif avec «was» ne dit pas qui a annulé. L''orthographe britannique double le l : "cancelled".'
  tr: Le nom «iptal» a besoin d'un auxiliaire, que le «-il-» met au passif.
  es: L'oral préfère un "ils" anonyme au passif, comme notre "on". "El vuelo fue cancelado" fait annonce officielle.
  de: Le passif se construit avec «wurde», "devint". «Gestrichen» signifie rayé, comme d'une liste.
  fr: Ce passif au passé demande trois mots, «a été annulé». L'anglais, l'allemand et le portugais s'en tirent avec deux, et l'espagnol évite ici le passif.
  it: L'italien dit "est été" pour "a été". «Cancellato» signifie aussi effacé.
  pt: «Foi» veut dire ici "a été", mais la même forme signifie aussi "est allé".
  ja: Le vol "est devenu" une annulation, sans coupable. «欠航» ne se dit que des avions et des bateaux.
nothing-to-declare:
  from: 316be3
  labels: je | avoir | rien | à | déclarer
  keywords: douane, douanier, frontière, taxe, marchandises, aéroport
  glosses: that = que | it/ho = j'ai
  en: '«Nothing» porte toute la négation : rien ne correspond à notre "ne".'
  tr: Le turc n'a pas de verbe avoir courant. Il dit, avec «yok», qu'une chose à moi à déclarer n'existe pas.
  es: Après le verbe, «nada» exige «no» devant lui, tout comme "rien" appelle "ne".
  de: «Verzollen» vient de "Zoll", la douane, et ne se dit que des marchandises qui passent une frontière.
  fr: «Rien» fait la paire avec «n'», et les autres lignes romanes ont aussi deux mots négatifs. L'anglais et l'allemand n'emploient ici qu'un mot négatif.
  it: Devant un verbe, «da» indique ce qui est à faire, comme dans "niente da fare", rien à faire.
  pt: «Não» et «nada» vont par deux. À la douane, la file verte est signalée par «nada a declarar».
  ja: Le verbe se place juste avant «もの» pour former "choses à déclarer". Puis on dit qu'elles n'existent pas.
travel-alone:
  from: d9c5d9
  labels: je | voyager | seule
  keywords: solo, solitaire, non accompagné, voyager, voyageuse, séjour
  glosses: ja/で = à
  en: La forme en «-ing» parle de ce voyage-ci. "I travel alone" décrirait une habitude.
  tr: Le turc "fait voyage". «Yalnız» peut aussi signifier "solitaire" ou "seulement".
  es: «Sola» montre qu'une femme parle. Un homme dit "solo".
  de: «Reise» vaut pour ce voyage comme pour une habitude. «Allein» ne change jamais selon le genre.
  fr: Le féminin de «seule» se voit mais ne s'entend pas. En espagnol, en italien et en portugais, la voyelle finale fait entendre qu'une femme parle.
  it: «Da sola», c'est "toute seule", sans idée de solitude. Un homme dit "da solo".
  pt: «Sozinha» est "só", seul, avec un diminutif. Un homme dit "sozinho".
  ja: Seul se dit "à une personne". Changez le nombre, "futari de", et vous voyagez à deux.
take-our-photo:
  from: c3e15a
  labels: pouvoir | vous | prendre | notre | photo
  keywords: photographier, appareil, portrait, souvenir, selfie, cliché
  glosses: 'a = une | tr/çekebilir = prendre-pouvoir : prendre + pouvoir + présent | de/ein = un'
  en: «Our picture» est une photo qui nous montre, et non une photo qui nous appartient.
  tr: Le verbe pour photographier, «çek-», signifie aussi "tirer". Ceux qui posent figurent dans la terminaison «-ımız-», "notre".
  es: «Nos» passe devant les deux verbes. En Espagne, le verbe habituel est "hacer" ou "sacar".
  de: L'allemand fait une photo «von uns», "de nous", et «machen» attend la fin.
  fr: "En français, ce sont les gens que l'on prend, «en photo» : «nous» est l'objet de «prendre». Dans les autres lignes, l'objet est la photo."
  it: L'italien fait une photo, et «-ci», "pour nous", s'accroche au verbe. «Foto», abrégé de "fotografia", est féminin.
  pt: Après le nom, «nossa» signifie "de nous". «Tirar» est aussi le verbe pour enlever un manteau.
  ja: Tendre l'appareil suffit à dire "nous". Le verbe se prononce comme le verbe japonais pour "prendre", mais il a son propre kanji pour les photos.
window-seat:
  from: e17c82
  labels: je | préférer | la | fenêtre | place
  keywords: hublot, couloir, siège, avion, enregistrement, réservation
  glosses: of-the = de-la | es/el = le | de/den = le | it/il = le | it/al = au | pt/o = le
  en: Il suffit de placer «window» devant «seat» pour le qualifier. L'autre choix est "aisle seat", côté couloir.
  tr: On demande le "bord de vitre", et la place est sous-entendue. «Cam» désigne aussi le verre, la matière, et son c se prononce "dj".
  es: Un véhicule a une «ventanilla», une petite fenêtre. Celle d'une maison est une "ventana".
  de: L'allemand courant exprime la préférence en ajoutant «lieber», "plutôt", à un verbe ordinaire.
  fr: "«Côté fenêtre» suit le nom sans préposition. L'anglais et l'allemand font l'inverse : la fenêtre d'abord, la place ensuite."
  it: La fenêtre d'une maison est "finestra", au féminin. En train ou en avion, elle rapetisse en «finestrino», au masculin.
  pt: La place vient d'abord, et «da», "de la", précise laquelle. «Assento» se prononce comme "acento", l'accent.
  ja: Dire qu'une option est bonne, avec «がいい», est la façon normale de la choisir.
get-off-next:
  from: 8ec62d
  labels: descendre | à | le | prochain | arrêt
  keywords: bus, tram, station, sortir, descendre, itinéraire
  glosses: 'get = va | off = hors | tr/in = descends | it/Scendi = descends | pt/Desce = descends | ja/降りて = descends | es/la = la | de/der = la | it/alla = à-la : à + la'
  en: On dit «get off» pour descendre d'un bus, d'un train ou d'un avion, mais "get out of" pour une voiture.
  tr: Le radical nu «in», "descends", est l'impératif entre amis. La terminaison du lieu est ici «-ta», car elle suit un k.
  es: '"Bajar" signifie descendre, et "subir", monter. Ajouter «-te» à "baja" impose un accent écrit.'
  de: Le verbe "aussteigen" se coupe en deux, et «aus» attend la fin. Une «Haltestelle» est littéralement un "lieu de halte".
  fr: «Au» fond "à" et "le" en un mot. Le seul verbe «descends» suffit, là où l'anglais et l'allemand ajoutent une particule.
  it: «Fermata» vient de "fermare", qui signifie arrêter et non fermer. Dans un bus bondé, on dit juste «alla prossima».
  pt: Au Brésil, un arrêt de bus est un «ponto», un point. Au Portugal, c'est une "paragem".
  ja: '«次» est un nom : «の» le relie donc à l''arrêt. Un «停留所» sert aux bus et aux tramways ; les trains s''arrêtent à une "eki".'
been-to-japan:
  from: 7a4d1a
  labels: tu | déjà | aller | à | Japon
  keywords: visiter, étranger, voyage, pays, Tokyo, séjour
  glosses: time = fois | ja/行った = allé
  en: «Been to» signifie qu'on y est allé et qu'on en est revenu. "Gone to" suggérerait qu'on y est encore.
  tr: Une apostrophe sépare un nom propre de sa terminaison. «Hiç» signifie "déjà" dans une question et "jamais" avec une négation.
  es: «Alguna vez», "quelque fois", joue le rôle de notre "déjà". On demande aussi "has estado en", as-tu été à.
  de: L'allemand demande si tu y étais déjà une fois. «Schon mal» est plus détendu que "jemals".
  fr: 'Le français donne un article à la plupart des pays, et leur genre décide ici de la préposition : «au Japon», mais "en Chine". L''italien dit "in" pour les deux.'
  it: «Mai» signifie ici "déjà", mais seul, en réponse, il veut dire "jamais". À une femme, dites "stata".
  pt: «Já» avec le passé interroge sur toute votre vie. Pour dire oui, répondez simplement «já».
  ja: Un verbe au passé suivi de «ことある» demande si cette expérience existe dans votre vie.
subway-faster:
  from: bae357
  labels: le | métro | être | rapide | plus
  keywords: vite, transports, RER, trajet, gagner du temps, comparer
  glosses: de/Die = la | it/La = la
  en: Les adjectifs courts prennent «-er» au lieu d'un mot pour "plus". Au Royaume-Uni, un «subway» est d'ordinaire un passage souterrain.
  tr: Devant tout adjectif, «daha» fait une comparaison. «Hızlı» réunit "vitesse" et «-lı», "avec".
  es: «Más» fait la comparaison, sans terminaison spéciale sur «rápido». À Buenos Aires, le métro est "el subte".
  de: Le U est celui de "Untergrund", sous-sol. L'allemand compare avec «-er», quelle que soit la longueur de l'adjectif.
  fr: Le français compare avec un mot à part, «plus», comme les autres langues romanes. L'anglais et l'allemand emploient ici une terminaison.
  it: «La metro» est féminin, car c'est l'abrégé de "metropolitana". "Il metro" est le mètre.
  pt: Le Brésil accentue la fin de «metrô». Le Portugal écrit "metro" et accentue le début.
  ja: Les adjectifs n'ont pas de forme pour "plus". On dit que le côté du métro, «ほう», est le côté rapide.
stop-here:
  from: 0b0387
  labels: s'arrêter | ici | s'il vous plaît
  keywords: taxi, chauffeur, déposer, stop, se garer, descendre
  glosses: en/Stop = arrêtez | tr/durun = arrêtez | es/Pare = arrêtez | de/Halten = arrêtez | it/fermi = arrêtez | pt/Pare = arrêtez | ja/止めて = arrêter
  en: Le verbe nu donne le même ordre à tout le monde, sans tu ni vous. Toute la courtoisie repose donc sur «please».
  tr: La terminaison «-un» rend l'ordre poli. Le simple «dur-» est ce qu'on lit sur les panneaux stop en Turquie.
  es: «Pare» est l'impératif de politesse. C'est aussi le mot des panneaux stop dans une bonne part de l'Amérique du Sud.
  de: L'impératif de politesse garde «Sie». «Bitte» se glisse au milieu, entre les deux moitiés de "anhalten".
  fr: Dans «arrêtez-vous», le verbe est pronominal, comme en italien. L'anglais et l'espagnol n'ont pas besoin de ce pronom.
  it: 'Le pronom réfléchi «si» précède l''impératif de politesse. Pour un ami, il passe à la fin : "fermati".'
  pt: «Pare» est l'ordre tout simple. En taxi, les Brésiliens l'adoucissent souvent en "pode parar aqui", vous pouvez vous arrêter ici.
  ja: «止めて» signifie arrêter quelque chose, ici la voiture. Pour demander à un piéton de s'arrêter, on dit "tomatte".
exchange-money:
  from: d32ff8
  labels: où | pouvoir | je | changer | argent
  keywords: devises, bureau de change, banque, espèces, euros, dollars
  glosses: the = les | it/soldi = sous
  en: «Can» passe devant «I» pour interroger. «Money» est l'argent, pas la petite monnaie, et ne prend pas d'article ici.
  tr: 'La racine «boz-» signifie "casser" : on fait casser son argent. «-dur-» montre qu''un autre le fait pour vous.'
  es: «Cambiar» signifie changer comme échanger. On vous indiquera une "casa de cambio".
  de: L'argent précède son verbe. «Geld wechseln» signifie aussi faire de la monnaie.
  fr: Seul le français met ici un partitif, «de l'argent». L'italien dit "les sous", et les autres langues laissent le nom sans article.
  it: L'argent de tous les jours est un pluriel, «i soldi», comme "les sous". Le singulier "denaro" est plus soutenu.
  pt: Les Brésiliens gardent «eu» devant le verbe, même dans une question. Le bureau de change est signalé par "câmbio".
  ja: "«両替» ne s'emploie que pour changer de l'argent : inutile donc de nommer celui-ci."
backpack-mine:
  from: f7c213
  labels: ce | sac à dos | être | le mien
  keywords: bagage, appartenir, propriétaire, le mien, affaires, cartable
  glosses: ja/私 = moi
  en: Sans nom derrière lui, "my" devient «mine», le mien, qui ne prend pas d'article.
  tr: «Şu» désigne ce que l'on montre du doigt. «Benim» signifie à la fois "mon" et "le mien".
  es: «Mía» s'accorde au féminin avec «mochila», même si le propriétaire est un homme.
  de: 'L''allemand parlé dit "le sac là" pour "ce sac-là", et emploie le verbe appartenir : «gehört mir», m''appartient.'
  fr: Le premier «à» dit la sorte de sac, le second son propriétaire. «Ce» ne précise pas la distance, contrairement à l'anglais "this" ou "that".
  it: '"Quel" s''allonge en «quello» devant un z. «Mio» signifie à la fois "mon" et "à moi".'
  pt: «Aquela» désigne ce qui est loin de vous deux. Si le sac est près de votre interlocuteur, dites "essa".
  ja: «の» après "je" donne "le mien". «リュック» est l'abrégé de l'allemand "Rucksack".
packed-bags:
  from: b36183
  labels: tu | préparer | tes | valises
  keywords: bagages, sac, boucler, préparer, départ, prêt
  glosses: did = aux.passé | your = tes | the = les
  en: «Bags» désigne les valises et tous les autres bagages. «Did» pose la question et marque le passé.
  tr: "Le turc rassemble une valise. Le nom empile trois terminaisons : «-lar-» (pluriel), «-ın-» (ton) et la marque de l'objet."
  es: On fait les valises, comme chez nous, mais avec l'article plutôt qu'un possessif. Les défaire se dit "deshacer".
  de: «Koffer» est identique au singulier et au pluriel. Seul «deine», au lieu de "deinen", montre qu'il y en a plusieurs.
  fr: Le français emploie son verbe à tout faire, «fait», là où l'anglais et l'allemand ont un verbe précis. Il ajoute «tes», quand l'italien dit "les".
  it: L'expression est "fare le valigie", faire les valises. Elle garde «le», quel que soit leur propriétaire.
  pt: «Arrumou» est aussi le verbe pour ranger une chambre. "Fazer as malas", faire les valises, se dit tout autant.
  ja: On rassemble ses affaires. Entre amis, un verbe au passé et une intonation montante font la question.
just-landed:
  from: b66022
  labels: nous | à l'instant | atterrir
  keywords: arrivé, avion, aéroport, vol, atterrissage, se poser
  glosses: the = la | are = sommes | finished = a-fini
  en: Là où nous disons "venir de", l'anglais met l'adverbe «just» et un passé. Les Britanniques préfèrent "we've just landed".
  tr: «Az önce», c'est "un peu avant". Le même verbe sert à l'avion qui atterrit et au passager qui descend.
  es: 'Notre "venir de" se dit avec un autre verbe au présent : "nous finissons d''atterrir". «Aterrizar» vient de "tierra", terre.'
  de: Avec un passé, «gerade» correspond à "venir de". Avec un présent, il correspond à "être en train de".
  fr: Le français dit le passé tout proche avec un verbe de mouvement, «vient», au présent. L'anglais, l'allemand et l'italien emploient un adverbe.
  it: «Appena», à peine, se place entre l'auxiliaire et le participe. Un groupe de femmes dirait "atterrate".
  pt: «A gente», "les gens", vaut notre "on" et prend un verbe au singulier. Au Portugal, atterrir se dit "aterrar".
  ja: Après un verbe au passé, «ところ», "endroit", marque l'instant qui suit. Les passagers disent plutôt "arriver" qu'"atterrir".
fasten-belt:
  from: 1dc0c9
  labels: s'il vous plaît | attacher | votre | ceinture
  keywords: boucler, sécurité, avion, voiture, décollage, s'attacher
  glosses: your = votre | the = la | en/fasten = attachez | tr/bağlayın = attachez | de/schnallen = bouclez | it/Allacci = attachez | es/el = le | pt/o = le
  en: Le t de «fasten» est muet. En voiture, les Américains disent souvent simplement "buckle up".
  tr: «Bağla-» signifie attacher comme nouer. Le nom complet est "emniyet kemeri", ceinture de sécurité, mais la forme courte suffit.
  es: On s'attache la ceinture. Comme «-se» dit qui la porte, elle prend un simple «el».
  de: En allemand, on "s'attache", sans nommer la ceinture. Le verbe vient de "Schnalle", une boucle.
  fr: «Veuillez», impératif de "vouloir", tient lieu de "s'il vous plaît". L'action passe alors à l'infinitif, là où l'anglais ou l'espagnol la mettent à l'impératif.
  it: Le même verbe sert à lacer ses chaussures. «Allacci» s'adresse poliment à une personne ; les panneaux disent "allacciare le cinture".
  pt: En voiture, les Brésiliens mettent simplement la ceinture. En avion, vous entendrez peut-être "apertem os cintos", serrez les ceintures.
  ja: «締めて», c'est serrer une ceinture ou une cravate. Il se prononce comme le verbe pour fermer une porte.
what-to-visit:
  from: 383708
  labels: quoi | devoir | nous | visiter
  keywords: tourisme, monuments, à voir, sites, conseiller, incontournable
  glosses: en/should = devrions | de/sollten = devrions
  en: «Should» demande un conseil, comme "devrions". «Visit» vaut pour les lieux comme pour les personnes.
  tr: 'Le turc peut mettre "où" au pluriel : «nereleri» demande plusieurs endroits. "Devoir" est le suffixe «-meli-».'
  es: «Deberíamos» est le conditionnel de "devoir", qui change l'obligation en conseil, comme en français.
  de: «Besichtigen», c'est visiter un site. Rendre visite à un ami se dit "besuchen".
  fr: Le français emploie «visiter» surtout pour les lieux et rend visite aux gens. L'anglais et l'espagnol ont un seul verbe pour les deux.
  it: Faites durer le double m de «dovremmo». Avec un seul m, "dovremo" signifie nous devrons.
  pt: Le mot interrogatif est la paire «o que». Pour une première visite, les Brésiliens disent aussi "conhecer", connaître.
  ja: 'On demande conseil ainsi : "c''est bien si l''on visite où ?". La réponse étant un lieu, le mot interrogatif est «どこ».'
out-of-gas:
  from: 13cb4f
  labels: nous | être | à court de | essence
  keywords: panne sèche, carburant, réservoir, station-service, plein, voiture
  en: «Out of» signifie qu'il n'en reste plus. L'américain «gas» abrège "gasoline", l'essence, que les Britanniques appellent "petrol".
  tr: L'essence est le sujet, et elle est finie. Les voyageurs n'apparaissent que dans la terminaison «-imiz», "notre".
  es: «Nos quedamos sin», c'est "nous sommes restés sans". Cela vaut pour tout ce qui s'épuise, de l'argent à la batterie.
  de: «Kein» et «mehr», notre "ne… plus", encadrent la chose épuisée. En langage familier, le carburant est "Sprit".
  fr: Avec «n'», «plus» dit le manque, alors qu'il exprime ailleurs le surplus. Les autres langues romanes disent ici qu'on est sans essence.
  it: On est simplement sans essence, et «senza» n'est pas suivi d'un article ici. La station-service est le "benzinaio".
  pt: De même que "estar com" signifie avoir, «estamos sem» dit qu'on n'en a pas pour le moment.
  ja: Une réserve qui s'épuise "se coupe", comme un fil. Le même verbe se dit d'une pile à plat.
ticket-valid:
  from: 688a69
  labels: être | mon | billet | encore | valable
  keywords: valide, périmé, expiré, ticket, contrôleur, validité
  en: «Still» demande si une chose est restée vraie. Les Américains demandent aussi si un billet est "still good".
  tr: Prononcez «hâlâ» avec deux voyelles longues. Avec des brèves, "hala" est la sœur de votre père.
  es: «Todavía» signifie "encore" et, avec "no", "pas encore". «Válido» s'emploie ici avec «es», bien que la validité soit temporaire.
  de: «Gültig» figure sur les billets et les passeports, souvent dans "gültig bis", valable jusqu'au.
  fr: «Encore» dit la continuité comme la répétition, que l'anglais sépare en "still" et "again". «Il» ne fait que reprendre «billet» pour interroger.
  it: Accentuez «ancora» sur la syllabe du milieu. Accentué sur la première, il désigne l'ancre.
  pt: Le seul verbe «vale», "vaut", suffit à dire "est valable". «Ainda» se place devant lui.
  ja: On le tend en disant "ce billet" plutôt que "mon billet", puis on demande s'il peut encore servir.
which-platform:
  from: 58eaa7
  labels: quel | quai | il | partir | de
  keywords: voie, train, gare, départ, partir, numéro
  glosses: does = aux. | what = quel
  en: «From», de, reste à la fin, loin de son nom. Commencer par "from which platform" est correct, mais soutenu.
  tr: '"De" est la terminaison «-dan». Comme «hangi» pose déjà la question, pas besoin de particule.'
  es: Comme en français, «de» ouvre la question et ne peut rester à la fin. En Espagne, les panneaux indiquent la "vía", la voie.
  de: On demande le «Gleis», la voie. Le train est «er», car "Zug" est masculin, et «ab» est la partie détachée de "abfahren".
  fr: «De» doit rester devant son nom, alors que l'anglais le laisse à la fin. Le train est repris par «il», dont l'espagnol et l'italien se passent.
  it: «Da» doit rester devant «quale binario». Un «binario» est à proprement parler la voie, nommée d'après ses deux rails.
  pt: «De» passe en tête avec son nom. Le train est «ele», il, car "trem" est masculin.
  ja: «何番線» demande "voie numéro combien ?", et «から», "de", le suit. La réponse met un nombre à la place de «何».
round-trip-ticket:
  from: a5e66c
  labels: un | aller-retour | billet | s'il vous plaît
  keywords: billet, ticket, train, guichet, aller simple, acheter
  glosses: de/Eine = une | pt/Uma = une
  en: «Round-trip» est américain et s'oppose à "one-way". Les Britanniques demandent un "return" ou un "single".
  tr: «Gidiş-dönüş» nomme les deux trajets, comme notre aller-retour. Le «-i» de «bileti» lie le billet aux mots qui le décrivent.
  es: D'abord le billet, puis sa sorte, "d'aller et retour". Le Mexique dit aussi "viaje redondo", et l'aller simple est "solo de ida".
  de: «Rück-» signifie "retour", mais une «Rückfahrkarte» couvre les deux sens. Au guichet, on peut aussi dire "hin und zurück", aller et retour.
  fr: «Aller-retour» désigne le voyage et son billet. Le français est seul ici à ne pas nommer ce dernier.
  it: «Andata e ritorno» suit le billet, et l'oral omet souvent le "di" qui les relie. L'aller simple est "solo andata".
  pt: Le billet vient d'abord, et «de ida e volta» en précise la sorte. L'aller simple est "só de ida", et le Portugal appelle le billet "bilhete".
  ja: «往復» s'écrit "aller" plus "revenir". La quantité suit le billet, et «一枚» compte un objet plat.
