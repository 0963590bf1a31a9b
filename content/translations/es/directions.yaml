find-restroom:
  from: 75a1eb
  labels: yo | buscar | el | baño
  keywords: sanitario, servicios, aseos, inodoro, WC, dónde
  glosses: am = estoy | for = por | fr/les = las | de/die = la
  en: «For» convierte "mirar" en "buscar". En Estados Unidos evitan aquí la palabra "toilet", que los británicos usan sin problema.
  tr: No hay artículo, pero la terminación de objeto «-i» indica que buscas uno concreto. Sin ella, sirve cualquier baño.
  es: Decimos «el baño» aunque no haya dónde bañarse, como en italiano. «Busco» no necesita la preposición que añade el inglés.
  de: Nombrar la «Toilette» es del todo cortés. Si preguntas por el "Badezimmer", parece que quieres bañarte.
  fr: En Francia, «les toilettes» va en plural aunque haya un solo baño.
  it: «Cerco» es "busco", sin preposición. «Bagno» suena igual que "baño".
  pt: «Procurando» es "buscando", y «banheiro», el baño, no la bañera. En Portugal pregunta por la "casa de banho".
  ja: «トイレ» es un recorte del inglés "toilet". Una palabra más delicada es "otearai", el lugar de lavarse las manos.
turn-left:
  from: d135b5
  labels: girar | izquierda | en | la | esquina
  keywords: doblar, dar vuelta, voltear, cruce, calle, taxi
  glosses: "you = usted | to-the = a-la | in-the = en-la | bend = doble | en/Turn = gire | tr/dönün = gire | fr/Tournez = gire | it/Giri = gire | pt/Vire = gire | ja/曲がって = gire | fr/au = en-el : en + el | it/all' = en-el : en + el"
  en: «Left» sigue al verbo sin "a la". Primero va la dirección y al final, el punto de referencia.
  tr: Giras "desde" la esquina, «-den», "a" la izquierda, «-a». El verbo espera hasta el final.
  es: El español distingue «Esquina» de "rincón", que el inglés, el alemán y el francés pueden decir con una misma palabra. «Izquierda» lleva aquí artículo, como en portugués.
  de: El verbo "abbiegen", doblar, se parte y encierra el lugar y la dirección entre sus mitades.
  fr: «À gauche» no lleva artículo. «Coin» es tanto esquina como rincón.
  it: «Giri» es la orden cortés; a un amigo se le dice "gira". «Angolo» es esquina y también ángulo.
  pt: Dos palabritas esconden un artículo cada una. «À» es "a la", y «na» es "en la".
  ja: Con este verbo de movimiento, «を» no marca un objeto, sino el lugar por el que pasas.
far-from-here:
  from: 478511
  labels: estar | ello | lejos | de | aquí
  keywords: distancia, cerca, retirado, lejano, caminar
  glosses: is = está
  en: «Far» se usa sobre todo en preguntas y negaciones. Para afirmarlo se suele decir "it's a long way".
  tr: «-dan» es "de", añadido a «bura-», este lugar. También se pregunta "buraya uzak mı?", ¿está lejos hacia aquí?
  es: «Queda» sirve para ubicar un lugar, donde el inglés, el alemán, el francés, el italiano y el portugués usan aquí su verbo "ser". No hace falta el sujeto que pone el inglés.
  de: «Weit» mide aquí la distancia, aunque también puede ser "amplio". Una calle ancha es "breit".
  fr: Tanto "ce" como "de" pierden su e ante vocal, así que cinco palabras se dicen como tres.
  it: La distancia se mide con «da», no con "di". Si el lugar es femenino, como la estación, pregunta con "lontana".
  pt: «Daqui» es "de" y "aqui" en una sola palabra. «Longe» es lejos, mientras que "longo" es largo.
  ja: '«から» sigue al punto de partida: "aquí desde". «遠い» ya significa "está lejos".'
am-lost:
  from: 07a976
  labels: yo | estar | perdido
  keywords: me perdí, perderse, extraviado, ayuda, mapa, perdida
  glosses: am = estoy | it:am = soy | it:I-am = soy
  en: «Lost» es el estado en que te encuentras. Sin el «'m», "I lost" significa que perdiste, que te ganaron.
  tr: 'El turco cuenta el hecho: "me perdí". El mismo verbo se usa cuando desaparecen tus llaves.'
  es: «Estoy» con participio describe un estado, como en inglés. El turco, el alemán y el italiano cuentan el hecho, como "me perdí".
  de: «Ver-» marca una acción que salió mal, así que "te caminaste mal". En auto es "verfahren".
  fr: Con «suis» estás perdido, pero "j'ai perdu" es que perdiste un juego. Una mujer escribe "perdue".
  it: El italiano dice "me he perdido", y los reflexivos forman el pasado con "ser". Una mujer dice "persa".
  pt: Al hablar, «estou» suele reducirse a "tô". Una mujer dice "perdida".
  ja: «道に» aclara que lo que perdiste es el camino. Sin «道に», el verbo puede significar que no lograbas decidirte.
go-straight:
  from: 2cceeb
  labels: ir | derecho
  keywords: recto, adelante, continuar, de frente, seguir
  glosses: you = usted | all = todo | en/Go = vaya | tr/gidin = vaya | de/Gehen = vaya | fr/Allez = vaya | it/Vada = vaya | ja/行って = vaya
  en: «Ahead» solo refuerza a «straight» y se puede omitir. Los británicos suelen decir "straight on".
  tr: «-düz» es recto. Repetir su comienzo como «düm-» lo refuerza, igual que nuestro "derechito".
  es: Solo una vocal separa «Derecho» de "derecha", trampa que también tiene el francés. En las frases inglesa y alemana, "derecho" no se parece a su palabra para "derecha".
  de: «Gehen» supone que la persona va a pie. A quien maneja dile "fahren Sie geradeaus".
  fr: La t de «droit» es muda. Si la oyes, como en "à droite", te están mandando a la derecha.
  it: «Sempre», "siempre", te dice que sigas sin girar. «Vada» es la orden cortés de "andare", ir.
  pt: Se sigue "en frente", como nuestro "de frente". En Brasil también dicen "vai reto", ve recto.
  ja: Hasta las indicaciones terminan en «ください», aunque el beneficiado sea quien escucha. Una orden seca sonaría ruda.
show-on-map:
  from: 3317f1
  labels: mostrar | me | en | el | mapa
  keywords: señalar, indicar, enseñar, ubicación, plano, ruta
  glosses: 'you = usted | it = lo | en/Show = muestre | tr/gösterin = muestre | de/Zeigen = muestre | fr/Montrez = muestre | it/mostri = muestre | pt/mostre = muestre | ja/教えて = enseñe | de/der = la | it/sulla = en-la : en + la'
  en: Lo que hay que mostrar no se dice. «Me» va suelto, y es quien lo va a ver.
  tr: Una sola terminación, «-da», cubre lo mismo que nuestro "en". «Bana» es la forma irregular "a mí" de "ben", yo.
  es: «-me» se pega a la orden aunque sea de usted; el italiano y el portugués de Brasil lo ponen delante. «Mapa» es masculino, y el italiano "mappa", femenino.
  de: El alemán dice aquí qué se muestra, con «es», "lo". Una «Karte» también puede ser una tarjeta, un boleto o un menú.
  fr: Tras una orden afirmativa, "me" pasa a «moi». El de una ciudad es un «plan», y el de una región, una "carte".
  it: Los pronombres van antes de la orden cortés, y "mi" cambia a «me» delante de «lo».
  pt: En Brasil es normal empezar una orden con «me». En Portugal dicen "mostre-me".
  ja: Dar indicaciones es "enseñar", y «で» hace del mapa la herramienta. "Misete" solo pediría ver algo.
how-to-beach:
  from: 91e6fb
  labels: cómo | yo | llegar | a | la | playa
  keywords: camino, ruta, mar, costa, llegar, ir
  glosses: 'come = vengo | good = bien | tr/giderim = voy-yo : ir + en-general + yo | de/zum = al : a + el'
  en: «Get to» significa "llegar a". Pregunta por la ruta, sea a pie o sobre ruedas.
  tr: El destino va primero, y «nasıl» se queda junto al verbo. «Plaj-» viene del francés "plage".
  es: El español pregunta con el verbo "llegar", «llego», como el italiano y el portugués. El turco y el francés preguntan cómo "ir".
  de: El alemán pregunta cómo "vienes" a un lugar, aunque ninguno de los dos esté ahí.
  fr: «Comment» con un infinitivo es una pregunta completa, así que no hace falta nombrar a nadie.
  it: «Alla» funde "a" y "la". Para preguntar cómo se llega, en general, di "come si arriva".
  pt: El acento de «à» muestra que se fundieron "a" y "la". Al hablar, en Brasil suelen decir "na praia".
  ja: Preguntas "¿está bien si voy cómo?". La partícula «へ», "hacia", se escribe "he", pero se lee "e".
can-walk:
  from: a42789
  labels: poder | yo | ir | a pie
  keywords: caminando, caminar, andando, cerca, lejos, distancia
  glosses: get = llegar | at = a
  en: Es "by bus" y "by car", pero «on foot», sin plural ni artículo. Más corto es preguntar "can I walk there?".
  tr: '«-yerek» equivale a nuestro gerundio: vas "caminando". La terminación de "yo" cae en la partícula interrogativa.'
  es: «Ir» no necesita destino, mientras que el inglés y el francés añaden un "allí". Se va «a pie», en singular; el italiano lo dice en plural.
  de: «Gehen» ya sugiere caminar, y «zu Fuß» recalca que no es en autobús ni en taxi.
  fr: «Aller» suele pedir un destino, así que el pequeño «y», "allí", lo suple.
  it: 'El italiano dice "a pies": «piedi» es plural. "In piedi" significa "de pie".'
  pt: Con un vehículo se dice "de", como en "de ônibus", pero aquí, «a pé». En Brasil suelen preguntar "dá para ir a pé?", ¿se puede ir a pie?
  ja: 'Un cambio de vocal añade "poder": "ikimasu" pasa a "ikemasu". «歩いて», caminando, dice cómo vas.'
atm-nearby:
  from: 71a135
  labels: haber | relleno | un | cajero | cerca
  keywords: automático, efectivo, dinero, retirar, sacar, banco
  glosses: has = tiene | the = la | en/Is = hay | fr/y = ahí | it/C' = ahí | pt/um = un | pt/eletrônico = electrónica | de/einen = un
  en: '«There» no señala ningún lugar: con «Is» forma "hay". «ATM» abrevia "automated teller machine", máquina de cajero automático.'
  tr: «Var mı» pregunta si algo existe. La respuesta es «var», hay, o "yok", no hay.
  es: «Hay» es una sola palabra, donde el francés usa tres. «Cajero» nombra la máquina y a la persona, que el inglés y el alemán distinguen.
  de: Para "¿hay?", el alemán pregunta "¿da ello?". Cerca es «in der Nähe», "en la cercanía".
  fr: «Il y a», "ello ahí tiene", es nuestro "hay". «Distributeur» abrevia "distributeur de billets".
  it: «Bancomat» es una marca que hoy nombra el cajero y también la tarjeta de débito.
  pt: En Brasil dicen «tem», "tiene", por "hay". En Portugal pregunta por un "multibanco".
  ja: «あります» es "hay" para cosas; las personas y los animales llevan "imasu". «ATM» conserva sus letras latinas.
second-street:
  from: 86a9d7
  labels: tomar | la | segunda | calle
  keywords: cuadra, doblar, girar, bocacalle, camino, agarrar
  glosses: you = usted | en/Take = tome | tr/girin = entre | de/Nehmen = tome | fr/Prenez = tome | it/Prenda = tome | pt/Pegue = tome | ja/入って = entre
  en: Una calle se toma, con «take», como en español. «Second» no se parece en nada a "two", dos.
  tr: A la calle se "entra". «İkinci» es «iki-», dos, más el sufijo que vuelve ordinal cualquier número.
  es: «Tome» sirve en todas partes, a diferencia del "coja" de España. «Segunda» no se parece a "dos"; el turco, el alemán y el francés sí la forman con su "dos".
  de: «Zweite» es "zwei", dos, más «-te». La ß de «Straße» es una s sorda tras vocal larga.
  fr: «Deuxième» es "deux" más «-ième». Va antes del sustantivo, como nuestros ordinales.
  it: «Strada» es la palabra general, y "via", la de las direcciones. Una calle lateral es también una "traversa".
  pt: «Pegue» es "agarre", y en Brasil sirve para una calle o un autobús. Como sustantivo, «segunda» también significa lunes.
  ja: Las calles se cuentan con «-本-», el contador de cosas largas y delgadas. «-目» convierte "dos" en "segunda".
on-your-right:
  from: fc3d31
  labels: eso | estar | a | su | derecha
  keywords: lado, mano derecha, ubicación, dónde, queda
  glosses: 'your = su | it-is = ello-está | is = está | at-the = a-la | you = usted | tr/Sağınızda = derecha-su-en : derecha + su + en'
  en: «Right» es aquí un sustantivo, el lado derecho. La misma palabra también significa "correcto".
  tr: 'Una palabra es toda la frase: «sağ-» (derecha), «-ınız-» (su) y «-da» (en).'
  es: «Su» puede ser de usted, de él o de ella, cosa que el inglés aclara. No lleva el artículo que le ponen el italiano y el portugués.
  de: «Rechts» ya significa "a la derecha". En vez de "su derecha" se dice aquí "a la derecha de usted", con «von Ihnen».
  fr: «Sur votre droite» va bien para algo que verás de camino. Pronuncia la t de «droite».
  it: El posesivo trae consigo un artículo, así que "a destra" pasa a ser «alla Sua destra».
  pt: «Sua» es femenino por «direita», escuche quien escuche. El masculino "direito" es, entre otras cosas, el derecho legal.
  ja: «右手» es literalmente la mano derecha, como en "a mano derecha". Es el lado de quien escucha.
cross-bridge:
  from: 006812
  labels: cruzar | el | puente
  keywords: atravesar, río, pasar, otro lado, cruzar
  glosses: you = usted | go = vaya | en/Cross = cruce | tr/geçin = cruce | fr/Traversez = cruce | it/Attraversi = cruce | pt/Atravesse = cruce | ja/渡って = cruce | de/die = la | pt/a = la
  en: «Cross» no necesita preposición, igual que "cruzar".
  tr: 'La terminación de objeto copia la última vocal de «köprü-», y una y separa a las dos: «-yü».'
  es: «Cruce» lleva la dirección dentro del verbo, mientras que el alemán dice "vaya sobre". El puente es femenino en portugués.
  de: «Über die» indica movimiento de un lado a otro. "Über der Brücke" sería algún lugar por encima del puente.
  fr: El verbo es "atravesar", y su terminación «-ez» vuelve cortés la orden. La t de «pont» es muda.
  it: El verbo es pariente de "attraverso", a través. Un «ponte» es también un fin de semana largo, como nuestro "puente".
  pt: El puente es femenino en portugués, «a ponte», aunque es masculino en español, francés e italiano.
  ja: «橋» y la palabra para los palillos se dicen igual, "hashi". Al hablar, las distinguen el tono y el contexto.
behind-church:
  from: bfb912
  labels: eso | estar | detrás | la | iglesia
  keywords: atrás, parte trasera, catedral, templo, ubicación
  glosses: it-is = ello-está | is = está | of-the = de-la
  en: «Behind» va sin "of", a diferencia de su opuesto, "in front of", y de nuestro "detrás de".
  tr: 'La posición es un sustantivo que pertenece al lugar de referencia: "en la espalda de la iglesia".'
  es: «Detrás» necesita «de», como en portugués. Aquí el inglés, el alemán, el francés y el italiano no añaden otra preposición.
  de: «Kirche» es femenino, pero "die" pasa a «der» tras «hinter» cuando se indica dónde está algo.
  fr: «Derrière» va directo a su sustantivo, sin "de". Como sustantivo, es el trasero.
  it: «Dietro la» y "dietro alla" son correctos. La ch de «chiesa» suena como k.
  pt: «Atrás» necesita "de", que se funde con el artículo en «da». Tras un lapso, «atrás» significa "hace".
  ja: «裏» es el lado oculto de algo, como la parte trasera de un edificio o el reverso de una hoja.
follow-me:
  from: 3ad6ae
  labels: seguir | me | por favor
  keywords: por aquí, venga, acompáñeme, guiar, seguir
  glosses: do = haga | you = usted | accompany = acompañe | en/Follow = siga | de/Folgen = siga | fr/Suivez = siga | it/segua = siga
  en: «Me» va suelto tras el verbo, y la orden es igual para tú y usted. El personal suele decir más bien "right this way", por aquí.
  tr: El sustantivo «takip» y el auxiliar «edin» forman un solo verbo. También sirve para seguir a alguien en las redes.
  es: «-me» se pega a la orden de usted. El italiano y el portugués de Brasil lo ponen delante, y aquí el japonés no lo dice.
  de: 'En alemán, la persona a la que sigues va en dativo: «mir», no "mich".'
  fr: 'El pronombre sigue a la orden y se une con guion. En una afirmación va antes, como en español: "vous me suivez".'
  it: «Prego» es el "por favor" que invita u ofrece. "Per favore" es para pedir un favor.
  pt: El personal pide que lo acompañes, lo cual es más suave que "me siga", sígame.
  ja: Pides que el otro se pegue a ti y venga. «-きて», "venir", ya apunta hacia quien habla.
not-from-here:
  from: 2cf5be
  labels: yo | ser | no | de | aquí
  keywords: turista, visitante, extranjero, forastero, no conozco
  glosses: I-am = soy
  en: «Not» sigue a "am" sin ningún auxiliar. La frase sirve para explicar que no conoces la zona.
  tr: «-lı» forma gentilicios, como en "Ankaralı", de Ankara. Aquí se añade a la propia palabra "aquí".
  es: El origen va con «soy», y la ubicación, con "estoy". El inglés, el alemán y el francés usan un solo verbo para ambos.
  de: 'Con «hier», el origen lleva «von». Con una ciudad o un país lleva "aus": "aus Berlin".'
  fr: Al hablar rápido, «ne» desaparece y "je suis pas" suena "chuis pas".
  it: Para decir de qué ciudad eres se usa «di». Para venir de un lugar se usa "da"; el español dice "de" en ambos casos.
  pt: «Sou» es el verbo del origen, igual que "soy". La d de «daqui» es todo lo que queda de "de".
  ja: Dices que no eres una persona de esta zona. «者» es una palabra modesta para "persona", adecuada para ti mismo.
which-exit:
  from: 28d06d
  labels: cuál | salida | deber | yo | tomar
  keywords: estación, metro, subte, salir, puerta
  glosses: must = debo | it:must = deber
  en: '«Which» elige entre opciones conocidas y arrastra a «exit» al principio. Ojo: es "salida", no "éxito".'
  tr: Aquí el turco dice "usar" una salida, donde decimos "tomar". Con «hangi» en la frase, no hace falta partícula interrogativa.
  es: Ante un sustantivo, el español suele preguntar con «qué», donde aquí el inglés, el italiano y el portugués usan su "cuál".
  de: Un «Ausgang» es una salida para peatones. En la autopista es una "Ausfahrt".
  fr: «Quelle» es femenino por «sortie», sustantivo formado con "sortir", salir.
  it: «Devo» es "debo", y en esta pregunta sirve para pedir consejo. Una «uscita» es también una puerta de embarque.
  pt: El acento parte «saída» en tres sílabas, "sa-í-da". «Qual» es igual para ambos géneros.
  ja: Aquí no hay verbo "deber". «-ばいい» significa "está bien si", y «出口» es una "boca de salir".
wrong-way:
  from: 861f3f
  labels: nosotros | tomar | el | equivocado | camino
  keywords: perdidos, error, ruta, calle, equivocarse, desvío
  glosses: en:took = tomamos | bad = mala | the = la | fr/route = ruta | fr/la = la
  en: El inglés "toma" «the wrong road», el camino equivocado. El error va en el adjetivo, no en un verbo como "equivocarse de".
  tr: Entraron al camino equivocado. Tras el pasado, "nosotros" es una sola letra, «-k».
  es: 'El error va en el verbo, y «de» introduce aquello en lo que se falló. El inglés, el alemán y el francés lo dicen con un adjetivo: "el camino equivocado".'
  de: «Falschen» vale por "equivocado" y por "falso". En auto también se dice "wir sind falsch gefahren", manejamos mal.
  fr: El camino equivocado es el "malo", por bien pavimentado que esté. El correcto es "la bonne route".
  it: Un verbo significa "equivocarse de", y la cosa sigue sin preposición ni artículo. Con un número es "sbagliare numero".
  pt: «Errado» sigue a su sustantivo. «Pegou» va en singular porque «a gente», el "nosotros" informal, es singular.
  ja: Confundieron el camino. El error está en el verbo, como en español, así que no hay adjetivo.
where-are-we:
  from: ff9dd4
  labels: dónde | estar | nosotros | ahora
  keywords: perdidos, ubicación, mapa, lugar, ahorita
  glosses: are = estamos | is = está | the = la | ja:are = estar
  en: En la pregunta, «Are» se adelanta a «we». «Now» da a entender que han estado moviéndose.
  tr: La terminación «-yiz», "nosotros", va directo sobre la palabra "dónde", sin verbo en medio.
  es: «Estamos» ya dice "nosotros", mientras que el francés y el portugués coloquiales usan aquí un verbo en singular. «Dónde» lleva tilde porque pregunta.
  de: «Wo» es "dónde", y su w suena como una v labiodental. No lo confundas con "wer", quién.
  fr: El francés informal deja «où» tras el verbo. «Là», literalmente "ahí", suele significar "ahora mismo".
  it: «Adesso» y "ora" significan "ahora", y aquí sirve cualquiera.
  pt: El sujeto se queda antes del verbo incluso tras «onde». Entre amigos, «está» se dice "tá".
  ja: «んだろう» se lo pregunta en voz alta, como "¿dónde estaremos?". Sin él, se entendería más bien "¿dónde estás ahora?".
across-from-bank:
  from: 05d23a
  labels: eso | estar | enfrente | de | el | banco
  keywords: frente a, al otro lado, cruzando, delante, ubicación
  glosses: 'it-is = ello-está | is = está | it/alla = a-la : a + la | de/der = la | fr/la = la'
  en: «Across» es "al otro lado", y la calle de por medio no se nombra. Los británicos dicen "opposite the bank".
  tr: El banco tiene un lado opuesto, y ahí está el lugar. No pierdas la última a de «banka-», porque "bank" es un banco para sentarse.
  es: «Enfrente» es una sola palabra, donde el francés, el italiano y el portugués usan dos. «Del» funde preposición y artículo.
  de: «Gegenüber» une "contra" y "sobre". Al hablar suele añadirse «von», que la escritura cuidada omite.
  fr: «En face de» es cara a cara. Justo delante, en la misma acera, es "devant".
  it: Se está enfrente "a" un lugar, como en "frente a". Fuera de esta expresión, «fronte» es la frente. El banco es femenino, «banca».
  pt: «Em frente» puede ser enfrente o justo delante. Añade "do outro lado da rua" para aclarar que es al otro lado de la calle.
  ja: '«向かい» es un sustantivo: el lugar que mira hacia algo. «の» lo une al punto de referencia, que va primero.'
write-address:
  from: 112cc6
  labels: poder | usted | escribir | la | dirección | me
  keywords: anotar, apuntar, domicilio, calle, papel, taxi
  glosses: en/me = mí | pt/mim = mí | it/l' = el | pt/o = el
  en: «For me», para mí, lo vuelve un favor. La w de «write» es muda, y "write down" es igual de común.
  tr: Sin «-abil-» queda "yazar mısınız", "¿escribiría?", que es igual de cortés.
  es: «Dirección» es un domicilio y también un rumbo. El inglés, el alemán, el francés y el italiano usan dos palabras.
  de: En alemán, anotar es escribir "encima". Tras «können», «auf-» se queda unido a su verbo.
  fr: «Adresse» es la dirección postal; "direction" es el rumbo o la jefatura. Para apuntar algo también es común "noter".
  it: «Scrivere» se acentúa en la primera sílaba. «Indirizzo» sirve para la dirección postal y la de correo electrónico.
  pt: «Anotar» es apuntar, y "escrever", escribir en general. En Portugal, una dirección es una "morada".
  ja: «住所» es literalmente "lugar de vivir". Se usa para domicilios; una dirección de correo electrónico es una "adoresu".
go-down-stairs:
  from: 51da1d
  labels: ir | abajo | las | escaleras
  keywords: bajar, escalones, gradas, descender, piso de abajo
  glosses: you = usted | descend = baje | en/Go = vaya | de/Gehen = vaya | de/die = la | de/Treppe = escalera | fr/l' = el | fr/escalier = escalera | pt/a = la | pt/escada = escalera
  en: El inglés pone el movimiento en «go» y la dirección en una palabrita aparte, «down». Nuestro "bajar" junta los dos.
  tr: Se baja "de" las escaleras. La terminación «-den» también marca por dónde vas.
  es: La dirección va dentro de «baje», como en francés, italiano y portugués. El inglés y el alemán dicen "vaya" y añaden "abajo".
  de: '«Treppe» es singular: todo un tramo. «Hin-» indica que te alejas de quien habla, y al hablar suele decirse "runter".'
  fr: «Descendez» es el "baje" de todos los días, sin la formalidad de "descienda". Un «escalier» es toda la escalera.
  it: «Scenda» es la orden cortés de "scendere", bajar. El singular "scala" también puede ser una escalera de mano.
  pt: El verbo es "descer", bajar. Su c lleva cedilla en «desça» para seguir sonando s ante a.
  ja: El verbo se escribe con «下», el kanji de "abajo", que también verás en ascensores y escaleras mecánicas.
see-tower:
  from: dabc41
  labels: tú | ver | esa | torre
  keywords: mirar, edificio, allá, aquella, referencia, ver
  glosses: Q-you = Q-tú | you-see = ves | are = está | de/den = el | pt/aquela = aquella | ja/あの = aquella
  en: «See» queda en presente simple aunque sea este mismo instante. "Can you see" significa lo mismo.
  tr: «Şu» dirige la mirada a algo nuevo. Cuando los dos ya vieron la torre, se usa el demostrativo turco "o".
  es: El español distingue «esa» de "aquella". Aquí el francés y el alemán añaden un "allá" para señalar la distancia.
  de: El artículo y «da» señalan juntos. El "jenen" de los libros casi nunca se dice.
  fr: «Cette» puede ser "esta" o "esa", así que «là-bas» añade la distancia. En femenino, «tour» es torre; en masculino, vuelta.
  it: «Vedi» con entonación ascendente basta para preguntar. La torre de una iglesia tiene nombre propio, "campanile".
  pt: En Brasil preguntan "¿estás viendo?" por lo que está a la vista. Al hablar se reduce a "tá vendo".
  ja: La torre es el sujeto, y preguntas si se ve. «あの» es para lo que está lejos de ambos, como "aquella".
road-leads:
  from: 4939e7
  labels: dónde | a | este | camino | llevar
  keywords: calle, carretera, ruta, destino, ir, sendero
  en: «Where» vale por "dónde" y por "adónde", así que un "to" final es opcional.
  tr: Un camino turco "sale" a algún lugar. «Nereye» es "adónde", frente a "nerede", dónde.
  es: «Adónde» marca el destino, mientras que aquí el inglés, el francés y el italiano dicen simplemente "dónde". El sujeto va tras «Lleva».
  de: Un destino necesita «-hin» en el interrogativo, como la a de "adónde". "Wo", sin más, pregunta por la ubicación.
  fr: «Où» vale por "dónde" y por "adónde". Sin su acento significaría "o".
  it: «Porta» es aquí un verbo, "lleva", no el sustantivo "puerta". Todos los caminos "portano a Roma".
  pt: «Para» va antes de «onde», como en español. Una «estrada» es una carretera, y una "rua", una calle.
  ja: Preguntas dónde sale el camino. «道» es cualquier vía, desde un sendero hasta una autopista.
shortest-way:
  from: f7ed68
  labels: cuál | camino | ser | el | corto | más
  keywords: atajo, rápido, ruta, directo, cerca
  glosses: it/la = la
  en: La terminación «-est» significa "el más". Tras «the shortest» se sobrentiende «way».
  tr: «En» ante un adjetivo significa "el más". El interrogativo va al final, como "cuál de ellos".
  es: Basta el artículo «el» para volver superlativo a «más corto». El inglés y el alemán usan una terminación, y el francés repite el artículo.
  de: El adjetivo "kurz" gana una diéresis, además de la terminación «-este».
  fr: El artículo aparece dos veces. El segundo «le» vuelve superlativo a «plus court»; el español no lo repite.
  it: «Qual è» se escribe sin apóstrofo. Un solo artículo, «la», vuelve superlativo a «più», como en español.
  pt: «Mais» funciona igual que "más". «Curto» es corto; una persona de poca estatura es "baixo".
  ja: Un camino corto es uno "cercano". «一番», "número uno", vuelve superlativo el adjetivo.
must-turn-back:
  from: b39302
  labels: nosotros | deber | girar | atrás
  keywords: volver, dar la vuelta, retorno, devolverse, media vuelta
  glosses: have = tener | to = que | has = tiene | that = que | the = la | return = volver
  en: «Turn back» es volver por donde viniste. «Have to» es nuestro "tener que", y suena casi "jafta".
  tr: El turco dice "nuestro volver es necesario", así que "nosotros" aparece como el posesivo «-miz».
  es: «Regresar» dice en un verbo lo que el inglés, el turco y el italiano dicen en dos palabras. «Que» convierte "tener" en obligación.
  de: «Um-» aporta la vuelta y va primero. Sin prefijo, "kehren" suele significar barrer.
  fr: El francés "hace media vuelta", como cuando la damos nosotros. Es también el nombre de la vuelta en U.
  it: «Tornare» es "volver", e «indietro», "atrás". Doblar una esquina es "girare".
  pt: «Voltar» ya significa regresar, sin añadir "atrás". «Tem que» es el "tiene que" de todos los días.
  ja: La frase se corta en "si no regresamos". El resto, "no está bien", lo completa quien escucha.
meet-at-entrance:
  from: e0db99
  labels: nosotros | encontrarse | en | la | entrada
  keywords: punto de encuentro, puerta, quedar, juntarse, reunirse
  glosses: "each-other = nos | fr:each-other = se | in-the = en-la | pt/Vamos = vamos | pt/encontrar = encontrar | de/Treffen = encontremos | de/am = en-el : en + el | it/all' = en-el : en + el"
  en: El «'s» de «let's» es "us", nos. «Meet» no necesita ningún pronombre como el de "encontrarnos".
  tr: «Bul-» es "encontrar", y «-uş-» añade "uno a otro". La terminación «-alım» sirve para proponer.
  es: Una simple afirmación, «Nos vemos», sirve para acordar el plan. El inglés, el turco y el japonés usan una forma especial para proponer.
  de: Poner el verbo antes de «wir» lo vuelve propuesta. «Am» es la contracción de "an dem".
  fr: Los amigos que se citan "se reencuentran". "Se rencontrer" es más para un primer encuentro o uno casual.
  it: «Vediamo-» es "veamos", y «-ci», "nos". Como afirmación es "ci vediamo", nos vemos.
  pt: «Vamos» es la forma brasileña de proponer, sin "a". Sin «nos», «encontrar» sería hallar algo.
  ja: La o larga al final de «会おう» sirve para proponer. «で» marca el lugar donde ocurre algo.
cannot-park:
  from: f216b6
  labels: usted | poder | no | estacionar | aquí
  keywords: parquear, aparcar, prohibido, auto, estacionamiento, carro
  glosses: do = hacer | may = puede
  en: «Can't» significa aquí que está prohibido, no que no sepas hacerlo.
  tr: En la negación, "poder" se reduce a una sola vocal, «-e-». Se estaciona "hacia" un lugar, de ahí «buraya».
  es: «Puede» sirve para el permiso y la capacidad; el alemán tiene un verbo propio para el permiso. «Estacionar» coincide con el portugués; en España es "aparcar".
  de: «Dürfen» habla de permiso. Ojo con "Sie müssen nicht", que no es "no debe", sino "no tiene que".
  fr: En francés uno "se" estaciona, de ahí el segundo «vous». «Garer» es pariente de "garaje".
  it: Con "non si può", no se puede, la regla vale para todos. El letrero dice "divieto di sosta".
  pt: «Não pode», sin más, es el "no se puede" de todos los días. Los letreros dicen "proibido estacionar".
  ja: «は» aparta este lugar e insinúa que en otros sí se puede. «駐車» suena igual que la palabra para "inyección".
two-kilometers:
  from: b0f1b2
  labels: eso | estar | dos | kilómetros | a distancia
  keywords: distancia, lejos, km, millas, queda
  glosses: it-is = ello-está | is = está | at = a
  en: Donde ponemos "a" delante, el inglés pone «Away» detrás. En Estados Unidos pensarían en una milla y cuarto.
  tr: «Uzakta» es "a distancia", y la medida que va delante dice cuánta. La unidad queda en singular.
  es: La pequeña «a» marca la distancia antes del número. El inglés, el turco y el alemán lo hacen con una palabra detrás.
  de: «Kilometer» no lleva aquí terminación de plural. «Entfernt» viene de "fern", lejos, y sigue a la medida.
  fr: 'Un lugar está "a" cierta distancia, como en español. Con el tiempo es igual: "c''est à dix minutes".'
  it: El italiano escribe con ch el sonido k de «chilometri», aunque la abreviatura sigue siendo "km".
  pt: Esta «a» marca la distancia y no es el artículo. En Portugal se escribe "quilómetros", con otro acento.
  ja: «-キロ» abrevia tanto kilómetros como kilogramos. «先» lo sitúa a esa distancia hacia adelante.
ask-someone:
  from: e64aec
  labels: nosotros | preguntar | a | alguien
  keywords: ayuda, perdidos, pregunta, indicaciones, preguntar
  glosses: pt/Vamos = vamos | de/Lass = deja
  en: La persona sigue a «ask» sin "a". "Ask for someone" sería preguntar por alguien.
  tr: La pregunta va "a" una persona, así que «biri-» lleva «-ne». La palabra para "alguien" viene de "bir", uno.
  es: «-le» anuncia a la persona antes de «a alguien». El español separa preguntar de "pedir"; el inglés, el francés y el italiano pueden usar un mismo verbo.
  de: «Lass uns» se dirige a un amigo, y "lasst uns", a varios. El «-en» de «jemanden» marca un objeto directo.
  fr: «Demandons» significa aquí "preguntemos", no "demandemos". La forma de "nosotros" sin pronombre sirve para proponer.
  it: «Chiediamo» es "preguntamos" y "preguntemos", y también sirve para pedir. La persona va tras «a».
  pt: En Brasil, al hablar, se pregunta «para» alguien, a menudo dicho "pra". La escritura formal y Portugal usan "a".
  ja: «聞いて» es escuchar y también preguntar. Añadir «-か» a «誰-», quién, forma "alguien".
until-light:
  from: ae350e
  labels: seguir | hasta | el | semáforo
  keywords: continuar, derecho, luz, cruce, avanzar, recto
  glosses: 'you = usted | go = vaya | do = haga | en/Continue = siga | en/the = la | fr/Continuez = siga | it/Continui = siga | pt/Continue = siga | ja/進んで = avance | de/zur = a-la : a + la'
  en: En las indicaciones de Estados Unidos, «the light», la luz, suele ser el semáforo. Los británicos dicen "the lights".
  tr: «Kadar» sigue al punto de referencia y le exige la terminación «-a». El semáforo es simplemente "las luces".
  es: «Hasta» va sin otra preposición, mientras que aquí el alemán, el francés y el italiano añaden una "a". «Siga» es continuar y también ir detrás de alguien.
  de: «Weiter» añade "seguir" a muchos verbos. Ante este sustantivo con artículo, «bis» necesita otra preposición, que va dentro de «zur».
  fr: Un semáforo es un «feu», un fuego. A menudo lo llaman "le feu rouge", sea cual sea su color.
  it: «Fino» necesita una "a" detrás, que se une al artículo en «al». «Semaforo» se acentúa igual que en español.
  pt: «Semáforo» se entiende en todas partes, pero en Río dicen "sinal", y en São Paulo, "farol".
  ja: «まで» sigue al punto donde te detienes. Cuando este «信号» se pone verde, el japonés lo llama "ao", azul.
take-you-there:
  from: 1ffd9e
  labels: yo | llevar | usted | allá
  keywords: acompañar, guiar, aventón, mostrar el camino, llevar
  glosses: bring = traigo | accompany = acompaño
  en: «I'll» hace un ofrecimiento en el momento. «Take» es llevar, y "bring", traer.
  tr: La terminación «-eyim», "déjeme", lo vuelve un ofrecimiento. «Götür-» es llevar, y su pareja, "getir", traer.
  es: Aquí sí se dice «Yo», porque te ofreces. «Lo» revela que hablas con un hombre; las otras siete frases no marcan ese género.
  de: El alemán usa «bringe» para traer y también para llevar. El pequeño «hin» basta para decir "hasta allá".
  fr: «Vous» e «y» se alinean antes del verbo. «Emmène» es para personas; para las cosas suele usarse "emporter".
  it: Poner «io» al final significa "lo hago yo", como en español. «La» es "usted", sea hombre o mujer.
  pt: «Você» sirve de objeto sin cambiar de forma. El presente «levo» basta para ofrecerse.
  ja: «ご-» y «-します» alrededor de "guía" forman un verbo humilde. Esa forma muestra que lo hago por usted.
where-bus-stop:
  from: 6fa705
  labels: dónde | estar | la | autobús | parada
  keywords: paradero, camión, colectivo, bus, transporte, guagua
  glosses: en/is = está | de/ist = está | fr/est = está | it/è = está | ja/です = está | fr/l' = el | pt/o = el
  en: «Bus» va justo antes de «stop» para decir de qué tipo es. Una terminal, con muchas líneas, es una "bus station".
  tr: La terminación «-ı» une la parada con «otobüs», y suaviza en ğ la k de "durak".
  es: Primero va la parada, y «de» añade su tipo. El inglés, el turco, el alemán y el japonés empiezan por el autobús.
  de: Una palabra reúne «Bus-», «-halte-» (parar) y «-stelle» (lugar). La última parte vuelve femenina toda la palabra.
  fr: «Arrêt» viene de "arrêter", parar. El autobús para en un «arrêt», pero el metro, en una "station".
  it: El italiano dice "la parada del autobús", con otro artículo dentro de «dell'». «Fermata» viene de "fermare", parar.
  pt: En gran parte de Brasil, una parada es un «ponto», un punto. En Portugal pregunta por la "paragem de autocarro".
  ja: «バス停» une el inglés "bus" con el primer signo de "teiryūjo", parada.
turn-when-see:
  from: 13c229
  labels: girar | cuando | tú | ver | el | banco
  keywords: doblar, dar vuelta, esquina, referencia, voltear
  glosses: you-see = ves | bend = dobla | en/Turn = gira | tr/dön = gira | fr/Tourne = gira | it/Gira = gira | pt/Vira = gira | pt/vir = veas | ja/曲がって = gira | de/die = la | fr/la = la | it/la = la
  en: Aún no lo ves, pero «when» lleva el presente «see», donde usamos el subjuntivo. Aquí no va "will see".
  tr: '"Cuando" es la terminación «-ünce», que no indica persona. Su oración va primero, y la orden, al final.'
  es: Como aún no lo ves, «cuando» pide el subjuntivo «veas». Aquí el inglés, el alemán y el italiano usan el presente, y el francés, el futuro.
  de: «Wenn» manda «siehst» al final de su oración. «Ab» cierra la orden antes de que esa oración empiece.
  fr: Aún no lo ves, así que «quand» lleva el futuro «verras», no el subjuntivo. Al hablar también oirás "quand tu vois".
  it: Tras «quando», el presente «vedi» basta para el futuro, sin subjuntivo, y su terminación dice "tú".
  pt: Como aún no lo ves, «quando» lleva futuro de subjuntivo. «Vir» es aquí una forma de "ver", aunque se escriba igual que el verbo "venir".
  ja: «-たら», "una vez que", cierra la primera oración, y sigue la orden. El sujeto es el banco, lo que aparece a la vista.
road-goes-north:
  from: 92e55a
  labels: tomar | el | camino | que | ir | norte
  keywords: carretera, ruta, autopista, rumbo, manejar, hacia
  glosses: en/Take = toma | tr/gir = entra | de/Nimm = toma | fr/Prends = toma | it/Prendi = toma | pt/Pega = toma | ja/行って = ve | fr/la = la | it/la = la | pt/a = la
  en: «That» es el sujeto de «goes», así que no se puede omitir. «North» no necesita "al".
  tr: La terminación «-en» hace el papel de "que". Toda la descripción va antes del sustantivo, como un adjetivo.
  es: «Que» no cambia de género ni de número. El relativo alemán sí concuerda, el francés distingue sujeto de objeto, y el japonés no usa ninguna palabra de enlace.
  de: «Der» parece el artículo, pero aquí significa "que". Es masculino por «Weg» y manda «führt» al final.
  fr: «Qui» se usa también para cosas, cuando son el sujeto del verbo siguiente. Un objeto llevaría "que".
  it: '«Che» funciona igual que nuestro "que": no cambia de forma ni se omite. El norte va aquí sin artículo.'
  pt: «Que» une la descripción al camino, como en español. «Pro» es la forma hablada de "para o".
  ja: No hay palabra para "que". La oración «北へ向かう», "se dirige al norte", va simplemente delante del sustantivo que describe.
