embarrassed:
  from: ffda3a
  labels: je | être | gênée
  keywords: embarrassé, honte, mal à l'aise, confus, embarazada, gêné
  en: '«Embarrassed» est proche de notre "embarrassée". Le piège est pour les hispanophones : l''espagnol "embarazada" signifie enceinte.'
  tr: Un seul verbe, au passé, dit que le sentiment vous a gagné. Il est identique pour les deux genres.
  es: La situation vous donne de la «vergüenza», de la honte. Une femme peut aussi dire "estoy avergonzada", mais pas "embarazada", qui signifie enceinte.
  de: La situation vous est gênante. «Peinlich» évoque l'anglais "painful", douloureux, ou notre "pénible", mais parle de honte.
  fr: Avec «gênée», le français décrit la personne, comme l'anglais. L'allemand et l'espagnol parlent de ce que la situation lui fait.
  it: «Imbarazzata» signifie bien "embarrassée", contrairement à l'espagnol "embarazada", enceinte. Un homme dit "imbarazzato".
  pt: Homme ou femme, on est «com vergonha», "avec honte". Au Brésil, "embaraçado" signifie souvent "emmêlé".
  ja: Un seul adjectif signifie "gêné" et "gênant". Celui qui parle est sous-entendu.
this-is-poison:
  from: 3a1d6c
  labels: pas | toucher | le | ce | être | poison
  keywords: toxique, danger, vénéneux, attention, empoisonné, venin
  glosses: tr/Dokunma = touche-pas | es/toques = touche | pt/toca = touche | ja/触らないで = touche-pas | tr/o = cela
  en: Même un ordre a besoin de "do" pour porter la négation. «Poison» s'écrit comme chez nous ; l'allemand dit "Gift", qui n'a rien d'un cadeau.
  tr: Le radical nu «dokun-» est l'ordre "touche", et «-ma» en fait une interdiction.
  es: «Veneno» désigne tout poison, pas seulement le venin. Après «no», l'impératif "toca" devient «toques».
  de: «Gift» ressemble à l'anglais "gift", cadeau, mais signifie poison. Un cadeau est un "Geschenk".
  fr: Seul le français met ici un partitif, «du». Et un seul son sépare «poison» de "poisson", piège redouté des étrangers.
  it: Pour interdire quelque chose à un ami, on emploie «non» et l'infinitif. Le complément «-lo» s'y accroche.
  pt: 'On touche "dans" une chose : "em" et "isso" se fondent en «nisso». L''écrit soigné dit "não toque".'
  ja: La terminaison «-ないで» demande de ne pas agir, et «よ» appuie l'avertissement. La chose n'est pas nommée.
water-is-hot:
  from: 512ce6
  labels: la | eau | être | chaude
  keywords: brûlant, froid, robinet, douche, température, tiède
  glosses: es/El = le | de/Das = le
  en: Le contraire de «hot» est "cold", froid, qui ressemble dangereusement à l'italien "caldo", chaud.
  tr: Seul l'ordre des mots en fait une phrase. Inversez-les, "sıcak su", et vous avez "de l'eau chaude".
  es: «Agua» est féminin, mais prend «el», car il commence par un a accentué. L'espagnol "caldo" est le bouillon.
  de: «Heiß» se dit d'une eau très chaude. L'eau chaude du robinet est d'ordinaire "warmes Wasser".
  fr: «Chaude» couvre deux mots anglais, "warm" et "hot". Et le C de nos robinets trompe les anglophones, qui y lisent "cold", froid.
  it: «Calda» ressemble à l'anglais "cold" et à l'allemand "kalt", froid, mais signifie chaude. L'eau froide est "acqua fredda".
  pt: «Está» dit comment est l'eau en ce moment. "É quente" décrirait une eau toujours chaude, comme celle d'une source thermale.
  ja: L'eau chaude a son propre nom, «お湯». Le mot habituel, "mizu", suppose qu'elle est froide.
pull-door:
  from: a08947
  labels: tirer | la | porte
  keywords: pousser, ouvrir, entrée, poignée, panneau, tirer
  glosses: en/Pull = tirez | tr/çekin = tirez | es/Jale = tirez | de/Ziehen = tirez | it/Tiri = tirez | pt/Puxe = tirez
  en: Le contraire de «pull» est "push", pousser, qui sonne comme le portugais "puxe", tirez.
  tr: La terminaison d'objet «-yı» désigne une porte précise. Les panneaux emploient "çekiniz", plus formel.
  es: On lit «jale» sur les portes au Mexique et au Pérou. En Espagne, on dit "tirar", qui signifie aussi jeter.
  de: On tire "à" une porte, avec «an». Le panneau dit seulement «ziehen», et de l'autre côté "drücken".
  fr: «Tirez» se dit pour une porte comme pour une arme, là où l'anglais a deux verbes, "pull" et "shoot".
  it: «Tiri» est l'impératif de politesse. À un ami, dites "tira" ; sur un panneau, vous lirez "tirare".
  pt: «Puxe» sonne comme l'anglais "push" et notre "pousse", mais signifie tirez. Sur une porte à pousser, on lit "empurre".
  ja: «ドア», de l'anglais "door", est une porte à charnières. Près de la poignée, on voit souvent le seul caractère «引».
live-in-condo:
  from: 5d0990
  labels: je | habiter | dans | un | appartement
  keywords: logement, copropriété, immeuble, condo, résidence, domicile
  glosses: de/einer = une
  en: «Condo», abrégé de "condominium", est un appartement en copropriété. Les Britanniques disent "flat".
  tr: Le verbe habiter signifie aussi "être assis". «Daire-» désigne tout appartement, acheté ou loué, et aussi un cercle.
  es: «Departamento» ressemble au français "département", mais c'est un appartement dans une bonne part de l'Amérique latine. L'Espagne dit "piso".
  de: Un mot composé unit «Eigentum-» (propriété) et «-wohnung» (logement), avec un s de liaison.
  fr: En France, «appartement» ne dit pas qui en est propriétaire, contrairement aux mots des lignes anglaise et allemande. Le Québec dit "condo".
  it: Le «condominio» est tout l'immeuble en copropriété. Votre part en est un "appartamento".
  pt: «Num» fond "em" et "um". Au Brésil, habiter un "condomínio" évoque souvent une résidence fermée.
  ja: «マンション» vient de l'anglais "mansion", grande demeure, mais désigne un appartement ordinaire ou un immeuble en béton.
chocolate-cake:
  from: b02c31
  labels: je | acheter | un | chocolat | gâteau
  keywords: dessert, pâtisserie, anniversaire, boulangerie, pasta, tarte
  glosses: it/una = une
  en: Il suffit au nom «chocolate» de précéder «cake» pour le qualifier. «Cake» désigne tout gâteau, pas seulement notre cake.
  tr: «Pasta» ressemble à l'italien et à l'anglais "pasta", les pâtes, mais c'est un gâteau à la crème. Les pâtes sont "makarna".
  es: «Pastel» ressemble au français "pastel", mais c'est ici un gâteau. Une bonne part de l'Amérique du Sud dit "torta", et l'Espagne "tarta".
  de: Dans les mots composés, "Schokolade" se réduit souvent à «Schoko-». Un gâteau à étages de crème est une "Torte".
  fr: «Au» introduit le parfum, comme en italien. L'espagnol et le portugais disent un gâteau "de" chocolat.
  it: «Torta» désigne les gâteaux comme les tartes. Commandez-en une au Mexique, et l'on vous sert un sandwich.
  pt: Un gâteau est un «bolo». Au Brésil, un "pastel" est un chausson frit, d'ordinaire à la viande ou au fromage.
  ja: Les deux moitiés viennent de l'anglais, et la langue courante abrège "chokorēto" en «チョコ».
bookstore-closed:
  from: d64704
  labels: la | librairie | être | fermée
  keywords: livres, bibliothèque, libraire, horaires, fermeture, magasin
  en: 'Un «bookstore» vend les livres. Attention à l''anglais "library" : c''est la bibliothèque, qui les prête.'
  tr: 'Le suffixe «-çı» nomme un métier : «kitapçı» est à la fois le libraire et sa boutique.'
  es: «Librería» est bien notre librairie, mais les anglophones la prennent pour "library", la bibliothèque. Celle-ci est la "biblioteca".
  de: «-handlung» est ici un commerce, bien que le mot seul signifie "action" ou "intrigue". Une bibliothèque est une "Bücherei".
  fr: '«Librairie» trompe les anglophones, qui y voient "library". Le piège vaut dans les deux sens : ce mot anglais désigne la bibliothèque.'
  it: «Libreria» ressemble à l'anglais "library", bibliothèque publique, mais c'est une librairie ou un meuble à livres. On emprunte à la "biblioteca".
  pt: «Livraria» ressemble à l'anglais "library", bibliothèque, mais vend ses livres, comme notre librairie. Pour emprunter, allez à la "biblioteca".
  ja: Après la marchandise, «-屋» nomme la boutique. «閉まっています» signifie qu'elle a fermé et le reste, et non qu'elle est en train de fermer.
party-success:
  from: 049e24
  labels: la | fête | être | un | succès
  keywords: soirée, réussite, réussi, triomphe, éxito, bien passé
  glosses: went = s'est-passée | tr/başarılı = réussie
  en: Avec «a», «success» est une réussite. Son sosie espagnol, "suceso", n'est qu'un événement.
  tr: En turc, un événement se passe bien ou mal. «-lı» change le nom «başarı-», succès, en "réussi".
  es: «Éxito» ressemble à l'anglais "exit", sortie, mais signifie succès. La sortie est la "salida".
  de: «Party» désigne une fête. Un parti politique est une "Partei".
  fr: Le français distingue la «fête» du parti politique, alors que l'anglais "party" et le turc "parti" désignent les deux.
  it: «Successo» est aussi le participe "arrivé", comme dans "che è successo?". Ici, «un» montre qu'il s'agit du nom.
  pt: 'Ici, la ressemblance est fiable : «sucesso» signifie bien succès. «Foi» peut vouloir dire "a été" ou "est allé".'
  ja: «だった» est le passé neutre de "da". Pour un vrai triomphe, ajoutez "dai", grand, et dites "daiseikō".
got-letter:
  from: 2b9ecc
  labels: je | recevoir | une | lettre
  keywords: courrier, poste, enveloppe, facteur, recevoir, pli
  glosses: got = ai-reçu | de/einen = un
  en: «Got» signifie ici "reçu", mais "devenu" devant un adjectif, comme dans "I got tired".
  tr: Le seul verbe «al-» signifie prendre, acheter et recevoir. Ici, c'est «mektup», la lettre, qui fait comprendre "recevoir".
  es: «Carta» est une lettre, une carte de restaurant ou une carte à jouer. Une carte de vœux ou bancaire est une "tarjeta".
  de: «Bekommen» ressemble à l'anglais "become", devenir, mais signifie recevoir. «Brief» évoque l'anglais "brief" et notre "bref", mais c'est une lettre.
  fr: «Lettre» désigne le courrier et le signe de l'alphabet, comme en anglais. L'espagnol, le portugais et l'allemand ont deux mots.
  it: Le courrier est une «lettera». "Carta", son nom espagnol, signifie "papier" en italien.
  pt: «Carta» est ici une lettre, mais peut aussi être une carte à jouer. Une lettre de l'alphabet est une "letra".
  ja: «手紙» s'écrit "main" plus "papier". En chinois, les deux mêmes caractères désignent le papier toilette.
relatives-coming:
  from: 4dcc19
  labels: mes | proches | venir
  keywords: parents, proches, visite, cousins, invités, parenté
  glosses: my = mes | the = les | are = sont | es/Vienen = viennent | de/kommen = viennent | it/Vengono = viennent
  en: «Relatives» englobe tantes, oncles et cousins. L'anglais réserve "parents" au père et à la mère.
  tr: Le pluriel «-lar-» précède «-ım», "mes". Même avec un sujet au pluriel, le verbe peut rester au singulier.
  es: «Parientes» ressemble au français "parents", mais désigne la famille élargie. Père et mère sont les "padres". Pour une arrivée, le verbe vient souvent en tête.
  de: '«Verwandten» est l''adjectif "apparenté" employé comme nom : il garde donc les terminaisons d''un adjectif.'
  fr: '"Mes parents" ferait penser au père et à la mère, d''où «famille», au singulier. Les autres lignes emploient un mot qui désigne les membres de la famille élargie.'
  it: «Parenti» ressemble au français "parents", mais désigne la famille élargie. Père et mère sont les "genitori".
  pt: «Parentes» ressemble au français "parents", mais désigne la famille élargie. Vos parents sont vos "pais", pluriel de "père".
  ja: «親戚» peut désigner un proche ou vingt. «んだ» présente la nouvelle comme une explication, par exemple de votre emploi du temps chargé.
tastes-weird:
  from: 4214c4
  labels: ce | lait | avoir un goût | bizarre
  keywords: étrange, tourné, périmé, aigre, saveur, drôle de goût
  glosses: it/sapore = goût | pt/gosto = goût | ja/味 = goût
  en: 'Le lait est le sujet de «tastes», avoir un goût. Un adjectif suit ce verbe : «weird» ne prend donc pas "-ly".'
  tr: Il n'y a pas de verbe. «-ün» désigne le lait comme possesseur, et «tadı» est le goût qu'il possède.
  es: «Sabe» signifie à la fois "sait" et "a un goût". «Raro» veut plus souvent dire bizarre que rare.
  de: «Komisch» ressemble au français "comique", mais signifie surtout bizarre dans la langue courante, comme notre "drôle de".
  fr: En France, on dit qu'un aliment «a un goût». L'anglais, l'espagnol et l'allemand le disent ici d'un seul verbe.
  it: '«Latte» fait penser au "latte" des cafés anglais et français, mais ce n''est que du lait. Commandez-en un en Italie : il arrive sans café.'
  pt: «Esquisito» ressemble au français "exquis", mais signifie bizarre. Pour vanter un plat, dites "delicioso".
  ja: En japonais, un goût "se fait", comme les odeurs et les bruits. À l'oral, une pause remplace "wa" après le lait.
any-outlet:
  from: 78e215
  labels: être | il (il y a) | une | prise | ici
  keywords: électricité, brancher, recharger, courant, chargeur, adaptateur
  glosses: an = une | a = une | it/C' = y | es/un = un
  en: '«There» ne désigne ici aucun lieu : c''est un sujet vide, comme le "il" de "il y a". Au Royaume-Uni, un «outlet» est un "socket".'
  tr: «Priz» vient de notre "prise", mais les anglophones y voient l'anglais "prize", un prix. La fiche que l'on y branche est une "fiş".
  es: «Enchufe» désigne la prise ou la fiche. En Espagne, c'est aussi le piston qui vous trouve un emploi.
  de: L'allemand demande si "cela donne" une prise. Le «-dose» de «Steckdose» est une boîte, pas une dose.
  fr: Dans «y a-t-il», le t ne sert qu'à séparer deux voyelles. L'espagnol dit tout cela en un mot, "hay".
  it: «Presa» vient de "prendere", comme "prise" de prendre. La fiche est une "spina", qui est aussi une épine.
  pt: Pour "il y a", les Brésiliens emploient «tem», "a", sans sujet. Le Portugal préfère "há".
  ja: «コンセント» sonne comme l'anglais "consent", consentement, mais c'est une prise de courant. Le consentement se dit "dōi".
forgot-swimsuit:
  from: 5ec4de
  labels: je | oublier | mon | maillot
  keywords: maillot de bain, piscine, plage, baignade, bikini, slip de bain
  en: L'anglais met ici «my» bien que le possesseur soit évident. Pour un homme, le «swimsuit» s'appelle aussi "trunks".
  tr: «Mayo-» ressemble à la "mayo" du français et de l'anglais, mais vient de notre "maillot". La sauce est "mayonez".
  es: «Traje de baño» se comprend partout, et l'Espagne dit "bañador". En espagnol, "mayo" est le mois de mai.
  de: «Badeanzug» est un maillot une pièce. Le maillot d'homme est une "Badehose", un pantalon de bain.
  fr: «Maillot» désigne aussi le vêtement des footballeurs. Le turc et le portugais l'ont emprunté au français pour la baignade.
  it: «Costume» ressemble au français "costume", mais à la plage c'est un maillot de bain. L'article suffit, puisque c'est évidemment le vôtre.
  pt: «Maiô», venu de notre "maillot", est un une-pièce, accentué sur la fin. Accentuez le début, et vous avez "maio", le mois de mai.
  ja: «水着» réunit "eau" et "vêtement", pour tout le monde. Comme "oublier", «忘れた» vaut pour un souvenir et pour un objet laissé.
no-change:
  from: ef78e6
  labels: je | pas | avoir | monnaie
  keywords: pièces, espèces, liquide, argent, appoint, payer
  glosses: it/ho = j'ai
  en: Au sens de monnaie, «change» n'a pas de pluriel ; "money" est l'argent. Après une négation, «any» remplace "some".
  tr: La monnaie est de "l'argent cassé". Au lieu d'un verbe avoir, le turc dit que la vôtre n'existe pas.
  es: «Cambio» est aussi le taux de change. Une "moneda" est une pièce ou une devise, et l'argent est "dinero".
  de: «Kleingeld» désigne les pièces de votre poche. La monnaie que rend le caissier est le "Wechselgeld".
  fr: «Monnaie» trompe les anglophones, qui y voient "money", l'argent en général. Pour les pièces, l'anglais dit "change".
  it: «Spiccioli» est un pluriel, comme "pièces". La monnaie que l'on vous rend est le "resto".
  pt: «Trocado», "échangé", désigne les pièces et les petits billets. La monnaie que l'on vous doit est le "troco".
  ja: Les pièces sont le sujet, et elles n'existent pas. La monnaie rendue porte un autre nom, "otsuri".
folder-on-table:
  from: 57d60d
  labels: le (dossier) | dossier | être | sur | la (table) | table
  keywords: chemise, classeur, pochette, documents, bureau, papiers
  glosses: 'es/La = la | de/Die = la | de/dem = le | it/La = la | it/sul = sur-le : sur + le | pt/A = la'
  en: Un «folder» doit son nom à son pli, "fold". Un "carpet" est un tapis, contrairement à la "carpeta" espagnole.
  tr: '"Sur" se dit ici avec un nom, "le dessus", rattaché à la table comme à son possesseur. «Dosya» vient du français "dossier".'
  es: «Carpeta» ressemble au français "carpette" et à l'anglais "carpet", mais c'est un dossier. Un tapis est une "alfombra".
  de: «Mappe» ressemble à l'anglais "map", carte, mais c'est un dossier. Sur une table, l'allemand dit d'un objet plat qu'il est "couché", «liegt».
  fr: Le français dit simplement «est», là où l'allemand dit ici "est couché". «Sur la» reste en deux mots, que l'italien et le portugais contractent.
  it: «Sul» fond "su" et "il". «Cartella» est aussi un cartable, tandis que "cartello" est un panneau.
  pt: «Pasta» ressemble à l'italien et à l'anglais "pasta", mais c'est ici un dossier ou une serviette. Les pâtes sont "massa" ou "macarrão".
  ja: «ファイル», de l'anglais "file", est la chemise elle-même. "Sur" est le nom «上», le dessus, qui suit la table.
cell-phone-ringing:
  from: 92463f
  labels: ton | portable | sonner
  keywords: téléphone, mobile, smartphone, appel, sonnerie, cellulaire
  en: «Cell» renvoie aux cellules du réseau. Les Britanniques disent "mobile" ; "handy" signifie pratique, et non téléphone.
  tr: «Çalıyor» signifie aussi "joue" de la musique et "vole". Le nom complet est "cep telefonu", téléphone de poche.
  es: L'Espagne appelle le «celular» un "móvil". Ajoutez un tilde à «sonando», et vous avez "soñando", en train de rêver.
  de: «Handy» s'écrit et se dit comme l'anglais "handy", pratique, mais c'est un téléphone portable. Pratique se dit "praktisch".
  fr: Le français a fait un nom de l'adjectif «portable». Le japonais a suivi le même chemin, en ne gardant que le mot "porter".
  it: 'Le téléphone "te" sonne : «ti» remplace "ton". Un appel interrompu exprès est un "squillo".'
  pt: «Tocando» signifie aussi toucher et jouer de la musique. Le Portugal appelle le portable "telemóvel".
  ja: «携帯», "portable", abrège "keitai denwa". Comme en français, c'est le mot téléphone qui a disparu.
grew-up-farm:
  from: 398081
  labels: je | grandir | dans | une | ferme
  keywords: enfance, campagne, élevé, agriculture, exploitation, paysan
  glosses: 'en/on = sur | de/auf = sur | tr/çiftlikte = ferme-à : ferme + à | de/einem = un'
  en: 'Les plantes poussent, "grow", mais les enfants grandissent avec «up». La ferme est vue comme un terrain : on vit donc «on», dessus.'
  tr: «Çiftlik-» vient de "çift", une paire, comme celle des bœufs de labour. Après k, la terminaison "-de" durcit en «-te».
  es: Un seul verbe signifie pousser et grandir. «Granja» est apparenté à notre "grange", mais désigne toute la ferme.
  de: «Hof», abrégé de "Bauernhof", est aussi une cour, même royale. Ce verbe de changement d'état forme son passé avec «bin».
  fr: «Grandi» prend l'auxiliaire avoir, alors que l'italien et l'allemand choisissent être. Et l'on vit «dans» une ferme, là où l'anglais dit "sur".
  it: «Fattoria» ressemble à l'anglais "factory", usine, mais c'est une ferme. Une usine est une "fabbrica". Une femme dit "cresciuta".
  pt: Au Brésil, «fazenda» est une grande ferme, et aussi le Trésor public. Le Portugal appelle la ferme "quinta".
  ja: «で» marque le lieu où il se passe quelque chose, comme grandir. Pour simplement être quelque part, on emploie "ni".
intend-to-return:
  from: d7792d
  labels: je | compter | revenir
  keywords: retour, projet, intention, prévoir, retourner, prétendre
  glosses: 'back = de-retour | to = de | es/Pienso = je-pense : penser + je'
  en: «Intend» annonce un vrai projet. L'anglais "pretend", qui tente les lusophones, signifie faire semblant.
  tr: Un projet est une chose à laquelle on pense. Le retour devient un nom avec «-me-», et un complément avec «-yi».
  es: Juste devant un infinitif, «pienso» signifie "je compte". Avec "en" entre les deux, il signifie plutôt "je songe à".
  de: On a le projet devant soi. Le «-zu-» de l'infinitif se glisse à l'intérieur du verbe "wiederkommen".
  fr: Le français dit l'intention avec «compte», un verbe de calcul. L'espagnol et le turc prennent le verbe penser.
  it: «Tornare» signifie revenir, et non tourner. Évitez ici "pretendo", qui veut dire "j'exige" en italien.
  pt: «Pretendo» ressemble au français "prétendre" et à l'anglais "pretend", mais signifie "je compte". Faire semblant se dit "fingir".
  ja: L'intention est le nom «つもり», placé après le projet. «-くる» ajoute que le retour se fait vers ici.
cheated-on-test:
  from: d0f3a9
  labels: il | tricher | à | le | examen
  keywords: copier, contrôle, antisèche, école, élève, fraude
  glosses: 'at-the = au | en/on = sur | es/Copió = il-a-copié : copier + il | pt/colou = a-collé | pt/na = dans-la : dans + la'
  en: Les Américains trichent «on» un examen, et les Britanniques souvent "in". Avec une personne, "cheat on" signifie la tromper.
  tr: Tricher à l'école, c'est "tirer une copie", même avec des antisèches. Le verbe conviendrait aussi pour "elle".
  es: À l'école, «copió» suffit pour dire "a triché". Au jeu, ce serait "hizo trampa", a fait un piège.
  de: «Geschummelt» est bénin, bon pour les contrôles et les jeux. Une fraude ou un adultère demande "betrogen".
  fr: «Triché» sert aux examens comme aux jeux. À l'école, l'espagnol, l'italien et le turc parlent plutôt de copier.
  it: «Copiato» vaut pour la copie du voisin comme pour les antisèches. Tricher aux cartes se dit "barare".
  pt: Au Brésil, l'élève qui triche "colle", et l'antisèche est une "cola". Le Portugal dit "copiou".
  ja: «カンニング-» vient de l'anglais "cunning", rusé, mais désigne la triche à un examen. Pour "rusé", dites "zurui".
building-old:
  from: 3fa7ad
  labels: notre | immeuble | être | vieux
  keywords: bâtiment, ancien, vétuste, appartement, résidence, maison
  en: «Building» est n'importe quel bâtiment, pas forcément une tour. «Old» convient aux gens comme aux choses.
  tr: «Apartman-» ressemble au français "appartement", mais désigne tout l'immeuble. Un appartement est un "daire".
  es: «Edificio» est un bâtiment quelconque, pas un grand édifice. «Viejo» évoque l'usure, tandis que "antiguo" peut être un éloge.
  de: «Haus» n'est pas forcément une maison. Les citadins l'emploient aussi pour leur immeuble.
  fr: Un «immeuble» est littéralement ce qui ne bouge pas. Les mots anglais et espagnol évoquent ce qui est bâti, et le mot italien signifie aussi "palais".
  it: «Palazzo» peut être un palais, mais c'est aussi le mot courant pour un immeuble.
  pt: «Antigo» n'est pas forcément antique. Devant le nom, il signifie "ancien", au sens d'autrefois.
  ja: «うちの», "de chez nous", est le "notre" courant. «古い» se dit des choses, et serait impoli pour l'âge d'une personne.
waiting-for-bus:
  from: fac651
  labels: je | attendre | le | bus
  keywords: arrêt, autobus, car, patienter, transport, attente
  glosses: de/auf = sur
  en: «Waiting» a besoin de «for» devant son complément. L'anglais "attend" ne signifie pas attendre, mais assister à.
  tr: Le «-ü» final de «otobüsü» désigne un bus précis. Sans lui, vous attendez n'importe quel bus.
  es: «Esperando» signifie attendre et espérer. L'espagnol "atender", c'est s'occuper d'un client.
  de: N'oubliez pas «auf». Sans lui, «warte» signifie que vous faites l'entretien du bus.
  fr: '«Attends» trompe les anglophones : l''anglais "attend" signifie assister à. Et le verbe se passe de la préposition qu''emploient ici l''anglais et l''allemand.'
  it: «Aspettando» se construit sans préposition, comme "attendre". Pronominal, dans "mi aspetto", il signifie s'attendre à.
  pt: «Ônibus» garde presque tout le vieux mot "omnibus". Le Portugal dit "autocarro".
  ja: «待ってる» est "matte iru" sans son i, comme souvent entre amis. «バス» transcrit aussi l'anglais "bath", le bain.
clothes-dry:
  from: 2c25e1
  labels: les | vêtements | être | secs
  keywords: linge, lessive, habits, sécher, sèche-linge, étendre
  glosses: are = sont | es/La = la | es/ropa = linge | es/seca = sec | de/Die = la | de/trocken = sec
  en: «Clothes» est toujours au pluriel. "Cloth" n'est pas son singulier, mais le tissu.
  tr: Le turc signale que le linge a séché. «Kuru-» est à la fois l'adjectif "sec" et le radical de ce verbe.
  es: «Ropa» ressemble à l'anglais "rope", corde, et à notre "robe", mais désigne tous les vêtements, au singulier. Une corde est une "cuerda".
  de: Les vêtements sur le fil sont la «Wäsche», le linge, nom singulier tiré de "waschen", laver.
  fr: Le pluriel s'écrit sur chaque mot, mais le s de «vêtements» et de «secs» ne s'entend pas. L'espagnol et l'allemand emploient ici le singulier.
  it: Ce qui n'est plus mouillé est "asciutto". "Secco", le sosie de notre "sec", se dit du vin ou des feuilles mortes.
  pt: «Roupas» ressemble à l'anglais "ropes", cordes, et à nos "robes", mais désigne les vêtements. Le singulier "roupa" peut aussi désigner tout le linge.
  ja: '"Sec" est ici un verbe : les vêtements ont séché et le restent. Pour une gorge sèche, on emploie un verbe de même prononciation.'
spring-soon:
  from: 1e97b2
  labels: le | printemps | arriver | bientôt
  keywords: saison, beaux jours, météo, prochainement, mars, venir
  glosses: es/la = la | it/la = la | pt/A = la
  en: Les saisons peuvent se passer d'article. «Spring» est aussi un ressort, un bond et une source.
  tr: «Yakında» signifie à la fois "bientôt" et "à proximité". L'automne est "sonbahar", le dernier «bahar» de l'année.
  es: «Pronto» est ici un tranquille "bientôt", sans la hâte de notre "prompt".
  de: «Bald» ressemble à l'anglais "bald", chauve, mais signifie bientôt. Un homme sans cheveux est "kahl".
  fr: «Bientôt» soude "bien" et "tôt", et vient ici à la fin. L'espagnol, l'allemand et l'italien ouvrent la phrase par leur "bientôt".
  it: «Presto» signifie vite pour les musiciens, mais "bientôt" ou "tôt" dans la langue courante.
  pt: «Logo» ressemble au français "logo", mais n'a ici rien d'un emblème. Au Brésil, il signifie bientôt ; au Portugal, souvent "tout à l'heure".
  ja: Le japonais n'a pas de futur. C'est «もうすぐ» qui place le simple verbe «来る» dans un avenir proche.
butter-in-fridge:
  from: 4714a4
  labels: le (beurre) | beurre | être | dans | le (frigo) | frigo
  keywords: réfrigérateur, cuisine, petit déjeuner, frigidaire, tartine, burro
  glosses: 'es/La = la | de/Die = la | pt/A = la | pt/na = dans-la : dans + la'
  en: «Fridge» abrège "refrigerator", et gagne un d que le mot long n'a pas.
  tr: Le mot pour frigo signifie "placard à glace", de «buz-», la glace. La terminaison «-nda» dit "dans", et le verbe est inutile.
  es: «Refri» abrège "refrigerador" au Mexique, et l'Espagne dit "nevera". En espagnol, un "burro" est un âne.
  de: «Butter» s'écrit comme en anglais, mais il est féminin. «Im» loge "in" et "dem" en deux lettres.
  fr: «Dans le» reste en deux mots, que l'allemand, l'italien et le portugais contractent. L'abréviation «frigo» est aussi celle des Italiens.
  it: «Burro» ressemble à l'espagnol "burro", un âne, mais c'est le beurre. L'âne italien est un "asino".
  pt: «Geladeira» vient de "gelar", refroidir. Le Portugal dit "frigorífico", qui désigne au Brésil une usine de viande.
  ja: «ある» situe les choses ; les gens et les animaux prennent "iru". Doublez le t de «バター», et vous avez un batteur de base-ball.
brought-snack:
  from: ba0b2d
  labels: je | apporter | un | en-cas
  keywords: goûter, collation, casse-croûte, grignoter, pique-nique, snack
  en: «Brought», de "bring", n'a qu'une lettre de plus que "bought", acheté. Un «snack» est un en-cas, pas le lieu où on l'achète.
  tr: '«-lık» dit à quoi sert une chose : «atıştırmalık» est de quoi grignoter. Le nom nu ne précise pas la quantité.'
  es: Au Mexique, un «bocadillo» est une bouchée ; en Espagne, un sandwich de baguette. «Traje» est aussi un nom, le costume.
  de: «Mit-» ajoute "avec moi", et le «-ge-» du participe passé se glisse derrière lui.
  fr: "L'«en-cas» est une locution devenue nom : on le garde en cas de faim. L'allemand, lui, a simplement pris le mot anglais."
  it: L'article "un" devient «uno» devant s suivi d'une consonne. Le goûter d'un enfant est une "merenda".
  pt: «Lanche» vient de l'anglais "lunch", déjeuner, mais c'est un en-cas. Le repas de midi est "almoço".
  ja: Apporter, c'est porter et venir. Tenez-vous-en à «おやつ», car un "sunakku" peut être un petit bar à hôtesses.
want-autograph:
  from: 3e7bcf
  labels: je | vouloir | son | autographe
  keywords: signature, dédicace, célébrité, fan, vedette, signer
  glosses: ja/彼 = lui
  en: Une vedette donne un «autograph», et un contrat porte une "signature". «His» précise qu'il s'agit d'un homme.
  tr: «İmza-» désigne toute signature, célèbre ou non. «Onun» vaut pour un homme comme pour une femme.
  es: «Su» peut aussi signifier "leur" ou le "votre" de politesse. Sur un formulaire, la signature est une "firma", pas un "signo".
  de: «Will» ressemble à l'anglais "will", marque du futur, mais signifie "veux". Un autographe est d'ordinaire «von», de quelqu'un.
  fr: «Son» s'accorde avec «autographe», et ne dit pas si la vedette est un homme ou une femme. L'anglais et l'allemand le précisent.
  it: «Autografo» est pour les admirateurs. Une signature ordinaire est une "firma", qui n'a rien d'une firme.
  pt: Au Brésil, "seu" se comprend souvent comme "ton". On dit donc plutôt «dele», "de lui", après le nom.
  ja: «サイン» vient de l'anglais "sign", signe ou panneau, mais c'est ici un autographe. Une enseigne est un "kanban".
friend-likable:
  from: 6bd3cb
  labels: ton | amie | être | très | sympathique
  keywords: sympathique, gentil, agréable, aimable, copine, charmant
  glosses: the = la | it:your = ta | es:your = ta | de:your = ta | pt:your = ta
  en: Une personne sympathique est «likable». L'anglais "sympathetic" signifie compatissant.
  tr: «Sempatik» vient de notre "sympathique", et n'a pas le sens de l'anglais "sympathetic", compatissant. Celui-ci se dit "anlayışlı".
  es: «Simpática» a le sens français, et non celui de l'anglais "sympathetic", compatissante. Une personne qui vous comprend est "comprensiva".
  de: «Sympathisch» a le sens français, et non celui de l'anglais "sympathetic", compatissant. «Deine Freundin» peut aussi être ta petite amie.
  fr: L'amie est une femme, mais "ta" devient «ton» devant une voyelle. À l'oreille, le français cache donc un genre que l'espagnol, l'italien ou l'allemand font entendre.
  it: «Simpatica» dit qu'elle est de bonne compagnie, contrairement à l'anglais "sympathetic", compatissante. Son contraire est "antipatica".
  pt: «Simpática» signifie chaleureuse, et non compatissante comme l'anglais "sympathetic". Il finit par -a pour une femme, et «muito» ne change pas.
  ja: Une personne sympathique est celle dont l'impression, «感じ», est bonne. «ね» vous invite à approuver.
long-day:
  from: 371b11
  labels: quelle | une | longue | journée
  keywords: fatigué, épuisant, interminable, jour, crevé, dure journée
  glosses: pt/longo = long | es/largo = long | de/langer = long | de/ein = un | pt/dia = jour | es/día = jour | de/Tag = jour | pt/Que = quel | es/Qué = quel | de/Was = quoi
  en: Avec «a», «what» s'exclame au lieu d'interroger. L'anglais "journey", jadis une journée de route, désigne aujourd'hui tout voyage.
  tr: '«Bir» se place entre l''adjectif et le nom : l''ordre est donc "longue une journée".'
  es: «Largo» ressemble au français "large", mais signifie long. Dans une exclamation, «tan» relie le nom à son adjectif.
  de: «Was für ein» est la formule figée pour "quel". Son «für» a perdu le sens de "pour".
  fr: '«Journée» trompe les anglophones : l''anglais "journey" est un voyage. L''italien dit ici "giornata", comme nous "journée".'
  it: '«Giornata» et "giorno" se distinguent comme journée et jour : l''une se vit, l''autre se compte.'
  pt: «Dia» finit par -a, mais il est masculin, d'où «longo». En portugais, "largo" signifie "large", comme en français.
  ja: «一日» se lit "ichinichi" pour une journée entière, mais "tsuitachi" pour le premier du mois.
glass-empty:
  from: c746ed
  labels: mon | verre | être | vide
  keywords: boire, resservir, remplir, gobelet, boisson, vase
  glosses: ja/私 = moi
  en: Comme "verre", «glass» désigne la matière et le récipient. Il n'a rien à voir avec la glace.
  tr: Le k de "bardak" s'adoucit en ğ devant «-ım». La matière verre se dit "cam".
  es: «Vaso» ressemble au français "vase", mais c'est un verre à boire. Les fleurs vont dans un "florero".
  de: «Glas» est aussi un bocal. «Leer» s'écrit comme l'espagnol "leer", lire, mais signifie vide.
  fr: «Verre» désigne la matière et le récipient, comme en anglais. L'espagnol, l'italien, le portugais et le turc ont deux mots.
  it: «Bicchiere» est apparenté à notre "bécher". L'espagnol dit "vaso", qui est un vase en italien.
  pt: Un «copo» est un verre, et non une tasse. Au Brésil, un "vaso" est un pot de fleurs, voire la cuvette des toilettes.
  ja: Le japonais a emprunté "verre" deux fois. «グラス», de l'anglais, sert à boire ; la matière est "garasu", du néerlandais.
skirt-short:
  from: f17940
  labels: cette | jupe | être | trop | courte
  keywords: vêtement, taille, longueur, essayer, robe, minijupe
  en: Devant un adjectif, «too» signifie "trop". En fin de phrase, il veut d'ordinaire dire "aussi".
  tr: «Çok» sert pour "très" comme pour "trop". «Etek» est aussi le pied d'une montagne.
  es: «Corta» s'accorde avec la jupe, mais «demasiado» ne change pas. En Argentine, une jupe est une "pollera".
  de: «Rock» ressemble à l'anglais "rock" et à notre "roc", mais c'est ici une jupe. Un rocher est un "Fels" ou un "Stein".
  fr: Le français sépare nettement «trop» de "très", alors que le turc "çok" peut dire les deux. «Courte» s'accorde, contrairement à l'adjectif allemand ici.
  it: «Gonna» est une jupe, sans rapport avec l'anglais familier "gonna". Faites durer le double n.
  pt: «Demais», trop, suit l'adjectif. «Saia» est aussi l'impératif "sortez".
  ja: '"Trop" est le verbe «-すぎる», dépasser, soudé au radical de "court".'
attended-class:
  from: 5ee631
  labels: je | assister | à | le | cours
  keywords: leçon, classe, école, conférence, présent, suivre
  glosses: 'at-the = au | es/la = la | it/alla = à-la : à + la | pt/à = à-la : à + la'
  en: «Attended» signifie assister à, et non attendre, et se passe de préposition. L'anglais "assist" veut dire aider.
  tr: On se joint "à" un cours, avec la terminaison «-e». Le même verbe signifie aussi être d'accord avec quelqu'un.
  es: «Asistí» a ici le sens de notre "assister à", et non celui de l'anglais "assist", aider. Aider se dit d'ordinaire "ayudar".
  de: «Teilgenommen», c'est "pris part", avec la part en premier. Une "Klasse" est le groupe d'élèves, pas le cours.
  fr: «Assisté» trompe les anglophones, pour qui "assist" signifie aider. En français, c'est le "à" caché dans «au» qui change le sens.
  it: «Assistito» ressemble à l'anglais "assisted", aidé, mais avec "a" il signifie être présent, comme en français. "Attendere" est bien attendre.
  pt: «Assisti» ressemble à l'anglais "assist", aider, mais signifie assister à, ou regarder la télévision. «À» fond "à" et "la" en une lettre.
  ja: «出席» s'écrit "sortir" plus "siège". L'emprunt "kurasu" désigne surtout le groupe d'élèves.
cries-because-sensitive:
  from: cfa080
  labels: elle (pleurer) | pleurer | parce que | elle (être) | être | sensible
  keywords: émotive, larmes, susceptible, sentiments, fragile, hypersensible
  glosses: her = son
  en: La proposition après «because» a son propre sujet. Sensible se dit «sensitive» ; l'anglais "sensible" signifie sensé.
  tr: 'La raison vient d''abord et finit par «için», "pour". «Olduğu» en fait un nom : elle pleure "pour son fait d''être sensible".'
  es: «Sensible» a le sens français, et non celui de l'anglais "sensible", sensé. «Porque», parce que, s'écrit en un mot, à la différence de "por qué".
  de: «Sensibel» a le sens français, et non celui de l'anglais "sensible", sensé. «Weil» renvoie le verbe «ist» à la fin de sa proposition.
  fr: "«Sensible» trompe les anglophones : en anglais, le même mot signifie sensé. Le français répète «elle», que l'espagnol et l'italien omettent ici."
  it: «Sensibile» a le sens français, et non celui de l'anglais "sensible", sensé. «Perché» signifie à la fois "parce que" et "pourquoi".
  pt: «Sensível» a le sens français, et non celui de l'anglais "sensible", sensé. Après «porque», inutile de répéter «ela».
  ja: La raison précède le résultat, et «から», "parce que", la clôt. «彼女は» sert de thème aux deux propositions.
if-boss-comes:
  from: 2b7111
  labels: dire | moi | si | le | chef | venir
  keywords: patron, directeur, responsable, avertir, prévenir, supérieur
  glosses: en/Tell = dis | tr/söyle = dis | de/Sag = dis | pt/avisa = préviens | pt/Me = me | ja/教えて = informe | it/arriva = arrive
  en: Après «if», le présent «comes» vaut pour l'avenir. En anglais, un "chef" est un cuisinier ; le patron se dit «boss».
  tr: «Patron» a le sens français, et non celui de l'anglais "patron", mécène ou client. La terminaison «-se» signifie "si", et sa proposition vient d'abord.
  es: «Si» sans accent pose la condition, et "sí" signifie "oui". Dans cette proposition, le sujet «el jefe» peut suivre le verbe.
  de: «Chef» est le patron, et non le cuisinier qu'est l'anglais "chef". Celui-ci est un "Koch". «Wenn» signifie à la fois "si" et "quand".
  fr: «Chef» trompe les anglophones, pour qui un "chef" est un cuisinier. Après «si», le verbe reste au présent, contrairement au portugais.
  it: «Se» est notre "si", et l'italien "si" est notre "se". Avec un verbe d'arrivée, le sujet «il capo» vient d'ordinaire à la fin.
  pt: Après «se», "si", un fait à venir prend le subjonctif futur. «Chegar» est cette forme, bien qu'identique à l'infinitif.
  ja: La condition vient d'abord et finit par «-たら», qui signifie "si" comme "quand". «教えて» veut dire informer aussi bien qu'enseigner.
think-he-is-injured:
  from: ac8d85
  labels: je | croire | que | il | être | blessé
  keywords: blessure, accident, penser, mal, secours, victime
  glosses: 'it:is = soit | es/Creo = je-crois | it/Credo = je-crois | tr/düşünüyorum = pense-je : penser + en-cours + je'
  en: «That» relie les deux propositions, et l'oral l'omet souvent. «Injured» signifie blessé, et non injurié.
  tr: La pensée vient d'abord, et «-duğ-» en fait un nom, "son fait d'être blessé". Dans l'urgence, on dit "sanırım yaralı".
  es: L'espagnol garde «que», même en parlant vite. Comme chez nous, «creo que» prend l'indicatif, «está», et "no creo que" le subjonctif.
  de: '«Dass» renvoie «ist» à la fin. Omettez-le, et l''ordre habituel revient : "ich glaube, er ist verletzt".'
  fr: «Blessé» trompe les anglophones, qui y voient "blessed", béni. Et «qu'» est obligatoire, alors que l'anglais et l'allemand peuvent l'omettre.
  it: 'Après «credo che», "je crois que", l''italien met le subjonctif, contrairement à nous : "è" devient «sia».'
  pt: «Acho que» est le "je crois que" courant, et son «que» ne s'omet pas. Pour une blessure grave, dites "ferido".
  ja: La pensée vient d'abord, et «と» la ferme comme un guillemet parlé. «思います», "je pense", termine la phrase.
