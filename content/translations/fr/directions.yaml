find-restroom:
  from: 75a1eb
  labels: je | chercher | les | toilettes
  keywords: WC, sanitaires, lavabos, petit coin, salle de bains, où
  glosses: es/el = le | es/baño = bain | de/die = la | de/Toilette = toilette | it/il = le | it/bagno = bain | pt/o = le | pt/banheiro = salle-de-bains
  en: «For» change regarder en chercher. Les Américains évitent ici le mot "toilet", que les Britanniques emploient sans gêne.
  tr: Il n'y a pas d'article défini, mais la terminaison d'objet «-i» désigne des toilettes précises. Sans elle, n'importe lesquelles conviennent.
  es: «Busco» se construit comme "je cherche". On dit «el baño» même sans baignoire, et l'Espagne dit aussi "los aseos".
  de: Nommer la «Toilette», au singulier, est tout à fait poli. Demandez le "Badezimmer", et l'on pourrait croire que vous voulez un bain.
  fr: En France, «les toilettes» sont au pluriel même s'il n'y en a qu'une. Les autres lignes emploient un singulier.
  it: «Cerco» prend son complément sans préposition. «Bagno», le bain, désigne les toilettes, et son gn se prononce comme le nôtre.
  pt: «Procurando» veut dire chercher, et non procurer. Au Portugal, demandez la "casa de banho".
  ja: «トイレ» abrège l'anglais "toilet". Un mot plus délicat est "otearai", le lieu où l'on se lave les mains.
turn-left:
  from: d135b5
  labels: tourner | gauche | à | le | coin
  keywords: carrefour, croisement, rue, angle, taxi, virage
  glosses: 'to-the = à-la | off = de-côté | en/Turn = tournez | tr/dönün = tournez | es/Gire = tournez | it/Giri = tournez | pt/Vire = tournez | es/la = la | de/der = la | pt/na = dans-la : dans + la'
  en: «Left» suit le verbe sans préposition. La direction vient d'abord, et le repère ensuite.
  tr: On tourne depuis le coin, «-den», vers la gauche, «-a». Le verbe attend la fin.
  es: «Esquina» est un coin extérieur, comme celui d'une rue. Le coin intérieur d'une pièce est un "rincón".
  de: Le verbe "abbiegen", obliquer, se coupe en deux et enferme entre ses moitiés le lieu et la direction.
  fr: «À gauche» se passe d'article, comme en italien. L'espagnol et le portugais disent "à la gauche".
  it: «Giri» est l'impératif de politesse ; à un ami, on dit "gira". «Angolo» est à la fois le coin et l'angle.
  pt: Deux petits mots cachent chacun un article. «À» est "a" plus "a", et «na», "em" plus "a".
  ja: Avec un verbe de mouvement, «を» marque le lieu par où l'on passe, et non un complément d'objet.
far-from-here:
  from: 478511
  labels: être | ce | loin | de | ici
  keywords: distance, près, proche, éloigné, à pied, à côté
  glosses: lies = reste
  en: «Far» s'emploie surtout dans les questions et les négations. Pour dire oui, on répond souvent "it's a long way".
  tr: «-dan», "de", s'ajoute à «bura-», cet endroit. On demande aussi "buraya uzak mı?", est-ce loin jusqu'ici ?
  es: «Queda», littéralement "reste", sert couramment à situer un lieu. "Está" convient aussi.
  de: «Weit» mesure ici la distance, malgré sa ressemblance avec l'anglais "wide", large. Une rue large est "breit".
  fr: Deux mots s'élident ici, «c'» et «d'». L'anglais et l'allemand gardent leurs cinq mots entiers.
  it: La distance se mesure avec «da», et non "di". Pour un lieu féminin, comme la gare, demandez avec "lontana".
  pt: «Daqui» fond "de" et "aqui" en un mot. «Longe» signifie loin ; long se dit "longo".
  ja: «から» suit le point de départ, ce qui donne "ici de". «遠い» signifie déjà "être loin".
am-lost:
  from: 07a976
  labels: je | être | perdu
  keywords: égaré, chemin, aide, se perdre, plan, où suis-je
  en: «Lost» est l'état où vous êtes. Ôtez le «'m», et "I lost" signifie que vous avez perdu la partie.
  tr: Le turc rapporte l'événement, "je me suis perdu". Le même verbe sert quand vos clés disparaissent.
  es: 'Une femme dit "perdida". Tout aussi courant : "me perdí", je me suis perdu.'
  de: '«Ver-» marque une action qui tourne mal : vous vous êtes égaré en marchant. En voiture, c''est "verfahren".'
  fr: Avec «suis perdu», le français décrit un état, comme l'anglais. L'allemand, l'italien et le turc racontent ici l'événement.
  it: L'italien dit "je me suis perdu", avec l'auxiliaire être, comme nous. Une femme dit "persa".
  pt: À l'oral, «estou» se réduit souvent à "tô". Une femme dit "perdida".
  ja: «道に» précise que c'est le chemin que vous avez perdu. Seul, le verbe peut signifier que vous hésitiez.
go-straight:
  from: 2cceeb
  labels: aller | tout droit
  keywords: continuer, avancer, en face, devant, poursuivre, direction
  glosses: en/Go = allez | tr/gidin = allez | de/Gehen = allez | it/Vada = allez
  en: «Ahead» ne fait que renforcer «straight» et peut s'omettre. Les Britanniques disent souvent "straight on".
  tr: «-düz» signifie droit. En redoubler le début, «düm-», le renforce en "tout droit".
  es: 'Écoutez la dernière voyelle : «derecho», c''est tout droit, mais "a la derecha", à droite. L''Espagne dit "todo recto".'
  de: «Gehen» suppose que l'autre est à pied. À un conducteur, dites "fahren Sie geradeaus".
  fr: Un seul son sépare «droit» de "droite", piège que l'espagnol connaît aussi. «Allez» vaut à pied comme en voiture, contrairement à l'allemand "gehen".
  it: «Sempre», "toujours", vous dit de continuer sans tourner. «Vada» est l'impératif de politesse de "andare".
  pt: On continue "en face". Les Brésiliens disent aussi "vai reto", va tout droit.
  ja: Même un itinéraire finit par «ください», bien qu'il profite à l'interlocuteur. Un ordre nu paraîtrait rude.
show-on-map:
  from: 3317f1
  labels: montrer | moi | sur | le | plan
  keywords: carte, indiquer, situer, itinéraire, emplacement, GPS
  glosses: 'it = le | en/Show = montrez | en/me = moi | tr/gösterin = montrez | de/Zeigen = montrez | it/mostri = montrez | pt/mostre = montrez | de/der = la | it/sulla = sur-la : sur + la'
  en: La chose à montrer reste sous-entendue. «Me» est la personne à qui on la montre.
  tr: À elle seule, la terminaison «-da» peut signifier "sur", "dans" et "à". «Bana», à moi, est la forme irrégulière de "ben", je.
  es: «-me» s'attache à la fin de l'impératif. «Mapa» est masculin malgré son a final.
  de: L'allemand ajoute ici «es» pour la chose à montrer. Comme chez nous, une «Karte» peut aussi être un menu, et même un billet.
  fr: Le français distingue le «plan» d'une ville de la carte d'une région, là où l'anglais dit "map" pour les deux.
  it: Les pronoms précèdent l'impératif de politesse, et "mi" devient «me» devant «lo».
  pt: Les Brésiliens commencent volontiers une phrase par «me». Le Portugal dit "mostre-me".
  ja: Indiquer le chemin, c'est "enseigner", et «で» fait du plan l'instrument. "Misete" demanderait seulement à voir quelque chose.
how-to-beach:
  from: 91e6fb
  labels: comment | je | arriver | à | la | plage
  keywords: chemin, itinéraire, mer, bord de mer, côte, se rendre
  glosses: 'do = aux. | tr/giderim = vais-je : aller + présent + je | de/zum = au : à + le'
  en: «Get to» signifie arriver à. On demande l'itinéraire, à pied ou en véhicule.
  tr: La destination vient en tête, et «nasıl» reste près du verbe. «Plaj-» est emprunté à notre "plage".
  es: L'espagnol demande comment on arrive. L'impersonnel "¿cómo se llega?" est tout aussi courant.
  de: L'allemand demande comment on "vient" à un endroit, même si aucun de vous deux ne s'y trouve.
  fr: «Comment» et un infinitif font une question complète. Le français est seul ici à ne pas conjuguer le verbe.
  it: «Alla» fond "a" et "la". Pour demander comment on y va en général, dites "come si arriva".
  pt: L'accent de «à» montre que "à" et "la" ont fusionné. À l'oral, les Brésiliens disent souvent "na praia".
  ja: On demande "c'est bien si je vais comment ?". La particule «へ», "vers", s'écrit "he" mais se lit "e".
can-walk:
  from: a42789
  labels: pouvoir | je | aller | à pied
  keywords: marcher, marche, près, loin, distance, piéton
  glosses: 'get = arriver | tr/gidebilir = aller-pouvoir : aller + pouvoir + présent'
  en: 'On dit "by bus" et "by car", mais «on foot», sans pluriel ni article. En plus court : "can I walk there?".'
  tr: '«-yerek» est notre gérondif : on y va en marchant. La terminaison de "je" se pose sur la particule interrogative.'
  es: Un véhicule prend d'ordinaire "en", mais la marche est «a pie», comme chez nous. Beaucoup de Latino-Américains disent "ir caminando".
  de: '«Gehen» suggère déjà la marche, et «zu Fuß» insiste : ni bus ni taxi.'
  fr: Le petit «y» représente la destination. Les autres lignes romanes la laissent sous-entendue.
  it: Contrairement à notre "à pied", «piedi» est un pluriel. "In piedi" signifie debout.
  pt: Les véhicules prennent "de", mais les pieds «a». Les Brésiliens demandent souvent "dá para ir a pé?", c'est faisable à pied ?
  ja: Une voyelle ajoute "pouvoir" et change "ikimasu" en "ikemasu". «歩いて», en marchant, dit comment on y va.
atm-nearby:
  from: 71a135
  labels: être | il (il y a) | un | distributeur | à proximité
  keywords: retirer, argent, billets, banque, guichet automatique, DAB
  glosses: de:the = la | it/C' = y
  en: '«There» ne désigne ici aucun lieu : c''est un sujet vide, comme le "il" de "il y a". «ATM» abrège "automated teller machine".'
  tr: «Var mı» demande si une chose existe. La réponse est «var», il y en a, ou "yok", il n'y en a pas.
  es: «Hay» dit "il y a" en un mot. «Cajero» abrège "cajero automático" et peut aussi être un caissier.
  de: Pour "y a-t-il", l'allemand demande "cela donne-t-il ?". Par ici se dit «in der Nähe», "dans la proximité".
  fr: «Il y a» dit l'existence avec le verbe avoir, en trois mots. L'anglais et l'italien prennent être, et l'allemand donner.
  it: «Bancomat» est une marque, qui désigne désormais le distributeur et la carte que l'on y glisse.
  pt: Pour "il y a", les Brésiliens disent «tem», "a". Au Portugal, demandez un "multibanco".
  ja: «あります» signifie "exister" pour les choses ; gens et animaux prennent "imasu". «ATM» garde ses lettres latines.
second-street:
  from: 86a9d7
  labels: prendre | la | deuxième | rue
  keywords: seconde, tourner, route, croisement, itinéraire, prendre
  glosses: en/Take = prenez | tr/girin = entrez | es/Tome = prenez | de/Nehmen = prenez | it/Prenda = prenez | pt/Pegue = prenez
  en: Comme en français, on prend une rue, avec «take». «Second» ne ressemble en rien à "two", deux.
  tr: On entre dans la rue. «İkinci» réunit «iki-», deux, et le suffixe qui correspond à notre "-ième".
  es: «Tome» convient partout. L'Espagne dit aussi "coja", d'un verbe qui est vulgaire dans une bonne part de l'Amérique latine.
  de: «Zweite» est "zwei", deux, plus «-te». Le ß de «Straße» est un s dur après une voyelle longue.
  fr: «Deuxième» se forme régulièrement, avec «-ième», comme en allemand et en turc. L'anglais et les autres langues romanes emploient un mot apparenté à "second".
  it: «Strada» est le mot général, et "via" celui des adresses. Une rue transversale est aussi une "traversa".
  pt: C'est avec «pegue», aussi "attrapez", que les Brésiliens prennent une rue ou un bus. Seul, «segunda» signifie aussi lundi.
  ja: Les rues se comptent avec «-本-», qui sert aux objets longs et fins. «-目» change "deux" en "deuxième".
on-your-right:
  from: fc3d31
  labels: ce | être | sur | votre | droite
  keywords: à droite, côté, main droite, emplacement, où, direction
  glosses: 'your = votre | tr/Sağınızda = droite-votre-à : droite + votre + à'
  en: «Right» est ici un nom, pour le côté droit. Le même mot signifie aussi "exact".
  tr: 'Un seul mot fait toute la phrase : «sağ-» (droite), «-ınız-» (votre) et «-da» (sur).'
  es: «Su» est le "votre" de politesse, mais peut aussi signifier "sa". Vous entendrez aussi "a mano derecha".
  de: «Rechts» seul signifie "à droite". Au lieu de "votre droite", l'allemand dit ici "à droite de vous", avec «von Ihnen».
  fr: Avec «sur votre droite», le français emploie "sur", comme l'anglais. Les autres langues romanes disent ici "à".
  it: 'Le possessif amène un article avec lui : le simple "a destra" devient «alla Sua destra».'
  pt: «Sua» s'accorde avec «direita», quel que soit l'interlocuteur. Comme chez nous, le masculin "direito" est le droit.
  ja: «右手» est littéralement la main droite. Dans un itinéraire, c'est la droite de l'interlocuteur.
cross-bridge:
  from: 006812
  labels: traverser | le | pont
  keywords: rivière, fleuve, passer, franchir, autre côté, passerelle
  glosses: go = allez | en/Cross = traversez | tr/geçin = traversez | es/Cruce = traversez | it/Attraversi = traversez | pt/Atravesse = traversez | de/die = la | pt/a = la
  en: «Cross» se passe de préposition, comme "traverser".
  tr: La terminaison d'objet copie la dernière voyelle de «köprü-», et un y sépare les deux, d'où «-yü».
  es: Le z de "cruzar" s'écrit c devant e. Comme nom, un «cruce» est un carrefour.
  de: «Über die» indique qu'on passe de l'autre côté. "Über der Brücke" serait quelque part au-dessus du pont.
  fr: «Traversez» dit à lui seul le passage d'un côté à l'autre. L'allemand l'exprime ici par une préposition.
  it: Le verbe est parent de "attraverso", à travers. Comme chez nous, un «ponte» est aussi un long week-end.
  pt: Le pont est féminin en portugais, «a ponte», alors qu'il est masculin en français, en espagnol et en italien.
  ja: «橋» et le mot pour les baguettes se disent tous deux "hashi". À l'oral, seule la hauteur de la voix les distingue.
behind-church:
  from: bfb912
  labels: ce | être | derrière | la | église
  keywords: arrière, cathédrale, chapelle, repère, emplacement, au dos
  glosses: of-the = de-la | back = arrière
  en: «Behind» tient en un mot, contrairement à "in front of", devant.
  tr: 'La position est un nom que possède le repère : le lieu est "à l''arrière de l''église".'
  es: «Detrás» exige «de» devant le repère. Beaucoup de Latino-Américains disent "atrás de".
  de: «Kirche» est féminin, mais "die" devient «der» quand on dit où se trouve quelque chose.
  fr: «Derrière» prend son nom directement. L'espagnol et le portugais ajoutent "de".
  it: «Dietro la» et "dietro alla" sont corrects tous les deux. Le ch de «chiesa» se prononce k.
  pt: «Atrás» exige "de", qui se fond avec l'article en «da». Après une durée, «atrás» signifie "il y a".
  ja: «裏» est la face cachée d'une chose, comme l'arrière d'un bâtiment ou le verso d'une feuille.
follow-me:
  from: 3ad6ae
  labels: suivre | moi | s'il vous plaît
  keywords: par ici, venir, guider, accompagner, conduire, suivre
  glosses: do = faites | accompany = accompagnez | en/Follow = suivez | en/me = moi | de/Folgen = suivez | it/segua = suivez
  en: Après le verbe, "I" devient «me». Le personnel dit souvent plutôt "right this way", par ici.
  tr: Le nom «takip» et l'auxiliaire «edin» forment un seul verbe. Il sert aussi pour suivre quelqu'un en ligne.
  es: Avec «-me», le mot s'allonge et gagne un accent écrit, pour rester accentué sur la première syllabe.
  de: 'En allemand, on suit "à" quelqu''un : c''est donc «mir», et non "mich".'
  fr: «Moi» suit l'impératif, attaché par un trait d'union. L'italien et le portugais placent ici le pronom devant.
  it: «Prego» sert à inviter ou à offrir, comme "je vous en prie". "Per favore" sert à demander un service.
  pt: Le personnel vous prie de l'accompagner, ce qui est plus doux que "me siga", suivez-moi.
  ja: On demande à l'autre de rester collé et de venir. «-きて», "venir", désigne déjà celui qui parle.
not-from-here:
  from: 2cf5be
  labels: je | être | pas | de | ici
  keywords: touriste, étranger, de passage, du coin, visiteur, je ne sais pas
  en: «Not» suit "am" sans auxiliaire. C'est la façon habituelle de dire qu'on ne peut pas indiquer le chemin.
  tr: «-lı» désigne l'habitant d'un lieu, comme dans "Ankaralı". Il s'ajoute ici au mot "ici" lui-même.
  es: L'origine fait partie de ce que l'on est, d'où «soy». "No estoy aquí" signifierait "je ne suis pas ici".
  de: 'Avec «hier», l''origine prend «von». Avec une ville ou un pays, elle prend d''ordinaire "aus" : "aus Berlin".'
  fr: Le même «suis» dit l'origine et le lieu où l'on est, que l'espagnol et le portugais distinguent par deux verbes.
  it: On est "de" sa ville, avec «di». Venir de quelque part prend "da".
  pt: «Sou» est le "je suis" des faits durables, comme l'origine. Le d de «daqui» est tout ce qui reste de "de".
  ja: On dit qu'on n'est pas une personne du coin. «者» est un mot modeste pour "personne", qui convient pour parler de soi.
which-exit:
  from: 28d06d
  labels: quelle | sortie | devoir | je | prendre
  keywords: métro, gare, station, issue, accès, sortir
  glosses: what = quelle | en/should = devrais | de/soll = dois
  en: «Which» choisit dans un ensemble connu, et entraîne «exit» avec lui en tête de la question.
  tr: Le turc utilise une sortie au lieu de la prendre. Avec «hangi» dans la phrase, pas besoin de particule interrogative.
  es: Juste devant un nom, "quel" se dit d'ordinaire «qué». Le mot "éxito" signifie succès, et non sortie.
  de: Un «Ausgang» est une sortie pour piétons. Sur l'autoroute, c'est une "Ausfahrt".
  fr: «Quelle» s'accorde en genre avec «sortie», contrairement aux mots espagnol, italien et portugais. Le mot «sortie» vaut pour les piétons comme pour les voitures.
  it: «Devo», je dois, demande ici un simple conseil. Une «uscita» est aussi une porte d'embarquement.
  pt: L'accent coupe «saída» en trois syllabes, "sa-í-da". «Qual» est identique aux deux genres.
  ja: Il n'y a pas ici de verbe devoir. «-ばいい» signifie "c'est bien si", et «出口» est une "bouche de sortie".
wrong-way:
  from: 861f3f
  labels: nous | prendre | la | mauvaise | route
  keywords: se tromper, perdu, chemin, erreur, détour, itinéraire
  glosses: the = la | have = avons | es/equivocamos = sommes-trompés | de/den = le | de/falschen = mauvais | pt/o = le | pt/errado = mauvais
  en: L'anglais dit «the wrong road», la route erronée, et non "bad", qui parlerait de son état.
  tr: On est entré dans la mauvaise route. Après le passé, "nous" est la seule lettre «-k».
  es: Comme dans "se tromper de chemin", l'erreur est dans le verbe, et «de» dit sur quoi. Cela vaut aussi pour un bus ou un numéro.
  de: «Falschen» signifie "faux", ou "mauvais" au sens d'erroné. En voiture, on dit aussi "wir sind falsch gefahren", nous avons mal roulé.
  fr: La route est «mauvaise» même bien goudronnée. L'anglais, l'allemand et le portugais ont un adjectif propre à l'erreur.
  it: Un seul verbe signifie se tromper, et la chose suit sans article ni "de". Se tromper de numéro, c'est "sbagliare numero".
  pt: «Errado» suit son nom. «Pegou» est au singulier, car «a gente» se conjugue comme notre "on".
  ja: "On a confondu la route. L'erreur est dans le verbe : pas besoin d'adjectif."
where-are-we:
  from: ff9dd4
  labels: où | être | nous | maintenant
  keywords: perdu, position, localisation, plan, endroit, maintenant
  glosses: are = sommes | the = la
  en: Dans la question, «are» passe devant «we». «Now» suggère que vous vous êtes déplacés.
  tr: La terminaison «-yiz», "nous", s'ajoute directement au mot "où", sans verbe entre les deux.
  es: «Dónde» porte un accent dans les questions, même indirectes, comme "no sé dónde". Au Mexique, «ahora» devient souvent "ahorita".
  de: «Wo» signifie "où", bien qu'il ressemble à l'anglais "who". "Qui" se dit "wer".
  fr: Le français familier laisse «où» après le verbe. Il dit ici "maintenant" avec un mot de lieu, «là».
  it: «Adesso» et "ora" signifient tous deux maintenant, et l'un comme l'autre convient ici.
  pt: Le sujet reste devant le verbe, même après «onde». Entre amis, «está» se dit "tá".
  ja: «んだろう» s'interroge à voix haute. Sans lui, on comprendrait sans doute "où es-tu maintenant ?".
across-from-bank:
  from: 05d23a
  labels: ce | être | en face | de | la | banque
  keywords: vis-à-vis, de l'autre côté, devant, opposé, emplacement, traverser
  glosses: 'it:to-the = à-la | es/del = du : de + le | pt/ao = au : à + le'
  en: La rue par-dessus laquelle on regarde n'est pas nommée. Les Britanniques disent "opposite the bank".
  tr: Le turc dit mot à mot "au côté opposé de la banque". Gardez le dernier a de «banka-», car "bank" est un banc.
  es: «Enfrente» signifie en face, d'ordinaire de l'autre côté de la rue. «Del» est "de" plus "el".
  de: «Gegenüber» réunit "contre" et "par-dessus". L'oral ajoute souvent «von», que l'écrit soigné omet.
  fr: «En face de» situe les lieux avec un mot du visage. Les mots espagnol, italien et portugais viennent, eux, de "front".
  it: En italien, on est en face "à" un lieu. Seul, «fronte» désigne le front.
  pt: «Em frente» peut signifier en face ou juste devant. Ajoutez "do outro lado da rua" pour préciser que c'est de l'autre côté de la rue.
  ja: «向かい» est un nom, le lieu qui fait face. «の» le relie au repère, qui vient en premier.
write-address:
  from: 112cc6
  labels: pouvoir | vous | écrire | la | adresse | me
  keywords: noter, rue, papier, stylo, taxi, coordonnées
  glosses: "en/me = moi | pt/mim = moi | tr/yazabilir = écrire-pouvoir : écrire + pouvoir + présent | it/l' = le | pt/o = le"
  en: «For me» en fait un service. Le w de «write» est muet, et «address» prend deux d.
  tr: Sans «-abil-», on obtient "yazar mısınız", écririez-vous, tout aussi poli.
  es: «Dirección» est une adresse aussi bien qu'une direction. Pour un itinéraire, demandez des "indicaciones".
  de: «Aufschreiben», écrire dessus, signifie noter. Après «können», «auf-» reste attaché à son verbe.
  fr: Le petit «m'» suffit à dire pour qui l'on écrit. L'anglais et le portugais ajoutent "pour moi" à la fin.
  it: «Scrivere» porte l'accent sur la première syllabe. «Indirizzo» sert à l'adresse postale comme à l'adresse électronique.
  pt: «Anotar», c'est noter, et "escrever", écrire en général. Au Portugal, une adresse postale est une "morada".
  ja: «住所» signifie littéralement "lieu où l'on habite". Il ne vaut que pour l'adresse postale ; l'adresse électronique est "adoresu".
go-down-stairs:
  from: 51da1d
  labels: aller | en bas | le | escalier
  keywords: marches, étage, en bas, sous-sol, descendre, escaliers
  glosses: en/Go = allez | en/the = les | en/stairs = escaliers | tr/inin = descendez | es/las = les | es/escaleras = escaliers | de/Gehen = allez | it/Scenda = descendez | it/le = les | it/scale = escaliers | de/die = la | pt/a = la
  en: L'anglais met le mouvement dans «go» et la direction dans un petit mot à part, «down».
  tr: On descend "de" l'escalier. La terminaison «-den» marque aussi le chemin par où l'on passe.
  es: La direction est dans «baje», parent de "bajo", bas. Un escalator est une "escalera mecánica".
  de: «Treppe» est au singulier, comme notre escalier. «Hin-» marque un mouvement qui s'éloigne de celui qui parle, et l'oral dit souvent "runter".
  fr: «Descendez» contient la direction, que l'anglais et l'allemand disent à part. «Escalier» est un singulier, là où l'anglais et l'italien ont un pluriel.
  it: «Scenda» est l'impératif de politesse de "scendere", descendre. Le singulier "scala" peut aussi être une échelle.
  pt: Le verbe est "descer". Son c prend une cédille dans «desça» pour garder le son s devant a, comme en français.
  ja: Le verbe s'écrit avec «下», le kanji "bas", que l'on voit aussi près des ascenseurs et des escalators.
see-tower:
  from: dabc41
  labels: tu | voir | cette | tour
  keywords: repère, regarder, bâtiment, clocher, apercevoir, au loin
  glosses: do = aux. | Q-you = Q-tu | are = es | de/den = le
  en: «See» reste au présent simple, même pour cet instant précis. "Can you see" a le même sens.
  tr: «Şu» attire l'œil sur quelque chose de nouveau. Une fois que vous avez tous deux repéré la tour, il devient "o".
  es: La terminaison «-es» dit "tu". Pour une tour très lointaine, "aquella" peut remplacer «esa».
  de: L'article et «da» montrent la tour, un peu comme notre "-là". Le "jenen" des manuels ne se dit presque jamais.
  fr: «Cette» ne dit pas la distance, d'où «là-bas». L'anglais, l'italien et le japonais la mettent dans le démonstratif lui-même.
  it: «Vedi» et une intonation montante suffisent à la question. Le clocher d'une église a son propre nom, "campanile".
  pt: Pour ce qui est sous les yeux, les Brésiliens demandent "es-tu en train de voir". À l'oral, cela se réduit à "tá vendo".
  ja: La tour est le sujet, et l'on demande si elle se voit. «あの» désigne ce qui est loin de vous deux.
road-leads:
  from: 4939e7
  labels: où | vers | cette | route | mener
  keywords: aller, rue, chemin, destination, conduire, déboucher
  glosses: does = aux.
  en: Comme notre "où", «where» vaut pour le lieu et la destination. Un "to" final est donc facultatif.
  tr: Le turc demande où la route "débouche". «Nereye» demande vers où, tandis que "nerede" demande à quel endroit.
  es: «Lleva» signifie aussi "porte". «Adónde» contient "à" et peut aussi s'écrire en deux mots.
  de: Une destination exige «-hin» sur le mot interrogatif. Le simple "wo" demande seulement où se trouve quelque chose.
  fr: «Où» sert au lieu comme à la destination. L'allemand, l'espagnol et le turc distinguent ici les deux.
  it: «Porta» est ici un verbe, "mène" ou "porte", et non le nom. Tous les chemins "portano a Roma".
  pt: «Para», vers, doit précéder «onde». Une «estrada» relie des villes, et une "rua" se trouve en ville.
  ja: On demande où la route débouche. «道» désigne toute voie, du sentier à l'autoroute.
shortest-way:
  from: f7ed68
  labels: quel | chemin | être | le | court | le plus
  keywords: raccourci, rapide, itinéraire, direct, trajet, route
  glosses: it/la = la
  en: La terminaison «-est» signifie "le plus". «The shortest» peut s'employer seul, «way» étant sous-entendu.
  tr: Devant un adjectif, «en» signifie "le plus". Le mot interrogatif vient à la fin, sous la forme "lequel d'entre eux".
  es: L'article «el», devant le nom, change «más corto», plus court, en superlatif. Il ne se répète pas.
  de: L'adjectif "kurz" gagne un tréma, en plus de la terminaison «-este».
  fr: "Le français répète l'article : le second «le» fait de «plus court» un superlatif. Les autres langues romanes ne mettent ici l'article qu'une fois."
  it: «Qual è» s'écrit sans apostrophe. Le seul article «la» suffit à donner à «più» le sens de "le plus".
  pt: «Mais» signifie "plus" et "le plus". «Curto» se dit d'une longueur ; une personne petite est "baixo".
  ja: Un chemin court est un chemin "proche". «一番», "numéro un", met tout adjectif au superlatif.
must-turn-back:
  from: b39302
  labels: nous | devoir | tourner | en arrière
  keywords: rebrousser chemin, retourner, revenir, se tromper, il faut, repartir
  glosses: that = que | return = retourner | the = la
  en: «Turn back», c'est rebrousser chemin. En ce sens de devoir, «have to» se prononce "hafta".
  tr: 'Le turc dit "notre retour est nécessaire" : "nous" apparaît donc comme possessif, «-miz».'
  es: «Que» change avoir en devoir. «Regresar» signifie revenir, et non régresser ; l'Espagne dit plutôt "volver".
  de: «Um-» dit le demi-tour et vient en premier. Seul, "kehren" signifie d'ordinaire balayer.
  fr: Avec «faire demi-tour», le français met l'action dans un nom. Les autres lignes emploient un verbe qui signifie tourner ou revenir.
  it: «Tornare» ressemble à "tourner", mais signifie revenir. Tourner au coin d'une rue se dit "girare".
  pt: «Voltar» seul signifie retourner et revenir. «Tem que» est le "devoir" de tous les jours.
  ja: 'La phrase s''arrête à "si l''on ne fait pas demi-tour". À l''interlocuteur de compléter : "ça n''ira pas".'
meet-at-entrance:
  from: e0db99
  labels: nous | se retrouver | à | la | entrée
  keywords: rendez-vous, porte, se rejoindre, point de rencontre, accueil, devant
  glosses: "in-the = dans-la | de/Treffen = rencontrons | pt/encontrar = trouver | pt/Vamos = allons | de/am = au : à + le | it/all' = au : à + le"
  en: Le «'s» de «let's» est "us", nous. «Meet» n'a besoin d'aucun pronom réciproque.
  tr: «Bul-» signifie "trouver", et «-uş-» ajoute "l'un l'autre". La terminaison «-alım» exprime une suggestion.
  es: Une simple affirmation, "on se voit", fixe le rendez-vous. Comme chez nous, une «entrada» est aussi un billet d'entrée.
  de: Placer le verbe avant «wir» exprime une suggestion. «Am» est la contraction de "an dem".
  fr: En français, on «se retrouve», avec le verbe trouver, comme en turc et en portugais. L'espagnol et l'italien disent ici "se voir".
  it: «Vediamo-» signifie "voyons", et «-ci» ajoute "nous". En affirmation, cela donne "ci vediamo".
  pt: «Vamos», "allons", sert aux Brésiliens à proposer. Sans «nos», «encontrar» signifierait trouver quelque chose.
  ja: Le o long à la fin de «会おう» exprime une suggestion. «で» marque le lieu où se passe quelque chose.
cannot-park:
  from: f216b6
  labels: vous | pouvoir | pas | se garer | ici
  keywords: stationner, stationnement interdit, parking, voiture, interdit, amende
  en: «Can't» signifie ici que c'est interdit, et non que vous en êtes incapable.
  tr: À la forme négative, "pouvoir" se réduit à la seule voyelle «-e-». On se gare "vers" une place, d'où «buraya».
  es: «Estacionar» est le verbe d'Amérique latine, et l'Espagne dit "aparcar". Les panneaux montrent souvent un E barré.
  de: «Dürfen» concerne la permission. Attention, "Sie müssen nicht" signifie seulement que vous n'êtes pas obligé.
  fr: En français, "se garer" est pronominal, d'où le second «vous». Aucune autre ligne n'emploie ici de verbe pronominal.
  it: Ajoutez un mot, "non si può", et la règle vaut pour tous. Le panneau dit "divieto di sosta".
  pt: «Não pode» tout seul est le "c'est interdit" de tous les jours. Les panneaux disent "proibido estacionar".
  ja: «は» met cet endroit à part et laisse entendre que d'autres conviennent. «駐車» se prononce comme le mot "piqûre".
two-kilometers:
  from: b0f1b2
  labels: ce | être | deux | kilomètres | de distance
  keywords: distance, loin, km, miles, trajet, à pied
  en: Après une mesure, «away» en fait une distance, comme notre "à". Un Américain compterait environ un mile et quart.
  tr: «Uzakta» signifie "à distance", et la mesure qui précède dit laquelle. L'unité reste au singulier.
  es: Comme en français, le petit «a» devant le nombre marque la distance, et ne peut pas s'omettre.
  de: «Kilometer» n'a pas de marque du pluriel. «Entfernt» vient de "fern", loin, et suit la mesure.
  fr: Un simple «à», devant la mesure, dit la distance. L'anglais, l'allemand et le turc ajoutent un mot après elle.
  it: L'italien écrit le son k avec ch dans «chilometri», mais l'abréviation reste "km".
  pt: 'Ce «a» marque la distance : ce n''est pas l''article. Le Portugal écrit "quilómetros", avec un autre accent.'
  ja: «-キロ» abrège à la fois kilomètre et kilogramme. «先» place le lieu à cette distance devant vous.
ask-someone:
  from: e64aec
  labels: nous | demander | à | quelqu'un
  keywords: se renseigner, aide, perdu, passant, chemin, question
  glosses: de/Lass = laisse | pt/Vamos = allons
  en: La personne suit «ask» sans préposition. "Ask for someone" signifierait que vous demandez à la voir.
  tr: 'Une question va à quelqu''un : «biri-» prend donc «-ne». Le mot "quelqu''un" vient de "bir", un.'
  es: «-le» annonce la personne avant que «a alguien» la nomme. Pour demander une chose, il faut un autre verbe, "pedir".
  de: «Lass uns» s'adresse à un ami, et "lasst uns" à plusieurs. Le «-en» de «jemanden» marque un complément direct.
  fr: «Demandons» sert à questionner comme à réclamer, ce que l'espagnol, l'allemand et le portugais disent avec deux verbes.
  it: «Chiediamo» signifie "nous demandons" et "demandons". Comme en français, «a» introduit la personne.
  pt: Au Brésil, l'oral demande «para» quelqu'un, souvent prononcé "pra". L'écrit soutenu et le Portugal emploient "a".
  ja: «聞いて» signifie à la fois écouter et demander. Ajouter «-か» à «誰-», qui, donne "quelqu'un".
until-light:
  from: ae350e
  labels: continuer | jusqu'à | le | feu
  keywords: feu rouge, feux, tricolore, carrefour, tout droit, avancer
  glosses: 'light = feu | go = allez | do = faites | en/Continue = continuez | es/Siga = continuez | it/Continui = continuez | pt/Continue = continuez | de/zur = à-la : à + la'
  en: Dans un itinéraire américain, «the light», la lumière, désigne le feu de circulation. Les Britanniques disent "the lights".
  tr: «Kadar» suit le repère, qui doit porter la terminaison «-a». Les feux sont simplement "les lumières".
  es: «Hasta» marque une limite dans l'espace comme dans le temps. «Siga» signifie à la fois continuez et suivez.
  de: «Weiter» ajoute l'idée de continuer à bien des verbes. Comme "jusque", «bis» est suivi ici d'une seconde préposition, contenue dans «zur».
  fr: Le français dit «feu», l'anglais et le turc "lumière", et les autres langues romanes emploient un mot apparenté à "sémaphore".
  it: «Fino» demande "a", qui s'unit à l'article en «al», comme dans "jusqu'au". Accentuez «semaforo» sur la deuxième syllabe.
  pt: «Semáforo» se comprend partout, mais Rio dit "sinal" et São Paulo "farol".
  ja: «まで» suit le point où l'on s'arrête. Quand ce «信号» passe au vert, le japonais le dit "ao", bleu.
take-you-there:
  from: 1ffd9e
  labels: je | emmener | vous | là-bas
  keywords: accompagner, conduire, guider, montrer le chemin, déposer, amener
  glosses: de/bringe = amener
  en: «I'll» fait une offre décidée sur le moment. «Take» éloigne d'ici et "bring" en rapproche, comme emmener et amener.
  tr: La terminaison «-eyim», "laissez-moi", en fait une offre. «Götür-» emmène, et son pendant "getir" amène.
  es: «Yo» est exprimé parce que vous vous proposez. «Lo» est le vous de politesse pour un homme ; pour une femme, c'est "la".
  de: L'allemand emploie «bringe» même pour emmener. Le petit «hin» suffit à dire "là-bas", comme notre "y".
  fr: «Vous» et «y» s'alignent devant le verbe. Le français distingue emmener quelqu'un d'emporter une chose, là où l'anglais dit "take".
  it: Placé à la fin, «io» signifie "c'est moi qui". «La» est le vous de politesse, pour un homme comme pour une femme.
  pt: «Você» sert de complément sans changer de forme. Le présent «levo» suffit pour une offre.
  ja: «ご-» et «-します» encadrent "guidage" et forment un verbe modeste. Cette forme montre que je le fais pour vous.
where-bus-stop:
  from: 6fa705
  labels: où | être | le | bus | arrêt
  keywords: autobus, transports en commun, car, station, abribus, ligne
  glosses: en/is = est | es/está = est | de/ist = est | it/è = est | ja/です = est | es/la = la | de/die = la | it/la = la
  en: «Bus» précède directement «stop» pour en dire la sorte. Une gare routière est une "bus station".
  tr: La terminaison «-ı» relie l'arrêt à «otobüs», et adoucit le k de "durak" en ğ.
  es: L'arrêt vient d'abord, et «de» en précise la sorte. Le bus est un "camión" au Mexique et un "colectivo" en Argentine.
  de: Un seul mot réunit «Bus-», «-halte-» (arrêt) et «-stelle» (lieu). Le dernier élément rend l'ensemble féminin.
  fr: Le nom principal, «arrêt», vient d'abord, suivi de «de». L'anglais, l'allemand, le turc et le japonais commencent par le bus.
  it: L'italien dit "l'arrêt du bus", avec un second article dans «dell'». «Fermata» vient de "fermare", arrêter.
  pt: Dans une bonne part du Brésil, un arrêt est un «ponto», un point. Au Portugal, demandez la "paragem de autocarro".
  ja: «バス停» unit l'anglais "bus" au premier signe de "teiryūjo", lieu d'arrêt.
turn-when-see:
  from: 13c229
  labels: tourner | quand | tu | voir | la | banque
  keywords: repère, coin, virage, conduire, itinéraire, apercevoir
  glosses: bend = vire | off = de-côté | es:you-see = tu-voies | en/Turn = tourne | tr/dön = tourne | es/Gira = tourne | it/Gira = tourne | pt/Vira = tourne | pt/vir = verras | ja/曲がって = tourne | es/el = le | pt/o = le
  en: On ne voit pas encore la banque, mais «when» prend le présent «see», et non le futur.
  tr: '"Quand" est la terminaison «-ünce», qui n''indique pas la personne. Sa proposition vient d''abord, et l''impératif à la fin.'
  es: 'Tu n''as pas encore vu la banque : «cuando» prend donc le subjonctif «veas» au lieu de "ves".'
  de: «Wenn» renvoie «siehst» à la fin de sa proposition. «Ab», la particule du verbe, ferme la principale.
  fr: Seul le français met ici un futur de l'indicatif, «verras», après «quand». L'anglais, l'allemand et l'italien emploient le présent, l'espagnol et le portugais un subjonctif.
  it: Après «quando», le simple présent «vedi» suffit pour l'avenir, et sa terminaison dit "tu".
  pt: «Quando» prend le subjonctif futur. «Vir» est ici une forme de "ver", voir, bien qu'identique au verbe "venir".
  ja: '«-たら», "une fois que", clôt la première proposition, et la consigne suit. La banque est le sujet : c''est elle qui apparaît.'
road-goes-north:
  from: 92e55a
  labels: prendre | la | route | qui | aller | nord
  keywords: itinéraire, autoroute, direction, boussole, conduire, chemin
  glosses: en/Take = prends | tr/gir = entre | es/Toma = prends | de/Nimm = prends | de/den = le | it/Prendi = prends | pt/Pega = prends | ja/行って = va | es/el = le
  en: «That» est le sujet de «goes» et ne peut donc pas s'omettre. «North» se passe de préposition.
  tr: 'La terminaison «-en» joue le rôle de "qui". Toute la description précède le nom : "au nord allant route".'
  es: «Que» vaut pour nos "qui" et "que", chose ou personne. Il ne change jamais de forme et ne s'omet pas.
  de: «Der» ressemble à l'article, mais signifie ici "qui". Il est masculin comme «Weg», et renvoie «führt» à la fin.
  fr: «Qui» change selon la fonction, sujet ou objet, mais pas selon le genre, contrairement à l'allemand. Les autres lignes romanes ont un même relatif pour le sujet et l'objet.
  it: «Che» vaut pour nos "qui" et "que". Il ne change jamais de forme et ne s'omet pas.
  pt: «Que» relie la description à la route et ne s'omet pas. «Pro» est la forme orale de "para o".
  ja: Il n'y a pas de mot pour "qui". La proposition «北へ向かう», "va vers le nord", se place simplement devant le nom qu'elle décrit.
