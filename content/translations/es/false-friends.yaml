embarrassed:
  from: ffda3a
  labels: yo | estar | avergonzado
  keywords: pena, apenado, avergonzada, bochorno, embarazada, incómodo
  glosses: am = estoy | fr/gênée = avergonzada | it/imbarazzata = avergonzada
  en: «Embarrassed» se parece al español "embarazada", pero significa "avergonzado". Embarazada es "pregnant".
  tr: Un solo verbo en pasado dice que el sentimiento te invadió. Es igual para hombres y mujeres.
  es: La situación te da «vergüenza», sin marcar género. Quien habla inglés o italiano puede equivocarse y decir "estoy embarazada".
  de: La situación te resulta vergonzosa. «Peinlich» se parece al inglés "painful", doloroso, pero habla de vergüenza, como la "pena" de México.
  fr: «Gênée» es la palabra de todos los días. Un hombre escribe "gêné", que suena igual.
  it: «Imbarazzata» es "avergonzada", no el español "embarazada", que se dice "incinta". Un hombre dice "imbarazzato".
  pt: Se está «com vergonha», "con vergüenza", sea cual sea tu género. En Brasil, "embaraçado" suele significar "enredado".
  ja: Un mismo adjetivo vale por "avergonzado" y "vergonzoso". Quien habla se sobrentiende.
this-is-poison:
  from: 3a1d6c
  labels: no | tocar | lo | eso | ser | veneno
  keywords: tóxico, peligro, venenoso, advertencia, cuidado
  glosses: on = a | fr/touche = toques | pt/toca = toques
  en: Hasta una orden necesita "do" para negarse. «Poison» es veneno, no poción. En alemán, veneno es "Gift", que se escribe como "regalo" en inglés.
  tr: La raíz sola, «dokun-», es la orden "toca", y «-ma» la convierte en prohibición.
  es: Tras «no», la orden "toca" pasa al subjuntivo «toques»; el italiano usa el infinitivo. «Veneno» cubre dos palabras inglesas.
  de: «Gift» se escribe como el inglés "gift", regalo, pero significa "veneno". Un regalo es un "Geschenk".
  fr: La s de «poison» es sonora, como un zumbido. Si la dices como la s española, sale "poisson", pescado.
  it: Para prohibirle algo a un amigo se usa «non» con el infinitivo. El objeto «-lo» se pega al final.
  pt: Se toca "en" algo, así que "em" e "isso" se funden en «nisso». La escritura cuidada pone "não toque".
  ja: La terminación «-ないで» pide que no se haga algo, y «よ» recalca la advertencia. No se dice ni "lo" ni "eso".
water-is-hot:
  from: 512ce6
  labels: el | agua | estar | caliente
  keywords: tibia, fría, llave, ducha, temperatura, hirviendo
  glosses: is = está | fr/L' = la | it/L' = la | pt/A = la
  en: Lo contrario de «hot» es "cold", frío, peligrosamente parecido al italiano "caldo", que es caliente.
  tr: Solo el orden hace que sea una frase. Invierte las palabras, "sıcak su", y tienes "agua caliente".
  es: «Agua» es femenino, pero lleva «el» por su a tónica; el francés y el italiano recortan el artículo. El "caldo" italiano es «caliente».
  de: «Heiß» es para el agua realmente caliente. El agua caliente de la llave suele ser "warmes Wasser".
  fr: «Chaude» abarca desde templada hasta muy caliente. La llave con C es la caliente, y la de F, la fría, como en español.
  it: «Calda» se parece al inglés "cold", frío, pero significa "caliente", como nuestro "cálida". El agua fría es "acqua fredda".
  pt: «Está» dice cómo se encuentra el agua ahora. "É quente" sería agua siempre caliente, como la de unas termas.
  ja: El agua caliente tiene un sustantivo propio, «お湯». La palabra habitual, "mizu", da a entender que está fría.
pull-door:
  from: a08947
  labels: jalar | la | puerta
  keywords: tirar, halar, empujar, abrir, entrada, letrero
  glosses: you = usted | at = de | en/Pull = jale | tr/çekin = jale | de/Ziehen = jale | fr/Tirez = jale | it/Tiri = jale | pt/Puxe = jale | ja/引いて = jale
  en: Lo contrario de «pull» es "push", empujar, que suena como el portugués "puxe", jale.
  tr: La terminación de objeto «-yı» señala una puerta concreta. Los letreros usan el más formal "çekiniz".
  es: «Jale» se lee en muchas puertas de México y Perú. En España es "tirar", pariente del verbo que usan el francés y el italiano.
  de: Se tira "de" una puerta, con «an». El letrero dice solo «ziehen», y del otro lado, "drücken".
  fr: «Tirez» es "jale", no "tire a la basura". El mismo verbo significa "disparar".
  it: «Tiri» es la orden cortés. A un amigo dile "tira", y en un letrero verás "tirare".
  pt: «Puxe» suena como el inglés "push" y recuerda a "empuje", pero significa "jale". La puerta que se empuja dice "empurre".
  ja: «ドア», del inglés, es una puerta con bisagras. En la manija verás a menudo solo el carácter «引».
live-in-condo:
  from: 5d0990
  labels: yo | vivir | en | un | departamento
  keywords: apartamento, piso, condominio, vivienda, edificio, casa
  glosses: de/einer = una
  en: '«Condo» abrevia "condominium": un departamento con dueño propio, no todo el conjunto. Los británicos dicen "flat".'
  tr: El verbo para residir también es "sentarse". «Daire-» es cualquier departamento, propio o alquilado, y también un círculo.
  es: Quien habla inglés puede confundir «departamento» con "department", que es una sección y no una vivienda. En España se dice "piso".
  de: Un compuesto une «Eigentum-» (propiedad) y «-wohnung» (vivienda), con una s de enlace.
  fr: En Francia se dice «appartement» sea de quien sea, y se añade "en copropriété" si importa. En Quebec dicen "condo".
  it: «Condominio» es todo el edificio compartido. Tu parte es un "appartamento".
  pt: «Num» funde "em" y "um". En Brasil, vivir en un "condomínio" suele hacer pensar en un conjunto cerrado.
  ja: «マンション» viene del inglés "mansion", pero no es una mansión, sino un departamento común o un edificio de concreto.
chocolate-cake:
  from: b02c31
  labels: yo | comprar | un | chocolate | pastel
  keywords: torta, tarta, queque, postre, cumpleaños, pastelería
  glosses: en:bought = compré | ja:bought = compré | it/una = una
  en: El sustantivo «chocolate» describe a «cake» con solo ir delante, sin "de".
  tr: «Pasta» parece la "pasta" del español o del inglés, pero es un pastel con crema. El plato italiano es "makarna".
  es: Quien habla inglés puede tomar «pastel» por su "pastel", un color pálido y no un postre. En Sudamérica suele ser "torta", y en España, "tarta".
  de: En los compuestos, "Schokolade" suele recortarse a «Schoko-». Un pastel de capas con crema es una "Torte".
  fr: «Au» introduce el sabor, donde decimos "de". En francés también existe "cake", pero nombra un panqué, que puede ser salado.
  it: «Torta» abarca pasteles y tartas, como en Sudamérica. Si pides una en México, te dan un sándwich.
  pt: Un pastel es un «bolo». En Brasil, un "pastel" es una empanada frita, por lo general de carne o queso.
  ja: Las dos mitades vienen del inglés, y el habla cotidiana recorta "chokorēto" a «チョコ».
bookstore-closed:
  from: d64704
  labels: la | librería | estar | cerrada
  keywords: libros, biblioteca, tienda, horario, cerrado
  glosses: is = está | ja/閉まっています = cerrada-está
  en: Una «bookstore» vende libros. "Library" parece "librería", pero es la biblioteca, que los presta.
  tr: El sufijo «-çı» nombra un oficio, como "-ero", así que «kitapçı» es el librero y también su tienda.
  es: Quien habla inglés puede confundir «Librería» con "library", que es una biblioteca. «Está» marca el estado, como en portugués.
  de: «-handlung» es aquí una tienda, aunque como palabra independiente suele significar "acción" o "trama". Una biblioteca es una "Bücherei".
  fr: «Librairie» es librería, como en español. Se confunde con el inglés "library", que en francés es "bibliothèque".
  it: «Libreria» es una librería o un estante de libros. Se confunde con el inglés "library", que es "biblioteca".
  pt: «Livraria» vende sus libros, como nuestra librería. Se confunde con el inglés "library", que es "biblioteca".
  ja: «-屋» tras la mercancía nombra la tienda, como "-ería". «閉まっています» significa que cerró y sigue así, no que está cerrando.
party-success:
  from: 049e24
  labels: la | fiesta | ser | un | éxito
  keywords: celebración, exitosa, salió bien, triunfo, reunión
  glosses: was = fue | went = pasó
  en: «Success» parece "suceso", pero significa "éxito". Con «a», es una cosa concreta que salió bien.
  tr: En turco un evento "pasa" bien o mal. «-lı» convierte el sustantivo «başarı-», éxito, en "exitoso".
  es: Quien habla inglés puede confundir «Éxito» con "exit", salida. El francés, el italiano y el portugués usan aquí parientes de "suceso".
  de: «Party» viene del inglés y en alemán significa "fiesta". Un partido político es una "Partei".
  fr: Una fiesta es una «fête»; "un parti" es político. «Succès» es éxito, no suceso.
  it: '«Successo» es éxito, y también el participio "sucedido": "che è successo?". Aquí «un» muestra que es el sustantivo.'
  pt: «Sucesso» parece "suceso", pero significa "éxito". «Foi» es de "ser" y de "ir", como "fue".
  ja: «だった» es el pasado informal de "da". Para un triunfo de verdad, añade "dai", grande, y di "daiseikō".
got-letter:
  from: 2b9ecc
  labels: yo | recibir | una | carta
  keywords: correo, sobre, correspondencia, llegar, recibir
  glosses: got = recibí | de/einen = un
  en: '«Got» es aquí "recibí", pero puede ser "me puse" ante un adjetivo: "I got tired", me cansé. «Letter» es carta y también letra.'
  tr: El verbo «al-» abarca "tomar", "comprar" y "recibir". La carta te dice cuál es.
  es: El español separa «Carta» de "letra", que en inglés, francés e italiano son una sola palabra. En italiano, "carta" es papel.
  de: «Bekommen» parece el inglés "become", volverse, pero es "recibir". «Brief» parece el inglés "brief", breve, pero es una carta.
  fr: La cedilla de «reçu» hace que la c suene como s. Como sustantivo, la misma palabra es un recibo.
  it: Una carta es una «lettera». En italiano, "carta" significa "papel".
  pt: «Carta» es lo mismo que en español, y también un naipe. Una letra del alfabeto es "letra".
  ja: «手紙» se escribe "mano" más "papel". En chino, el mismo par significa papel higiénico.
relatives-coming:
  from: 4dcc19
  labels: mis | parientes | venir
  keywords: familia, familiares, visita, tíos, primos, padres
  glosses: my = mis | fr:my = mi | are = están | the = los | de/kommen = vienen | it/Vengono = vienen
  en: '«Relatives» no son "relativos": abarca tíos y primos. "Parents" parece "parientes", pero son solo el padre y la madre.'
  tr: El plural «-lar-» va antes de «-ım», "mi". Si el sujeto ya es plural, el verbo puede quedar en singular.
  es: Quien habla inglés puede confundir «Parientes» con "parents", los padres. Aquí el verbo va antes del sujeto, como en italiano.
  de: «Verwandten» es el adjetivo "emparentado" usado como sustantivo, así que conserva las terminaciones de adjetivo.
  fr: '"Parents" puede significar parientes, pero "mes parents" se entiende como papá y mamá, así que se dice «famille».'
  it: «Parenti» son los parientes, aunque se confunde con el inglés "parents", padres. El padre y la madre son los "genitori".
  pt: «Parentes» son los parientes, aunque se confunde con el inglés "parents", padres. Tus padres son tus "pais", plural de "pai".
  ja: «親戚» puede ser un pariente o veinte. «んだ» da la noticia como explicación, igual que "es que".
tastes-weird:
  from: 4214c4
  labels: esta | leche | saber | raro
  keywords: extraño, agria, cortada, echada a perder, sabor, exquisito
  glosses: has = tiene | does = hace | fr/goût = sabor | it/sapore = sabor | pt/gosto = sabor | ja/味 = sabor
  en: La leche es el sujeto de «tastes», que no tiene nada que ver con conocer. Lo sigue un adjetivo, así que «weird» va sin "-ly".
  tr: No hay verbo. «-ün» marca a la leche como poseedora, y «tadı» es el sabor que posee.
  es: '«Sabe» sirve para el sabor y para el conocimiento, que el inglés y el alemán separan. «Raro» puede engañar a quien habla inglés: su "rare" es "poco común".'
  de: «Komisch» parece "cómico" o el inglés "comic", pero en el habla diaria suele significar "raro".
  fr: En Francia la comida "tiene un gusto", y "goûter" es lo que hace quien la prueba. «Bizarre» es "raro", no "valiente".
  it: «Latte» es solo leche, no el café "latte" del inglés. Si pides uno en Italia, llega sin café.
  pt: «Esquisito» parece "exquisito", o el inglés "exquisite", pero significa "raro". Para elogiar la comida, di "delicioso".
  ja: En japonés un sabor "hace", igual que los olores y los sonidos. Al hablar, una pausa reemplaza a "wa" tras la leche.
any-outlet:
  from: 78e215
  labels: haber | relleno | un | enchufe | aquí
  keywords: tomacorriente, contacto, toma, cargar, corriente, electricidad
  glosses: has = tiene | it:is = es | en/Is = hay | fr/Y = ahí | it/C' = ahí | fr/une = una | de/eine = una | pt/uma = una | it/una = una
  en: '«There» no señala ningún lugar: con «Is» forma "hay", así que puede ir junto a «here». En el Reino Unido, un «outlet» es un "socket".'
  tr: «Priz» parece el inglés "prize", premio, pero es un tomacorriente, del francés "prise". La clavija es un "fiş".
  es: «Hay» dice en una palabra lo que el francés dice en tres. «Enchufe» puede ser la toma o la clavija, que el inglés y el italiano separan.
  de: El alemán pregunta si "ello da" uno. El «-dose» de «Steckdose» es una caja o lata, no una dosis.
  fr: Es "il y a" (hay) vuelto pregunta, con una t que separa las vocales. «Prise» es literalmente una "toma".
  it: «Presa» viene de "prendere", tomar, como nuestra "toma". La clavija es una "spina", que también es una espina.
  pt: En Brasil se usa «tem», "tiene", sin sujeto, para decir "hay". En Portugal se prefiere "há".
  ja: «コンセント» suena como el inglés "consent", consentimiento, pero es un tomacorriente. El consentimiento es "dōi".
forgot-swimsuit:
  from: 5ec4de
  labels: yo | olvidar | mi | traje de baño
  keywords: bañador, malla, bikini, playa, piscina, alberca
  en: El inglés espera «my» aunque el dueño sea obvio. El «swimsuit» de hombre también se llama "trunks".
  tr: «Mayo-» parece nuestro mes, o el inglés "mayo", mayonesa, pero es un traje de baño, del francés "maillot". La salsa es "mayonez".
  es: «Traje de baño» usa tres palabras donde el inglés y el alemán forman un compuesto. Se entiende en todas partes, más que "malla" o "bañador".
  de: «Badeanzug» es el de una pieza. El de hombre es una "Badehose", donde "Hose" significa pantalón.
  fr: «Maillot» es también una camiseta deportiva. Lejos de la piscina, añade "de bain" para que quede claro.
  it: «Costume» parece el inglés "costume", disfraz, pero en la playa es un traje de baño. Basta el artículo, pues es obvio que es tuyo.
  pt: «Maiô» es el de una pieza, y es palabra aguda. Si acentúas la primera sílaba, dices "maio", mayo.
  ja: «水着» es "agua" más "ropa", para cualquiera. «忘れた» vale para no recordar y para dejar olvidado, como "olvidé".
no-change:
  from: ef78e6
  labels: yo | no | tener | cambio
  keywords: monedas, sencillo, suelto, feria, efectivo, vuelto
  glosses: any = algo-de | it/ho = tengo
  en: «Change», en el sentido de monedas, no tiene plural. Tras una negación, «any» suele reemplazar a "some".
  tr: Las monedas son "dinero roto". En vez de usar un verbo "tener", el turco dice que el tuyo no existe.
  es: «Cambio» son las monedas y también el vuelto, que el alemán, el italiano y el japonés llaman distinto. Aquí va sin artículo.
  de: «Kleingeld» son las monedas que llevas en el bolsillo. El vuelto que te da el cajero es "Wechselgeld".
  fr: «Monnaie» parece el inglés "money", dinero, pero aquí es el cambio. El dinero en general es "argent", plata.
  it: «Spiccioli» es plural, como "monedas". El vuelto que recibes al pagar es el "resto".
  pt: «Trocado», "cambiado", son monedas y billetes chicos. El vuelto que te deben es "troco".
  ja: Las monedas son el sujeto, y no existen. El vuelto de una compra tiene otro nombre, "otsuri".
folder-on-table:
  from: 57d60d
  labels: la (carpeta) | carpeta | estar | sobre | la (mesa) | mesa
  keywords: fólder, archivo, expediente, escritorio, documentos, encima
  glosses: 'is = está | ja:is = es | de/dem = el | fr/Le = el | it/sul = sobre-el : sobre + el'
  en: «Folder» viene de "fold", doblar. "Carpet" parece "carpeta", pero es una alfombra.
  tr: Aquí "sobre" es un sustantivo, así que la carpeta está "en lo alto de la mesa". «Dosya» viene del francés "dossier".
  es: Quien habla inglés puede confundir «Carpeta» con "carpet", alfombra. «En» cubre "dentro" y "encima", que el inglés y el alemán separan.
  de: «Mappe» parece "mapa" o el inglés "map", pero es una carpeta. Un mapa es una "Karte". Lo plano "yace" en la mesa; una botella "está de pie".
  fr: «Dossier» es cualquier expediente corriente. Una carpeta de papel vacía es una "chemise", una camisa.
  it: «Sul» funde "su" e "il". «Cartella» es también una mochila escolar, mientras que "cartello" es un cartel.
  pt: «Pasta» parece la "pasta" del español o del inglés, pero aquí es una carpeta o un maletín. Los fideos son "massa" o "macarrão".
  ja: «ファイル», del inglés "file", es la carpeta misma. "Sobre" es el sustantivo «上», parte de arriba, que sigue a la mesa.
cell-phone-ringing:
  from: 92463f
  labels: tu | celular | sonar
  keywords: móvil, teléfono, llamada, contestar, timbrar
  glosses: is = está
  en: «Cell» alude a las celdas de la red, como "celular". Los británicos dicen "mobile"; "handy" significa "práctico", y no es un teléfono.
  tr: «Çalıyor» también significa "está tocando" música y "está robando". El nombre completo es "cep telefonu", teléfono de bolsillo.
  es: El español empieza por «Está sonando» y deja el «celular» al final, como el italiano. En inglés o alemán el sujeto va primero.
  de: «Handy» se ve y suena como el inglés "handy", práctico, pero es un celular. "Práctico" se dice "praktisch".
  fr: «Portable» es aquí un sustantivo. También puede ser una computadora portátil, pero el timbre lo aclara.
  it: El teléfono "te" suena, así que «ti» reemplaza a "tu". Una llamada perdida a propósito es un "squillo".
  pt: «Tocando» es aquí "sonando", además de los sentidos que tiene en español. En Portugal, el celular es un "telemóvel".
  ja: «携帯», "portar", abrevia "keitai denwa". La parte que significa "teléfono" es justo la que se perdió.
grew-up-farm:
  from: 398081
  labels: yo | crecer | en | una | granja
  keywords: finca, campo, rancho, criarse, infancia, hacienda
  glosses: I-am = soy | de/einem = un
  en: '"Grow" es crecer; con «up», es criarse o hacerse adulto. Una granja se ve como terreno, así que se vive «on», sobre ella.'
  tr: «Çiftlik-» viene de "çift", par, como una yunta de bueyes. Tras k, la terminación "-de" se endurece en «-te».
  es: «Crecí» vale también por "me crié"; para ese sentido, el inglés y el alemán añaden una partícula al verbo. «Granja» es pariente de "grano".
  de: «Hof», forma corta de "Bauernhof", es también un patio o una corte real. Este verbo de cambio de estado forma el pasado con «bin», "soy".
  fr: «Grandi» viene de "grand", grande. «Ferme» es también el adjetivo "firme", pero no una firma comercial.
  it: «Fattoria» parece "factoría" o el inglés "factory", pero es una granja. Una fábrica es una "fabbrica". Una mujer dice "cresciuta".
  pt: En Brasil, «fazenda» es una finca grande y también el fisco, igual que "hacienda". En Portugal, una granja es una "quinta".
  ja: «で» marca dónde ocurre algo, como crecer. Para solo estar en un lugar se usa "ni".
intend-to-return:
  from: d7792d
  labels: yo | planear | volver
  keywords: regresar, intención, planear, pretender, otra vez
  glosses: back = de-vuelta | have = tener | I-have = tengo | fr/compte = cuento | pt/pretendo = planeo
  en: «Intend» es tener la intención, no "intentar". Y "pretend" no es "pretender", sino fingir.
  tr: Un plan es algo que estás pensando, como en español. El regreso se vuelve sustantivo con «-me-» y objeto con «-yi».
  es: Ante un infinitivo, «pienso» expresa una intención; el turco también usa "pensar". El francés dice aquí "cuento volver".
  de: Tienes el plan "por delante". El «-zu-» del infinitivo se cuela dentro del verbo "wiederkommen".
  fr: «Compte», "cuento", significa "pienso" ante un infinitivo. El francés "prétendre" es sobre todo afirmar.
  it: «Tornare» es el "volver" de todos los días. Evita aquí "pretendo", que en italiano significa "exijo".
  pt: «Pretendo» es un simple "pienso". Se confunde con el inglés "pretend", que en portugués es "fingir", como en español.
  ja: La intención es el sustantivo «つもり», puesto tras el plan. «-くる» añade que el regreso es hacia acá.
cheated-on-test:
  from: d0f3a9
  labels: él | hacer trampa | en | el | examen
  keywords: copiar, trampa, prueba, escuela, acordeón, machete
  glosses: 'en:cheated = hizo-trampa | pt:cheated = pegó | es:copy = copiar | pt/na = en-la : en + la'
  en: En Estados Unidos se hace trampa «on» un examen, y en el Reino Unido, a menudo "in". "Cheat on" una persona es serle infiel.
  tr: Hacer trampa en la escuela es "jalar copia", aunque sea con notas escondidas. El verbo valdría igual para "ella".
  es: En la escuela, «copió» ya significa que hizo trampa, como en italiano. El inglés, el alemán y el francés usan el mismo verbo que en los juegos.
  de: «Geschummelt» es suave, para exámenes y juegos de mesa. Un fraude o una infidelidad piden "betrogen".
  fr: «Triché» es para exámenes y juegos. Ojo con "passer un examen", que es presentarlo, no aprobarlo.
  it: «Copiato» abarca la hoja del vecino y las notas escondidas. Hacer trampa a las cartas es "barare".
  pt: En Brasil, el alumno que copia "pega", y la nota escondida es una "cola". En Portugal dicen "copiou".
  ja: «カンニング-» viene del inglés "cunning", astuto, pero significa copiar en un examen. Para "astuto", di "zurui".
building-old:
  from: 3fa7ad
  labels: nuestro | edificio | ser | viejo
  keywords: antiguo, departamento, apartamento, inmueble, casa
  en: «Building» es toda la construcción, y un "apartment", solo una vivienda en ella. «Old» vale para personas y cosas.
  tr: «Apartman-» parece "apartamento" o el inglés "apartment", pero es el edificio entero. Un apartamento es un "daire".
  es: «Viejo» sugiere desgaste, y "antiguo" puede ser un elogio; el inglés "old" y el alemán "alt" pueden valer por ambos.
  de: «Haus» no tiene que ser una casa. En la ciudad también llaman así a su edificio de departamentos.
  fr: «Immeuble» es nuestro "inmueble", pero como palabra cotidiana para un edificio. Su opuesto, "meuble", es un mueble.
  it: «Palazzo» puede ser un palacio, pero también es la palabra cotidiana para un edificio de departamentos.
  pt: «Prédio» es un edificio, no un terreno. «Antigo» antes del sustantivo suele significar "anterior", como "antiguo".
  ja: «うちの», "de la casa", es el "nuestro" cotidiano. «古い» es para cosas, y sería grosero para la edad de una persona.
waiting-for-bus:
  from: fac651
  labels: yo | esperar | el | autobús
  keywords: parada, camión, colectivo, bus, guagua, transporte
  glosses: am = estoy | for = por
  en: Aquí «waiting» necesita «for» ante lo que se espera. "Attend" es asistir, a diferencia del francés "attendre", esperar.
  tr: La «-ü» final de «otobüsü» lo vuelve un autobús concreto. Sin ella, esperas cualquier autobús.
  es: «Esperando» va directo a su objeto, sin la preposición del inglés y el alemán. El francés "attendre" significa esto, no "atender".
  de: No omitas «auf». Sin él, «warte» significa que le das mantenimiento al autobús.
  fr: «Attends» parece "atiendo" o el inglés "attend", asistir, pero significa "espero". Asistir es "assister à".
  it: «Aspettando» no necesita preposición, como "esperando". En forma reflexiva, "mi aspetto", es prever que algo pase.
  pt: «Ônibus» conserva casi toda la vieja palabra "ómnibus". En Portugal dicen "autocarro".
  ja: «待ってる» es "matte iru" sin la i, como es habitual entre amigos. «バス» vale también por el inglés "bath", baño.
clothes-dry:
  from: 2c25e1
  labels: la | ropa | estar | seca
  keywords: lavado, secadora, tendedero, prendas, secar
  glosses: are = están | is = está | en/The = las | en/clothes = prendas | en/dry = secas | fr/Les = los | fr/vêtements = prendas | fr/secs = secas | it/I = los | it/vestiti = prendas | it/asciutti = secas | pt/As = las | pt/roupas = ropas | pt/secas = secas | ja/乾いている = seca-está
  en: «Clothes» es siempre plural. "Cloth" no es su singular, sino la tela. Y "rope" no es ropa, sino cuerda.
  tr: El turco cuenta que la ropa lavada se secó. «Kuru-» es el adjetivo "seco" y también la raíz de ese verbo.
  es: Quien habla inglés puede confundir «Ropa» con "rope", cuerda. Va en singular, donde el inglés, el francés y el italiano usan un plural.
  de: La ropa tendida es «Wäsche», un sustantivo singular que viene de "waschen", lavar.
  fr: «Vêtements» es la ropa de todos los días, en plural. «Secs» lleva una s muda para concordar.
  it: Lo que ya no está mojado está "asciutto". "Secco", que se parece más a "seco", se usa, por ejemplo, para el vino o las hojas.
  pt: «Roupas» es ropa, aunque se confunde con el inglés "ropes", cuerdas, que son "cordas". El singular "roupa" también vale para toda la ropa.
  ja: 'Aquí "seca" es un verbo: la ropa se secó y sigue así. Una garganta con sed usa un verbo que suena igual.'
spring-soon:
  from: 1e97b2
  labels: la | primavera | llegar | pronto
  keywords: estación, clima, dentro de poco, ya viene, temporada
  glosses: is = está | it/arriverà = llegará | de/der = el | fr/Le = el
  en: Las estaciones pueden ir sin artículo. «Spring» es también un resorte, un salto y un manantial.
  tr: «Yakında» significa "pronto" y también "cerca". El otoño es "sonbahar", la última «bahar» del año.
  es: 'El verbo va antes que «la primavera», como aquí en alemán e italiano. Ojo con «Pronto»: en italiano y en portugués significa "listo".'
  de: «Bald» se escribe como el inglés "bald", calvo, pero significa "pronto". Un hombre sin pelo es "kahl".
  fr: «Bientôt» es una sola palabra. Separado, "bien tôt" significa "muy temprano".
  it: «Presto» es "rápido" para los músicos, pero en el habla diaria es "pronto" o "temprano". El italiano "pronto" es "listo".
  pt: «Logo» parece el "logo" del español o del inglés, pero aquí no es un emblema. En Brasil es "pronto", y en Portugal, a menudo "luego".
  ja: El japonés no tiene tiempo futuro. Es «もうすぐ» lo que sitúa el verbo «来る» un poco después de ahora.
butter-in-fridge:
  from: 4714a4
  labels: la (mantequilla) | mantequilla | estar | en | el (refri) | refri
  keywords: refrigerador, nevera, heladera, manteca, cocina, burro
  glosses: 'is = está | fr/Le = el | it/Il = el | pt/na = en-la : en + la'
  en: «Fridge» es un recorte de "refrigerator", como "refri", y gana una d que la palabra larga no tiene.
  tr: El refrigerador es un armario de hielo, de «buz-», hielo. La terminación «-nda» dice "en", y no hace falta verbo.
  es: «Refri» es un recorte, como los del inglés, el francés y el italiano. «En el» son dos palabras; el alemán, el italiano y el portugués las funden aquí en una.
  de: «Butter» se escribe igual que en inglés. «Im» reúne "in" y "dem" en dos letras.
  fr: «Frigo» es la palabra de todos los días. "Réfrigérateur" es más formal.
  it: «Burro» parece el "burro" del español, pero es mantequilla. El animal es un "asino".
  pt: «Manteiga» es mantequilla. «Geladeira» viene de "gelar", helar; en Portugal dicen "frigorífico", que en Brasil es una planta de carnes.
  ja: «ある» ubica cosas; las personas y los animales llevan "iru". Si doblas la t de «バター», tienes un bateador de béisbol.
brought-snack:
  from: ba0b2d
  labels: yo | traer | un | bocadillo
  keywords: botana, merienda, refrigerio, tentempié, picar, colación
  glosses: en:brought = traje | pt:brought = traje
  en: «Brought», de "bring", está a una letra de "bought", compré. Un «snack» se come entre comidas, a diferencia del "lunch".
  tr: «-lık» dice para qué es algo, así que «atıştırmalık» es algo para picar. El sustantivo a secas no precisa la cantidad.
  es: '«Traje» dice verbo, pasado y "yo", para lo que el francés usa tres palabras. Ojo: en España, un «bocadillo» es un sándwich de baguete.'
  de: «Mit-» añade "conmigo", y el «-ge-» del participio se cuela detrás.
  fr: Un «en-cas» es comida guardada "en caso" de hambre. En Francia, "un snack" suele ser un local de comida rápida.
  it: El artículo "un" pasa a «uno» ante s más consonante. Lo que comen los niños por la tarde es la "merenda".
  pt: «Lanche» viene del inglés "lunch", almuerzo, pero es un refrigerio. La comida del mediodía es el "almoço".
  ja: Traer es "llevar y venir". Quédate con «おやつ», porque un "sunakku" puede ser un pequeño bar atendido por anfitrionas.
want-autograph:
  from: 3e7bcf
  labels: yo | querer | su | autógrafo
  keywords: firma, firmar, famoso, celebridad, fan, ídolo
  en: «His» aclara que es de él, cosa que "su" no hace. Una estrella da un «autograph», y un contrato lleva una "signature".
  tr: «İmza-» es cualquier firma, famosa o no. «Onun» puede ser de él o de ella, como "su".
  es: «Su» puede ser de él, de ella, de ellos o de usted. El inglés, el alemán, el portugués y el japonés precisan aquí que es de él.
  de: «Will» parece el "will" del futuro inglés, pero significa "quiero". Un autógrafo suele ser «von», de, alguien.
  fr: «Son» concuerda con el autógrafo y no con su dueño, así que también podría ser de ella, como "su".
  it: «Autografo» es para los admiradores. Una firma corriente es "firma", como en español, pero una empresa no suele llamarse así.
  pt: En Brasil, "seu" suele entenderse como "tu", así que aquí "su" es «dele», "de él", tras el sustantivo.
  ja: «サイン» viene del inglés "sign", letrero, pero aquí es un autógrafo. El letrero de una tienda es un "kanban".
friend-likable:
  from: 6bd3cb
  labels: tu | amiga | ser | muy | simpática
  keywords: agradable, amable, buena onda, caer bien, amigable
  glosses: the = la | feeling = impresión | friend-your = amiga-tu | good = buena
  en: Una persona «likable» cae bien. "Sympathetic" parece "simpática", pero es quien se compadece de ti.
  tr: «Sempatik» es "simpático", como en español. Se confunde con el inglés "sympathetic", comprensivo, que es "anlayışlı".
  es: Quien habla inglés puede confundir «Simpática» con "sympathetic", que significa "comprensiva". Las palabras parecidas de las otras frases significan lo mismo que en español.
  de: «Sympathisch» es que cae bien, no el inglés "sympathetic", compasivo. «Deine Freundin» también puede ser "tu novia".
  fr: «Sympa» abrevia "sympathique". La amiga es mujer, pero "ta" pasa a «ton» ante vocal.
  it: «Simpatica» es lo mismo que en español, no el inglés "sympathetic", comprensiva. Su opuesto es "antipatica".
  pt: «Simpática» es lo mismo que en español, no el inglés "sympathetic", comprensiva. Cambia de género, pero «muito» no.
  ja: Una persona simpática es aquella cuya «感じ», impresión, es buena. «ね» te invita a estar de acuerdo.
long-day:
  from: 371b11
  labels: qué | un | largo | día
  keywords: cansado, agotador, pesado, jornada, interminable
  en: «What» con «a» exclama en vez de preguntar. Largo es «long»; el inglés "large" significa "grande".
  tr: «Bir» va entre el adjetivo y el sustantivo, así que el orden es "largo un día".
  es: Quien habla inglés puede confundir «Largo» con "large", grande. De las ocho frases, solo esta pone un «tan» entre el sustantivo y el adjetivo.
  de: «Was für ein» es la fórmula fija para el "qué" exclamativo. Su «für» ya no significa "para".
  fr: «Journée» parece el inglés "journey", viaje, pero es un día de principio a fin, como "jornada". Un viaje es un "voyage".
  it: «Giornata» es el día tal como lo viviste, como "jornada", mientras que "giorno" es el del calendario.
  pt: «Dia» es masculino, como en español, de ahí «longo». El portugués "largo" significa "ancho".
  ja: «一日» se lee "ichinichi" si es un día entero, pero "tsuitachi" si es el primero del mes.
glass-empty:
  from: c746ed
  labels: mi | vaso | estar | vacío
  keywords: bebida, copa, servir, llenar, trago
  glosses: is = está
  en: «Glass» es el vidrio y también el vaso. "Vase" parece "vaso", pero es un florero.
  tr: La k de "bardak" se suaviza en ğ ante «-ım». El vidrio como material es "cam".
  es: Quien habla inglés puede confundir «Vaso» con "vase", un florero. El inglés, el alemán y el francés usan una misma palabra para el vaso y el vidrio.
  de: «Glas» es también un frasco. «Leer» se escribe como el verbo español "leer", pero significa "vacío".
  fr: «Verre» suena igual que "vert", verde. "Glace" no es un vaso, sino un helado o un espejo.
  it: Un vaso es un «Bicchiere». En italiano, "vaso" es un florero o una maceta.
  pt: Un «copo» es un vaso. En Brasil, un "vaso" es una maceta, o incluso el inodoro.
  ja: El japonés tomó la palabra dos veces. «グラス», del inglés, es para beber, y el vidrio es "garasu", del neerlandés.
skirt-short:
  from: f17940
  labels: esta | falda | ser | demasiado | corta
  keywords: pollera, ropa, talla, largo, quedar, minifalda
  en: Ante un adjetivo, «too» significa "demasiado". Al final de la frase significa "también".
  tr: «Çok» sirve para "muy" y para "demasiado". «Etek» es también el pie de una montaña, igual que "falda".
  es: «Corta» concuerda con la falda, pero «demasiado» no cambia. Aquí el turco usa su palabra para "muy", y el portugués pone "demasiado" al final.
  de: «Rock» parece el inglés "rock", roca, pero aquí es una falda. Una roca es un "Fels" o un "Stein".
  fr: «Courte» es el femenino de "court", corto. Un vestido es una "robe", que no es "ropa" en general.
  it: «Gonna» es una falda, y se pronuncia con la doble n bien larga. El italiano "falda" es un ala de sombrero o una ladera.
  pt: «Demais» sigue al adjetivo. «Saia», pariente de "saya", es también la orden "salga".
  ja: '"Demasiado" es el verbo «-すぎる», pasarse, unido a la raíz de "corto".'
attended-class:
  from: 5ee631
  labels: yo | asistir | a | la | clase
  keywords: curso, lección, escuela, ir, asistencia, atender
  glosses: 'en:attended = asistí | pt:attended = asistí | de/am = en-el : en + el | fr/au = al : a + el'
  en: «Attended» es "asistí", sin preposición. "Attend to" sí es atender, y "assist" es ayudar.
  tr: Te unes "a" una clase, con la terminación «-e». El mismo verbo también significa estar de acuerdo con alguien.
  es: Quien habla inglés puede confundir «Asistí» con "assist", ayudar. El francés, el italiano y el portugués usan aquí su "asistir" como nosotros.
  de: «Teilgenommen» es "tomado parte", en orden inverso. Una "Klasse" es el grupo de alumnos, no la lección.
  fr: «Assisté» se confunde con el inglés "assisted", ayudado, pero con "à", aquí dentro de «au», es estar presente. Sin "à" sí es ayudar.
  it: «Assistito» se confunde con el inglés "assisted", ayudado, pero con "a" es estar presente. "Attendere" no es atender, sino esperar.
  pt: «Assisti» se confunde con el inglés "assist", ayudar, pero es "asistí" y, con la tele, "vi". «À» es "a" y "la" en una letra.
  ja: «出席» se escribe "salir" más "asiento". El préstamo "kurasu" es sobre todo el grupo de alumnos.
cries-because-sensitive:
  from: cfa080
  labels: ella (llorar) | llorar | porque | ella (ser) | ser | sensible
  keywords: emotiva, sentimental, lágrimas, llorona, sentimientos, sensata
  glosses: her = su | being-her = ser-su | being = ser | for = por | it:she-is = es
  en: Tras «because» hay que repetir el sujeto. "Sensible" se dice «sensitive»; el inglés "sensible" significa "sensato".
  tr: 'La causa va primero y termina en «için», "por". «Olduğu» la vuelve sustantivo: llora "por su ser sensible".'
  es: Quien habla inglés puede confundir «sensible» con su "sensible", que es "sensato". Tras «porque» no se nombra el sujeto; el inglés y el francés lo repiten.
  de: «Sensibel» es "sensible", no el inglés "sensible", sensato. «Weil» manda el verbo «ist» al final de su oración.
  fr: «Sensible» es lo mismo que en español, no el inglés "sensible", sensato. "Parce que", porque, pierde su e ante «elle».
  it: «Sensibile» es "sensible", no el inglés "sensible", sensato. «Perché» es tanto "porque" como "por qué".
  pt: «Sensível» es "sensible", no el inglés "sensible", sensato. Tras «porque» no hace falta repetir «ela».
  ja: La causa va antes del resultado, y «から», "porque", la cierra. «彼女は» es el tema de las dos oraciones.
if-boss-comes:
  from: 2b7111
  labels: decir | me | si | el | jefe | venir
  keywords: patrón, gerente, avisar, dime, llegar, supervisor
  glosses: en/Tell = di | tr/söyle = di | de/Sag = di | fr/Préviens = avisa | pt/avisa = avisa | ja/教えて = di
  en: Tras «if», el presente «comes» vale por el futuro. Un "chef" inglés manda en la cocina; uno alemán o francés es cualquier «boss», jefe.
  tr: «Patron» es el jefe, como "patrón", y no el inglés "patron", cliente. La terminación «-se» es "si", y su oración va primero.
  es: Tras «Si» va el presente, donde el portugués usa un futuro de subjuntivo. «El jefe» puede seguir al verbo, como en italiano.
  de: «Chef» parece el "chef" del español o del inglés, pero es el jefe. Un cocinero es un "Koch". «Wenn» es "si" y "cuando".
  fr: «Chef» parece el "chef" del español o del inglés, pero es cualquier jefe, no solo de cocina. Tras «si», el verbo va aquí en presente.
  it: '«Se» es "si", y el italiano "si" es "se": justo al revés. Con un verbo de llegada, el sujeto «il capo» suele ir al final.'
  pt: Tras «se», "si", un hecho futuro lleva futuro de subjuntivo. «Chegar» es esa forma, aunque parezca infinitivo.
  ja: La condición va primero y termina en «-たら», que es "si" y "cuando". «教えて» es "dime" y también "enséñame".
think-he-is-injured:
  from: ac8d85
  labels: yo | creer | que | él | estar | herido
  keywords: lastimado, lesionado, accidente, herida, golpeado
  glosses: he-is = él-está | is = está | it:is = esté
  en: «That» une las dos oraciones, y al hablar suele omitirse. «Injured» es "herido", no "injuriado".
  tr: 'Lo pensado va primero, y «-duğ-» lo vuelve sustantivo: "su estar herido". Con prisa se dice "sanırım yaralı".'
  es: Aquí «que» no se omite, mientras que el inglés y el alemán pueden callarlo. «Creo que» lleva el indicativo «está», donde el italiano pide subjuntivo.
  de: '«Dass» manda «ist» al final. Si lo omites, vuelve el orden normal: "ich glaube, er ist verletzt".'
  fr: «Blessé» parece el inglés "blessed", bendito, pero significa "herido". El nexo "que" no se omite, y se reduce a «qu'» ante «il».
  it: A diferencia de "creo que", «credo che» pide subjuntivo, así que "è" pasa a «sia».
  pt: «Acho que» es el "creo que" cotidiano. «Machucado» es lastimado; para una herida grave, di "ferido".
  ja: Lo pensado va primero, y «と» lo cierra como unas comillas habladas. «思います», "creo", termina la frase.
