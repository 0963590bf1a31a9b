call-tomorrow:
  from: a3ca20
  labels: poder | tú | llamar | me | mañana
  keywords: teléfono, marcar, telefonear, celular, llamada, contactar
  glosses: Q-you = Q-tú | en:could = podrías | de:could = podrías | fr:could = podrías | tr/arayabilir = llamar-puede
  en: Poner «could» primero crea la pregunta. Es más suave que "can", como "podrías" frente a "puedes".
  tr: El sufijo «-abil-» significa "poder". La partícula interrogativa se escribe aparte y recibe la terminación de "tú".
  es: «Podrías» ya dice "tú", y «-me» se pega al infinitivo, como en italiano. El inglés necesita cuatro palabras para lo mismo.
  de: «Könntest» abre la pregunta y manda «anrufen» al final. Entre amigos también se dice "rufst du mich morgen an?", con el verbo partido.
  fr: Un guion une el verbo y el sujeto invertidos. «M'» va antes del infinitivo, no pegado detrás como en "llamarme".
  it: El infinitivo pierde su e final y recibe «-mi». "Mi potresti chiamare" es igual de correcto, como "me podrías llamar".
  pt: El orden es el de una afirmación, y la pregunta se marca con la entonación. «Ligar» es telefonear; en Portugal dicen "ligar-me".
  ja: Preguntas si puedes recibir el favor de una llamada. «もらえる» deja claro quién llama a quién.
work-from-home:
  from: a1f6f4
  labels: yo | trabajar | desde | casa
  keywords: remoto, teletrabajo, a distancia, oficina, empleo
  glosses: me = mí | ja/仕事 = trabajo
  en: «Home» no lleva aquí artículo ni posesivo, igual que "casa". El presente simple indica que es lo habitual.
  tr: La terminación «-den» significa "desde" y sigue a su sustantivo. Dos palabras reúnen cuatro ideas, con el verbo al final.
  es: Sin artículo, «casa» ya es la tuya; aquí el francés dice de quién es. «Trabajo» lleva el "yo" en la terminación.
  de: «Von» y «aus» rodean a «zu Hause», "en casa". Mucha gente dice "ich arbeite im Homeoffice".
  fr: «Chez» significa "en casa de", así que necesita una persona detrás. El trabajo a distancia es "le télétravail".
  it: «Da casa» no necesita artículo. En Italia también llaman "smart working" al teletrabajo, con palabras inglesas.
  pt: «Casa» a secas es la tuya, mientras que "da casa" sería "de la casa". En Brasil también dicen "faço home office".
  ja: Se trabaja en casa, no desde casa, porque «で» marca dónde ocurre la acción. «しています» indica una rutina en curso.
have-question:
  from: c2ff5d
  labels: yo | tener | una | pregunta
  keywords: preguntar, duda, consulta, inquietud, reunión
  glosses: it/Ho = tengo
  en: Una pregunta se tiene, con «have», como en español. Pero para "hacer" una pregunta se usa el verbo "ask".
  tr: El turco no tiene un verbo cotidiano para "tener". Dice que "mi pregunta" existe, con «-m» para "mi".
  es: «Tengo» presenta la pregunta como una posesión, mientras que el turco y el japonés solo dicen que existe.
  de: Igual que en español, más el pronombre. Para sonar menos directo, cambia «habe» por "hätte", "tendría".
  fr: «Question» es cualquier pregunta, no solo una "cuestión", y su qu suena k. Hacerla es "poser une question".
  it: «Domanda» parece "demanda", pero es una pregunta corriente. También puede ser una solicitud de empleo.
  pt: Fíjate en la r de «Pergunta», que va tras la e. Si algo no queda claro, en Brasil también se tiene "uma dúvida", una duda.
  ja: La pregunta es el sujeto, y simplemente existe. «質問» no indica si tienes una o varias.
what-job:
  from: 5bed00
  labels: qué | usted | hacer | trabajo
  keywords: profesión, ocupación, oficio, dedicarse, empleo, trabajar
  glosses: 'es/trabaja = trabaja : trabajar + usted | pt/trabalha = trabaja | pt/o = lo'
  en: El primer «do» solo arma la pregunta. El segundo es el verbo de verdad, "hacer".
  tr: El turco pregunta "qué trabajo" haces. Con el interrogativo «ne» no se añade partícula de pregunta.
  es: En español se trabaja «en» algo; en portugués, "con" algo, y en turco o italiano se "hace" un trabajo.
  de: «Beruflich» es un adverbio formado con "Beruf", profesión. Sin él, preguntarías qué está haciendo alguien ahora.
  fr: «Comme», "como", limita la pregunta a un tipo de trabajo. También se pregunta qué haces "dans la vie", en la vida.
  it: «Che lavoro» es "qué trabajo". El cortés «fa» es tercera persona, como con "usted"; a un amigo le dices "fai".
  pt: En Brasil preguntan "con" qué trabajas. Al final de la frase, «quê» es tónico y lleva acento escrito.
  ja: El japonés pregunta cuál es el trabajo. El respetuoso «お-» indica que es el de quien escucha.
am-teacher:
  from: c2d4dc
  labels: yo | ser | profesor
  keywords: maestra, maestro, docente, profesión, escuela, enseñar
  glosses: I-am = soy | de/Lehrerin = profesora | fr/enseignante = profesora | pt/professora = profesora
  en: El inglés necesita el artículo «a» ante una profesión. «Teacher» es igual para mujeres y hombres.
  tr: La terminación «-im» convierte el sustantivo en una frase. Si acentúas esa terminación, la palabra significa "mi profesor".
  es: La profesión va sin artículo, a diferencia del inglés. «Profesora» revela el género, que aquí el turco y el japonés no marcan.
  de: La terminación «-in» marca el femenino, así que un hombre dice "Lehrer". La profesión va sin artículo, como en español.
  fr: El oficio sigue a «suis» sin artículo, como en español. Un hombre dice "enseignant", con la t muda.
  it: «Insegnante» es igual para mujeres y hombres. También es común "faccio l'insegnante", "hago la profesora".
  pt: Una «professora» puede enseñar en cualquier nivel, del preescolar a la universidad. Un hombre dice "professor".
  ja: «教師» es el nombre neutro del oficio. "Sensei" es un título de respeto, que conviene reservar para los demás.
send-file:
  from: ecffd6
  labels: mandar | me | el | archivo
  keywords: enviar, documento, adjunto, correo, reenviar, fichero
  glosses: en/Send = manda | tr/gönder = manda | de/Schick = manda | fr/Envoie = manda | pt/manda = manda | ja/送って = manda | de/die = la
  en: 'Justo tras el verbo, «me» no necesita "to". Si lo pasas al final, sí: "send the file to me".'
  tr: La terminación de objeto «-yı» señala un archivo concreto, así que no hace falta "el". La raíz sola, «gönder», es la orden.
  es: «-me» se pega al imperativo, como en italiano. En Brasil el pronombre va delante, y aquí el japonés no lo dice.
  de: Quien recibe es «mir», no "mich", aunque ambos son "me". Una «Datei» es un archivo digital; un expediente en papel es una "Akte".
  fr: Tras un imperativo afirmativo, "me" se convierte en «moi» y se une al verbo con un guion.
  it: «File» viene del inglés y se pronuncia "fail". «-mi» se escribe pegado al imperativo, como en "mándame".
  pt: El portugués hablado de Brasil puede empezar la frase con «me», incluso en una orden. En Portugal dicen "manda-me o ficheiro".
  ja: Terminar con la forma en «-て» hace un pedido amistoso. Si no nombras a nadie más, el archivo es para ti.
got-email:
  from: bba9b9
  labels: usted | recibir | mi | correo
  keywords: mensaje, email, electrónico, bandeja, llegar, recibir
  glosses: you-have = ha | the = la | arrived = llegó
  en: «Did» lleva el pasado, así que «get» queda en su forma básica. "Receive" es más formal.
  tr: En pasado, la terminación de "usted" se queda en el verbo, y la partícula interrogativa «mı» va detrás, sola.
  es: Basta «Recibió», con el "usted" sobrentendido; el inglés, el alemán y el francés usan tres palabras. En España dirían "¿ha recibido?".
  de: Las dos mitades del verbo enmarcan la pregunta. «Bekommen» es recibir, y aquí es un participio, igual al infinitivo.
  fr: Solo el auxiliar «avez» cambia de lugar con «vous». En Quebec, un correo electrónico es un "courriel".
  it: «Email» es femenino en italiano, y "mi" lleva artículo, lo que da «la mia».
  pt: «Recebeu» vale por "recibió" y por "ha recibido". Para decir que sí, suele bastar "recebi", "recibí".
  ja: Preguntas si el correo llegó, sin nombrar a nadie. «メール» es el correo electrónico, no una carta de papel.
meeting-started:
  from: a31c62
  labels: la | reunión | empezar
  keywords: junta, comenzar, iniciar, tarde, conferencia
  glosses: tr:started = empezó | pt:started = empezó | ja:started = empezó | it:started = empezada
  en: '«Has started» une el pasado con el presente: la reunión está en marcha, como en "ya empezó".'
  tr: «-dı» vale por "empezó" y por "ha empezado". «Toplantı» viene de "toplanmak", reunirse.
  es: «Ya» con el pretérito logra lo que el inglés o el alemán hacen con un auxiliar. De las ocho frases, solo esta pone el sujeto tras el verbo.
  de: Una «Besprechung» es una conversación de trabajo, de "sprechen", hablar. En muchas oficinas dicen "das Meeting".
  fr: «Réunion» es cualquier reunión de trabajo. Un "meeting" francés suele ser un mitin político.
  it: Cuando algo empieza, el auxiliar de este verbo es «è», "es". Por eso «iniziata» concuerda con el femenino «riunione».
  pt: Aquí corresponde el pretérito simple. "Tem começado" parece "ha empezado", pero describe algo que se viene repitiendo.
  ja: «始まりました» es para algo que empieza. Si lo empezaras tú, el verbo sería "hajimemashita".
cannot-hear:
  from: 9a8be7
  labels: yo | poder | no | oír | te
  keywords: oír, micrófono, audio, sonido, llamada, señal
  en: El inglés suele poner "can" con los verbos de los sentidos. «Hear» es oír; "listen", escuchar con atención, no serviría aquí.
  tr: Una sola vocal, «-a-», ante la negación «-mı-» convierte "no oigo" en "no puedo oír".
  es: El español no usa aquí "poder", a diferencia del inglés y el alemán. «Escucho» vale aquí por "oigo"; el inglés distingue "listen" de "hear".
  de: «Kann» ocupa el segundo lugar y manda «hören» al final, con «nicht» justo delante.
  fr: «Entends» significa "oigo", no "entiendo". «Ne» y «pas» encierran al objeto «t'» junto con el verbo.
  it: «Sento» también es "siento" y "huelo". En una llamada es "oigo", y no necesita "poder".
  pt: «Consigo» es el "poder" de lograr algo. "Não posso" daría a entender que no es buen momento.
  ja: El sujeto es la voz. «聞こえない» dice que no se oye, así que el "poder" va incluido en el significado del verbo.
busy-today:
  from: 4d6c65
  labels: yo | estar | muy | ocupado | hoy
  keywords: atareado, ocupada, agenda, trabajo, sin tiempo
  glosses: am = estoy
  en: La u de «busy» suena casi como una i. La palabra también describe una calle concurrida o un día ajetreado.
  tr: «Yoğun-» significa "denso", y se dice del tráfico pesado y de quien tiene el día repleto.
  es: Un estado pasajero lleva «estoy», como en portugués. El alemán, el francés y el italiano usan aquí el mismo verbo que para "soy".
  de: «Heute» va en medio, antes del adjetivo. Igual de común es "ich habe viel zu tun", "tengo mucho que hacer".
  fr: «Aujourd'hui» es una sola palabra pese al apóstrofo. Una mujer escribe "occupée", que suena igual.
  it: «Impegnato» dice que tienes "impegni", compromisos. Una mujer dice "impegnata".
  pt: En el habla de Brasil, «estou» se reduce a "tô". «Muito» vale por "muy" y por "mucho". Una mujer dice "ocupada".
  ja: «忙しい» ya significa "estar ocupado" y puede cerrar una frase informal. «すごく» es el "muy" coloquial.
take-break:
  from: 6997b0
  labels: nosotros | tomar | un | descanso
  keywords: pausa, descansar, receso, respiro, café, parar
  glosses: de/Lass = deja | de/eine = una | fr/une = una | pt/Vamos = vamos | it/una = una | pt/uma = una
  en: «Let's» sirve para proponer, y su «-'s» es "us", nos. El descanso se toma, con «take», como en español.
  tr: 'En turco un descanso no se toma: se da. La terminación «-elim» sirve para proponer, como en "demos".'
  es: Una vocal separa "tomamos" de «tomemos». El inglés y el alemán añaden aquí otro verbo para proponer, y el italiano usa la misma forma que para afirmar.
  de: Se hace una pausa, y el verbo va al final. «Lass» se dirige a un amigo; a varios se les dice "lasst".
  fr: «On» es el "nosotros" de la conversación, y la pregunta sirve de propuesta. "Faisons une pause" es algo más formal.
  it: «Facciamo» es tanto "hacemos" como "hagamos". Solo la situación y el tono los distinguen.
  pt: «Vamos» ante un verbo sirve para proponer, como nuestro "vamos a", pero sin la preposición.
  ja: El descanso se "hace". La forma «しよう» invita a sumarse, así que no hace falta decir "nosotros".
finish-by-friday:
  from: ae4e7f
  labels: yo | terminar | lo | para | viernes
  keywords: plazo, fecha límite, entrega, acabar, listo
  glosses: make = hago
  en: '«By» fija un plazo: el viernes a más tardar. "Until" (hasta) describiría algo que dura hasta el viernes.'
  tr: «Kadar» sigue a su sustantivo, que lleva «-ya». La forma en «-ir-» del verbo es la habitual para prometer.
  es: El plazo lleva «para», donde el turco, el alemán y el portugués dicen "hasta". De las ocho frases, solo esta le pone artículo al día.
  de: «Mache» y «fertig» significan juntos "termino". Basta el presente, porque «bis Freitag» ya apunta al futuro.
  fr: «D'ici», como nuestro "de aquí a", mide el tiempo que queda hasta el plazo. El objeto «le» es "lo" y va antes del verbo.
  it: «Entro» es la palabra de los plazos, y el viernes mismo cuenta. La «-ò» tónica marca "yo" en futuro, no un pasado.
  pt: Los días se numeran desde el domingo, así que el viernes es «sexta», de "sexta-feira". El presente hace la promesa.
  ja: «まで» significa "hasta". Seguido de «に», marca un plazo.
printer-broken:
  from: ba2e6d
  labels: la | impresora | no | funcionar
  keywords: descompuesta, dañada, imprimir, atascada, no sirve, oficina
  glosses: de/Der = el
  en: «Work» es trabajar y también funcionar. La s de tercera persona pasa a «doesn't» y deja el verbo principal sin terminación.
  tr: «Yazıcı» se forma con «yaz-», "escribir". Un mismo verbo sirve para las personas que trabajan y las máquinas que funcionan.
  es: En español, de una máquina suele decirse «funciona», y de una persona, "trabaja". El inglés y el turco usan un mismo verbo para ambas.
  de: «Nicht» va después del verbo. Al hablar oirás mucho "geht nicht", "no anda".
  fr: Una máquina francesa que funciona "camina", como cuando decimos que algo "anda". "Ne fonctionne pas" es algo más formal.
  it: «Stampante» viene de "stampare", imprimir. De una máquina se dice «funziona», no "lavora".
  pt: «A» es aquí el artículo "la". Si la falla acaba de aparecer, en Brasil suelen decir "não está funcionando".
  ja: Una máquina que no funciona "no se mueve". El verbo de las personas que trabajan, "hataraku", no se usa con impresoras.
agree-with-you:
  from: bcb804
  labels: yo | estar de acuerdo | con | usted
  keywords: coincidir, concordar, opinión, razón, exacto
  glosses: am = estoy | to-you = le | agree = concuerdo | pt/concordo = concuerdo
  en: «Agree» ya significa "estar de acuerdo", así que no se le pone "am" delante.
  tr: Estar de acuerdo es unirse a alguien. La terminación «-e», "a", hace el papel de "con".
  es: «Estoy de acuerdo» lleva tres palabras, como en francés e italiano. Al inglés y al portugués les basta un verbo.
  de: El verbo "zustimmen" se parte a ambos lados de la persona. «Ihnen» es el dativo del cortés "Sie" y no necesita "con".
  fr: 'Se arma igual que en español. «D''accord» no cambia de género y también sirve como respuesta: "de acuerdo".'
  it: «Lei» es "usted", para hombres y mujeres. Como también significa "ella", suele escribirse con mayúscula.
  pt: 'Basta un verbo, «concordo», mucho más cotidiano que nuestro "concuerdo". Su opuesto cambia el prefijo: "discordo".'
  ja: '«私も», "yo también", te pone del lado de quien escucha sin nombrarlo. «賛成» es un sustantivo: estar a favor.'
seeking-job:
  from: 5fb76b
  labels: yo | buscar | un | trabajo
  keywords: empleo, desempleado, vacante, chamba, puesto, buscar
  glosses: am = estoy | for = por | de/eine = una
  en: «For» convierte "mirar" en "buscar". «Job» es contable, mientras que "work" no llevaría «a».
  tr: Sin terminación, «iş» es un trabajo cualquiera. El mismo verbo también significa llamar por teléfono.
  es: «Trabajo» va sin artículo, mientras que aquí el inglés, el alemán y el francés lo ponen. «Buscando» no necesita la preposición que añade el inglés.
  de: «Stelle» es un lugar y, de ahí, un puesto. "Ein Job" es más informal, y a menudo un trabajo extra.
  fr: «Cherche» vale por "busco" y por "estoy buscando". En el habla informal, un trabajo es "un boulot".
  it: «Sto» con la forma en «-ando» funciona como "estoy buscando". Un anuncio dice solo "cerco lavoro".
  pt: «Procurando» es "buscando", no "intentando". En Portugal dicen "estou à procura de emprego".
  ja: «仕事» es el trabajo en general y también un empleo. «を» lo marca como objeto directo.
forgot-password:
  from: e4de9f
  labels: yo | olvidar | mi | contraseña
  keywords: clave, cuenta, iniciar sesión, restablecer, PIN, acceso
  glosses: the = la | pass = pase
  en: El inglés te nombra dos veces, con «I» y con «my». «Forgot» es el pasado irregular de "forget".
  tr: Cada palabra tiene su «-m». En el sustantivo significa "mi", y en el verbo, "yo".
  es: La «-é» dice a la vez "yo" y el pasado. Con "se me olvidó", el español hasta le pasa la culpa a la contraseña.
  de: El alemán hablado forma aquí el pasado con «habe» y un participio, que espera hasta el final.
  fr: «Mot de passe» es literalmente "palabra de pase", con sus partes unidas por «de».
  it: Cuando el dueño es obvio, basta «la» y se omite "mi". «Password», tomada del inglés, es femenina.
  pt: En Brasil, «senha» es también el PIN de tu tarjeta y tu número de turno. En Portugal dicen "palavra-passe".
  ja: La terminación informal «-ちゃった» añade un "¡uy!", como nuestro "se me olvidó". "Wasureta" solo daría el dato.
sign-here:
  from: d70492
  labels: firmar | aquí | por favor
  keywords: firma, contrato, formulario, documento, trámite
  glosses: you = usted | en/Sign = firme | tr/imzalayın = firme | de/Unterschreiben = firme | fr/Signez = firme | it/Firmi = firme | pt/Assine = firme
  en: La g de «sign» es muda. Lo que escribes es tu "signature", donde la g sí suena.
  tr: «Burayı» es "este lugar" como objeto, así que firmas el sitio. El verbo se forma con «imza-», firma.
  es: La «-e» basta para tratar de usted. El alemán necesita un pronombre, y el inglés no distingue entre "firme" y "firma".
  de: Firmar es "escribir debajo". La orden cortés conserva «Sie», y «bitte» se cuela en medio.
  fr: La terminación «-ez» vuelve cortés la orden. La gn de «signez» suena como la ñ.
  it: «Firmi» también significa "tú firmas", pero como orden es la forma cortés. A un amigo dile "firma".
  pt: «Assine» parece "asigne", pero significa "firme". En un sitio web también significa "suscríbase".
  ja: El inglés "sign" se vuelve verbo al añadir «して», "hacer". Algunos trámites japoneses piden en su lugar un sello personal.
who-in-charge:
  from: 45c862
  labels: quién | ser | encargado
  keywords: gerente, jefe, supervisor, responsable, queja, a cargo
  glosses: en:is = está | charge = cargo
  en: «In charge» es una expresión fija, como "a cargo". No tiene que ver con cobrar ni con cargar.
  tr: «Yetki-» es autoridad y «-li» significa "con". El interrogativo «kim» va al final.
  es: «El encargado» obliga a elegir un género sin saber aún quién es. El inglés, el turco, el alemán y el japonés no lo marcan aquí.
  de: «Wer» significa "quién". «Zuständig» describe a la persona a la que le toca ocuparse del asunto.
  fr: Con «le», el adjetivo se vuelve sustantivo, como en "el responsable". La e final de «-able» es muda.
  it: '«Chi» se pronuncia "qui". «Responsabile» es también un cargo: el jefe de un equipo o de una oficina.'
  pt: 'Para una mujer solo cambia el artículo: "a responsável". La palabra también se usa para el tutor de un niño.'
  ja: «どなた» es la forma cortés de "dare", quién. «責任者» une "responsabilidad" y "persona".
need-more-time:
  from: 06ca01
  labels: nosotros | necesitar | más | tiempo
  keywords: plazo, prórroga, extensión, retraso, demora
  glosses: 'have = tenemos | fr/besoin = necesidad | tr/ihtiyacımız = necesidad-nuestra : necesidad + nuestra'
  en: En este sentido, «Time» es incontable. "More times" significaría "más veces".
  tr: El turco dice que "nuestra necesidad" existe. Lo que se necesita lleva la terminación «-a», "a".
  es: «-amos» ya dice "nosotros". «Tiempo» sirve también para el estado del cielo, algo que el inglés y el alemán nombran aparte.
  de: El mismo orden que en español, más el pronombre. «Mehr» no concuerda con el sustantivo, igual que "más".
  fr: El francés "tiene necesidad de más de tiempo". Pronuncia aquí la s de «plus», o podría entenderse "ya no".
  it: El sujeto es el tiempo, que "nos hace falta". En "abbiamo bisogno di più tempo", el sujeto es "nosotros".
  pt: «Precisamos» es el "necesitamos" de todos los días. Lleva «de» ante un sustantivo.
  ja: «必要» no es un verbo. La frase dice que es necesario más tiempo, sin decir para quién.
my-colleague:
  from: 20138d
  labels: esta | ser | mi | colega
  keywords: compañera, compañero, presentar, presentación, trabajo, equipo
  glosses: the = la | friend-my = amiga-mi | ja/こちら = este-lado
  en: Para presentar a alguien se suele decir «this is», "esta es", y no "she is". «Colleague» no indica género.
  tr: Un colega es un "amigo de trabajo", de cualquier género. "Mi" se dice dos veces, con «benim» y con «-ım».
  es: 'El español presenta aquí con «ella», donde el italiano y el portugués dicen "esta". Es la única marca de género: ni «mi» ni «colega» cambian.'
  de: El neutro «das» presenta a cualquiera. «Meine Kollegin» es una mujer; un hombre es "mein Kollege".
  fr: «Voici», "he aquí", presenta a alguien sin sujeto delante. Solo «ma» indica que es una mujer.
  it: «Questa», «la» y «mia» son femeninos. «Collega» no cambiaría para un hombre, igual que "colega".
  pt: «Minha» concuerda con la colega, no con quien habla. Una «colega» también puede ser una compañera de clase.
  ja: «こちら», "esta dirección", es la forma cortés de señalar a una persona. "Kore" es para cosas.
off-monday:
  from: 88e650
  labels: yo | no | trabajar | en | lunes
  keywords: día libre, descanso, franco, horario, turno
  glosses: at-the = a-las | pt:Mondays = segundas | ja/仕事 = trabajo
  en: El plural «Mondays» indica que es cada semana. Donde decimos "los" va «on», que en Estados Unidos suele omitirse.
  tr: El lunes es el día que sigue a «pazar-», domingo. La terminación «-leri» lo convierte en "los lunes", cada semana.
  es: El español no pone preposición ante el día, a diferencia del inglés. Como «lunes» no cambia, solo «los» indica que es cada semana.
  de: 'La «-s» convierte el día en adverbio: "los lunes". El verbo debe ir segundo, así que «ich» pasa detrás.'
  fr: «Le lundi» son todos los lunes, aunque va en singular. Sin «le», hablarías solo de este lunes.
  it: El artículo «il», en singular, lo vuelve un hábito semanal. «Lunedì» es el día de la luna, igual que "lunes".
  pt: El lunes es el "segundo" día, "segunda-feira" en su forma completa. «Às» funde "a" con "las".
  ja: El japonés dice que, en cuanto al lunes, no hay trabajo. El contexto aclara si es un lunes o todos.
good-idea:
  from: 6af604
  labels: eso | ser | una | buena | idea
  keywords: sugerencia, plan, genial, de acuerdo, propuesta
  glosses: this = esto
  en: «That» remite a lo que el otro acaba de decir. «Good idea», sin más, ya es una respuesta completa.
  tr: '«Bir», "una", va entre el adjetivo y el sustantivo. Puesto antes del adjetivo, tendería a entenderse como número: "una sola buena idea".'
  es: «Es» no necesita sujeto, a diferencia del inglés, el alemán y el francés. «Buena» va antes del sustantivo, aunque la mayoría de los adjetivos suele ir después.
  de: «Eine» y «gute» terminan en «-e» para concordar con el femenino «Idee», que es palabra aguda.
  fr: «Bonne» es uno de los pocos adjetivos cortos que van antes del sustantivo. Es el femenino de "bon".
  it: «È» equivale a "es" y tampoco necesita sujeto. Sin el acento sería la conjunción "y".
  pt: «Boa» es el femenino de "bom". Entre amigos, basta decir «boa» para celebrar una buena propuesta.
  ja: «それ» es algo del lado de quien escucha, como "eso"; aquí, su propuesta. El «ね» final muestra que piensas igual.
my-mistake:
  from: 234e18
  labels: yo | cometer | un | error
  keywords: equivocarse, me equivoqué, culpa, falla, perdón, disculpa
  glosses: en:made = hice | fr/une = una
  en: Un error se "hace". De los dos verbos ingleses para "hacer", con «mistake» se usa «made», no "did".
  tr: El error se "hace", con «Yap-». La terminación de pasado es «-tı-» y no "-dı-" porque sigue a una p.
  es: «Cometí» sirve para errores y para delitos, igual que en portugués. En las otras seis frases, el error se "hace".
  de: «Habe» y «gemacht» encierran al objeto. «Fehler» es cualquier error, por pequeño que sea.
  fr: «Erreur» es femenino, a diferencia de "error", y bastante neutro. "Une faute" sugiere culpa o una regla rota, como en ortografía.
  it: «Fatto» es el participio irregular de "fare". Más corto, "ho sbagliato" equivale a "me equivoqué".
  pt: «Cometi» va con errores y con delitos, como en español. Al hablar rápido basta "eu errei".
  ja: «ミス» viene del inglés "miss", fallar. «しまいました» añade que ya está hecho y que lo lamentas.
share-screen:
  from: 9cf136
  labels: poder | tú | compartir | tu | pantalla
  keywords: videollamada, presentación, diapositivas, mostrar, reunión virtual
  glosses: Q-you = Q-tú | can-you = puedes | it/lo = el | tr/paylaşabilir = compartir-puede
  en: «Can you» es aquí un pedido, no una pregunta sobre capacidad. «Your» no cambia con el género ni con el número.
  tr: «Ekran-» viene del francés "écran". Recibe «-ın-» para "tu" y luego «-ı» para marcar el objeto.
  es: La «-es» de «puedes» basta para decir "tú", sin pronombre. «Tu» no cambia de género, a diferencia del francés o el portugués.
  de: «Teilen» significa compartir y también dividir. «Bildschirm» une "imagen" y "pantalla".
  fr: Entre colegas las palabras conservan el orden de la afirmación, y la entonación hace la pregunta.
  it: Es obvio que la pantalla es tuya, así que basta el artículo. Es «lo» porque «schermo» empieza con s más consonante.
  pt: «Tela» es la pantalla, y también el lienzo de un pintor. En Portugal dicen "partilhar o ecrã".
  ja: «共有» es el sustantivo "uso compartido", y «できる» añade "poder". La entonación ascendente reemplaza a la partícula interrogativa.
leave-message:
  from: 78db6b
  labels: poder | yo | dejar | un | mensaje
  keywords: recado, teléfono, buzón de voz, llamada, recepción
  glosses: tr/bırakabilir = dejar-puede | de/eine = una
  en: Quien llama pide dejar un mensaje, con «leave», y quien contesta ofrece tomarlo, con "take".
  tr: El "yo" va al final de todo, unido a la partícula interrogativa en «miyim». «Mesaj» a secas no necesita "un".
  es: El español distingue «dejar» de "salir" e "irse", que en inglés son un solo verbo. «Puedo» ya incluye el "yo".
  de: «Hinterlassen» es "detrás" más "dejar". El plural de «Nachricht» también significa las noticias.
  fr: El habitual "je peux" pasa a «puis-je» al invertirse. Suena cortés y va bien en una llamada de trabajo.
  it: «Posso» sirve para la capacidad y el permiso, como "puedo". La sci de «lasciare» suena como sh.
  pt: Un «recado» es un mensaje para que alguien lo transmita, como en español. Uno de texto es una "mensagem".
  ja: Preguntas si puedes solicitar un «伝言», un recado. No se "deja" nada, porque es un favor de quien escucha.
she-quit:
  from: a2700b
  labels: ella | renunciar | el | pasado | mes
  keywords: renuncia, dimitir, dejar el trabajo, empleo, irse
  glosses: tr:did = hizo | en/quit = renunció | ja/辞めた = renunció
  en: «Quit» es igual en presente y en pasado. «Last month» no lleva artículo ni preposición.
  tr: Nada indica aquí si renunció una mujer o un hombre. «Ay» es tanto "mes" como "luna".
  es: «Renunció» no dice si fue él o ella, igual que en turco. El inglés, el alemán y el francés tienen que poner el pronombre.
  de: El singular «hat» muestra que «sie» es "ella" y no "ellos". El patrón que despide a alguien usa el mismo verbo.
  fr: Tras el sustantivo, «dernier» es el mes pasado. "Le dernier mois" sería el último mes.
  it: Renunciar se dice aquí "despedirse a uno mismo" del empleo. La «-a» de «licenziata», que no es "licenciada", es la única señal de que es una mujer.
  pt: Sin «se», ella habría despedido a otro. En Brasil también dicen "pediu demissão", "pidió el despido".
  ja: «先月» es una sola palabra, "mes anterior". «彼女» también puede significar "novia", así que a menudo se prefiere el nombre de la persona.
earns-more:
  from: 6c0180
  labels: él | ganar | más | que | yo
  keywords: sueldo, salario, paga, dinero, ingresos, cobrar
  glosses: me = mí
  en: «Than me», "que mí", es lo normal al hablar. En la escritura formal se prefiere "than I do".
  tr: El papel de "que" lo hace la terminación «-den», "de". «O» puede ser "él", "ella" o "eso".
  es: Tras «que» va «yo», la forma de sujeto; el inglés, el francés y el italiano ponen su "mí". «Gana» sirve para sueldos y para partidos.
  de: «Verdient» también significa "merece". Tras «als» va «ich», no "mich", porque se comparan dos sujetos, como en español.
  fr: El pronombre "je" no se usa sin verbo, así que tras «que» va la forma tónica «moi».
  it: Al comparar con un pronombre como «me», "que" es «di», que suele significar "de". Aquí se dice «Lui» porque contrasta con «me».
  pt: «Do que» significa "que", y al hablar suele quedarse en «que». «Ganha» también sirve para vencer y para recibir un regalo.
  ja: «より», "que", sigue a la persona con quien se compara. Hace la comparación por sí sola, sin palabra para "más".
what-you-think:
  from: 6fdad8
  labels: qué | usted | opinar | de eso
  keywords: opinión, pensar, parecer, comentarios, punto de vista
  glosses: pt/O = lo
  en: La opinión se pide con «what». Si calcas "¿cómo lo ve?" con "how do you think?", preguntas cómo funciona su mente.
  tr: El verbo ya termina en «-sunuz», "usted". Añadir «siz» le cede el turno al otro, como en "¿y usted?".
  es: «Opina» es un verbo cotidiano, donde el inglés, el francés o el italiano dicen "piensa". «Usted» sirve para descartar "él" o "ella".
  de: «Meinen» es opinar, y «dazu» señala el asunto. "Was meinen Sie damit?" pregunta qué quiere decir alguien.
  fr: 'Este «en» no es preposición: significa "de eso" y remite al tema. En esta pregunta hace falta, porque el tema no se nombra.'
  it: «Ne» no es una negación. Significa "de eso", y hace que se pida una opinión sobre lo recién dicho.
  pt: Las opiniones llevan «acha», que también significa "halla". "Pensar" es más bien el acto de reflexionar.
  ja: El japonés pregunta «どう», "cómo", piensas. Es la palabra habitual para pedir una opinión, donde nosotros decimos "qué".
client-waiting:
  from: 9a08ca
  labels: el | cliente | esperar
  keywords: visita, cita, recepción, aguardar, apuro, clienta
  glosses: is = está | ja:is = es
  en: Un «client» paga por un servicio profesional. Quien compra en una tienda es un "customer".
  tr: «-iyor» indica que la espera ocurre ahora. Con "él" o "ella" como sujeto, el verbo no lleva terminación de persona.
  es: «Esperando» sirve para aguardar y para tener esperanza, ideas que el inglés, el alemán, el francés y el italiano separan. El alemán y el francés no usan aquí nada como «-ando».
  de: El alemán no tiene una forma como "está esperando", así que «wartet» la cubre. Una mujer es "die Kundin".
  fr: «Attend» significa "espera", no "atiende". Su d final es muda, como la t de «client».
  it: La acción en curso lleva aquí «sta», como nuestro "está". «Aspettando» es aguardar; tener esperanza es "sperare".
  pt: En las oficinas también se usa el más formal "aguardando". En Portugal dicen "está à espera".
  ja: De un cliente se habla con respeto aunque no esté oyendo. «お待ちです» es la forma honorífica de "está esperando".
postpone-meeting:
  from: 2c809a
  labels: nosotros | posponer | la | reunión
  keywords: aplazar, postergar, reprogramar, junta, mover, retrasar
  glosses: pt/Vamos = vamos | de/Verschieben = aplacemos
  en: «Postpone» es dejar algo para más tarde. En la oficina también se dice "push back", empujar hacia atrás.
  tr: «Ertele-» es pariente de "ertesi", el día o la semana siguiente. La terminación «-yelim» propone hacerlo juntos.
  es: «Pospongamos» propone con un subjuntivo. El francés y el italiano usan la misma forma que para "posponemos".
  de: Poner el verbo antes de «wir» lo vuelve propuesta. «Verschieben» es también correr un mueble de lugar.
  fr: «Reportons» no tiene que ver con reportar. Quitar "nous" convierte "aplazamos" en "aplacemos".
  it: El verbo es «ri-», "de nuevo", más "mandare", mandar. Mandas la reunión a otro día.
  pt: «Adiar» lleva dentro "dia", día. «Vamos» puede ser propuesta o futuro según el tono, como "vamos a".
  ja: «延期» se escribe "alargar" y "plazo". «-ましょう» es la forma cortés de proponer algo.
like-my-job:
  from: a7843b
  labels: yo | gustar de | mi | trabajo
  keywords: gustar, disfrutar, encantar, empleo, carrera, contento
  glosses: pt/gosto = gusto
  en: El sujeto es quien siente el gusto, al revés que con "gustar". «Like» nombra un estado, así que rara vez lleva "-ing".
  tr: «Sev-» vale por gustar y por amar, con la persona como sujeto. El turco pone sin problema un sentimiento en la forma continua «-iyor-».
  es: «Gusta» concuerda con «trabajo», y no con la persona; en italiano pasa lo mismo. En inglés, alemán, francés y portugués el sujeto es "yo".
  de: '«Mag» es para cosas y personas, y el sujeto es quien siente el gusto. Si te gusta hacer algo, usa "gern": "ich arbeite gern".'
  fr: Con una cosa, «aime» equivale a "me gusta". Con una persona significa "amo".
  it: '«Piace» funciona como "gusta": su sujeto, el trabajo, va al final. Con varias cosas pasa a "piacciono".'
  pt: El sujeto es «Eu», yo, a diferencia de "gustar". El verbo necesita "de", que se funde con el artículo en «do».
  ja: «好き» es un adjetivo, así que lo que te gusta lleva «が». «自分の» significa "propio".
explain-why:
  from: 3d49b9
  labels: poder | usted | explicar | por qué
  keywords: razón, motivo, aclarar, explicación, entender, causa
  glosses: for = por | tr/açıklayabilir = explicar-puede
  en: «Why» vale por toda una oración. Para decir "explíqueme" se usa "explain to me", no "explain me".
  tr: «Neden-» es "por qué" y también "razón", así que admite terminaciones de sustantivo. El verbo viene de «açık-», abierto o claro.
  es: Solo un espacio y una tilde separan «por qué» de "porque". El inglés, el alemán y el francés tienen palabras bien distintas.
  de: «Warum» cuenta como una oración aparte, así que puede ir tras el verbo final. «Erklären» se forma con "klar", claro.
  fr: «Pourquoi» es «pour-», "por", y «-quoi», "qué", en una sola palabra.
  it: «Perché» es tanto "por qué" como "porque", así que la respuesta bien puede empezar con la misma palabra.
  pt: '«Por quê» lleva acento escrito porque cierra la oración. En Portugal se escribe junto: "porquê".'
  ja: El japonés pide «理由», la razón. «もらえますか» pregunta si puedes recibir la explicación como un favor.
call-when-finish:
  from: 388cec
  labels: yo (llamar) | llamar | cuando | yo (terminar) | terminar
  keywords: teléfono, marcar, acabar, luego, después, al salir
  glosses: am = estoy | de:finished = listo | on = a
  en: Las dos acciones son futuras, pero solo la principal lleva "will". Tras «when» va el presente «finish», donde usamos el subjuntivo.
  tr: 'La terminación «-ince» significa "cuando", y su oración va primero. No indica persona ni tiempo: ambos se deducen de «ararım».'
  es: Como habla del futuro, «cuando» pide el subjuntivo «termine». El inglés, el alemán y el italiano usan aquí el presente, y el francés, un futuro.
  de: «Wenn» manda el verbo «bin» al final de su oración. Significa "cuando" y también "si", mientras que "wann" es "cuándo".
  fr: El francés usa el futuro tras «quand», no el subjuntivo. «J'aurai fini», "habré terminado", muestra que terminar ocurre primero.
  it: En el habla cotidiana, las dos oraciones unidas por «quando» van en presente, sin subjuntivo. Cada verbo dice "yo" con su «-o».
  pt: Tras «quando», un hecho futuro lleva futuro de subjuntivo, como el antiguo "terminare". «Terminar» es esa forma, aunque parezca infinitivo.
  ja: La terminación «-たら» significa "cuando" o "una vez que" y cierra su oración, que va primero. En otras frases puede ser "si".
know-someone-here:
  from: fd8d6b
  labels: yo | conocer | alguien | que | trabajar | aquí
  keywords: contacto, empleado, conocido, recomendación, empresa
  glosses: works = trabaja
  en: «Who» abre una oración que describe a «someone». Es el sujeto de «works», así que no se puede omitir.
  tr: La terminación «-an» hace el papel de "que". Toda la descripción, «burada çalışan», va antes de la persona, como un adjetivo.
  es: De las ocho frases, solo esta pone una preposición, «a», ante la persona que es objeto directo. «Que» sirve para personas y cosas, que el inglés puede distinguir.
  de: «Der» parece el artículo "el", pero aquí significa "que". Va tras una coma y manda «arbeitet» al final de su oración.
  fr: El nexo es «qui» porque esa persona es el sujeto de «travaille». Si fuera el objeto, sería "que".
  it: «Che» enlaza igual que nuestro "que", y "quién" es "chi". «Qui» significa "aquí". La persona va sin "a".
  pt: «Que» funciona como en español y aquí no se omite, pero «alguém» va sin "a". "Quem" es para preguntas o tras preposición.
  ja: Ninguna palabra como "que" une las oraciones. «ここで働く», "trabaja aquí", simplemente va antes de «人», persona.
