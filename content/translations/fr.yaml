coffee-please:
  labels: je | vouloir | un | café | s'il vous plaît
  en: L'anglais adoucit la demande avec «'d like», forme courte de "would like" (voudrais). "I want" (je veux) paraît brusque.
  tr: Le verbe suit son complément, et la terminaison «-um» dit "je". «Bir» est à la fois l'article "un" et le nombre.
  es: «Quisiera» est une forme adoucie de "vouloir". La forme du verbe tient lieu de pronom.
  de: En allemand, on commande avec «hätte gern», "aurais volontiers". «Einen» marque le café comme complément d'objet.
  fr: Le conditionnel «voudrais» rend la demande polie. La formule de politesse est toute une proposition figée.
  it: «Vorrei» dit "je voudrais" en un seul mot. Demandez «un caffè» et l'on vous sert un expresso.
  pt: L'imparfait «queria», "voulais", adoucit la demande. Les Brésiliens gardent souvent le pronom «eu».
  ja: On dit d'abord la chose, puis la quantité. «お願いします» vaut à la fois "je voudrais" et "s'il vous plaît".
no-meat:
  labels: je | ne pas | manger | viande
  en: L'anglais a besoin de l'auxiliaire "do" pour porter la négation "not". Cet auxiliaire n'ajoute aucun sens.
  tr: Un seul mot réunit «ye-» (manger), «-mi-» (négation), «-yor-» (action en cours) et «-um» (je).
  es: «No» se place juste avant le verbe, et la terminaison «-o» dit "je".
  de: L'allemand fait porter la négation sur le nom, avec «kein», plutôt que sur le verbe. Mot à mot, "je mange aucune viande".
  fr: «Ne» et «pas» encadrent le verbe, et «ne» tombe souvent à l'oral. Après une négation, "de la" se réduit à «de».
  it: «Non» précède le verbe, dont la terminaison rend le pronom inutile.
  pt: «Não» précède le verbe. Au Brésil, «carne» désigne souvent la viande rouge, alors mentionnez aussi le poulet.
  ja: La terminaison «-ません» est une négation polie. «は» met la viande à part des aliments que vous mangez.
bring-check:
  labels: pouvoir | vous | apporter | le | addition
  en: Une question sur la capacité sert de demande. Pour l'addition, les Américains disent «check», les Britanniques "bill".
  tr: Le suffixe «-ebil-» signifie "pouvoir". Le p de "hesap" s'adoucit en b devant la terminaison qui marque un objet précis.
  es: «Puede» est la forme qui va avec "usted", le "vous" de politesse. «Cuenta» désigne aussi un compte en banque.
  de: «Können» ouvre la question et renvoie «bringen» tout à la fin. La version courte est "Zahlen, bitte".
  fr: Au restaurant, on demande «l'addition», du nom de l'opération de calcul. À l'hôtel, c'est "la note".
  it: «Può» est une troisième personne qui sert à vouvoyer. L'addition arrive rarement sans qu'on la demande.
  pt: L'ordre est celui d'une affirmation, et c'est l'intonation qui fait la question. «A» est l'article "la", et non "à".
  ja: Vous demandez si vous pouvez réclamer l'addition. Il n'est pas question de l'apporter, et l'on paie souvent à la caisse, près de la porte.

where-station:
  labels: où | être | le | gare
  en: Le mot interrogatif vient en premier, et le verbe passe devant son sujet.
  tr: Le turc n'a pas d'article défini et se passe ici de "est". «Nerede» occupe la place qu'aurait la réponse.
  es: Pour situer un lieu, on emploie «está», et non "es". À l'écrit, la question s'ouvre par un point d'interrogation renversé.
  de: L'ordre est le même qu'en français. «Bahnhof» seul désigne une gare ferroviaire et, étant masculin, prend «der».
  fr: Le français distingue la «gare», pour le train, de la "station", pour le métro. L'anglais dit "station" pour les deux.
  it: Le mot "dove" perd sa dernière voyelle devant «è», et les deux se prononcent comme un seul mot.
  pt: Pour les lieux, qui ne bougent pas, on emploie «fica», littéralement "reste".
  ja: On nomme d'abord le thème, puis on pose la question. Le japonais n'a pas d'articles.
lost-passport:
  labels: je | perdre | je | passeport
  en: L'anglais doit dire à qui est l'objet, même quand c'est évident. «Lost» est le passé irrégulier de "lose" (perdre).
  tr: Vous apparaissez deux fois, toujours en terminaison. «-um-» sur le nom signifie "mon", et «-m» sur le verbe, "je".
  es: Le «-í» accentué dit à la fois "je" et le passé. Avec "se me perdió el pasaporte", cela semble moins votre faute.
  de: À l'oral, le passé se forme en deux parties. «Habe» est en deuxième position, et «verloren» attend tout à la fin.
  fr: «Ai perdu» vaut pour un fait ancien comme pour son résultat présent. «Mon» est masculin comme le passeport, quel que soit son propriétaire.
  it: Quand le possesseur est évident, l'italien se contente de l'article «il» et omet "mon".
  pt: «Perdi», un passé en un seul mot, sert aussi pour ce qui vient d'arriver. Au Portugal, on ajoute l'article, "o meu passaporte".
  ja: On ne dit ni "je" ni "mon". Si vous ne nommez personne d'autre, on comprend que c'est vous qui avez perdu votre passeport.
want-ticket:
  labels: je | vouloir | acheter | un | billet
  en: «To» ne fait que relier les deux verbes. Le même mot «ticket» sert pour le train, l'avion, les spectacles et les amendes de stationnement.
  tr: Le billet vient en premier et "vouloir" en dernier. «Almak» signifie à la fois "prendre" et "acheter".
  es: «Boleto» est le mot courant au Mexique. Pour un voyage, une bonne partie de l'Amérique du Sud dit "pasaje", et l'Espagne "billete".
  de: «Möchte» renvoie «kaufen» à la fin. Une «Fahrkarte» sert pour le train ou le bus, pas pour l'avion ni le musée.
  fr: On prend un «billet» pour le train ou l'avion. Pour le bus ou le métro, c'est plutôt "un ticket".
  it: Au guichet, «vorrei» est plus aimable que le simple "voglio" (je veux). Le second verbe suit sans préposition.
  pt: Au Brésil, on achète une «passagem» pour un voyage et un "ingresso" pour un spectacle. Le Portugal dit "bilhete" pour les deux.
  ja: L'envie s'exprime par une terminaison, «-たい», ajoutée au radical du verbe "acheter". Dans une affirmation, c'est le souhait de celui qui parle.

call-tomorrow:
  labels: pouvoir | tu | appeler | je | demain
  en: Placé en tête, «could» (pourrais) fait de la phrase une question. Il est plus doux que "can" (peux).
  tr: Le suffixe «-abil-» signifie "pouvoir". La particule interrogative s'écrit à part et porte la terminaison de "tu".
  es: La terminaison de «podrías» dit "tu", et «-me» se colle à l'infinitif.
  de: Entre amis, une simple question vaut demande, et "anrufen" se sépare en «rufst» et «an». Après "könntest du", il reste entier.
  fr: Un trait d'union relie le verbe et le sujet inversés. «M'» se place devant le verbe dont il est le complément.
  it: L'infinitif perd son e final et reçoit «-mi». "Mi potresti chiamare" se dit tout aussi bien.
  pt: L'ordre est celui d'une affirmation, et seule l'intonation interroge. Au Portugal, on dit "ligar-me".
  ja: Vous demandez si vous pouvez recevoir la faveur d'un appel. «もらえる» indique clairement qui appelle qui.
work-from-home:
  labels: je | travailler | depuis | chez soi
  en: «Home» ne prend ici ni article ni possessif. Le présent simple indique que c'est votre façon habituelle de travailler.
  tr: La terminaison «-den» signifie "depuis" et suit le nom. Deux mots portent quatre idées, dans l'ordre inverse du français.
  es: Sans article, «casa» signifie "chez soi". «Trabajo» est aussi le nom "travail", mais veut dire ici "je travaille".
  de: «Von» et «aus» encadrent «zu Hause», "à la maison". Beaucoup de gens disent "ich arbeite im Homeoffice".
  fr: «Chez» contient déjà l'idée de domicile, et il faut donc une personne à sa suite. Le travail à distance se dit "le télétravail".
  it: «Da casa» se passe d'article. Les Italiens appellent aussi le télétravail "smart working", avec des mots anglais.
  pt: Sans article, «casa» signifie "chez soi", alors que "da casa" serait "de la maison". Les Brésiliens disent aussi "faço home office".
  ja: On travaille à la maison, et non depuis la maison, car «で» marque le lieu de l'action. «しています» indique une habitude en cours.
have-question:
  labels: je | avoir | un | question
  en: On a une question avec «have», puis on la pose avec "ask" (demander). L'anglais ne dit jamais "make" (faire) une question.
  tr: Le turc n'a pas de verbe courant pour "avoir". Il dit que "ma question" existe, avec «-m» pour "ma".
  es: Ce que l'on pose, c'est une «pregunta». "Cuestión", qui ressemble au français "question", désigne un sujet ou un problème.
  de: Mot pour mot comme en français. Pour être moins direct, remplacez «habe» par "hätte", "aurais".
  fr: «Question» s'écrit comme en anglais, mais son qu se prononce k. Le verbe qui l'accompagne est "poser", et non "demander".
  it: «Domanda» ressemble au français "demande", mais c'est ici une simple question. Le mot désigne aussi une candidature à un emploi.
  pt: «Pergunta» désigne toute question. Quand un point n'est pas clair, les Brésiliens disent souvent avoir "uma dúvida", un doute.
  ja: La question est le sujet, et elle existe, tout simplement. «質問» n'indique pas si vous en avez une ou plusieurs.

miss-you:
  labels: je | manquer | tu
  en: À l'inverse du français, la personne qui ressent le manque est le sujet, et la personne absente est le complément.
  tr: Le turc emploie le passé pour un sentiment déjà installé. Le «-m» final signifie "je", celui qui ressent le manque.
  es: Le complément «te», la personne absente, précède le verbe. En Espagne, vous entendrez "te echo de menos".
  de: Comme en anglais, le sujet est celui qui ressent le manque. Tout aussi courant, "du fehlst mir" se construit comme "tu me manques".
  fr: La personne absente est le sujet, à l'inverse de l'anglais. Dans "je te manque", c'est l'autre qui ressent l'absence.
  it: Comme en français, la personne absente est le sujet. La terminaison de «manchi» signifie donc "tu", et non "je".
  pt: On ressent l'absence de quelqu'un. L'idée se répartit entre «sinto» et «falta», avec le possessif "ta" entre les deux.
  ja: Le japonais dit "avoir envie de voir" et laisse le contexte désigner les deux personnes.
love-you:
  labels: je | aimer | tu
  en: Ces trois mots se disent à un partenaire, à un parent ou à un ami proche. Le même verbe sert aussi pour la pizza.
  tr: «Seni», "te", vient en premier, et "je" en dernier, dans la terminaison «-um». Aimer prend «-iyor-», la forme de l'action en cours.
  es: «Te amo» exprime un amour profond. "Te quiero", plus léger, convient aussi aux amis, et c'est ce que disent surtout les couples en Espagne.
  de: Ces mots sont surtout réservés au couple. À la famille et aux amis, on dit plutôt "ich hab dich lieb".
  fr: Le complément «t'» précède le verbe. Ajouter "bien" affaiblit la phrase, qui n'exprime plus que de la sympathie.
  it: «Ti amo» est une déclaration d'amour. À la famille et aux amis, les Italiens disent "ti voglio bene", "je te veux du bien".
  pt: Les Brésiliens emploient «te» même avec ceux à qui ils disent "você". Au Portugal, il suit le verbe, dans "amo-te".
  ja: Aucune des deux personnes n'est nommée. Le mot est fort et se dit rarement. Les couples préfèrent "daisuki", "aimer beaucoup".
very-happy:
  labels: je | être | très | heureux
  en: «Happy» vaut pour la joie d'un moment comme pour le bonheur d'une vie.
  tr: La terminaison «-yum» s'attache directement à l'adjectif et signifie "je suis", sans verbe à part.
  es: «Estoy» donne votre humeur du moment. "Soy muy feliz" signifie que vous êtes heureux dans la vie.
  de: «Glücklich» exprime un bonheur profond. Pour une simple bonne nouvelle, les Allemands disent "ich freue mich sehr".
  fr: «Heureuse» montre que c'est une femme qui parle. Un homme dit "heureux".
  it: «Felice» est identique au féminin et au masculin. Un suffixe peut remplacer «molto», ce qui donne "felicissima" ou, pour un homme, "felicissimo".
  pt: «Estou» est le "je suis" des humeurs. Dans la langue parlée du Brésil, il se réduit à "tô".
  ja: «嬉しい» exprime un élan de joie et se passe de verbe. Le bonheur durable a un autre mot, "shiawase".

your-name:
  labels: quel | être | vous | nom
  en: L'anglais pose la question avec un nom, "quel est votre nom", et le mot interrogatif passe en tête.
  tr: La terminaison «-ınız» est un "votre" de politesse. Aucun mot n'est nécessaire pour "est".
  es: Comme le français, l'espagnol demande comment vous vous appelez. À un enfant ou à quelqu'un que vous tutoyez, dites "¿cómo te llamas?".
  de: «Heißen» signifie "s'appeler", sans pronom réfléchi. Le «Sie» de politesse prend toujours une majuscule.
  fr: Le premier «vous» est le pronom réfléchi. Le second est le sujet, placé après le verbe pour poser la question.
  it: Le vouvoiement emprunte la troisième personne. La phrase peut donc aussi signifier "comment s'appelle-t-il ?" ou "comment s'appelle-t-elle ?".
  pt: Le portugais demande "quel" est votre nom, et met souvent un article devant le possessif.
  ja: Le préfixe de respect «お-» montre que ce nom n'est pas le vôtre, d'où l'absence de possessif. «か» marque la question.
speak-english:
  labels: vous | parler | anglais
  en: «Do» n'a pas de sens ici. Un peu comme "est-ce que", il se place en tête pour changer l'affirmation en question.
  tr: Le turc demande en général si l'on sait une langue. «Musunuz» unit la particule interrogative au "vous" de politesse.
  es: La terminaison «-a» marque le vouvoiement, et "usted" peut donc rester sous-entendu. Les noms de langues ne prennent pas de majuscule.
  de: Il suffit de mettre le verbe en tête pour poser la question. Nul besoin d'un auxiliaire comme le "do" anglais.
  fr: Le verbe et le sujet s'inversent et prennent un trait d'union. Dans la langue courante, on entend "vous parlez anglais ?".
  it: «Parla» s'adresse aux inconnus, et "parli" à un ami. Seule l'intonation montre que c'est une question.
  pt: L'ordre reste celui d'une affirmation. «Você» signifie "tu" ou "vous", mais se conjugue comme "il" ou "elle".
  ja: «話せます» signifie "pouvoir parler", et la question porte donc sur la capacité. Le suffixe «-語» marque le nom d'une langue.
where-from:
  labels: où | être | vous | de
  en: «Where» passe en tête et laisse sa préposition «from» seule à la fin.
  tr: Un seul mot suffit, avec «nere-» (où), «-li-» (de) et «-siniz» (vous). On peut répondre "İzmirliyim", je suis d'Izmir.
  es: La préposition doit rester devant «dónde». L'origine s'exprime avec «es», jamais avec "está".
  de: L'allemand demande d'où vous venez. «-her» ajoute à «wo-», "où", l'idée d'un mouvement vers celui qui parle.
  fr: Le français emploie le verbe "venir", et "de" s'élide en «d'» devant «où». La réponse commence par "je viens de".
  it: On est "de" quelque part, et la réponse nomme en général une ville, comme "sono di Roma". «Lei» est le "vous" de politesse.
  pt: «De onde» forme un bloc en tête de la question et, au Brésil, le sujet reste devant le verbe.
  ja: Vous demandez où est l'origine de la personne. «どちら», littéralement "de quel côté", est plus courtois que "doko" (où).

headache:
  labels: je | avoir | tête | mal
  en: L'anglais réunit la partie du corps et la douleur en un seul nom, précédé de l'article «a», "un".
  tr: La tête est le sujet. Vous n'apparaissez que dans la terminaison «-ım», "ma".
  es: La tête vous fait mal. «Me» dit déjà à qui elle est, et l'espagnol emploie donc «la», et non "ma".
  de: Un mot composé unit «Kopf-» (tête) et «-schmerzen» (douleurs), normalement au pluriel.
  fr: Le français situe la douleur avec "avoir mal à". Il suffit de changer la partie du corps pour signaler une autre douleur.
  it: La douleur vient en premier, et «di» précise où elle est, comme dans "mal de tête".
  pt: «Estou com», "je suis avec", est la façon habituelle de signaler un symptôme au Brésil.
  ja: «痛い» est un adjectif qui signifie déjà "est douloureux". Ici, «です» n'ajoute que la politesse.
need-doctor:
  labels: je | avoir besoin | un | médecin
  en: «Need» se construit directement, sans préposition. «Doctor» vaut pour un homme comme pour une femme.
  tr: Le turc dit que votre besoin existe. Ce dont vous avez besoin prend la terminaison «-a», "à".
  es: «Médico» est le nom du métier. Pour s'adresser à un médecin, on dit "doctor" ou "doctora".
  de: «Arzt» désigne le métier, tandis que "Doktor" est surtout un titre. Au féminin, on dit "Ärztin".
  fr: Le français passe par un nom, dans "avoir besoin de". «Médecin» désigne la personne, et "médecine" la science.
  it: «Bisogno» est un nom, comme "besoin", et s'appuie donc sur «ho», "j'ai". Vous entendrez aussi "mi serve un medico".
  pt: «Preciso» est suivi de «de» devant un nom. Devant un verbe, les Brésiliens omettent cette préposition.
  ja: Vous dites vouloir qu'un médecin vous examine, avec «-たい» pour le souhait. La tournure littérale "isha ga hitsuyō desu" est plus raide.
not-feel-well:
  labels: je | ne pas | se sentir | bien
  en: Ici, «well» est un adjectif qui signifie "en bonne santé". Contrairement à "se sentir", «feel» n'a pas de pronom réfléchi.
  tr: «Kendimi», "moi-même", joue le rôle du "me" de "je me sens". La négation est le petit «-mi-» au milieu du verbe.
  es: «Me siento» peut signifier "je me sens" ou "je m'assois". À côté de «bien», il s'agit de votre état.
  de: Le verbe exige «mich», et «nicht» vient après les deux. "Mir geht es nicht gut" est tout aussi courant.
  fr: «Ne» et «pas» encadrent à la fois le pronom et le verbe. Sans «me», le verbe parle souvent d'odeur.
  it: Gardez bien le «mi». Sans lui, "non sento bene" signifie "je n'entends pas bien".
  pt: Les Brésiliens emploient la forme progressive pour leur état du moment. Au Portugal, on dit "não me sinto bem".
  ja: La sensation est le sujet, et elle n'est pas bonne. L'adjectif "ii" (bon) devient «よく-» devant «-ない».

embarrassed:
  labels: je | être | gêné
  en: «Embarrassed» ressemble à l'espagnol "embarazada", qui signifie "enceinte".
  tr: Un seul verbe au passé dit que la gêne vous a envahi. Il est le même pour un homme et pour une femme.
  es: Ne dites jamais "embarazada", qui ressemble au français "embarrassée" mais signifie "enceinte". Un homme dit "avergonzado".
  de: C'est la situation qui vous est gênante. «Peinlich» ressemble à l'anglais "painful" (douloureux), mais parle de honte.
  fr: «Gênée» est le mot de tous les jours. Un homme écrit "gêné", qui se prononce de la même façon.
  it: «Imbarazzata» signifie bien "embarrassée", contrairement à l'espagnol "embarazada", enceinte. Un homme dit "imbarazzato".
  pt: Le mot vient de "vergonha", la honte. Au Brésil, "embaraçado" signifie souvent "emmêlé". Un homme dit "envergonhado".
  ja: Un seul adjectif signifie "gêné" et "gênant". La personne qui parle est sous-entendue.
this-is-poison:
  labels: ne pas | toucher | ça | ce | être | poison
  en: Même à l'impératif, il faut "do" pour porter "not". En allemand, «poison» se dit "Gift", comme le mot anglais pour "cadeau".
  tr: Le radical seul, «dokun-», donne l'ordre "touche", et «-ma» en fait une interdiction.
  es: «Veneno» désigne tout poison, pas seulement le venin d'un animal. Après «no», l'impératif "toca" devient «toques».
  de: «Gift» ressemble à l'anglais "gift" (cadeau), mais signifie "poison". Un cadeau se dit "Geschenk".
  fr: Le s de «poison» se prononce z. Ce seul son le distingue de "poisson", un piège pour qui apprend le français.
  it: Pour interdire quelque chose à un ami, on emploie «non» et l'infinitif. Le complément «-lo» se colle à la fin du verbe.
  pt: On touche "dans" une chose, et "em" et "isso" se contractent donc en «nisso». À l'écrit soigné, on trouve "não toque".
  ja: La terminaison «-ないで» demande de ne pas agir, et «よ» appuie l'avertissement. Ni "ça" ni "ce" ne sont exprimés.
water-is-hot:
  labels: le | eau | être | chaud
  en: Le contraire de «hot» est "cold" (froid), qui ressemble dangereusement à l'italien "caldo", chaud.
  tr: L'ordre des mots suffit à faire une phrase. Inversez-les en "sıcak su" et vous obtenez "eau chaude".
  es: «Agua» est féminin mais prend «el», car il commence par un a accentué. En espagnol, "caldo" désigne un bouillon.
  de: «Heiß» se dit d'une eau vraiment très chaude. L'eau chaude du robinet s'appelle en général "warmes Wasser".
  fr: «Chaude» couvre ce que l'anglais distingue avec "warm" et "hot". Sur un robinet, C indique le chaud, et non l'anglais "cold" (froid).
  it: «Calda» ressemble à l'anglais "cold" (froid), mais signifie "chaude". L'eau froide se dit "acqua fredda".
  pt: «Está» dit comment est l'eau en ce moment. "É quente" décrirait une eau toujours chaude, comme celle d'une source thermale.
  ja: L'eau chaude a un nom à elle, «お湯». Le mot habituel, "mizu", laisse entendre qu'elle est froide.

how-are-you:
  labels: bonjour | comment | aller | vous
  en: C'est plus une salutation qu'une question. On attend une réponse brève, "fine, thanks" (bien, merci).
  tr: La terminaison «-sınız», le "vous" de politesse, s'attache directement à "comment". À un ami, dites "nasılsın".
  es: Le point d'interrogation renversé n'ouvre que la partie interrogative. Pour un ami, ajoutez un s et dites "¿cómo estás?".
  de: L'allemand demande comment cela va pour vous. C'est une vraie question, alors attendez-vous à une vraie réponse.
  fr: Le français prend des nouvelles avec "aller", et non "être". «Bonjour» est attendu avant toute chose, même dans un magasin.
  it: Pour la santé, on emploie "stare", et non "essere". «Salve» est un bonjour passe-partout pour ceux à qui vous ne diriez pas "ciao".
  pt: Dans cette question, le sujet reste devant le verbe. Entre amis, les Brésiliens disent "oi, tudo bem?".
  ja: On répond par oui ou non à cette question, "allez-vous bien ?". Elle se pose à quelqu'un qu'on n'a pas vu depuis un moment, pas tous les jours.
thanks:
  labels: merci
  en: Un nom au pluriel, un peu plus familier que "thank you".
  tr: Un nom avec la marque du pluriel «-ler», comme "remerciements".
  es: Toujours au pluriel, et identique quelle que soit la personne qui parle.
  de: Forme courte de "ich danke" (je remercie). En réponse à une offre, le mot peut signifier "non, merci".
  fr: Le mot est parent de l'anglais "mercy" (pitié). En réponse à une offre, il peut exprimer un refus.
  it: C'est le pluriel de "grazia" (grâce). Prononcez bien le e final.
  pt: Le mot s'accorde avec la personne qui parle. Un homme dit «obrigado», et une femme "obrigada".
  ja: Vient d'un mot ancien signifiant "rare". Ajoutez "gozaimasu" pour un inconnu ou un supérieur.
glad-to-meet:
  labels: je | être | ravi | rencontrer | vous
  en: «Meet» ne vaut ici que pour la première rencontre. Quand vous revoyez la personne, dites "glad to see you".
  tr: Un long mot dit "que nous ayons fait connaissance", et vous en êtes "devenu" content. «Memnun oldum» se dit souvent seul.
  es: Une femme dit "encantada". «-lo» est le "vous" de politesse adressé à un homme. À une femme, on dit "conocerla".
  de: Rencontrer quelqu'un, c'est "apprendre à le connaître". Le «-zu-», qui correspond à "de", se glisse au milieu du verbe.
  fr: «Vous» se place devant l'infinitif. Une femme écrit "ravie" et, en un seul mot, on dit "enchanté".
  it: «-la» est le "vous" de politesse, pour un homme comme pour une femme. Une femme dit "lieta", et chacun peut dire simplement "piacere".
  pt: Le nom «prazer», "plaisir", remplace "je suis ravi" et se dit souvent seul. "Prazer em conhecê-lo" est plus soutenu.
  ja: La raison vient d'abord, le sentiment ensuite. Une première rencontre commence en général par "hajimemashite".

find-restroom:
  labels: je | chercher | le | toilettes
  en: Avec «for», "regarder" devient "chercher". Les Américains évitent ici le mot "toilet", que les Britanniques emploient sans gêne.
  tr: Il n'y a pas d'article, mais la marque de l'objet «-i» montre que vous cherchez des toilettes précises. Sans elle, n'importe lesquelles conviennent.
  es: «Busco» se construit sans préposition, comme "je cherche". On dit «el baño» même sans baignoire, et en Espagne aussi "los aseos".
  de: Parler de la «Toilette» est tout à fait poli. Si vous demandez le "Badezimmer", on croira que vous voulez prendre un bain.
  fr: En France, «les toilettes» se dit au pluriel, même quand il n'y a qu'un seul cabinet.
  it: «Cerco» se construit sans préposition. Le gn de «bagno» se prononce comme dans "montagne".
  pt: «Procurando» signifie "en train de chercher", sans le sens du français "procurer". Au Portugal, demandez la "casa de banho".
  ja: «トイレ» est l'abréviation de l'anglais "toilet". Plus délicat, "otearai" désigne le lieu où l'on se lave les mains.
turn-left:
  labels: tourner | à gauche | à | le | coin
  en: «Left» suit le verbe sans préposition. La direction vient d'abord, le point de repère ensuite.
  tr: On tourne depuis le coin, «-den», vers la gauche, «-a». Le verbe attend la fin de la phrase.
  es: «Esquina» est un coin extérieur, comme celui d'une rue. Le coin intérieur d'une pièce est un "rincón".
  de: Le verbe "abbiegen", obliquer, se sépare en deux et encadre à la fois le lieu et la direction.
  fr: «À gauche» ne prend pas d'article. «Coin» s'écrit comme le mot anglais pour une pièce de monnaie, mais n'a pas ce sens.
  it: «Giri» est l'impératif de politesse, et à un ami on dit "gira". «Angolo» désigne à la fois un coin et un angle.
  pt: Deux petits mots cachent chacun un article. «À» réunit "a" (à) et "a" (la), et «na» réunit "em" (dans) et "a".
  ja: Avec un verbe de mouvement, «を» marque le lieu par où l'on passe, et non un complément d'objet.
far-from-here:
  labels: être | ce | loin | de | ici
  en: «Far» s'emploie surtout dans les questions et les négations. Pour dire que c'est loin, on répond souvent "it's a long way".
  tr: «-dan» signifie "de" et s'ajoute à «bura-», cet endroit. On demande aussi "buraya uzak mı?", est-ce loin jusqu'ici.
  es: «Queda», littéralement "reste", sert couramment à dire où se trouve un lieu. "Está" convient aussi.
  de: «Weit» ressemble à l'anglais "wide" (large), mais mesure ici la distance. Une rue large est "breit".
  fr: Les mots "ce" et "de" perdent leur e devant une voyelle, si bien que cinq mots se prononcent comme trois.
  it: La distance se mesure avec «da», et non "di". Pour un lieu au féminin, comme la gare, posez la question avec "lontana".
  pt: «Daqui» est la contraction de "de" et "aqui". «Longe» signifie "loin", tandis que "long" se dit "longo".
  ja: «から» suit le point de départ, ce qui donne "ici depuis". «遠い» signifie déjà "est loin".

have-reservation:
  labels: je | avoir | un | réservation
  en: «Reservation» vaut pour une chambre, une table ou un vol. En Grande-Bretagne, vous entendrez aussi "a booking".
  tr: Pour "avoir", on dit "ma réservation existe". Le possesseur n'apparaît que dans la terminaison «-um».
  es: «Reservación» est courant au Mexique et en Amérique centrale. L'Espagne et une bonne partie de l'Amérique du Sud disent "reserva".
  de: Les noms formés avec «-ung» sont féminins, d'où «eine». On dit tout aussi souvent "ich habe reserviert", "j'ai réservé".
  fr: Le t de «-tion» se prononce s. On ajoute "au nom de" pour indiquer qui a réservé.
  it: «Prenotazione», c'est le fait de noter à l'avance. "Réserver" se dit "prenotare".
  pt: Le nom est simplement «reserva», sans long suffixe. Dans la majeure partie du Brésil, son premier r se prononce comme un h soufflé, à l'anglaise.
  ja: Une réservation se fait, elle ne se possède pas. «しています» indique qu'elle a été faite et qu'elle tient toujours.
room-available:
  labels: vous | avoir | un | chambre | libre
  en: «Available» suit ici le nom. Demander "a free room" pourrait laisser croire que vous voulez une chambre gratuite.
  tr: Vous demandez si "votre chambre vide" existe. La réponse est «var», il y en a, ou "yok", il n'y en a pas.
  es: «Libre» signifie "inoccupée", tandis que "gratuit" se dit "gratis". Au Mexique, une chambre est souvent un "cuarto".
  de: «Frei» est placé après le nom et ne prend donc pas de terminaison. Les pensions affichent «Zimmer frei» à l'entrée.
  fr: Une «chambre» est une pièce où l'on dort, pas n'importe quelle pièce. Un hôtel qui n'en a plus affiche "complet".
  it: «Camera» désigne une chambre, et non ce que le français appelle une caméra. Pour vous adresser à l'hôtel en général, employez le pluriel "avete".
  pt: «Vago» signifie ici "inoccupé", mais peut aussi vouloir dire "vague". «Quarto» signifie également "quatrième".
  ja: «空いている», "est libre", est un verbe placé devant le nom qu'il décrit. Vous demandez si une telle chambre existe.
cannot-find-key:
  labels: je | pouvoir | ne pas | trouver | je | clé
  en: Pour une recherche qui n'aboutit pas, l'anglais a besoin de «can't», "ne peux pas". "I don't find my key" n'est pas naturel.
  tr: Tout tient en deux mots. Après «bul-», trouver, viennent «-amı-» pour "ne pas pouvoir", «-yor-» pour "en ce moment" et «-um» pour "je".
  es: Comme le français, l'espagnol dit simplement "je ne trouve pas". Le o de "encontrar" devient «-ue-» sous l'accent tonique.
  de: «Nicht» ne vient qu'après le complément, si bien que la phrase a l'air d'une bonne nouvelle jusqu'au dernier mot.
  fr: Le verbe "pouvoir" est inutile ici, contrairement à l'anglais. «Ma» est féminin comme «clé», quel que soit son propriétaire.
  it: «Non trovo» suffit, sans le verbe "pouvoir". Pour souligner que vous avez cherché, dites "non riesco a trovare".
  pt: «Não consigo», "je n'arrive pas", se dit quand on essaie sans succès. Au Brésil, «achar» est le mot courant pour "trouver", à côté de "encontrar".
  ja: La clé est le sujet, et elle reste introuvable. La personne qui cherche n'est jamais mentionnée.

how-much:
  labels: à quel point | beaucoup | ça | coûter
  en: «Does» ne sert qu'à former la question, et prend la terminaison à la place de «cost». "How much is this?" est tout aussi courant.
  tr: Aucun verbe n'est nécessaire, on dit juste "ceci, quelle quantité ?". Vous entendrez aussi "kaç para", "combien d'argent".
  es: «Cuánto» dit "combien" en un seul mot. «Esto» est neutre, ce qui permet de montrer un objet sans connaître son genre.
  de: «Das» sert pour tout ce que l'on montre. Les Allemands demandent aussi "was kostet das?", "que coûte cela ?".
  fr: À l'oral, «ça» reste devant le verbe. «Combien» peut aussi venir à la fin, comme dans "ça coûte combien".
  it: Le sujet «questo» vient après le verbe. Pour connaître le total à la caisse, demandez "quant'è?".
  pt: Les Brésiliens disent «isso» même pour un objet qu'ils ont en main. Dans ce cas, le Portugal garde "isto".
  ja: «いくら» interroge déjà sur le prix, et le verbe "coûter" est donc inutile. «これ» désigne une chose proche de vous.
pay-by-card:
  labels: pouvoir | je | payer | par | carte
  en: Après «by», le moyen de paiement ne prend pas d'article. "With" (avec) en demande un, comme dans "with a card".
  tr: L'ordre du français est presque inversé. "Par" et "pouvoir" sont des suffixes, et "je" vient en dernier, sur la particule interrogative «miyim».
  es: Une carte bancaire se dit «tarjeta», ici sans article. "Carta" désigne une lettre, un menu ou une carte à jouer.
  de: «Zahlen» attend la fin de la phrase. Avec un tréma, "zählen" signifie "compter".
  fr: Une intonation montante suffit à faire la question. Sur les affichettes, la carte bancaire est souvent notée "CB".
  it: En italien, on paie "avec la carte". «Carta» signifie aussi "papier", et une carte de débit s'appelle souvent "bancomat".
  pt: «Cartão» ne prend pas d'article ici. Au Brésil, attendez-vous à ce qu'on vous demande "crédito ou débito?".
  ja: «で» suit le moyen de paiement. "Pouvoir" tient à une seule voyelle, qui change "haraimasu" en "haraemasu".
like-shoes:
  labels: je | aimer bien | ces | chaussures
  en: La personne qui aime est le sujet. "This" (ce) devient «these» pour s'accorder au pluriel.
  tr: Quand une chose vient de vous plaire, on emploie le passé. «Bu» ne change pas devant un pluriel.
  es: Ce sont les chaussures qui plaisent. «Gustan» est donc au pluriel, accordé avec elles et non avec vous.
  de: Les chaussures sont le sujet, elles vous plaisent. «Gefallen» est le verbe habituel pour ce qui plaît à l'œil.
  fr: «Bien» atténue «aime» au lieu de le renforcer. Pour un vrai coup de cœur, on dit "j'adore".
  it: Les chaussures sont le sujet, d'où le pluriel «piacciono», "plaisent". Pour une seule chose, ce serait "mi piace".
  pt: Une première impression se dit au passé. Le verbe demande "de", qui se contracte avec "esses" en «desses».
  ja: Les chaussures sont "entrées dans votre esprit", l'expression qui dit qu'une chose vous a plu. «靴» n'a pas de pluriel.

what-time:
  labels: quel | heure | être | il (impersonnel)
  en: «It» ne désigne rien. L'anglais emploie «time» pour l'heure qu'il est comme pour le temps qui passe.
  tr: Littéralement, "heure combien". Inversez les mots en "kaç saat" et vous demandez combien d'heures.
  es: L'heure qu'il est se dit «hora», jamais "tiempo". La question est au singulier, mais la plupart des réponses commencent par le pluriel "son las".
  de: L'allemand demande à quel point il est tard, même tôt le matin. "Wie viel Uhr ist es?" se dit aussi.
  fr: Le français dit «heure» là où l'anglais dit "time" (temps). Avec "quel temps", la question porterait sur la météo.
  it: L'italien demande au pluriel quelles heures il est. Le singulier "che ora è?" est correct aussi.
  pt: Les heures sont le sujet, d'où le pluriel «são», "sont". À une heure, la réponse passe au singulier, "é uma hora".
  ja: La question commence en général par «今», "maintenant". Remplacez «何-» par un nombre et vous avez l'heure.
no-time:
  labels: je | ne pas | avoir | temps
  en: «Time» ne prend pas d'article ici. "I have no time" a le même sens, en un peu plus fort.
  tr: Vous dites que votre temps n'existe pas, et «yok» porte toute la négation. "Vakit" perd son i devant «-im».
  es: Comme "temps", «tiempo» désigne à la fois la durée et la météo. L'heure qu'il est se dit "hora".
  de: Un nom sans article se nie en général avec "kein", ici au féminin, «keine». C'est aussi la façon habituelle de dire qu'on est occupé.
  fr: Le français garde l'article, car il s'agit du temps nécessaire à une chose précise. À l'oral rapide, cela donne "j'ai pas le temps".
  it: «Tempo» est ici le temps ordinaire, et non le tempo musical. Il se passe d'article après «non ho».
  pt: Dans une période chargée, les Brésiliens disent aussi "estou sem tempo", littéralement "je suis sans temps".
  ja: Le temps est le sujet, et il n'existe pas. «ない» est la négation irrégulière de "aru", il y a.
back-in-five:
  labels: je | revenir | dans | cinq | minutes
  en: «Be back», "être de retour", nomme le résultat plutôt que le trajet. «In» compte à partir de maintenant.
  tr: La terminaison «-ya», d'ordinaire "à", fixe le délai de votre retour. «-er-» donne le ton d'une promesse.
  es: Le présent sert pour un avenir proche. «Vuelvo» vient de "volver", dont le o devient ue sous l'accent tonique.
  de: L'allemand dit "je suis de retour" et laisse le complément de temps indiquer le futur. «Zurück» ferme la phrase.
  fr: «Dans» compte les cinq minutes à partir de maintenant. "En cinq minutes" indiquerait le temps que prend une action.
  it: Un délai à partir de maintenant s'exprime avec «tra», qui signifie aussi "entre". "Fra" en est l'équivalent exact.
  pt: Le présent «volto» suffit pour une promesse. "Daqui a", littéralement "d'ici à", peut remplacer «em».
  ja: «で» suit le temps qu'il vous faut. «戻る», c'est revenir là où l'on était, tandis que rentrer chez soi se dit "kaeru".

raining:
  labels: il (impersonnel) | pleuvoir
  en: «It» ne désigne rien, comme le "il" de "il pleut". Une phrase anglaise a simplement besoin d'un sujet.
  tr: La pluie elle-même est le sujet, et le nom et le verbe partagent la racine «yağ-».
  es: Les verbes de la météo n'ont aucun sujet. "Llueve" tout seul se dit aussi.
  de: L'allemand a besoin du sujet vide «es». Comme en français, un seul présent sert pour ce qui est habituel et ce qui est en cours.
  fr: «Il» ne désigne ici personne. Le présent suffit pour dire ce qui se passe en ce moment.
  it: Un seul verbe fait toute la phrase. "Sta piovendo" insiste sur le moment présent.
  pt: Il n'y a pas de sujet. Au Portugal, on dit "está a chover".
  ja: La pluie est un nom, et elle tombe. «-ています» indique que l'action est en cours.
weather-tomorrow:
  labels: comment | être | le | temps (météo) | demain
  en: Le présent «'s» suffit pour une prévision, puisque «tomorrow» situe le moment.
  tr: «Hava» désigne à la fois l'air et le temps qu'il fait. "Être" se passe de mot au présent, mais apparaît au futur sous la forme «olacak».
  es: Dans une bonne partie de l'Amérique latine, «clima» désigne le temps du jour autant que le climat. En Espagne, on demande "¿qué tiempo hará mañana?".
  de: L'allemand demande comment le temps "devient". «Wird» indique le futur sans second verbe.
  fr: Le français parle de la météo avec "faire", et non "être". Le t entre «fera» et «il» n'est là que pour l'oreille.
  it: Comme "temps", «tempo» désigne la météo et la durée. Avec «farà», "fera", il ne peut s'agir que de la météo.
  pt: À l'oral, le futur se forme avec «vai», comme dans "va être". La forme simple "estará" appartient surtout à l'écrit.
  ja: «の» relie les deux premiers noms pour dire "le temps de demain". Il n'y a pas de futur, et «です» ne change donc pas.
am-cold:
  labels: je | avoir | très | froid
  en: Le même «cold» décrit ce que ressent une personne, la météo ou une boisson. "I have a cold" signifie "j'ai un rhume".
  tr: Avoir froid a son propre verbe, «üşü-». L'adjectif "soğuk" vous décrirait comme une personne distante.
  es: «Frío» est ici un nom, une chose que l'on a. C'est pourquoi il prend «mucho» (beaucoup de), et non "muy" (très).
  de: Il fait froid "à moi". "Ich bin kalt" voudrait dire que vous êtes insensible, ou froid au toucher.
  fr: On a froid comme on a une chose, mais le mot se renforce avec «très», comme un adjectif. "Je suis froid" décrit un caractère.
  it: Comme en français, une personne a froid, avec «ho». Pour la météo, on emploie "faire", dans "fa freddo".
  pt: Vous êtes "avec beaucoup de froid". Sans «com», vous seriez froid au toucher.
  ja: «寒い» signifie à la fois "j'ai froid" et "il fait froid". Une chose froide au toucher est "tsumetai".

have-children:
  labels: vous | avoir | enfants
  en: «Do» ne fait que signaler la question. On la pose au pluriel, avec «children», même s'il n'y a peut-être qu'un enfant.
  tr: Le turc n'a pas de verbe courant pour "avoir" et demande donc si votre enfant existe. Le singulier vaut quel que soit le nombre.
  es: «Hijos», "fils", inclut aussi les filles, à tout âge. Les "niños" sont de jeunes enfants, sans idée de filiation.
  de: Il suffit de mettre «haben» en tête pour poser la question. «Kinder» se retrouve dans "Kindergarten", le jardin d'enfants.
  fr: Le nom ne peut pas rester sans article, d'où «des». «Enfants» vaut à tout âge, contrairement à l'anglais "infants" (nourrissons).
  it: «Figli» désigne les fils et les filles, même adultes. Le «ha» de politesse a la même forme que "il a" ou "elle a".
  pt: Le masculin pluriel «filhos» inclut aussi les filles. "Crianças" désigne les enfants en général, sans idée de filiation.
  ja: Vous demandez si des enfants existent. «お子さん» ne se dit que de ceux des autres et tient donc lieu de "vos".
my-wife:
  labels: ceci | être | je | épouse
  en: Pour présenter quelqu'un, on commence par «this» (ceci), et non par "she" (elle), bien que la personne soit là.
  tr: «Eşim» signifie "mon conjoint", femme ou mari. "Karım" ne désigne que "ma femme" et est plus familier.
  es: En Espagne, on dit souvent "mi mujer", ma femme. Au pluriel, «esposa» signifie aussi "menottes".
  de: Comme "femme", «Frau» désigne l'épouse dès qu'on ajoute «meine». Le neutre «das» sert à présenter n'importe qui.
  fr: «Voici», issu de "vois ci", fait à lui seul le travail d'un démonstratif et d'un verbe. C'est le possessif qui donne à «femme» le sens d'épouse.
  it: «Mia» est d'ordinaire précédé de "la", mais perd l'article devant un nom de proche parent au singulier.
  pt: «Esta», «a» et «minha» s'accordent tous au féminin. "Minha mulher", ma femme, est tout aussi courant.
  ja: «妻» désigne votre propre épouse, et "ma" est donc inutile. Celle d'un autre se dit "okusan".
two-sisters:
  labels: je | avoir | deux | sœurs
  en: «Sisters» ne dit rien de l'âge. Pour les distinguer, l'anglais ajoute "older" (aînée) ou "younger" (cadette).
  tr: On ajoute "fille" à un mot qui vaut pour frère et sœur, et le nom reste au singulier après «iki». Une grande sœur est une "abla".
  es: Le «-as» indique que ce sont deux femmes. "Dos hermanos" peut désigner deux frères, ou un frère et une sœur.
  de: «Schwestern» forme son pluriel avec «-n». Pour les frères et sœurs ensemble, le mot courant est "Geschwister".
  fr: Le o et le e de «sœurs» s'écrivent en un seul signe. Le s du pluriel est muet, et seul «deux» fait entendre le nombre.
  it: Le singulier "sorella" forme son pluriel en changeant sa dernière voyelle en «-e», et non en ajoutant un s.
  pt: Le nombre deux s'accorde en genre. On dit «duas» pour des sœurs, et "dois" pour des frères.
  ja: Le japonais précise d'ordinaire de quelle sœur il s'agit. «姉» est une grande sœur, et une petite sœur se dit "imōto". «二人» ne compte que des personnes.

going-home:
  labels: je | aller | à | maison
  en: Après un verbe de mouvement, «home» ne prend pas "to" (à), alors qu'on dit "to school" et "to work".
  tr: La terminaison «-e» joue le rôle de "à". Le radical "git-" s'adoucit en «gid-» devant une voyelle.
  es: Avec «me», "aller" devient "s'en aller". Sans article, «casa» signifie "chez soi".
  de: «Nach Hause» se dit quand on rentre chez soi. Une fois arrivé, on est "zu Hause".
  fr: «Rentre» contient déjà l'idée de retourner chez soi, si bien que «je rentre» suffit souvent.
  it: Comme "à la maison", «a casa» indique aussi bien où l'on va que là où l'on est. C'est le verbe qui tranche.
  pt: «Para» suggère qu'on va quelque part pour y rester. À l'oral, il se réduit à "pra".
  ja: En japonais, on ne "va" pas chez soi. «帰る» signifie rentrer là où l'on a sa place.
turn-off-light:
  labels: pouvoir | tu | éteindre | le | lumière
  en: Les deux parties de «turn off» peuvent se séparer, et "turn the light off" se dit tout aussi bien.
  tr: On ferme la lumière, comme une porte. Dans «ışığı», la marque de l'objet montre qu'il s'agit d'une lumière précise.
  es: Comme "éteindre", «apagar» vaut pour une bougie ou un feu autant que pour tout appareil électrique.
  de: «Kannst» renvoie l'autre verbe à la fin, où «aus-» (éteint) et «-machen» (faire) s'écrivent en un seul mot.
  fr: Entre amis, la question garde l'ordre d'une affirmation. «Éteindre» est parent de l'anglais "extinguish".
  it: Un seul verbe, «spegnere», sert pour la lumière, le téléphone, un moteur ou une flamme. Son contraire est "accendere".
  pt: «Apagar» s'emploie pour la lumière et les flammes, et signifie aussi "effacer". Pour une télé ou un téléphone, dites "desligar".
  ja: La lumière d'une pièce se dit simplement «電気», "électricité". «もらえる» demande si vous pouvez recevoir cette faveur.
take-off-shoes:
  labels: s'il vous plaît | enlever | vous | le | chaussures
  en: L'anglais précise à qui sont les vêtements même quand c'est évident. On ne peut donc pas omettre «your».
  tr: Un seul mot enchaîne «ayakkabı-» (chaussure), «-lar-» (pluriel), «-ınız-» (votre) et la marque de l'objet.
  es: La terminaison «-se» indique qui se déchausse. Les chaussures prennent donc l'article «los» plutôt que "vos".
  de: Le verbe "ausziehen" se sépare autour de son complément. «Sie» fait partie de l'impératif de politesse, et on devine à qui sont les chaussures.
  fr: «Vos» est au pluriel parce que les chaussures le sont. Il reste le même pour un invité ou pour plusieurs.
  it: À l'impératif de politesse, «si» précède le verbe. Avec un ami, le pronom passe à la fin, comme dans "togliti le scarpe".
  pt: L'article «os» suffit, car personne n'irait penser aux chaussures de quelqu'un d'autre.
  ja: «脱いで» ne s'emploie que pour ce que l'on porte sur soi. Dans une maison japonaise, on se déchausse dès l'entrée.

help-me:
  labels: s'il vous plaît | aider | je
  en: Le verbe seul, sans terminaison, sert d'impératif. En cas de vrai danger, criez simplement «help».
  tr: On "fait de l'aide à" quelqu'un, d'où «bana», "à moi". En cas de vrai danger, on crie "imdat".
  es: «-me» se colle à l'impératif. Pour alerter quiconque peut vous entendre, criez "¡auxilio!" ou "¡socorro!".
  de: «Helfen» se construit avec «mir», "à moi", et jamais avec "mich". Le cri d'alarme tient en un mot, "Hilfe".
  fr: Après un impératif, "me" devient «moi» et suit un trait d'union. En cas de danger, on crie "au secours".
  it: À l'impératif de politesse, «mi» vient en premier, alors qu'à un ami on dit "aiutami". Le cri d'alarme tient en un mot, "aiuto".
  pt: Les Brésiliens placent «me» avant l'impératif, et le Portugal dit "ajude-me". En cas de danger, criez "socorro".
  ja: «助けて» appelle au secours et peut se crier seul. Pour un simple coup de main, on dit "tetsudatte".
call-ambulance:
  labels: appeler | un | ambulance
  en: L'article prend la forme «an» parce qu'une voyelle suit. Les Américains disent souvent simplement "call 911".
  tr: «Çağırın», c'est appeler pour faire venir, pas téléphoner pour bavarder. Le nom qui précède se passe d'article.
  es: Ce «a» introduit celui qu'on appelle, ce n'est pas un article. À un groupe, dites "llamen".
  de: Un «Krankenwagen» est un véhicule pour les malades. "Ambulanz", qui ressemble au français "ambulance", désigne en général un service de consultations externes.
  fr: «Appelez» s'adresse aussi bien à un inconnu qu'à toute une foule. En France, on nomme souvent le service, "le SAMU".
  it: L'apostrophe de «un'» montre que le nom est féminin. À un groupe, dites "chiamate".
  pt: «Chame» demande de faire venir quelqu'un. Pour appeler un numéro, on emploie un autre verbe, "ligar".
  ja: «救急車» s'écrit "secours", "urgent", "véhicule". Même en cas d'urgence, on dit «ください» à un inconnu.
wallet-stolen:
  labels: je | portefeuille | on | voler
  en: Le passif laisse le voleur dans l'ombre. «Stolen» se dit de la chose volée, et "robbed" de la personne.
  tr: «Çal-» signifie "voler", et «-ın-» le met au passif sans auxiliaire.
  es: Un "ils" anonyme tient le rôle de "on", même s'il n'y avait qu'un voleur. Au Mexique et en Espagne, le portefeuille se dit "cartera".
  de: Le passif se forme avec «wurde», "devint". Dans le Nord, un portefeuille s'appelle en général "Portemonnaie".
  fr: «On» est le voleur inconnu. Vous apparaissez deux fois, comme victime dans «m'» et comme propriétaire dans «mon».
  it: «Hanno» accuse un "ils" anonyme. «Mi» désigne la victime, et le portefeuille se passe donc de "mon".
  pt: Un verbe au pluriel sans sujet équivaut à "on". Ajouter "eles" (ils) désignerait des personnes connues.
  ja: Le verbe est au passif, mais le portefeuille reste son complément d'objet. Le sujet sous-entendu, c'est vous, qui avez subi le vol.
