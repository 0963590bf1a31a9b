what-time:
  from: 9d0cd8
  labels: quelle | heure | être | il
  keywords: horloge, montre, pendule, avoir l'heure, horaire
  glosses: are = sont
  en: «It» ne désigne rien, comme notre "il". L'anglais emploie «time» pour l'heure comme pour le temps en général.
  tr: Littéralement "heure combien". Inversez les mots, "kaç saat", et vous demandez combien d'heures.
  es: L'heure de l'horloge est «hora», et non "tiempo". La question est au singulier, mais la plupart des réponses commencent par le pluriel "son las".
  de: L'allemand demande à quel point il est tard, même tôt le matin. "Wie viel Uhr ist es?" convient aussi.
  fr: «Il» ne désigne personne, mais le français l'exige, comme l'anglais et l'allemand. Les autres langues romanes s'en passent.
  it: L'italien demande au pluriel quelles heures elles sont. Le singulier "che ora è?" est correct aussi.
  pt: 'Les heures sont le sujet, d''où le pluriel «são». À une heure, la réponse passe au singulier : "é uma hora".'
  ja: La question s'ouvre d'ordinaire par «今», "maintenant". Remplacez «何-» par un nombre, et vous avez l'heure.
no-time:
  from: 1d2886
  labels: je | pas | avoir | temps
  keywords: occupé, pressé, débordé, vite, pas disponible, urgence
  glosses: it/ho = j'ai | de/keine = aucune
  en: «Time» ne prend pas d'article ici. "I have no time" a le même sens, en un peu plus fort.
  tr: On dit que son temps n'existe pas, et «yok» porte toute la négation. "Vakit" perd son i devant «-im».
  es: Comme "temps", «tiempo» désigne la durée et la météo. Il ne prend pas d'article ici.
  de: Un nom sans article se nie d'ordinaire par "kein", ici au féminin, «keine». C'est aussi la façon habituelle de dire qu'on est occupé.
  fr: Le français dit «le temps», celui qu'il faudrait pour cela. Aucune autre ligne ne met ici l'article défini.
  it: «Tempo» est ici le temps ordinaire, pas le tempo musical. Il se passe d'article après «non ho».
  pt: Pour une période chargée, les Brésiliens disent aussi "estou sem tempo", littéralement "je suis sans temps".
  ja: Le temps est le sujet, et il n'existe pas. «ない» est le négatif irrégulier de "aru", il y a.
back-in-five:
  from: 13aae0
  labels: je | revenir | dans | cinq | minutes
  keywords: retour, bientôt, tout de suite, attends, j'arrive, revenir
  glosses: back = de-retour | return = revenir
  en: «Be back», être de retour, nomme le résultat plutôt que le trajet. «In» compte à partir de maintenant.
  tr: La terminaison «-ya», d'ordinaire "à", fixe le moment où vous serez de retour. «-er-» donne le ton d'une promesse.
  es: Le présent sert au futur proche. «Vuelvo» vient de "volver", dont le o devient ue sous l'accent.
  de: L'allemand dit "je suis de retour" et laisse le complément de temps indiquer l'avenir. «Zurück» ferme la phrase.
  fr: Le français distingue «dans» cinq minutes de "en" cinq minutes. L'anglais et l'allemand peuvent dire "in" pour les deux.
  it: Notre "dans" se dit «tra», qui signifie ailleurs "entre". "Fra" en est l'exact équivalent.
  pt: Le présent «volto» suffit à promettre. "Daqui a", littéralement "d'ici à", peut remplacer «em».
  ja: «で» suit le temps qu'il vous faut. «戻る», c'est revenir là où l'on était ; rentrer chez soi se dit "kaeru".
half-past-three:
  from: 3d8dbc
  labels: il | être | demie | après | trois | heure
  keywords: trente, 15 h 30, quinze heures trente, horloge, après-midi, montre
  glosses: are = sont | the = les | en/It's = il-est
  en: La demie précède l'heure, et l'on n'ajoute pas "o'clock". Les Américains disent plus souvent "three thirty".
  tr: «Buçuk» est la "demie" qui suit un nombre. Une moitié toute seule est "yarım".
  es: «Son» et «las» sont au pluriel, car le mot "horas" est sous-entendu. La demie s'ajoute avec «y», "et".
  de: L'allemand compte vers l'heure suivante. «Halb vier», à mi-chemin de quatre, c'est trois heures et demie.
  fr: «Heures» est obligatoire, et «il est» reste au singulier. Les autres langues romanes omettent ici ce nom et mettent le verbe au pluriel.
  it: «Le» représente "le ore", les heures, d'où le verbe au pluriel. "E mezzo" est aussi correct que «e mezza».
  pt: Aucun article ne précède l'heure. «Meia» abrège "meia hora", une demi-heure.
  ja: Placez «半», "demi", juste après l'heure. Aucun mot pour "et" ne les relie.
how-long-takes:
  from: 2be19d
  labels: combien | longtemps | ça | prendre
  keywords: durée, durer, trajet, attente, minutes, délai
  glosses: does = aux. | what = quelle
  en: «Long» mesure ici le temps, sans nommer celui-ci. Comme chez nous, une tâche "prend" ses minutes.
  tr: «Ne kadar» seul demande "combien", comme pour un prix. Le verbe «sürer», "dure", montre qu'il s'agit de temps.
  es: L'espagnol demande combien de temps. «Tarda» dit le temps que l'on met ; il est parent de "tarde", tard.
  de: L'allemand n'emploie pas ici "nehmen", prendre. «Dauert» dit à la fois le temps que cela prend et le temps que cela dure.
  fr: «Combien» exige «de» devant un nom, contrairement aux autres langues romanes. «Prend» s'applique au temps, comme en anglais.
  it: «Ci vuole» signifie "il faut", et le temps en est le sujet. Pour plusieurs heures, il devient "ci vogliono".
  pt: «Leva» est aussi le verbe emporter. "Demora" convient également ici, et peut évoquer une attente.
  ja: "«かかります» sert au temps comme à l'argent : dans un autre contexte, la question porterait sur un prix."
free-saturday:
  from: d1db6f
  labels: être | tu | libre | à (tel jour) | samedi
  keywords: disponible, dispo, week-end, projets, inviter, occupé
  glosses: are = es | Q-you = Q-tu | en/on = sur
  en: Les jours prennent «on», que les Américains omettent souvent. «Free» signifie ici sans projet.
  tr: Entre amis, on demande si tu es «boş», "vide". Le jour ne prend pas de terminaison, et son nom signifie "lendemain du vendredi".
  es: Un jour précis prend l'article «el», à l'inverse du français. "Los sábados" signifierait tous les samedis.
  de: L'allemand demande si tu as le temps. "Hast du frei?" demanderait si tu es en congé.
  fr: «Samedi» sans article est ici le samedi qui vient, comme en italien. L'espagnol met justement l'article dans ce cas.
  it: Comme en français, le jour s'emploie seul, sans préposition ni majuscule. «Libera» se dit à une femme, et "libero" à un homme.
  pt: «No» fond "dans" et "le". «Sábado» est masculin, tandis que les jours du lundi au vendredi sont féminins et prennent "na".
  ja: On demande si le samedi est vacant, comme pour un siège. «土曜日» est le jour de Saturne, que le japonais appelle "l'astre de terre".
what-day:
  from: e69aeb
  labels: quel | jour | être | aujourd'hui
  keywords: date, semaine, calendrier, le combien, jour de la semaine
  glosses: tr/ne = quoi
  en: On demande le jour de la semaine. Pour la date, dites "what's the date?".
  tr: Littéralement "aujourd'hui, parmi les jours, quoi ?". «Bugün» réunit lui-même "bu" (ce) et "gün" (jour).
  es: «Día» est masculin malgré son a final. On peut répondre par le jour de la semaine ou par la date.
  de: La terminaison «-er» s'accorde avec le masculin «Tag». Vous entendrez aussi "welchen Tag haben wir?", quel jour avons-nous ?
  fr: Avec «on est», le français prend pour sujet des personnes, et non le jour. Aucune autre ligne ne le fait ici.
  it: On obtient d'ordinaire le jour de la semaine. Pour la date, les Italiens demandent "quanti ne abbiamo?", combien en avons-nous ?
  pt: 'Cela demande la date ou le jour. Les jours ouvrés sont numérotés : lundi est "segunda" (deuxième), et mardi "terça" (troisième).'
  ja: «何曜日» ne demande que le jour de la semaine. Le jour du mois a son propre mot interrogatif, "nannichi".
wait-moment:
  from: 63b6bb
  labels: attendre | un | instant | s'il vous plaît
  keywords: patienter, moment, minute, seconde, ne quittez pas, attendre
  glosses: en/Wait = attendez | tr/bekleyin = attendez | es/Espere = attendez | de/Warten = attendez | it/Aspetti = attendez | pt/Aguarde = patientez
  en: «Wait» se passe de "for" devant une durée. "One moment, please" est une version plus douce.
  tr: Le turc demande une minute, et «bir dakika» seul signifie "attendez". «-yin» rend l'ordre poli.
  es: Le verbe "esperar" signifie à la fois attendre et espérer. Un aimable "momentito" fait paraître l'attente plus courte.
  de: «Bitte» se loge sans peine au milieu. Une durée prend la forme du complément d'objet, d'où «einen».
  fr: Le «-ez» de «attendez» suffit à vouvoyer. L'allemand doit garder son pronom, et l'anglais ne distingue pas tu et vous.
  it: «Un attimo» est le "une seconde" de tous les jours. «Aspetti» est l'impératif de politesse ; à un ami, on dit "aspetta".
  pt: «Aguarde» est le "patientez" des guichets et du téléphone. Entre amis, on dit "espera aí", souvent réduit à "peraí".
  ja: C'est ce que le personnel dit aux clients. «少々» est un "un peu" soutenu, et le signe «々» répète le caractère précédent.
get-up-early:
  from: b000d8
  labels: je | toujours | se lever | tôt
  keywords: réveil, matin, de bonne heure, habitude, lève-tôt, matinal
  glosses: get = me-mets | up = debout
  en: «Always» précède le verbe, et «early» le suit. «Get up», c'est se lever, et "wake up", se réveiller.
  tr: «-ar-» marque ce que l'on fait d'habitude. Le même verbe sert au bus ou à l'avion qui part.
  es: On se lève, comme en français. L'espagnol a aussi un verbe, "madrugar", pour se lever très tôt.
  de: Le verbe "aufstehen", se mettre debout, se coupe en deux, et les deux adverbes tiennent entre «stehe» et «auf».
  fr: «Toujours» suit le verbe conjugué. L'anglais, l'espagnol et le portugais le placent ici devant.
  it: «Presto» signifie ici "tôt", et ailleurs "bientôt" ou "vite". Sans «mi», «alzo» signifie que l'on lève quelque chose.
  pt: 'Au Brésil, l''oral omet souvent le pronom réfléchi de «levanto». Le Portugal le garde : "levanto-me sempre cedo".'
  ja: «起きる» signifie à la fois se réveiller et se lever. «早く» est l'adverbe tiré de "hayai", tôt.
hurry-late:
  from: e9a077
  labels: se dépêcher | il | être | tard
  keywords: vite, retard, grouille, pressé, allez, se dépêcher
  glosses: yourself = toi | do = fais | ja/急いで = dépêche-toi | en/it's = il-est
  en: «Up» ajoute l'urgence, pas une direction. «It's late» parle de l'heure, et "we're late" de votre retard.
  tr: On "fait hâte", parce qu'il "est devenu tard". «Et» est l'impératif de "etmek", faire.
  es: «Apúrate» est latino-américain, et l'Espagne dit "date prisa". Comme nom, «tarde» est l'après-midi.
  de: 'En allemand aussi, on se dépêche : «dich» ne peut pas s''omettre. À plusieurs amis, on dit "beeilt euch".'
  fr: «Dépêche-toi» est pronominal, contrairement au verbe anglais. Le français sépare «tard» de "en retard", là où l'anglais dit "late" pour les deux.
  it: Le pronom «-ti» se soude à l'impératif, et l'accent reste sur la première syllabe de «sbrigati».
  pt: «Anda logo», "marche tout de suite", presse quelqu'un quoi qu'il fasse. Le Portugal dit "despacha-te".
  ja: «遅い» signifie à la fois "tard" et "lent". «時間» le rapporte à l'heure, car "mō osoi" seul veut d'ordinaire dire "c'est trop tard".
starts-at-eight:
  from: b8984b
  labels: le | concert | commencer | à | huit | heures
  keywords: début, spectacle, horaire, soirée, vingt heures, débuter
  glosses: the = les | at-the = aux | show = concert
  en: Un événement programmé se dit au présent simple, bien qu'il soit à venir. "O'clock" est facultatif.
  tr: «-de» signifie "à" pour l'heure comme pour le lieu. On peut placer "saat", heure, devant le nombre.
  es: 'Les heures prennent le féminin pluriel «las», pour "las horas". Seule une heure est au singulier : "a la una".'
  de: Avec l'heure, «um» signifie "à", bien qu'il veuille dire ailleurs "autour". «Uhr» est le mot pour une horloge.
  fr: Le français ajoute «heures» après le nombre. L'anglais et les autres langues romanes s'en passent ici.
  it: «Alle» fond "a" (à) et "le" (les), au pluriel parce que "ore", heures, est sous-entendu.
  pt: Au Brésil, un concert de variété est un «show», et "concerto" est classique. L'accent de «às» signale "à" fondu avec "les".
  ja: «に» suit une heure. «始まります» se dit de ce qui commence ; commencer soi-même quelque chose, c'est "hajimemasu".
arrived-hour-ago:
  from: 16e4a5
  labels: je | arriver | une | heure | il y a
  keywords: arrivée, venu, tout à l'heure, depuis, attendre, arriver
  glosses: an = une
  en: «Ago», il y a, suit la durée. On dit «an» plutôt que "a", car le h de «hour» est muet.
  tr: «Önce» signifie à la fois "avant" et "il y a". Arriver là où l'on est, c'est simplement venir.
  es: Pour "il y a", l'espagnol emploie un verbe, «hace», "cela fait", placé avant la durée.
  de: «Vor», ailleurs "devant" ou "avant", signifie ici "il y a". Arriver forme son passé avec «bin», être, comme en français.
  fr: «Il y a» est toute une proposition devenue préposition, placée avant la durée. L'anglais, l'italien et le turc mettent un seul mot, après.
  it: «Fa», littéralement "fait", suit la durée pour dire "il y a". Un homme dit "arrivato".
  pt: Avec un verbe au passé, «há» est notre "il y a". À l'oral, vous entendrez aussi "faz uma hora" et "uma hora atrás".
  ja: «一時間» est une durée d'une heure, tandis que "ichiji" est une heure à l'horloge. «前» signifie aussi "devant".
nine-to-five:
  from: 05e360
  labels: je | travailler | de | neuf | à | cinq
  keywords: horaires, bureau, journée de travail, dix-sept heures, emploi du temps, travailler
  glosses: from-the = des | to-the = aux
  en: Les nombres seuls suffisent pour les heures. "A nine-to-five" désigne désormais tout emploi de bureau régulier.
  tr: «-dan» signifie "de". La limite demande deux éléments, la terminaison «-e» et le mot «kadar».
  es: Dans la paire «de» et «a», les heures perdent leur "las" habituel. Il revient dans "desde las nueve hasta las cinco".
  de: Une plage horaire va «von», de telle heure, «bis», jusqu'à telle autre. Un horaire écrit dirait "9 bis 17 Uhr".
  fr: Le français dit «heures» au moins une fois. L'anglais, l'allemand et les autres langues romanes se contentent ici des nombres.
  it: Chaque heure garde son article, qui se fond avec "da" en «dalle», et avec "a" en «alle».
  pt: «Das» et «às» cachent chacun un "les", qui représente "horas", sous-entendu.
  ja: «から» et «まで» suivent chacun leur heure. Neuf se dit d'ordinaire "kyū", mais neuf heures se dit "kuji".
birthday-in-may:
  from: 78fefe
  labels: mon | anniversaire | être | en | mai
  keywords: né, mois, date de naissance, fête, fêter, naissance
  en: 'Un mois prend «in» et une majuscule, mais une date précise prend "on" : "on May third".'
  tr: '"Mon" s''ajoute à la seconde moitié de "naissance jour". Après s, la terminaison "-da", "en", durcit en «-ta».'
  es: «Cumpleaños» signifie littéralement "accomplit-années". Il finit par s, mais il est ici au singulier.
  de: En allemand, on "a anniversaire", sans article. Le mois, lui, en prend un, caché dans «im».
  fr: «Anniversaire» ne nomme pas la naissance, contrairement aux mots anglais, allemand, turc et japonais.
  it: Les mois prennent souvent «a». Les Italiens disent aussi "compio gli anni a maggio", j'accomplis mes années en mai.
  pt: «Aniversário» est d'abord celui de la naissance. Au Portugal, on dit souvent "faço anos", je fais des années.
  ja: 'Les mois sont numérotés : «五月» est le "mois cinq". On dit simplement "l''anniversaire, c''est mai", sans "en".'
watch-slow:
  from: e99a64
  labels: ma | montre | être | en retard
  keywords: horloge, pendule, retard, pas à l'heure, déréglée, retarder
  glosses: my = ma | late = en-retard | en/slow = lente | it/Il = le
  en: Une montre «slow», lente, est une montre qui retarde, même si elle tourne à la bonne vitesse.
  tr: La montre "reste en arrière". «Saat-» désigne à la fois la montre, l'horloge et l'heure.
  es: La montre est «atrasado», "en retard", et non "lento". Si elle avance, elle est "adelantado".
  de: Une montre qui retarde "va après", du verbe séparable "nachgehen". Si elle avance, elle "geht vor", va devant.
  fr: Un seul verbe, «retarde», suffit. L'anglais et les autres langues romanes emploient être et un second mot.
  it: La montre est «indietro», en arrière, ou bien "avanti", en avant. «Orologio» désigne aussi une horloge murale.
  pt: La montre est «atrasado», le même mot que pour une personne ou un bus en retard.
  ja: «遅れてる» est un verbe, "a pris du retard", qui sert aussi aux trains. «時計» désigne toute montre ou horloge.
every-ten-minutes:
  from: 60655d
  labels: il (le bus) | circuler | chaque | dix | minutes
  keywords: bus, fréquence, horaire, passage, intervalle, cadence
  glosses: all = toutes
  en: Un bus «runs», "court", quand il circule. «Every» prend normalement un singulier, mais un nombre lui permet de prendre «minutes».
  tr: La fréquence se dit "un en dix minutes", avec «-da bir». Le turc «on» est le nombre dix.
  es: Le bus "passe", comme chez nous. «Cada», chaque, ne varie jamais en genre ni en nombre.
  de: Le bus est «er», il, car "Bus" est masculin. Les intervalles prennent «alle», toutes, comme en français.
  fr: Le français dit «toutes les», comme l'allemand dit "toutes". L'anglais et les autres langues romanes disent ici "chaque".
  it: Le bus "passe". «Ogni», chaque, est invariable, et ne précède un pluriel qu'avec un nombre, comme ici.
  pt: Un intervalle demande «a» devant «cada». Les Brésiliens disent aussi "de dez em dez minutos", de dix en dix minutes.
  ja: «おきに» suit l'intervalle. Lu "jūbun" au lieu de "juppun", «十分» signifie "assez".
not-ready:
  from: f3f3cb
  labels: je | être | pas | prêt | encore
  keywords: préparé, attends, pas fini, une minute, prête, se préparer
  en: «Yet» vient à la fin et promet que cela va changer. "Still not ready", toujours pas prêt, trahirait l'impatience.
  tr: Un adjectif se nie par un mot à part, «değil-», qui prend alors la terminaison de "je".
  es: Avec «estoy», «listo» signifie "prêt", mais avec "soy", "malin". Une femme dit "lista".
  de: «Noch nicht», c'est "encore pas". «Fertig» signifie à la fois "prêt" et "fini".
  fr: Dans «pas encore», la négation vient en premier, comme en italien. L'allemand, l'espagnol et le portugais disent "encore pas".
  it: «Pronto» signifie "prêt", et non "prompt" ; c'est aussi le "allô" des Italiens. Une femme dit "pronta".
  pt: «Ainda não», "encore pas", ouvre la phrase. Une femme dit "pronta".
  ja: C'est la préparation qui n'est pas achevée. «まだ» avec «-てない» est le "pas encore" familier habituel.
since-when:
  from: 0a32c6
  labels: depuis | quand | tu | savoir | le
  keywords: au courant, apprendre, nouvelle, secret, combien de temps, savoir
  glosses: what = quel | have = as
  en: Un état né dans le passé et qui dure encore prend ici «have» et «known», et non le présent. «Since when» marque la surprise ; "how long" est neutre.
  tr: «Beri», "depuis", suit son groupe et lui impose la terminaison «-dan». "Quand" se dit littéralement "quel temps".
  es: 'Tu le sais toujours : «sabes» est donc au présent, comme en français. «Lo» représente la nouvelle.'
  de: «Seit» va avec le présent, comme "depuis". Le "quand" des questions est «wann», et non "wenn".
  fr: Le français familier affirme, puis ajoute «depuis quand» à la fin. Les autres lignes placent "depuis quand" en tête.
  it: «Da» et un présent vont du passé jusqu'à maintenant, comme "depuis". «Lo», "le", précède le verbe.
  pt: On sait "d'une" nouvelle, et «disso» fond "de" et "isso". Le temps est le simple présent.
  ja: «から» signifie à la fois "de" et "depuis". Le passé «知ってた» suggère que l'autre savait avant que vous ne l'appreniez.
come-before-noon:
  from: 033684
  labels: venir | avant | midi
  keywords: matin, matinée, douze heures, tôt, rendez-vous, passer
  glosses: en/Come = venez | tr/gelin = venez | es/Venga = venez | de/Kommen = venez | it/Venga = venez | pt/Venha = venez
  en: «Noon» est midi pile, et ne prend pas d'article. "By noon" inclurait midi lui-même.
  tr: «Önce» suit son nom, qui prend «-den», "de". «Gelin» est l'impératif de politesse, et aussi le mot "mariée".
  es: «Antes» exige "de", qui se fond avec "el" en «del». «Venga» est l'impératif de politesse de "venir".
  de: L'allemand nomme l'heure, car "Mittag" peut s'étendre à toute la pause du déjeuner.
  fr: «Avant» prend son nom directement, là où les autres langues romanes ajoutent "de". Le français le sépare de "devant", là où l'allemand dit "vor" pour les deux.
  it: «Prima» exige «di» devant un nom. Comme notre Midi, «mezzogiorno» désigne aussi le sud du pays.
  pt: «Meio-dia» signifie "mi-jour" et garde son article, qui s'unit à "de" pour donner «do».
  ja: «前» suit le moment auquel il se rapporte. «お昼» désigne le milieu du jour et le déjeuner ; midi pile se dit "shōgo".
talk-after-dinner:
  from: f832b5
  labels: nous | parler | après | le | dîner
  keywords: plus tard, discuter, soir, souper, repas, conversation
  glosses: de/Lass = laisse | pt/Vamos = allons | es/la = la
  en: Le «'s» de «let's» est "us", nous, et non "is". Les noms de repas ne prennent d'ordinaire pas d'article.
  tr: «-alım» exprime une suggestion. «Yemek-» désigne tout repas, et l'on n'ajoute "akşam", soir, qu'en cas de doute.
  es: Une voyelle change "hablamos", nous parlons, en «hablemos», parlons. «Después» exige «de» devant un nom.
  de: «Lass uns» introduit la suggestion, et le verbe attend la fin. «Essen» est le prochain repas ; en entier, ce serait "Abendessen".
  fr: «On» et un présent suffisent à proposer. Le français est seul ici à rappeler le sujet de la discussion, avec «en».
  it: «Parliamo» signifie à la fois "nous parlons" et "parlons". «Dopo cena» est une locution sans article.
  pt: «Vamos», littéralement "allons", exprime une suggestion. Comme "dîner", «jantar» est à la fois le nom et le verbe.
  ja: '«後» est un nom : on parle "à l''après du dîner". Le ō long de «話そう» exprime une suggestion familière.'
time-flies:
  from: ed6b16
  labels: le | temps | passer | si | vite
  keywords: filer, rapidement, déjà, s'écouler, années, passer
  glosses: de/Die = la
  en: Le temps en général ne prend pas d'article. «Fast» est déjà un adverbe et ne prend pas "-ly".
  tr: Devant «çabuk», «ne», "quoi", devient un "comme" exclamatif. Le verbe reste à la fin.
  es: L'exclamation s'ouvre sur «qué rápido», ce qui renvoie le sujet «el tiempo» tout à la fin.
  de: «Ver-» ajoute à «-geht», "va", l'idée de s'en aller. Même le temps en général prend l'article «die».
  fr: «Si» renforce ici un adverbe, alors qu'il pose ailleurs une condition. L'anglais a pour cela deux mots, "so" et "if".
  it: 'Le temps passe «in fretta», "en hâte". En plus court : "il tempo vola", le temps vole.'
  pt: L'adjectif «rápido» sert aussi d'adverbe. «Tão» est le "si" des qualités, et "tanto" le "tant" des quantités.
  ja: «の» change "le temps passe" en nom, et c'est ce passage qui est rapide. Le sentiment est porté par «ね».
two-days-left:
  from: 778aca
  labels: seulement | deux | jours | rester
  keywords: compte à rebours, échéance, bientôt, plus que, délai, rester
  glosses: are = sont | left = restants | are-lacking = manquent
  en: «Left» vient du verbe "leave", laisser, et signifie "restant". Il n'a rien à voir avec la gauche.
  tr: Ce qui reste "est resté", au passé. «Gün» ne prend pas de marque du pluriel après un nombre.
  es: «Quedan» est au pluriel, car les jours en sont le sujet, bien qu'ils le suivent.
  de: «Es» ne fait qu'occuper la première place, et «bleiben» s'accorde avec «Tage». «Nur noch» est notre "plus que".
  fr: «Ne» et «que» disent "seulement" sous une forme négative, comme le japonais. «Reste» demeure au singulier, là où l'allemand accorde.
  it: Dans un compte à rebours, l'italien dit que les jours restants "manquent".
  pt: Les jours à venir "manquent". «Dois» s'accorde avec le masculin «dias» ; des semaines prendraient "duas".
  ja: «しか» appelle toujours une négation, tout comme notre "ne… que". «二日» a une lecture irrégulière, "futsuka".
tomorrow-holiday:
  from: 2d779d
  labels: demain | être | un | jour férié
  keywords: congé, fête, fermé, chômé, pont, fête nationale
  glosses: tr/tatil = congé | it/festa = fête
  en: Aux États-Unis, «a holiday» est un jour férié. Au Royaume-Uni, ce peut aussi être des vacances.
  tr: «Tatil» désigne tout congé, vacances comprises. «Resmî», "officiel", en fait un jour férié.
  es: «Feriado» se passe d'article. L'Espagne et la Colombie disent "festivo".
  de: Un «Feiertag» est un "jour de fête", où la plupart des magasins ferment. Vos propres congés sont "Urlaub".
  fr: Le français nomme «demain», puis le reprend par «c'est». Les autres lignes se passent de cette reprise.
  it: Sans article, «è festa» signifie que c'est férié. "Una festa" ferait penser à une soirée.
  pt: «Feriado» est un jour férié, tandis que "férias" désigne les vacances. On ne met pas d'article.
  ja: «祝日» est un jour férié national. Le caractère «日», "jour", apparaît ici deux fois, avec deux lectures différentes.
train-on-time:
  from: 63dd84
  labels: le | train | arriver | à l'heure
  keywords: ponctuel, horaire, retard, gare, ponctualité, à temps
  en: «On time» signifie à l'heure, et "in time", à temps.
  tr: '«Zamanında» signifie "à son temps" : «zaman-» (temps), «-ın-» (son) et «-da» (à).'
  es: «A tiempo» couvre nos "à l'heure" et "à temps". Le «-ó» accentué marque le passé ; "llego" signifierait "j'arrive".
  de: «Pünktlich» vient de "Punkt", le point, comme "ponctuel". Il se place entre les deux moitiés de "ankommen", arriver.
  fr: Le français distingue «à l'heure» de "à temps", alors que l'espagnol "a tiempo" peut dire les deux. «Arrivé» prend l'auxiliaire être, comme en italien.
  it: '«Orario» est l''horaire : le train est "dans l''horaire". En retard, il est "in ritardo".'
  pt: «No horário», c'est "dans l'horaire". Au Portugal, un train est un "comboio" et arrive "a horas".
  ja: Après un nom, «-通り» signifie "conformément à", ici à l'heure fixée. «電車» est littéralement un "véhicule électrique".
slept-all-day:
  from: 97d351
  labels: je | dormir | toute | la | journée
  keywords: fatigué, sieste, lit, grasse matinée, décalage horaire, dormir
  glosses: de/ganzen = entière | es/el = le | de/den = le | it/il = le | pt/o = le
  en: «All day» se passe d'article. C'est une journée entière, à la différence de "every day", tous les jours.
  tr: «Bütün gün» exprime la durée sans terminaison. Avec "her" à la place de «bütün», ce serait "chaque jour".
  es: L'article suit «todo», comme en français. Au pluriel, "todos los días" signifie tous les jours.
  de: «Den ganzen Tag» est à l'accusatif, qui exprime la durée sans préposition.
  fr: Le français a un mot pour le jour vu comme une durée, «journée». Les autres lignes emploient ici leur mot ordinaire pour "jour".
  it: «Tutto» précède l'article. «Ho dormito» est le passé de tous les jours, pour aujourd'hui comme pour il y a des années.
  pt: L'ordre compte. «O dia todo» est toute la journée, mais "todo dia", chaque jour.
  ja: «-中», lu "jū", signifie "tout au long de". «寝てた» peut aussi vouloir dire que vous êtes simplement resté au lit.
next-week-better:
  from: e2e6c2
  labels: la | prochaine | semaine | être | mieux
  keywords: reporter, décaler, rendez-vous, plus tard, préférer, arranger
  glosses: that = qui
  en: «Next week» compte à partir de maintenant et ne prend pas d'article. "The next week" est la semaine suivante.
  tr: «Gelecek» signifie littéralement "qui viendra". "Mieux" est un régulier "plus bien", et «olur» en fait une suggestion.
  es: «Próxima» a besoin ici de l'article. "La semana que viene", la semaine qui vient, est tout aussi courant.
  de: En allemand, on dit qu'une date convient avec «passt». «Nächste» signifie aussi "le plus proche", car c'est le superlatif de "nah".
  fr: «Prochaine» suit «semaine», alors que l'espagnol et l'italien le placent ici devant. Le français reprend ensuite le tout par «c'est».
  it: Le verdict, «è meglio», vient d'abord, et la date proposée prend la place d'insistance, à la fin.
  pt: La semaine prochaine est la "semaine qui vient". Au Brésil, l'oral omet souvent l'article devant elle.
  ja: Les adjectifs n'ont pas de comparatif. «のほうが» choisit un côté, et l'on dit que ce côté est bon.
come-anytime:
  from: feb6b8
  labels: venir | quand | tu | vouloir
  keywords: n'importe quand, visite, inviter, bienvenu, passer, à tout moment
  glosses: that = que | en/Come = viens | tr/gel = viens | es/Ven = viens | de/Komm = viens | it/Vieni = viens | pt/Vem = viens | ja/来て = viens
  en: «-ever» élargit "when" à n'importe quel moment. «Want» reste au présent, bien que la visite soit à venir.
  tr: Littéralement "ton temps voulu, viens". «-diğin» change "tu veux" en une description de «zaman».
  es: Le subjonctif «quieras» laisse le moment ouvert, ce qui donne au simple «cuando» le sens de "n'importe quand".
  de: «Wann» laisse le moment ouvert. À une voyelle près, "wenn du willst" signifie "si tu veux".
  fr: Un simple «quand» et un présent suffisent. L'anglais allonge le mot, et l'espagnol et le portugais passent au subjonctif.
  it: «Quando vuoi» est aussi une réponse à part entière, comme notre "quand tu veux".
  pt: «Quiser» est le subjonctif futur, que le portugais emploie après «quando» pour un moment à venir.
  ja: On invite à venir à un "moment aimé". «ね» adoucit la demande en invitation.
set-alarm:
  from: 0e263b
  labels: tu | régler | le | réveil
  keywords: alarme, sonnerie, matin, se réveiller, régler, panne d'oreiller
  glosses: did = aux.passé | de/gestellt = réglé | ja/かけた = mis | es/la = la | it/la = la
  en: «Did» porte le passé. «Set» ne le montrerait pas de toute façon, car son passé est aussi «set».
  tr: Le verbe "kurmak" signifie aussi remonter une horloge. Au passé, "tu" reste sur le verbe et «mu» demeure nu.
  es: On "met" une alarme, comme chez nous. «Pusiste» est le passé irrégulier de "poner".
  de: Un «Wecker» est un "réveilleur", même sur un téléphone. L'allemand "Alarm" signale un danger.
  fr: «Réveil» désigne le fait de s'éveiller et l'appareil qui en est cause. L'anglais, l'espagnol et le turc parlent ici d'alarme.
  it: «Sveglia» est le réveil, de "svegliare". Un "allarme" sert contre les voleurs ou les incendies.
  pt: «Despertador» vient de "despertar", éveiller. Sur un téléphone, on l'appelle aussi "alarme".
  ja: «目覚まし» est un "réveille-œil", abrégé de "mezamashi-dokei". La langue familière omet après lui la particule d'objet.
first-time:
  from: 3a051b
  labels: ce | être | la | ma | première | fois
  keywords: nouveau, jamais, débutant, découvrir, visite, novice
  glosses: my = ma | time-my = fois-ma | de/mich = moi | de/das = le
  en: «Time» est ici une fois, que l'on peut compter. L'anglais emploie le même mot pour le temps et l'heure.
  tr: «Benim» et la terminaison «-im» disent tous deux "ma". «Sefer-» est une fois, et aussi un trajet sur un horaire.
  es: Une fois est une «vez», et non "tiempo". Le mot est féminin, d'où «primera».
  de: Une fois est un «Mal», et non "Zeit". On retrouve le mot dans "einmal", une fois.
  fr: Le français dit «la première fois», sans préciser pour qui. L'anglais et les autres langues romanes ajoutent ici "ma".
  it: '«Volta», à l''origine un tour, compte les fois. Il ouvre aussi les contes : "c''era una volta".'
  pt: «Vez» est aussi le tour. Ôtez «primeira», et vous dites "c'est mon tour".
  ja: «初めて» signifie à lui seul "pour la première fois". Il est apparenté à la salutation "hajimemashite".
almost-midnight:
  from: 52d0fe
  labels: il | être | presque | minuit
  keywords: tard, nuit, bientôt, se coucher, douze coups, quasiment
  glosses: en/It's = il-est
  en: «Midnight» est minuit pile. "The middle of the night", le milieu de la nuit, est plus vague et d'ordinaire plus tard.
  tr: Minuit est "la moitié de la nuit". «Neredeyse» vient de "nerede", où, mais signifie "presque".
  es: «Medianoche» prend le singulier «es», contrairement à "son las doce". «Ya» ajoute que l'heure vous a surpris.
  de: L'allemand «fast» signifie "presque", sans rapport avec la vitesse de l'anglais "fast".
  fr: «Minuit» est masculin, bien que formé sur la nuit ; ses cousins romans sont féminins. Il faut aussi le sujet vide «il».
  it: La plupart des heures prennent le pluriel "sono", mais «mezzanotte» est au singulier. «Quasi» est le "presque" de tous les jours.
  pt: «Meia» s'accorde avec le féminin «noite», tandis que midi est le masculin "meio-dia".
  ja: Le japonais dit qu'il est bientôt douze heures de la nuit. "Mayonaka" est le cœur de la nuit plutôt qu'une heure précise.
until-when:
  from: 8988e2
  labels: jusqu'à | quand | vous | rester
  keywords: combien de temps, départ, séjour, durée, repartir, rester
  glosses: what = quel | are = êtes | long = longtemps | how = combien
  en: L'anglais demande la durée du séjour, même s'il attend une date. "Until when" se comprend, mais paraît raide.
  tr: '«Kadar» signifie ici "jusque" : il suit un mot portant la terminaison «-a», "à". «Ne zaman-», c''est "quel temps".'
  es: Rester quelque part est le pronominal "quedarse". Sans «se», «queda» signifie "il reste" ou "se trouve".
  de: '«Bis wann» compte pour un seul élément : le verbe est donc bien en deuxième place. Le présent vaut pour les projets.'
  fr: «Jusqu'à» unit deux prépositions, comme l'italien "fino a". L'anglais, lui, demande ici combien de temps.
  it: Un visiteur "s'arrête" quelque part, avec le pronominal «si ferma». "Jusqu'à" tient en deux mots, «fino a».
  pt: Le présent «fica» vaut pour un projet. «Até» est le même "jusqu'à" que dans l'au revoir "até logo".
  ja: «いらっしゃいます» est ici le verbe respectueux pour être quelque part. Comme on ne l'emploie pas pour soi, "vous" est inutile.
when-museum-opens:
  from: 6878de
  labels: quand | le | musée | ouvrir
  keywords: horaires, ouverture, quelle heure, exposition, visite, galerie
  glosses: does = aux. | what-hour = quand
  en: '«Does» fait la question et prend le -s : «open» reste donc nu. "When is it open?" demande tous les horaires.'
  tr: «Kaçta», littéralement "à combien", demande une heure. «-ıl-» change "ouvrir" en "s'ouvrir".
  es: Le verbe suit aussitôt «cuándo», et le musée vient à la fin. Pour l'heure exacte, demandez "¿a qué hora abre?".
  de: Le verbe prend la deuxième place, juste après «wann». À l'oral, vous entendrez aussi "wann macht das Museum auf?".
  fr: Après «quand», le nom peut suivre son verbe, comme en espagnol et en italien. L'anglais a ici besoin d'un auxiliaire.
  it: Le sujet vient à la fin, laissant «quando» près de son verbe. Pour l'heure exacte, demandez "a che ora apre?".
  pt: Les Brésiliens gardent le sujet devant le verbe, même après «quando». Pour l'heure exacte, commencez par "que horas".
  ja: «何時に» demande l'heure et se tient à la place de la réponse. Un musée d'art a son propre mot, "bijutsukan".
wait-until-back:
  from: ee79b6
  labels: attendre | jusqu'à ce que | je | revenir
  keywords: retour, reste ici, patiente, ne bouge pas, jusqu'à, revenir
  glosses: back = de-retour | that = que | en/Wait = attends | tr/bekle = attends | es/Espera = attends | es/hasta = jusqu'à | de/Warte = attends | it/Aspetta = attends | it/torno = je-reviens | pt/Espera = attends | pt/até = jusqu'à
  en: Après «until», le verbe reste au présent, bien que le retour soit à venir. L'oral abrège souvent «until» en "till".
  tr: "La subordonnée vient d'abord et finit par «-ene kadar». Cette forme n'indique pas la personne : «ben» dit donc qui revient."
  es: «Hasta» exige «que» devant une proposition. Le retour est à venir, d'où le subjonctif «vuelva». Ajoutez "yo" si l'on ne sait pas qui revient.
  de: «Bis» renvoie son verbe à la fin de la proposition, où «zurück-» et «-komme» restent soudés. La virgule est obligatoire.
  fr: Après «attends», un simple «que» suffit. Toutes les autres lignes disent expressément "jusqu'à".
  it: Ce «non» ne nie rien, comme notre "ne" explétif. «Finché» peut aussi signifier "tant que", et «non» en fait clairement "jusqu'à ce que".
  pt: «Até» prend l'infinitif «voltar», qui a son propre sujet, «eu». Pas besoin de mot pour "que".
  ja: «まで» suit le verbe de sa proposition, qui précède tout entière la demande. «待ってて» demande de continuer à attendre.
come-if-time:
  from: ade5cf
  labels: je (venir) | venir | si | je (avoir) | avoir | temps
  keywords: peut-être, invitation, passer, occupé, ça dépend, disponible
  en: Seule la principale prend "will". Après «if», le présent «have» vaut pour l'avenir, comme après "si".
  tr: '"Si" est la terminaison «-sa», et sa proposition vient d''abord. Littéralement "si mon temps advient, je viendrai".'
  es: «Si» prend ici le présent, et non le futur. En espagnol, se rendre chez l'interlocuteur, c'est "aller", d'où «iré».
  de: «Wenn» renvoie «habe» à la fin de sa proposition. Il peut aussi signifier "quand", tandis que "falls" veut seulement dire "si".
  fr: Avec «viendrai», on adopte le point de vue de l'interlocuteur. L'espagnol, le portugais et le japonais emploient ici le verbe "aller".
  it: 'L''oral met le présent des deux côtés de «se». Contrairement à nous, l''italien permet aussi deux futurs : "verrò se avrò tempo".'
  pt: «Se» prend le subjonctif futur «tiver» pour ce qui peut arriver. Se rendre chez l'interlocuteur, c'est "aller", d'où «vou».
  ja: '"Si" est la terminaison «-たら», et sa proposition vient d''abord. Se rendre chez l''interlocuteur, c''est «行く», "aller".'
