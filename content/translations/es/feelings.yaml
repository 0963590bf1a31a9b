miss-you:
  from: 52fc0f
  labels: yo | extrañar | te
  keywords: echar de menos, hacer falta, nostalgia, lejos, distancia
  glosses: 'fr/Tu = tú | it/manchi = faltas : faltar + tú'
  en: El sujeto es quien siente la ausencia, como en "te extraño", pero el objeto «you» va después del verbo.
  tr: El turco usa el pasado para un sentimiento que ya empezó y sigue. La «-m» final es "yo".
  es: «Te» es el objeto, y el sujeto es quien extraña. El francés y el italiano lo dicen al revés, como nuestro "me haces falta".
  de: El sujeto es quien extraña, como en español. Igual de común es "du fehlst mir", que invierte los papeles, como "me haces falta".
  fr: 'El sujeto es la persona ausente, como en "me haces falta". Ojo: "je te manque" significa "me extrañas".'
  it: El sujeto es la persona ausente, como en "me haces falta", así que la terminación de «manchi» es "tú", no "yo".
  pt: Sientes la falta de alguien. La idea se reparte entre «sinto» y «falta», con "tu" en medio.
  ja: El japonés dice "quiero ver" y deja a las dos personas al contexto.
love-you:
  from: 38884b
  labels: yo | amar | te
  keywords: te quiero, amor, querer, adorar, pareja, cariño
  en: 'Las mismas tres palabras cubren "te amo" y "te quiero": valen para la pareja, los padres o un amigo. El verbo sirve hasta para la pizza.'
  tr: «Seni», "te", va primero, y "yo" va al final, como la terminación «-um». El amor lleva la forma continua «-iyor-».
  es: El español gradúa el cariño entre «Te amo» y "te quiero". El inglés y el turco usan un mismo verbo para ambos.
  de: Se reserva casi siempre para la pareja. A la familia y los amigos se les dice "ich hab dich lieb", como "te quiero".
  fr: El objeto «t'» va antes del verbo. Añadir "bien" lo rebaja a "me caes bien".
  it: «Ti amo» es romántico. A familiares y amigos se les dice "ti voglio bene", que equivale a "te quiero".
  pt: 'En Brasil usan «te» incluso con quien tratan de "você". En Portugal va tras el verbo: "amo-te".'
  ja: No se nombra a ninguno de los dos. La palabra pesa y se dice poco; las parejas usan más "daisuki", "me gustas mucho".
very-happy:
  from: 784304
  labels: yo | estar | muy | feliz
  keywords: contento, contenta, alegre, alegría, felicidad
  glosses: am = estoy
  en: «Happy» cubre un momento de alegría y una vida dichosa, y el inglés no distingue entre "estoy" y "soy".
  tr: La terminación «-yum» se pega directamente al adjetivo y dice "estoy", sin verbo aparte.
  es: «Estoy» da el ánimo de ahora, y "soy muy feliz", el de toda una vida. El portugués distingue igual.
  de: «Glücklich» es una felicidad profunda. Ante una buena noticia se dice "ich freue mich sehr", me alegro mucho.
  fr: «Heureuse» muestra que habla una mujer, cosa que "feliz" no hace. Un hombre dice "heureux".
  it: '«Felice» es igual para mujeres y hombres. Una terminación puede reemplazar a «molto»: "felicissima" o "felicissimo".'
  pt: «Estou» es el verbo del ánimo, igual que "estoy". En el habla cotidiana de Brasil se reduce a "tô".
  ja: «嬉しい» es un arranque de alegría y no necesita verbo. La felicidad duradera es otra palabra, "shiawase".
dont-worry:
  from: a0ad0b
  labels: no | preocuparse
  keywords: tranquilo, tranquila, calma, no pasa nada, descuida
  glosses: tr:do-not = hagas-no | tr:do = hacer | make = haz | no = ninguna | yourself = te | pt:yourself = se | tr/Merak = preocupación | fr/inquiète = preocupes | pt/preocupe = preocupe
  en: Una orden negativa empieza con «don't», seguido del verbo en su forma básica, sin pronombre reflexivo.
  tr: «Merak» es preocupación y también curiosidad. El auxiliar «et-» lo vuelve verbo, y «-me» lo prohíbe.
  es: La orden negativa pide el subjuntivo «preocupes», donde el italiano usa el infinitivo. El inglés y el turco no necesitan «te».
  de: Literalmente, "no te hagas preocupaciones". A menudo se acorta a "keine Sorge".
  fr: Entre amigos suelen caerse «ne» y «pas». Lo que queda, "t'inquiète", sigue significando "no te preocupes".
  it: Para decirle a un amigo que no haga algo se usa «non» con el infinitivo. "Non preoccuparti" vale igual.
  pt: Suena a "usted", pero «se» es el reflexivo de "você" y sirve entre amigos. Un amigo de Portugal dice "não te preocupes".
  ja: La terminación «-ないで» pide que no se haga algo. Añade "kudasai" para volverlo cortés.
why-sad:
  from: ef6b45
  labels: por qué | estar | tú | triste
  keywords: qué te pasa, tristeza, decaído, deprimido, desanimado
  glosses: are = estás | you-are = estás | pt:are = está | for = por
  en: Tras «why», el verbo «are» se adelanta a su sujeto.
  tr: «Neden» es literalmente "de qué". La terminación «-sün» convierte el adjetivo en "estás triste".
  es: «Por qué» son dos palabras, como en Brasil; las otras seis frases usan una. «Estás» dice a la vez "tú" y que es algo pasajero.
  de: El verbo ocupa el segundo lugar, justo tras «warum». "Wieso" es una forma igual de común de preguntar por qué.
  fr: 'Entre amigos se conserva el orden de la afirmación tras «pourquoi». El francés cuidado lo invierte: "es-tu".'
  it: «Perché» es tanto "por qué" como "porque", así que la respuesta puede empezar con la misma palabra.
  pt: En Brasil se escribe «por que» separado en la pregunta, sin tilde, y "porque" junto en la respuesta.
  ja: «悲しい» ya significa "estar triste". El «の» final pide con suavidad una explicación.
afraid-of-dogs:
  from: 2ae56c
  labels: yo | estar | temeroso | de | perros
  keywords: temor, fobia, asustar, temer, animales
  glosses: have = tener | I-have = tengo | of-the = de-los | tr:fear = temer
  en: 'El miedo no se tiene: «afraid» es un adjetivo. Un plural sin artículo son los perros en general; "the dogs" serían unos concretos.'
  tr: Se teme "de" algo, así que los perros llevan «-den». El «-ar-» del verbo marca un rasgo duradero.
  es: El español nombra a los perros dos veces, porque «les» los anticipa. Ningún otro de estos idiomas lo hace aquí.
  de: El miedo se tiene "ante" algo. «Angst» es la palabra corriente para el miedo, no solo para la angustia.
  fr: El miedo se tiene, como en español. «Des» funde "de" y "les", porque los perros en general llevan artículo.
  it: El italiano tiene miedo "de los perros", con artículo, como nosotros. «Dei» es "di" fundido con el artículo "i".
  pt: En Brasil «cachorro» es cualquier perro, y el singular sin artículo nombra a la especie. En Portugal sí es la cría, y los perros son "cães".
  ja: Los perros son el sujeto, y dan miedo. «怖い» significa tanto "que asusta" como "asustado".
proud-of-you:
  from: 355ba4
  labels: yo | estar | orgulloso | de | ti
  keywords: orgullo, orgullosa, bien hecho, felicitaciones, elogio
  glosses: am = estoy | on = sobre
  en: 'El adjetivo «proud» lleva «of», como "orgulloso de", pero su sustantivo lleva "in": "take pride in".'
  tr: Se siente orgullo "con" alguien, de ahí «-le». El verbo «duy-» también significa "oír".
  es: Tras «de», "tú" se vuelve «ti»; el inglés "you" queda igual. El adjetivo delata además el género de quien habla.
  de: En alemán se está orgulloso "sobre" alguien, y aquí «auf» lleva el acusativo «dich».
  fr: La r de «fier» suena, así que el femenino "fière" se dice igual. Tras «de», "tu" pasa a «toi», como "tú" a "ti".
  it: «Fiero» no es aquí "feroz", sino "orgulloso". Una mujer dice "fiera".
  pt: Una mujer dice "orgulhosa". Cualquiera puede decir "tenho orgulho de você", "tengo orgullo de ti".
  ja: Consideras a la persona tu orgullo. Suena solemne; el elogio cotidiano es "yoku ganbatta ne", "te esforzaste mucho".
angry-with-me:
  from: c551cd
  labels: estar | tú | enojado | con | mí
  keywords: enfadada, molesta, brava, enojo, pelea, enojado
  glosses: are = estás | you-are = estás | pt:are = está | me = mí | Q-you = Q-tú | to-me = mí-a | on = sobre | at = a | fr/fâchée = enojada | it/arrabbiata = enojada | pt/brava = enojada
  en: «With» señala el blanco del enojo, igual que nuestro "con". En Estados Unidos se dice mucho "mad at me".
  tr: El enojo se dirige "a" alguien, así que "ben" pasa a «bana». «Kızgın» también describe el metal al rojo vivo.
  es: «Conmigo» funde preposición y pronombre, como en portugués. El adjetivo revela que le hablas a una mujer.
  de: En el alemán cotidiano, quien está molesto está «sauer», "agrio". "Wütend" sería furioso.
  fr: El enojo va «contre», "contra". Con "avec" sugiere que están peleados. Para un hombre, escribe "fâché".
  it: «Arrabbiata», pariente de "rabia", es también el nombre de una salsa picante. A un hombre pregúntale con "arrabbiato".
  pt: En Brasil, «brava» suele ser "enojada", como en Colombia. Un hombre está "bravo". En Portugal dicen "zangada".
  ja: Enojarse es un verbo, y «-てる» dice que el enojo no ha pasado. La entonación ascendente hace la pregunta.
too-tired:
  from: a0d9ff
  labels: yo | estar | demasiado | cansado | para | salir
  keywords: agotado, cansada, sueño, rendido, quedarse en casa
  glosses: am = estoy
  en: «Too» (demasiado) con «to» dice que no saldrás, sin ninguna negación. "Very" (muy) no serviría aquí.
  tr: El turco dice "cansado al punto de no poder salir". El "no poder" es el «-ama-» dentro de la primera palabra.
  es: Aquí, con «para», un simple «muy» se entiende como "demasiado". El inglés, el alemán y el francés usan su palabra para "demasiado".
  de: Tras «zum», el verbo se vuelve sustantivo, y por eso «Ausgehen» lleva mayúscula. Es salir a divertirse.
  fr: «Trop», demasiado, hace pareja con «pour» para nombrar lo que no puedes hacer. Una mujer escribe "fatiguée".
  it: «Uscire» es "salir"; ojo, porque el italiano "salire" es subir. Una mujer dice "stanca", pero «troppo» no cambia.
  pt: «Demais», "demasiado", va después del adjetivo. Una mujer dice "cansada".
  ja: '«-すぎて» añade "demasiado" al verbo "cansarse". Luego se dice el resultado: "no puedo salir".'
feel-lonely:
  from: ec5c84
  labels: a veces | yo | sentirse | solo
  keywords: soledad, solo, aislado, solitario, nostalgia
  glosses: alone = sola | at = a | at-the = a-las | de/fühle = siento | fr/sens = siento | it/sola = sola
  en: El inglés separa «lonely», el sentimiento, de "alone", el hecho. Para nosotros ambos son "solo".
  tr: «Yalnız» es "solitario", "solo" y también "solamente". «Kendimi», "a mí mismo", equivale a nuestro "me" y al hablar puede omitirse.
  es: «Sola» nombra el hecho, y «me siento» lo vuelve sentimiento. El inglés, el alemán y el japonés tienen un adjetivo propio para eso.
  de: Con «manchmal» en primer lugar, el verbo debe ir enseguida, así que «ich» pasa detrás.
  fr: Sentirse de algún modo lleva «me»; sin él, «sens» suele significar "huelo". Un hombre escribe "seul".
  it: Sin pronombre, «sento» suele ser "oigo". Con «mi» dice cómo te sientes. Un hombre dice "solo".
  pt: «Sozinha» es "só", sola, con diminutivo, como "solita". Un hombre dice "sozinho".
  ja: En vez de "sentirse", el japonés usa aquí «なる», "volverse". El signo «々» repite el carácter anterior y forma "vez-vez".
make-me-laugh:
  from: 6a6207
  labels: tú | hacer | me | reír
  keywords: risa, gracioso, chistoso, chiste, divertido, humor
  glosses: bring = llevas | de/zum = al
  en: «Me» va entre los dos verbos. Tras «make», el segundo verbo no lleva "to", a diferencia de "you want me to laugh".
  tr: Aquí "hacer" es un sufijo. Añadir «-dür-» a «gül-», reír, da "hacer reír".
  es: «Me» nombra a quien se ríe, pero va antes de los dos verbos. El inglés lo pone en medio, y el turco junta ambos verbos en uno.
  de: En alemán te "llevan a la risa". «Lachen» es el verbo usado como sustantivo, de ahí la mayúscula.
  fr: «Fais» y «rire» actúan como un solo verbo, así que «me» no puede ir entre ellos, igual que en español.
  it: «Fai» con infinitivo funciona como "haces". Dicho con frialdad, también significa "eres ridículo".
  pt: En Brasil, «me» va antes de «faz». Un amigo de Portugal dice "fazes-me rir".
  ja: «-せて» significa "hacer", y «くれる» lo presenta como un favor a quien habla. Sin «いつも», "siempre", puede sonar sarcástico.
trust-you:
  from: 7d7544
  labels: yo | confiar | ti
  keywords: confianza, creer, fiarse, fe, contar contigo
  glosses: make = hago | tr:to-you = ti-a | fr/confiance = confianza
  en: «Trust» lleva a la persona directamente, sin "en". Nombra un estado, así que se evita decir "I am trusting".
  tr: La confianza va "a" una persona, así que "sen" pasa a «sana». «Güven-» es también el sustantivo "confianza".
  es: «Confío» lleva aquí «en», como en portugués. El inglés no pone preposición, y el italiano dice "de".
  de: El verbo "vertrauen" rige dativo, así que la persona es «dir», no "dich", y va sin "en".
  fr: En francés se le "hace confianza" a alguien. El verbo "confier" es para encomendar una cosa o un secreto.
  it: «Mi» es parte del verbo, como en "me fío de ti". La persona en quien confías va tras «di».
  pt: El verbo necesita «em», igual que nuestro "en". Un amigo de Portugal dice "confio em ti".
  ja: Un mismo verbo es creer y confiar. El «よ» final dirige esa seguridad a quien escucha.
little-nervous:
  from: 174b7f
  labels: yo | estar | un poco | nervioso
  keywords: nervios, nerviosa, ansioso, tenso, preocupado, estresado
  glosses: am = estoy
  en: «A little» funciona como un solo adverbio, "un poco". Aquí «little» no significa "pequeño".
  tr: «Gergin-» es "tenso", como una cuerda. Para los nervios agradables se dice "heyecanlıyım", "estoy emocionado".
  es: Con "soy" en vez de «estoy» hablarías de tu carácter. El inglés, el alemán y el francés no marcan esa diferencia con el verbo.
  de: «Etwas» significa "algo" y, ante un adjetivo, "un poco", igual que en "algo nervioso".
  fr: No omitas «un», porque sin él «peu» es "no muy", igual que "poco". Una mujer dice "nerveuse".
  it: «Po'» es "poco" recortado. «Nervoso» también puede ser "irritable". Una mujer dice "nervosa".
  pt: En Brasil, «nervoso» puede ser "enojado" además de "ansioso". Una mujer dice "nervosa".
  ja: El japonés usa un verbo formado con «緊張», "tensión". «-ています» indica que ahora estás en ese estado.
hate-waiting:
  from: d359e3
  labels: yo | odiar | esperar
  keywords: impaciente, fila, cola, demora, detestar, espera
  glosses: waiting = esperar | do = hacer
  en: La terminación «-ing» permite que un verbo sea el objeto, donde usamos el infinitivo. "I hate to wait" significa casi lo mismo.
  tr: Se odia "de" algo, así que el infinitivo «beklemek-» lleva la terminación «-ten».
  es: El infinitivo «esperar» sigue al verbo sin más. El inglés usa aquí su gerundio, y el alemán añade dos palabras.
  de: «Es» guarda el lugar del objeto hasta que llega «zu warten» para decir qué odias.
  fr: «Déteste» es el "odio" de todos los días. «Attendre» significa "esperar", no "atender".
  it: El infinitivo sigue sin nexo. «Odio» es también el sustantivo, igual que en español.
  pt: 'El verbo es "odiar", pero gana una e cuando el acento cae en la raíz: «odeio».'
  ja: «の» convierte "esperar" en sustantivo. «大嫌い» es un adjetivo, así que la espera es el sujeto y no el objeto.
fell-in-love:
  from: b1b97f
  labels: yo | caer | enamorado | de | ella
  keywords: enamorarse, amor, romance, novia, flechazo
  glosses: fell = caí | into = en | for = por | became = se-volvió | en/with = con | it/sono = soy | ja/好き = que-gusta
  en: El amor es un lugar en el que se cae. Lleva «with», "con", pero eso no implica que ella sienta lo mismo.
  tr: Uno se vuelve enamorado "a" alguien. «Ona» no tiene género, así que también podría ser "a él".
  es: En inglés y en francés uno "cae" enamorado; al español le basta un verbo reflexivo. Lleva «de», donde el inglés dice "con", y el portugués, "por".
  de: Uno se enamora "en" una persona. El prefijo «ver-» y «mich» convierten "lieben", amar, en enamorarse.
  fr: En francés uno "cae enamorado", con el adjetivo «amoureux». Una mujer dice "tombée amoureuse".
  it: Sin «mi» significaría "estoy enamorado de ella". Una mujer dice "innamorata".
  pt: 'El verbo viene de "paixão", pasión, y la persona va tras «por». Ojo: "namorar" es ser novios.'
  ja: Lo cotidiano es "llegó a gustarme". "Koi ni ochita", literalmente "caí en el amor", es de canciones y novelas.
not-your-fault:
  from: dffd0c
  labels: ello | ser | no | tu | culpa
  keywords: culpable, culpar, error, consolar, responsabilidad
  glosses: it/tua = tuya | pt/sua = tuya
  en: «Not» va justo después del verbo "be", sin "do". "It isn't" es la otra forma de contraerlo.
  tr: Aquí "tu" se marca dos veces, con «senin» y con la terminación «-un». «Suç-» también significa "delito".
  es: El inglés, el alemán y el francés ponen aquí un sujeto de relleno; el español no. El francés "faute" vale por «culpa» y por "falta".
  de: «Schuld» es culpa y deuda a la vez. Su plural, "Schulden", es el dinero que se debe.
  fr: «Faute» es aquí "culpa". Al hablar se reduce a "c'est pas ta faute", y muchos dicen "de ta faute".
  it: En esta expresión fija, «tua» sigue al sustantivo, como en "culpa tuya", y el artículo habitual desaparece.
  pt: «Sua» es aquí "tuya", y es femenino por «culpa», le hables a quien le hables. También es común "a culpa não é sua".
  ja: «せい» es la causa de algo malo, como "por culpa de". Para algo bueno está "okage", como "gracias a".
cannot-believe:
  from: 739215
  labels: yo | poder | no | creer | lo
  keywords: increíble, sorpresa, asombro, en serio, no puede ser
  glosses: manage = logro
  en: «Can't» es la contracción de "cannot". La exclamación vale para buenas y malas noticias.
  tr: Una sola vocal, «-a-», aporta el "poder". Sin ella, "inanmıyorum" es "no creo".
  es: «Lo» puede ir antes de los dos verbos o pegarse al segundo, "no puedo creerlo". El italiano tiene esa libertad; el francés, no.
  de: «Kann» manda «glauben» al final, y todo lo demás queda entre los dos verbos.
  fr: El francés dice "no llego a creerlo". «Y» equivale a "à" más la noticia, y va antes de «croire».
  it: «Ci» no significa aquí "nos". Equivale a "a" más la noticia, porque en italiano se cree "a" algo.
  pt: En Brasil se exclama solo "no creo", sin "poder" ni objeto. «Acredito» es el "creo" de todos los días.
  ja: 'Las piezas se apilan: «信じ-» (creer), «-られ-» (poder) y «-ない» (no). A menudo expresa indignación.'
need-hug:
  from: 60aed5
  labels: yo | necesitar | un | abrazo
  keywords: abrazar, abrázame, apapacho, consuelo, cariño
  glosses: 'have = tener | I-have = tengo | fr/besoin = necesidad | it/bisogno = necesidad | tr/ihtiyacım = necesidad-mi : necesidad + mi | de/eine = una'
  en: «Hug» es sustantivo y verbo, y «a» muestra que aquí es el sustantivo.
  tr: El turco dice "mi necesidad de abrazar existe". La ç de "ihtiyaç" se suaviza en c ante la terminación.
  es: «Abrazo» lleva dentro "brazo", igual que en alemán, italiano y portugués. «Necesito» va sin el "de" que ponen aquí el francés, el italiano y el portugués.
  de: «Umarmung» une "alrededor" y "brazo". Los sustantivos en «-ung» son femeninos, de ahí «eine».
  fr: En francés se "tiene necesidad de" algo. Un «câlin» es un abrazo íntimo, no una forma de saludar.
  it: «Bisogno» es un sustantivo, "necesidad", así que requiere «ho» delante y «di» detrás.
  pt: Lo que necesitas se introduce con «de». Como adjetivo, «preciso» también significa "exacto".
  ja: «ほしい» tras esta forma verbal significa "quiero que tú…". «ハグ» viene del inglés "hug", abrazo.
all-will-be-fine:
  from: a602ee
  labels: todo | estar | bien
  keywords: tranquilo, ánimo, consolar, salir bien, arreglarse
  glosses: become = quedar
  en: Este futuro se forma con un auxiliar, «will». Al consolar, «fine» significa "bien", no "fino" ni "excelente".
  tr: El futuro es la terminación «-acak» sobre «ol-», ser o volverse. «Her şey» se escribe siempre en dos palabras.
  es: «Va a» forma el futuro con el verbo "ir", como en portugués. El alemán y el japonés usan aquí el presente.
  de: «Wird» significa "se vuelve". Ya mira hacia adelante, así que no hace falta el futuro.
  fr: En francés las cosas "van" bien. «Ira» es el futuro de "aller", y se parece más a nuestro "irá" que a su propio infinitivo.
  it: Primero va el verbo y luego su sujeto, «tutto». En italiano las cosas "irán" bien.
  pt: «Ficar» es quedar en un estado, y «vai» lo pone en futuro, sin "a". El sujeto «tudo» va tras los dos.
  ja: El japonés no tiene tiempo futuro, así que el simple «いく», "ir", hace la predicción. «よ» añade seguridad.
thinking-of-you:
  from: c49f20
  labels: yo | pensar | en | ti
  keywords: recordar, acordarse, cariño, apoyo, pensamiento
  glosses: am = estoy | en/of = de | tr/Seni = te | it/Ti = te
  en: 'Se piensa "de" alguien: con «of», es una fórmula para mandar cariño o apoyo. "About" sugiere una reflexión más larga.'
  tr: En turco simplemente "piensas a alguien". «Seni» es objeto directo, sin palabra para "en".
  es: En español se piensa «en» alguien, como en portugués. Aquí el inglés dice "de", y el francés, "a".
  de: Los pensamientos se dirigen «an» alguien. El presente simple cubre también "estoy pensando".
  fr: Con este verbo, la persona se queda detrás, como «à toi». No puede pasar adelante como "te".
  it: El italiano puede "pensar a alguien" directamente, con «ti». "Sto pensando a te" destaca más a la persona.
  pt: 'Se piensa "en" alguien, como en español. Portugal arma distinto la forma continua: "estou a pensar em ti".'
  ja: Piensas "las cosas de" una persona. «のこと» suele seguir a quien es objeto de pensamientos o sentimientos.
movie-made-cry:
  from: 31e04e
  labels: la | película | hacer | me | llorar
  keywords: cine, lágrimas, triste, conmovedor, peli, emocionar
  glosses: en:made = hizo | pt:made = hizo | crying = llanto | that = aquella | de/Der = el | fr/Le = el | it/Il = el | pt/O = el
  en: Solo «made» marca el pasado, y «cry» queda en su forma básica. Los británicos suelen decir "film".
  tr: Una sola letra, «-t-», convierte «ağla-», llorar, en "hacer llorar". El «-tı» que sigue es el pasado.
  es: «Hizo» marca el pasado sin auxiliar, mientras que el francés y el italiano encadenan tres verbos. Al turco le basta uno.
  de: La película "me llevó al llanto". «Weinen» es el verbo usado como sustantivo, de ahí la mayúscula.
  fr: Ante un infinitivo, «fait» nunca concuerda, así que una mujer lo escribe igual.
  it: Van tres verbos seguidos, y «mi» se adelanta a todos. «Ha fatto» es el pasado de todos los días.
  pt: «Fez» es "hizo", a una vocal de "fiz", "hice". En Portugal dicen "fez-me chorar".
  ja: El japonés suele evitar que una cosa sea el sujeto que actúa sobre una persona, así que dice "fui llevado a llorar por aquella película".
kids-bored:
  from: ab8875
  labels: los | niños | estar | aburridos
  keywords: chicos, aburrimiento, aburrirse, hijos, inquietos
  glosses: are = están | to-the = a-los | pt/As = las
  en: '«Bored» es estar aburrido. "Boring" es ser aburrido: el inglés cambia el adjetivo donde nosotros cambiamos el verbo.'
  tr: «Sıkıldı» es literalmente "fue apretado". El verbo puede quedar en singular, porque «-lar» ya marca el plural.
  es: 'El verbo decide el sentido: «están» aburridos o "son" aburridos. El inglés necesita dos adjetivos distintos.'
  de: Es aburrido "para los niños", así que «ist» va en singular. "Die Kinder sind langweilig" dice que son aburridos.
  fr: Los niños "se aburren", como en español. La terminación de plural «-ent» es muda.
  it: Aburrirse es un verbo reflexivo. «Annoiano» es pariente de "enojar", pero habla de aburrimiento.
  pt: «Crianças» es femenino aunque todos sean varones, así que «as» y «entediadas» también. Esta última viene de "tédio".
  ja: «-たち» marca un grupo de personas. «退屈» es el aburrimiento, y «-してる» dice que ahora están en él.
changed-mind:
  from: 7f76b1
  labels: yo | cambiar | mi | opinión
  keywords: decisión, idea, parecer, arrepentirse, pensarlo mejor
  glosses: en:changed = cambié | ja:changed = cambió | en/mind = mente | ja/気 = ánimo
  en: «Mind», mente, es aquí tu decisión u opinión. La expresión lleva un posesivo, aquí «my», y no "the".
  tr: El sustantivo "fikir", idea, pierde su segunda vocal ante «-im-», "mi". La «-m» del final es "yo".
  es: «De opinión», sin posesivo, indica que cambias una por otra. El inglés, el turco y el alemán dicen "cambié mi opinión".
  de: «Meinung» es opinión, y su parecido con «meine», mi, es casual. Para un cambio de planes es común "ich habe es mir anders überlegt".
  fr: El francés también cambia "de opinión", sin posesivo. «Avis» es aquí opinión, no aviso.
  it: El italiano simplemente "cambia idea", sin "de", artículo ni posesivo.
  pt: 'Uno "muda" de idea: "mudar" es el verbo corriente para cambiar. Con «de» no hay lugar para "mi".'
  ja: 'Literalmente, "el ánimo cambió": el sujeto no eres tú, sino «気», mente o ánimo.'
dont-want-talk:
  from: 419a4a
  labels: yo | no | querer | hablar
  keywords: conversar, platicar, charlar, déjame, molesto, ganas
  en: La negación va con «want», no con «talk». Añadir "about it" rechazaría solo un tema.
  tr: 'El orden es el inverso del español: "hablar, querer, no, yo".'
  es: La terminación «-ar» ya marca el infinitivo, para lo cual el inglés usa una palabra aparte. Basta un «No», sin auxiliar.
  de: «Will» significa "quiero", y la negación va después. El otro verbo lo sigue sin "zu".
  fr: «Ne» y «pas» encierran solo a «veux», y el infinitivo queda fuera. "Je n'ai pas envie de parler", no tengo ganas, es más suave.
  it: «Non voglio» es una negativa firme. "Non mi va di parlare" dice con más suavidad que no tienes ganas.
  pt: «Conversar» es el verbo cotidiano para charlar o tratar un asunto. "Falar" es hablar.
  ja: Aquí "querer" es una terminación, "-tai". Cambia a «-たく-» para que «-ない» pueda negarla.
you-scared-me:
  from: 2c6a32
  labels: tú | asustar | me
  keywords: susto, espantar, sobresalto, miedo, sorpresa
  glosses: en:scared = asustaste | pt:scared = asustó
  en: 'Aquí «scared» es una acción pasada, un susto. En "I''m scared", la misma palabra nombra un estado: tengo miedo.'
  tr: «Korkut-» es «kork-», temer, con un sufijo que significa "hacer". La última letra, «-n», dice quién lo hizo.
  es: «-aste» reúne "tú" y el pasado, mientras que el alemán, el francés y el italiano usan un auxiliar. En España se oye "me has asustado".
  de: «Erschreckt» es el participio de asustar a otro. Quien se lleva el susto está "erschrocken".
  fr: El francés cotidiano le "hace miedo" a alguien. El verbo "effrayer" es más literario.
  it: Un susto de hace un segundo lleva el pasado compuesto, con «hai». Una mujer también puede decir "spaventata".
  pt: El verbo viene de "susto", como el nuestro, pero con doble s. En Brasil también exclaman "que susto!".
  ja: El japonés cuenta tu propia reacción, "me asusté", y no nombra al culpable.
can-you-forgive:
  from: 71a5c5
  labels: poder | tú | perdonar | me
  keywords: perdón, disculpa, disculpar, lo siento, reconciliarse
  glosses: Q-you = Q-tú | can-you = puedes | tr/affedebilir = perdonar-puede
  en: «Can» pregunta si la persona es capaz de perdonar de corazón. «Forgive» pesa mucho más que "excuse", disculpar.
  tr: «Affed-» une "af", perdón, con el auxiliar "et", hacer. Su t se suaviza en d ante «-ebil-», "poder".
  es: «-me» se escribe pegado al infinitivo, como en italiano. El francés y el portugués lo dejan suelto entre los dos verbos.
  de: 'En alemán la persona perdonada va en dativo: «mir», no "mich". El objeto directo sería la ofensa.'
  fr: Aquí la entonación marca la pregunta. «Pardonner» es perdonar de verdad, mucho más que un "pardon" al pasar.
  it: El verbo "perdonare" pierde su última vocal para recibir «-mi». Para cosas pequeñas se usa "scusare".
  pt: En Brasil, «me» queda suelto entre los dos verbos. «Perdoar» es para heridas de verdad, y "desculpar", para descuidos.
  ja: Preguntas "¿me haces el favor de perdonar?". «くれる» indica que el favor lo recibe quien habla o alguien cercano.
bad-mood:
  from: cbc225
  labels: él | estar | de | mal | humor
  keywords: malhumorado, gruñón, irritable, mal genio, enojado
  glosses: he-is = él-está | it:he-is = está | is = está | has = tiene | en/in = en
  en: El humor es algo en lo que se está, con «in», como un lugar, y lleva el artículo «a».
  tr: Su moral está "descompuesta", palabra que también se dice de las máquinas. La terminación «-i» es "su", de él o de ella.
  es: «Humor» vale para el ánimo y para la gracia, que el francés y el inglés separan. Ante el sustantivo, "malo" se acorta a «mal».
  de: En alemán el mal humor se tiene, y va sin artículo.
  fr: «Humeur» es el ánimo, y "humour", la gracia. Es femenino, así que «mauvaise» también, aunque se hable de un hombre.
  it: 'Se está "de" mal humor, como en español. «Cattivo» es "malo", no "cautivo", y concuerda con «umore»: nada indica si es él o ella.'
  pt: «Mau» es el adjetivo "malo", y "mal", el adverbio. En Brasil suenan igual, así que hasta los nativos los confunden al escribir.
  ja: Se lee "en cuanto a él, el humor es malo". «は» nombra a la persona, y «が», el aspecto suyo que se describe.
so-lucky:
  from: fabe0b
  labels: tú | ser | tan | afortunado
  keywords: suertudo, suertuda, fortuna, afortunada, envidia
  glosses: have = tener | so-much = tanta | good = buena | de/ein = un | tr/Çok = muy | it/fortunata = afortunada
  en: El inglés hace de la suerte una cualidad de la persona, como "suertudo". Un «so» enfático es más cálido que "very".
  tr: «Şans-», suerte, viene del francés "chance". «-lı-» añade "con", y «-sın», "eres".
  es: El español exclama con «qué suerte» y deja el verbo al final. La suerte se tiene, mientras que en inglés y en turco se "es" afortunado.
  de: «Glück» es suerte y también felicidad. Tenerla es tener suerte, pero "du bist glücklich" dice que eres feliz.
  fr: «Chance» significa suerte, y se tiene una cantidad de ella. "Chanceux", suertudo, se oye más en Quebec.
  it: «Proprio», "de verdad", da el énfasis. «Fortunata» se le dice a una mujer, y "fortunato", a un hombre.
  pt: La suerte se tiene, como en español, y «tanta» concuerda con el femenino «sorte».
  ja: La suerte es el sujeto, y es buena. Un amigo con envidia quizá solo suspire "ii nā".
regret-nothing:
  from: 9d3d82
  labels: yo | no | arrepentirse | nada
  keywords: arrepentimiento, lamentar, remordimiento, valió la pena
  glosses: any = ninguna
  en: El inglés estándar niega una sola vez, así que «don't» lleva «anything» y no "nothing". "I regret nothing" es más dramático.
  tr: «Pişman» es un adjetivo, así que se niega con «değil-» y no con una terminación verbal. Uno está arrepentido "de" algo.
  es: «No» y «nada» niegan juntos sin anularse. El inglés y el alemán usan aquí una sola negación.
  de: «Nichts» niega por sí solo, sin otro "no" delante. Sin su s final queda "nicht", que significa "no".
  fr: «Rien» ocupa el lugar de "pas", así que aquí no van juntos. Édith Piaf hizo famosa la frase.
  it: «Mi pento» lamenta lo que hiciste, y "rimpiango", lo que perdiste. «Niente» necesita «non», como en español.
  pt: «Não» atrae a «me» delante del verbo, incluso en Portugal. La segunda negación, «nada», solo refuerza, como en español.
  ja: «何も» es "qué" más "incluso". Junto con la negación «-ません» significa "nada".
music-calms:
  from: b1baf4
  labels: música | calmar | me
  keywords: relajar, tranquilizar, canciones, estrés, relajarse
  glosses: the = la
  en: «Calms» y «down» forman un solo verbo, y un pronombre como «me» tiene que ir entre los dos.
  tr: 'El verbo se construye por pasos: «sakin-» (tranquilo), «-leş-» (volverse) y «-tir-» (hacer).'
  es: La música en general lleva «la», como en francés e italiano. Aquí el inglés, el alemán y el portugués no ponen artículo.
  de: «Beruhigt» se forma con "ruhig", tranquilo. El prefijo «be-» lo vuelve algo que se le hace a alguien.
  fr: «Apaise» viene de "paix", paz, como "apaciguar". El francés necesita «la» para la música en general, igual que nosotros.
  it: Con «la», puede ser la música en general o la que suena ahora. «Musica» es esdrújula, aunque no lleve tilde.
  pt: En Brasil, un sujeto general puede ir sin artículo. «Música» es también la palabra habitual para "canción".
  ja: La música no actúa sobre ti. El japonés dice "cuando escucho música, me calmo", con «と» para un resultado que siempre se da.
nobody-understands:
  from: 658452
  labels: nadie | no | entender | me
  keywords: comprender, incomprendido, frustrado, solo, ninguno
  en: «Nobody» carga con toda la negación, así que no hay "doesn't". Cuenta como singular, de ahí la «-s».
  tr: «Kimse» significa "nadie" junto con la negación «-mı-» del verbo. En una pregunta puede ser "alguien".
  es: Antes del verbo, «nadie» no necesita "no". El francés, el turco y el japonés niegan además el verbo.
  de: «Niemand» es el negativo de "jemand", alguien. Al conversar, "keiner" es igual de común.
  fr: «Personne» con «ne» significa "nadie" y no lleva "pas". Con artículo, "une personne" es una persona.
  it: '«Nessuno» al principio basta para negar. Al final necesita "non", como en español: "non mi capisce nessuno".'
  pt: «Ninguém» es la pareja negativa de "alguém", alguien. Cuando va primero, el verbo no lleva "não".
  ja: «誰も» necesita la negación «-ない» para significar "nadie". «くれ-» añade el dolor de un favor que nadie te hace.
hope-she-comes:
  from: 314899
  labels: yo | esperar | que | ella | venir
  keywords: ojalá, deseo, desear, llegar, esperanza
  glosses: it:comes = venga | pt:comes = venga
  en: Tras «hope» va aquí el presente, sin subjuntivo, y puede apuntar al futuro. El nexo "that" (que) suele omitirse.
  tr: «Umarım» abre la frase casi como "ojalá". «Gelir» no lleva terminación de persona y puede referirse a él o a ella.
  es: La esperanza pide el subjuntivo «venga», como en italiano y portugués. Aquí el francés usa el futuro, y el inglés y el alemán, el presente.
  de: Al hablar suele omitirse "dass" (que), pero la coma se queda. «Kommt» muestra que «sie» es "ella" y no "ellos".
  fr: A diferencia de "espero que", «espère» no lleva aquí subjuntivo. «Viendra» es el futuro simple.
  it: «Spero che» pide el subjuntivo «venga». Esa forma vale para yo, tú, él y ella, así que añade "lei" si hay duda.
  pt: «Espero» también es "aguardo", como en español. «Venha» es el subjuntivo, y su nh suena como la ñ.
  ja: Aquí no se usa un verbo "esperar". Dices "si ella viene, qué bueno", y «な» lo vuelve un deseo dicho a medias para ti.
so-sorry:
  from: e6fd85
  labels: yo | estar | tan | apenado
  keywords: perdón, disculpa, lamentar, perdóname, pésame
  glosses: am = estoy | does = hace | tr/Çok = muy | ja/ごめん = perdón | it/dispiace = desagrada | fr/désolée = apenada
  en: «Sorry» es un adjetivo. Como "lo siento", sirve para disculparte y para acompañar ante una mala noticia.
  tr: «Üzgünüm» es literalmente "estoy triste". Para pedir perdón directamente, di "özür dilerim".
  es: El español lo dice con el verbo "sentir", y «Lo» señala lo ocurrido. El inglés, el turco y el francés usan un adjetivo.
  de: Lo ocurrido te "hace pena", así que «es» es el sujeto y tú eres «mir», "a mí".
  fr: «Désolée» es el "lo siento" cotidiano, mucho más leve que "desolada". Un hombre escribe "désolé", que suena igual.
  it: Lo ocurrido te "desagrada". «Mi dispiace» expresa pesar o apoyo; no equivale a "no me gusta".
  pt: «Sinto muito», sin "lo", es para un pesar de verdad o un pésame. Para un descuido basta "desculpa".
  ja: «ごめん» sirve para pedir perdón, no para dar el pésame. «ね» lo suaviza. A un desconocido dile "sumimasen".
crying-because-happy:
  from: a1dbf5
  labels: yo (llorar) | llorar | porque | yo (feliz) | estar | feliz
  keywords: lágrimas, alegría, emoción, emocionado, felicidad
  glosses: am = estoy | for = por
  en: «Because» abre la causa, que conserva el orden de una afirmación. La causa también podría ir primero.
  tr: La causa va primero, y «için» la cierra. Se lee "por mi estar feliz, estoy llorando".
  es: «Porque» abre la causa sin alterar el orden. El alemán manda el verbo al final, y el turco y el japonés ponen la causa primero.
  de: «Weil» manda el verbo «bin» al final de su oración, y aquí siempre lleva una coma delante.
  fr: «Parce que» se escribe en dos palabras, pero funciona como una, y el orden no cambia. Un hombre dice "heureux".
  it: «Perché» es aquí "porque", y la misma palabra pregunta "por qué". Ninguno de los dos verbos necesita el pronombre "yo".
  pt: «Porque» va junto cuando da una causa. En Brasil la pregunta va separada, "por que", pero sin tilde.
  ja: La causa va primero, con «から», "porque", al final. El «の» que cierra presenta la frase como explicación.
