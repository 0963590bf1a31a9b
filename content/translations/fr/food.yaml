coffee-please:
  from: fec939
  labels: je | vouloir | un | café | s'il vous plaît
  keywords: commander, boisson, expresso, petit noir, bar, petit déjeuner
  en: L'anglais adoucit la demande avec «'d like», abrégé de "would like", j'aimerais. "I want", je veux, paraît brusque.
  tr: 'On commande avec «alayım», "que je prenne", placé après ce que l''on veut. Tout aussi courant : "alabilir miyim?", puis-je prendre ?'
  es: «Quisiera» est une forme adoucie de "vouloir", comme notre "je voudrais". La forme du verbe remplace le pronom.
  de: L'allemand commande avec «hätte gern», "aurais volontiers". «Einen» signale que le café est complément d'objet.
  fr: La politesse passe par le conditionnel «voudrais». «S'il vous plaît» est toute une proposition figée, là où l'anglais ou le turc n'ont qu'un mot.
  it: «Vorrei» dit à lui seul "je voudrais". Demandez «un caffè» et l'on vous sert un expresso.
  pt: C'est l'imparfait «queria», "je voulais", qui adoucit la demande. Les Brésiliens gardent souvent le pronom «eu».
  ja: D'abord la chose, puis la quantité. «お願いします» est le "s'il vous plaît" des commandes, et dispense de dire "je voudrais".
no-meat:
  from: 74e199
  labels: je | pas | manger | viande
  keywords: végétarien, végétarienne, végan, régime, manger, porc, bœuf
  en: Pour porter la négation, l'anglais a ici besoin de l'auxiliaire "do", d'où «don't». Cet auxiliaire n'a aucun sens propre.
  tr: Un seul mot réunit «ye-» (manger), «-mi-» (pas), «-yor-» (action en cours) et «-um» (je).
  es: «No» suffit à nier, juste avant le verbe, et la terminaison «-o» dit "je".
  de: L'allemand nie le nom avec «kein» plutôt que le verbe, un peu comme notre "pas de".
  fr: Seul ici, le français encadre le verbe de deux mots, «ne» et «pas», même si l'oral perd souvent le premier. La négation réduit aussi "de la" à «de».
  it: «Non» précède le verbe, sans équivalent de "pas". La terminaison rend le pronom inutile.
  pt: '«Não» précède le verbe. Au Brésil, «carne» désigne souvent la viande rouge : précisez aussi pour le poulet.'
  ja: La terminaison «-ません» est une négation polie. «は» oppose la viande aux aliments que vous mangez.
bring-check:
  from: e54da5
  labels: pouvoir | vous | apporter | me | la | addition
  keywords: payer, note, régler, facture, restaurant, serveur
  glosses: 'ja:HON-check = HON-note | tr/getirebilir = apporter-pouvoir : apporter + pouvoir + présent | it/il = le'
  en: Demander si l'on peut sert de requête, comme en français. L'addition se dit «check» aux États-Unis et "bill" au Royaume-Uni.
  tr: Le suffixe «-ebil-» signifie "pouvoir". Le p de "hesap" devient b devant la terminaison qui marque un objet défini.
  es: '«Me» passe devant les deux verbes, et «puede» est la forme de "usted", le vous de politesse. En plus court : "la cuenta, por favor".'
  de: '«Können» ouvre la question et renvoie «bringen» tout à la fin. En plus court : "Zahlen, bitte".'
  fr: Le français réserve «l'addition» au restaurant et dit "la note" à l'hôtel. L'allemand ou l'italien gardent le même mot pour les deux.
  it: «Può» est une troisième personne qui sert à vouvoyer. L'addition arrive rarement avant qu'on la demande.
  pt: 'L''ordre est celui d''une affirmation : l''intonation fait la question. «A» est l''article "la", et non la préposition "à".'
  ja: On demande si l'on peut solliciter l'addition. Personne ne parle de l'apporter, et l'on paie souvent à la caisse, près de la porte.
hungry:
  from: adc4a0
  labels: je | être | affamé
  keywords: manger, appétit, affamé, creux, fringale, dalle
  en: "En anglais, on n'a pas faim, on est affamé : il faut le verbe être et l'adjectif «hungry»."
  tr: Un seul verbe signifie "commencer à avoir faim". Le passé montre que c'est déjà fait.
  es: Comme en français, on a faim. Il en va de même pour la soif, le froid et la peur.
  de: D'ordinaire, l'allemand a faim, comme nous. "Ich bin hungrig", je suis affamé, est correct mais moins courant.
  fr: En français, la faim est une chose que l'on a, sans article, alors que l'anglais en fait un adjectif. Le pronom s'élide en «j'» devant une voyelle.
  it: «Ho» dit à lui seul "j'ai". Son h est muet.
  pt: Au Brésil, on est d'ordinaire "avec faim". Le Portugal le dit aussi, à côté de "tenho fome", j'ai faim.
  ja: Le sujet est le ventre, qui s'est vidé. Inutile de préciser à qui il appartient.
table-for-two:
  from: 62b0bc
  labels: une | table | pour | deux | s'il vous plaît
  keywords: restaurant, réserver, réservation, couverts, place, couple
  glosses: ja/で = à | de/Einen = un | it/Un = un
  en: Pas besoin de verbe, et «two» suffit pour "deux personnes", comme en français.
  tr: La terminaison «-lik» fait de "deux personnes" un adjectif qui qualifie la table. «Bir» vient après lui.
  es: L'espagnol distingue "por" et «para». Pour dire à qui une chose est destinée, c'est «para».
  de: «Einen» est la forme du complément d'objet, car un verbe comme "nous voudrions" est sous-entendu.
  fr: «Une» s'accorde avec «table», féminin ici mais masculin en allemand. L'anglais, le turc et le japonais ne donnent pas de genre aux noms.
  it: La table que l'on réserve est «tavolo», au masculin. Le féminin "tavola" désigne la table dressée pour le repas.
  pt: 'Le nombre deux s''accorde en genre : «dois» ici, mais "duas" si vous ajoutez le féminin "pessoas", personnes.'
  ja: On indique seulement combien on est. «二人» est un mot à part pour deux personnes, qui se lit "futari".
see-menu:
  from: 847735
  labels: pouvoir | je | voir | la | carte
  keywords: menu, restaurant, commander, plats, serveur, consulter
  glosses: 'tr/görebilir = voir-pouvoir : voir + pouvoir + présent | es/el = le | it/il = le | pt/o = le'
  en: «May» demande la permission, de façon un peu plus soutenue que "can". «Menu» désigne toute la carte.
  tr: La carte vient en premier et "je" en dernier, comme terminaison de la particule interrogative «miyim».
  es: En Espagne, demandez "la carta", car «el menú» y désigne d'ordinaire le menu du jour.
  de: La liste des plats est la «Speisekarte». Comme en français, un "Menü" est un repas fixe de plusieurs plats.
  fr: L'inversion change "peux" en «puis». Le français distingue «la carte» du menu à prix fixe, alors que l'anglais appelle la carte "menu".
  it: «Posso» exprime la capacité comme la permission. L'accent de «menù» indique qu'on appuie sur la dernière syllabe.
  pt: «Cardápio» est le mot brésilien. Au Portugal, demandez "a ementa".
  ja: On demande à se faire montrer la carte. «もらえます» présente ce geste comme un service que l'on reçoit.
what-recommend:
  from: fde922
  labels: quoi | vous | recommander
  keywords: conseiller, suggestion, spécialité, plat du jour, conseil, restaurant
  glosses: 'do = aux. | tr/önerirsiniz = conseilleriez-vous : recommander + présent + vous'
  en: «What», le complément, passe en tête, suivi de l'auxiliaire «do», qui ne se traduit pas.
  tr: 'Le temps en «-ir-» sert aux habitudes et aux questions polies : c''est presque "que conseilleriez-vous ?".'
  es: Le e de "recomendar" devient ie sous l'accent. Beaucoup ajoutent "me" avant le verbe, comme dans "que me conseillez-vous ?".
  de: "Le verbe suit aussitôt le mot interrogatif, puis vient le sujet : c'est l'ordre du français soigné."
  fr: 'Après «que», verbe et sujet s''inversent, comme en allemand. L''oral laisse volontiers le mot interrogatif à la fin : "vous recommandez quoi ?".'
  it: «Cosa» est aussi le nom "chose". Comme mot interrogatif, c'est l'abrégé de "che cosa".
  pt: Les deux mots «o que» signifient ensemble "qu'est-ce que". Sujet et verbe gardent ensuite leur ordre habituel.
  ja: 'Le japonais passe par un nom : "quelle est la suggestion ?". Cherchez aussi «おすすめ» sur les cartes.'
peanut-allergy:
  from: 526430
  labels: je | être | allergique | à | cacahuètes
  keywords: allergie, arachide, intolérance, fruits à coque, réaction, régime
  glosses: it/alle = aux
  en: «Allergic» se construit avec «to». Pour les cacahuètes en général, l'anglais met le pluriel sans article.
  tr: On dit que son allergie existe. Gardez «yer», la terre, car "fıstık" seul peut aussi désigner la pistache.
  es: Un homme dit "alérgico". «Maní» se dit "cacahuate" au Mexique et "cacahuete" en Espagne.
  de: En allemand, on est allergique «gegen», contre quelque chose. Les cacahuètes sont des "noix de terre", car elles mûrissent dans le sol.
  fr: «Aux» fond "à" et "les" en un mot. Le français met l'article même pour parler en général, là où l'anglais et l'allemand s'en passent.
  it: Un homme dit "allergico". «Alle» réunit "a" (à) et "le" (les), comme notre "aux".
  pt: «Amendoim» reste au singulier, et n'est pas l'amande, "amêndoa". Un homme dit "alérgico".
  ja: Deux noms accolés donnent "allergie aux cacahuètes". «アレルギー» vient de l'allemand, d'où son g dur, comme dans "gui".
is-spicy:
  from: b616d0
  labels: être | ce | plat | épicé
  keywords: piquant, piment, relevé, fort, pimenté, doux
  en: Il suffit de placer «is» en tête pour poser la question. "Hot" conviendrait aussi, mais peut vouloir dire chaud.
  tr: «Acı» signifie aussi "amer" et "douleur". Le petit mot «mı» change l'affirmation en question.
  es: «Picante» est le feu du piment, "caliente" la température. On peut aussi demander simplement "¿pica?", ça pique ?
  de: «Scharf» veut dire épicé pour un plat et tranchant pour un couteau. «Gericht» désigne aussi le tribunal.
  fr: Le français soigné nomme le plat, puis le reprend par «il» après le verbe. Aucune autre ligne ne dit ainsi le sujet deux fois.
  it: «Piccante» veut dire que ça brûle, "speziato" seulement que c'est riche en épices. Seule l'intonation marque la question.
  pt: «Apimentado» vient de "pimenta", qui désigne le poivre comme le piment. Le Portugal préfère "picante".
  ja: «辛い» signifie déjà "être épicé". La même graphie peut se lire "tsurai", pénible.
water-no-ice:
  from: cef67a
  labels: eau | sans | glaçons | s'il vous plaît
  keywords: boire, soif, glace, carafe, verre, boisson
  en: Aucun article, pas même pour "de l'eau". Aux États-Unis, l'eau arrive d'ordinaire avec des glaçons, et "no ice" est un raccourci courant.
  tr: Le suffixe «-suz», "sans", fait de la glace un adjectif placé avant l'eau. Avec glaçons se dit "buzlu".
  es: Le h de «hielo» est muet. Remplacez «sin» par "con" si vous voulez des glaçons.
  de: «Eis» désigne les glaçons comme la crème glacée. Pour de l'eau plate, demandez "stilles Wasser".
  fr: Seul ici, le français exige un partitif, «de l'», devant l'eau. Il compte aussi les «glaçons», quand les autres parlent de glace en général.
  it: Le gh de «ghiaccio» est un g dur. On vous demandera sans doute "naturale o frizzante?", plate ou gazeuse ?
  pt: Une eau «sem gelo» peut tout de même arriver bien fraîche, "gelada". Pour la température ambiante, demandez "natural".
  ja: '«なし» suit ce dont on ne veut pas. «お水» ne désigne que l''eau froide : l''eau chaude a son propre mot, "oyu".'
soup-delicious:
  from: 781703
  labels: la | soupe | être | délicieuse
  keywords: bon, excellent, compliment, potage, savoureux, régal
  en: '«Delicious» veut déjà dire "très bon" : on le renforce avec "absolutely" plutôt qu''avec "very".'
  tr: La terminaison «-ti» signifie "était" et s'attache directement à l'adjectif.
  es: Pour le goût d'une assiette précise, on dit «estaba», de "estar". "Era" décrirait la soupe telle qu'elle était toujours.
  de: Après «war», l'adjectif ne s'accorde pas. «Köstlich» est un grand compliment ; le mot de tous les jours est "lecker".
  fr: «Délicieuse» s'accorde avec «soupe», même après le verbe. En allemand et en anglais, l'adjectif reste ici invariable.
  it: «Squisita» est un éloge courant à table, moins précieux que notre "exquise". Une «zuppa» est épaisse ; plus légère, avec pâtes ou riz, c'est une "minestra".
  pt: Pour un plat que l'on vient de goûter, on dit «estava». Les Brésiliens disent aussi que c'était "uma delícia", un délice.
  ja: C'est l'adjectif lui-même qui se met au passé, avec «-かった». «です» reste au présent et n'ajoute que la politesse.
not-ordered:
  from: 355cf8
  labels: je | pas | commander | ceci
  keywords: erreur, réclamation, mauvais plat, serveur, commande, se tromper
  en: "C'est «didn't» qui porte le passé : «order» reprend donc sa forme de base."
  tr: «Sipariş» est un nom. Le verbe "faire" le suit et reçoit les terminaisons de la négation, du passé et de "je".
  es: Commander un plat se dit "pedir", demander. Le «-í» accentué indique à la fois "je" et le passé.
  de: «Das» vient en tête pour désigner le plat en cause. Le verbe doit rester en deuxième place, donc «ich» passe derrière lui.
  fr: La négation encadre l'auxiliaire «ai», et non «commandé». Là où le français commande, l'espagnol et le portugais se contentent de demander.
  it: Le passé tient en deux mots, «ho ordinato», comme notre passé composé. «Non» se place devant l'ensemble.
  pt: Les Brésiliens disent «isso», en principe "cela", même pour l'assiette posée devant eux.
  ja: "«-いません» décrit l'état des choses : la commande n'a pas été passée. «は» distingue ce plat des autres."
like-cheese:
  from: e81be8
  labels: tu | aimer | fromage
  keywords: apprécier, adorer, goût, laitage, préféré, aimer
  glosses: do = aux. | Q-you = Q-tu
  en: Sans article, «cheese» désigne le fromage en général. "The cheese" serait celui qui est dans l'assiette.
  tr: «Sever» est au temps des goûts durables et des habitudes. Comme "aimer", ce verbe sert aussi pour l'amour.
  es: "Le fromage est le sujet : il te plaît. «Gusta» s'accorde donc avec «queso»."
  de: «Magst» vient du verbe irrégulier "mögen". On demande aussi "isst du gern Käse?", manges-tu volontiers du fromage ?
  fr: Le français met «le» même pour le fromage en général. Le même «aimes» sert aux goûts et à l'amour, que l'anglais sépare en "like" et "love".
  it: C'est le fromage qui plaît. Avec un pluriel, comme les spaghettis, «piace» devient "piacciono".
  pt: À la différence de l'espagnol "gustar", «gosta» a la personne pour sujet. Il faut «de» devant ce que l'on aime.
  ja: «好き» est un adjectif, pas un verbe. Entre amis, une intonation montante suffit à poser la question.
pass-salt:
  from: d89a5d
  labels: passer | moi | le | sel
  keywords: donner, tendre, salière, table, poivre, assaisonner
  glosses: en/Pass = passe | en/me = moi | de/Gib = donne | pt/passa = passe | ja/取って = prends | es/la = la
  en: «Me» se passe de préposition quand il précède la chose. Après elle, il faudrait dire "to me".
  tr: Le verbe signifie "tendre". La terminaison «-sana» fait de l'ordre une invitation familière, et l'on sait bien à qui va le sel.
  es: «-me» se soude à la fin de l'impératif, et l'accent écrit maintient l'accent tonique sur la première syllabe.
  de: «Mal», littéralement "fois", adoucit l'ordre, un peu comme "donc" dans "passe-moi donc le sel".
  fr: À l'impératif, "me" devient «moi» et passe après le verbe, avec un trait d'union. L'espagnol et l'italien soudent les deux mots.
  it: «-mi» s'écrit collé à l'impératif familier. À un inconnu, on dirait "mi passi il sale".
  pt: Le portugais parlé du Brésil commence volontiers par «me». Le Portugal dit "passa-me o sal".
  ja: On demande à l'autre de prendre le sel ; qu'il le tende va de soi. La langue familière omet la particule d'objet.
contains-egg:
  from: b2c00c
  labels: ça | contenir | œuf
  keywords: allergie, ingrédients, végan, oeuf, composition, contenir
  glosses: does = aux.
  en: Comme ingrédient, «egg» ne prend ni article ni pluriel.
  tr: On demande si de l'œuf existe en son intérieur. La réponse sera «var», il y en a, ou "yok", il n'y en a pas.
  es: Un plat "porte" ses ingrédients. «Lleva» est le verbe habituel pour ce qui entre dans une recette.
  de: «Da» et «drin» signifient "là-dedans", et l'oral les place de part et d'autre de l'œuf. Les étiquettes emploient "enthält", plus soutenu.
  fr: «Est-ce que» annonce la question sans toucher à l'ordre des mots. Le turc et le japonais ont aussi une marque de question, mais à la fin.
  it: «Uova» a l'air d'un singulier, mais c'est un pluriel. Un œuf, "uovo", est masculin ; à plusieurs, ils deviennent féminins.
  pt: Une recette "prend" ses ingrédients, comme le dit ici «leva». Sur les emballages, on lit "contém".
  ja: La phrase parle de l'œuf, pas du plat. «入っています» dit qu'il y est entré et qu'il s'y trouve encore.
prefer-tea:
  from: 5df1ee
  labels: je | préférer | thé | plutôt que | café
  keywords: préférence, aimer mieux, boisson, favori, plutôt, préférer
  en: «Prefer» compare deux noms avec «to», comme notre "à", et non avec "than". Aucune des deux boissons ne prend d'article.
  tr: Les terminaisons désignent le gagnant. La boisson préférée prend «-ı», marque de l'objet, et l'autre «-ye», "à".
  es: Les deux boissons ont un article, le second étant caché dans «al». L'accent distingue «té» du pronom "te".
  de: L'allemand courant préfère avec «lieber», comparatif de "gern", volontiers. Ce mot marche avec presque tous les verbes.
  fr: «Au» cache "à" et "le". Chaque boisson a donc son article, alors que l'anglais, l'allemand et le portugais n'en mettent aucun.
  it: Le verbe "preferire" insère «-isc-» devant la plupart des terminaisons du présent. La boisson perdante prend «al».
  pt: La norme veut ici «a», mais dans la conversation beaucoup de Brésiliens disent "do que", plutôt que.
  ja: «より» suit la boisson que l'on aime moins et fait toute la comparaison. «紅茶», le thé noir, s'écrit "thé écarlate".
not-decided:
  from: c62c0a
  labels: nous | pas | décider | encore
  keywords: commander, choisir, décider, hésiter, prêt, serveur
  en: «Yet», encore, se place à la fin et promet que la décision va venir.
  tr: En turc, on "donne" une décision. La seule lettre «-k», à la fin, signifie "nous".
  es: «Todavía» seul signifie "encore". Avec «no», cela donne "pas encore", dans l'ordre inverse du nôtre.
  de: «Noch nicht», c'est "pas encore". Devant la carte, on parle de choisir, et «gewählt» veut aussi dire "voté".
  fr: «Pas encore» se glisse entre l'auxiliaire et le participe. Comme l'allemand, le français parle ici de choisir, là où les autres décident.
  it: «Ancora» se glisse entre les deux moitiés du verbe. «Deciso» est le participe irrégulier de "decidere".
  pt: Un passé en un seul mot fait le travail de notre passé composé. Avec "nous", ce verbe a la même forme au passé et au présent.
  ja: On dit que ce n'est pas encore décidé, sans nommer qui décide. C'est la réponse habituelle au serveur.
same-for-me:
  from: f0584d
  labels: je | prendre | le | même
  keywords: commander, pareil, idem, moi aussi, restaurant, identique
  glosses: es/mí = moi | it/la = la | ja/私 = moi
  en: «I'll have», littéralement "j'aurai", est la formule pour commander. Ce futur marque un choix fait sur le moment.
  tr: «Ben de», c'est "moi aussi". La terminaison «-dan», de, demande un plat de la même sorte, et non cette assiette-là.
  es: «Para mí» commande sans aucun verbe. Le neutre «lo» fait de «mismo» "la même chose".
  de: «Das Gleiche» est un autre exemplaire du même plat. En toute rigueur, "dasselbe" serait la portion même de votre ami.
  fr: 'Le français commande au futur proche, avec «vais». Faute d''article neutre comme l''espagnol "lo", il ajoute un nom : «la même chose».'
  it: 'Le simple présent suffit à commander. Encore plus court : "lo stesso per me".'
  pt: Les Brésiliens commandent avec «vou querer», littéralement "je vais vouloir".
  ja: «にします» annonce votre choix. «私» est exprimé ici, car «も», aussi, doit suivre un mot.
fork-missing:
  from: 591789
  labels: une | fourchette | manquer
  keywords: couverts, couteau, cuillère, serveur, manquer, besoin
  glosses: es/Falta = manque | de/fehlt = manque | it/Manca = manque | es/un = un | pt/um = un
  en: '«Missing» sert ici d''adjectif : une fourchette est manquante. On peut aussi retourner la phrase : "we''re missing a fork".'
  tr: «Eksik» dit qu'un ensemble est incomplet, sans aucun verbe. "Kayıp" signifierait que la fourchette est perdue.
  es: «Falta» précède d'ordinaire la chose qui manque, qui est son sujet. Pour deux fourchettes, on dirait donc "faltan".
  de: '«Es» ne fait qu''occuper la première place. Il disparaît si l''on commence par la fourchette : "eine Gabel fehlt".'
  fr: «Il» ne désigne personne, et «il manque» reste au singulier même pour dix fourchettes. L'espagnol et l'italien accorderaient le verbe.
  it: Le sujet suit «manca», car il apporte l'information nouvelle. Une «forchetta» est une petite "forca", une fourche.
  pt: Les Brésiliens aiment ici la forme progressive «está faltando», avec la fourchette à la fin. Le Portugal dit "falta um garfo".
  ja: 'Les fourchettes ne suffisent pas, à une près. «一本» compte les objets longs et fins : fourchettes, stylos, bouteilles.'
eat-outside:
  from: 325ce9
  labels: pouvoir | nous | manger | dehors
  keywords: terrasse, extérieur, plein air, jardin, table, déjeuner
  glosses: 'the = la | tr/yiyebilir = manger-pouvoir : manger + pouvoir + présent'
  en: «Eat outside», c'est manger en plein air. "Eat out", c'est aller au restaurant.
  tr: La racine "ye-", manger, devient «yi-» devant ce suffixe. "Nous" est la terminaison de «miyiz».
  es: L'Amérique latine préfère «afuera» et l'Espagne "fuera". Ajoutez "en la terraza" pour demander la terrasse.
  de: «Draußen» sert quand on est dehors. Pour aller dehors, il faut un autre mot, "hinaus" ou "raus".
  fr: «On» veut dire "nous" avec un verbe au singulier. Seul le portugais fait de même ici, avec "a gente".
  it: Au restaurant, c'est demander une table en terrasse. Dit à la maison, «mangiare fuori» signifie sortir au restaurant.
  pt: «A gente», littéralement "les gens", est le "on" des Brésiliens. Sans «lá», vous proposeriez d'aller au restaurant.
  ja: 'La terminaison «-られます» signifie "pouvoir". «外» est un nom : il lui faut «で» pour devenir le lieu de l''action.'
want-taste:
  from: f7ec0e
  labels: tu | vouloir | goûter | le
  keywords: essayer, bouchée, déguster, proposer, partager, tester
  glosses: do = aux. | Q-you = Q-tu
  en: «Want» exige «to» devant un autre verbe. Quand on parle vite, les deux se fondent en "wanna".
  tr: Goûter, c'est "regarder son goût". La chose elle-même n'apparaît que dans la terminaison qui signifie "son".
  es: «-lo» s'accroche à la fin de l'infinitif. Il devient "-la" pour un nom féminin, comme "la sopa".
  de: Ce que vous tendez n'a pas besoin de pronom. «Mal» suggère une simple bouchée.
  fr: «Goûter» se passe de complément quand le plat est sous les yeux. L'anglais, l'espagnol et l'italien ajoutent ici un pronom.
  it: Le verbe "assaggiare" sert à goûter un plat ou une boisson. Il perd son e final pour recevoir «-lo».
  pt: Les Brésiliens omettent un "le" évident. «Provar» signifie aussi essayer un vêtement, et prouver.
  ja: Pour offrir, on demande simplement "tu goûtes ?", sans sonder les envies de l'autre. «味見» s'écrit "saveur" plus "regarder".
ate-too-much:
  from: 461ece
  labels: je | manger | trop
  keywords: rassasié, repu, calé, ventre plein, indigestion, repas
  glosses: too = trop | ate = ai-mangé
  en: '«Ate» est le passé irrégulier de "eat". Pour dire "trop" après un verbe, «too» ne suffit pas : il lui faut «much».'
  tr: C'est «fazla» qui porte l'idée d'excès. «Çok» seul peut signifier "beaucoup" comme "trop".
  es: «Demasiado», trop, suit le verbe. Juste après le repas, l'Espagne dirait "he comido demasiado".
  de: À l'oral, l'allemand raconte le passé avec «habe» et un participe. La quantité se place entre les deux, comme en français.
  fr: «Trop» se glisse avant le participe, comme en allemand. L'anglais, l'espagnol et l'italien le placent ici à la fin.
  it: «Troppo» s'emploie comme notre "trop", mais il suit le verbe entier, participe compris.
  pt: '«Demais» suit le mot qu''il précise. Il sert aussi d''éloge : "bom demais", trop bon.'
  ja: «-すぎた» vient d'un verbe qui signifie dépasser. Ajoutez-le au radical d'un verbe pour dire que vous avez exagéré.
cook-tonight:
  from: cb2ccb
  labels: je | cuisiner | ce | soir
  keywords: dîner, souper, repas, faire à manger, cuisiner, préparer
  glosses: es/cocino = cuisine | it/cucino = cuisine | de/koche = cuisine
  en: «I'll» en fait une offre, alors que "I'm cooking" serait un projet. «Tonight» dit "ce soir" en un mot.
  tr: Cuisiner, c'est faire le repas. «Ben» se tient juste avant le verbe, à la place d'insistance, pour dire qui s'en charge.
  es: Placé à la fin, «yo» vaut notre "c'est moi qui". Le présent suffit pour parler de ce soir.
  de: L'allemand dit "aujourd'hui soir". Avec "heute Nacht", vous cuisineriez pendant que tout le monde dort.
  fr: Au lieu d'appuyer sur "je", le français emploie ici le tour «c'est moi qui». L'espagnol et l'italien mettent simplement le pronom à la fin.
  it: «Sta-» est un abrégé de "questa", cette. Après le verbe, «io» signifie "c'est moi qui m'en charge".
  pt: Ce soir se dit "aujourd'hui à la nuit". «Noite» commence au crépuscule, faute de mot courant pour le soir.
  ja: '«私が» vous désigne comme la personne qui s''en charge. «作る» signifie seulement "faire" : le dîner est sous-entendu.'
never-drink:
  from: f2249e
  labels: je | jamais | boire | alcool
  keywords: sobre, abstinent, bière, vin, sans alcool, boire
  en: «Never» précède le verbe, sans "ne" ni auxiliaire "do". "I don't drink" tout court sous-entend l'alcool.
  tr: «Hiç» prend ici le sens de "jamais" avec la négation «-me-». «İçki» a la même racine que le verbe.
  es: «Tomo», aussi "je prends", est le "je bois" courant en Amérique latine ; l'Espagne dit "bebo". Avec «nunca» en tête, pas besoin de "no".
  de: «Nie» suffit à nier. Il suit le verbe, car rien ne doit chasser celui-ci de la deuxième place.
  fr: «Jamais» remplace "pas" et fait la paire avec «ne». L'anglais et l'allemand se contentent d'un seul mot négatif.
  it: '«Non» et «mai» encadrent le verbe, comme "ne" et "jamais". Il existe aussi un mot pour qui ne boit pas : "astemio".'
  pt: Devant le verbe, «nunca» suffit à nier. «Álcool» porte l'accent sur la première syllabe.
  ja: «お酒» désigne tout alcool, pas seulement le saké. «全く» et la terminaison négative font ensemble "jamais".
more-bread:
  from: a896d7
  labels: un peu | plus | pain | s'il vous plaît
  keywords: supplément, corbeille, baguette, davantage, redemander, restaurant
  glosses: de/Noch = encore | it/Ancora = encore
  en: '«Bread» ne se compte pas : il prend «a little», sans "de". Pour des petits pains, on dirait "a few more".'
  tr: «Biraz» réunit «bir-» (un) et «-az» (peu). L'ordre est celui de "un peu plus de pain", sans le "de".
  es: «Un poco» demande «de» devant un nom, et «más» se glisse entre les deux.
  de: Pour en redemander, on dit «noch», comme notre "encore". «Bisschen» désignait à l'origine une petite bouchée.
  fr: '«Encore» vient en tête et exprime ici la quantité, pas le temps. L''anglais distingue ces deux sens : "more" et "still".'
  it: '«Po''» est "poco" raccourci : il finit donc par une apostrophe, et non par un accent.'
  pt: «Mais» signifie "plus", et non "mais". Il ouvre la demande, comme dans "mais um", un de plus. «Pão» se prononce du nez.
  ja: «もう» signifie ici "de plus", devant une quantité ; ailleurs, il veut souvent dire "déjà". «パン» vient du portugais, pas du français.
how-to-eat:
  from: 55ae7e
  labels: comment | on | manger | ceci
  keywords: plat, bonnes manières, baguettes, spécialité, déguster, manger
  glosses: do = aux. | one = on
  en: Ce «you» ne désigne pas votre interlocuteur, mais les gens en général, comme notre "on".
  tr: 'Le «-n-» de «yenir» en fait un passif : on demande comment ceci est mangé.'
  es: «Se» efface de la phrase celui qui mange. L'accent distingue «cómo», comment, de "como", je mange.
  de: «Man» est notre "on". «Isst» se prononce exactement comme "ist", est.
  fr: Avec «se mange», le plat devient sujet et celui qui mange n'est pas nommé. L'anglais et l'allemand gardent un mangeur anonyme, "you" ou "man".
  it: '«Si» rend la question générale : comment cela se mange-t-il ? On le retrouve dans "come si dice", comment dit-on.'
  pt: «Como» signifie ici "comment", bien qu'il s'écrive comme "je mange". Avec «se», la question vaut pour tout le monde.
  ja: «どうやって», "en faisant comment", demande une méthode. Sans sujet, la question vaut pour tout le monde.
pizza-to-go:
  from: 8e4f74
  labels: deux | pizzas | à emporter
  keywords: vente à emporter, pizzeria, commander, sur place, livraison, pour emporter
  glosses: to = pour | ja/で = pour | ja/ください = veuillez-donner
  en: «To go» est américain, et s'oppose à "for here", sur place. Les Britanniques disent "to take away".
  tr: Un plat à emporter est un «paket», et «olsun» dit comment vous le voulez. Après un nombre, «pizza» reste au singulier.
  es: Le plat est "pour porter". Pour manger sur place, dites "para comer aquí".
  de: «Mitnehmen» est un verbe employé comme nom, d'où sa majuscule. Le pluriel est «Pizzen» ou "Pizzas".
  fr: Dans «à emporter», "à" et un infinitif suffisent à dire la destination du plat. Le turc parle d'un paquet, le Brésil d'un voyage.
  it: 'Le pluriel change la dernière voyelle : «pizze». Vous entendrez aussi "da portare via", à emporter.'
  pt: Au Brésil, on commande "pour voyage" ; le Portugal dit "para levar". «Duas» est le féminin de "dois".
  ja: «二枚» compte les objets plats, des pizzas aux billets. «持ち帰り» réunit "porter" et "rentrer chez soi".
share-dessert:
  from: 1217ad
  labels: nous | partager | un | dessert
  keywords: gâteau, sucré, pâtisserie, moitié, partager, pour deux
  glosses: de/Lass = laisse | pt/Vamos = allons | pt/uma = une
  en: Ce «'s» est l'abrégé de "us", nous, et non de "is". «Dessert» s'écrit avec deux s, mais se prononce avec le son z.
  tr: La terminaison «-alım» vaut notre impératif en "-ons". «Tatlı» est simplement l'adjectif "sucré" employé comme nom.
  es: 'Une seule voyelle exprime la suggestion : "compartimos" veut dire nous partageons, et «compartamos», partageons.'
  de: «Lass uns», "laisse-nous", introduit une suggestion, et le verbe principal va à la fin. «Nachtisch» réunit "nach" (après) et "Tisch" (table).
  fr: 'Ôter le pronom suffit à proposer : «-ons» dit tout. L''anglais et l''allemand ajoutent ici un verbe, "let" ou "lass".'
  it: «Dividiamo» signifie à la fois "nous partageons" et "partageons". Le ton et la situation tranchent.
  pt: «Vamos» devant un infinitif sert à proposer. En espagnol, "sobremesa" n'est pas le dessert, mais la conversation qui suit le repas.
  ja: La terminaison «-よう» vaut notre impératif en "-ons". «デザート» et «シェア» sont tous deux empruntés à l'anglais.
rice-cold:
  from: e5e29c
  labels: mon | riz | être | froid
  keywords: réchauffer, tiède, refroidi, réclamation, serveur, plat
  en: «Rice» ne se compte pas, d'où le verbe au singulier. Le même mot sert pour le riz cru ou cuit.
  tr: Le riz cuit est «pilav-», d'où notre pilaf ; le grain cru est "pirinç". La terminaison «-ım» signifie "mon".
  es: «Está» décrit l'état du riz. "Es frío" évoquerait un plat qui se mange froid.
  de: La phrase suit le français mot pour mot. Attention, «kalt» veut dire froid, et le ei de «Reis» se prononce "aï".
  fr: «Mon» s'accorde avec «riz», quel que soit le possesseur. Un seul mot sert au riz cru et cuit, que le turc et le japonais distinguent.
  it: 'L''italien met un article devant le possessif : «il mio», c''est "le mon".'
  pt: Un plat qui a refroidi est «frio» ; rafraîchi exprès, il est "gelado". Le Portugal commence par "o meu".
  ja: «冷めています» se dit d'une chose chaude qui a refroidi. «ご飯» est le riz cuit, et aussi n'importe quel repas.
smells-good:
  from: 4de98d
  labels: ça | sentir | bon
  keywords: odeur, parfum, arôme, appétissant, cuisine, sentir
  glosses: what = quel | pt/Que = quelle | pt/cheiro = odeur | pt/bom = bonne | ja/いい = bonne | ja/匂い = odeur
  en: 'Les verbes de perception prennent un adjectif : «good» et non "well", comme nous disons "bon" et non "bien".'
  tr: Gardez «güzel», car «kokuyor» tout seul signifie d'ordinaire que ça sent mauvais.
  es: «Rico» veut dire riche pour une personne et bon pour un plat. «Huele» vient de "oler" et gagne un h muet.
  de: «Riecht» est neutre et a besoin de «gut». Le verbe "duften" signifie à lui seul sentir bon.
  fr: «Sent» sert à l'odorat comme aux sensations, que l'anglais sépare en "smell" et "feel". L'italien, le portugais et le japonais se passent ici de verbe.
  it: 'Les Italiens s''exclament avec un nom : "quel bon parfum !". «Profumo» convient à une sauce comme à un flacon.'
  pt: «Que» et un nom font une exclamation, sans verbe ni article. L'adjectif vient en dernier.
  ja: Un adjectif et un nom font toute la remarque. Une mauvaise odeur a son propre mot, "kusai".
already-eaten:
  from: acbf6f
  labels: tu | manger | déjà
  keywords: déjeuner, dîner, repas, faim, souper, manger
  en: «Already» laisse entendre que vous attendez plutôt un oui. Avec "yet", la question est neutre.
  tr: Prendre un repas, c'est "manger de la nourriture". Au passé, "tu" reste sur le verbe et «mi» suit, sans terminaison.
  es: L'Amérique latine emploie ici le passé simple ; l'Espagne dit "¿ya has comido?". Au Mexique et en Espagne, il s'agit souvent du déjeuner.
  de: «Schon» s'emploie comme notre "déjà". Avec un tréma, "schön" signifie beau.
  fr: «Déjà» se loge au milieu du verbe. Suivi d'un nom de plat, il peut signifier "une fois dans ta vie", ce que l'anglais dit avec "ever".
  it: «Già» se place entre l'auxiliaire et le participe, comme "déjà". «Hai» se prononce comme "aïe".
  pt: «Já» et un passé en un mot donnent "as déjà mangé". Pour répondre oui, il suffit de dire «já».
  ja: «ご飯», littéralement le riz cuit, désigne tout repas. Si vous n'avez pas mangé, répondez "mada", pas encore.
which-wine:
  from: 2d8475
  labels: quel | vin | être | doux | plus
  keywords: sucré, moelleux, sec, bouteille, comparer, choisir
  glosses: what = quel
  en: Un adjectif court prend «-er» au lieu d'un mot pour "plus". «Which» suppose un choix restreint.
  tr: «Daha» met n'importe quel adjectif au comparatif. Comme «hangi» pose déjà la question, pas besoin de particule.
  es: «Qué» est le "quel" habituel devant un nom, mais une bonne part de l'Amérique latine dit aussi "cuál vino".
  de: L'allemand compare avec «-er», quelle que soit la longueur de l'adjectif. Sur une carte des vins, "lieblich" signifie moelleux.
  fr: Le français dit «le plus doux» même entre deux vins. Les autres langues se passent ici de l'article.
  it: C'est «più», et non une terminaison, qui fait la comparaison. Pour le vin, le contraire de «dolce» est "secco".
  pt: «Mais», plus, forme le comparatif. Sur les étiquettes brésiliennes, un vin de table doux porte la mention "suave".
  ja: Les adjectifs n'ont pas de comparatif. «どちら» propose un choix entre deux, ce qui donne à «甘い» le sens de "plus doux".
glass-red-wine:
  from: 87d44e
  labels: un | verre | rouge | vin | s'il vous plaît
  keywords: boire, commander, bar, alcool, ballon, apéritif
  glosses: es/Una = une | pt/Uma = une
  en: «Of» relie le verre à son contenu, et la couleur précède le vin. Un "wine glass" est un verre à vin.
  tr: La mesure précède directement la boisson, sans "de". Un «kadeh» sert au vin ; l'eau et le thé se boivent dans un "bardak".
  es: Le vin rouge est «tinto», "teint", plutôt que "rojo". Une «copa» a un pied, contrairement au "vaso".
  de: Couleur et boisson ne font qu'un mot, «Rotwein». Il suit directement «Glas», sans "de".
  fr: «Rouge» suit «vin», comme dans les autres langues romanes. L'anglais, l'allemand, le turc et le japonais commencent par la couleur.
  it: La couleur «rosso» suit le vin. Un «calice» est un simple verre à pied, et le mot général est "bicchiere".
  pt: Le vin rouge est «tinto», pas "vermelho". «Uma taça» est un verre à pied, pas une tasse ; au Portugal, demandez plutôt "um copo".
  ja: D'abord la boisson, puis la quantité. «一杯» réunit "un" et le mot qui compte les verres, les tasses et les bols.
good-but-salty:
  from: e8f752
  labels: être (bon) | bon | mais | être (salé) | très | salé
  keywords: sel, goût, saveur, assaisonnement, avis, trop salé
  glosses: it = ce | es/Está = est | es/está = est | de/ist = est | it/È = est | it/è = est | pt/Está = est | pt/está = est
  en: «But» ouvre la seconde proposition, après une virgule. On peut omettre le second «it's» sans changer le sens.
  tr: «Ama» relie deux propositions, dont aucune n'a besoin du verbe être. «Tuzlu» réunit «tuz-», sel, et «-lu», avec.
  es: «Pero» ajoute une réserve, alors que "sino" corrigerait une négation. Les deux propositions prennent «está», pour le goût de cette assiette.
  de: Après «aber», inutile de répéter «es ist». L'autre "mais", "sondern", sert à rectifier après une négation.
  fr: Un seul «c'est» sert aux deux côtés de «mais». Le français n'a qu'un "mais", là où l'espagnol et l'allemand en distinguent deux.
  it: «Ma» ouvre la seconde proposition ; à l'oral, on dit aussi "però". Aucun des deux «è» n'a besoin de "ce".
  pt: «Mas», mais, ouvre la seconde proposition. Beaucoup de Brésiliens le prononcent comme "mais", qui signifie plus.
  ja: '«けど», "mais", ferme la première proposition au lieu d''ouvrir la seconde : la pause vient donc après lui.'
