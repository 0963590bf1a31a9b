have-children:
  from: 0d2da4
  labels: vous | avoir | enfants
  keywords: fils, fille, gosses, parent, famille, bébé
  glosses: do = aux. | your = votre | you-have = vous-avez | it/Ha = vous-avez
  en: «Do» ne fait que signaler la question. «Children» est le pluriel irrégulier de "child", ici sans article.
  tr: Le turc n'a pas de verbe avoir courant, et demande donc si votre enfant existe. Le singulier vaut ici pour un enfant ou plusieurs.
  es: «Hijos», "fils", englobe les filles, à tout âge. Les "niños" sont de jeunes enfants, quels que soient leurs parents.
  de: Il suffit de mettre «haben» en tête pour interroger. «Kinder» n'a besoin d'aucun mot pour "des".
  fr: Seul le français met ici un article, «des». Le mot «enfants» vaut pour tous les âges ; les autres lignes romanes emploient le pluriel de "fils".
  it: Les «figli» sont les fils et les filles, même adultes. Le «ha» de politesse est la même forme que "il a" ou "elle a".
  pt: Le masculin pluriel «filhos» englobe les filles. "Crianças" désigne les enfants en général, pas la descendance.
  ja: On demande si des enfants existent. «お子さん» ne se dit que de ceux des autres, et tient donc lieu de "vos".
my-wife:
  from: c4eaca
  labels: ceci | être | ma | épouse
  keywords: épouse, présenter, conjointe, compagne, marié, présentation
  glosses: my = ma | the = la | de/Frau = femme
  en: Une présentation commence d'ordinaire par «this», et non par "she". «Wife» ne désigne que l'épouse ; une femme est "woman".
  tr: «Eşim» signifie "mon conjoint", femme ou mari. "Karım" ne désigne que l'épouse, et il est moins soutenu.
  es: L'Espagne dit souvent "mi mujer", ma femme. Au pluriel, «esposa» désigne aussi les menottes.
  de: Comme en français, «Frau» est une femme, et «meine» en fait votre épouse. Le neutre «das» présente n'importe qui.
  fr: Le possessif suffit à faire de «femme» une épouse, comme en allemand. L'anglais et l'italien emploient ici un mot à part.
  it: «Mia» demande d'ordinaire "la" devant lui, mais perd l'article devant un nom de parenté au singulier comme «moglie».
  pt: «Esta», «a» et «minha» sont tous au féminin. "Minha mulher", ma femme, est tout aussi courant.
  ja: '«妻» désigne votre propre épouse : "ma" est donc inutile. Celle d''un autre est "okusan".'
two-sisters:
  from: 9bd22c
  labels: je | avoir | deux | sœurs
  keywords: soeur, frères et sœurs, fratrie, famille, frangine, combien
  glosses: it/Ho = j'ai
  en: Comme "sœurs", «sisters» ne dit rien de l'âge. Pour les distinguer, l'anglais ajoute "older" ou "younger".
  tr: «Kardeş-» vaut pour un frère ou une sœur, et «kız», fille, précise. Le nom reste au singulier après «iki». Une sœur aînée est une "abla".
  es: «-as» dit que ce sont deux femmes. "Dos hermanos" pourrait désigner deux frères, ou un frère et une sœur.
  de: «Schwestern» forme son pluriel avec «-n». Pour "frères et sœurs", il existe un mot courant, "Geschwister".
  fr: "Le pluriel de «sœurs» ne s'entend pas : seul «deux» le signale à l'oreille. Et le mot ne distingue pas aînées et cadettes, contrairement au mot japonais."
  it: Le singulier "sorella" forme son pluriel en changeant sa dernière voyelle en «-e», sans ajouter de s.
  pt: Le nombre deux s'accorde en genre. Les sœurs prennent «duas», et les frères "dois".
  ja: Le japonais précise normalement s'il s'agit d'aînées ou de cadettes. «姉» est une sœur aînée, et une cadette est "imōto". «二人» ne compte que les personnes.
not-married:
  from: 57ef37
  labels: je | être | pas | mariée
  keywords: célibataire, situation familiale, mari, époux, mariage, marié
  en: «Not» suit directement "am". Le verbe être se passe de l'auxiliaire "do" à la forme négative.
  tr: «Evli» signifie littéralement "avec une maison". Les adjectifs se nient par «değil-», qui prend la terminaison de "je".
  es: «Casada» remonte à "casa", la maison, comme notre "casée". Un homme dit "casado", et l'on entend aussi "soy" à la place de «estoy».
  de: «Verheiratet» est l'état, tandis que "geheiratet" raconte la noce. Sur un formulaire, célibataire se dit "ledig".
  fr: Le féminin de «mariée» se voit sans s'entendre. En espagnol, en italien et en portugais, la dernière voyelle fait entendre qu'une femme parle.
  it: «Sposata» est parent de notre "épousée". Un homme dit "sposato".
  pt: L'état civil prend d'ordinaire «sou». "Estou casada" sert pour une durée, comme mariée depuis dix ans. Un homme dit "casado".
  ja: «-ていません» nie un état présent. Ôtez «-てい-», et vous dites que vous ne vous marierez pas.
live-with-parents:
  from: 8a9a1e
  labels: je | habiter | avec | mes | parents
  keywords: vivre, maison, père, mère, famille, domicile
  glosses: my = mes | the = les | at = chez
  en: Le simple «live» présente la situation comme établie. "I'm living with my parents" la suggère provisoire.
  tr: On dit "ma famille" pour ses parents. «-m-» (ma) et «-le» (avec) sont tous deux des terminaisons du nom.
  es: Le pluriel de "père" désigne les deux parents. En Amérique latine, "mis papás" est tout aussi courant.
  de: «Bei», comme "chez", dit que le logement est le leur. "Mit" suggérerait que vous le partagez en égaux.
  fr: «Chez» dit en un mot que la maison est la leur, comme l'allemand "bei". Les autres lignes disent simplement "avec".
  it: À l'oral, «genitori» disparaît souvent, car «i miei», "les miens", désigne déjà les parents.
  pt: «Pais» est le pluriel de "pai", père. Avec un accent, "país" est un pays.
  ja: «と», "avec", suit son nom. «両親» s'écrit "les deux" plus "parent".
daughter-five:
  from: ea77df
  labels: ma | fille | être | cinq | ans
  keywords: âge, enfant, petite, fillette, années, gamine
  glosses: my = ma
  en: En anglais, on "est" son âge, et le nombre suffit. Si vous ajoutez "years", il faut aussi ajouter "old".
  tr: Elle est "à l'âge de cinq". «Yaş-» compte les années de vie ; celles du calendrier sont "yıl".
  es: Comme chez nous, on a un âge. Gardez le tilde de «años», car sans lui le mot est grossier.
  de: En allemand, on "est" son âge, et "Jahre alt", âgée de tant d'années, peut s'omettre.
  fr: Le français dit l'âge avec avoir, «a», et garde «ans». Il emploie le même mot, «fille», là où l'anglais distingue "girl" et "daughter".
  it: Comme nous, l'italien dit l'âge avec avoir, «ha». Faites durer le double n de «anni», car avec un seul n le mot est grossier.
  pt: 'On a des années, avec «tem», et le jour de son anniversaire on les fait : "fazer anos".'
  ja: «-歳» ne sert qu'à compter l'âge. «娘» tout court est votre propre fille ; celle d'un autre prend "-san".
look-like-father:
  from: 474124
  labels: tu | ressembler | à | ton | père
  keywords: papa, ressemblance, portrait craché, tenir de, pareil, air de famille
  glosses: en:look = parais | like = comme | de:look = vois | yourself = te
  en: «Look like» ne concerne que l'apparence. "You take after your father", tu tiens de ton père, vaut aussi pour le caractère.
  tr: En turc comme en français, on ressemble "à" quelqu'un. Dans «babana», les deux dernières lettres signifient "ton" et "à".
  es: «Pareces» seul signifie "tu parais". Le pronom «te» et «a» en font ressembler à quelqu'un.
  de: «Siehst» et «ähnlich» encadrent le père. Le datif «deinem» tient lieu de "à".
  fr: «Ressembles» dit à lui seul la ressemblance. L'anglais et l'allemand passent ici par un verbe de la vue, l'espagnol et le portugais par "paraître".
  it: «Assomigli» vaut pour le physique et le caractère. Pour un portrait craché, dites "sei tutto tuo padre", tu es tout ton père.
  pt: En portugais, on ressemble ici "avec" quelqu'un. Les Brésiliens disent aussi "você é a cara do seu pai", tu es le visage de ton père.
  ja: Une ressemblance est un état durable, d'où «-てる». Même le père d'un ami proche a droit à «お-» et à «-さん».
brother-taller:
  from: 5e6808
  labels: mon | frère | être | plus grand | que | moi
  keywords: taille, comparer, frangin, petit, mesurer, dépasser
  glosses: me = moi | tr/uzun = long | es/alto = haut | it/alto = haut | pt/alto = haut | ja/兄 = aîné
  en: Les adjectifs courts se comparent avec «-er». «Than me» est l'anglais courant, et "than I" le soutenu.
  tr: Il est "grand à partir de moi", et «-den» fait seul la comparaison. «Abim» est un frère aîné, et "kardeşim" un cadet.
  es: «Alto», haut, se dit d'une personne grande. Après «que» vient ici le pronom sujet «yo», et non "mí".
  de: Comme "grand", l'adjectif "groß" vaut pour la taille et le volume. Dans «größer», il gagne un tréma en plus de «-er».
  fr: Pour la taille, le français dit «grand», comme l'allemand. Les autres langues romanes disent "haut", et le turc "long".
  it: Devant un pronom, notre "que" se dit «di». "Più grande" signifierait d'ordinaire qu'il est plus âgé.
  pt: «Alto» signifie grand, haut, et aussi fort pour un son. La comparaison prend «que» ou le plus complet "do que".
  ja: 'L''adjectif ne change pas : «より» compare à lui seul. «兄» est un frère aîné, et un cadet est "otōto".'
only-child:
  from: dc57ce
  labels: je | être | unique | enfant
  keywords: enfant unique, fils unique, fratrie, frères et sœurs, famille, seul enfant
  en: Comme adjectif, «only» suit d'ordinaire "the" ou un possessif, mais cette expression prend «an». Elle vaut encore à l'âge adulte.
  tr: La terminaison «-um» signifie ici "je suis", mais aussi "mon". Les deux mêmes mots peuvent vouloir dire "mon enfant unique".
  es: Une femme est "fille unique", sans article, comme chez nous. Un homme dit "hijo único".
  de: «Einzel-» est celui de "Einzelzimmer", la chambre individuelle. Comme un nom de métier, le mot se passe d'article.
  fr: «Fille unique» révèle le genre, comme dans les autres langues romanes. L'anglais, l'allemand, le turc et le japonais disent "enfant".
  it: Une «figlia unica» n'a ni frère ni sœur, tandis que "l'unica figlia" peut avoir des frères. Un homme dit "figlio unico".
  pt: Les deux mots montrent qu'une femme parle, et l'adjectif vient en second. Un homme dit "filho único".
  ja: «一人» signifie "une personne" ou "seul". «-っ子» nomme une sorte d'enfant, comme dans "suekko", le benjamin.
expecting-baby:
  from: 54f36c
  labels: nous | attendre | un | bébé
  keywords: enceinte, grossesse, naissance, enfant, heureux événement, accouchement
  glosses: are = sommes
  en: «We're expecting» suffit à lui seul. Sans complément, tout le monde comprend qu'il s'agit d'un bébé.
  tr: Le nom nu se place juste avant le verbe, sans "un". La terminaison «-uz» en fait l'annonce des deux parents.
  es: «Esperando», c'est à la fois attendre et espérer. Accentuez la fin de «bebé», car "bebe" signifie "il boit".
  de: Le préfixe «er-» change "warten", patienter, en attendre un événement. On dit aussi "wir bekommen ein Baby", nous en recevons un.
  fr: «Attendons» se dit pour un bébé comme pour un bus. L'anglais et l'allemand ont un verbe différent pour chaque cas.
  it: Le masculin «bambino» vaut pour les deux sexes tant qu'on ne sait pas. Pour une fille, dites "una bambina".
  pt: Le Brésil écrit «bebê», avec une voyelle finale fermée. Le Portugal écrit "bebé", avec une voyelle ouverte.
  ja: Les parents ne sont pas nommés. Un bébé doit naître, avec «予定», le mot de tout projet ou programme.
husband-cooks:
  from: f46a6b
  labels: mon | mari | cuisiner | bien
  keywords: époux, conjoint, faire la cuisine, cordon-bleu, cuisinier, repas
  en: 'L''adjectif "good" devient «well» pour décrire un verbe, comme bon devient bien. L''anglais aime aussi un nom : "he''s a good cook".'
  tr: Cuisiner, c'est faire à manger. La terminaison «-ar» marque une habitude ou un talent, et non ce qu'il fait en ce moment.
  es: Comme "cuisine", «cocina» est à la fois le verbe et la pièce. En Espagne, "marido" est plus courant que «esposo».
  de: Votre mari est simplement "mon homme". «Gut» sert pour "bon" comme pour "bien".
  fr: Le français dit "ma femme", mais garde un mot à part pour le «mari». L'allemand dit aussi bien "mon homme" que "ma femme".
  it: Comme en français, on cuisine «bene», bien, mais le plat obtenu est "buono", bon.
  pt: Le verbe «cozinha» s'écrit comme le nom de la cuisine. Son nh se prononce comme notre gn.
  ja: Mot à mot "le mari, en cuisine, est habile". «は» pose le thème, et «が» marque ce en quoi il excelle.
marry-in-june:
  from: c6f9e8
  labels: nous | se marier | en | juin
  keywords: mariage, noces, fiancés, épouser, date, fiançailles
  glosses: are = sommes
  en: La forme en "-ing" sert à un avenir déjà organisé. «Getting» marque le passage à l'état de marié.
  tr: "«Evlen-» vient de «ev-», la maison : se marier, c'est fonder un foyer."
  es: '«Nos casamos» est aussi le passé : seul le contexte dit si ce mois de juin est à venir ou écoulé.'
  de: «Heiraten» n'est pas pronominal. Les mois prennent un article, caché ici dans «im».
  fr: «On» dit "nous" avec un verbe au singulier. Le verbe est pronominal, avec «se», contrairement aux verbes anglais et allemand.
  it: Un projet arrêté se dit au présent. Les mois suivent d'ordinaire «a», et n'ont pas de majuscule.
  pt: «Vamos» et un infinitif font le futur courant. À l'oral, les Brésiliens omettent souvent «nos».
  ja: "Les mois sont numérotés : juin est «六月», le mois six. «んだ» donne le ton d'une nouvelle personnelle que l'on confie."
grandma-taught:
  from: f2a62f
  labels: ma | mamie | enseigner | me | ceci
  keywords: grand-mère, mémé, enseigner, recette, tradition, apprendre
  glosses: my = ma | it = le
  en: «Taught» prend deux compléments à la suite, l'élève puis la leçon, sans préposition. L'élève, lui, apprend avec "learn".
  tr: «Anneanne-» signifie "mère-mère" ; la mère du père est "babaanne". Juste avant le verbe, elle est mise en relief.
  es: «Enseñó» signifie à la fois "a enseigné" et "a montré". Déplacez l'accent, et "enseño" veut dire "j'enseigne".
  de: Le complément «das» ouvre la phrase, et le sujet vient tard. À l'oral, «beigebracht» est bien plus courant que "gelehrt".
  fr: «Appris» sert au maître comme à l'élève. L'anglais distingue "teach" et "learn".
  it: La grand-mère est l'information nouvelle, et vient donc à la fin. Devant un autre pronom, "mi" devient «me».
  pt: «Avó», avec un o ouvert, est la grand-mère. Avec un o fermé, "avô" est le grand-père.
  ja: '«教わった» signifie "ai reçu l''enseignement" : l''élève est le sujet sous-entendu. Gardez le a long, car "obachan" est une tante.'
father-retired:
  from: 0cebd0
  labels: mon | père | être | retraité
  keywords: papa, retraité, pension, travail, ne travaille plus, senior
  en: «Is retired» décrit sa vie actuelle. Sans «is», la phrase raconte le jour où il a cessé de travailler.
  tr: «Emekli» vient de «emek-», le labeur. Il désigne celui qui a fourni son travail.
  es: «Jubilado» est parent de "jubilé". Peut-être jubile-t-il aussi, mais le mot signifie seulement retraité.
  de: «In Rente» signifie à la retraite. «Rente» ressemble à notre "rente", mais désigne la pension de retraite.
  fr: Avec «à la retraite», le français emploie une préposition et un nom, comme l'allemand et l'italien. L'anglais et l'espagnol ont ici un adjectif.
  it: '«In pensione» signifie à la retraite, et non en pension. Prendre sa retraite, c''est y aller : "andare in pensione".'
  pt: «É» traite «aposentado» comme un métier. Au Portugal, un retraité est "reformado".
  ja: Devant des tiers, votre propre père est le simple «父». À la maison, vous l'appelleriez "otōsan".
how-met:
  from: 44b05a
  labels: comment | vous | deux | se rencontrer
  keywords: couple, rencontre, se rencontrer, histoire d'amour, relation, connaissance
  glosses: did = aux.passé | have = avez | you-are = êtes | are = êtes | how-doing = comment | two-people = les-deux
  en: '«You» est identique au singulier et au pluriel : «two» montre donc que vous parlez au couple. "L''un l''autre" est sous-entendu.'
  tr: «Tanı-» signifie "connaître", et «-ş-» ajoute "l'un l'autre". La terminaison «-nız» est ici un vrai pluriel, pas une politesse.
  es: À ce temps du passé, "connaître" signifie se rencontrer pour la première fois. L'Espagne demande à des amis "¿cómo os conocisteis?".
  de: Se rencontrer pour la première fois, c'est "apprendre à connaître". «Ihr» est le "vous" de plusieurs amis.
  fr: «Vous» se dit deux fois, comme sujet et comme pronom réciproque. Seul ici, le français laisse «comment» à la fin.
  it: «Vi» rend l'action réciproque, et le passé se forme avec être, comme chez nous. Pour deux femmes, dites "conosciute".
  pt: '"Você" prend un simple s au pluriel, «vocês». «Conheceram» est une première rencontre ; se retrouver se dit "encontrar".'
  ja: «二人», "deux personnes", tient lieu de "vous". «知り合った» unit "connaître" à un verbe qui ajoute "l'un l'autre".
baby-sleeping:
  from: 55b3b3
  labels: le | bébé | dormir
  keywords: sieste, endormi, silence, nourrisson, dodo, dormir
  glosses: sleeps = dort
  en: Pour l'instant présent, l'anglais exige «is» et «-ing». "The baby sleeps" décrirait une habitude.
  tr: Un sujet nu se comprend comme "le" bébé. «Bebek» désigne aussi une poupée.
  es: Le o de "dormir" devient u dans «durmiendo». Une petite fille est "la bebé".
  de: «Baby» est neutre, garçon ou fille. Le verbe "schlafen" gagne un tréma dans «schläft».
  fr: Le seul «dort» vaut pour l'instant et pour l'habitude, comme en allemand. L'anglais et les autres langues romanes prennent ici deux verbes.
  it: Une action en cours emploie «sta», "reste", plutôt que "è". On est «bambino» jusque vers dix ans.
  pt: À l'oral, «está» se réduit à "tá". Les Brésiliens appellent aussi un bébé "neném".
  ja: «赤ちゃん» réunit "rouge" et l'affectueux «-ちゃん», d'après la couleur de peau d'un nouveau-né.
family-big:
  from: 5e226f
  labels: notre | famille | être | grande
  keywords: nombreuse, parents, frères et sœurs, beaucoup, cousins, tribu
  glosses: the = la
  en: «Big» compte les membres, pas leur taille. Au Royaume-Uni, «family» peut aussi prendre un verbe au pluriel.
  tr: Une famille nombreuse est «kalabalık», bondée, comme une rue animée.
  es: «Grande» parle ici de taille. Devant le nom, il se réduit à "gran" et prend plutôt un sens élogieux.
  de: «Unsere» prend une terminaison féminine pour «Familie», mais «groß» n'en prend aucune, car il suit le verbe.
  fr: «Notre» ne marque pas le genre, contrairement aux possessifs des lignes allemande, espagnole, italienne et portugaise. «Grande», lui, s'accorde.
  it: Une grande famille est "nombreuse". Des mots comme "madre" perdent l'article avec un possessif comme "nostra", mais «famiglia» le garde.
  pt: «Nossa» s'accorde avec le féminin «família», qui que nous soyons. Lancé seul, il signifie "oh là là".
  ja: '«うち», chez nous, tient lieu de "nous". "Grand" est le préfixe «大-» : la phrase dit que nous sommes une grande famille.'
who-is-oldest:
  from: c53b0f
  labels: qui | être | le | le plus | âgé
  keywords: plus âgé, premier-né, âge, fratrie, plus vieux, aînée
  en: La terminaison «-est» signifie "le plus". Dans une famille, vous entendrez aussi "eldest", l'aîné.
  tr: L'aîné est le plus grand. «En» met tout adjectif au superlatif, et le «-ü» final ajoute "d'entre eux".
  es: «Mayor» signifie "plus âgé", et «el» en fait l'aîné. Entre sœurs, demandez "la mayor".
  de: L'adjectif "alt" gagne un tréma, et une majuscule parce qu'il sert de nom. Entre sœurs, remplacez «der» par "die".
  fr: 'Le français a un nom pour le premier-né, «aîné». Les autres lignes passent par une comparaison : le plus vieux, le plus grand, le plus haut.'
  it: Entre frères et sœurs, «grande» parle d'âge. «Più» signifie "plus", et l'article en fait un superlatif.
  pt: «Mais velho», plus vieux, se dit même d'un petit enfant. Au Brésil, le benjamin a son propre nom, "caçula".
  ja: 'Frères et sœurs se rangent de haut en bas : l''aîné est donc le "numéro un en haut".'
grandfather-died:
  from: 1bf639
  labels: mon | grand-père | décéder
  keywords: mort, décès, papi, deuil, enterrement, mourir
  en: «Passed away» est la façon douce de dire "est mort". Attention, "passed out" signifie "s'est évanoui".
  tr: «Vefat», venu de l'arabe, est plus respectueux que "öldü", est mort. On répond "başınız sağ olsun".
  es: «Falleció» est réservé aux personnes, et plus respectueux que "murió", qui convient aussi à une plante.
  de: «Verstorben» est un "gestorben" plus solennel. Comme changement d'état, il forme son passé avec «ist», être.
  fr: «Est décédé» se conjugue avec être, comme en allemand et en italien. Le mot est plus soutenu que "mort".
  it: Le doux «è mancato» emploie le verbe manquer, le même que dans "mi manchi", tu me manques.
  pt: «Faleceu» est plus doux que "morreu", est mort. On répond d'ordinaire "meus sentimentos", mes sentiments.
  ja: Le verbe se prononce comme "disparaître" et évite le brutal "shinu", mourir. «祖父» désigne votre propre grand-père.
they-divorced:
  from: 303d93
  labels: ils | divorcer | le | dernier | an
  keywords: séparés, séparation, rupture, divorce, ex, année dernière
  glosses: got = devinrent | became = furent
  en: «Last year» ne prend ni article ni préposition. "In the last year" désignerait les douze derniers mois.
  tr: Le verbe vient de «boş-», vide ou libre. «-lar», le pluriel des noms, signifie ici "ils".
  es: Le verbe est pronominal, avec «se». L'an dernier est "l'an passé", article compris.
  de: 'C''est un tribunal qui prononce le divorce : le couple "a été séparé". On dit aussi "sich scheiden lassen", se faire séparer.'
  fr: 'En français, "se marier" est pronominal, mais pas "divorcer" : «ont divorcé». L''espagnol et le portugais emploient ici un verbe pronominal.'
  it: «Hanno» et «anno» se prononcent exactement pareil. Seul le h muet distingue "ils ont" de "an".
  pt: «Eles» couvre un homme et une femme ensemble. Les Brésiliens disent souvent simplement "se separaram", ils se sont séparés.
  ja: Un couple est «二人», les deux, plutôt que "ils". «離婚» s'écrit "séparer" plus "mariage".
pick-up-kids:
  from: 7d4d19
  labels: je | aller chercher | les | enfants
  keywords: récupérer, école, crèche, sortie, gosses, ramener
  glosses: pick = prendre | it:go = vais
  en: 'On ne soulève personne. «Up» peut aussi suivre «the kids», et doit suivre un pronom : "pick them up".'
  tr: Juste avant le verbe, «ben» dit que c'est vous qui vous en chargez. Le temps de «alırım» est celui des offres.
  es: Le présent fait l'offre, et «yo» souligne que vous vous proposez. Une personne précise, complément d'objet, prend «a».
  de: Le verbe "abholen" se coupe en deux, et «ab» attend la fin de la phrase.
  fr: Dans «vais chercher», il ne s'agit pas de retrouver quelqu'un de perdu. L'italien dit "aller prendre", et le japonais "aller à la rencontre".
  it: Aller chercher, c'est aller prendre. Placé après le verbe, «io» dit "je m'en charge".
  pt: «Crianças» est toujours féminin, même s'il n'y a que des garçons. Comme notre "chercher", «busco» signifie ici aller prendre.
  ja: On va à leur rencontre. «私が» ne peut pas s'omettre ici, car la question est de savoir qui ira.
have-boyfriend:
  from: 507fe6
  labels: tu | avoir | un | petit ami
  keywords: petit ami, célibataire, en couple, amoureux, copine, mec
  glosses: do = aux. | it/Hai = tu-as
  en: Un «boyfriend» est un amoureux, à tout âge. Un simple copain est un "friend".
  tr: Un "ami homme" se comprend comme un petit ami. "Sevgilin var mı?" demande la même chose sans préciser le genre.
  es: Pas d'article quand on s'enquiert de la situation. «Novio» est aussi le marié, le jour des noces.
  de: Comme "copain", «Freund» est un ami ou un petit ami. Dans cette question, tout le monde entend le second.
  fr: «Copain» laisse le contexte choisir entre ami et amoureux, comme en allemand. L'anglais, l'espagnol et le portugais ont un mot sans équivoque.
  it: «Ragazzo» signifie garçon, mais avec le verbe avoir, il désigne ici un petit ami. On dit aussi "fidanzato", avec ou sans fiançailles.
  pt: «Namorado» contient "amor". Il existe aussi un verbe, et l'on peut demander simplement "você namora?".
  ja: Deux mots et une intonation montante suffisent. «彼氏» vient de «彼», "lui", qui peut déjà désigner un petit ami.
visit-aunt:
  from: 06894f
  labels: nous | rendre visite | ma | tante
  keywords: famille, tata, aller voir, séjour, passer voir, parents
  glosses: my = ma | are = sommes | tr/ziyaret = visite | es/visitar = visiter | pt/visitar = visiter
  en: Cela peut être en cours ou prévu. «Visiting» prend la personne directement, comme un monument.
  tr: «Teyze-» est la sœur de votre mère. Celle de votre père est "hala", et la femme d'un oncle, "yenge".
  es: "Le premier «a» appartient au futur proche. Le second signale une personne complément d'objet : un musée ne le prendrait pas."
  de: Le préfixe «be-» change "suchen", chercher, en rendre visite. Pour visiter un site, il y a "besichtigen".
  fr: Pour une personne, le français dit d'ordinaire «rend visite à». L'anglais, l'espagnol et le portugais emploient le même verbe que pour un musée.
  it: Rendre visite à quelqu'un, c'est aller le trouver. Avec une personne, "visitare" évoque surtout l'examen d'un médecin.
  pt: Rien ne sépare «vamos» de l'infinitif. Les enfants brésiliens appellent aussi «tia» leurs maîtresses et les mères de leurs amis.
  ja: Le premier «に» marque qui l'on va voir, et le second pourquoi l'on y va. «おば» sans "-san" est votre propre tante.
sons-twins:
  from: 64af24
  labels: nos | fils | être | jumeaux
  keywords: garçons, enfants, jumelles, vrais jumeaux, frères, jumeau
  glosses: our = nos | are = sont | the = les
  en: «Twins» est parent de "two", deux. Le mot ne dit pas si ce sont de vrais jumeaux.
  tr: «İkiz» vient de «iki-», deux, et se passe ici du pluriel. Des triplés sont "üçüz", de "üç", trois.
  es: Les «gemelos» se ressemblent d'ordinaire, et les faux jumeaux sont des "mellizos". «Son» signifie "sont".
  de: «Zwillinge» est parent de "zwei", deux, et les triplés sont des "Drillinge". "Sohn" gagne un tréma au pluriel.
  fr: «Fils» est identique au singulier et au pluriel, et exclut les filles. Dans les autres langues romanes, le même pluriel peut les inclure.
  it: Un seul fils est "nostro figlio", mais au pluriel l'article «i» revient. «Gemelli» est aussi le signe des Gémeaux.
  pt: Les masculins «filhos» et «gêmeos» conviendraient aussi à un garçon et une fille. Deux filles sont "gêmeas".
  ja: Les noms ne marquent d'ordinaire pas le pluriel, mais «-たち» marque un groupe de personnes. «双子» s'écrit "paire" plus "enfant".
listen-to-mom:
  from: 9e4618
  labels: écouter | à | ta | maman
  keywords: mère, obéir, sage, éducation, écouter, obéis
  glosses: your = ta | the = la | en/Listen = écoute | tr/dinle = écoute | de/Hör = écoute | it/Ascolta = écoute | pt/Escuta = écoute | ja/聞いて = écoute
  en: «Listen» exige «to», et signifie ici "fais ce qu'elle dit". Les Britanniques disent "mum" pour «mom».
  tr: La seule lettre «-n-» signifie "ta". Comme en français, la mère est un complément direct.
  es: «Hazle caso», c'est écouter au sens d'obéir. «-le» annonce «tu mamá», qui figure donc deux fois.
  de: Suivi d'une personne, «hör auf» signifie "obéis à". Tout seul, il veut dire "arrête".
  fr: «Écoute» prend son complément directement, là où l'anglais et l'allemand ajoutent une préposition.
  it: En famille, elle est «la mamma», la maman, et nul n'a besoin de dire de qui.
  pt: L'oral mêle «escuta», l'impératif de "tu", à «sua», qui va avec "você". La forme des manuels est "escute".
  ja: On écoute les choses qu'elle dit. «言うことを聞いて» est la formule pour demander à un enfant d'obéir.
get-along:
  from: 559c31
  labels: nous | s'entendre | bien
  keywords: entente, relation, proches, complices, amis, s'entendre
  glosses: get = avançons | along = ensemble | the = la
  en: Ni «get» ni «along» ne laissent deviner le sens à eux seuls. Les Britanniques disent "get on".
  tr: '«Anla-» signifie "comprendre", et «-ş-» le rend réciproque : bien s''entendre, c''est se comprendre.'
  es: On "se porte" bien l'un l'autre, sans rapport avec la santé. Remplacez «bien» par "mal" si vous ne vous entendez pas.
  de: Littéralement, on se comprend bien, mais il s'agit de sympathie, pas de langue.
  fr: "«S'entend» garde le vieux sens d'entendre : comprendre. L'allemand et le turc disent justement qu'on se comprend."
  it: On "va d'accord", ce qui dit déjà la bonne entente. Avec "siamo", vous seriez simplement d'accord sur un point.
  pt: «A gente», "les gens", vaut notre "on", avec un verbe au singulier. Bien s'entendre, c'est "se donner bien".
  ja: «仲» est l'état des relations entre des personnes, et il est ici bon. Des amis proches sont "nakayoshi".
uncles-car:
  from: e84596
  labels: cela | être | la | mon | oncle | voiture
  keywords: à qui, appartenir, propriétaire, véhicule, tonton, auto
  glosses: es/el = le | de/das = le | pt/o = le
  en: Le premier «-'s» abrège "is". Le second marque le possesseur, placé avant la chose, et ne laisse pas de place à l'article.
  tr: Possesseur et possédé sont marqués tous deux, par «-ın» et «-sı». «Amca-» est le frère de votre père ; celui de votre mère est "dayı".
  es: La chose vient d'abord, et son possesseur suit «de». En Espagne, un «carro» est une charrette, et une voiture un "coche".
  de: L'oral préfère «von» au génitif "meines Onkels". Le premier «das» signifie "cela", et le second est l'article.
  fr: La chose précède son possesseur, relié par «de». L'anglais, le turc et le japonais commencent par l'oncle.
  it: «Auto» finit par -o, mais il est féminin, car il abrège "automobile". Voilà pourquoi il prend «quella».
  pt: «Aquele» est loin de vous deux, et "esse" près de l'interlocuteur. «Do» fond "de" avec un article.
  ja: «の» fonctionne comme notre "de", mais avec le possesseur en premier. «あれ» désigne ce qui est loin de vous deux.
became-grandmother:
  from: 57c91d
  labels: je | devenir | grand-mère
  keywords: mamie, petit-enfant, petit-fils, petite-fille, naissance, grands-parents
  glosses: 'became = suis-devenue | a = une | tr/oldum = devenue-suis-je | es/convertí = suis-convertie : convertir + je | es/en = en | de/geworden = devenue | it/diventata = devenue | ja/に = en'
  en: 'L''anglais met ici «a» devant le nom. Chaque génération de plus ajoute un "great", comme notre "arrière" : "great-grandmother".'
  tr: «Babaanne», la mère du père, montre que le bébé est celui de votre fils. Avec celui d'une fille, vous devenez "anneanne".
  es: 'L''espagnol n''a pas de verbe unique pour "devenir" : il emploie ici "convertirse en", se transformer en. Un homme dit "abuelo".'
  de: «Oma» est courant même avec des inconnus, et un homme devient "Opa". «Bin» et «geworden» encadrent le nouveau rôle.
  fr: «Devenue» suffit, là où l'espagnol dit ici "se transformer en". Et «grand-mère» ne précise pas de quel côté, contrairement au turc.
  it: Avec «sono», le participe s'accorde, comme chez nous. Un homme dit "sono diventato nonno".
  pt: «Virei», "j'ai viré", est le "devenir" courant au Brésil. Un homme dit "avô".
  ja: «に» marque ce que l'on devient. Beaucoup diraient "mago ga umaremashita", un petit-enfant est né.
cousin-abroad:
  from: 4abb0c
  labels: mon | cousin | étudier | à l'étranger
  keywords: Erasmus, université, échange, étudiant, études, cousine
  glosses: it/all' = au
  en: «Cousin» ne révèle pas le genre. «Abroad» dit "à l'étranger" en un mot, sans préposition.
  tr: «Okuyor» signifie aussi "il lit". À l'étranger se dit «yurt dışında», hors de la patrie.
  es: Comme chez nous, «extranjero» désigne l'étranger, pays ou personne. Une cousine est une "prima".
  de: «Studiert» signifie qu'il est à l'université. «Cousin» se prononce à la française, et une femme est une "Cousine".
  fr: «Cousin» révèle le genre, contrairement aux mots des lignes anglaise, turque et japonaise. L'anglais, l'allemand et le turc ont emprunté le mot.
  it: «All'estero» sert pour y être comme pour y aller. Une cousine est une "cugina".
  pt: Pour les Brésiliens, le reste du monde est l'«exterior». Le Portugal dit "no estrangeiro".
  ja: "«留学» dit en un mot étudier à l'étranger : rien d'autre n'est nécessaire."
never-argue:
  from: 51bb7c
  labels: ils | jamais | se disputer
  keywords: dispute, querelle, se chamailler, couple, s'engueuler, désaccord
  en: «Never» précède le verbe et suffit à nier, sans "don't". «Argue» signifie ici se disputer, et non argumenter.
  tr: «Hiç» prend ici le sens de "jamais" avec le verbe négatif. «-mez-» est la négation des habitudes.
  es: «Discuten» ressemble à "discutent", mais désigne d'ordinaire une dispute. Avec «nunca» en tête, pas besoin de "no".
  de: «Nie» suit le verbe, qui doit venir en deuxième. Beaucoup ajoutent "sich", notre "se".
  fr: Il faut au français «ne» avec «jamais», et «se» avec le verbe. L'espagnol dit tout cela en deux mots.
  it: «Non» et «mai» font ensemble "ne… jamais". «Litigano» est parent de "litige", mais sans avocats.
  pt: «Brigam» va de la prise de bec à la bagarre. Pour deux femmes, employez "elas".
  ja: «全然» et la négation «-ない» font "pas du tout". «あの二人», ces deux-là, est plus naturel qu'un pronom.
marry-me:
  from: 51a1b0
  labels: vouloir | tu | se marier | avec | moi
  keywords: demande en mariage, fiançailles, mariage, se marier, bague, amour
  glosses: will = veux | Q-you = Q-tu | en/marry = épouser | de/heiraten = épouser | it/sposare = épouser
  en: «Will» garde ici son vieux sens de vouloir. «Marry» prend la personne directement, comme "épouser".
  tr: 'On se marie "avec" quelqu''un. «-ir» suivi de «misin» fait une demande : pas besoin du verbe vouloir.'
  es: On se marie avec quelqu'un. "Con" et "mí" se fondent toujours en «conmigo».
  de: «Willst» demande ce que tu veux, sans parler du futur. À l'autel, on répond "ja, ich will".
  fr: 'Le français a deux verbes : «épouser», direct comme en anglais et en allemand, et "se marier avec", construit comme en espagnol.'
  it: «Mi» dépend de «sposare», mais peut passer devant les deux verbes. "Vuoi sposarmi?" est tout aussi correct.
  pt: «Comigo» dit "avec moi" en un mot. La grammaire soutenue ajoute "se" à «casar», mais peu le font au moment de la demande.
  ja: «くれる» demande l'acte comme une faveur pour celui qui parle, ce qui rend clairs "tu" et "moi".
brother-who-lives-here:
  from: 0c6c3c
  labels: je | avoir | frère | qui | habiter | ici
  keywords: famille, frangin, vivre, sur place, visite, parent
  glosses: it/Ho = j'ai
  en: "La relative suit «brother». «Who» l'ouvre et sert de sujet à «lives» : il ne peut donc pas s'omettre."
  tr: 'La relative précède le nom : "ici vivant un frère". La terminaison «-yan» joue le rôle de "qui".'
  es: «Que» ouvre la relative pour les personnes comme pour les choses. "Quien" ne peut pas le remplacer ici.
  de: «Der» signifie ici "qui", et s'accorde avec le masculin «Bruder». Sa proposition suit une virgule et renvoie «wohnt» à la fin.
  fr: «Qui» sert aux personnes comme aux choses, contrairement à l'anglais "who". Et «frère» ne dit pas s'il est l'aîné, ce que précisent ici le turc et le japonais.
  it: «Che» ouvre la relative et ne varie jamais. Le "qui" des questions est "chi", et «qui» signifie "ici".
  pt: «Que» suit le nom et vaut pour nos "qui" et "que". Le "qui" des questions, "quem", ne convient pas ici.
  ja: Le japonais se passe de "qui". Toute la proposition «ここに住んでいる» précède «兄», un frère aîné, comme un adjectif.
moved-when-little:
  from: 4146a4
  labels: nous | déménager | quand | je | étais | petite
  keywords: enfance, enfant, jeune, déménagement, grandir, maison
  glosses: are = sommes | es/mudamos = sommes-déplacés | pt/mudamos = sommes-déplacés
  en: La proposition en «when» peut venir à la fin ou au début, sans changer d'ordre. «Moved», bougé, suffit pour dire déménagé.
  tr: La proposition de temps vient d'abord, et la terminaison «-ken» signifie "quand", sans verbe être. «Ben» montre que vous seule étiez petite.
  es: «Cuando» n'a pas d'accent quand il relie. «Yo» est exprimé, car «era» pourrait aussi être "elle était". Un homme dit "niño".
  de: Pour une période ou un fait unique du passé, "quand" se dit «als», et non "wenn". Il renvoie «war» à la fin de sa proposition.
  fr: "Deux passés se côtoient : l'événement, «a déménagé», et le décor, «étais». L'anglais emploie le même temps pour les deux."
  it: Après «quando», la forme «ero» suffit à montrer le passage de "nous" à "je". Un homme dit "piccolo".
  pt: '«Mudamos» pourrait être un présent ou un passé : la proposition avec «quando» et «era» tranche. Un homme dit "pequeno".'
  ja: La proposition de temps vient d'abord et finit par le nom «時», "moment", qui sert de "quand". Seul le dernier verbe marque le passé.
mom-says-coming:
  from: b986b7
  labels: maman | dire | que | elle | venir
  keywords: mère, en route, message, arrive, prévenir, venir
  glosses: the = la | her = son
  en: '«That» introduit les paroles rapportées, et l''oral l''omet souvent : "Mom says she''s coming".'
  tr: Ce qu'elle dit devient un seul mot, "sa future venue", placé avant «söylüyor». «-eceğ-» fait à la fois "que" et le futur.
  es: Comme en français, «que» ne peut pas s'omettre. «Viene» se passe de pronom, puisqu'il s'agit toujours de «mamá».
  de: «Dass» suit une virgule et renvoie son verbe à la fin. Avec un seul s, "das" est l'article ou le démonstratif.
  fr: «Qu'» est obligatoire, contrairement à l'anglais. «Elle» l'est aussi, alors que les autres langues romanes s'en passent ici.
  it: «Che» introduit les paroles rapportées et ne s'omet pas ici. Ajouter "lei" soulignerait que c'est elle qui vient.
  pt: «Que» est obligatoire après «diz». Les Brésiliens disent d'ordinaire leurs pronoms, mais "ela" peut tomber quand le sujet reste le même.
  ja: Les paroles viennent d'abord, fermées par «って», un mot de citation familier qui sert de "que". Le verbe dire vient à la fin.
