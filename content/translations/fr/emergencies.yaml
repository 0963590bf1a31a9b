help-me:
  from: 369b20
  labels: s'il vous plaît | aider | moi
  keywords: au secours, à l'aide, SOS, urgence, danger, secours
  glosses: do = faites | en/help = aidez | en/me = moi | tr/yardım = aide | de/helfen = aidez | it/aiuti = aidez | pt/ajude = aidez
  en: Le verbe nu sert d'impératif. En cas de vrai danger, criez simplement «help».
  tr: 'On "fait aide à" quelqu''un : "moi" est donc «bana». En cas de vrai danger, on crie "imdat".'
  es: «-me» s'attache à l'impératif. Pour appeler quiconque peut entendre, criez "¡auxilio!" ou "¡socorro!".
  de: «Helfen» prend «mir», "à moi", et non "mich". Le cri en un mot est "Hilfe".
  fr: «Moi» suit l'impératif, alors que l'italien et le portugais placent ici le pronom devant. En allemand et en turc, on aide "à" quelqu'un.
  it: L'impératif de politesse met «mi» en tête ; à un ami, on dit "aiutami". Le cri en un mot est "aiuto".
  pt: Les Brésiliens placent «me» avant l'impératif, et le Portugal dit "ajude-me". En cas de danger, criez "socorro".
  ja: «助けて» appelle au secours et peut se crier seul. Pour un coup de main, le mot est "tetsudatte".
call-ambulance:
  from: 2f0f67
  labels: appeler | une | ambulance
  keywords: SAMU, 15, 112, secours, urgences, blessé, pompiers
  glosses: an = une | en/Call = appelez | tr/çağırın = appelez | es/Llame = appelez | de/Rufen = appelez | it/Chiami = appelez | pt/Chame = appelez | de/einen = un
  en: L'article est «an», parce qu'une voyelle suit. Les Américains disent souvent simplement "call 911".
  tr: «Çağırın», c'est appeler pour faire venir, et non pour bavarder. Le nom nu qui précède se passe d'article.
  es: 'Ce «a» marque qui l''on appelle : ce n''est pas un article. À une foule, dites "llamen".'
  de: Un «Krankenwagen» est une voiture pour les malades. L'allemand "Ambulanz" désigne d'ordinaire un service de consultations.
  fr: «Appelez» convient à un inconnu comme à toute une foule. Les autres langues romanes ont une autre forme pour s'adresser à un groupe.
  it: L'apostrophe de «un'» montre que le nom est féminin. À une foule, dites "chiamate".
  pt: «Chame» demande de faire venir. Pour composer un numéro, il faut un autre verbe, "ligar".
  ja: «救急車» s'écrit "secourir", "urgent", "véhicule". Même en pleine crise, un inconnu a droit à «ください».
wallet-stolen:
  from: bb7351
  labels: mon | portefeuille | voler
  keywords: vol, pickpocket, voleur, porte-monnaie, argent, dérobé
  glosses: was = fut | became = fut | es/la = la
  en: Le passif ne nomme pas le voleur. Une chose est «stolen», mais une personne est "robbed".
  tr: «Çal-» signifie voler, et «-ın-» le met au passif, sans auxiliaire.
  es: Un "ils" anonyme joue le rôle de notre "on", même pour un seul voleur. Le Mexique et l'Espagne appellent le portefeuille "cartera".
  de: Le passif se construit avec «wurde», "devint". Dans le Nord, un portefeuille est d'ordinaire un "Portemonnaie".
  fr: «On» représente le voleur inconnu, là où l'anglais emploie un passif et l'espagnol un "ils". Vous figurez deux fois, dans «m'» et dans «mon».
  it: '«Hanno» accuse un "ils" sans nom. «Mi» désigne la victime : le portefeuille se passe donc de "mon".'
  pt: Un verbe au pluriel sans sujet vaut notre "on". Ajouter "eles" désignerait des personnes connues.
  ja: Le verbe est au passif, mais le portefeuille reste son complément, comme dans "je me suis fait voler". Le sujet sous-entendu, c'est vous.
cannot-breathe:
  from: 613a04
  labels: je | pouvoir | pas | respirer
  keywords: étouffer, asthme, air, essoufflé, suffoquer, souffle
  glosses: get = reçois | de/keine = aucune
  en: «Can't» parle de cet instant, car "can" n'a pas de forme en "-ing". Le verbe «breathe» a une voyelle longue, contrairement au nom "breath".
  tr: Respirer, c'est prendre souffle. La seule voyelle «-a-», devant «-mı-», change "ne pas" en "ne pas pouvoir".
  es: «No» précède les deux verbes. Si vous êtes seulement essoufflé, dites "me falta el aire".
  de: Les Allemands disent qu'ils ne reçoivent pas d'air. Le littéral "ich kann nicht atmen" se comprend aussi.
  fr: «Arrive» dit l'effort qui échoue avec un verbe de mouvement. L'anglais et l'espagnol se contentent de "pouvoir".
  it: «Riesco» est notre "j'arrive à". "Non posso" laisserait entendre que quelque chose l'interdit ou l'empêche.
  pt: «Consigo» sert à ce que l'on arrive à faire, tandis que "posso" penche vers ce qui est permis.
  ja: Le souffle est le sujet, et il n'est pas faisable. Si vous avez seulement du mal à respirer, dites "iki ga kurushii desu".
was-accident:
  from: 226d3f
  labels: il (il y a) | avoir eu lieu | un | accident
  keywords: collision, accrochage, voiture, route, carambolage, choc
  glosses: it/C' = y | de/Es = il
  en: Ici, «there's» abrège "there has". Ce temps composé présente l'accident comme une nouvelle toute fraîche.
  tr: Les événements prennent «oldu», "est arrivé" ou "est devenu". "Kaza var" signalerait un accident qui est là en ce moment.
  es: «Hubo» est le passé de "hay", il y a, pour les événements. Pour une nouvelle fraîche, l'Espagne dit "ha habido".
  de: Pour "il y a eu", l'allemand dit "cela a donné". L'accident est le complément d'objet, d'où «einen».
  fr: Il faut quatre mots pour «il y a eu», dont deux formes du verbe avoir. L'espagnol et le portugais le disent ici en un seul mot.
  it: «Incidente» est le mot normal pour un accident, même grave. "Accidente" s'entend surtout dans les jurons.
  pt: «Houve» se prononce comme "ouve", il entend. Dans le parler détendu, les Brésiliens disent "teve um acidente".
  ja: Le verbe des choses qui existent sert aussi aux événements qui arrivent. «が» présente l'accident comme une nouvelle.
house-on-fire:
  from: 14a905
  labels: la | maison | être | en feu
  keywords: incendie, brûler, fumée, flammes, pompiers, au feu
  glosses: de/Das = le
  en: «On fire», "sur feu", est la formule pour ce qui brûle sans qu'on l'ait voulu. Pour donner l'alerte, criez «fire».
  tr: Un seul verbe suffit, qui sert aussi à une lampe allumée. Le cri d'alarme est "yangın var".
  es: Ces «llamas» sont des flammes, pas des lamas. Pour donner l'alerte, criez "¡fuego!".
  de: Le simple présent «brennt» suffit. L'alerte habituelle est "Feuer" ou "es brennt".
  fr: La maison est «en feu» ; l'anglais dit mot à mot "sur feu", et l'italien "va à feu". L'allemand et le turc disent qu'elle brûle.
  it: Une maison qui brûle "va à feu". Avec "è", «a fuoco» signifierait qu'elle est nette sur la photo.
  pt: Au Brésil, une maison "prend feu" aussi longtemps qu'elle brûle. Le Portugal dit "está a arder".
  ja: «火事» est un incendie, et non un feu de camp. Le cri d'alarme est "kaji da".
take-to-hospital:
  from: 6056fb
  labels: emmener | moi | à | le | hôpital
  keywords: urgences, médecin, taxi, clinique, conduire, amener
  glosses: en/Take = emmenez | en/me = moi | tr/götürün = emmenez | de/Bringen = amenez | it/porti = emmenez | pt/leve = emmenez
  en: Les Américains disent «the hospital» même si n'importe lequel convient. Les Britanniques omettent l'article pour un patient.
  tr: «Hastane-» est la maison du "hasta", le malade. «Götürün» emmène quelqu'un, et "getirin" l'amène.
  es: «Al» fond "a" et "el". Le h de «hospital» est muet, et l'accent tombe sur la fin.
  de: «Ins» abrège "in das", et vous fait entrer comme patient. "Zum" ne serait qu'un trajet jusqu'au bâtiment.
  fr: «Emmenez» se dit surtout des personnes, là où les verbes anglais, espagnol, italien et portugais valent aussi pour les choses. «Hôpital» a perdu le s que gardent ces langues.
  it: «Porti» signifie à la fois amener et emmener. «All'» est "a" uni à l'article devant une voyelle.
  pt: Au Brésil, l'oral peut commencer par «me», mais le Portugal dit "leve-me". Les urgences sont le "pronto-socorro".
  ja: Emmener quelqu'un, c'est "conduire et aller". Ne confondez pas «病院» avec "biyōin", le salon de beauté.
anyone-hurt:
  from: 05a6cf
  labels: être | quelqu'un | blessé
  keywords: blessure, victimes, accident, ça va, touché, blessés
  en: Les questions préfèrent «anyone» à "someone". «Hurt» est ici un adjectif, "blessé".
  tr: «Yaralı» réunit «yara-» (blessure) et «-lı» (avec). Employé seul, il désigne un blessé.
  es: «Herido» reste au masculin après «alguien», quelle que soit la personne.
  de: «Jemand» est notre "quelqu'un". Le verbe vient en tête pour poser la question.
  fr: «Est-ce que» annonce la question dès le début. L'italien et le portugais n'ont ici que l'intonation, et le turc et le japonais placent la marque de la question à la fin.
  it: Avec une intonation descendante, les mêmes mots annoncent un blessé. Les secours demandent souvent "ci sono feriti?".
  pt: «Ferido» évoque une vraie blessure. Après une petite chute, les Brésiliens demandent "alguém se machucou?".
  ja: On demande si une "personne à blessure" existe. «います» est le verbe d'existence des êtres vivants.
daughter-missing:
  from: 35cc5e
  labels: ma | fille | disparaître
  keywords: perdue, enfant, disparition, introuvable, égarée, chercher
  glosses: my = ma | missing = manquante
  en: «Missing» décrit la personne introuvable. Avec un complément, comme dans "missing me", c'est un sentiment.
  tr: «Kız-» est n'importe quelle fille. Comme en français, le possessif «-ım» en fait votre enfant.
  es: L'espagnol rapporte l'événement, au passé. Si elle s'est seulement éloignée dans un magasin, dites "se perdió".
  de: «Ist verschwunden» signifie à la fois "a disparu" et "n'est plus là". La police la déclarerait "vermisst".
  fr: «Disparu» prend ici l'auxiliaire avoir, alors que l'allemand et l'italien choisissent être. Seul «ma» fait de «fille» votre enfant, comme en turc.
  it: Avec un nom de parenté au singulier comme «figlia», «mia» se passe d'article. Pour un fils, dites "mio figlio è scomparso".
  pt: «Sumiu» est le mot courant au Brésil. Un rapport de police, ou n'importe qui au Portugal, dirait "desapareceu".
  ja: Elle est "devenue absente". «娘» tout court est votre propre fille ; celle d'un autre est "musumesan".
borrow-phone:
  from: ff1e31
  labels: pouvoir | je | utiliser | votre | téléphone
  keywords: emprunter, appeler, portable, coup de fil, prêter, téléphoner
  glosses: your = votre
  en: «Use» évoque un appel rapide, sur place. "Borrow", emprunter, pourrait signifier partir avec le téléphone.
  tr: Les deux personnes sont des terminaisons. «-unuz-» est le "votre" de politesse, et «-yim», sur la particule interrogative, est "je".
  es: «Su» est le "votre" de politesse, et aussi "son". Beaucoup demanderaient "¿me presta su teléfono?", me le prêtez-vous ?
  de: Avec une majuscule, «Ihr» est le "votre" de politesse. Avec une minuscule, ce serait "son" (à elle) ou "leur".
  fr: «Votre» ne peut désigner que l'interlocuteur. En espagnol et en italien, le possessif de politesse signifie aussi "son".
  it: Le "votre" de politesse est le mot "son". Il est au masculin comme «telefono», quel qu'en soit le propriétaire.
  pt: «Telefone» désigne tout téléphone. Un portable est un "celular" au Brésil, et un "telemóvel" au Portugal.
  ja: Le japonais "emprunte" même ce qui reste sur place, comme des toilettes. Le modeste «お借り» montre que c'est vous l'emprunteur.
leave-me-alone:
  from: 3da3f8
  labels: laisser | moi | tranquille
  keywords: va-t'en, arrête, harcèlement, fiche-moi la paix, dégage, importuner
  glosses: en/Leave = laisse | en/me = moi | tr/bırak = laisse | de/Lass = laisse | pt/deixa = laisse
  en: «Alone», seul, signifie ici tranquille. On peut le dire au milieu d'une foule.
  tr: «Rahat» signifie "à l'aise". Avec "yalnız", seul, vous demanderiez un moment de solitude.
  es: On demande à être laissé en paix. "Déjame solo" ou "sola" ne demande qu'un moment de solitude.
  de: À un inconnu, "lassen Sie mich in Ruhe" indique aussi aux témoins que vous ne le connaissez pas.
  fr: Le français emploie un adjectif, «tranquille». Les autres lignes romanes disent "en paix", l'allemand "au calme" et l'anglais "seul".
  it: «-mi» se soude à l'impératif familier. Tout seul, «lasciami» signifie "lâche-moi".
  pt: Commencer par «me» est typique du parler brésilien. Le Portugal dit "deixa-me em paz".
  ja: C'est la contraction de "hōtte oite", jette ça de côté et laisse-le. Pour faire cesser un harcèlement, criez "yamete".
police-on-way:
  from: dcb5ab
  labels: la | police | être | en route
  keywords: policiers, gendarmes, arrive, secours, flics, en chemin
  glosses: are = sont | es/en = en | pt/a = à
  en: «Police» n'a pas de marque du pluriel, mais il s'accorde comme un pluriel, d'où «are» et «their».
  tr: «Yol-» est la route, et «-da» signifie "sur". «Polis» peut désigner toute la police ou un seul agent.
  es: «La policía» est l'institution, avec un verbe au singulier. "El policía" est un policier.
  de: «Die» est ici un féminin singulier, pas un pluriel, d'où le verbe «ist». «Unterwegs» vient de "Weg", le chemin.
  fr: «Police» est un singulier, alors que l'anglais en fait un pluriel. Celui-ci nous a d'ailleurs emprunté «en route» tel quel.
  it: L'italien regarde l'arrivée, pas la route. Les gares annoncent un train avec le même «in arrivo».
  pt: Le premier «a» est l'article, et le second une préposition. "No caminho" signifierait sur le trajet, ou en travers.
  ja: Le verbe signifie faire face ou se diriger vers un lieu. Qu'ils viennent ici va de soi.
he-fainted:
  from: 0343c9
  labels: il | soudain | s'évanouir
  keywords: malaise, inconscient, perdre connaissance, tomber dans les pommes, syncope, s'effondrer
  glosses: it/all' = au
  en: «Suddenly» peut venir au début, à la fin ou devant le verbe. Dans la conversation, on dit souvent "passed out".
  tr: Sans terminaison de personne, le verbe parle de "il" ou de "elle". Avec une chose, comme dans "buna bayıldı", il signifie qu'il a adoré.
  es: Comme chez nous, le verbe est pronominal, et la phrase convient aussi à une femme. «De repente» signifie soudain.
  de: «Ohnmächtig» signifie aussi "impuissant". On devient évanoui.
  fr: «S'est évanoui» est pronominal, comme en espagnol. En anglais, en italien et en portugais, le verbe n'est pas pronominal.
  it: Le «-o» final de «svenuto» montre qu'il s'agit d'un homme. Pour une femme, dites "svenuta".
  pt: Le verbe n'est pas pronominal. Dans le parler brésilien, «de repente» peut aussi signifier "peut-être".
  ja: S'évanouir, c'est perdre son «気», son esprit ou sa conscience. Revenir à soi se dit "ki ga tsuku".
bleeding-a-lot:
  from: 769477
  labels: elle | saigner | beaucoup
  keywords: sang, hémorragie, plaie, coupure, blessure, premiers secours
  en: Le verbe "bleed" vient du nom "blood", le sang, par un changement de voyelle, comme "feed" vient de "food".
  tr: Une personne perd du sang, tandis que "kanıyor", saigne, se dit surtout de la plaie. Rien n'indique ici le genre.
  es: «Sangrando» vient de "sangre", le sang. La phrase est identique pour un homme et une femme.
  de: On saigne «stark», "fort", comme il pleut fort. La terminaison «-et» montre que «sie» signifie "elle", et non "ils".
  fr: «Elle» dit qu'il s'agit d'une femme, ce que taisent ici l'espagnol, l'italien, le turc et le japonais.
  it: 'L''italien parle d''ordinaire de perdre du sang : «molto» porte donc sur le nom. Le verbe simple est "sanguinare".'
  pt: «Muito» signifie "beaucoup" après un verbe, et "très" devant un adjectif. Le Portugal dit "está a sangrar".
  ja: Le sang est le sujet, et il sort. Un médecin emploierait le nom "shukketsu".
dont-move:
  from: 21b71f
  labels: pas | bouger | rester | calme
  keywords: immobile, paniquer, premiers secours, blessé, du calme, se calmer
  glosses: be = soyez | en/stay = restez | es/mueva = bougez | de/bleiben = restez | it/muova = bougez | it/stia = restez | pt/fique = restez | es/la = la
  en: Suivi d'un adjectif, «stay» signifie rester. Le l de «calm» est muet pour la plupart des locuteurs.
  tr: La négation «-ma-» se loge dans l'impératif, avant la terminaison de politesse. Le verbe désigne le moindre mouvement.
  es: Sans «se», vous bougeriez autre chose. Le calme est ici un nom, une chose que l'on garde.
  de: Les consignes urgentes emploient souvent le simple infinitif, comme «nicht bewegen». La seconde moitié est un vrai impératif de politesse.
  fr: «Bougez» se passe du pronom qu'emploient ici les autres langues romanes. «Calme» reste au singulier, malgré le pluriel de «restez».
  it: «Stia» est l'impératif de politesse de "stare". À une femme, dites "stia calma".
  pt: '«Mexa» sert aussi à remuer une casserole : «se» est donc nécessaire. À une femme, dites "fique calma".'
  ja: Se calmer est un verbe formé de "tomber" et "arriver". Un seul «ください», à la fin, sert aux deux demandes.
what-happened:
  from: 8647aa
  labels: quoi | arriver | à | vous
  keywords: se passer, problème, blessé, ça va, qu'avez-vous, accident
  en: '«What» est le sujet : cette question se passe donc de "did".'
  tr: «Ne» reste juste avant le verbe. À l'oral, «ne oldu» se contracte en "n'oldu".
  es: «Pasó», de "pasar", passer, signifie ici "est arrivé". «Le» est le "vous" de politesse, et pourrait aussi signifier "lui".
  de: «Ihnen» porte "à" dans sa terminaison. Comme "arriver", ce verbe forme son passé avec «ist», être.
  fr: Le français ajoute un sujet vide, «il», dont toutes les autres lignes se passent. Là où nous disons "arriver", l'espagnol dit ici "passer".
  it: «Successo» signifie ici "arrivé", bien que le nom veuille dire succès. «Le» est le "vous" de politesse.
  pt: Au Brésil, les choses arrivent "avec" vous. «O que» est une paire de mots qui n'en vaut qu'un.
  ja: Littéralement "comment avez-vous fait ?". Médecins, policiers et passants commencent souvent par cette question.
car-broke-down:
  from: d18a55
  labels: ma | voiture | tomber en panne
  keywords: dépanneuse, garagiste, moteur, dépannage, assistance, démarrer
  glosses: my = ma | the = la | a = une | broken = cassée | es/el = le
  en: Avec «down», rien n'est forcément en morceaux. La voiture a simplement cessé de marcher.
  tr: «Bozuldu» se dit des machines qui lâchent et des aliments qui se gâtent. La seule lettre «-m» signifie "ma".
  es: «Se me» présente la panne comme une mésaventure qui vous est arrivée. L'Espagne dit "se me ha averiado el coche".
  de: La voiture a une panne, au présent. Le mot «Panne» vient du français, et vaut aussi pour un pneu crevé.
  fr: En français, une machine est «tombée en panne» comme on tombe malade. L'anglais, l'italien et le portugais emploient ici le verbe "casser".
  it: «Macchina», "machine", est le mot courant pour une voiture. «Mi» montre qui joue de malchance.
  pt: Au Brésil, une voiture casse avec le même verbe qu'un verre. Le Portugal dit "avariou".
  ja: «故障» est le nom de la panne, et «しました», "a fait", le change en verbe.
smell-gas:
  from: 2a5751
  labels: ça | sentir | comme | gaz
  keywords: fuite, odeur, cuisinière, danger, puer, sentir
  glosses: there = y | it/odore = odeur
  en: «It» n'est que l'air ambiant, et il sent "comme" le gaz. En anglais américain, «gas» peut être le gaz ou l'essence.
  tr: Ce que l'on sent se place juste avant le verbe, sans terminaison ni mot de liaison.
  es: Les choses sentent "à" quelque chose. «Huele» est une forme de "oler" qui gagne un h muet.
  de: Odeurs et goûts prennent «nach», qui signifie ailleurs "après" ou "vers".
  fr: Le français met un article, «le», là où l'anglais, l'allemand, l'espagnol et le portugais mettent ici une préposition.
  it: L'italien emploie un nom et dit qu'il y a une odeur. Pour une vraie puanteur, le mot est "puzza".
  pt: Ce «a» est une préposition, pas un article. Les Brésiliens disent aussi "que cheiro de gás", quelle odeur de gaz.
  ja: «臭い», "puant", s'unit à un nom pour former un nouvel adjectif. Ce seul mot fait toute la phrase.
leave-building:
  from: d044c6
  labels: sortir | de | le | bâtiment | maintenant
  keywords: évacuer, évacuation, sortie, alarme incendie, immeuble, fuir
  glosses: en/Leave = quittez | tr/çıkın = sortez | es/Salga = sortez | es/del = du | de/Verlassen = quittez | it/Esca = sortez | it/dall' = du | pt/Saia = sortez | pt/do = du
  en: «Leave» prend le lieu directement, comme "quitter". À la fin d'un ordre, «now» ajoute l'urgence.
  tr: «-dan» marque le lieu d'où l'on sort. Le même verbe donne "çıkış", le mot des panneaux de sortie.
  es: «Salga» exige "de" devant le lieu. Cherchez le mot de la même famille, "salida", au-dessus de la sortie.
  de: «Verlassen» prend un complément direct, comme "quitter". «Sofort» ne souffre aucun délai, et il est plus fort que "jetzt", maintenant.
  fr: Il faut trois mots, «tout de suite», là où l'allemand, l'italien et le turc n'en ont qu'un. «Du» cache "de" et "le".
  it: «Esca» est l'impératif de politesse du verbe irrégulier "uscire". À un groupe, dites "uscite".
  pt: «Saia» signifie ici "sortez", bien que le même mot désigne une jupe. À un groupe, dites "saiam".
  ja: «今すぐ» réunit "maintenant" et "aussitôt". Le signe «出» commence aussi "deguchi", le mot inscrit au-dessus des sorties.
being-followed:
  from: a23983
  labels: un | homme | suivre | me
  keywords: suivie, harcèlement, poursuivre, peur, danger, inconnu
  en: «Is following» dit que cela se passe maintenant. "Follows me" serait une habitude, ou un abonnement sur les réseaux.
  tr: 'Le nom «takip» a besoin de l''auxiliaire «ediyor» pour servir de verbe. «Adam» signifie simplement "homme" : ce n''est pas un prénom.'
  es: «Me» peut précéder les deux verbes ou se souder au dernier, "siguiéndome", mais jamais se placer entre eux.
  de: Le préfixe «ver-» fait de la filature une menace, comme dans "poursuivre". Le simple "folgt mir" peut être inoffensif.
  fr: Le simple présent «suit» dit que c'est en cours. L'anglais et les autres langues romanes emploient ici deux verbes.
  it: «Un» ne prend pas d'apostrophe devant un nom masculin. «Sta seguendo» souligne que cela se passe en ce moment.
  pt: Les Brésiliens introduisent un inconnu avec «tem», "il y a", puis disent ce qu'il fait.
  ja: Le japonais prend le parti de la victime et emploie le passif. L'homme est marqué par «に», "par".
stuck-in-elevator:
  from: f9435c
  labels: je | être | coincé | dans | le | ascenseur
  keywords: bloqué, enfermé, panne, alarme, cabine, coincée
  glosses: 'ja/閉じ込められました = enfermé-ai-été : enfermer + ai-été'
  en: «Stuck» vient du verbe "stick", comme si vous y étiez collé. Au Royaume-Uni, on est coincé dans le "lift".
  tr: Le turc dit simplement "je suis resté dans l'ascenseur", et chacun comprend que ce n'était pas par choix.
  es: «Atrapado» signifie pris au piège, et une femme dit "atrapada". Au Mexique, l'ascenseur est "el elevador".
  de: Le verbe "feststecken" se coupe en deux, et le lieu se place entre ses moitiés. «Im» abrège "in dem".
  fr: En français, on est «coincé» ; le mot anglais signifie aussi "collé", et le mot portugais "prisonnier". À l'oreille, le mot ne révèle pas le genre.
  it: «Nell'» est "in" fondu avec l'article. Une femme dit "bloccata".
  pt: '«Preso» signifie aussi "arrêté par la police" : le lieu compte donc. Une femme dit "presa".'
  ja: Un long verbe réunit "fermer" et "mettre dedans". Sa terminaison passive «-られました» vaut "j'ai été".
contact-embassy:
  from: 540488
  labels: contacter | avec | mon | ambassade
  keywords: consulat, appeler, arrêté, passeport, prévenir, joindre
  glosses: pass = passez | enter = entrez | the = la | en/Contact = contactez | de/Kontaktieren = contactez | it/Contatti = contactez | pt/contato = contact
  en: 'Le verbe «contact» se passe de préposition, mais le nom en prend une : "get in contact with".'
  tr: Le premier mot empile «büyük-» (grand), «-elçi-» (envoyé), «-liğ-» (fonction), «-im-» (mon) et «-le» (avec).
  es: En Amérique latine, on "se communique avec" un service. L'Espagne préfère "póngase en contacto".
  de: «Botschaft» désigne à la fois une ambassade et un message.
  fr: «Ambassade» est féminin, mais prend «mon» devant sa voyelle. L'allemand, l'italien et le portugais gardent le possessif féminin.
  it: «Contatti» est ici un impératif de politesse. Le même mot désigne les contacts de votre téléphone.
  pt: On "entre en contact" avec quelqu'un. Le Portugal écrit et prononce "contacto", avec un c.
  ja: «大使館» est la demeure de l'ambassadeur. Placez le nom de votre pays juste devant, comme dans "Kanada taishikan".
want-lawyer:
  from: 99f601
  labels: je | vouloir | un | avocat
  keywords: arrêté, garde à vue, droits, défense, justice, avocate
  en: Le brusque «want» convient ici, car vous réclamez un droit. Les Américains disent aussi "attorney".
  tr: Un nom nu devant le verbe désigne n'importe quel avocat. "Avukatımı" demanderait le vôtre.
  es: N'ajoutez pas "a" devant «un». "Quiero a un abogado" peut signifier que vous en aimez un.
  de: '«Will» signifie "veux" : ce n''est pas un futur. Il est plus ferme que le poli "möchte" habituel.'
  fr: «Veux» exprime une exigence, là où le japonais demande ici poliment. En français, «avocat» désigne l'homme de loi comme le fruit.
  it: «Avvocato» prend deux v. Avec un seul v et un d, "avocado" est le fruit.
  pt: Les Brésiliens glissent une voyelle brève après le premier d de «advogado», ce qui lui fait cinq syllabes.
  ja: On demande un avocat avec les mots qui servent à commander un café. Le littéral "hoshii", vouloir, sert surtout aux choses.
battery-dead:
  from: 5ff515
  labels: ma | batterie | être | à plat
  keywords: téléphone, déchargée, chargeur, portable, vide, recharger
  glosses: my = ma | the = la | dead = morte | uncharged = déchargée
  en: Une batterie «dead», morte, peut n'avoir besoin que d'une recharge. Au Royaume-Uni, elle est souvent "flat", à plat.
  tr: Ce qui s'épuise, c'est votre «şarj-», mot pris à notre "charge". La batterie elle-même est "batarya" ou "pil".
  es: 'Mot à mot "la batterie s''est finie à moi" : «me» désigne celui à qui cela arrive. Comme chez nous, «batería» est aussi l''instrument.'
  de: La batterie rechargeable d'un téléphone est un «Akku». Une "Batterie" est une pile, ou la batterie d'une voiture.
  fr: En français, la batterie est «à plat», comme un pneu. L'anglais la dit ici "morte", l'allemand "vide" et le portugais "finie".
  it: '"Carica" signifie chargée, et le s initial de «scarica» inverse le sens, comme notre "dé-".'
  pt: La batterie est "finie". «Bateria» est la batterie rechargeable, et une pile est une "pilha".
  ja: C'est la charge qui est "coupée". Le même verbe sert quand une réserve s'épuise ou qu'un visa expire.
cannot-swim:
  from: a61dfb
  labels: le | enfant | pouvoir | pas | nager
  keywords: noyade, se noyer, maître-nageur, piscine, eau, plage
  glosses: that = cet | pt/A = la
  en: «Can't» vaut pour ce que l'on n'a jamais appris comme pour ce qui est impossible sur le moment.
  tr: L'enfant ne sait pas la nage. Le «-me» de «yüzme» forme un nom, et la négation est «-mi-».
  es: Comme en français, un savoir-faire prend «sabe», "sait". Pour une fille, dites "la niña".
  de: «Kind» est neutre, garçon ou fille. Pour un savoir-faire, l'allemand emploie «kann», pouvoir, et non "weiß", savoir.
  fr: «Sait» dit que l'enfant n'a jamais appris. L'anglais, l'allemand et le japonais emploient ici "pouvoir", qui vaut aussi pour un empêchement passager.
  it: 'Comme chez nous, on sait nager : le verbe est «sa». Pour une fille, dites "la bambina".'
  pt: «Criança» est toujours féminin, même pour un garçon. Nager est une chose que l'on sait.
  ja: Une voyelle porte l'idée de pouvoir. "Oyogimasen" signifie "ne nage pas", et «泳げません», "ne sait pas nager".
block-card:
  from: deb953
  labels: je | avoir besoin | bloquer | ma | carte
  keywords: faire opposition, carte bancaire, banque, volée, fraude, perdue
  glosses: my = ma | the = la
  en: «Need» prend «to» devant un autre verbe. Pour un blocage provisoire, les banques américaines disent aussi "freeze" ou "lock".
  tr: Littéralement "mon fait de la faire fermer est nécessaire". «-tır-» montre qu'un autre, la banque, s'en chargera.
  es: «Necesito» prend le verbe suivant directement. Une carte bancaire est une «tarjeta», et "carta" une lettre.
  de: «Lassen» montre que vous le faites faire par la banque. «Sperren» sert aussi à barrer une route.
  fr: Avec «bloquer», on dit le faire soi-même. L'allemand et le turc précisent ici qu'on le fait faire.
  it: '«Devo» est notre "je dois". «Carta» désigne aussi le papier : vous pouvez donc ajouter "di credito".'
  pt: Au Brésil, «preciso» prend "de" devant un nom, mais d'ordinaire pas devant un verbe. «Cartão» est masculin.
  ja: 'Le japonais bâtit "devoir" avec deux négations : si l''on n''arrête pas la carte, cela ne va pas.'
saw-nothing:
  from: e4f1c7
  labels: je | pas | voir | rien
  keywords: témoin, police, déposition, témoignage, remarquer, voir
  glosses: en/anything = quoi-que-ce-soit
  en: 'L''anglais standard ne double pas la négation : «didn''t» va donc avec «anything», quoi que ce soit. "I saw nothing" est plus appuyé.'
  tr: «Hiçbir şey» signifie "pas une seule chose", et le verbe doit quand même porter sa négation, «-me-».
  es: «No» et «nada» s'épaulent, comme "ne" et "rien". Les deux lettres de «vi» contiennent "je", "voir" et le passé.
  de: «Nichts» est la seule négation nécessaire. Sans son s final, "nicht" signifie simplement "pas".
  fr: «Rien» se glisse avant «vu», contrairement à un complément ordinaire. Les autres langues romanes placent ici leur "rien" à la fin.
  it: «Non» est obligatoire, même avec «niente» à la fin. "Nulla" est un synonyme tout aussi correct.
  pt: 'Deux négations sont de règle. Les Brésiliens en ajoutent parfois une troisième pour insister : "não vi nada, não".'
  ja: Un témoin emploie la forme d'état, "n'ai pas vu jusqu'ici", plutôt que le passé. «何» est "quoi", et «-も» avec une négation en fait "rien".
we-are-safe:
  from: bf2d14
  labels: nous | être | tous | en sécurité
  keywords: sains et saufs, indemnes, hors de danger, tout va bien, à l'abri, tout le monde
  glosses: are = sommes | at-the = au
  en: «All» se rapporte à "we", mais suit le verbe. «Safe» décrit les gens hors de danger comme les choses sans danger.
  tr: 'Le turc dit "nous" deux fois : dans «-imiz», sur "tous", puis dans «-yiz», sur "en sécurité".'
  es: «A salvo» est invariable. "Estamos seguros" signifie souvent "nous sommes sûrs".
  de: On est "en sécurité", comme chez nous. Le simple adjectif de "wir sind sicher" peut aussi signifier "nous sommes sûrs".
  fr: «On» prend un verbe au singulier, mais un «tous» au pluriel. Aucune autre ligne ne mêle ainsi les deux nombres.
  it: «Al sicuro» signifie à l'abri. Sans «al», "siamo sicuri" veut dire que nous sommes sûrs.
  pt: «Segurança» est la sécurité dans tous ses sens. Un groupe de femmes dit "todas".
  ja: «無事» s'écrit "sans" et "incident". C'est le mot pour sortir indemne d'un danger.
was-earthquake:
  from: 748aab
  labels: était | cela | un | séisme
  keywords: séisme, secousse, trembler, catastrophe, réplique, sismique
  en: «That» désigne ce que vous venez de ressentir. Là où ils sont fréquents, on dit seulement "quake".
  tr: «Mi» suit le mot dont on doute. Il s'est passé quelque chose, et l'on demande si c'était un séisme.
  es: En Amérique latine, un séisme ordinaire est un «temblor». "Terremoto" désigne plutôt celui qui fait des dégâts.
  de: Le mot composé a nos éléments, terre et tremblement, dans l'ordre inverse. «War» signifie "était".
  fr: Le français détaille en trois mots, «tremblement de terre», ce que l'anglais, l'allemand et l'italien soudent en un seul.
  it: «Terremoto» réunit "terre" et "mouvement". Une seule secousse est une "scossa".
  pt: «Foi» est le passé d'être comme d'aller. Le Portugal dit "terramoto" ou "sismo".
  ja: Au lieu de "cela", le japonais désigne ici la secousse par le moment où elle a eu lieu. «今の» est "celui de tout à l'heure".
stay-with-me:
  from: 91f379
  labels: rester | avec | moi
  keywords: ne pars pas, ne me laisse pas, peur, seul, compagnie, rester
  glosses: me = moi | by = auprès-de | en/Stay = reste | tr/kal = reste | de/Bleib = reste | it/Resta = reste | pt/Fica = reste | ja/いて = sois
  en: Dit à un blessé grave, cela signifie aussi "reste conscient".
  tr: On demande à l'autre de rester à son côté. "Mon" se trouve au milieu de «yanımda», entre "côté" et "à".
  es: 'On ne dit pas "con mí" : les deux mots se fondent en une forme à part, «conmigo».'
  de: «Bei» sert à être auprès de quelqu'un, et "mit" à faire quelque chose ensemble.
  fr: «Avec moi» reste en deux mots, que l'espagnol et le portugais soudent. Le turc et le japonais disent "à mon côté".
  it: Après une préposition, "mi" devient la forme accentuée «me». "Rimani con me" a le même sens.
  pt: «Comigo» dit "avec moi" en un mot. Dans une fête brésilienne, "ficar com" quelqu'un peut aussi signifier l'embrasser.
  ja: On demande à l'autre d'être à son côté. Ce «そば» n'a rien à voir avec les nouilles.
report-theft:
  from: 375049
  labels: je | vouloir | déclarer | un | vol
  keywords: porter plainte, commissariat, volé, police, assurance, cambriolage
  en: Le vol est «theft» et le voleur "thief", mais le verbe est "steal", sans rapport avec eux. «Report» signifie signaler.
  tr: «Hırsız-» est le voleur, et «-lık» nomme son acte. «Bildirmek», faire savoir, vient de «bil-», savoir.
  es: «Denunciar» est le mot neutre pour porter plainte, sans idée de délation. Le papier que l'on vous remet est la "denuncia".
  de: «Anzeigen», c'est déposer plainte auprès de la police. «Diebstahl» commence par «Dieb-», le voleur.
  fr: «Vol» désigne le larcin comme le trajet en avion, ce qui étonne les étrangers. Pour "déclarer", l'espagnol et l'italien emploient ici un verbe apparenté à "dénoncer".
  it: Un «furto» se commet furtivement. Avec violence ou menaces, il devient une "rapina".
  pt: Au Brésil, on fait enregistrer le délit et l'on reçoit un "boletim de ocorrência". Avec violence ou menaces, c'est un "roubo".
  ja: On dépose un formulaire, le «盗難届». "Vouloir" n'est pas un verbe à part, mais la terminaison «-たい».
call-police:
  from: 5f3cb6
  labels: appeler | la | police
  keywords: 17, 112, gendarmerie, flics, voleur, urgence, agression
  glosses: en/Call = appelez | tr/arayın = appelez | es/Llame = appelez | de/Rufen = appelez | it/Chiami = appelez | pt/Chame = appelez
  en: «Police» prend ici «the» et désigne toute l'institution. Un de ses membres est "a police officer".
  tr: «Arayın» signifie à la fois "téléphonez" et "cherchez". La terminaison «-i» marque un objet défini et tient lieu d'article.
  es: «A» marque qui l'on appelle, car la police, ce sont des personnes. À une foule, dites "llamen".
  de: «Rufen» demande à la police de venir. Avec "an" à la fin, il s'agirait seulement de lui téléphoner.
  fr: «Appelez» signifie à la fois téléphoner et faire venir, ce que distinguent l'allemand, le portugais et le turc.
  it: «Chiami» est l'impératif de politesse, bien qu'il ressemble à "tu appelles". Les Italiens appellent aussi "i carabinieri", leur gendarmerie.
  pt: Ce «a» est l'article "la", et non "à". Au Brésil, «polícia» est l'institution, et un agent est un "policial".
  ja: «呼んで» demande de faire venir, et suit son complément. On dit aussi le numéro, "hyakutōban", le 110.
watch-out:
  from: 5fd548
  labels: attention
  keywords: prudence, danger, gare, avertir, fais gaffe, prends garde
  glosses: do = fais | watch = veille
  en: '«Out» change regarder en avertissement, sans indiquer de direction. Ajoutez "for" pour nommer le danger : "watch out for the car".'
  tr: On dit "fais attention", comme chez nous. «Dikkat» seul se crie aussi, et figure sur les panneaux de danger.
  es: 'Le nom «cuidado», "soin", fait tout l''avertissement. Ajoutez "con" pour nommer le danger : "cuidado con el perro".'
  de: Le verbe "aufpassen", faire attention, se coupe en deux à l'impératif. Le nom "Vorsicht", prudence, peut se crier à n'importe qui.
  fr: "«Attention» est un nom : il évite de choisir entre tu et vous. L'anglais et l'allemand emploient ici un impératif, et l'italien accorde un adjectif."
  it: '«Attento» est un adjectif : une femme entend "attenta", et un groupe "attenti". Le nom "attenzione" convient à tous.'
  pt: '«Cuidado» est le nom "soin", et ne varie donc pas selon l''interlocuteur. Les Brésiliens montrent aussi le danger : "olha o carro!".'
  ja: Le japonais crie l'adjectif "dangereux" au lieu d'un ordre. "Ki o tsukete", fais attention, est un conseil donné à l'avance.
think-needs-help:
  from: 0dd865
  labels: je | croire | que | il | avoir besoin | aide
  keywords: secours, assistance, malaise, en difficulté, premiers secours, aider
  glosses: it:has = ait | it/Credo = je-crois | it/bisogno = besoin
  en: «That» ne fait que relier les deux propositions, et l'oral l'omet souvent. L'ordre des mots ne change pas après lui.
  tr: «Sanırım» ouvre une phrase ordinaire, sans mot de liaison. La suite dit que son besoin d'aide existe, à lui ou à elle.
  es: Comme chez nous, «que» ne s'omet pas. Un avis prend d'ordinaire «creo», je crois, et «necesita» convient aussi à une femme.
  de: '«Dass» renvoie «braucht» à la fin. L''oral l''omet souvent et garde l''ordre habituel : "ich glaube, er braucht Hilfe".'
  fr: Après «crois», le français garde l'indicatif, là où l'italien passe au subjonctif. «Il» précise un genre que l'espagnol, l'italien et le turc taisent ici.
  it: 'Contrairement à nous, l''italien met le subjonctif après «credo che» : "ha" devient «abbia». La phrase convient aussi à une femme.'
  pt: «Acho que», littéralement "je trouve que", est la façon courante de donner un avis, et «que» ne s'omet pas.
  ja: 'La pensée vient d''abord, «と» la ferme, et "penser" termine. Seul ce dernier verbe est poli : la proposition garde le simple «だ».'
