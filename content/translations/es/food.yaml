coffee-please:
  from: fec939
  labels: yo | querer | un | café | por favor
  keywords: pedir, ordenar, cafetería, tinto, expreso, desayuno
  glosses: tr:take = tomar
  en: El inglés suaviza el pedido con «'d like», contracción de "would like", algo como "me gustaría". "I want" (quiero) suena brusco.
  tr: Se pide con «alayım», "déjeme tomar", después de lo que quieres. Igual de común es "alabilir miyim?", ¿puedo tomar?
  es: El español suaviza el pedido con el subjuntivo «Quisiera», donde el francés y el italiano usan el condicional. El pronombre sobra.
  de: En alemán se pide con «hätte gern», "tendría con gusto". «Einen» marca el café como objeto directo.
  fr: 'El condicional «voudrais» da la cortesía. «S''il vous plaît», por favor, es toda una oración fija: "si le place".'
  it: «Vorrei» equivale a "querría" y, como en español, no necesita pronombre. Si pides «un caffè», te sirven un expreso.
  pt: El imperfecto «queria» suaviza el pedido, como nuestro "quería". En Brasil es muy común decir el pronombre «eu».
  ja: Primero va la cosa y luego cuántas. «お願いします» es el "por favor" de los pedidos, y con él no hace falta el verbo "querer".
no-meat:
  from: 74e199
  labels: yo | no | comer | carne
  keywords: vegetariano, vegetariana, vegano, dieta, res, cerdo
  en: 'El inglés no puede negar este verbo directamente: necesita el auxiliar "do", que se une a "not" en «don''t» y no aporta significado.'
  tr: Una sola palabra reúne «ye-» (comer), «-mi-» (no), «-yor-» (acción en curso) y «-um» (yo).
  es: Basta un «No» delante del verbo, sin auxiliar como en inglés ni segunda negación como en francés. La «-o» ya dice "yo".
  de: 'Aquí el alemán niega el sustantivo con «kein», no el verbo: algo como "como ninguna carne".'
  fr: «Ne» y «pas» rodean al verbo, y al hablar suele caerse «ne». Tras esta negación, "de la" se reduce a «de».
  it: 'Igual que en español: «Non» va antes del verbo, cuya terminación hace innecesario el pronombre.'
  pt: «Não» va antes del verbo. En Brasil, «carne» suele entenderse como carne roja, así que menciona también el pollo.
  ja: La terminación «-ません» es un "no" cortés. «は» separa la carne de las cosas que sí comes.
bring-check:
  from: e54da5
  labels: poder | usted | traer | me | la | cuenta
  keywords: pagar, restaurante, mesero, mozo, camarero, cobrar, adición
  glosses: it/il = el
  en: Preguntar si alguien puede sirve para pedir, como en español. En Estados Unidos la cuenta es «check»; en el Reino Unido, "bill".
  tr: El sufijo «-ebil-» es "poder". "Hesap" cambia su p por b ante la terminación que marca un objeto concreto.
  es: «Me» se adelanta a los dos verbos, algo que el francés no permite. Con «puede», el "usted" se sobrentiende.
  de: «Können» abre la pregunta y manda «bringen» hasta el final. La versión corta es "Zahlen, bitte" (pagar, por favor).
  fr: En un restaurante se pide «l'addition», la suma. La cuenta de un hotel es "la note".
  it: «Può» es tercera persona usada como trato cortés, igual que con "usted". La cuenta rara vez llega si no la pides.
  pt: El orden es el de una afirmación, y la entonación hace la pregunta. «A» es el artículo "la", no la preposición.
  ja: Preguntas si puedes solicitar la cuenta. Nadie habla de traerla, y a menudo se paga en una caja junto a la puerta.
hungry:
  from: adc4a0
  labels: yo | estar | hambriento
  keywords: comer, comida, apetito, antojo, hambrienta
  glosses: have = tener | I-have = tengo
  en: 'En inglés el hambre no se tiene: se "está hambriento", con el adjetivo «hungry».'
  tr: Un solo verbo significa "empezar a tener hambre". El pasado indica que ya ocurrió, como en "me dio hambre".
  es: En español el hambre se tiene, igual que en francés, italiano y alemán. Aquí el inglés usa un adjetivo, y el turco, un solo verbo.
  de: En alemán el hambre suele tenerse, como en español. "Ich bin hungrig" (estoy hambriento) es correcto, pero menos común.
  fr: En francés el hambre también se tiene, sin artículo. "Je" se reduce a «j'» ante vocal.
  it: «Ho» ya significa "tengo", sin pronombre. La h es muda, como en español.
  pt: En Brasil lo normal es "estar con hambre". En Portugal también se dice, junto con "tenho fome", tengo hambre.
  ja: El sujeto es la barriga, que se ha vaciado. No hace falta decir de quién es.
table-for-two:
  from: 62b0bc
  labels: una | mesa | para | dos | por favor
  keywords: restaurante, reserva, reservación, lugar, pareja, personas
  glosses: de/Einen = un | it/Un = un
  en: No hace falta verbo, y «two» vale por "dos personas", igual que en español.
  tr: La terminación «-lik» convierte "dos personas" en adjetivo, así que pides una mesa "de dos personas". «Bir» (una) va después.
  es: El español distingue entre «por» y «para», y aquí usa los dos. El italiano dice "per" en ambos casos.
  de: «Einen» es la forma de objeto directo, porque se sobrentiende un verbo como "quisiéramos".
  fr: «Table» es femenino, así que lleva «une». En la entrada también puedes decir "nous sommes deux", somos dos.
  it: La mesa que reservas es «tavolo», en masculino. El femenino "tavola" es la mesa puesta para comer.
  pt: El número dos tiene género. Aquí es «dois», pero sería "duas" si agregaras el femenino "pessoas", personas.
  ja: Dices cuántos son, sin nombrar la mesa. «二人» es una palabra especial para dos personas, y se lee "futari".
see-menu:
  from: 847735
  labels: poder | yo | ver | el | menú
  keywords: carta, restaurante, pedir, mesero, platillos, platos
  glosses: de/die = la | fr/la = la
  en: «May» pide permiso y suena un poco más formal que "can". El español usa "poder" para los dos.
  tr: El menú va primero y "yo" va al final, como terminación de la partícula interrogativa «miyim».
  es: '«Puedo» pide permiso sin un verbo especial; el inglés tiene "may" para eso. Ojo: en España, «el menú» suele ser el del día; allá pide "la carta".'
  de: La lista de platos es la «Speisekarte». Un "Menü" alemán es una comida fija de varios tiempos.
  fr: Ante «je», "peux" se convierte en «puis». Si pides "le menu", quizá te traigan la comida de precio fijo.
  it: «Posso» sirve para la capacidad y para el permiso, como "puedo". «Menù» también es aguda, pero su tilde se inclina al otro lado.
  pt: «Cardápio» es la palabra brasileña. En Portugal pide "a ementa".
  ja: Pides que te lo muestren. «もらえます» presenta esa acción como un favor que recibes.
what-recommend:
  from: fde922
  labels: qué | usted | recomendar
  keywords: sugerir, sugerencia, especialidad, restaurante, recomendación, aconsejar
  glosses: pt/O = lo
  en: «What» va al principio, como "qué", pero lo sigue el auxiliar «do», que solo sirve para armar la pregunta.
  tr: El tiempo en «-ir-» se usa para hábitos y para preguntas corteses, así que se parece a "¿qué sugeriría?".
  es: 'Dos palabras bastan: con «recomienda», el "usted" se sobrentiende. El inglés necesita además un auxiliar y un pronombre.'
  de: El verbo va justo después del interrogativo. «Sie», con mayúscula, es "usted" y no se puede omitir.
  fr: Tras «que», el verbo y el sujeto cambian de lugar. En el habla relajada se oye "vous recommandez quoi".
  it: «Cosa» es también el sustantivo "cosa". Como interrogativo, es la forma corta de "che cosa".
  pt: Las dos palabras «o que» significan juntas "qué". Tras ellas, el sujeto sigue yendo antes del verbo.
  ja: 'El japonés pregunta con un sustantivo: "¿cuál es la recomendación?". Busca «おすすめ» también en los menús.'
peanut-allergy:
  from: 526430
  labels: yo | ser | alérgico | a | maní
  keywords: alergia, cacahuate, cacahuete, nueces, frutos secos, intolerancia
  glosses: I-am = soy | en/peanuts = maníes | fr/cacahuètes = maníes | it/arachidi = maníes | it/allergica = alérgica | pt/alérgica = alérgica | fr/aux = a-las | it/alle = a-las
  en: «Allergic» lleva «to» ante lo que causa la alergia. El alimento va en plural y sin artículo, porque se habla del maní en general.
  tr: Dices que tu alergia existe. No omitas «yer» (suelo), porque "fıstık" a secas también puede ser pistacho.
  es: «Alérgica» revela que habla una mujer, cosa que el inglés o el turco no muestran. «Maní» es "cacahuate" en México y "cacahuete" en España.
  de: En alemán se es alérgico «gegen», contra, algo. Los maníes son "nueces de tierra" porque maduran bajo el suelo.
  fr: «Aux» une "à" y "les", como nuestro "al", pero en plural. En las etiquetas, busca también la palabra "arachide".
  it: Un hombre dice "allergico". «Alle» une "a" y "le" (las) en una sola palabra.
  pt: «Amendoim» va en singular; no lo confundas con "amêndoa", almendra. Un hombre dice "alérgico".
  ja: Dos sustantivos seguidos forman "alergia al maní". «アレルギー» viene del alemán, y por eso su final suena "gui".
is-spicy:
  from: b616d0
  labels: ser | este | plato | picante
  keywords: picar, picoso, chile, ají, enchiloso, platillo
  glosses: fr/il = él
  en: Poner «is» al principio crea la pregunta. También serviría "hot", pero podría entenderse como "caliente".
  tr: «Acı» también significa "amargo" y "dolor". La palabrita «mı» convierte la afirmación en pregunta.
  es: Bastan la entonación y los signos para preguntar, sin mover el verbo. El español separa «picante» de "caliente"; el inglés "hot" puede ser ambos.
  de: «Scharf» es picante si es comida y afilado si es un cuchillo. «Gericht» también significa "tribunal".
  fr: El francés cuidado nombra el plato y lo repite con «il» tras el verbo. Para el picor del chile en concreto, di "piquant".
  it: «Piccante» es que pica, mientras que "speziato" es solo muy condimentado. La pregunta se marca solo con la entonación.
  pt: «Apimentado» viene de "pimenta", que es tanto la pimienta como el chile. En Portugal se prefiere "picante".
  ja: «辛い» ya significa "es picante". Escrito igual, puede leerse "tsurai", difícil de soportar.
water-no-ice:
  from: cef67a
  labels: agua | sin | hielo | por favor
  keywords: bebida, sed, cubitos, vaso, al tiempo, natural
  glosses: fr:the = la
  en: Ningún sustantivo lleva artículo. En Estados Unidos el agua suele venir con hielo, y "no ice" es un atajo común.
  tr: El sufijo «-suz» significa "sin" y forma un adjetivo que va antes del agua. Con hielo es "buzlu".
  es: «Sin» va delante de «hielo»; el turco y el japonés ponen esa idea detrás. «Agua» va sin artículo, mientras que el francés lo pone.
  de: «Eis» es tanto hielo como helado. Pide "stilles Wasser" si la quieres sin gas.
  fr: «De l'» significa "algo de" y hace falta aquí ante «eau». El hielo de una bebida son «glaçons»; "une glace" es un helado.
  it: La gh de «ghiaccio» suena como la gu de "guiso". Seguramente te preguntarán "naturale o frizzante?", ¿sin gas o con gas?
  pt: El agua «sem gelo» puede venir fría de todos modos, "gelada". Si la quieres a temperatura ambiente, pídela "natural".
  ja: «なし» va después de lo que no quieres. «お水» es el agua fría o a temperatura ambiente; la caliente tiene su propia palabra, "oyu".
soup-delicious:
  from: 781703
  labels: la | sopa | estar | deliciosa
  keywords: rico, sabroso, caldo, exquisito, elogio, comida
  glosses: was = estaba | delicious-was = deliciosa-estaba | ja/おいしかった = rica-estaba
  en: «Was» cubre "era" y "estaba". Como «delicious» ya es "muy rico", se refuerza con "absolutely" más que con "very".
  tr: La terminación «-ti» significa "estaba" y se pega directamente al adjetivo.
  es: «Estaba» habla de este plato, y "era", de cómo solía ser la sopa. El inglés, el alemán y el francés usan un solo verbo para ambos.
  de: Tras «war», el adjetivo no lleva terminación. «Köstlich» es un gran elogio; la palabra de todos los días es "lecker".
  fr: «Soupe» es femenino, así que "délicieux" pasa a «délicieuse».
  it: «Squisita» es un elogio corriente para la comida. Una «zuppa» es espesa; la más ligera, con pasta o arroz, es "minestra".
  pt: Lo que acabas de probar lleva «estava», como en español, pero con v. En Brasil también dicen que estaba "uma delícia".
  ja: El propio adjetivo se pone en pasado con «-かった». «です» sigue en presente y solo añade cortesía.
not-ordered:
  from: 355cf8
  labels: yo | no | pedir | esto
  keywords: ordenar, error, equivocado, queja, mesero, plato
  glosses: tr:do = hacer | pt:ordered = pedí | tr/sipariş = pedido
  en: El pasado lo lleva «didn't», así que «order» vuelve a su forma básica.
  tr: «Sipariş» (pedido) es un sustantivo. Lo sigue el verbo "hacer", que recibe las terminaciones de negación, pasado y "yo".
  es: La «-í» dice a la vez "yo" y el pasado. El alemán, el francés y el italiano usan aquí un auxiliar y un participio.
  de: «Das» va primero para señalar el plato que no pediste. El verbo conjugado queda segundo, así que «ich» pasa detrás.
  fr: 'La negación rodea al auxiliar «ai», no al verbo principal. «Commandé» no tiene nada de mandón: es "pedido".'
  it: El pasado lleva dos palabras, «ho ordinato», como "he pedido", y «non» va delante de ambas.
  pt: En Brasil dicen «isso», en rigor "eso", incluso del plato que tienen delante.
  ja: '«-いません» describe cómo están las cosas: "no lo he pedido". «は» distingue este plato de los demás.'
like-cheese:
  from: e81be8
  labels: tú | gustar de | queso
  keywords: gustar, encantar, lácteos, preferencia, favorito
  glosses: Q-you = Q-tú | pt/gosta = gustas
  en: Con «like», el sujeto eres tú, no el queso. Sin artículo, «cheese» es el queso en general; "the cheese" sería el del plato.
  tr: «Sever» está en el tiempo de los gustos y hábitos duraderos. El mismo verbo significa "amar".
  es: «Gusta» concuerda con «queso», que es el sujeto. El italiano hace lo mismo, pero en inglés, francés o portugués el sujeto es la persona.
  de: «Magst» viene del irregular "mögen", y su sujeto eres tú. También se pregunta "isst du gern Käse?", ¿comes queso con gusto?
  fr: Lo que gusta en general lleva artículo, aquí «le», como en español, pero el sujeto eres tú. Dicho de una persona, «aimes» sería "amas".
  it: 'Funciona como "gustar": el sujeto es el queso. Con un plural, como los espaguetis, «piace» pasa a "piacciono".'
  pt: A diferencia de "gustar", «gosta» tiene como sujeto a la persona. Necesita «de» antes de lo que gusta.
  ja: «好き» es un adjetivo, no un verbo. Entre amigos basta subir la entonación para preguntar.
pass-salt:
  from: d89a5d
  labels: pasar | me | la | sal
  keywords: alcanzar, dar, salero, mesa, pimienta
  glosses: en/Pass = pasa | de/Gib = da | fr/Passe = pasa | pt/passa = pasa | ja/取って = toma | de/das = el | fr/le = el | it/il = el | pt/o = el
  en: «Me» va suelto y no necesita "to" cuando está antes de la cosa. Después de ella, se diría "to me".
  tr: El verbo significa "extender". La terminación «-sana» hace de la orden un pedido de confianza, y es obvio quién recibe la sal.
  es: «-me» se pega al imperativo, como en italiano. En inglés y en alemán es una palabra aparte, y aquí el turco no lo dice.
  de: «Mal», literalmente "una vez", suaviza la orden, como el "porfa" o el "un momentito" del español.
  fr: 'Tras un imperativo afirmativo, "me" se convierte en «moi» y se une al verbo con un guion. La sal es masculina: «le sel».'
  it: «-mi» se escribe pegado al imperativo informal, como en "pásame". A un desconocido le dirías "mi passi il sale".
  pt: El portugués hablado de Brasil puede empezar la frase con «me», incluso en una orden. En Portugal dicen "passa-me o sal".
  ja: Pides que tomen la sal, y se sobrentiende que te la pasen. El habla informal suele omitir la partícula de objeto.
contains-egg:
  from: b2c00c
  labels: eso | contener | huevo
  keywords: alergia, ingredientes, vegano, tener, llevar, blanquillo
  glosses: is = está | some = unos | pt/leva = lleva
  en: Como ingrediente, «egg» no necesita artículo ni plural. Lo que no puede faltar es el sujeto «it».
  tr: Preguntas si hay huevo en su interior. Te responderán «var», hay, o "yok", no hay.
  es: En español un plato «Lleva» sus ingredientes, como en portugués. En turco y en japonés, el huevo "está dentro".
  de: «Da» y «drin» significan "ahí dentro", y al hablar se separan a ambos lados del huevo. Las etiquetas usan el formal "enthält".
  fr: «Est-ce que» anuncia una pregunta sin alterar el orden. La f es muda en «œufs», pero suena en el singular.
  it: «Uova» parece singular, pero es plural. Un huevo es "uovo", masculino, y varios se vuelven femeninos.
  pt: Una receta «leva» sus ingredientes, igual que en español los "lleva". Los envases dicen "contém".
  ja: La frase habla del huevo, no del plato. «入っています» dice que entró y sigue ahí.
prefer-tea:
  from: 5df1ee
  labels: yo | preferir | té | antes que | café
  keywords: favorito, preferencia, bebida, gustar más, infusión
  glosses: tr:do = hacer | de/mag = gusto-de
  en: «Prefer» compara con «to», igual que nuestro "preferir a", pero las bebidas van sin artículo.
  tr: Las terminaciones muestran qué bebida se prefiere. La favorita lleva la de objeto, «-ı», y la otra lleva «-ye», "a".
  es: Las dos bebidas llevan artículo, el segundo escondido en «al». El inglés, el alemán y el portugués no lo ponen aquí.
  de: El alemán cotidiano expresa la preferencia con «lieber», comparativo de "gern", con gusto. Sirve con casi cualquier verbo.
  fr: «Au» es "à" más "le", como nuestro "al". Sin el verbo, "thé au café" sonaría a té con sabor a café.
  it: El verbo "preferire" añade «-isc-» ante la mayoría de sus terminaciones de presente. La bebida que gusta menos lleva «al».
  pt: La norma pide «a» aquí, aunque al conversar muchos brasileños dicen "do que", que.
  ja: «より» sigue a la bebida que te gusta menos y hace toda la comparación. «紅茶», té negro, se escribe "té carmesí".
not-decided:
  from: c62c0a
  labels: nosotros | no | decidir | todavía
  keywords: aún, elegir, escoger, ordenar, mesero, un momento
  en: «Yet» (todavía) va al final de la frase y da a entender que la decisión llegará.
  tr: 'En turco una decisión no se toma: se "da". La sola letra «-k» del final es "nosotros".'
  es: «Todavía» sirve para afirmar y, con «no», para negar; el inglés alterna "still" y "yet". El auxiliar y el participio van aquí juntos; el alemán, el francés y el italiano los separan.
  de: «Noch nicht» es "todavía no". Ante un menú se habla de elegir, y «gewählt» también significa "votado".
  fr: «Pas encore» se mete entre el auxiliar y el participio. La pregunta habitual del mesero es "vous avez choisi".
  it: «Ancora» se cuela entre las dos partes del verbo. «Deciso» es el participio irregular de "decidere".
  pt: El pretérito simple hace el trabajo de "hemos decidido". «Decidimos» es igual en ese pretérito y en presente, como en español.
  ja: Dices que todavía no está decidido, sin nombrar a quien decide. Es la respuesta habitual al mesero.
same-for-me:
  from: f0584d
  labels: yo | tomar | lo | mismo
  keywords: pedir, ordenar, igual, también, restaurante
  glosses: en:have = tener | fr:go = voy | fr/la = la | fr/même = misma | it/la = la | it/stessa = misma | ja/同じ = misma | ja/に = por
  en: «I'll have», literalmente "tendré", es la forma habitual de pedir. El futuro marca una decisión tomada en el momento.
  tr: «Ben de» es "yo también". La terminación «-dan», de, pide algo del mismo tipo, no ese mismo plato.
  es: Con «Para mí» se pide sin ningún verbo. El neutro «lo» ahorra la palabra "cosa", que aquí dicen el francés, el italiano y el japonés.
  de: «Das Gleiche» es otro del mismo tipo. En rigor, "dasselbe" sería la mismísima porción que le sirven a tu amigo.
  fr: Se pide diciendo qué vas a tomar. «La même chose», la misma cosa, vale para un plato de cualquier género.
  it: El presente basta para pedir. Más corto todavía es "lo stesso per me".
  pt: En Brasil se pide con «vou querer», literalmente "voy a querer", sin la "a".
  ja: «にします» anuncia tu elección. Aquí sí se dice «私» (yo), porque «も», también, necesita una palabra delante.
fork-missing:
  from: 591789
  labels: un | tenedor | faltar
  keywords: cubiertos, utensilios, mesero, necesitar, trinche
  glosses: is = está | de/eine = una | fr/une = una | it/una = una
  en: '«Missing» funciona aquí como adjetivo: el tenedor "está ausente". También se dice "we''re missing a fork", con "nosotros" como sujeto.'
  tr: «Eksik» dice que un conjunto está incompleto, y no necesita verbo. "Kayıp" significaría que el tenedor se perdió.
  es: «Falta» abre la frase y el sujeto va detrás. Para hacer eso, el francés y el alemán necesitan un pronombre de relleno.
  de: '«Es» no significa nada aquí: está para llenar el primer lugar. Desaparece si empiezas por el tenedor: "eine Gabel fehlt".'
  fr: «Il» no se refiere a nadie, así que «il manque» sigue en singular por muchos tenedores que falten.
  it: El sujeto sigue a «manca» porque es la novedad, como en español. Una «forchetta» es una "forca" (horca de labranza) pequeña.
  pt: En Brasil gusta aquí la forma continua «está faltando», con el tenedor al final. En Portugal dicen "falta um garfo".
  ja: 'Dices que los tenedores no alcanzan: falta uno. «一本» cuenta cosas largas y delgadas, como tenedores, lápices y botellas.'
eat-outside:
  from: 325ce9
  labels: poder | nosotros | comer | afuera
  keywords: terraza, patio, aire libre, jardín, mesa, fuera
  glosses: pt:the = la | there = allá
  en: «Eat outside» es comer al aire libre. "Eat out" es salir a comer a un restaurante.
  tr: La raíz "ye-", comer, pasa a «yi-» ante este sufijo. "Nosotros" es la terminación de «miyiz».
  es: «Podemos» ya dice "nosotros"; el francés y el portugués recurren aquí a formas en singular. América prefiere «afuera», y España, "fuera".
  de: «Draußen» es para estar afuera. Para ir hacia afuera se usa otra palabra, "hinaus" o "raus".
  fr: «On» es el "nosotros" de la conversación, incluso ante un mesero, y lleva el verbo en singular. Las mesas de afuera están "en terrasse".
  it: En un restaurante, así pides una mesa al aire libre. Dicho en casa, «mangiare fuori» es salir a comer.
  pt: «A gente» no es "la gente", sino el "nosotros" cotidiano de Brasil. Sin «lá», estarías proponiendo salir a comer.
  ja: La terminación «-られます» significa "poder". «外» es un sustantivo, así que necesita «で» para marcar el lugar de la acción.
want-taste:
  from: f7ec0e
  labels: tú | querer | probar | lo
  keywords: bocado, probadita, degustar, ofrecer, convidar
  glosses: 'Q-you = Q-tú | tr/Tadına = sabor-su-a : sabor + su + a'
  en: «Want» necesita «to» ante otro verbo. Al hablar rápido, los dos se funden en "wanna".
  tr: Probar algo es "mirar su sabor". La cosa solo aparece como la terminación que significa "su".
  es: «-lo» se pega al infinitivo, como en italiano. El alemán, el francés y el portugués aquí ni mencionan lo que se prueba.
  de: La comida que ofreces no necesita pronombre. «Mal» sugiere solo un bocadito.
  fr: «Goûter» es "probar", no "gustar", y va sin objeto si la comida está a la vista. Como sustantivo, es la merienda de los niños.
  it: El verbo "assaggiare" es probar comida o bebida. Pierde la e final para recibir «-lo».
  pt: En Brasil suele omitirse el "lo" cuando es obvio. «Provar» también es probarse ropa y demostrar.
  ja: Para ofrecer se pregunta "¿pruebas?", sin indagar en los deseos del otro. «味見» se escribe "sabor" más "mirar".
ate-too-much:
  from: 461ece
  labels: yo | comer | demasiado
  keywords: lleno, llena, satisfecho, empacho, estómago, mucho
  glosses: too = demasiado | ate = comí
  en: «Ate» es el pasado irregular de "eat". Con este sentido, «too» necesita «much» cuando acompaña a un verbo.
  tr: «Fazla» aporta la idea de exceso. Sin esa palabra, «çok» puede ser tanto "mucho" como "demasiado".
  es: «Demasiado» dice en una palabra lo que el inglés y el alemán dicen en dos. Al terminar de comer, en España dirían "he comido demasiado".
  de: El alemán hablado forma aquí el pasado con «habe» y un participio, y la cantidad va entre los dos.
  fr: 'Las palabras cortas de cantidad, como «trop», van antes del participio: "he demasiado comido".'
  it: «Troppo» equivale a "demasiado" y va después del verbo completo, como en español.
  pt: '«Demais» sigue a la palabra que modifica, como "de más". También puede ser un elogio: "bom demais", buenísimo.'
  ja: «-すぎた» viene de un verbo que significa "pasarse". Únelo a la raíz de otro verbo para decir que te excediste.
cook-tonight:
  from: cb2ccb
  labels: yo | cocinar | esta | noche
  keywords: cena, cenar, preparar, comida, hoy
  glosses: me = yo | at-the = a-la
  en: «I'll» lo convierte en un ofrecimiento, mientras que "I'm cooking" sería un plan. «Tonight» es "esta noche" en una palabra.
  tr: Cocinar es "hacer la comida". «Ben» (yo) va justo antes del verbo, el lugar del énfasis, para decir quién lo hará.
  es: Poner «yo» al final destaca quién cocina; el francés necesita toda una construcción para eso. El presente basta para hablar del futuro.
  de: El alemán dice «Heute Abend», "hoy al anochecer". Con "heute Nacht" estarías cocinando mientras todos duermen.
  fr: El francés no destaca "je" con la voz, así que para ofrecerse usa la fórmula «c'est moi qui», soy yo quien.
  it: «Sta-» es "questa", esta, recortado. «Io» tras el verbo significa "déjamelo a mí", como en español.
  pt: Esta noche es "hoy a la noche". «Noite» empieza al oscurecer, igual que nuestra "noche".
  ja: «私が» te señala como quien lo hará. «作る» significa "hacer" o "preparar", y la cena se sobrentiende.
never-drink:
  from: f2249e
  labels: yo | nunca | beber | alcohol
  keywords: abstemio, tomar, trago, cerveza, vino, licor
  en: «Never» va antes del verbo y no necesita el auxiliar "do". "I don't drink" a secas ya alude al alcohol, como "no tomo".
  tr: «Hiç» significa aquí "nunca", junto con la negación «-me-». «İçki» (bebida alcohólica) tiene la misma raíz que el verbo.
  es: Con «nunca» delante sobra el "no"; el francés, el turco y el japonés sí niegan además el verbo. En España, «tomo» sería "bebo".
  de: «Nie» sigue al verbo, que en una afirmación como esta ocupa el segundo lugar.
  fr: «Jamais» ocupa el lugar de "pas" y hace pareja con «ne». La doble o de «alcool» suena como una sola o breve.
  it: «Non» y «mai» rodean al verbo, como en "no bebo nunca". Quien no bebe es "astemio".
  pt: «Nunca» antes del verbo basta para negar, como en español. «Álcool» se acentúa en la primera sílaba.
  ja: «お酒» es cualquier bebida alcohólica, no solo el sake. «全く» y la terminación negativa forman juntos "nunca".
more-bread:
  from: a896d7
  labels: un poco | más | pan | por favor
  keywords: extra, otro, canasta, panera, bolillo, restaurante
  en: «Bread» es aquí incontable, así que lleva «a little», sin "de". Para panecillos dirías "a few more".
  tr: «Biraz» es «bir-» (un) y «-az» (poco) en una sola palabra. El orden es el del español, pero sin "de".
  es: «Un poco» necesita «de» ante el sustantivo, y «más» se mete en medio. El francés, el italiano y el portugués ponen ese "más" al principio.
  de: Para pedir más se usa «noch», que en otros casos es "todavía". «Bisschen» era en su origen un mordisquito.
  fr: «Encore», que también es "todavía", pide más de lo que ya tomaste y va primero. «Pain» se dice con vocal nasal.
  it: «Po'» es "poco" recortado, y por eso termina en apóstrofo y no en tilde.
  pt: «Mais» encabeza el pedido, igual que en "mais um", uno más. Pronuncia «pão» por la nariz.
  ja: «もう» significa "más" ante una cantidad, y en otros casos, "ya". «パン» suena "pan" porque viene del portugués.
how-to-eat:
  from: 55ae7e
  labels: cómo | uno | comer | esto
  keywords: modales, plato, palillos, comida típica, manera
  glosses: pt:one = se
  en: Este «you» no es quien escucha, sino la gente en general. Hace el papel de nuestro "se".
  tr: La «-n-» de «yenir» lo vuelve pasivo, así que preguntas cómo es comido esto.
  es: Con «se» no se nombra a quien come. El inglés pone ahí un "tú" genérico, y el turco, una terminación pasiva.
  de: «Man» es la gente en general, como "uno" o "se". «Isst» suena exactamente igual que "ist", es.
  fr: El francés también pregunta cómo «se mange» algo, pero pone el sujeto «ça» antes del verbo.
  it: '«Si» equivale a nuestro "se". Ojo: «Come» significa "cómo", como en "come si dice", cómo se dice.'
  pt: «Como» es aquí "cómo", aunque sin tilde se escribe igual que "yo como". Con «se», la frase no habla de nadie en particular.
  ja: «どうやって», "haciendo cómo", pregunta por un método. Sin sujeto, la pregunta vale para cualquiera.
pizza-to-go:
  from: 8e4f74
  labels: dos | pizzas | para llevar
  keywords: pedido, ordenar, pizzería, comida rápida, empacar
  glosses: to = para
  en: «To go», "para irse", es de Estados Unidos, y su opuesto es "for here". Los británicos dicen "to take away".
  tr: La comida para llevar es un «paket», y «olsun» dice cómo la quieres. Tras un número, «pizza» queda en singular.
  es: El español dice «para llevar», donde el inglés dice "para irse" y el portugués de Brasil, "para viaje".
  de: «Mitnehmen» es un verbo usado como sustantivo, de ahí la mayúscula. El plural puede ser «Pizzen» o "Pizzas".
  fr: En el mostrador eliges entre «à emporter» y "sur place", para comer ahí.
  it: El plural cambia la última vocal y da «pizze». También oirás "da portare via", para llevarse.
  pt: En Brasil se pide "para viaje", y en Portugal, "para levar". «Duas» es el femenino de "dois".
  ja: «二枚» cuenta cosas planas, desde pizzas hasta boletos. «持ち帰り» une "llevar" y "volver a casa".
share-dessert:
  from: 1217ad
  labels: nosotros | compartir | un | postre
  keywords: dividir, dulce, pastel, torta, restaurante, a medias
  glosses: pt/Vamos = vamos | de/Lass = deja | pt/uma = una
  en: «Let's» viene de "let us", déjanos, y sirve para proponer; su «'s» es "nos". «Dessert» lleva doble s; con una, es "desierto".
  tr: La terminación «-alım» sirve para proponer, como en "hagamos". «Tatlı» es el adjetivo "dulce" usado como sustantivo.
  es: Una sola vocal separa "compartimos" de «compartamos». El inglés y el alemán usan aquí un verbo más para proponer.
  de: «Lass uns», "déjanos", sirve para proponer, y el verbo principal va al final. «Nachtisch» es "nach" (después) más "Tisch" (mesa).
  fr: La forma de "nosotros" sin pronombre sirve para proponer. La e ante «-ons» mantiene suave la g.
  it: «Dividiamo» es tanto "dividimos" como "dividamos". El tono y la situación dicen cuál.
  pt: «Vamos» ante un verbo sirve para proponer, sin "a". «Sobremesa» es el postre, no la charla después de comer.
  ja: La terminación «-よう» sirve para proponer. Tanto «デザート» como «シェア» vienen del inglés.
rice-cold:
  from: e5e29c
  labels: mi | arroz | estar | frío
  keywords: queja, calentar, recalentar, mesero, helado, comida
  glosses: is = está
  en: «Is» sirve tanto para "es" como para "está". «Rice» es incontable y vale para el arroz crudo o cocido.
  tr: El arroz cocido es «pilav-», y el grano crudo, "pirinç". La terminación «-ım» significa "mi".
  es: «Está» marca un estado, y "es frío" sería un plato que se sirve así. De estos idiomas, el portugués distingue igual.
  de: 'Coincide palabra por palabra con el español, pero «ist» vale por "es" y "está". Ojo: «kalt» es frío, no caliente.'
  fr: «Mon» concuerda con el masculino «riz», hable quien hable. Las últimas letras de «riz» y «froid» son mudas.
  it: El italiano pone artículo antes del posesivo, así que «Il mio riso» es "el mi arroz".
  pt: La comida que se enfrió está «frio»; la enfriada a propósito, "gelado". En Portugal se empieza con "o meu".
  ja: «冷めています» es un verbo para algo caliente que se enfrió. «ご飯» es el arroz cocido, y también cualquier comida.
smells-good:
  from: 4de98d
  labels: eso | oler | bien
  keywords: aroma, olor, delicioso, sabroso, cocina
  glosses: en/good = bueno | fr/bon = bueno | it/buon = buen | pt/cheiro = olor | pt/bom = bueno | ja/いい = buen | ja/匂い = olor
  en: 'Para decir cómo huele algo, el verbo lleva un adjetivo: se dice «good» (bueno) y no "well" (bien).'
  tr: No omitas «güzel», porque sin esa palabra «kokuyor» suele significar que algo apesta.
  es: «Huele» no necesita sujeto, a diferencia del inglés, el alemán y el francés. El adjetivo «rico» hace aquí de adverbio.
  de: «Riecht» no implica un olor agradable, así que necesita «gut». El verbo "duften" ya significa por sí solo oler bien.
  fr: «Sent» viene de "sentir", que es tanto oler como sentir. Aquí lleva «bon», nunca "bien".
  it: 'En italiano se exclama con un sustantivo: "¡qué buen aroma!". «Profumo» vale para una salsa tanto como para un perfume.'
  pt: «Que» y un sustantivo forman una exclamación sin verbo ni artículo. El adjetivo va al final, sin "tan" ni "más".
  ja: 'Un adjetivo y un sustantivo son todo el comentario: "buen olor". Para lo que huele mal hay un adjetivo propio, "kusai".'
already-eaten:
  from: acbf6f
  labels: tú | comer | ya
  keywords: almuerzo, almorzar, cena, cenar, hambre, comida
  glosses: ate = comiste
  en: «Already» insinúa que esperas un sí. Con "yet", la pregunta es neutra. El español dice "ya" en ambos casos.
  tr: Comer es "comer comida". En pasado, el "tú" se queda en el verbo y «mi» va detrás, sin terminación.
  es: «Comiste» reúne verbo, pasado y persona, donde el inglés usa tres palabras. En España se diría "¿ya has comido?".
  de: «Schon» equivale a "ya". Con diéresis, "schön" significa bonito.
  fr: «Déjà» va entre el auxiliar y el participio. Si agregas un plato al final, puede preguntar si lo has comido alguna vez.
  it: «Già» va entre el auxiliar y el participio, donde el español no lo pone. «Hai» suena como "hay".
  pt: «Já» con el pretérito simple funciona como en "¿ya comiste?". Una forma natural de responder que sí es solo «já».
  ja: «ご飯», literalmente arroz cocido, vale por cualquier comida. Si no has comido, responde "mada", todavía no.
which-wine:
  from: 2d8475
  labels: cuál | vino | ser | dulce | más
  keywords: seco, comparar, elegir, botella, bebida
  en: Un adjetivo corto lleva «-er» en lugar de "más". «Which» implica que hay pocas opciones para elegir.
  tr: «Daha» vuelve comparativo el adjetivo, como "más". Como ya pregunta «hangi», no hace falta partícula interrogativa.
  es: El español compara con una palabra aparte, «más», donde el inglés y el alemán usan una terminación. En vez de «Qué vino», muchos dicen "cuál vino".
  de: El alemán compara con «-er», por largo que sea el adjetivo. En una carta de vinos, "lieblich" es semidulce.
  fr: El francés pregunta por "el más dulce", aunque sean dos. «Doux» es dulce si es vino, y suave en otros casos.
  it: El adjetivo no cambia y «più» hace la comparación, como "más". En vinos, lo contrario de «dolce» es "secco".
  pt: «Mais» forma el comparativo. En las etiquetas de Brasil, el vino de mesa dulce dice "suave".
  ja: Los adjetivos no tienen comparativo. «どちら» da a elegir entre dos, y eso hace que «甘い» signifique "más dulce".
glass-red-wine:
  from: 87d44e
  labels: una | copa | tinto | vino | por favor
  keywords: beber, pedir, bar, alcohol, vaso, rojo
  glosses: de/Ein = un | fr/Un = un | it/Un = un
  en: El vino es «red», rojo, y el color va delante. «Of» une la copa con su contenido; "wine glass" es solo el recipiente.
  tr: La medida va justo antes de la bebida, sin "de". Un «kadeh» es para vino; el agua y el té van en un "bardak".
  es: El español y el portugués llaman «tinto» al vino que las otras seis lenguas llaman "rojo". «Copa» se distingue de "vaso"; el inglés usa "glass" para ambos.
  de: El color y la bebida se unen en una palabra, «Rotwein», vino rojo. Sigue directamente a «Glas», sin "de".
  fr: El color sigue al sustantivo, así que «rouge» (rojo) va tras «vin». En un café basta con "un verre de rouge".
  it: El color, «rosso» (rojo), sigue al vino. Un «calice» es una copa; la palabra general es "bicchiere".
  pt: El vino es «tinto», como en español. «Uma taça» es una copa, no una taza; en Portugal pide mejor "um copo".
  ja: Primero va la bebida y luego la cantidad. «一杯» es "uno" más el contador de vasos, tazas y tazones.
good-but-salty:
  from: e8f752
  labels: estar (rico) | rico | pero | estar (salado) | muy | salado
  keywords: sal, sabor, sazón, opinión, bueno, sabroso
  glosses: it-is = ello-está
  en: «But» abre la segunda oración, tras una coma. El segundo «it's» se puede omitir sin que cambie el sentido.
  tr: «Ama» une dos oraciones, y ninguna necesita "está". «Tuzlu» es «tuz-», sal, más «-lu», con.
  es: El español distingue «pero» de "sino", como el alemán; el inglés usa "but" para ambos. «Está» habla de esta porción, no de la receta.
  de: 'Tras «aber» no hace falta repetir «es ist». El alemán distingue como nosotros: «aber» es "pero", y "sondern", "sino".'
  fr: Un solo «c'est» sirve a ambos lados de «mais», que es "pero" y no "más". «Salé» tiene dos sílabas, a diferencia de "sale", sucio.
  it: «Ma» abre la segunda oración, y al hablar también se usa "però". Para el sabor se usa «è», de "essere", donde decimos "está".
  pt: «Mas» es el "pero" de todos los días. Muchos brasileños lo pronuncian igual que "mais", más.
  ja: «けど», "pero", cierra la primera oración en vez de abrir la segunda, así que la pausa va después.
