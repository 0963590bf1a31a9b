how-are-you:
  from: c88ae3
  labels: hola | cómo | estar | usted
  keywords: saludo, saludar, qué tal, cómo le va, buenas
  glosses: are = está | you-are = está | to-you = a-usted | go = va
  en: Es más un saludo que una pregunta. Se espera un breve "fine, thanks", bien, gracias.
  tr: La terminación de "usted", «-sınız», se pega directamente a "cómo". A un amigo dile "nasılsın".
  es: El español marca con un signo dónde empieza la pregunta, cosa que las otras siete lenguas no hacen. Con «está», el "usted" se sobrentiende.
  de: El alemán pregunta "cómo le va". Es una pregunta de verdad, así que prepárate para una respuesta de verdad.
  fr: El francés pregunta cómo "va" usted. «Bonjour» se espera antes que nada, incluso en una tienda.
  it: La salud va con "stare", como con nuestro "estar". «Salve» es un hola seguro para quien no saludarías con "ciao".
  pt: En esta pregunta el sujeto se queda antes del verbo. Entre amigos, en Brasil dicen "oi, tudo bem?".
  ja: 'Es una pregunta de sí o no: "¿está bien?". Es para alguien que no ves hace tiempo, no para todos los días.'
thanks:
  from: e778ee
  labels: gracias
  keywords: agradecer, agradecido, agradecimiento, muchas gracias, gratitud
  en: Un sustantivo en plural, como "gracias", algo más informal que "thank you".
  tr: Un sustantivo con la terminación de plural «-ler», igual que "gracias".
  es: Va en plural, como en inglés, turco e italiano. Es igual hable quien hable, mientras que la palabra portuguesa cambia de género.
  de: Forma corta de "ich danke", agradezco. Ante un ofrecimiento puede significar "no, gracias".
  fr: Es pariente de "merced". Ante un ofrecimiento puede significar "no, gracias".
  it: Es el plural de "grazia", como "gracias". Termina en e, y la z suena ts.
  pt: Describe a quien habla, como "agradecido", así que un hombre dice «obrigado», y una mujer, "obrigada".
  ja: Viene de una antigua palabra para "poco común". Añade "gozaimasu" con desconocidos y superiores.
glad-to-meet:
  from: 6c2455
  labels: grato | conocer | usted
  keywords: mucho gusto, placer, encantada, presentación, presentarse
  en: En este saludo, «meet» es conocer a alguien por primera vez. Cuando vuelvas a ver a la persona, di "nice to see you".
  tr: La primera palabra es "de que nos hayamos conocido", y «memnun oldum», "me puse contento". A menudo se dice esto último sin más.
  es: 'Aquí se marcan dos géneros: «Encantado», el de quien habla, y «-lo», el de quien escucha. El inglés y el alemán no marcan ninguno.'
  de: Conocer a alguien es "aprender a conocerlo". El «-zu-» del infinitivo va en medio del verbo.
  fr: «Vous» va antes del infinitivo. Una mujer escribe "ravie", y la versión de una palabra es "enchanté".
  it: «-la» es el "usted" para mujeres y también para hombres. Al dar la mano, a menudo basta con decir «Piacere».
  pt: A menudo basta con decir «prazer», placer. Más formal es "prazer em conhecê-lo".
  ja: Primero va la causa y luego el sentimiento. Un primer encuentro suele empezar con "hajimemashite".
good-morning:
  from: 1d9f47
  labels: buena | mañana | todos
  keywords: buen día, hola, saludo, grupo, mañana
  glosses: 'fr/Bonjour = buen-día : buen + día | it/Buongiorno = buen-día : buen + día | pt/Bom = buen'
  en: Es "buena mañana", y sirve hasta el mediodía. Los saludados se nombran tras una coma, sin "a".
  tr: «Günaydın» une "día" y "claro". Los saludados van primero, con «-e» para "a".
  es: 'De las ocho frases, solo esta saluda en plural: «Buenos días». El inglés y el alemán desean una buena mañana.'
  de: «Zusammen», "juntos", saluda a todo un grupo a la vez. «Guten» es una forma de objeto, resto de un "les deseo".
  fr: En Francia no hay un saludo aparte para la mañana, así que «bonjour» dura hasta el anochecer. Aquí la s de «tous» suena.
  it: «Buongiorno» es "buen día" en una palabra, y sirve hasta la tarde. Un grupo de mujeres es "tutte".
  pt: «Bom dia» va en singular y se usa hasta el mediodía. Después es "boa tarde".
  ja: «おはよう» viene de la palabra para "temprano" y no desea nada. Omite «ございます» con la familia y los amigos.
good-evening:
  from: 76b88d
  labels: buena | noche
  keywords: hola, saludo, buenas tardes, anochecer, llegar
  glosses: 'tr/İyi = buenas | ja/こんばんは = esta-noche-TOPIC : esta + noche + TOPIC'
  en: Es un saludo más bien formal, para llegar. "Good night" es para irse o acostarse.
  tr: Los deseos turcos suelen ir en plural, con «-lar», como los nuestros. Este sirve al llegar y al irse.
  es: «Buenas noches» sirve para llegar y para irse a dormir. El inglés, el alemán, el francés y el italiano tienen una fórmula para cada cosa.
  de: Se usa desde las seis, más o menos, y no para irse a dormir. Al hablar rápido se reduce a "'n Abend".
  fr: «Bonsoir» es sobre todo para llegar. Al irte, desea "bonne soirée", un buen resto de la noche.
  it: «Buona-» es femenino por «-sera». En muchas regiones se usa ya desde primera hora de la tarde.
  pt: «Noite» abarca lo mismo que "noche", así que las mismas palabras saludan a un mesero y mandan a un niño a la cama.
  ja: 'Es una frase inacabada: "en cuanto a esta noche". El último signo es la antigua partícula de tema, y por eso se lee "wa".'
good-night:
  from: 94c216
  labels: buenas noches | dormir | bien
  keywords: cama, acostarse, dulces sueños, descansa, hasta mañana
  glosses: good = buena | sleeps = sueños | tr:good = buenas | tr/iyi = buenos | en/sleep = duerme | de/schlaf = duerme | fr/dors = duerme | it/dormi = duerme | pt/durma = duerme | ja/寝て = duerme
  en: El sustantivo lleva «good», y el verbo, «well», como "bueno" y "bien". «Good night» no se usa para saludar al llegar.
  tr: 'Los dos deseos se arman igual: «iyi» más un sustantivo en plural. El segundo es literalmente "buenos sueños", con "sueño" como el acto de dormir.'
  es: «Que» con subjuntivo forma un deseo, con "espero" sobrentendido. El inglés, el alemán, el francés y el italiano usan aquí un imperativo.
  de: Una misma palabra es "bueno" y "bien". Lleva terminación ante el sustantivo, «gute», y ninguna tras el verbo.
  fr: «Bonne nuit» se reserva para quien va a acostarse. A diferencia de "bonjour", se escribe en dos palabras.
  it: La familia y los amigos suelen recortar «buonanotte» a "notte". Pueden añadir "sogni d'oro", sueños de oro.
  pt: «Boa noite» también sirve para saludar, así que «durma bem» aclara que es hora de dormir. En confianza se oye "dorme bem".
  ja: «おやすみ» pide descansar y no menciona la noche. «ゆっくり», "despacio", significa aquí largo y tendido.
goodbye:
  from: d84412
  labels: adiós
  keywords: chao, chau, hasta luego, despedida, nos vemos, despedirse
  glosses: tr/kalın = quédese
  en: '«Goodbye» es una contracción de "God be with you", Dios esté contigo. En el habla diaria se acorta aún más: "bye".'
  tr: 'Lo dice quien se va: "quédese a gusto". Quien se queda responde "güle güle".'
  es: Viene de "a Dios", y el inglés también esconde a Dios en su despedida. El alemán, el francés y el italiano hablan de volver a verse.
  de: Como "hasta la vista", alude a un nuevo encuentro. Por teléfono pasa a "auf Wiederhören", hasta volver a oírnos.
  fr: '«Revoir» es "volver a ver". "Adieu" no es nuestro "adiós" de cada día: suele ser una despedida definitiva.'
  it: La palabra reúne «a-» (hasta), «-ri-» (de nuevo), «-veder-» (ver) y «-ci» (nos).
  pt: Es nuestro "hasta luego", y no exige verse pronto. "Tchau" es más relajado, y en Brasil "adeus" suena definitivo.
  ja: Empezó siendo "si es así". Puede sonar definitivo, así que en el trabajo uno se despide con "shitsurei shimasu".
see-you-tomorrow:
  from: a53995
  labels: ver | hasta | mañana
  keywords: nos vemos, adiós, chao, despedida, hasta luego
  glosses: you = te
  en: Parece una orden, pero es "I'll see you tomorrow", te veré mañana, sin el principio.
  tr: El «-üş-» tras «gör-», ver, significa "uno a otro". Sin «yarın», «görüşürüz» es el "nos vemos" de cada día.
  es: «Hasta» y una expresión de tiempo bastan para despedirse, como en alemán y portugués. El inglés y el turco usan aquí el verbo "ver".
  de: Con minúscula, «morgen» es "mañana", y con mayúscula, "la mañana". No hace falta verbo.
  fr: «À» nombra el próximo encuentro, como nuestro "hasta", igual que en "à lundi" y "à bientôt".
  it: Bastan «A» y una expresión de tiempo. La versión con verbo es "ci vediamo domani", nos vemos mañana.
  pt: «Amanhã» contiene "manhã", la mañana. Entre amigos, a veces toda la despedida se queda en «até».
  ja: El japonés dice "otra vez mañana" y calla el encuentro. Si no piensas en un día concreto, di "mata ne".
youre-welcome:
  from: 88fd19
  labels: de nada
  keywords: no hay de qué, con gusto, por nada, a la orden, gracias
  glosses: you = le | you-are = usted-es
  en: Es literalmente "eres bienvenido", pero responde a un agradecimiento. "No problem" es la versión informal.
  tr: Literalmente "ruego", como pidiendo que ni lo mencionen. Entre amigos se dice "bir şey değil", no es nada.
  es: El español quita importancia al favor con «nada», como el portugués. El turco, el francés y el italiano responden con un ruego.
  de: El favor "ocurrió con gusto". Un simple "bitte", la palabra para "por favor", también responde a las gracias.
  fr: Esta fórmula, "se lo ruego", es la respuesta cortés a las gracias. "De rien", de nada, es más familiar.
  it: «Prego» es literalmente "ruego". También significa "adelante", "pase usted" y "¿en qué le ayudo?".
  pt: Se escribe igual que en español. En Brasil también dicen "imagina", algo como "ni lo pienses".
  ja: La idea es un humilde "¿qué hice para merecer las gracias?". Mucha gente dice solo "ie ie", no, no.
excuse-me:
  from: 596881
  labels: disculpar | me
  keywords: perdón, permiso, con permiso, perdone, oiga, interrumpir
  glosses: you = usted | en/Excuse = disculpe | de/Entschuldigen = disculpe | fr/Excusez = disculpe | it/scusi = disculpe | ja/すみません = disculpe
  en: Dilo antes de molestar a alguien, y "sorry", después. También sirve como "con permiso".
  tr: 'Por su forma es una afirmación: "usted perdona". Para llamar al mesero se dice "bakar mısınız?", ¿mira usted?'
  es: «Disculpe» va sin el "me" que ponen aquí el inglés, el francés y el italiano. Para abrirse paso, el español tiene además "con permiso".
  de: La orden cortés conserva su «Sie». Si añades "mich", pides permiso para retirarte.
  fr: La terminación «-ez» lo vuelve cortés; a un amigo se le dice "excuse-moi". Añade "bonjour" antes de preguntar nada.
  it: 'En la orden cortés, «mi» va primero. Con un amigo pasa al final: "scusami".'
  pt: Es nuestro "con permiso", para interrumpir o para pasar. Para disculparte por algo que hiciste, di "desculpe".
  ja: Una misma palabra llama al mesero, pide perdón y agradece una molestia. Por su forma es un verbo negativo.
fine-and-you:
  from: d6ee29
  labels: yo | estar | bien | y | tú
  keywords: todo bien, respuesta, qué tal, cómo estás, vos
  glosses: am = estoy | go = voy | to-me = a-mí | to-you = a-ti
  en: «And you» devuelve toda la pregunta. Muchos estadounidenses dicen "I'm good" en vez de «fine», sin el doble sentido de "estoy bueno".
  tr: «Ya» devuelve una pregunta, como "¿y…?". El "y" corriente, que es "ve", no serviría aquí.
  es: En español se está «bien», mientras que el francés dice "voy bien", y el alemán, "me va bien". El signo de apertura marca dónde empieza la pregunta.
  de: '"A mí" me va bien, así que se devuelve con «dir», a ti, y no con "du". "Ich bin gut" diría que eres bueno en algo.'
  fr: En francés uno "va" bien. "Tu" no se usa sin verbo, así que la pregunta usa «toi».
  it: Cómo te sientes va con «sto», de "stare", como "estoy". Sin acento, «e» es "y", no "es".
  pt: Al hablar, «estou» se reduce a "tô". Si te preguntan "tudo bem?", puedes responder solo "tudo".
  ja: «そっち», "tu lado", evita un "tú" demasiado directo. Dejar la frase en «は» devuelve la pregunta.
sorry-late:
  from: 5b39f2
  labels: perdón | yo | estar | tarde
  keywords: disculpa, retraso, demora, tardanza, atrasado, lo siento
  glosses: am = estoy | too = demasiado | pt/atrasada = atrasada
  en: Donde decimos "llego tarde", el inglés dice aquí "estoy tarde". Es "I'm sorry that I'm late" sin el primer "I'm" ni el "that".
  tr: La disculpa significa "no mire la falta". Llegar tarde es un solo verbo, aquí en pasado.
  es: En español se llega «tarde», mientras que aquí el inglés y el alemán dicen "estoy tarde". Tras «Por» basta un infinitivo, sin nombrarte.
  de: No llegar a la hora acordada es «zu spät», "demasiado tarde", aunque sea por dos minutos.
  fr: Una persona está «en retard», mientras que "tard" es para una hora tardía. Un hombre escribe "désolé", que suena igual.
  it: Estás "en retraso", igual que un tren demorado. Para disculparte con un grupo, cambia «scusi» por "scusate".
  pt: «Atrasada» es la palabra normal para quien llega tarde. Un hombre dice "atrasado".
  ja: Primero va la causa, unida con «-て», y al final la disculpa. En ese lugar cabe cualquier otra falta.
welcome-home:
  from: 705781
  labels: bienvenido | a | nuestra | casa
  keywords: hogar, invitado, visita, pase, bienvenida, anfitrión
  glosses: our = nuestra | us = nosotros | to-the = a-la
  en: Así se recibe a un invitado, y «Welcome» no cambia de género. Sin «to our», "welcome home" recibe a quien vive ahí.
  tr: '«Evimize» es "a nuestra casa" en orden inverso. El invitado tiene una respuesta fija: "hoş bulduk", lo hallamos grato.'
  es: «Bienvenido» concuerda con el invitado, como en italiano y portugués. En inglés, alemán y francés, este saludo no cambia.
  de: Se es bienvenido "en" un lugar, no "a" él. «Bei uns zu Hause» es "con nosotros en casa".
  fr: «Chez» ya significa "en casa de". «Bienvenue» conserva su e final sea quien sea el invitado.
  it: En «a casa nostra», el posesivo va al final y sin artículo. A una mujer se le dice "benvenuta".
  pt: El acento de «à» muestra que se fundieron "a" y "la". Una mujer es "bem-vinda".
  ja: «我が» es un "nuestro" antiguo que sobrevive en expresiones fijas. Como partícula, «へ» se lee "e" y no "he".
nice-day:
  from: 0fc942
  labels: tener | un | lindo | día
  keywords: adiós, despedida, lindo día, que le vaya bien, feliz día
  glosses: tr:good = buenos | fr:good = buena | it:good = buena | en/Have = tenga | pt/Tenha = tenga | pt/bom = buen | fr/journée = jornada | it/giornata = jornada | ja/お過ごし = pase
  en: Tiene forma de orden, pero es un deseo que se dice al despedirse. La respuesta habitual es "you too", igualmente.
  tr: Deseas "buenos días", en plural. Las mismas palabras sirven también como saludo cortés.
  es: «Que» con el subjuntivo «tenga» forma el deseo. Aquí el inglés usa un imperativo, y el francés y el italiano no usan verbo.
  de: «Noch» apunta a lo que queda del día. Las terminaciones muestran que el día es el objeto de un "le deseo" sobrentendido.
  fr: «Journée» es el día como tiempo vivido. Por eso esta es una despedida, mientras que "bonjour" es un saludo.
  it: «Giornata» es todo el día que queda por delante. Di esto al irte, y "buongiorno" al llegar.
  pt: «Tenha um» convierte el saludo matutino «bom dia» en un deseo de despedida, sin "que" delante.
  ja: Pides que la persona "pase" un buen día. Es lenguaje de hoteles y locutores, y puede cortarse tras «を».
long-time:
  from: ab8948
  labels: largo | tiempo | no | ver
  keywords: cuánto tiempo, hace mucho, reencuentro, qué milagro, años
  glosses: no = no | it/Da = desde | it/ci = nos
  en: 'Esta frase hecha rompe las reglas del inglés: no tiene sujeto y pone «no» ante un verbo.'
  tr: «-eme-» significa "no poder", lo que sugiere amablemente que los dos querían verse.
  es: El español lo dice con «sin» y un infinitivo, sin conjugar nada. El turco y el italiano arman una oración completa.
  de: Es un recorte de "wir haben uns lange nicht gesehen". «Lange» ya significa "por mucho tiempo".
  fr: «Ça fait» mide el tiempo pasado, como "hace". El resto, "qu'on ne s'est pas vus", puede callarse.
  it: El verbo va en presente, como es habitual con «da» para algo que dura hasta ahora. «Ci» es "nos".
  pt: Como pregunta, estas palabras piden una duración. Exclamadas, son un saludo completo, igual que en español.
  ja: Una palabra significa "por primera vez en mucho tiempo". La forma cortés es "ohisashiburi desu".
happy-birthday:
  from: 2ada25
  labels: feliz | cumpleaños
  keywords: cumple, felicidades, felicitar, fiesta, celebrar, mañanitas
  glosses: all = todo | it/Buon = buen | de/Gute = lo-bueno
  en: «Happy» describe el día que deseas, y «birthday» es el "día de nacimiento". Para un cumpleaños no se dice "congratulations".
  tr: «Kutlu olsun», que sea dichoso, sigue a la ocasión. La canción dice "iyi ki doğdun", qué bueno que naciste.
  es: «Cumpleaños» habla de completar años, como en italiano. El inglés, el turco, el alemán y el japonés dicen "día de nacimiento".
  de: 'Deseas "todo lo bueno" para el día. Nunca lo digas por adelantado: se cree que trae mala suerte.'
  fr: «Anniversaire», sin más, suele ser un cumpleaños, aunque también es "aniversario". La x de «joyeux» se le une con una s sonora.
  it: «Compleanno» es completar un año, en singular. Igual de común es "tanti auguri", muchas felicidades.
  pt: «Aniversário» es ante todo un cumpleaños. También se dice "parabéns", felicidades.
  ja: Nombras la ocasión y luego felicitas. El mismo «おめでとう» sirve para bodas y exámenes aprobados.
thanks-for-help:
  from: 5bf570
  labels: gracias | por | su | ayuda
  keywords: agradecer, agradecido, favor, apoyo, ayudar, muy amable
  glosses: your = su | you = le | for-the = por-la | obliged = obligada | thank = agradezco
  en: «Thank you», "le agradezco", perdió su "yo" y funciona en bloque. «For» vale por "por" y por "para".
  tr: «İçin» significa "por", pero sigue a su sustantivo, así que la frase va de la ayuda a las gracias.
  es: La causa lleva «por» y no "para", distinción que también hace el portugués. «Su» es aquí "de usted" y va en minúscula; el alemán lo escribe con mayúscula.
  de: La mayúscula de «Ihre» importa. Con minúscula, agradecerías la ayuda de ella o de ellos.
  fr: Ante un sustantivo, «merci» lleva «pour» o el algo más formal "de". Ante un verbo, usa "de".
  it: «Suo» es de él o de ella, y por cortesía, de usted, igual que "su". La mayúscula es una muestra opcional de respeto.
  pt: «Pela» funde "por" y el artículo "a". «Obrigada» lo dice una mujer; un hombre dice "obrigado".
  ja: El favor se nombra justo antes de las gracias, sin nexo. «お手伝い» es la ayuda con una tarea, como cargar u ordenar.
greet-mother:
  from: 5be1b6
  labels: decir | hola | a | tu | madre
  keywords: saludar, salúdame, recuerdos, madre, mandar saludos
  glosses: pass = pasa | en/Say = di | tr/söyle = di
  en: '"Di hola": mandas tu propio saludo por medio de quien escucha. Añade "for me", de mi parte, para dejarlo claro.'
  tr: En «annene», una sola letra, «-n-», es "tu", y la última e es "a".
  es: «-le» anuncia a la madre antes de nombrarla, cosa que no pasa en las otras siete frases. En España, un adulto suele decir "madre" en vez de «mamá».
  de: Basta un verbo, "saludar", con la madre como objeto directo y sin "a". A menudo se añade "von mir", de mi parte.
  fr: '«Bonjour» se vuelve sustantivo: algo que el otro pasa de tu parte.'
  it: «-mi» significa aquí "de mi parte", como en "salúdame a tu madre". Ante «madre», el posesivo «tua» va sin artículo.
  pt: En Brasil mandan "un hola" o, a menudo, "um beijo", un beso. «Pra» es la forma hablada de "para".
  ja: El respetuoso «お母さん» se entiende como la madre de quien escucha. También puedes terminar en «よろしく».
must-go:
  from: 8f161a
  labels: yo | deber | ir | ahora
  keywords: me voy, irse, marcharse, prisa, despedida, apuro
  glosses: have = tener | I-have = tengo | that = que | to = que | going = ir
  en: «Have to» es nuestro "tener que", y suena casi "jafta". «Go» vale por "ir" y por "irse".
  tr: El turco dice "mi ir es necesario". Aquí «-me-» forma un sustantivo, aunque se vea igual que la negación.
  es: El «-me» de «irme» convierte "ir" en "marcharse"; las otras siete frases usan el simple "ir". «Tengo que» se arma igual que en inglés y portugués.
  de: «Gehen» espera hasta el final. Entre amigos se dice mucho "ich muss los", sin ningún verbo de movimiento.
  fr: Con este sentido, «aller» pide un destino, así que «y» lo suple aunque no pienses en ningún lugar.
  it: «Ora» es "ahora" y "hora". «Andare» es ir, no caminar. Con prisa se dice "devo scappare", tengo que escapar.
  pt: «Tenho que» es lo habitual en Brasil, igual que "tengo que". Portugal y la escritura formal prefieren "tenho de".
  ja: «-なきゃ» significa en realidad "si no lo hago". El resto, "no está bien", se omite en el habla informal.
take-care:
  from: edbb61
  labels: cuidar | de | ti mismo
  keywords: adiós, despedida, cuidarse, cuidado, que estés bien
  glosses: have = ten | take = toma | you = ti | on = sobre | look = mira | pt/Se = te | pt/cuida = cuida | ja/つけて = pon
  en: «Take care», sin más, es una despedida ligera. Añadir «of yourself» muestra preocupación de verdad.
  tr: Literalmente "mírate bien". El verbo «bak» significa mirar y también cuidar.
  es: «Cuídate» dice en una palabra lo que el inglés, el alemán, el francés y el italiano dicen en cuatro.
  de: El primer «auf» es una preposición que va con «dich». El segundo es la parte separada de "aufpassen", tener cuidado.
  fr: Es literalmente "toma cuidado de ti". Basta «toi», sin nada como "mismo".
  it: En italiano se "tiene" cuidado, y «abbi» es el imperativo irregular de "avere". Una despedida más ligera es "stammi bene".
  pt: «Se» es el reflexivo de "você", y en Brasil va primero, incluso en una orden. En Portugal dicen "cuida-te".
  ja: Le dices a alguien que ponga la mente en su cuerpo, es decir, en su salud. Sin «体に», «気をつけて» es "ten cuidado".
may-come-in:
  from: 3467db
  labels: poder | yo | entrar
  keywords: entrar, permiso, se puede, puerta, tocar, adelante
  glosses: in = adentro
  en: Entrar es "venir adentro". El inglés dice «come» y no "go" porque adopta el punto de vista de quien está dentro.
  tr: La raíz «gir-» ya significa entrar. «-ebil-» abarca el permiso y la capacidad, como "poder".
  es: En una puerta, el español prefiere «pasar». El francés, el italiano y el portugués dicen "entrar", y el inglés y el alemán, "venir adentro".
  de: «Herein-» es "adentro", visto desde quien ya está ahí. Como palabra suelta, responde a quien toca, como "adelante".
  fr: La entonación lo vuelve pregunta, y es bastante cortés. "Puis-je entrer" es más formal.
  it: Se usa «entrare», donde nosotros solemos decir "pasar". Al entrar en una casa también se dice "permesso?", aunque te hayan invitado.
  pt: La respuesta suele repetir el verbo en vez de decir que sí, así que oirás "pode", puede.
  ja: El permiso se pide con "¿está bien aunque entre?". Al pasar, di "shitsurei shimasu".
have-seat:
  from: 6c645a
  labels: por favor | sentarse
  keywords: siéntese, sentarse, silla, invitado, cómodo
  glosses: have = tenga | en:seat = asiento | you = usted | take = tome | tr/oturun = siéntese | fr/Asseyez = siente
  en: Ofrecer «a seat», un asiento, suena a invitación, mientras que "sit down" puede sonar a orden.
  tr: «Buyurun» es el "por favor" de ofrecer, y "lütfen", el de pedir. «-un» vuelve cortés cada orden.
  es: «Tome asiento» va sin artículo, igual que la fórmula alemana; el inglés sí lo pone. El francés y el portugués dicen "siéntese".
  de: «Platz» con «nehmen» equivale a "tomar asiento". Como palabra suelta, «Platz» le ordena a un perro que se eche.
  fr: Sentarse es reflexivo, como en español. «Je vous en prie» es el "por favor" del anfitrión que ofrece algo.
  it: Invitas al otro a acomodarse. En una puerta, «si accomodi» significa "pase".
  pt: «-se» se une con guion. En el habla diaria de Brasil suele omitirse, y dicen "pode sentar", puede sentarse.
  ja: «どうぞ» ofrece y «ください» pide. «おかけ» es un "sentarse" respetuoso, para sillas y no para el suelo.
good-trip:
  from: 385900
  labels: buen | viaje
  keywords: feliz viaje, vuelo, vacaciones, despedida, que te vaya bien
  glosses: have = ten | tr/İyi = buenos
  en: El inglés forma este deseo con «have a», "ten un". Sin esas palabras, "good trip?" suele preguntar cómo te fue.
  tr: El sustantivo crece de «yol-» (camino) a «yolcu-» (viajero) y a «yolculuk-» (viaje), y luego va en plural.
  es: '"Bueno" se acorta a «buen» ante este sustantivo, como en italiano. «Viaje» es masculino, y el portugués "viagem", femenino.'
  de: «Reise» es cualquier viaje largo. A quien sale en auto dile "gute Fahrt".
  fr: Un «voyage» es cualquier viaje, y es masculino, como en español. A quien maneja puedes decirle "bonne route".
  it: «Buon» más un sustantivo desea casi cualquier cosa, como "buon lavoro" a quien empieza a trabajar.
  pt: «Viagem» es femenino, a diferencia de "viaje", así que lleva «boa».
  ja: «を» marca el viaje como objeto de un verbo que se sobrentiende. Los amigos suelen añadir "ki o tsukete", ten cuidado.
get-well:
  from: 4fd44a
  labels: ponerse | bien | pronto
  keywords: enfermo, recuperarse, aliviarse, sanar, hospital, que te mejores
  glosses: get = ponte | become = ponerse | better = mejor | de/Werd = ponte | tr/iyileş = bien-ponte | ja/なって = ponte
  en: 'Aquí «get» significa "ponerse", y «well» es un adjetivo: "sano".'
  tr: «-leş» convierte "bien" en "ponerse bien". La frase fija para un enfermo es "geçmiş olsun", que sea cosa pasada.
  es: 'El verbo nace de "mejor", como en portugués. El inglés y el alemán lo dicen por partes: "ponte sano".'
  de: El alemán añade «wieder», otra vez, porque antes estabas sano. El deseo corto habitual es "gute Besserung".
  fr: Un verbo significa "sanar", y el francés lo pide "rápido" más que "pronto". Las tarjetas dicen "bon rétablissement".
  it: «Guarisci» es el imperativo de "guarire", sanar. «Presto» significa "pronto" y también "temprano".
  pt: El verbo viene de "melhor", mejor, y va sin pronombre. También es común decir simplemente "melhoras".
  ja: El orden es el inverso del español. A alguien con quien tienes menos confianza dile "odaiji ni", cuídese.
new-year:
  from: d77c15
  labels: feliz | nuevo | año
  keywords: enero, medianoche, fiestas, próspero, Nochevieja, brindis
  glosses: good = buen
  en: Los dos adjetivos van antes de «Year». El día se llama "New Year's", pero el saludo no lleva s.
  tr: 'Es una oración completa: "que su nuevo año sea dichoso". La forma corta es "mutlu yıllar", felices años.'
  es: Hay un adjetivo a cada lado de «año», como en italiano y portugués. El inglés y el alemán ponen los dos delante.
  de: Se dice a partir de la medianoche. Los días previos se desea "guten Rutsch", un buen resbalón.
  fr: El francés desea un "buen año", sin "nuevo", y el saludo vale durante todo enero. A menudo se añade "et bonne santé", y buena salud.
  it: Alarga la doble n de «anno», o dirás "ano". A medianoche se oye más el breve "buon anno".
  pt: «Ano» es "año", sin ningún doble sentido, y «Novo» va detrás. En Portugal oirás mucho "bom ano".
  ja: Es una felicitación, así que se dice a partir del 1 de enero. Antes se dice "yoi otoshi o", que tenga buen año.
good-luck:
  from: c4d680
  labels: buena suerte | en | el | examen
  keywords: prueba, éxito, escuela, que te vaya bien, ánimo
  glosses: 'good = buena | much = mucha | pt/na = en-la : en + la | de/der = la'
  en: En Estados Unidos se desea suerte «on» un examen; los británicos suelen decir "in" o "with".
  tr: Deseas suerte abundante, y «şans» es el francés "chance". Los maestros suelen decir "başarılar", éxitos.
  es: El español desea «suerte» sin rodeos; aquí el italiano evita nombrarla, y el japonés pide esfuerzo. Usa «en» donde el francés dice "para".
  de: El alemán dice "mucha suerte" donde decimos "buena suerte". «Glück» es también la felicidad.
  fr: «Chance» significa aquí suerte. Cuando el esfuerzo importa más que la suerte, se dice "bon courage".
  it: Se cree que un "buona fortuna" directo trae mala suerte en un examen. La respuesta tradicional es "crepi", que muera el lobo.
  pt: «Na» funde "em" y "a". En Brasil, un examen escolar es una «prova», y "exame" suele ser uno médico.
  ja: El japonés deja fuera la suerte y anima tu esfuerzo con «頑張って».
very-kind:
  from: 028410
  labels: usted | ser | muy | amable
  keywords: gentil, atento, gracias, generoso, cumplido, amabilidad
  glosses: are = es | you-are = usted-es
  en: A menudo hace las veces de "gracias". «You're» suena como "your", pero es la contracción de "you are".
  tr: La terminación «-siniz» convierte el adjetivo en una frase completa. Es igual para hombres y mujeres.
  es: «Usted» lleva el verbo en tercera persona, como en italiano y portugués. El francés, el alemán y el turco tratan con respeto en plural.
  de: «Freundlich» es amistoso y también amable. «Sie sind» tiene forma de plural, aunque sea una sola persona.
  fr: «Vous êtes» tiene forma de plural, pero «gentille» queda en singular para una mujer. Un hombre es "gentil".
  it: «Lei» es "ella" y también "usted", y se les dice igualmente a los hombres. «Gentile» es el "amable" de todos los días.
  pt: «Gentil» es igual para ambos géneros. Con una mujer mayor, cambia «você» por "a senhora".
  ja: El respetuoso «お-» también puede ir en un adjetivo, y muestra que no te describes a ti.
gift-for-you:
  from: ebd573
  labels: este | regalo | ser | para | ti
  keywords: obsequio, presente, detalle, sorpresa, regalar, recuerdo
  glosses: your = tuyo | ja/これ = esto
  en: «For» marca para quién es; con el verbo "give", dar, se usaría "to". "Present" sirve igual que «gift».
  tr: «İçin» va después de la persona, y ante él "sen" toma su forma posesiva, «senin».
  es: Tras «para», "tú" se vuelve «ti». El inglés y el portugués de Brasil dejan el pronombre tal cual.
  de: «Geschenk» viene de "schenken", regalar. Ojo con la palabra alemana "Gift", que significa veneno.
  fr: Tras una preposición va la forma tónica «toi», no "tu" ni "te". «Ce» puede ser "este" o "ese".
  it: 'Tras «per», el pronombre es «te» y no "ti": al revés que en español. A un detalle lo llaman con modestia "un pensiero", un pensamiento.'
  pt: «Presente» es la palabra normal para un regalo, que en Portugal suele ser "uma prenda". «Você» no cambia tras la preposición.
  ja: Dices "esto es un regalo" mientras lo entregas. Nombrar a quien lo recibe no añadiría nada.
write-to-me:
  from: b6301a
  labels: escribir | me | cuando | tú | llegar
  keywords: mensaje, avísame, WhatsApp, llegar, avisar, contacto
  glosses: en/Write = escribe | tr/yaz = escribe | de/Schreib = escribe | fr/Écris = escribe | pt/escreve = escribe
  en: Tras «when» va el presente, no un subjuntivo. Los británicos dicen "write to me", y para un mensaje de celular es "text me".
  tr: La terminación «-ınca» significa "cuando" y no indica persona ni tiempo. La orden va al final.
  es: La llegada aún no ocurre, así que «cuando» pide el subjuntivo «llegues». El inglés, el alemán, el francés y el italiano usan aquí el presente.
  de: «Wenn» manda el verbo al final, donde «an-» se queda pegado. La coma es obligatoria.
  fr: 'El habla diaria usa el presente «arrives», no el subjuntivo. El francés cuidado pone el futuro tras «quand»: "tu arriveras".'
  it: «Scrivimi» abarca mensajes y cartas. El presente «arrivi» basta para el futuro, sin subjuntivo.
  pt: «Chegar» parece infinitivo, pero es el futuro de subjuntivo, que «quando» pide aquí porque la llegada aún no ocurre.
  ja: «-たら» significa "una vez que pase". «連絡して» pide noticias por cualquier medio, normalmente un mensaje.
to-your-health:
  from: bbfb9a
  labels: a | su | salud
  keywords: brindis, brindar, copa, trago, celebrar
  glosses: your = su | to-the = a-la | on = sobre
  en: «To» es un resto de "I drink to", bebo a. El brindis de todos los días es "cheers".
  tr: Tres palabras nuestras caben en una, en orden inverso. La k de "sağlık" se suaviza en ğ ante la terminación.
  es: «Salud» sirve para brindar y tras un estornudo, usos que el inglés y el alemán separan. «Su» va sin artículo; el italiano y el portugués lo ponen aquí.
  de: Se bebe "sobre" el bienestar de alguien. "Gesundheit", la palabra habitual para la salud, se dice tras un estornudo, no al brindar.
  fr: Se acorta a «santé» o a "à la vôtre", a la suya. Mira al otro a los ojos al chocar las copas.
  it: «Alla» contiene el artículo que necesita el posesivo. Entre amigos se brinda con "cin cin".
  pt: El acento de «saúde» separa las vocales y da tres sílabas. En un brindis corriente basta con esa palabra.
  ja: Un brindis termina en «乾杯», que se escribe "secar la copa". El respetuoso «ご-» indica que la salud es la de otro.
congrats-wedding:
  from: 455698
  labels: felicidades | por | su | boda
  keywords: felicitaciones, enhorabuena, casamiento, matrimonio, novios, casarse
  glosses: your = su | for = por | pt/pelo = por-el | it/il = el
  en: «Congratulations» va siempre en plural al felicitar, y lleva «on» ante un evento. Entre amigos se recorta a "congrats".
  tr: Lo que se felicita es el matrimonio mismo. Los invitados suelen añadir "mutluluklar", que es justo "felicidades".
  es: «Felicidades» desea dicha en plural. El español separa «boda» de "matrimonio", que en francés, italiano y portugués pueden decirse con una misma palabra.
  de: «Hochzeit» se forma con "alto" y "tiempo". En una tarjeta, pon "herzlichen", cordial, ante «Glückwunsch».
  fr: «Mariage» es la boda y también el matrimonio. «Votre» sirve para una persona o para la pareja.
  it: «Auguri» son buenos deseos para lo que viene. Para dirigirte a los dos novios, cambia «Suo» por "vostro".
  pt: «Parabéns» nació de "para bem", como nuestros "parabienes". «Pelo» es "por" fundido con el artículo "o".
  ja: El honorífico «ご-» hace las veces de "su". Suele ir en palabras de origen chino; las nativas suelen llevar "o".
yes-please:
  from: c24ece
  labels: sí | por favor
  keywords: aceptar, claro, de acuerdo, bueno, con gusto
  en: «Please» sirve para aceptar, además de para pedir. Un «yes» a secas puede sonar cortante.
  tr: «Lütfen» viene de "lütuf", un favor. La comida o el té suelen aceptarse con "alırım", tomaré.
  es: Solo una tilde separa «Sí» del "si" condicional. El español acepta con «por favor», donde el italiano dice "gracias".
  de: Responder «bitte», sin más, acepta un ofrecimiento; responder "danke" suele rechazarlo. Un sí más cálido es "ja, gern".
  fr: «S'il vous plaît» es toda una oración; a un amigo se le dice "s'il te plaît". También puedes aceptar con "volontiers", con gusto.
  it: En Italia se acepta con «grazie», gracias. "Per favore" es sobre todo para lo que tú mismo pides.
  pt: En Brasil suelen repetir el verbo en vez de decir «sim». A "quer?", ¿quiere?, responden "quero".
  ja: '«お願いします» es un verbo humilde: "hago un pedido". A diferencia de "kudasai", es una respuesta completa por sí solo.'
no-thank-you:
  from: f7594b
  labels: no | gracias
  keywords: rechazar, negarse, no quiero, paso, así está bien
  glosses: you = le | thank = agradezco | obliged = obligada
  en: Agradeces el ofrecimiento que rechazas, como en español. "No, thanks" es más informal.
  tr: «Hayır» puede sonar brusco, así que a menudo se rechaza solo con «teşekkür ederim» y una mano en el pecho.
  es: «No» sirve para responder y para negar un verbo, como en portugués. El inglés, el alemán, el francés y el italiano usan palabras distintas.
  de: «Nein» es el "no" de las respuestas. Un verbo se niega con "nicht", y un sustantivo, con "kein".
  fr: Un simple «merci», con un leve gesto de la cabeza, también puede ser un rechazo. Para aceptar, no olvides decir "oui".
  it: «Grazie» sigue tanto a un sí como a un no, así que decide la primera palabra. Ante un verbo, "no" es "non".
  pt: «Não» sirve para responder y para negar, como nuestro "no". Una mujer dice «obrigada», y un hombre, "obrigado".
  ja: Rechazas diciendo que así está bien. «結構です» es firme, y "daijōbu desu", más suave.
glad-you-came:
  from: 0dac05
  labels: yo | estar | contento | que | tú | venir
  keywords: qué bueno, feliz, gusto, bienvenido, visita, viniste
  glosses: came = viniste | de:are = eres | are = seas | de/bin = estoy | fr/suis = estoy | de/gekommen = venido | fr/venu = venido | it/venuto = venido | pt/vindo = venido | pt/tenha = hayas
  en: '«That» une el sentimiento con su causa, en pasado simple y sin subjuntivo. Al hablar suele omitirse: "I''m glad you came".'
  tr: 'La causa va primero, en una palabra. «-diğ-» hace de "que" al volver sustantivo el verbo: "tu haber venido".'
  es: Tras un sentimiento, «que» pide el subjuntivo «hayas», como aquí en francés, italiano y portugués. El sujeto de «alegra» es el hecho de que hayas venido.
  de: «Dass» manda el auxiliar «bist» hasta el final, sin subjuntivo. Un anfitrión suele empezar con "schön, dass", qué bueno que.
  fr: Tras un sentimiento, «que» pide el subjuntivo «sois», de "ser". Una mujer dice "contente", y a una invitada se le escribe "venue".
  it: «Che» trae el subjuntivo «sia», que también vale para "yo" y "él", así que se dice «tu». Los femeninos son "contenta" y "venuta".
  pt: Tras un sentimiento, «que» pide el subjuntivo «tenha», aquí "hayas". En confianza se dice "que bom que você veio", qué bueno que viniste.
  ja: La causa va primero, unida al sentimiento por el último «-て». «-くれ-» muestra que venir fue una gentileza conmigo.
