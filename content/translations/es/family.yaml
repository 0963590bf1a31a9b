have-children:
  from: 0d2da4
  labels: usted | tener | hijos
  keywords: niños, hija, hijo, familia, padre, chicos
  glosses: your = su | some = unos | it/Ha = tiene
  en: «Do» es el auxiliar que marca la pregunta. «Children» vale por "hijos" y por "niños", y va en plural aunque la respuesta sea uno.
  tr: El turco no tiene un verbo cotidiano para "tener", así que pregunta si su hijo existe. El singular vale para cualquier cantidad.
  es: El español separa «Hijos» de "niños", como el italiano y el portugués. El inglés, el alemán y el francés usan una sola palabra.
  de: Para preguntar basta poner «haben» primero. «Kinder» son hijos y niños; de ahí viene nuestro "kínder".
  fr: El sustantivo necesita aquí un artículo, «des». Los «Enfants» pueden tener cualquier edad.
  it: «Figli» son hijos e hijas, aunque sean adultos. El cortés «ha» es tercera persona, como "tiene".
  pt: El masculino plural «filhos» incluye a las hijas, como en español. "Crianças" son los niños en general.
  ja: Preguntas si existen hijos. «お子さん» se usa para los de otros, así que hace las veces de "sus".
my-wife:
  from: c4eaca
  labels: esta | ser | mi | esposa
  keywords: presentar, mujer, señora, pareja, casado, cónyuge
  glosses: the = la | de/Frau = mujer | fr/femme = mujer
  en: Una presentación suele empezar con «this», "esta", no con "she", aunque la persona esté ahí mismo.
  tr: «Eşim» es "mi cónyuge", sea esposa o esposo. "Karım" es específicamente "mi mujer", y menos formal.
  es: El español dice aquí «esposa», mientras que el alemán y el francés dicen "mi mujer". La palabra turca no marca el género.
  de: «Frau» es "mujer" y, con «meine», "esposa", como en "mi mujer". El neutro «das» presenta a cualquiera.
  fr: «Voici», "he aquí", hace el papel de "esta es". «Femme» es "mujer" y "esposa".
  it: «Mia» suele necesitar "la" delante, pero pierde el artículo ante un nombre de parentesco en singular, como «moglie».
  pt: «Esta», «a» y «minha» concuerdan en femenino. "Minha mulher", mi mujer, es igual de común.
  ja: «妻» es la palabra para tu propia esposa, así que no hace falta "mi". La de otro es "okusan".
two-sisters:
  from: 9bd22c
  labels: yo | tener | dos | hermanas
  keywords: hermanos, hermana, familia, cuántos, mayor, menor
  glosses: it/Ho = tengo | ja/いる = hay
  en: «Sisters» no dice nada de la edad. Para distinguirlas, el inglés añade "older" o "younger". Los hermanos varones son "brothers".
  tr: Una hermana es un "hermano chica", y el sustantivo queda en singular tras «iki». Una hermana mayor es una "abla".
  es: Basta «-as» para decir que son mujeres. El inglés, el alemán, el francés y el italiano usan raíces distintas para "hermano" y "hermana".
  de: «Schwestern» forma el plural con «-n». Para hermanos y hermanas juntos, la palabra cotidiana es "Geschwister".
  fr: La o y la e de «sœurs» se escriben como un solo signo. La s del plural es muda, así que solo «deux» dice al oído cuántas son.
  it: El singular "sorella" forma el plural cambiando la última vocal a «-e», no añadiendo una s.
  pt: El número dos tiene género. Las hermanas llevan «duas», y los hermanos, "dois".
  ja: El japonés suele precisar cuál. «姉» es una hermana mayor, y una menor es "imōto". «二人» sirve para contar personas.
not-married:
  from: 57ef37
  labels: yo | estar | no | casada
  keywords: soltera, soltero, estado civil, esposo, casado, pareja
  glosses: de:am = estoy | fr:am = estoy | ja/結婚していません = casada-estoy-no
  en: «Not» sigue directamente a "am". El verbo "be" no necesita el auxiliar "do" para negarse.
  tr: «Evli» es literalmente "con casa", como "casado". Los adjetivos se niegan con «değil-», que recibe la terminación de "yo".
  es: «Casada» viene de "casa", la misma imagen del turco. El español usa aquí «estoy», aunque también se oye "soy", como en portugués.
  de: «Verheiratet» es el estado, y "geheiratet" habla del acto de casarse. En un formulario, soltero es "ledig".
  fr: Un hombre escribe "marié", que suena igual. Como sustantivo, "la mariée" es la novia.
  it: «Sposata» es pariente de "esposa" y significa "casada", no "esposada". Un hombre dice "sposato".
  pt: El estado civil suele llevar «sou». "Estou casada" es para un lapso, como casada hace diez años. Un hombre dice "casado".
  ja: «-ていません» niega un estado actual. Sin «-てい-», dices que no te casarás.
live-with-parents:
  from: 8a9a1e
  labels: yo | vivir | con | mis | padres
  keywords: papás, mamá, papá, casa, familia, viejos
  glosses: 'my = mis | the = los | at = en-casa-de | tr/Ailemle = familia-mi-con : familia + mi + con'
  en: El presente simple «live» lo presenta como algo estable. "I'm living with my parents" sugiere que es temporal.
  tr: Se dice "mi familia" por los padres. «-m-» (mi) y «-le» (con) son terminaciones del sustantivo.
  es: El español nombra a ambos con el plural de "padre", como el portugués. El inglés, el alemán y el italiano tienen una palabra aparte.
  de: «Bei» dice que la casa es de ellos. "Mit", con, sugeriría que la comparten de igual a igual.
  fr: «Chez» reúne "en casa de" en una sola palabrita.
  it: Al hablar suele omitirse «genitori», porque «i miei», "los míos", ya significa "mis papás".
  pt: «Pais» es el plural de "pai", padre. Con acento, "país" es un país.
  ja: «と», "con", va tras su sustantivo. «両親» se escribe "ambos" más "progenitor".
daughter-five:
  from: ea77df
  labels: mi | hija | ser | cinco | años
  keywords: edad, niña, nena, pequeña, cumplir
  glosses: has = tiene
  en: 'La edad no se tiene: se "es", y basta el número. Si añades "years", también debes añadir "old".'
  tr: Ella está "en la edad cinco". «Yaş-» cuenta los años de vida, y los del calendario son "yıl".
  es: En español los «años» se tienen, y lo normal es nombrarlos. En inglés y en alemán, la niña simplemente "es cinco".
  de: 'La edad no se tiene: se "es", y "Jahre alt", años de edad, se puede omitir.'
  fr: Tiene cinco años, y «ans» no se puede omitir. «Fille» es "niña" y, con un posesivo, "hija".
  it: Los años se tienen, con «ha». Alarga la doble n de «anni», porque con una sola dices "anos".
  pt: 'Los años se tienen, con «tem», y en tu cumpleaños los "haces": "fazer anos".'
  ja: «-歳» es el contador de los años de edad. «娘» a secas es tu propia hija; la de otro lleva "-san".
look-like-father:
  from: 474124
  labels: tú | parecerse | a | tu | padre
  keywords: papá, parecido, igualito, idéntico, salir a, parecerse
  glosses: en:look = verse | like = como | de:look = ves | pt:seem = parece
  en: «Look like» habla aquí del aspecto. "You take after your father", sales a tu padre, abarca también el carácter.
  tr: Uno se parece "a" alguien, como en español. En «babana», las dos últimas letras significan "tu" y "a".
  es: «Pareces» significa "aparentas", pero con «te» y «a» habla de un parecido. El francés y el italiano usan un verbo propio, sin reflexivo.
  de: «Siehst» y «ähnlich» rodean al padre. El dativo «deinem» hace el papel de "a".
  fr: «Ressembles» necesita «à», como "parecerse a", pero no es reflexivo.
  it: «Assomigli» abarca el aspecto y el carácter. De una copia exacta se dice "sei tutto tuo padre", eres todo tu padre.
  pt: Uno se parece "con" alguien. En Brasil también dicen "você é a cara do seu pai", eres la cara de tu padre.
  ja: El parecido es un estado duradero, así que el verbo lleva «-てる». Hasta el padre de un amigo íntimo lleva «お-» y «-さん».
brother-taller:
  from: 5e6808
  labels: mi | hermano | ser | más alto | que | yo
  keywords: estatura, altura, comparar, grande, bajo, medir
  glosses: me = mí
  en: Los adjetivos cortos comparan con «-er». «Than me» es lo cotidiano, y "than I", lo formal.
  tr: Es "alto desde mí", y «-den» hace por sí solo la comparación. «Abim» es un hermano mayor, y "kardeşim", uno menor.
  es: Tras «que» va «yo», donde el inglés, el francés y el italiano ponen su "mí". En lugar de «más», el inglés y el alemán usan aquí una terminación.
  de: El adjetivo "groß" es "grande" y "alto". En «größer» gana una diéresis junto con «-er».
  fr: Aquí «grand» habla de estatura. En "mon grand frère" significa "mayor".
  it: Al comparar con un pronombre como «me», "que" es «di». "Più grande" significaría normalmente que es mayor.
  pt: «Alto» tiene los mismos sentidos que en español. "Que" puede ser «que» o el más completo "do que".
  ja: El adjetivo no cambia, así que «より» basta para comparar. «兄» es un hermano mayor, y uno menor es "otōto".
only-child:
  from: dc57ce
  labels: yo | ser | único | hijo
  keywords: hermanos, sin hermanos, hijo único, familia, sola
  glosses: I-am = soy | fr/unique = única | it/unica = única | pt/única = única
  en: «Only» va delante, y «child» no marca género. A diferencia del español, lleva artículo, «an». Un adulto también puede decirlo de sí mismo.
  tr: La terminación «-um» es aquí "soy", pero también significa "mi". Las mismas dos palabras pueden ser "mi único hijo".
  es: El español marca dos veces que habla una mujer. El inglés, el turco, el alemán y el japonés usan una palabra sin género.
  de: «Einzel-» es el "individual" de "Einzelzimmer", habitación individual. Como una profesión, la palabra va sin artículo.
  fr: Se arma igual que en español, con «Unique» detrás. Un hombre dice "fils unique".
  it: Una «figlia unica» no tiene hermanos, mientras que "l'unica figlia" puede tener hermanos varones. Un hombre dice "figlio unico".
  pt: Las dos palabras muestran que habla una mujer, como en español. Un hombre dice "filho único".
  ja: «一人» es "una persona" o "solo". «-っ子» nombra un tipo de hijo, como en "suekko", el menor.
expecting-baby:
  from: 54f36c
  labels: nosotros | esperar | un | bebé
  keywords: embarazada, embarazo, hijo, nacimiento, encinta
  glosses: are = estamos
  en: Para esperar un bebé se usa «expecting», no "wait" ni "hope". Aun sin objeto, «We're expecting» se entiende como un embarazo.
  tr: 'El sustantivo va justo antes del verbo, sin "un". La terminación «-uz» es "nosotros": ambos padres.'
  es: '«Esperando» cubre tres verbos del inglés: aguardar, desear y contar con algo. El japonés ni nombra a los padres del «bebé».'
  de: El prefijo «er-» convierte "warten", aguardar, en esperar algo previsto. También es común "wir bekommen ein Baby", recibimos un bebé.
  fr: El francés usa el mismo verbo que para esperar el autobús. La s de «nous» se le une, sonora.
  it: El masculino «bambino» vale para ambos sexos mientras no se sepa. Para una niña, di "una bambina".
  pt: En Brasil se escribe «bebê», con vocal final cerrada. En Portugal es "bebé", con vocal abierta.
  ja: A los padres ni se los menciona. Está previsto que nazca un bebé, con «予定», la palabra para cualquier plan.
husband-cooks:
  from: f46a6b
  labels: mi | esposo | cocinar | bien
  keywords: marido, pareja, cocinero, comida, guisar, sazón
  en: 'Con este verbo va «well», bien, y no "good", bueno. También es común decirlo con un sustantivo: "he''s a good cook".'
  tr: Cocinar es "hacer comida". La terminación «-ar» marca un hábito o una habilidad, no lo que hace ahora.
  es: «Cocina» es verbo y lugar, como en francés, italiano y portugués. El inglés y el alemán usan dos palabras.
  de: Tu esposo es simplemente "mi hombre". «Gut» sirve para "bueno" y "bien".
  fr: «Cuisine» es aquí un verbo, aunque también es la cocina. "Cuire" es cocerse, lo que hace la comida en la olla.
  it: Se cocina «bene», bien, pero el plato que sale es "buono", bueno.
  pt: El verbo «cozinha» se escribe igual que el lugar, como "cocina". Su nh suena como la ñ.
  ja: Se lee "en cuanto al esposo, es hábil en la cocina". «は» fija el tema, y «が» marca aquello en lo que es bueno.
marry-in-june:
  from: c6f9e8
  labels: nosotros | casarse | en | junio
  keywords: boda, matrimonio, casamiento, comprometidos, novios, fecha
  glosses: are = estamos | married = casados | it:at = a
  en: La forma en "-ing" sirve para un futuro ya arreglado. «Getting» marca el paso a estar casados, como nuestro "nos".
  tr: «Evlen-» viene de «ev-», casa, igual que "casarse".
  es: «Nos casamos» es igual en presente y en pasado, así que solo el contexto dice de qué junio hablas. El alemán no usa reflexivo.
  de: «Heiraten» no es reflexivo. Los meses llevan artículo, aquí escondido en «im».
  fr: «On» es el "nosotros" de la conversación y lleva el verbo en singular. Sin «se», estarías casando a otro, como en español.
  it: Un plan fijo va en presente. Los meses suelen ir tras «a» y en minúscula.
  pt: «Vamos» más infinitivo, sin "a", es el futuro cotidiano. Al hablar, en Brasil suelen omitir «nos».
  ja: Los meses se numeran, así que junio es «六月», mes seis. «んだ» da el tono de quien comparte una noticia personal.
grandma-taught:
  from: f2a62f
  labels: mi | abuela | enseñar | me | esto
  keywords: abuelita, aprendí, receta, tradición, aprender
  glosses: en:taught = enseñó | tr:taught = enseñó | pt:taught = enseñó | it = lo
  en: «Taught» lleva dos objetos seguidos, primero quien aprende y luego lo aprendido, sin "to".
  tr: «Anneanne-» es "madre-madre", y la madre de tu padre es "babaanne". Justo antes del verbo, ella recibe el énfasis.
  es: «Enseñó» vale por "instruyó" y "mostró", que el inglés y el alemán separan. La frase turca precisa que es la abuela materna.
  de: El objeto «das» abre la frase, y el sujeto va más atrás. «Beigebracht» es mucho más común al hablar que "gelehrt".
  fr: «Appris» es "aprendido" y "enseñado", y «m'» indica a quién se enseñó. «Mamie» es la abuela, no la mami.
  it: La abuela es la novedad, así que va al final. Ante otro pronombre, "mi" cambia a «me».
  pt: «Avó», con o abierta, es tu abuela. Con o cerrada, "avô" es tu abuelo.
  ja: «教わった» es "recibí la enseñanza", así que quien aprende es el sujeto sobrentendido. Alarga la a, porque "obachan" es una tía.
father-retired:
  from: 0cebd0
  labels: mi | padre | estar | jubilado
  keywords: papá, pensión, pensionado, retirado, jubilación
  glosses: is = está | pt:is = es | at = en | fr/la = la
  en: «Is retired» describe su vida de ahora. Sin «is», la frase cuenta el día en que se jubiló.
  tr: «Emekli» viene de «emek-», esfuerzo. Nombra a quien ya hizo su trabajo.
  es: «Jubilado» es pariente de "júbilo". El inglés y el francés hablan de un retiro, y el alemán y el italiano, de la pensión.
  de: Está "en pensión". «Rente» no tiene que ver con pagar la renta, que es "Miete".
  fr: «Retraite» es la jubilación, la pensión que la acompaña y también una retirada.
  it: 'La jubilación es un lugar en el que se está, y jubilarse es ir allá: "andare in pensione".'
  pt: «É» trata «aposentado» como una ocupación. En Portugal, un jubilado está "reformado".
  ja: Ante extraños, tu padre es simplemente «父». En casa lo llamarías "otōsan".
how-met:
  from: 44b05a
  labels: cómo | ustedes | dos | conocerse
  keywords: pareja, novios, relación, historia, conocerse, encuentro
  glosses: each-other = se | are = son | you-are = son | pt:met = conocieron | ja:met = conocieron | two-people = los-dos
  en: «You» es igual en singular y en plural, así que «two» muestra que hablas de la pareja. El "se" se sobrentiende.
  tr: «Tanı-» es "conocer", y «-ş-» añade "uno a otro". La terminación «-nız» es aquí un plural de verdad, no cortesía.
  es: Aquí «se conocieron» es verse por primera vez, como en francés, italiano y portugués. El inglés cambia de verbo, y el alemán añade "aprender".
  de: Conocerse por primera vez es "aprender a conocer". «Ihr» es el "ustedes" para dos o más amigos.
  fr: En el habla informal, el interrogativo puede ir al final. El primer «vous» es la pareja, y el segundo, el "se".
  it: «Vi» lo vuelve recíproco, y esos verbos forman este pasado con "ser". Para dos mujeres, di "conosciute".
  pt: '"Você" forma el plural con una s, «vocês». «Conheceram» es un primer encuentro, y reunirse es "encontrar".'
  ja: «二人», "dos personas", hace de "ustedes". «知り合った» une "conocer" con un verbo que añade "uno a otro".
baby-sleeping:
  from: 55b3b3
  labels: el | bebé | dormir
  keywords: dormido, siesta, silencio, nene, guagua, niño
  glosses: is = está
  en: Para lo que pasa ahora, el inglés usa aquí «is» y «-ing». "The baby sleeps" describiría un hábito.
  tr: Sin "bir" (un), el sujeto se entiende aquí como "el" bebé. «Bebek» es también una muñeca.
  es: 'El gerundio «durmiendo» es opcional: también vale "duerme". En inglés hace falta aquí la forma continua, y el alemán y el francés usan el presente simple.'
  de: «Baby» es neutro, sea niño o niña. El verbo "schlafen" gana una diéresis en «schläft».
  fr: «Bébé» es masculino incluso para una niña. «Dort» vale por "duerme" y "está durmiendo".
  it: Una acción en curso lleva «sta», como en español. «Bambino» se usa hasta los diez años, más o menos.
  pt: Al hablar, «está» se reduce a "tá". En Brasil, a un bebé también lo llaman "neném".
  ja: «赤ちゃん» es "rojo" más el cariñoso «-ちゃん», por el color de la piel de un recién nacido.
family-big:
  from: 5e226f
  labels: nuestra | familia | ser | grande
  keywords: numerosa, parientes, muchos, hermanos, familiares
  glosses: our = nuestra | the = la
  en: «Big» se refiere al número de miembros. En el Reino Unido, «family» también puede llevar el verbo en plural.
  tr: Una familia con muchos miembros es «kalabalık», concurrida, como una calle llena de gente.
  es: «Grande» no cambia de género, pero el posesivo sí. El italiano dice "numerosa", y el turco, "concurrida".
  de: «Unsere» concuerda con el femenino «Familie», pero «groß» no lleva terminación, porque va tras el verbo.
  fr: «Grande» puede incluir a todos los primos. Una "famille nombreuse" es la que tiene tres hijos o más.
  it: Una familia grande es "numerosa". Palabras como "madre" pierden el artículo ante el posesivo, pero «famiglia» lo conserva.
  pt: «Nossa» concuerda con «família», como "nuestra". Como exclamación, significa "¡guau!".
  ja: «うち», casa, hace de "nosotros". "Grande" es el prefijo «大-», así que la frase dice que somos una familia grande.
who-is-oldest:
  from: c53b0f
  labels: quién | ser | el | más | viejo
  keywords: primogénito, edad, hermanos, más grande, menor
  en: La terminación «-est» significa "el más". Dentro de una familia también puedes oír "eldest".
  tr: El mayor es "el más grande". «En» vuelve superlativo el adjetivo, y la «-ü» final añade "de ellos".
  es: «Mayor» ya lleva dentro el "más", y «el» lo vuelve superlativo. El inglés, el alemán y el portugués dicen sin reparo "el más viejo".
  de: El adjetivo "alt" gana una diéresis, y una mayúscula por hacer de sustantivo. Entre hermanas, cambia «der» por "die".
  fr: El francés tiene un sustantivo para el primogénito, «aîné». El menor también tiene el suyo, "benjamin".
  it: Entre hermanos, «grande» habla de edad. «Più» es "más", y el artículo delante lo vuelve superlativo.
  pt: «Mais velho» es normal incluso para un niño. En Brasil, el menor tiene un nombre especial, "caçula".
  ja: Los hermanos se ordenan de arriba abajo, así que el mayor es "el número uno de arriba".
grandfather-died:
  from: 1bf639
  labels: mi | abuelo | fallecer
  keywords: murió, muerte, abuelito, funeral, luto, morir
  glosses: did = hizo
  en: '«Passed away» es la forma delicada de decir "murió". Cuidado: "passed out" significa "se desmayó".'
  tr: «Vefat», del árabe, es más respetuoso que "öldü", murió. Se responde "başınız sağ olsun".
  es: «Falleció» suaviza "murió" y, como su gemelo portugués, es pariente de "fallar". El italiano dice "faltó", y el inglés usa una expresión con "pasar".
  de: «Verstorben» es un "gestorben" más solemne, como "fallecido". Por ser un cambio de estado, forma el pasado con «ist».
  fr: «Est décédé» es un pasado formado con "ser". Es más discreto que "est mort".
  it: El delicado «è mancato» usa el verbo "faltar", el mismo de "mi manchi", te extraño.
  pt: «Faleceu» es más suave que "morreu", murió. La respuesta habitual es "meus sentimentos", mi pésame.
  ja: El verbo suena igual que "desaparecer" y evita el crudo "shinu", morir. «祖父» es como te refieres a tu propio abuelo.
they-divorced:
  from: 303d93
  labels: ellos | divorciarse | el | pasado | año
  keywords: divorcio, separados, separarse, terminaron, matrimonio, ex
  glosses: got = quedaron | en:divorced = divorciados | pt:divorced = divorciaron | became = fueron | parted = divorciados
  en: «Last year» va sin artículo ni preposición. "In the last year" serían los últimos doce meses.
  tr: El verbo viene de «boş-», vacío o libre. «-lar», el plural de los sustantivos, significa aquí "ellos".
  es: Divorciarse lleva «se», como en portugués; aquí en francés y en italiano, no. «Año» lleva el artículo que el inglés y el alemán omiten.
  de: Quien divorcia es un tribunal, así que "fueron separados". También es común "sich scheiden lassen", hacerse separar.
  fr: En francés, "se marier", casarse, es reflexivo, pero "divorcer" no. Tras su sustantivo, «dernier» es "pasado", no "último".
  it: «Hanno» y «anno» suenan exactamente igual. Solo la h muda distingue "han" de "año".
  pt: «Eles» abarca a un hombre y una mujer juntos. En Brasil suelen decir solo "se separaram", se separaron.
  ja: Una pareja son «二人», los dos, más que "ellos". «離婚» se escribe "separar" más "matrimonio".
pick-up-kids:
  from: 7d4d19
  labels: yo | recoger | los | niños
  keywords: hijos, buscar, pasar por, escuela, guardería, chicos
  glosses: go = voy | ja:go = ir | ja/迎え = encuentro | pt/as = las
  en: '«Pick» con «up» es aquí "recoger", no "levantar". «Up» también puede ir tras «the kids», y tiene que ir tras un pronombre: "pick them up".'
  tr: «Ben» justo antes del verbo dice que serás tú. El tiempo de «alırım» es el de los ofrecimientos.
  es: Aquí sí se dice «yo», porque te ofreces. De las ocho frases, solo esta pone una preposición, «a», ante las personas que son objeto directo.
  de: El verbo "abholen" se parte, y «ab» espera hasta el final de la frase.
  fr: «Chercher» es "buscar". Tras "ir" es recoger, como nuestro "ir a buscar".
  it: Recoger es "ir a tomar". Poner «io» tras el verbo dice "voy yo".
  pt: «Crianças» es siempre femenino, aunque todos sean varones, y va sin "a". «Busco» es aquí "recojo".
  ja: Vas a su encuentro. «私が» no se puede omitir aquí, porque lo que importa es quién va.
have-boyfriend:
  from: 507fe6
  labels: tú | tener | un | novio
  keywords: pareja, soltera, novia, pololo, enamorado, relación
  glosses: it/Hai = tienes
  en: Un «boyfriend» es una pareja y puede tener cualquier edad. Un amigo varón es simplemente un "friend".
  tr: Un "amigo varón" se entiende como novio. "Sevgilin var mı?" pregunta lo mismo sin nombrar un género.
  es: «Novio» va sin artículo, como en portugués. Sirve también para el día de la boda, donde el inglés y el alemán cambian de palabra.
  de: «Freund» es "amigo" y "novio". En esta pregunta, todos entienden lo segundo.
  fr: «Copain» es un amigo, pero en esta pregunta se entiende como "novio". Entre amigos basta la entonación para preguntar.
  it: «Ragazzo» es "chico", pero con "tener" se entiende como "novio". También se usa "fidanzato", haya o no compromiso.
  pt: «Namorado» es el novio, y lleva dentro "amor". También hay un verbo, así que puedes preguntar "você namora?".
  ja: Bastan dos palabras y la entonación. «彼氏» se forma con «彼», "él", que por sí solo puede significar novio.
visit-aunt:
  from: 06894f
  labels: nosotros | visitar | mi | tía
  keywords: parientes, familia, ver, visita, viaje, tío
  glosses: are = estamos | do = hacer | pays = rinde | tr/ziyaret = visita | fr/visite = visita
  en: Puede estar pasando ahora o ser un plan. La persona va sin "a", y «aunt» vale para ambos lados de la familia.
  tr: «Teyze-» es la hermana de tu madre. La de tu padre es "hala", y la esposa de un tío, "yenge".
  es: La primera «a» forma el futuro, y la segunda marca a una persona como objeto. El portugués no pone ninguna de las dos.
  de: El prefijo «be-» convierte "suchen", buscar, en "visitar". Para lugares de interés está "besichtigen".
  fr: A una persona se le "rinde visita", con «rend visite à». El verbo "visiter" es para lugares.
  it: Visitar a alguien es "ir a encontrarlo". "Visitare" a una persona suele ser examinarla, como hace un médico.
  pt: No va nada entre «vamos» y el infinitivo. En Brasil, los niños también llaman «tia» a las maestras y a las madres de sus amigos.
  ja: El primer «に» marca a quién verás, y el segundo, a qué vas. «おば» sin "-san" es tu propia tía.
sons-twins:
  from: 64af24
  labels: nuestros | hijos | ser | gemelos
  keywords: mellizos, cuates, niños, idénticos, hermanos
  glosses: our = nuestros | are = son | the = los
  en: «Twins» es pariente de "two", dos. Vale por gemelos y por mellizos, y «sons» son solo varones.
  tr: «İkiz» viene de «iki-», dos, y aquí no necesita plural. Los trillizos son "üçüz", de "üç", tres.
  es: El español distingue «Gemelos» de "mellizos", cosa que el inglés, el alemán y el francés no hacen con una sola palabra.
  de: «Zwillinge» es pariente de "zwei", dos, y los trillizos son "Drillinge". "Sohn" gana una diéresis en plural.
  fr: «Fils» es igual para un hijo o varios, con la l muda. Las gemelas son "jumelles", como los binoculares.
  it: Un hijo es "nostro figlio", pero en plural vuelve el artículo «i». «Gemelli» es también el signo Géminis.
  pt: Los masculinos «filhos» y «gêmeos» valdrían también para un niño y una niña. Dos niñas son "gêmeas".
  ja: Los sustantivos no tienen plural, pero «-たち» marca un grupo de personas. «双子» se escribe "par" más "niño".
listen-to-mom:
  from: 9e4618
  labels: escuchar | a | tu | mamá
  keywords: madre, obedecer, obedece, escucha, pórtate bien
  glosses: the = la | on = sobre | en/Listen = escucha | tr/dinle = escucha | de/Hör = escucha | fr/Écoute = escucha | it/Ascolta = escucha | pt/Escuta = escucha | ja/聞いて = escucha
  en: «Listen to» significa aquí "hazle caso". Los británicos dicen "mum" en vez de «mom».
  tr: Una sola letra, «-n-», es "tu". Ella es objeto directo, así que no hay "a".
  es: El español dice «Hazle caso», donde las otras siete frases dicen "escucha". «-le» anticipa a «tu mamá», que así aparece dos veces.
  de: Seguido de una persona, «hör auf» significa "hazle caso". Sin complemento significa "basta".
  fr: «Écoute» va directo a la persona, sin "a". Como orden, pierde la s de "tu écoutes".
  it: En familia ella es «la mamma», la mamá, y no hace falta decir de quién.
  pt: Al conversar se mezcla «escuta», el imperativo de "tu", con «sua», que va con "você". La forma de los libros es "escute".
  ja: Escuchas las cosas que ella dice. «言うことを聞いて» es la fórmula para pedirle a un niño que obedezca.
get-along:
  from: 559c31
  labels: nosotros | llevarse | bien
  keywords: relación, entenderse, unidos, amigos, hermanos, congeniar
  glosses: each-other = nos | fr:each-other = se | pt:each-other = se | the = la | understand = entendemos
  en: Ni «get» ni «along» dejan adivinar el sentido por separado. Los británicos dicen "get on".
  tr: «Anla-» es "entender" y «-ş-» lo vuelve mutuo, así que llevarse bien es entenderse.
  es: En español la gente "se lleva" «bien». En turco y alemán "se entiende", en francés "se oye" y en portugués "se da".
  de: Literalmente "nos entendemos bien", y habla de simpatía, no de idioma.
  fr: Literalmente "nos oímos bien". El verbo significaba antes "entender", como en español.
  it: Literalmente "vamos de acuerdo", y ya incluye el "bien". Con "siamo" sería "estamos de acuerdo".
  pt: «A gente» es el "nosotros" cotidiano, con el verbo en singular. Llevarse bien es "darse bien".
  ja: «仲» es cómo están las cosas entre personas, y aquí es bueno. Los amigos íntimos son "nakayoshi".
uncles-car:
  from: e84596
  labels: ese | ser | el | mi | tío | carro
  keywords: auto, coche, vehículo, dueño, de quién, pertenece
  glosses: pt/Aquele = aquel | ja/あれ = aquel | fr/la = la | it/l' = la
  en: El primer «-'s» es "is". El segundo marca al dueño, que va primero, y no deja lugar para "the".
  tr: Se marcan el dueño y lo poseído, con «-ın» y «-sı». «Amca-» es el hermano de tu padre; el de tu madre es "dayı".
  es: Primero va la cosa, y el dueño sigue a «de». El inglés, el turco y el japonés empiezan por el dueño. En España, el «carro» es un "coche".
  de: El habla prefiere «von», de, al genitivo "meines Onkels". El primer «das» es "ese", y el segundo, "el".
  fr: El dueño va tras «de», como en español. Un "car" francés no es un carro, sino un autobús de larga distancia.
  it: «Auto» termina en o, pero es femenino, porque abrevia "automobile". Por eso lleva «quella».
  pt: «Aquele» está lejos de ambos, y "esse", cerca de quien escucha. «Do» funde "de" con un artículo.
  ja: '«の» es un "de" al revés: el dueño va primero. «あれ» señala algo lejos de ambos, como "aquel".'
became-grandmother:
  from: 57c91d
  labels: yo | volverse | abuela
  keywords: nieto, nieta, abuelita, abuelo, nacimiento
  glosses: en:became = me-volví | ja:became = me-volví | a = una | turn = convertir | I-am = soy | into = en | de/geworden = vuelto | fr/devenue = vuelta | it/diventata = vuelta
  en: 'El inglés pone aquí el artículo «a»: "una abuela". Cada generación más añade un "great", como en "great-grandmother", bisabuela.'
  tr: «Babaanne», madre del padre, muestra que el bebé es de tu hijo. Si es de tu hija, te vuelves "anneanne".
  es: El español elige entre convertirse, volverse, hacerse y ponerse. El inglés, el turco, el alemán y el japonés usan aquí un verbo más general.
  de: «Oma» es habitual incluso ante desconocidos, y un hombre se vuelve "Opa". «Bin» y «geworden» van a ambos lados del sustantivo.
  fr: «Devenue» lleva la e del femenino, pero «grand» en «grand-mère», no. Un hombre es "devenu grand-père".
  it: Con «sono», el participio concuerda con quien habla. Un hombre dice "sono diventato nonno".
  pt: «Virei», "giré", es el "me volví" cotidiano de Brasil. Un hombre dice "avô".
  ja: «に» marca aquello en que te conviertes. Muchos dirían "mago ga umaremashita", nació un nieto.
cousin-abroad:
  from: 4abb0c
  labels: mi | primo | estudiar | en el extranjero
  keywords: prima, universidad, intercambio, beca, otro país, exterior
  en: «Cousin» no revela el género. «Abroad» ya es "en el extranjero", sin preposición.
  tr: «Okuyor» también significa "está leyendo". En el extranjero es «yurt dışında», fuera de la patria.
  es: «Extranjero» es el lugar y también la persona, como en francés. El inglés lo dice en una palabra, y el japonés lo mete en el verbo.
  de: «Studiert» indica que va a la universidad. «Cousin» se pronuncia a la francesa, y una prima es una "Cousine".
  fr: «Étranger» es un extraño, un extranjero y todo lo que está fuera del país. Una prima es una "cousine".
  it: «All'estero» sirve para estar en el extranjero y para ir allá. Una prima es una "cugina".
  pt: Para los brasileños, el resto del mundo es el «exterior». En Portugal dicen "no estrangeiro".
  ja: «留学» es estudiar en el extranjero en una sola palabra, así que no hace falta decir dónde.
never-argue:
  from: 51bb7c
  labels: ellos | nunca | discutir
  keywords: pelear, pelean, pleito, reñir, pareja, discusión
  glosses: do = hacer | each-other = se
  en: «Never» va antes del verbo y basta para negar. Discutir peleando es «argue»; "discuss" es tratar un tema.
  tr: «Hiç» significa "nunca" cuando el verbo es negativo. «-mez-» es la negación de los hábitos.
  es: Con «nunca» delante sobra el "no". «Discuten» suele ser una pelea, mientras que su pariente inglés es una charla tranquila.
  de: «Nie» sigue al verbo, que debe ir segundo. Muchos añaden "sich", "se".
  fr: «Jamais» ocupa el lugar de "pas" como pareja de «ne». El «-ent» de «disputent» es mudo.
  it: «Non» y «mai» forman una sola negación. «Litigano» es pariente de "litigar", pero sin abogados.
  pt: «Brigam» abarca desde un roce hasta una pelea a golpes. Para dos mujeres, usa "elas".
  ja: «全然» y la negación «-ない» suman "para nada". «あの二人», aquellos dos, es más natural que un pronombre.
marry-me:
  from: 51a1b0
  labels: querer | tú | casarse | con | mí
  keywords: propuesta, pedir la mano, compromiso, boda, matrimonio, anillo
  glosses: will = quieres | Q-you = Q-tú
  en: «Will» conserva aquí su viejo sentido de querer. La persona va como objeto directo, sin "con" ni reflexivo.
  tr: Uno se casa "con" alguien, como en español. «-ir» seguido de «misin» forma un pedido, así que no hace falta "querer".
  es: El español usa un reflexivo y «conmigo». En inglés, alemán, francés e italiano, la pareja es aquí un simple objeto directo.
  de: «Willst» pregunta qué quieres, y la persona va sin "con". La respuesta en el altar es "ja, ich will", sí, quiero.
  fr: «Épouser» lleva objeto directo, a diferencia del cotidiano "se marier avec". La inversión «veux-tu» va con la solemnidad.
  it: «Mi» pertenece a «sposare», pero puede saltar delante de ambos verbos. "Vuoi sposarmi?" vale igual.
  pt: «Comigo» es "conmigo". La gramática formal añade "se" a «casar», pero pocos lo hacen al proponerlo.
  ja: «くれる» pide la acción como un favor a quien habla, lo que deja claros el "tú" y el "conmigo".
brother-who-lives-here:
  from: 0c6c3c
  labels: yo | tener | hermano | que | vivir | aquí
  keywords: pariente, familia, visita, familiar, acá, residir
  glosses: it/Ho = tengo
  en: La oración que describe sigue a «brother». «Who» la abre y es el sujeto de «lives», así que no se puede omitir.
  tr: 'La oración que describe va antes del sustantivo: "un aquí-viviente hermano". La terminación «-yan» hace el papel de "que".'
  es: «Que» sirve para personas y cosas, y no cambia. El relativo alemán sí concuerda, y el turco y el japonés ponen toda la descripción delante.
  de: «Der» significa aquí "que", y es masculino por «Bruder». Su oración lleva coma y manda el verbo «wohnt» al final.
  fr: «Qui» es el sujeto de la oración que describe, para personas y cosas. A diferencia de "que", conserva su vocal ante «habite».
  it: «Che» funciona como "que" y nunca cambia de género ni de número. El "quién" de las preguntas es "chi".
  pt: «Que» sigue al sustantivo, como en español. El "quién" de las preguntas, "quem", no cabe aquí.
  ja: El japonés no necesita "que". Toda la oración «ここに住んでいる» va justo antes de «兄», hermano mayor, como un adjetivo.
moved-when-little:
  from: 4146a4
  labels: nosotros | mudarse | cuando | yo | ser | pequeña
  keywords: infancia, mudanza, niño, pequeña, cambiarse de casa, chica
  glosses: en:moved = nos-mudamos | ja:moved = nos-mudamos | I-was = era | de:are = somos | en/was = era | de/war = era | fr/étais = era | pt/era = era
  en: La oración con «when» puede ir al final o al principio, sin cambiar su orden. Aquí «moved», sin más, es mudarse de casa.
  tr: La oración de tiempo va primero, y la terminación «-ken» significa "cuando", sin "era". «Ben» aclara que solo tú eras pequeña.
  es: Tras «Cuando» se dice «Yo», porque «era» también podría ser "ella". Al italiano le basta la forma del verbo.
  de: «Als» es el "cuando" de una época o un hecho único del pasado, no "wenn". Manda el verbo «war» al final de su oración.
  fr: «Quand» une un hecho, «a déménagé», con un estado en imperfecto, «étais», como en español. Un hombre dice "petit".
  it: Tras «quando», la forma «ero» basta para pasar de "nosotros" a "yo". Un hombre dice "piccolo".
  pt: «Mudamos» podría ser presente o pasado, y la oración con «quando» y «era» lo aclara. Un hombre dice "pequeno".
  ja: La oración de tiempo va primero y termina en el sustantivo «時», "momento", que hace de "cuando". El pasado se marca en el verbo final.
mom-says-coming:
  from: b986b7
  labels: mamá | decir | que | ella | venir
  keywords: madre, en camino, recado, dijo, avisar, llegar
  glosses: she-is = ella-está | is = está | the = la | her = su
  en: '«That» introduce lo dicho, y al hablar suele omitirse: "Mom says she''s coming". Lo que no se omite es el sujeto.'
  tr: Lo que dice se vuelve una palabra, "su futura venida", antes de «söylüyor». «-eceğ-» hace de "que" y de futuro a la vez.
  es: Aquí «que» no se omite, mientras que el inglés puede callarlo. En cambio, «Viene» no necesita pronombre, porque sigue hablando de «mamá».
  de: «Dass» lleva coma delante y manda su verbo al final. Con una sola s, "das" es un artículo o "eso".
  fr: El nexo "que" no se puede omitir, y se reduce a «qu'» ante la vocal de «elle».
  it: «Che» introduce lo dicho y aquí no se omite. Añadir "lei" recalcaría que es ella quien viene.
  pt: «Que» es obligatorio tras «diz». En Brasil suelen decir los pronombres, pero "ela" puede caer si ambos verbos comparten sujeto.
  ja: Lo dicho va primero y lo cierra «って», una partícula informal de cita que hace de "que". El verbo "decir" va al final.
