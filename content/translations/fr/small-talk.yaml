your-name:
  from: 28f7d9
  labels: quoi | être | votre | nom
  keywords: nom, prénom, se présenter, présentation, faire connaissance, s'appeler
  glosses: your = votre
  en: L'anglais demande avec un nom, "quel est votre nom", et le mot interrogatif passe en tête.
  tr: La terminaison «-ınız» est le "votre" de politesse. Le verbe être est inutile.
  es: Comme en français, on demande comment vous vous appelez. À un enfant ou à un égal, dites "¿cómo te llamas?".
  de: «Heißen» dit "s'appeler" sans pronom réfléchi. Le «Sie» de politesse prend toujours une majuscule.
  fr: Le français dit «vous» deux fois, comme pronom réfléchi puis comme sujet. L'espagnol et l'italien ne gardent que le premier.
  it: 'Le vouvoiement emprunte la troisième personne : la phrase peut donc aussi signifier "comment s''appelle-t-il ?".'
  pt: Le portugais demande "quel est", et met souvent un article devant le possessif.
  ja: 'Le préfixe de respect «お-» montre qu''il s''agit du nom de l''interlocuteur : "votre" est donc omis. «か» marque la question.'
speak-english:
  from: ca6df7
  labels: vous | parler | anglais
  keywords: langue, comprendre, communiquer, anglophone, parler, étranger
  glosses: do = aux.
  en: «Do» n'a ici aucun sens. Il ne se place en tête que pour changer l'affirmation en question.
  tr: Le turc demande d'ordinaire si l'on sait une langue. «Musunuz» réunit la marque de la question et le "vous" de politesse.
  es: La terminaison «-a» suffit à vouvoyer, et "usted" peut rester implicite. Les noms de langues n'ont pas de majuscule.
  de: Il suffit de mettre le verbe en tête pour interroger, sans trait d'union. Le nom de la langue prend une majuscule.
  fr: Le français inverse verbe et sujet, comme l'allemand, mais il est seul à les relier par un trait d'union.
  it: «Parla» s'adresse aux inconnus ; à un ami, on dit "parli". Seule l'intonation montre que c'est une question.
  pt: Les mots gardent l'ordre de l'affirmation. «Você» désigne l'interlocuteur, mais se conjugue comme "il" ou "elle".
  ja: '«話せます» est la forme "pouvoir" du verbe : on interroge sur la capacité. La terminaison «-語» signale un nom de langue.'
where-from:
  from: a3f391
  labels: où | être | vous | de
  keywords: pays, nationalité, origine, ville natale, originaire, venir
  glosses: are = êtes
  en: «Where» passe en tête et laisse sa préposition «from», de, seule à la fin.
  tr: 'Un seul mot demande tout : «nere-» (où), «-li-» (de) et «-siniz» (vous). On répond par exemple "İzmirliyim", je suis d''Izmir.'
  es: Comme en français, la préposition reste devant «dónde». L'origine prend «es», et non "está".
  de: Comme nous, l'allemand demande d'où vous venez. À «wo-», "où", «-her» ajoute un mouvement vers celui qui parle.
  fr: Le français demande l'origine avec «venez», comme l'allemand. L'anglais et les autres langues romanes emploient ici le verbe être.
  it: 'On est "de" quelque part, et la réponse nomme d''ordinaire une ville : "sono di Roma". «Lei» est le vous de politesse.'
  pt: «De onde» ouvre la question d'un bloc, et au Brésil le sujet reste devant le verbe.
  ja: On demande où est l'origine de la personne. «どちら», littéralement "de quel côté", est plus courtois que "doko" (où).
three-years:
  from: 58741e
  labels: je | habiter | ici | depuis | trois | ans
  keywords: vivre, combien de temps, résider, expatrié, durée, années
  glosses: 'en/for = pendant | ja/三年間 = trois-ans-durant : trois + ans + durant'
  en: Là où nous mettons un présent, l'anglais emploie trois mots verbaux pour ce qui a commencé dans le passé et dure encore.
  tr: «-dır» signifie ici "depuis", et le verbe est au présent. Après un nombre, le nom reste au singulier.
  es: 'Vous habitez toujours ici : le verbe est donc au présent. «Desde hace», c''est "depuis il y a".'
  de: L'allemand met le présent avec «seit», comme nous avec "depuis". Le temps précède d'ordinaire le lieu.
  fr: Un simple présent et «depuis» disent que cela dure encore. L'anglais emploie ici un temps composé.
  it: Le présent avec «da» fonctionne comme notre présent avec "depuis".
  pt: «Há», littéralement "il y a", mesure ici le temps écoulé jusqu'à maintenant.
  ja: «三年間» réunit en un mot le nombre, "an" et "durée". «-でいます» indique un état qui se prolonge.
dont-understand:
  from: 3e715a
  labels: je | pas | comprendre
  keywords: compris, perdu, suivre, pas clair, pardon, comprendre
  en: '«Understand» désigne un état : il reste au présent simple, même pour parler de cet instant précis.'
  tr: La négation est «-mı-», au milieu du mot. Si une seule remarque vous a échappé, employez le passé, "anlamadım".
  es: Le verbe "entender" signifie comprendre, et non entendre. Son e central devient «-ie-» chaque fois qu'il est accentué.
  de: «Nicht» suit le verbe, comme notre "pas". Pour un point précis, dites "das verstehe ich nicht".
  fr: La négation a deux moitiés, «ne» et «pas», de part et d'autre du verbe. Le turc et le japonais disent toute la phrase en un mot.
  it: Le verbe "capire" insère «-isc-» devant la terminaison de "je". Pour ce qui vient d'être dit, employez "non ho capito".
  pt: Pour ce qui vient d'être dit, les Brésiliens emploient d'ordinaire le passé. Le présent "não entendo" convient à une difficulté durable, comme toute une langue.
  ja: «分かりません» signifie à la fois "je ne comprends pas" et "je ne sais pas". La négation vient à la fin, dans «-ません».
speak-slower:
  from: b278cc
  labels: parler | plus | lentement | s'il vous plaît
  keywords: moins vite, doucement, ralentir, trop vite, articuler, comprendre
  glosses: en/Speak = parlez | tr/konuşun = parlez | es/Hable = parlez | de/Sprechen = parlez | it/Parli = parlez | pt/Fale = parlez
  en: Les adverbes en «-ly», notre "-ment", se comparent avec un «more» à part. En langage familier, on entend aussi "speak slower".
  tr: «Yavaş» signifie à la fois "lent" et "lentement". L'impératif vient à la fin, et «-un» le rend poli.
  es: 'L''impératif de politesse change le a de "habla" en e : «hable». Dans certains pays d''Amérique latine, «despacio» signifie aussi "à voix basse".'
  de: L'allemand compare avec la terminaison «-er», quelle que soit la longueur du mot. L'impératif de politesse garde son «Sie».
  fr: «-ment» fait d'un adjectif un adverbe, comme l'anglais "-ly". L'allemand et le turc emploient ici l'adjectif comme adverbe, sans suffixe de ce genre.
  it: «Parli» est l'impératif de politesse ; à un ami, on dit "parla". On dit aussi "più piano", qui peut également signifier "moins fort".
  pt: «Devagar» est le "lentement" de tous les jours, et "lentamente" fait livresque. Entre amis, «fale» devient "fala".
  ja: «ください» n'est pas un "s'il vous plaît" que l'on place où l'on veut. Il suit la forme en «-て» et signifie "accordez-moi" cette action.
what-word-means:
  from: c61253
  labels: quoi | ce | mot | signifier
  keywords: sens, signification, signifier, définition, traduire, vocabulaire
  glosses: does = aux.
  en: L'auxiliaire «does» prend le s qu'aurait "means", et le verbe principal reste nu.
  tr: «Demek» est le simple infinitif "dire". Placez n'importe quel mot devant «ne demek» pour en demander le sens.
  es: Le verbe suit aussitôt «qué», ce qui repousse le sujet «esta palabra» à la fin.
  de: «Bedeutet» se dit du sens d'un mot. Pour ce que veut dire une personne, il faut un autre verbe, "meinen".
  fr: En français, un mot «veut dire» quelque chose, comme s'il avait une intention. La plupart des autres lignes n'ont ici qu'un verbe.
  it: «Cosa», littéralement "chose", est le "quoi" courant. "Vuol dire", veut dire, peut remplacer «significa».
  pt: Ici, "que" se dit en deux mots, «o que». Au Brésil, l'oral emploie «essa» pour ce qui est proche comme pour ce qui l'est moins.
  ja: Le japonais emploie le nom «意味», "sens", et demande, mot à mot, "ce mot, c'est quel genre de sens ?".
can-repeat:
  from: 15487d
  labels: pouvoir | vous | répéter | cela
  keywords: redire, encore une fois, pardon, pas entendu, comment, reprendre
  glosses: 'it = le | tr/edebilir = faire-pouvoir : faire + pouvoir + présent'
  en: «That» renvoie à ce qui vient d'être dit. On semble interroger sur une capacité, mais c'est une demande.
  tr: «Tekrar» devient un verbe grâce à "etmek", faire. Cet auxiliaire prend «-ebil-», "pouvoir".
  es: 'Le complément «-lo» s''écrit collé à l''infinitif. Il peut aussi venir en tête : "¿lo puede repetir?".'
  de: «Können» renvoie le verbe principal à la fin. «Wiederholen» réunit «wieder-» (de nouveau) et «-holen» (aller chercher).
  fr: «Répéter» se passe de complément quand on sait ce qui vous a échappé. L'anglais, l'espagnol et l'allemand en ajoutent un.
  it: Deux mots suffisent. «Può» contient le vous de politesse ; à un ami, on dit "puoi".
  pt: Les Brésiliens omettent un complément évident. Souvent, même «você» disparaît, et il reste «pode repetir».
  ja: Répéter, c'est "dire encore une fois". «もらえます» demande si vous pouvez recevoir cela comme un service.
learning-spanish:
  from: ca4a93
  labels: je | apprendre | espagnol
  keywords: étudier, langue, débutant, cours, leçons, apprendre
  en: «I'm learning» désigne une activité de ces temps-ci, même si vous n'étudiez pas à cet instant.
  tr: 'La terminaison «-ca» change un peuple en sa langue : "İspanyol", un Espagnol, donne «İspanyolca».'
  es: Avec «estoy», la forme en «-iendo» vaut "être en train de". Dans plusieurs pays, la langue s'appelle aussi "castellano".
  de: Le simple présent suffit, et la langue n'a pas d'article. "Ich studiere Spanisch" en ferait votre discipline à l'université.
  fr: La langue que l'on apprend prend l'article, ici «l'». Parmi les autres lignes, seul l'italien en met un.
  it: La langue prend un article. Devant s suivi d'une consonne, c'est «lo» plutôt que "il".
  pt: Le Brésil marque l'action en cours par «-ndo». Le Portugal dit "estou a aprender".
  ja: «スペイン語» réunit "Espagne" et "langue". Le verbe est le nom «勉強», "étude", suivi de "je fais".
how-old:
  from: f9ccda
  labels: combien | âgé | être | tu
  keywords: ans, années, anniversaire, jeune, vieux, date de naissance
  glosses: are = es
  en: En anglais, l'âge se dit avec le verbe être, et non avoir. «Old» ne fait que nommer l'échelle, et se dit aussi à un petit enfant.
  tr: On est "à" un âge. Pour répondre, mettez un nombre à la place de «kaç» et changez «-sın» en "-yım".
  es: 'Comme en français, on a des années. La réponse complète reprend le verbe : "tengo veinte años".'
  de: En allemand, on est vieux de tant d'années, au lieu de les avoir. On répond "ich bin zwanzig", je suis vingt.
  fr: Le français dit l'âge avec avoir, là où l'anglais et l'allemand emploient être. Entre amis, il laisse «quel âge» à la fin, à la place de la réponse.
  it: L'italien demande combien d'années vous avez. Faites bien durer le double n de «anni».
  pt: L'âge prend «tem», du verbe avoir. On peut aussi demander "qual é a sua idade?", quel est ton âge ?
  ja: «-歳» compte les années d'âge, et «何-» tient la place du nombre. La version polie est "oikutsu desu ka".
born-in-canada:
  from: ab5841
  labels: je | naître | dans | Canada
  keywords: naissance, lieu de naissance, canadien, nationalité, origine, naître
  glosses: "was = fus | tr/Kanada'da = Canada-à : Canada + à | ja/で = à | es/en = dans"
  en: «Was born» est un passif, du verbe "bear", porter. L'anglais n'a pas de verbe actif simple comme "naître".
  tr: Une apostrophe sépare le nom propre de sa terminaison, ici «-da», "à". Le même verbe sert au soleil qui se lève.
  es: '"Nacer" est un verbe actif ordinaire, ici au passé simple. «Canadá» porte l''accent sur la dernière syllabe.'
  de: On "est né", et «bin» et «geboren» encadrent le lieu. "Wurde geboren" est courant aussi, et c'est la forme habituelle avec une date.
  fr: 'Le genre du pays décide ici de la préposition : «au Canada», mais "en France". L''anglais, l''espagnol et l''italien ne font pas cette différence.'
  it: 'Ce passé se forme avec être : «nata» s''accorde donc, et cela s''entend. Un homme dit "nato".'
  pt: 'La plupart des pays prennent un article. «No» fond "em" (dans) et "o" (le) : ce n''est pas une négation.'
  ja: «で» suit le lieu où se produit un événement. Les noms étrangers comme «カナダ» s'écrivent en katakana.
where-you-live:
  from: 24f017
  labels: où | tu | habiter
  keywords: vivre, adresse, domicile, quartier, résider, ville
  glosses: do = aux. | are-living = habites
  en: «Live» signifie à la fois habiter et être en vie. «Where» vient normalement en tête.
  tr: Le verbe courant pour habiter est "oturmak", qui signifie aussi "être assis".
  es: «Dónde» porte un accent écrit parce qu'il interroge. En Argentine, le verbe est "vivís".
  de: «Wohnst» concerne l'adresse, comme "habiter". "Leben", c'est vivre au sens large, y compris être en vie.
  fr: Le français familier laisse «où» à la fin, à la place de la réponse. Les autres langues romanes le mettent ici en tête.
  it: «Abiti» est le cousin de "habites", sans h. Il porte l'accent sur la première syllabe.
  pt: «Mora» vient de "morar", habiter. Ne le confondez pas avec "morre", qui signifie "meurt".
  ja: «住んでる» est la forme orale abrégée de "sunde iru". Le «の» final rend la question amicale.
like-reading:
  from: ccb5ba
  labels: je | aimer | lire
  keywords: lecture, livres, loisirs, passe-temps, romans, bouquiner
  en: «-ing» change le verbe en nom d'activité. "I like to read" a presque le même sens.
  tr: «-ma-» fait de "lire" un nom, et «-yı» en fait le complément d'objet. Comme "aimer", le verbe dit le goût et l'amour.
  es: Lire est le sujet, et cela vous plaît. Voilà pourquoi le verbe est «gusta», et non "gusto".
  de: Pas besoin de verbe aimer. Ajoutez «gern», "volontiers", à tout ce que vous aimez faire.
  fr: Avec «aime», la personne est le sujet. L'espagnol et l'italien disent "lire me plaît", et l'allemand se contente d'un adverbe.
  it: Lire vous plaît. Avec un infinitif comme «leggere», «piace» reste au singulier.
  pt: «Gosto» exige «de» devant ce que l'on aime, que ce soit un nom ou un verbe.
  ja: Il n'y a pas de verbe. «好き» est un adjectif qui signifie "aimé", et le nom «読書» désigne la lecture.
play-guitar:
  from: 6b7caf
  labels: je | jouer | la | guitare
  keywords: musique, instrument, musicien, guitariste, groupe, loisir
  en: «The» ne désigne aucune guitare précise, et rien ne correspond à "de". Après «play», un instrument peut prendre l'article, mais un sport s'en passe.
  tr: Le verbe "çalmak" signifie jouer d'un instrument, sonner, et aussi voler. Pour les jeux, on dit "oynamak".
  es: «Toco» signifie aussi "je touche". L'autre verbe jouer, "jugar", sert aux jeux et aux sports.
  de: L'instrument ne prend ni article ni préposition. «Spiele» sert à la musique, aux jeux et au théâtre.
  fr: 'Le français distingue par la préposition : on joue «de» la guitare, mais au football. Les autres langues romanes changent de verbe.'
  it: On fait sonner un instrument. «Suono» est aussi le nom "son", et pour les jeux on dit "giocare".
  pt: Au Brésil, «violão» est la guitare acoustique, pas le violon, et "guitarra" l'électrique. «Toco» signifie aussi "je touche".
  ja: Le verbe dépend de l'instrument. «弾く» sert aux cordes et aux claviers ; pour la flûte, on dit "souffler", et pour le tambour, "frapper".
weekend-how:
  from: 927833
  labels: comment | était | ton | semaine | fin
  keywords: samedi, dimanche, lundi, fin de semaine, weekend, se passer
  en: «How was» demande une impression plutôt qu'un récit. "Good, thanks" est une réponse complète.
  tr: '"Était" n''est qu''une terminaison, «-dı», attachée directement au mot interrogatif «nasıl-».'
  es: Le week-end est la "fin de semaine", que les amis abrègent en "finde". L'Espagne préfère commencer par "qué tal".
  de: «War» signifie simplement "était". Le mot composé unit "Woche" et "Ende" par un n de liaison.
  fr: Le français familier dit d'abord «c'était comment» et ne nomme le sujet qu'après. Comme l'italien, il emprunte «week-end» à l'anglais.
  it: L'italien demande comment le week-end est allé, sans préciser lequel. Le terme italien est "fine settimana".
  pt: '«Foi» est le passé d''être comme d''aller : c''est à la fois "comment a été" et "comment est allé".'
  ja: «週末» s'écrit avec les caractères "semaine" et "fin". «だった» est la forme familière de "deshita", était.
have-cat:
  from: ac6e08
  labels: je | avoir | un | chat
  keywords: animal de compagnie, chaton, chatte, minou, matou, posséder
  glosses: it/Ho = j'ai | de/eine = une
  en: Une chose que l'on compte prend «a» au singulier. Les Britanniques disent souvent "I've got a cat".
  tr: Le turc n'a pas de verbe avoir courant. On dit que son chat existe, avec «-m» pour "mon".
  es: «Un gato» est un mâle ou un chat en général. Pour une femelle, dites "una gata".
  de: Le mot général, «Katze», est féminin. Un matou est un "Kater", qui désigne aussi la gueule de bois.
  fr: En français, on "a" un «chat», comme un objet. Le turc dit qu'il existe, et le japonais qu'on l'élève.
  it: Le h de «ho» est muet. À l'écrit, il distingue "j'ai" de "o", qui signifie "ou".
  pt: «Um» est l'article et le nombre, comme "un". En argot brésilien, un «gato» est aussi un bel homme.
  ja: Avoir un animal demande un verbe à part, "kau", élever. «猫» ne dit pas s'il y a un chat ou plusieurs.
your-number:
  from: 8d587a
  labels: donner | moi | ton | numéro
  keywords: téléphone, portable, coordonnées, contact, appeler, texto
  glosses: en/Give = donne | en/me = moi | tr/ver = donne | de/Gib = donne | pt/passa = passe | ja/教えて = indique
  en: «Me» se passe de préposition juste après le verbe. «Number» tout court se comprend comme un numéro de téléphone.
  tr: «Numaranı» empile «-n-» (ton) et la terminaison d'objet «-ı». Le radical nu «ver» est l'impératif familier.
  es: «-me» s'écrit collé à l'impératif. «Tu» sans accent signifie "ton" ; le pronom est "tú".
  de: '"Geben" change de voyelle à l''impératif : «gib». Une «Nummer» identifie et une "Zahl" compte, comme numéro et nombre.'
  fr: Le français distingue «numéro» et nombre, quand l'anglais, l'espagnol et l'italien emploient le même mot. À l'impératif affirmatif, "me" devient «moi».
  it: 'L''impératif court "da''" double le m de «-mi». Le possessif s''accompagne d''un article : «il tuo».'
  pt: On demande à l'autre de passer son numéro. Au Brésil, l'oral commence par «me» ; le Portugal dit "dá-me".
  ja: On demande ici d'indiquer le numéro, et non de le donner. «教えて» vient du verbe qui signifie aussi "enseigner".
know-each-other:
  from: 0a5d15
  labels: vous | connaître | l'un l'autre
  keywords: présenter, rencontrés, connaissance, présentations, amis, se connaître
  glosses: do = aux. | are = êtes
  en: "«You» est identique au singulier et au pluriel : seul «each other», l'un l'autre, montre que vous parlez à plusieurs personnes."
  tr: La seule lettre «-ş-» signifie "l'un l'autre". Elle change "tanımak", connaître, en "tanışmak", se connaître.
  es: Avec un verbe au pluriel, «se» peut signifier "l'un l'autre". En Espagne, des amis demanderaient "¿os conocéis?".
  de: «Sich» est réfléchi ou réciproque. Les personnes prennent «kennen» et les faits "wissen", comme connaître et savoir.
  fr: Le même «vous» sert de sujet, puis de pronom réciproque. L'allemand emploie ici deux pronoms différents.
  it: «Vi» signifie "l'un l'autre", et «-ete» est le "vous" pluriel. La même forme sert pour les amis et les inconnus.
  pt: «Vocês» est le "vous" pluriel. "Conhecer" sert aux personnes et aux lieux, et "saber" aux faits.
  ja: On demande si "les deux" sont des connaissances. Ce nom réunit «知り» (connaître) et «合い» (mutuellement).
favorite-movie:
  from: ee89fb
  labels: quel | être | ton | préféré | film
  keywords: cinéma, favori, meilleur, culte, goûts, aimer
  glosses: "tr/ne = quoi | de/Was = quoi | ja/何 = quoi | en/What's = quoi-est : quoi + être"
  en: «Favorite» précède le nom, comme les adjectifs anglais en général. Les Britanniques écrivent "favourite" et préfèrent "film".
  tr: «En sevdiğin» est une petite proposition, "que tu aimes le plus", placée avant le nom comme un adjectif.
  es: «Cuál» choisit un élément parmi d'autres. "Qué es" demanderait une définition.
  de: «Lieblings-», tiré du mot "chéri", se soude à presque tout nom pour désigner votre préféré.
  fr: «Quel», «ton» et «préféré» s'accordent tous trois avec «film». En anglais, aucun de ces mots ne s'accorde avec le nom.
  it: «Qual è» s'écrit sans apostrophe. L'adjectif «preferito» suit son nom.
  pt: «Favorito» suit le nom. Quand on parle vite, «é» disparaît souvent, et il reste "qual o seu".
  ja: «一番», littéralement "numéro un", signifie "le plus". Une question familière peut finir sur «何», sans aucun verbe.
cannot-dance:
  from: 293274
  labels: je | pas | savoir | danser
  keywords: danse, fête, soirée, boîte, piste, incapable
  glosses: I-know = je-sais | tr/Dans = danse
  en: Pour un savoir-faire, il faut «how», comment, après «know». Plus court, "I can't dance" dit la même chose.
  tr: 'Danser, c''est "faire danse". «Etmeyi» change cela en nom : la chose que vous ne savez pas.'
  es: «Sé» et un infinitif disent le savoir-faire, comme en français. "No puedo bailar" signifierait que quelque chose vous en empêche.
  de: L'allemand emploie «kann», pouvoir, même pour ce qui s'apprend. La phrase peut donc dire que vous ne savez pas danser, ou que vous ne le pouvez pas en ce moment.
  fr: Le français distingue savoir et pouvoir danser, là où l'allemand dit "kann" pour les deux. «Sais» précède l'infinitif sans le "comment" de l'anglais.
  it: «So», "je sais", est le verbe des savoir-faire. «Ballare» est la danse de tous les jours ; "danzare" évoque la scène.
  pt: «Sei» est la première personne irrégulière de "saber", savoir. Le ç de «dançar» se prononce comme le nôtre.
  ja: Un seul verbe dit tout. "Odoru" (danser) devient "odoreru" (pouvoir danser), et «-ない» ajoute la négation.
city-beautiful:
  from: 6e6e3f
  labels: cette | ville | être | belle
  keywords: joli, magnifique, superbe, beau, compliment, visite
  en: Ni «this» ni «beautiful» ne s'accordent en genre, car les noms anglais n'en ont pas.
  tr: 'Pas besoin du verbe être. «Güzel» seul peut n''être qu''un tiède "pas mal" : le vrai éloge prend «çok».'
  es: Les noms en «-dad» sont féminins, d'où «esta» et «hermosa». «Es» présente la beauté comme une qualité durable.
  de: «Wunder-» (merveille) renforce «-schön», qui seul peut signifier simplement "joli". Après «ist», l'adjectif ne s'accorde pas.
  fr: «Belle» s'accorde avec «ville», même après le verbe, contrairement à l'allemand. Un seul nom couvre les "town" et "city" de l'anglais.
  it: «-issima» signifie "très", et les Italiens l'ajoutent volontiers aux compliments. «Città» porte l'accent sur la dernière voyelle.
  pt: «Linda» est plus fort que "bonita", jolie. Il finit par «-a» parce que «cidade» est féminin.
  ja: Le «ね» final invite l'autre à approuver. «きれい» signifie "propre" aussi bien que "beau".
come-with-us:
  from: 83b153
  labels: venir | avec | nous
  keywords: inviter, invitation, accompagner, se joindre, ensemble, venir
  glosses: the = la | en/Come = viens | tr/gel = viens | es/Ven = viens | de/Komm = viens | it/Vieni = viens | pt/Vem = viens | ja/おいで = viens
  en: Après une préposition, "we" devient «us». On dit «come», et non "go", parce que l'autre vous rejoint.
  tr: La terminaison «-le» signifie "avec". Devant elle, le pronom "biz" prend sa forme possessive, «bizim-».
  es: Comme "nous", «nosotros» est sujet ou complément. Un groupe uniquement féminin dit "nosotras".
  de: '«Mit» peut aussi se passer de «uns» : «komm mit» suffit pour dire "viens avec nous".'
  fr: Entre amis, le sujet est souvent "on", mais après «avec» il faut «nous». Le "a gente" brésilien, lui, s'emploie comme sujet et après une préposition.
  it: '«Vieni» signifie aussi "tu viens" : une intonation montante en fait la question "tu viens avec nous ?".'
  pt: «A gente», littéralement "les gens", est le "nous" courant au Brésil, même après une préposition. La forme soutenue est "conosco".
  ja: «一緒に», "ensemble", rend "nous" inutile. «おいで» est un "viens" chaleureux, pour les amis et les enfants.
who-won:
  from: 9eab78
  labels: qui | gagner | le | match
  keywords: score, vainqueur, résultat, sport, football, partie, gagnant
  glosses: it/la = la
  en: Pas besoin de "did" quand le mot interrogatif est lui-même sujet. «Won» se prononce exactement comme "one".
  tr: «Kim» se tient juste avant le verbe, à la place d'insistance. La terminaison d'objet de «maçı» indique un match précis.
  es: Un match est un «partido», et une partie de cartes ou d'échecs, une "partida". «Ganó» se dit aussi de l'argent gagné.
  de: «Wer» signifie "qui", bien qu'il ressemble à l'anglais "where". «Hat» et «gewonnen» encadrent le complément.
  fr: Le français parlé forme le passé en deux mots, «a gagné», là où l'espagnol et le portugais n'en ont ici qu'un. Il emprunte «match» à l'anglais.
  it: '«Vinto» est le participe irrégulier de "vincere". Attention à la fin de «partita» : un "partito" est un parti politique.'
  pt: «Ganhou» signifie ici "a gagné". Le même verbe sert pour gagner de l'argent et recevoir un cadeau.
  ja: Avec deux équipes, on demande «どっち», "laquelle des deux". La langue familière nomme le thème et marque une simple pause.
what-studying:
  from: 27070f
  labels: quoi | tu | étudier
  keywords: études, université, fac, filière, étudiant, diplôme
  glosses: are = es
  en: «You» coupe le verbe en deux. Posée à un étudiant, la question porte sur sa filière, pas sur ses devoirs du soir.
  tr: 'À l''université, on "lit" une matière : la même question peut donc signifier "qu''est-ce que tu lis ?".'
  es: Le simple présent interroge sur la filière. L'espagnol met un e devant st en début de mot, d'où «estudias».
  de: «Studierst» évoque ici l'enseignement supérieur. Pour les devoirs et les révisions, on dit "lernen".
  fr: Avec «est-ce que», «tu étudies» garde son ordre habituel. «Qu'est-ce que» fait ainsi quatre petits mots, là où l'espagnol dit "qué".
  it: 'Le radical de "studiare" finit déjà par i : «studi» n''en ajoute pas un second pour "tu".'
  pt: '«O que» est un "quoi" en deux mots. Dans la conversation, il peut aller à la fin, comme chez nous : "você estuda o quê?".'
  ja: «何» prend «を» comme tout complément d'objet. Le «の» final montre que vous êtes curieux d'en savoir plus.
used-to-soccer:
  from: 020563
  labels: je | autrefois | jouer | football
  keywords: football, sport, ballon, équipe, autrefois, soccer
  glosses: pt:played = jouais
  en: «Used to» marque une habitude révolue, comme notre imparfait avec "avant". En ce sens, il ne s'emploie qu'au passé et ne veut pas dire "utiliser".
  tr: «-rdı-» réunit la marque de l'habitude et le passé. «Eskiden» signifie littéralement "de l'ancien".
  es: «-aba» marque l'imparfait, et «antes» montre que c'est fini. L'Espagne et l'Argentine disent "jugaba al fútbol".
  de: "L'allemand n'a pas de forme verbale pour les habitudes passées : «früher» s'en charge. Comme il est en tête, «ich» passe derrière «habe»."
  fr: L'imparfait «jouais» suffit à dire l'habitude passée. L'anglais emploie ici une tournure à part, et l'allemand s'en remet à l'adverbe.
  it: Le football est le «calcio», littéralement "coup de pied". Le «-av-» de l'imparfait montre que vous y jouiez régulièrement.
  pt: «Jogava» est l'imparfait des habitudes ; pour un seul match, ce serait "joguei". Les Brésiliens disent aussi "jogar bola", jouer au ballon.
  ja: En japonais, on "fait" un sport. «昔» peut désigner les temps anciens ou simplement vos années d'école.
you-are-right:
  from: 58c57d
  labels: tu | être | dans le vrai
  keywords: d'accord, exact, c'est vrai, exactement, juste, tout à fait
  glosses: 'de/recht = droit | tr/Haklısın = ayant-droit-tu : ayant-droit + tu'
  en: 'En anglais, on n''a pas raison : on est «right», dans le vrai. «You''re» se prononce comme "your".'
  tr: «Hak-» est le droit, «-lı-» signifie "qui a", et «-sın» dit "tu". Pas besoin de verbe à part.
  es: Comme en français, on a raison. Pour approuver avec force, dites "tienes toda la razón", tu as toute la raison.
  de: En allemand, avoir raison se dit mot à mot "avoir droit". "Richtig" se dit d'une réponse juste, pas de la personne qui la donne.
  fr: En français, on a «raison», sans article, comme dans les autres langues romanes. L'anglais et le turc emploient un adjectif.
  it: Une personne a «ragione», raison. Une réponse correcte, elle, est "giusta".
  pt: «Tem razão», c'est "as raison". Les Brésiliens disent aussi "você está certo", ou "certa" à une femme.
  ja: Le japonais approuve l'affirmation plutôt que la personne. «その通り» signifie "exactement ainsi".
only-joking:
  from: 64df50
  labels: je | seulement | plaisanter
  keywords: blague, rigoler, pour rire, taquiner, plaisanterie, humour
  glosses: was = étais | tr/şaka = plaisanterie | ja/冗談 = plaisanterie
  en: «Only» se glisse entre les deux mots du verbe. Les Américains abrègent souvent le tout en "just kidding".
  tr: On "fait plaisanterie". «-ıyordu-» empile l'action en cours et le passé, comme notre imparfait.
  es: «Bromeando» vient de "broma", une taquinerie ou une farce. Une blague que l'on raconte est un "chiste".
  de: On a "fait de l'amusement", sans se moquer de personne. En passant, «Spaß» tout seul signifie "je rigole".
  fr: Le français ajoute «c'est tout» après coup, là où l'anglais ou l'espagnol disent "seulement". «-ais» suffit pour l'action en cours, que l'anglais dit en deux mots.
  it: «Scherzando» est le mot qui demande aux musiciens de jouer en badinant. Le simple "scherzavo" convient aussi.
  pt: «Brincando» est aussi ce que font les enfants quand ils jouent. À l'oral, «estava» se réduit à "tava".
  ja: "Celui qui parle s'efface : on dit que c'est une simple plaisanterie. «よ» insiste auprès de qui y a cru."
how-pronounce:
  from: 328315
  labels: comment | ça | prononcer
  keywords: prononciation, dire, son, accent, lire à voix haute, articuler
  glosses: one = on
  en: Le passif évite de dire qui parle, comme notre "se". Le nom correspondant perd un o et s'écrit "pronunciation".
  tr: Pour un mot écrit, on demande comment il est lu, et «-n-» marque le passif. Le verbe soutenu est "telaffuz etmek".
  es: Le mot "se prononce", comme en français. «Se» est la façon habituelle de dire ce qui se fait sans nommer personne.
  de: Prononcer, c'est "parler dehors", et «aus» se détache pour aller à la fin. «Man» est notre "on".
  fr: «Se prononce» remplace le passif qu'emploient l'anglais et le turc. Le français exprime ici le sujet, «ça», dont les autres langues romanes se passent.
  it: «Si» ne nomme pas celui qui parle. Le même modèle donne "come si scrive?", comment ça s'écrit ?
  pt: Le mot interrogatif attire «se» devant le verbe. Accentuez le i de «pronuncia», car "pronúncia" est le nom.
  ja: «発音» s'écrit "émettre un son", et «します» en fait un verbe. Pour un kanji, demandez comment il se lit, avec "yomimasu".
come-often:
  from: 3386eb
  labels: tu | venir | ici | souvent
  keywords: habitué, draguer, aborder, bar, régulièrement, flirter
  glosses: do = aux. | Q-you = Q-tu | tr/gelir = vient
  en: Le présent simple interroge sur une habitude. La question est aussi une célèbre phrase de drague.
  tr: Le mouvement demande «buraya», "vers ici", plutôt que "burada". «-ir» est le temps des habitudes.
  es: «Seguido», littéralement "suivi", est le "souvent" de l'Amérique latine. L'Espagne dit "a menudo".
  de: Avec "venir", on dit «hierher», "vers ici". Le simple "hier" désigne l'endroit où l'on est déjà.
  fr: «Souvent» suit aussitôt le verbe. Le même «ici» sert au lieu où l'on est et à celui où l'on vient, que l'allemand et le turc distinguent.
  it: «Spesso» suit d'ordinaire directement le verbe. Comme adjectif, le même mot signifie "épais".
  pt: La formule emploie «sempre», "toujours", au sens de "régulièrement". Au Brésil aussi, c'est une phrase de drague.
  ja: '«よく» signifie à la fois "bien" et "souvent". Deux particules s''empilent : «に» pour la destination et «は» pour le thème.'
beer-on-me:
  from: 9b2be5
  labels: je | offrir | te | une | bière
  keywords: verre, tournée, inviter, payer un coup, bar, demi
  glosses: en/buy = acheter | de/ein = un
  en: «'ll» fait une offre sur le moment. On "achète" la bière, et «you», juste après «buy», signifie "pour toi".
  tr: '"Ismarlamak", c''est commander quelque chose et payer pour un autre. La terminaison «-yayım» fait l''offre, comme "laisse-moi".'
  es: 'Ici, inviter quelqu''un, c''est payer pour lui. L''Espagne ajoute une préposition : "te invito a una cerveza".'
  de: Offrir un verre, c'est le "donner dehors". Le verbe "ausgeben" se coupe en deux, et «aus» attend la fin.
  fr: En français, on «offre» la bière comme un cadeau, tout comme en italien. L'anglais dit ici "acheter", et le portugais "payer".
  it: Comme en français, on offre un verre. À la caisse, "offro io" signifie "c'est pour moi".
  pt: On "paie" une bière à quelqu'un, au présent. Les Brésiliens emploient «te» même avec ceux qu'ils appellent "você".
  ja: «おごる» signifie payer à manger ou à boire à quelqu'un. Allongez la voyelle de «ビール», car "biru" est un immeuble.
dont-know-either:
  from: d48c8c
  labels: je | pas | savoir | non plus
  keywords: aucune idée, moi non plus, ignorer, incertain, savoir, pas sûr
  glosses: 'it = le | es/Yo = moi | es/tampoco = non-plus : pas + aussi | it/io = moi | it/so = sais | ja/私 = moi'
  en: Dans une phrase négative, "too" cède la place à «either», à la fin, comme "aussi" à "non plus".
  tr: «Ben» est exprimé parce que «de», "aussi", doit suivre le mot qu'il concerne. Ce «de» s'écrit toujours à part.
  es: «Tampoco» dit "non plus" en un mot. Quand il précède le verbe, on n'ajoute pas "no".
  de: L'allemand dit simplement «auch nicht», "aussi pas". «Weiß» s'écrit exactement comme le mot "blanc".
  fr: Après une négation, "aussi" devient «non plus». L'allemand, le portugais, le turc et le japonais gardent leur "aussi".
  it: «Io» passe à la fin pour insister. L'italien double la négation, avec «non» et "neanche".
  pt: «Também não» signifie littéralement "aussi pas". Ôtez le verbe, et vous avez "moi non plus".
  ja: '«も» signifie "aussi" ou "non plus" selon le verbe. Il suit le mot qu''il concerne : «私» est donc exprimé ici.'
my-name-is:
  from: 045cc0
  labels: mon | nom | être | Ana
  keywords: nom, prénom, se présenter, présentation, s'appeler, faire connaissance
  glosses: en/is = est | pt/é = est
  en: L'anglais fait de «name» le sujet et le relie par «is». Dans un cadre détendu, "I'm Ana" suffit.
  tr: La terminaison «-ım» signifie "mon", et le verbe être est inutile. Ajoutez "benim" devant pour souligner que ce nom est le vôtre.
  es: On s'appelle Ana, comme en français. "Mi nombre es Ana" est correct aussi, mais plus soutenu.
  de: «Heiße» dit "m'appelle" en un mot. Avec un nom de famille, "mein Name ist" est courant aussi.
  fr: Avec «m'», on s'appelle soi-même, comme en espagnol et en italien. L'anglais, le turc et le portugais passent ici par "mon nom".
  it: «Mi chiamo», c'est "je m'appelle", avec "je" dans la terminaison «-o». Le ch se prononce k.
  pt: «Meu» s'accorde avec «nome», même quand une femme parle. On peut aussi dire "eu me chamo Ana", je m'appelle Ana.
  ja: «申します» est un "dire" modeste, et «と» marque le nom comme ce qui est dit. N'ajoutez jamais "-san" à votre propre nom.
dont-speak-german:
  from: df4569
  labels: je | pas | parler | allemand
  keywords: langue, comprendre, étranger, Allemagne, germanophone, parler
  en: '"Not" ne peut pas nier «speak» tout seul : il s''appuie sur l''auxiliaire "do", et les deux se contractent en «don''t».'
  tr: On dit qu'on ne sait pas la langue. "Konuşmuyorum", je ne parle pas, pourrait passer pour un choix.
  es: «No» précède directement le verbe, sans équivalent de "pas". Le h de «hablo» est muet, et «alemán» n'a pas de majuscule.
  de: 'L''allemand fait porter la négation sur le nom : on parle "aucun allemand". «Kein» remplace "nicht".'
  fr: «Ne» et «pas» encadrent le verbe. Après «parle», la langue se passe d'article, alors qu'on dit "j'apprends l'allemand".
  it: Le pays est la "Germania", mais sa langue est le «tedesco», lointain parent de "Deutsch" et de notre "tudesque".
  pt: '«Não» signifie à la fois "non" et "ne… pas", et précède le verbe. Il rime avec «alemão» : tous deux finissent par la nasale «-ão».'
  ja: On dit qu'on ne peut pas le parler. «は» met l'allemand à part, laissant entendre qu'une autre langue irait peut-être.
say-in-english:
  from: 80e452
  labels: comment | dire | ceci | en | anglais
  keywords: traduire, traduction, mot, vocabulaire, se dire, équivalent
  glosses: do = aux. | one = on
  en: «You» désigne ici les gens en général, comme notre "on". Avec «say», cette question prend «how», et non "what".
  tr: Le «-n-» de «söylenir» en fait un passif, "est dit", sans nommer personne. «Nasıl» se tient juste avant le verbe.
  es: «Se dice», "se dit", ne nomme personne. Mettez n'importe quel mot à la place de «esto» pour le faire traduire.
  de: On dit les choses "sur" une langue, avec «auf». «Man» est notre "on", à ne pas confondre avec "Mann", un homme.
  fr: Le français a un pronom pour les gens en général, «on», comme l'allemand "man". Les autres langues romanes emploient ici la tournure "se dit".
  it: «Si dice», "se dit", ne nomme personne. Montrer du doigt suffit, ou placez le mot lui-même après «dice».
  pt: «Se diz», "se dit", ne nomme personne. Dans la conversation, les Brésiliens demandent souvent "como fala isso em inglês?".
  ja: Le japonais demande "quoi" plutôt que "comment", et «と» le marque comme les mots prononcés. «で» présente la langue comme un moyen.
