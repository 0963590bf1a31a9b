headache:
  from: cee2e8
  labels: yo | tener | cabeza | dolor
  keywords: dolor, migraña, jaqueca, analgésico, aspirina, doler
  glosses: am = estoy | the = la | it/Ho = tengo
  en: El inglés une la parte del cuerpo y el dolor en un solo sustantivo, que lleva el artículo «a».
  tr: El sujeto es la cabeza. Tú solo apareces como la terminación «-ım», "mi".
  es: El sujeto es la cabeza, y «Me» ya dice de quién es, así que basta «la». En inglés, alemán, francés e italiano el dolor se "tiene".
  de: Un compuesto une «Kopf-» (cabeza) y «-schmerzen» (dolores), normalmente en plural.
  fr: En francés se "tiene mal en la cabeza". Cambia la parte del cuerpo para hablar de otros dolores.
  it: Primero va el dolor y «di» añade dónde, como en "dolor de cabeza".
  pt: «Estou com», "estoy con", es la forma habitual en Brasil de contar un síntoma.
  ja: «痛い» es un adjetivo que ya significa "duele". Aquí «です» solo añade cortesía.
need-doctor:
  from: d49ecc
  labels: yo | necesitar | un | médico
  keywords: doctor, doctora, clínica, enfermo, consulta, atención médica
  glosses: 'have = tener | I-have = tengo | fr/besoin = necesidad | it/bisogno = necesidad | tr/ihtiyacım = necesidad-mi : necesidad + mi'
  en: «Need» lleva su objeto directamente, como "necesitar". «Doctor» sirve para hombres y mujeres.
  tr: El turco dice que tu necesidad existe. Lo que necesitas lleva la terminación «-a», "a".
  es: «Necesito» va directo a su objeto, sin el "de" del francés, el italiano y el portugués. «Médico» es la profesión, y "doctor", el trato.
  de: «Arzt» es la profesión, mientras que "Doktor" es sobre todo un título. Una mujer es una "Ärztin".
  fr: En francés se "tiene necesidad de" algo. «Médecin» es la persona, y "médecine", la ciencia.
  it: «Bisogno» es un sustantivo, así que se apoya en «ho», "tengo". También oirás "mi serve un medico".
  pt: «Preciso» lleva «de» ante un sustantivo. Ante un verbo, en Brasil lo omiten.
  ja: Dices que quieres que un médico te examine, con «-たい» para el deseo. El literal "isha ga hitsuyō desu" suena más rígido.
not-feel-well:
  from: ea7e4e
  labels: yo | no | sentirse | bien
  keywords: enfermo, mal, malestar, indispuesto, sentirse
  glosses: am = estoy | ja:feeling = sensación | de/fühle = siento | fr/sens = siento
  en: Aquí «well» es un adjetivo que significa "sano". «Feel» no es reflexivo, así que no lleva "myself".
  tr: «Kendimi», "a mí mismo", equivale a nuestro "me". El "no" es el pequeño «-mi-» en medio del verbo.
  es: «Me siento» es reflexivo, cosa que el inglés no necesita. Coincide además con una forma de "sentarse"; «bien» aclara cuál es.
  de: El verbo necesita «mich», y «nicht» va tras los dos. "Mir geht es nicht gut" es igual de común.
  fr: «Ne» y «pas» encierran al pronombre y al verbo. Sin «me», el verbo suele significar "oler".
  it: No omitas «mi». Sin él, "non sento bene" significa "no oigo bien".
  pt: En Brasil se usa la forma continua para cómo te sientes ahora. En Portugal dicen "não me sinto bem".
  ja: El sujeto es la sensación, y no es buena. El adjetivo "ii" cambia a «よく-» ante «-ない».
where-hurts:
  from: 3e535d
  labels: dónde | doler | usted
  keywords: dolor, molestia, doctor, lesión, lastimado, doler
  glosses: de:does = hace | your = su | have = tiene | to-you = le
  en: Al paciente ni se lo menciona. «It» hace de sujeto sin nombrar ninguna parte del cuerpo.
  tr: El interrogativo lleva la terminación de "su", así que el médico pregunta "¿su dónde duele?".
  es: El paciente es el «le» a quien le ocurre el dolor. El francés lo hace sujeto, y el inglés y el portugués ni lo nombran.
  de: El verbo "wehtun", doler, se parte en «tut» (hace) y «weh» (dolor).
  fr: El paciente es el sujeto y "tiene" el dolor. Responde "j'ai mal ici" y señala.
  it: Doler son dos palabras, «fa male», "hace mal". «Le» es el "le" de usted, y a menudo se escribe en minúscula.
  pt: Bastan dos palabras, porque «dói» no necesita sujeto ni "le". Señala y responde "dói aqui".
  ja: «どこ» va marcado como sujeto, así que la pregunta es "¿qué lugar duele?".
pharmacy-open:
  from: 651186
  labels: estar | la | farmacia | abierta
  keywords: botica, droguería, medicinas, horario, de turno, cerrada
  glosses: is = está | it = ella | opened = abierta | ja/開いています = abierta-está
  en: «Is» pasa al principio para preguntar. En Estados Unidos también dicen "drugstore", y los británicos, "chemist's".
  tr: «Mı» convierte la afirmación en pregunta. Fuera de horario, busca la "nöbetçi eczane", la farmacia de turno.
  es: «Está» marca un estado pasajero, como en portugués. De las ocho frases, solo esta deja la farmacia para el final, tras «abierta».
  de: Las medicinas se venden en la «Apotheke». Una "Drogerie" tiene artículos de aseo y vitaminas, pero no medicamentos con receta.
  fr: Una pregunta formal nombra primero el sujeto y luego lo repite con «elle» tras el verbo.
  it: Las palabras son las de la afirmación, y la pregunta se marca con la entonación. «Farmacia» se acentúa en la i.
  pt: La primera palabra, «a», es "la". En Brasil, muchas farmacias dicen "drogaria" en el letrero.
  ja: «開いています» es una forma verbal. Dice que el local abrió y sigue así.
son-fever:
  from: 4d0064
  labels: mi | hijo | tener | fiebre
  keywords: temperatura, calentura, niño, enfermo, gripe
  glosses: has = tiene | the = la | is = está | a = una
  en: 'El inglés pone aquí el artículo «a»: "una fiebre". En el Reino Unido se oye mucho "has a temperature".'
  tr: El turco dice "la fiebre de mi hijo existe". La palabra "ateş" es tanto "fiebre" como "fuego".
  es: «Fiebre» va sin artículo tras «tiene». Aquí el inglés dice "una fiebre"; el italiano, "la fiebre", y el francés, "algo de fiebre".
  de: Coincide palabra por palabra con el español, y «Fieber» también va sin artículo. Su ie suena como una i larga.
  fr: «De la» significa "algo de", como si la fiebre viniera en cantidades. En «fils», la l es muda y la s suena.
  it: La fiebre lleva artículo. «Mio» suele llevarlo también, pero lo pierde ante un nombre de parentesco en singular, como «figlio».
  pt: Un síntoma pasajero se expresa con «está com», como en "está con fiebre". En Portugal también dicen "o meu filho tem febre".
  ja: «息子» a secas se entiende como tu propio hijo. El de otra persona es "musuko-san".
caught-cold:
  from: 9fe906
  labels: yo | pescar | un | resfriado
  keywords: gripe, gripa, catarro, resfrío, estornudos, mocos
  glosses: 'en:caught = atrapé | tr/Soğuk = frío | ja/引いた = jalé | pt/Peguei = agarré : agarrar + yo'
  en: Con «a», «cold» es el resfriado. Sin artículo, "I got cold" solo significa "me dio frío".
  tr: Se "toma frío", con el mismo «soğuk» que describe el clima. Si te gotea la nariz, se dice "nezle oldum".
  es: «Me resfrié» lo dice con un verbo reflexivo, como el alemán. El inglés y el francés dicen "atrapar" un resfriado, y el italiano, "tomarlo".
  de: «Erkältet» se forma con "kalt", frío, y es reflexivo, igual que "resfriarse".
  fr: El verbo es el de atrapar una pelota. «Rhume» es el resfriado, no el reuma.
  it: En Italia se suele tomar "el" resfriado, con «il». Dentro de «raffreddore» se asoma "freddo", frío.
  pt: «Peguei» es "agarré", no "golpeé", y en Brasil vale también para un autobús. En Portugal, un resfriado es "uma constipação".
  ja: En japonés el resfriado se "jala". «風邪» suena exactamente igual que la palabra para "viento".
make-appointment:
  from: c8e60f
  labels: yo | querer | reservar | una | cita
  keywords: turno, hora, agendar, consulta, doctor, dentista
  glosses: de/einen = un | it/un = un
  en: El artículo pasa a «an» ante vocal. Puedes añadir "to make", pero la reserva se sobrentiende.
  tr: La cita se "toma". «Randevu» es el francés "rendez-vous" con ortografía turca.
  es: Una «cita» puede ser médica o romántica; el inglés y el alemán usan palabras distintas. En Argentina se pide "un turno".
  de: Se pide igual que algo en un café. Un «Termin» es una hora reservada, no una cita romántica.
  fr: «Prendre rendez-vous», "tomar cita", es una expresión fija que no necesita artículo. Aquí no tiene nada de romántico.
  it: «Vorrei» puede llevar el sustantivo directamente. Para nombrar la reserva, añade después "prendere" o "fissare".
  pt: Una visita al médico o al dentista es una «consulta», y se "marca", como en un calendario.
  ja: La frase queda en el aire con «が», "pero". Eso suaviza el pedido e invita a la recepcionista a seguir.
am-pregnant:
  from: 874828
  labels: yo | estar | embarazada
  keywords: embarazo, bebé, encinta, maternidad, esperando
  glosses: am = estoy
  en: «Pregnant» es la palabra normal, y no suena como "preñada". "I'm expecting" es una forma más delicada de dar la noticia.
  tr: La terminación «-yim» convierte el adjetivo en una frase completa. Su y separa dos vocales.
  es: '«Embarazada» puede confundir: las palabras parecidas del inglés, el francés y el italiano hablan de vergüenza o apuro. Como estado, lleva «estoy».'
  de: «Schwanger» no tiene terminación femenina, porque el adjetivo que completa a «bin» no concuerda con el sujeto.
  fr: «Enceinte», como "encinta", es la palabra normal. Como sustantivo es "recinto" o "altavoz", pero tras «je suis» se entiende como "embarazada".
  it: «Incinta» es la palabra normal; "imbarazzata" es avergonzada. La versión tierna es "sono in dolce attesa", en la dulce espera.
  pt: «Grávida» viene del latín para "pesada"; "embaraçada" es avergonzada. En los asientos preferentes verás "gestante".
  ja: El japonés usa un verbo, "quedar embarazada", y «-います» dice que el resultado se mantiene.
take-medication:
  from: 61b07f
  labels: usted | tomar | algún | medicamento
  keywords: medicina, pastillas, remedio, tratamiento, receta, píldoras
  glosses: fr:some = unos | it:some = algún | de/Medikamente = medicamentos | fr/médicaments = medicamentos
  en: El presente simple pregunta por un hábito. En una pregunta neutra, «Any» ocupa el lugar de "some".
  tr: La medicación habitual se "usa". El singular «ilaç», a secas, ya abarca cualquier tipo y cantidad.
  es: «Algún» va en singular aunque sean varios; el alemán y el francés preguntan en plural. Con «Toma», el "usted" se sobrentiende.
  de: El plural «Medikamente», a secas, no necesita "algún". Poner el verbo primero crea la pregunta.
  fr: Un sustantivo francés suele llevar artículo, y aquí hace falta «des», aunque en español no pondríamos nada.
  it: «Qualche» siempre va seguido de un singular, aunque se hable de varios medicamentos.
  pt: «Remédio» es la palabra cotidiana para cualquier medicamento, también los de receta.
  ja: En japonés las medicinas se "beben", incluso las pastillas. «-でいます» pregunta por un hábito actual.
twice-a-day:
  from: 9bc1c4
  labels: tomar | lo | dos | veces | por | día
  keywords: dosis, diario, medicina, pastillas, cada cuánto, tomar
  glosses: you = usted | at-the = al | time = vez | en/Take = tome | tr/alın = tome | de/Nehmen = tome | fr/Prenez = tome | it/prenda = tome | pt/Tome = tome | ja/飲んで = beba
  en: «Twice» es "dos veces" en una palabra, y «a» significa aquí "por" o "al".
  tr: El turco empieza por el período, «günde», "en el día"; luego cuenta, y termina con el verbo.
  es: «-lo» se pega a la orden aunque sea de usted. Aquí el italiano lo pone delante, y el portugués lo omite.
  de: Añade «-mal» a cualquier número para contar veces. La etiqueta dirá "zweimal täglich", dos veces diarias.
  fr: En una orden afirmativa, «le» (lo) sigue al verbo con un guion. «Fois» termina en s incluso en singular.
  it: 'La orden cortés pone «lo» delante del verbo, al revés que "tómelo". Con un amigo va al final: "prendilo".'
  pt: El número dos tiene femenino, «duas», que concuerda con «vezes». El medicamento ni se nombra.
  ja: 'El lapso va antes de la cuenta: "en un día, dos veces". «-回» es el contador de las veces.'
something-for-cough:
  from: bd1ff1
  labels: algo | para | la | tos | por favor
  keywords: jarabe, medicina, farmacia, garganta, remedio, toser
  glosses: a = una
  en: «For» significa aquí "para aliviar", y la tos lleva «a», "una". La gh de «Cough» suena como f.
  tr: «İçin», "para", sigue a su sustantivo. «Bir şey», "una cosa", se escribe en dos palabras.
  es: El síntoma lleva artículo, «la tos», como en francés e italiano. El inglés dice "una tos", y el alemán no pone nada.
  de: Un remedio alemán actúa «gegen», "contra", el malestar, y este no necesita artículo.
  fr: La x de «toux» es muda, así que suena igual que "tout", "todo".
  it: El farmacéutico puede preguntarte si la «tosse» es "secca", seca, o "grassa", con flema.
  pt: En Brasil el malestar suele ir sin artículo. Al hablar, «para» se reduce a "pra", y «algo» suele ser "alguma coisa".
  ja: Pides "algo, medicina de tos", y «何か» deja la elección al farmacéutico. El producto en sí es "sekidome", un "frena tos".
cannot-sleep:
  from: 5ffe08
  labels: yo | poder | no | dormir | de | noche
  keywords: insomnio, desvelo, despierto, sueño, cansado
  glosses: the = la | at-the = a-la
  en: El inglés dice «at night» sin artículo, aunque sí lo pone en "in the morning", por la mañana.
  tr: Ante la negación «-mı-», "poder" se reduce aquí a «-ya-». La terminación de «geceleri» significa noche tras noche.
  es: «Puedo» sirve aquí para "logro", mientras que el italiano y el portugués cambian de verbo. «De noche» va sin artículo, como en italiano.
  de: Una «-s» final convierte "Nacht" en "de noche". «Kann» manda el otro verbo al final.
  fr: «La nuit» es "de noche", sin preposición. Si lo intentas y no puedes, también se dice "je n'arrive pas à dormir".
  it: «Non riesco» es que lo intentas y no lo logras. "Non posso" sugeriría que algo lo impide o lo prohíbe.
  pt: «Consigo» es "poder" en el sentido de lograrlo. El acento de «à» muestra que se fundieron "a" y "la".
  ja: Una sílaba, «-れ-», añade "poder". "Nemurimasen" solo diría que no duermes.
feel-better:
  from: a855d8
  labels: yo | sentirse | mejor | hoy
  keywords: mejorar, recuperarse, aliviado, sano, bien, mejoría
  glosses: am = estoy | fr/sens = siento
  en: «Better» es el comparativo irregular de "well", como "mejor". Puede indicar una mejoría o que ya sanaste del todo.
  tr: No hay una palabra especial para "mejor". «Daha», "más", simplemente va delante de «iyi», bien.
  es: «Mejor» es el comparativo de "bueno" y de "bien", que el francés y el italiano separan. El turco no tiene palabra propia para eso.
  de: El alemán dice que "te va mejor". Con «heute» delante, el verbo conserva el segundo lugar.
  fr: «Mieux» es el comparativo de "bien". "Meilleur", aunque se parezca más a "mejor", es el de "bon" y aquí no sirve.
  it: La salud va con el verbo "stare", como en "come stai?". "Mi sento meglio" también está bien.
  pt: En Brasil, «me» va entre el auxiliar y el verbo principal. Al hablar, «estou» suele reducirse a "tô".
  ja: Los adjetivos no tienen comparativo. La mejoría se expresa con «よくなった», "se volvió bueno".
twisted-ankle:
  from: 1d951f
  labels: yo | torcer | mi | el | tobillo
  keywords: esguince, torcedura, pie, lesión, hinchado, doblarse
  glosses: en:twisted = torcí | ja:twisted = torcí | I-am = soy | fr/la = la | it/la = la
  en: Aquí el inglés pone «my» ante la parte del cuerpo. "The ankle" sonaría al tobillo de otro.
  tr: El tobillo es la "muñeca del pie". La k de "bilek" se suaviza en ğ ante la terminación de "mi".
  es: «Me» ya dice de quién es el tobillo, así que basta «el». El inglés y el turco dicen "mi tobillo".
  de: «Mir» señala al dueño, como "me", y el verbo principal espera al final. Para el mal paso en sí, di "ich bin umgeknickt".
  fr: Los verbos reflexivos forman este pasado con "ser", aquí «suis». «Tordu» no cambia para una mujer, porque el objeto va detrás.
  it: «Mi» hace de "me" y obliga a usar el auxiliar «sono» en vez de "ho". Una mujer dice "slogata".
  pt: Basta el artículo «o», sin "me", porque se supone que el tobillo es tuyo. Muchos dicen solo "torci o pé", el pie.
  ja: El tobillo es el "cuello del pie". Del mismo modo, la muñeca es "tekubi", el cuello de la mano.
breathe-deeply:
  from: 0074eb
  labels: respirar | hondo
  keywords: profundo, inhalar, aire, pulmones, revisión, calmarse
  glosses: you = usted | in = adentro | en/Breathe = respire | tr/alın = tome | de/Atmen = respire | fr/Respirez = respire | it/Respiri = respire | pt/Respire = respire
  en: El verbo «breathe» tiene vocal larga y una e final. El sustantivo "breath", aliento, no tiene ninguna de las dos.
  tr: Respirar es "tomar aliento", y «derin» va delante. La terminación «-ın» vuelve cortés la orden.
  es: El adjetivo «hondo» hace de adverbio sin cambiar. El inglés, el francés y el italiano le añaden aquí su "-mente".
  de: El verbo "einatmen" se parte y deja «ein» al final. Cámbialo por "aus" y sueltas el aire.
  fr: La terminación «-ment» forma un adverbio, como "-mente". Un médico también puede decir "respirez à fond".
  it: La orden cortés de este verbo termina en «-i», donde el español pone e. A un amigo o a un niño le dirías "respira".
  pt: «Fundo» no necesita terminación de adverbio, igual que "hondo". La misma frase se dice para calmar a alguien.
  ja: '«深呼吸» es un sustantivo de tres caracteres: "hondo", "exhalar" e "inhalar". «して», "hacer", lo vuelve verbo.'
is-serious:
  from: ef4803
  labels: ser | eso | grave
  keywords: serio, peligroso, delicado, diagnóstico, preocupante
  glosses: a = una
  en: De una enfermedad, «serious» significa grave. De una persona, que no bromea.
  tr: El turco pregunta "¿una cosa seria?". Sin «bir şey», "ciddi mi?" suele ser un sorprendido "¿en serio?".
  es: «Es grave» habla de la enfermedad, y "está grave", del paciente. En inglés, alemán o francés el verbo no marca esa diferencia.
  de: «Schlimm» es la palabra cotidiana para algo malo y preocupante. El alemán "seriös" significa "de fiar".
  fr: La entonación lo vuelve pregunta. La respuesta que esperas es "ce n'est pas grave", que también significa "no importa".
  it: «Grave» es igual que en español, pero con la v labiodental. El acento distingue «è», "es", de "e", "y".
  pt: «Grave» es la opción segura, porque "é sério?" suele significar "¿es en serio?".
  ja: Una enfermedad grave es "pesada". Un caso leve es "keishō", ligero.
without-prescription:
  from: 9b11dd
  labels: yo | no | tener | receta
  keywords: farmacia, medicamento, venta libre, fórmula, prescripción
  glosses: a = una | the = la | no = ninguna | it/ho = tengo
  en: El artículo «a» se mantiene incluso tras una negación. Lo que no requiere receta se vende "over the counter".
  tr: «Yok» es "no hay" en una sola palabra. Con «-m», "mi", en el sustantivo, dice que no la tienes.
  es: «Receta» vale para el médico y para la cocina, que el inglés y el francés separan. Aquí va sin artículo; el inglés y el italiano lo ponen.
  de: «Kein» equivale a "ninguna". Un «Rezept» es una receta médica o de cocina, como en español.
  fr: Tras esta negación, "une" cede su lugar a «d'». El papel del médico es una «ordonnance»; "recette" es la de cocina.
  it: 'El italiano dice «la ricetta», con artículo: la que exige este medicamento. También es la de cocina.'
  pt: «Receita» también es la de cocina y, además, los ingresos. Di "receita médica" si hay dudas.
  ja: Tener algo contigo es estar sosteniéndolo. En una frase negativa, «は» suele reemplazar a la marca de objeto.
quit-smoking:
  from: 83297b
  labels: yo | dejar | fumar
  keywords: cigarro, cigarrillo, tabaco, fumador, vicio
  glosses: en/quit = dejé | ja/やめた = dejé
  en: «Quit» es igual en pasado y en presente. El verbo del hábito que dejas lleva «-ing», sin preposición.
  tr: Dejas el cigarro, así que no hace falta el verbo fumar. Cuando sí hace falta, en turco los cigarros se "beben".
  es: Con «de» y un infinitivo, «dejé» significa "paré". El alemán, el francés y el portugués usan directamente "parar".
  de: «Aufgehört» contiene el verbo "hören", oír, pero con «auf-» significa "dejado de".
  fr: «De» enlaza "parar" con el otro verbo, como en "dejar de". El francés "quitter" es dejar lugares y personas.
  it: «Smesso» es el participio irregular de "smettere", dejar de hacer algo. Se une al otro verbo con «di».
  pt: La preposición importa. Con "para" en lugar de «de», te detuviste para fumar.
  ja: Dejas la cosa, no la acción. «タバコ», tomado del portugués, es la palabra habitual para los cigarros.
should-rest:
  from: 949e22
  labels: tú | deber | descansar
  keywords: descanso, reposo, acostarse, relajarse, consejo, cansado
  glosses: yourself = te
  en: «Should» da un consejo, como "deberías", y el otro verbo lo sigue sin "to".
  tr: Una palabra apila «dinlen-» (descansar), «-meli-» (deber) y «-sin» (tú).
  es: «Deberías» suaviza la obligación con el condicional. «Descansar» va sin pronombre; el alemán, el francés y el italiano usan aquí un verbo reflexivo.
  de: En alemán uno "se" descansa. «Solltest» es un consejo, mientras que "sollst" transmite una instrucción.
  fr: '«Te reposer» es "descansar", y es reflexivo. "Rester" no sirve: significa "quedarse".'
  it: El condicional convierte el deber en consejo, como en español. «-ti», "te", se pega al infinitivo.
  pt: «Deveria» es el condicional de "deber". Al conversar suele cambiarse por "devia".
  ja: 'El consejo es una comparación: "el lado en que descansaste es bueno". El verbo va en pasado, aunque el descanso esté por venir.'
threw-up:
  from: f46fb4
  labels: yo | vomitar | esta | mañana
  keywords: vómito, náuseas, devolver, estómago, intoxicación, asco
  glosses: threw = lancé | ja:vomited = vomité
  en: «Threw up», "lancé hacia arriba", es una sola idea en dos palabras. "Vomited" suena más clínico.
  tr: Cuida las vocales de «kustum». Con diéresis, "küstüm" significa "me ofendí".
  es: «Mañana» es el día siguiente y también, como aquí, una parte del día. El inglés, el francés y el italiano tienen dos palabras distintas.
  de: Esta mañana es "hoy temprano", o "heute Morgen". Fuera del consultorio se dice "ich habe mich übergeben".
  fr: «Vomi» es la palabra corriente, en casa y ante el médico. El pasado se forma con «ai», "he".
  it: «Sta-» es "esta" recortado y unido al sustantivo. También aparece en "stasera", esta noche.
  pt: En Brasil dicen «hoje de manhã», "hoy en la mañana". "Esta manhã" suena allá más formal.
  ja: «今朝» se escribe "ahora" más "mañana", pero tiene la lectura especial "kesa". No necesita partícula.
feel-dizzy:
  from: 628259
  labels: yo | sentirse | mareado
  keywords: mareo, vértigo, mareada, desmayo, dar vueltas
  glosses: have = tener | some = unos | the = la | am = estoy | does = hace | is = está
  en: «Dizzy» es que todo te da vueltas o que vas a desmayarte. Para lo segundo también puedes decir "lightheaded".
  tr: El turco dice "mi cabeza está girando". El sujeto es la cabeza, así que no hace falta el verbo sentir.
  es: «Mareado» viene de "mar" y cubre el vértigo y el malestar de un viaje. El inglés usa palabras distintas para cada uno.
  de: Esta frase no tiene sujeto. Literalmente es "me está mareado", con «mir» para quien lo siente.
  fr: El plural «des vertiges» son los mareos. "J'ai le vertige" es lo que dices en un balcón alto.
  it: El sujeto, «la testa», va al final, como en "me da vueltas la cabeza". «Mi» dice a quién le pasa.
  pt: Con «estou», «tonto» significa mareado. Con "sou" sí significa tonto. Una mujer dice "tonta".
  ja: «がします» expresa una sensación que percibes. Los olores, los sonidos y los escalofríos usan el mismo molde.
open-mouth:
  from: 178896
  labels: abrir | su | la | boca
  keywords: dentista, garganta, dientes, revisión, doctor, abrir
  glosses: your = su | make = haga | you = usted | open = abierto | en/Open = abra | tr/açın = abra | fr/Ouvrez = abra | it/Apra = abra | pt/Abra = abra | ja/開けて = abra | de/den = el
  en: El inglés dice de quién es la boca, aunque sea obvio. Un dentista solo dice "open wide", abra bien.
  tr: La palabra "ağız" pierde su segunda vocal al recibir «-ınız-», el "su" de cortesía.
  es: Basta «la», porque se entiende que es la boca de quien escucha. El inglés y el turco dicen aquí "su boca".
  de: En el alemán cotidiano las cosas se "hacen" abiertas, y «auf» va al final. Con "zu" en su lugar, cierras la boca.
  fr: Al mover una parte de tu cuerpo, el francés usa el artículo, aquí «la», igual que el español.
  it: «Apra» es la orden cortés, y "apri", la de confianza. Alarga la doble c de «bocca».
  pt: Al hablar, el artículo «a» se funde con el final de «abra». En confianza, en Brasil dicen "abre a boca".
  ja: El carácter «口» es el dibujo de una boca abierta. Hasta la indicación de un médico termina en «ください».
bee-stung:
  from: 45fa66
  labels: una | abeja | picar | me
  keywords: picadura, piquete, avispa, insecto, alergia, aguijón
  glosses: en:stung = picó | tr:stung = picó | pt:stung = picó
  en: '«Stung» es el pasado de "sting", picar con aguijón. En inglés los mosquitos no hacen eso: "muerden", con "bite".'
  tr: No importa qué abeja fue, así que «arı» va sin "bir" (una), justo antes del verbo y después de «beni».
  es: La «abeja» es la novedad y va al final, aunque sea el sujeto. El inglés y el francés la ponen primero.
  de: La víctima puede ir primero, porque la forma «mich» ya la marca como objeto.
  fr: «M'» va antes de las dos partes del verbo. Una mujer escribe "piquée", que suena igual.
  it: «Ape» es abeja, no ave. Es femenino, y por eso «un'» lleva apóstrofo.
  pt: 'Brasil pone «me» antes del verbo. Portugal lo pega al final: "picou-me".'
  ja: Los percances suelen contarse desde la víctima, en pasiva. «に» marca al culpable, y «ハチ» abarca también a las avispas.
am-diabetic:
  from: 4afe26
  labels: yo | ser | diabético
  keywords: diabetes, insulina, azúcar, glucosa, enfermedad, diabética
  glosses: I-am = soy
  en: «Diabetic» es aquí un adjetivo, así que no lleva artículo. Mucha gente prefiere "I have diabetes".
  tr: El término cotidiano es "enfermo de azúcar". Los médicos también usan la palabra "diyabet".
  es: «Soy» presenta la diabetes como un rasgo duradero; un resfriado llevaría "estoy". El portugués distingue igual.
  de: El alemán usa un sustantivo sin artículo, como con las profesiones. Una mujer dice "Diabetikerin".
  fr: «Diabétique» ya termina en e, así que es igual para hombres y mujeres.
  it: 'Una mujer dice "diabetica". Para nombrar la enfermedad, añade el artículo: "ho il diabete".'
  pt: «Sou» presenta esta condición como duradera; un resfriado llevaría "estou", como en español. Una mujer dice "diabética".
  ja: Solo nombras la enfermedad y añades «です». Sus tres caracteres significan "azúcar", "orina" y "enfermedad".
wash-hands:
  from: 91905c
  labels: lavar | tus | las | manos
  keywords: jabón, limpiar, higiene, gérmenes, lavarse
  glosses: your = tus | yourself = te | en/Wash = lava | tr/yıka = lava | de/Wasch = lava | fr/Lave = lava | pt/Lava = lava | ja/洗って = lava
  en: La orden es el verbo solo, sin "te". Lo normal es poner «your», tus, aunque los letreros pueden decir "wash hands".
  tr: 'Tres terminaciones siguen a «el-», mano: «-ler-» para el plural, «-in-» para "tu" y «-i» para el objeto.'
  es: «-te» ya dice de quién son las manos, así que basta «las». El inglés y el turco dicen "tus manos".
  de: «Dir» señala al dueño de las manos, como nuestro "te". "Wasch dich" mandaría lavarse entero.
  fr: El pronombre "te" pasa a «toi» cuando sigue a una orden afirmativa, y hace innecesario el posesivo.
  it: «Lavati» se acentúa en la primera sílaba, como "lávate". Acentuado en la segunda, significa "lavados".
  pt: No hace falta ni "tus" ni "te". «Lava» es el imperativo que se usa al conversar; los letreros dicen "lave".
  ja: «手» es una mano o las dos, porque los sustantivos no necesitan plural. Terminar en «-て» hace un pedido informal.
hurts-walking:
  from: e14153
  labels: eso | doler | cuando | yo | caminar
  keywords: dolor, pierna, pie, rodilla, cojear, andar
  glosses: does = hace
  en: «When» significa aquí "cada vez que". «It» te ahorra nombrar el lugar que duele, y no hay "me".
  tr: La terminación «-yünce» significa "al" o "cuando". No lleva marca de persona, así que se sobrentiende quién camina.
  es: «Al» con infinitivo ahorra toda una oración con "cuando". De las ocho frases, solo esta dice a quién le duele, con «me».
  de: Aquí «wenn» significa "siempre que". «Laufe» puede ser "corro", pero en el habla cotidiana suele ser "camino".
  fr: «Marche» es caminar normalmente, no marchar. «Ça fait mal» es el "duele" que sirve para todo.
  it: Ninguno de los dos verbos necesita pronombre, como en español. Con una sola m, "camino" es una chimenea.
  pt: Aquí «ando» es "camino". Seguido de "de ônibus" o "de bicicleta", es ir en ese transporte.
  ja: «と» sigue al verbo y dice que una cosa siempre trae la otra. La causa va primero.
eyes-itch:
  from: d48870
  labels: mis | los | ojos | picar
  keywords: comezón, picazón, alergia, gotas, irritados, arder
  glosses: my = mis | have = tengo | that = que | are = están | en/itch = pican | de/jucken = pican | fr/démangent = pican | it/prudono = pican
  en: Los ojos son el sujeto de «itch» y van primero, con posesivo. "My eyes are itchy" dice lo mismo con un adjetivo.
  tr: El verbo queda en singular, como suele pasar cuando un sujeto plural no es humano.
  es: «Pican» concuerda con los ojos, que van al final, y «Me» dice de quién son. El inglés y el alemán empiezan por "mis ojos".
  de: 'También puedes ponerte primero, como en español: "mir jucken die Augen". La j de «jucken» suena como la i de "hielo".'
  fr: El francés hablado puede describir este síntoma como "tengo los ojos que pican". «Yeux» es el plural irregular de "œil".
  it: Se arma igual que en español. «Gli» es "los" ante un masculino plural que empieza por vocal.
  pt: En Brasil un mismo verbo, "coçar", es picar y rascar. En Portugal dicen "tenho comichão nos olhos".
  ja: «かゆい» es un adjetivo, "con picazón". Nada indica si se trata de un ojo o de los dos.
insurance-covers:
  from: 9ff55b
  labels: mi | seguro | cubrir | lo
  keywords: cobertura, póliza, pagar, aseguradora, obra social, reembolso
  glosses: the = la
  en: «Cover» significa aquí "pagar", como "cubrir". «Does» se lleva la terminación de tercera persona, y el verbo principal queda sin ella.
  tr: Cubrir un gasto se dice con el mismo verbo que recibir a un invitado. "Sigorta" es también un fusible.
  es: El objeto «lo» va primero y el sujeto, al final. El inglés, el francés y el portugués siguen aquí el orden contrario.
  de: El alemán pregunta simplemente si el seguro paga. El breve objeto «das» se cuela antes del sujeto.
  fr: «Assurance» es femenino, pero "ma" pasa a «mon» ante vocal.
  it: El posesivo «mia» necesita un artículo delante, y el objeto «lo» va antes del verbo.
  pt: «Seguro» va bien para el de viaje. En Brasil, a su cobertura médica la llaman "plano" o "convênio".
  ja: Preguntas si el seguro "surte efecto", con el verbo que se usa para una medicina que funciona.
broke-arm:
  from: 6e4c36
  labels: ella | romper | su | el | brazo
  keywords: fractura, quebrarse, hueso, yeso, lesión, accidente
  glosses: her = su
  en: «She» es el sujeto aunque fue un accidente, y no hay "se". «Her» se entiende como su propio brazo.
  tr: Nada indica aquí el género, así que puede ser él o ella. La tercera persona no añade terminación a «kırdı».
  es: «Se» indica que el brazo es suyo, donde el inglés y el turco usan un posesivo. Nada revela si fue él o ella.
  de: «Sich» muestra que el brazo es suyo, como "se". «Hat» indica que «sie» es "ella" y no "ellos".
  fr: «Cassé» no va en femenino, porque lo roto es el brazo, nombrado tras el verbo. La s de «Bras» es muda.
  it: Solo la «-a» de «rotta» muestra que es una mujer. De un hombre se dice "si è rotto".
  pt: Con el simple «o», sin "se", se entiende que el brazo es suyo. En Portugal dicen "partiu o braço".
  ja: «骨折» se escribe "hueso" más "romper". «彼女» también puede significar "novia", así que a menudo se prefiere el nombre de la persona.
drink-water:
  from: ca7ac5
  labels: beber | mucha | agua
  keywords: hidratarse, líquidos, deshidratación, sed, beber, bastante
  glosses: you = usted | en/Drink = beba | tr/için = beba | de/Trinken = beba | fr/Buvez = beba | it/Beva = beba | pt/Beba = beba | ja/飲んで = beba
  en: «Plenty» es toda la que necesites y más. Lleva «of» ante un sustantivo.
  tr: Aquí «için» es la orden cortés "beba". Se escribe igual que la palabra para "para".
  es: En América se suele "tomar" agua, de ahí «Tome»; las otras siete frases dicen "beba". «Mucha» muestra que «agua» es femenino, pese a "el agua".
  de: La orden cortés conserva «Sie» tras el verbo. «Viel» no necesita terminación ante algo incontable.
  fr: «Beaucoup» se une al sustantivo con "de", aquí reducido a «d'» y sin artículo. Las tres vocales de «eau» suenan como una o.
  it: El verbo "bere" usa la raíz larga «bev-». «Molta» concuerda con «acqua», como "mucha".
  pt: En Brasil, «bastante» suele significar "mucho", no solo "suficiente".
  ja: La cantidad va junto al verbo, tras el sustantivo y su partícula. «水» es agua fría; la caliente es "oyu".
nearest-hospital:
  from: e8d6ef
  labels: dónde | estar | el | cercano | más | hospital
  keywords: urgencias, emergencias, clínica, cerca, doctor, guardia
  glosses: en/is = está | de/ist = está | fr/est = está | it/è = está | ja/です = está
  en: 'Un adjetivo corto dice "el más" con la terminación «-est». Los largos necesitan otra palabra: "most modern".'
  tr: «En» ante un adjetivo significa "el más". El interrogativo va al final, justo donde iría la respuesta.
  es: «Más» sirve para comparar y, con «el», para el superlativo. El inglés, el alemán y el turco tienen una forma para cada cosa.
  de: «Nächste» es "nah", cerca, con la terminación de superlativo, y también significa "siguiente". Un «Krankenhaus» es una casa de enfermos.
  fr: El artículo aparece dos veces. El segundo, «le», convierte «plus» en superlativo; el español no lo repite.
  it: «Più» funciona como "más". El artículo ante «ospedale» lo vuelve superlativo, y no se repite.
  pt: «Fica», como "queda", es el verbo habitual para ubicar un edificio. «Próximo» es aquí "cercano", y ante un sustantivo suele ser "siguiente".
  ja: «一番», "número uno", es como se dice "el más". No confundas «病院», "byōin", con "biyōin", una peluquería.
tooth-hurts:
  from: d1c8af
  labels: mi | un | diente | doler
  keywords: muela, dentista, caries, dolor, dental, odontólogo
  glosses: does = hace | have = tengo | pt/está = está | fr/une = una
  en: 'El inglés dice «my tooth», mi diente, aunque tengas muchos. El plural es irregular: "teeth".'
  tr: La terminación «-im» es "mi". No olvides el punto de la primera i, porque "dış" significa "exterior".
  es: El diente es el sujeto, pero va al final, y «me» dice de quién es. El inglés, el alemán y el portugués empiezan por "mi diente".
  de: El verbo "wehtun" se parte en «tut» y «weh». Para el dolor de muelas en general, di "ich habe Zahnschmerzen".
  fr: El sujeto eres tú, que "tienes mal" en un diente. Para el dolor de muelas en general, di "j'ai mal aux dents".
  it: El diente, nombrado al final, te "hace mal". «Mi» hace innecesario el posesivo, como nuestro "me".
  pt: En Brasil usan la forma continua «está doendo» para un dolor de ahora. En Portugal dicen "dói-me um dente".
  ja: «歯» es un diente o varios. «痛い» es un adjetivo, así que la frase no necesita el verbo doler.
come-back-if-hurts:
  from: 1ae5fa
  labels: volver | si | eso | doler
  keywords: regresar, control, dolor, molestia, doctor, consulta
  glosses: back = de-vuelta | you = usted | to-you = le | en/Come = venga | tr/gelin = venga | de/Kommen = venga | fr/Revenez = vuelva | it/Torni = vuelva | pt/Volte = vuelva | ja/来て = venga
  en: Tras «if», el verbo queda en presente aunque hable del futuro, como en español. Las dos mitades pueden cambiar de lugar.
  tr: '"Si" es la terminación «-sa» del verbo. La condición va primero y la orden, al final.'
  es: Tras «Si» va el presente, donde el portugués usa un futuro de subjuntivo. «Vuelva» dice en una palabra lo que el inglés dice en dos.
  de: «Wenn» manda su verbo al final, así que «wehtut» queda en una pieza. Como oración independiente sería "es tut weh".
  fr: Esta condición con «si» lleva presente, no futuro. «Re-» añade "de nuevo" a «-venez», venga.
  it: «Se» es "si", no un reflexivo, y su mitad de la frase también puede ir primero. «Torni» es la orden cortés.
  pt: Tras «se», lo que aún puede pasar lleva futuro de subjuntivo, como el antiguo "doliere". Aquí es igual al infinitivo, «doer».
  ja: La terminación «-たら» significa "si" y cierra la condición, que va antes del pedido.
