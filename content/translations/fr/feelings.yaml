miss-you:
  from: 52fc0f
  labels: je | regretter (l'absence) | te
  keywords: manquer, absence, loin, distance, nostalgie, se languir
  glosses: your = ta | lack = absence
  en: "Les rôles sont à l'inverse du français : le sujet est celui qui ressent le manque, et l'absent est le complément."
  tr: 'Le sujet est celui qui ressent le manque : le «-m» final signifie "je". Le turc emploie le passé pour un sentiment déjà installé.'
  es: Le sujet est "je", et «te» est l'absent, à l'inverse du français. En Espagne, vous entendrez "te echo de menos".
  de: Ici, le sujet est celui qui ressent le manque. Tout aussi courant, "du fehlst mir" se construit comme "tu me manques".
  fr: Le français fait de l'absent le sujet, comme l'italien. En anglais, en espagnol ou en turc, le sujet est celui qui souffre de l'absence.
  it: 'Comme en français, l''absent est le sujet : la terminaison de «manchi» signifie "tu".'
  pt: On ressent l'absence de quelqu'un. L'idée se répartit entre «sinto» et «falta», avec "ta" au milieu.
  ja: Le japonais dit "envie de voir" et laisse le contexte désigner les deux personnes.
love-you:
  from: 38884b
  labels: je | aimer | te
  keywords: amour, amoureux, déclaration, adorer, chéri, Saint-Valentin
  en: Ces trois mots se disent à un conjoint, à un parent ou à un ami proche. Le même verbe sert aussi pour la pizza.
  tr: «Seni», "te", vient en premier, et "je" en dernier, dans la terminaison «-um». Le verbe prend ici la forme progressive «-iyor-».
  es: «Te amo» dit l'amour profond. "Te quiero", plus léger, convient aussi aux amis, et c'est ce que disent surtout les couples en Espagne.
  de: On le réserve surtout à la personne aimée. Famille et amis entendent plutôt "ich hab dich lieb".
  fr: '«T''» précède le verbe, alors que l''anglais et l''allemand placent ici le pronom après. Curiosité du français : ajouter "bien" affaiblit la déclaration.'
  it: «Ti amo» est amoureux. À la famille et aux amis, les Italiens disent "ti voglio bene", "je te veux du bien".
  pt: 'Les Brésiliens emploient «te» même avec ceux qu''ils appellent "você". Le Portugal le place après le verbe : "amo-te".'
  ja: Aucune des deux personnes n'est nommée. Le mot est grave et se dit peu ; les couples préfèrent "daisuki", aimer beaucoup.
very-happy:
  from: 784304
  labels: je | être | très | heureuse
  keywords: content, heureux, ravi, joie, bonheur, joyeux
  en: «Happy» couvre à la fois "content" et "heureux", un bon moment comme une vie comblée.
  tr: La terminaison «-yum» s'attache à l'adjectif et dit "je suis", sans verbe à part.
  es: «Estoy» donne votre humeur du moment. "Soy muy feliz" dit que vous êtes heureux dans la vie.
  de: «Glücklich» est un bonheur profond. Pour une bonne nouvelle, les Allemands disent "ich freue mich sehr".
  fr: «Heureuse» révèle qu'une femme parle. Dans aucune autre ligne l'adjectif n'indique ici le genre.
  it: '«Felice» est identique au féminin et au masculin. Une terminaison peut remplacer «molto» : "felicissima" ou, pour un homme, "felicissimo".'
  pt: «Estou» est le "je suis" des humeurs. Dans le parler courant du Brésil, il se réduit à "tô".
  ja: «嬉しい» est un élan de joie et se passe de verbe. Le bonheur durable est un autre mot, "shiawase".
dont-worry:
  from: a0ad0b
  labels: pas | s'inquiéter
  keywords: souci, rassurer, pas de problème, s'en faire, tranquille, inquiet
  glosses: yourself = te | pt:yourself = se | tr/Merak = souci | tr/etme = fais-pas | es/preocupes = inquiète | de/Mach = fais | pt/preocupe = inquiète | de/keine = aucune
  en: Un ordre négatif commence par «don't», suivi du verbe nu. «Worry» n'est pas pronominal.
  tr: «Merak» signifie à la fois "souci" et "curiosité". L'auxiliaire «et-» en fait un verbe, et «-me» marque la négation.
  es: L'ordre négatif prend le subjonctif, ici «preocupes». Sans «te», le verbe signifie inquiéter quelqu'un d'autre.
  de: On se fait des soucis, comme en français. La phrase se réduit souvent à "keine Sorge".
  fr: 'Entre amis, «ne» et «pas» peuvent tomber tous les deux : "t''inquiète" reste négatif sans aucun mot de négation.'
  it: Pour interdire quelque chose à un ami, on emploie «non» et l'infinitif. "Non preoccuparti" est tout aussi correct.
  pt: «Se» est le pronom réfléchi qui va avec "você". Au Portugal, un ami dit "não te preocupes".
  ja: La terminaison «-ないで» demande de ne pas faire quelque chose. Ajoutez "kudasai" pour être poli.
why-sad:
  from: ef6b45
  labels: pourquoi | être | tu | triste
  keywords: chagrin, malheureux, déprimé, cafard, tristesse, ça ne va pas
  glosses: are = es
  en: Après «why», le verbe «are» passe devant son sujet, même entre amis.
  tr: «Neden» signifie littéralement "de quoi". La terminaison «-sün» change l'adjectif en "tu es triste".
  es: Ici, "pourquoi" s'écrit en deux mots, avec un accent. En un mot et sans accent, "porque" signifie "parce que".
  de: Le verbe tient la deuxième place, juste après «warum». "Wieso" est une façon tout aussi courante de demander pourquoi.
  fr: Entre amis, le français peut garder l'ordre de l'affirmation après «pourquoi». L'anglais et l'allemand imposent l'inversion.
  it: '«Perché» signifie à la fois "pourquoi" et "parce que" : la réponse peut commencer par le même mot.'
  pt: Le Brésil écrit «por que» en deux mots dans la question, et "porque" en un seul dans la réponse.
  ja: «悲しい» signifie déjà "être triste". Le «の» final demande doucement une explication.
afraid-of-dogs:
  from: 2ae56c
  labels: je | être | effrayé | de | chiens
  keywords: craindre, phobie, effrayé, animaux, trouille, crainte
  glosses: the = les | of-the = des
  en: En anglais, on est «afraid», effrayé, au lieu d'avoir peur. Le pluriel sans article désigne les chiens en général.
  tr: 'On craint "de" quelque chose : les chiens prennent donc «-den». Le «-ar-» du verbe marque un trait durable.'
  es: Mot à mot, on a peur "aux" chiens, et «les» les annonce à l'avance. "Me dan miedo los perros" est courant aussi.
  de: On a peur "devant" quelque chose. «Angst» est le mot ordinaire pour la peur, pas seulement l'angoisse.
  fr: La peur est une chose que l'on a, alors que l'anglais en fait un adjectif. «Des» cache l'article "les", employé ici pour les chiens en général.
  it: Comme en français, on a peur "des" chiens en général. «Dei» fond "di" avec l'article "i".
  pt: Les Brésiliens nomment toute l'espèce par un singulier sans article. Au Portugal, «cachorro» est un chiot, et les chiens sont des "cães".
  ja: Les chiens sont le sujet, et ils font peur. «怖い» signifie à la fois "effrayant" et "effrayé".
proud-of-you:
  from: 355ba4
  labels: je | être | fier | de | toi
  keywords: fierté, bravo, félicitations, compliment, fière, admirer
  en: 'L''adjectif «proud» prend «of», mais le nom correspondant prend "in" : "take pride in".'
  tr: On ressent de la fierté "avec" quelqu'un, d'où «-le». Le verbe «duy-» signifie aussi "entendre".
  es: «Orgulloso» veut dire fier, sans le reproche de notre "orgueilleux". Une femme dit "orgullosa". Après «de», "tú" devient «ti», sans accent.
  de: En allemand, on est fier "sur" quelqu'un, et «auf» prend ici l'accusatif «dich».
  fr: «Fier» et "fière" se prononcent pareil, alors que les autres langues romanes font entendre le genre. Après «de», "tu" devient «toi».
  it: '«Fiero» est le cousin de notre "fier", mais son féminin s''entend : une femme dit "fiera".'
  pt: «Orgulhoso» veut dire ici fier, et une femme dit "orgulhosa". Tout le monde peut dire "tenho orgulho de você", "j'ai fierté de toi".
  ja: On considère la personne comme sa fierté. C'est solennel ; l'éloge de tous les jours est "yoku ganbatta ne", tu t'es donné du mal.
angry-with-me:
  from: c551cd
  labels: être | tu | fâchée | contre | moi
  keywords: colère, énervé, en vouloir, vexé, dispute, bouder
  glosses: 'Q-you = Q-tu | are = es | me = moi | en/with = avec | it/con = avec | es/conmigo = avec-moi : avec + moi | pt/comigo = avec-moi : avec + moi'
  en: «With», d'ordinaire "avec", marque ici la cible de la colère. Les Américains disent souvent "mad at me".
  tr: 'La colère va "à" quelqu''un : "ben" devient donc «bana». «Kızgın» se dit aussi du métal chauffé au rouge.'
  es: '"Avec moi" se dit toujours en un mot, «conmigo». À un homme, dites "enojado". L''Espagne préfère "enfadada".'
  de: En allemand courant, une personne fâchée est «sauer», "acide". "Wütend" voudrait dire furieux.
  fr: En français, la colère va «contre» quelqu'un. L'anglais et les autres langues romanes disent "avec".
  it: «Arrabbiata» est aussi le nom de la sauce piquante pour les pâtes. À un homme, dites "arrabbiato".
  pt: Au Brésil, «brava» signifie d'ordinaire "fâchée", et non "brave". Un homme est "bravo". Le Portugal dit "zangada".
  ja: Se fâcher est un verbe, et «-てる» dit que la colère n'est pas retombée. L'intonation montante fait la question.
too-tired:
  from: a0d9ff
  labels: je | être | trop | fatigué | pour | sortir
  keywords: épuisé, crevé, fatigue, sommeil, rester à la maison, refuser
  en: «Too» et «to» font notre "trop… pour". Accentués, les deux mots se prononcent pareil.
  tr: Le turc dit "fatigué au point de ne pas pouvoir sortir". "Ne pas pouvoir" est le «-ama-» du premier mot.
  es: Devant «para», le simple «muy», très, se comprend comme "trop", à la place de "demasiado". Une femme dit "cansada".
  de: Après «zum», le verbe devient un nom, d'où la majuscule de «Ausgehen». Il signifie sortir pour s'amuser.
  fr: «Trop» et «pour» disent que l'on ne sortira pas, sans aucune négation. Le turc et le japonais, eux, en mettent une.
  it: «Troppo» et «per» fonctionnent comme "trop" et "pour". Une femme dit "stanca", mais «troppo» ne change pas.
  pt: «Demais», "trop", suit l'adjectif. Une femme dit "cansada".
  ja: '«-すぎて» ajoute "trop" au verbe "se fatiguer". Le résultat est ensuite énoncé en clair : "je ne peux pas sortir".'
feel-lonely:
  from: ec5c84
  labels: parfois | je | se sentir | seule
  keywords: solitude, isolé, esseulé, mal du pays, quelquefois, seul
  glosses: alone = seule | at-the = aux
  en: L'anglais distingue «lonely», le sentiment de solitude, de "alone", le fait d'être seul. «Feel» n'est pas pronominal.
  tr: «Yalnız» signifie "seul", dans les deux sens, et aussi "seulement". On se sent, «kendimi», mais la langue familière peut omettre ce mot.
  es: Comme en français, «sola» dit un simple fait, et «me siento» en fait un sentiment. Un homme dit "solo".
  de: 'Avec «manchmal» en première place, le verbe doit suivre aussitôt : «ich» passe donc derrière lui.'
  fr: «Seule» dit le fait comme le sentiment, que l'anglais et l'allemand distinguent. Et sans «me», «sens» parlerait souvent d'odeur.
  it: «Sento» seul signifie souvent "j'entends". Avec «mi», il dit comment on se sent. Un homme dit "solo".
  pt: «Sozinha» est "só", seul, avec un diminutif. Un homme dit "sozinho".
  ja: On "devient" seul plutôt qu'on ne se sent seul. Le signe «々» répète le caractère précédent, ce qui donne "temps-temps".
make-me-laugh:
  from: 6a6207
  labels: tu | faire | me | rire
  keywords: drôle, marrant, blague, humour, rigoler, amusant
  glosses: de/bringst = amènes
  en: «Me» se place entre les deux verbes. Après «make», le second ne prend pas "to", contrairement à "you want me to laugh".
  tr: Ici, "faire" est un suffixe. Ajouté à «gül-», rire, «-dür-» donne "faire rire".
  es: Comme en français, «me» précède les deux verbes, bien que ce soit moi qui rie. «Reír» a deux syllabes.
  de: L'allemand dit "tu m'amènes au rire". «Lachen» est le verbe employé comme nom, d'où la majuscule.
  fr: «Fais» et «rire» forment un bloc, et «me» ne peut pas s'y glisser. L'anglais le met justement entre les deux.
  it: «Fai» et un infinitif s'emploient comme notre "faire". Dit froidement, cela signifie aussi "tu es ridicule".
  pt: Au Brésil, «me» précède «faz». Au Portugal, un ami dit "fazes-me rir".
  ja: «-せて» signifie "faire faire", et «くれる» y voit une faveur pour celui qui parle. Sans «いつも», "toujours", cela paraît vite sarcastique.
trust-you:
  from: 7d7544
  labels: je | faire confiance | te
  keywords: croire, se fier, compter sur, foi, avoir confiance, fiable
  glosses: es/Confío = je-me-fie | es/ti = toi | it/te = toi | pt/você = toi
  en: «Trust» est un seul verbe, suivi directement de la personne. Comme il désigne un état, l'anglais évite "I am trusting".
  tr: 'La confiance va "à" quelqu''un : "sen" devient donc «sana». «Güven-» est aussi le nom de la confiance.'
  es: On a confiance "en" quelqu'un, et «en» est obligatoire. «Confío» porte l'accent sur le í.
  de: 'Le verbe "vertrauen" veut le datif : la personne est donc «dir», jamais "dich".'
  fr: Le français emploie ici un verbe et un nom, «fais confiance». Toutes les autres lignes ont un verbe pour cela.
  it: «Mi» fait partie du verbe, comme dans "je me fie". La personne de confiance suit «di».
  pt: Le verbe exige «em», "en". Au Portugal, un ami dit "confio em ti".
  ja: Un seul verbe signifie "croire" et "faire confiance". Le «よ» final adresse cette assurance à l'interlocuteur.
little-nervous:
  from: 174b7f
  labels: je | être | un peu | nerveux
  keywords: stressé, trac, anxieux, tendu, inquiet, angoissé
  en: «A little» forme un seul adverbe, "un peu". Ici, «little» n'a rien à voir avec la taille.
  tr: «Gergin-» signifie "tendu", comme une corde. Pour un trac agréable, les Turcs disent "heyecanlıyım", je suis tout ému.
  es: Avec "soy" à la place de «estoy», vous seriez nerveux de nature. Une femme dit "nerviosa".
  de: «Etwas» signifie d'ordinaire "quelque chose", mais devant un adjectif il peut vouloir dire "un peu".
  fr: Sans «un», «peu» dirait presque le contraire. Et le même «suis» vaut pour l'humeur et le caractère, que l'espagnol distingue.
  it: «Po'» est "poco" raccourci. «Nervoso» peut aussi signifier "irritable". Une femme dit "nervosa".
  pt: Au Brésil, «nervoso» peut signifier "en colère" aussi bien qu'"anxieux". Une femme dit "nervosa".
  ja: Le japonais emploie un verbe tiré de «緊張», "tension". «-ています» montre que vous êtes en ce moment dans cet état.
hate-waiting:
  from: d359e3
  labels: je | détester | attendre
  keywords: impatient, queue, file d'attente, retard, avoir horreur, patienter
  glosses: waiting = attendre | it = le | to = de
  en: La terminaison «-ing» permet à un verbe de servir de complément. "I hate to wait" a presque le même sens.
  tr: 'On déteste "de" quelque chose : l''infinitif «beklemek-» prend donc la terminaison «-ten».'
  es: Comme en français, ce que l'on déteste faire est à l'infinitif. «Esperar» signifie aussi "espérer".
  de: «Es» garde la place du complément, jusqu'à ce que «zu warten» vienne dire ce que l'on déteste.
  fr: «Attendre» suit «déteste» sans mot de liaison, là où l'allemand ajoute "zu". Le français sépare aussi attendre et espérer, que l'espagnol dit tous deux "esperar".
  it: L'infinitif suit sans mot de liaison. «Odio» est aussi le nom "haine".
  pt: 'Le verbe est "odiar", mais il gagne un e quand le radical est accentué : «odeio».'
  ja: '«の» change "attendre" en nom. «大嫌い» est un adjectif : l''attente est donc le sujet, et non le complément.'
fell-in-love:
  from: b1b97f
  labels: je | tomber | amoureux | de | elle
  keywords: amour, coup de foudre, craquer, petite amie, s'éprendre, amoureuse
  glosses: fell = suis-tombé | became = suis-devenu | es/enamoré = suis-épris | pt/apaixonei = suis-passionné
  en: On tombe dans l'amour, comme dans un lieu. «With», avec, ne veut pas dire que c'est réciproque.
  tr: On devient amoureux "à" quelqu'un. «Ona» n'a pas de genre et pourrait aussi bien désigner un homme.
  es: Personne ne tombe. Un verbe pronominal, formé sur "amor", suffit. Il prend «de», comme en français.
  de: On s'éprend "dans" quelqu'un. Le préfixe «ver-» et «mich» changent "lieben", aimer, en tomber amoureux.
  fr: En français, on "tombe", comme en anglais, mais avec un adjectif, «amoureux». Les autres langues romanes ont ici un verbe pronominal.
  it: Sans «mi», ce serait "je suis amoureux d'elle". Une femme dit "innamorata".
  pt: Le verbe vient de "paixão", la passion, et la personne aimée suit «por».
  ja: On dit couramment "j'en suis venu à l'aimer". "Koi ni ochita", littéralement "tombé dans l'amour", appartient aux chansons et aux romans.
not-your-fault:
  from: dffd0c
  labels: ce | être | pas | ta | faute
  keywords: coupable, responsable, reproche, erreur, rassurer, culpabiliser
  glosses: your = ta | you = toi
  en: «Not» suit directement le verbe être, sans "do". "It isn't" est l'autre contraction possible.
  tr: '"Ta" est marqué deux fois, par «senin» et par la terminaison «-un». «Suç-» désigne aussi un délit.'
  es: «Culpa» est la faute dont on est coupable ; "falta" est un manque ou une faute de jeu. L'Espagne dit plutôt "no es culpa tuya".
  de: «Schuld» dit en un mot la faute, la culpabilité et la dette. Son pluriel, "Schulden", désigne l'argent dû.
  fr: Le français a besoin du sujet «ce», dont l'espagnol et l'italien se passent. «Ta» s'accorde avec «faute», quelle que soit la personne.
  it: Dans cette expression, «tua» suit le nom, et l'article habituel disparaît.
  pt: «Sua» s'accorde avec «culpa», à qui que vous parliez. "A culpa não é sua" est courant aussi.
  ja: «せい» est la cause d'un mal, comme "à cause de". Pour "grâce à", le japonais a "okage".
cannot-believe:
  from: 739215
  labels: je | pouvoir | pas | croire | le
  keywords: incroyable, pas possible, surprise, choqué, stupéfait, sans blague
  en: «Can't» est la contraction de "cannot". L'exclamation convient aux bonnes comme aux mauvaises nouvelles.
  tr: La seule voyelle «-a-» porte l'idée de pouvoir. Sans elle, "inanmıyorum" signifie "je ne crois pas".
  es: '«Lo» peut précéder les deux verbes ou s''attacher au second : "no puedo creerlo".'
  de: «Kann» renvoie «glauben» à la fin, et tout le reste se loge entre les deux verbes.
  fr: Le français parle d'y arriver, là où la plupart des autres disent pouvoir. «Y» reprend la nouvelle avec son "à", comme l'italien "ci".
  it: '«Ci» ne signifie pas ici "nous" : c''est notre "y", car l''italien croit "à" quelque chose.'
  pt: Les Brésiliens s'exclament simplement "je ne crois pas", sans "pouvoir" ni complément.
  ja: "Les éléments s'empilent : «信じ-» (croire), «-られ-» (pouvoir) et «-ない» (pas). Cela exprime souvent l'indignation."
need-hug:
  from: 60aed5
  labels: je | avoir besoin | un | câlin
  keywords: étreinte, réconfort, serrer dans les bras, tendresse, consoler, enlacer
  glosses: it/bisogno = besoin | de/eine = une
  en: «Hug» est à la fois nom et verbe, et «a» montre qu'il s'agit ici du nom.
  tr: Le turc dit "mon besoin d'étreinte existe". Le ç de "ihtiyaç" s'adoucit en c devant la terminaison.
  es: «Abrazo» contient "brazo", le bras. «Un abrazo» sert aussi à terminer un message entre amis.
  de: «Umarmung» se décompose en "autour" et "bras". Les noms en «-ung» sont féminins, d'où «eine».
  fr: Le français dit le besoin par un nom, comme l'italien. Son «câlin» est intime, alors que l'"abrazo" espagnol sert aussi à se saluer.
  it: 'Comme "besoin", «bisogno» est un nom : il lui faut «ho» devant et «di» derrière.'
  pt: La chose nécessaire est introduite par «de». Comme adjectif, «preciso» signifie aussi "précis".
  ja: Après cette forme du verbe, «ほしい» signifie "je veux que tu". «ハグ» vient de l'anglais "hug".
all-will-be-fine:
  from: a602ee
  labels: tout | être | bien
  keywords: s'arranger, ça va aller, rassurer, réconforter, courage, espoir
  en: Le futur demande un auxiliaire, «will». Pour réconforter, «fine» signifie "bien", et non "fin" ou "excellent".
  tr: Le futur est la terminaison «-acak», sur «ol-», être ou devenir. «Her şey» s'écrit toujours en deux mots.
  es: «Va a» forme le futur, comme notre futur proche. L'Espagne préfère "todo irá bien", tout ira bien.
  de: '«Wird» signifie "devient". Il regarde déjà vers l''avenir : pas besoin de futur.'
  fr: En français, les choses vont bien, comme en italien et en japonais ; en anglais, elles sont bien. «Ira» porte le futur sans auxiliaire.
  it: Le verbe vient d'abord, puis son sujet «tutto». Comme en français, les choses "iront" bien.
  pt: «Ficar», c'est se retrouver dans un état, et «vai» le met au futur. Le sujet «tudo» suit les deux.
  ja: 'Le japonais n''a pas de futur : le simple «いく», "aller", suffit à prédire. «よ» ajoute de l''assurance.'
thinking-of-you:
  from: c49f20
  labels: je | penser | à | toi
  keywords: pensées, soutien, affection, songer, compassion, penser
  glosses: it/Ti = te
  en: Avec «of», c'est une formule d'affection ou de soutien. "About" évoque une réflexion plus longue.
  tr: En turc, on "pense quelqu'un". «Seni» est un complément direct, sans mot pour "à".
  es: On pense "en" quelqu'un. "Pensar de" sert à donner son avis sur lui.
  de: Les pensées vont «an», à quelqu'un. Comme en français, le simple présent suffit pour une action en cours.
  fr: Avec ce verbe, la personne reste derrière, «à toi». L'italien peut la placer devant, comme si l'on disait "je te pense".
  it: L'italien peut "penser quelqu'un" directement, avec «ti». "Sto pensando a te" insiste davantage sur la personne.
  pt: 'On pense "en" quelqu''un. Le Portugal construit autrement l''action en cours : "estou a pensar em ti".'
  ja: On pense aux "choses de" quelqu'un. «のこと» suit souvent la personne qui est l'objet de pensées ou de sentiments.
movie-made-cry:
  from: 31e04e
  labels: le | film | faire | me | pleurer
  keywords: cinéma, larmes, émouvant, triste, ému, bouleversant
  glosses: that = ce | crying = pleurer | de/gebracht = amené | es/La = la
  en: Seul «made» marque le passé, et «cry», pleurer, reste nu. Les Britanniques disent d'ordinaire "film".
  tr: Une seule lettre, «-t-», change «ağla-», pleurer, en "faire pleurer". Le «-tı» qui suit est le passé.
  es: «Hizo» est le passé irrégulier de "hacer". Entre amis, «película» se réduit souvent à "peli".
  de: Le film "m'a amené aux pleurs". «Weinen» est le verbe employé comme nom, d'où la majuscule.
  fr: Trois verbes se suivent, et «m'» les précède tous. Le turc dit «a fait pleurer» en un seul mot.
  it: Trois verbes se suivent, et «mi» les précède tous, comme en français. «Ha fatto» est le passé de tous les jours.
  pt: «Fez», il a fait, ne diffère que d'une voyelle de "fiz", j'ai fait. Le Portugal dit "fez-me chorar".
  ja: Le japonais évite souvent de prendre pour sujet une chose qui agit sur quelqu'un. Il dit ici "j'ai été amené à pleurer par ce film".
kids-bored:
  from: ab8875
  labels: les | enfants | être | pris d'ennui
  keywords: ennui, s'ennuyer, rien à faire, gamins, occuper, s'embêter
  glosses: "are = sont | to-the = aux | ja/退屈してる = s'ennuient : ennui + être"
  en: «Bored» dit ce qu'ils ressentent. "Boring" dirait que les enfants sont eux-mêmes ennuyeux.
  tr: «Sıkıldı» signifie littéralement "a été pressé". Le verbe peut rester au singulier, car «-lar» marque déjà le pluriel.
  es: Le verbe décide du sens. Avec «están», ils s'ennuient ; avec "son", ils sont ennuyeux.
  de: C'est ennuyeux "aux enfants", d'où «ist» au singulier. "Die Kinder sind langweilig" les traiterait d'ennuyeux.
  fr: Le français emploie un verbe pronominal, «s'ennuient», comme l'italien. L'anglais, l'espagnol et le portugais disent être et un adjectif.
  it: Comme en français, le verbe est pronominal. Dans «annoiano», le pluriel s'entend.
  pt: "«Crianças» est féminin même s'il n'y a que des garçons : «as» et «entediadas» le sont donc aussi."
  ja: «-たち» marque un groupe de personnes. «退屈» est l'ennui, et «-してる» dit qu'ils y sont plongés en ce moment.
changed-mind:
  from: 7f76b1
  labels: je | changer | mon | avis
  keywords: décision, se raviser, opinion, idée, annuler, finalement
  glosses: en/mind = esprit | ja/気 = esprit
  en: «Mind», l'esprit, désigne votre décision ou votre avis. L'expression demande un possessif, ici «my», et non "the".
  tr: Le nom "fikir", idée, perd sa seconde voyelle devant «-im-», "mon". Le «-m» tout à la fin signifie "je".
  es: Comme en français, «de» et un nom sans article disent qu'on échange une chose contre une autre. On change ainsi de train ou d'emploi.
  de: «Meinung» est l'opinion, et ne fait que ressembler à «meine». Pour un changement de projet, on dit souvent "ich habe es mir anders überlegt".
  fr: Le français change «d'avis», sans possessif. L'anglais, l'allemand et le turc précisent que l'avis est le mien.
  it: L'italien "change idée", sans préposition, sans article et sans possessif.
  pt: On change "d'idée", tout comme "mudar de casa" signifie déménager. «De» ne laisse pas de place à "mon".
  ja: Vous ne changez pas d'avis, il change tout seul. «気», l'esprit ou l'humeur, est le sujet.
dont-want-talk:
  from: 419a4a
  labels: je | pas | vouloir | parler
  keywords: discuter, pas envie, laisse-moi, silence, contrarié, conversation
  en: La négation porte sur «want», pas sur «talk». Avec "about it", vous ne refuseriez qu'un seul sujet.
  tr: "L'ordre est presque l'inverse du nôtre : parler, vouloir, pas, je."
  es: La terminaison «-ar» marque l'infinitif, comme notre "-er". Le h de «hablar» est muet.
  de: '«Will» signifie "veux" : ce n''est pas le futur anglais. Le verbe suivant se passe de "zu".'
  fr: «Ne» et «pas» n'encadrent que «veux», et l'infinitif reste dehors. Les autres langues nient avec un seul élément.
  it: «Non voglio» est un refus ferme. "Non mi va di parlare" dit plus doucement que vous n'en avez pas envie.
  pt: «Conversar» est le verbe courant pour discuter, sans le ton soutenu de "converser". "Falar" signifie parler.
  ja: Ici, "vouloir" est une terminaison, "-tai". Elle devient «-たく-» pour que «-ない» puisse la nier.
you-scared-me:
  from: 2c6a32
  labels: tu | effrayer | me
  keywords: sursauter, effrayer, frayeur, surprise, trouille, frousse
  en: Ici, «scared» est une action passée, une frayeur soudaine. Dans "I'm scared", j'ai peur, le même mot désigne un état.
  tr: «Korkut-» est «kork-», craindre, avec un suffixe qui signifie "faire". La dernière lettre, «-n», dit qui l'a fait.
  es: La terminaison «-aste» porte à la fois "tu" et le passé. L'Espagne dit souvent "me has asustado".
  de: «Erschreckt» dit ce que l'on a fait à un autre. Celui qui sursaute est "erschrocken".
  fr: Le français courant emploie un verbe et un nom, «fait peur». Les autres langues romanes ont ici un verbe, comme notre "effrayer".
  it: Une frayeur toute fraîche prend le passé composé, avec «hai». Une femme peut aussi dire "spaventata".
  pt: Le verbe vient de "susto", une frayeur soudaine. Les Brésiliens s'écrient aussi simplement "que susto!".
  ja: Le japonais rapporte votre propre réaction, "j'ai sursauté", sans nommer le coupable.
can-you-forgive:
  from: 71a5c5
  labels: pouvoir | tu | pardonner | me
  keywords: pardon, excuses, désolé, s'excuser, se réconcilier, regret
  glosses: 'Q-you = Q-tu | can-you = peux-tu | tr/affedebilir = pardonner-pouvoir : pardonner + pouvoir + présent'
  en: «Can» demande si l'autre en trouvera la force. «Forgive» pèse bien plus lourd que "excuse".
  tr: «Affed-» réunit "af", le pardon, et l'auxiliaire "et", faire. Son t s'adoucit en d devant «-ebil-», "pouvoir".
  es: «-me» s'écrit collé à l'infinitif. Après une petite maladresse, "¿me perdonas?" suffit.
  de: 'Comme en français, on pardonne "à" quelqu''un : «mir», et non "mich". L''offense serait le complément direct.'
  fr: Seule l'intonation marque la question. «Me» précède «pardonner», alors que l'espagnol et l'italien l'accrochent à la fin.
  it: '"Perdonare" perd sa dernière voyelle pour recevoir «-mi». Pour les petites choses, les Italiens emploient "scusare".'
  pt: Le Brésil place «me» entre les deux verbes, comme nous. «Perdoar» sert aux vraies blessures, et "desculpar" aux maladresses.
  ja: On demande "me feras-tu la faveur de pardonner ?". «くれる» indique ici que la faveur va à celui qui parle.
bad-mood:
  from: cbc225
  labels: il | être | dans | mauvaise | humeur
  keywords: grognon, irritable, ronchon, mal luné, énervé, caractère
  glosses: a = une
  en: On est «in», dans une humeur, comme dans un lieu, et elle prend l'article «a».
  tr: Son moral est "cassé", mot qui sert aussi aux machines. La terminaison «-i», son, vaut pour un homme comme pour une femme.
  es: «Humor» est ici l'humeur, pas l'humour. "Malo" se réduit à «mal» devant un nom masculin.
  de: En allemand, on a mauvaise humeur, sans préposition ni article.
  fr: «Humeur» est féminin, alors que ses cousins romans sont masculins. Le français la distingue de l'humour, quand l'espagnol n'a qu'un mot.
  it: Comme en français, on est "de" mauvaise humeur. Rien n'indique le genre de la personne, car «cattivo» s'accorde avec «umore», masculin.
  pt: «Mau» signifie "mauvais", et "mal", mal. Au Brésil, ils se prononcent pareil, si bien que même les natifs s'y trompent.
  ja: On lit "lui, l'humeur est mauvaise". «は» désigne la personne, et «が» l'aspect d'elle que l'on décrit.
so-lucky:
  from: fabe0b
  labels: tu | être | tellement | chanceux
  keywords: veinard, chanceux, bol, veine, jaloux, envier
  glosses: what = quelle | good = bonne | it/fortunata = chanceuse | de/ein = un
  en: L'anglais fait de la chance une qualité de la personne. Un «so» appuyé est plus chaleureux que "very".
  tr: «Şans-» vient du français "chance". «-lı-» ajoute "avec", et «-sın», "tu es".
  es: L'espagnol s'exclame "quelle chance tu as". Souvent, on dit seulement «qué suerte».
  de: «Glück» est à la fois la chance et le bonheur. En avoir, c'est être chanceux, mais "du bist glücklich" dit que tu es heureux.
  fr: En français, on a de la «chance», avec un nom. L'anglais, l'italien et le turc emploient ici un adjectif, comme notre "chanceux".
  it: «Proprio», "vraiment", apporte l'insistance. «Fortunata» veut dire chanceuse, pas fortunée ; à un homme, on dit "fortunato".
  pt: La chance est une chose que l'on a. «Tanta», "tant de", s'accorde avec le féminin «sorte».
  ja: La chance est le sujet, et elle est bonne. Un ami envieux se contentera de soupirer "ii nā".
regret-nothing:
  from: 9d3d82
  labels: je | pas | regretter | rien
  keywords: regret, remords, se repentir, assumer, aucun regret, valoir la peine
  glosses: en/anything = quoi-que-ce-soit
  en: 'L''anglais standard ne nie qu''une fois : «don''t» appelle donc «anything», quoi que ce soit. "I regret nothing" est plus théâtral.'
  tr: '«Pişman» est un adjectif : on le nie avec «değil-», et non par une terminaison verbale. On est repentant "de" quelque chose.'
  es: «No» et «nada» vont ensemble, comme "ne" et "rien". Quand «nada» suit le verbe, les deux sont obligatoires.
  de: «Nichts» dit à lui seul "ne… rien". Sans son s final, ce serait simplement "pas".
  fr: «Rien» prend la place de "pas" et fait la paire avec «ne», là où l'allemand n'a qu'un mot. Édith Piaf a rendu la phrase célèbre.
  it: «Mi pento» regrette ce qu'on a fait, et "rimpiango" ce qu'on a perdu ou manqué. «Niente» a besoin de «non».
  pt: «Não» attire «me» devant le verbe, même au Portugal. La seconde négation, «nada», ne fait que le renforcer.
  ja: «何も» réunit "quoi" et "même". Avec la négation «-ません», il signifie "rien".
music-calms:
  from: b1baf4
  labels: musique | calmer | me
  keywords: détendre, calmer, relaxer, chanson, stress, apaiser
  glosses: the = la
  en: «Calms» et «down» forment un seul verbe, et un pronom comme «me» doit se placer entre les deux.
  tr: 'Le verbe se bâtit par étapes : «sakin-» (calme), «-leş-» (devenir) et «-tir-» (faire).'
  es: Comme en français, la musique en général prend l'article «la», et «me» précède «calma».
  de: «Beruhigt» vient de "ruhig", calme. Le préfixe «be-» en fait une action exercée sur quelqu'un.
  fr: Le français exige «la» même pour la musique en général. L'anglais, l'allemand et le portugais du Brésil s'en passent.
  it: Avec «la», ce peut être la musique en général ou le morceau que l'on entend. «Musica» porte l'accent sur la première syllabe.
  pt: Les Brésiliens peuvent omettre l'article devant un sujet général. «Música» est aussi le mot courant pour une chanson.
  ja: La musique n'agit pas sur vous. Le japonais dit "quand j'écoute de la musique, je me calme", avec «と» pour un résultat qui suit toujours.
nobody-understands:
  from: 658452
  labels: personne | ne pas | comprendre | me
  keywords: incompris, frustré, seul, écouter, comprendre, solitude
  en: «Nobody» porte toute la négation, sans équivalent de "ne". Il compte comme un singulier, d'où le «-s».
  tr: «Kimse» signifie en fait "quiconque". Il prend ici le sens de "personne" avec la négation «-mı-» du verbe.
  es: 'Devant le verbe, «nadie» se passe de "no". Placé à la fin, il l''exige : "no me entiende nadie".'
  de: «Niemand» est le négatif de "jemand", quelqu'un. Dans la conversation, "keiner" est tout aussi courant.
  fr: Même en tête, «personne» garde «ne». En espagnol, en italien et en portugais, le mot pour "personne" suffit alors à nier.
  it: 'En tête, «nessuno» suffit à nier. À la fin, il lui faut "non" : "non mi capisce nessuno".'
  pt: «Ninguém» est le pendant négatif de "alguém", quelqu'un. Quand il vient en tête, le verbe ne prend pas "não".
  ja: «誰も» a besoin de la négation «-ない» pour signifier "personne". «くれ-» ajoute la peine d'une attention que nul ne vous accorde.
hope-she-comes:
  from: 314899
  labels: je | espérer | que | elle | venir
  keywords: souhaiter, pourvu que, espoir, venir, arriver, attendre
  glosses: it:comes = vienne | pt:comes = vienne
  en: Après «hope», le présent peut viser l'avenir. "That", notre "que", est d'ordinaire omis.
  tr: «Umarım» ouvre la phrase un peu comme "pourvu que". «Gelir» n'a pas de terminaison de personne, et vaut pour lui, elle ou une chose.
  es: 'Contrairement au français, l''espoir veut le subjonctif : "viene" devient «venga». Ajoutez "ella" si l''on ne sait pas de qui il s''agit.'
  de: L'oral omet souvent "dass", mais la virgule reste. «Kommt» montre que «sie» signifie "elle", et non "ils".
  fr: Après «espère», le français met un simple futur, «viendra». L'espagnol, l'italien et le portugais exigent le subjonctif.
  it: '«Spero che» appelle le subjonctif «venga». Cette forme vaut pour je, tu, il et elle : ajoutez "lei" en cas de doute.'
  pt: «Espero» signifie aussi "j'attends". «Venha» est le subjonctif, qui exprime ce que l'on souhaite sans le savoir.
  ja: Pas de verbe espérer. On dit "si elle vient, c'est bien", et «な» en fait un souhait murmuré à soi-même.
so-sorry:
  from: e6fd85
  labels: je | être | vraiment | désolée
  keywords: pardon, excuses, s'excuser, navré, regretter, condoléances
  glosses: es:it = le | de:it = cela | ja/ごめん = pardon | tr/Çok = très | en/so = tellement | de/so = tellement
  en: Les mêmes mots servent à s'excuser et à compatir à une mauvaise nouvelle dont on n'est pas responsable.
  tr: «Üzgünüm» signifie littéralement "je suis triste". Pour demander franchement pardon, dites "özür dilerim".
  es: L'espagnol dit "je le ressens beaucoup". «Lo» représente ce qui est arrivé, et reste dans cette formule figée.
  de: 'Ce qui est arrivé vous "fait de la peine" : «es» est le sujet, et vous êtes «mir», "à moi".'
  fr: Le français décrit un état avec un adjectif, «désolée», comme l'anglais. Il est seul ici à indiquer, par écrit, qu'une femme parle.
  it: Ce qui est arrivé vous "déplaît". «Dispiace» exprime ici le regret ou la compassion ; "je n'aime pas" se dit "non mi piace".
  pt: «Sinto muito», "je ressens beaucoup", sert aux vrais regrets et aux condoléances. Pour une maladresse, "desculpa" suffit.
  ja: «ごめん» sert à s'excuser, et non à compatir. «ね» l'adoucit. À un inconnu, dites "sumimasen".
crying-because-happy:
  from: a1dbf5
  labels: je (pleurer) | pleurer | parce que | je (heureuse) | être | heureuse
  keywords: larmes de joie, émotion, ému, bonheur, raison, pleurer
  glosses: de/bin = suis
  en: «Because» introduit la raison, qui garde l'ordre d'une phrase ordinaire. Elle pourrait aussi venir en premier.
  tr: La raison vient d'abord, et «için» la clôt. On lit "pour mon fait d'être heureuse, je pleure".
  es: «Porque», "parce que", s'écrit en un mot, sans accent. La question "pourquoi" en compte deux, "por qué".
  de: «Weil» renvoie le verbe «bin» à la fin de sa proposition, et une virgule le précède toujours ici.
  fr: «Parce que» s'écrit en deux mots mais n'en vaut qu'un. Il ne change pas l'ordre des mots, contrairement à l'allemand "weil".
  it: «Perché» signifie ici "parce que", et le même mot demande "pourquoi". Chaque verbe indique "je" à lui seul.
  pt: «Porque» s'écrit en un mot quand il donne une raison. Au Brésil, la question "pourquoi" en compte deux, "por que".
  ja: La raison vient d'abord, terminée par «から», "parce que". Le «の» final présente la phrase comme une explication.
