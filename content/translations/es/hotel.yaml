have-reservation:
  from: 8c8c0b
  labels: yo | tener | una | reservación
  keywords: reserva, reservar, registro, recepción, llegada
  glosses: it/Ho = tengo
  en: «Reservation» sirve para un cuarto, una mesa o un vuelo. En el Reino Unido también oirás "a booking".
  tr: Tener se dice "mi reserva existe". El dueño solo aparece en la terminación «-um».
  es: La «Reservación» se tiene, mientras que en turco "existe" y en japonés "se hace". En España y gran parte de Sudamérica es "reserva".
  de: Los sustantivos en «-ung» son femeninos, de ahí «eine». Igual de común es "ich habe reserviert", he reservado.
  fr: «-tion» suena casi "sión", con vocal nasal. Añade "au nom de" para decir a nombre de quién.
  it: «Prenotazione» es anotar por adelantado. El verbo para reservar es "prenotare".
  pt: Se dice «reserva», sin "-ción". En casi todo Brasil, su primera r suena como una j suave.
  ja: Aquí no se dice "tener" una reserva, sino "hacerla". «しています» dice que se hizo y sigue en pie.
room-available:
  from: 3b223c
  labels: usted | tener | una | habitación | disponible
  keywords: cuarto, disponible, vacante, pieza, alojamiento, hospedaje
  glosses: your = su | you-have = tiene | de/ein = un | pt/um = un
  en: «Available» sigue aquí al sustantivo. Si pides "a free room", puede parecer que la quieres gratis.
  tr: Preguntas si "su cuarto vacío" existe. La respuesta es «var», hay, o "yok", no hay.
  es: El español separa «libre» de "gratis"; el inglés "free" puede ser ambos. Con «Tiene», el "usted" se sobrentiende.
  de: «Frei» va tras el sustantivo, y por eso no lleva terminación. Las pensiones ponen «Zimmer frei» en un letrero.
  fr: Una «chambre» es un cuarto para dormir. El hotel que ya no tiene pone el letrero "complet".
  it: «Camera» es una habitación, no una cámara de fotos. Para preguntarle al hotel en general, usa el plural "avete".
  pt: «Vago» significa aquí "desocupado", aunque también puede ser "impreciso". «Quarto» es además el ordinal, como "cuarto".
  ja: «空いている», "está libre", es un verbo puesto ante el sustantivo que describe. Preguntas si existe un cuarto así.
cannot-find-key:
  from: b7be36
  labels: yo | poder | no | encontrar | mi | llave
  keywords: perdida, perder, tarjeta, extraviar, encontrar
  glosses: the = la
  en: El inglés suele usar «can't», "no puedo", para una búsqueda que falla. "I don't find my key" suena a extranjero.
  tr: Dos palabras lo dicen todo. Tras «bul-», encontrar, vienen «-amı-» para "no poder", «-yor-» para "ahora" y «-um» para "yo".
  es: Al español le basta "no encuentro", sin el "poder" del inglés y el turco. El «-ue-» de este verbo aparece cuando esa sílaba es tónica.
  de: «Nicht» espera hasta después del objeto, así que la frase parece una buena noticia hasta su última palabra.
  fr: No hace falta "poder", como en español. «Ma» es femenino por «clé», hable un hombre o una mujer.
  it: Basta «Non trovo», no encuentro. Para recalcar que lo intentaste, di "non riesco a trovare".
  pt: «Não consigo» es intentarlo sin éxito. «Achar», como "hallar", es cotidiano en Brasil, junto con "encontrar".
  ja: La llave es el sujeto, y no aparece. A quien la busca ni se lo menciona.
breakfast-included:
  from: 8a3c8e
  labels: estar | el | desayuno | incluido
  keywords: incluir, mañana, comida, tarifa, precio, desayunar
  glosses: is = está | of-the = de-la | it/La = la
  en: En inglés, los nombres de las comidas suelen ir sin artículo. Poner «is» al principio crea la pregunta.
  tr: '«Kahvaltı» viene de "kahve altı", "bajo el café": lo que se come antes de tomarlo. «Mi» hace la pregunta.'
  es: De las ocho frases, solo esta deja el sujeto para el final. «Desayuno» alude a romper el ayuno, igual que el inglés "breakfast".
  de: «Frühstück» es literalmente un "trozo temprano". Las listas de precios suelen decir "inklusive" en vez de «inbegriffen».
  fr: «Compris» es "incluido" y "entendido", como "comprendido". El desayuno es un "pequeño almuerzo", aunque en Quebec se llama «déjeuner».
  it: Las palabras son las de una afirmación, y la pregunta se marca con la entonación. «Inclusa» es femenino por «colazione», el desayuno.
  pt: En Brasil, el desayuno es el "café de la mañana", tomes lo que tomes. En Portugal dicen "pequeno-almoço".
  ja: El desayuno viene "adjunto" al cuarto. «朝食» es la palabra de los hoteles; en casa es "asagohan".
wifi-password:
  from: bc9039
  labels: cuál | ser | la | wifi | clave
  keywords: contraseña, internet, red, conexión, conectarse, código
  glosses: fr/le = el | ja/何 = qué | de/das = el
  en: Dos sustantivos van juntos sin nada que los una. El último, «password», es lo que quieres.
  tr: 'La terminación «-si» une los dos sustantivos: "wifi su-clave". «-dir» es un "es" algo formal.'
  es: Un dato se pide con «cuál», y "qué es" pediría una definición. El inglés y el turco preguntan "qué", y el alemán, "cómo".
  de: El alemán pregunta "cómo" es una clave, un nombre o un número. El wifi se llama «WLAN», que se dice "ve-lan".
  fr: «Code» es un sustituto corto y común de "mot de passe". «Wifi» se dice "uifí".
  it: «Qual è» se escribe sin apóstrofo. Los dos sustantivos vienen del inglés, pero siguen el orden italiano.
  pt: Primero va la clave, «senha», y «do» equivale a "del". Al hablar suele omitirse «é».
  ja: «の» une los sustantivos como un "de", pero en orden inverso. «Wi-Fi» suele quedar en letras latinas.
price-per-night:
  from: 13588a
  labels: cuán | mucho | ser | eso | por | noche
  keywords: precio, tarifa, costo, vale, habitación, costar
  glosses: for = por | at = a | fr/combien = cuánto | it/Quanto = cuánto | pt/Quanto = cuánto | ja/いくら = cuánto
  en: «How much» con «is» pregunta un precio, como "cuánto es". Al hablar, «per night» suele ser "a night".
  tr: «Geceliği» es "su tarifa nocturna", formada con «gece-», noche. La misma palabra también puede ser un camisón.
  es: «Cuánto» es una sola palabra, donde el inglés, el turco y el alemán usan dos. La tarifa lleva «por»; aquí el italiano dice "a".
  de: «Pro» significa "por" y no lleva artículo. Al hablar, "was kostet", qué cuesta, es igual de común.
  fr: Al hablar, «combien» se queda donde irá el precio en la respuesta. «Par nuit» no lleva artículo.
  it: El italiano tiene "per", pero una tarifa suele llevar «a», como en «a notte».
  pt: Coincide palabra por palabra con el español. La respuesta puede nombrar la "diária", la tarifa por día de los hoteles de Brasil.
  ja: «泊» cuenta las noches de alojamiento. Basta poner "una noche" junto a «いくら» para decir "por".
leave-luggage:
  from: 92bf21
  labels: poder | yo | dejar | mis | maletas | aquí
  keywords: equipaje, valijas, guardar, encargar, consigna, mochila
  glosses: my = mis | de:my = mi | the = los | de/Gepäck = equipaje | it/bagagli = equipajes | fr/bagages = equipajes
  en: «Bags» abarca también las maletas. "Luggage", equipaje, significa lo mismo, pero nunca va en plural.
  tr: 'El sustantivo apila tres terminaciones: «-lar-» de plural, «-ım-» para "mi" y «-ı» de objeto. "Yo" llega al final, en «miyim».'
  es: «Mis» concuerda en plural con «maletas», cosa que el posesivo inglés no hace. Aquí el italiano usa el artículo, sin posesivo.
  de: «Gepäck» es singular, como "equipaje". «Lassen», que es dejar en sus dos sentidos, va al final.
  fr: A diferencia de "equipaje", «bagages» suele ir en plural.
  it: Es obvio que el equipaje es tuyo, así que basta «i», "los". El breve «qui» se cuela justo tras el verbo.
  pt: «Malas» son maletas, no el femenino de "malos". «Minhas» concuerda en femenino y plural.
  ja: «預け-» es dejar algo al cuidado de alguien, y también depositar dinero en un banco. «-られます» añade "poder".
no-hot-water:
  from: 40849e
  labels: relleno | haber | no | caliente | agua
  keywords: ducha, regadera, fría, calentador, baño, queja
  glosses: has = tiene | no = ninguna | fr/y = ahí | it/c' = ahí
  en: '«There» no señala ningún lugar: solo ocupa el puesto del sujeto. «No» niega el sustantivo, así que el verbo no lleva "not".'
  tr: «Yok» es "no hay" en una sola palabra. Su opuesto es "var".
  es: «Hay» no necesita sujeto, a diferencia del inglés, el alemán y el francés. «Caliente» va tras el sustantivo; el inglés y el turco lo anteponen.
  de: «Es gibt», "ello da", significa "hay". Al agua caliente de la llave suelen llamarla "warm", que también es "templada".
  fr: La negación rodea a «y a» en la fórmula "il y a". Al hablar rápido, el comienzo se queda en «y a pas».
  it: «C'è», "ahí es", significa "hay". «Calda» es caliente, como "cálida".
  pt: En Brasil usan «tem», "tiene", sin sujeto, por "hay". Portugal y la escritura formal usan "há".
  ja: El agua caliente tiene su propia palabra, «お湯», distinta de "mizu", agua fría. Dices que no sale.
another-towel:
  from: 93f8b6
  labels: yo | necesitar | una | otra | toalla
  keywords: extra, más, adicional, limpieza, baño, ducha
  glosses: a = una | one = una | de/ein = un | it/un = un
  en: «Another» es "an" y "other" juntos, "una otra". Puede ser una más o una distinta.
  tr: '«Bir» y «daha» rodean al sustantivo para decir "una más". «Lazım» no es un verbo: la toalla "me es necesaria".'
  es: «Otra» va sin el artículo "una", que el inglés, el francés y el italiano sí ponen. Por eso muchos extranjeros dicen "una otra".
  de: «Noch ein» pide una más, y "ein anderes", una distinta. «Handtuch», "paño de mano", es una toalla de cualquier tamaño.
  fr: «Il me faut» equivale a "me hace falta", con un «il» vacío. «Serviette» es toalla y también servilleta.
  it: La toalla es el sujeto de «serve», "hace falta". «Asciugamano» es literalmente un "secamano".
  pt: El portugués dice «mais uma», "más una", para pedir una extra. "Outra" también podría ser un reemplazo.
  ja: Las cosas planas, como toallas y boletos, se cuentan con «枚». «もう» ante un número significa "más".
wake-at-seven:
  from: c8c239
  labels: despertar | me | a | siete | horas | por favor
  keywords: despertador, alarma, llamada, temprano, recepción, levantarse
  glosses: you = usted | at-the = a-las | en/Wake = despierte | de/Wecken = despierte | it/svegli = despierte | pt/acorde = despierte | ja/起こして = despierte
  en: Tras «at», basta el número para dar la hora, sin artículo. En un hotel, este servicio es una "wake-up call".
  tr: «Uyan-» es despertarse, y «-dır-» lo convierte en despertar a otro. "A las" es la terminación «-de».
  es: «Las» basta para aludir a las horas, que aquí el francés, el alemán y el japonés sí nombran. El inglés no pone ni artículo.
  de: Las horas llevan «um», que en otros casos es "alrededor", pero aquí es exacto. Un despertador es un "Wecker".
  fr: «Merci de» pide algo agradeciéndolo por adelantado. El francés dice «heures», mientras que nosotros omitimos "horas".
  it: '«Mi» va antes de la orden cortés. Con un amigo se pegaría al final: "svegliami".'
  pt: El acento de «às» muestra que se fundieron "a" y "las". «Acorde» es "despierte", no "acuerde" ni "recuerde".
  ja: Siete suele ser "nana", pero ante «時» normalmente es "shichi". La llamada para despertar es un "mōningu kōru".
room-noisy:
  from: 6cb860
  labels: la | habitación | ser | demasiado | ruidosa
  keywords: ruido, cuarto, bulla, escándalo, queja, dormir
  glosses: de/Das = el | pt/O = el
  en: «Too» es más de lo que puedes aceptar, como "demasiado". "Very" sería simplemente "muy".
  tr: «Gürültü-» es ruido y «-lü» significa "con". A menudo se usa también "çok", muy, por "demasiado".
  es: «Ruidosa» concuerda con el sustantivo, pero «demasiado» no. El portugués lo pone tras el adjetivo, y el japonés lo vuelve terminación.
  de: «Laut» es ruidoso y también fuerte de volumen. Ante un adjetivo, «zu» no es "a", sino "demasiado".
  fr: «Bruyante» viene de "bruit", ruido. La «-e» del femenino hace que suene la t anterior.
  it: «Rumorosa» viene de "rumore", que es ruido, no un rumor que corre.
  pt: '«Demais» sigue al adjetivo que refuerza. Tras una palabra agradable puede ser un elogio: "bom demais", buenísimo.'
  ja: '"Demasiado" es un verbo, «-すぎます», "se pasa". Se une a la raíz de "urusai", ruidoso.'
leaving-tomorrow:
  from: 5573a4
  labels: nosotros | partir | mañana
  keywords: salida, irse, salir, dejar el hotel, última noche
  glosses: are = estamos | travel = viajamos | pt:go = vamos
  en: La forma en «-ing» del presente sirve también para un plan ya fijado. No hace falta "will".
  tr: «Ayrıl-» es separarse de un lugar o de una persona. Dicho por una pareja, también podría anunciar una ruptura.
  es: Basta «nos» para que «Vamos» signifique marcharse. El francés y el italiano cambian de verbo, y el portugués añade un adverbio.
  de: El verbo "abreisen" se parte, y «ab» cierra la frase. Con "an" en su lugar, estarían llegando.
  fr: «Partons» no necesita complemento, mientras que con "quitter" se nombra lo que dejas. El presente sirve para un plan firme.
  it: «Partiamo» es emprender un viaje. Para salir un rato del hotel se diría "usciamo".
  pt: «Embora» convierte "ir" en "irse". Nació de "em boa hora", en buena hora.
  ja: El japonés no tiene tiempo futuro, así que «明日» fija el momento. «出発» es también la palabra de los letreros de salidas.
one-more-night:
  from: 0a4bc9
  labels: poder | yo | quedarse | una | más | noche
  keywords: extender, prolongar, extra, otra, estadía, reserva
  en: «More» va entre el número y el sustantivo. «Stay» no es reflexivo ni necesita "for" ante una duración.
  tr: «Daha» sigue a aquello de lo que quieres más, igual que en español. «-abil-» pregunta por el permiso y por la capacidad.
  es: De las ocho frases, solo esta usa un reflexivo, «-me», para quedarse. «Más» va al final; el alemán y el portugués lo ponen antes del número.
  de: «Noch», "todavía", significa aquí "más", ante el número. «Bleiben» espera al final.
  fr: «Rester» es "quedarse", no "restar". Algo adicional es «de plus», tras el sustantivo, sin el matiz de nuestro "de más".
  it: «In più» significa "adicional" y sigue al sustantivo. «Restare» es quedarse, no restar.
  pt: '«Mais» va antes del número: "más una noche". «Ficar» tiene casi todos los sentidos de "quedar" y "quedarse".'
  ja: «一泊» ya significa una noche de alojamiento, así que solo preguntas si puedes "hacer" una más.
which-floor:
  from: c23202
  labels: qué | piso | estar | la | piscina | en
  keywords: alberca, pileta, planta, nivel, nadar, dónde
  glosses: is = está | fr:at = a | it:at = a | de/der = el
  en: «On» se queda al final, lejos de «floor». En Estados Unidos, el primer piso es el que está a nivel de la calle.
  tr: La terminación «-ta» significa "en". Es la forma que toma "-da" tras una consonante sorda como la t.
  es: «En» va al principio, junto a «qué piso», mientras que el inglés lo deja al final y el turco lo vuelve terminación.
  de: Se está "en" un piso, como en español. Los pisos se cuentan por encima de la planta baja, el "Erdgeschoss".
  fr: 'Un «étage» es un piso por encima de la planta baja, que tiene nombre propio: "rez-de-chaussée".'
  it: «Piano» es un piso de un edificio. También significa "plan", "despacio" y "en voz baja".
  pt: «Andar» es un piso y también el verbo "caminar". Una ubicación fija lleva «fica», como "queda".
  ja: «何» ocupa el lugar del número ante el contador de pisos, «階». El nivel de la calle cuenta como piso uno.
separate-beds:
  from: 161f9e
  labels: nosotros | preferir | separadas | camas
  keywords: individuales, sencillas, gemelas, dos, habitación doble
  glosses: do = hacer | would-have = tendríamos | fr/des = unos
  en: «Separate» va antes del sustantivo y no concuerda. Como adjetivo termina en un débil "rit"; como verbo, en "reit".
  tr: Preferir es "hacer preferencia". «Yatak» queda en singular porque nombra un tipo de cosa, no unas camas concretas.
  es: «Separadas» sigue a «camas» y copia su femenino plural. El inglés y el turco ponen el adjetivo delante y sin cambios.
  de: La preferencia está en el adverbio «lieber», "más bien". El verbo "bevorzugen" existe, pero es más formal.
  fr: El plural necesita «des» delante, donde el español no pone nada. Los sitios de reservas las llaman "lits jumeaux", camas gemelas.
  it: «Letti» y «separati» marcan el plural con «-i». Un cuarto con una cama para dos es una "matrimoniale".
  pt: «Preferimos» es igual en presente y en pasado, como en español. Las camas individuales son "camas de solteiro", de soltero.
  ja: Eliges algo diciendo que es bueno, «がいい». El signo «々» repite el carácter anterior.
sheets-dirty:
  from: 1a7dad
  labels: las | sábanas | estar | sucias
  keywords: ropa de cama, manchadas, limpiar, limpieza, queja, cambiar
  glosses: are = están | is = está | de/Die = la | de/schmutzig = sucia | fr/Les = los | pt/Os = los
  en: El plural se nota en «sheets» y en «are», pero no en «the» ni en el adjetivo.
  tr: Un sustantivo y luego un adjetivo forman una frase completa. Si los inviertes, solo tienes "sábanas sucias".
  es: El español marca el plural en las cuatro palabras, y el turco, en una sola. «Están» describe el estado de las «sábanas», no una cualidad suya.
  de: «Bettwäsche» es toda la ropa de cama, en singular, así que el verbo es «ist». Una sábana es un "Laken".
  fr: «Sales» significa "sucias" y no tiene que ver con la sal. La p y la s de «draps» son mudas.
  it: Una sábana es el masculino "lenzuolo", pero el juego de cama es «le lenzuola», un femenino plural en a.
  pt: El singular es "lençol". Como casi todos los sustantivos en l, cambia esa letra por «-is» en el plural.
  ja: «汚れています» dice que se ensuciaron y siguen así. «シーツ» viene del plural inglés, pero vale también para una sola sábana.
change-rooms:
  from: c2f90c
  labels: yo | querer | cambiar | habitación
  keywords: cuarto, otra, pieza, mudarse, diferente, cambio
  glosses: de/das = el
  en: «Rooms» va en plural porque en el cambio intervienen dos. "Change the room" podría ser redecorarla.
  tr: El orden es cuarto, cambiar, querer, yo. «Değiş-» es volverse distinto, y «-tir-» significa que tú lo provocas.
  es: «Cambiar de» y un sustantivo sin artículo es dejar una por otra, como en francés y portugués. El inglés lo dice con un plural.
  de: «Wechseln» es cambiar una cosa por otra, como el dinero. Cambiar modificando es "ändern".
  fr: «Changer de» lleva un singular sin artículo, igual que "cambiar de". Sirve también para trenes y opiniones.
  it: No va nada entre «cambiare» y «camera», ni siquiera "de". El sustantivo a secas indica que quieres otra.
  pt: «Queria» tiene forma de pasado, pero es un deseo cortés de ahora. «Trocar de» también sirve para cambiarse de ropa.
  ja: La terminación «-たい» significa "querer". Dejar la frase en «が», "pero", le cede con cortesía el siguiente paso al empleado.
window-stuck:
  from: e7a9ca
  labels: la | ventana | no | abrirse
  keywords: atascada, trabada, atorada, aire, reparar, abrir
  glosses: open = abierto | de/Das = el
  en: «Won't» no habla aquí del futuro. Trata a la ventana como si se negara, igual que "no quiere abrir".
  tr: «Aç-» es abrir algo. La pasiva «-ıl-» hace el papel de nuestro "se".
  es: Con «se» no se nombra a quien intenta abrirla, como en francés e italiano. El inglés y el portugués no necesitan pronombre.
  de: La ventana "no va abierta". "Aufgehen" es lo que hace la ventana, y "aufmachen", lo que tú le haces.
  fr: Una cosa "se abre", como en español. El reflexivo «s'» se queda con su verbo, entre «ne» y «pas».
  it: «Si» equivale a "se" y deja a la ventana como sujeto de «apre». La de un auto o un tren es un "finestrino".
  pt: No hace falta el reflexivo. En Brasil también dicen "não quer abrir", como si la ventana no quisiera.
  ja: Muchos verbos japoneses van en pareja. «開きません» es "no se abre", y "akemasen", "no la abro".
paid-online:
  from: b09959
  labels: yo | ya | pagar | en línea
  keywords: prepago, pago, internet, reserva, pagado, tarjeta
  glosses: en:paid = pagué | pt:paid = pagué | ja:paid = pagué | es:paid = pagar
  en: El inglés de Estados Unidos suele usar el pasado simple con «already», como nosotros. El británico prefiere "I've already paid".
  tr: Se paga "desde internet", con la terminación «-ten». «Zaten» insinúa que no hace falta volver a preguntar.
  es: «Pagué» va sin el auxiliar del alemán, el francés y el italiano. «En línea» traduce el término inglés, que el alemán y el italiano toman tal cual.
  de: Los dos adverbios van entre «habe» y «bezahlt». No confundas «schon», ya, con "schön", bonito.
  fr: «Déjà», como en "déjà vu", se cuela entre el auxiliar y el participio. «En ligne» es nuestro "en línea".
  it: «Già» separa las dos partes del pasado. El italiano toma «online» del inglés sin cambios.
  pt: «Pela» funde "por" y "a", así que pagaste "por la internet". «Já» con el pretérito funciona como nuestro "ya".
  ja: «ネット» es un recorte de "intānetto", y «で» lo marca como el medio. Con un verbo en pasado, «もう» es "ya".
dogs-allowed:
  from: 6fc523
  labels: estar | perros | permitidos
  keywords: mascotas, animales, aceptan, admiten, cachorro, permitido
  glosses: are = están | the = los
  en: La pasiva omite quién pone la regla, como nuestro "se". Sin artículo, «dogs» son los perros en general.
  tr: El singular «köpek» representa a los perros en general. «Kabul ediliyor» es la pasiva de "kabul etmek", aceptar.
  es: «Se» forma una pasiva sin "ser" ni "estar", mientras que el inglés, el francés y el italiano sí usan aquí ese verbo. El verbo concuerda con «perros».
  de: Es literalmente "¿están perros permitidos?". «Hunde» es el plural de "Hund", y va sin artículo.
  fr: El sustantivo se queda delante, e «ils» lo repite tras el verbo para formar la pregunta. Los perros en general llevan «les».
  it: El sujeto va al final, y «ammessi» ya concuerda en plural. Los perros como especie llevan el artículo «i».
  pt: Le preguntas al personal, «vocês», si acepta perros. En Brasil, «cachorros» son perros de toda edad; en Portugal, solo las crías.
  ja: Preguntas si un perro también puede pasar la noche. La forma de "poder" del verbo hace el papel de "permitido".
here-is-id:
  from: 736b69
  labels: aquí | estar | mi | identificación
  keywords: documento, cédula, DNI, pasaporte, credencial, carnet
  glosses: is = está | ja:is = es | this = esto
  en: '«Here is» acompaña al gesto de entregar, y el sujeto sigue al verbo. «ID» se deletrea: "ai-di".'
  tr: «İşte» presenta algo sin verbo; a un funcionario suele decírsele "buyurun". La última k de "kimlik" se suaviza ante «-im».
  es: Al entregar algo, el español usa un verbo, «está», donde el francés, el italiano y el turco usan un "he aquí". «Identificación» se entiende en todas partes.
  de: «Ausweis» es cualquier identificación. La nacional es el "Personalausweis", y un pasaporte es un "Reisepass".
  fr: «Voici» nació de "vois ci", ve aquí. Una «pièce» es aquí un papel oficial, y en otros casos, una moneda o un cuarto.
  it: «Ecco» no es un verbo, pero dice todo "aquí está". Cuando te piden un «documento», es tu identificación.
  pt: Aquí «documento» se entiende como identificación. En Brasil suelen llamar "RG" a su cédula.
  ja: «こちら» presenta con cortesía lo que entregas. «身分証» es literalmente "prueba de condición".
sea-view:
  from: 0cab48
  labels: ella | tener | mar | vista
  keywords: océano, playa, balcón, habitación, frente al mar
  glosses: has = tiene | a = una | on = sobre | fr:the = la | on-the = sobre-el
  en: «Sea» va antes de «view», como un adjetivo. Los hoteles de Estados Unidos suelen anunciar "ocean view".
  tr: La terminación «-sı» une «deniz» y «manzara-» en una sola idea. Luego preguntas si eso existe.
  es: La vista es «al» mar; en francés y en italiano es "sobre" el mar. El inglés, el turco y el alemán nombran primero el mar.
  de: «Meerblick» es un solo compuesto y no necesita artículo. «Es» es neutro porque representa a "das Zimmer", el cuarto.
  fr: «Elle» es la habitación, "chambre". La «-t-» no significa nada y solo separa dos vocales.
  it: La vista es "sobre el mar", con "su" e "il" fundidos en «sul». Los anuncios lo acortan a "vista mare".
  pt: La vista apunta «para», hacia, el mar. El habla de Brasil comprime «para o» en "pro".
  ja: No hace falta el sustantivo "vista". Preguntas si se ve el mar, con «見えます».
do-not-disturb:
  from: 42cc76
  labels: por favor | no | molestar
  keywords: letrero, cartel, privacidad, durmiendo, interrumpir, limpieza
  glosses: one = se | pt/perturbe = moleste
  en: Los letreros escriben «do not» completo y omiten el objeto. En voz alta dirías "please don't disturb me"; no uses "molest", que es abusar.
  tr: «Rahatsız» es «rahat-», a gusto, más «-sız», sin. El "no" es «-me-», dentro del verbo auxiliar.
  es: 'El letrero ordena con el infinitivo, como en alemán. Ojo con «Molestar»: su pariente inglés, "molest", significa abusar sexualmente.'
  de: Un aviso usa el infinitivo, puesto al final, y así evita elegir entre "du" y "Sie".
  fr: «Prière de» es el "se ruega" de los avisos. Ante un infinitivo, «ne» y «pas» van juntos.
  it: «Si prega di» es nuestro "se ruega", el "por favor" de los letreros. Comparte verbo con "prego".
  pt: Los letreros de Brasil usan una orden de verdad, «não perturbe». En Portugal suelen decir "não incomodar".
  ja: El letrero japonés dice "por favor, no me despierte". «-ないで» con «ください» pide que no se haga algo.
use-elevator:
  from: 07e6a8
  labels: por favor | usar | el | ascensor
  keywords: elevador, subir, tomar, piso, escaleras
  glosses: you = usted | de:take = tome | it:take = tome | en/use = use | tr/kullanın = use | pt/Use = use
  en: El verbo «use» termina en una s sonora, a diferencia del sustantivo. En el Reino Unido, un «elevator» es un "lift".
  tr: «Asansör-» es el francés "ascenseur" con ortografía turca. La terminación de objeto «-ü» indica que es uno concreto.
  es: La vocal final de «Use» marca el trato de usted, que el inglés no distingue. Aquí el alemán, el francés y el italiano dicen "tomar" el ascensor.
  de: El ascensor se "toma", y «den» lo marca como objeto. «Aufzug» es un "tirón hacia arriba"; también se llama "Fahrstuhl".
  fr: El ascensor se "toma", como un autobús. «Ascenseur» es pariente de "ascensor", y «Veuillez» equivale a "sírvase".
  it: «Prenda» es el "tome" cortés; un amigo oiría "prendi". "Lo" se reduce a «l'» ante vocal.
  pt: «Use» es la orden de "usar", y en Brasil su e suena i. El botón de la planta baja suele ser T, de "térreo".
  ja: El personal habla a los huéspedes con «ご-», un sustantivo y «ください». La versión cotidiana es "tsukatte kudasai".
slept-well:
  from: 38fbe1
  labels: nosotros | dormir | muy | bien
  keywords: descansar, descansamos, noche, cómodo, sueño, dormir
  glosses: en:slept = dormimos | pt:slept = dormimos | es:slept = dormir
  en: «Slept» es el pasado irregular de "sleep". Aquí el verbo lleva el adverbio «well», bien, y no "good", bueno.
  tr: «İyi» es "bueno" y "bien". En pasado, "nosotros" es solo la «-k» final.
  es: «Dormimos» es igual en presente y en pasado, como en portugués. Las otras seis frases marcan el pasado con claridad.
  de: «Gut» sirve para "bueno" y para "bien". Va antes de «geschlafen», que cierra la frase.
  fr: '«Très bien» va entre el auxiliar y el participio: "hemos muy bien dormido".'
  it: La terminación «-issimo» mete el "muy" dentro de "bene", bien. Suena más cálido que "molto bene".
  pt: «Dormimos» puede ser presente o pasado, como en español. En el habla informal de Brasil es "a gente dormiu", en singular.
  ja: «眠れました» es "pudimos dormir", la forma habitual de contar una buena noche. «よく» también puede ser "seguido".
clean-later:
  from: ae5f4d
  labels: poder | usted | limpiar | tarde | más
  keywords: limpieza, aseo, camarera, mucama, luego, después
  en: «Later» es "late", tarde, con «-er» para "más". El cuarto se sobrentiende.
  tr: «Temiz-» es el adjetivo "limpio", y «-le-» lo vuelve verbo. «Daha sonra» es literalmente "más después".
  es: «Más tarde» son dos palabras, donde el inglés y el alemán usan una terminación. "Tarde" es además una parte del día, como en portugués.
  de: «Später» añade «-er», "más", a "spät", tarde. «Putzen» es también el verbo para lavarse los dientes.
  fr: La s de «plus» y la d de «tard» son mudas. Hacer todo el cuarto también se dice "faire le ménage".
  it: «Più» va antes de «tardi», igual que en "más tarde". «Pulire» es limpiar, no pulir, y «Può» es el "puede" de usted.
  pt: «Mais tarde» funciona igual que en español, y «tarde» también es la parte del día. "Depois", después, sirve igual.
  ja: «後で» es "después", sin ninguna comparación. «掃除» es para limpiar cuartos, no ropa ni platos.
fill-form:
  from: 454b62
  labels: por favor | llenar | este | formulario
  keywords: rellenar, completar, registro, ficha, forma, datos
  glosses: you = usted | de:fill = llene | en/fill = llene | tr/doldurun = llene | it/Compili = llene | pt/Preencha = llene
  en: En Estados Unidos se dice «fill out», y los británicos suelen decir "fill in". Aquí "fuera" y "dentro" significan lo mismo.
  tr: «Doldurun» es el mismo verbo que para llenar un vaso, como en español. Tras «bu», el objeto debe llevar su terminación, aquí «-u».
  es: «Llene» no necesita la partícula que añaden el inglés y el alemán. Sirve también para un vaso, a diferencia de los verbos que usan aquí el italiano y el portugués.
  de: «Füllen» y «aus» forman un solo verbo, pero aquí «aus» se separa y va al final.
  fr: «Veuillez», "sírvase", es el "por favor" formal del personal y los letreros. El papel es un «formulaire», no una "forme".
  it: «Compili» y «modulo» parecen "compile" y "módulo", pero son las palabras normales para llenar un formulario.
  pt: «Preencha» es para formularios y casillas; llenar un vaso es "encher". El registro del hotel suele ser una "ficha".
  ja: Escribes "en" el formulario, así que lleva «に». «記入» une los caracteres de "anotar" y "entrar".
which-hotel:
  from: 9e9d15
  labels: qué | hotel | estar | tú | en
  keywords: hospedarse, alojarse, quedarse, alojamiento, dónde
  glosses: are = estás | pt:are = está | you-are = estás
  en: El inglés cotidiano deja «at» para el final. "At which hotel" es correcto, pero rígido entre amigos.
  tr: '«Oteldesin» es una frase completa, "estás en el hotel": «otel-», «-de-» para "en" y «-sin» para "tú".'
  es: La preposición abre la pregunta junto con «qué». El inglés la deja al final, y el francés informal pospone todo el bloque.
  de: «Welchem» es dativo porque ya estás ahí. "In welches Hotel" preguntaría a cuál vas.
  fr: 'El francés informal conserva el orden de la afirmación y pregunta al final: "¿estás en qué hotel?".'
  it: «Albergo» es un hotel, no un albergue, y convive con "hotel". «Sei» es "estás" y también "seis".
  pt: «Você» se queda antes de su verbo incluso en esta pregunta. En Brasil, la l final de «hotel» suena como u.
  ja: «泊まってる» es "estás alojado", sin la i de "-te iru", que se cae al hablar. Un «の» final hace una pregunta amistosa.
turn-on-heat:
  from: e3a54a
  labels: cómo | yo | prender | la | calefacción
  keywords: encender, calefactor, radiador, termostato, frío, estufa
  glosses: 'make = hago | de:on = encendido | en/on = encendido | en/the = el | pt/o = el | tr/açarım = abro-yo : abrir + en-general + yo | fr/le = el | it/il = el'
  en: Un aparato se prende con «turn on», aunque no haya nada que girar. En Estados Unidos es «the heat», y en el Reino Unido, "the heating".
  tr: En turco la calefacción, las luces y la tele se "abren". «Nasıl» va justo antes del verbo.
  es: «Prendo» es un solo verbo, donde el inglés y el alemán usan dos palabras. Sus parientes del francés y el italiano significan "tomar".
  de: La "haces encendida", y «an» va al final. Termina con "aus" para preguntar cómo apagarla.
  fr: «Comment» con infinitivo pregunta sin sujeto. «Allumer» es también encender una vela.
  it: «Accendo» es para un fuego y para un aparato, como "enciendo". «Riscaldamento» lleva dentro "caldo", caliente.
  pt: «Ligo» también significa "conecto" y "llamo por teléfono". La calefacción central es rara en Brasil, así que preguntas por el calefactor.
  ja: «どうやって», "haciendo cómo", pregunta por un método. Busca «暖房» en el control remoto del aire acondicionado.
must-cancel:
  from: 1c093f
  labels: yo | deber | cancelar
  keywords: cancelación, anular, reserva, reservación, reembolso
  glosses: have = tener | to = que | doing = hacer
  en: «Have to» es nuestro "tener que". Sugiere que decidieron las circunstancias, no tú.
  tr: El turco dice "mi cancelar es necesario". La persona es la «-m» de «etmem», y «lazım» no cambia con la persona.
  es: '«Tengo que» se arma con "tener", como en inglés. Ojo: en buena parte de América, «cancelar» también es pagar.'
  de: «Stornieren» es para reservas y pedidos. Para una cita o una fiesta, el verbo es "absagen".
  fr: «Annuler» es el "cancelar" de todos los días, sin nada de jurídico.
  it: «Disdire» es "desdecir" una reserva. "Cancellare" también significa borrar, pero no pagar.
  pt: «Preciso», "necesito", es un "tengo que" habitual en Brasil. "Devo cancelar" podría significar que probablemente lo harás.
  ja: 'Dos negaciones forman el "deber": si no cancelas, no está bien. «キャンセル» viene del inglés.'
bed-comfortable:
  from: 7a4e1c
  labels: esta | cama | ser | tan | cómoda
  keywords: cómoda, confortable, suave, colchón, dormir, rica
  glosses: sleep-feel = dormir-sentir | tr/çok = muy
  en: Un «so» enfático es un "muy" con sentimiento. Entre amigos, «comfortable» se reduce a "comfy".
  tr: «Yatak» viene de «yat-», acostarse. «Rahat» describe una cosa cómoda y a una persona relajada.
  es: «-ísima» mete el entusiasmo dentro del adjetivo, como en italiano. Las otras seis frases usan una palabra aparte.
  de: «So» equivale a "tan" y empieza con s sonora. Dicho de una persona, «bequem» es "comodón".
  fr: «Confortable» es el "cómodo" de todos los días, pero se dice de cosas. Una persona que se siente cómoda está "à l'aise".
  it: «-issimo» mete el entusiasmo en el adjetivo, como "-ísimo". "Comodo" también significa "práctico".
  pt: Las gramáticas dan "esta", pero en Brasil dicen casi siempre «essa», incluso de la cama en la que están acostados.
  ja: «寝心地» es cómo se siente dormir en algo. Hay palabras parecidas para cómo se siente sentarse, vestir algo o viajar en algo.
checkout-time:
  from: 0594b5
  labels: a | qué | hora | ser | la | salida
  keywords: salida, dejar la habitación, desocupar, entregar, cuándo
  glosses: en/is = es | de/ist = es | fr/est = es | it/è = es | pt/é = es | ja/です = es | fr/le = el | it/il = el | pt/o = el
  en: El sustantivo «checkout» es una palabra y aquí va sin artículo. El verbo son dos, "check out". No hace falta nada para "a".
  tr: «Çıkış» es también la palabra de los letreros de salida, y el registro es "giriş", entrada. "A" es la terminación «-ta».
  es: La hora de un evento va con «es», no con "está". El español toma «check-out» del inglés, como el alemán, el italiano, el portugués y el japonés; el turco y el francés dicen "salida".
  de: El alemán pregunta "a cuánta hora". También sirve una sola palabra, "wann", cuándo.
  fr: La salida es simplemente el «départ». El personal puede responder con "libérer la chambre", desocupar el cuarto.
  it: La pregunta necesita su «a», como en español. Como muchos préstamos del inglés, «check-out» es masculino.
  pt: «Horas» es plural, pero «é» es singular porque su sujeto es «o check-out». El habla cuidada empieza con "a que horas".
  ja: «何» ocupa el lugar del número ante «時», "hora". Con «です» no hace falta palabra para "a".
air-conditioning-broken:
  from: 831141
  labels: el | aire acondicionado | no | funcionar
  keywords: clima, descompuesto, calor, enfriar, no sirve, reparar
  glosses: de/Die = la | fr/La = la | it/L' = la
  en: «Doesn't» lleva el "no" y la s de tercera persona. En Estados Unidos acortan «air conditioning» a "AC", y los británicos, a "air con".
  tr: «Klima» es el aparato, como el "clima" de México; el del tiempo es "iklim". El "no" es «-mı-», en medio del verbo.
  es: El español nombra «el aire», como el inglés, el italiano y el portugués. El turco, el alemán y el francés parten de la palabra "clima".
  de: «Klimaanlage» une «Klima-», clima, y «-anlage», instalación. «Nicht» sigue al verbo.
  fr: «Marche» también es "camina", pero de una máquina es "funciona". Al hablar, «climatisation» se reduce a "la clim".
  it: «Aria» es el aire, femenino en italiano, y «condizionata» concuerda. El aparato mismo es el "condizionatore".
  pt: Con guion, «ar-condicionado» nombra el aparato. En Brasil suelen acortarlo a "o ar", el aire.
  ja: «エアコン» es un recorte del inglés "air conditioner". «効きません» significa que no surte efecto, y también se dice de una medicina.
key-that-works:
  from: 52c354
  labels: yo | necesitar | una | llave | que | funcionar
  keywords: tarjeta, no abre, puerta, repuesto, servir, cerradura
  glosses: it:works = funcione | pt:works = funcione | fits = encaja | de/einen = un
  en: «That works» sigue al sustantivo, sin subjuntivo. «That» no se puede omitir aquí, porque es el sujeto de «works».
  tr: La terminación «-an» hace el papel de "que", y la descripción va antes del sustantivo, como un adjetivo.
  es: Tras «que», el subjuntivo «funcione» indica una llave cualquiera, como en italiano y portugués. El inglés y el alemán no marcan eso.
  de: «Der» significa aquí "que", es masculino por «Schlüssel» y lleva coma delante. Una llave que funciona es una que "encaja", «passt».
  fr: '"Que" es «qui» cuando es el sujeto del verbo siguiente, incluso para una cosa. Como objeto sería "que".'
  it: «Che» enlaza igual que nuestro "que". «Funzioni» es subjuntivo, porque no se habla de una llave concreta.
  pt: «Que» añade la descripción tras el sustantivo. La llave aún no aparece, así que va el subjuntivo «funcione», como en español.
  ja: No hay palabra para "que". El verbo «使える», "se puede usar", va simplemente antes del sustantivo que describe.
