how-are-you:
  from: c88ae3
  labels: bonjour | comment | être | vous
  keywords: ça va, salut, saluer, salutation, nouvelles, santé
  glosses: are = êtes | you-are = vous-êtes | to-you = à-vous | it = ça
  en: C'est une salutation plus qu'une question. On attend un bref "fine, thanks".
  tr: La terminaison du vous de politesse, «-sınız», s'attache directement à "comment". À un ami, dites "nasılsın".
  es: 'Le point d''interrogation renversé n''ouvre que la partie qui interroge. Pour un ami, ajoutez un s : "¿cómo estás?".'
  de: "L'allemand demande comment ça va pour vous. C'est une vraie question : attendez-vous à une vraie réponse."
  fr: Le français demande comment vous «allez», là où l'anglais et les autres langues romanes demandent ici comment vous "êtes".
  it: La santé se dit avec "stare", et non "essere". «Salve» est un bonjour sûr pour qui vous ne salueriez pas d'un "ciao".
  pt: Dans cette question, le sujet reste devant le verbe. Entre amis, les Brésiliens disent "oi, tudo bem?".
  ja: On demande "allez-vous bien ?", et l'on répond par oui ou non. Cela se dit à quelqu'un qu'on n'a pas vu depuis un moment, pas tous les jours.
thanks:
  from: e778ee
  labels: merci
  keywords: remercier, remerciement, gratitude, reconnaissant, merci beaucoup
  en: C'est un nom au pluriel, un peu plus familier que "thank you".
  tr: C'est un nom avec la terminaison du pluriel, «-ler», comme "remerciements".
  es: Pour remercier, le mot est au pluriel, et identique quelle que soit la personne qui parle.
  de: C'est l'abrégé de "ich danke", je remercie. En réponse à une offre, il peut signifier "non merci".
  fr: «Merci» est un singulier, là où l'anglais, l'espagnol, l'italien et le turc remercient au pluriel.
  it: C'est le pluriel de "grazia", la grâce. Prononcez le e final, comme un é.
  pt: 'Le mot, "obligé", décrit celui qui parle : un homme dit «obrigado», et une femme "obrigada".'
  ja: Il vient d'un ancien mot pour "rare". Ajoutez "gozaimasu" pour les inconnus et les supérieurs.
glad-to-meet:
  from: 6c2455
  labels: agréable | rencontrer | vous
  keywords: enchanté, enchantée, plaisir, présentations, faire connaissance, heureux
  glosses: to = de
  en: Cette formule avec «meet» s'emploie à la première rencontre. Quand vous revoyez la personne, dites "nice to see you".
  tr: Un long mot dit "que nous ayons fait connaissance", et vous en êtes "devenu" content. «Memnun oldum» se dit souvent seul.
  es: Une femme dit "encantada". «-lo» est le vous de politesse pour un homme ; à une femme, on dit "conocerla".
  de: Rencontrer quelqu'un, c'est "apprendre à le connaître". Le «-zu-» de l'infinitif se loge au milieu du verbe.
  fr: «Vous» précède l'infinitif, alors que l'espagnol et l'italien accrochent le pronom derrière. Le français dit "rencontrer", là où les autres lignes romanes disent "connaître".
  it: «-la» est le vous de politesse, pour un homme comme pour une femme. «Piacere» se dit souvent seul, en serrant la main.
  pt: 'Le nom «prazer», plaisir, se dit souvent seul. Plus soutenu : "prazer em conhecê-lo".'
  ja: La raison vient d'abord, puis le sentiment. Une première rencontre s'ouvre d'ordinaire par "hajimemashite".
good-morning:
  from: 1d9f47
  labels: bon | matin | tous
  keywords: salut, matin, tout le monde, saluer, groupe, salutation
  glosses: all = tous | es/Buenos = bons
  en: Cela vaut jusqu'à midi. Ceux que l'on salue sont simplement nommés après une virgule, sans "à".
  tr: «Günaydın» réunit "jour" et "clair". Ceux que l'on salue viennent d'abord, avec «-e» pour "à".
  es: Le salut est au pluriel, "bons jours". «Días» est masculin malgré son a, d'où «buenos».
  de: «Zusammen», "ensemble", salue tout un groupe. «Guten» est une forme de complément, reste de "je vous souhaite".
  fr: "La France n'a pas de salut réservé au matin : «bonjour» dure jusqu'au soir. L'anglais, l'allemand et le portugais changent de salut vers midi."
  it: «Buongiorno» s'écrit en un mot, comme "bonjour", et sert jusqu'à l'après-midi. Un groupe de femmes est "tutte".
  pt: «Bom dia» dit "jour", mais ne sert que jusque vers midi. Ensuite, c'est "boa tarde".
  ja: «おはよう» vient du mot "tôt" et ne souhaite rien. Omettez «ございます» en famille et entre amis.
good-evening:
  from: 76b88d
  labels: bon | soir
  keywords: soirée, soir, saluer, salutation, bonne soirée
  glosses: tr/İyi = bons | es/Buenas = bonnes | pt/Boa = bonne
  en: C'est un salut assez formel, pour arriver. "Good night" ne sert qu'à partir ou à aller se coucher.
  tr: Les souhaits turcs sont souvent au pluriel, marqué par «-lar». Celui-ci sert à l'arrivée comme au départ.
  es: La nuit tombée, «buenas noches» sert de bonsoir comme d'au revoir. Tant qu'il fait jour, dites "buenas tardes".
  de: On l'emploie à partir de six heures environ. Dit vite, il se réduit à "'n Abend".
  fr: «Bonsoir» soude ses deux mots, comme en italien. Le français le distingue de "bonne nuit", alors que l'espagnol et le portugais emploient la même formule pour les deux.
  it: «Buona-» s'accorde avec le féminin «-sera». Dans bien des régions, on l'emploie dès le début de l'après-midi.
  pt: '«Noite» couvre le soir et la nuit : la même formule sert à dire bonsoir et bonne nuit.'
  ja: C'est une phrase inachevée, "quant à ce soir". Le dernier signe est l'ancienne particule du thème, et se lit donc "wa".
good-night:
  from: 94c216
  labels: bonne nuit | dormir | bien
  keywords: coucher, lit, beaux rêves, sommeil, dodo, dormir
  glosses: good = bonne | es:good = bonnes | that = que | en/sleep = dors | tr/İyi = bonnes | tr/iyi = bons | de/schlaf = dors | it/dormi = dors | pt/durma = dors | ja/寝て = dors
  en: Le nom prend «good», et le verbe «well». «Good night» ne sert pas à dire bonsoir en arrivant.
  tr: 'Les deux souhaits sont bâtis de même : «iyi» et un nom au pluriel. Le second signifie littéralement "bons sommeils".'
  es: «Que» et un subjonctif font un souhait, avec "j'espère" sous-entendu. "Que descanses", repose-toi bien, est tout aussi courant.
  de: Un seul mot dit "bon" et "bien". Il prend une terminaison devant le nom, «gute», et aucune après le verbe.
  fr: Le français emploie «bonne nuit» surtout pour le coucher. En espagnol et en portugais, les mêmes mots servent aussi à dire bonsoir.
  it: En famille et entre amis, «buonanotte» se réduit souvent à "notte". On ajoute parfois "sogni d'oro", rêves d'or.
  pt: '«Boa noite» peut aussi être un bonsoir : «durma bem» montre que l''on va se coucher. Le parler détendu dit "dorme bem".'
  ja: «おやすみ» invite au repos sans nommer la nuit. «ゆっくり», "lentement", signifie ici longtemps et tranquillement.
goodbye:
  from: d84412
  labels: au revoir
  keywords: salut, adieu, partir, à bientôt, ciao, prendre congé
  glosses: tr/kalın = restez
  en: '«Goodbye» est une contraction de "God be with you" : que Dieu soit avec vous. Au quotidien, il se réduit encore à "bye".'
  tr: 'C''est celui qui part qui le dit : "restez agréablement". Celui qui reste répond "güle güle".'
  es: 'Il vient de "a Dios", à Dieu, sans être définitif comme notre adieu. Plus léger : "hasta luego" ou "chao".'
  de: Comme en français, on souhaite se revoir. Au téléphone, cela devient "auf Wiederhören", au plaisir de se réentendre.
  fr: «Revoir» annonce la prochaine rencontre, comme en allemand et en italien. Les mots anglais et espagnol, eux, évoquaient Dieu à l'origine.
  it: 'Le mot réunit «a-» (à), «-ri-» (re-), «-veder-» (voir) et «-ci» (nous) : à nous revoir.'
  pt: On peut le dire sans projet de se revoir bientôt. "Tchau" est plus détendu, et au Brésil "adeus" semble définitif.
  ja: À l'origine, cela signifiait "s'il en est ainsi". Comme il peut sembler définitif, on quitte le travail avec "shitsurei shimasu".
see-you-tomorrow:
  from: a53995
  labels: voir | jusqu'à | demain
  keywords: au revoir, salut, à plus, partir, lendemain, à bientôt
  glosses: you = te
  en: On dirait un ordre, mais c'est "I'll see you tomorrow", je te verrai demain, privé de son début.
  tr: Le «-üş-» qui suit «gör-», voir, signifie "l'un l'autre". «Görüşürüz» seul est un au revoir courant.
  es: «Hasta» suivi du moment où l'on se reverra sert d'au revoir. Avec l'article, "la mañana" est le matin.
  de: Avec une minuscule, «morgen» signifie demain ; avec une majuscule, le matin. Aucun verbe n'est nécessaire.
  fr: Un simple «à» fixe le rendez-vous, comme en italien. L'espagnol, l'allemand et le portugais disent "jusqu'à" demain.
  it: «A» et un moment suffisent, comme en français. Avec un verbe, on dit "ci vediamo domani", on se voit demain.
  pt: «Amanhã» contient "manhã", le matin. Entre amis, tout l'au revoir se réduit parfois à «até».
  ja: Le japonais dit "de nouveau demain" et tait la rencontre. Sans jour précis, dites "mata ne".
youre-welcome:
  from: 88fd19
  labels: de rien
  keywords: de rien, pas de quoi, avec plaisir, merci, pas de problème, bienvenue
  glosses: you-are = vous-êtes
  en: Cela répond à un merci et n'a rien à voir avec une arrivée. La version familière est "no problem".
  tr: Littéralement "je prie", tout comme notre "je vous en prie". Entre amis, on dit "bir şey değil", ce n'est rien.
  es: C'est notre "de rien", mot pour mot. En Colombie et au Costa Rica, vous entendrez souvent "con gusto", avec plaisir.
  de: Le service est "arrivé volontiers". Un simple "bitte", le mot pour s'il vous plaît, répond aussi à un merci.
  fr: Le français répond par une prière, «je vous en prie», comme l'italien et le turc. L'espagnol et le portugais disent ici "de rien".
  it: «Prego» signifie littéralement "je prie". Il veut aussi dire "allez-y", "après vous" et "vous désirez ?".
  pt: Le service est tenu pour rien. Les Brésiliens disent aussi "imagina", un peu comme "penses-tu".
  ja: L'idée est un modeste "qu'ai-je fait pour mériter un merci ?". Beaucoup disent simplement "ie ie", non, non.
excuse-me:
  from: 596881
  labels: excuser | moi
  keywords: pardon, désolé, s'il vous plaît, déranger, passer, interpeller
  glosses: en/Excuse = excusez | en/me = moi | es/Disculpe = excusez | de/Entschuldigen = excusez | it/scusi = excusez | ja/すみません = pardon
  en: On le dit avant de déranger, et "sorry" après. Le verbe finit par le son z, contrairement au nom.
  tr: 'Par sa forme, c''est une affirmation : "vous pardonnez". Pour appeler un serveur, on dit "bakar mısınız?", regarderiez-vous ?'
  es: On y reconnaît "culpa", la faute, dont on demande à être disculpé. Pour se frayer un passage, dites plutôt "con permiso".
  de: L'impératif de politesse garde son «Sie». Ajoutez "mich", et vous demandez la permission de vous absenter.
  fr: Le français précise «moi», comme l'anglais et l'italien. L'espagnol et l'allemand laissent deviner qui il faut excuser.
  it: 'À l''impératif de politesse, «mi» vient en tête. Pour un ami, il passe à la fin : "scusami".'
  pt: On demande la permission d'interrompre ou de passer. Pour s'excuser de ce qu'on a fait, dites "desculpe".
  ja: Un seul mot sert à appeler un serveur, à s'excuser et à remercier quelqu'un de sa peine. Par sa forme, c'est un verbe négatif.
fine-and-you:
  from: d6ee29
  labels: je | être | bien | et | toi
  keywords: ça va, en forme, réponse, comment vas-tu, très bien, aller bien
  glosses: it = ça
  en: «And you» renvoie toute la question. Beaucoup d'Américains disent "I'm good" plutôt que «fine».
  tr: «Ya» retourne une question à l'autre. Le "et" ordinaire, "ve", ne conviendrait pas ici.
  es: Dites bien «bien», car "estoy bueno" peut signifier que vous êtes beau. L'Argentine relance par "¿y vos?".
  de: 'Ça va bien "à moi" : on relance donc avec «dir», et non "du". "Ich bin gut" dirait que vous êtes doué.'
  fr: En français, on "va" bien, là où l'anglais et l'espagnol disent "être" bien. "Tu" ne s'emploie pas sans verbe, d'où «toi».
  it: Pour dire comment on va, on emploie «sto», de "stare". Sans accent, «e» signifie "et", et non "est".
  pt: À l'oral, «estou» se réduit à "tô". Si l'on vous demande "tudo bem?", vous pouvez répondre simplement "tudo".
  ja: «そっち», "ton côté", évite un "tu" trop direct. Laisser la phrase en suspens sur «は» renvoie la question.
sorry-late:
  from: 5b39f2
  labels: pardon | je | être | en retard
  keywords: excuses, s'excuser, pardon, retardé, tard, désolé
  glosses: too = trop | es/tarde = tard | de/spät = tard
  en: C'est "I'm sorry that I'm late", privé du premier "I'm" et de "that". «Late» signifie à la fois tard et en retard.
  tr: L'excuse signifie "ne regardez pas la faute". Être en retard est un seul verbe, ici au passé.
  es: En espagnol, on dit ici "arriver tard" pour "être en retard". «Por» introduit ce dont on s'excuse.
  de: Manquer l'heure convenue, c'est être «zu spät», "trop tard", même de deux minutes.
  fr: Le français distingue «en retard» de "tard", comme l'italien. L'anglais dit "late" pour les deux.
  it: On est "en retard", comme en français, et un train aussi. Pour vous excuser auprès d'un groupe, changez «scusi» en "scusate".
  pt: «Atrasada» est apparenté à "atrás", derrière. Un homme dit "atrasado".
  ja: La raison vient d'abord, reliée par «-て», et l'excuse à la fin. Toute autre faute peut prendre la même place.
welcome-home:
  from: 705781
  labels: bienvenue | à | notre | maison
  keywords: maison, invité, accueillir, hôte, visite, entrez
  glosses: to-the = à-la | es/Bienvenido = bienvenu | it/Benvenuto = bienvenu | pt/Bem-vindo = bienvenu | de/bei = chez
  en: Cela accueille un invité. Sans «to our», "welcome home" accueille quelqu'un qui rentre chez lui.
  tr: «Evimize», c'est "maison", "notre", "à", dans l'ordre inverse du français. L'invité a une réponse toute faite, "hoş bulduk", nous l'avons trouvé agréable.
  es: «Bienvenido» s'accorde avec l'invité. Dites "bienvenida" à une femme et "bienvenidos" à un groupe.
  de: «Bei uns» est notre "chez nous", et «zu Hause» ajoute "à la maison".
  fr: «Chez» dit à lui seul "à la maison de". «Bienvenue» ne s'accorde pas avec l'invité, contrairement aux mots des autres lignes romanes.
  it: Dans «a casa nostra», le possessif vient à la fin, sans article. On accueille une femme par "benvenuta".
  pt: L'accent de «à» montre que "à" et "la" ont fusionné. Une femme est "bem-vinda".
  ja: «我が» est un ancien "notre", resté dans des expressions figées. Comme particule, «へ» se lit "e", et non "he".
nice-day:
  from: 0fc942
  labels: avoir | une | bonne | journée
  keywords: au revoir, souhaiter, partir, agréable, bon après-midi, saluer
  glosses: that = que | you-have = ayez | it:good = bonne | en/Have = ayez | pt/Tenha = ayez | tr/İyi = bons | es/buen = bonne | pt/bom = bonne | de/schönen = belle | es/un = un | de/Einen = un | pt/um = un
  en: Cela a la forme d'un ordre, mais c'est un souhait, dit en se quittant. On répond d'ordinaire "you too".
  tr: On souhaite de "bons jours", au pluriel. Les mêmes mots servent aussi de bonjour poli.
  es: «Que» et le subjonctif «tenga» font un souhait. "Bueno" perd son o devant un nom masculin.
  de: «Noch» vise ce qui reste de la journée. Les terminaisons montrent qu'elle est le complément d'un "je vous souhaite" sous-entendu.
  fr: «Journée» plutôt que "jour" suffit à changer le bonjour en au revoir, comme en italien. L'anglais et le portugais ajoutent ici un verbe.
  it: Comme "journée", «giornata» est toute la durée du jour. Dites-le en partant, et "buongiorno" en arrivant.
  pt: «Tenha um», "ayez un", change le bonjour du matin, «bom dia», en souhait d'au revoir.
  ja: On prie la personne de "passer" une bonne journée. C'est le langage des hôtels et des présentateurs, et l'on peut s'arrêter après «を».
long-time:
  from: ab8948
  labels: long | temps | pas | voir
  keywords: un bail, une éternité, retrouvailles, vieil ami, revoir, depuis le temps
  glosses: from = depuis
  en: 'Cette formule figée viole les règles habituelles : pas de sujet, et «no» devant un verbe.'
  tr: «-eme-» signifie "ne pas avoir pu", ce qui suggère gentiment que vous vouliez tous deux vous voir.
  es: L'espagnol dit "tant de temps sans te voir". Après «sin», le verbe est à l'infinitif, comme après "sans".
  de: C'est l'abrégé de "wir haben uns lange nicht gesehen". «Lange» seul signifie "longtemps".
  fr: «Ça fait» mesure le temps écoulé et laisse deviner le reste. L'anglais, l'espagnol ou l'allemand précisent ici qu'on ne s'est pas vus.
  it: Le verbe est au présent, comme d'ordinaire avec «da» pour ce qui dure encore. «Ci» signifie "l'un l'autre".
  pt: En question, ces mots demandent "combien de temps ?". En exclamation, ils font une salutation complète.
  ja: Un seul mot signifie "pour la première fois depuis longtemps". La forme polie est "ohisashiburi desu".
happy-birthday:
  from: 2ada25
  labels: joyeux | anniversaire
  keywords: bon anniversaire, fête, souhaiter, vœux, bougies, carte
  en: «Happy» décrit la journée que l'on souhaite. «Birthday» est le jour de naissance ; "anniversary" sert aux mariages et aux événements.
  tr: «Kutlu olsun», qu'il soit béni, suit l'occasion. La chanson d'anniversaire dit "iyi ki doğdun", quel bonheur que tu sois né.
  es: «Cumpleaños» est le jour où l'on accomplit ses années, et garde son s au singulier. Entre amis, on abrège en "cumple".
  de: 'On souhaite "tout le bien" pour ce jour. Évitez de le dire en avance : cela passe pour porter malheur.'
  fr: «Anniversaire» se dit d'une naissance comme d'un autre événement, comme en portugais. L'anglais, l'espagnol et l'italien ont un mot à part pour celui de la naissance.
  it: '«Compleanno» est l''accomplissement d''une année. Tout aussi courant : "tanti auguri", tous mes vœux.'
  pt: «Aniversário» est d'abord celui de la naissance, comme chez nous. On dit aussi "parabéns", félicitations.
  ja: On nomme l'occasion, puis on félicite. Le même «おめでとう» sert aux mariages et aux examens réussis.
thanks-for-help:
  from: 5bf570
  labels: merci | pour | votre | aide
  keywords: remercier, reconnaissant, service, coup de main, assistance, aider
  glosses: your = votre | obliged = obligée | for-the = pour-la
  en: «Thank you» a perdu son "je" et forme un bloc. «For» en donne la raison.
  tr: '«İçin» signifie "pour", mais suit son nom : la phrase va donc de l''aide au merci.'
  es: Ce dont on remercie prend «por», le "pour" de la cause, et non "para". «Su» est le "votre" de politesse.
  de: La majuscule de «Ihre» compte. Avec une minuscule, vous remercieriez pour son aide à elle, ou pour la leur.
  fr: «Votre» est une deuxième personne du pluriel. L'espagnol, l'italien et l'allemand empruntent pour la politesse un possessif de troisième personne.
  it: «Suo» signifie en fait "son", emprunté comme "votre" de politesse. La majuscule est une marque de respect facultative.
  pt: «Pela» fond "por" et l'article "a". «Obrigada» est ce que dit une femme ; un homme dit "obrigado".
  ja: Le service est nommé juste avant le merci, sans liaison. «お手伝い» est l'aide à une tâche, comme porter ou ranger.
greet-mother:
  from: 5be1b6
  labels: dire | bonjour | à | ta | mère
  keywords: saluer, amitiés, maman, salutations, embrasser, de ma part
  glosses: your = ta | en/Say = dis | tr/söyle = dis
  en: Vous envoyez votre propre salut par l'intermédiaire de l'autre. Ajoutez "for me", de ma part, pour le préciser.
  tr: Dans «annene», la seule lettre «-n-» signifie "ta", et le dernier e, "à".
  es: «-le» annonce la mère avant qu'elle soit nommée. En Amérique latine, les adultes disent «mamá» là où l'Espagne dit "madre".
  de: Un seul verbe, saluer, suffit, avec la mère pour complément direct. On ajoute souvent "von mir", de ma part.
  fr: «Bonjour» devient un nom, une chose que l'on fait passer. L'allemand et l'italien se contentent ici du verbe saluer.
  it: «-mi» signifie ici "de ma part", et non "salue-moi". Devant un nom de parenté au singulier comme «madre», «tua» se passe d'article.
  pt: Les Brésiliens envoient "un salut", ou souvent "um beijo", un baiser. «Pra» est la forme orale de "para".
  ja: Le respectueux «お母さん» se comprend comme la mère de l'interlocuteur. On peut aussi s'arrêter après «よろしく».
must-go:
  from: 8f161a
  labels: je | devoir | aller | maintenant
  keywords: partir, filer, s'en aller, pressé, au revoir, il faut
  glosses: that = que
  en: «Have to» est le "devoir" de tous les jours et n'a rien à voir avec la possession. Il se prononce "hafta".
  tr: Le turc dit "mon départ est nécessaire". Ici, «-me-» forme un nom, bien qu'il ressemble tout à fait à la négation.
  es: «Tengo que» signifie "je dois". Le «-me» de «irme» change "aller" en "s'en aller".
  de: «Gehen» attend la fin. Entre amis, on dit souvent "ich muss los", sans aucun verbe de mouvement.
  fr: "«Y» complète ici «aller» sans désigner de lieu précis : «y aller», c'est partir. Les autres lignes n'ont pas d'équivalent de ce «y»."
  it: «Ora» signifie à la fois "maintenant" et "heure". Pressés, les Italiens disent "devo scappare", je dois me sauver.
  pt: «Tenho que» est le "je dois" habituel au Brésil. Le Portugal et l'écrit soutenu préfèrent "tenho de".
  ja: «-なきゃ» signifie en fait "si je ne le fais pas". La suite, "ça n'ira pas", est omise dans la langue familière.
take-care:
  from: edbb61
  labels: prendre soin | de | toi
  keywords: au revoir, fais attention, porte-toi bien, prudence, santé, ménage-toi
  glosses: take = prends | have = aie | look = regarde | pt/Se = te | pt/cuida = soigne
  en: «Take care» seul est un léger au revoir. Ajouter «of yourself» montre un vrai souci de l'autre.
  tr: Littéralement "regarde-toi bien". Le verbe «bak» signifie à la fois regarder et s'occuper de.
  es: 'Le verbe prend son complément directement : un seul mot suffit. "Cuidado", de la même racine, signifie "attention".'
  de: Le premier «auf» est une préposition qui va avec «dich». Le second est la partie détachée de "aufpassen".
  fr: Le français suit l'anglais mot pour mot, mais se contente de «toi» là où l'anglais dit "toi-même".
  it: 'L''italien "a" soin, et «abbi» est l''impératif irrégulier de "avere". Plus léger : "stammi bene".'
  pt: «Se» est le pronom réfléchi qui va avec "você", et les Brésiliens le mettent en tête. Le Portugal dit "cuida-te".
  ja: Mot à mot "attache ton esprit à ton corps", c'est-à-dire fais attention à ta santé. «気をつけて» seul signifie "fais attention".
may-come-in:
  from: 3467db
  labels: pouvoir | je | entrer
  keywords: frapper, porte, permission, déranger, rentrer, puis-je
  glosses: 'in = dedans | tr/Girebilir = entrer-pouvoir : entrer + pouvoir + présent'
  en: L'anglais dit «come», venir, et non "go", car il adopte le point de vue de la personne à l'intérieur.
  tr: La racine «gir-» signifie déjà entrer. «-ebil-» exprime la permission comme la capacité.
  es: À une porte, l'espagnol préfère «pasar» à "entrar". On vous répond "pase" ou "adelante".
  de: «Herein-» signifie "dedans", vu par celui qui y est déjà. Dit seul, il signifie "entrez".
  fr: «Entrer» contient la direction, là où l'anglais et l'allemand l'ajoutent au verbe venir. L'intonation suffit à interroger.
  it: «Entrare» s'emploie comme notre "entrer". En passant le seuil d'une maison, les Italiens disent aussi "permesso?", même invités.
  pt: 'La réponse reprend souvent le verbe au lieu de dire oui : vous entendrez "pode", vous pouvez.'
  ja: 'La permission se demande ainsi : "est-ce bien, même si j''entre ?". En entrant, dites "shitsurei shimasu".'
have-seat:
  from: 6c645a
  labels: je vous en prie | s'asseoir
  keywords: siège, chaise, prendre place, s'installer, invité, s'asseoir
  glosses: take = prenez | have = ayez | please = veuillez | tr/oturun = asseyez-vous
  en: Offrir «a seat», un siège, fait invitation, alors que "sit down" peut sonner comme un ordre.
  tr: «Buyurun» sert à offrir, comme "je vous en prie", et "lütfen" à demander. «-un» rend chaque impératif poli.
  es: On "prend siège", sans article. C'est un peu plus soutenu que "siéntese".
  de: «Platz» et «nehmen» font notre "prendre place". Dit seul, le mot ordonne à un chien de se coucher.
  fr: Le français offre avec «je vous en prie» et demande avec "s'il vous plaît". L'anglais et l'espagnol emploient ici leur "s'il vous plaît".
  it: On invite le visiteur à se mettre à l'aise. À une porte, «si accomodi» signifie "entrez".
  pt: «-se» est le pronom réfléchi. Au quotidien, les Brésiliens l'omettent et disent "pode sentar", vous pouvez vous asseoir.
  ja: «どうぞ» offre, et «ください» demande. «おかけ» est un "s'asseoir" respectueux, pour une chaise plutôt que pour le sol.
good-trip:
  from: 385900
  labels: bon | voyage
  keywords: bonne route, bon vol, départ, vacances, trajet, séjour
  glosses: have = aie | tr/İyi = bons
  en: L'anglais formule ici le souhait avec «have a». "Good trip?" seul demanderait comment il s'est passé.
  tr: Le nom grandit de «yol-» (route) à «yolcu-» (voyageur), puis à «yolculuk-» (voyage), et se met enfin au pluriel.
  es: '«Viaje» est masculin, comme presque tous les noms en «-aje» : "bueno" se réduit donc à «buen» devant lui.'
  de: «Reise» désigne tout voyage un peu long. À quelqu'un qui prend la route, dites "gute Fahrt".
  fr: Un adjectif et un nom suffisent, sans le verbe qu'ajoute l'anglais. Celui-ci a d'ailleurs emprunté «bon voyage» tel quel.
  it: «Buon» et un nom font un souhait pour presque tout, comme "buon lavoro" à qui se met au travail.
  pt: «Viagem» est féminin, contrairement à notre "voyage", d'où «boa».
  ja: «を» fait du voyage le complément d'un verbe qui reste sous-entendu. Les amis ajoutent souvent "ki o tsukete", sois prudent.
get-well:
  from: 4fd44a
  labels: devenir | bien | vite
  keywords: bon rétablissement, malade, guérison, se remettre, soigne-toi, hôpital
  glosses: get = deviens | en/soon = bientôt | es/pronto = bientôt | de/bald = bientôt | it/presto = bientôt | pt/logo = bientôt | de/Werd = deviens | ja/なって = deviens | tr/iyileş = bien-deviens
  en: Ici, «get» signifie "devenir", et «well» est un adjectif, "en bonne santé".
  tr: «-leş» change "bien" en "devenir bien". La formule pour tout malade est "geçmiş olsun", que ce soit passé.
  es: Le verbe vient de "mejor", mieux. Vous l'entendrez aussi sous forme de souhait, "que te mejores".
  de: L'allemand ajoute «wieder», puisque vous étiez en bonne santé avant. Le souhait bref habituel est "gute Besserung".
  fr: Un seul verbe, «guéris», dit ce que l'anglais et l'allemand expriment par "devenir" et un adjectif.
  it: «Guarisci» est l'impératif de "guarire", guérir. «Presto» signifie à la fois "bientôt" et "tôt".
  pt: Le verbe vient de "melhor", mieux. Tout aussi courant, le simple nom "melhoras", des améliorations.
  ja: L'ordre est "vite, bien, deviens". À quelqu'un que vous connaissez moins, dites "odaiji ni", ménagez-vous.
new-year:
  from: d77c15
  labels: heureux | nouveau | an
  keywords: nouvel an, meilleurs vœux, janvier, réveillon, fêtes, minuit
  en: La fête prend des majuscules. Le jour s'appelle "New Year's", mais le souhait n'a pas de s.
  tr: 'C''est une phrase entière, "que votre nouvelle année soit bénie". En plus court : "mutlu yıllar", heureuses années.'
  es: Un adjectif se tient de chaque côté du nom. Gardez le tilde de «año», car sans lui le mot signifie "anus".
  de: On le dit à partir de minuit. Les jours précédents, les Allemands se souhaitent "guten Rutsch", une bonne glissade.
  fr: Le français souhaite une «bonne année» tout court. Les autres lignes précisent ici qu'elle est nouvelle.
  it: Faites durer le double n de «anno». À minuit, on entend surtout "buon anno", plus court.
  pt: «Novo» suit le nom dans l'appellation de la fête. Au Portugal, vous entendrez souvent "bom ano".
  ja: 'Ce sont des félicitations : elles attendent donc le 1er janvier. Avant, dites "yoi otoshi o", passez une bonne année.'
good-luck:
  from: c4d680
  labels: bonne chance | pour | le | examen
  keywords: bon courage, contrôle, concours, réussite, croiser les doigts, bac
  glosses: 'good = bonne | en/on = sur | tr/Sınavda = examen-à : examen + à | de/der = la | pt/na = dans-la : dans + la'
  en: Les Américains souhaitent bonne chance «on» un examen ; les Britanniques disent souvent "in" ou "with".
  tr: On souhaite une chance abondante, et «şans» est notre "chance". Les professeurs disent plutôt "başarılar", des succès.
  es: «En» signifie à la fois "dans" et "sur". Entre amis, on omet souvent «buena» pour ne souhaiter que «suerte».
  de: L'allemand souhaite beaucoup de chance, et non une bonne. «Glück» désigne aussi le bonheur.
  fr: Le français souhaite la chance «pour» l'examen, comme l'italien. L'anglais dit ici "sur" l'examen, l'espagnol et le portugais "dans".
  it: Un franc "buona fortuna" passe pour porter malheur à un examen. La réponse traditionnelle est "crepi", que le loup crève.
  pt: «Na» fond "em" et "a". Au Brésil, une épreuve scolaire est une «prova», et "exame" est souvent médical.
  ja: Le japonais laisse la chance de côté et encourage l'effort avec «頑張って», un peu comme "bon courage".
very-kind:
  from: 028410
  labels: vous | être | très | gentille
  keywords: aimable, gentil, merci, généreux, attentionné, compliment
  glosses: are = êtes | you-are = vous-êtes
  en: Cela tient souvent lieu de merci. «You're» se prononce comme "your", mais abrège "you are".
  tr: La terminaison «-siniz» change l'adjectif en phrase entière. Elle est identique pour un homme et une femme.
  es: «Usted» se conjugue comme "il" et "elle". «Muy amable» seul est une façon courante de remercier.
  de: «Freundlich» signifie à la fois amical et aimable. L'allemand "Kind", lui, désigne l'enfant, pas la gentillesse de l'anglais "kind".
  fr: «Vous êtes» est un pluriel, mais «gentille» reste au singulier. Aucune autre ligne ne révèle ici que l'on parle à une femme.
  it: «Lei» signifie "elle" et sert de vous de politesse, même pour un homme. «Gentile» est identique aux deux genres.
  pt: «Gentil» est identique aux deux genres. Pour une dame âgée, remplacez «você» par "a senhora".
  ja: Le préfixe de respect «お-» peut aussi précéder un adjectif, et montre que vous ne parlez pas de vous.
gift-for-you:
  from: ebd573
  labels: ce | cadeau | être | pour | toi
  keywords: offrir, présent, souvenir, surprise, anniversaire, paquet
  glosses: tr/senin = de-toi | ja/これ = ceci
  en: «For» désigne le destinataire, mais après "give", donner, on dirait "to". "Present" convient aussi bien que «gift».
  tr: «İçin» suit la personne, et devant lui "sen" prend sa forme possessive, «senin».
  es: Après «para», "tú" devient «ti», qui ne porte jamais d'accent.
  de: «Geschenk» vient de "schenken", offrir. Attention au mot allemand "Gift", qui signifie poison.
  fr: Après une préposition, il faut «toi», alors que l'anglais et le portugais emploient ici le même pronom qu'en sujet. «Ce» ne dit pas si le cadeau est près ou loin.
  it: Après «per», le pronom est «te», et non "ti". Un petit cadeau s'appelle modestement "un pensiero", une pensée.
  pt: «Você» ne change pas après une préposition. Au Portugal, un cadeau est souvent "uma prenda".
  ja: On dit "c'est un cadeau" en le tendant. Nommer le destinataire n'ajouterait rien.
write-to-me:
  from: b6301a
  labels: écrire | moi | quand | tu | arriver
  keywords: message, texto, SMS, prévenir, donner des nouvelles, arrivée
  glosses: en/Write = écris | en/me = moi | tr/yaz = écris | de/Schreib = écris | pt/escreve = écris
  en: Après «when», le présent tient lieu de futur. Les Britanniques disent "write to me", et pour un texto, "text me".
  tr: La terminaison «-ınca» signifie "quand" et n'indique ni personne ni temps. L'impératif vient à la fin.
  es: "L'arrivée n'a pas encore eu lieu : «cuando» prend donc le subjonctif «llegues»."
  de: «Wenn» renvoie le verbe à la fin, où «an-» lui reste attaché. La virgule est obligatoire.
  fr: Ici, après «quand», le français a le choix entre le présent «arrives» et le futur. L'espagnol et le portugais mettent un subjonctif.
  it: «Scrivimi» vaut pour les textos comme pour les lettres. Le simple présent «arrivi» suffit pour l'avenir.
  pt: «Chegar» ressemble à un infinitif, mais c'est le subjonctif futur, que «quando» exige pour ce qui est à venir.
  ja: «-たら» signifie "une fois que c'est fait". «連絡して» demande des nouvelles par n'importe quel moyen, d'ordinaire un message.
to-your-health:
  from: bbfb9a
  labels: à | votre | santé
  keywords: trinquer, tchin, toast, à la vôtre, verre, apéritif
  glosses: your = votre | to-the = à-la | ja/乾杯 = trinquons
  en: «To» est un reste de "je bois à". Pour trinquer, on dit d'ordinaire "cheers".
  tr: Nos trois mots tiennent en un, dans l'ordre inverse. Le k de "sağlık" s'adoucit en ğ devant la terminaison.
  es: «Salud» seul est le toast habituel, et aussi ce que l'on dit à qui éternue.
  de: On boit "sur" le bien-être de quelqu'un. "Gesundheit", le mot courant pour la santé, se dit après un éternuement.
  fr: «Votre» s'emploie sans article ; l'italien et le portugais en ont un ici, fondu avec la préposition. Le turc dit les trois mots en un.
  it: «Alla» contient l'article qu'exige le possessif. Entre amis, on trinque avec "cin cin".
  pt: L'accent de «saúde» sépare les voyelles, ce qui fait trois syllabes. Ce mot seul est le toast de tous les jours.
  ja: Un toast finit par «乾杯», qui s'écrit "assécher la coupe". Le préfixe de respect «ご-» montre que la santé est celle d'un autre.
congrats-wedding:
  from: 455698
  labels: félicitations | pour | votre | mariage
  keywords: noces, mariés, vœux de bonheur, bravo, épouser, féliciter
  glosses: your = votre | en/on = sur
  en: Comme souhait, «congratulations» est toujours au pluriel, et prend «on» devant un événement. Entre amis, on abrège en "congrats".
  tr: C'est le mariage lui-même que l'on félicite. Les invités ajoutent souvent "mutluluklar", pluriel de "bonheur".
  es: On souhaite des bonheurs, au pluriel. Une bonne part de l'Amérique du Sud dit "felicitaciones", et l'Espagne "enhorabuena".
  de: «Hochzeit» réunit "haut" et "temps". Sur une carte, placez "herzlichen", cordial, devant «Glückwunsch».
  fr: «Mariage» désigne la fête et l'union, que l'anglais, l'espagnol et l'allemand distinguent. «Votre» convient à une personne comme au couple.
  it: Les «auguri» sont des vœux pour l'avenir. Pour vous adresser aux deux mariés, changez «Suo» en "vostro".
  pt: «Parabéns» est né de "para bem", pour le bien. «Pelo» fond "por" et l'article "o".
  ja: Le préfixe honorifique «ご-» tient lieu de "votre". Il précède d'ordinaire les mots d'origine chinoise ; les mots japonais prennent "o".
yes-please:
  from: c24ece
  labels: oui | s'il vous plaît
  keywords: accepter, volontiers, d'accord, avec plaisir, je veux bien, offre
  en: «Please» sert à accepter comme à demander. Un «yes» tout seul peut sembler sec.
  tr: «Lütfen» vient de "lütuf", une faveur. On accepte souvent un plat ou du thé avec "alırım", j'en prends.
  es: «Sí» a besoin de son accent, car "si" sans accent pose une condition.
  de: '«Bitte» seul accepte une offre, tandis que "danke" seul la décline souvent. Plus chaleureux : "ja, gern".'
  fr: «S'il vous plaît» est toute une proposition, qui oblige à choisir entre tu et vous. En anglais, en espagnol ou en turc, la formule est la même pour tous.
  it: Les Italiens acceptent une offre avec «grazie», merci. "Per favore" sert surtout à ce que l'on demande soi-même.
  pt: Les Brésiliens reprennent souvent le verbe au lieu de dire «sim». À "quer?", vous en voulez ?, ils répondent "quero".
  ja: «お願いします» est un verbe modeste, "je fais une demande". Contrairement à "kudasai", il forme à lui seul une réponse complète.
no-thank-you:
  from: f7594b
  labels: non | merci
  keywords: refuser, décliner, pas intéressé, sans façon, ça ira, offre
  glosses: obliged = obligée
  en: On remercie pour l'offre que l'on décline. "No, thanks" est plus familier.
  tr: '«Hayır» peut sembler brusque : on refuse donc souvent avec le seul «teşekkür ederim», la main sur la poitrine.'
  es: «No» signifie à la fois "non" et "ne… pas". En réponse à une offre, «gracias» seul passe souvent pour un refus.
  de: «Nein» est le "non" de la réponse. Devant un nom, comme dans "pas de sucre", le mot est "kein".
  fr: Le français répond par «non», mais nie un verbe par "ne… pas". En espagnol et en portugais, un même mot fait les deux.
  it: '«Grazie» suit un oui comme un non : c''est le premier mot qui décide. Devant un verbe, la négation est "non".'
  pt: «Não» signifie à la fois "non" et "ne… pas". Une femme dit «obrigada», et un homme "obrigado".
  ja: On refuse en disant que tout va bien ainsi. «結構です» est ferme, et "daijōbu desu" plus doux.
glad-you-came:
  from: 0dac05
  labels: je | être | content | que | tu | venir
  keywords: heureux, ravi, bienvenue, invité, visite, plaisir
  glosses: came = es-venu | you-have = tu-aies | de:are = es | it:are = sois | pt:have = aies | es/venido = venu | de/gekommen = venu | de/bin = suis | it/venuto = venu | pt/vindo = venu
  en: '«That» relie le sentiment à sa raison, sans subjonctif. L''oral l''omet souvent : "I''m glad you came".'
  tr: La raison vient d'abord, en un mot. «-diğ-» joue le rôle de "que" en changeant le verbe en nom, "ta venue".
  es: C'est ta venue qui me réjouit. Après un sentiment, «que» prend le subjonctif, «hayas», comme en français.
  de: «Dass» renvoie l'auxiliaire «bist» tout à la fin. Un hôte commence souvent par un simple "schön, dass", c'est bien que.
  fr: Après un sentiment, «que» appelle le subjonctif «sois», comme dans les autres langues romanes. L'anglais et l'allemand gardent l'indicatif.
  it: '«Che» appelle le subjonctif «sia», qui vaut aussi pour je et il : on garde donc «tu». Au féminin, "contenta" et "venuta".'
  pt: Après un sentiment, «que» prend le subjonctif «tenha». Le parler détendu dit "que bom que você veio", que c'est bien que tu sois venu.
  ja: La raison vient d'abord, reliée au sentiment par le dernier «-て». «-くれ-» montre que cette venue est une gentillesse envers moi.
