how-much:
  from: 04d7e2
  labels: cuán | mucho | esto | costar
  keywords: precio, vale, caro, comprar, pagar, cuánto sale
  glosses: fr/Combien = cuánto | it/Quanto = cuánto | pt/Quanto = cuánto | ja/いくら = cuánto
  en: «Does» solo arma la pregunta y le quita la terminación a «cost». "How much is this?" es igual de común.
  tr: No hace falta verbo, solo "esto, ¿qué cantidad?". También oirás "kaç para", "cuánto dinero".
  es: «Cuánto» es una sola palabra, donde el inglés y el alemán usan dos. El neutro «Esto» deja señalar algo sin saber su género.
  de: «Das» sirve para cualquier cosa que señales, como "esto". También se pregunta "was kostet das?", "¿qué cuesta esto?".
  fr: 'El francés hablado deja «ça» antes del verbo. «Combien» también puede ir al final: "ça coûte combien".'
  it: El sujeto «questo» va tras el verbo, como en español. Para el total en la caja, pregunta "quant'è?".
  pt: En Brasil dicen «isso», "eso", incluso de lo que tienen en la mano. En Portugal usan "isto" para ese caso.
  ja: «いくら» ya pregunta por el precio, así que no hace falta el verbo "costar". «これ» es algo cercano a ti.
pay-by-card:
  from: 85788e
  labels: poder | yo | pagar | con | tarjeta
  keywords: crédito, débito, pago, caja, terminal, sin contacto
  glosses: the = la
  en: 'Tras «by», el medio de pago va sin artículo. "With", con, sí lo necesita: "with a card".'
  tr: El orden es casi el inverso del español. "Con" y "poder" son sufijos, y "yo" va al final, en la partícula interrogativa «miyim».
  es: El español separa «tarjeta» de "carta"; el alemán, el francés y el italiano usan parientes de la segunda. Aquí va sin artículo; el italiano lo pone.
  de: «Zahlen» espera hasta el final. Con diéresis, "zählen" significa "contar".
  fr: Basta subir la entonación para preguntar. En los letreros, la tarjeta bancaria suele ser solo "CB".
  it: En italiano se paga "con la tarjeta". «Carta» también significa "papel", y a la de débito suelen llamarla "bancomat".
  pt: «Cartão» es la tarjeta, no el cartón, y aquí va sin artículo. En Brasil te preguntarán "crédito ou débito?".
  ja: «で» sigue al medio de pago. "Poder" es un cambio de vocal, de "haraimasu" a "haraemasu".
like-shoes:
  from: 24b3c4
  labels: yo | gustar de | estos | zapatos
  keywords: calzado, tenis, zapatillas, encantar, bonitos, gustar
  glosses: please = gustan | love = amo | liked = gustar | entered = entraron | into = en | tr/Bu = estos | ja/この = estos
  en: El sujeto es la persona, no los zapatos. "This" pasa a «these» para concordar con el plural.
  tr: Un gusto que acaba de nacer suele ir en pasado, como "me gustaron". «Bu» no cambia ante un plural.
  es: «Gustan» concuerda con los zapatos, como en alemán e italiano. En inglés, francés y portugués el sujeto es "yo".
  de: '«Gefallen» funciona como "gustar": los zapatos son el sujeto. Es el verbo habitual cuando te gusta cómo se ve algo.'
  fr: «Bien» rebaja «aime» a un sencillo "me gustan". Si te encantan, di "j'adore".
  it: Los zapatos son el sujeto, así que va el plural «piacciono», como "gustan". Con una sola cosa sería "mi piace".
  pt: Una primera impresión suele ir en pasado, y el sujeto es "yo". El verbo necesita "de", que se funde con "esses" en «desses».
  ja: 'Los zapatos "entraron en tu ánimo": así se dice que algo te gustó. «靴» no tiene plural.'
just-looking:
  from: f81e48
  labels: yo | solo | mirar | gracias
  keywords: viendo, curiosear, vitrinear, echar un vistazo, vendedor
  glosses: am = estoy | obliged = obligada
  en: «Just» significa aquí "solo", y va entre las dos mitades del verbo.
  tr: «Bak-» es mirar, frente a "gör-", ver. «-ıyor-» dice que lo haces ahora.
  es: «Solo» va antes de todo el verbo, como en portugués. El inglés y el italiano lo meten entre "estoy" y «mirando».
  de: Aquí «nur» sigue al verbo, que conserva el segundo lugar. En el norte oirás "ich gucke nur".
  fr: «Juste» sigue al verbo. Di "bonjour" al entrar en la tienda, aunque solo vayas a mirar.
  it: «Guardando» significa "mirando", no "guardando". También se dice "do un'occhiata", echo un vistazo.
  pt: «Olhando» viene de "olho", ojo. Una mujer dice «obrigada», y un hombre, "obrigado".
  ja: «だけ», "solo", sigue a lo que limita. Una leve inclinación suele hacer las veces de "gracias".
try-on:
  from: 87cfc7
  labels: poder | yo | probarse | lo
  keywords: ropa, probador, talla, medirse, vestidor, probarme
  glosses: on = puesto
  en: «On» indica que es ropa, como nuestro "me", e «it» debe ir en medio. "Try on it" es incorrecto.
  tr: «Dene-» es cualquier forma de probar. La prenda que tienes en la mano aporta el resto.
  es: La ropa se prueba con un reflexivo, «me»; el inglés y el alemán usan una partícula. Los dos pronombres van aquí antes de «puedo».
  de: El prefijo «an-» indica que es ropa, y tras «kann» no se separa. "Probieren" a secas es intentar, o probar comida.
  fr: «Essayer» no necesita "me". Ante su vocal, "le" y "la" se vuelven «l'», así que no importa el género de la prenda.
  it: El pronombre «-lo» se pega al infinitivo y concuerda con la prenda. Para una falda di "provarla", y para zapatos, "provarle".
  pt: «Experimentar» es el verbo cotidiano para probar ropa o comida. En Brasil suele omitirse el "lo" cuando es obvio.
  ja: El permiso se pide con "¿está bien aunque me lo pruebe?". «試着» une los caracteres de "probar" y "vestir".
too-expensive:
  from: 869041
  labels: eso | ser | demasiado | caro | para | mí
  keywords: precio, costoso, regatear, presupuesto, no me alcanza
  glosses: me = mí | for-me = para-mí | my = mío
  en: «Too» es que pasa de tu límite. Algo "very expensive", muy caro, todavía podrías comprarlo.
  tr: «İçin», "para", va después de su pronombre. «Çok» es tanto "muy" como "demasiado".
  es: «Mí» es una forma especial tras preposición; el inglés usa la misma que para "me". Delante de «Es» no hace falta sujeto.
  de: El dativo «mir» dice "para mí" sin preposición. Con «zu», demasiado, señala para quién es excesivo el precio.
  fr: «Cher» es "caro" y también el "querido" de una carta. Tras «c'est» queda en masculino para cualquier cosa.
  it: El acento de «è», "es", lo distingue de "e", "y". Para algo femenino, di "cara".
  pt: Aquí "demasiado" va después de "caro". Tras «para», "mí" se dice «mim».
  ja: «高-» es "alto" y también "caro". La terminación «-すぎます», "se pasa", lo vuelve verbo.
bigger-size:
  from: 655b82
  labels: usted | tener | una | grande | más | talla
  keywords: tamaño, número, talle, chico, ropa, mayor
  glosses: it/Ha = tiene | de/eine = una | pt/um = un
  en: Los adjetivos cortos dicen "más" con la terminación «-er», y "big" dobla su g ante ella.
  tr: Preguntas si existe su talla más grande. «Beden-» también significa "cuerpo", y la talla de zapatos es "numara".
  es: El español separa «Talla», "número" y "tamaño", que en inglés pueden ser "size". En vez de "más grande", el portugués usa aquí "maior".
  de: El alemán pide la prenda "un número más grande". "Groß" gana una diéresis junto con «-er».
  fr: «Taille» es también la cintura, y la talla de zapatos es "pointure". La siguiente talla es "la taille au-dessus".
  it: «Ha» es el "tiene" de usted. El resto sigue el orden del español, con "più" por "más".
  pt: «Maior» es el comparativo irregular de "grande". A diferencia del español, "mais grande" se considera un error en una comparación como esta.
  ja: Los adjetivos no tienen comparativo, así que «もっと» añade "más". Preguntas si la talla existe, no quién la tiene.
take-this-one:
  from: e74d54
  labels: yo | llevarse | este
  keywords: comprar, elegir, escoger, lo quiero, decidir
  glosses: en/take = tomar | de/nehme = tomo | fr/prends = tomo | ja/に = por
  en: «'ll» marca una decisión tomada en el momento. «One» sustituye al nombre de la cosa; al español le basta "este".
  tr: «Al-» significa "tomar" y "comprar". Como objeto, "bu" pasa a «bunu».
  es: El español dice «Me llevo», y el portugués también usa "llevar". Aquí el inglés, el alemán, el francés y el italiano dicen "tomar".
  de: El alemán hablado dice "eso aquí" por "este". El presente basta para anunciar una elección.
  fr: «Celui-ci» es "el de aquí", y "celui-là", el de allá. Para algo femenino, di "celle-ci".
  it: «Prendo» es "tomo", no "enciendo". «Questo» va sin sustantivo, como "este", y la elección del momento va en presente.
  pt: «Levar», llevar, es el verbo de quien compra, sin "me". Con «Vou» delante se forma el futuro cotidiano.
  ja: «します» suele ser "hacer", pero aquí, tras «に», significa decidirse por algo. También sirve para pedir comida.
no-bag:
  from: 765e29
  labels: yo | no | necesitar | bolsa
  keywords: plástico, funda, caja, empacar, sin bolsa
  glosses: a = una | no = ninguna | have = tengo | tr/gerek = necesidad | fr/besoin = necesidad
  en: «Bag» conserva aquí su «a», aunque la frase sea negativa. Puede ser una bolsa de papel, de plástico o de cuero.
  tr: El turco dice "no hay necesidad de bolsa", sin ninguna persona. «Poşet-» es una bolsa de plástico, del francés "pochette".
  es: «Bolsa» va sin artículo, porque es cualquier bolsa. El inglés dice "una bolsa", y el italiano, "la bolsa".
  de: «Keine» junta "no" y "una". Una «Tüte» es de papel o plástico, y una bolsa más firme es una "Tasche".
  fr: «Pas» parte la expresión "tener necesidad". En la caja basta con "pas besoin de sac".
  it: 'La bolsa es el sujeto: «serve» funciona como "hace falta". En buena parte de Italia se llama "busta".'
  pt: Una «sacola» es una bolsa de compras con asas, y "bolsa", un bolso de mano. En Portugal dicen "saco".
  ja: La bolsa "no hace falta". Muchos lo suavizan con "daijōbu desu", "así está bien".
give-receipt:
  from: a23826
  labels: poder | yo | tener | el | recibo
  keywords: factura, comprobante, boleta, tiquete, ticket, caja
  glosses: you = usted
  en: «Could I have», "¿podría tener?", es mucho más amable que "give me", deme. La p de «receipt» es muda.
  tr: Preguntas si puedes tomarlo, y "yo" va en la partícula interrogativa «miyim». La terminación de objeto «-i» señala un recibo concreto.
  es: El español pregunta si el otro lo «podría» dar, como el portugués. El inglés, el alemán, el francés y el italiano preguntan aquí "¿podría tener el recibo?".
  de: «Könnte» abre la pregunta y manda «haben» al final. «Bon» abrevia "Kassenbon", el comprobante de caja.
  fr: Poner «je» tras el verbo hace una pregunta muy cortés. El comprobante de caja también se llama "le ticket".
  it: «Potrei», "podría", es más suave que "posso". «Lo» es el artículo masculino ante s más consonante.
  pt: Pides que te lo den, con «me» justo antes de «dar». El comprobante fiscal de Brasil es la "nota fiscal".
  ja: «いただけます» es un humilde "puedo recibir". «レシート» es el comprobante de caja; el que sirve para gastos es un "ryōshūsho".
return-shirt:
  from: e1f987
  labels: yo | querer | devolver | esta | camisa
  keywords: devolución, reembolso, cambio, cambiar, regresar, ropa
  glosses: return = devolución
  en: Con un objeto, «return» es "devolver". Sin él, es "volver".
  tr: El sustantivo «iade» necesita «etmek» para hacer de verbo. La k de "gömlek" se suaviza en ğ ante la terminación de objeto.
  es: El español separa «Devolver» de "volver", que en inglés pueden ser un mismo verbo. El turco y el japonés usan un sustantivo con "hacer".
  de: «Zurückgeben», "dar de vuelta", va al final. Un «Hemd» tiene cuello y botones; un "Shirt" alemán es una camiseta.
  fr: «Voudrais» es más cortés que "veux", quiero. «Rendre» es devolver, y una «chemise», una camisa de botones.
  it: «Restituire» es el "devolver" de todos los días. Las tiendas llaman "il reso" a la devolución.
  pt: «Devolver» implica recuperar tu dinero. Para cambiar la camisa, pide "trocar".
  ja: «返品» es "devolver mercancía", y "querer" es la terminación «-たい». Dejar la frase en «が», "pero", suaviza el pedido.
anything-cheaper:
  from: b31a66
  labels: haber | relleno | algo | barato | más
  keywords: económico, precio, oferta, menos caro, presupuesto
  glosses: has = tiene | a = una | en/Is = hay | fr/y = ahí | it/C' = ahí
  en: En inglés los adjetivos suelen ir antes del sustantivo, pero siguen a «anything», igual que a nuestro "algo".
  tr: «Var» dice que algo existe, y «mı» lo vuelve pregunta. Si no hay, la respuesta es "yok".
  es: «Hay» es una sola palabra, y «algo» no cambia al preguntar, mientras que el inglés pasa aquí de "something" a "anything". En vez de "más barato", el francés dice "menos caro".
  de: Tras «etwas», el adjetivo se vuelve sustantivo, con mayúscula. «Günstig-» es buen precio, y "billig" puede sonar a mala calidad.
  fr: Para "más barato", el francés suele decir «moins cher», "menos caro". Puede ir sin sustantivo.
  it: «Qualcosa» necesita «di» ante un adjetivo. «Economico» es la palabra normal para "barato".
  pt: En Brasil usan «tem», "tiene", sin sujeto, por "hay". Portugal y la escritura formal usan "há".
  ja: «の» tras un adjetivo sustituye al sustantivo, como "uno" en "uno más barato".
in-blue:
  from: 5b54c9
  labels: eso | venir | en | azul
  keywords: color, disponible, otro, tienen, celeste, existencias
  glosses: has = tiene | fr:exists = existe
  en: 'Nada se mueve: «Come in» se usa para los colores y tallas de un producto, igual que "venir en".'
  tr: 'El turco pregunta "¿existe su azul?". La terminación «-si» convierte el color en sustantivo: el azul.'
  es: Un producto «Viene» en un color, igual que en inglés. Las otras seis frases preguntan si "hay" o si "existe".
  de: «Gibt es» significa "hay", y la cosa es «das». Tras «in», el color es un sustantivo y lleva mayúscula.
  fr: El francés pregunta si "existe" en azul. Tras «en», el color queda en masculino, sea cual sea la cosa.
  it: «Blu» es un azul oscuro. En Italia, el "azzurro", más claro, cuenta como un color aparte.
  pt: 'Con «Tem», sin sujeto, preguntas si la tienda lo tiene. Para decir que sí se repite el verbo: "tem".'
  ja: Pides "el azul de esto". «青» nombra también el verde del semáforo.
sell-stamps:
  from: 56a5c0
  labels: ustedes | vender | estampillas
  keywords: sellos, timbres, postal, correo, carta, vender
  glosses: Q-you = Q-ustedes | fr/des = unos
  en: «You» es la tienda en conjunto, como "ustedes". El presente simple pregunta qué vende por lo general.
  tr: La mercancía en general queda en singular y sin terminación. «Pul» también es una escama o una lentejuela.
  es: El plural «-en» se dirige a la tienda, como en italiano y portugués. El sustantivo va sin artículo, mientras que el francés lo pone.
  de: El prefijo «ver-» convierte "kaufen", comprar, en "vender". «Brief-» significa carta.
  fr: El plural necesita «des», donde el español no pone nada. En Francia, un "tabac" suele vender estampillas.
  it: En Italia es habitual hablarle a la tienda en plural, con «-ete», aunque haya un solo empleado.
  pt: El plural «vocês» pregunta por el negocio. El singular "você" se dirigiría al empleado en particular.
  ja: «-ています» pregunta qué se vende habitualmente. "Urimasu ka" a secas preguntaría si están dispuestos a vender.
kilo-apples:
  from: b8e7f1
  labels: un | kilo | manzanas | por favor
  keywords: fruta, mercado, peso, kilogramo, verdulería, libra
  en: «Of» une la medida con la mercancía, como "de". En Estados Unidos se pesa por libras, y un kilo son unas 2.2.
  tr: Tras una medida, el sustantivo queda en singular, y no hay palabra para "de".
  es: La medida se une con "de", que aquí el turco, el alemán y el japonés no necesitan. «Un» es a la vez artículo y número; el inglés los separa.
  de: La mercancía sigue a la medida sin "de". Solo la diéresis hace de «Äpfel» el plural de "Apfel".
  fr: Una cantidad lleva «de» a secas, no "des". Añade "de terre" a «pommes» y tendrás papas.
  it: El italiano escribe el sonido k con ch, de ahí «chilo». «Mele» son manzanas, no melones.
  pt: En Brasil, la fruta suele ir en singular. «Quilo» se escribe con qu, aunque su símbolo sigue siendo kg.
  ja: Primero va la mercancía, y la cantidad sigue a «を». «キロ» sirve para kilogramos y kilómetros.
when-close:
  from: c9fb0d
  labels: a | qué | hora | ustedes | cerrar
  keywords: horario, cierre, abierto, hasta cuándo, cerrar
  glosses: de/Wann = cuándo
  en: 'La pregunta suele omitir "at", a, aunque la respuesta sí lo lleva: "at six".'
  tr: 'El turco pregunta "a cuántas horas". «-ta» es "a", y la respuesta también lo lleva: "beşte", a las cinco.'
  es: El español pregunta por la «hora», donde el inglés dice "tiempo". El plural «cierran» se dirige a todo el personal, sin pronombre.
  de: «Wann», cuándo, cubre todo "a qué hora". Al conversar también oirás "wann machen Sie zu?".
  fr: El francés hablado suele dejar los interrogativos al final, justo donde irá la respuesta.
  it: El plural «-ete» se dirige al negocio. Muchas tiendas chicas cierran también al mediodía, así que quizá oigas dos horas.
  pt: «Horas» va en plural incluso al preguntar. En Brasil suele omitirse la "a" del más cuidado "a que horas".
  ja: «閉まります» es lo que hace la tienda por sí sola. Si una persona cierra algo, el verbo es otro, "shimemasu".
suits-you:
  from: 3247e2
  labels: ese | color | sentar bien | te
  keywords: lucir, favorece, cumplido, te ves bien, ropa, combinar
  glosses: pt/você = ti | de/Die = la
  en: «Suits» es que te favorece, y "fits", que es de tu talla. El español dice "queda bien" para ambos.
  tr: Las cosas le sientan "a" una persona, de ahí «sana». La misma raíz da "yakışıklı", guapo.
  es: En español, un color «queda bien». En alemán "está de pie", en francés "va bien" y en portugués "combina".
  de: Lo que te queda bien "te está de pie". Al hablar, el artículo «die» también hace de "ese".
  fr: El color "te va bien", como también decimos. «Cette» significa "esta" y "esa", y el color es femenino.
  it: «Ti sta bene» es un cumplido sobre la ropa. Tras un percance, las mismas palabras significan "te lo mereces".
  pt: El color "combina con" la persona, como una prenda con otra. «Cor» es femenino, de ahí «essa».
  ja: «その» señala algo cercano a quien escucha, así que el "te" queda claro. En el habla informal, una pausa reemplaza a la partícula.
cash-only:
  from: 9914ce
  labels: nosotros | solo | aceptar | efectivo
  keywords: sin tarjeta, pago, pagar, dinero, billetes, al contado
  glosses: do = hacer | take = tomamos | but = más-que | the = las | fr/espèces = especies
  en: «Only» va antes del verbo, aunque limita a «cash». Los letreros lo acortan a "cash only".
  tr: Aquí "aceptar" es el sustantivo «kabul» con un verbo auxiliar. La terminación «-uz» es "nosotros".
  es: Donde decimos «efectivo», el alemán dice literalmente "dinero desnudo", y el francés, "especies". "Solo" va antes del verbo, como en portugués.
  de: «Bargeld» es literalmente "dinero desnudo", y no tiene que ver con bares. Los letreros dicen "nur Barzahlung".
  fr: «N'» con «que» equivale a "no… más que". «Espèces» es el efectivo, lo contrario de nuestro pago "en especie".
  it: «Contanti» es plural y viene de "contare", como "al contado". «Solo» va justo antes de la palabra que limita.
  pt: «Dinheiro» es "dinero" en general, pero en una caja significa billetes y monedas.
  ja: 'La tienda da un dato: "el pago es solo en efectivo". «のみ» es el gemelo formal del cotidiano "dake".'
wrap-it:
  from: ebc84e
  labels: poder | usted | envolver | lo
  keywords: regalo, papel, empacar, paquete, envoltura, moño
  en: La w de «wrap» es muda. Para asegurarte papel y cinta, di "gift-wrap".
  tr: Pides que "hagan paquete". En un restaurante, las mismas palabras piden la comida para llevar.
  es: «-lo» se pega al infinitivo, como en italiano. El francés lo pone entre los dos verbos, y aquí el turco y el portugués lo omiten.
  de: «Einpacken» puede ser solo meterlo en una bolsa. Pon delante "als Geschenk" para que sea para regalo.
  fr: «L'» va antes de su propio verbo, no antes de «pouvez». Si es para regalo, pide "un paquet cadeau".
  it: El verbo viene de "carta", papel, así que es literalmente "empapelarlo".
  pt: «Embrulhar» es envolver, no embrollar. En Brasil suele omitirse el objeto; añade "para presente" si es para regalo.
  ja: El "poder" es de quien habla, no del empleado. «もらえます» pregunta si se puede recibir el favor de que lo envuelvan.
bought-yesterday:
  from: 285acc
  labels: yo | comprar | lo | ayer
  keywords: compra, comprar, devolver, reembolso, recibo
  glosses: en:bought = compré | pt:bought = compré | ja:bought = compré | es:bought = comprar
  en: Un tiempo terminado como «yesterday» pide el pasado simple. "I have bought" no puede acompañarlo.
  tr: El verbo completo para comprar es "satın almak", pero suele bastar «aldım», que también es "tomé".
  es: La frase empieza por su objeto, «lo». La «-é» dice "yo" y el pasado, sin el auxiliar del alemán, el francés y el italiano.
  de: El alemán hablado usa el pasado compuesto incluso con «gestern», ayer. Sus dos partes encierran el resto de la frase.
  fr: «L'» oculta el género de la cosa, pero el participio lo muestra al escribir. Para algo femenino, escribe "achetée".
  it: El pronombre "lo" se reduce a «l'» ante «ho». Para algo femenino, el participio pasa a "comprata", cosa que el español no hace.
  pt: 'En Brasil suele omitirse el "lo" si la cosa está a la vista. Portugal lo conserva: "comprei-o ontem".'
  ja: Una palabra de tiempo y un verbo forman toda la frase. «昨日» no lleva partícula, y «-ました» es el pasado cortés.
give-discount:
  from: 9b4f5c
  labels: poder | usted | dar | me | un | descuento
  keywords: rebaja, regatear, más barato, precio, oferta, rebajar
  glosses: do = hacer
  en: Un descuento se "da". «Give» lleva dos objetos seguidos, primero la persona y luego la cosa, sin "to".
  tr: El descuento se "hace", como en español. «İndirim» es literalmente una bajada, y es la palabra de los letreros de rebajas.
  es: En español el descuento se hace, como en turco e italiano; en inglés y alemán se da. «Me» se adelanta a los dos verbos.
  de: Quien recibe, «mir», va antes de lo que se da. Un «Rabatt» se descuenta antes de pagar.
  fr: '"Hacerle un precio" a alguien es bajárselo. La palabra formal para un descuento es "réduction".'
  it: El descuento se "hace", como en español. "Un" pasa a «uno» ante s más consonante.
  pt: En Brasil suelen suavizar «desconto» como "descontinho". Pagar "à vista", al contado, es el motivo habitual para lograrlo.
  ja: «値引き» es "jalar el precio". En Japón casi no se regatea, salvo en mercados de pulgas y tiendas de electrónica.
real-leather:
  from: f07444
  labels: ser | esto | auténtico | cuero
  keywords: piel, genuino, falso, de verdad, sintético, material
  en: El nombre del material va aquí sin artículo. Las etiquetas dicen "genuine" donde la gente dice «real».
  tr: «Mi» hace la pregunta y sigue a lo que está en duda. «Deri» es el cuero y la piel.
  es: «Auténtico» sigue a su sustantivo, como en portugués. Las otras seis frases lo ponen delante, incluso la francesa y la italiana.
  de: Sin artículo delante, «echtes» muestra con su terminación «-es» que «Leder» es neutro.
  fr: El nombre del material lleva aquí «du». Antes del sustantivo, «vrai» es "auténtico", y después, "verídico".
  it: «Pelle» es la piel y también el cuero suave. El cuero duro de suelas y cinturones es "cuoio".
  pt: «Legítimo» significa aquí auténtico, y va al final. En Portugal, los artículos de cuero suelen ser "de pele".
  ja: «本» se conoce sobre todo como "libro", pero como prefijo significa "auténtico". «革» es cuero.
sold-out:
  from: a63978
  labels: todo | estar | agotado
  keywords: se acabó, no queda, vendido, existencias, no hay
  glosses: is = está | ja:is = es
  en: «Out» añade a "vendido" la idea de "hasta que no quede nada", igual que en "run out", acabarse.
  tr: 'El turco cuenta un hecho: "todo se acabó". «Tükendi» es también la etiqueta de lo agotado en las tiendas en línea.'
  es: «Agotado» sirve para mercancías y personas, como en francés e italiano. El inglés y el alemán dicen "vendido del todo".
  de: «Aus-», "hasta el final", se une a "verkauft", vendido, y va primero.
  fr: «Épuisé» viene de "puits", pozo, como si lo hubieran secado. Un espectáculo sin entradas está "complet".
  it: El verbo va antes que su sujeto. «Tutto esaurito» es también el letrero de un teatro o un hotel lleno.
  pt: «Esgotado» viene de "gota", como "agotado". «Tudo» suele ir tras el verbo.
  ja: «売り切れ» es un sustantivo formado por "vender" y "acabarse". Se enciende en las máquinas cuando se agota una bebida.
who-is-next:
  from: 8e6da0
  labels: quién | ser | siguiente
  keywords: fila, cola, turno, próximo, le toca, esperar
  glosses: turn = turno
  en: «Next» va sin artículo ni sustantivo. «Who's» suena exactamente igual que "whose", de quién.
  tr: «Sıradaki» se forma con «sıra-» (fila), «-da-» (en) y «-ki» (el que). Los empleados suelen llamar con esa sola palabra.
  es: El español pregunta con un verbo, «sigue». El inglés, el alemán, el italiano y el portugués dicen "quién es el próximo", y el francés, "de quién es el turno".
  de: «Wer» significa "quién". «Nächste» hace de sustantivo, así que lleva artículo y mayúscula.
  fr: El francés pregunta de quién es el turno. «Le tour» es el turno, y "la tour", la torre.
  it: «Prossimo» necesita su artículo. En un mostrador también oirás "a chi tocca?", ¿a quién le toca?
  pt: «Próximo» es "siguiente" y "cercano", como en español. Se usa el masculino si no sabes quién será.
  ja: «どなた» es el "quién" respetuoso, adecuado para clientes. La palabra cotidiana es "dare".
lend-euros:
  from: 011fa6
  labels: prestar | me | diez | euros
  keywords: préstamo, dinero, plata, deber, pedir prestado
  glosses: give = da | en/Lend = presta | de/Leih = presta | fr/Prête = presta | pt/empresta = presta | ja/貸して = presta
  en: 'Prestar es «Lend», y pedir prestado, "borrow". Muchos le darían la vuelta: "can I borrow ten euros?".'
  tr: Prestar dinero es "dar deuda". Lo que se devuelve tal cual, como un libro, se presta con "ödünç".
  es: «-me» se pega a la orden en «préstame», como en italiano. El español pone los euros en plural; aquí el turco, el alemán y el italiano, no.
  de: «Euro» queda en singular tras un número. "Leihen" es prestar y pedir prestado, y el pronombre aclara cuál.
  fr: La x de «dix» suena como una s sonora ante «euros» y enlaza las dos palabras.
  it: «Euro» no cambia en plural. La orden a un amigo lleva «-mi» al final, como "préstame".
  pt: El habla de Brasil empieza con «me», aunque la gramática formal lo critique. En Portugal dicen "empresta-me".
  ja: La forma en «-て» es por sí sola un pedido amistoso. La cantidad va justo antes, sin partícula.
going-to-market:
  from: 35ac0a
  labels: yo | ir | a | el | mercado
  keywords: compras, mandado, feria, tianguis, puestos, súper
  glosses: 'am = estoy | going = yendo | pt/Vou = voy | pt/à = a-la : a + la'
  en: «I'm going» puede ser que vas en camino o que estás por salir, igual que "voy".
  tr: «Pazar-» es un mercado al aire libre, y también el domingo. Un "market" turco es una tienda de comestibles.
  es: «Voy» basta, donde el inglés dice "estoy yendo". «Al» funde dos palabras, como en alemán, francés, italiano y portugués.
  de: «Zum» es "zu dem" en una palabra. «Gehe» sugiere ir a pie; en auto o en bici dirías "fahre".
  fr: La preposición "à" y el artículo "le" se funden en «au», que suena como una o.
  it: «Al» une "a" e "il", como en español. «Vado» es "voy", forma irregular de "andare".
  pt: El acento de «à» muestra que son dos palabras, "a la". Una «feira» es un mercado callejero, y "mercado" suele ser una tienda.
  ja: Al salir a un mandado dices "voy y vengo". «くる» promete que volverás.
pants-tight:
  from: 8b2a93
  labels: estos | pantalones | estar | apretados
  keywords: jeans, ajustado, chico, talla, apretar, estrecho
  glosses: are = están | is = está | tr/pantolon = pantalón | tr/dar = apretado | de/Hose = pantalón | de/eng = apretado | fr/pantalon = pantalón | fr/serré = apretado | pt/calça = pantalón | pt/apertada = apretado | ja/ズボン = pantalón | ja/きつい = apretado
  en: Una sola prenda va toda en plural. En el Reino Unido, «pants» es ropa interior, así que di "trousers".
  tr: Solo el orden hace la frase. Con «dar» antes de «pantolon», sería solo "este pantalón apretado".
  es: De las ocho frases, solo esta dice a quién le aprieta, con «me queda». «Pantalón» admite singular y plural; el inglés y el italiano usan el plural.
  de: Un pantalón es una «Hose», en singular y en femenino. «Eng» es estrecho o ajustado.
  fr: Una prenda va en singular, así que "des pantalons" serían varios. «Serré» no es "cerrado"; también describe un café corto y fuerte.
  it: Una prenda va en plural, y «questi» y «stretti» concuerdan con la «-i».
  pt: Un acento separa «esta» de «está», como en español. «Calça» es singular en Brasil, y "calças" en Portugal.
  ja: «きつい» significa por sí solo "aprieta", y también describe un trabajo duro. Las tiendas suelen llamar "pantsu" al «ズボン».
spent-all:
  from: 57514a
  labels: yo | gastar | todo | mi | dinero
  keywords: plata, sin un peso, quebrado, presupuesto, gastar, lana
  glosses: en:spent = gasté | es:spent = gastar | pt:spent = gastar | it:the = los | it:my = mis | it/tutti = todos | it/soldi = dineros
  en: «All» va antes de «my», como en español. El inglés usa el mismo verbo para gastar dinero y pasar el tiempo.
  tr: La misma letra trabaja dos veces. En «paramı», la m es "mi", y en «harcadım», "yo".
  es: «Gasté» va sin auxiliar, y el posesivo, sin el artículo del italiano y el portugués. Nuestra "plata" usa la misma imagen que el francés.
  de: Gastar es "dar hacia afuera". El «-ge-» del participio se cuela entre «aus-» y el verbo.
  fr: «Argent» es dinero y plata. «Dépensé» es "gastado", y no se usa para pasar el tiempo.
  it: «Soldi», el dinero, es plural, así que «tutti», «i» y «miei» también lo son.
  pt: «Todo» acompaña a un sustantivo y suele traer el artículo «o». Sin sustantivo es "gastei tudo".
  ja: El dinero simplemente se "usa". La terminación «-ちゃった» añade que ya no queda y que más bien lo lamentas.
think-about-it:
  from: 75a612
  labels: yo | pensar | sobre | eso
  keywords: considerar, decidir, quizás, no estoy seguro, luego
  glosses: fr:go = voy
  en: Pensarse algo es «think about», con preposición. En una tienda, suele ser una forma cortés de irse sin comprar.
  tr: La terminación «-eyim» significa "déjeme". «Biraz» lo suaviza, y no se dice qué vas a pensar.
  es: Aquí "pensar" lleva un simple «Lo», sin preposición. El inglés dice "pensar sobre eso", y el portugués, "pensar en eso".
  de: «Darüber» es "sobre eso" en una palabra y al revés. «Nach» convierte pensar en reflexionar.
  fr: Una sola letra, «y», equivale a "en eso". Sopesar una decisión es «réfléchir» más que "penser".
  it: «Ci» significa "en eso", y «-ò» es "yo" en futuro. Ojo con "ci penso io", que significa "yo me encargo".
  pt: «Nisso» funde "em" e "isso", así que piensas "en eso". En una tienda suele bastar «vou pensar».
  ja: «-おきます» añade el matiz de hacerlo para más adelante. Un vendedor suele entenderlo como un no cortés.
handmade:
  from: 0e84f1
  labels: esta | alfombra | estar | mano | hecha
  keywords: tapete, artesanal, artesanía, tejido, recuerdo, artesano
  glosses: by = a
  en: «Handmade» es "hecha a mano" en una palabra, con la mano primero y sin preposición.
  tr: «El yapımı» son dos sustantivos, "mano hechura", unidos por la «-ı» final. Un «halı» tiene pelo; el tejido plano es un "kilim".
  es: «Hecha» concuerda con «alfombra», palabra de origen árabe. El español usa aquí «está», mientras que el portugués dice "es".
  de: El compuesto une "mano" y "hecho", en ese orden. Un vendedor puede decir "handgeknüpft", anudada a mano.
  fr: «Fait main», "hecho mano", es la forma corta de "fait à la main" que usan vendedores y etiquetas.
  it: «A mano» va sin artículo, como en español. «Fatto» concuerda con la cosa, así que un bolso sería "fatta a mano".
  pt: «Feito» es el participio irregular de "fazer". Un «tapete» es una alfombra suelta; la de pared a pared es "carpete" en Brasil.
  ja: En este compuesto, "tsukuri", hechura, se suaviza en "zukuri". «手作り» se dice también de la comida casera.
second-is-free:
  from: 78aafd
  labels: el | segundo | ser | gratis
  keywords: dos por uno, oferta, promoción, regalo, gratuito
  glosses: fr/offert = regalado
  en: «One» sustituye al sustantivo y aquí no es un número. «Free» es "gratis" y también "libre".
  tr: «İki-» es "dos", «-nci-» lo vuelve "segundo", y «-si» añade "de ellos". Los avisos oficiales dicen "ücretsiz" en vez de «bedava».
  es: El español separa «gratis» de "libre", que en inglés son una palabra. «El segundo» basta, sin la palabra que añade el inglés en lugar del sustantivo.
  de: El artículo sigue el género del sustantivo que se sobrentiende, así que también puede ser "der" o "die". "Kostenlos" es otra palabra para «gratis».
  fr: Las tiendas prefieren «offert», regalado, al simple "gratuit". No significa que solo esté en oferta.
  it: «Gratis» nunca cambia de terminación. En un restaurante, «il secondo» sería el plato principal.
  pt: El artículo basta para que «segundo» represente la cosa. Al conversar, «grátis» suele ser "de graça".
  ja: «-目» convierte «二つ», dos cosas, en "el segundo". «無料» se escribe "sin" y "tarifa".
where-fitting-room:
  from: 62b06a
  labels: dónde | estar | el | probador
  keywords: vestidor, probarse, ropa, cabina, vestier
  glosses: en/is = está | de/ist = está | fr/est = está | it/è = está | ja/です = está | de/die = la | fr/la = la
  en: Un «fitting room» es el cuarto donde ves si la ropa te queda. También se dice "dressing room" o, en el Reino Unido, "changing room".
  tr: 'La terminación «-i» une los dos sustantivos: "cabina de prueba". «Nerede» va al final y no necesita "está".'
  es: «Probador» lo dice con un sufijo, como el portugués. El inglés, el turco y el francés usan aquí dos sustantivos.
  de: «Wo» significa "dónde". «Umkleidekabine» viene de "umkleiden", cambiarse de ropa, y suele recortarse a "Umkleide".
  fr: Primero va la cabina y luego su función. «Essayage» viene de "essayer", probar.
  it: «Camerino» es una "camera" pequeña, un cuartito, y también el camerino de un actor. "Dove" pierde su e ante «è».
  pt: Un lugar fijo lleva «fica», como "queda". «Provador» viene de "provar", y se escribe con v.
  ja: «試着室» se escribe "probar", "vestir" y "cuarto". «どこ» se queda donde irá la respuesta, justo antes de «です».
pretty-but-small:
  from: 2ff54f
  labels: eso | ser (bonito) | bonito | pero | ser (pequeño) | pequeño
  keywords: lindo, chico, talla, apretado, ropa
  glosses: de/ist = es | fr/est = es | it/È = es | it/è = es | pt/É = es | pt/é = es
  en: Una oración completa tras «but» necesita su sujeto, así que «it's» aparece dos veces. También puedes decir "it's pretty but small".
  tr: Cada adjetivo es una oración entera, sin "es". «Ama» va entre los dos y no necesita coma.
  es: «Pero» añade un inconveniente, y "sino" corrige lo que se negó. El alemán distingue igual; el inglés y el francés, no.
  de: No hace falta repetir «es ist» tras «aber». Aun así, la coma antes de «aber» es obligatoria.
  fr: «Mais», pero, une dos oraciones, cada una con su «c'est». Tras «c'est», los adjetivos quedan en masculino para cualquier cosa.
  it: «Ma» une dos oraciones sin sujeto, como en español. «Carino» es bonito, no cariño; en femenino, "carina" y "piccola".
  pt: «Mas» es "pero", y "mais" es "más". En buena parte de Brasil suenan igual.
  ja: Tras «です», «が» significa "pero" y no marca ningún sujeto. Cierra la primera oración, así que la pausa va después.
buy-if-fits:
  from: c0fd0d
  labels: yo | comprar | lo | si | eso | quedar bien
  keywords: talla, probarse, ropa, llevar, servir, comprar
  en: Las dos oraciones hablan del futuro, pero solo la principal lleva «'ll». Tras «if», el verbo queda aquí en presente.
  tr: La condición va primero, y "si" es la terminación «-sa». «Olur-», normalmente "se vuelve", dicho de la ropa es "queda bien".
  es: El presente sirve a ambos lados de «Si». El inglés pone un futuro en la principal, y el portugués, un futuro de subjuntivo en la condición.
  de: «Wenn» es "si" y "cuando", y manda su verbo al final de la oración. La coma anterior es obligatoria.
  fr: 'Esta condición con «si» lleva presente, no futuro. La ropa que te queda "te va": «ça me va».'
  it: «Se» es "si"; no lo confundas con "sì", que afirma. Cualquiera de las dos oraciones puede ir primero, ambas en presente.
  pt: La condición suele ir primero. Tras «se», «servir» parece infinitivo, pero es el futuro de subjuntivo.
  ja: La condición va primero, y "si" es la terminación «-ば» que la cierra. Lo que queda bien es la talla, no la prenda.
