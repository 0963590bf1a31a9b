where-station:
  from: 2ea545
  labels: dónde | estar | la | estación
  keywords: tren, ferrocarril, terminal, ubicación, llegar, quedar
  glosses: is = está | de/der = el
  en: El interrogativo va primero y el verbo se adelanta al sujeto, como en español. «Is» vale por "es" y por "está".
  tr: El turco no tiene artículo definido y aquí no necesita "está". «Nerede» ocupa el lugar donde iría la respuesta.
  es: Para ubicar algo, el español elige «está» y no "es"; el inglés, el alemán y el francés no distinguen. De estas ocho lenguas, solo el español abre la pregunta con un signo.
  de: El orden coincide con el español. «Bahnhof» ya significa estación de tren y, como es masculino, lleva «der».
  fr: «Gare» es una estación de tren. Una "station" francesa es una parada de metro.
  it: La palabra "dove" pierde su última vocal ante «è», y las dos se dicen como una sola.
  pt: Para ubicar un lugar fijo suele usarse «fica», igual que nuestro "¿dónde queda?".
  ja: Primero nombras el tema y luego preguntas por él. El japonés no tiene artículos.
lost-passport:
  from: 10871d
  labels: yo | perder | mi | pasaporte
  keywords: extraviar, perdido, documentos, identificación, embajada, consulado
  glosses: en:lost = perdí | ja:lost = perdí
  en: Aquí el inglés dice de quién es el pasaporte, aunque sea obvio. «Lost» es el pasado irregular de "lose".
  tr: Apareces dos veces, ambas como terminación. «-um-» en el sustantivo es "mi", y «-m» en el verbo es "yo".
  es: La «-í» dice a la vez "yo" y el pasado, sin auxiliar. Con "se me perdió el pasaporte", el español además te quita la culpa.
  de: El pasado habitual al conversar tiene dos partes. «Habe» va en segundo lugar y «verloren» espera hasta el final.
  fr: «Ai perdu» vale por "perdí" y por "he perdido". «Mon» es masculino por el pasaporte, sea quien sea el dueño.
  it: Cuando el dueño es obvio, el italiano suele usar el artículo, aquí «il», y omitir "mi".
  pt: 'El pretérito simple «perdi» sirve también para lo recién ocurrido. En Portugal se añade un artículo: "o meu passaporte".'
  ja: No se dice ni "yo" ni "mi". Si no nombras a nadie más, se entiende que la pérdida y el pasaporte son tuyos.
want-ticket:
  from: a7e390
  labels: yo | querer | comprar | un | boleto
  keywords: pasaje, billete, tiquete, taquilla, boletería, tren
  glosses: de/eine = una | pt/uma = una
  en: «To» solo enlaza los dos verbos. La palabra «ticket» sirve para trenes, aviones, espectáculos y multas.
  tr: El boleto va primero y el verbo "querer", al final. «Almak» significa tanto "tomar" como "comprar".
  es: «Comprar» sigue a «Quisiera» sin nexo, mientras que el inglés necesita uno. El «boleto» de México es "pasaje" en buena parte de Sudamérica.
  de: «Möchte» manda «kaufen» al final. Una «Fahrkarte» es para trenes y autobuses, no para aviones ni museos.
  fr: Un «billet» es para el tren o el avión. El pequeño, de autobús o metro, es "un ticket".
  it: En una ventanilla, «vorrei» es más amable que "voglio", quiero. El segundo verbo sigue sin nexo, como en español.
  pt: En Brasil, una «passagem» es para viajar, y un "ingresso", para un espectáculo. En Portugal ambos son "bilhete".
  ja: '"Querer" es una terminación, «-たい», unida a la raíz de "comprar". Dejar la frase en el aire con «んですが» vuelve el deseo un pedido cortés.'
train-leaves:
  from: 9b7929
  labels: cuándo | el | tren | salir
  keywords: salida, partir, horario, hora, itinerario
  en: «Does» solo está ahí para armar la pregunta. Los horarios suelen ir en presente, aunque sean de mañana.
  tr: Los trenes, autobuses y aviones "se levantan" cuando parten. Con el mismo verbo te levantas de la cama.
  es: Tras «Cuándo», el sujeto pasa detrás del verbo sin más. El inglés necesita un auxiliar, y el turco y el japonés empiezan por el tren.
  de: El verbo "abfahren" se parte a ambos lados del tren, y «ab» cierra la pregunta.
  fr: El verbo y el sujeto cambian de lugar tras «quand». Al conversar también se oye "le train part quand ?".
  it: El verbo va justo después de «quando», así que el tren queda al final. Las salidas se anuncian como "partenze".
  pt: «Trem» es la palabra brasileña. En Portugal, el tren es "o comboio".
  ja: «いつ» se queda en medio, donde iría la respuesta. «電車» es literalmente "vehículo eléctrico".
seat-free:
  from: 1dfc88
  labels: estar | este | asiento | libre
  keywords: ocupado, disponible, sentarse, desocupado, lugar, puesto
  glosses: is = está | it = ella
  en: '«Free» es aquí "libre", aunque también significa "gratis". Muchos preguntan lo contrario: "is this seat taken?", ¿está ocupado?'
  tr: El turco pregunta si está vacío. La partícula interrogativa «mu» ajusta su vocal a la o de «boş».
  es: «Está» marca un estado pasajero. El español separa «libre» de "gratis", que en inglés son una misma palabra.
  de: «Platz» es un asiento, un espacio o una plaza. En el tren suele acortarse a "ist hier noch frei?".
  fr: Una pregunta cuidada nombra el asiento y luego lo repite con «elle» detrás del verbo.
  it: Lo que quieres saber va primero y el asiento queda detrás, como en español. Si señalas, basta con «è libero».
  pt: Las palabras son las de la afirmación "este lugar está libre". La pregunta se marca con la entonación.
  ja: Aquí "libre" es un verbo. «空いています» dice que el asiento se desocupó y sigue así.
missed-flight:
  from: c3863f
  labels: nosotros | perder | nuestro | vuelo
  keywords: avión, aeropuerto, tarde, conexión, escala, perder
  glosses: en:missed = perdimos | pt:lost = perdimos
  en: Un vuelo no se pierde con "lose", como las llaves. Se usa «missed», el mismo verbo que para extrañar a alguien.
  tr: Dejas escapar el avión. La k final de "uçak" se suaviza en ğ ante la terminación «-ımız-», "nuestro".
  es: 'El español usa "perder" para un vuelo y para unas llaves; el inglés, el alemán y el francés usan otro verbo. Basta «el»: ya se sabe de quién era.'
  de: «Verpasst» es para vuelos, trenes y oportunidades. Perder un objeto lleva otro verbo, "verlieren".
  fr: «Raté» también se dice de un examen reprobado. «Vol» significa tanto "vuelo" como "robo".
  it: El vuelo al que no llegaste está «perso», perdido, como en español. El auxiliar «abbiamo» indica quién lo perdió.
  pt: «Perdemos» vale por "perdemos" y por "perdimos". La situación aclara cuál es.
  ja: Dos verbos, "abordar" y "llegar tarde", se unen en uno para perder un transporte. El avión lleva «に», igual que al abordarlo.
call-taxi:
  from: def49f
  labels: poder | usted | llamar | me | un | taxi
  keywords: pedir, taxista, radiotaxi, remís, hotel, recepción
  glosses: pt/mim = mí
  en: Parece una pregunta sobre capacidad, pero todos oyen un pedido, como en español. En Estados Unidos también dicen "cab".
  tr: «Çağır-» es llamar a alguien para que venga. Llamar por teléfono solo para hablar es "aramak".
  es: «Llamar» sirve para hacer venir y para telefonear, ideas que el turco y el alemán separan. Con «puede», el "usted" se sobrentiende.
  de: «Können» abre la pregunta y «rufen» la cierra. «Rufen» es hacer venir, mientras que "anrufen" es telefonear.
  fr: Poner «vous» después del verbo es la forma cortés de preguntar, ideal para la recepción de un hotel.
  it: «Può» es tercera persona usada como trato cortés, igual que "puede". A un amigo se le dice "puoi".
  pt: «Chamar» es hacer venir. Llamar a alguien por teléfono para hablar es "ligar".
  ja: El "poder" es de quien habla. «もらえますか» pregunta si puedo recibir el favor de que usted llame.
to-airport:
  from: ba0af5
  labels: a | el | aeropuerto | por favor
  keywords: taxi, chofer, conductor, terminal, vuelo, lléveme
  en: Al taxista no hace falta decirle ningún verbo. «To» indica el destino y no se une al artículo.
  tr: La dirección es la terminación «-na». El sustantivo une «hava-», aire, y «-liman-», puerto.
  es: «Al» es una de las dos únicas contracciones obligatorias del español. El italiano y el portugués tienen muchas más.
  de: '«Zum» es la contracción de "zu dem", como nuestro "al". Una ciudad llevaría otra preposición: "nach Berlin".'
  fr: Ante vocal, el artículo se reduce a «l'», así que no se funde con «à» en el habitual "au".
  it: «All'» es "a" fundida con el artículo, con la l doblada. También oirás "in aeroporto".
  pt: En el habla cotidiana de Brasil, «para o» se reduce a "pro".
  ja: «まで» sigue al lugar y marca el final del trayecto, como "hasta". Delante cabe cualquier destino.
suitcase-not-arrived:
  from: 2dad7d
  labels: mi | maleta | no | llegar
  keywords: equipaje, valija, perdido, extraviado, aeropuerto, reclamo
  glosses: the = la | pt:arrived = llegó | fr:arrived = llegada | it:arrived = llegada
  en: El pasado se traslada a «didn't», así que «arrive» queda en su forma básica.
  tr: La negación «-me-» va dentro del verbo, entre "venir" y la terminación de pasado «-di».
  es: «Llegó» dice el pasado sin auxiliar, mientras que el alemán, el francés y el italiano usan aquí "ser". En España dirían "no ha llegado".
  de: Los verbos de cambio de lugar, como este, suelen formar el pasado con «ist», "es", y no con "ha".
  fr: La negación rodea al auxiliar «est», que aquí es "ser". «Arrivée» lleva una e de más porque «valise» es femenino.
  it: El italiano dice "la mi maleta". «La», «mia» y hasta el participio «arrivata» llevan la a del femenino.
  pt: 'A diferencia de "mi", «Minha» tiene género: es femenino por «mala», hable un hombre o una mujer.'
  ja: Como aún puede aparecer, el japonés dice que no está en el estado de haber llegado. Este verbo es para cosas enviadas.
here-on-vacation:
  from: 0a9b87
  labels: yo | estar | aquí | de | vacaciones
  keywords: turista, turismo, migración, frontera, motivo, paseo
  glosses: am = estoy | ja:came = vine | ja:for = por
  en: «On» da el motivo de un viaje, como nuestro "de", y «vacation» va en singular. En el Reino Unido dicen "on holiday".
  tr: «İçin», "para", va después de su sustantivo. La terminación «-yım» convierte "aquí" en "estoy aquí" sin ningún verbo.
  es: «Vacaciones» va en plural aunque sea un solo viaje, como en francés y portugués. El inglés, el alemán y el italiano usan el singular.
  de: «Urlaub» son los días libres del trabajo o un viaje de descanso. Las vacaciones escolares son "Ferien".
  fr: Con este sentido, «vacances» va en plural. El singular significa vacante, como la de un puesto.
  it: «In vacanza» va en singular y sin artículo. Para los días de descanso pagados se dice "in ferie".
  pt: «Férias» son vacaciones, no ferias, y también va en plural. Un día festivo suelto es un "feriado".
  ja: El japonés dice que viniste, lo que ya implica "aquí". En migración, la respuesta típica es "kankō desu", turismo.
stay-two-weeks:
  from: 560af2
  labels: yo | quedarse | dos | semanas
  keywords: quince días, quincena, estadía, estancia, duración, migración
  glosses: am = estoy | fr:go = voy | en/staying = quedándome
  en: Para un plan ya hecho, el inglés usa «I'm» con «-ing», donde decimos "me quedo" o "me voy a quedar". "I'll stay" suena a decisión del momento. "For" ante «two weeks» es opcional.
  tr: El futuro es el sufijo «-acağ-». «Hafta» no necesita plural, porque el número ya lo indica.
  es: El español usa aquí un pronombre reflexivo, «me». Las otras siete frases dicen "quedarse" sin él.
  de: El presente basta para un plan decidido, y «bleibe» no es reflexivo como "me quedo".
  fr: «Rester» significa "quedarse", no "restar". Los franceses también suelen llamar "quinze jours" a dos semanas.
  it: La terminación tónica «-ò» sobre la raíz de futuro «rester-» da "me quedaré" en una sola palabra.
  pt: El número dos tiene género. Es «duas» con el femenino «semanas», pero "dois dias".
  ja: El japonés no tiene tiempo futuro, así que «-します» sirve también para planes. Esta duración no necesita partícula.
need-visa:
  from: b4341d
  labels: yo | necesitar | una | visa
  keywords: visado, permiso, entrada, frontera, embajada, migración
  glosses: 'have = tengo | fr/besoin = necesidad | tr/ihtiyacım = necesidad-mi : necesidad + mi | de/ein = un | fr/un = un | it/un = un'
  en: El «Do» inicial es lo único que separa esta pregunta de la afirmación.
  tr: El turco pregunta si tu necesidad existe. Lo que necesitas lleva la terminación «-ye», "a".
  es: «Visa» va sin artículo porque se pregunta si hace falta o no; el inglés, el alemán y el francés sí lo ponen. En España es "visado".
  de: El verbo pasa al principio para preguntar. «Visum» conserva su singular latino, y "Visa" es el plural.
  fr: En francés se "tiene necesidad de" algo. «Ai-je» es formal; al conversar se empieza con "est-ce que j'ai".
  it: 'La visa es el sujeto: «serve» funciona como "me hace falta". Con dos visas, el verbo sería "servono".'
  pt: «Preciso» lleva «de» ante un sustantivo. «Visto» es también el participio de "ver", como en español.
  ja: Preguntas si la visa es necesaria. El japonés no tiene un sonido v propio, así que «ビザ» se dice "biza", con b.
bus-downtown:
  from: 32d770
  labels: este | autobús | ir | a | el | centro
  keywords: camión, colectivo, guagua, micro, bus, ruta, transporte
  en: «Downtown» ya significa "al centro", sin preposición ni artículo. En el Reino Unido dicen "to the city centre".
  tr: «Gider» está en el tiempo de lo que ocurre por regla, ideal para una ruta. La «-e» de «merkeze» es "a".
  es: La pregunta conserva el orden de la afirmación, cosa que el alemán no hace aquí. «Autobús» se entiende en todas partes, más que "camión" o "guagua".
  de: Para un autobús se usa «fährt», el verbo de ir en vehículo; ir a pie es "gehen". «Ins» es la contracción de "in das".
  fr: «Au» es "à" más "le", como "al". Subir la entonación es la forma cotidiana de preguntar, incluso a un desconocido.
  it: «In centro» no lleva artículo, y vale tanto para "al centro" como para "en el centro".
  pt: «Ônibus» es igual en singular y en plural. En Portugal, un autobús es un "autocarro".
  ja: «中心街» es literalmente "calles del centro", y lo sigue «に», "a". La gente del lugar suele nombrar más bien la estación principal.
change-trains:
  from: f62bb1
  labels: yo | tener que | cambiar | trenes
  keywords: transbordo, transbordar, conexión, combinación, directo
  glosses: have = tener | to = que | doing = hacer | de:must = debo | fr:must = debo | need = necesito | de/umsteigen = transbordar
  en: «Trains» va en plural porque en el cambio intervienen dos. «Have to» se arma igual que "tener que".
  tr: El turco pregunta si hace falta "mi hacer transbordo". «Aktarma» sirve también para autobuses y vuelos.
  es: «Cambiar de» lleva aquí el sustantivo en singular y sin artículo, como en francés. El inglés lo pone en plural, y el alemán ni nombra el tren.
  de: «Umsteigen» ya significa cambiar de vehículo. Sus compañeros son "einsteigen", subir, y "aussteigen", bajar.
  fr: Con «de» cambias un tren por otro, como en español. En los letreros, el transbordo se llama "correspondance".
  it: '«Treno» sigue al verbo sin "de" ni artículo. Mudarse se dice igual: "cambiare casa".'
  pt: «Preciso», "necesito", es una forma común de decir "tengo que". En Brasil, al transbordo también lo llaman "baldeação".
  ja: La acción es un sustantivo, «乗り換え», formado por "abordar" y "cambiar". Está en los letreros de toda estación grande.
rent-car:
  from: 104f17
  labels: nosotros | querer | alquilar | un | auto
  keywords: rentar, arrendar, carro, coche, alquiler, vehículo
  glosses: de:would-like = querríamos | fr:would-want = querríamos | wanted = queríamos | fr/une = una | it/un' = una
  en: En Estados Unidos un auto se alquila con «rent»; los británicos suelen decir "hire".
  tr: «Araba» a secas es un auto cualquiera. El sufijo «-la-» forma un verbo a partir de «kira-», el alquiler que pagas.
  es: «Alquilar» vale para el cliente y para la agencia, mientras que el alemán usa dos verbos. En México se prefiere "rentar".
  de: «Mieten» es solo lo que hace el cliente. Para la agencia que da el auto en alquiler se usa "vermieten".
  fr: «Louer» vale para el cliente y para la agencia, como "alquilar". Busca el letrero "location", que significa "alquiler".
  it: «Auto» es femenino pese a su o, y por eso «un'» lleva apóstrofo. Para las viviendas se usa otro verbo, "affittare".
  pt: «Queríamos» está en pasado, pero el deseo es presente. Ese paso atrás da cortesía, igual que en español.
  ja: La frase queda en el aire con «が», "pero", invitando al empleado a ayudar. Un mismo verbo es pedir prestado y alquilar.
flight-canceled:
  from: 74b39b
  labels: el | vuelo | cancelar
  keywords: cancelado, cancelación, suspendido, avión, aeropuerto, aerolínea
  glosses: was = fue
  en: 'La pasiva con «was» omite quién lo hizo, y en inglés suena cotidiana. La ortografía británica dobla la l: "cancelled".'
  tr: El sustantivo «iptal» necesita un verbo auxiliar, y el «-il-» dentro de ese verbo lo vuelve pasivo.
  es: «Cancelaron» usa un "ellos" sin identificar, donde el inglés, el alemán o el francés ponen la pasiva. "El vuelo fue cancelado" suena a anuncio.
  de: La pasiva se forma con «wurde», "se volvió". «Gestrichen» significa tachado, como de una lista.
  fr: Esta pasiva lleva tres palabras, como "ha sido anulado". El tablero de salidas solo muestra la última, «annulé».
  it: El italiano dice "es sido" donde nosotros decimos "ha sido". «Cancellato» también significa borrado.
  pt: «Foi» es aquí de "ser", aunque la misma forma es también de "ir", igual que nuestro "fue".
  ja: El vuelo "se volvió" una cancelación, sin culpar a nadie. «欠航» se usa para aviones y barcos.
nothing-to-declare:
  from: 316be3
  labels: yo | tener | nada | que | declarar
  keywords: aduana, frontera, impuestos, aeropuerto, mercancía
  glosses: do = hacer | I-have = tengo | a = una | it/ho = tengo
  en: '«Nothing» carga con toda la negación, así que el verbo queda afirmativo: "tengo nada".'
  tr: El turco no tiene un verbo cotidiano para "tener". Dice con «yok» que no existe una cosa mía por declarar.
  es: «Nada» tras el verbo exige «no» delante. Al inglés y al alemán les basta una sola negación.
  de: «Verzollen» viene de "Zoll", aduana, y se usa para mercancías que cruzan una frontera.
  fr: «Rien» ocupa el lugar de "pas" como pareja de «n'». Aquí nunca se usan los dos juntos.
  it: «Da» ante un verbo marca algo que está por hacerse, como en "niente da fare", nada que hacer.
  pt: «Não» y «nada» van en pareja, como en español. El carril verde de la aduana dice «nada a declarar».
  ja: El verbo va justo antes de «もの» para formar "cosas que declarar". Luego dices que no las hay.
travel-alone:
  from: d9c5d9
  labels: yo | viajar | solo
  keywords: sin compañía, por mi cuenta, mochilero, viaje, viajar
  glosses: am = estoy | do = hacer | fr/seule = sola | it/sola = sola | pt/sozinha = sola
  en: La forma en «-ing» habla de este viaje. "I travel alone", en presente simple, describiría una costumbre.
  tr: En turco se "hace viaje". «Yalnız» también puede significar "solitario" o "solamente".
  es: «Sola» revela que habla una mujer, cosa que el inglés, el alemán, el turco y el japonés no muestran.
  de: «Reise» vale para este viaje y para una costumbre, como "viajo". «Allein» es igual para hombres y mujeres.
  fr: Una mujer escribe «seule», y un hombre, "seul". Las dos formas suenan igual.
  it: «Da sola» es "por mi cuenta", sin matiz de soledad. Un hombre dice "da solo".
  pt: «Sozinha» es "só", sola, con diminutivo, como "solita". Un hombre dice "sozinho".
  ja: '"Sola" se dice "como una persona". Cambia el número a "futari de" y ya viajan dos juntos.'
take-our-photo:
  from: c3e15a
  labels: poder | usted | tomar | nuestra | foto
  keywords: sacar, fotografía, cámara, celular, retrato, turismo
  glosses: our = nuestra | a = una | de:us = nosotros | de/ein = un
  en: «Our picture», "nuestra foto", es aquí una foto en la que salimos, no una que nos pertenece.
  tr: El verbo para tomar una foto, «çek-», también significa "jalar". Quienes salen en ella son la terminación «-ımız-», "nuestra".
  es: «Nos» salta delante de los dos verbos y dice quién sale en la foto; el inglés y el turco usan un posesivo. En España es "hacer" o "sacar".
  de: En alemán se "hace" una foto «von uns», "de nosotros", y «machen» espera hasta el final.
  fr: Lo que se toma son las personas, «en photo». Por eso «nous» es el objeto directo de «prendre».
  it: En italiano la foto se "hace", y «-ci», "nos", se pega al verbo. «Foto» es femenino, como en español.
  pt: Aquí, tras el sustantivo, «nossa» significa "de nosotros". «Tirar» es aquí "sacar", y también sirve para quitarse un abrigo.
  ja: Tender la cámara ya dice "nuestra". El verbo suena como el "tomar" común, pero tiene un kanji propio para las fotos.
window-seat:
  from: e17c82
  labels: yo | preferir | el | ventanilla | asiento
  keywords: ventana, pasillo, avión, lugar, puesto, reserva
  glosses: do = hacer | of-the = de-la | at-the = al | de:take = tomo | fr/la = la
  en: «Window» describe a «seat» con solo ir delante, sin "de". La otra opción es el "aisle seat", el de pasillo.
  tr: Pides el "lado de la ventana", y el asiento se sobrentiende. «Cam» también es vidrio, y su c suena como la y de "cónyuge".
  es: El español nombra primero el asiento y luego su tipo; el inglés y el alemán, al revés. «Ventanilla» es un diminutivo, como el italiano "finestrino".
  de: El alemán cotidiano muestra la preferencia añadiendo «lieber», "más bien", a un verbo común.
  fr: «Côté fenêtre» es "lado ventana". En un avión se oye mucho "côté hublot", del lado de la ventanilla.
  it: La ventana de una casa es "finestra", femenina. En un tren o un avión se achica a «finestrino», masculino.
  pt: Primero va el asiento, y «da», "de la", dice cuál. «Assento» suena igual que "acento".
  ja: Decir que una opción es buena, con «がいい», es la forma normal de elegirla.
get-off-next:
  from: 8ec62d
  labels: bajarse | en | la | próxima | parada
  keywords: autobús, paradero, bajar, descender, siguiente, estación
  glosses: 'get = ponte | tr/in = baja | pt/no = en-el : en + el | ja/降りて = baja | fr/au = en-el : en + el'
  en: De un autobús, tren o avión uno se baja con «get off», pero de un auto, con "get out of".
  tr: La raíz sola, «in», "baja", es la orden a un amigo. La terminación para "en" es aquí «-ta», porque sigue a una k.
  es: El español añade «-te» a "baja", mientras que el francés, el italiano y el portugués usan el verbo sin pronombre.
  de: El verbo "aussteigen" se parte, y «aus» espera hasta el final. Una «Haltestelle» es literalmente un "lugar de parar".
  fr: «Au» es "à" y "le" en una sola palabra. «Prochain arrêt» es lo que dice el altavoz.
  it: «Fermata» viene de "fermare", parar. En un autobús lleno, la gente solo dice «alla prossima».
  pt: En Brasil, una parada de autobús es un «ponto», un punto. En Portugal es una "paragem".
  ja: «次» es un sustantivo, así que «の» lo une a la parada. Un «停留所» es de autobús o tranvía; los trenes paran en una "eki".
been-to-japan:
  from: 7a4d1a
  labels: tú | alguna vez | ir | a | Japón
  keywords: visitar, conocer, extranjero, viaje, experiencia, país
  glosses: been = estado | went = fuiste | fr:are = eres | were = estuviste
  en: «Been to» significa que fuiste y volviste. "Gone to" daría a entender que sigues allá.
  tr: Un apóstrofo separa el nombre propio de su terminación. «Hiç» es "alguna vez" en una pregunta y "nunca" con una negación.
  es: El español usa dos palabras, «Alguna vez», donde al francés y al portugués les basta su "ya". El auxiliar es "haber"; el francés y el italiano usan aquí "ser".
  de: El alemán pregunta si "ya estuviste una vez" allá. «Schon mal» es más relajado que "jemals".
  fr: Los países masculinos que empiezan por consonante, como «Japon», llevan «au»; los femeninos suelen llevar "en". A una mujer se le escribe "allée".
  it: «Mai» es aquí "alguna vez", pero como respuesta suelta significa "nunca". A una mujer pregúntale con "stata".
  pt: «Já» con el pretérito simple pregunta por toda tu vida hasta hoy. Para decir que sí, responde solo «já».
  ja: Un verbo en pasado más «ことある» pregunta si esa experiencia existe en tu vida.
subway-faster:
  from: bae357
  labels: el | metro | ser | rápido | más
  keywords: subte, subterráneo, veloz, transporte, tren
  glosses: de/Die = la | it/La = la
  en: Los adjetivos cortos llevan «-er» en lugar de "más". En el Reino Unido, un «subway» suele ser un paso peatonal subterráneo.
  tr: «Daha» ante el adjetivo forma la comparación. «Hızlı» es "velocidad" más «-lı», "con".
  es: «Más» hace la comparación y «rápido» no cambia; el inglés y el alemán le ponen una terminación al adjetivo.
  de: La U es de "Untergrund", subsuelo. El alemán compara con «-er», por largo que sea el adjetivo.
  fr: La s de «plus» es muda aquí. «Rapide» describe una cosa, y "vite", cómo se mueve; nuestro "rápido" hace las dos cosas.
  it: «La metro» es femenino porque abrevia "metropolitana". "Il metro" es la unidad de longitud.
  pt: En Brasil, «metrô» es palabra aguda. En Portugal se escribe "metro" y se acentúa como en español.
  ja: Los adjetivos no tienen forma para "más". Dices que el lado del metro, «ほう», es el rápido.
stop-here:
  from: 0b0387
  labels: parar | aquí | por favor
  keywords: taxi, chofer, detenerse, bajar, acá, déjeme
  glosses: you = usted | en/Stop = pare | tr/durun = pare | de/Halten = pare | fr/Arrêtez = detenga | it/fermi = detenga | pt/Pare = pare | ja/止めて = pare
  en: El verbo da la misma orden para "tú" y para "usted", así que «please» tiene que poner toda la cortesía.
  tr: La terminación «-un» vuelve cortés la orden. La raíz sola, «dur-», es lo que dicen las señales de alto turcas.
  es: Una sola vocal distingue «Pare», de usted, de "para", de tú. El alemán necesita un pronombre para esa cortesía, y el inglés no la marca.
  de: La orden cortés conserva «Sie», usted. «Bitte» se cuela en medio, entre las dos mitades de "anhalten".
  fr: El conductor se detiene a sí mismo, como en "deténgase". Sin «vous», «arrêtez» sonaría a "deje de hacer eso".
  it: 'El reflexivo «si» va antes de la orden cortés, al revés que en "deténgase". Con un amigo pasa al final: "fermati".'
  pt: '«Pare» es la orden directa. En un taxi, los brasileños suelen suavizarla: "pode parar aqui", puede parar aquí.'
  ja: «止めて» es detener algo, aquí el auto. Para pedirle a un peatón que se detenga se dice "tomatte".
exchange-money:
  from: d32ff8
  labels: dónde | poder | yo | cambiar | dinero
  keywords: divisas, casa de cambio, efectivo, banco, dólares, plata
  glosses: it:the = los | it/soldi = dineros
  en: «Can» se adelanta a «I» para preguntar. «Money» es incontable y no necesita artículo.
  tr: La raíz «boz-» significa "romper", así que haces romper tu dinero. «-dur-» indica que otro lo hace por ti.
  es: «Dinero» va sin artículo, mientras que aquí el francés y el italiano sí lo ponen. «Puedo» ya dice "yo", así que no hace falta el pronombre.
  de: El dinero va antes de su verbo. «Geld wechseln» también es cambiar un billete grande por otros chicos.
  fr: «Puis» reemplaza a "peux" cuando lo sigue «je». «De l'argent» es dinero y también el metal, igual que nuestra "plata".
  it: El dinero de todos los días es plural, «i soldi». El singular "denaro" es más formal.
  pt: En Brasil, «eu» sigue antes del verbo incluso en una pregunta. La ventanilla dice "câmbio".
  ja: «両替» ya significa cambiar dinero, así que el dinero no necesita palabra propia.
backpack-mine:
  from: f7c213
  labels: esa | mochila | ser | mía
  keywords: morral, bolso, equipaje, pertenecer, dueño, mío
  glosses: mine = mía | to-me = a-mí | me = mí | to = de | de/Der = el | it/mio = mía | pt/Aquela = aquella | ja/あの = aquella
  en: Sin un sustantivo detrás, "my" pasa a «mine», como "mi" a "mío", pero no cambia de género.
  tr: «Şu» es el "ese" que se señala. «Benim» vale por "mi" y por "mío".
  es: «Mía» concuerda con «mochila», no con el dueño. El español distingue además «Esa» de "aquella", y el inglés no.
  de: El alemán hablado dice "la mochila ahí" por "esa mochila", y añade que te pertenece.
  fr: La primera «à» dice qué tipo de bolsa es, y la segunda, de quién. «Ce» vale por "este", "ese" y "aquel".
  it: El habitual "quel" se alarga a «quello» ante z. «Mio» es tanto "mi" como "mío".
  pt: «Aquela» es para algo lejos de los dos. Si está junto a quien te escucha, di "essa".
  ja: «の» después de "yo" forma "mío". «リュック» es un recorte del alemán "Rucksack".
packed-bags:
  from: b36183
  labels: tú | empacar | tus | maletas
  keywords: equipaje, valijas, empacar, armar, preparar, viaje
  glosses: your = tus | the = las | arranged = arreglaste
  en: «Bags» abarca maletas y cualquier otro equipaje. «Did» pregunta y marca el pasado a la vez.
  tr: 'En turco las maletas se "recogen". El sustantivo apila tres terminaciones: «-lar-» (plural), «-ın-» (tu) y la marca de objeto.'
  es: En español las maletas se "hacen", como en francés e italiano. Basta «las», donde el inglés y el alemán dicen "tus".
  de: «Koffer» es igual en singular y en plural. Solo «deine», en lugar de "deinen", muestra que son varias.
  fr: 'En francés las maletas también se hacen, con "faire", pero llevan posesivo: «Tes» es "tus".'
  it: La expresión fija es "fare le valigie", hacer las maletas. Aquí basta «le», sin posesivo.
  pt: «Arrumou» también es el verbo para ordenar un cuarto. "Fazer as malas", hacer las maletas, vale igual.
  ja: Juntas tus cosas. Entre amigos, un verbo en pasado simple y la entonación ascendente hacen la pregunta.
just-landed:
  from: b66022
  labels: nosotros | recién | aterrizar
  keywords: llegar, llegamos, avión, aeropuerto, vuelo, aterrizaje
  glosses: en:landed = aterrizamos | finish = acabar | de:are = somos | we-are = somos | the = la | finished = acabó | arrived = llegamos
  en: '"Acabar de" se dice con el adverbio «just» y el verbo en pasado. En el Reino Unido se prefiere "we''ve just landed".'
  tr: «Az önce» es "poco antes". El mismo verbo sirve para el avión que aterriza y para el pasajero que se baja.
  es: «Acabamos de» dice con un verbo en presente lo que el inglés, el alemán y el italiano dicen con un adverbio y un pasado.
  de: Con este pasado, «gerade» significa "recién". Con el presente, "en este momento".
  fr: En francés uno "viene de" hacer lo que acaba de hacer. «Vient» está en presente, aunque el aterrizaje ya pasó.
  it: «Appena», recién, va entre el auxiliar y el participio. Un grupo de mujeres diría "atterrate".
  pt: «A gente» es el "nosotros" informal y lleva el verbo en singular. «Acabou» va en pasado. En Portugal, aterrizar es "aterrar".
  ja: «ところ», "lugar", tras un verbo en pasado marca el instante siguiente. Los pasajeros suelen decir "llegar" más que "aterrizar".
fasten-belt:
  from: 1dc0c9
  labels: por favor | abrochar | su | cinturón
  keywords: seguridad, ponerse, ajustar, abrocharse, avión, auto
  glosses: your = su | seat = asiento | you = usted | buckle = abroche | on = a | en/fasten = abroche | tr/bağlayın = abroche | it/Allacci = abroche | ja/締めて = abroche | it/la = la
  en: La t de «fasten» es muda. En un auto, los estadounidenses suelen decir solo "buckle up".
  tr: «Bağla-» es abrochar y también atar. El nombre completo es "emniyet kemeri", cinturón de seguridad, pero basta el corto.
  es: Como «-se» ya indica quién lo lleva, basta «el». El inglés, el francés y el turco dicen "su cinturón".
  de: En alemán se abrocha a la persona, y el cinturón ni se nombra. El verbo viene de "Schnalle", hebilla.
  fr: «Veuillez», imperativo de "querer", es el "por favor" formal de los avisos. «Ceinture» es cualquier cinturón y aquí no necesita "de sécurité".
  it: «Cintura» es el cinturón. «Allacci», que también sirve para los cordones, es trato cortés; los letreros dicen "allacciare le cinture".
  pt: 'En un auto, los brasileños hablan de "ponerse" el cinturón: «Coloque» es "póngase". En un avión puedes oír "apertem os cintos", ajusten los cinturones.'
  ja: «締めて» es ajustar un cinturón o una corbata. Suena igual que el verbo para cerrar una puerta.
what-to-visit:
  from: 383708
  labels: qué | deber | nosotros | visitar
  keywords: turismo, atracciones, lugares, conocer, ver, recomendar
  glosses: pt/O = lo
  en: «Should» pide consejo, como "deberíamos", más que preguntar por un deber. «Visit» sirve para lugares y personas.
  tr: El turco puede poner "dónde" en plural, así que «nereleri» pregunta por varios lugares. "Deber" es el sufijo «-meli-».
  es: El condicional «Deberíamos» vuelve consejo una obligación. «Visitar» vale para lugares y personas, que el alemán y el francés separan.
  de: «Besichtigen» es recorrer lugares de interés. Visitar a un amigo es "besuchen".
  fr: «Visiter» es para lugares. Con personas, el francés dice "rendre visite à" o "aller voir".
  it: Alarga la doble m de «dovremmo». Con una sola, "dovremo" significa "deberemos".
  pt: El interrogativo es el par «o que». Para una primera visita también se usa "conhecer", igual que "conocer".
  ja: El consejo se pide como "¿está bien si visitamos dónde?". Como la respuesta es un lugar, el interrogativo es «どこ».
out-of-gas:
  from: 13cb4f
  labels: nosotros | estar | sin | gasolina
  keywords: nafta, bencina, combustible, tanque, vacío, gasolinera
  glosses: have = tenemos | has = tiene | anymore = más | our = nuestra
  en: «Out of» significa que no queda nada. En Estados Unidos, «gas» abrevia "gasoline"; los británicos dicen "petrol".
  tr: El sujeto es el combustible, que se terminó. Los viajeros son solo la terminación «-imiz», "nuestra".
  es: «Nos quedamos sin» cuenta un cambio que nos afecta. El turco y el japonés hacen sujeto a la gasolina, como en "se acabó".
  de: '«Kein» y «mehr» rodean a lo que se acabó: "ninguna gasolina más". La palabra informal para el combustible es "Sprit".'
  fr: Con «n'», «plus» significa "ya no" y su s es muda. «Essence» es la palabra corriente para la gasolina.
  it: Simplemente se está sin ella, y tras «senza» no va artículo. La gasolinera es el "benzinaio".
  pt: Así como "estar com" significa tener, «estamos sem» significa que ahora no tenemos.
  ja: Una provisión que se acaba "se corta", como un hilo. Las pilas se agotan con el mismo verbo.
ticket-valid:
  from: 688a69
  labels: ser | mi | boleto | todavía | válido
  keywords: vencido, vigente, caducado, pasaje, billete, servir
  glosses: it = él
  en: «Still» pregunta si algo sigue siendo cierto. En Estados Unidos también preguntan si un boleto está "still good".
  tr: Pronuncia «hâlâ» con dos vocales largas. Con vocales breves, "hala" es la hermana de tu padre.
  es: «Todavía» va antes del verbo, mientras que el francés y el italiano lo ponen después. La validez lleva «es», aunque se acabe.
  de: «Gültig» viene impreso en boletos y pasaportes, a menudo como "gültig bis", válido hasta.
  fr: «Encore» significa "todavía" y también "otra vez". El «il» solo repite «billet» para formar la pregunta.
  it: Acentúa la sílaba central de «ancora». Acentuada en la primera, significa "ancla".
  pt: El verbo «vale» basta para decir "es válido", como en español. «Ainda», todavía, va delante.
  ja: Lo muestras y dices "este boleto" en vez de "mi boleto"; luego preguntas si todavía se puede usar.
which-platform:
  from: 58eaa7
  labels: qué | andén | él | salir | de
  keywords: tren, vía, plataforma, estación, salida
  en: «From» (de) se queda al final, lejos de su sustantivo. Empezar con "from which platform" es correcto, pero formal.
  tr: '"De" es la terminación «-dan». Como ya pregunta «hangi», no hace falta partícula interrogativa.'
  es: '«De» abre la pregunta, mientras que el inglés lo deja al final. El tren ni se nombra: basta «sale».'
  de: Se pregunta por el «Gleis», la vía. El tren es «er» porque "Zug" es masculino, y «ab» es la parte separada de "abfahren".
  fr: «De» encabeza la pregunta, e «il», el tren, sigue a su verbo. Los tableros muestran la "voie", la vía.
  it: «Da» debe quedarse delante de «quale binario». Un «binario» es en rigor la vía, llamada así por su par de rieles.
  pt: '«De» pasa al principio junto con su sustantivo. El tren es «ele», "él": Brasil usa este pronombre también para cosas.'
  ja: «何番線» pregunta "¿qué número de vía?", y lo sigue «から», "desde". La respuesta pone un número en lugar de «何».
round-trip-ticket:
  from: a5e66c
  labels: un | ida y vuelta | boleto | por favor
  keywords: viaje redondo, pasaje, billete, regreso, tren, comprar
  glosses: de/Eine = una | pt/Uma = una
  en: «Round-trip», viaje redondo, es de Estados Unidos, y su opuesto es "one-way". Los británicos piden un "return" o un "single".
  tr: «Gidiş-dönüş» nombra los dos tramos, ida y vuelta. La «-i» de «bileti» une el boleto con las palabras que lo describen.
  es: Primero va el boleto y luego su tipo, «de ida y vuelta». El inglés, el turco, el alemán y el japonés lo hacen al revés.
  de: «Rück-» significa "de vuelta", pero una «Rückfahrkarte» cubre ambos trayectos. También puedes decir "hin und zurück", ida y vuelta.
  fr: «Aller-retour» nombra el viaje y su boleto, así que "billet" se puede omitir. Solo de ida es "un aller simple".
  it: «Andata e ritorno» sigue al boleto, y al hablar suele caerse el "di" que va antes. Solo de ida es "solo andata".
  pt: Primero va el boleto, y «de ida e volta» dice de qué tipo. Solo de ida es "só de ida", y en Portugal el boleto es un "bilhete".
  ja: «往復» se escribe "ir" más "volver". La cantidad sigue al boleto, y «一枚» cuenta una cosa plana.
