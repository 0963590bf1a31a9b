raining:
  from: ee3841
  labels: ello | llover
  keywords: lluvia, llueve, aguacero, llovizna, paraguas, mojado
  glosses: it-is = ello-está | is = está | tr/Yağmur = lluvia | ja/雨 = lluvia
  en: «It» no se refiere a nada. Está ahí porque en inglés este verbo necesita un sujeto.
  tr: El sujeto es la lluvia misma, y el sustantivo y el verbo comparten la raíz «yağ-».
  es: El verbo va sin sujeto, como en italiano y portugués. El inglés, el alemán y el francés tienen que poner uno vacío.
  de: El alemán necesita el sujeto vacío «es». Un solo presente vale por "llueve" y "está lloviendo".
  fr: Aquí «Il» no se refiere a nadie. El presente simple cubre lo que pasa ahora mismo.
  it: Un verbo es toda la frase, como "llueve". "Sta piovendo" recalca que es ahora.
  pt: No hay sujeto, como en español. En Portugal dicen "está a chover".
  ja: La lluvia es un sustantivo que cae. «-ています» indica que ocurre ahora.
weather-tomorrow:
  from: f0743b
  labels: cómo | estar | el | tiempo | mañana
  keywords: pronóstico, tiempo, temperatura, previsión, llover
  glosses: goes = va
  en: El presente «'s» basta para un pronóstico, porque «tomorrow» fija el momento. «Weather» es el tiempo atmosférico, no el del reloj.
  tr: «Hava» es "aire" y "clima". "Ser" no necesita palabra en presente, pero en futuro aparece como «olacak».
  es: Buena parte de América dice «clima» para el tiempo de un día. El francés, el italiano y el portugués usan su palabra para "tiempo".
  de: El alemán pregunta cómo "se vuelve" el tiempo. «Wird» apunta al futuro sin otro verbo.
  fr: El francés pregunta qué tiempo hará. La t entre «fera» e «il» está solo por el sonido.
  it: «Tempo» tiene los dos sentidos de "tiempo". Con «farà», "hará", se entiende que es el clima.
  pt: Al conversar, el futuro suele formarse con «vai», como "va a", pero sin la preposición. "Estará" es sobre todo de la escritura.
  ja: '«の» une los dos primeros sustantivos: "el tiempo de mañana". No hay tiempo verbal futuro, así que «です» no cambia.'
am-cold:
  from: b897ab
  labels: yo | estar | muy | frío
  keywords: congelado, helado, tiritar, friolento, muerto de frío
  glosses: have = tener | I-have = tengo | is = está
  en: 'El frío no se tiene: se "está" «cold», igual que una bebida. "I have a cold" significa que estás resfriado.'
  tr: Tener frío tiene su propio verbo, «üşü-». El adjetivo "soğuk" te describiría como antipático.
  es: «Frío» es un sustantivo que se tiene, y por eso lleva «mucho». El francés también usa "tener", pero dice "tengo muy frío".
  de: Está frío "para mí". "Ich bin kalt" diría que eres frío de carácter o al tacto.
  fr: El frío se tiene, pero se refuerza con «très», "muy", como un adjetivo. "Je suis froid" describe un carácter.
  it: De una persona se dice que tiene frío, aquí con «ho»; del tiempo, "fa freddo", hace frío, igual que en español.
  pt: Se está "con mucho frío". Sin «com», estás frío al tacto.
  ja: «寒い» dice "tengo frío" y "hace frío". Algo frío al tacto es "tsumetai".
hot-today:
  from: a7c4f2
  labels: ello | estar | caluroso | hoy
  keywords: caluroso, bochorno, temperatura, ola de calor, caliente
  glosses: it-is = ello-está | is = está | fr/chaud = calor | it/caldo = calor
  en: 'El calor no se "hace": «it» se entiende como el tiempo. "Warm" es agradable, mientras que «hot» puede ser demasiado.'
  tr: El turco nombra un sujeto real, «hava», el tiempo. «Sıcak» abarca desde templado hasta caluroso.
  es: El español dice que «hace calor», como el francés y el italiano. El inglés, el alemán y el portugués usan aquí un adjetivo.
  de: Con «heute» delante, «es» pasa tras el verbo. La ß de «heiß» es una s sorda.
  fr: La temperatura lleva «il fait», "hace". "C'est chaud" es para algo que tocas o pruebas.
  it: «Caldo» no es una sopa, sino el calor. El verbo es «fa», "hace", sin sujeto.
  pt: «Quente» sirve para un día y para un café. "Está calor", con el sustantivo, es igual de común.
  ja: «ね» invita a asentir, y en verano esto sirve de saludo. Un objeto caliente también es "atsui", con otro carácter.
take-umbrella:
  from: efed70
  labels: llevar | un | paraguas | con | ti
  keywords: sombrilla, lluvia, mojarse, llevar, llover
  glosses: yourself = te | en/Take = lleva | tr/al = toma | de/Nimm = toma | fr/Prends = toma | pt/Leva = lleva
  en: Donde decimos "llévate", el inglés añade «with you», "contigo", y no "with yourself".
  tr: Lo tomas «yanına», "a tu lado". «Şemsiye» viene de la palabra árabe para el sol.
  es: «-te» basta para decir "contigo", como en italiano. «Paraguas» alude a parar el agua, y la palabra francesa, a parar la lluvia; la inglesa y la italiana vienen de "sombra".
  de: «Mit» es la parte separada de "mitnehmen", "llevar con", y no necesita pronombre detrás.
  fr: Tras una preposición, "tu" pasa a «toi». Un «parapluie» detiene la "pluie", la lluvia, igual que "paraguas".
  it: El pronombre «-ti» funciona como en "llévate". «Ombrello» viene de "ombra", sombra, como "sombrilla".
  pt: «Leva» ya es llevar consigo, así que no hace falta "te". El paraguas es un "guardalluvia".
  ja: Llevar algo es "sostener e ir". Traerlo es "sostener y venir", "motte kite".
will-snow:
  from: b5c6ad
  labels: ello | nevar | esta | noche
  keywords: pronóstico, nieve, nevada, invierno, tormenta
  glosses: at-the = a-la | tr/kar = nieve | ja/雪 = nieve
  en: «Snow» es aquí un verbo, y «will» lo vuelve pronóstico. "Esta noche" es una sola palabra, «tonight».
  tr: La nieve, la lluvia y el granizo comparten el verbo «yağ-», así que el sustantivo dice qué cae. «-acak» marca el futuro.
  es: «Va a» forma el futuro con "ir", como en francés y portugués, pero esas dos lenguas no añaden la preposición.
  de: Esta noche es "hoy noche". «Heute Nacht» también puede ser anoche, así que el verbo tiene que aclararlo.
  fr: «Cette nuit» son las horas en que se duerme. Para el comienzo de la noche, di "ce soir".
  it: El futuro está en la terminación «-erà». La h anterior solo mantiene el sonido k de "nevicare".
  pt: Esta noche es "hoy a la noche". «Vai» forma el futuro sin "a" detrás.
  ja: «降ります» sirve para el presente y el futuro. Un meteorólogo matizaría con "furu deshō", "probablemente caerá".
sun-shining:
  from: 4fcef7
  labels: el | sol | brillar
  keywords: soleado, hace sol, despejado, lindo día, luz
  glosses: is = está | de/Die = la
  en: «Is shining» habla de este momento. "The sun shines", en presente simple, sería una verdad general.
  tr: 'La raíz "parla-" cambia su última vocal ante «-yor». Cuando el sol sale de las nubes, "abre": "güneş açtı".'
  es: Al describir una escena, el verbo puede ir primero, como en italiano. El inglés y el francés empiezan por el sol.
  de: En alemán, el sol es femenino, y la luna, masculina. «Scheint» también significa "parece".
  fr: La ll de «brille» y el final de «soleil» suenan como la y de "hoy". Un día de sol es también "il fait beau".
  it: El sujeto sigue al verbo cuando la novedad es todo el hecho, como en español. Más sencillo es "c'è il sole", hay sol.
  pt: «-ndo» es el gerundio, como en español. En Brasil, la l de «sol» suena como u.
  ja: «日» es "sol" y "día". El habla informal acorta "tette iru" a «照ってる».
windy-outside:
  from: 681bdf
  labels: ello | estar | ventoso | afuera
  keywords: aire, brisa, ráfagas, ventarrón, soplar, fuera
  glosses: it-is = ello-está | is = está | has = tiene | pt:there = allá
  en: La terminación «-y» vuelve adjetivo un sustantivo del clima, como en "rainy", lluvioso, y "sunny", soleado.
  tr: El sujeto es el exterior mismo. La terminación «-lı», "con", convierte "viento" en "ventoso".
  es: El español dice que «hace viento». Aquí el francés dice "hay viento"; el italiano, "tira viento", y el portugués usa un verbo propio.
  de: «-ig» forma el adjetivo, como "-oso". «Draußen» es estar afuera, mientras que ir afuera es "nach draußen".
  fr: El francés dice "hay algo de viento". Las tres palabras «il y a» significan juntas "hay".
  it: «Tira» suele ser "jala", pero dicho del viento es "sopla". También puedes decir "c'è vento", hay viento.
  pt: El viento tiene su propio verbo, "ventar", igual que la lluvia. Desde adentro, afuera es «lá fora», "allá afuera".
  ja: No hay un adjetivo cotidiano para "ventoso". Sitúas la escena con «外は» y dices que el viento es fuerte.
thirty-degrees:
  from: 3a5a3f
  labels: ello | ser | treinta | grados
  keywords: temperatura, centígrados, calor, termómetro, 30
  glosses: are = son | is = está | ja:is = es | making = haciendo
  en: En Estados Unidos, añade "Celsius". Treinta grados Fahrenheit es un poco bajo cero.
  tr: «Derece» queda en singular, porque el número ya indica que son varios.
  es: «Hace» queda en singular por muchos grados que sean, como en francés. Aquí el alemán y el italiano ponen el verbo en plural.
  de: El verbo va en plural por el número, pero «Grad», como unidad de medida, queda en singular.
  fr: La temperatura lleva «il fait», "hace". "Il est" con un número es para dar la hora.
  it: El italiano dice "hay treinta grados", con el verbo en plural.
  pt: 'El tiempo "está haciendo" treinta grados. En Portugal usan un plural: "estão trinta graus".'
  ja: «三十» es "tres dieces". «気温» es la temperatura del aire; la del cuerpo es "taion".
storm-coming:
  from: 10873f
  labels: una | tormenta | venir
  keywords: tempestad, truenos, rayos, huracán, temporal, alerta
  glosses: is = está | de/Ein = un | fr/Un = un | it/un = un
  en: «Storm» abarca viento, lluvia, truenos o nieve. «Is coming» dice que ya está en camino.
  tr: «Fırtına» es ante todo viento violento. "Bir", "una", se puede omitir si solo nombras el tipo de suceso.
  es: Aquí el sujeto, que es la novedad, va tras el verbo, como en italiano y portugués. El inglés, el alemán y el francés empiezan por la «Tormenta».
  de: «Un-» convierte "tiempo" en mal tiempo, que "sube". El alemán "Sturm" es sobre todo viento.
  fr: Un «orage» trae truenos y rayos. Una de vientos fuertes es una "tempête".
  it: En italiano el mal tiempo "llega". «Temporale» es la palabra habitual para una tormenta eléctrica.
  pt: «Vem aí», como nuestro "ahí viene", anuncia que algo está en camino.
  ja: El carácter «嵐» es "montaña" sobre "viento". «が» presenta la tormenta como novedad.
rain-stopped:
  from: d633bd
  labels: la | lluvia | parar
  keywords: escampó, paró, despejó, aguacero, lluvia
  glosses: pt:stopped = paró | ja:stopped = cesó | raining = llover | de/Der = el
  en: «Has stopped» une el hecho con el presente, así que te dice que ahora no llueve.
  tr: «Dindi» es para lo que amaina, como la lluvia, el viento o el dolor. También sirve el verbo general, "durdu".
  es: El español usa el verbo "llover", sin sujeto, como el italiano. En las otras seis frases, el sujeto es la lluvia.
  de: La marca de participio «-ge-» cae en medio de «aufgehört», entre el prefijo «auf-» y la raíz.
  fr: La lluvia "se" detuvo. «Arrêtée» lleva una e muda de más porque «pluie» es femenino.
  it: La lluvia es aquí un verbo, «piovere», y no hay sujeto, como en español. Junto a la ventana basta «Ha smesso».
  pt: El pretérito simple «parou» vale por "ha parado". "Tem parado" significaría que viene parando una y otra vez.
  ja: «やんだ» es para la lluvia, el viento o un ruido que cesan. Un auto o un reloj se paran con otro verbo, "tomatta".
colder-than-yesterday:
  from: d0b2c5
  labels: ello | estar | frío | más | que | ayer
  keywords: fresco, temperatura, helado, comparar, enfriar
  glosses: it-is = ello-está | is = está
  en: Un adjetivo corto lleva «-er», donde uno largo llevaría "more", más.
  tr: La terminación «-den», "de", hace el papel de "que". Ayer es el punto desde el que mides, así que va antes del adjetivo.
  es: «Más» y «que» arman la comparación. El inglés y el alemán usan una terminación, y el japonés no necesita ningún "más".
  de: El adjetivo "kalt" gana una diéresis junto con «-er». Una diferencia lleva «als», y una igualdad, "wie".
  fr: La h de «hier» es muda, así que "que" se reduce a «qu'», como ante una vocal.
  it: «Di», normalmente "de", es el "que" con que comparas hoy con «ieri».
  pt: «Que» y el más largo "do que" son correctos. No confundas «mais», "más", con "mas", "pero".
  ja: El adjetivo no cambia ni hace falta "más". «より», tras "ayer", hace toda la comparación.
put-on-coat:
  from: 5f7603
  labels: ponerse | tu | el | abrigo
  keywords: chamarra, campera, chaqueta, abrígate, frío, vestirse
  glosses: put = pon | on = encima | yourself = te | pull = jala | tr/giy = ponte | ja/着て = ponte
  en: '«On» también puede ir al final: "put your coat on". Si el objeto es "it", tiene que ir al final: "put it on".'
  tr: Tras vocal, "tu" es una sola letra, «-n-». «Giy» es ponerse y también llevar puesto.
  es: El «-te» que se pega a «Pon-» ya dice de quién es el abrigo, así que basta «el», como en italiano. El inglés, el alemán y el francés dicen "tu abrigo".
  de: La ropa se "jala" hacia uno, y es la última palabra la que aclara que te la pones. Con "aus" en vez de «an», te la quitas.
  fr: «Mets» es simplemente "pon". Con la ropa no necesita "te", pero el abrigo lleva posesivo.
  it: Te lo pones, con «-ti», así que no hace falta decir que es tuyo, igual que en español.
  pt: «Põe» viene del irregular "pôr", poner, y va sin "te". Un «casaco» puede ser desde un suéter abierto hasta un abrigo.
  ja: «着て» es para la ropa que cuelga de los hombros. Los zapatos y pantalones llevan "haite", y los sombreros, "kabutte".
love-fall:
  from: 171423
  labels: yo | adorar | el | otoño
  keywords: estación, favorita, hojas, temporada, encantar, gustar
  glosses: fall = otoño | love-ing-I = adorando-yo
  en: «Fall» es el nombre habitual en Estados Unidos, por la caída de las hojas. Los británicos dicen "autumn".
  tr: «Bayıl-» también es "desmayarse", y lo que adoras lleva la terminación "a". «Sonbahar-» es literalmente la "última primavera".
  es: El otoño es el sujeto de «Encanta», igual que con "gustar". Aquí, en inglés, alemán, francés, italiano y portugués, el sujeto es "yo".
  de: «Herbst» era en su origen la cosecha. Las cuatro estaciones son masculinas, así que como objeto lleva «den».
  fr: Con cosas, "j'aime" suele ser un simple "me gusta", así que el entusiasmo pide «adore». La m de «automne» es muda.
  it: «Adoro» es el "me encanta" de todos los días. Aquí la estación no puede ir sin artículo.
  pt: «Adoro» lleva objeto directo, a diferencia del más suave "gosto de". En Brasil, esta estación va de marzo a junio.
  ja: «大好き» es un adjetivo que se escribe "grande" más "gustar". Lo que te encanta lleva «が», como sujeto, igual que en español.
sky-cloudy:
  from: 1fec40
  labels: el | cielo | estar | nublado
  keywords: nubes, gris, cubierto, encapotado, nuboso
  glosses: is = está
  en: «Cloudy» admite algunos claros. Cuando no queda ninguno, el cielo está "overcast".
  tr: «Gökyüzü» es "la cara del cielo". Cambia «-lu», "con", por "-suz", y queda sin nubes.
  es: Las nubes van y vienen, de ahí «está», como en portugués. «Cielo» es también el paraíso, que el inglés nombra aparte.
  de: «Bewölkt» viene de "Wolke", nube. «Himmel» es el firmamento y el paraíso, como "cielo".
  fr: «Nuageux» es "nuage", nube, con la terminación «-eux», nuestro "-oso". Un cielo todo gris está "couvert", cubierto.
  it: La terminación «-oso» significa "lleno de", aquí de "nuvole", nubes. La i de «cielo» no se pronuncia.
  pt: «Nublado» lleva b, aunque una nube es "nuvem". Cuando el cielo se oscurece, en Brasil dicen "o tempo fechou", el tiempo se cerró.
  ja: El japonés usa el verbo "nublarse" en una forma que indica el resultado. Los lentes empañados llevan el mismo verbo.
got-soaked:
  from: 2645de
  labels: yo | quedar | del todo | empapado
  keywords: mojado, mojarse, lluvia, aguacero, hecho sopa
  glosses: 'got = quedé | I-got = quedé | all = todo | fr:am = estoy | I-am = soy | become = vuelto | into = en | ja/なった = me-volví | tr/oldum = me-volví : volverse + pasado + yo'
  en: «Got» significa aquí "quedé", no "recibí".
  tr: «Sırılsıklam» ya significa mojado hasta los huesos. También puedes estar "sırılsıklam âşık", perdidamente enamorado.
  es: «Quedé» dice el estado en que terminaste, como en portugués. El francés dice "estoy empapado", y el italiano usa un reflexivo.
  de: «Klatsch-», el sonido de un golpe mojado, refuerza a «-nass». El verbo "volverse" forma el pasado con «bin».
  fr: 'El francés suele contar el resultado: "estoy empapado". «Trempé» también es "remojado", y una mujer escribe "trempée".'
  it: El reflexivo funciona como en "me empapé". Es el verbo de remojar una galleta. Una mujer dice "inzuppata tutta".
  pt: «Ensopado» viene de "sopa" y también nombra un guiso. Una mujer dice "toda ensopada".
  ja: «びしょ-» viene de "bishobisho", palabra que imita el chorrear. «になった» marca el cambio de estado.
if-rains:
  from: 8ed533
  labels: si | ello | llover | yo | no | ir
  keywords: cancelar, planes, lluvia, quedarse, mal tiempo
  glosses: will-go = iré | pt:rains = lloviere | tr/Yağmur = lluvia | ja/雨 = lluvia
  en: Tras «if», el verbo queda en presente, pero la otra oración va aquí en futuro. «Won't» es la contracción irregular de "will not".
  tr: La terminación «-sa» significa "si", así que la marca de condición llega al final de su oración.
  es: Tras «Si», los dos verbos van aquí en presente. El inglés y el francés ponen el segundo en futuro, y el portugués usa un subjuntivo en el primero.
  de: Toda la oración con «wenn» ocupa el primer lugar, así que sigue «gehe», y dos verbos se juntan en la coma.
  fr: '"Si" pierde su vocal ante «il» e "ils", pero no ante "elle". «Irai» es el futuro de "aller", parecido a nuestro "iré".'
  it: El italiano suele decir adónde no vas, así que añade «ci», "allí". El presente cubre el futuro.
  pt: «Chover» parece infinitivo, pero es el futuro de subjuntivo, como el antiguo "lloviere". Va tras «se» para lo que aún puede pasar.
  ja: '"Si" y "no" son terminaciones verbales, «-たら» y «-ない». La condición va primero.'
roads-icy:
  from: fd98e9
  labels: las | carreteras | estar | heladas
  keywords: resbaloso, hielo, congeladas, manejar, calles, escarcha
  glosses: are = están | pt:frozen = congeladas | de/glatt = resbalosas
  en: El sustantivo "ice", hielo, pierde su e ante «-y». Una capa tan fina que no se ve se llama "black ice".
  tr: Solo el sustantivo lleva el plural «-lar». «Buzlu», "con hielo", es también como pides una bebida.
  es: El español marca el plural en las cuatro palabras; el turco, en una, y el japonés, en ninguna. «Heladas» concuerda además en género.
  de: «Glatt» es liso o resbaloso, y en una carretera en invierno implica hielo. El hielo mismo es "Glatteis".
  fr: El hielo en la carretera tiene nombre propio, "verglas", de donde sale «verglacées». El otro hielo es "glace".
  it: El femenino plural «-e» aparece en el artículo, el sustantivo y el adjetivo. «Ghiacciate» empieza como "guía".
  pt: «Congeladas» es cubiertas de hielo. En Brasil, el más corto "geladas" suele significar "muy frías", como las bebidas.
  ja: «凍っています» significa "se congeló y sigue así", no "se está congelando". «道» puede ser un camino o muchos.
hear-thunder:
  from: c90308
  labels: tú | oír | el | trueno
  keywords: tormenta, rayo, relámpago, escuchar, ruido, tronar
  glosses: pt:heard = oyó
  en: «Did» lleva el pasado, así que «hear» no cambia. «Thunder» es incontable, y un trueno es "a clap of thunder".
  tr: El trueno es el "ruido del cielo". En el pasado simple, la terminación de "tú" se queda en el verbo, y «mu» va aparte.
  es: «Trueno» es contable, mientras que el inglés "thunder" normalmente no lo es. El verbo va sin el auxiliar del alemán, el francés y el italiano.
  de: Las dos partes del verbo enmarcan la pregunta. «Donner» aparece también en "Donnerstag", jueves.
  fr: Entre amigos se pregunta solo con la entonación. Al hablar rápido, «tu as» queda en "t'as". "Entendu" es oído, no entendido.
  it: «Sentito» puede ser oído, sentido u olido. El objeto te dice de qué sentido se trata.
  pt: «Você» lleva el verbo en tercera persona, aunque sea de confianza. «Trovão» termina en un sonido nasal tónico.
  ja: Preguntas si se oyó, y el habla informal omite la partícula. «雷» abarca también el rayo.
look-rainbow:
  from: 5603ac
  labels: mirar | un | arcoíris
  keywords: cielo, colores, arco, ver, lluvia
  glosses: en/Look = mira | tr/Bak = mira | de/Guck = mira | fr/Regarde = mira | it/Guarda = mira | pt/Olha = mira | ja/見て = mira
  en: «Look» no necesita "at" cuando sirve para llamar la atención. El «-bow» es un arco, así que es un "arco de lluvia".
  tr: El arcoíris es la faja del cielo. Su doble k es donde se unen «gök-» y «-kuşağı».
  es: «Arcoíris» es el arco de Iris, una diosa griega, como en portugués. El inglés y el alemán lo llaman "arco de lluvia".
  de: «Mal» vuelve la orden ligera y amistosa. En el sur es más probable que oigas "schau mal".
  fr: El nombre es "arco en cielo", sin mencionar la lluvia. Su plural, "arcs-en-ciel", suena igual.
  it: «Guarda» significa "mira", no "guarda". «Arcobaleno» une un arco y un destello.
  pt: «Olha» es pariente cercano de "olho", ojo. «Arco-íris» lleva guion y no cambia en plural.
  ja: «だ», el "es" informal, añade un tono de descubrimiento, como cuando acabas de ver algo.
sit-in-shade:
  from: 02ae37
  labels: nosotros | sentarse | en | la | sombra
  keywords: sol, calor, refrescarse, descansar, sentarse, árbol
  glosses: at = a | at-the = a-la | de:seat = sentemos | pt/Vamos = vamos | de/den = el
  en: El «'s» es "us", nos. «Shade» es la sombra que te protege del sol, y "shadow", la silueta que algo proyecta.
  tr: Las terminaciones hacen todo el enlace. «-de» es "en", y «-alım» sirve para proponer.
  es: '«-nos» se pega al verbo y le quita su s final. «Sombra» cubre dos palabras inglesas: el refugio del sol y la silueta.'
  de: Sentarse es un movimiento, así que «in» lleva «den» y significa "hacia". Ya sentado, estás "im Schatten".
  fr: «À l'ombre» es a la sombra. "Dans l'ombre" es en las sombras, sin ser visto.
  it: «-iamo-» hace la propuesta y «-ci» añade "nos". «All'» es "a" y "la" fundidas ante vocal.
  pt: «Vamos» es la forma cotidiana de proponer, y aquí no hace falta "nos". «Na» funde "em" y "a".
  ja: La ō larga al final de «座ろう» lo vuelve propuesta. «日陰» se escribe "sol" más "sombra".
never-seen-snow:
  from: 4b09ed
  labels: yo | nunca | ver | la | nieve
  keywords: primera vez, invierno, jamás, conocer, nevar
  en: «Never» va entre el auxiliar y «seen», y no necesita "not". La nieve en general va sin artículo.
  tr: «Hiç» significa aquí "nunca", junto con la negación «-me-». En una pregunta significa "alguna vez".
  es: «Nunca» va antes de todo el verbo y basta para negar. El inglés, el francés y el italiano lo meten entre auxiliar y participio.
  de: «Noch nie» es "nunca hasta ahora", lo que deja lugar a una primera vez.
  fr: «Jamais» ocupa el lugar de "pas". Con «n'» rodea solo al auxiliar, y «vu» viene después.
  it: «Non» y «mai» forman juntos "nunca". Sin «non», "hai mai visto?" pregunta "¿has visto alguna vez?".
  pt: El pretérito simple «vi» abarca toda tu vida hasta hoy, sin auxiliar.
  ja: Ninguna palabra significa "nunca". «ことがない» dice que no existe una ocasión en que viste nieve.
fog-thick:
  from: 07f23c
  labels: la | niebla | estar | muy | espesa
  keywords: neblina, bruma, densa, visibilidad, nublado
  glosses: is = está | de/Der = el | fr/Le = el
  en: La niebla es «thick», que vale por "espeso" y por "grueso". Cuando es ligera se llama "mist".
  tr: «Yoğun» también describe el tráfico pesado y un día ajetreado. Su ğ apenas suena.
  es: El español separa «Espesa» de "gruesa", que en inglés y francés pueden decirse con una misma palabra. En Brasil, la niebla es más bien "fuerte".
  de: La niebla es «dicht», densa, como el tráfico o un bosque. «Nebel» es pariente de "niebla", pero masculino.
  fr: «Brouillard» es pariente de "brouiller", enturbiar. Una niebla ligera es "brume", bruma.
  it: «Fitta» concuerda con el femenino «nebbia», pero «molto» nunca cambia cuando significa "muy".
  pt: En Brasil suelen decir que la niebla está "fuerte", como la lluvia. En Portugal, la palabra habitual es "nevoeiro".
  ja: «濃い» significa "está concentrado", y también describe un café cargado y un color intenso.
sun-sets:
  from: fc2bd6
  labels: cuándo | el | sol | ponerse
  keywords: atardecer, puesta, ocaso, anochecer, oscurece, meterse
  glosses: it:at = a | de/die = la
  en: «Set», poner, suele necesitar un objeto, pero dicho del sol va sin objeto y sin "se". Las mismas palabras forman "sunset", puesta de sol.
  tr: «Kaçta», "a cuántas", pregunta por una hora. Del verbo "hundirse" sale también "batı", el oeste.
  es: En español el sol "se pone", como en portugués. En francés "se acuesta", y en turco y japonés "se hunde".
  de: El sol "va abajo", como un barco que se hunde. Cambia la última palabra por "auf" para preguntar por el amanecer.
  fr: El sol se acuesta, con el mismo verbo que una persona. «Il» repite el sujeto para formar la pregunta.
  it: «Tramonta» viene de "monte" y pinta al sol pasando tras las montañas. El sujeto va al final.
  pt: El portugués pregunta "qué horas", en plural. El habla cuidada empieza con "a que horas".
  ja: El sol se hunde. «何時» se queda en medio, justo donde irá la hora en la respuesta.
summers-humid:
  from: f66f74
  labels: los | veranos | aquí | ser | húmedos
  keywords: humedad, bochorno, pegajoso, clima, sofocante
  glosses: are = son | it/le = las
  en: Un plural sin artículo generaliza. «Humid» es para el aire cálido; el frío y húmedo es "damp".
  tr: Una estación "pasa" de cierta manera. La terminación de «geçer» marca lo que ocurre por regla.
  es: «Son» describe cómo suelen ser, y "está" sería para un día. Para generalizar, el español pone el artículo que el inglés omite.
  de: «Schwül» es caluroso y húmedo a la vez, bochornoso. No omitas la diéresis, porque "schwul" significa "gay".
  fr: Generalizar pide «les», como en español. «Humides» también puede sugerir lluvia; un día de bochorno es "lourd", pesado.
  it: «Estati» termina en i, pero es femenino, como muestran «le» y «umide». El bochorno tiene nombre propio, "afa".
  pt: El singular "verão" pasa a «verões» en plural. En Portugal se escribe "húmidos", con h.
  ja: «蒸し暑い» une "vapor" y "caluroso". «ここ» funciona como sustantivo, así que dices "el verano de aquí".
dark-early:
  from: a22756
  labels: ello | ponerse | oscuro | temprano | en | invierno
  keywords: anochece, anochecer, luz, días cortos, atardecer, oscurecer
  en: «Gets» ante un adjetivo significa "se pone". «In winter» funciona con o sin "the".
  tr: El cielo se oscurece, con un verbo formado de "kara", negro. «Kışın» lleva una terminación especial de tiempo, como "yazın", en verano.
  es: «-ece» convierte "oscuro" en un verbo sin sujeto, como en portugués. El inglés y el alemán usan aquí tres palabras.
  de: «Im» es "in dem" fundido, y va con todas las estaciones y meses. «Dunkel» completa al verbo, así que va al final.
  fr: El francés dice que "hace noche". Tres estaciones llevan «en», pero la primavera es "au printemps".
  it: «D'inverno» es literalmente "de invierno". «Presto» puede ser temprano, pronto o rápido.
  pt: '«No» no es una negación. Es "em" y "o" fundidos: "en el".'
  ja: El invierno es el tema, así que no necesita "en". "Hayai" y "kurai" cambian su terminación a «-く» ante el verbo.
cannot-stand-heat:
  from: f67934
  labels: yo | poder | no | aguantar | el | calor
  keywords: aguantar, insoportable, odio, sofocante, bochorno
  glosses: stand = aguantar | hold = sostengo | de/die = la | fr/la = la
  en: Tras «can't», «stand» significa "soportar" y no tiene que ver con estar de pie. El inglés "support" es apoyar.
  tr: «Dayan-» también es "apoyarse", y lo que aguantas lleva la terminación "a". Dentro del verbo, «-amı-» es "no poder".
  es: «Soporto» no necesita el "poder" del inglés, el turco y el japonés. Puede engañar a quien habla inglés, para quien "support" es apoyar.
  de: Aguantar es "sostener hasta el final", sin "poder". «Nicht» va casi al final, justo antes de la parte separada, «aus».
  fr: «Supporte» es "soporto". La frase vale para odiar el calor y para que te haga daño.
  it: «Il» convierte el adjetivo "caliente" en el sustantivo "calor". Una vocal separa «sopporto» de "supporto", apoyo.
  pt: «Aguento» es "aguanto". Su u se pronuncia, aunque no lleve diéresis.
  ja: «-さ» convierte "caluroso" en "calor". Luego el verbo apila «-られ-», "poder", y «-ない», "no".
sea-calm:
  from: 48ff7c
  labels: el | mar | estar | tranquilo
  keywords: océano, olas, playa, calma, nadar, sereno
  glosses: was = estaba | calm-was = calmo-estaba | fr/La = la
  en: La l de «calm» suele ser muda. En la playa, los estadounidenses suelen decir "ocean" más que «sea».
  tr: La terminación «-di», "estaba", va directo sobre el adjetivo. Un mar muy liso está "çarşaf gibi", como una sábana.
  es: «Estaba» pinta ese momento, y "era" describiría cómo solía ser. El portugués distingue igual.
  de: «Meer» es el mar, sin confusión posible. "Die See" también es el mar, pero "der See" es un lago.
  fr: «Mer» es femenino y suena igual que "mère", madre. «Était» es el imperfecto, y vale por "era" y "estaba".
  it: «Mare» termina en e, pero «il» y «calmo» muestran que es masculino. Un mar picado está "mosso", movido.
  pt: «Estava» describe cómo estaba ese día, y "era calmo", cómo solía ser, igual que en español.
  ja: «穏やか» es de los adjetivos que no cambian de tiempo, así que «でした» lleva el pasado. También describe a una persona apacible.
wear-sunscreen:
  from: a20805
  labels: no | olvidar | el | sol | crema
  keywords: bloqueador, filtro, bronceador, quemadura, playa, crema
  glosses: en/the = la | de/Vergiss = olvida | de/die = la | fr/oublie = olvides | fr/la = la | it/la = la | pt/esquece = olvides
  en: '«Sunscreen» nombra lo que hace: una pantalla contra el sol. En el Reino Unido suele ser "sun cream".'
  tr: Con el acento justo antes de «-ma», esa terminación prohíbe. Si acentúas «-ma», la palabra es el sustantivo "el olvidar".
  es: La orden negativa pide el subjuntivo «olvides». El italiano usa el infinitivo, y el alemán y el francés, el mismo imperativo que para afirmar.
  de: «Nicht» llega al final, así que hasta entonces suena a "olvida el protector".
  fr: El sol aparece como adjetivo, «solaire», tras su sustantivo. La orden de confianza «oublie» no lleva s final.
  it: Para decirle a un amigo que no haga algo, el italiano usa «non» con el infinitivo.
  pt: «Não esquece», sin subjuntivo, es como se le dice a un amigo en Brasil. Por escrito es "não esqueça".
  ja: El protector es un "frena quemaduras de sol". La terminación «-ないで» pide que no se haga algo.
see-stars:
  from: a329a3
  labels: uno | poder | ver | las | estrellas
  keywords: noche, cielo despejado, estrellado, visibles, mirar
  glosses: it/vedono = ven | de/die = los
  en: Este «you» es cualquiera, como nuestro "se". El inglés suele poner «can» con los verbos de ver y oír.
  tr: Las estrellas son el sujeto. Añadir «-ün-» a «gör-», "ver", da "verse", sin nombrar a nadie.
  es: «Se ven» concuerda con las estrellas, como en italiano. El inglés y el alemán nombran a alguien que "puede" verlas.
  de: «Man» es la gente en general, como "uno". Con doble n y mayúscula, "Mann" es un hombre.
  fr: «On» es cualquiera o, al conversar, "nosotros". Aquí basta «voit», ve, sin "poder".
  it: Con «Si» no se nombra a quien mira, y el verbo concuerda con las estrellas, como en español. Para la luna es "si vede la luna".
  pt: «Dá para», literalmente "da para", es la forma cotidiana de decir "se puede".
  ja: «見える» es verse, sin esfuerzo. Mirar a propósito es "miru".
depends-on-weather:
  from: 988bda
  labels: eso | depender | de | el | tiempo
  keywords: tiempo, quizás, pronóstico, planes, según
  glosses: en/on = sobre | fr/la = la
  en: «Depends» va con «on», no con "of". "It depends" es también una respuesta completa.
  tr: El plan está "atado al" tiempo. «Bağlı» es un adjetivo, así que la frase no tiene verbo.
  es: En español se depende "de", aquí dentro de «del»; en inglés, "sobre". No hace falta el sujeto del inglés, el alemán y el francés.
  de: '"Cuelga del" tiempo, la misma imagen que hay en "depender", de "pender". «Vom» es la contracción de "von dem".'
  fr: «Météo» es el pronóstico y, en el habla diaria, el tiempo mismo. "Du temps" también sirve, con los dos sentidos de "tiempo".
  it: Se depende con "da", no con "di", y con "il" forma «dal». Solo el contexto dice que «tempo» es el clima.
  pt: «Do» es "de" y "o" en una palabra, como "del". En casi todo Brasil, la última sílaba de «depende» suena "yi".
  ja: Pon «によります» tras un sustantivo para decir que eso decide. "Hito ni yorimasu" es "depende de la persona".
think-will-rain:
  from: 9aa88f
  labels: yo | creer | que | ello | llover
  keywords: pronóstico, parece, lluvia, probablemente, paraguas
  glosses: 'tr/yağmur = lluvia | ja/雨 = lluvia | en/think = pensar | fr/pense = pensar | it/Penso = pienso : pensar + yo'
  en: Lo pensado sigue directamente a «I think». El nexo "that" (que) es posible, pero al hablar suele omitirse.
  tr: «Sanırım» funciona como "probablemente". Puede abrir la frase, y sigue una afirmación sin ningún nexo.
  es: Aquí «que» no se omite; el inglés y el alemán sí lo callan. Para suponer decimos «creo», donde el inglés, el francés y el italiano dicen "pienso".
  de: 'Con solo una coma de enlace, «wird» se queda en segundo lugar. Añadir "dass" lo manda al final: "dass es regnen wird".'
  fr: El nexo "que" no se omite, pero se reduce a «qu'» ante vocal. «Va» forma el futuro próximo, sin "a".
  it: «Penso che» suele llevar subjuntivo, pero una predicción puede ir en futuro simple, «pioverà».
  pt: «Acho que» es el "creo que" cotidiano, del verbo "achar", hallar. El nexo «que» no se omite.
  ja: Lo pensado va primero, «と» lo cierra como unas comillas, y "creo" va al final. Solo ese último verbo es cortés.
sunny-but-cold:
  from: 37f79e
  labels: estar (soleado) | soleado | pero | estar (frío) | frío
  keywords: soleado, fresco, despejado, helado, clima
  glosses: it-is = ello-está | de/ist = está | it/è = es | pt/está = está
  en: «But» une dos oraciones completas, cada una con su «it» vacío. La forma corta es "it's sunny but cold".
  tr: «Hava» es el sujeto de ambas mitades, así que se dice una vez. «Ama» va entre ellas y no necesita coma.
  es: A ambos lados de «pero» va «hace» con un sustantivo. El inglés, el turco y el alemán usan dos adjetivos.
  de: «Aber» no altera el orden, así que «es ist» va igual en ambas mitades. El segundo suele omitirse.
  fr: «Mais» une dos oraciones sin cambiar el orden. «Il fait beau», "hace bonito", es la forma habitual de decir que hay sol.
  it: Las mitades a cada lado de «ma» llevan verbos distintos. Literalmente, "hay el sol, pero hace frío".
  pt: «Mas» es "pero". Muchos brasileños lo pronuncian igual que "mais", más, aunque se escriben distinto.
  ja: «けど», "pero", se pega al final de la primera mitad, así que la pausa va después y no antes.
stayed-because-snowed:
  from: d9f753
  labels: nosotros | quedarse | porque | ello | nevar
  keywords: nieve, nevada, varados, atrapados, quedarse, motivo
  glosses: en:stayed = quedamos | pt:stayed = quedamos | ja:stayed = quedamos | en:snowed = nevó | de:snowed = nevaba | pt:snowed = nevó | for = por | de:are = somos | we-are = somos | tr/Kar = nieve | ja/雪 = nieve
  en: '«Because» introduce una oración con su propio sujeto. Ante un sustantivo se usa "because of": "because of the snow", por la nieve.'
  tr: La causa va primero, y «için» la cierra. Se lee "por el caer de la nieve, nos quedamos".
  es: Tras «porque», «nevó» es toda una oración, sin sujeto. «Nos quedamos» es igual en presente y en pasado; aquí se entiende como pasado.
  de: «Weil» manda su verbo al final de la oración. Al hablar también oirás "weil es geschneit hat".
  fr: '"Parce que" pierde su última vocal ante «il». «On» es el "nosotros" cotidiano y lleva el singular «est».'
  it: «Perché» da la causa, y la misma palabra pregunta "por qué". Un grupo de mujeres dice "rimaste".
  pt: Tras «porque», «nevou» es toda una oración. En Brasil, «ficamos» es presente y pasado, igual que "nos quedamos".
  ja: La causa va primero, con «ので», "porque", al final. Suena más suave y cortés que "kara".
