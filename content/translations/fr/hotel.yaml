have-reservation:
  from: 8c8c0b
  labels: je | avoir | une | réservation
  keywords: réserver, réception, arrivée, enregistrement, accueil, chambre
  glosses: my = ma | it/Ho = j'ai
  en: «Reservation» vaut pour une chambre, une table ou un vol. Au Royaume-Uni, vous entendrez aussi "a booking".
  tr: Avoir se dit "ma réservation existe". Le possesseur n'apparaît que dans la terminaison «-um».
  es: «Reservación» est habituel au Mexique et en Amérique centrale. L'Espagne et une bonne part de l'Amérique du Sud disent "reserva".
  de: 'Les noms en «-ung» sont féminins, d''où «eine». Tout aussi courant : "ich habe reserviert", j''ai réservé.'
  fr: Avec «j'ai», la réservation est une chose que l'on possède. Le turc dit qu'elle existe, et le japonais qu'on l'a faite.
  it: Une «prenotazione» est ce que l'on note à l'avance. Réserver se dit "prenotare".
  pt: Le nom est simplement «reserva», sans longue terminaison. Dans presque tout le Brésil, son premier r est un souffle, comme un h anglais.
  ja: Le japonais dit ici "faire" une réservation, et non en "avoir" une. «しています» dit qu'elle a été faite et qu'elle tient toujours.
room-available:
  from: 3b223c
  labels: vous | avoir | une | chambre | libre
  keywords: disponible, disponibilité, complet, réserver, hébergement, nuit
  glosses: do = aux. | your = votre | you-have = vous-avez | de/ein = un | pt/um = un
  en: «Available» suit ici le nom. Demander "a free room" pourrait faire croire que vous ne voulez pas payer.
  tr: On demande si "votre chambre vide" existe. La réponse est «var», il y en a, ou "yok", il n'y en a pas.
  es: «Libre» signifie inoccupé, et gratuit se dit "gratis". Au Mexique, une chambre est souvent un "cuarto".
  de: «Frei» suit le nom et ne prend donc pas de terminaison. Les pensions affichent «Zimmer frei» sur un panneau.
  fr: «Chambre» désigne une pièce où l'on dort. L'anglais, l'allemand et le turc emploient ici un mot qui vaut aussi pour d'autres pièces.
  it: «Camera» est une chambre, pas une caméra. Pour vous adresser à l'hôtel dans son ensemble, employez le pluriel "avete".
  pt: «Vago» signifie ici "vacant", mais peut aussi vouloir dire "vague". «Quarto» est également le mot "quatrième".
  ja: «空いている», "est libre", est un verbe placé devant le nom qu'il décrit. On demande si une telle chambre existe.
cannot-find-key:
  from: b7be36
  labels: je | pouvoir | pas | trouver | ma | clé
  keywords: perdu, clef, carte, badge, égaré, enfermé dehors
  glosses: my = ma | the = la
  en: L'anglais dit d'ordinaire «can't», ne pas pouvoir, pour une recherche qui échoue. "I don't find my key" trahit l'étranger.
  tr: Deux mots disent tout. Après «bul-», trouver, viennent «-amı-» (ne pas pouvoir), «-yor-» (en ce moment) et «-um» (je).
  es: L'espagnol dit simplement "je ne trouve pas", comme nous. Le o de "encontrar" devient «-ue-» quand il est accentué.
  de: "«Nicht» vient après le complément : la négation n'arrive qu'au dernier mot."
  fr: «Trouve» se passe du verbe pouvoir, qu'ajoutent l'anglais et le turc. «Ma» s'accorde avec «clé», quel que soit son propriétaire.
  it: «Non trovo» suffit, comme "je ne trouve pas". Pour souligner vos efforts, dites "non riesco a trovare".
  pt: «Não consigo», c'est essayer sans y arriver. «Achar» est le "trouver" courant au Brésil, à côté de "encontrar".
  ja: La clé est le sujet, et elle reste introuvable. La personne qui cherche n'est pas nommée.
breakfast-included:
  from: 8a3c8e
  labels: être | le | petit-déjeuner | compris
  keywords: inclus, matin, repas, tarif, prix, petit déj
  glosses: it/La = la | pt/da = de-la
  en: En anglais, les repas ne prennent d'ordinaire pas d'article. Placer «is» en tête fait la question.
  tr: «Kahvaltı» vient de "kahve altı", "sous le café", ce que l'on mange avant lui. «Mi» fait la question.
  es: Le sujet peut attendre la fin de la question. «Desayuno» défait un "ayuno", un jeûne, tout comme notre "déjeuner".
  de: «Frühstück» signifie littéralement "morceau matinal". Les tarifs disent souvent "inklusive" au lieu de «inbegriffen».
  fr: Le «déjeuner» rompt le jeûne, comme les mots anglais et espagnol, mais la France lui ajoute «petit» le matin. Le Québec s'en passe.
  it: Les mots sont ceux d'une affirmation, et seule la voix interroge. «Inclusa» s'accorde avec le féminin «colazione».
  pt: Au Brésil, le petit-déjeuner est le "café du matin", quoi que vous buviez. Le Portugal dit "pequeno-almoço".
  ja: Le petit-déjeuner est "attaché" à la chambre. «朝食» est le mot des hôtels ; à la maison, on dit "asagohan".
wifi-password:
  from: bc9039
  labels: quel | être | le | wifi | mot de passe
  keywords: mot de passe, wi-fi, Internet, réseau, connexion, se connecter
  glosses: ja/何 = quoi | es/la = la | it/la = la | pt/a = la
  en: Deux noms se suivent sans rien pour les relier. Le dernier, «password», est la chose que vous voulez.
  tr: 'La terminaison «-si» lie les deux noms : "wifi son-code". «-dir» est un "est" un peu soutenu.'
  es: Pour obtenir un renseignement, demandez «cuál». "Qué es" demanderait la définition d'un mot de passe.
  de: L'allemand demande "comment" est un mot de passe, un nom ou un numéro. Le wifi s'appelle «WLAN», prononcé "vé-lane".
  fr: «Code wifi» accole deux noms, comme l'anglais, mais dans l'ordre inverse. Les autres langues romanes les relient par "du".
  it: «Qual è» s'écrit sans apostrophe. Les deux noms viennent de l'anglais, mais suivent l'ordre italien.
  pt: Le mot de passe vient d'abord, et «do» est notre "du". À l'oral, «é» disparaît souvent.
  ja: «の» relie les noms comme notre "de", mais dans l'ordre inverse. «Wi-Fi» reste d'ordinaire en lettres latines.
price-per-night:
  from: 13588a
  labels: comment | beaucoup | être | ce | par | nuit
  keywords: prix, tarif, coût, chambre, nuitée, coûter
  glosses: es/Cuánto = combien | it/Quanto = combien | pt/Quanto = combien | ja/いくら = combien
  en: «How much» et «is» demandent un prix, sans verbe coûter. À l'oral, «per night» devient souvent "a night".
  tr: «Geceliği» signifie "son tarif à la nuit", et vient de «gece-», la nuit. Le même mot peut désigner une chemise de nuit.
  es: «Cuánto» est notre "combien". "Par nuit" se dit avec «por», et non "para".
  de: «Pro» signifie "par" et se passe d'article. À l'oral, "was kostet", que coûte, est tout aussi courant.
  fr: À l'oral, «combien» reste à la place qu'aura le prix dans la réponse. L'anglais, l'allemand et les autres langues romanes mettent ici le mot interrogatif en tête.
  it: 'L''italien a bien le mot "per", mais un tarif à la nuit prend d''ordinaire «a» : «a notte».'
  pt: «Quanto» est notre "combien". La réponse parlera peut-être de la "diária", car les hôtels brésiliens comptent à la journée.
  ja: «泊» compte les nuitées. Il suffit de poser "une nuit" à côté de «いくら» pour dire "par nuit".
leave-luggage:
  from: 92bf21
  labels: pouvoir | je | laisser | mes | bagages | ici
  keywords: valise, consigne, déposer, garder, sac, bagagerie
  glosses: 'my = mes | the = les | tr/bırakabilir = laisser-pouvoir : laisser + pouvoir + présent'
  en: «Bags» englobe les valises. "Luggage" a le même sens, mais ne se met jamais au pluriel.
  tr: 'Le nom empile trois terminaisons : «-lar-» pour le pluriel, «-ım-» pour "mes" et «-ı» pour l''objet. "Je" arrive en dernier, dans «miyim».'
  es: «Mis» s'accorde au pluriel avec «maletas», comme "mes". En Argentine, les valises sont des "valijas".
  de: «Gepäck» est au singulier, quel que soit le nombre de sacs. «Lassen», laisser, va à la fin.
  fr: «Bagages» se compte et se met au pluriel. L'allemand "Gepäck" et l'anglais "luggage" restent au singulier.
  it: 'Les bagages sont évidemment les vôtres : «i», "les", suffit. Le petit «qui», ici, se glisse juste après le verbe.'
  pt: Les «malas» sont de simples valises, pas des malles. «Minhas» s'accorde au féminin pluriel.
  ja: «預け-», c'est confier quelque chose, y compris son argent à la banque. «-られます» ajoute "pouvoir".
no-hot-water:
  from: 40849e
  labels: il (il y a) | être | pas | chaude | eau
  keywords: douche, froide, chauffe-eau, chaudière, bain, réclamation
  glosses: no = aucune | warm = chaude | it/c' = y | de/kein = aucun
  en: «There» ne montre aucun lieu et ne fait qu'occuper la place du sujet. «No» nie le nom, comme "pas de".
  tr: «Yok» dit "il n'y a pas" en un seul mot. Son contraire est "var".
  es: «Hay» se passe de sujet et ne varie pas au pluriel. Sur un robinet, C signifie «caliente», chaud, comme chez nous.
  de: «Es gibt», "cela donne", signifie "il y a". L'eau chaude du robinet est d'ordinaire dite «warmes», et non brûlante.
  fr: Il faut cinq petits mots au français pour «il n'y a pas». L'espagnol en emploie ici deux, et le turc un seul.
  it: «C'è», "y est", est notre "il y a". «Calda» signifie chaude, malgré sa ressemblance avec l'anglais "cold".
  pt: Pour "il y a", les Brésiliens emploient «tem», "a", sans sujet. Le Portugal et l'écrit soutenu disent "há".
  ja: L'eau chaude a son propre mot, «お湯», distinct de "mizu", l'eau froide. On dit qu'elle ne sort pas.
another-towel:
  from: 93f8b6
  labels: je | avoir besoin | une | autre | serviette
  keywords: supplémentaire, linge, salle de bains, douche, drap de bain, ménage
  glosses: a = une | one = une | is-needed = sert | de:more = encore | de/ein = un | it/un = un
  en: «Another» soude "an" et "other". Comme "une autre", il peut désigner une de plus ou une différente.
  tr: '«Bir» et «daha» encadrent le nom pour dire "une de plus". «Lazım» n''est pas un verbe : la serviette est "nécessaire à moi".'
  es: «Otra» seul signifie "une autre". Le faire précéder de "una" est une faute classique des débutants.
  de: «Noch ein» en demande une de plus, et "ein anderes" une différente. «Handtuch», "linge à main", est une serviette de toute taille.
  fr: Dans «il me faut», le sujet «il» est vide. Et «serviette» se dit pour le bain comme pour la table, là où l'anglais ou l'espagnol ont deux mots.
  it: La serviette est le sujet de «serve». «Asciugamano» est littéralement un "essuie-main".
  pt: Le portugais dit "plus une", «mais uma», pour une serviette de plus. "Outra" pourrait aussi signifier une serviette de rechange.
  ja: Les objets plats, comme les serviettes et les billets, se comptent avec «枚». Devant un nombre, «もう» signifie "de plus".
wake-at-seven:
  from: c8c239
  labels: réveiller | me | à | sept | heures | s'il vous plaît
  keywords: réveil, alarme, matin, tôt, réception, appel
  glosses: the = les | at-the = aux | en/Wake = réveillez | en/me = moi | de/Wecken = réveillez | it/svegli = réveillez | pt/acorde = réveillez
  en: Après «at», un simple nombre se comprend comme une heure. À l'hôtel, ce service est le "wake-up call".
  tr: «Uyan-», c'est se réveiller, et «-dır-» en fait réveiller quelqu'un. "À" est la terminaison «-de».
  es: «Las» est au féminin pluriel, car il représente "horas", les heures, sous-entendu.
  de: L'heure prend «um», qui signifie ailleurs "autour", mais qui est ici précis. Un réveil est un "Wecker".
  fr: «Merci de» demande en remerciant d'avance. Le français dit «heures», que l'anglais et les autres langues romanes omettent ici.
  it: '«Mi» précède l''impératif de politesse. Pour un ami, il passerait à la fin : "svegliami".'
  pt: L'accent de «às» montre que "à" et "les" ont fusionné. «Acorde» parle de réveil, pas d'accord.
  ja: Sept se dit souvent "nana", mais devant «時», c'est normalement "shichi". Le réveil par téléphone est un "mōningu kōru".
room-noisy:
  from: 6cb860
  labels: la | chambre | être | trop | bruyante
  keywords: bruit, calme, vacarme, réclamation, dormir, insonorisé
  glosses: de/Das = le | pt/O = le
  en: «Too» signifie plus qu'on ne peut accepter, et fait de la phrase une plainte. "Very" ne ferait que décrire la chambre.
  tr: «Gürültü-» est le bruit, et «-lü» signifie "avec". On emploie souvent aussi "çok", très, pour dire trop.
  es: «Ruidosa» s'accorde avec le nom féminin, mais «demasiado» est ici un adverbe et garde son o.
  de: «Laut» signifie à la fois "fort" et "bruyant". Devant un adjectif, «zu» veut dire "trop", et non "à".
  fr: «Trop» est un mot à part, placé avant l'adjectif. Le portugais met ici son "trop" après, et le japonais en fait une terminaison.
  it: «Rumorosa» vient de "rumore", qui est le bruit, pas la rumeur.
  pt: '«Demais» suit l''adjectif qu''il renforce. Après un mot agréable, il peut être un éloge : "bom demais", trop bon.'
  ja: '"Trop" est un verbe, «-すぎます», dépasser. Il s''attache au radical de "urusai", bruyant.'
leaving-tomorrow:
  from: 5573a4
  labels: nous | partir | demain
  keywords: départ, quitter, libérer la chambre, dernière nuit, check-out, s'en aller
  glosses: are = sommes | pt/vamos = allons
  en: Le présent en «-ing» sert aussi pour un projet déjà fixé. Pas besoin de "will".
  tr: «Ayrıl-», c'est se séparer d'un lieu ou d'une personne. Dite par un couple, la phrase pourrait annoncer une rupture.
  es: «Vamos» seul signifie "nous allons". Ajouter «nos» change aller en s'en aller.
  de: Le verbe "abreisen" se coupe en deux, et «ab» ferme la phrase. Avec "an" à sa place, vous arriveriez.
  fr: Le présent «partons» suffit pour un projet arrêté. Un seul verbe dit ce que l'espagnol, l'allemand et le portugais expriment ici en deux mots.
  it: «Partiamo», c'est se mettre en voyage. Pour simplement sortir de l'hôtel, ce serait "usciamo".
  pt: «Embora» change aller en partir. Il vient de "em boa hora", à la bonne heure.
  ja: "Le japonais n'a pas de futur : c'est «明日» qui fixe le moment. «出発» est aussi le mot des panneaux de départ à l'aéroport."
one-more-night:
  from: 0a4bc9
  labels: pouvoir | je | rester | une | de plus | nuit
  keywords: prolonger, supplémentaire, séjour, plus longtemps, réservation, nuitée
  glosses: 'tr/kalabilir = rester-pouvoir : rester + pouvoir + présent'
  en: «More» se place entre le nombre et le nom. «Stay» se passe de "for" devant une durée.
  tr: «Daha» suit ce dont on veut davantage. «-abil-» demande la permission aussi bien que la capacité.
  es: Rester est pronominal, d'où «-me». «Más» suit le nom, sans "de".
  de: «Noch», "encore", signifie "de plus" devant un nombre. «Bleiben» attend la fin.
  fr: «De plus» suit le nom, comme en espagnol et en italien. L'allemand et le portugais placent ici leur équivalent avant le nombre.
  it: «In più» est notre "de plus", et suit le nom. «Restare» signifie bien rester ; se reposer se dit "riposare".
  pt: '«Mais» précède le nombre : "plus une nuit". «Ficar» signifie aussi devenir et se trouver.'
  ja: '«一泊» désigne déjà un séjour d''une nuit : on demande seulement si l''on peut en "faire" un de plus.'
which-floor:
  from: c23202
  labels: quel | étage | être | la | piscine | à
  keywords: nager, niveau, baignade, bassin, rez-de-chaussée, où
  glosses: what = quel | en/on = sur | de/der = le
  en: «On» reste à la fin, loin de «floor». Aux États-Unis, le "first floor" est notre rez-de-chaussée.
  tr: La terminaison «-ta» signifie "sur" ou "à". C'est la forme que prend "-da" après une consonne sourde comme t.
  es: «En» doit ouvrir la question. Une piscine est une "alberca" au Mexique et une "pileta" en Argentine.
  de: En allemand, on est "dans" un étage. Comme en France, le premier est au-dessus du rez-de-chaussée, "Erdgeschoss".
  fr: «À» doit rester devant «quel étage», alors que l'anglais laisse sa préposition à la fin. Aux États-Unis et au Japon, le rez-de-chaussée porte le numéro un.
  it: «Piano» est un étage. Il signifie aussi "plan", "lentement" et "doucement".
  pt: «Andar» est à la fois l'étage et le verbe marcher. Un emplacement fixe prend «fica».
  ja: «何» tient la place du nombre devant «階», qui compte les étages. Le rez-de-chaussée porte le numéro un.
separate-beds:
  from: 161f9e
  labels: nous | préférer | séparés | lits
  keywords: lits jumeaux, lit simple, deux lits, chambre double, twin, préférence
  glosses: would-have = aurions
  en: Comme adjectif, «separate» finit par une syllabe faible, "rit". Comme verbe, il finit par "reït".
  tr: Préférer, c'est "faire préférence". «Yatak» reste au singulier, car il nomme une sorte de chose, et non des lits précis.
  es: «Separadas» suit «camas» et s'accorde au féminin pluriel. Un lit double est une "cama matrimonial".
  de: La préférence est dans l'adverbe «lieber», "plutôt". Le verbe "bevorzugen" existe, mais il est plus soutenu.
  fr: Seul le français met ici un article, «des», devant le pluriel. Les autres lignes laissent le nom sans article.
  it: «Letti» et «separati» marquent tous deux le pluriel par «-i». Une chambre à lit double est une "matrimoniale".
  pt: «Preferimos» est identique au présent et au passé. Les lits simples sont des "camas de solteiro", des lits de célibataire.
  ja: On exprime un choix en le disant bon, «がいい». Le signe «々» répète le caractère précédent.
sheets-dirty:
  from: 1a7dad
  labels: les | draps | être | sales
  keywords: literie, linge, taché, propre, ménage, réclamation
  glosses: are = sont | de/Die = la | de/schmutzig = sale
  en: Le pluriel se marque sur «sheets» et «are», mais pas sur «the» ni sur l'adjectif.
  tr: Un nom suivi d'un adjectif fait une phrase complète. Inversez-les, et vous n'avez plus que "des draps sales".
  es: «Están» décrit l'état où ils sont. Accentuez «sábanas» sur la première syllabe, sinon ce sont des savanes.
  de: «Bettwäsche» est un singulier pour tout le linge de lit, d'où le verbe «ist». Un drap est un "Laken".
  fr: Le pluriel s'écrit sur les quatre mots, mais ne s'entend que dans «les» et «sont». En italien, il s'entend ici sur les quatre.
  it: Un drap est "lenzuolo", au masculin, mais ceux d'un lit sont «le lenzuola», un féminin pluriel en a.
  pt: Le singulier est "lençol". Comme la plupart des noms en l, il échange cette lettre contre «-is» au pluriel.
  ja: «汚れています» dit qu'ils se sont salis et le sont encore. «シーツ» vient du pluriel anglais, mais sert aussi pour un seul drap.
change-rooms:
  from: c2f90c
  labels: je | vouloir | changer | chambre
  keywords: autre chambre, échanger, déménager, changement, réception, déplacer
  glosses: de/das = le
  en: «Rooms» est au pluriel, car il en faut deux pour changer. "Change the room" pourrait signifier la redécorer.
  tr: "L'ordre est : chambre, changer, vouloir, je. «Değiş-», c'est devenir différent, et «-tir-» dit que vous le provoquez."
  es: Comme en français, «cambiar de» sans article échange une chose contre une autre. "Cambiar la habitación" peut signifier la modifier.
  de: «Wechseln», c'est changer en échangeant, comme pour l'argent. Changer en modifiant se dit "ändern".
  fr: Le petit «de» distingue échanger de modifier, comme en espagnol. L'allemand a pour cela deux verbes, et l'anglais un pluriel.
  it: Rien ne sépare «cambiare» de «camera», pas même un "de". Le nom nu montre que vous en voulez une autre.
  pt: «Queria» est un imparfait, mais exprime poliment un souhait présent. «Trocar de» sert aussi pour changer de vêtements.
  ja: La terminaison «-たい» signifie "vouloir". Rester en suspens sur «が», "mais", laisse poliment la suite à l'employé.
window-stuck:
  from: e7a9ca
  labels: la | fenêtre | pas | ouvrir
  keywords: bloquée, coincée, cassée, aérer, réparer, ouvrir
  glosses: "open = ouvert | ja/開きません = s'ouvre-pas : s'ouvrir + pas | de/Das = le"
  en: «Won't» ne parle pas ici de l'avenir. La fenêtre semble refuser, comme dans "elle ne veut pas s'ouvrir".
  tr: «Aç-», c'est ouvrir quelque chose. Le passif «-ıl-» fait de la fenêtre ce qui s'ouvre, ou ici ne s'ouvre pas.
  es: Avec «se», la fenêtre "ne s'ouvre pas", comme en français. Peu importe qui essaie.
  de: La fenêtre "ne va pas ouverte". "Aufgehen" est ce qu'elle fait, et "aufmachen" ce que vous lui faites.
  fr: Avec «s'», la fenêtre semble s'ouvrir elle-même, comme en espagnol et en italien. L'anglais et le portugais se passent de pronom.
  it: «Si» permet à la fenêtre d'être le sujet de «apre». La vitre d'une voiture ou d'un train est un "finestrino".
  pt: Pas besoin de pronom réfléchi. Les Brésiliens disent aussi "não quer abrir", elle ne veut pas s'ouvrir.
  ja: Bien des verbes japonais vont par paires. «開きません» dit que la fenêtre ne s'ouvre pas, et "akemasen" que vous ne l'ouvrez pas.
paid-online:
  from: b09959
  labels: je | déjà | payer | en ligne
  keywords: prépayé, paiement, Internet, réglé, réservation, facture
  en: L'anglais américain emploie le passé simple avec «already». Les Britanniques préfèrent "I've already paid".
  tr: On paie "depuis Internet", avec la terminaison «-ten». «Zaten» laisse entendre qu'il est inutile de redemander.
  es: Le u muet de «pagué» garde le g dur de "pagar", comme en français. "Por internet" est aussi courant que «en línea».
  de: Les deux adverbes se placent entre «habe» et «bezahlt». Ne confondez pas «schon» avec "schön", beau.
  fr: «Déjà» se glisse entre auxiliaire et participe. Le français traduit l'anglais par «en ligne», là où l'allemand et l'italien l'empruntent.
  it: «Già» sépare les deux parties du passé composé, comme "déjà". L'italien emprunte «online» tel quel.
  pt: '«Pela» fond "por" et "a" : on a payé "par l''Internet". «Já» et un passé en un mot valent "j''ai déjà".'
  ja: «ネット» abrège "intānetto", et «で» en fait le moyen. Avec un verbe au passé, «もう» signifie "déjà".
dogs-allowed:
  from: 6fc523
  labels: être | chiens | admis
  keywords: animaux, autorisé, accepté, animal de compagnie, chiot, interdit
  glosses: are = sont | the = les | accept = acceptez
  en: Le passif ne dit pas qui fixe la règle. Sans article, «dogs» désigne les chiens en général.
  tr: Le singulier «köpek» représente les chiens en général. «Kabul ediliyor» est le passif de "kabul etmek", accepter.
  es: «Se» forme un passif sans le verbe être. Le verbe est au pluriel, car «perros» est son sujet.
  de: Le verbe ouvre la question, et «Hunde» se passe d'article pour désigner les chiens en général.
  fr: Le nom reste en tête, et «ils» le reprend après le verbe. Les chiens en général prennent «les», comme ici en italien.
  it: Le sujet vient à la fin, et «ammessi» s'accorde déjà avec lui. Les chiens en général prennent l'article «i».
  pt: On demande au personnel, «vocês», s'il accepte les chiens. Au Portugal, les «cachorros» sont des chiots, et les chiens des "cães".
  ja: On demande si un chien peut, lui aussi, passer la nuit. La forme "pouvoir" du verbe tient lieu de "admis".
here-is-id:
  from: 736b69
  labels: ici | être | ma | pièce d'identité
  keywords: carte d'identité, passeport, papiers, documents, enregistrement, réception
  glosses: en:my = ma | es:my = ma | de:my = ma | ja/こちら = ceci
  en: «Here is» accompagne le geste de tendre, et le sujet suit le verbe. «ID» se prononce en épelant les deux lettres.
  tr: «İşte» présente sans verbe, comme "voici" ; à un agent, on dit souvent plutôt "buyurun". Le dernier k de "kimlik" s'adoucit devant «-im».
  es: «Identificación» se comprend partout. La carte nationale a des noms locaux, comme "cédula" et "DNI".
  de: «Ausweis» désigne toute carte d'identité. La carte nationale est le "Personalausweis", et le passeport, le "Reisepass".
  fr: '«Voici», né de "vois ci", dit en un mot ce que l''anglais et l''allemand disent en deux : "ici est".'
  it: Comme "voici", «ecco» présente sans verbe. Quand un employé demande un «documento», il veut une pièce d'identité.
  pt: «Documento» seul se comprend comme une pièce d'identité. Les Brésiliens appellent souvent leur carte le "RG".
  ja: «こちら» présente poliment ce que vous tendez. «身分証» signifie littéralement "preuve de statut".
sea-view:
  from: 0cab48
  labels: elle | avoir | mer | vue
  keywords: océan, plage, balcon, chambre, front de mer, panorama
  glosses: does = aux. | a = une | es/al = au | it/sul = sur-le | pt/o = le
  en: «Sea» précède «view», comme un adjectif. Les hôtels américains annoncent d'ordinaire une "ocean view".
  tr: La terminaison «-sı» lie «deniz» et «manzara-» en une seule idée. On demande ensuite si elle existe.
  es: La vue est "à la mer", et «al» fond "a" et "el". L'Espagne préfère le pluriel "vistas".
  de: «Meerblick» est un mot composé qui se passe d'article. «Es» est neutre, car il représente "das Zimmer", la chambre.
  fr: "«Elle» est la chambre, que l'espagnol et l'italien ne reprennent pas. Le «-t-» n'a aucun sens : il ne fait que séparer deux voyelles."
  it: La vue est "sur la mer", avec "su" et "il" fondus en «sul». Les annonces abrègent en "vista mare".
  pt: La vue est tournée «para», vers la mer. Au Brésil, l'oral comprime «para o» en "pro".
  ja: Pas besoin du nom "vue". On demande si la mer se voit, avec «見えます».
do-not-disturb:
  from: 42cc76
  labels: s'il vous plaît | pas | déranger
  keywords: pancarte, porte, tranquillité, dormir, ménage, écriteau
  glosses: do = aux. | one = on | pt/perturbe = dérangez
  en: Les pancartes écrivent «do not» en entier et omettent le complément. À voix haute, on dirait "please don't disturb me".
  tr: «Rahatsız» réunit «rahat-», à l'aise, et «-sız», sans. La négation est «-me-», dans l'auxiliaire.
  es: Comme chez nous, les pancartes ordonnent à l'infinitif. «Molestar» signifie simplement déranger, pas molester.
  de: Un écriteau emploie l'infinitif, placé à la fin, et évite ainsi de choisir entre "du" et "Sie".
  fr: «Prière de» est réservé aux écriteaux, là où l'anglais et l'allemand gardent leur formule ordinaire. Devant l'infinitif, «ne» et «pas» se rejoignent.
  it: «Si prega di», "on prie de", est le "prière de" des pancartes. Il a le même verbe que "prego".
  pt: Les pancartes brésiliennes emploient un vrai impératif, «não perturbe». Au Portugal, on lit d'ordinaire "não incomodar".
  ja: La pancarte japonaise dit "ne me réveillez pas". «-ないで» suivi de «ください» demande de ne pas faire quelque chose.
use-elevator:
  from: 07e6a8
  labels: s'il vous plaît | utiliser | le | ascenseur
  keywords: monter, étage, escalier, utiliser, descendre, emprunter
  glosses: take = prenez | en/use = utilisez | tr/kullanın = utilisez | es/Use = utilisez | pt/Use = utilisez
  en: Le verbe «use» finit par le son z, contrairement au nom. Au Royaume-Uni, un «elevator» est un "lift".
  tr: «Asansör-» est notre "ascenseur" écrit à la turque. La terminaison d'objet «-ü» désigne un ascenseur précis.
  es: «Use» se prononce en deux syllabes et signifie "utilisez". Le Mexique dit "elevador".
  de: On prend l'ascenseur, et «den» le marque comme complément. «Aufzug», ce qui tire vers le haut, s'appelle aussi "Fahrstuhl".
  fr: Le français dit «prendre» l'ascenseur, comme un bus, de même que l'allemand et l'italien. L'anglais, l'espagnol et le turc disent ici "utiliser".
  it: «Prenda» est le "prenez" de politesse ; un ami entendrait "prendi". "Lo" s'élide en «l'» devant une voyelle.
  pt: «Use» est l'impératif de "usar", et se prononce "ouzi" au Brésil. Le bouton du rez-de-chaussée est souvent T, pour "térreo".
  ja: Le personnel parle aux clients avec «ご-», un nom et «ください». La version courante est "tsukatte kudasai".
slept-well:
  from: 38fbe1
  labels: nous | dormir | très | bien
  keywords: bonne nuit, reposé, sommeil, matin, confortable, dormir
  glosses: have = avons
  en: «Slept» est le passé irrégulier de "sleep". Un verbe prend l'adverbe «well», et non "good".
  tr: «İyi» signifie à la fois "bon" et "bien". Au passé, "nous" n'est que le «-k» final.
  es: «Dormimos» signifie "nous dormons" et "nous avons dormi". Au petit-déjeuner, tout le monde comprendra le passé.
  de: «Gut» sert pour "bon" comme pour "bien". Il précède «geschlafen», qui doit fermer la phrase.
  fr: «Très bien» se loge entre auxiliaire et participe, comme en allemand. L'anglais et les autres langues romanes le placent après le verbe.
  it: La terminaison «-issimo» intègre "très" à "bene", bien. C'est plus chaleureux que "molto bene".
  pt: «Dormimos» peut être un présent ou un passé. Le parler familier du Brésil dit "a gente dormiu", comme "on a dormi".
  ja: «眠れました», "avons pu dormir", est la façon habituelle de parler d'une bonne nuit. «よく» peut aussi signifier "souvent".
clean-later:
  from: ae5f4d
  labels: pouvoir | vous | nettoyer | tard | plus
  keywords: ménage, femme de chambre, chambre, pas maintenant, repasser, ranger
  glosses: 'tr/temizleyebilir = nettoyer-pouvoir : nettoyer + pouvoir + présent'
  en: «Later» est "late", tard, avec «-er» pour "plus". La chambre est sous-entendue.
  tr: «Temiz-» est l'adjectif "propre", et «-le-» en fait un verbe. «Daha sonra» signifie littéralement "plus après".
  es: «Más tarde» est notre "plus tard", mot pour mot. Avec l'article, "la tarde" est l'après-midi.
  de: «Später» ajoute «-er» à "spät", tard. «Putzen» est aussi le verbe pour se brosser les dents.
  fr: «Plus tard» tient en deux mots, comme dans les autres langues romanes. L'anglais et l'allemand se contentent d'une terminaison.
  it: «Più» précède «tardi», comme dans "plus tard". «Può» est le "pouvez-vous" de politesse.
  pt: «Mais tarde» désigne n'importe quel moment plus tard, bien que «tarde» soit aussi l'après-midi. "Depois" convient aussi.
  ja: «後で» signifie "après", sans comparaison. «掃除» se dit du ménage des pièces, pas du linge ni de la vaisselle.
fill-form:
  from: 454b62
  labels: s'il vous plaît | remplir | ce | formulaire
  keywords: fiche, compléter, inscription, papiers, enregistrement, renseigner
  glosses: tr/doldurun = remplissez | it/Compili = remplissez | pt/Preencha = remplissez
  en: Les Américains disent «fill out», et les Britanniques souvent "fill in". Ces deux contraires ont ici le même sens.
  tr: «Doldurun» est le même verbe que pour remplir un verre. Après «bu», le complément doit prendre sa terminaison, ici «-u».
  es: «Llene» signifie simplement "remplissez". L'Espagne dit "rellene".
  de: «Füllen» et «aus» forment un seul verbe, remplir, mais «aus» doit aller tout à la fin.
  fr: «Veuillez» porte toute la politesse et laisse «remplir» à l'infinitif. Le verbe se passe de la particule qu'ajoutent l'anglais et l'allemand.
  it: «Compili» et «modulo» ressemblent à "compiler" et "module", mais ce sont les mots ordinaires des formalités.
  pt: «Preencha» sert aux formulaires et aux cases ; remplir un verre se dit "encher". Le formulaire de l'hôtel est souvent une "ficha".
  ja: On écrit sur le formulaire, qui prend donc «に». «記入» réunit les caractères "noter" et "entrer".
which-hotel:
  from: 9e9d15
  labels: quel | hôtel | être | tu | à
  keywords: loger, séjourner, hébergement, où, descendre, dormir
  glosses: are = es | what = quel
  en: L'anglais courant laisse «at» à la fin. "At which hotel" est correct, mais guindé entre amis.
  tr: '«Oteldesin» est une phrase entière, "tu es à l''hôtel" : «otel-», «-de-» pour "à" et «-sin» pour "tu".'
  es: Juste devant un nom, "quel" se dit d'ordinaire «qué» plutôt que "cuál". Le h de «hotel» est muet.
  de: «Welchem» est au datif, parce que tu y es déjà. "In welches Hotel" demanderait où tu vas.
  fr: Le français familier garde l'ordre de l'affirmation et laisse «dans quel hôtel» à la fin. Les autres lignes placent "quel hôtel" en tête.
  it: «Albergo», cousin de notre auberge, est le mot italien, à côté de "hotel". «Sei» signifie à la fois "tu es" et "six".
  pt: «Você» reste devant son verbe, même dans une question. Au Brésil, le l final de «hotel» se prononce "ou".
  ja: «泊まってる» signifie "tu loges", le i de "-te iru" tombant à l'oral. Le «の» final rend la question amicale.
turn-on-heat:
  from: e3a54a
  labels: comment | je | allumer | le | chauffage
  keywords: radiateur, thermostat, froid, chauffer, mettre en marche, température
  glosses: 'do = aux. | en:on = en-marche | de:on = en-marche | how-doing = comment | tr/açarım = ouvre-je : ouvrir + présent + je | es/la = la | de/die = la'
  en: On dit «turn on» même quand il n'y a rien à tourner. Les Américains disent «the heat», et les Britanniques "the heating".
  tr: En turc, on "ouvre" le chauffage, la lumière et la télévision. «Nasıl» se place juste avant le verbe.
  es: '«Prendo» ne signifie pas ici "je prends" : c''est le verbe allumer courant en Amérique latine. L''Espagne dit "enciendo" ou "pongo".'
  de: On le "fait en marche", et «an» vient à la fin. Terminez par "aus" pour demander comment l'éteindre.
  fr: «Comment» et un infinitif suffisent, sans sujet. L'anglais, l'allemand et les autres langues romanes demandent ici comment "je" l'allume.
  it: Comme "allumer", «accendo» sert pour un feu et pour un appareil. Au cœur de «riscaldamento», on trouve "caldo", chaud.
  pt: «Ligo» signifie aussi "je relie" et "je téléphone". Le chauffage central étant rare au Brésil, on parle de l'appareil.
  ja: «どうやって», "en faisant comment", demande une méthode. Cherchez «暖房» sur la télécommande du climatiseur.
must-cancel:
  from: 1c093f
  labels: je | devoir | annuler
  keywords: annulation, réservation, remboursement, décommander, empêchement, il faut
  glosses: that = que
  en: «Have to» est le "devoir" de tous les jours. Il suggère que les circonstances ont décidé pour vous.
  tr: Le turc dit que "mon annulation est nécessaire". La personne est le «-m» de «etmem», et «lazım» reste le même pour toutes les personnes.
  es: «Tengo que» signifie "je dois". Attention à «cancelar», qui veut aussi dire régler une note dans une bonne part de l'Amérique latine.
  de: «Stornieren» sert aux réservations et aux commandes. Pour un rendez-vous ou une fête, le verbe est "absagen".
  fr: «Dois» prend l'infinitif directement, là où l'anglais et l'espagnol passent ici par avoir. «Annuler» se dit d'une réservation comme d'une fête, contrairement au verbe allemand.
  it: «Disdire», c'est "dédire" une réservation. Le verbe "cancellare" signifie aussi effacer.
  pt: «Preciso», "j'ai besoin", est un "je dois" courant à l'oral au Brésil. "Devo cancelar" pourrait signifier que vous allez sans doute annuler.
  ja: 'Deux négations font "devoir" : si l''on n''annule pas, cela ne va pas. «キャンセル» vient de l''anglais "cancel".'
bed-comfortable:
  from: 7a4e1c
  labels: ce | lit | être | tellement | confortable
  keywords: douillet, moelleux, matelas, dormir, confort, agréable
  glosses: sleep-feel = confort
  en: Un «so» appuyé est un "très" plein de sentiment. «Comfortable» s'écrit avec un m, et se réduit à "comfy" entre amis.
  tr: «Yatak» vient de «yat-», se coucher. «Rahat» décrit un objet confortable comme une personne détendue.
  es: La terminaison «-ísima» dit "tellement". Elle prend à "cómoda" son accent tonique et son accent écrit.
  de: «So» signifie "tellement" et commence par le son z. Pour une personne, «bequem» veut dire un peu paresseux.
  fr: Le français renforce avec un mot à part, «tellement», là où l'espagnol et l'italien ajoutent une terminaison.
  it: «-issimo» loge l'enthousiasme dans l'adjectif. "Comodo" signifie aussi "commode".
  pt: Les grammaires donnent "esta" pour ce qui est proche, mais les Brésiliens disent surtout «essa», même du lit où ils sont couchés.
  ja: «寝心地» est la sensation que l'on a en dormant sur quelque chose. Des mots semblables existent pour les sièges, les vêtements et les véhicules.
checkout-time:
  from: 0594b5
  labels: à | quelle | heure | être | le | départ
  keywords: check-out, libérer la chambre, quitter, partir, rendre la clé, horaire
  glosses: en/is = est | es/es = est | de/ist = est | it/è = est | pt/é = est | ja/です = est | tr/Çıkış = sortie
  en: Le nom «checkout» s'écrit en un mot et ne prend pas d'article ici. Le verbe en compte deux, "check out".
  tr: «Çıkış» est aussi le mot des panneaux de sortie, et l'arrivée est "giriş", l'entrée. "À" est la terminaison «-ta».
  es: L'heure d'un événement prend «es», et non "está". Beaucoup d'hôtels empruntent «check-out», d'autres disent "la salida".
  de: L'allemand demande "à combien d'heures". Le seul mot "wann", quand, convient aussi.
  fr: Le français dit simplement «départ», et le turc "sortie". Toutes les autres lignes emploient le mot anglais.
  it: La question a besoin de son «a», comme en français. Comme la plupart des noms pris à l'anglais, «check-out» est masculin.
  pt: «Horas» est au pluriel, mais «é» au singulier, car son sujet est «o check-out». Le parler soigné commence par "a que horas".
  ja: «何» tient la place du nombre devant «時», "heure". Avec «です», pas besoin de mot pour "à".
air-conditioning-broken:
  from: 831141
  labels: la | climatisation | pas | fonctionner
  keywords: clim, climatiseur, panne, chaud, air conditionné, réparer
  glosses: es/El = le | it/L' = la | pt/O = le
  en: «Doesn't» porte la négation et le s de la troisième personne. «Air conditioning» s'abrège en "AC" aux États-Unis, en "air con" au Royaume-Uni.
  tr: «Klima» est l'appareil ; le climat se dit "iklim". La négation est «-mı-», au milieu du verbe.
  es: C'est notre "air conditionné", mot pour mot. Dans la conversation, on dit souvent simplement «el aire».
  de: «Klimaanlage» réunit «Klima-», climat, et «-anlage», installation. «Nicht» suit le verbe.
  fr: «Climatisation» parle de climat, comme l'allemand et le turc. L'anglais et les autres langues romanes parlent ici d'air.
  it: «Aria» est l'air, au féminin, et «condizionata» s'accorde avec lui. L'appareil lui-même est le "condizionatore".
  pt: Avec son trait d'union, «ar-condicionado» désigne l'appareil. Les Brésiliens l'abrègent souvent en "o ar", l'air.
  ja: «エアコン» abrège l'anglais "air conditioner". «効きません» dit qu'il ne fait pas d'effet, et se dit aussi d'un médicament.
key-that-works:
  from: 52c354
  labels: je | avoir besoin | une | clé | qui | fonctionner
  keywords: carte, badge, clef, porte, démagnétisée, remplacer
  glosses: is-needed = sert | de/einen = un
  en: «That works» suit le nom qu'il décrit. «That» ne peut pas s'omettre ici, car il est le sujet de «works».
  tr: La terminaison «-an» joue le rôle de "qui", et la description précède le nom, comme un adjectif.
  es: Après «que» vient le subjonctif «funcione», et non "funciona", car il s'agit de n'importe quelle clé de ce genre.
  de: «Der» signifie ici "qui", s'accorde avec le masculin «Schlüssel» et suit une virgule. Une clé qui marche est une clé qui va, «passt».
  fr: Dans «qui marche», indicatif et subjonctif ont la même forme. L'espagnol, l'italien et le portugais ont ici un subjonctif reconnaissable, car la clé n'est que souhaitée.
  it: «Che» relie la description aux personnes comme aux choses. «Funzioni» est au subjonctif, car la clé n'est que souhaitée.
  pt: '«Que» ajoute la description après le nom. La clé reste à trouver : "funciona" devient donc le subjonctif «funcione».'
  ja: Il n'y a pas de mot pour "qui". Le verbe «使える», "peut servir", se place simplement devant le nom qu'il décrit.
