your-name:
  from: 28f7d9
  labels: cuál | ser | su | nombre
  keywords: nombre, llamarse, presentarse, conocer, quién es
  glosses: you = usted | your = su | tr/ne = qué | ja/何 = qué | fr/appelez = llama
  en: 'El inglés pregunta con un sustantivo, "qué es su nombre": usa «What» donde nosotros diríamos "cuál".'
  tr: La terminación «-ınız» es un "su" de cortesía. No hace falta palabra para "es".
  es: El español pregunta «Cómo se llama», con un verbo reflexivo, como el francés y el italiano. El inglés, el turco y el japonés preguntan por el nombre.
  de: «Heißen» es "llamarse", pero sin pronombre reflexivo. El cortés «Sie» lleva siempre mayúscula.
  fr: El primer «vous» es el reflexivo, como "se". El segundo es el sujeto, que pasa tras el verbo para preguntar.
  it: El trato cortés usa la tercera persona, como con "usted", así que también puede preguntar por él o por ella.
  pt: El portugués pregunta con «Qual», cuál, y suele poner un artículo antes del posesivo.
  ja: El respetuoso «お-» indica que el nombre no es el tuyo, así que "su" se omite. «か» marca la pregunta.
speak-english:
  from: ca6df7
  labels: usted | hablar | inglés
  keywords: idioma, lengua, entender, comunicarse, hablar, saber
  en: «Do» no significa nada aquí. Va delante solo para convertir la afirmación en pregunta.
  tr: El turco suele preguntar si sabes un idioma. «Musunuz» une la partícula interrogativa con un "usted".
  es: Con «Habla», el "usted" se sobrentiende; el alemán y el francés necesitan el pronombre. El nombre del idioma va en minúscula, y en inglés, con mayúscula.
  de: Para preguntar basta poner el verbo al principio. Los idiomas, como todo sustantivo alemán, llevan mayúscula.
  fr: El verbo y el sujeto cambian de lugar y se unen con guion. En el habla relajada oirás "vous parlez anglais ?".
  it: «Parla» es la forma para desconocidos; a un amigo se le dice "parli". La pregunta se marca con la entonación.
  pt: Las palabras conservan el orden de la afirmación. «Você» lleva el verbo en tercera persona, igual que "usted".
  ja: «話せます» es la forma de "poder" del verbo, así que preguntas por la capacidad. «-語» marca el nombre de un idioma.
where-from:
  from: a3f391
  labels: dónde | ser | usted | de
  keywords: país, nacionalidad, origen, ciudad, procedencia, venir
  glosses: are = es | come = viene
  en: «Where» pasa al principio y deja a su preposición, «from», sola al final.
  tr: 'Una palabra lo pregunta todo: «nere-» (dónde), «-li-» (de) y «-siniz» (usted). Una respuesta es "İzmirliyim", soy de Esmirna.'
  es: La preposición va junto a «dónde»; el inglés la deja al final. El origen va con «es», donde el alemán y el francés usan aquí "venir".
  de: El alemán pregunta de dónde vienes. «-her» añade a «wo-», "dónde", el movimiento hacia quien habla.
  fr: El francés usa "venir", y "de" se reduce a «d'» ante «où». La respuesta empieza con "je viens de".
  it: 'Se es "de" un lugar, y la respuesta suele nombrar una ciudad: "sono di Roma". «Lei» es "usted".'
  pt: «De onde» abre la pregunta, como en español, pero en Brasil el sujeto se queda antes del verbo.
  ja: Preguntas dónde está su origen. «どちら», literalmente "en qué dirección", es un "doko" (dónde) más cortés.
three-years:
  from: 58741e
  labels: yo | vivir | aquí | desde hace | tres | años
  keywords: cuánto tiempo, llevar, residente, residir, duración
  glosses: 'been = estado | from = desde | en/for = por | ja/三年間 = tres-años-lapso : tres + años + lapso'
  en: Para algo que empezó antes y sigue, el inglés usa aquí tres formas verbales, "he estado viviendo". El presente simple no serviría.
  tr: «-dır» significa "desde hace", y el verbo va en presente. Tras un número, el sustantivo queda en singular.
  es: El verbo va en presente porque sigues aquí; el inglés usa un tiempo compuesto. «Desde hace» son dos palabras donde el alemán, el francés y el italiano usan una.
  de: El alemán usa el presente con «seit», "desde hace". El tiempo suele ir antes que el lugar.
  fr: El presente con «depuis» dice que sigue siendo cierto. Un pasado con "pendant" significaría que ya te fuiste.
  it: El verbo va en presente, como en español, y «da» por sí solo equivale a "desde hace".
  pt: «Há», literalmente "hay", mide el tiempo hasta ahora, como nuestro "hace".
  ja: «三年間» reúne en una palabra el número, "año" y "lapso". «-でいます» indica un estado que continúa.
dont-understand:
  from: 3e715a
  labels: yo | no | entender
  keywords: comprender, confundido, no entendí, idioma, perdón
  en: «Understand» nombra un estado, así que queda en presente simple aunque hables de este mismo instante.
  tr: El "no" es «-mı-», en medio de la palabra. Si se te escapó un comentario, usa el pasado, "anlamadım".
  es: La negación va delante y suelta; el turco y el japonés la meten en el verbo. El «-ie-» de este verbo aparece cuando esa sílaba es tónica.
  de: «Nicht» sigue al verbo. Para señalar algo concreto, di "das verstehe ich nicht", eso no lo entiendo.
  fr: La negación tiene dos mitades, «ne» y «pas», una a cada lado del verbo. La ds final de «comprends» es muda.
  it: El verbo "capire" gana «-isc-» ante la terminación de "yo". Para algo recién dicho, usa "non ho capito".
  pt: En Brasil suele usarse el pasado para algo recién dicho. El presente "não entendo" es para una dificultad duradera, como todo un idioma.
  ja: «分かりません» vale por "no entiendo" y por "no sé". La negación va al final, en «-ません».
speak-slower:
  from: b278cc
  labels: hablar | más | despacio | por favor
  keywords: lento, lentamente, muy rápido, entender, hablar
  glosses: you = usted | en/Speak = hable | tr/konuşun = hable | de/Sprechen = hable | fr/Parlez = hable | it/Parli = hable | pt/Fale = hable | ja/話して = hable
  en: «-ly» equivale a "-mente", y estos adverbios comparan con «more». En el habla informal también oirás "speak slower".
  tr: «Yavaş» es "lento" y "lentamente". La orden va al final, y «-un» la vuelve cortés.
  es: 'Una vocal marca la cortesía en «hable»; el inglés no la marca. Ojo: en parte de América, «despacio» también es "en voz baja".'
  de: El alemán compara con la terminación «-er», por larga que sea la palabra. La orden cortés conserva su «Sie».
  fr: «-ment» vuelve adverbio a "lente", lenta, como nuestro "-mente". "Moins vite", menos rápido, es igual de común.
  it: «Parli» es la orden cortés; a un amigo se le dice "parla". También se oye "più piano", que puede ser además "más bajo".
  pt: «Devagar» es el "despacio" cotidiano, y "lentamente" suena libresco. Entre amigos se dice "fala" en vez de «fale».
  ja: «ください» no es un "por favor" suelto. Sigue a la forma en «-て» del verbo y pide esa acción; literalmente es "deme".
what-word-means:
  from: c61253
  labels: qué | esta | palabra | significar
  keywords: significado, querer decir, definición, traducir, vocabulario
  glosses: pt/O = lo
  en: El auxiliar «does» se lleva la s que tendría "means", así que el verbo principal queda sin terminación.
  tr: «Demek» es el infinitivo "decir". Pon cualquier palabra antes de «ne demek» para preguntar su significado.
  es: Tras «qué» viene el verbo, y el sujeto «esta palabra» queda al final. El inglés y el portugués de Brasil lo dejan en medio.
  de: «Bedeutet» se usa para el significado de una palabra. Para lo que quiere decir una persona hay otro verbo, "meinen".
  fr: En francés una palabra «veut dire» algo, exactamente como nuestro "quiere decir".
  it: «Cosa» es el "qué" de todos los días. "Vuol dire", quiere decir, puede reemplazar a «significa».
  pt: Aquí "qué" son dos palabras, «o que». El habla de Brasil usa «essa» para "esta" y para "esa".
  ja: El japonés usa el sustantivo «意味», "significado", y pregunta qué clase de significado es la palabra.
can-repeat:
  from: 15487d
  labels: poder | usted | repetir | eso
  keywords: otra vez, de nuevo, repita, perdón, no escuché, mande
  glosses: do = hacer | it = lo
  en: «That» remite a lo que se acaba de decir. Parece una pregunta sobre capacidad, pero es un pedido, como en español.
  tr: «Tekrar» se vuelve verbo con ayuda de "etmek", hacer. Ese auxiliar recibe «-ebil-», que significa "poder".
  es: «-lo» se pega al infinitivo o pasa al frente, "¿lo puede repetir?". El francés, el italiano y el portugués aquí lo omiten.
  de: «Können» manda el verbo principal al final. «Wiederholen» se forma con «wieder-» (otra vez) y «-holen» (traer).
  fr: «Répéter» no necesita objeto si está claro qué no oíste. Un simple "pardon ?" sirve igual.
  it: Bastan dos palabras. Con «Può», el "usted" se sobrentiende; a un amigo se le dice "puoi".
  pt: En Brasil suele omitirse el objeto cuando es obvio. A menudo cae hasta «você», y queda «pode repetir».
  ja: Repetir es "decir una vez más". «もらえます» pregunta si puedes recibir eso como un favor.
learning-spanish:
  from: ca4a93
  labels: yo | aprender | español
  keywords: estudiar, idioma, castellano, principiante, practicar, clases
  glosses: am = estoy
  en: «I'm learning» abarca un proyecto de estos meses, como "estoy aprendiendo". El nombre del idioma lleva mayúscula.
  tr: 'La terminación «-ca» convierte un pueblo en su idioma: de "İspanyol", un español, sale «İspanyolca».'
  es: «-iendo» marca lo que está en curso, donde el alemán y el francés usan el presente. Aquí el idioma va sin artículo; el francés y el italiano lo ponen.
  de: El presente simple cubre "estoy aprendiendo". "Ich studiere Spanisch" significaría que es tu carrera universitaria.
  fr: El idioma que aprendes lleva artículo, aquí «l'». Su nombre va en minúscula, como en español.
  it: El idioma lleva artículo, y ante s más consonante ese artículo es «lo» en vez de "il".
  pt: Brasil marca la acción en curso con «-ndo», como nosotros. En Portugal dicen "estou a aprender".
  ja: «スペイン語» es "España" más "idioma". El verbo es el sustantivo «勉強», "estudio", seguido de "estoy haciendo".
how-old:
  from: f9ccda
  labels: cuán | viejo | ser | tú
  keywords: edad, cumpleaños, cumplir, joven, mayor
  glosses: have = tener | you-have = tienes | are = eres
  en: 'La edad no se tiene: se pregunta "qué tan viejo eres". Aquí «old» no implica vejez, así que vale también para un niño.'
  tr: Se está "en" una edad. Para responder, pon un número en lugar de «kaç» y cambia «-sın» por "-yım".
  es: En español los «años» se tienen, como en italiano y portugués. En inglés y en alemán se pregunta "qué tan viejo eres".
  de: 'En alemán la edad no se tiene, se es: "qué tan viejo eres". La respuesta es "ich bin zwanzig", soy veinte.'
  fr: 'La edad se tiene, y el francés informal deja «quel âge» al final. La respuesta lleva "ans", años: "j''ai vingt ans".'
  it: El italiano pregunta cuántos años tienes, como nosotros. Alarga bien la doble n de «anni».
  pt: La edad va con «tem», "tiene". También puedes preguntar "qual é a sua idade?", ¿cuál es tu edad?
  ja: «-歳» es el contador de los años de edad, y «何-» ocupa el lugar del número. Una versión cortés es "oikutsu desu ka".
born-in-canada:
  from: ab5841
  labels: yo | nacer | en | Canadá
  keywords: nacimiento, nacer, canadiense, nacionalidad, origen
  glosses: was = fui | I-am = soy | fr:born = nacida | it:born = nacida
  en: «Was born» es la pasiva del verbo "bear", dar a luz. El inglés no tiene un verbo activo simple como "nacer".
  tr: Un apóstrofo separa el nombre de su terminación, aquí «-da», "en". El mismo verbo se usa para la salida del sol.
  es: «Nací» es un verbo activo corriente, mientras que el inglés usa una pasiva. «Canadá» va aquí sin artículo; el francés y el portugués lo ponen.
  de: Uno "es" nacido, con «bin» y «geboren» a ambos lados del lugar. También es común "wurde geboren", lo habitual con una fecha.
  fr: «Canada» es masculino y lleva «au»; los países femeninos llevan "en". Un hombre escribe "né".
  it: Este pasado se forma con "ser", así que «nata» concuerda con quien habla. Un hombre dice "nato".
  pt: La mayoría de los países lleva artículo. «No» es "em" (en) fundido con "o" (el), no una negación.
  ja: «で» sigue al lugar donde ocurre un hecho. Los nombres extranjeros, como «カナダ», se escriben en katakana.
where-you-live:
  from: 24f017
  labels: dónde | tú | vivir
  keywords: casa, dirección, barrio, colonia, domicilio, ciudad
  en: «Live» es residir en un lugar y también estar vivo, como "vivir". La pregunta necesita el auxiliar «do».
  tr: El verbo cotidiano para residir en un lugar es "oturmak", que también significa "sentarse".
  es: Tras «Dónde» basta una palabra. «Vives» sirve para el domicilio y para la vida, que el alemán y el portugués suelen separar.
  de: «Wohnst» habla de tu domicilio. "Leben" es vivir en sentido amplio, incluido estar vivo.
  fr: El francés informal deja «où» al final, donde irá la respuesta. Sin su acento, "ou" significa "o".
  it: «Abiti» se acentúa en la primera sílaba. Es pariente de "habitar", pero de uso cotidiano.
  pt: «Mora» viene de "morar", el verbo corriente para residir. No lo confundas con "morre", "muere".
  ja: «住んでる» es la forma corta, hablada, de "sunde iru". Un «の» final hace una pregunta amistosa.
like-reading:
  from: ccb5ba
  labels: yo | gustar de | leer
  keywords: libros, lectura, pasatiempo, afición, tiempo libre
  glosses: pt/gosto = gusto
  en: El sujeto es «I», yo, y «-ing» convierte el verbo en el nombre de una actividad. "I like to read" significa casi lo mismo.
  tr: «-ma-» vuelve sustantivo a "leer", y «-yı» lo marca como objeto. Un mismo verbo vale por gustar y por amar.
  es: El sujeto es «leer», y por eso se dice «gusta». El italiano lo arma igual; en inglés, francés y portugués el sujeto es "yo".
  de: No hace falta un verbo para "gustar". Añade «gern», "con gusto", a lo que disfrutes hacer.
  fr: Ante una actividad, «aime» equivale a "me gusta", con "yo" como sujeto. Ante una persona significa "amo".
  it: Funciona igual que "me gusta". Con un infinitivo como «leggere», «piace» queda en singular.
  pt: «Gosto» tiene como sujeto a "yo" y necesita «de» ante lo que gusta, sea sustantivo o verbo.
  ja: No hay verbo. «好き» es un adjetivo que significa "que gusta", y el sustantivo «読書» es la lectura de libros.
play-guitar:
  from: 6b7caf
  labels: yo | tocar | la | guitarra
  keywords: música, instrumento, músico, banda, guitarrista, pasatiempo
  en: '«Play» vale por "tocar" y por "jugar". «The» no señala una guitarra concreta: tras «play», los instrumentos suelen llevarlo, y los deportes, no.'
  tr: El verbo "çalmak" es tocar un instrumento, sonar y también robar. Para los juegos se usa "oynamak".
  es: En español los instrumentos se tocan, de ahí «Toco», como en portugués. En inglés, alemán y francés se "juegan".
  de: El instrumento va sin artículo. «Spiele» sirve por igual para tocar, jugar y actuar.
  fr: En francés se "juega" «de» un instrumento, pero "à" un juego o un deporte.
  it: Haces sonar el instrumento. «Suono» es también el sustantivo "sonido", y para los juegos se usa "giocare".
  pt: En Brasil, «violão» es la guitarra acústica, y "guitarra", la eléctrica. «Toco» tiene los mismos sentidos que en español.
  ja: El verbo depende del instrumento. «弾く» es para cuerdas y teclas; las flautas se soplan y los tambores se golpean.
weekend-how:
  from: 927833
  labels: cómo | estar | tu | semana | fin
  keywords: sábado, domingo, finde, qué tal, días libres
  glosses: was = fue | how-was = cómo-fue
  en: «How was» pide una opinión, no un relato. "Good, thanks" ya es una respuesta completa.
  tr: El "estuvo" es una terminación, «-dı», y se pega directamente al interrogativo «nasıl-».
  es: «Fin de semana» pone primero el fin, como el portugués. El inglés, el turco, el alemán y el japonés empiezan por la semana.
  de: «War» vale por "era", "fue" y "estuvo". El compuesto une "Woche" (semana) y "Ende" (fin) con una n de enlace.
  fr: El francés informal pregunta "fue cómo" y nombra el sujeto después. «Week-end» viene del inglés.
  it: El italiano pregunta cómo "ha ido" el fin de semana, y es obvio de quién. Junto al préstamo «weekend» existe "fine settimana".
  pt: «Foi» es el pasado de "ser" y de "ir" a la vez, igual que nuestro "fue".
  ja: «週末» se escribe con los caracteres de "semana" y "fin". «だった» es la forma informal de "deshita", fue.
have-cat:
  from: ac6e08
  labels: yo | tener | un | gato
  keywords: mascota, animal, gatito, gata, minino
  glosses: it/Ho = tengo | de/eine = una
  en: Un sustantivo contable en singular, como «cat», lleva aquí «a». Los británicos suelen decir "I've got a cat".
  tr: El turco no tiene un verbo cotidiano para "tener". Dices que tu gato existe, con «-m» para "mi".
  es: «Un gato», en masculino, nombra también a la especie; en alemán lo hace el femenino. «Tengo» sirve para mascotas y cosas; el japonés usa aquí "criar".
  de: La palabra general, «Katze», es femenina. El macho es un "Kater", que también significa resaca.
  fr: La t de «chat» es muda. Añade "dans la gorge", en la garganta, y significa que estás ronco.
  it: La h de «ho» es muda. Al escribir, distingue "tengo" de la conjunción "o".
  pt: «Um» es "un" y "uno". En la jerga de Brasil, un «gato» es también un hombre guapo.
  ja: Tener una mascota lleva su propio verbo, "kau", criar un animal. «猫» no indica si hay un gato o varios.
your-number:
  from: 8d587a
  labels: dar | me | tu | número
  keywords: teléfono, celular, contacto, WhatsApp, llamar, pásame
  glosses: pass = pasa | en/Give = da | tr/ver = da | de/Gib = da | fr/Donne = da | ja/教えて = di
  en: «Me» va suelto y no necesita "to" justo tras el verbo. Aquí «number» se entiende como el número de teléfono.
  tr: «Numaranı» apila «-n-» (tu) y la terminación de objeto «-ı». La raíz sola, «ver», es la orden informal.
  es: «-me» se pega al imperativo, como en italiano, pero «Tu» va sin el artículo que el italiano le pone.
  de: El verbo "geben" cambia de vocal en el imperativo «gib». Una «Nummer» identifica algo; el número que expresa una cantidad es "Zahl".
  fr: Tras un imperativo afirmativo, "me" pasa a «moi» y se une con guion. Una cantidad no es un «numéro», sino un "nombre".
  it: 'El imperativo corto "da''" dobla la m de «-mi». El posesivo lleva artículo: «il tuo».'
  pt: Pides que te pasen el número. En Brasil la frase puede empezar con «me», mientras que en Portugal dicen "dá-me".
  ja: 'La información no se da: se dice. «教えて» viene del verbo que también significa "enseñar".'
know-each-other:
  from: 0a5d15
  labels: ustedes | conocer | uno a otro
  keywords: conocerse, presentar, presentación, conocidos, amigos
  glosses: Q-you = Q-ustedes | are = son | ja/お知り合い = HON-conocidos
  en: «You» es igual en singular y en plural, así que solo «each other» muestra que preguntas a dos o más.
  tr: Una sola letra, «-ş-», significa "uno a otro". Convierte "tanımak", conocer, en "tanışmak", conocerse.
  es: «Se» basta para decir "uno a otro", donde el inglés usa dos palabras. «Ustedes» marca un plural que el inglés "you" no distingue.
  de: «Sich» es reflexivo y recíproco, como "se". «Kennen» es conocer, y "wissen", saber, casi igual que en español.
  fr: La palabra repetida no es un error. El primer «vous» es el sujeto, y el segundo equivale a "se".
  it: «Vi» significa "uno a otro", y «-ete» marca "ustedes". La misma forma sirve para amigos y desconocidos.
  pt: «Vocês» equivale a "ustedes". "Conhecer" y "saber" se reparten el trabajo como en español.
  ja: Preguntas si "los dos" son conocidos. Ese sustantivo une «知り» (conocer) y «合い» (hacerlo mutuamente).
favorite-movie:
  from: ee89fb
  labels: cuál | ser | tu | favorita | película
  keywords: cine, peli, preferida, filme, mejor, gustar
  glosses: de/Was = qué | tr/ne = qué | ja/何 = qué | ja/好きな = que-gusta
  en: El inglés pregunta con «What», qué, y pone «Favorite» antes del sustantivo. Los británicos escriben "favourite" y prefieren "film".
  tr: «En sevdiğin» es una pequeña oración, "que más amas", puesta antes del sustantivo como un adjetivo.
  es: «Cuál» elige entre varias, y "qué es" suele pedir una definición. El inglés y el alemán usan aquí su "qué".
  de: «Lieblings-», de la palabra para "predilecto", se une a casi cualquier sustantivo para nombrar tu favorito.
  fr: «Quel», «ton» y «préféré» son masculinos por «film», le preguntes a quien le preguntes.
  it: «Qual è» se escribe sin apóstrofo. El adjetivo «preferito» sigue a su sustantivo, como en español.
  pt: «Favorito» va tras el sustantivo, que aquí es masculino. Al hablar rápido suele caerse «é», y queda "qual o seu".
  ja: «一番», literalmente "número uno", significa "lo más". Una pregunta informal puede terminar en «何», sin ningún verbo.
cannot-dance:
  from: 293274
  labels: yo | no | saber | bailar
  keywords: baile, fiesta, discoteca, danza, no puedo
  glosses: I-know = sé | de:can = puedo | tr/Dans = baile
  en: Una habilidad necesita «how» (cómo) tras «know». Más corto, "I can't dance" dice lo mismo.
  tr: 'Bailar es "hacer baile". «Etmeyi» lo convierte en sustantivo: aquello que no sabes.'
  es: El español separa «Sé», la habilidad, de "puedo", la posibilidad. El alemán y el japonés usan aquí "poder" para ambas.
  de: El alemán usa «kann» también para lo aprendido, así que puede ser "no sé bailar" o "no puedo bailar".
  fr: «Sais» va directo al infinitivo, como "sé". La negación rodea solo al primer verbo.
  it: «So», "sé", es el verbo de las habilidades. «Ballare» es el baile cotidiano, y "danzare" hace pensar en un escenario.
  pt: «Sei» es "sé", del verbo "saber". «Dançar» es el "bailar" de todos los días, y su ç suena como s.
  ja: Un verbo lo dice todo. "Odoru" (bailar) pasa a "odoreru" (poder bailar), y «-ない» añade el "no".
city-beautiful:
  from: 6e6e3f
  labels: esta | ciudad | ser | hermosa
  keywords: bonita, linda, bella, preciosa, pueblo, turismo
  en: Ni «this» ni «beautiful» cambian de género, porque los sustantivos ingleses no lo tienen.
  tr: No hace falta "es". Sin refuerzo, «güzel» puede ser un tibio "bonito", así que el elogio suele llevar «çok».
  es: El femenino de «ciudad» se repite en «esta» y «hermosa». El inglés, el turco y el japonés no tienen género que concordar.
  de: «Wunder-» (maravilla) refuerza a «-schön», que sin ese refuerzo puede ser un simple "bonito". Tras «ist», el adjetivo no concuerda.
  fr: «Belle» es el femenino de "beau" y concuerda con «ville». El mismo sustantivo sirve para ciudades grandes y chicas.
  it: «-issima» equivale a "-ísima", y en Italia se usa mucho al elogiar. «Città» se acentúa en la última vocal.
  pt: «Linda» es más fuerte que "bonita". Termina en «-a» porque «cidade» es femenino, como "ciudad".
  ja: El «ね» final invita a estar de acuerdo. «きれい» significa "limpio" además de "hermoso".
come-with-us:
  from: 83b153
  labels: venir | con | nosotros
  keywords: acompañar, acompáñanos, invitar, invitación, únete, juntos
  glosses: us = nosotros | the = la | en/Come = ven | tr/gel = ven | de/Komm = ven | fr/Viens = ven | it/Vieni = ven | pt/Vem = ven | ja/おいで = ven
  en: Tras una preposición, "we" pasa a «us», mientras que nuestro "nosotros" no cambia. Se dice «come» porque el otro se une a ti.
  tr: La terminación «-le» significa "con". Ante ella, el pronombre "biz" toma su forma posesiva, «bizim-».
  es: «Nosotros» no cambia tras la preposición, mientras que el pronombre inglés y el alemán sí. Además tiene femenino, "nosotras", cosa que no ocurre en francés ni en italiano.
  de: «Mit» también puede ir sin «uns». Un simple «komm mit» significa "ven tú también".
  fr: Entre amigos se dice mucho "on" por "nosotros", pero tras una preposición como «avec» tiene que ser «nous».
  it: «Vieni» es "ven" y también "vienes", así que con entonación ascendente pregunta "¿vienes con nosotros?".
  pt: «A gente» no es "la gente", sino el "nosotros" cotidiano de Brasil. La forma cuidada de "con nosotros" es "conosco".
  ja: «一緒に», "juntos", hace innecesario el "nosotros". «おいで» es un "ven" cariñoso, para amigos y niños.
who-won:
  from: 9eab78
  labels: quién | ganar | el | partido
  keywords: juego, marcador, ganador, fútbol, resultado, deporte
  glosses: en:won = ganó | tr:won = ganó | pt:won = ganó | ja:won = ganó | it/la = la
  en: No hace falta el auxiliar "did" cuando el interrogativo es el propio sujeto. «Won» suena igual que "one", uno.
  tr: «Kim» va justo antes del verbo, el lugar del énfasis. La terminación de objeto de «maçı» indica que es un partido concreto.
  es: El español separa «partido», "partida" y "juego", que el inglés puede llamar igual. «Ganó» va sin el auxiliar del francés y el italiano.
  de: «Wer» significa "quién". «Hat» y «gewonnen» forman un marco alrededor del objeto.
  fr: 'El francés hablado forma este pasado con "haber": «a gagné». Un partido es un «match», no un "jeu".'
  it: '«Vinto» es el participio irregular de "vincere". Ojo con la a de «partita»: un "partito" es un partido político.'
  pt: «Ganhou» es "ganó". El mismo verbo sirve para ganar dinero y, además, para recibir un regalo.
  ja: Con dos equipos se pregunta «どっち», "cuál de los dos". El habla informal puede marcar el tema con una pausa, sin partícula.
what-studying:
  from: 27070f
  labels: qué | tú | estudiar
  keywords: universidad, carrera, facultad, estudiante, licenciatura
  glosses: are = estás | pt/O = lo
  en: «You» parte el verbo en dos. Dicho a un estudiante, pregunta por su carrera, no por la tarea de hoy.
  tr: En la universidad una carrera se "lee", así que la misma pregunta también puede ser "¿qué estás leyendo?".
  es: El presente simple pregunta por la carrera, donde el inglés usa la forma continua. «Estudias» lleva una e inicial que el italiano no tiene.
  de: «Studierst» se entiende aquí como cursar una carrera universitaria. Para la escuela o para preparar un examen se usa "lernen".
  fr: «Est-ce que», literalmente "es que", marca la pregunta y permite que «tu étudies» conserve su orden normal.
  it: La raíz de "studiare" ya termina en i, así que «studi» no añade otra para "tú".
  pt: '«O que» es un "qué" de dos palabras. Al conversar puede ir al final: "você estuda o quê?".'
  ja: «何» lleva «を», como cualquier otro objeto. El «の» final muestra que quieres saber más.
used-to-soccer:
  from: 020563
  labels: yo | antes | jugar | fútbol
  keywords: deporte, equipo, solía, de niño, pelota, jugar
  glosses: de:played = jugado | at-the = al | at = a
  en: El inglés no tiene imperfecto, así que marca un hábito pasado con «Used to», como "solía". No tiene que ver con usar.
  tr: «-rdı-» une la marca de hábito con el pasado, como nuestro imperfecto. «Eskiden» es literalmente "de antiguo".
  es: La terminación «-aba» expresa aquí un hábito pasado. El inglés añade otro verbo, y el alemán se apoya en su palabra para «antes».
  de: El alemán no tiene forma verbal para los hábitos pasados, así que «früher» hace el trabajo. Con él delante, «ich» pasa tras «habe».
  fr: «Jouais» es el imperfecto, como "jugaba". «Foot» es la forma corta y cotidiana de "football".
  it: El fútbol es «calcio», literalmente "patada". El «-av-» del verbo es nuestro "-ab-" de "jugaba".
  pt: «Jogava» es el imperfecto, con v; un solo partido sería "joguei". En Brasil también dicen "jogar bola", jugar a la pelota.
  ja: En japonés un deporte se "hace". «昔» puede ser la antigüedad o simplemente tus años de escuela.
you-are-right:
  from: 58c57d
  labels: tú | estar | en lo cierto
  keywords: de acuerdo, correcto, cierto, verdad, exacto
  glosses: have = tener | you-have = tienes | en:you-are = tú-estás | de/recht = razón | ja/その = ese
  en: 'La razón no se tiene: «Right», correcto, describe a la persona. «You''re» suena igual que "your", tu.'
  tr: «Hak-» es un derecho, «-lı-» significa "que tiene" y «-sın» dice "tú". No hace falta un verbo aparte.
  es: En español la «razón» se tiene, como en francés, italiano y portugués. El inglés y el turco usan un adjetivo.
  de: En alemán se "tiene" «recht», como nosotros tenemos razón. "Richtig" se dice de una respuesta correcta, no de quien la da.
  fr: 'La razón se tiene, sin artículo, como en español. Estar equivocado se arma igual: "tu as tort".'
  it: Una persona tiene «ragione», razón. Una respuesta correcta, en cambio, es "giusta".
  pt: «Tem razão» es "tiene razón". En Brasil también dicen "você está certo", o "certa" a una mujer.
  ja: El japonés le da la razón a lo dicho, no a la persona. «その通り» significa "justo así".
only-joking:
  from: 64df50
  labels: yo | solo | bromear
  keywords: broma, chiste, jugando, no es en serio, mentira
  glosses: was = estaba | tr/şaka = broma | ja/冗談 = broma
  en: «Only» se cuela entre las dos partes del verbo. En Estados Unidos suele acortarse todo a "just kidding".
  tr: Se "hace broma". «-ıyordu-» apila la marca de acción en curso y el pasado, como "estaba haciendo".
  es: «Bromeando» es un verbo propio, donde el turco y el alemán "hacen broma". El español distingue además "broma" de "chiste".
  de: 'Literalmente, "solo hice diversión", sin matiz de burla. Como aclaración rápida, basta decir «Spaß»: "es broma".'
  fr: El francés añade al final «c'est tout», "eso es todo". La terminación «-ais» es la del imperfecto, como "-aba".
  it: En una partitura, «scherzando» indica que se toca con aire juguetón. También sirve un simple "scherzavo".
  pt: «Brincando» no es "saltando", sino bromeando o jugando. Al hablar, «estava» se reduce a "tava".
  ja: 'No te nombras: dices que es una simple broma. «よ» se lo recalca a quien se lo creyó.'
how-pronounce:
  from: 328315
  labels: cómo | eso | pronunciar
  keywords: pronunciación, decir, sonido, acento, leer
  en: 'Donde usamos "se", el inglés usa la pasiva: "cómo es pronunciado". El sustantivo pierde una o: "pronunciation".'
  tr: De una palabra escrita preguntas cómo se lee, con «-n-» como marca de pasiva. El verbo formal es "telaffuz etmek".
  es: «Se» permite hablar de una acción sin nombrar a quien la hace. El inglés y el turco recurren a la pasiva, y el alemán, a un sujeto como "uno".
  de: Pronunciar es "hablar hacia afuera", y «aus» se separa hasta el final. «Man» es la gente en general, como "uno".
  fr: «Se prononce» funciona como "se pronuncia". «Ça» es la palabra que estás señalando.
  it: «Si» equivale a nuestro "se", no a "sí". El mismo molde da "come si scrive?", ¿cómo se escribe?
  pt: El interrogativo atrae a «se» delante del verbo. Acentúa la i de «pronuncia», porque "pronúncia" es el sustantivo.
  ja: «発音» se escribe "emitir sonido", y «します» lo vuelve verbo. De un kanji se pregunta cómo se lee, con "yomimasu".
come-often:
  from: 3386eb
  labels: tú | venir | aquí | seguido
  keywords: a menudo, frecuencia, ligar, coquetear, bar, acá
  glosses: Q-you = Q-tú
  en: El presente simple pregunta por un hábito. La pregunta es también una frase famosa para coquetear.
  tr: El movimiento pide «buraya», "hacia aquí", en vez de "burada". «-ir» es el tiempo de los hábitos.
  es: «Aquí» sirve para estar y para venir, mientras que el turco y el alemán cambian de palabra. «Seguido» es común en América; en España, "a menudo".
  de: Un verbo de movimiento lleva «hierher», "hacia acá". "Hier" a secas es para donde ya estás.
  fr: «Souvent» va justo después del verbo, antes del lugar. Basta subir la entonación para preguntar.
  it: «Spesso» suele ir justo tras el verbo. Como adjetivo, la misma palabra significa "grueso".
  pt: La frase hecha usa «sempre», "siempre", con el sentido de "seguido". En Brasil también se usa para coquetear.
  ja: '«よく» significa "bien" y también "seguido". Se apilan dos partículas: «に» para el destino y «は» para el tema.'
beer-on-me:
  from: 9b2be5
  labels: yo | invitar | te | una | cerveza
  keywords: trago, convidar, ronda, bar, chela, yo pago
  glosses: give = doy | en/buy = comprar | de/ein = un
  en: 'En inglés no se invita: se "compra". «''ll» hace un ofrecimiento en el momento, y «You» tras «buy» significa "para ti".'
  tr: El verbo "ısmarlamak" es pedir algo y pagárselo a otro. Su terminación «-yayım» ofrece, como "déjame".
  es: En español, «invito» ya dice quién paga. El inglés "compra" la cerveza, el francés la "ofrece" y el portugués la "paga".
  de: Invitar algo es "darlo hacia afuera". El verbo "ausgeben" se parte, y «aus» espera hasta el final.
  fr: «Offre» es dar como regalo, así que queda claro quién paga. Entre amigos también se dice "je te paie une bière".
  it: La bebida se "ofrece". En la caja, "offro io" significa "yo invito".
  pt: A alguien se le "paga" una cerveza, en presente. En Brasil usan «te» incluso con quien tratan de "você".
  ja: «おごる» es pagarle a alguien la comida o la bebida. Alarga la vocal de «ビール», porque "biru" es un edificio.
dont-know-either:
  from: d48c8c
  labels: yo | no | saber | tampoco
  keywords: ni idea, quién sabe, no sé, saber, duda
  glosses: 'it = lo | es/tampoco = tampoco : no + también | it/so = sé'
  en: En una frase negativa, "too" (también) cede su lugar a «either», que va al final y no niega por sí solo.
  tr: «Ben» se dice porque «de», "también", tiene que seguir a la palabra a la que se refiere. Este «de» se escribe separado.
  es: «Tampoco» reúne "también" y "no" en una palabra. El alemán y el portugués las dicen por separado.
  de: El alemán dice simplemente «auch nicht», "también no". «Weiß» se escribe igual que la palabra para "blanco".
  fr: Tras una negación, "aussi" (también) se cambia por «non plus». La respuesta corta es "moi non plus", yo tampoco.
  it: «Io» pasa al final para dar énfasis. Se niega dos veces, con «non» y "neanche", como en "no lo sé yo tampoco".
  pt: «Também não», literalmente "también no", es lo normal para "tampoco". Sin el verbo, queda "yo tampoco".
  ja: «も» es "también" o "tampoco", según el verbo. Necesita una palabra delante, así que aquí «私» no se puede omitir.
my-name-is:
  from: 045cc0
  labels: mi | nombre | ser | Ana
  keywords: nombre, soy, presentarse, presentación, llamarse
  glosses: en/is = es | pt/é = es | fr/appelle = llamo
  en: El inglés hace sujeto a «name» y lo enlaza con «is»; no dice "me llamo". En confianza basta "I'm Ana".
  tr: La terminación «-ım» significa "mi", y no hace falta "es". Pon "benim" delante para recalcar que el nombre es el tuyo.
  es: «Me llamo» es reflexivo, como en francés e italiano. El inglés y el turco dicen "mi nombre".
  de: «Heiße» dice "me llamo" en una palabra. Con el apellido también es común "mein Name ist".
  fr: Es reflexivo, como "me llamo", y "me" se reduce a «m'» ante vocal. Sin él, estarías llamando a otra Ana.
  it: «Mi chiamo» es "me llamo", con el "yo" en la terminación «-o». La ch suena como k.
  pt: «Meu» es masculino por «nome», aunque hable una mujer. También puedes decir "eu me chamo Ana".
  ja: «申します» es un "decir" humilde, y «と» marca el nombre como lo dicho. Nunca añadas "-san" a tu propio nombre.
dont-speak-german:
  from: df4569
  labels: yo | no | hablar | alemán
  keywords: idioma, lengua, entender, extranjero, hablar, saber
  en: '"Not" no puede negar a «speak» por sí solo, así que se apoya en el auxiliar "do", y los dos se contraen en «don''t».'
  tr: Dices que no sabes el idioma. "Konuşmuyorum", no estoy hablando, podría sonar a decisión tuya.
  es: «No» va justo antes del verbo, sin el auxiliar del inglés ni la segunda negación del francés. «Hablo» ya dice "yo".
  de: 'El alemán pone la negación en el sustantivo: hablas "ningún alemán". «Kein» ocupa el lugar de "nicht".'
  fr: «Ne» y «pas» rodean al verbo. Tras «parle», el nombre del idioma no necesita artículo.
  it: El país es "Germania", pero su idioma es «tedesco», pariente lejano de la palabra "Deutsch".
  pt: «Não» va antes del verbo, como nuestro "no". Rima con «alemão», porque ambos terminan en el nasal «-ão».
  ja: Dices que no puedes hablarlo. «は» aparta el alemán e insinúa que otro idioma quizá sirva.
say-in-english:
  from: 80e452
  labels: cómo | decir | esto | en | inglés
  keywords: traducir, traducción, palabra, se llama, vocabulario
  glosses: on = sobre
  en: «You» es aquí la gente en general, como nuestro "se". Con «say», esta pregunta lleva «how», igual que en español.
  tr: La «-n-» de «söylenir» lo convierte en "se dice", sin nombrar a nadie. «Nasıl» va justo antes del verbo.
  es: «Se dice» no nombra a nadie. El inglés pone un "tú" genérico, y el alemán y el francés, un pronombre como "uno".
  de: Ante el idioma va «auf», literalmente "sobre", donde decimos "en". «Man» es la gente en general; no lo confundas con "Mann", hombre.
  fr: «On» es la gente en general y sigue al verbo para preguntar. La t de «dit», normalmente muda, suena ante él.
  it: «Si dice» es "se dice". Para "esto" basta señalar, o puedes poner la palabra misma tras «dice».
  pt: «Se diz» es "se dice". Al conversar, en Brasil suelen preguntar "como fala isso em inglês?".
  ja: El japonés pregunta "qué" y no "cómo", y «と» lo marca como lo dicho. «で» presenta el idioma como el medio.
