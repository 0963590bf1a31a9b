what-time:
  from: 9d0cd8
  labels: qué | hora | ser | ello
  keywords: reloj, horas, tiene hora, qué horas son
  glosses: are = son
  en: «It» no se refiere a nada. El inglés usa «time» para la hora del reloj y para el tiempo en general.
  tr: Literalmente "hora cuántas". Si inviertes las palabras, "kaç saat", preguntas cuántas horas.
  es: El español pregunta por la «hora» en singular, aunque la respuesta suele ir en plural. El italiano y el portugués preguntan ya en plural.
  de: El alemán pregunta qué tan tarde es, incluso de madrugada. También sirve "wie viel Uhr ist es?".
  fr: El reloj lleva «heure». Preguntar "quel temps" sería hablar del clima, como en español.
  it: El italiano pregunta en plural, "qué horas son". El singular "che ora è?" también es correcto.
  pt: Las horas son el sujeto, así que va el plural «são». A la una, la respuesta pasa a "é uma hora".
  ja: La pregunta suele empezar con «今», "ahora". Cambia «何-» por un número y tienes la hora.
no-time:
  from: 1d2886
  labels: yo | no | tener | tiempo
  keywords: ocupado, prisa, apuro, no puedo, afán
  glosses: I-have = tengo | it/ho = tengo
  en: «Time» va aquí sin artículo. "I have no time" significa lo mismo y suena algo más fuerte.
  tr: Dices que tu tiempo no existe, y «yok» lleva toda la negación. "Vakit" pierde su i ante «-im».
  es: «Tiempo» se tiene, mientras que en turco y japonés "no lo hay". Va sin el artículo que le pone aquí el francés.
  de: Un sustantivo sin artículo suele negarse con "kein", aquí el femenino «keine». Es también la forma habitual de decir que estás ocupado.
  fr: En francés no se tiene "el" tiempo, el que haría falta. Al hablar rápido queda "j'ai pas le temps".
  it: Coincide palabra por palabra con el español. «Tempo» va sin artículo tras «non ho».
  pt: Para una racha ocupada, en Brasil también dicen "estou sem tempo", estoy sin tiempo.
  ja: El tiempo es el sujeto, y no existe. «ない» es la negación irregular de "aru", haber.
back-in-five:
  from: 13aae0
  labels: yo | volver | en | cinco | minutos
  keywords: regresar, ya vengo, enseguida, ahorita, espera
  glosses: back = de-vuelta | am = estoy | return = volver | come-back = vuelvo
  en: «Be back», estar de vuelta, nombra el resultado y no el trayecto. «In» cuenta a partir de ahora.
  tr: La terminación «-ya», normalmente "a", fija el plazo en que estarás de vuelta. «-er-» da el tono de una promesa.
  es: El presente «Vuelvo» sirve para el futuro cercano, donde el inglés usa un auxiliar. El inglés y el alemán dicen "estar de vuelta".
  de: El alemán dice "estoy de vuelta" y deja que la expresión de tiempo ponga el futuro. «Zurück» cierra la frase.
  fr: «Dans» es "dentro de". "En cinq minutes" diría cuánto tarda algo en hacerse.
  it: '"Dentro de" se dice «tra», que en otros casos significa "entre". "Fra" es un equivalente exacto.'
  pt: El presente «volto» basta para prometer. "Daqui a", literalmente "de aquí a", puede reemplazar a «em».
  ja: «で» sigue al tiempo que necesitas. «戻る» es volver adonde estabas, mientras que volver a casa es "kaeru".
half-past-three:
  from: 3d8dbc
  labels: ello | ser | media | pasadas | tres | hora
  keywords: treinta, 3:30, reloj, hora, tarde
  glosses: are = son | the = las
  en: La media va antes de la hora, y no se añade "o'clock". En Estados Unidos es más común "three thirty".
  tr: «Buçuk» es el "y medio" que sigue a un número. Sin un número delante, "medio" es "yarım".
  es: «Son» y «las» van en plural porque se sobrentiende "horas", como en italiano. La media se suma con «y»; el alemán la resta de las cuatro.
  de: El alemán cuenta hacia la hora siguiente. «Halb vier» es a medio camino de las cuatro, o sea, las tres y media.
  fr: «Heures» no se puede omitir, y el verbo queda en singular. Por la tarde, los horarios dicen "quinze heures trente".
  it: «Le» representa "le ore", las horas, igual que en español. "E mezzo" es tan correcto como «e mezza».
  pt: La hora va sin artículo, a diferencia del español. «Meia» abrevia "meia hora".
  ja: Pon «半», "media", justo tras la hora. Ninguna palabra como "y" las une.
how-long-takes:
  from: 2be19d
  labels: cuán | largo | eso | tardar
  keywords: duración, demora, durar, demorar, trayecto, minutos
  en: «Long», largo, mide aquí el tiempo sin nombrarlo. Una tarea "toma" los minutos que consume.
  tr: «Ne kadar» significa "cuánto", y también sirve para un precio. El verbo «sürer», "dura", muestra que hablas de tiempo.
  es: «Tarda» ya habla de tiempo. Aquí el inglés y el francés dicen "toma", y el italiano usa una expresión con "querer".
  de: El alemán no usa aquí "nehmen", tomar. «Dauert» vale por "tarda" y por "dura".
  fr: «Combien» necesita «de» ante un sustantivo. «Prend» es "toma", como en "toma tiempo".
  it: «Ci vuole» significa "hace falta", y el tiempo es su sujeto. Con varias horas pasa a "ci vogliono".
  pt: «Leva» se usa como en "lleva tiempo". "Demora" también sirve, y puede insinuar una espera.
  ja: «かかります» sirve para el tiempo y para el dinero, así que en otro contexto pregunta cuánto cuesta algo.
free-saturday:
  from: d1db6f
  labels: estar | tú | libre | en | sábado
  keywords: disponible, fin de semana, planes, invitar, desocupado
  glosses: are = estás | pt:are = está | you-are = estás | have = tienes | Q-you = Q-tú | is = está
  en: Los días llevan «on» en vez de artículo, aunque en Estados Unidos suele omitirse. «Free» es aquí no tener planes.
  tr: Los amigos preguntan si estás «boş», "vacío". El día no necesita terminación, y su nombre significa "el día después del viernes".
  es: El día lleva «el» y ninguna preposición. Aquí el inglés, el alemán y el portugués sí la ponen; el francés y el italiano no ponen nada.
  de: El alemán pregunta si tienes tiempo. "Hast du frei?" preguntaría si tienes el día libre.
  fr: «Samedi» a secas es este sábado. Con artículo, "le samedi" suele significar "los sábados".
  it: El día va aquí sin artículo ni preposición. «Libera» se le dice a una mujer, y "libero", a un hombre.
  pt: «No» funde "en" y "el". «Sábado» es masculino, mientras que de lunes a viernes son femeninos y llevan "na".
  ja: Preguntas si el sábado está desocupado, como un asiento. «土曜日» es el día de Saturno, que en japonés es la "estrella de tierra".
what-day:
  from: e69aeb
  labels: qué | día | ser | hoy
  keywords: fecha, semana, calendario, a cuánto estamos
  glosses: fr:is = está
  en: Así se pregunta por el día de la semana. Para el número, pregunta "what's the date?".
  tr: Literalmente "hoy, de los días, ¿qué?". «Bugün» es a su vez "bu" (este) más "gün" (día).
  es: «Día» pregunta por el nombre o por la fecha, que el japonés separa. No hace falta el sujeto vacío del inglés.
  de: El alemán pregunta "cuál" día, y «-er» concuerda con el masculino «Tag». También oirás "welchen Tag haben wir?".
  fr: 'El francés pregunta "¿qué día estamos?", con «on» como "nosotros" coloquial. La respuesta sigue el molde: "on est lundi".'
  it: Suelen responderte con el día de la semana. Para la fecha se pregunta "quanti ne abbiamo?", ¿cuántos tenemos?
  pt: 'Pregunta por la fecha o el día de la semana. Los días hábiles se numeran: el lunes es "segunda", y el martes, "terça".'
  ja: «何曜日» pregunta solo por el día de la semana. El día del mes tiene su propio interrogativo, "nannichi".
wait-moment:
  from: 63b6bb
  labels: esperar | un | momento | por favor
  keywords: momentito, segundo, minuto, aguarde, paciencia, esperar
  glosses: you = usted | en/Wait = espere | tr/bekleyin = espere | de/Warten = espere | fr/Attendez = espere | it/Aspetti = espere | pt/Aguarde = espere
  en: «Wait» no necesita "for" ante una duración. "One moment, please" es una versión más suave.
  tr: El turco pide un minuto, y «bir dakika», sin más, ya significa "espera". «-yin» vuelve cortés la orden.
  es: «Espere» sirve para aguardar y para tener esperanza. El inglés, el alemán, el francés y el italiano usan dos verbos.
  de: «Bitte» puede ir en medio. Una duración lleva la forma de objeto, de ahí «einen».
  fr: «Attendez» significa "espere", no "atienda". «Un instant» promete una espera más corta que "un moment".
  it: «Un attimo» es el "un segundo" de todos los días. «Aspetti» es la orden cortés; a un amigo se le dice "aspetta".
  pt: «Aguarde» es el "espere" de mostradores y teléfonos. Entre amigos se dice "espera aí", a menudo recortado a "peraí".
  ja: Es lo que el personal dice a los clientes. «少々» es un "un poco" formal, y el signo «々» repite el carácter anterior.
get-up-early:
  from: b000d8
  labels: yo | siempre | levantarse | temprano
  keywords: madrugar, despertarse, mañana, rutina, hábito, levantarse
  glosses: get = ponerse | fr/lève = levanto
  en: «Always» va antes del verbo, y «early», después. «Get up» es levantarse, y "wake up", despertarse; ninguno es reflexivo.
  tr: «-ar-» marca lo que haces por regla. El mismo verbo se usa para un autobús o un avión que sale.
  es: '«Me levanto» es reflexivo, como en francés e italiano. El español tiene además un verbo para toda la idea: "madrugar".'
  de: El verbo "aufstehen", ponerse de pie, se parte en dos, y los dos adverbios caben entre «stehe» y «auf».
  fr: «Me lève» es "me levanto". «Toujours» sigue aquí al verbo; no puede ir justo tras «je».
  it: «Presto» significa aquí "temprano", y en otros casos, "pronto" o "rápido". Sin «mi», «alzo» es levantar otra cosa.
  pt: 'El habla de Brasil suele quitarle el reflexivo a «levanto». Portugal lo conserva: "levanto-me sempre cedo".'
  ja: «起きる» es despertarse y también levantarse. «早く» es el adverbio de "hayai", temprano.
hurry-late:
  from: e9a077
  labels: apurarse | ello | ser | tarde
  keywords: rápido, prisa, date prisa, ándale, vamos, apresúrate
  glosses: do = haz | yourself = te | hurry = apura | pt:is = está | ja/急いで = apúrate
  en: «Up» añade urgencia, no dirección. «It's late» habla de la hora, y "we're late", de que vamos tarde.
  tr: '"Haces prisa", porque "se volvió tarde". «Et» es el imperativo de "etmek", hacer.'
  es: «Apúrate» es reflexivo, como en alemán, francés e italiano. Ante «tarde» no va el sujeto vacío del inglés, el alemán y el francés.
  de: Apurarse es reflexivo, así que «dich» no se puede omitir. A varios amigos se les dice "beeilt euch".
  fr: El verbo es reflexivo y necesita «toi». «Tard» es para la hora; quien llega tarde está "en retard".
  it: El reflexivo «-ti» se pega a la orden, y el acento sigue en la primera sílaba de «sbrigati».
  pt: «Anda logo», "anda ya", apura a alguien haga lo que haga. Donde decimos "es tarde", aquí se usa «está». En Portugal dicen "despacha-te".
  ja: «遅い» es "tarde" y "lento". «時間» lo refiere al reloj, porque sin esa palabra "mō osoi" suele ser "ya es demasiado tarde".
starts-at-eight:
  from: b8984b
  labels: el | concierto | empezar | a | ocho | horas
  keywords: comenzar, espectáculo, recital, función, horario, noche
  glosses: at-the = a-las | show = concierto
  en: Un evento programado suele ir en presente simple aunque sea futuro. La hora no lleva artículo, y "o'clock" es opcional.
  tr: «-de» sirve para las horas y para los lugares. Puedes poner "saat", hora, antes del número.
  es: «Las» alude a las horas sin nombrarlas, como en italiano y portugués. El francés y el japonés sí dicen la palabra.
  de: Con la hora, «um» significa "a las", aunque en otros casos es "alrededor". «Uhr» es la palabra para reloj.
  fr: Al dar la hora, el número lleva «heures» detrás. Un cartel de una función nocturna diría "20 h".
  it: '«Alle» funde "a" con "le", igual que "a las": se sobrentiende "ore", horas.'
  pt: En Brasil, un concierto de pop es un «show», y "concerto", uno de música clásica. El acento de «às» marca "a" más "las".
  ja: «に» sigue a la hora. «始まります» es para algo que empieza; si lo empiezas tú, es "hajimemasu".
arrived-hour-ago:
  from: 16e4a5
  labels: yo | llegar | una | hora | hace
  keywords: llegada, llegar, vine, esperando, rato, antes
  glosses: an = una | I-am = soy | en:arrived = llegué | pt:arrived = llegué | ja:arrived = llegué | fr:arrived = llegada | it:arrived = llegada | one = una
  en: «Ago», hace, va después del lapso. Es «an» y no "a" porque la h de «hour» es muda.
  tr: «Önce» es "antes" y "hace". Llegar adonde estás ahora es simplemente venir.
  es: El español usa un verbo, «hace», delante del lapso. El italiano lo pone detrás, y el francés y el portugués dicen "hay".
  de: «Vor», en otros casos "antes de", significa "hace" y va primero. Llegar forma el pasado con «bin», no con "habe".
  fr: «Il y a», "hay", significa "hace" ante un lapso. Un hombre escribe "arrivé".
  it: «Fa» es nuestro "hace", pero va después del lapso. Un hombre dice "arrivato".
  pt: Con un verbo en pasado, «há» significa "hace". Al hablar también oirás "faz uma hora" y "uma hora atrás".
  ja: «一時間» es un lapso de una hora, mientras que "ichiji" es la una. «前» también significa "delante".
nine-to-five:
  from: 05e360
  labels: yo | trabajar | de | nueve | a | cinco
  keywords: horario, oficina, turno, jornada, empleo, hasta
  glosses: from-the = de-las | to-the = a-las
  en: Bastan los números, sin artículo. "A nine-to-five" es ya el nombre de cualquier empleo normal de oficina.
  tr: '«-dan» es "de". El punto final necesita dos partes: la terminación «-e» y la palabra «kadar».'
  es: Con «de» y «a», las horas pueden ir sin artículo. El italiano y el portugués lo conservan, fundido con la preposición.
  de: Un lapso va «von» una hora «bis» otra. Un horario escrito diría "9 bis 17 Uhr".
  fr: 'Un solo «heures» sirve para ambos números, aunque muchos lo repiten. Al hablar es común el formato de 24 horas: "à dix-sept heures".'
  it: Cada hora conserva su artículo, que se funde con "da" en «dalle» y con "a" en «alle».
  pt: «Das» y «às» esconden un "las" cada uno, porque se sobrentiende "horas".
  ja: «から» y «まで» siguen cada uno a su hora. Nueve suele ser "kyū", pero las nueve es siempre "kuji".
birthday-in-may:
  from: 78fefe
  labels: mi | cumpleaños | ser | en | mayo
  keywords: cumple, cumplir, mes, fecha, nacimiento, fiesta
  glosses: have = tengo
  en: 'Un mes lleva «in» y mayúscula, pero una fecha exacta lleva "on": "on May third".'
  tr: El "mi" va en la segunda mitad de "nacimiento día". La terminación para "en" se endurece de "-da" a «-ta» tras s.
  es: «Cumpleaños» habla de completar años, como en italiano. El francés y el portugués dicen "aniversario", y el inglés, el turco, el alemán y el japonés, "día de nacimiento".
  de: En alemán "tienes cumpleaños", sin artículo. El mes sí lo lleva, escondido en «im».
  fr: «Anniversaire», sin más, suele ser un cumpleaños. Para un aniversario de bodas se añade "de mariage".
  it: Los meses suelen llevar «a». También se dice "compio gli anni a maggio", cumplo años en mayo.
  pt: «Aniversário» es ante todo un cumpleaños. En Portugal se dice mucho "faço anos", hago años.
  ja: Los meses se numeran, así que «五月» es "mes cinco". El cumpleaños simplemente es mayo, sin "en".
watch-slow:
  from: e99a64
  labels: mi | reloj | estar | atrasado
  keywords: retrasado, atrasar, hora equivocada, lento, adelantado
  glosses: is = está | late = atrasado
  en: Un reloj «slow», "lento", marca una hora anterior a la real, aunque ande a buen ritmo.
  tr: El reloj "se queda atrás". «Saat-» es a la vez el reloj y la hora.
  es: El reloj está «atrasado», como en portugués, mientras que en inglés es "lento". El inglés distingue además el de pulsera del de pared.
  de: Un reloj atrasado "va detrás", del verbo separable "nachgehen". Uno adelantado "geht vor", va delante.
  fr: Un verbo, «retarde», dice que se atrasa. Si se adelanta, di "ma montre avance".
  it: El reloj está «indietro», "atrás", o bien "avanti", adelante. «Orologio» es también el de pared.
  pt: El reloj está «atrasado», la misma palabra que para una persona o un autobús que llega tarde.
  ja: «遅れてる» es un verbo, "se ha retrasado", que también se usa para los trenes. «時計» es cualquier reloj.
every-ten-minutes:
  from: 60655d
  labels: él | circular | cada | diez | minutos
  keywords: autobús, frecuencia, cada cuánto, horario, pasar
  glosses: at = a | fr/les = las | fr/toutes = todas
  en: Un autobús en servicio "corre", «runs». «Every» suele llevar singular, pero con un número admite «minutes».
  tr: La frecuencia es "uno en diez minutos", con «-da bir». En turco, «on» es el número diez.
  es: En español el autobús «pasa», como en francés e italiano; en inglés "corre". En vez de «Cada», el alemán y el francés dicen "todos".
  de: El autobús es «er», "él", porque "Bus" es masculino. Los intervalos llevan «alle», literalmente "todos".
  fr: El francés dice "todos los diez minutos". «Toutes» es femenino porque «minutes» lo es.
  it: El autobús "pasa", como en español. «Ogni» es invariable, como "cada", y aquí va con un plural porque hay un número.
  pt: Un intervalo necesita «a» antes de «cada». En Brasil también dicen "de dez em dez minutos".
  ja: «おきに» sigue al intervalo. Leído "jūbun" en vez de "juppun", «十分» significa "suficiente".
not-ready:
  from: f3f3cb
  labels: yo | estar | no | listo | todavía
  keywords: preparado, lista, aún, espera, más tiempo
  glosses: am = estoy
  en: «Yet» va al final y promete que eso cambiará. "Still not ready" sonaría impaciente.
  tr: Un adjetivo se niega con una palabra aparte, «değil-», que recibe la terminación de "yo".
  es: Con «estoy», «listo» es "preparado", y con "soy", "astuto". El inglés, el alemán y el francés usan adjetivos distintos.
  de: «Noch nicht» es "todavía no". «Fertig» significa "listo" y "terminado".
  fr: «Pas encore» es "todavía no" y puede ser toda una respuesta. Una mujer dice "prête", con la t audible.
  it: «Pronto» significa "listo", no "pronto", y es también como se contesta el teléfono en Italia. Una mujer dice "pronta".
  pt: «Ainda não», todavía no, abre la frase. «Pronto» significa "listo"; una mujer dice "pronta".
  ja: Lo que no está completo es la preparación. «まだ» con «-てない» es el "todavía no" informal de siempre.
since-when:
  from: 0a32c6
  labels: desde | cuándo | tú | saber | lo
  keywords: hace cuánto, enterarse, noticia, secreto, saber
  glosses: you-know = sabes
  en: Un estado que viene del pasado lleva «have» con «known», no el presente. «Since when» suena sorprendido; lo neutro es "how long".
  tr: «Beri», "desde", va después de su grupo y le exige la terminación «-dan». "Cuándo" es literalmente "qué tiempo".
  es: «Sabes» va en presente porque sigue siendo así; aquí el inglés usa un tiempo compuesto y omite el «lo».
  de: «Seit» va aquí con el presente, como "desde". El "cuándo" de las preguntas es «wann», no "wenn".
  fr: El francés informal hace una afirmación y pone «depuis quand» al final. El verbo queda en presente.
  it: «Da» con el presente abarca desde el pasado hasta hoy. «Lo» va antes del verbo, como en español.
  pt: Se sabe "de" una noticia, y «disso» funde "de" con "isso". El tiempo es el presente simple.
  ja: «から» es "de" y "desde". El pasado «知ってた» sugiere que lo sabía antes de que tú te enteraras.
come-before-noon:
  from: 033684
  labels: venir | antes | mediodía
  keywords: mañana, doce, temprano, cita, venir
  glosses: you = usted | en/Come = venga | tr/gelin = venga | de/Kommen = venga | fr/Venez = venga | it/Venga = venga | pt/Venha = venga | ja/来て = venga
  en: «Noon» son las doce en punto y va sin artículo. "By noon" incluiría las doce mismas.
  tr: «Önce» sigue a su sustantivo, que lleva «-den», "de". «Gelin» es la orden cortés, y también significa novia.
  es: '«Antes» necesita "de", y el mediodía lleva artículo: «del». Aquí el inglés, el alemán y el francés no ponen ninguno de los dos.'
  de: El alemán nombra la hora, porque "Mittag" puede abarcar todo el rato del almuerzo.
  fr: «Midi» funciona como una hora y va sin artículo. «Avant» es "antes", y "devant", "delante".
  it: «Prima» necesita «di», como "antes de". «Mezzogiorno», mediodía, es también un nombre del sur de Italia.
  pt: «Meio-dia» lleva guion y conserva su artículo, que se une a "de" en «do».
  ja: «前» sigue al momento al que se refiere. «お昼» es el mediodía y el almuerzo; las doce en punto son "shōgo".
talk-after-dinner:
  from: f832b5
  labels: nosotros | hablar | después | la | cena
  keywords: luego, platicar, conversar, charlar, noche, cenar
  glosses: 'pt/Vamos = vamos | de/Lass = deja | pt/do = del : de + el | de/dem = el | fr/le = el'
  en: El «'s» de «let's» es "us", nos. Los nombres de las comidas suelen ir sin artículo.
  tr: «-alım» sirve para proponer. «Yemek-» es cualquier comida, y solo se añade "akşam", noche, si no está claro cuál.
  es: Una vocal convierte "hablamos" en «hablemos»; el italiano usa una misma forma para ambos. «Después» necesita «de» ante el sustantivo, como en portugués.
  de: «Lass uns» sirve para proponer, y el verbo espera al final. «Essen» es cualquier comida; para precisar que es la cena se dice "Abendessen".
  fr: Los amigos proponen con «on» y el presente. En Quebec y en Bélgica, «dîner» es la comida del mediodía.
  it: «Parliamo» es "hablamos" y "hablemos". «Dopo cena» es una expresión fija, sin "de" ni artículo.
  pt: «Vamos» hace la propuesta, sin "a". «Jantar» es "cena" y también "cenar".
  ja: «後» es un sustantivo, así que hablan en "el después de la cena". La ō larga de «話そう» es la propuesta informal.
time-flies:
  from: ed6b16
  labels: el | tiempo | pasar | tan | rápido
  keywords: vuela, volando, deprisa, ya, pasar
  glosses: de/Die = la
  en: El tiempo en general va sin artículo. «Fast» ya es adverbio y no añade "-ly".
  tr: «Ne», "qué", se vuelve exclamativo ante «çabuk», como en español. El verbo se queda al final.
  es: La exclamación abre con «qué rápido» y manda «el tiempo» al final. Las otras siete frases empiezan por el tiempo.
  de: «Ver-» añade a «-geht», "va", el matiz de irse. El tiempo en general lleva el artículo «die», como en español.
  fr: Ante un adverbio, «si» significa "tan", no es condicional. «Temps», en sentido general, lleva artículo.
  it: El tiempo pasa «in fretta», "de prisa". La versión corta es "il tempo vola", el tiempo vuela.
  pt: El adjetivo «rápido» hace de adverbio, como en español. «Tão» y "tanto" se reparten igual que "tan" y "tanto".
  ja: «の» vuelve sustantivo a "el tiempo pasa", y ese pasar es lo rápido. El sentimiento lo pone «ね».
two-days-left:
  from: 778aca
  labels: solo | dos | días | quedar
  keywords: faltan, cuenta regresiva, plazo, restan, pronto
  glosses: are = están | are-lacking = faltan | but = más-que | remain = quedan
  en: «Left» viene del verbo "leave", dejar, y significa "que queda". No tiene que ver con la izquierda.
  tr: Donde decimos "quedan", el turco usa el pasado, «kaldı», "quedó". «Gün» no lleva plural tras un número.
  es: «Quedan» concuerda con los días, aunque vayan detrás. Aquí el francés deja el verbo en singular, con un sujeto vacío.
  de: '«Es» está para llenar el primer lugar, y «bleiben» concuerda con «Tage». «Nur noch» es "ya solo": antes había más.'
  fr: «Ne» y «que» equivalen a "no… más que". «Reste» queda en singular tras el «il» vacío.
  it: En una cuenta regresiva, los días "faltan", igual que podemos decir en español.
  pt: Los días por venir "faltan". «Dois» es masculino por «dias»; con semanas sería "duas".
  ja: '«しか» siempre lleva negación: "no hay más que dos días". «二日» tiene la lectura irregular "futsuka".'
tomorrow-holiday:
  from: 2d779d
  labels: mañana | ser | un | feriado
  keywords: festivo, día libre, asueto, cerrado, puente, fiesta
  en: En Estados Unidos, «a holiday» es un día feriado. En el Reino Unido también pueden ser unas vacaciones.
  tr: «Tatil» es cualquier descanso, incluidas las vacaciones. «Resmî», "oficial", lo vuelve un feriado.
  es: «Feriado» va sin artículo, como en portugués. El inglés, el alemán y el francés le ponen "un".
  de: Un «Feiertag» es un "día de celebración", en el que cierran casi todas las tiendas. Tus vacaciones son "Urlaub".
  fr: «Férié» es el adjetivo propio de los días feriados. Al hablar se nombra el día y luego se retoma con «c'est».
  it: Sin artículo, «è festa» significa que es feriado. "Una festa" haría pensar en una fiesta.
  pt: «Feriado» es lo mismo que en español, mientras que "férias" son las vacaciones. Va sin artículo.
  ja: «祝日» es un feriado nacional. El carácter «日», "día", aparece aquí dos veces, y cada vez se lee distinto.
train-on-time:
  from: 63dd84
  labels: el | tren | llegar | a tiempo
  keywords: puntual, horario, retraso, en hora, estación, llegar
  glosses: en:arrived = llegó | pt:arrived = llegó | ja:arrived = llegó | on = a | at = a | the = la
  en: «On time» es según el horario. "In time" es con tiempo para otra cosa; nuestro "a tiempo" cubre ambos.
  tr: «Zamanında» es "en su tiempo", formado por «zaman-» (tiempo), «-ın-» (su) y «-da» (en).
  es: «A tiempo» vale por "puntual" y por "no demasiado tarde", que el inglés y el francés separan. La «-ó» marca el pasado sin auxiliar.
  de: «Pünktlich» viene de "Punkt", punto, como "puntual". Va entre las dos mitades de "ankommen", llegar.
  fr: Puntual es «à l'heure», "a la hora". "À temps" significa más bien antes de que sea tarde.
  it: «Orario» es el horario, así que el tren está "en horario". Uno demorado está "in ritardo".
  pt: «No horário» es "en el horario", sin ninguna negación. En Portugal, el tren es un "comboio" y llega "a horas".
  ja: «-通り» tras un sustantivo significa "tal como", aquí, tal como la hora fijada. «電車» es literalmente "vehículo eléctrico".
slept-all-day:
  from: 97d351
  labels: yo | dormir | todo | el | día
  keywords: cansado, siesta, cama, entero, sueño, dormir
  glosses: en:slept = dormí | pt:slept = dormí | fr/la = la | fr/toute = toda | fr/journée = jornada
  en: «All day» va sin artículo. Es un día entero, a diferencia de "every day", todos los días.
  tr: «Bütün gün» no lleva terminación para indicar duración. Con "her" en lugar de «bütün» sería "todos los días".
  es: El artículo va después de «todo», como en francés e italiano. Aquí el alemán y el portugués lo ponen antes, y el inglés lo omite.
  de: «Den ganzen Tag» va en el caso del objeto directo, que indica duración sin preposición.
  fr: «Journée» es el día visto como un lapso, como "jornada", y "jour", el día que se cuenta.
  it: «Tutto» va antes del artículo, como en español. «Ho dormito» es el pasado cotidiano, sea de hoy o de hace años.
  pt: El orden importa. «O dia todo» es todo el día, pero "todo dia" es todos los días.
  ja: «-中», leído "jū", significa "durante todo". «寝てた» también puede ser que solo estuviste acostado.
next-week-better:
  from: e2e6c2
  labels: la | próxima | semana | ser | mejor
  keywords: reprogramar, posponer, cita, la semana que viene, preferir
  glosses: that = que | coming = que-viene | good = bueno | fits = encaja
  en: «Next week» se cuenta desde hoy y va sin artículo. "The next week" es la semana siguiente a otro momento.
  tr: «Gelecek» es literalmente "que vendrá". "Mejor" se dice "más bueno", y «olur» le da tono de sugerencia.
  es: «Próxima» necesita el artículo, que aquí el inglés y el alemán omiten. "Mejor" cubre dos palabras del francés y del italiano.
  de: En alemán una fecha "encaja". «Nächste» también significa "más cercana", pues es el superlativo de "nah".
  fr: «Prochaine» sigue a «semaine». Una situación es «mieux», mientras que una cosa mejor es "meilleur".
  it: La valoración, «è meglio», va primero, y el momento que propones ocupa el lugar destacado del final.
  pt: Es la "semana que viene", como en español. El habla de Brasil suele omitir el artículo.
  ja: Los adjetivos no tienen comparativo. «のほうが» elige un lado, y dices que ese lado es bueno.
come-anytime:
  from: feb6b8
  labels: venir | cuando | tú | querer
  keywords: cualquier momento, visitar, invitar, bienvenido, pasar
  glosses: that = que | en/Come = ven | tr/gel = ven | de/Komm = ven | fr/Viens = ven | it/Vieni = ven | pt/Vem = ven | ja/来て = ven | ja/好きな = que-gusta
  en: «-ever» abre "when" a cualquier momento, como hace nuestro subjuntivo. «Want» queda en presente, aunque la visita sea futura.
  tr: Literalmente "tu tiempo querido, ven". «-diğin» convierte "quieres" en una descripción de «zaman».
  es: El subjuntivo «quieras» deja abierto el momento, y «cuando» no cambia. El inglés cambia el nexo, y el francés y el italiano usan el presente.
  de: «Wann» deja abierto el momento. A una vocal de distancia, "wenn du willst" significa "si quieres".
  fr: 'Basta «quand» con el presente, sin subjuntivo. El francés cuidado puede usar el futuro: "quand tu voudras".'
  it: '«Quando vuoi», en presente y sin subjuntivo, es también una respuesta por sí sola: "cuando quieras".'
  pt: «Quiser» es el futuro de subjuntivo, como el antiguo "quisieres". El portugués lo usa tras «quando» para lo que está por venir.
  ja: Invitas a venir en un "momento que te guste". «ね» suaviza el pedido y lo vuelve invitación.
set-alarm:
  from: 0e263b
  labels: tú | poner | la | alarma
  keywords: despertador, reloj, despertarse, programar, madrugar
  glosses: fr:put = puesto | it:put = puesto | pt:put = puso | de/den = el | de/gestellt = puesto | fr/le = el | pt/o = el | ja/かけた = pusiste
  en: «Did» lleva el pasado. «Set» no lo mostraría de todos modos, porque su pasado también es «set».
  tr: El verbo "kurmak" es también dar cuerda a un reloj. En pasado, el "tú" se queda en el verbo y «mu» va solo.
  es: La alarma se pone, como en francés e italiano. «Pusiste» reúne verbo, pasado y "tú", para lo que el inglés usa tres palabras.
  de: Un «Wecker» es un despertador, aunque esté en el celular. El "Alarm" alemán avisa de un peligro.
  fr: «Réveil» es el despertar y también el despertador. «Mis» viene de "mettre", que es poner, no solo meter.
  it: «Sveglia» es el despertador, de "svegliare". Un "allarme" es para ladrones o incendios.
  pt: «Despertador» es igual que en español. En el celular también se llama "alarme".
  ja: «目覚まし» es un "despierta ojos", forma corta de "mezamashi-dokei". El habla informal omite tras él la partícula de objeto.
first-time:
  from: 3a051b
  labels: ello | ser | la | mi | primera | vez
  keywords: nuevo, nunca antes, principiante, novato, visita
  glosses: time-my = vez-mi | this = esta | de/das = el
  en: «Time» es aquí "vez". El inglés usa la misma palabra para el tiempo, la hora y la vez.
  tr: «Benim» y la terminación «-im» dicen los dos "mi". «Sefer-» es una vez, y también un viaje programado, como el de un tren.
  es: El español separa «vez» de "tiempo", que en inglés son una palabra. El posesivo va sin el artículo del italiano y el portugués.
  de: Una vez es un «Mal», no "Zeit", tiempo. La misma palabra está dentro de "einmal", una vez.
  fr: El francés suele decir "la" primera vez. «Fois» es "vez", y lleva su s incluso en singular.
  it: '«Volta», en su origen "vuelta", es la vez. También abre los cuentos: "c''era una volta", había una vez.'
  pt: «Vez» es también el turno. Si omites «primeira», estás diciendo "me toca".
  ja: «初めて» ya significa "por primera vez", sin palabra para "vez". Es pariente del saludo "hajimemashite".
almost-midnight:
  from: 52d0fe
  labels: ello | ser | casi | medianoche
  keywords: tarde, doce, noche, hora de dormir, por poco
  en: «Midnight» son las doce en punto. "The middle of the night", la madrugada, es más vago y suele ser más tarde.
  tr: La medianoche es "la mitad de la noche". «Neredeyse» se forma con "nerede", dónde, pero significa "casi".
  es: «Ya» destaca lo tarde que se ha hecho. Para decir que es «medianoche» no hace falta el sujeto vacío del inglés o el francés.
  de: El alemán «fast» significa "casi"; no tiene que ver con el inglés "fast", rápido.
  fr: La hora lleva «il est», no "c'est". «Minuit» reemplaza al número y a la palabra "heures".
  it: Casi todas las horas llevan el plural "sono", pero «mezzanotte» es singular, como en español. «Quasi» es el "casi" normal.
  pt: «Meia» es femenino por «noite», mientras que el mediodía es el masculino "meio-dia".
  ja: El japonés dice que pronto son las doce de la noche. "Mayonaka" es plena noche, más que una hora del reloj.
until-when:
  from: 8988e2
  labels: hasta | cuándo | usted | quedarse
  keywords: cuánto tiempo, estadía, irse, salida, visita, quedarse
  glosses: are = está | long = largo | en/How = cuán | en/staying = quedándose
  en: El inglés pregunta por la duración, aunque espere una fecha. "Until when", hasta cuándo, se entiende, pero suena rígido.
  tr: «Kadar» significa "hasta" cuando la palabra anterior termina en «-a». «Ne zaman-» es "qué tiempo".
  es: Aquí, con «se», «queda» habla de una estadía y no de una ubicación. El alemán, el francés y el portugués no necesitan pronombre.
  de: «Bis wann» cuenta como un bloque, así que el verbo sigue en segundo lugar. El presente sirve para planes.
  fr: «Restez» es "se queda", no de "restar". «Jusqu'à» es "jusque" unido a "à", y funcionan como una palabra.
  it: Un visitante "se detiene" en un lugar, con el reflexivo «si ferma». "Hasta" son dos palabras, «fino a».
  pt: El presente «fica», sin "se", sirve para un plan futuro. «Até» es el mismo "hasta" de la despedida "até logo".
  ja: «いらっしゃいます» es el verbo respetuoso para estar en un lugar. Nunca se usa de uno mismo, así que sobra el "usted".
when-museum-opens:
  from: 6878de
  labels: cuándo | el | museo | abrir
  keywords: horario, a qué hora, galería, apertura, visita
  en: «Does» hace la pregunta y se lleva la s, así que «open» queda sin terminación. "When is it open?" pide el horario completo.
  tr: «Kaçta», literalmente "a cuántas", pregunta por una hora. «-ıl-» indica que el museo se abre, no que abre algo.
  es: Tras «cuándo» viene el verbo, y el museo queda al final. El inglés y el portugués de Brasil lo ponen antes de "abrir".
  de: El verbo va en segundo lugar, justo tras «wann». Al hablar también oirás "wann macht das Museum auf?".
  fr: Tras «quand», un sujeto sustantivo puede seguir a su verbo. «Musée» es masculino, pese a terminar en «-ée».
  it: El sujeto va al final y deja «quando» junto a su verbo, como en español. Para la hora exacta, pregunta "a che ora apre?".
  pt: En Brasil el sujeto se queda antes del verbo, incluso tras «quando». Para la hora exacta, empieza con "que horas".
  ja: «何時に» pregunta la hora y va donde irá la respuesta. Un museo de arte tiene su propia palabra, "bijutsukan".
wait-until-back:
  from: ee79b6
  labels: esperar | hasta | yo | volver
  keywords: regresar, quédate, aguarda, espérame, volver
  glosses: back = de-vuelta | that = que | en/Wait = espera | tr/bekle = espera | de/Warte = espera | fr/Attends = espera | it/Aspetta = espera | pt/Espera = espera | fr/revienne = vuelva
  en: Tras «until» va aquí el presente, sin "que" ni subjuntivo. Al hablar, «until» suele acortarse a "till".
  tr: La oración con "hasta" va primero y termina en «-ene kadar». Esa forma no indica persona, así que «ben» dice quién vuelve.
  es: Como el regreso aún no ocurre, «hasta que» lleva el subjuntivo «vuelva». El inglés y el alemán usan el presente, y el portugués, un infinitivo con sujeto.
  de: «Bis» manda su verbo al final de la oración, donde «zurück-» y «-komme» quedan unidos. La coma es obligatoria.
  fr: Tras «attends», un simple «que» hace de "hasta que" y lleva subjuntivo. El completo "jusqu'à ce que" es más pesado.
  it: Este «non» no niega nada, como en "hasta que no vuelva". «Finché» también puede ser "mientras", y «non» aclara que es "hasta que".
  pt: «Até» lleva el infinitivo «voltar», que tiene su propio sujeto, «eu». No hace falta "que".
  ja: «まで» sigue al verbo de su oración, y toda ella va antes del pedido. «待ってて» pide seguir esperando.
come-if-time:
  from: ade5cf
  labels: yo (venir) | venir | si | yo (tener) | tener | tiempo
  keywords: quizás, invitación, ir, ocupado, depende, tal vez
  glosses: I-have = tengo | will-come = vendré | pt:go = voy
  en: Ir adonde está el otro es "venir". Solo la oración principal lleva "will"; tras «if» va el presente «have».
  tr: '"Si" es la terminación «-sa», y su oración va primero. Literalmente "si mi tiempo llega a haber, vendré".'
  es: Para ir adonde está el otro, el español dice «iré», como el portugués y el japonés. Las otras cinco frases usan "venir".
  de: «Wenn» manda «habe» al final de su oración. También puede ser "cuando", mientras que "falls" es solo "si".
  fr: 'Ir adonde está el otro es "venir": «Viendrai». La condición con «si» queda en presente: «j''ai», no "j''aurai".'
  it: Se dice "vengo" donde diríamos "voy". Al hablar va el presente a ambos lados de «se», pero también vale "verrò se avrò tempo".
  pt: «Se» lleva el futuro de subjuntivo «tiver» para lo que aún puede pasar. Se dice «vou», voy, como en español.
  ja: '"Si" es la terminación «-たら», y su oración va primero. Moverse hacia el otro es «行く», "ir", como en español.'
