raining:
  from: ee3841
  labels: il | pleuvoir
  keywords: pluie, averse, bruine, mouillé, parapluie, pleuvoir
  glosses: tr/Yağmur = pluie | ja/雨 = pluie | en/It's = il-est
  en: 'Comme notre "il", «it» ne désigne rien : une phrase anglaise a simplement besoin d''un sujet.'
  tr: La pluie elle-même est le sujet, et le nom et le verbe ont la même racine, «yağ-».
  es: Ce verbe de météo se passe de sujet. "Llueve" tout seul convient aussi.
  de: L'allemand exige le sujet vide «es». Un seul présent sert à l'habitude et à l'instant, comme en français.
  fr: «Il» n'est personne, mais il est obligatoire, comme en anglais et en allemand. Les autres langues romanes s'en passent.
  it: Un seul verbe fait une phrase entière. "Sta piovendo" insiste sur l'instant présent.
  pt: Il n'y a pas de sujet. Le Portugal dit "está a chover".
  ja: La pluie est un nom, et elle tombe. «-ています» montre que c'est en cours.
weather-tomorrow:
  from: f0743b
  labels: comment | être | le | temps | demain
  keywords: météo, prévisions, température, lendemain, bulletin, climat
  glosses: what = quel
  en: Le présent «'s» suffit pour une prévision, car «tomorrow» fixe le moment.
  tr: "«Hava» est à la fois l'air et le temps. Au présent, cette question se passerait du verbe être, mais il apparaît au futur : «olacak»."
  es: Dans une bonne part de l'Amérique latine, «clima» est aussi le temps du jour. L'Espagne demande "¿qué tiempo hará mañana?".
  de: L'allemand demande comment le temps "devient". «Wird» vise l'avenir sans second verbe.
  fr: Le français emploie faire, «fera», comme l'italien ; l'espagnol et le turc disent ici "sera". Le t entre le verbe et «il» n'est là que pour l'oreille.
  it: Comme "temps", «tempo» désigne la météo et la durée. Avec «farà», "fera", il s'agit ici de la météo.
  pt: L'oral forme le futur avec «vai», comme notre futur proche. "Estará", en un mot, appartient surtout à l'écrit.
  ja: «の» lie les deux premiers noms en "temps de demain". Comme il n'y a pas de futur, «です» ne change pas.
am-cold:
  from: b897ab
  labels: je | être | très | froid
  keywords: gelé, frigorifié, grelotter, frissons, glacé, frileux
  en: 'En anglais, on "est" froid : «cold» décrit la personne, le temps et une boisson. "I have a cold" signifie que vous êtes enrhumé.'
  tr: Avoir froid a son propre verbe, «üşü-». L'adjectif "soğuk" vous décrirait comme distant.
  es: «Frío» est ici un nom, une chose que l'on a. Voilà pourquoi il prend «mucho», beaucoup, et non "muy", très.
  de: Mot à mot "à moi est très froid". "Ich bin kalt" dirait que vous êtes insensible, ou froid au toucher.
  fr: On a «froid» comme si c'était un nom, mais on le renforce par «très», comme un adjectif. L'espagnol dit, lui, "beaucoup de froid".
  it: 'Comme en français, une personne a froid, avec «ho», et pour le temps, on emploie faire : "fa freddo".'
  pt: On est "avec beaucoup de froid". Ôtez «com», et vous êtes froid au toucher.
  ja: «寒い» dit à la fois "j'ai froid" et "il fait froid". Une chose froide au toucher est "tsumetai".
hot-today:
  from: a7c4f2
  labels: il | être | chaud | aujourd'hui
  keywords: chaleur, canicule, température, étouffant, soleil, été
  glosses: en/It's = il-est
  en: Faute d'autre chose à désigner, «it» se comprend comme le temps. "Warm" est agréable, tandis que «hot» peut être excessif.
  tr: Le turc nomme un vrai sujet, «hava», le temps. «Sıcak» va de la douce chaleur à la canicule.
  es: 'Le temps "fait chaleur" : «calor» est un nom. L''adjectif "caliente" sert à des choses comme la soupe.'
  de: Avec «heute» en tête, «es» passe derrière le verbe. Le ß de «heiß» est un s dur.
  fr: En français, «il fait» chaud, comme en espagnol et en italien. L'anglais et l'allemand emploient le verbe être.
  it: «Caldo» signifie chaud, malgré sa ressemblance avec l'anglais "cold". Le verbe est «fa», "fait", sans sujet.
  pt: «Quente» sert pour la journée comme pour le café. "Está calor", avec le nom "chaleur", est tout aussi courant.
  ja: «ね» invite à approuver, et en été cela sert de salutation. Un objet chaud est aussi "atsui", avec un autre caractère.
take-umbrella:
  from: efed70
  labels: prendre | un | parapluie | avec | toi
  keywords: emporter, pluie, pépin, mouillé, averse, prendre
  glosses: yourself = toi | en/Take = prends | tr/al = prends | de/Nimm = prends | pt/Leva = emporte
  en: L'anglais dit «with you», et non "with yourself", bien que ce soit aussi toi qui le prennes.
  tr: On le prend «yanına», "à son côté". «Şemsiye» vient du mot arabe pour le soleil.
  es: «-te» ajoute l'idée de l'emporter avec soi. «Paraguas», "pare-eaux", garde son s même au singulier.
  de: «Mit» est le début détaché de "mitnehmen", prendre avec, et n'a pas besoin de pronom après lui.
  fr: Le «parapluie» protège de la pluie, comme en espagnol et en portugais. Les mots anglais, italien et turc parlent d'ombre ou de soleil.
  it: Le pronom attaché «-ti» tient lieu de "avec toi". «Ombrello» vient de "ombra", mais c'est un parapluie, pas une ombrelle.
  pt: '«Leva» signifie déjà emporter : "avec toi" peut rester sous-entendu. Le parapluie est un "garde-pluie".'
  ja: Emporter, c'est "tenir et aller". Apporter, c'est "tenir et venir", "motte kite".
will-snow:
  from: b5c6ad
  labels: il | neiger | cette | nuit
  keywords: neige, météo, flocons, tempête de neige, hiver, ce soir
  glosses: tr/kar = neige | ja/雪 = neige
  en: «Snow» est ici un verbe, et «will» en fait une prévision. «Tonight» couvre nos "ce soir" et "cette nuit".
  tr: "Neige, pluie et grêle partagent le verbe «yağ-» : c'est le nom qui dit ce qui tombe. «-acak» marque le futur."
  es: «Va a», notre futur proche, est le futur de tous les jours. Un présentateur dirait peut-être "nevará", en un mot.
  de: 'Cette nuit se dit "aujourd''hui nuit". «Heute Nacht» peut aussi désigner la nuit dernière : c''est le verbe qui tranche.'
  fr: Le français sépare «cette nuit» de "ce soir". L'anglais, l'espagnol et le portugais emploient ici une expression qui vaut pour les deux.
  it: Le futur est dans la terminaison «-erà». Le h qui la précède ne sert qu'à garder dur le c de "nevicare".
  pt: Cette nuit se dit "aujourd'hui à la nuit". «Vai» forme le futur, suivi directement de l'infinitif, comme chez nous.
  ja: «降ります» sert au présent comme au futur. Un présentateur nuancerait par "furu deshō", il en tombera sans doute.
sun-shining:
  from: 4fcef7
  labels: le | soleil | briller
  keywords: beau temps, ensoleillé, il fait beau, lumineux, dégagé, briller
  glosses: de/Die = la
  en: «Is shining» parle de cet instant. "The sun shines" énoncerait une vérité générale.
  tr: 'Le radical "parla-" change sa dernière voyelle devant «-yor». Quand le soleil paraît, il "s''ouvre" : "güneş açtı".'
  es: Le verbe peut venir en tête quand on décrit une scène. Pour dire simplement qu'il fait beau, on dit "hace sol".
  de: En allemand, le soleil est féminin et la lune masculine. «Scheint» signifie aussi "semble".
  fr: Le français garde «le soleil» devant son verbe. L'espagnol et l'italien commencent ici par le verbe.
  it: 'Le sujet suit le verbe quand tout l''événement est la nouvelle. Plus simple : "c''è il sole", il y a le soleil.'
  pt: Avec «está», la forme en «-ndo» vaut "être en train de". Au Brésil, le l de «sol» se prononce "ou".
  ja: «日» désigne à la fois le soleil et le jour. La langue familière abrège "tette iru" en «照ってる».
windy-outside:
  from: 681bdf
  labels: il | être | venteux | dehors
  keywords: venteux, rafales, brise, souffler, mistral, tempête
  glosses: en/It's = il-est
  en: La terminaison «-y» change un nom de météo en adjectif, comme dans "rainy" et "sunny".
  tr: Le dehors lui-même est le sujet. La terminaison «-lı», "avec", change "vent" en "venteux".
  es: L'espagnol emploie le nom «viento» avec «hace», "fait". L'Espagne préfère "fuera" à «afuera».
  de: «-ig» fait un adjectif, comme notre "-eux". «Draußen» sert quand on est dehors ; pour y aller, on dit "nach draußen".
  fr: Avec «il y a du vent», le français emploie un nom. L'anglais, l'allemand et le turc ont ici un adjectif, et le portugais un verbe.
  it: «Tira» signifie d'ordinaire "tire", mais pour le vent, c'est "souffle". On dit aussi "c'è vento", il y a du vent.
  pt: Le vent a son propre verbe, "ventar", tout comme la pluie. Vu de l'intérieur, dehors se dit «lá fora», "là dehors".
  ja: Il n'y a pas d'adjectif courant pour "venteux". On plante le décor avec «外は», puis on dit que le vent est fort.
thirty-degrees:
  from: 3a5a3f
  labels: il | être | trente | degrés
  keywords: température, Celsius, chaud, thermomètre, 30, canicule
  glosses: are = sont | en/It's = il-est
  en: Aux États-Unis, ajoutez "Celsius". Trente degrés Fahrenheit, c'est juste en dessous de zéro.
  tr: «Derece» reste au singulier, car le nombre indique déjà qu'il y en a plusieurs.
  es: «Hace» reste au singulier, comme "il fait". On dit aussi "estamos a treinta grados", nous sommes à trente degrés.
  de: Le verbe s'accorde au pluriel avec le nombre, mais «Grad», unité de mesure, reste au singulier.
  fr: «Il fait» reste au singulier, quel que soit le nombre. L'allemand et l'italien mettent ici le verbe au pluriel.
  it: 'L''italien compte les degrés comme des objets : "il y en a trente".'
  pt: 'Le temps "est en train de faire" trente degrés. Le Portugal emploie un verbe au pluriel : "estão trinta graus".'
  ja: «三十» signifie "trois dizaines". «気温» ne vaut que pour l'air ; la température du corps est "taion".
storm-coming:
  from: 10873f
  labels: un | orage | venir
  keywords: tempête, tonnerre, éclairs, ouragan, mauvais temps, alerte
  glosses: es/una = une | pt/uma = une
  en: «Storm» couvre le vent, la pluie, le tonnerre ou la neige. «Is coming» dit qu'il est déjà en route.
  tr: «Fırtına» désigne surtout un vent violent. "Bir", un, peut s'omettre quand on ne fait que nommer le phénomène.
  es: Ce qui entre en scène suit volontiers son verbe. «Tormenta» est un orage, et "tormento" un tourment.
  de: «Un-» change le temps en intempérie, et celle-ci "monte". L'allemand "Sturm" concerne surtout le vent.
  fr: Le français sépare l'«orage» de la tempête, que l'anglais "storm" réunit. Le sujet reste en tête, contrairement aux autres lignes romanes.
  it: En italien aussi, le mauvais temps "arrive". «Temporale» est le mot habituel pour un orage.
  pt: «Vem aí», littéralement "vient là", annonce que quelque chose approche.
  ja: Le caractère «嵐» est "montagne" écrit au-dessus de "vent". «が» présente l'orage comme une nouvelle.
rain-stopped:
  from: d633bd
  labels: la | pluie | s'arrêter
  keywords: éclaircie, cesser, averse, fini, sec, il ne pleut plus
  glosses: raining = pleuvoir | de/Der = le
  en: "«Has stopped» relie l'événement au présent : on comprend qu'il ne pleut plus."
  tr: «Dindi» se dit de ce qui s'apaise, comme la pluie, le vent et la douleur. Le verbe général "durdu" convient aussi.
  es: L'espagnol dit d'ordinaire "il a cessé de pleuvoir", avec un verbe au lieu du nom. L'Espagne préfère "ha dejado de llover".
  de: La marque du participe, «-ge-», tombe au milieu de «aufgehört», entre le préfixe «auf-» et le radical.
  fr: «S'est arrêtée» est un verbe pronominal. Aucune autre ligne n'en emploie ici.
  it: La pluie est ici un verbe, «piovere», et la phrase n'a pas de sujet. À la fenêtre, «ha smesso» suffit.
  pt: Le passé en un mot «parou» vaut notre passé composé. "Tem parado" signifierait qu'elle ne cesse de s'arrêter.
  ja: «やんだ» se dit de la pluie, du vent ou d'un bruit qui cesse. Une voiture ou une horloge s'arrête avec un autre verbe, "tomatta".
colder-than-yesterday:
  from: d0b2c5
  labels: il | être | froid | plus | que | hier
  keywords: frais, rafraîchi, température, baisse, comparer, refroidissement
  glosses: en/It's = il-est
  en: Un adjectif court prend d'ordinaire «-er», là où un long prendrait "more", plus.
  tr: La terminaison «-den», "de", joue le rôle de "que". Hier est le point de départ de la mesure, et précède donc l'adjectif.
  es: Comme en français, «más» précède l'adjectif et «que» introduit la comparaison.
  de: L'adjectif "kalt" gagne un tréma en plus de «-er». Une différence prend «als», et une égalité "wie".
  fr: Le même «qu'» sert à comparer et à relier des propositions. L'anglais et l'allemand ont un mot à part pour la comparaison.
  it: «Di», d'ordinaire "de", correspond à notre "que" quand on compare aujourd'hui à «ieri».
  pt: «Que» et le plus long "do que" sont tous deux corrects. Ne confondez pas «mais», plus, avec "mas", mais.
  ja: L'adjectif ne change pas, et "plus" est inutile. «より», placé après "hier", fait toute la comparaison.
put-on-coat:
  from: 5f7603
  labels: mettre | ton | le | manteau
  keywords: veste, blouson, s'habiller, se couvrir, froid, enfiler
  glosses: put = mets | yourself = toi | pull = tire | tr/giy = mets | ja/着て = mets
  en: '«On» peut aussi passer à la fin : "put your coat on". Avec le pronom "it", c''est obligatoire.'
  tr: Après une voyelle, "ton" est la seule lettre «-n-». «Giy» signifie à la fois mettre et porter.
  es: «Pon-» est l'impératif court et irrégulier de "poner", mettre. Avec «-te», "sur toi", le manteau se contente de «el».
  de: Mettre un vêtement, c'est le "tirer sur" soi, avec «an» à la fin. Avec "aus" à la place de «an», on l'enlève.
  fr: «Mets» suffit, sans la particule qu'ajoutent l'anglais et l'allemand. Le français précise «ton», là où les autres lignes romanes mettent l'article.
  it: "Tu mets le manteau sur toi, «-ti» : inutile donc de dire qu'il est à toi."
  pt: «Põe» vient du verbe irrégulier "pôr", mettre. Un «casaco» va du gilet au pardessus.
  ja: «着て» sert aux vêtements qui tombent des épaules. Chaussures et pantalons prennent "haite", et les chapeaux "kabutte".
love-fall:
  from: 171423
  labels: je | adorer | le | automne
  keywords: saison, préférée, feuilles mortes, octobre, aimer, arrière-saison
  glosses: fall = chute | en/the = la | en/love = aimer | de/liebe = aimer | tr/bayılıyorum = adore-je
  en: «Fall», la chute des feuilles, est le nom américain habituel. Les Britanniques disent "autumn".
  tr: «Bayıl-» signifie aussi s'évanouir, et ce que l'on adore prend la terminaison "à". «Sonbahar-» est littéralement le "dernier printemps".
  es: La saison est le sujet, et elle vous enchante. «Encanta» est déjà fort, et ne prend donc pas "mucho".
  de: '«Herbst» est parent de l''anglais "harvest", la récolte. Les quatre saisons sont masculines : comme complément, il prend donc «den».'
  fr: Pour une chose, «adore» marque plus d'enthousiasme que "aime". L'anglais et l'allemand emploient ici le verbe qui dit aussi l'amour.
  it: «Adoro» est un enthousiasme de tous les jours, comme "j'adore". La saison ne peut pas se passer ici de son article.
  pt: «Adoro» prend son complément directement, contrairement au plus tiède "gosto de". Au Brésil, cette saison va de mars à juin.
  ja: «大好き» est un adjectif, écrit "grand" plus "aimer". Ce que l'on adore est marqué par «が», et non comme un complément d'objet.
sky-cloudy:
  from: 1fec40
  labels: le | ciel | être | nuageux
  keywords: couvert, gris, nuages, grisaille, maussade, météo
  en: «Cloudy» laisse place à quelques coins de bleu. Quand il n'en reste plus, le ciel est "overcast", couvert.
  tr: «Gökyüzü» est "la face du ciel". Remplacez «-lu», "avec", par "-suz", et il est sans nuages.
  es: Les nuages vont et viennent, d'où «está». «Cielo» désigne aussi le paradis, et sert de mot tendre.
  de: «Bewölkt» vient de "Wolke", le nuage. Comme notre ciel, «Himmel» est aussi le paradis.
  fr: Le même «est» sert aux états passagers et durables, que l'espagnol et le portugais distinguent. «Ciel» couvre deux mots anglais, "sky" et "heaven".
  it: 'La terminaison «-oso» est notre "-eux" : plein de "nuvole", de nuages. Le i de «cielo» ne se prononce pas.'
  pt: «Nublado» a un b, bien que le nuage soit "nuvem". Quand le ciel s'assombrit, les Brésiliens disent "o tempo fechou", le temps s'est fermé.
  ja: Le japonais emploie le verbe "se couvrir", sous une forme qui montre le résultat. Des lunettes embuées prennent le même verbe.
got-soaked:
  from: 2645de
  labels: je | devenir | complètement | trempé
  keywords: mouillé, pluie, averse, saucé, jusqu'aux os, dégoulinant
  glosses: got = suis-devenu | I-got = suis-devenu | de:become = devenu | ja/に = en | ja/なった = suis-devenu
  en: «Got» signifie ici "devenu". Il n'a pas son sens de "reçu".
  tr: «Sırılsıklam» signifie déjà trempé jusqu'aux os. On peut aussi être "sırılsıklam âşık", éperdument amoureux.
  es: «Quedé» dit l'état dans lequel on s'est retrouvé. Une femme dit "toda empapada", en changeant les deux mots.
  de: «Klatsch-», le bruit d'une claque mouillée, renforce «-nass». Comme chez nous, devenir forme son passé avec être, «bin».
  fr: Le français constate le résultat, «je suis», au présent. Les autres lignes racontent le changement, au passé.
  it: Le pronominal dit que l'on s'est trempé. C'est le verbe pour tremper un biscuit. Une femme dit "inzuppata tutta".
  pt: «Ensopado» vient de "sopa", comme dans "trempé comme une soupe", et désigne aussi un ragoût. Une femme dit "toda ensopada".
  ja: «びしょ-» vient de "bishobisho", un mot qui imite ce qui dégouline. «になった» marque le changement d'état.
if-rains:
  from: 8ed533
  labels: si | il | pleuvoir | je | pas | aller
  keywords: annuler, pluie, rester à la maison, mauvais temps, sortie, projet
  glosses: will-not = futur-pas | there = y | tr/Yağmur = pluie | ja/雨 = pluie | es/voy = je-vais
  en: Après «if», le verbe reste au présent, comme après "si". «Won't» est la contraction irrégulière de "will not".
  tr: 'La terminaison «-sa» signifie "si" : la condition n''apparaît donc qu''à la fin de sa proposition.'
  es: Pour un projet, les deux verbes peuvent rester au présent. «Si» sans accent pose la condition ; avec accent, il signifie "oui".
  de: 'Toute la proposition en «wenn» occupe la première place : «gehe» vient ensuite, et deux verbes se touchent à la virgule.'
  fr: Le français met un vrai futur, «irai», là où l'allemand et les autres langues romanes gardent ici le présent dans la principale. Devant ce futur, le "y" de "j'y vais" tombe.
  it: L'italien ajoute «ci», notre "y", pour rappeler le lieu. Le présent vaut pour l'avenir.
  pt: «Chover» ressemble à l'infinitif, mais c'est le subjonctif futur, employé après «se» pour ce qui peut arriver.
  ja: '"Si" et "ne pas" sont tous deux des terminaisons verbales, «-たら» et «-ない». La condition vient normalement en premier.'
roads-icy:
  from: fd98e9
  labels: les | routes | être | verglacées
  keywords: verglas, glissant, gelé, conduire, chaussée, glace
  glosses: are = sont | en/icy = glacées | de/glatt = glissantes | es/heladas = gelées | it/ghiacciate = glacées | pt/congeladas = gelées
  en: Le nom "ice" perd son e devant «-y». Une couche trop fine pour se voir s'appelle "black ice".
  tr: Seul le nom prend le pluriel «-lar». «Buzlu», "avec glace", sert aussi à commander une boisson glacée.
  es: Les «carreteras» relient les villes, et les rues sont des "calles". «Heladas» est le même mot que "helado", la crème glacée.
  de: «Glatt» signifie lisse ou glissant, ce qui, sur une route d'hiver, implique la glace. Le verglas lui-même est "Glatteis".
  fr: Le français a un adjectif tiré de "verglas", «verglacées». Les autres lignes disent simplement gelées, glacées ou glissantes.
  it: Le féminin pluriel «-e» s'entend sur l'article, le nom et l'adjectif. «Ghiacciate» commence par un g dur.
  pt: «Congeladas» signifie prises par le gel. Au Brésil, "geladas" veut d'ordinaire seulement dire très froides, comme des boissons.
  ja: «凍っています» signifie "a gelé et le reste", et non "est en train de geler". «道» peut désigner une route ou plusieurs.
hear-thunder:
  from: c90308
  labels: tu | entendre | le | tonnerre
  keywords: orage, éclair, foudre, grondement, bruit, entendre
  glosses: did = aux.passé | have = as
  en: '«Did» porte le passé, et «hear» reste nu. «Thunder» ne se compte pas : un coup de tonnerre est "a clap of thunder".'
  tr: Le tonnerre est le "bruit du ciel". Au passé, la terminaison de "tu" reste sur le verbe, et «mu» suit tout seul.
  es: Un «trueno» est un coup de tonnerre, et un orage qui gronde a des "truenos". Presque toute l'Espagne demanderait "¿has oído?".
  de: Les deux parties du verbe encadrent la question. On retrouve «Donner» dans "Donnerstag", jeudi.
  fr: «Tu as» garde l'ordre de l'affirmation, et la voix fait la question. L'anglais et l'allemand mettent l'auxiliaire en tête.
  it: «Sentito» peut signifier entendu, senti ou ressenti. C'est le complément qui indique le sens en jeu.
  pt: «Você» désigne l'interlocuteur, mais se conjugue comme "il" ou "elle". «Trovão» finit par une nasale accentuée.
  ja: On demande si le bruit s'est entendu, et la langue familière omet la particule. «雷» désigne aussi la foudre.
look-rainbow:
  from: 5603ac
  labels: regarder | un | arc-en-ciel
  keywords: couleurs, pluie, éclaircie, voir, soleil, regarder
  glosses: en/Look = regarde | tr/Bak = regarde | es/Mira = regarde | de/Guck = regarde | it/Guarda = regarde | pt/Olha = regarde | ja/見て = regarde
  en: «Look» se passe de "at" quand il ne fait qu'attirer l'attention. «-bow» est l'arc, ici celui de la pluie.
  tr: L'arc-en-ciel est la ceinture du ciel. Son double k marque la rencontre de «gök-» et de «-kuşağı».
  es: «Arcoíris» est l'arc d'Iris, la déesse grecque de l'arc-en-ciel. On peut aussi l'écrire "arco iris".
  de: «Mal» rend l'ordre léger et amical. Dans le Sud, vous entendrez plutôt "schau mal".
  fr: «Arc-en-ciel» situe l'arc sans parler de pluie. L'anglais et l'allemand en font l'arc de la pluie, l'espagnol et le portugais celui d'Iris.
  it: «Guarda» signifie "regarde", et non "garde". «Arcobaleno» réunit un arc et un éclair.
  pt: «Olha» est un proche parent de "olho", l'œil. «Arco-íris» ne change pas au pluriel.
  ja: «だ», le "c'est" familier, ajoute une note de découverte, comme lorsqu'on vient d'apercevoir quelque chose.
sit-in-shade:
  from: 02ae37
  labels: nous | s'asseoir | dans | la | ombre
  keywords: soleil, chaleur, frais, se reposer, ombragé, s'asseoir
  glosses: seat = asseoir | de/Setzen = asseyons | pt/Vamos = allons | de/den = le
  en: Le «'s» abrège "us", nous. «Shade» est l'ombre qui abrite du soleil, et "shadow" celle que projette un objet.
  tr: Les terminaisons font tous les liens. «-de» signifie "dans", et «-alım» exprime une suggestion.
  es: La forme "sentemos" perd son dernier s quand on lui attache «-nos», nous. «Sombra» a donné "sombrero".
  de: 'S''asseoir est un mouvement : «in» prend donc «den». Une fois assis, on est "im Schatten".'
  fr: 'La préposition change le sens : «à l''ombre» abrite, et "dans l''ombre" cache. L''anglais a pour cela deux noms.'
  it: «-iamo-» exprime une suggestion, et «-ci» ajoute "nous". «All'» fond "a" et "la" devant une voyelle.
  pt: «Vamos», "allons", sert couramment à proposer. «Na» fond "em" et "a".
  ja: Le ō long à la fin de «座ろう» en fait une suggestion. «日陰» s'écrit "soleil" plus "ombre".
never-seen-snow:
  from: 4b09ed
  labels: je | jamais | voir | la | neige
  keywords: première fois, hiver, expérience, flocons, neiger, découvrir
  en: «Never» se place entre l'auxiliaire et «seen», sans équivalent de "ne". La neige en général ne prend pas d'article.
  tr: «Hiç» prend ici le sens de "jamais" avec la négation «-me-». Dans une question, il veut dire "déjà".
  es: 'Devant le verbe, «nunca» suffit à nier. Après lui, il faut aussi "no" : "no he visto nunca".'
  de: «Noch nie», "encore jamais", laisse la porte ouverte à une première fois.
  fr: «N'» et «jamais» encadrent l'auxiliaire, comme en italien. L'anglais, l'espagnol et le portugais nient ici d'un seul mot.
  it: «Non» et «mai» font ensemble "ne… jamais". Sans «non», "hai mai visto?" demande "as-tu déjà vu ?".
  pt: Le passé en un mot «vi» couvre toute votre vie jusqu'ici, sans auxiliaire.
  ja: Aucun mot ne signifie ici à lui seul "jamais". «ことがない» dit qu'il n'existe pas d'occasion où vous ayez vu la neige.
fog-thick:
  from: 07f23c
  labels: le | brouillard | être | très | épais
  keywords: brume, visibilité, dense, purée de pois, brumeux, météo
  glosses: es/La = la | it/La = la | pt/A = la
  en: Le brouillard est «thick», épais, comme une soupe ou un mur. Léger, il s'appelle "mist".
  tr: «Yoğun» décrit aussi une circulation dense et une journée chargée. Son ğ s'entend à peine.
  es: «Espesa», c'est épais comme une sauce. Un livre ou un mur épais est "grueso".
  de: Le brouillard est «dicht», dense, comme la circulation ou une forêt. Attention à l'allemand "Mist", qui signifie fumier.
  fr: «Épais» sert au brouillard comme à un mur, ainsi qu'en anglais. L'allemand, l'italien et le turc disent ici "dense", et le portugais "fort".
  it: «Fitta» s'accorde avec le féminin «nebbia», mais «molto» est invariable au sens de "très".
  pt: Les Brésiliens disent souvent le brouillard "fort", comme la pluie. Au Portugal, le mot habituel est "nevoeiro".
  ja: «濃い» signifie "être concentré", et décrit aussi un café fort ou une couleur foncée.
sun-sets:
  from: fc2bd6
  labels: quand | le | soleil | se coucher
  keywords: coucher de soleil, crépuscule, quelle heure, soir, tombée de la nuit, couchant
  glosses: does = aux. | what = quelle | de/die = la
  en: «Set», poser, veut d'ordinaire un complément, mais le soleil s'en passe. Les deux mots forment le nom "sunset".
  tr: «Kaçta», "à combien", demande une heure. Le verbe "sombrer" donne aussi "batı", l'ouest.
  es: Le soleil "se met". Pour une heure précise, «a qué hora» est plus habituel que "cuándo".
  de: Le soleil "va dessous", comme un navire qui coule. Remplacez le dernier mot par "auf" pour parler de son lever.
  fr: En français, le soleil «se couche» comme une personne. L'espagnol et le portugais disent qu'il "se met", le turc et le japonais qu'il "sombre".
  it: «Tramonta» vient de "monte", et montre le soleil passant derrière les montagnes. Le sujet vient à la fin.
  pt: Le portugais demande "quelles heures", au pluriel. Le parler soigné commence par "a que horas".
  ja: Le soleil sombre. «何時» reste au milieu, exactement à la place qu'aura l'heure dans la réponse.
summers-humid:
  from: f66f74
  labels: les | étés | ici | être | humides
  keywords: lourd, moite, humidité, climat, étouffant, été
  glosses: are = sont
  en: Un pluriel sans article énonce une généralité. «Humid» se dit de l'air chaud ; un air froid et humide est "damp".
  tr: Une saison "se passe" d'une certaine façon. La terminaison de «geçer» marque ce qui arrive d'habitude.
  es: «Son» dit comment sont les étés en général. Pour une seule journée moite, on emploierait "está".
  de: «Schwül» signifie à la fois chaud et humide, comme "lourd". Gardez le tréma, car "schwul" veut dire gay.
  fr: Pour cette généralité, le français met «les», dont l'anglais se passe. «Humides» ne dit rien de la chaleur, contrairement aux mots allemand et japonais.
  it: «Estati» finit par i, mais il est féminin, comme le montrent «le» et «umide». La chaleur moite a son propre nom, "afa".
  pt: Le singulier "verão" devient «verões» au pluriel. Le Portugal écrit "húmidos", avec un h muet.
  ja: '«蒸し暑い» réunit "vapeur" et "chaud". «ここ» sert de nom : on dit donc "l''été d''ici".'
dark-early:
  from: a22756
  labels: il | devenir | sombre | tôt | en | hiver
  keywords: tombée de la nuit, jours courts, obscurité, crépuscule, sombre, noir
  en: Devant un adjectif, «gets» signifie "devient". «In winter» s'emploie avec ou sans "the".
  tr: Le ciel s'assombrit, avec un verbe tiré de "kara", noir. «Kışın» a une terminaison de temps à part, comme "yazın", en été.
  es: La terminaison «-ece» change "oscuro", sombre, en "s'assombrit". Comme un verbe de météo, il n'a pas de sujet.
  de: «Im» est la contraction de "in dem", et va avec toutes les saisons et tous les mois. «Dunkel» complète le verbe, et vient donc à la fin.
  fr: En français, «il fait nuit», comme il fait froid. L'anglais, l'allemand ou le japonais disent ici "devenir sombre".
  it: «D'inverno» signifie littéralement "d'hiver". «Presto» peut vouloir dire tôt, bientôt ou vite.
  pt: «No» n'est pas une négation. C'est "em" et "o" fondus en "dans le".
  ja: L'hiver est le thème, et se passe donc de "en". "Hayai" et "kurai" prennent tous deux la terminaison «-く» devant le verbe.
cannot-stand-heat:
  from: f67934
  labels: je | pouvoir | pas | supporter | la | chaleur
  keywords: chaud, insupportable, canicule, détester, étouffant, supporter
  glosses: es/el = le | it/il = le | pt/o = le
  en: Après «can't», «stand» signifie supporter, et n'a plus rien à voir avec se tenir debout.
  tr: «Dayan-» signifie aussi s'appuyer, et ce que l'on supporte prend la terminaison "à". Dans le verbe, «-amı-» est "ne pas pouvoir".
  es: «Soporto» signifie "je supporte" et se passe de "pouvoir". Soutenir quelqu'un se dit "apoyar".
  de: Supporter, c'est "tenir jusqu'au bout", sans "pouvoir". «Nicht» vient tard, juste avant la particule détachée «aus».
  fr: «Supporte» se passe du verbe pouvoir, qu'ajoutent l'anglais, le turc et le japonais. L'anglais "support", lui, signifie soutenir.
  it: «Il» change l'adjectif "chaud" en nom, la chaleur. Une voyelle sépare «sopporto» de "supporto", je soutiens.
  pt: «Aguento» signifie déjà pouvoir endurer. Son u se prononce, comme "ou".
  ja: «-さ» change "chaud" en "chaleur". Le verbe empile ensuite «-られ-», "pouvoir", et «-ない», "pas".
sea-calm:
  from: 48ff7c
  labels: la | mer | être | calme
  keywords: océan, vagues, plage, mer d'huile, baignade, tranquille
  glosses: es/El = le | de/Das = le | it/Il = le | pt/O = le
  en: Le l de «calm» est d'ordinaire muet. À la plage, les Américains disent souvent "ocean" plutôt que «sea».
  tr: La terminaison «-di», "était", s'attache directement à l'adjectif. Une mer d'huile est "çarşaf gibi", comme un drap.
  es: L'imparfait «estaba» peint la scène du moment. La mer est masculine, mais marins et poètes disent souvent "la mar".
  de: «Meer» est le mot sûr pour la mer. "Die See" est aussi la mer, mais "der See" est un lac.
  fr: «Mer» est féminin, alors que ses cousins romans sont ici masculins, et le mot allemand neutre.
  it: Le e de «mare» cache son genre, mais «il» et «calmo» montrent qu'il est masculin. Une mer agitée est "mosso", remuée.
  pt: «Estava» décrit la mer ce jour-là. "Era calmo" dirait qu'elle était toujours calme à cet endroit.
  ja: '«穏やか» est de ces adjectifs qui ne se conjuguent pas : «でした» porte donc le passé. Il convient aussi à une personne douce.'
wear-sunscreen:
  from: a20805
  labels: pas | oublier | la | soleil | crème
  keywords: écran total, protection, coup de soleil, plage, indice, bronzer
  glosses: en/the = le | tr/unutma = oublie-pas | es/olvides = oublie | es/el = le | de/Vergiss = oublie | pt/esquece = oublie | pt/o = le | ja/忘れないで = oublie-pas
  en: '«Sunscreen» dit ce qu''il fait : écran au soleil. Au Royaume-Uni, c''est souvent "sun cream".'
  tr: Avec l'accent juste avant «-ma», cette terminaison exprime l'interdiction. Accentuez «-ma» lui-même, et le mot devient le nom "l'oubli".
  es: 'L''ordre négatif prend le subjonctif : "olvida" devient «olvides». Bien des pays disent aussi "bloqueador".'
  de: '«Nicht» vient tout à la fin : jusque-là, on entend "oublie la crème solaire".'
  fr: Le soleil devient un adjectif, «solaire», après le nom. L'anglais, l'allemand et le turc mettent le nom "soleil" en premier.
  it: Pour interdire quelque chose à un ami, l'italien emploie «non» et l'infinitif.
  pt: «Não esquece» est ce que les Brésiliens disent à un ami. À l'écrit, c'est "não esqueça".
  ja: La crème solaire est un "arrête-coup-de-soleil". La terminaison «-ないで» demande de ne pas faire quelque chose.
see-stars:
  from: a329a3
  labels: on | pouvoir | voir | les | étoiles
  keywords: nuit, ciel étoilé, dégagé, constellations, observer, visible
  glosses: one = on | es/ven = voient | it/vedono = voient
  en: Ce «you» désigne n'importe qui, comme "on". L'anglais aime ajouter «can» aux verbes voir et entendre.
  tr: 'Les étoiles sont le sujet. Ajouté à «gör-», voir, «-ün-» donne "être visible" : aucun observateur n''est nommé.'
  es: «Se ven» signifie "se voient". Le verbe est au pluriel, car les étoiles en sont le sujet.
  de: «Man» est notre "on". Avec deux n et une majuscule, "Mann" est un homme.
  fr: «On voit» se passe du verbe pouvoir, qu'ajoutent l'anglais et l'allemand. L'espagnol et l'italien disent que les étoiles se voient.
  it: «Si» efface l'observateur, et le verbe s'accorde avec les étoiles. Pour la lune seule, on dit "si vede la luna".
  pt: «Dá para», littéralement "ça donne pour", est la façon courante de dire qu'une chose est possible.
  ja: «見える» se dit de ce qui s'offre à la vue sans effort. Regarder exprès se dit "miru".
depends-on-weather:
  from: 988bda
  labels: ça | dépendre | de | le | temps
  keywords: temps, peut-être, prévisions, projets, conditions, selon
  glosses: it:from-the = du | en/on = sur
  en: «Depends» va avec «on», sur, et non avec "of", de. "It depends" est aussi une réponse complète.
  tr: 'Le projet est "lié au" temps. «Bağlı» est un adjectif : la phrase n''a donc pas de verbe.'
  es: Comme chez nous, cela dépend "de", et "de" plus "el" donne obligatoirement «del». L'Espagne dit "depende del tiempo".
  de: Cela "pend du" temps, la même image que dans la racine latine de "dépendre". «Vom» est la contraction de "von dem".
  fr: «Météo» évite le double sens de "temps", que l'italien et le portugais gardent ici. Le français a aussi besoin du sujet «ça».
  it: En italien, "dépendre" se construit avec "da", uni à "il" en «dal». Seul le contexte dit que «tempo» est ici la météo.
  pt: «Do» est "de" et "o" en un mot, comme "du". Dans presque tout le Brésil, la dernière syllabe de «depende» se prononce "dji".
  ja: Placez «によります» après un nom pour en faire le facteur décisif. "Hito ni yorimasu" signifie "ça dépend des gens".
think-will-rain:
  from: 9aa88f
  labels: je | penser | que | il | pleuvoir
  keywords: pluie, météo, probablement, averse, parapluie, croire
  glosses: tr/yağmur = pluie | ja/雨 = pluie | de/glaube = croire
  en: La pensée suit directement «I think». "That", notre "que", est possible, mais l'oral l'omet d'ordinaire.
  tr: «Sanırım» fonctionne comme "sans doute". Il peut ouvrir la phrase, et une simple affirmation suit, sans mot de liaison.
  es: «Que» ne peut pas s'omettre ici. Pour une supposition courante, on dit plus souvent «creo», je crois, que "pienso".
  de: 'Avec une simple virgule pour lien, «wird» reste en deuxième place. Ajouter "dass" le renvoie à la fin : "dass es regnen wird".'
  fr: «Qu'» est obligatoire, comme dans les autres langues romanes. L'anglais, l'allemand et le turc se passent ici de liaison.
  it: «Penso che» prend d'ordinaire le subjonctif, mais une prévision peut se contenter du futur, «pioverà».
  pt: «Acho que» est le "je pense que" courant, du verbe "achar", trouver. «Que» doit rester.
  ja: La pensée vient d'abord, «と» la ferme comme un guillemet, et "penser" termine. Seul ce dernier verbe est à la forme polie.
sunny-but-cold:
  from: 37f79e
  labels: être (ensoleillé) | ensoleillé | mais | être (froid) | froid
  keywords: soleil, frais, ensoleillé, froid sec, glacial, beau temps
  glosses: de/ist = est | it/C' = y | it/è = est | pt/está = est | en/It's = il-est | en/it's = il-est
  en: '«But» relie deux phrases entières, chacune avec son «it» vide. En plus court : "it''s sunny but cold".'
  tr: «Hava» est le sujet des deux moitiés, et ne se dit qu'une fois. «Ama» se tient entre elles, sans virgule.
  es: «Pero» ajoute un contraste et suit une virgule. Le temps "fait" à la fois soleil et froid.
  de: "«Aber» ne touche pas à l'ordre des mots : «es ist» reste identique dans les deux moitiés. Le second s'omet souvent."
  fr: «Il fait beau» dit le soleil sans le nommer. L'anglais, l'allemand, le turc et les autres langues romanes le nomment ici.
  it: 'Les deux moitiés, de part et d''autre de «ma», ont des verbes différents : "il y a" le soleil, mais "il fait" froid.'
  pt: '«Mas» est notre "mais". Beaucoup de Brésiliens le prononcent comme "mais", plus : seule l''orthographe les distingue alors.'
  ja: '«けど», "mais", s''accroche à la fin de la première moitié : la pause vient donc après lui, et non avant.'
stayed-because-snowed:
  from: d9f753
  labels: nous | rester | parce que | il | neiger
  keywords: bloqués, neige, coincés, tempête de neige, raison, à cause de
  glosses: are = sommes | tr/Kar = neige | ja/雪 = neige
  en: «Because» introduit une proposition entière, avec son sujet. Devant un simple nom, il faut "because of", à cause de.
  tr: La raison vient d'abord, et «için» la clôt. On lit "pour la chute de la neige, nous sommes restés".
  es: Après «porque», le verbe «nevó» est à lui seul une proposition. Il montre aussi que «quedamos», identique au présent, est un passé.
  de: «Weil» renvoie son verbe à la fin de la proposition. À l'oral, vous entendrez aussi "weil es geschneit hat".
  fr: «On» prend le singulier «est», mais «restés» s'accorde au pluriel, selon le sens. Aucune autre ligne ne mêle ainsi les deux nombres.
  it: «Perché» donne la raison, et le même mot demande "pourquoi". Un groupe de femmes dit "rimaste".
  pt: Après «porque», le verbe «nevou» est à lui seul une proposition. Au Brésil, «ficamos» signifie "nous restons" et "nous sommes restés".
  ja: La raison vient d'abord, terminée par «ので», "parce que". C'est plus doux et plus poli que "kara".
