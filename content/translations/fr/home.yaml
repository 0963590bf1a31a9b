going-home:
  from: 5a9f5d
  labels: je | aller | à | maison
  keywords: chez moi, rentrer, partir, retour, domicile, s'en aller
  glosses: going = allant | return = rentrer
  en: Après "go", «home» se passe de "to", alors qu'on dit "to school" et "to work".
  tr: La terminaison «-e» joue le rôle de "à". Le radical "git-" s'adoucit en «gid-» devant une voyelle.
  es: Ajouter «me» change aller en s'en aller. Sans article, «casa» signifie chez soi.
  de: «Nach Hause», c'est vers la maison. Une fois arrivé, on est "zu Hause".
  fr: Le français a un verbe pour le retour chez soi, «rentre», comme le japonais. Il est seul ici à mettre un article devant «maison».
  it: Comme "à la maison", «a casa» sert pour y aller et pour y être. Le verbe tranche.
  pt: «Para» suggère qu'on va quelque part pour y rester. À l'oral, il se réduit à "pra".
  ja: En japonais, on dit ici "rentrer" plutôt que "aller". «帰る», comme "rentrer", c'est retourner là où l'on a sa place.
turn-off-light:
  from: f46677
  labels: pouvoir | tu | éteindre | la | lumière
  keywords: lampe, interrupteur, noir, coucher, couper, éclairage
  glosses: 'off = éteint | Q-you = Q-tu | can-you = peux-tu | tr/kapatabilir = fermer-pouvoir : fermer + pouvoir + présent | de/das = le'
  en: 'Les deux parties de «turn off» peuvent se séparer : "turn the light off" est tout aussi correct.'
  tr: En turc, on "ferme" la lumière, comme une porte. La terminaison d'objet de «ışığı» désigne une lumière précise.
  es: Comme "éteindre", «apagar» sert à une bougie, à un feu et à tout appareil électrique.
  de: «Kannst» renvoie l'autre verbe à la fin, où «aus-» (éteint) et «-machen» (faire) s'écrivent en un mot.
  fr: «Éteindre» traite la lampe comme une flamme, en un seul verbe. L'anglais et l'allemand ajoutent une particule à un verbe banal.
  it: Un seul verbe, «spegnere», sert aux lumières, aux téléphones, aux moteurs et aux flammes. Son contraire est "accendere".
  pt: «Apagar» sert aux lumières et aux flammes, et signifie aussi effacer. Pour une télévision ou un téléphone, dites "desligar".
  ja: La lumière d'une pièce est simplement «電気», "l'électricité". «もらえる» demande si l'on peut recevoir ce service.
take-off-shoes:
  from: 20da5f
  labels: s'il vous plaît | enlever | vos | les | chaussures
  keywords: se déchausser, retirer, chaussons, pantoufles, entrée, ôter
  glosses: your = vos | off = ôté | pull = tirez | take = prenez | tr/çıkarın = enlevez | it/tolga = enlevez | pt/tire = enlevez
  en: L'anglais précise d'ordinaire à qui sont les vêtements, même quand c'est évident, d'où «your».
  tr: Un seul mot empile «ayakkabı-» (chaussure), «-lar-» (pluriel), «-ınız-» (vos) et la terminaison d'objet.
  es: "Le pronom «-se», soudé au verbe, montre à qui sont les chaussures : l'article «los» suffit donc, sans possessif."
  de: Le verbe "ausziehen" se coupe en deux autour de son complément. «Sie» fait partie de l'impératif de politesse, et le possesseur va de soi.
  fr: Le français précise «vos», comme l'anglais et le turc. L'allemand et les autres langues romanes mettent ici l'article, sans possessif.
  it: 'À l''impératif de politesse, «si» précède le verbe. Pour un ami, le pronom passe à la fin : "togliti le scarpe".'
  pt: L'article «os» suffit, car personne ne penserait aux chaussures d'un autre.
  ja: «脱いで» ne sert qu'à ce que l'on porte. Dans une maison japonaise, on se déchausse juste après la porte d'entrée.
make-yourself-home:
  from: c66d39
  labels: se sentir | comme | à | maison
  keywords: bienvenue, invité, à l'aise, se détendre, hôte, installez-vous
  glosses: your = votre | do = faites | make = faites | en:yourself = vous-même | tr:yourself = vous-même | tr/hissedin = sentez | de/Fühlen = sentez
  en: Une formule figée, où l'on ne fabrique rien. Elle invite à se détendre et à ne plus demander la permission.
  tr: '«Evinizde» est tout un groupe en un mot : "maison", "votre", "à". On le fait souvent suivre de "gibi", comme.'
  es: «Siéntase» signifie "sentez-vous". Changez une voyelle, "siéntese", et vous avez dit "asseyez-vous".
  de: On se sent, avec «sich». «Zu» indique d'ordinaire une direction, mais dans «zu Hause», le lieu où l'on est.
  fr: Grâce à «chez», le français n'a pas besoin de nommer la maison. Comme l'italien, il invite à faire, et non à se sentir.
  it: Comme chez nous, l'invité doit faire comme chez lui. Dans cette formule, le possessif suit «casa», sans article.
  pt: Un trait d'union attache «-se» au verbe. Les hôtes disent aussi "fique à vontade", mettez-vous à l'aise.
  ja: Aucune maison n'est nommée. L'hôte demande simplement de se détendre, et «どうぞ» en fait une invitation.
dinner-ready:
  from: 510932
  labels: le | dîner | être | prêt
  keywords: à table, repas, souper, manger, servi, c'est prêt
  glosses: es/La = la | it/La = la
  en: Les repas de tous les jours ne prennent pas d'article. "The dinner" serait un événement particulier.
  tr: «Yemek» désigne tout repas, et aussi le verbe manger. Le nom complet du dîner est "akşam yemeği".
  es: Avec «está», «lista» signifie "prête". Avec "es", il voudrait dire "maligne".
  de: L'appel à table est le même à toute heure. Pour nommer le repas du soir, dites "Abendessen".
  fr: «Dîner» désigne un repas précis, celui du soir à Paris et de midi à Québec. L'allemand, le turc et le japonais disent ici simplement "le repas".
  it: «Pronta» s'accorde avec le féminin «cena». Le masculin "pronto" est aussi le "allô" des Italiens.
  pt: Comme "dîner", «jantar» est aussi un verbe. L'article «o» en fait un nom.
  ja: «ご飯» est le riz cuit, et donc tout repas. Le passé «できた» dit que la cuisson vient de se terminer.
wash-dishes:
  from: 29db73
  labels: je | laver | la | vaisselle
  keywords: laver, assiettes, corvée, évier, nettoyer, plonge
  glosses: es/los = les | es/platos = assiettes | it/i = les | it/piatti = assiettes | de/spüle = rincer | de/das = le
  en: «I'll» fait une offre sur le moment. Le pluriel «dishes» englobe casseroles, verres et fourchettes.
  tr: «Bulaşık-» ne désigne que la vaisselle sale. «Ben» se tient juste avant le verbe pour souligner qui s'en charge.
  es: Exprimer le pronom «yo», c'est se porter volontaire. Une telle offre se fait au présent.
  de: Le linge et les mains prennent "waschen", mais la vaisselle d'ordinaire "spülen". Comme chez nous, «Geschirr» est un singulier.
  fr: Le français dit «faire» la vaisselle. Les autres lignes disent qu'on la lave ou qu'on la rince.
  it: Placé après le verbe, «io» signifie "c'est moi qui m'en charge".
  pt: Le singulier «louça» désigne tout ce qui est dans l'évier. Au Portugal, on dit souvent "loiça".
  ja: «私が» est exprimé, car la question est de savoir qui s'en charge. La vaisselle vient d'abord, comme thème.
lock-door:
  from: 00d58e
  labels: tu | verrouiller | la | porte
  keywords: verrouiller, clef, serrure, verrou, fermer, sécurité
  glosses: did = aux.passé | have = as | by = à
  en: «Did» porte à la fois la question et le passé, et «lock» garde sa forme de base. Ce seul verbe dit "fermer à clé".
  tr: Le nom «kilit-» (serrure) devient un verbe avec «-le-». Au passé, «mi» suit la terminaison de personne.
  es: Verrouiller, c'est fermer "avec clé". Sans «con llave», vous demandez seulement si la porte est fermée.
  de: Le simple "geschlossen" signifie "fermé". Le préfixe «ab-» donne le tour de clé.
  fr: «Fermé» et «à clé» encadrent la porte, comme en espagnol et en italien. L'anglais, l'allemand et le portugais le disent ici d'un seul verbe.
  it: «Chiuso» signifie seulement "fermé". «A chiave» ajoute la clé, tout comme en français.
  pt: «Trancou» dit "a fermé à clé" en un verbe. Il est parent de "tranca", la barre qui bloque une porte.
  ja: «鍵» est à la fois la clé et la serrure, et on la met à la porte. L'intonation montante fait la question.
take-shower:
  from: c37db1
  labels: je | avoir besoin | prendre | une | douche
  keywords: se laver, bain, salle de bains, se doucher, toilette, se rafraîchir
  glosses: pt/um = un
  en: «Need» prend «to» devant un autre verbe. Pour la douche, les Américains disent «take», prendre, et les Britanniques souvent "have", avoir.
  tr: Le turc dit "ma prise de douche est nécessaire", avec "ma" dans le «-m» de «almam». «Duş» vient de notre "douche".
  es: On se donne une douche. Dans une bonne part de l'Amérique latine, "necesito bañarme" a le même sens, sans baignoire.
  de: Un seul verbe, «duschen», dit "prendre une douche". Il suit «muss» directement, sans "zu".
  fr: Le français dit «prendre» une douche, comme l'anglais et le turc. L'italien dit ici "faire", et l'espagnol "se donner".
  it: Les Italiens "font" une douche. Beaucoup disent "farmi una doccia", me faire une douche.
  pt: Au Brésil, «banho» est normalement une douche, pas un bain. Le Portugal dit aussi "duche".
  ja: «浴び-», c'est recevoir quelque chose sur soi, eau ou soleil. «-なきゃ», "si je ne le fais pas", est le "devoir" familier.
take-out-trash:
  from: 887205
  labels: sortir | la | poubelle
  keywords: ordures, déchets, sac-poubelle, corvée, jeter, vider
  glosses: en/Take = prends | en/the = les | en/trash = ordures | tr/Çöpü = ordure-OBJ | tr/çıkar = sors | es/Saca = sors | es/basura = ordure | de/Bring = apporte | de/Müll = ordure | it/Porta = porte | it/spazzatura = ordure | pt/Leva = emporte | pt/lixo = ordure | ja/ゴミ = ordures | ja/出して = sors | de/den = le | pt/o = le
  en: «Trash» désigne les ordures, et n'a pas de pluriel. Au Royaume-Uni, on dit "rubbish".
  tr: «Çık-» signifie sortir, et «-ar» en fait "faire sortir". Le radical nu est l'impératif familier.
  es: Comme dans "sors", la direction est dans «saca». Le même verbe sert à retirer de l'argent.
  de: «Raus», dehors, attend la fin. L'allemand emploie «bring» pour emporter comme pour apporter.
  fr: Le français nomme le récipient, qui doit son nom au préfet Eugène «Poubelle». Les autres lignes nomment les ordures.
  it: «Porta» est ici le verbe porter, pas la porte. «Spazzatura» vient de "spazzare", balayer.
  pt: «Leva» est l'impératif que la plupart des Brésiliens emploient à la maison. À l'écrit, ce serait "leve".
  ja: S'arrêter sur «-て» fait une demande familière. Le même verbe sert à poster une lettre.
moved-last-week:
  from: 6ba4a1
  labels: nous | déménager | la | dernière | semaine
  keywords: déménagement, emménager, nouvelle maison, appartement, adresse, s'installer
  glosses: are = sommes | es/pasada = passée | es/mudamos = sommes-déplacés | pt/na = dans-la | pt/passada = passée | ja/引っ越しました = déménagé
  en: «Moved», bougé, suffit pour dire déménagé. "The last week", avec l'article, serait la dernière semaine.
  tr: 'Le verbe vient de «taşı-», porter : on se transporte dans un nouveau logis. «-k» signifie "nous".'
  es: «Nos mudamos» est identique au présent et au passé. Seul «la semana pasada» tranche.
  de: Déménager forme son passé avec «sind», être. Avec "haben uns", le même verbe signifie que nous nous sommes changés.
  fr: «Déménagé» désigne précisément le changement de domicile. L'anglais dit simplement bouger, et l'espagnol et le portugais partent d'un verbe "changer".
  it: «Traslocato» est le déménagement avec cartons et meubles. Pour s'installer dans une autre ville, dites "ci siamo trasferiti".
  pt: «Nós» avec accent est le sujet, et «nos» sans accent le pronom réfléchi. Seul, «mudamos» signifie aussi "nous avons changé".
  ja: «先週» réunit "précédent" et "semaine", et ne prend pas de particule. Le verbe signifie précisément déménager.
rent-high:
  from: 19ccdd
  labels: le | loyer | être | très | élevé
  keywords: cher, appartement, propriétaire, location, bail, coût
  glosses: de/Die = la
  en: Un montant comme le loyer est «high», haut, ou "low". «Rent» n'a rien à voir avec une rente.
  tr: '«Çok» signifie à la fois "très" et "trop" : la phrase passe donc vite pour une plainte.'
  es: «Alquiler» se comprend partout, mais le Mexique dit "la renta", et le Chili et la Colombie "el arriendo".
  de: Le loyer est la «Miete». Le mot "Rente" désigne la pension de retraite.
  fr: Le français préfère «élevé» pour un prix et "haut" pour un mur. L'anglais dit "high" pour les deux.
  it: L'article s'élide en «l'» devant une voyelle. Pour une personne, «alto» signifie "grand".
  pt: «Aluguel» est le mot brésilien. Au Portugal, le loyer d'un logement est "a renda".
  ja: «高い» signifie à la fois "être haut" et "être cher". «家賃» s'écrit avec les signes "maison" et "frais".
someone-knocking:
  from: 0bc61a
  labels: quelqu'un | frapper | porte
  keywords: toquer, sonner, visiteur, sonnette, ouvrir, frapper
  glosses: the = la | on-the = sur-la
  en: La porte va de soi. Le premier k de «knocking» est muet.
  tr: «Çalıyor» vaut pour frapper et pour sonner. Il signifie aussi jouer d'un instrument, et même voler.
  es: '«Tocando» signifie d''ordinaire toucher : on nomme donc la porte pour dire frapper. L''Espagne dit "llaman a la puerta".'
  de: '«Da» désigne le bruit et repousse le sujet derrière le verbe. Encore plus court : "es klopft", on frappe.'
  fr: «Frappe» est le verbe de tous les coups, que «à la porte» précise. L'anglais, l'allemand et l'italien ne nomment pas la porte ici.
  it: «Bussando» suppose déjà une porte. «Sta» et la terminaison «-ando» montrent que cela se passe en ce moment.
  pt: Les Brésiliens annoncent un nouveau venu avec «tem», "il y a". Le Portugal dit "está alguém a bater à porta".
  ja: «誰» signifie "qui", et «-か» en fait "quelqu'un". Le verbe est l'anglais "knock" suivi de "faire".
power-out:
  from: 1ddbbe
  labels: le | courant | s'interrompre
  keywords: panne, coupure, électricité, disjoncteur, plombs, lumière
  glosses: gone = allée | es/la = la | es/fue = est-allée | pt/a = la | it/la = la
  en: «Power», la puissance, est le mot courant pour l'électricité. «Went out» se dit aussi d'un feu ou d'une bougie qui s'éteint.
  tr: "Lors d'une panne, l'électricité est souvent au pluriel. «-il-» met le verbe au passif : on n'accuse personne."
  es: La lumière s'en est allée. «Luz» désigne toute l'électricité d'un logement, même sur la facture.
  de: «Strom», le courant, est aussi un grand fleuve. «Ausgefallen» se dit également d'un train ou d'un cours supprimé.
  fr: Le français décrit le résultat, «est coupé», au présent. Les autres lignes racontent l'événement.
  it: Une nouvelle soudaine met le verbe en tête et le sujet à la fin. «Andata» s'accorde avec le féminin «corrente».
  pt: Au Brésil, la lumière s'épuise, avec le même verbe que le café ou l'argent. Vous entendrez aussi "faltou luz".
  ja: «停電» réunit les signes "arrêt" et "électricité", et «した» en fait un verbe.
faucet-leaks:
  from: 1c58cd
  labels: le | robinet | goutter
  keywords: fuite, fuir, plombier, évier, lavabo, eau
  glosses: es/La = la | pt/A = la
  en: «Faucet» est américain, et les Britanniques disent "tap". Les deux pays boivent de la "tap water", l'eau du robinet.
  tr: «Damla-» signifie goutter, et «-t-» ajoute "faire". C'est l'eau qui goutte, et le robinet qui la fait goutter.
  es: Dans une bonne part de l'Amérique latine, un robinet est une «llave», une clé. L'Espagne dit "grifo", et l'Argentine "canilla".
  de: Un robinet est littéralement un "coq à eau". Le simple présent «tropft» suffit, comme en français.
  fr: En français, c'est le robinet qui «goutte». Ici, le japonais dit que l'eau goutte, et le turc que le robinet la fait goutter.
  it: '«Gocciola» vient de "goccia", la goutte. Vous entendrez aussi "perde" : le robinet perd de l''eau.'
  pt: Une goutte est un "pingo", d'où «pingando». Le Portugal dit "está a pingar".
  ja: C'est l'eau qui goutte, pas le robinet. «蛇口» s'écrit avec les signes "serpent" et "bouche".
tidy-room:
  from: 7593a0
  labels: ranger | ta | chambre
  keywords: désordre, bazar, ménage, ordre, ranger, nettoyer
  glosses: your = ta | the = la | put = mets | up = à-fond | tr/topla = rassemble | es/Ordena = range | pt/Arruma = range | ja/片付けなさい = range | pt/o = le
  en: Avec «up», nettoyer, c'est surtout ranger, plutôt que laver à l'eau et au savon.
  tr: Ranger une chambre, c'est la rassembler. La seule lettre «-n-» signifie "ta".
  es: «Tu» sans accent signifie "ta" ou "ton". «Cuarto» veut aussi dire quatrième, et l'Espagne préfère "habitación".
  de: Ne perdez pas le «auf» final. Sans lui, vous ordonnez d'évacuer la chambre.
  fr: «Range» suffit, là où l'anglais et l'allemand ajoutent une particule, et où l'italien dit mettre en ordre.
  it: «Camera» est une chambre et ne filme rien. Le possessif «tua» veut un article devant lui.
  pt: Le verbe "arrumar" range une chambre, fait un lit et prépare une valise. Au Brésil, il peut aussi signifier réparer.
  ja: «-なさい» est l'impératif des parents et des professeurs. Ne l'employez jamais avec un supérieur.
under-sofa:
  from: 0ea8a5
  labels: la (télécommande) | télécommande | être | sous | le (canapé) | canapé
  keywords: sofa, divan, télé, zappette, dessous, perdue
  glosses: es/El = le | it/Il = le | pt/O = le
  en: «Remote», lointain, abrège "remote control". L'adjectif est devenu le nom.
  tr: '"Sous" se dit ici avec un nom, «alt-», le dessous, qui suit la chose à laquelle il appartient.'
  es: «Debajo» exige "de", qui se fond avec "el" en «del». En Espagne, la télécommande est "el mando".
  de: L'allemand aime préciser si une chose est couchée ou debout. «Unterm» est la forme orale de "unter dem".
  fr: «Sous» prend son nom directement, là où l'espagnol et le portugais ajoutent "de". Le turc nous a emprunté «canapé».
  it: Contrairement à "su" et "in", «sotto» ne se fond pas avec l'article. «Tele-» signifie "loin", comme dans "telefono".
  pt: Pour situer un objet que l'on peut déplacer, on emploie «está». Au Portugal, la télécommande est "o comando".
  ja: '«リモコン» abrège l''anglais "remote control". «下» est un nom : l''espace sous le canapé.'
water-plants:
  from: 227949
  labels: qui | arroser | les | plantes
  keywords: fleurs, jardin, arrosage, vacances, absence, eau
  glosses: ja/水 = eau
  en: Le nom «water», l'eau, devient un verbe sans aucun changement. Sa place après «will» indique ce qu'il est.
  tr: Les plantes d'intérieur s'appellent souvent des fleurs, même sans fleurir. Le verbe vient de «su-», l'eau.
  es: «Regar» est parent de "irriguer", et non de "regarder". «Va a» est le futur de tous les jours.
  de: Les Allemands "versent" leurs plantes, et le présent sert de futur. «Wer» signifie "qui".
  fr: «Arroser» ne nomme pas l'eau, contrairement à l'anglais, au turc et au japonais. «Va» fait le futur, comme en espagnol et en portugais.
  it: La terminaison accentuée «-erà» fait le futur, comme notre "-era". «Chi» se prononce comme "qui".
  pt: «Vai» et un infinitif font le futur de l'oral. "Regará", en un mot, appartient à l'écrit.
  ja: On donne de l'eau aux plantes. Comme sujet, le mot interrogatif «誰» prend «が», et non "wa".
watching-tv:
  from: 163083
  labels: nous | regarder | la | télé
  keywords: télévision, TV, émission, film, série, regarder
  glosses: are = sommes | de:see = voyons | the = la
  en: Sans article, «TV» désigne les programmes. "The TV" est le poste lui-même.
  tr: «Televizyon» n'a pas de terminaison d'objet, car il s'agit de l'activité, et non d'un poste précis.
  es: La plupart des hispanophones "voient" la télévision au lieu de la regarder. «Tele» reste féminin, comme chez nous.
  de: Le verbe "fernsehen", voir au loin, signifie à lui seul regarder la télé, et se coupe en deux. «Gerade» ajoute que c'est en cours.
  fr: En français, on «regarde» la télé ; l'espagnol, l'allemand et le portugais disent ici "voir". «On» dit "nous" avec un verbe au singulier.
  it: «Guardando» signifie regarder, et non garder. «TV» se lit "tivù" et garde son article.
  pt: «A gente», littéralement "les gens", est le "on" des Brésiliens. Son verbe est au singulier.
  ja: «テレビ» est la première moitié de l'anglais "television". La langue familière abrège "mite iru" en «見てる».
house-garden:
  from: 9eccc8
  labels: la | maison | avoir | un | jardin
  keywords: pelouse, cour, terrain, extérieur, propriété, potager
  glosses: de/Das = le
  en: Pour un Américain, un «garden» est l'endroit où poussent fleurs ou légumes. La pelouse autour d'une maison est un "yard".
  tr: Le turc n'a pas de verbe avoir courant. Il dit qu'un jardin de la maison existe.
  es: 'Après «tiene», un équipement courant se passe d''article. "Un" revient si on le décrit : "un jardín grande".'
  de: «Garten» est masculin, et prend donc «einen» comme complément. Il englobe la pelouse et les plates-bandes.
  fr: Avec «a», une maison peut posséder quelque chose. Le turc et le japonais disent ici que le jardin existe.
  it: Un «giardino» a de l'herbe et des fleurs. Le potager a son propre mot, "orto".
  pt: Le «a» initial est l'article "la", et le verbe avoir est «tem». Un jardin derrière la maison est un "quintal".
  ja: 'La maison ne possède rien : un jardin y existe, tout simplement. Les particules «には» se prononcent par hasard comme «庭».'
neighbors-quiet:
  from: 360cb2
  labels: nos | voisins | être | calmes
  keywords: voisinage, tranquilles, silencieux, bruit, discrets, à côté
  glosses: our = nos | are = sont | the = les
  en: «Our» et «are» se prononcent souvent pareil aux États-Unis. «Quiet» a deux syllabes, contrairement à "quite".
  tr: «Sessiz» réunit «ses-» (bruit) et «-siz» (sans). Il n'a pas besoin de répéter le pluriel.
  es: «Son» décrit comment ils sont en général. Le mot "quietos" signifierait qu'ils ne bougent pas.
  de: 'Après «sind», l''adjectif ne prend pas de terminaison. Devant le nom, il en prendrait une : "ruhige Nachbarn".'
  fr: «Nos», «voisins» et «calmes» finissent tous par un s muet. En espagnol et en portugais, ces s se prononcent d'ordinaire.
  it: '«Vicini» est aussi l''adjectif "proches" : vos voisins sont les proches.'
  pt: «Tranquilos» dit qu'ils ne causent pas d'ennuis. Le Portugal commencerait par un article, "os nossos".
  ja: «うち», "chez nous", est la façon dont un foyer dit "nous". «隣» signifie "à côté", habillé de «お-» et de «-さん».
use-kitchen:
  from: 5437ec
  labels: pouvoir | je | utiliser | la | cuisine
  keywords: cuisiner, permission, cuisinière, auberge, se servir, faire à manger
  glosses: 'tr/kullanabilir = utiliser-pouvoir : utiliser + pouvoir + présent'
  en: «May» demande la permission de façon un peu plus soutenue que "can". «Kitchen» est la pièce ; "cuisine" ne désigne en anglais que l'art.
  tr: Le k de "mutfak" s'adoucit en ğ devant la terminaison d'objet. "Je" est porté par la particule «miyim».
  es: «Puedo» exprime la permission comme la capacité. Dans bien des pays, «cocina» est aussi la cuisinière.
  de: «Darf» demande ici la permission. Ne confondez pas «Küche» avec "Kuchen", le gâteau.
  fr: «Puis» sert à la permission comme à la capacité. L'anglais et l'allemand ont ici un verbe à part pour la permission.
  it: Seule l'intonation en fait une question. Ne confondez pas «cucina» avec "cugina", la cousine.
  pt: Les Brésiliens demandent d'ordinaire la permission avec un simple «posso», sans "eu". Le nh de «cozinha» se prononce comme notre gn.
  ja: Pour demander la permission, on demande si c'est bien même si on le fait. L'emprunt "kitchin" est courant aussi.
turn-down-music:
  from: 11acc7
  labels: baisser | la | musique
  keywords: volume, son, trop fort, bruit, moins fort, baisser
  glosses: make = fais | turn = tourne | tr/kıs = baisse | ja/下げて = baisse
  en: On dit «turn», tourner, même sans bouton. Pour une offre, "turn down" signifie la refuser.
  tr: On réduit le son de la musique. «Kıs» sert aussi à baisser le feu d'une cuisinière.
  es: «Baja» signifie "baisse", et sur un ordinateur, "télécharge". Au Mexique, vous entendrez "bájale a la música".
  de: L'allemand rend la musique plus douce, sans idée de haut ni de bas. Le contraire est "lauter".
  fr: «Baisse» porte la direction dans le verbe, là où l'anglais ajoute une particule. Le turc et le japonais précisent que c'est le son qu'on baisse.
  it: Le verbe vient de "basso", bas. À un inconnu, on dirait "abbassi".
  pt: «Música» désigne aussi une chanson. Les Brésiliens disent souvent "abaixa o som", baisse le son.
  ja: Ce que l'on baisse, c'est le son. Le signe «音» se lit "on" dans le mot musique, et "oto" quand il est seul.
nobody-home:
  from: 174fd3
  labels: personne | ne pas | être | à | maison
  keywords: absent, vide, sortis, chez nous, domicile, partis
  glosses: there = y
  en: '«Nobody» est déjà négatif : l''anglais standard n''ajoute rien. Les Américains omettent d''ordinaire "at" devant «home».'
  tr: «Yok» dit "il n'y a pas" en un seul mot. C'est lui qui donne à «kimse» le sens de "personne".
  es: Les deux négations vont ensemble, comme "ne" et "personne". Quand «nadie» suit le verbe, «no» doit le précéder.
  de: «Es» ne fait qu'occuper la première place, pour que le verbe vienne en deuxième. Le vrai sujet est «niemand».
  fr: «Personne» désigne un être humain ou son absence, selon qu'il a un article ou «n'». Les autres langues romanes ont un mot à part pour le sens négatif.
  it: L'italien exige à la fois «non» et «nessuno». «In casa» insiste sur l'intérieur de la maison.
  pt: Pour "il y a", les Brésiliens emploient «tem», "a". Le Portugal dit "não está ninguém em casa".
  ja: «誰も» prend ici le sens de "personne" avec le verbe négatif. «いない» sert aux gens et aux animaux, pas aux choses.
where-put:
  from: 75c0a3
  labels: où | devoir | je | mettre | ceci
  keywords: poser, ranger, placer, laisser, endroit, mettre
  glosses: en/should = devrais | de/soll = dois
  en: «Should» demande ici une consigne, sans vraie idée de devoir. «Put» a besoin d'un lieu.
  tr: 'La terminaison «-ayım» propose de faire quelque chose. Poser est un mouvement : on demande donc "vers où".'
  es: Comme chez nous, le simple présent demande une consigne. «Esto» est le "ça" d'une chose que l'on n'a pas nommée.
  de: «Wo» et «hin-» demandent ensemble "vers où". «-stellen» pose une chose debout ; à plat, on dit "hinlegen".
  fr: Le simple présent «mets» suffit, sans le "devoir" de l'anglais et de l'allemand. Seul le français ajoute une formule, «est-ce que».
  it: Le simple présent suffit à demander une consigne. Pour un objet féminin, comme une boîte, dites "questa".
  pt: Dans les livres, "isto" est ceci et «isso» cela, mais les Brésiliens disent «isso» pour les deux.
  ja: On demande où il serait bon de le poser. Dans la langue familière, une pause remplace la particule après «これ».
whose-socks:
  from: 8c6e4e
  labels: qui | de | chaussettes | être | ces
  keywords: appartenir, propriétaire, linge, lessive, les tiennes, vêtements
  glosses: are = sont | this = ces | ja/これ = ceci
  en: «Whose», à qui, entraîne son nom en tête avec lui. Il se prononce exactement comme "who's", abrégé de "who is".
  tr: «Bu» reste au singulier devant un nom pluriel. La terminaison «-in» change "qui" en "à qui".
  es: L'espagnol demande "de qui", et «de» doit venir en tête. Dans une bonne part de l'Amérique du Sud, les chaussettes sont des "medias".
  de: '«Das» reste au singulier, même avec «sind». Tout aussi courant : "wem gehören die Socken", à qui appartiennent-elles ?'
  fr: En français, les choses sont «à» leur propriétaire. Dans les autres langues romanes, elles sont "de" lui.
  it: L'italien demande "de qui", et non "à qui". Le verbe est au pluriel, car les chaussettes en sont le sujet.
  pt: «De quem», "de qui", ouvre la question, et le verbe suit. Les Brésiliens disent «essas» même pour ce qu'ils ont en main.
  ja: «靴下» s'écrit avec les signes "chaussure" et "dessous". Une question familière se passe de verbe.
feed-cat:
  from: 379dc8
  labels: je | déjà | nourrir | à | le | chat
  keywords: donner à manger, croquettes, pâtée, animal, gamelle, chaton
  glosses: to-it = lui | de/die = la
  en: Les Américains emploient volontiers «already» avec le passé simple. Les Britanniques préfèrent "I've already fed".
  tr: «Mama» est la nourriture des animaux et des bébés. «Bile» signifie d'ordinaire "même", mais "déjà" après un verbe au passé.
  es: Nourrir, c'est donner à manger. «Le» annonce le chat avant qu'il soit nommé.
  de: Le verbe vient de "Futter", la nourriture des animaux. Un chat est «die Katze», au féminin, sauf si l'on sait que c'est un mâle.
  fr: «Nourri» prend le chat pour complément direct, comme en anglais et en allemand. Les autres lignes emploient le verbe "donner".
  it: L'italien donne à manger au chat. Le verbe "nutrire" paraîtrait trop soutenu à la maison.
  pt: On donne de la nourriture au chat. À l'oral, «para o» se contracte en "pro".
  ja: Beaucoup de maîtres donnent à leur animal du «ご飯», le mot d'un repas humain. Le mot ordinaire pour la pâtée est "esa".
go-to-bed:
  from: 255ae1
  labels: ce | être | heure | de | se coucher
  keywords: dormir, au lit, dodo, nuit, tard, fatigué
  glosses: in-the = dans-la | tr/vakti = heure-sa | de/Zeit = temps
  en: «Bed» ne prend pas d'article quand on y va pour dormir. "Go to the bed" signifie seulement marcher jusqu'au lit.
  tr: 'Deux noms font toute la phrase : "heure du coucher". Le «-i» final les relie.'
  es: Comme chez nous, le bon moment est «hora», et non "tiempo". «Acostarse», c'est se coucher ; s'endormir se dit "dormirse".
  de: Les Allemands "vont dormir", et «zu» se glisse juste avant le dernier verbe.
  fr: «Se coucher» ne nomme ni le lit ni le sommeil. L'anglais et l'italien disent ici "aller au lit", l'allemand et le portugais "aller dormir".
  it: «Ora» est ici l'heure, bien qu'il signifie souvent "maintenant". «A letto» ne prend pas d'article.
  pt: Quand le moment est venu, on est "dans l'heure". À l'oral, «está» se réduit à "tá".
  ja: Un verbe décrit un nom en se plaçant simplement devant lui. «寝る» signifie à la fois se coucher et dormir.
live-upstairs:
  from: e31669
  labels: ils | habiter | à | le | supérieur | étage
  keywords: en haut, voisins du dessus, appartement, immeuble, vivre, escalier
  glosses: at-the = au | ja:above = haut
  en: «Upstairs» nomme l'étage du dessus d'après l'escalier qui y mène. Il se passe de préposition et d'article.
  tr: Habiter à une adresse, c'est y "être assis". La terminaison «-lar», pluriel des noms, signifie ici "ils".
  es: '«Piso» est un étage, et en Espagne aussi un appartement. En plus court : "viven arriba".'
  de: On habite "dans" un «Stock», qui est aussi un bâton. Ce «sie» signifie "ils", bien qu'il se prononce comme le vous de politesse.
  fr: Une seule voyelle sépare «au-dessus» de son contraire, piège redouté des étrangers. Le pluriel de «habitent» ne s'entend que par la liaison.
  it: «Piano» est un étage, et signifie aussi "lentement" et "doucement". En dessous se dit "di sotto".
  pt: '«Andar» est à la fois un étage et le verbe marcher. «No» signifie "dans le" : ce n''est pas une négation.'
  ja: '«上» est un nom : «の» le relie donc à «階». Sans «彼らは», on comprendrait sans doute "j''habite au-dessus".'
oven-on:
  from: 5da2b0
  labels: je | laisser | le | four | allumé
  keywords: cuisinière, oublié, cuisine, éteindre, gaz, en marche
  glosses: on = allumé
  en: «On» n'est pas ici une préposition. Il sert d'adjectif et décrit l'état du four.
  tr: Un appareil allumé est «açık», "ouvert". Un "fırın" est une boulangerie aussi bien qu'un four.
  es: Comme chez nous, même un four électrique est "allumé". Beaucoup de Latino-Américains disent plutôt "prendido".
  de: «An-» (allumé) et «-gelassen» (laissé) forment un seul mot, à la fin. Pour un moteur, le même mot signifie "démarré".
  fr: «Allumé» garde l'image de la flamme, comme en espagnol et en italien. Le turc dit mot à mot "ouvert", et le portugais "branché".
  it: '«Acceso» s''accorde avec le four : une lumière serait "accesa". Avec deux s, "accesso" signifie accès.'
  pt: Un appareil allumé est "branché". Le même verbe, "ligar", sert à téléphoner.
  ja: «-っぱなし» signifie qu'on a fait une chose et qu'on l'a négligemment laissée ainsi. «だった» montre que vous venez de vous en souvenir.
painted-walls:
  from: 1f7324
  labels: je | peindre | les | murs | en | blanc
  keywords: peinture, couleur, repeindre, rénover, bricolage, décorer
  en: Après le nom, «white» est le résultat. Dans "the white walls", ce serait la couleur qu'ils avaient avant.
  tr: On peint les murs "vers" le blanc. La terminaison «-a» est celle qui marque une destination.
  es: "Après «de», la couleur est un nom : «blanco» ne s'accorde donc pas avec «paredes»."
  de: Les murs prennent le verbe "streichen", et les tableaux "malen". «Weiß» signifie aussi, par hasard, "je sais".
  fr: En français, on peint «en» blanc ; les autres lignes romanes disent "de" blanc. L'anglais et l'allemand se passent de préposition.
  it: Les «pareti» sont les murs d'une pièce. Les peindre en blanc est si courant qu'il existe un verbe pour cela, "imbiancare".
  pt: On peint "de" telle couleur. Une maison a des «paredes», mais le mur d'un jardin est un "muro".
  ja: La terminaison d'adverbe «-く» indique le résultat. Le même verbe sert à étaler du beurre ou de la crème.
seen-glasses:
  from: 059204
  labels: tu | voir | mes | lunettes
  keywords: perdu, chercher, retrouver, égaré, monture, voir
  glosses: my = mes | the = les | have = as | ja/私 = moi
  en: «Have you seen» demande en fait où elles sont maintenant. Comme "lunettes", «glasses» est au pluriel pour une seule paire.
  tr: Le singulier "gözlük" est un objet pour le «göz-», l'œil. L'harmonie des voyelles donne ici un ü à chaque terminaison.
  es: Une bonne part de l'Amérique latine emploie ici le passé simple. L'Espagne dit "¿has visto mis gafas?".
  de: «Brille» est un singulier, un seul objet. Le pluriel "Brillen" désignerait plusieurs paires.
  fr: «Lunettes», littéralement "petites lunes", est au pluriel même pour une seule paire. L'allemand et le turc emploient un singulier.
  it: «Occhiali» vient de "occhio", l'œil. «Miei» est le pluriel irrégulier de "mio".
  pt: Le passé en un mot «viu» vaut "as vu". «Óculos» est un pluriel, bien que beaucoup de Brésiliens disent "meu óculos".
  ja: Le japonais demande "tu ne les as pas vues ?". La négation est plus douce et n'attend aucune réponse particulière.
close-door-leaving:
  from: 531746
  labels: fermer | la | porte | quand | tu | partir
  keywords: en partant, sortir, refermer, derrière toi, claquer, sortie
  glosses: es:you-leave = tu-sortes | make = fais | go = vas | en/Close = ferme | tr/kapat = ferme | es/Cierra = ferme | it/Chiudi = ferme | pt/Fecha = ferme | ja/閉めて = ferme
  en: Après «when», le verbe reste au présent, bien que le départ soit à venir.
  tr: 'La terminaison «-ken» signifie "quand" ou "en", et sa proposition vient d''abord. Elle n''indique pas la personne : "tu" est sous-entendu.'
  es: Quand «cuando» vise l'avenir, le verbe est au subjonctif, «salgas». Le simple "sales" décrirait une habitude.
  de: «Zu» ferme la principale, et une virgule doit précéder «wenn». Ce même mot signifie "quand" et "si".
  fr: Après «quand», le présent «pars» suffit ici pour l'avenir. L'espagnol et le portugais mettent un subjonctif.
  it: «Quando» prend ici le simple présent. La terminaison de «esci» dit déjà "tu".
  pt: "Quand «quando» vise l'avenir, le verbe est au subjonctif futur. Ici, il ressemble à l'infinitif : «sair»."
  ja: «とき» est un nom, "moment". Il suit le verbe pour dire "quand", et toute cette proposition précède la demande.
bread-i-bought:
  from: d516ef
  labels: où | être | pain | que | je | acheter
  keywords: baguette, courses, cuisine, chercher, boulangerie, acheter
  glosses: have = ai | en/is = est | es/está = est | de/ist = est | it/è = est
  en: «I bought» suit le nom qu'il décrit. Le relatif "that" peut s'omettre, car le pain est complément d'objet.
  tr: «Aldığım» dit "que j'ai acheté" en un mot. Il précède «ekmek», comme le ferait un adjectif.
  es: «Que» relie l'achat au pain et ne peut pas s'omettre. La terminaison de «compré» dit qui l'a acheté.
  de: Le second «das» signifie "que", et prend le genre de «Brot». Il renvoie les deux verbes à la fin, «habe» en dernier.
  fr: «Que» est obligatoire, alors que l'anglais omet ici son relatif. Le turc et le japonais placent toute la relative avant le pain.
  it: «Che» relie la proposition à son nom et ne peut pas s'omettre. Il est identique pour les personnes et les choses.
  pt: «Que» relie l'achat au pain et ne peut pas s'omettre. «Cadê» est le mot brésilien courant pour "onde está", où est.
  ja: «買った», "acheté", décrit le pain en se plaçant simplement devant lui. Le japonais n'a pas de pronom relatif.
eat-if-hungry:
  from: bb2834
  labels: manger | si | tu | être | affamé
  keywords: sers-toi, grignoter, creux, frigo, nourriture, manger
  glosses: en/Eat = mange | en/you're = tu-es | tr/ye = mange | es/Come = mange | de/Iss = mange | it/Mangia = mange | pt/Come = mange | ja/食べて = mange
  en: La partie en «if» peut venir au début ou à la fin. Au début, elle est suivie d'une virgule. On "est" affamé, au lieu d'avoir faim.
  tr: Un seul mot empile «aç-» (affamé), «-sa-» (si) et «-n» (tu). La condition vient d'abord, et l'impératif à la fin.
  es: «Si» sans accent pose la condition, suivi du simple présent. Comme chez nous, on a faim.
  de: «Wenn» renvoie son verbe à la fin. Seule, la proposition serait "du hast Hunger".
  fr: «Si» ne change rien à l'ordre des mots, contrairement à l'allemand. Le turc dit «si tu as faim» en un seul mot.
  it: 'Notre "si" se dit «se», et "sì" signifie oui. La condition peut aussi venir d''abord : "se hai fame, mangia".'
  pt: Après «se», "está" devient «estiver», la forme de ce qui peut se révéler vrai. Avoir faim, c'est être "avec faim".
  ja: La terminaison «-たら» signifie "si" et clôt la condition, qui vient d'abord. Avoir faim, c'est avoir le ventre vide.
