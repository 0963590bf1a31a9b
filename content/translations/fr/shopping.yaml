how-much:
  from: 04d7e2
  labels: comment | beaucoup | ceci | coûter
  keywords: prix, tarif, cher, acheter, payer, coûter
  glosses: does = aux. | what = quelle | es/Cuánto = combien | it/Quanto = combien | pt/Quanto = combien | ja/いくら = combien
  en: «Does» ne sert qu'à construire la question, et porte la marque de la troisième personne à la place de «cost». "How much is this?" est tout aussi courant.
  tr: Pas besoin de verbe, seulement "ceci, quelle quantité ?". Vous entendrez aussi "kaç para", combien d'argent.
  es: '«Cuánto» est notre "combien". «Esto» est neutre : on peut montrer une chose sans en connaître le genre.'
  de: «Das» sert pour tout ce que l'on montre. Les Allemands demandent aussi "was kostet das?", que coûte cela ?
  fr: Le français parlé garde «ça» devant le verbe. L'allemand et les autres langues romanes placent ici le sujet à la fin.
  it: Le sujet «questo» suit le verbe. Pour le total à la caisse, demandez "quant'è?".
  pt: Les Brésiliens disent «isso» même pour ce qu'ils ont en main. Le Portugal garde "isto" pour cela.
  ja: '«いくら» interroge déjà sur le prix : pas besoin du verbe coûter. «これ» désigne une chose proche de vous.'
pay-by-card:
  from: 85788e
  labels: pouvoir | je | payer | par | carte
  keywords: carte bancaire, carte bleue, CB, sans contact, paiement, caisse
  glosses: 'the = la | tr/ödeyebilir = payer-pouvoir : payer + pouvoir + présent'
  en: 'Après «by», le moyen ne prend pas d''article, comme après "par". "With" en exige un : "with a card".'
  tr: L'ordre français est presque inversé. "Par" et "pouvoir" sont des suffixes, et "je" vient en dernier, sur la particule «miyim».
  es: Une carte bancaire est une «tarjeta», ici sans article. "Carta" est une lettre, un menu ou une carte à jouer.
  de: «Zahlen» attend la fin. Avec un tréma, "zählen" signifie compter.
  fr: On paie «par carte» en français comme en anglais. L'allemand et les autres langues romanes disent ici "avec".
  it: En italien, on paie "avec la carte". «Carta» signifie aussi "papier", et une carte de débit s'appelle souvent "bancomat".
  pt: «Cartão» ne prend pas d'article ici. Au Brésil, attendez-vous à la question "crédito ou débito?".
  ja: «で» suit le moyen de paiement. "Pouvoir" tient à une voyelle, de "haraimasu" à "haraemasu".
like-shoes:
  from: 24b3c4
  labels: je | aimer | ces | chaussures
  keywords: baskets, souliers, plaire, jolies, bottes, adorer
  glosses: please = plaisent | this = ces
  en: Celui qui aime est le sujet, comme en français. "This" devient «these» au pluriel.
  tr: Un goût qui vient de naître se dit au passé. «Bu» ne change pas devant un pluriel.
  es: "Ce sont les chaussures qui plaisent : «gustan» s'accorde avec elles, pas avec vous."
  de: Les chaussures sont le sujet, et vous plaisent. «Gefallen» est le verbe habituel pour l'aspect d'une chose.
  fr: Curieusement, «bien» affaiblit «aime» au lieu de le renforcer. L'espagnol, l'italien et l'allemand disent ici que les chaussures plaisent.
  it: Les chaussures sont le sujet, d'où le pluriel «piacciono». Pour une seule chose, ce serait "mi piace".
  pt: Une première impression se dit au passé. Le verbe exige "de", qui se fond avec "esses" en «desses».
  ja: 'Les chaussures sont "entrées dans votre esprit" : c''est ainsi que l''on dit qu''une chose plaît. «靴» vaut pour une chaussure ou plusieurs.'
just-looking:
  from: f81e48
  labels: je | juste | regarder | merci
  keywords: jeter un œil, flâner, lèche-vitrine, vendeur, pas besoin d'aide, regarder
  glosses: obliged = obligée
  en: «Just» signifie ici "seulement", et se place entre les deux moitiés du verbe.
  tr: «Bak-» est regarder, par opposition à "gör-", voir. «-ıyor-» dit que vous le faites en ce moment.
  es: Devant le verbe, «solo» signifie "seulement", mais "estoy solo" veut dire je suis seul. Les Mexicains disent souvent "viendo" pour «mirando».
  de: «Nur» doit suivre le verbe, qui garde la deuxième place. Dans le Nord, vous entendrez "ich gucke nur".
  fr: Le simple présent «regarde» suffit, suivi de «juste». L'anglais et les autres langues romanes emploient ici une forme progressive.
  it: «Guardando» signifie regarder, et non garder. Les clients disent aussi "do un'occhiata", je jette un coup d'œil.
  pt: «Olhando» est apparenté à "olho", l'œil. Une femme dit «obrigada», et un homme "obrigado".
  ja: «だけ», "seulement", suit ce qu'il limite. Une légère inclinaison tient d'ordinaire lieu de merci.
try-on:
  from: 87cfc7
  labels: pouvoir | je | essayer | le
  keywords: vêtement, cabine, essayage, taille, enfiler, habits
  glosses: 'tr/Deneyebilir = essayer-pouvoir : essayer + pouvoir + présent'
  en: «On» précise qu'il s'agit d'un vêtement, et «it» doit se placer au milieu. "Try on it" est fautif.
  tr: «Dene-» vaut pour toute sorte d'essai. Le vêtement que vous avez en main tient lieu de complément.
  es: «Me» fait de «probar», essayer ou goûter, un essayage. Dites "la" pour un nom féminin, comme "camisa".
  de: Le préfixe «an-», "sur soi", reste attaché après «kann». Le simple "probieren" signifie essayer en général, ou goûter.
  fr: Devant «essayer», "le" et "la" deviennent tous deux «l'». L'espagnol et l'italien accordent, eux, le pronom avec le genre du vêtement.
  it: Le pronom «-lo» s'accroche à l'infinitif et s'accorde avec le vêtement. Pour une jupe, dites "provarla" ; pour des chaussures, "provarle".
  pt: «Experimentar» est le verbe courant pour essayer un vêtement ou goûter un plat. Les Brésiliens omettent un "le" évident.
  ja: 'On demande la permission ainsi : "est-ce bien, même si je l''essaie ?". «試着» réunit les caractères "essayer" et "porter".'
too-expensive:
  from: 869041
  labels: ce | être | trop | cher | pour | moi
  keywords: prix, coûteux, budget, marchander, hors de prix, moyens
  glosses: me = moi | tr/Benim = de-moi
  en: «Too» signifie au-delà de votre limite. Une chose "very expensive", très chère, pourrait encore s'acheter.
  tr: «İçin», "pour", suit son pronom. «Çok» signifie à la fois "très" et "trop".
  es: «Mí», moi, porte un accent qui le distingue de "mi", mon. Avec un rr roulé, «caro» deviendrait une voiture.
  de: Le datif «mir» dit à lui seul "pour moi". Avec «zu», il nomme celui dont la limite est dépassée.
  fr: Après «c'est», «cher» reste au masculin, quel que soit l'objet. Les autres langues romanes accordent d'ordinaire l'adjectif avec lui.
  it: L'accent de «è», "est", le distingue de "e", "et". Pour un objet féminin, dites "cara".
  pt: Ici, "trop" vient après "cher". Après «para», "moi" se dit «mim».
  ja: «高-» signifie à la fois "haut" et "cher". La terminaison «-すぎます», dépasser, en fait un verbe.
bigger-size:
  from: 655b82
  labels: vous | avoir | une | grande | plus | taille
  keywords: trop petit, taille au-dessus, pointure, vêtement, large, essayer
  glosses: do = aux. | you-have = vous-avez | it/Ha = vous-avez | en/bigger = plus-grande | pt/maior = plus-grande | de/eine = une | pt/um = un
  en: Les adjectifs courts disent d'ordinaire "plus" avec la terminaison «-er», devant laquelle "big" double son g.
  tr: On demande si sa taille plus grande existe. «Beden-» signifie aussi "corps", et la pointure se dit "numara".
  es: «Talla» est la taille d'un vêtement. Les chaussures ont un "número", et les autres objets un "tamaño".
  de: L'allemand demande le vêtement "un numéro plus grand". "Groß" gagne un tréma en plus de «-er».
  fr: «Plus grande» suit le nom, en deux mots. L'anglais et l'allemand n'en ont qu'un, avec une terminaison, et le portugais un mot irrégulier.
  it: «Ha» est le "vous avez" de politesse. Comme en français, "plus grande" tient en deux mots, après le nom.
  pt: «Maior» est le comparatif irrégulier de "grande". "Mais grande" passe pour une faute.
  ja: 'Les adjectifs n''ont pas de comparatif : «もっと» ajoute "plus". On demande si la taille existe, et non qui l''a.'
take-this-one:
  from: e74d54
  labels: je | prendre | celui-ci
  keywords: acheter, choisir, achat, décidé, prendre, celle-ci
  en: «'ll» marque une décision prise sur le moment. «One» remplace le nom de l'objet, comme "celui".
  tr: «Al-» signifie à la fois "prendre" et "acheter". Comme complément d'objet, "bu" devient «bunu».
  es: «Me llevo», c'est emporter avec soi. Pour un objet féminin, dites "esta".
  de: L'allemand parlé dit "ça ici" pour "celui-ci". Le présent suffit à annoncer un choix.
  fr: Le français a un pronom à part, «celui-ci», distinct de "ce". Les autres langues romanes emploient le même mot, avec ou sans nom.
  it: «Questo» signifie à lui seul "celui-ci". Un choix fait à l'instant prend le présent, et non le futur.
  pt: «Levar», emporter, est le "prendre" des clients. Devant lui, «vou» forme le futur courant.
  ja: «します» signifie d'ordinaire "faire", mais après «に», c'est arrêter son choix. Cela sert aussi à commander un plat.
no-bag:
  from: 765e29
  labels: je | pas | avoir besoin | sac
  keywords: sachet, plastique, caisse, poche, pochon, cabas
  glosses: is-needed = sert | tr/gerek = besoin | de/keine = aucune
  en: Un nom qui se compte garde son «a», même après une négation. «Bag» vaut pour le papier, le plastique et le cuir.
  tr: Le turc dit "il n'y a pas besoin de sac", sans aucune personne. «Poşet-», le sac en plastique, vient de notre "pochette".
  es: Pas d'article, puisqu'il s'agit de n'importe quel sac. En Espagne, le masculin "bolso" est un sac à main.
  de: «Keine» correspond à "pas de". Une «Tüte» est en papier ou en plastique ; un sac plus solide est une "Tasche".
  fr: «Pas» coupe en deux la locution "avoir besoin". L'anglais, l'espagnol et l'allemand n'ont ici qu'un verbe à nier.
  it: Le sac est le sujet, et il ne vous "sert" pas, c'est-à-dire que vous n'en avez pas besoin. Dans une bonne part de l'Italie, on l'appelle "busta".
  pt: Une «sacola» est un sac de courses à anses, et "bolsa" un sac à main. Le Portugal dit "saco".
  ja: Le sac "n'est pas nécessaire". Beaucoup de clients adoucissent cela en "daijōbu desu", ça ira.
give-receipt:
  from: a23826
  labels: pouvoir | je | avoir | le | reçu
  keywords: ticket de caisse, facture, justificatif, preuve d'achat, caisse, note
  glosses: 'en:could = pourrais | de:could = pourrais | it:could = pourrais | could-you = pourriez-vous | tr/alabilir = prendre-pouvoir : prendre + pouvoir + présent'
  en: «Could I have» est bien plus doux que "give me". Le p de «receipt» est muet.
  tr: On demande si l'on peut le prendre, et "je" est porté par la particule «miyim». La terminaison d'objet «-i» désigne un ticket précis.
  es: L'espagnol demande si l'autre pourrait le donner. "¿Podría tener...?", calqué sur "pourrais-je avoir", trahit l'étranger.
  de: «Könnte» ouvre la question et renvoie «haben» à la fin. «Bon» abrège "Kassenbon", le ticket de caisse.
  fr: Avec «pourrais-je avoir», on ne parle que de soi, comme en anglais. L'espagnol et le portugais demandent ici à l'autre de donner.
  it: «Potrei», pourrais-je, est plus doux que "posso". «Lo» est l'article masculin devant s suivi d'une consonne.
  pt: On demande à l'autre de le donner, avec «me» devant «dar». Au Brésil, le reçu fiscal officiel est la "nota fiscal".
  ja: «いただけます» est un "pouvoir recevoir" modeste. «レシート» est le ticket de caisse ; pour une note de frais, il faut un "ryōshūsho".
return-shirt:
  from: e1f987
  labels: je | vouloir | rendre | cette | chemise
  keywords: remboursement, échanger, retour, rapporter, rembourser, vêtement
  en: Avec un complément, «return» signifie rendre. Sans complément, il veut dire revenir.
  tr: Le nom «iade» a besoin de «etmek» pour servir de verbe. Le k de "gömlek" s'adoucit en ğ devant la terminaison d'objet.
  es: «Devolver», c'est rendre, et "volver", revenir. Une «camisa» a des boutons, contrairement à une "camiseta".
  de: «Zurückgeben», "donner en retour", va à la fin. Un «Hemd» a un col et des boutons ; un "Shirt" allemand est un tee-shirt.
  fr: «Rendre» suit «voudrais» sans liaison et précède son complément. L'allemand le rejette à la fin ; le turc et le japonais commencent par la chemise.
  it: «Restituire» est le mot ordinaire pour rendre, sans la solennité de "restituer". Les magasins appellent le retour "il reso".
  pt: «Devolver» suppose un remboursement. Pour échanger la chemise, demandez à "trocar".
  ja: «返品» signifie "retour de marchandise", et "vouloir" est la terminaison «-たい». Rester en suspens sur «が», "mais", adoucit la demande.
anything-cheaper:
  from: b31a66
  labels: être | il (il y a) | quelque chose | bon marché | plus
  keywords: bon marché, prix, budget, économique, abordable, promotion
  glosses: it/C' = y
  en: Les adjectifs précèdent normalement le nom, mais ils suivent «anything».
  tr: «Var» dit qu'une chose existe, et «mı» en fait une question. S'il n'y a rien, on répond "yok".
  es: «Hay» dit "il y a" en un seul mot. «Barato» signifie bon marché, et suit «algo» sans "de".
  de: Après «etwas», l'adjectif devient un nom, avec majuscule. «Günstig-» signifie avantageux, tandis que "billig" peut évoquer la camelote.
  fr: Le français dit couramment «moins cher». Les autres lignes disent ici, littéralement, "plus bon marché".
  it: Comme "quelque chose", «qualcosa» demande «di» devant un adjectif. «Economico» est le mot normal pour bon marché.
  pt: Pour "il y a", les Brésiliens emploient «tem», "a", sans sujet. Le Portugal et l'écrit soutenu disent "há".
  ja: Après un adjectif, «の» remplace le nom, comme "un" dans "un moins cher".
in-blue:
  from: 5b54c9
  labels: ça | exister | en | bleu
  keywords: couleur, coloris, disponible, autre, stock, modèle
  glosses: does = aux. | ja/これ = ceci
  en: Rien ne se déplace. «Come in», "venir en", est la formule des magasins pour les couleurs et les tailles d'un produit.
  tr: 'Le turc demande "son bleu existe-t-il ?". La terminaison «-si» change la couleur en nom : le bleu.'
  es: Les produits "viennent" en telle couleur. Vous pouvez aussi demander au vendeur "¿lo tiene en azul?".
  de: «Gibt es» signifie "y a-t-il", et «das», cela, désigne le produit. Après «in», la couleur est un nom et prend une majuscule.
  fr: En français, un produit «existe» en bleu, comme en turc. En anglais et en espagnol, il vient en bleu.
  it: «Blu» est un bleu foncé. Pour les Italiens, "azzurro", plus clair, est une couleur à part.
  pt: «Tem» seul demande si le magasin l'a. Pour dire oui, on répète le même mot, "tem".
  ja: On demande "le bleu de ceci". «青» désigne aussi le vert d'un feu de circulation.
sell-stamps:
  from: 56a5c0
  labels: vous | vendre | timbres
  keywords: poste, carte postale, courrier, lettre, affranchir, tabac
  glosses: do = aux.
  en: «You» désigne le magasin dans son ensemble. Le présent simple demande ce qu'il vend d'habitude.
  tr: Une marchandise en général reste au singulier, sans terminaison. «Pul» désigne aussi une écaille ou une paillette.
  es: Le pluriel «-en» s'adresse au magasin et à son personnel. Les timbres sont des "sellos" en Espagne, et souvent des "timbres" au Mexique.
  de: Le préfixe «ver-» change "kaufen", acheter, en vendre. «Brief-» est une lettre.
  fr: Seul le français met ici un article, «des». Et son «vous» ne dit pas si l'on parle au vendeur ou à tout le magasin.
  it: Les Italiens s'adressent souvent à un magasin au pluriel, avec «-ete», même s'il n'y a qu'un vendeur.
  pt: Le pluriel «vocês» interroge le commerce. Le singulier "você" interrogerait le vendeur en personne.
  ja: «-ています» demande ce qui est habituellement en vente. Le simple "urimasu ka" demanderait si l'on consent à vendre.
kilo-apples:
  from: b8e7f1
  labels: un | kilo | pommes | s'il vous plaît
  keywords: fruits, marché, poids, kilogramme, courses, primeur
  en: «Of» relie la mesure à la marchandise. Aux États-Unis, on pèse en livres, et un kilo en fait environ 2,2.
  tr: Après une mesure, le nom reste au singulier, et il n'y a pas de mot pour "de".
  es: «Un» est l'article et le nombre, comme chez nous. Pour la moitié, dites "medio kilo", sans article.
  de: La marchandise suit la mesure sans "de". Seul le tréma fait de «Äpfel» le pluriel de "Apfel".
  fr: La mesure se relie au nom par «de», comme en anglais et dans les autres langues romanes. L'allemand et le turc accolent simplement les deux noms.
  it: L'italien écrit le son k avec ch, d'où «chilo». Les «mele» sont des pommes, pas des melons.
  pt: Les Brésiliens laissent souvent fruits et légumes au singulier. «Quilo» s'écrit avec qu, mais son symbole reste kg.
  ja: La marchandise vient d'abord, et la quantité suit «を». «キロ» sert aux kilogrammes comme aux kilomètres.
when-close:
  from: c9fb0d
  labels: à | quelle | heure | vous | fermer
  keywords: horaires, fermeture, ouvert jusqu'à, quand, heures d'ouverture, fermer
  glosses: do = aux.
  en: 'La question omet d''ordinaire "at", à, que la réponse rétablit : "at six".'
  tr: 'Le turc demande "à combien d''heures". «-ta» signifie "à", et la réponse le prend aussi : "beşte", à cinq heures.'
  es: L'heure de l'horloge est «hora», et non "tiempo". Le pluriel «cierran» s'adresse à tout le personnel.
  de: «Wann», quand, suffit pour "à quelle heure". Dans la conversation, vous entendrez aussi "wann machen Sie zu?".
  fr: Le français parlé laisse «à quelle heure» à la fin, à la place de la réponse. Les autres lignes commencent par demander l'heure.
  it: "Le pluriel «-ete» s'adresse au commerce. Beaucoup de petites boutiques ferment aussi à midi : on vous indiquera peut-être deux heures de fermeture différentes."
  pt: «Horas» est au pluriel, même dans la question. Les Brésiliens omettent souvent le "a" du soigné "a que horas".
  ja: «閉まります» est ce que le magasin fait de lui-même. Pour une personne qui ferme quelque chose, le verbe est "shimemasu".
suits-you:
  from: 3247e2
  labels: cette | couleur | aller bien | te
  keywords: compliment, joli, vêtement, mettre en valeur, teint, aller bien
  glosses: the = la | pt/você = toi
  en: «Suits» parle de l'allure, et "fits" de la taille. Les Britanniques écrivent "colour".
  tr: Une chose va "à" quelqu'un, d'où «sana». La même racine donne "yakışıklı", beau garçon.
  es: La couleur te "reste bien". Pour un vêtement, «queda bien» peut aussi signifier qu'il est à ta taille.
  de: Ce qui te va "se tient à toi". À l'oral, l'article «die» sert aussi de démonstratif.
  fr: En français, une couleur «va bien». L'espagnol et l'italien disent mot à mot "reste bien", et l'allemand "se tient debout".
  it: «Ti sta bene» est un compliment sur une tenue. Après une mésaventure, les mêmes mots signifient "bien fait pour toi".
  pt: La couleur "s'assortit avec" toi, comme un vêtement avec un autre. «Cor» est féminin, d'où «essa».
  ja: '«その» désigne ce qui est près de l''interlocuteur : "te" va donc de soi. Dans la langue familière, une pause remplace la particule.'
cash-only:
  from: 9914ce
  labels: nous | seulement | accepter | espèces
  keywords: liquide, cash, pas de carte, paiement, payer, billets
  en: «Only» précède le verbe, bien qu'il porte sur «cash». Les panneaux abrègent en "cash only".
  tr: '"Accepter" est ici le nom «kabul» suivi d''un auxiliaire. La terminaison «-uz» signifie "nous".'
  es: Comme nom, «efectivo» désigne les espèces, et non un effectif. Payer en espèces se dit "pagar en efectivo".
  de: «Bargeld» est littéralement de "l'argent nu", sans rapport avec les bars. Les panneaux disent "nur Barzahlung".
  fr: «N'» et «que» disent "seulement" avec l'allure d'une négation. Les étrangers peuvent y entendre un refus des espèces.
  it: «Contanti» est un pluriel, tiré de "contare", comme notre "comptant". «Solo» précède directement le mot qu'il limite.
  pt: «Dinheiro» est simplement l'argent, mais à la caisse il désigne les billets et les pièces.
  ja: 'Le magasin énonce un fait : "le paiement est en espèces seulement". «のみ» est le jumeau soutenu du "dake" de tous les jours.'
wrap-it:
  from: ebc84e
  labels: pouvoir | vous | emballer | le
  keywords: paquet cadeau, cadeau, papier cadeau, emballage, envelopper, offrir
  glosses: 'tr/yapabilir = faire-pouvoir : faire + pouvoir + présent'
  en: Le w de «wrap» est muet. Pour être sûr d'avoir papier et ruban, dites "gift-wrap".
  tr: On demande de "faire un paquet". Au restaurant, les mêmes mots font emballer votre plat pour l'emporter.
  es: «-lo» s'attache à l'infinitif, et devient "-la" pour un objet féminin. Ajoutez "para regalo" pour un paquet cadeau.
  de: «Einpacken» peut signifier simplement mettre en sac. Faites-le précéder de "als Geschenk" pour un paquet cadeau.
  fr: «L'» précède l'infinitif, alors que l'espagnol et l'italien accrochent ici le pronom derrière. Les lignes turque, portugaise et japonaise l'omettent.
  it: 'Le verbe vient de "carta", le papier : c''est littéralement "le mettre en papier".'
  pt: Au Brésil, l'oral omet le complément, et "embrulhá-lo" fait livresque. Ajoutez "para presente" si c'est un cadeau.
  ja: C'est celui qui parle qui "peut", et non le vendeur. «もらえます» demande si l'on peut recevoir le service de l'emballage.
bought-yesterday:
  from: 285acc
  labels: je | acheter | le | hier
  keywords: achat, retour, remboursement, ticket, la veille, acheter
  en: Un moment révolu comme «yesterday» exige le prétérit. "I have bought", calqué sur "j'ai acheté", serait fautif.
  tr: Le verbe complet pour acheter est "satın almak", mais on dit simplement «aldım», qui signifie aussi "j'ai pris".
  es: La phrase s'ouvre sur son complément, «lo». Le «-é» accentué porte à la fois "je" et le passé.
  de: L'allemand parlé emploie le passé composé même avec «gestern», comme nous. Ses deux parties encadrent le reste de la phrase.
  fr: «L'» cache le genre de l'objet, et l'accord du participe ne le révèle qu'à l'écrit. En italien, cet accord s'entend.
  it: Le pronom "lo" s'élide en «l'» devant «ho», dont le h est muet. Pour un objet féminin, le participe devient "comprata".
  pt: 'Les Brésiliens omettent "le" quand la chose est sous les yeux. Le Portugal le garde : "comprei-o ontem".'
  ja: Un mot de temps et un verbe font une phrase complète. «昨日» ne prend pas de particule, et «-ました» est le passé poli.
give-discount:
  from: 9b4f5c
  labels: pouvoir | vous | donner | me | une | remise
  keywords: réduction, remise, rabais, marchander, négocier, moins cher
  glosses: 'tr/yapabilir = faire-pouvoir : faire + pouvoir + présent | es/un = un | de/einen = un | it/uno = un | pt/um = un'
  en: «Give» prend deux compléments à la suite, la personne puis la chose, sans préposition.
  tr: Une remise se "fait". «İndirim» est littéralement une baisse, et c'est aussi le mot des affiches de soldes.
  es: Comme chez nous, le vendeur vous "fait" une remise. Au marché, on peut aussi demander "una rebaja".
  de: Le destinataire «mir» précède la chose donnée. Comme notre rabais, un «Rabatt» se déduit avant de payer.
  fr: Dans «faire un prix», la baisse est sous-entendue. Les autres lignes nomment la remise.
  it: Une remise se "fait", comme en français. "Un" devient «uno» devant s suivi d'une consonne.
  pt: Les Brésiliens adoucissent souvent «desconto» en "descontinho". Payer "à vista", comptant, est le motif habituel d'en obtenir un.
  ja: «値引き» signifie "tirer le prix". Au Japon, on marchande rarement, sauf aux puces et dans les magasins d'électronique.
real-leather:
  from: f07444
  labels: être | ceci | vrai | cuir
  keywords: véritable, authentique, faux, simili, matière, synthétique
  en: La matière ne prend pas d'article ici. Les étiquettes disent "genuine" là où les gens disent «real».
  tr: «Mi» fait la question et suit ce dont on doute. «Deri» est à la fois le cuir et la peau.
  es: «Auténtico» suit son nom. Au Mexique et en Espagne, le cuir fin se dit d'ordinaire "piel", qui est aussi la peau.
  de: Faute d'article, c'est la terminaison «-es» de «echtes» qui montre que «Leder» est neutre.
  fr: Devant le nom de la matière, le français met ici «du». Aucune autre ligne ne met d'article.
  it: «Pelle» est la peau, et aussi le cuir souple. Le cuir rigide des semelles et des ceintures est "cuoio".
  pt: «Legítimo» ressemble à "légitime", mais signifie ici véritable, et vient à la fin. Au Portugal, la maroquinerie est d'ordinaire "de pele".
  ja: «本» est surtout connu au sens de "livre", mais comme préfixe il signifie "véritable". «革» est le cuir.
sold-out:
  from: a63978
  labels: tout | être | épuisé
  keywords: rupture de stock, vendu, plus rien, indisponible, complet, en rupture
  en: «Out» ajoute "jusqu'au dernier", comme dans "run out". «Sold» signifie vendu, et non soldé.
  tr: 'Le turc rapporte un événement : "tout s''est épuisé". «Tükendi» est aussi la mention des articles en rupture sur Internet.'
  es: Comme "épuisé", «agotado» se dit d'un stock et d'une personne.
  de: «Aus-» ajoute "jusqu'au bout" devant "vendu". L'anglais a les mêmes éléments, dans l'ordre inverse.
  fr: «Épuisé» voit le stock comme un puits à sec, image proche de l'espagnol et du portugais. L'anglais et l'allemand parlent de vente.
  it: Le verbe précède son sujet. «Tutto esaurito» est aussi le "complet" d'un théâtre ou d'un hôtel.
  pt: '«Esgotado» vient de "gota", la goutte : le stock est vidé jusqu''à la dernière. «Tudo» suit volontiers le verbe.'
  ja: «売り切れ» est un nom formé de "vendre" et "s'épuiser". Il s'allume sur les distributeurs quand une boisson manque.
who-is-next:
  from: 8e6da0
  labels: qui | être | suivant
  keywords: suivant, file d'attente, queue, guichet, prochain, attendre
  en: «Next» s'emploie ici seul, sans article ni nom. «Who's» se prononce exactement comme "whose".
  tr: «Sıradaki» réunit «sıra-» (file), «-da-» (dans) et «-ki» (celui). Les employés lancent souvent ce mot tout seul.
  es: 'L''espagnol emploie un verbe : "qui suit ?". En Espagne, en arrivant dans une file, on demande "¿quién es el último?", qui est le dernier.'
  de: «Wer» signifie "qui". «Nächste» sert de nom, et prend donc un article et une majuscule.
  fr: Le français demande à qui appartient «le tour». Les autres lignes demandent qui est le suivant, ou qui suit.
  it: «Prossimo» a besoin de son article. Au comptoir, vous entendrez aussi "a chi tocca?", à qui le tour ?
  pt: «Próximo» signifie à la fois "prochain" et "proche". On emploie le masculin quand on ne sait pas qui ce sera.
  ja: «どなた» est le "qui" respectueux, qui convient aux clients. Le mot courant est "dare".
lend-euros:
  from: 011fa6
  labels: prêter | moi | dix | euros
  keywords: emprunter, prêt, argent, avancer, dépanner, rembourser
  glosses: en/Lend = prête | en/me = moi | tr/ver = donne | de/Leih = prête | pt/empresta = prête | ja/貸して = prête
  en: '«Lend», c''est prêter, et "borrow", emprunter. Beaucoup retourneraient la phrase : "can I borrow ten euros?".'
  tr: Prêter de l'argent, c'est "donner une dette". Ce qui revient tel quel, comme un livre, se prête avec "ödünç".
  es: "«-me» ajoute une syllabe : «préstame» gagne donc un accent écrit pour garder l'accent tonique en place."
  de: «Euro» reste au singulier après un nombre. "Leihen" signifie prêter et emprunter, et le pronom indique lequel.
  fr: Le français met «euros» au pluriel, ce que ne font ici ni l'allemand, ni l'italien, ni le turc. «Prête» ne signifie pas emprunter, contrairement au verbe allemand.
  it: «Euro» ne change pas au pluriel. Un impératif familier prend «-mi» à sa fin.
  pt: Au Brésil, l'oral commence par «me», ce que la grammaire soutenue réprouve. Le Portugal dit "empresta-me".
  ja: La forme en «-て» est à elle seule une demande amicale. La somme la précède directement, sans particule.
going-to-market:
  from: 35ac0a
  labels: je | aller | à | le | marché
  keywords: courses, halles, bazar, étals, commissions, aller
  glosses: 'going = allant | es/Voy = je-vais | pt/Vou = je-vais | pt/à = à-la : à + la'
  en: «I'm going» peut signifier que vous êtes en chemin, ou seulement sur le point de partir.
  tr: «Pazar-» est un marché en plein air, et aussi le dimanche. En turc, un "market" est une supérette.
  es: Les mots "a" et "el" se fondent en «al», comme notre "au". «Voy» appartient au verbe "ir", sans une lettre en commun.
  de: «Zum» est la contraction de "zu dem". «Gehe» suggère la marche ; en voiture ou à vélo, on dirait "fahre".
  fr: «Au» fond "à" et "le" en un seul son, où l'on ne reconnaît plus ni l'un ni l'autre. Le "al" espagnol et italien laisse deviner ses deux éléments.
  it: «Al» réunit "a" et "il". «Vado» est la première personne irrégulière de "andare".
  pt: L'accent de «à» signale deux mots en un, "à" et "la". Une «feira» est un marché de rue, et "mercado" souvent une supérette.
  ja: En partant faire une course, on dit "aller et venir". «くる» promet que vous reviendrez.
pants-tight:
  from: 8b2a93
  labels: ce | pantalon | être | serré
  keywords: jean, trop petit, taille, étroit, moulant, juste
  glosses: are = sont
  en: 'Même pour un seul pantalon, le démonstratif, le nom et le verbe sont au pluriel. Au Royaume-Uni, «pants» désigne le slip : dites "trousers".'
  tr: Seul l'ordre des mots fait la phrase. Avec «dar» avant «pantolon», on n'aurait que "ce pantalon serré".
  es: «Me queda» dit comment un vêtement vous va. Un seul pantalon peut être «pantalón» ou "pantalones".
  de: Un pantalon est une «Hose», au singulier et au féminin. Rien à voir avec l'anglais "hose", le tuyau, qui se dit "Schlauch".
  fr: «Pantalon» est un singulier, là où l'anglais et l'italien emploient un pluriel. Le turc a emprunté le mot français.
  it: 'Un seul pantalon est un pluriel : «questi» et «stretti» prennent donc tous deux le «-i» du pluriel.'
  pt: Un accent distingue «esta», cette, de «está», est. «Calça» est au singulier au Brésil ; le Portugal dit "calças".
  ja: «きつい» signifie à lui seul "être serré", et se dit aussi d'un travail pénible. Les magasins appellent souvent le «ズボン» "pantsu".
spent-all:
  from: 57514a
  labels: je | dépenser | tout | mon | argent
  keywords: fauché, à sec, sous, budget, plus un sou, dépenser
  glosses: the = les | it:my = mes | pt:the = le | it/tutti = tous | it/soldi = sous
  en: «All» précède «my», comme en français. L'anglais emploie le même verbe pour dépenser de l'argent et passer du temps.
  tr: La même lettre sert deux fois. Dans «paramı», le m signifie "mon" ; dans «harcadım», "je".
  es: '"Gastar", c''est dépenser ; passer du temps se dit "pasar". Une bonne part de l''Amérique latine appelle l''argent "plata", du nom du métal, comme nous.'
  de: Dépenser, c'est "donner dehors". Le «-ge-» du participe se glisse entre «aus-» et le verbe.
  fr: «Argent» nomme aussi le métal, que l'anglais et l'allemand désignent par un autre mot. L'anglais emploie le même verbe pour dépenser de l'argent et passer du temps.
  it: '«Soldi», l''argent, est un pluriel, comme "les sous" : «tutti», «i» et «miei» le sont donc aussi.'
  pt: «Todo» accompagne un nom et amène d'ordinaire l'article «o». Sans nom, on dit "gastei tudo".
  ja: L'argent est simplement "utilisé". La terminaison «-ちゃった» ajoute qu'il est parti et que vous le regrettez un peu.
think-about-it:
  from: 75a612
  labels: je | réfléchir | à | cela
  keywords: hésiter, décider, peut-être, plus tard, penser, repasser
  glosses: en/think = penser | es/pensar = penser | de/denke = penser | pt/pensar = penser
  en: «Think about», c'est réfléchir à. Dans un magasin, c'est souvent une façon polie de partir sans acheter.
  tr: La terminaison «-eyim» signifie "laissez-moi". «Biraz» l'adoucit, et l'objet de la réflexion reste sous-entendu.
  es: Pour peser une décision, on "la pense", sans préposition. "Pensar en", c'est simplement avoir quelque chose en tête.
  de: «Darüber» signifie "là-dessus", et joue le rôle de notre "y". «Nach» change penser en réfléchir.
  fr: Une seule lettre, «y», dit "à cela", comme l'italien "ci". Le français dit «réfléchir», là où les autres lignes romanes emploient le verbe "penser".
  it: «Ci» est notre "y", et «-ò» dit "je" au futur. Attention à "ci penso io", qui signifie "je m'en occupe".
  pt: '«Nisso» fond "em" et "isso" : on pense "en cela". Dans un magasin, «vou pensar» suffit souvent.'
  ja: «-おきます» ajoute l'idée de le faire pour plus tard. Un vendeur y entendra d'ordinaire un non poli.
handmade:
  from: 0e84f1
  labels: ce | tapis | être | main | fait
  keywords: artisanal, artisanat, souvenir, tissé, à la main, noué
  glosses: es/a = à | it/a = à | pt/à = à-la
  en: «Handmade» dit "fait à la main" en un mot, avec l'outil en premier et sans préposition.
  tr: «El yapımı» unit deux noms, "main façon", par le «-ı» final. Un «halı» a des poils ; un tapis tissé à plat est un "kilim".
  es: «Hecha» s'accorde avec le féminin «alfombra», mot venu de l'arabe. «Está» le présente comme le résultat du travail.
  de: Le mot composé a les éléments de "fait main", dans l'ordre inverse. Un marchand dira peut-être "handgeknüpft", noué main.
  fr: «Fait main» se passe de la préposition que gardent les autres langues romanes. L'anglais et l'allemand mettent la main en premier.
  it: '«A mano» ne prend pas d''article. «Fatto» s''accorde avec l''objet : un sac, "borsa", serait "fatta a mano".'
  pt: «Feito» est le participe irrégulier de "fazer". Un «tapete» est un tapis ; au Brésil, "carpete" désigne la moquette.
  ja: Dans ce composé, "tsukuri", fabrication, s'adoucit en "zukuri". «手作り» se dit aussi d'un plat fait maison.
second-is-free:
  from: 78aafd
  labels: le | deuxième | être | gratuit
  keywords: gratuit, promotion, offre, soldes, deux pour un, cadeau
  en: «One» remplace le nom et n'est pas ici un nombre. «Free» signifie à la fois gratuit et libre.
  tr: «İki-» est "deux", «-nci-» en fait "deuxième", et «-si» ajoute "d'entre eux". Les avis officiels disent "ücretsiz" pour «bedava».
  es: Gratuit se dit «gratis», et "libre" signifie inoccupé. Les affiches appellent cette offre "2x1".
  de: L'article suit le genre de l'objet sous-entendu, et peut donc aussi être "der" ou "die". "Kostenlos" est un synonyme de «gratis».
  fr: Avec «offert», le commerce français parle de cadeau. Les autres lignes disent simplement que c'est gratuit.
  it: «Gratis» est invariable. Au restaurant, «il secondo» serait le plat principal.
  pt: L'article suffit pour que «segundo» représente l'objet. Dans la conversation, «grátis» se dit souvent "de graça".
  ja: «-目» change «二つ», deux objets, en "le deuxième". «無料» s'écrit "sans" et "frais".
where-fitting-room:
  from: 62b06a
  labels: où | être | la | cabine d'essayage
  keywords: essayer, vêtement, se changer, vestiaire, salon d'essayage, taille
  glosses: en/is = est | es/está = est | de/ist = est | it/è = est | ja/です = est | es/el = le | it/il = le | pt/o = le
  en: Un «fitting room» est la pièce où l'on voit si un vêtement va. Les Américains disent aussi "dressing room", les Britanniques "changing room".
  tr: La terminaison «-i» lie les deux noms en "cabine d'essai". «Nerede» vient à la fin et se passe du verbe être.
  es: «Probador» vient de "probar", essayer. Pour demander où est une chose, on emploie «está», et non "es".
  de: «Wo» signifie "où". «Umkleidekabine» vient de "umkleiden", se changer, et se réduit souvent à "Umkleide".
  fr: La «cabine» vient d'abord, et son usage ensuite. L'anglais, l'allemand, le turc et le japonais font l'inverse.
  it: «Camerino» est une petite "camera", une petite pièce, et aussi la loge d'un acteur. "Dove" perd son e devant «è».
  pt: Un lieu fixe prend «fica», qui signifie ailleurs "reste". «Provador» vient de "provar", essayer ou goûter.
  ja: «試着室» s'écrit "essayer", "porter" et "pièce". «どこ» reste à la place qu'aura la réponse, juste avant «です».
pretty-but-small:
  from: 2ff54f
  labels: ce | être (joli) | joli | mais | être (petit) | petit
  keywords: mignon, beau, taille, serré, vêtement, étroit
  glosses: it = ce | es/Es = est | es/es = est | de/ist = est | it/È = est | it/è = est | pt/É = est | pt/é = est
  en: 'Après «but», une proposition entière a son propre sujet, d''où deux «it''s». On peut aussi omettre le second : "it''s pretty but small".'
  tr: Chaque adjectif est une proposition entière, sans "c'est". «Ama» se tient entre les deux, sans virgule.
  es: «Pero» ajoute une réserve. L'autre "mais", "sino", corrige une négation, comme dans "pas grand, mais petit".
  de: Inutile de répéter «es ist» après «aber». La virgule devant «aber» reste pourtant obligatoire.
  fr: Après «c'est», les deux adjectifs restent au masculin, quel que soit l'objet. Les autres langues romanes les accordent d'ordinaire avec lui.
  it: «Ma» relie deux propositions, dont aucune n'a besoin de "ce". Pour un objet féminin, dites "carina" et "piccola".
  pt: «Mas» est notre "mais", et le portugais "mais" signifie plus. Dans une bonne part du Brésil, les deux se prononcent pareil.
  ja: 'Après «です», «が» signifie "mais" et ne marque aucun sujet. Il ferme la première proposition : la pause vient donc après lui.'
buy-if-fits:
  from: c0fd0d
  labels: je | acheter | le | si | ça | aller
  keywords: taille, essayer, vêtement, achat, prendre, convenir
  en: Les deux propositions visent l'avenir, mais seule la principale prend «'ll». Après «if», le verbe reste au présent, comme après "si".
  tr: La condition vient d'abord, et "si" est la terminaison «-sa». «Olur-», d'ordinaire "devient", signifie "va" pour un vêtement.
  es: «Si» sans accent pose la condition, et "sí" signifie "oui". L'une ou l'autre proposition peut commencer, et le présent sert aux deux.
  de: «Wenn» signifie à la fois "si" et "quand", et renvoie son verbe à la fin. La virgule qui le précède est obligatoire.
  fr: Un vêtement «va» à quelqu'un, comme en italien. Ce verbe vaut pour la taille comme pour l'allure, là où l'anglais et l'allemand ont deux verbes.
  it: «Se» signifie "si", à ne pas confondre avec "sì", oui. L'une ou l'autre proposition peut commencer, et le présent sert aux deux.
  pt: La condition vient souvent en premier. Après «se», «servir» ressemble à un infinitif, mais c'est le subjonctif futur.
  ja: La condition vient d'abord, fermée par la terminaison «-ば», "si". C'est la taille qui va, et non le vêtement.
