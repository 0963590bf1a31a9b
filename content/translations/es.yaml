coffee-please:
  labels: yo | querer | un | café | por favor
  en: El inglés suaviza el pedido con «'d like», forma corta de "would like" (me gustaría). "I want" (quiero) suena brusco.
  tr: El verbo va después de su objeto, y la terminación «-um» dice "yo". «Bir» es tanto "un" como "uno".
  es: «Quisiera» es una forma suavizada de "quiero". La forma del verbo hace las veces del pronombre.
  de: En alemán se pide con «hätte gern», "tendría con gusto". «Einen» marca el café como objeto directo.
  fr: El condicional «voudrais» lo hace cortés. "Por favor" es toda una oración fija, "si le place".
  it: «Vorrei» reúne "yo", "querer" y el condicional. Si pides «un caffè», te sirven un expreso.
  pt: El pasado «queria» suaviza el pedido. Los brasileños suelen conservar el pronombre «eu».
  ja: Primero va la cosa y después la cantidad. «お願いします» hace a la vez de "quisiera" y de "por favor".
no-meat:
  labels: yo | no | comer | carne
  en: El inglés necesita el auxiliar "do" para sostener la negación "not". No aporta significado propio.
  tr: Una sola palabra reúne «ye-» (comer), «-mi-» (no), «-yor-» (acción en curso) y «-um» (yo).
  es: «No» va justo antes del verbo, y la terminación «-o» dice "yo".
  de: El alemán niega el sustantivo con «kein» en lugar del verbo, como si dijera "como ninguna carne".
  fr: «Ne» y «pas» rodean el verbo, y al hablar suele omitirse «ne». Tras una negación, "de la" se reduce a «de».
  it: «Non» va antes del verbo, cuya terminación hace innecesario el pronombre.
  pt: «Não» va antes del verbo. En Brasil, «carne» suele ser la carne roja, así que menciona también el pollo.
  ja: La terminación «-ません» es un "no" cortés. «は» distingue la carne de las cosas que sí comes.
bring-check:
  labels: poder | usted | traer | la | cuenta
  en: Preguntar si alguien puede sirve para pedir. La cuenta es «check» en Estados Unidos y "bill" en el Reino Unido.
  tr: El sufijo «-ebil-» es "poder". La p de "hesap" se suaviza en b ante la terminación que marca un objeto concreto.
  es: «Puede» es la forma que acompaña al "usted" de cortesía. La misma palabra «cuenta» sirve para el restaurante y para el banco.
  de: «Können» abre la pregunta y manda «bringen» hasta el final. La versión corta es "Zahlen, bitte".
  fr: En un restaurante se pide «l'addition», la suma. La cuenta de un hotel es "la note".
  it: «Può» es una tercera persona usada por cortesía, como con "usted". La cuenta rara vez llega si no la pides.
  pt: El orden es el de una afirmación, y la pregunta la hace la voz. «A» es el artículo "la", no una preposición.
  ja: Preguntas si puedes pedir la cuenta. Nadie habla de traerla, y a menudo se paga en una caja junto a la puerta.

where-station:
  labels: dónde | estar | la | estación
  en: La palabra interrogativa va primero, y el verbo se adelanta a su sujeto.
  tr: El turco no tiene artículo definido y aquí no necesita "está". «Nerede» ocupa el lugar donde iría la respuesta.
  es: La ubicación pide «está», no "es". Por escrito, el español abre las preguntas con un signo invertido.
  de: El orden es el mismo que en español. «Bahnhof», sin más, es una estación de tren y, por ser masculino, lleva «der».
  fr: «Gare» es una estación de tren. En francés, una "station" es una parada de metro.
  it: La palabra "dove" pierde su última vocal ante «è», y las dos se pronuncian como una sola.
  pt: Los lugares que nunca se mueven llevan «fica», literalmente "queda".
  ja: Primero nombras el tema y luego preguntas por él. El japonés no tiene artículos.
lost-passport:
  labels: yo | perder | yo | pasaporte
  en: El inglés tiene que decir de quién es, aunque sea obvio. «Lost» es el pasado irregular de "lose" (perder).
  tr: Apareces dos veces, ambas como terminación. «-um-» en el sustantivo es "mi", y «-m» en el verbo es "yo".
  es: La «-í» tónica indica a la vez "yo" y el pasado. Con "se me perdió el pasaporte" parece menos culpa tuya.
  de: El pasado de la lengua hablada tiene dos partes. «Habe» va en segundo lugar y «verloren» espera hasta el final.
  fr: «Ai perdu» vale por "perdí" y por "he perdido". «Mon» es masculino porque concuerda con el pasaporte, sea de quien sea.
  it: Cuando el dueño es obvio, el italiano usa solo el artículo «il» y omite "mi".
  pt: El pasado simple «perdi» sirve también para lo que acaba de ocurrir. En Portugal se añade un artículo, "o meu passaporte".
  ja: No se dice ni "yo" ni "mi". Si no nombras a otra persona, se entiende que la pérdida y el pasaporte son tuyos.
want-ticket:
  labels: yo | querer | comprar | un | boleto
  en: «To» solo enlaza los dos verbos. La misma palabra «ticket» sirve para trenes, aviones, espectáculos y multas de estacionamiento.
  tr: El boleto va primero y el querer, al final. «Almak» significa tanto "tomar" como "comprar".
  es: «Boleto» es lo habitual en México. Para viajar, en buena parte de Sudamérica se dice "pasaje" y en España, "billete".
  de: «Möchte» manda «kaufen» al final. Una «Fahrkarte» es para trenes y autobuses, no para aviones ni museos.
  fr: Un «billet» es para el tren o el avión. El pequeño del autobús o del metro es "un ticket".
  it: En una ventanilla, «vorrei» (quisiera) es más amable que "voglio" (quiero). El segundo verbo sigue sin palabra de enlace.
  pt: En Brasil, una «passagem» es para viajar y un "ingresso", para un espectáculo. En Portugal, ambos son "bilhete".
  ja: El querer es una terminación, «-たい», que se une a la raíz de "comprar". En una afirmación expresa el deseo de quien habla.

call-tomorrow:
  labels: poder | tú | llamar | yo | mañana
  en: Poner «could» (podrías) al principio forma la pregunta, y es más suave que "can" (puedes).
  tr: El sufijo «-abil-» significa "poder". La partícula interrogativa se escribe aparte y lleva la terminación de "tú".
  es: La terminación de «podrías» dice "tú", y «-me» se une al infinitivo.
  de: Entre amigos, una simple pregunta sirve para pedir, y "anrufen" se divide en «rufst» y «an». Tras "könntest du" (podrías) queda entero.
  fr: Un guion une el verbo y el sujeto invertidos. «M'» va antes del verbo al que pertenece.
  it: El infinitivo pierde su e final y recibe «-mi». "Mi potresti chiamare" es igual de correcto.
  pt: El orden es el de una afirmación, y solo la voz pregunta. En Portugal se dice "ligar-me".
  ja: Preguntas si puedes recibir el favor de una llamada. «もらえる» deja claro quién llama a quién.
work-from-home:
  labels: yo | trabajar | desde | casa
  en: «Home» no lleva aquí artículo ni posesivo. El presente simple indica que es tu forma habitual de trabajar.
  tr: La terminación «-den» significa "desde" y sigue a su sustantivo. Dos palabras reúnen cuatro ideas, en orden inverso al de "yo trabajo desde casa".
  es: Sin artículo, «casa» es la tuya. «Trabajo» también puede ser sustantivo, pero aquí es el verbo y ya incluye el "yo".
  de: «Von» y «aus» rodean a «zu Hause», "en casa". Mucha gente dice "ich arbeite im Homeoffice".
  fr: «Chez» significa "en casa de", así que debe seguirle una persona. El trabajo a distancia es "le télétravail".
  it: «Da casa» no necesita artículo. Al trabajo a distancia los italianos también lo llaman "smart working", con palabras inglesas.
  pt: «Casa», sin artículo, es la tuya, mientras que "da casa" sería "de la casa". En Brasil también se dice "faço home office".
  ja: Trabajas en casa, no desde casa, pues «で» marca dónde ocurre la acción. «しています» indica una rutina.
have-question:
  labels: yo | tener | una | pregunta
  en: Una pregunta se tiene, con «have», hasta que se formula, con "ask". En inglés nunca se "hace" con "make".
  tr: El turco no tiene un verbo corriente para "tener". Dice que "mi pregunta" existe, con «-m» para "mi".
  es: El español distingue la «pregunta» de la "cuestión", que es un asunto. En inglés y en francés, "question" sirve para ambas.
  de: Palabra por palabra, "yo tengo una pregunta". Para sonar menos directo, cambia «habe» por "hätte", "tendría".
  fr: «Question» se parece a "cuestión", pero es una simple pregunta y su qu suena como k. Hacer una es "poser une question".
  it: «Domanda» se parece al español "demanda", pero es una pregunta común. También puede ser una solicitud de empleo.
  pt: «Pergunta» es cualquier pregunta. Cuando algo no queda claro, los brasileños suelen decir que tienen "uma dúvida", una duda.
  ja: La pregunta es el sujeto y simplemente existe. «質問» no indica si tienes una o varias.

miss-you:
  labels: yo | extrañar | tú
  en: Quien siente la ausencia es el sujeto, y la persona ausente es el objeto.
  tr: El turco usa el pasado para un sentimiento que ya se instaló. La «-m» final es "yo".
  es: El objeto «te» va antes del verbo. En España oirás "te echo de menos".
  de: Quien extraña es el sujeto, como en español. Igual de común es "du fehlst mir", que invierte los papeles como "me haces falta".
  fr: Los papeles se invierten, y la persona ausente es el sujeto. "Je te manque" significa "tú me extrañas".
  it: La persona ausente es el sujeto, así que la terminación de «manchi» significa "tú", no "yo".
  pt: Sientes la ausencia de alguien. La idea se reparte entre «sinto» y «falta», con el posesivo "tu" en medio.
  ja: El japonés dice "querer ver" y deja que el contexto aclare quién a quién.
love-you:
  labels: yo | amar | tú
  en: Las mismas tres palabras sirven para la pareja, los padres o un amigo cercano. El mismo verbo sirve también para la pizza.
  tr: «Seni», "te", va primero, y "yo" va al final, en la terminación «-um». El amor lleva la forma continua «-iyor-».
  es: «Te amo» es para un amor profundo. "Te quiero" es más ligero, sirve también con amigos y en España es lo más común entre parejas.
  de: Suele reservarse para la pareja. A la familia y a los amigos se les dice más bien "ich hab dich lieb".
  fr: El objeto «t'» va antes del verbo. Añadir "bien" lo rebaja a "me caes bien".
  it: «Ti amo» es romántico. A la familia y a los amigos se les dice "ti voglio bene", "quiero el bien para ti".
  pt: Los brasileños usan «te» incluso con quienes tratan de "você". En Portugal va después del verbo, "amo-te".
  ja: No se nombra a ninguno de los dos. La palabra pesa mucho y se dice poco, y las parejas prefieren "daisuki", "me gustas mucho".
very-happy:
  labels: yo | estar | muy | feliz
  en: «Happy» abarca tanto un momento de alegría como una vida feliz.
  tr: La terminación «-yum» se une directamente al adjetivo y dice "estoy", sin un verbo aparte.
  es: «Estoy» expresa tu ánimo en este momento. "Soy muy feliz" habla de tu vida en general.
  de: «Glücklich» es una felicidad profunda. Ante una buena noticia, los alemanes dicen "ich freue mich sehr".
  fr: «Heureuse» indica que habla una mujer. Un hombre dice "heureux".
  it: «Felice» es igual para mujeres y hombres. Una terminación puede sustituir a «molto», y queda "felicissima" o, para un hombre, "felicissimo".
  pt: «Estou», como "estoy", se usa para los estados de ánimo. En el habla cotidiana de Brasil se acorta a "tô".
  ja: «嬉しい» es un arranque de alegría y no necesita verbo. La felicidad duradera es otra palabra, "shiawase".

your-name:
  labels: cuál | ser | usted | nombre
  en: El inglés pregunta con un sustantivo, "nombre", y la palabra interrogativa pasa al principio.
  tr: La terminación «-ınız» es el "su" de cortesía. No hace falta ninguna palabra para "es".
  es: El español pregunta con un verbo, "llamarse", y no con el sustantivo "nombre". A un niño o a alguien de tu edad, dile "¿cómo te llamas?".
  de: «Heißen» significa "llamarse" y no lleva reflexivo. El «Sie» de cortesía siempre va con mayúscula.
  fr: El primer «vous» es el reflexivo "se". El segundo es el sujeto, que pasa detrás del verbo para formar la pregunta.
  it: El trato de cortesía usa la tercera persona, así que también puede significar "¿cómo se llama él o ella?".
  pt: El portugués pregunta "cuál", y a menudo pone un artículo antes del posesivo.
  ja: El prefijo de respeto «お-» indica que el nombre no es el tuyo, así que se omite "su". «か» marca la pregunta.
speak-english:
  labels: usted | hablar | inglés
  en: «Do» no significa nada aquí. Va al principio solo para convertir la afirmación en pregunta.
  tr: En turco se suele preguntar si sabes un idioma. «Musunuz» une la marca de pregunta con "usted".
  es: La terminación «-a» ya indica el trato de cortesía, así que "usted" puede omitirse. Los nombres de idiomas van con minúscula.
  de: Para preguntar basta con poner el verbo al principio. No hace falta un auxiliar como el "do" inglés.
  fr: El verbo y el sujeto se invierten y se unen con un guion. En el habla informal oirás "vous parlez anglais ?".
  it: «Parla» es la forma para desconocidos, y a un amigo se le dice "parli". Solo la voz indica que es una pregunta.
  pt: El orden es el de una afirmación. «Você» vale por "tú" o "usted", pero lleva la misma forma verbal que "él" o "ella".
  ja: «話せます» es la forma de "poder" del verbo, así que preguntas por la capacidad. La terminación «-語» marca el nombre de un idioma.
where-from:
  labels: dónde | ser | usted | de
  en: «Where» (dónde) pasa al principio y deja sola al final su preposición, «from» (de).
  tr: Una palabra lo pregunta todo con «nere-» (dónde), «-li-» (de) y «-siniz» (usted). Una respuesta es "İzmirliyim", soy de Esmirna.
  es: La preposición tiene que quedarse delante de «dónde». El origen pide «es», nunca "está".
  de: El alemán pregunta de dónde vienes. «-her» añade a «wo-», "dónde", un movimiento hacia quien habla.
  fr: El francés usa "venir", y "de" se reduce a «d'» ante «où». La respuesta empieza con "je viens de".
  it: Se es "de" un lugar, y la respuesta suele nombrar una ciudad, como en "sono di Roma". «Lei» es "usted".
  pt: «De onde» abre la pregunta en bloque, y en Brasil el sujeto se queda delante del verbo.
  ja: Preguntas dónde está el origen de la persona. «どちら», literalmente "hacia qué lado", es un "doko" (dónde) más cortés.

headache:
  labels: yo | tener | cabeza | dolor
  en: El inglés une la parte del cuerpo y el dolor en un solo sustantivo, y lo cuenta con «a», "un".
  tr: La cabeza es el sujeto. Tú solo apareces en la terminación «-ım», "mi".
  es: El sujeto es la cabeza, no tú. «Me» ya dice de quién es, por eso el español usa «la» y no "mi".
  de: Un solo compuesto une «Kopf-» (cabeza) y «-schmerzen» (dolores), normalmente en plural.
  fr: En francés se tiene dolor "en la cabeza". Cambia la parte del cuerpo para hablar de cualquier otro dolor.
  it: Primero va el dolor, y «di» añade dónde está.
  pt: «Estou com», "estoy con", es la manera habitual de contar un síntoma en Brasil.
  ja: «痛い» es un adjetivo que ya significa "es doloroso". Aquí «です» solo añade cortesía.
need-doctor:
  labels: yo | necesitar | un | médico
  en: «Need» lleva su objeto directamente, sin preposición. «Doctor» sirve para un hombre o una mujer.
  tr: El turco dice que tu necesidad existe. Lo que necesitas lleva la terminación «-a», que equivale a la preposición "a".
  es: «Médico» nombra la profesión. Para dirigirte a la persona, se dice "doctor" o "doctora".
  de: «Arzt» es la profesión, mientras que "Doktor" es sobre todo un título. Una mujer es "Ärztin".
  fr: En francés se tiene necesidad de algo. «Médecin» es la persona, y "médecine" es la ciencia.
  it: «Bisogno» es un sustantivo, así que se apoya en «ho», "tengo". También oirás "mi serve un medico".
  pt: «Preciso» lleva «de» ante un sustantivo. Ante un verbo, los brasileños lo omiten.
  ja: Dices que quieres que un médico te examine, con «-たい» para el deseo. La versión literal, "isha ga hitsuyō desu", suena más rígida.
not-feel-well:
  labels: yo | no | sentirse | bien
  en: Aquí «well» es un adjetivo que significa "sano". «Feel» no necesita un reflexivo como "me".
  tr: El verbo lleva «kendimi», "a mí mismo", como el "me" de "me siento". El "no" es el pequeño «-mi-» en medio del verbo.
  es: «Me siento» puede venir de "sentirse" o de "sentarse". Junto a «bien», habla de cómo te encuentras.
  de: El verbo necesita «mich» (me), y «nicht» va después de ambos. "Mir geht es nicht gut" es igual de común.
  fr: «Ne» y «pas» encierran el pronombre y el verbo. Sin «me», el verbo a menudo significa "oler".
  it: No omitas «mi». Sin él, "non sento bene" significa "no oigo bien".
  pt: Los brasileños usan el gerundio para decir cómo se sienten ahora. En Portugal se dice "não me sinto bem".
  ja: La sensación es el sujeto, y no es buena. El adjetivo "ii" (bueno) cambia a «よく-» ante «-ない».

embarrassed:
  labels: yo | estar | avergonzado
  en: «Embarrassed» se parece al español "embarazada", pero significa "avergonzada". Quien espera un bebé está "pregnant".
  tr: Un solo verbo en pasado dice que el sentimiento te invadió. Es igual para ambos géneros.
  es: El inglés "embarrassed" significa esto, y no "embarazada", aunque se le parezca. Un hombre dice "avergonzado".
  de: La situación te resulta vergonzosa. «Peinlich» se parece al inglés "painful" (doloroso), pero habla de vergüenza.
  fr: «Gênée» es la palabra de todos los días. Un hombre escribe "gêné", que suena igual.
  it: «Imbarazzata» significa "avergonzada", aunque se parezca al español "embarazada". Un hombre dice "imbarazzato".
  pt: Viene de "vergonha", vergüenza. En Brasil, "embaraçado" suele significar "enredado". Un hombre dice "envergonhado".
  ja: Un mismo adjetivo vale por "avergonzado" y "vergonzoso". Quien habla se sobrentiende.
this-is-poison:
  labels: no | tocar | eso | eso | ser | veneno
  en: Hasta una orden necesita "do" para sostener "not". En alemán, «poison» (veneno) se dice "Gift", que en inglés sería un regalo.
  tr: La raíz «dokun-», sola, es la orden "toca", y «-ma» la convierte en una prohibición.
  es: «Veneno» es cualquier tóxico, mientras que el inglés "venom" es solo el de un animal. Tras «no», la orden "toca" pasa a ser «toques».
  de: «Gift» se parece al inglés "gift" (regalo), pero significa "veneno". Un regalo es un "Geschenk".
  fr: La s de «poison» es sonora, como un zumbido. Si la dices como la s del español, sale "poisson", pescado.
  it: Para prohibirle algo a un amigo, usa «non» con el infinitivo. El objeto «-lo» se une al final.
  pt: Se toca "en" algo, así que "em" e "isso" se funden en «nisso». En la escritura cuidada se usa "não toque".
  ja: La terminación «-ないで» pide no hacer algo, y «よ» recalca la advertencia. Lo que no debes tocar no se nombra en ningún momento.
water-is-hot:
  labels: el | agua | estar | caliente
  en: Lo contrario de «hot» es "cold" (frío), que se parece peligrosamente al italiano "caldo" (caliente).
  tr: Solo el orden hace de esto una oración. Si lo inviertes, "sıcak su", tienes "agua caliente".
  es: «Agua» es femenino, pero lleva «el» porque empieza con a tónica. "Caldo", que en italiano es "caliente", en español es una sopa.
  de: «Heiß» es para el agua realmente caliente. El agua caliente de la llave suele llamarse "warmes Wasser".
  fr: «Chaude» va desde el calor agradable hasta el que quema. La llave marcada con C es la caliente, y la de la F, la fría.
  it: «Calda» se parece al inglés "cold" (frío), pero significa "caliente". El agua fría es "acqua fredda".
  pt: «Está» dice cómo se encuentra el agua ahora. "É quente" describiría un agua siempre caliente, como la de unas termas.
  ja: El agua caliente tiene su propio sustantivo, «お湯». La palabra habitual, "mizu", da a entender que está fría.

how-are-you:
  labels: hola | cómo | estar | usted
  en: Es más un saludo que una pregunta. Se espera un breve "fine, thanks" (bien, gracias).
  tr: La terminación de "usted", «-sınız», se une directamente a "cómo". A un amigo, dile "nasılsın".
  es: El signo invertido abre solo la parte que pregunta. Con un amigo basta añadir una s, "¿cómo estás?".
  de: El alemán pregunta cómo te va. Es una pregunta de verdad, así que prepárate para una respuesta de verdad.
  fr: El francés pregunta cómo vas. Se espera un «bonjour» antes que cualquier otra cosa, incluso en una tienda.
  it: La salud va con "stare", no con "essere". «Salve» es un saludo seguro para alguien a quien no le dirías "ciao".
  pt: En esta pregunta el sujeto se queda delante del verbo. Entre amigos, los brasileños dicen "oi, tudo bem?".
  ja: Es una pregunta de sí o no, "¿está bien?". Se le hace a alguien que no has visto en un tiempo, no a diario.
thanks:
  labels: gracias
  en: Un sustantivo en plural, un poco más informal que "thank you".
  tr: Un sustantivo con la terminación de plural «-ler». Va en plural, igual que "gracias".
  es: Siempre va en plural y no cambia según quién hable.
  de: Forma corta de "ich danke" (agradezco). Como respuesta a un ofrecimiento puede significar "no, gracias".
  fr: Es pariente del español "merced". Como respuesta a un ofrecimiento puede significar "no, gracias".
  it: Es el plural de "grazia". Pronuncia bien la e final.
  pt: Describe a quien habla, así que un hombre dice «obrigado» y una mujer, "obrigada".
  ja: Viene de una palabra antigua para "poco común". Añade "gozaimasu" con desconocidos y superiores.
glad-to-meet:
  labels: yo | estar | encantado | conocer | usted
  en: Aquí «meet» es solo para la primera vez. Cuando vuelvas a ver a la persona, di "glad to see you" (me alegra verlo).
  tr: Una palabra larga dice "de habernos conocido", y tú "te pusiste" contento por ello. «Memnun oldum» suele decirse solo.
  es: Una mujer dice "encantada". «-lo» es el "usted" dirigido a un hombre, y a una mujer se le dice "conocerla".
  de: Conocer a alguien es "aprender a conocerlo". El «-zu-» que introduce el infinitivo queda en medio del verbo.
  fr: «Vous» va antes del infinitivo. Una mujer escribe "ravie", y la versión de una sola palabra es "enchanté".
  it: «-la» es el "usted" tanto para hombres como para mujeres. Una mujer dice "lieta", y cualquiera puede decir solo "piacere".
  pt: El sustantivo «prazer» (placer) sustituye a "estoy encantado" y suele decirse solo. Más formal es "prazer em conhecê-lo".
  ja: Primero va el motivo y después el sentimiento. Un primer encuentro suele abrirse con "hajimemashite".

find-restroom:
  labels: yo | buscar | el | baño
  en: «For» convierte mirar en buscar. Los estadounidenses evitan aquí la palabra "toilet", que los británicos usan sin reparo.
  tr: No hay artículo, pero la terminación de objeto «-i» indica que buscas uno en concreto. Sin ella, te sirve cualquier baño.
  es: «Busco» no necesita preposición. Se dice «el baño» aunque no haya dónde bañarse, y en España también "los aseos".
  de: Nombrar la «Toilette» es del todo cortés. Si preguntas por el "Badezimmer", parece que quieres bañarte.
  fr: En Francia, «les toilettes» va en plural aunque haya un solo baño.
  it: «Cerco» lleva su objeto sin preposición. La gn de «bagno» suena como la ñ.
  pt: «Procurando» significa "buscando", no "intentando" como en español. En Portugal, pregunta por la "casa de banho".
  ja: «トイレ» es un acortamiento del inglés "toilet". Una palabra más delicada es "otearai", el lugar para lavarse las manos.
turn-left:
  labels: girar | izquierda | en | la | esquina
  en: «Left» sigue al verbo sin nada que equivalga a "a la". Primero va la dirección y al final, el punto de referencia.
  tr: Giras desde la esquina, «-den», hacia la izquierda, «-a». El verbo espera hasta el final.
  es: El español distingue la «esquina», vista por fuera como en la calle, del "rincón", visto por dentro como en un cuarto.
  de: El verbo "abbiegen", doblar, se divide y encierra el lugar y la dirección entre sus dos mitades.
  fr: «À gauche» no lleva artículo. «Coin» es una esquina y no tiene nada que ver con el inglés "coin" (moneda).
  it: «Giri» es la orden cortés, y a un amigo se le dice "gira". «Angolo» es tanto una esquina como un ángulo.
  pt: Dos palabras cortas esconden cada una un artículo. «À» es "a" más "a" (a la), y «na» es "em" más "a" (en la).
  ja: Con un verbo de movimiento, «を» no marca un objeto, sino el lugar por el que pasas.
far-from-here:
  labels: estar | eso | lejos | de | aquí
  en: «Far» se usa sobre todo en preguntas y negaciones. Para decir que sí, es común "it's a long way" (es un largo camino).
  tr: «-dan» es "de" y se une a «bura-», este lugar. También se pregunta "buraya uzak mı?", si es lejos hasta aquí.
  es: «Queda», que en otros casos es "permanece", es una forma común de decir dónde se halla un lugar. "Está" también sirve.
  de: «Weit» se parece al inglés "wide" (ancho), pero aquí mide distancia. Una calle ancha es "breit".
  fr: Tanto "ce" como "de" pierden la e ante vocal, así que cinco palabras se pronuncian como tres.
  it: La distancia se mide con «da», no con "di". Para un lugar femenino, como la estación, pregunta con "lontana".
  pt: «Daqui» es "de" y "aqui" fundidos en una palabra. «Longe» significa "lejos", mientras que "largo" se dice "longo".
  ja: «から» sigue al punto de partida, como si dijeras "aquí desde". «遠い» ya significa "está lejos".

have-reservation:
  labels: yo | tener | una | reservación
  en: «Reservation» sirve para una habitación, una mesa o un vuelo. En el Reino Unido también oirás "a booking".
  tr: Tener se expresa como "mi reservación existe". El dueño solo aparece en la terminación «-um».
  es: «Reservación» es lo habitual en México y Centroamérica. En España y buena parte de Sudamérica se dice "reserva".
  de: Los sustantivos formados con «-ung» son femeninos, de ahí «eine». Igual de común es "ich habe reserviert", "he reservado".
  fr: La terminación «-tion» suena parecida a "sion". Añade "au nom de" para decir a nombre de quién está.
  it: «Prenotazione» es una anotación hecha por adelantado. El verbo "reservar" se dice "prenotare".
  pt: El sustantivo es solo «reserva», sin terminación larga. En casi todo Brasil, su primera r suena como una j suave.
  ja: Una reservación es algo que haces, no algo que posees. «しています» dice que se hizo y sigue vigente.
room-available:
  labels: usted | tener | una | habitación | libre
  en: Aquí «available» va después del sustantivo. Pedir "a free room" podría entenderse como que quieres una habitación gratis.
  tr: Preguntas si existe "su habitación vacía". La respuesta es «var», hay, o "yok", no hay.
  es: El español distingue «libre» de "gratis", que en inglés son una sola palabra, "free". En México, una habitación suele ser un "cuarto".
  de: «Frei» va después del sustantivo y por eso no lleva terminación. Las posadas ponen afuera un letrero de «Zimmer frei».
  fr: Una «chambre» es un cuarto para dormir. El hotel al que no le queda ninguna pone el letrero "complet".
  it: «Camera» es una habitación, no una cámara de fotos. Para dirigirte al hotel en conjunto, usa el plural "avete".
  pt: «Vago» significa aquí "desocupado", aunque también puede ser "impreciso". «Quarto» es además el ordinal, como "cuarto" en español.
  ja: «空いている», "está libre", es un verbo colocado antes del sustantivo que describe. Preguntas si existe una habitación así.
cannot-find-key:
  labels: yo | poder | no | encontrar | yo | llave
  en: El inglés necesita «can't» (no puedo) para una búsqueda sin éxito. "I don't find my key", calco de "no encuentro mi llave", suena extranjero.
  tr: Dos palabras lo contienen todo. Tras «bul-», encontrar, vienen «-amı-» para "no poder", «-yor-» para el ahora y «-um» para "yo".
  es: Al español le basta negar el verbo, sin añadir "poder". La o de "encontrar" se vuelve «-ue-» cuando es tónica.
  de: «Nicht» espera hasta después del objeto, así que la frase parece una buena noticia hasta la última palabra.
  fr: No hace falta "poder". «Ma» es femenino porque «clé» lo es, sea de quien sea la llave.
  it: Basta «non trovo», sin "poder". Para recalcar que lo intentaste, di "non riesco a trovare" (no logro encontrar).
  pt: «Não consigo» es para intentar algo sin éxito. «Achar» es el "hallar" cotidiano de Brasil, junto con "encontrar".
  ja: La llave es el sujeto, y no aparece. Nunca se menciona a quien la busca.

how-much:
  labels: qué | tanto | esto | costar
  en: «Does» solo forma la pregunta y le quita la terminación a «cost». "How much is this?" es igual de común.
  tr: No hace falta verbo, solo "esto, ¿qué cantidad?". También oirás "kaç para", "cuánto dinero".
  es: «Cuánto» dice "qué tanto" en una palabra. «Esto» es neutro, así que puedes señalar algo sin saber su género.
  de: «Das» sirve para cualquier cosa que señales. Los alemanes también preguntan "was kostet das?", "¿qué cuesta eso?".
  fr: El francés hablado deja «ça» antes del verbo. «Combien» también puede ir al final, como en "ça coûte combien".
  it: El sujeto «questo» va después del verbo. Para saber el total en la caja, pregunta "quant'è?".
  pt: Los brasileños dicen «isso» (eso) incluso de lo que tienen en la mano. En Portugal, para ese caso se mantiene "isto" (esto).
  ja: «いくら» ya pregunta por el precio, así que no hace falta el verbo "costar". «これ» es algo que tienes cerca.
pay-by-card:
  labels: poder | yo | pagar | con | tarjeta
  en: Tras «by», el medio de pago no lleva artículo. "With" (con) sí lo necesita, como en "with a card".
  tr: El orden es casi el inverso del español. "Con" y "poder" son sufijos, y "yo" va al final, en la partícula interrogativa «miyim».
  es: «Tarjeta» va aquí sin artículo. Al italiano le sirve "carta", que en español es la del correo, el menú o un naipe.
  de: «Zahlen» (pagar) espera hasta el final. Con diéresis, "zählen" significa "contar".
  fr: Basta subir la entonación para que sea una pregunta. En los letreros, la tarjeta bancaria suele figurar como "CB".
  it: En italiano se paga "con la tarjeta". «Carta» también significa "papel", y a la tarjeta de débito se le suele decir "bancomat".
  pt: «Cartão» va aquí sin artículo. En Brasil, lo normal es que te respondan "crédito ou débito?".
  ja: «で» sigue al medio de pago. Para decir "poder" basta cambiar una vocal, de "haraimasu" a "haraemasu".
like-shoes:
  labels: yo | gustar | estos | zapatos
  en: El sujeto es la persona, al revés que con "gustar". "This" (este) pasa a «these» para concordar con el plural.
  tr: Un gusto que acaba de nacer va en pasado. «Bu» no cambia ante un plural.
  es: El sujeto son los zapatos, así que «gustan» va en plural para concordar con ellos, no contigo.
  de: Los zapatos son el sujeto, como con "gustar". «Gefallen» es el verbo habitual cuando te gusta cómo se ve algo.
  fr: «Bien» rebaja «aime» a un simple "me gustan". Si los zapatos te encantan, di "j'adore".
  it: Los zapatos son el sujeto, por eso el verbo va en plural, «piacciono». Para una sola cosa sería "mi piace".
  pt: Una primera impresión va en pasado. El verbo necesita "de", que se funde con "esses" en «desses».
  ja: Los zapatos "entraron en tu ánimo", el modismo para decir que algo te gustó. «靴» no tiene forma de plural.

what-time:
  labels: qué | hora | ser | sujeto impersonal
  en: «It» no se refiere a nada. El inglés usa «time» tanto para la hora del reloj como para el tiempo en general.
  tr: Literalmente, "hora cuántas". Si inviertes las palabras, "kaç saat", preguntas cuántas horas.
  es: Lo que marca el reloj es la «hora», nunca el "tiempo". La pregunta va en singular, pero casi todas las respuestas empiezan con el plural "son las".
  de: El alemán pregunta qué tan tarde es, incluso de madrugada. "Wie viel Uhr ist es?" también sirve.
  fr: Para el reloj se usa «heure». Con "quel temps" estarías preguntando por el clima.
  it: El italiano pregunta en plural qué horas son. El singular "che ora è?" también es correcto.
  pt: Las horas son el sujeto, por eso el verbo va en plural, «são». A la una, la respuesta cambia a "é uma hora".
  ja: La pregunta suele empezar con «今», "ahora". Cambia «何-» por un número y tienes la hora.
no-time:
  labels: yo | no | tener | tiempo
  en: «Time» va aquí sin artículo. "I have no time" significa lo mismo y suena un poco más fuerte.
  tr: Dices que tu tiempo no existe, y «yok» contiene toda la negación. "Vakit" pierde su i ante «-im».
  es: El español usa «tiempo» tanto para la duración como para el clima. Para lo que marca el reloj tiene otra palabra, "hora".
  de: Un sustantivo sin artículo suele negarse con "kein", aquí en femenino, «keine». Es también la forma habitual de decir que estás ocupado.
  fr: En francés falta "el" tiempo, el necesario para esto. Al hablar rápido queda en "j'ai pas le temps".
  it: «Tempo» es aquí el tiempo común, no el tempo musical. No necesita artículo tras «non ho».
  pt: En una época atareada, los brasileños también dicen "estou sem tempo", literalmente "estoy sin tiempo".
  ja: El tiempo es el sujeto, y no existe. «ない» es el negativo irregular de "aru", hay.
back-in-five:
  labels: yo | volver | en | cinco | minutos
  en: «Be back», "estar de vuelta", nombra el resultado y no el trayecto. «In» cuenta a partir de ahora.
  tr: La terminación «-ya», normalmente "a", fija el plazo en el que vuelves. «-er-» le da tono de promesa.
  es: El presente sirve para el futuro cercano. «Vuelvo» viene de "volver", cuya o se convierte en ue cuando es tónica.
  de: El alemán dice "estoy de vuelta" y deja que la expresión de tiempo aporte el futuro. «Zurück» cierra la oración.
  fr: «Dans» significa "dentro de", contando desde ahora. "En cinq minutes" diría cuánto tarda algo.
  it: El tiempo contado desde ahora lleva «tra», que en otros casos significa "entre". "Fra" es un equivalente exacto.
  pt: El presente «volto» basta para una promesa. "Daqui a", literalmente "de aquí a", puede sustituir a «em».
  ja: «で» sigue al tiempo que necesitas. «戻る» es volver adonde estabas, mientras que volver a casa es "kaeru".

raining:
  labels: sujeto impersonal | llover
  en: «It» no se refiere a nada. En inglés, una oración simplemente necesita un sujeto.
  tr: La lluvia misma es el sujeto, y el sustantivo y el verbo comparten la raíz «yağ-».
  es: Los verbos del clima no llevan ningún sujeto. También basta con "llueve".
  de: El alemán necesita el sujeto vacío «es». Un solo presente vale por "llueve" y "está lloviendo".
  fr: Aquí «il» no es nadie. El presente simple sirve para lo que está pasando ahora.
  it: Un solo verbo es toda una oración. "Sta piovendo" recalca que es ahora mismo.
  pt: No hay sujeto. En Portugal se dice "está a chover".
  ja: La lluvia es un sustantivo, algo que cae. «-ています» indica que está ocurriendo ahora.
weather-tomorrow:
  labels: cómo | estar | el | clima | mañana
  en: El presente «'s» basta para un pronóstico, porque «tomorrow» (mañana) ya dice cuándo.
  tr: «Hava» es tanto "aire" como "clima". "Estar" no necesita palabra en presente, pero en futuro aparece como «olacak».
  es: En buena parte de América Latina, «clima» es el de una región y también el tiempo de un día. En España se pregunta "¿qué tiempo hará mañana?".
  de: El alemán pregunta cómo "se vuelve" el clima. «Wird» apunta al futuro sin un segundo verbo.
  fr: El francés pregunta qué tiempo hará. La t entre «fera» e «il» está ahí solo por el sonido.
  it: «Tempo», como "tiempo", es tanto el clima como la duración. Con «farà», "hará", solo puede ser el clima.
  pt: Al hablar, el futuro se forma con «vai», como "va a", pero sin la "a". La forma simple "estará" es más propia de la escritura.
  ja: «の» une los dos primeros sustantivos en "el clima de mañana". No hay tiempo futuro, así que «です» no cambia.
am-cold:
  labels: yo | tener | mucho | frío
  en: El mismo «cold» describe cómo se siente alguien, el clima y una bebida. "I have a cold" no es "tengo frío", sino "tengo un resfriado".
  tr: Sentir frío tiene su propio verbo, «üşü-». El adjetivo "soğuk" te describiría como una persona antipática.
  es: «Frío» es aquí un sustantivo, algo que se tiene. Por eso lleva «mucho» y no "muy".
  de: Hace frío "para mí". "Ich bin kalt" diría que eres insensible o que estás frío al tacto.
  fr: El frío se tiene, pero se refuerza con «très» (muy), como un adjetivo. "Je suis froid" describe una personalidad.
  it: Una persona tiene frío, con «ho». Del clima se dice que lo hace, "fa freddo", igual que en español.
  pt: Estás "con mucho frío". Si omites «com», estás frío al tacto.
  ja: «寒い» dice tanto "tengo frío" como "hace frío". Una cosa fría al tacto es "tsumetai".

have-children:
  labels: usted | tener | hijos
  en: «Do» solo señala la pregunta. Se pregunta con el plural «children», aunque la respuesta pueda ser uno.
  tr: El turco no tiene un verbo corriente para "tener", así que pregunta si "su hijo" existe. El singular vale para cualquier cantidad.
  es: El masculino «hijos» incluye a las hijas, a cualquier edad. "Niños" son los pequeños, sean de quien sean.
  de: Para preguntar basta con poner «haben» al principio. «Kinder» es la palabra que conoces por el "kínder", el jardín de niños.
  fr: El sustantivo no puede ir solo, así que lleva «des». Los «enfants» pueden tener cualquier edad, no solo la de la infancia.
  it: «Figli» son los hijos y las hijas, incluso adultos. El «ha» de cortesía es la misma forma que para "él" o "ella".
  pt: El masculino plural «filhos» incluye a las hijas. "Crianças" son los niños en general, no los hijos de alguien.
  ja: Preguntas si existen hijos. «お子さん» solo se usa para los de otros, así que hace las veces de "sus".
my-wife:
  labels: esta | ser | yo | esposa
  en: Una presentación empieza con «this» (esta), no con "she" (ella), aunque la persona esté ahí mismo.
  tr: «Eşim» es "mi cónyuge", sea esposa o esposo. "Karım" significa solo "mi mujer" y es menos formal.
  es: En España es común decir "mi mujer". En plural, «esposa» nombra también las que pone la policía.
  de: «Frau» es "mujer" hasta que «meine» la convierte en tu esposa. El neutro «das» sirve para presentar a cualquiera.
  fr: «Voici», que viene de "mira aquí", hace las veces de "esta es". «Femme» significa tanto "mujer" como "esposa".
  it: «Mia» suele necesitar "la" delante, pero pierde el artículo con un pariente cercano en singular.
  pt: «Esta», «a» y «minha» concuerdan en femenino. "Minha mulher", mi mujer, es igual de común.
  ja: «妻» es la palabra para tu propia esposa, así que no hace falta "mi". La de otra persona es "okusan".
two-sisters:
  labels: yo | tener | dos | hermanas
  en: «Sisters» no dice nada de la edad. Para distinguirlas, el inglés añade "older" (mayor) o "younger" (menor).
  tr: Una hermana es un "hermano chica", y el sustantivo sigue en singular tras «iki» (dos). Una hermana mayor es una "abla".
  es: La terminación «-as» dice que ambas son mujeres. "Dos hermanos" podrían ser dos hombres, o un hombre y una mujer.
  de: «Schwestern» forma el plural con «-n». Para hermanos y hermanas juntos, la palabra corriente es "Geschwister".
  fr: La o y la e de «sœurs» se escriben como un solo signo. La s del plural es muda, así que al oído solo «deux» dice cuántas son.
  it: El singular "sorella" forma el plural cambiando la última vocal por «-e», no añadiendo una s.
  pt: El número dos tiene género. Las hermanas llevan «duas», y los hermanos, "dois".
  ja: El japonés suele precisar si es mayor o menor. «姉» es una hermana mayor, y una menor es "imōto". «二人» solo cuenta personas.

going-home:
  labels: yo | ir | a | casa
  en: Tras un verbo de movimiento, «home» no lleva "to" (a), aunque sí se dice "to school" (a la escuela) y "to work" (al trabajo).
  tr: La terminación «-e» hace las veces de "a". La raíz "git-" se suaviza en «gid-» ante vocal.
  es: Añadir «me» convierte el simple ir en marcharse. Sin artículo, «casa» es la tuya.
  de: «Nach Hause» es "a casa". Una vez que llegas, estás "zu Hause", en casa.
  fr: «Rentre» es el verbo para volver adonde vives, así que a menudo basta con «je rentre».
  it: «A casa» indica tanto que vas a casa como que estás en casa. El verbo aclara cuál de las dos.
  pt: «Para» sugiere ir a un lugar para quedarse. Al hablar se acorta a "pra".
  ja: En japonés no se "va" a la propia casa. «帰る» significa regresar al lugar al que perteneces.
turn-off-light:
  labels: poder | tú | apagar | la | luz
  en: Las dos partes de «turn off» pueden separarse, así que "turn the light off" es igual de correcto.
  tr: Las luces se cierran, como las puertas. La terminación de objeto de «ışığı» indica que es una luz en concreto.
  es: El mismo verbo, «apagar», sirve para una vela, un incendio y cualquier aparato eléctrico.
  de: «Kannst» manda el otro verbo al final, donde «aus-» (apagado) y «-machen» (hacer) se escriben juntos.
  fr: Entre amigos, la pregunta conserva el orden de una afirmación. «Éteindre» es pariente del español "extinguir".
  it: Un solo verbo, «spegnere», sirve para luces, teléfonos, motores y llamas. Su contrario es "accendere".
  pt: «Apagar» es para luces y llamas, y también significa "borrar". Para un televisor o un teléfono, di "desligar".
  ja: La luz de un cuarto es simplemente «電気», "electricidad". «もらえる» pregunta si puedes recibir el favor.
take-off-shoes:
  labels: por favor | quitarse | usted | los | zapatos
  en: El inglés dice de quién es la ropa aunque sea obvio, así que «your» (sus) no puede omitirse.
  tr: Una sola palabra encadena «ayakkabı-» (zapato), «-lar-» (plural), «-ınız-» (de usted) y la terminación de objeto.
  es: La terminación «-se» ya indica de qué pies salen, por eso los zapatos llevan «los» y no "sus".
  de: El verbo "ausziehen" se divide y rodea su objeto. «Sie» es parte de la orden cortés, y es obvio de quién son los zapatos.
  fr: «Vos» va en plural porque los zapatos lo están. Es igual para un invitado que para varios.
  it: En una orden cortés, «si» va antes del verbo. Con un amigo, el pronombre pasa al final, como en "togliti le scarpe".
  pt: Basta el artículo «os», pues nadie pensaría que hablas de los zapatos de otra persona.
  ja: «脱いで» es solo para lo que llevas puesto. En una casa japonesa, los zapatos se dejan apenas se cruza la puerta.

help-me:
  labels: por favor | ayudar | yo
  en: El verbo, sin terminación, es la orden. En un peligro real, grita solo «help».
  tr: Se "hace ayuda a" alguien, por eso "me" es «bana», "a mí". El grito en un peligro real es "imdat".
  es: «-me» se une al imperativo. Para llamar a quien pueda oírte, se grita "¡auxilio!" o "¡socorro!".
  de: «Helfen» pide el objeto indirecto «mir», y nunca el directo "mich". El grito de una sola palabra es "Hilfe".
  fr: Tras un imperativo, "me" se convierte en «moi» y se une con un guion. En peligro, grita "au secours".
  it: La orden cortés pone «mi» primero, mientras que a un amigo le dices "aiutami". El grito de una sola palabra es "aiuto".
  pt: Los brasileños ponen «me» antes del imperativo, y en Portugal se dice "ajude-me". En peligro, grita "socorro".
  ja: «助けて» pide rescate y puede gritarse solo. Para que te den una mano con una tarea, la palabra es "tetsudatte".
call-ambulance:
  labels: llamar | una | ambulancia
  en: El artículo es «an» porque le sigue una vocal. Los estadounidenses suelen decir solo "call 911" (llame al 911).
  tr: «Çağırın» es llamar a alguien para que venga, no telefonear para charlar. El sustantivo que lo precede no necesita "una".
  es: Esta «a» marca a quién se llama, y los otros siete idiomas no la ponen aquí. A un grupo se le dice "llamen".
  de: Un «Krankenwagen» es un vehículo para enfermos. "Ambulanz", aunque se parece al español "ambulancia", suele ser un área de consulta externa.
  fr: «Appelez» sirve para un desconocido o para todo un grupo. En Francia es común nombrar el servicio, "le SAMU".
  it: El apóstrofo de «un'» indica que el sustantivo es femenino. A un grupo, dile "chiamate".
  pt: «Chame» pide que alguien venga. Para marcar un número se usa otro verbo, "ligar".
  ja: «救急車» se escribe con "rescate", "urgente" y "vehículo". Incluso en una crisis, a un desconocido se le dice «ください» (por favor).
wallet-stolen:
  labels: yo | billetera | ellos | robar
  en: La pasiva deja fuera al ladrón. La cosa robada es «stolen», pero la persona a quien le roban es "robbed".
  tr: «Çal-» es "robar", y «-ın-» lo vuelve pasivo sin verbo auxiliar.
  es: Lo hizo un "ellos" sin nombre, aunque el ladrón fuera uno solo. En México y España, la billetera se llama "cartera".
  de: La pasiva se forma con «wurde», "se volvió". En el norte de Alemania, la billetera suele llamarse "Portemonnaie".
  fr: «On» es el ladrón desconocido. Tú apareces dos veces, como víctima en «m'» y como dueño en «mon».
  it: «Hanno» culpa a un "ellos" sin nombre. «Mi» (me) nombra a la víctima, así que la billetera no necesita posesivo.
  pt: Un verbo en plural sin sujeto significa "alguien lo hizo". Añadir "eles" (ellos) señalaría a personas conocidas.
  ja: El verbo es pasivo, pero la billetera sigue siendo su objeto. El sujeto tácito eres tú, que sufriste el robo.
