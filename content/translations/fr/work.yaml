call-tomorrow:
  from: a3ca20
  labels: pouvoir | tu | appeler | me | demain
  keywords: téléphoner, coup de fil, rappeler, joindre, téléphone, contacter
  glosses: 'Q-you = Q-tu | en:could = pourrais | de:could = pourrais | es:could = pourrais | it:could = pourrais | tr/arayabilir = appeler-pouvoir : appeler + pouvoir + présent'
  en: «Could» en tête fait la question, avec plus de douceur que "can". «Me» suit le verbe.
  tr: Le suffixe «-abil-» signifie "pouvoir". La particule interrogative s'écrit à part et reçoit la terminaison de "tu".
  es: La terminaison de «podrías» dit "tu", et «-me» s'attache à la fin de l'infinitif.
  de: «Könntest» ouvre la question et renvoie «anrufen» à la fin. Entre amis, on dit aussi "rufst du mich morgen an?", où le verbe se coupe en deux.
  fr: «M'» se glisse devant l'infinitif. L'espagnol et l'italien accrochent ici le pronom derrière, et se passent de «tu».
  it: L'infinitif perd son e final et reçoit «-mi». "Mi potresti chiamare" est tout aussi correct.
  pt: L'ordre est celui d'une affirmation, et seule l'intonation interroge. Le Portugal dit "ligar-me".
  ja: On demande si l'on peut recevoir la faveur d'un appel. «もらえる» montre bien qui appelle qui.
work-from-home:
  from: a1f6f4
  labels: je | travailler | de | maison
  keywords: télétravail, à distance, domicile, maison, bureau, distanciel
  glosses: ja/仕事 = travail
  en: «Home» ne prend ici ni article ni possessif. Le présent simple indique que c'est votre habitude.
  tr: La terminaison «-den» signifie "de" et suit son nom. Deux mots portent quatre idées, dans l'ordre inverse du français.
  es: Sans article, «casa» signifie chez soi. «Trabajo» est aussi le nom "travail", mais ici c'est "je travaille".
  de: «Von» et «aus» encadrent «zu Hause», "à la maison". Beaucoup disent "ich arbeite im Homeoffice".
  fr: «Chez» est une préposition suivie d'une personne. Toutes les autres langues emploient ici un nom pour la maison.
  it: «Da casa» ne prend pas d'article. Les Italiens appellent aussi le télétravail "smart working", avec des mots anglais.
  pt: «Casa» sans article, c'est chez soi ; "da casa" serait "de la maison". Les Brésiliens disent aussi "faço home office".
  ja: On travaille à la maison, et non depuis elle, car «で» marque le lieu de l'action. «しています» indique une habitude en cours.
have-question:
  from: c2ff5d
  labels: je | avoir | une | question
  keywords: demander, poser, doute, renseignement, précision, réunion
  glosses: my = ma | it/Ho = j'ai
  en: 'On a une question avec «have», comme chez nous. Pour la poser, on la "demande" : "ask".'
  tr: Le turc n'a pas de verbe avoir courant. Il dit que "ma question" existe, avec «-m» pour "ma".
  es: Ce que l'on pose est une «pregunta». Le mot "cuestión" désigne une affaire ou un problème.
  de: Mot pour mot comme en français. Pour plus de réserve, remplacez «habe» par "hätte", "aurais".
  fr: En français, on "a" une question, d'où «ai». Le turc et le japonais disent plutôt qu'elle existe.
  it: «Domanda» ressemble à "demande", mais c'est une question ordinaire. Ce peut aussi être une candidature à un emploi.
  pt: «Pergunta» désigne toute question. Quand un point n'est pas clair, les Brésiliens disent souvent avoir "uma dúvida", un doute.
  ja: La question est le sujet, et elle existe, tout simplement. «質問» ne dit pas si vous en avez une ou plusieurs.
what-job:
  from: 5bed00
  labels: quoi | vous | faire | travail
  keywords: métier, profession, emploi, boulot, dans la vie, carrière
  glosses: 'do = aux. | es/trabaja = travaillez : travailler + vous | pt/trabalha = travaille'
  en: Le premier «do» ne sert qu'à construire la question. Le second est le vrai verbe, faire.
  tr: Le turc demande "quel travail" vous faites. Avec le mot interrogatif «ne», on n'ajoute pas de particule.
  es: On travaille "dans" quelque chose, et «en» doit précéder «qué». On entend aussi "¿a qué se dedica?".
  de: «Beruflich» est un adverbe tiré de "Beruf", le métier. Sans lui, vous demanderiez ce que la personne fait en ce moment.
  fr: '«Que» et «comme travail» se tiennent aux deux bouts de la question. L''italien et le turc les réunissent : "quel travail".'
  it: «Che lavoro», c'est "quel travail". Le «fa» de politesse est une troisième personne ; à un ami, on dit "fai".
  pt: Les Brésiliens demandent "avec quoi" vous travaillez. En fin de phrase, «quê» est accentué et prend un circonflexe.
  ja: Le japonais demande quel est le travail. Le préfixe de respect «お-» montre que c'est celui de l'interlocuteur.
am-teacher:
  from: c2d4dc
  labels: je | être | enseignante
  keywords: professeur, prof, institutrice, métier, profession, école
  glosses: a = une
  en: L'anglais exige «a» devant un métier. «Teacher» est identique pour une femme et un homme.
  tr: La terminaison «-im» change le nom en phrase. Accentuez-la, et le mot signifie "mon professeur".
  es: Le métier ne prend pas d'article ici, et un homme dit "profesor". À l'école primaire, c'est d'ordinaire une "maestra".
  de: 'La terminaison «-in» marque le féminin : un homme dit "Lehrer". Comme en français, pas d''article devant le métier.'
  fr: Le métier suit «suis» sans article, là où l'anglais en exige un. «Enseignante» révèle le genre, que l'anglais, le turc et le japonais taisent.
  it: «Insegnante» est identique pour une femme et un homme. On dit aussi "faccio l'insegnante", "je fais l'enseignante".
  pt: Une «professora» peut enseigner à tous les niveaux, de la maternelle à l'université. Un homme dit "professor".
  ja: «教師» est le nom neutre du métier. "Sensei" est un titre de respect, à réserver aux autres.
send-file:
  from: ecffd6
  labels: envoyer | moi | le | fichier
  keywords: document, pièce jointe, mail, transférer, partager, envoyer
  glosses: en/Send = envoie | en/me = moi | tr/gönder = envoie | de/Schick = envoie | pt/manda = envoie | ja/送って = envoie | de/die = la
  en: 'Juste après le verbe, «me» se passe de préposition. À la fin, il lui en faut une : "send the file to me".'
  tr: La terminaison d'objet «-yı» désigne un fichier précis et tient lieu d'article. Le radical nu «gönder» est l'impératif.
  es: «-me» se soude à la fin de l'impératif. L'accent écrit maintient l'accent tonique sur la première syllabe.
  de: Le destinataire est «mir», et non "mich". Une «Datei» est un fichier informatique ; un dossier papier est une "Akte".
  fr: Le pronom, d'ordinaire devant le verbe, passe derrière à l'impératif affirmatif et devient «moi». Le portugais du Brésil le laisse devant.
  it: «File» est emprunté à l'anglais et se prononce "faïl". «-mi» s'écrit collé à l'impératif.
  pt: Le portugais parlé du Brésil commence volontiers par «me». Le Portugal dit "manda-me o ficheiro".
  ja: Finir sur la forme en «-て» fait une demande amicale. Si vous ne nommez personne d'autre, le fichier est pour vous.
got-email:
  from: bba9b9
  labels: vous | recevoir | mon | e-mail
  keywords: courriel, mail, message, boîte de réception, recevoir, messagerie
  glosses: did = aux.passé | you-have = vous-avez | it/la = la
  en: '«Did» porte le passé : «get» garde donc sa forme de base. "Receive" est plus soutenu.'
  tr: Au passé, la terminaison de "vous" reste sur le verbe, et la particule «mı» suit sans rien porter.
  es: «Correo» abrège "correo electrónico". Pour un fait récent, l'Espagne préfère "¿ha recibido?".
  de: Les deux moitiés du verbe encadrent la question. «Bekommen» signifie recevoir, et «E-Mail» est ici féminin.
  fr: Seul l'auxiliaire «avez» s'inverse avec «vous». «Reçu» reste tout près, alors que l'allemand renvoie le participe à la fin.
  it: «Email» est féminin en italien, et le possessif s'accompagne d'un article, d'où «la mia».
  pt: Le seul mot «recebeu» vaut notre passé composé. Pour dire oui, on répond d'ordinaire "recebi", j'ai reçu.
  ja: On demande si l'e-mail est arrivé, sans nommer personne. «メール» est le courrier électronique, pas la lettre sur papier.
meeting-started:
  from: a31c62
  labels: la | réunion | commencer
  keywords: débuter, démarrer, retard, en cours, séance, visio
  en: "«Has started» relie le passé au présent : la réunion est en cours. Un «meeting» est n'importe quelle réunion."
  tr: «-dı» vaut pour "commença" comme pour "a commencé". «Toplantı» vient de "toplanmak", se rassembler.
  es: «Ya» avec le passé simple dit que c'est déjà commencé. Dans une nouvelle de ce genre, le sujet suit souvent le verbe.
  de: Une «Besprechung» est une discussion, de "sprechen", parler. Dans bien des bureaux, on dit simplement "das Meeting".
  fr: «A commencé» se conjugue avec avoir, là où l'italien choisit être. Le turc, le portugais et le japonais se passent d'auxiliaire.
  it: Ce qui commence prend l'auxiliaire être, «è». «Iniziata» s'accorde alors avec le féminin «riunione».
  pt: Il faut ici le passé en un mot. "Tem começado" ressemble à "a commencé", mais décrit un fait qui se répète.
  ja: «始まりました» se dit d'une chose qui commence. Si vous l'aviez commencée vous-même, ce serait "hajimemashita".
cannot-hear:
  from: 9a8be7
  labels: je | pouvoir | pas | entendre | te
  keywords: micro, son, audio, appel, connexion, plus fort, entendre
  en: L'anglais aime ajouter "can", pouvoir, aux verbes de perception. «Hear», c'est entendre, et "listen", écouter.
  tr: La seule voyelle «-a-», devant la négation «-mı-», change "je n'entends pas" en "je ne peux pas entendre".
  es: Pas besoin de "pouvoir". "Escuchar" s'apprend comme "écouter", mais au téléphone il signifie couramment entendre, comme "oír".
  de: «Kann» prend la deuxième place et renvoie «hören» à la fin, juste après «nicht».
  fr: Le français se passe de "pouvoir", qu'ajoutent l'anglais et l'allemand. «Ne» et «pas» encadrent le verbe avec son complément «t'».
  it: «Sento» signifie aussi "je sens". Au téléphone, il s'agit d'entendre, et "pouvoir" est inutile.
  pt: «Consigo», c'est réussir à faire quelque chose. "Não posso" laisserait entendre que le moment est mal choisi.
  ja: 'La voix est le sujet. «聞こえない» dit qu''elle n''est pas audible : "pouvoir" est compris dans le sens du verbe.'
busy-today:
  from: 4d6c65
  labels: je | être | très | occupé | aujourd'hui
  keywords: débordé, pris, surchargé, emploi du temps, journée chargée, boulot
  en: Le u de «busy» se prononce comme un i. Le mot décrit aussi une rue animée ou une journée chargée.
  tr: «Yoğun-» signifie "dense", et se dit de la circulation comme des gens à la journée bien remplie.
  es: 'Être occupé est un état passager : il faut «estoy», et non "soy". Une femme dit "ocupada".'
  de: '«Heute» se place au milieu, avant l''adjectif. Tout aussi courant : "ich habe viel zu tun", j''ai beaucoup à faire.'
  fr: «Aujourd'hui» cache toute une locution, "au jour d'hui". Son "hui" est le cousin de l'espagnol "hoy" et de l'italien "oggi".
  it: «Impegnato» dit que vous avez des "impegni", des engagements. Une femme dit "impegnata".
  pt: Dans le parler brésilien, «estou» se réduit à "tô". Une femme dit "ocupada", mais «muito» ne change pas.
  ja: «忙しい» signifie déjà "être occupé" et peut clore une phrase familière. «すごく» est le "très" de la conversation.
take-break:
  from: 6997b0
  labels: nous | prendre | une | pause
  keywords: repos, souffler, café, s'arrêter, se reposer, break
  glosses: de/Lass = laisse | pt/Vamos = allons | es/un = un
  en: Le «-'s» de «let's» est "us", nous, et non "is". Une pause se prend, avec «take».
  tr: En turc, on donne une pause au lieu de la faire. La terminaison «-elim» vaut notre impératif en "-ons".
  es: 'Une seule voyelle exprime la suggestion : "tomamos" veut dire nous prenons, et «tomemos», prenons.'
  de: On fait une pause, et le verbe vient à la fin. «Lass» s'adresse à un ami ; à plusieurs, on dit "lasst".
  fr: Le français propose par une question avec «on». Les autres langues emploient ici une forme d'invitation, comme notre "faisons".
  it: «Facciamo» signifie à la fois "nous faisons" et "faisons". Seuls la situation et le ton les distinguent.
  pt: Devant un verbe, «vamos», littéralement "allons", sert à proposer. Personne n'a besoin d'aller nulle part.
  ja: 'On "fait" une pause. La forme «しよう» invite l''autre à se joindre à vous : inutile de dire "nous".'
finish-by-friday:
  from: ae4e7f
  labels: je | finir | le | d'ici | vendredi
  keywords: délai, échéance, date limite, terminer, prêt, au plus tard
  en: '«By» fixe une limite : vendredi au plus tard. "Until" décrirait ce qui dure jusqu''à vendredi.'
  tr: «Kadar» suit son nom, qui prend «-ya». La forme en «-ir-» du verbe est celle des promesses.
  es: Une échéance prend «para», "pour". Le jour a besoin d'un article et s'écrit sans majuscule.
  de: «Mache» et «fertig» signifient ensemble "finir". Le présent suffit, car «bis Freitag» indique l'avenir.
  fr: «D'ici» mesure le temps avec un mot de lieu, à partir de maintenant. Les autres langues ne regardent que l'échéance.
  it: «Entro» est le mot des échéances, vendredi compris. Le «-ò» accentué dit "je" et le futur.
  pt: 'Les jours se comptent depuis le dimanche : vendredi est «sexta», "sixième", abrégé de "sexta-feira". Le présent suffit à promettre.'
  ja: «まで» seul signifie "jusqu'à". Avec «に», il fixe une échéance.
printer-broken:
  from: ba2e6d
  labels: la | imprimante | pas | fonctionner
  keywords: panne, imprimer, bourrage, hors service, fonctionner, cassé
  glosses: de/Der = le
  en: «Work» se dit des gens qui travaillent comme des machines. Le s de la troisième personne passe sur «doesn't», et le verbe reste nu.
  tr: «Yazıcı» vient de «yaz-», "écrire". Le même verbe sert aux gens qui travaillent et aux machines qui marchent.
  es: Une machine prend «funciona». "Trabaja" se dit surtout d'une personne qui travaille.
  de: «Nicht» suit le verbe, comme notre "pas". À l'oral, vous entendrez souvent "geht nicht", "ne va pas".
  fr: En français, une machine «marche». L'anglais et le turc emploient ici le verbe "travailler", et le japonais, "bouger".
  it: «Stampante» vient de "stampare", imprimer. Pour une machine, dites «funziona», pas "lavora".
  pt: «A» est ici l'article "la". Pour une panne toute récente, les Brésiliens disent souvent "não está funcionando".
  ja: Une machine en panne "ne bouge pas". "Hataraku", le verbe des gens au travail, ne se dit pas d'une imprimante.
agree-with-you:
  from: bcb804
  labels: je | être d'accord | avec | vous
  keywords: avis, opinion, approuver, exactement, tout à fait, raison
  glosses: to-you = à-vous | ja/私 = moi
  en: '«Agree» est un verbe à part entière : ne mettez pas "am" devant, comme y pousse "je suis d''accord".'
  tr: Être d'accord, c'est se joindre à quelqu'un. La terminaison «-e», "à", joue le rôle de "avec".
  es: Il faut trois mots, "je suis d'accord", tout comme en français. Seul, «de acuerdo» signifie aussi "d'accord".
  de: Le verbe "zustimmen" se coupe en deux autour de la personne. «Ihnen», datif du "Sie" de politesse, se passe de "avec".
  fr: «D'accord» est un état où l'on se trouve, avec le verbe être. L'anglais, l'allemand et le portugais ont un verbe pour cela.
  it: «Lei» est le vous de politesse, pour un homme comme pour une femme. Comme il signifie aussi "elle", on l'écrit souvent avec une majuscule.
  pt: 'Un seul verbe suffit, «concordo». Son contraire change de préfixe : "discordo".'
  ja: «私も», "moi aussi", vous range du côté de l'autre sans le nommer. «賛成» est un nom qui signifie être pour.
seeking-job:
  from: 5fb76b
  labels: je | chercher | un | emploi
  keywords: travail, boulot, poste, chômage, embauche, recherche
  glosses: de/eine = une
  en: «For» change regarder en chercher. «Job» se compte, alors que "work" ne prendrait pas «a».
  tr: Sans terminaison, «iş» désigne un emploi quelconque. Le même verbe signifie aussi téléphoner à quelqu'un.
  es: «Estoy buscando», c'est "je suis en train de chercher". «Trabajo» ne prend pas d'article ici.
  de: «Stelle» est un endroit, une place, et donc un poste. "Ein Job" est plus familier, et désigne souvent un petit boulot.
  fr: Le simple présent «cherche» suffit pour une action en cours. L'anglais, l'espagnol, l'italien et le portugais emploient ici deux verbes.
  it: «Sto» et la forme en «-ando» montrent que la recherche est en cours. Une petite annonce dit simplement "cerco lavoro".
  pt: «Procurando» veut dire chercher, et non procurer. Le Portugal dit "estou à procura de emprego".
  ja: «仕事» désigne le travail en général comme un emploi. «を» en fait un simple complément d'objet.
forgot-password:
  from: e4de9f
  labels: je | oublier | mon | mot de passe
  keywords: code, identifiant, compte, connexion, réinitialiser, oublier
  glosses: it/la = la
  en: L'anglais vous nomme deux fois, avec «I» et «my». «Forgot» est le passé irrégulier de "forget".
  tr: Chaque mot a son «-m». Sur le nom, il signifie "mon" ; sur le verbe, "je".
  es: Le «-é» accentué dit à la fois "je" et le passé. "Se me olvidó" vous disculpe, comme si le mot s'était échappé tout seul.
  de: L'allemand parlé raconte le passé avec «habe» et un participe, qui attend la fin de la phrase.
  fr: «Mot de passe» a les mêmes éléments que l'anglais "password" et l'allemand "Passwort", mais dans l'ordre inverse et reliés par «de».
  it: Quand le possesseur est évident, «la» suffit et "mon" disparaît. L'emprunt «password» est féminin.
  pt: Au Brésil, «senha» est aussi le code de votre carte et votre numéro dans une file d'attente. Le Portugal dit "palavra-passe".
  ja: La terminaison familière «-ちゃった» ajoute un "zut". Le simple "wasureta" ne ferait qu'énoncer le fait.
sign-here:
  from: d70492
  labels: signer | ici | s'il vous plaît
  keywords: signature, contrat, formulaire, document, parapher, papiers
  glosses: en/Sign = signez | tr/imzalayın = signez | es/Firme = signez | de/Unterschreiben = signez | it/Firmi = signez | pt/Assine = signez
  en: Le g de «sign» est muet. Il s'entend en revanche dans "signature".
  tr: '«Burayı» est "cet endroit" en complément d''objet : on signe l''endroit. Le verbe vient de «imza-», signature.'
  es: L'impératif de politesse finit par «-e». "Firma" est l'impératif familier, et aussi la signature.
  de: Signer, c'est écrire dessous. L'impératif de politesse garde «Sie», et «bitte» se glisse au milieu.
  fr: Le «-ez» de politesse est une deuxième personne du pluriel, comme en turc. L'espagnol et l'italien vouvoient à la troisième personne.
  it: «Firmi» ressemble à "tu signes", mais à l'impératif c'est la forme de politesse. À un ami, dites "firma".
  pt: «Assine» ressemble à "assigner", mais signifie signer. Sur un site web, il veut aussi dire "abonnez-vous".
  ja: L'anglais "sign" devient un verbe grâce à «して», "faire". Certains papiers japonais demandent plutôt un sceau personnel.
who-in-charge:
  from: 45c862
  labels: qui | être | responsable
  keywords: chef, directeur, patron, gérant, supérieur, réclamation
  en: «In charge» est une locution figée pour dire responsable. Elle n'a rien à voir avec des charges à payer.
  tr: «Yetki-» est l'autorité, et «-li» signifie "avec". Le mot interrogatif «kim» vient en dernier.
  es: «El encargado» est la personne chargée d'un lieu ou d'une tâche. Si vous savez que c'est une femme, dites "la encargada".
  de: «Wer» signifie "qui". «Zuständig» qualifie la personne dont c'est le rôle de traiter l'affaire.
  fr: «Le» suffit à faire de l'adjectif «responsable» un nom, comme en italien et en portugais. L'allemand garde un simple adjectif.
  it: «Chi» se prononce comme notre "qui". «Responsabile» est aussi un titre, celui du chef d'une équipe ou d'un service.
  pt: 'Pour une femme, seul l''article change : "a responsável". Le mot désigne aussi le tuteur d''un enfant.'
  ja: «どなた» est la forme courtoise de "dare", qui. «責任者» réunit "responsabilité" et "personne".
need-more-time:
  from: 06ca01
  labels: nous | avoir besoin | plus | temps
  keywords: délai, prolongation, retard, échéance, davantage, falloir
  glosses: is-needed = sert
  en: 'En ce sens, «time» ne se compte pas : "more times" voudrait dire plus de fois. Aucun "de" n''est nécessaire.'
  tr: Le turc dit que "notre besoin" existe. La chose nécessaire prend la terminaison «-a», "à".
  es: La terminaison «-amos» remplace "nous". Comme en français, «tiempo» désigne aussi le temps qu'il fait.
  de: «Brauchen» prend son complément sans "de". «Mehr» ne reçoit jamais de terminaison, quel que soit le nom qui suit.
  fr: Le français met deux «de», après «besoin» et après «plus». L'anglais, l'allemand et l'espagnol n'en mettent aucun.
  it: 'Le temps est le sujet : il "nous sert", c''est-à-dire qu''il nous est nécessaire. Avec "abbiamo bisogno di più tempo", le sujet est "nous".'
  pt: «Precisamos» parle de besoin, pas de précision. Il prend «de» devant un nom.
  ja: «必要» n'est pas un verbe. La phrase dit que plus de temps est nécessaire, sans préciser pour qui.
my-colleague:
  from: 20138d
  labels: ceci | être | ma | collègue
  keywords: présenter, présentation, équipe, bureau, collaboratrice, consœur
  glosses: my = ma | the = la | ja/私 = moi
  en: Les présentations commencent par «this is», et non par "she is". «Colleague» n'indique pas le genre.
  tr: Un collègue est un "ami de travail", homme ou femme. "Mon" est dit deux fois, par «benim» et par «-ım».
  es: On présente souvent avec «ella», "elle". «Colega» finit par a même pour un homme, et peut signifier "pote" en Espagne.
  de: Le neutre «das» sert à présenter n'importe qui. «Meine Kollegin» est une femme ; un homme est "mein Kollege".
  fr: «Voici» présente sans sujet ni verbe être, contrairement à l'anglais ou à l'allemand. Seul «ma» montre qu'il s'agit d'une femme.
  it: «Questa», «la» et «mia» sont tous au féminin. «Collega» resterait identique pour un homme.
  pt: «Minha» s'accorde avec la collègue, pas avec celui qui parle. Une «colega» peut aussi être une camarade de classe.
  ja: «こちら», "cette direction", est la façon polie de désigner quelqu'un. "Kore" s'emploie surtout pour les choses.
off-monday:
  from: 88e650
  labels: je | pas | travailler | le (jour) | lundi
  keywords: congé, jour de repos, libre, planning, semaine, travailler
  glosses: es:the = les | at-the = aux | ja/仕事 = travail
  en: Le pluriel «Mondays» signifie chaque semaine. Les Américains omettent souvent «on».
  tr: Le nom du lundi signifie "lendemain de" «pazar-», dimanche. La terminaison «-leri» en fait "le lundi", chaque semaine.
  es: "L'article suffit, sans préposition. «Lunes» ne change pas au pluriel : seul «los» montre que c'est chaque semaine."
  de: Le «-s» change le jour en adverbe, "le lundi". Le verbe doit venir en deuxième, donc «ich» passe derrière lui.
  fr: «Le lundi» dit l'habitude au singulier, grâce au seul article. L'anglais, l'espagnol et le portugais mettent un pluriel.
  it: L'article «il» en fait une habitude, comme en français. «Lunedì» est le jour de la lune, "luna", comme notre lundi.
  pt: Lundi est le "deuxième" jour, "segunda-feira" en entier. «Às» fond "à" et "les".
  ja: Le japonais dit que, le lundi, il n'y a pas de travail. Le contexte indique s'il s'agit d'un lundi ou de tous.
good-idea:
  from: 6af604
  labels: cela | être | une | bonne | idée
  keywords: suggestion, proposition, génial, d'accord, excellent, projet
  en: «That» renvoie à ce que l'autre vient de dire. «Good idea» suffit comme réponse.
  tr: «Bir», "une", se place entre l'adjectif et le nom. En tête, il suggérerait plutôt "une seule bonne idée".
  es: La plupart des adjectifs suivent le nom, mais «buena» le précède d'ordinaire, comme "bonne". «Es» se passe de sujet.
  de: «Eine» et «gute» finissent par «-e» pour s'accorder avec le féminin «Idee», accentué sur la dernière syllabe.
  fr: «Bonne» fait partie des quelques adjectifs d'ordinaire placés avant le nom. En anglais, en allemand et en japonais, c'est la place normale de l'épithète.
  it: «È» dit à lui seul "c'est". Sans accent, ce serait le mot "et".
  pt: «Boa» est le féminin de "bom". Entre amis, «boa» suffit à saluer une bonne proposition.
  ja: «それ» désigne ce qui est du côté de l'interlocuteur, ici sa proposition. Le «ね» final montre que vous partagez son sentiment.
my-mistake:
  from: 234e18
  labels: je | faire | une | erreur
  keywords: se tromper, faute, bêtise, désolé, excuses, gaffe
  glosses: es/un = un | de/einen = un | it/un = un | pt/um = un
  en: 'L''anglais a deux verbes faire, "make" et "do". Une erreur prend toujours le premier : «made».'
  tr: «Yap-» est le verbe courant pour "faire". La terminaison du passé est «-tı-» et non "-dı-", car elle suit un p.
  es: 'Une erreur se commet plutôt qu''elle ne se fait. Tout aussi courant : "me equivoqué", je me suis trompé.'
  de: «Habe» et «gemacht» encadrent le complément. «Fehler» désigne toute erreur ou faute, même minime.
  fr: Le français distingue «erreur», assez neutre, de "faute", qui blâme. L'allemand dit "Fehler" pour les deux.
  it: «Fatto» est le participe irrégulier de "fare". Plus court, "ho sbagliato" dit la même chose avec un seul verbe.
  pt: «Cometi» se dit des erreurs comme des crimes. Dans la conversation, "eu errei" suffit.
  ja: «ミス» vient de l'anglais "miss". «しまいました» ajoute que c'est fait et que vous le regrettez.
share-screen:
  from: 9cf136
  labels: pouvoir | tu | partager | ton | écran
  keywords: visio, visioconférence, présentation, diapositives, montrer, réunion en ligne
  glosses: 'Q-you = Q-tu | can-you = peux-tu | tr/paylaşabilir = partager-pouvoir : partager + pouvoir + présent'
  en: «Can you» est ici une demande, pas une question sur vos capacités. «Screen» a besoin d'un déterminant, d'où «your».
  tr: «Ekran-» vient du français "écran". Il prend «-ın-» pour "ton", puis «-ı» pour marquer l'objet.
  es: «Tu» sans accent signifie "ton". Le "tu" de la question n'est que le «-es» de «puedes».
  de: «Teilen» signifie partager comme diviser. «Bildschirm» réunit "image" et "écran".
  fr: «Tu peux» garde l'ordre de l'affirmation, et la voix fait le reste. L'anglais et l'allemand mettent le verbe en tête.
  it: "C'est évidemment ton écran : l'article suffit. Il prend la forme «lo», car «schermo» commence par s suivi d'une consonne."
  pt: «Tela» est aussi la toile du peintre. Le Portugal dit "partilhar o ecrã".
  ja: «共有» est le nom "partage", et «できる» ajoute "pouvoir faire". L'intonation montante remplace la particule interrogative.
leave-message:
  from: 78db6b
  labels: pouvoir | je | laisser | un | message
  keywords: téléphone, répondeur, messagerie, commission, appel, secrétariat
  glosses: 'tr/bırakabilir = laisser-pouvoir : laisser + pouvoir + présent | de/eine = une'
  en: Celui qui appelle demande à laisser un message, «leave» ; celui qui répond propose de le prendre, "take".
  tr: Le "je" vient tout à la fin, attaché à la particule interrogative dans «miyim». «Mesaj» n'a pas besoin d'article.
  es: «Dejar», c'est laisser, tandis que sortir se dit "salir". Un message à transmettre est aussi un "recado".
  de: «Hinterlassen» réunit "derrière" et "laisser". Au pluriel, «Nachricht» désigne aussi les informations.
  fr: '"Je peux" devient «puis-je» à l''inversion. En anglais et en allemand, le verbe passe devant sans changer de forme.'
  it: «Posso» exprime la capacité comme la permission. Le sci de «lasciare» se prononce comme notre ch.
  pt: Un «recado» est un message à transmettre. Un texto est une "mensagem".
  ja: On demande si l'on peut solliciter un «伝言», des mots transmis. On ne "laisse" rien, car c'est un service que rend l'interlocuteur.
she-quit:
  from: a2700b
  labels: elle | démissionner | le | dernier | mois
  keywords: démission, quitter, partir, préavis, emploi, poste
  glosses: en/quit = a-démissionné | ja/辞めた = a-démissionné
  en: «Quit» est identique au présent et au passé. «Last month» ne prend ni article ni préposition.
  tr: Rien ne dit ici si c'est une femme ou un homme qui a démissionné. «Ay» signifie à la fois "mois" et "lune".
  es: '«Renunció» vaut pour "il" comme pour "elle" : ajoutez "ella" en cas de doute. L''Espagne préfère "dejó el trabajo".'
  de: Le singulier «hat» montre que «sie» signifie "elle". Un employeur qui licencie emploie le même verbe.
  fr: 'La place de «dernier» change le sens : comparez avec "le dernier mois". L''anglais obtient la même nuance en ôtant ou en ajoutant l''article.'
  it: Démissionner, c'est se licencier soi-même. Le «-a» final de «licenziata» est le seul indice qu'il s'agit d'une femme.
  pt: Sans «se», elle aurait licencié quelqu'un d'autre. Les Brésiliens disent aussi "pediu demissão", "elle a demandé son renvoi".
  ja: '«先月» est un seul mot, "mois précédent". «彼女» peut aussi signifier "petite amie" : on emploie donc souvent le nom de la personne.'
earns-more:
  from: 6c0180
  labels: il | gagner | plus | que | moi
  keywords: salaire, paie, revenu, argent, rémunération, toucher
  glosses: me = moi | ja/私 = moi
  en: «Than me» est normal à l'oral. L'écrit soutenu préfère "than I do".
  tr: C'est la terminaison «-den», "de", qui joue le rôle de "que". «O» peut signifier "il", "elle" ou "cela".
  es: Dans cette comparaison, après «que», l'espagnol met «yo», "je", et non "mí". Comme "gagne", «gana» se dit aussi d'une victoire.
  de: «Verdient» signifie aussi "mérite". Après «als» vient «ich», et non "mich", car on compare deux sujets.
  fr: '"Je" ne s''emploie pas sans verbe, d''où «moi» après «que». L''espagnol, l''allemand et le portugais gardent le pronom sujet.'
  it: Devant un pronom, notre "que" se dit «di», d'ordinaire "de". «Lui» est exprimé ici, car il s'oppose à «me».
  pt: «Do que» signifie "que", et l'oral le réduit souvent à «que». «Ganha» sert aussi pour une victoire et pour un cadeau reçu.
  ja: «より», "que", suit la personne à qui on le compare. Il fait seul la comparaison, sans mot pour "plus".
what-you-think:
  from: 6fdad8
  labels: quoi | vous | penser | en
  keywords: avis, opinion, point de vue, retour, impression, penser
  glosses: do = aux.
  en: On demande un avis avec «what», sans équivalent de "en". "How do you think?" porterait sur le fonctionnement de votre esprit.
  tr: Le verbe finit déjà par «-sunuz», "vous". Ajouter «siz» passe la parole à l'autre, comme "et vous ?".
  es: «Opina» est un verbe courant pour avoir un avis. «Usted» le suit et écarte "il" ou "elle".
  de: «Meinen», c'est avoir un avis, et «dazu» renvoie au sujet discuté. "Was meinen Sie damit?" demande ce que l'on veut dire.
  fr: Le petit «en» rappelle le sujet discuté, comme l'italien "ne". L'anglais, l'espagnol et le portugais le laissent sous-entendu.
  it: '«Ne» n''est pas une négation : c''est notre "en". Il demande un avis sur ce qui vient d''être dit.'
  pt: Les avis prennent «acha», qui signifie aussi "trouve". "Pensar" désigne plutôt l'acte de réfléchir.
  ja: Le japonais demande «どう», "comment", vous pensez. On ne mettrait pas ici le mot "quoi".
client-waiting:
  from: 9a08ca
  labels: le | client | attendre
  keywords: visiteur, rendez-vous, accueil, patienter, attente, se dépêcher
  en: Un «client» paie un service professionnel. Celui qui achète dans un magasin est un "customer".
  tr: «-iyor» montre que l'attente est en cours. Avec "il" ou "elle" pour sujet, le verbe ne prend pas de terminaison de personne.
  es: «Esperando» signifie espérer aussi bien qu'attendre. Avec «está», la forme en «-ando» vaut "être en train de".
  de: Comme en français, le simple présent «wartet» suffit pour une action en cours. Une cliente est "die Kundin".
  fr: «Attend» suffit pour une action en cours, comme en allemand. L'anglais et les autres langues romanes emploient ici deux verbes.
  it: Une action en cours prend «sta», et non "è". «Aspettando» vient de "aspettare", attendre.
  pt: Dans les bureaux, on dit aussi "aguardando", plus soutenu. Le Portugal dit "está à espera".
  ja: On parle d'un client avec respect, même s'il n'entend pas. «お待ちです» est la forme honorifique de "attend".
postpone-meeting:
  from: 2c809a
  labels: nous | reporter | la | réunion
  keywords: décaler, repousser, remettre, ajourner, plus tard, déplacer
  glosses: pt/Vamos = allons
  en: «Postpone» déplace toujours à plus tard. Au bureau, on dit aussi "push back", repousser.
  tr: «Ertele-» est apparenté à "ertesi", le jour ou la semaine d'après. La terminaison «-yelim» propose de le faire ensemble.
  es: '"Posponer" se conjugue comme "poner", mettre, d''où un g irrégulier à l''impératif. "Aplazar" a le même sens.'
  de: Placer le verbe avant «wir» exprime une suggestion. «Verschieben» se dit aussi d'un meuble que l'on fait glisser.
  fr: Ôter "nous" suffit à faire de «reportons» une suggestion. L'allemand garde le pronom et le place après le verbe.
  it: Le verbe réunit «ri-», "re-", et "mandare", envoyer. On renvoie la réunion à un autre jour.
  pt: «Adiar» contient "dia", jour, comme notre "ajourner". Selon le ton, «vamos» propose ou annonce.
  ja: «延期» s'écrit "prolonger" et "période". «-ましょう» est la façon polie de proposer.
like-my-job:
  from: a7843b
  labels: je | aimer | mon | travail
  keywords: métier, boulot, emploi, plaire, adorer, épanoui
  en: Celui qui aime est le sujet, comme en français. «Like» désigne un état et prend donc rarement "-ing".
  tr: «Sev-» couvre le goût et l'amour, comme "aimer". Le turc met volontiers un sentiment à la forme progressive en «-iyor-».
  es: "Le travail est le sujet : il vous plaît. «Gusta» s'accorde avec «trabajo», pas avec vous."
  de: '«Mag» s''emploie pour les choses et les gens. Pour aimer faire, on dit "gern" : "ich arbeite gern".'
  fr: Avec «aime», c'est la personne qui est sujet. L'espagnol et l'italien retournent la phrase, comme dans "mon travail me plaît".
  it: «Piace» signifie "plaît", et son sujet, le travail, vient en dernier. Pour plusieurs choses, il devient "piacciono".
  pt: Vous êtes le sujet, contrairement à l'espagnol "gustar". Le verbe exige "de", qui se fond avec l'article en «do».
  ja: '«好き» est un adjectif : ce que l''on aime prend donc «が». «自分の» signifie "son propre".'
explain-why:
  from: 3d49b9
  labels: pouvoir | vous | expliquer | pourquoi
  keywords: raison, explication, motif, cause, comprendre, préciser
  glosses: 'tr/açıklayabilir = expliquer-pouvoir : expliquer + pouvoir + présent'
  en: «Why» remplace toute une proposition. Pour "m'expliquer", dites "explain to me", jamais "explain me".
  tr: «Neden-» signifie "pourquoi" et "raison", et peut donc prendre les terminaisons d'un nom. Le verbe vient de «açık-», ouvert ou clair.
  es: «Por qué», en deux mots et avec accent, signifie "pourquoi". En un mot et sans accent, c'est "parce que".
  de: «Warum» compte comme une proposition à part et peut donc suivre le verbe final. «Erklären» vient de "klar", clair.
  fr: «Pourquoi» soude «pour-» et «-quoi». L'espagnol et le portugais du Brésil écrivent les mêmes éléments en deux mots.
  it: '«Perché» signifie à la fois "pourquoi" et "parce que" : la réponse commencera peut-être par le même mot.'
  pt: «Por quê» ne prend son accent qu'en fin de proposition. Le Portugal l'écrit en un mot, "porquê".
  ja: Le japonais demande «理由», la raison. «もらえますか» demande si vous pouvez recevoir l'explication comme un service.
call-when-finish:
  from: 388cec
  labels: je (appeler) | appeler | quand | je (finir) | finir
  keywords: téléphoner, coup de fil, terminer, plus tard, après le travail, rappeler
  en: Les deux actions sont à venir, mais seule la principale est au futur. Après «when», c'est le présent «finish» qui en tient lieu.
  tr: 'La terminaison «-ince» signifie "quand", et sa proposition vient d''abord. Elle n''indique ni personne ni temps : on les déduit de «ararım».'
  es: Quand «cuando» vise l'avenir, son verbe est au subjonctif, «termine», et non au futur. "Cuando termino" décrirait une habitude.
  de: «Wenn» renvoie le verbe «bin» à la fin de sa proposition. Il signifie "quand" et "si", tandis que "wann" demande à quel moment.
  fr: Le français garde le futur après «quand», et même un futur antérieur, «j'aurai fini». Aucune autre ligne ne met "finir" au futur de l'indicatif.
  it: Dans la langue courante, les deux propositions reliées par «quando» restent au présent. Chaque verbe dit "je" par son «-o».
  pt: Après «quando», un fait à venir prend le subjonctif futur. «Terminar» est cette forme, bien qu'identique à l'infinitif.
  ja: La terminaison «-たら» signifie "quand" ou "une fois que" et clôt sa proposition, qui vient d'abord. Ailleurs, elle peut signifier "si".
know-someone-here:
  from: fd8d6b
  labels: je | connaître | quelqu'un | qui | travailler | ici
  keywords: contact, employé, connaissance, relation, entreprise, piston
  glosses: works = travaille | ja:person = qqn
  en: «Who» ouvre une proposition qui décrit «someone». Sujet de «works», il ne peut pas être omis.
  tr: La terminaison «-an» joue le rôle de "qui". Toute la description, «burada çalışan», précède la personne, comme un adjectif.
  es: Le relatif est «que», même sujet ; "quien" serait fautif ici. «A» signale que le complément d'objet est une personne.
  de: «Der» ressemble à l'article, mais signifie ici "qui". Il suit une virgule et renvoie «arbeitet» à la fin de sa proposition.
  fr: Le français choisit «qui» pour un sujet et "que" pour un objet. L'espagnol, l'italien et le portugais ont une seule forme pour les deux.
  it: Le relatif est «che» pour les gens comme pour les choses, et "chi" sert notamment aux questions. Attention, «qui» signifie "ici".
  pt: «Que» vaut pour nos "qui" et "que", et ne s'omet jamais. "Quem" sert dans les questions ou après une préposition.
  ja: Aucun mot pour "qui" ne relie les propositions. «ここで働く», "travaille ici", se place simplement devant «人», personne.
