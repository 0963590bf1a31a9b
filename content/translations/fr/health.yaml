headache:
  from: cee2e8
  labels: je | avoir | tête | douleur
  keywords: migraine, douleur, crâne, aspirine, antidouleur, céphalée
  glosses: the = la | en/a = une | it/Ho = j'ai
  en: L'anglais réunit la tête et la douleur en un seul nom, et le compte avec «a».
  tr: La tête est le sujet. Vous n'apparaissez que dans la terminaison «-ım», "ma".
  es: La tête vous fait mal. «Me» dit déjà à qui elle est, d'où «la» plutôt que "ma".
  de: Un mot composé unit «Kopf-» (tête) et «-schmerzen» (douleurs), d'ordinaire au pluriel.
  fr: En français, le sujet est celui qui souffre, et «à la tête» situe le mal. L'espagnol, le turc et le japonais font ici de la tête le sujet.
  it: La douleur vient d'abord, et «di» précise où, comme dans notre "mal de tête", mais sans article.
  pt: «Estou com», "je suis avec", est la façon habituelle de signaler un symptôme au Brésil.
  ja: «痛い» est un adjectif qui signifie déjà "être douloureux". Ici, «です» n'ajoute que la politesse.
need-doctor:
  from: d49ecc
  labels: je | avoir besoin | un | médecin
  keywords: docteur, généraliste, consultation, cabinet, malade, soins
  glosses: it/bisogno = besoin
  en: «Need» prend son complément directement, sans "de". «Doctor» vaut pour un homme comme pour une femme.
  tr: Le turc dit que votre besoin existe. Ce qu'il vous faut prend la terminaison «-a», "à".
  es: «Médico» nomme le métier. Pour s'adresser à un médecin, on dit "doctor" ou "doctora".
  de: «Arzt» est le métier, et "Doktor" surtout un titre. Une femme est une "Ärztin".
  fr: Le français dit le besoin avec un nom, «besoin», comme l'italien. L'anglais, l'espagnol et l'allemand emploient ici un verbe, sans préposition.
  it: «Bisogno» est un nom, qui s'appuie sur «ho», "j'ai", comme en français. Vous entendrez aussi "mi serve un medico".
  pt: «Preciso» prend «de» devant un nom. Devant un verbe, les Brésiliens l'omettent d'ordinaire.
  ja: On dit vouloir se faire examiner par un médecin, avec «-たい» pour le souhait. La traduction littérale, "isha ga hitsuyō desu", est plus raide.
not-feel-well:
  from: ea7e4e
  labels: je | pas | se sentir | bien
  keywords: malade, malaise, souffrant, patraque, mal, se sentir
  glosses: pt:feeling = sentant
  en: Ici, «well» est un adjectif, "en bonne santé". «Feel» n'est pas pronominal.
  tr: Comme en français, on se sent, avec «kendimi», "moi-même". La négation est le petit «-mi-» au milieu du verbe.
  es: «Me siento» peut signifier "je me sens" ou "je m'assois". À côté de «bien», il s'agit de votre état.
  de: Le verbe exige «mich», et «nicht» les suit tous deux. "Mir geht es nicht gut" est tout aussi courant.
  fr: "«Ne» et «pas» encadrent le pronom avec le verbe. En anglais, le verbe n'est pas pronominal : rien ne correspond à «me»."
  it: Gardez «mi». Sans lui, "non sento bene" signifie "je n'entends pas bien".
  pt: Les Brésiliens emploient la forme progressive pour leur état du moment. Le Portugal dit "não me sinto bem".
  ja: La sensation est le sujet, et elle n'est pas bonne. L'adjectif "ii" devient «よく-» devant «-ない».
where-hurts:
  from: 3e535d
  labels: où | faire mal | vous
  keywords: douleur, souffrir, médecin, blessure, douloureux, endroit
  glosses: en:does = aux. | it = ça | your = votre | to-you = à-vous
  en: Le patient n'est pas nommé ici. «It» représente la partie du corps qui fait mal.
  tr: 'Le mot interrogatif prend la terminaison "votre" : le médecin demande "votre où fait mal ?".'
  es: «Le», "à vous", désigne poliment la personne qui a mal. À un enfant, on demande "¿dónde te duele?".
  de: Le verbe "wehtun", faire mal, se coupe en «tut» et «weh». Le patient n'est pas nommé.
  fr: 'Le français est seul ici à faire du patient le sujet : «avez-vous mal». Les autres lignes demandent où cela fait mal.'
  it: Comme en français, faire mal tient en deux mots, «fa male». «Le» est le "vous" de politesse, souvent écrit sans majuscule.
  pt: Deux mots suffisent, car «dói» se passe de sujet. Montrez l'endroit et répondez "dói aqui".
  ja: '«どこ» est marqué comme sujet : la question est donc "quel endroit est douloureux ?".'
pharmacy-open:
  from: 651186
  labels: être | la | pharmacie | ouverte
  keywords: pharmacien, de garde, médicament, horaires, fermé, officine
  en: «Is» passe en tête pour interroger. Les Américains disent aussi "drugstore", et les Britanniques "chemist's".
  tr: «Mı» change l'affirmation en question. Après la fermeture, cherchez la "nöbetçi eczane", la pharmacie de garde.
  es: Être ouvert est un état passager, d'où «está». «Abierta» s'accorde avec le nom qui le suit.
  de: Les médicaments se vendent à l'«Apotheke». Une "Drogerie" a des produits de toilette et des vitamines, mais rien sur ordonnance.
  fr: La question soignée nomme le sujet, puis le reprend par «elle». L'italien et le portugais laissent faire la seule intonation.
  it: Les mots sont ceux de l'affirmation, et seule l'intonation interroge. Accentuez le i de «farmacia».
  pt: Le premier mot, «a», est l'article "la". Au Brésil, beaucoup de pharmacies affichent "drogaria".
  ja: «開いています» est une forme verbale. Elle dit que le magasin a ouvert et le reste.
son-fever:
  from: 4d0064
  labels: mon | fils | avoir | fièvre
  keywords: température, enfant, malade, grippe, fiévreux, thermomètre
  glosses: a = une | the = la
  en: L'anglais compte la fièvre avec «a». Au Royaume-Uni, on entend souvent "has a temperature".
  tr: Le turc dit "la fièvre de mon fils existe". Le mot "ateş" signifie à la fois "fièvre" et "feu".
  es: «Fiebre» ne prend aucun article après «tiene». Pour une fille, seul «hijo» change, en "hija".
  de: L'ordre est celui du français, mais «Fieber» se passe de tout article.
  fr: Avec «de la», le français traite la fièvre comme une quantité. L'anglais dit "une" fièvre, l'italien "la" fièvre, et l'espagnol ne met rien.
  it: La fièvre prend l'article défini. «Mio» en a un d'ordinaire, mais le perd devant un nom de parenté au singulier comme «figlio».
  pt: On est "avec" un symptôme passager. Le Portugal dit aussi "o meu filho tem febre".
  ja: «息子» tout court désigne votre propre fils. Celui d'un autre est "musuko-san".
caught-cold:
  from: 9fe906
  labels: je | attraper | un | rhume
  keywords: enrhumé, grippe, nez qui coule, éternuer, prendre froid, malade
  glosses: tr/Soğuk = froid | es/resfrié = suis-refroidi
  en: Avec «a», «cold» est le rhume. "I got cold" ne parlerait que de température.
  tr: On "prend froid", avec le même «soğuk» que pour la météo. Pour un nez qui coule, on dit "nezle oldum".
  es: Un seul verbe pronominal, "resfriarse", signifie s'enrhumer. La maladie elle-même est "un resfriado".
  de: 'L''allemand ne dit pas ici "attraper". «Erkältet» vient de "kalt", froid : on s''est refroidi.'
  fr: Comme en anglais, le rhume est «attrapé». Mais le mot «rhume» n'évoque pas le froid, contrairement aux mots anglais, espagnol, allemand ou italien.
  it: Les Italiens prennent d'ordinaire "le" rhume, avec «il». Dans «raffreddore», on reconnaît "freddo", froid.
  pt: Les Brésiliens disent aussi «peguei» pour un bus. Au Portugal, un rhume est "uma constipação", sans rapport avec la digestion.
  ja: En japonais, on tire un rhume à soi. «風邪» se prononce exactement comme le mot "vent".
make-appointment:
  from: c8e60f
  labels: je | vouloir | réserver | un | rendez-vous
  keywords: consultation, médecin, dentiste, cabinet, créneau, rdv
  glosses: request = demander | es/una = une | pt/uma = une
  en: Devant une voyelle, l'article devient «an». On peut ajouter "to make", mais cela va de soi.
  tr: On prend rendez-vous, comme chez nous. «Randevu» est le mot français, écrit à la turque.
  es: Une «cita» peut être un rendez-vous médical ou galant. En Argentine, on demande "un turno".
  de: On le demande comme on commande un café. Un «Termin» est une heure réservée, et non un rendez-vous galant.
  fr: «Prendre rendez-vous» se passe d'article. Le même mot vaut pour un rendez-vous médical ou amoureux, que l'anglais et l'allemand distinguent.
  it: «Vorrei» peut prendre le nom directement. Pour préciser, placez "prendere" ou "fissare" juste après «vorrei».
  pt: Une visite chez le médecin ou le dentiste est une «consulta», et on la "marque", comme sur un calendrier.
  ja: La phrase reste en suspens sur «が», "mais". Cela adoucit la demande et invite la personne de l'accueil à prendre le relais.
am-pregnant:
  from: 874828
  labels: je | être | enceinte
  keywords: grossesse, bébé, maternité, attendre un enfant, future maman
  en: «Pregnant» signifie enceinte, et non prégnant. "I'm expecting" est une façon plus douce d'annoncer la nouvelle.
  tr: La terminaison «-yim» change l'adjectif en phrase entière. Son y sépare deux voyelles.
  es: «Embarazada» signifie enceinte, et non embarrassée. Comme c'est un état passager, il prend «estoy».
  de: «Schwanger» n'a pas de terminaison féminine, car l'adjectif attribut, ici après «bin», ne s'accorde pas.
  fr: Le même «suis» sert aux états passagers et durables. L'espagnol et le portugais choisissent ici leur second verbe être.
  it: «Incinta» est le cousin de notre "enceinte". La version tendre est "sono in dolce attesa", je suis en douce attente.
  pt: «Grávida» vient du latin pour "lourde". Sur les places prioritaires, vous lirez "gestante".
  ja: Le japonais emploie un verbe, "tomber enceinte", et «-います» dit que le résultat dure.
take-medication:
  from: 61b07f
  labels: vous | prendre | des | médicaments
  keywords: traitement, cachets, comprimés, pilules, ordonnance, remède
  glosses: do = aux. | something = qqch. | es/algún = quelque | es/medicamento = médicament | it/farmaco = médicament | pt/algum = quelque | pt/remédio = médicament | tr/İlaç = médicament | tr/kullanıyor = utilise
  en: Le présent simple interroge sur une habitude. Dans une question ouverte, «any» remplace "some".
  tr: On "utilise" un traitement régulier. Le simple singulier «ilaç» couvre toutes les sortes et tous les nombres.
  es: «Algún» est "alguno" raccourci devant un nom masculin. «Toma» est la forme de "usted", le vous de politesse.
  de: Le pluriel «Medikamente» n'a besoin d'aucun mot pour "des". Le verbe en tête fait la question.
  fr: En français, un nom complément a d'ordinaire un déterminant, d'où «des». L'allemand et le turc le laissent ici sans rien.
  it: «Qualche» est toujours suivi d'un singulier, même s'il s'agit de plusieurs médicaments.
  pt: «Remédio» est le mot courant pour tout médicament, même sur ordonnance.
  ja: En japonais, on boit les médicaments, même les comprimés. «-でいます» interroge sur une habitude en cours.
twice-a-day:
  from: 9bc1c4
  labels: prendre | le | deux | fois | par | jour
  keywords: dose, posologie, quotidien, médicament, comprimé, matin et soir
  glosses: time = fois | at-the = au | en/Take = prenez | tr/alın = prenez | es/Tómelo = prenez-le | de/Nehmen = prenez | it/prenda = prenez | pt/Tome = prenez
  en: «Twice» dit "deux fois" en un mot, et «a» signifie ici "par".
  tr: Le turc commence par la période, «günde», "en un jour", puis il compte, et finit par le verbe.
  es: «-lo» se soude à l'impératif, qui prend alors un accent écrit pour garder son accent tonique.
  de: Ajoutez «-mal» à un nombre pour compter les fois. La notice dira "zweimal täglich", deux fois par jour.
  fr: À l'impératif affirmatif, «le» suit le verbe, même au vouvoiement, où l'italien le met devant. «Par jour» se passe d'article.
  it: 'À l''impératif de politesse, «lo» précède le verbe. Pour un ami, il passe à la fin : "prendilo".'
  pt: Le nombre deux a un féminin, «duas», accordé avec «vezes». Le médicament reste sous-entendu.
  ja: 'La durée précède le compte : "en un jour, deux fois". «-回» sert à compter les fois.'
something-for-cough:
  from: bd1ff1
  labels: quelque chose | pour | la | toux | s'il vous plaît
  keywords: sirop, tousser, pharmacie, gorge, pastilles, médicament
  glosses: medicine = remède | please-give = donnez | en/a = une
  en: Ici, «for» signifie "pour soulager", et la toux prend l'article indéfini. Le gh de «cough» se prononce f.
  tr: «İçin», "pour", suit son nom. «Bir şey» s'écrit en deux mots.
  es: "Comme en français, un symptôme nommé en général prend l'article : «la tos»."
  de: Un remède allemand agit «gegen», contre le mal, et celui-ci ne prend pas d'article.
  fr: Le français dit «la toux», là où l'anglais dit "une" toux et l'allemand rien. Il lui faut deux mots pour «quelque chose», comme en turc.
  it: Le pharmacien demandera peut-être si la «tosse» est "secca" ou "grassa", sèche ou grasse, comme chez nous.
  pt: Les Brésiliens nomment souvent le mal sans article. À l'oral, «para» se réduit à "pra", et «algo» devient souvent "alguma coisa".
  ja: On demande "quelque chose, un médicament de toux", et «何か» laisse le choix au pharmacien. Le produit lui-même est un "sekidome", un arrête-toux.
cannot-sleep:
  from: 5ffe08
  labels: je | pouvoir | pas | dormir | pendant | nuit
  keywords: insomnie, sommeil, s'endormir, décalage horaire, somnifère, fatigué
  glosses: en/at = à
  en: L'anglais dit «at night» sans article, alors qu'il dit "in the morning".
  tr: Devant la négation «-mı-», "pouvoir" se réduit à «-ya-». La terminaison de «geceleri» signifie nuit après nuit.
  es: «De noche», littéralement "de nuit", désigne la nuit en général. "Por la noche" convient aussi.
  de: Un «-s» final change "Nacht" en "la nuit". «Kann» renvoie l'autre verbe à la fin.
  fr: «La nuit» indique le moment sans préposition. L'anglais et les autres langues romanes en mettent une ici.
  it: «Non riesco», c'est "je n'arrive pas". "Non posso" laisserait entendre que quelque chose l'empêche ou l'interdit.
  pt: «Consigo» signifie "j'arrive à". L'accent de «à» montre que "à" et "la" ont fusionné.
  ja: Une syllabe, «-れ-», ajoute "pouvoir". "Nemurimasen" dirait seulement que vous ne dormez pas.
feel-better:
  from: a855d8
  labels: je | se sentir | mieux | aujourd'hui
  keywords: guéri, rétabli, aller mieux, en forme, guérison, amélioration
  glosses: pt:feeling = sentant | tr:good = bien
  en: «Better» est le comparatif irrégulier de "well". Il peut signifier qu'on va mieux ou qu'on est guéri.
  tr: Il n'y a pas de mot à part pour "mieux". «Daha», "plus", se place simplement devant «iyi».
  es: '«Mejor» vaut pour "mieux" et "meilleur". Il contient déjà "plus" : on ne dit donc pas "más mejor".'
  de: L'allemand dit mot à mot "ça va mieux à moi". Avec «heute» en tête, le verbe garde sa deuxième place.
  fr: Le français distingue «mieux» de "meilleur". L'anglais, l'espagnol, l'allemand et le portugais n'ont qu'un mot pour les deux.
  it: La santé se dit avec "stare", comme dans "come stai?", comment vas-tu ? "Mi sento meglio" convient aussi.
  pt: Au Brésil, «me» se place entre l'auxiliaire et le verbe principal. À l'oral, «estou» se réduit souvent à "tô".
  ja: Les adjectifs n'ont pas de comparatif. C'est «よくなった», "est devenu bon", qui montre l'amélioration.
twisted-ankle:
  from: 1d951f
  labels: je | tordre | ma | la | cheville
  keywords: entorse, foulure, pied, blessure, enflé, se fouler
  glosses: my = ma | es/el = le | de/den = le | pt/o = le
  en: L'anglais met ici «my» devant la partie du corps. "The ankle" semblerait être la cheville d'un autre.
  tr: La cheville est le "poignet du pied". Le k de "bilek" s'adoucit en ğ devant la terminaison possessive.
  es: Comme en français, «me» dit à qui est la cheville, qui prend un simple «el».
  de: «Mir» désigne le possesseur, et le verbe principal attend la fin. Pour le faux pas lui-même, dites "ich bin umgeknickt".
  fr: «Me» tient lieu de possessif, là où l'anglais dit "ma cheville". Il entraîne l'auxiliaire «suis», alors que l'allemand garde avoir.
  it: '«Mi» tient lieu de possessif et appelle l''auxiliaire «sono», comme chez nous. Mais une femme accorde : "slogata".'
  pt: 'L''article «o» suffit, sans pronom : on suppose que la cheville est la vôtre. Beaucoup disent simplement "torci o pé", le pied.'
  ja: La cheville est le "cou du pied". De même, le poignet est "tekubi", le cou de la main.
breathe-deeply:
  from: 0074eb
  labels: respirer | profondément
  keywords: inspirer, souffle, poumons, à fond, auscultation, se calmer
  glosses: in = dedans | en/Breathe = respirez | tr/alın = prenez | es/Respire = respirez | de/Atmen = respirez | it/Respiri = respirez | pt/Respire = respirez
  en: Le verbe «breathe» a une voyelle longue et un e final. Le nom "breath" n'a ni l'un ni l'autre.
  tr: Respirer, c'est "prendre souffle", et «derin» se place devant. La terminaison «-ın» rend l'ordre poli.
  es: L'adjectif «hondo» sert ici d'adverbe, tel quel. "Respire profundo" est courant aussi en Amérique latine.
  de: Le verbe "einatmen" se coupe en deux, laissant «ein» à la fin. Remplacez-le par "aus", et vous expirez.
  fr: «-ment» fait l'adverbe, comme en italien et comme l'anglais "-ly". L'espagnol, le portugais et l'allemand gardent ici l'adjectif nu.
  it: Pour ce verbe, l'impératif de politesse finit par «-i». À un ami ou à un enfant, on dirait "respira".
  pt: «Fundo» se passe de terminaison d'adverbe, un peu comme "à fond". On dit la même phrase pour calmer quelqu'un.
  ja: '«深呼吸» est un nom de trois caractères : "profond", "expirer" et "inspirer". «して», "faire", le change en verbe.'
is-serious:
  from: ef4803
  labels: être | ce | grave
  keywords: sérieux, dangereux, inquiétant, diagnostic, gravité, docteur
  en: Pour une maladie, «serious» signifie grave. Pour une personne, il veut dire qu'elle ne plaisante pas.
  tr: Le turc demande "une chose sérieuse ?". "Ciddi mi?" tout seul n'est souvent qu'un "sérieux ?" étonné.
  es: «Es grave» parle de la maladie. "Está grave" dit que le patient est dans un état grave.
  de: «Schlimm» est le mot courant pour ce qui est grave. L'allemand "seriös" signifie digne de confiance.
  fr: L'intonation suffit, sans l'inversion de l'anglais ou de l'allemand. Mais le français exprime ici le sujet «c'», dont les autres langues romanes se passent.
  it: «Grave» se prononce en deux syllabes. L'accent distingue «è», "est", de "e", "et".
  pt: «Grave» est le choix le plus sûr, car "é sério?" signifie d'ordinaire "c'est vrai ?".
  ja: Dans «重症», la gravité se dit avec le caractère "lourd". Un cas bénin est "keishō", léger.
without-prescription:
  from: 9b11dd
  labels: je | pas | avoir | ordonnance
  keywords: prescription, pharmacie, médicament, vente libre, sans ordonnance, médecin
  glosses: a = une | the = la | my = ma | it/ho = j'ai | de/kein = aucun
  en: L'article «a» reste après la négation. Un médicament sans ordonnance se vend "over the counter".
  tr: «Yok» dit "il n'y a pas" en un mot. Avec «-m», "ma", sur le nom, il signifie que vous n'en avez pas.
  es: «Receta» est à la fois l'ordonnance et la recette de cuisine. Pas d'article après «no tengo».
  de: «Kein» correspond à "pas de". Un «Rezept» est une ordonnance ou une recette de cuisine, et non un reçu.
  fr: La négation change "une" en «d'». Le français parle d'«ordonnance», là où l'espagnol, l'italien et l'allemand emploient leur mot pour "recette".
  it: L'italien dit «la ricetta», celle qu'exige ce médicament. Le même mot signifie "recette".
  pt: «Receita» est aussi la recette, de cuisine ou d'argent. En cas de doute, dites "receita médica".
  ja: Avoir une chose sur soi, c'est la tenir. Dans une phrase négative, «は» remplace souvent la marque de l'objet.
quit-smoking:
  from: 83297b
  labels: je | arrêter | fumer
  keywords: cigarette, tabac, fumeur, clope, sevrage, cesser
  glosses: to = de | en/quit = ai-arrêté | ja/やめた = ai-arrêté
  en: «Quit» signifie ici arrêter, et a la même forme au passé et au présent. L'habitude abandonnée prend «-ing».
  tr: On laisse la cigarette, sans verbe pour fumer. Quand il en faut un, le turc "boit" les cigarettes.
  es: «Dejé» seul signifie "j'ai laissé". Avec «de» et un verbe, il veut dire "j'ai arrêté".
  de: «Aufgehört» contient le verbe "hören", entendre, mais avec «auf-» il signifie "arrêté".
  fr: «De» relie «arrêté» au verbe suivant, comme dans les autres langues romanes. Le turc et le japonais nomment le tabac, sans verbe fumer.
  it: «Smesso» est le participe irrégulier de "smettere", cesser une activité. Il se relie au verbe suivant par «di».
  pt: La préposition compte. Avec "para" à la place de «de», vous vous seriez arrêté pour fumer.
  ja: On arrête la chose, pas l'action. «タバコ», emprunté au portugais, est le mot habituel pour les cigarettes.
should-rest:
  from: 949e22
  labels: tu | devoir | se reposer
  keywords: repos, s'allonger, se détendre, lever le pied, conseil, fatigué
  glosses: yourself = te | en/should = devrais | de/solltest = devrais | pt/deveria = devrais | de/ausruhen = reposer | tr/Dinlenmelisin = reposer-dois-tu
  en: «Should» donne un conseil, comme "devrais". «Rest» signifie se reposer, et non rester.
  tr: Un seul mot empile «dinlen-» (se reposer), «-meli-» (devoir) et «-sin» (tu).
  es: «Descansar» est "cansar", fatiguer, annulé par «des-», et n'est pas pronominal. «Deberías» est un "tu dois" adouci.
  de: En allemand aussi, on se repose. «Solltest» est un conseil, tandis que "sollst" transmet une consigne.
  fr: Le conditionnel «devrais» change l'obligation en conseil. Le verbe est pronominal, contrairement aux verbes anglais, espagnol et portugais.
  it: Le conditionnel adoucit "devoir", comme en français. «-ti», "te", s'accroche à la fin de l'infinitif.
  pt: «Deveria» est le conditionnel de "devoir". Dans la conversation, il est souvent remplacé par "devia".
  ja: 'Le conseil est une comparaison : "le côté où tu t''es reposé est bon". Le verbe est au passé, bien que le repos reste à venir.'
threw-up:
  from: f46fb4
  labels: je | vomir | ce | matin
  keywords: nausée, vomissement, gastro, estomac, intoxication, vomir
  en: «Threw up», littéralement "jeté en haut", est une seule idée en deux mots. "Vomited" est plus médical.
  tr: Attention aux voyelles de «kustum», qui se disent "ou". Avec des trémas, "küstüm" signifie "je me suis vexé".
  es: «Mañana» seul signifie "demain", mais après «esta», c'est le matin. Pour le jour même, l'Espagne dirait "he vomitado".
  de: Ce matin se dit "aujourd'hui tôt", ou "heute Morgen". Hors du cabinet médical, on dit "ich habe mich übergeben".
  fr: «Vomi» sert à la maison comme chez le médecin, alors que l'anglais et l'allemand ont un terme courant et un terme plus médical.
  it: «Sta-» est un abrégé de "cette", soudé au nom. On le retrouve dans "stasera", ce soir.
  pt: Les Brésiliens disent «hoje de manhã», "aujourd'hui de matin". "Esta manhã" y paraît plus soutenu.
  ja: «今朝» s'écrit "maintenant" plus "matin", mais a une lecture à part, "kesa". Il se passe de particule.
feel-dizzy:
  from: 628259
  labels: je | se sentir | étourdi
  keywords: tête qui tourne, étourdissement, malaise, tournis, s'évanouir, vertige
  glosses: the = la | my = ma
  en: «Dizzy» vaut pour la pièce qui tourne comme pour la sensation de défaillir. Pour la seconde, on peut dire "lightheaded".
  tr: 'Le turc dit "ma tête tourne". La tête est le sujet : pas besoin du verbe sentir.'
  es: «Mareado» remonte à "mar", la mer, et se dit aussi du mal de mer ou des transports. Une femme dit "mareada".
  de: Cette phrase n'a pas de sujet. La personne est au datif, «mir», "à moi".
  fr: En français, on a «des vertiges», un nom au pluriel, là où l'anglais, l'espagnol et le portugais emploient un adjectif.
  it: Le sujet, «la testa», vient en dernier. Elle tourne, et «mi» dit à qui cela arrive.
  pt: Avec «estou», «tonto» signifie étourdi. Avec "sou", il veut dire bête. Une femme dit "tonta".
  ja: «がします» rapporte une sensation qui vous vient. Odeurs, bruits et frissons suivent le même modèle.
open-mouth:
  from: 178896
  labels: ouvrir | votre | la | bouche
  keywords: dentiste, gorge, dents, examen, médecin, ouvrir
  glosses: your = votre | open = ouvert | en/Open = ouvrez | tr/açın = ouvrez | es/Abra = ouvrez | de/Machen = faites | it/Apra = ouvrez | pt/Abra = ouvrez | de/den = le
  en: L'anglais précise à qui est la bouche, même quand c'est évident. Un dentiste dit simplement "open wide".
  tr: Le mot "ağız" perd sa seconde voyelle quand on ajoute «-ınız-», le "votre" de politesse.
  es: 'Comme en français, «la» suffit : ce ne peut être que votre bouche. À un enfant, on dit "abre la boca".'
  de: L'allemand courant "fait ouvert", et «auf» va à la fin. Avec "zu" à sa place, vous fermez la bouche.
  fr: Le possesseur étant évident, le français se contente ici de «la». L'anglais et le turc précisent "votre".
  it: «Apra» est l'impératif de politesse, et "apri" le familier. Faites durer le double c de «bocca».
  pt: À l'oral, l'article «a» se fond dans la fin de «abra». Dans le parler détendu, les Brésiliens disent "abre a boca".
  ja: Le caractère «口» est le dessin d'une bouche ouverte. Même la consigne d'un médecin finit par «ください».
bee-stung:
  from: 45fa66
  labels: une | abeille | piquer | me
  keywords: piqûre, guêpe, insecte, dard, allergie, enflé
  en: «Stung» est le passé de "sting". En anglais, ce verbe se dit des abeilles, mais les moustiques "mordent".
  tr: 'Peu importe quelle abeille : «arı» reste donc nu, juste avant le verbe et après «beni».'
  es: "L'abeille est l'information nouvelle : elle vient en dernier, bien qu'elle soit sujet. Le même verbe sert aux moustiques."
  de: La victime peut venir en tête, car la forme «mich» la désigne déjà comme complément.
  fr: Le français garde le sujet, «une abeille», en tête. L'espagnol, l'italien, l'allemand et le turc commencent ici par la victime.
  it: «Ape», l'abeille, se prononce en deux syllabes. Le mot est féminin, d'où l'apostrophe de «un'».
  pt: 'Le Brésil place «me» devant le verbe. Le Portugal l''attache à la fin : "picou-me".'
  ja: Les mésaventures se racontent souvent du côté de la victime, au passif. «に» désigne le coupable, et «ハチ» vaut aussi pour les guêpes.
am-diabetic:
  from: 4afe26
  labels: je | être | diabétique
  keywords: diabète, insuline, glycémie, sucre, maladie chronique, hypoglycémie
  en: «Diabetic» est ici un adjectif, donc sans article. Beaucoup préfèrent "I have diabetes".
  tr: Le terme courant est "malade du sucre". Les médecins emploient aussi le mot "diyabet".
  es: Un état durable prend «soy» plutôt que "estoy". Une femme dit "diabética".
  de: L'allemand emploie un nom sans article, comme pour les métiers. Une femme dit "Diabetikerin".
  fr: «Diabétique» ne révèle pas le genre, contrairement à l'allemand et aux autres langues romanes.
  it: 'Une femme dit "diabetica". Pour nommer la maladie, ajoutez l''article : "ho il diabete".'
  pt: «Sou» marque un état durable, alors qu'une maladie passagère prend "estou". Une femme dit "diabética".
  ja: Il suffit de nommer la maladie et d'ajouter «です». Ses trois caractères signifient "sucre", "urine" et "maladie".
wash-hands:
  from: 91905c
  labels: laver | tes | les | mains
  keywords: savon, propre, hygiène, microbes, lavabo, se laver
  glosses: your = tes | yourself = toi | en/Wash = lave | tr/yıka = lave | de/Wasch = lave | pt/Lava = lave | ja/洗って = lave
  en: L'impératif est le verbe nu. «Your» est nécessaire, sauf sur les panneaux, où l'on peut lire "wash hands".
  tr: 'Trois terminaisons suivent «el-», la main : «-ler-» pour le pluriel, «-in-» pour "ton" et «-i» pour l''objet.'
  es: «-te», sur le verbe, dit à qui sont les mains. «Manos» est féminin malgré son o, d'où «las».
  de: «Dir» désigne le possesseur des mains. "Wasch dich" demanderait de se laver tout entier.
  fr: «Toi» dit à qui sont les mains et remplace le possessif, qu'emploient ici l'anglais et le turc.
  it: Accentuez «lavati» sur la première syllabe. Accentué sur la deuxième, il signifie "lavés".
  pt: Ni "tes" ni "toi" ne sont nécessaires. «Lava» est l'impératif de l'oral ; les panneaux disent "lave".
  ja: «手» désigne une main ou les deux, car les noms se passent de pluriel. Finir sur «-て» fait une demande familière.
hurts-walking:
  from: e14153
  labels: ça | faire mal | quand | je | marcher
  keywords: douleur, jambe, pied, genou, boiter, marcher
  glosses: at-the = au | walking = marcher
  en: «When» signifie ici "chaque fois que". «It» vous dispense de nommer l'endroit douloureux.
  tr: 'La terminaison «-yünce» signifie "quand". Elle n''indique pas la personne : celui qui marche est sous-entendu.'
  es: «Al» devant un infinitif équivaut à "en marchant". Vous n'apparaissez que dans «me», celui qui a mal.
  de: Ici, «wenn» signifie "chaque fois que". «Laufe» peut vouloir dire courir, mais signifie souvent marcher dans la langue courante.
  fr: Le français exprime ici deux sujets, «ça» et «je». L'italien se passe des deux, et le japonais aussi.
  it: Aucun des deux verbes n'a de pronom, car leur forme indique le sujet. Avec un seul m, "camino" est une cheminée.
  pt: «Ando» seul signifie "je marche". Suivi de "de ônibus" ou "de bicicleta", il veut dire que l'on circule en bus ou à vélo.
  ja: «と» suit le verbe et dit ici qu'une chose entraîne l'autre. La cause vient en premier.
eyes-itch:
  from: d48870
  labels: mes | les | yeux | démanger
  keywords: démangeaison, piquer, gratter, allergie, collyre, rhume des foins
  glosses: my = mes | are = sont
  en: Les yeux sont le sujet de «itch». "My eyes are itchy" dit la même chose avec un adjectif.
  tr: Le verbe reste au singulier, comme d'ordinaire quand un sujet pluriel n'est pas humain.
  es: «Pican» est au pluriel, car son sujet, les yeux, vient à la fin. Le même verbe se dit d'un plat qui pique.
  de: 'On peut aussi commencer par soi : "mir jucken die Augen". Le j de «jucken» se prononce comme le y de "yeux".'
  fr: Le français parlé présente le symptôme par «j'ai les yeux qui». Aucune autre ligne n'emploie ici de relative.
  it: Les yeux "me" démangent. «Gli» est la forme de "les" devant un masculin pluriel qui commence par une voyelle.
  pt: Au Brésil, un seul verbe, "coçar", signifie démanger et gratter. Le Portugal dit "tenho comichão nos olhos".
  ja: «かゆい» est un adjectif, "qui démange". Rien n'indique s'il s'agit d'un œil ou des deux.
insurance-covers:
  from: 9ff55b
  labels: mon | assurance | couvrir | ça
  keywords: mutuelle, remboursement, prise en charge, frais, sécurité sociale, contrat
  glosses: does = aux. | it/La = la
  en: «Cover», c'est prendre en charge. «Does» porte la marque de la troisième personne, et le verbe principal reste nu.
  tr: L'assurance "accueille" une dépense, avec le verbe qui sert pour un invité. "Sigorta" est aussi un fusible.
  es: Le complément «lo» vient en premier, et le sujet en dernier. Comme adjectif, «seguro» signifie "sûr".
  de: L'allemand demande simplement si l'assurance paie. Le petit complément «das» se glisse avant le sujet.
  fr: «Assurance» est féminin, mais prend «mon» devant sa voyelle. Aucune autre ligne ne change ainsi de possessif pour une raison de sonorité.
  it: Le possessif «mia» veut un article devant lui, et le complément «lo» précède le verbe.
  pt: «Seguro» convient à une assurance voyage. Les Brésiliens appellent leur mutuelle "plano" ou "convênio".
  ja: On demande si l'assurance "fait effet", avec le verbe d'un médicament qui agit.
broke-arm:
  from: 6e4c36
  labels: elle | casser | son | le | bras
  keywords: fracture, os, plâtre, blessure, accident, se casser
  glosses: her = son
  en: '«She» est sujet, sans pronom réfléchi. «Her» dit que le bras est le sien : le possessif anglais suit le genre du possesseur.'
  tr: 'Rien n''indique le genre : c''est aussi "il s''est cassé le bras". La troisième personne n''ajoute aucune terminaison à «kırdı».'
  es: Avec «se», le bras est le sien. Avec "le", elle aurait cassé celui d'un autre.
  de: «Sich» montre que le bras est le sien, et l'auxiliaire reste avoir. «Hat» indique que «sie» signifie "elle", et non "ils".
  fr: «S'» tient lieu de possessif. «Cassé» ne s'accorde pas, car le complément suit, alors que l'italien accorde ici avec le sujet.
  it: 'Seul le «-a» de «rotta» montre qu''il s''agit d''une femme : l''italien accorde là où nous ne le faisons pas. Pour un homme, "si è rotto".'
  pt: Avec le simple «o», on comprend que le bras est le sien. Le Portugal dit "partiu o braço".
  ja: '«骨折» s''écrit "os" plus "casser". «彼女» peut aussi signifier "petite amie" : on emploie donc souvent un nom.'
drink-water:
  from: ca7ac5
  labels: boire | beaucoup | eau
  keywords: s'hydrater, déshydraté, soif, liquides, boire, canicule
  glosses: take = prenez | en/Drink = buvez | tr/için = buvez | de/Trinken = buvez | it/Beva = buvez | pt/Beba = buvez
  en: «Plenty», c'est autant qu'il en faut, et davantage. Il prend «of» devant un nom.
  tr: Ici, «için» est l'impératif poli "buvez". Il s'écrit exactement comme le mot "pour".
  es: L'Amérique latine "prend" une boisson ; l'Espagne préfère "beba". «Mucha» montre que «agua» est féminin, malgré "el agua".
  de: L'impératif de politesse garde «Sie» après le verbe. «Viel» reste d'ordinaire sans terminaison devant ce qui ne se compte pas.
  fr: «Beaucoup» est invariable et réclame «d'». L'espagnol et l'italien emploient un adjectif, accordé et sans préposition.
  it: Le verbe "bere" emploie le radical long «bev-». «Molta» est un adjectif, accordé avec «acqua».
  pt: Au Brésil, «bastante» signifie d'ordinaire "beaucoup", et pas seulement "assez".
  ja: La quantité va avec le verbe, après le nom et sa particule. «水» est l'eau froide ; l'eau chaude est "oyu".
nearest-hospital:
  from: e8d6ef
  labels: où | être | le | proche | le plus | hôpital
  keywords: urgences, clinique, médecin, près d'ici, soins, CHU
  glosses: en/is = est | es/está = est | de/ist = est | it/è = est | ja/です = est | es/más = plus | it/più = plus | pt/mais = plus
  en: 'Un adjectif court dit d''ordinaire "le plus" par la terminaison «-est». Les plus longs demandent un mot à part : "most modern".'
  tr: Devant tout adjectif, «en» signifie "le plus". Le mot interrogatif vient à la fin, à la place qu'aurait la réponse.
  es: «Más» vaut pour "plus" et "le plus". C'est l'article «el», devant le nom, qui en fait un superlatif, sans être répété.
  de: «Nächste» est le superlatif de "nah", proche, et signifie aussi "prochain". Un «Krankenhaus» est une maison des malades.
  fr: "Le français répète l'article : le second, «le», fait de «plus» un superlatif. Les autres langues romanes ne mettent ici l'article qu'une fois."
  it: «Più» vaut pour "plus" et "le plus". L'article devant «ospedale» en fait un superlatif, et ne se répète pas.
  pt: «Fica» est le verbe habituel pour situer un bâtiment. «Próximo» signifie ici "proche", et d'ordinaire "prochain" devant un nom.
  ja: «一番», "numéro un", sert à dire "le plus". Ne confondez pas «病院», "byōin", avec "biyōin", le salon de coiffure.
tooth-hurts:
  from: d1c8af
  labels: ma | une | dent | faire mal
  keywords: dentiste, rage de dents, carie, douleur, molaire, dentaire
  glosses: es/un = un | it/un = un
  en: 'L''anglais dit «my tooth», ma dent, même si vous en avez beaucoup. Le pluriel est irrégulier : "teeth".'
  tr: La terminaison «-im» signifie "ma". Gardez le point du premier i, car "dış" veut dire "extérieur".
  es: La dent est le sujet, mais vient à la fin, et «me» dit à qui elle est. Une molaire est "una muela".
  de: Le verbe "wehtun" se coupe en «tut» et «weh». Pour un mal de dents en général, dites "ich habe Zahnschmerzen".
  fr: Avec «j'ai mal», le sujet est celui qui souffre. Dans toutes les autres lignes, c'est la dent.
  it: La dent, nommée en dernier, vous fait mal. «Mi» rend le possessif inutile.
  pt: Les Brésiliens emploient la forme progressive «está doendo» pour une douleur du moment. Le Portugal dit "dói-me um dente".
  ja: "«歯» désigne une dent ou plusieurs. «痛い» est un adjectif : la phrase n'a pas besoin d'un verbe pour faire mal."
come-back-if-hurts:
  from: 1ae5fa
  labels: revenir | si | ça | faire mal
  keywords: repasser, contrôle, douleur, médecin, suivi, revenir
  glosses: back = de-retour | to-you = à-vous | de:come = venez | tr:come = venez | en:come = venez | es/Vuelva = revenez | it/Torni = revenez | pt/Volte = revenez
  en: Après «if», le verbe reste au présent, même pour l'avenir. Les deux moitiés peuvent changer de place.
  tr: '"Si" est la terminaison «-sa» du verbe. La condition vient d''abord, et l''impératif à la fin.'
  es: «Si» sans accent pose la condition ; "sí" avec accent signifie "oui". Le présent le suit, même pour l'avenir.
  de: «Wenn» renvoie son verbe à la fin, où «wehtut» reste d'un seul tenant. Seule, la proposition serait "es tut weh".
  fr: Un simple préfixe, «re-», dit le retour, là où l'anglais et l'allemand ajoutent un mot. Après «si», le présent vaut pour l'avenir.
  it: «Se» signifie "si", et sa proposition peut aussi venir en premier. «Torni» est l'impératif de politesse.
  pt: "Après «se», ce qui peut encore arriver prend le subjonctif futur. Ici, il ressemble à l'infinitif : «doer»."
  ja: La terminaison «-たら» signifie "si" et clôt la condition, qui précède la demande.
