going-home:
  from: 5a9f5d
  labels: yo | ir | a | casa
  keywords: irse, volver, regresar, hogar, marcharse
  glosses: am = estoy | going = yendo | the = la | return = volver
  en: Aquí «home» no lleva "to", aunque sí se va "to school" y "to work".
  tr: La terminación «-e» hace el papel de "a". La raíz "git-" se suaviza en «gid-» ante vocal.
  es: «Me» convierte "ir" en marcharse, y «casa», sin artículo, ya es la tuya. El francés sí pone aquí el artículo.
  de: «Nach Hause» es "a casa". Cuando ya llegaste, estás "zu Hause", en casa.
  fr: «Rentre» es el verbo de volver adonde vives, así que a menudo basta «je rentre».
  it: «A casa» es tanto "a casa" como "en casa". El verbo dice cuál.
  pt: «Para» sugiere ir a un lugar para quedarse. Al hablar se reduce a "pra".
  ja: Para ir a la propia casa no suele usarse el verbo "ir". «帰る» es volver al lugar al que perteneces.
turn-off-light:
  from: f46677
  labels: poder | tú | apagar | la | luz
  keywords: lámpara, foco, oscuro, interruptor, dormir, apaga
  glosses: Q-you = Q-tú | can-you = puedes | de/das = el
  en: 'Apagar son dos palabras, «turn off», y pueden separarse: "turn the light off" vale igual.'
  tr: Las luces se "cierran", como las puertas. La terminación de objeto de «ışığı» indica que es una luz concreta.
  es: «Apagar» es un solo verbo, donde el inglés y el alemán suman una partícula. Su gemelo portugués significa además "borrar".
  de: «Kannst» manda el otro verbo al final, donde «aus-» (apagado) y «-machen» (hacer) se escriben juntos.
  fr: Entre amigos, la pregunta conserva el orden de la afirmación. «Éteindre» es pariente de "extinguir".
  it: Un solo verbo, «spegnere», sirve para luces, teléfonos, motores y llamas, como "apagar". Su opuesto es "accendere".
  pt: «Apagar» es para luces y llamas, y también significa "borrar". Para la tele o el celular, di "desligar".
  ja: La luz de un cuarto es simplemente «電気», "electricidad". «もらえる» pregunta si puedes recibir el favor.
take-off-shoes:
  from: 20da5f
  labels: por favor | quitarse | sus | los | zapatos
  keywords: descalzarse, sacarse, pantuflas, calzado, entrada, invitado
  glosses: your = sus | you = usted | pull = jale | en/take = tome | tr/çıkarın = quítese | fr/Enlevez = quite | it/tolga = quite | pt/tire = quite | ja/脱いで = quítese | it/le = las
  en: 'El inglés dice de quién son los zapatos aunque sea obvio: pone «your» donde nosotros decimos "los".'
  tr: Una palabra apila «ayakkabı-» (zapato), «-lar-» (plural), «-ınız-» (sus) y la terminación de objeto.
  es: «-se» ya dice de quién son, así que basta «los». El inglés, el turco y el francés dicen "sus zapatos".
  de: El verbo "ausziehen" se parte a ambos lados de su objeto. «Sie» es parte de la orden cortés, y es obvio de quién son los zapatos.
  fr: «Vos» es plural porque los zapatos lo son. Es igual para un invitado o para varios.
  it: 'En la orden cortés, «si» va antes del verbo. Con un amigo pasa al final: "togliti le scarpe".'
  pt: «Tire» es "quite", no "bote". Basta el artículo «os», sin "se", porque nadie pensaría en los zapatos de otro.
  ja: «脱いで» es quitarse ropa o calzado. En una casa japonesa, los zapatos se quitan justo al entrar.
make-yourself-home:
  from: c66d39
  labels: sentirse | como | en | casa
  keywords: bienvenido, póngase cómodo, invitado, relajarse, anfitrión
  glosses: your = su | you = usted | do = haga | make = haga | tr/hissedin = sienta | de/Fühlen = sienta | ja/くつろいで = relájese
  en: Una frase hecha en la que no se "hace" nada. Invita a relajarse y a dejar de pedir permiso.
  tr: '«Evinizde» es toda una frase en una palabra: "casa", "su", "en". A menudo se añade después "gibi", como.'
  es: El español pide sentirse en casa, con «Siéntase», como el alemán y el portugués. El francés y el italiano dicen "haga como en su casa".
  de: Sentirse es reflexivo, con «sich». «Zu» suele ser "a", pero en «zu Hause» significa "en".
  fr: La palabrita «chez» significa "en casa de", así que no hace falta nombrar la casa.
  it: Se le pide al invitado que haga como en su casa. En esta frase, el posesivo sigue a «casa» y va sin artículo.
  pt: Un guion une «-se» al verbo. Los anfitriones también dicen "fique à vontade", póngase cómodo.
  ja: No se menciona ninguna casa. El anfitrión solo pide relajarse, y «どうぞ» lo vuelve una invitación.
dinner-ready:
  from: 510932
  labels: la | cena | estar | lista
  keywords: comida, a comer, servida, mesa, cenar
  glosses: is = está | de/Das = el | fr/Le = el | pt/O = el
  en: Las comidas de todos los días suelen ir sin artículo. "The dinner" sería una cena especial.
  tr: «Yemek» es cualquier comida, y también el verbo "comer". El nombre completo de la cena es "akşam yemeği".
  es: Con «está», «lista» significa "preparada"; con "es", sería "astuta". La cena lleva el artículo que el inglés omite.
  de: La llamada a la mesa es igual a cualquier hora. Para nombrar la cena, di "Abendessen".
  fr: «Dîner» es la cena en Francia, pero en Quebec y Bélgica suele ser el almuerzo.
  it: «Pronta» significa "lista" y concuerda con «cena». El masculino "pronto" es también como se contesta el teléfono.
  pt: «Jantar» es también el verbo "cenar". El artículo «o» lo vuelve sustantivo.
  ja: «ご飯» es el arroz cocido y, de ahí, cualquier comida. El pasado «できた» dice que acaba de quedar lista.
wash-dishes:
  from: 29db73
  labels: yo | lavar | los | platos
  keywords: trastes, loza, fregar, vajilla, quehacer, limpiar
  glosses: go = voy | do = hacer | de/das = el | de/Geschirr = vajilla | fr/la = la | fr/vaisselle = vajilla | pt/a = la | pt/louça = loza | it/Lavo = lavo
  en: «I'll» hace un ofrecimiento en el momento. «Dishes» abarca también ollas, vasos y tenedores.
  tr: «Bulaşık-» nombra los platos sucios. «Ben» va justo antes del verbo para recalcar quién lo hará.
  es: Como «yo» suele callarse, decirlo basta para ofrecerse. El español usa el presente, donde el inglés y el francés usan una forma de futuro.
  de: La ropa y las manos llevan "waschen", pero los platos suelen llevar "spülen". «Geschirr» es singular, como "vajilla".
  fr: En francés se "hace" la vajilla, «vaisselle», en singular. «Vais» forma el futuro próximo.
  it: Poner «io» tras el verbo significa "los lavo yo", como en español.
  pt: El singular «louça», como "loza", es todo lo que hay en el fregadero. En Portugal suele ser "loiça".
  ja: «私が» se dice porque lo que importa es quién lo hará. Los platos van primero, como tema.
lock-door:
  from: 00d58e
  labels: tú | cerrar con llave | la | puerta
  keywords: seguro, cerrojo, candado, trancar, cerradura, cerrar
  glosses: by = a | pt:locked = trancó
  en: «Did» lleva la pregunta y el pasado, así que «lock», cerrar con llave, queda en su forma básica.
  tr: El sustantivo «kilit-» (cerradura) se vuelve verbo con «-le-». En pasado, «mi» sigue a la terminación de persona.
  es: El español añade «con llave», como aquí el francés y el italiano. El inglés, el turco y el portugués tienen un verbo propio.
  de: '"Geschlossen" a secas es "cerrado". El prefijo «ab-» echa la llave.'
  fr: Lo cotidiano es "fermer à clé", cerrar con llave, y la puerta va en medio.
  it: «Chiuso» significa "cerrado". «A chiave» añade que fue con llave.
  pt: «Trancou» es cerrar con llave en un solo verbo. Viene de "tranca", la barra que asegura una puerta.
  ja: «鍵» es la llave y la cerradura, y se le "echa" a la puerta. La entonación ascendente hace la pregunta.
take-shower:
  from: c37db1
  labels: yo | necesitar | tomar | una | ducha
  keywords: bañarse, ducharse, baño, regadera, lavarse
  glosses: do = hacer | de:must = debo | fr:must = debo | pt/um = un
  en: «Need» lleva «to» ante otro verbo. En Estados Unidos la ducha se toma, con «take»; los británicos suelen decir "have".
  tr: El turco dice "mi tomar ducha es necesario", con el "mi" en la «-m» de «almam». «Duş» viene del francés "douche".
  es: El español dice aquí «darme una ducha». El inglés, el turco y el francés usan "tomar", y el italiano, "hacer".
  de: Un verbo, «duschen», dice "ducharse", sin reflexivo. Sigue directamente a «muss», sin "zu".
  fr: En francés la ducha se toma. «Dois» vale por "debo" y "necesito", y nada lo une al verbo siguiente.
  it: En Italia la ducha se "hace". Muchos dicen "farmi una doccia", hacerme una ducha.
  pt: En Brasil, «banho» suele ser una ducha, no un baño de tina. En Portugal también dicen "duche".
  ja: «浴び-» es que algo te caiga encima, sea agua o sol. «-なきゃ», "si no lo hago", es el "tengo que" informal.
take-out-trash:
  from: 887205
  labels: sacar | la | basura
  keywords: botar, tirar, bote, desechos, quehacer, sacar
  glosses: take = toma | pt:take = lleva | bring = trae | carry = lleva | to = hacia | tr/çıkar = saca | fr/Sors = saca | fr/la = la | ja/出して = saca | de/den = el | pt/o = el
  en: Sacar son dos palabras, "tomar" y "fuera". «Trash» no tiene plural, y en el Reino Unido es "rubbish".
  tr: «Çık-» es "salir", y «-ar» lo convierte en "hacer salir". Sin más terminaciones, es una orden informal.
  es: «Saca» lleva la dirección dentro del verbo. El inglés, el alemán, el italiano y el portugués añaden una palabra para "afuera".
  de: «Raus», afuera, espera hasta el final. El alemán usa «bring» para traer y para llevar.
  fr: En francés se saca el bote. Se llama así por Eugène Poubelle, el funcionario que lo impuso en París.
  it: «Porta» es aquí "lleva", no "puerta". «Spazzatura» viene de "spazzare", barrer.
  pt: «Leva» es la orden que casi todos usan en casa en Brasil. Por escrito sería "leve".
  ja: Terminar en «-て» hace un pedido informal. El mismo verbo sirve para echar una carta al correo.
moved-last-week:
  from: 6ba4a1
  labels: nosotros | mudarse | la | pasada | semana
  keywords: mudanza, casa nueva, cambiarse, trasteo, dirección, mudarse
  glosses: en:moved = nos-mudamos | pt:moved = mudamos | are = somos | in-the = en-la | past = pasado | pt/passada = pasada
  en: «Moved» a secas se entiende como mudarse de casa. Con artículo, "the last week" sería la última semana.
  tr: El verbo viene de «taşı-», "cargar" o "transportar". «-k» es "nosotros".
  es: «Nos mudamos» es igual en presente y en pasado, como en portugués. Aquí lo aclara «la semana pasada».
  de: Mudarse forma el pasado con «sind». Con "haben uns", el mismo verbo significa que nos cambiamos de ropa.
  fr: «On» es el "nosotros" habitual al conversar. Antes de «semaine», «dernière» significaría la última semana.
  it: «Traslocato» es la mudanza con cajas y muebles. Para instalarse en otra ciudad, di "ci siamo trasferiti".
  pt: «Nós», con acento, es "nosotros", y «nos», sin él, el reflexivo. Sin el reflexivo, «mudamos» también puede ser "cambiamos".
  ja: «先週» une "anterior" y "semana", y no lleva partícula. El verbo significa cambiar de domicilio.
rent-high:
  from: 19ccdd
  labels: el | alquiler | ser | muy | alto
  keywords: renta, arriendo, caro, departamento, casero, costo
  glosses: de/Die = la
  en: Una cantidad como el alquiler es «high», alta, o "low", baja. El departamento mismo es "expensive" o "cheap".
  tr: «Çok» es "muy" y "demasiado", así que esto se oye fácilmente como una queja.
  es: «Alto» sirve para precios, muros y personas, mientras que el inglés y el francés usan varios adjetivos. «Alquiler», del árabe, se entiende en todas partes.
  de: La palabra es «Miete». "Rente" parece "renta", pero es una pensión.
  fr: Los precios y alquileres suelen ser «élevé», "elevado". Los muros y las montañas llevan "haut".
  it: El artículo se reduce a «l'» ante vocal. «Alto» se usa igual que en español, también para personas.
  pt: «Aluguel» es la palabra brasileña. En Portugal, el alquiler de una vivienda es "a renda".
  ja: «高い» significa "es alto" y "es caro". «家賃» se escribe con los signos de "casa" y "tarifa".
someone-knocking:
  from: 0bc61a
  labels: alguien | tocar | puerta
  keywords: llamar, golpear, timbre, visita, abrir
  glosses: is = está | the = la | at = a | on-the = en-la
  en: La puerta se sobrentiende. La primera k de «knocking» es muda.
  tr: «Çalıyor» abarca golpear y tocar el timbre. También es tocar un instrumento, como en español, e incluso robar.
  es: «Tocando» tiene muchos sentidos, y nombrar la puerta aclara cuál es. Aquí al inglés, al alemán y al italiano les basta el verbo.
  de: «Da» señala el sonido y empuja el sujeto tras el verbo. Más corto aún es "es klopft", tocan.
  fr: «Frappe» es el verbo corriente para golpear. «À la porte» aclara que tocan.
  it: «Bussando» ya implica una puerta. «Sta» y la terminación «-ando» indican que pasa ahora mismo, como en español.
  pt: En Brasil se anuncia a alguien nuevo con «tem», que aquí es "hay". En Portugal dicen "está alguém a bater à porta".
  ja: «誰» es "quién", y «-か» lo convierte en "alguien". El verbo es el inglés "knock", golpear, más "hacer".
power-out:
  from: 1ddbbe
  labels: la | electricidad | cortarse
  keywords: apagón, corte, electricidad, corriente, fusible, energía
  glosses: fr:is = está | gone = ida | did = hizo | de/Strom = corriente | fr/courant = corriente | fr/coupé = cortada | it/corrente = corriente | de/Der = el | fr/Le = el
  en: «Power», poder, es la palabra cotidiana para la electricidad. Se "va afuera", igual que se apaga un fuego o una vela.
  tr: En un apagón, la electricidad suele ir en plural. «-il-» vuelve pasivo el verbo, así que no se culpa a nadie.
  es: El español cotidiano llama «luz» a la electricidad, como el portugués. El alemán, el francés y el italiano dicen "corriente".
  de: «Strom» es la corriente y también un gran río. «Ausgefallen» se dice además de trenes y clases cancelados.
  fr: 'El francés describe el resultado: la corriente está cortada. Un apagón es "une coupure de courant".'
  it: Una noticia repentina pone el verbo primero y el sujeto al final, como en español. «Andata» concuerda con «corrente».
  pt: En Brasil la luz "se acaba", como el café o el dinero. También oirás "faltou luz".
  ja: «停電» une los signos de "parar" y "electricidad", y «した» lo vuelve verbo.
faucet-leaks:
  from: 1c58cd
  labels: la | llave | gotear
  keywords: grifo, canilla, fuga, plomero, gotera, agua
  glosses: is = está | de/Der = el | fr/Le = el | it/Il = el
  en: «Faucet» es de Estados Unidos, y los británicos dicen "tap". En ambos países se bebe "tap water", agua de la llave.
  tr: «Damla-» es "gotear", y «-t-» añade "hacer". El agua gotea, y la llave la hace gotear.
  es: En buena parte de América, «llave» nombra la del agua y la de la puerta. Las otras siete lenguas usan dos palabras.
  de: Una llave es literalmente un "gallo de agua". El presente simple «tropft» también cubre "está goteando".
  fr: «Goutte» es también el sustantivo "gota". Para cualquier fuga, di "le robinet fuit".
  it: '«Gocciola» viene de "goccia", gota. También oirás "perde": la llave pierde agua.'
  pt: Una gota es un "pingo", de donde sale «pingando». En Portugal dicen "está a pingar".
  ja: Lo que gotea es el agua, no la llave. «蛇口» se escribe con los signos de "serpiente" y "boca".
tidy-room:
  from: 7593a0
  labels: ordenar | tu | cuarto
  keywords: arreglar, recoger, limpiar, desorden, habitación, recámara
  glosses: gather = junta | put = pon | it:the = la | fr/Range = ordena | pt/Arruma = ordena | ja/片付けなさい = ordena
  en: Con «up», limpiar tiene más que ver con guardar las cosas que con agua y jabón.
  tr: Ordenar un cuarto es "recogerlo", como también decimos. Una sola letra, «-n-», significa "tu".
  es: Un verbo basta para lo que el italiano dice con "pon en orden". «Tu» va sin el artículo del italiano y el portugués.
  de: No pierdas el «auf» del final. Sin él, estás mandando desalojar el cuarto.
  fr: «Ta» es femenino por «chambre», regañes a un niño o a una niña.
  it: «Camera» es un dormitorio y no toma fotos. El posesivo «tua» necesita un artículo delante.
  pt: El verbo "arrumar" sirve para ordenar un cuarto, tender la cama y hacer la maleta. En Brasil también puede ser "arreglar".
  ja: «-なさい» es la orden de padres y maestros. Nunca la uses con un superior.
under-sofa:
  from: 0ea8a5
  labels: el (control) | control | estar | debajo | el (sofá) | sofá
  keywords: remoto, mando, sillón, tele, abajo, perdido
  glosses: is = está | ja:is = es | de/Die = la | fr/La = la
  en: «Remote» abrevia "remote control". El inglés se queda con el adjetivo, y nosotros, con el sustantivo.
  tr: El turco dice "en la parte de abajo del sofá". «Alt-» es un sustantivo, y sigue a la cosa a la que pertenece.
  es: «Debajo» necesita "de", aquí dentro de «del», como en portugués. Aquí el inglés, el alemán, el francés y el italiano no añaden otra preposición.
  de: El alemán suele precisar si una cosa "yace" o "está de pie". «Unterm» es la forma hablada de "unter dem".
  fr: «Canapé» es la palabra habitual para un sofá. El bocadito de las fiestas le debe su nombre.
  it: A diferencia de "su" e "in", «sotto» no se funde con el artículo. «Tele-» significa "lejos", como en "telefono".
  pt: Lo que se mueve de lugar lleva «está», no "fica". En Portugal, el control es "o comando".
  ja: '«リモコン» es un recorte del inglés "remote control". «下» es un sustantivo: el espacio bajo el sofá.'
water-plants:
  from: 227949
  labels: quién | regar | las | plantas
  keywords: flores, jardín, macetas, agua, matas, quehacer
  glosses: ja/水 = agua
  en: El sustantivo «water», agua, se vuelve verbo sin ningún cambio. Su lugar tras «will» muestra qué es.
  tr: A las plantas de casa las llaman flores, aunque nunca florezcan. El verbo viene de «su-», "agua".
  es: «Regar» no se parece a "agua", mientras que el inglés y el turco sacan su verbo de ahí. «Va a» forma el futuro, como en francés y portugués.
  de: En alemán las plantas se "vierten", y el presente sirve de futuro. «Wer» significa "quién".
  fr: «Arroser» es regar. También puede ser celebrar una buena noticia con un trago.
  it: La terminación tónica «-erà» forma el futuro sin auxiliar. «Chi» se pronuncia "qui".
  pt: «Vai» más infinitivo, sin "a", es el futuro habitual al conversar. "Regará" es más propio de la escritura.
  ja: A las plantas se les "da agua". Como sujeto, el interrogativo «誰» lleva «が», no "wa".
watching-tv:
  from: 163083
  labels: nosotros | mirar | la | tele
  keywords: televisión, programa, serie, película, mirar, ver
  glosses: are = estamos | the = la | is = está | see = vemos
  en: Sin artículo, «TV» son los programas. "The TV" es el aparato.
  tr: «Televizyon» no lleva terminación de objeto, porque hablas de la actividad y no de un aparato concreto.
  es: Aquí la «tele» se ve, como en alemán y portugués. En inglés, francés e italiano se mira.
  de: El verbo "fernsehen", ver lejos, ya significa "ver la tele", y se parte en dos. «Gerade» añade que pasa ahora.
  fr: Al conversar, «on» reemplaza a "nous". Significa "nosotros", pero lleva el verbo en singular.
  it: «Guardando» es "mirando", no "guardando". «TV» se lee "tivù" y conserva su artículo.
  pt: «A gente» no es "la gente", sino el "nosotros" cotidiano de Brasil. Su verbo va en singular.
  ja: «テレビ» es la primera mitad del inglés "television". El habla informal acorta "mite iru" a «見てる».
house-garden:
  from: 9eccc8
  labels: la | casa | tener | un | jardín
  keywords: patio, césped, pasto, propiedad, huerto, exterior
  glosses: has = tiene | de/Das = el
  en: En Estados Unidos, un «garden» es donde crecen flores o verduras. El césped que rodea la casa es el "yard".
  tr: El turco no tiene un verbo cotidiano para "tener". Dice que existe un jardín de la casa.
  es: Tras «tiene», un rasgo habitual puede ir sin artículo. El inglés, el alemán, el francés, el italiano y el portugués dicen "un jardín".
  de: «Garten» es masculino, así que como objeto lleva «einen». Abarca el césped y los canteros.
  fr: «A» sin acento es el verbo "tiene". Con acento, "à" es la preposición.
  it: Un «giardino» tiene pasto y flores. Un huerto tiene su propia palabra, "orto".
  pt: La «a» inicial es "la", y «um», "un". El patio trasero es un "quintal".
  ja: 'La casa no posee nada: simplemente hay un jardín en ella. Las partículas «には» suenan, por casualidad, como «庭».'
neighbors-quiet:
  from: 360cb2
  labels: nuestros | vecinos | ser | tranquilos
  keywords: silenciosos, callados, ruido, de al lado, vecindario
  glosses: our = nuestros | are = son | the = los
  en: «Our» y «are» suelen sonar igual en Estados Unidos. «Quiet» es "silencioso", no "quieto".
  tr: «Sessiz» es «ses-» (sonido) más «-siz» (sin). No necesita repetir el plural.
  es: «Son» dice cómo suelen ser, y "están", cómo están hoy. El español marca el plural en las cuatro palabras; el turco, en una.
  de: 'Tras «sind», el adjetivo no lleva terminación. Ante el sustantivo sí: "ruhige Nachbarn".'
  fr: «Nos», «voisins» y «calmes» terminan en una s de plural, y aquí no suena ninguna.
  it: «Vicini» es también el adjetivo "cercanos", así que tus vecinos son los que están cerca.
  pt: '«Tranquilos» dice que no causan problemas, y su u se pronuncia. En Portugal empezarían con artículo: "os nossos".'
  ja: «うち», "casa", es como una familia dice "nosotros". «隣» es "al lado", adornado con «お-» y «-さん».
use-kitchen:
  from: 5437ec
  labels: poder | yo | usar | la | cocina
  keywords: cocinar, permiso, estufa, hostal, huésped, utilizar
  en: «May» pide permiso con algo más de formalidad que "can". Como verbo, «use» termina en una s sonora.
  tr: La k de "mutfak" se suaviza en ğ ante la terminación de objeto. "Yo" va en la partícula interrogativa «miyim».
  es: «Puedo» cubre el permiso y la capacidad, que el inglés y el alemán pueden separar. Tampoco hace falta decir "yo".
  de: «Darf» pide permiso, no pregunta por la capacidad. No confundas «Küche» con "Kuchen", que es un pastel.
  fr: Ante un «je» invertido, "peux" pasa a «puis». «Cuisine» es el lugar y el arte de cocinar, como "cocina".
  it: La pregunta se marca con la entonación. No confundas «cucina» con "cugina", prima.
  pt: En Brasil suele pedirse permiso con un simple «posso», sin "eu". La nh de «cozinha» suena como la ñ.
  ja: Para pedir permiso, preguntas si está bien aunque lo hagas. También es común el préstamo "kitchin".
turn-down-music:
  from: 11acc7
  labels: bajar | la | música
  keywords: volumen, ruido, fuerte, alto, bájale, sonido
  glosses: make = haz | turn = gira | tr/kıs = baja | fr/Baisse = baja | ja/下げて = baja
  en: Se sigue diciendo «turn», girar, aunque no haya perilla. Con una oferta, "turn down" es rechazarla.
  tr: Reduces el sonido de la música. «Kıs» también baja la llama de una estufa.
  es: «Baja» es un solo verbo, donde el inglés usa dos palabras. El turco y el japonés precisan que lo que baja es el sonido.
  de: El alemán "hace la música más suave", sin idea de arriba o abajo. Lo contrario es "lauter".
  fr: «Baisse» también baja precios y persianas. Su doble s es sorda, como la s española.
  it: El verbo viene de "basso", bajo. A un desconocido le dirías "abbassi".
  pt: «Música» es también una canción. En Brasil se dice mucho "abaixa o som", baja el sonido.
  ja: Lo que bajas es el sonido. El signo «音» se lee "on" en la palabra para música, y "oto" cuando va solo.
nobody-home:
  from: 174fd3
  labels: nadie | no | estar | en | casa
  keywords: vacía, salieron, ausente, sola, ninguno
  glosses: is = está | has = tiene | the = la | it:is = es
  en: «Nobody» ya es negativo, así que el inglés estándar no añade "not". En Estados Unidos suele omitirse "at" ante «home».
  tr: «Yok» es "no hay" en una palabra. Es lo que hace que «kimse» signifique "nadie".
  es: Tras el verbo, «nadie» exige «no» delante, como en italiano y portugués. El inglés y el alemán usan aquí una sola negación.
  de: «Es» llena el primer lugar para que el verbo vaya segundo. El sujeto de verdad es «niemand».
  fr: Con «n'», «personne» significa "nadie" y reemplaza a "pas". Con artículo, "une personne" es una persona.
  it: El italiano necesita «non» y «nessuno», como el español. «In casa» recalca el interior de la casa.
  pt: En Brasil usan «tem», "tiene", por "hay". En Portugal dicen "não está ninguém em casa".
  ja: «誰も» significa "nadie" cuando el verbo es negativo. «いない» es para personas y animales, no para cosas.
where-put:
  from: 75c0a3
  labels: dónde | deber | yo | poner | esto
  keywords: dejar, colocar, guardar, lugar, acomodar, poner
  glosses: tr/koyayım = ponga-yo
  en: «Should» pide instrucciones, donde nos basta el presente, y tiene poco de obligación. «Put» necesita un lugar.
  tr: La terminación «-ayım» ofrece hacer algo, como "¿lo pongo?". Poner es un movimiento, así que preguntas "adónde".
  es: El presente basta para pedir instrucciones, sin el "debo" del inglés y el alemán. El neutro «esto» sirve para cualquier cosa; el italiano usa aquí un masculino.
  de: «Wo» y «hin-» preguntan juntos "adónde". «-stellen» es poner de pie; para algo plano se dice "hinlegen".
  fr: «Est-ce que» marca la pregunta sin alterar el orden. Más informal aún es "je mets ça où".
  it: Basta el presente, como en español, y «metto» es "pongo". Para algo femenino, como una caja, di "questa".
  pt: En los libros, "isto" es "esto" e «isso» es "eso", pero en Brasil dicen «isso» para ambos.
  ja: Preguntas dónde estaría bien si lo pones. En el habla informal, una pausa reemplaza a la partícula tras «これ».
whose-socks:
  from: 8c6e4e
  labels: quién | de | calcetines | ser | estos
  keywords: medias, dueño, ropa, pertenecer, tuyos, calcetas
  glosses: are = son | tr:this = estos | ja:this = esto
  en: «Whose» es "de quién" en una palabra, y arrastra a su sustantivo al principio. Suena igual que "who's", quién es.
  tr: «Bu» queda en singular ante un plural. La terminación «-in» convierte "quién" en "de quién".
  es: El español pregunta con dos palabras, y «de» va primero. El inglés y el alemán tienen una sola; el turco y el japonés ponen el "de" detrás.
  de: «Das» queda en singular incluso con «sind». Igual de común es "wem gehören die Socken", a quién pertenecen.
  fr: En francés las cosas son "a" su dueño. La respuesta es "à moi", míos.
  it: Se arma igual que en español. El verbo va en plural porque los calcetines son el sujeto.
  pt: «De quem» es "de quién", y sigue el verbo. En Brasil dicen «essas» incluso de lo que tienen en la mano.
  ja: «靴下» se escribe con los signos de "zapato" y "debajo". Una pregunta informal no necesita verbo.
feed-cat:
  from: 379dc8
  labels: yo | ya | alimentar | a | el | gato
  keywords: mascota, comida, alimentar, gatito, croquetas
  glosses: en:fed = alimenté | es:gave = dar | de/die = la
  en: En Estados Unidos usan «already» con el pasado simple, como nosotros. Los británicos prefieren "I've already fed".
  tr: «Mama» es la comida de mascotas y bebés. «Bile» suele ser "incluso", pero aquí, tras el verbo en pasado, es "ya".
  es: El español "da de comer", como el italiano, donde el inglés y el alemán usan un verbo. Además, «le» anticipa al gato, cosa que no pasa en las otras frases.
  de: El verbo viene de "Futter", comida para animales. Un gato es «die Katze», en femenino, salvo que sepas que es macho.
  fr: «Déjà» se cuela entre las dos partes del pasado. «Nourri» es pariente de "nutrido", pero de uso cotidiano.
  it: El italiano le "da de comer" al gato, sin "le". El verbo "nutrire" sonaría demasiado formal en casa.
  pt: Le das comida al gato, sin "le". Al hablar, «para o» se funde en "pro".
  ja: Muchos dueños le dan a su mascota «ご飯», la palabra para una comida humana. El alimento de animales es "esa".
go-to-bed:
  from: 255ae1
  labels: ello | ser | hora | de | acostarse
  keywords: dormir, cama, noche, tarde, sueño, a la cama
  glosses: pt:is = está | in-the = en-la | the = la | en/time = tiempo | de/Zeit = tiempo
  en: «Bed» va sin artículo cuando vas a dormir. "Go to the bed" es acercarse a la cama.
  tr: 'Dos sustantivos forman toda la frase: "hora de acostarse". La «-i» final los une.'
  es: El momento justo es la «hora», donde el inglés y el alemán dicen "tiempo". «Acostarse» es un solo verbo; el inglés dice "ir a cama".
  de: En alemán se "va dormir", y «zu» se mete justo antes del último verbo.
  fr: «Se coucher» es "acostarse". El sol hace lo mismo cuando se pone.
  it: «Ora» es aquí "hora", aunque a menudo significa "ahora". «A letto», a la cama, va sin artículo.
  pt: Cuando algo toca, "está en la hora". Al hablar, «está» se reduce a "tá".
  ja: Un verbo describe a un sustantivo con solo ir delante. «寝る» es acostarse y también dormir.
live-upstairs:
  from: e31669
  labels: ellos | vivir | en | el | de arriba | piso
  keywords: vecinos, planta alta, departamento, superior, encima
  glosses: at = a | at-the = al | ja/住んでいます = viviendo-están
  en: «Upstairs», "escaleras arriba", nombra el piso por cómo se llega. No necesita preposición ni artículo.
  tr: El verbo para residir en un lugar es literalmente "sentarse". La terminación «-lar», el plural de los sustantivos, significa aquí "ellos".
  es: El español usa cinco palabras para lo que el inglés dice en una. «Piso» va antes de su descripción; en turco, alemán y japonés, después.
  de: Se vive en un «Stock», que también significa palo. Este «sie» es "ellos", aunque suena igual que "usted".
  fr: Un solo sonido vocálico separa «au-dessus», arriba, de "au-dessous", abajo.
  it: «Piano» es un piso de un edificio, además de "despacio" y "en voz baja". Abajo es "di sotto".
  pt: «Andar» es un piso y también el verbo "caminar". «No» significa "en el", y no es una negación.
  ja: «上» es un sustantivo, así que «の» lo une a «階». Sin «彼らは», lo más probable es que se entendiera "vivo arriba".
oven-on:
  from: 5da2b0
  labels: yo | dejar | el | horno | encendido
  keywords: prendido, estufa, olvidé, cocina, apagar, gas
  glosses: en:left = dejé | on = encendido | tr/açık = abierto
  en: «On» no es aquí una preposición. Funciona como adjetivo y significa "encendido".
  tr: Un aparato encendido está «açık», "abierto". Un "fırın" es un horno y también una panadería.
  es: En español hasta un horno eléctrico está «encendido», como un fuego. En turco está "abierto", y en portugués, "conectado".
  de: «An-» (encendido) y «-gelassen» (dejado) forman una palabra al final. Con un motor, la misma palabra significa "arrancado".
  fr: «Four» es el horno, y se dice "fur". «Allumé» vale para todo, desde una vela hasta una computadora.
  it: «Acceso» es "encendido", y una luz estaría "accesa". Nuestro "acceso" se escribe con doble s, "accesso".
  pt: Un aparato encendido está "conectado". Con el mismo verbo, "ligar", se llama por teléfono.
  ja: «-っぱなし» significa que algo se hizo y se dejó así por descuido. «だった» muestra que acabas de acordarte.
painted-walls:
  from: 1f7324
  labels: yo | pintar | las | paredes | de | blanco
  keywords: pintura, color, decorar, remodelar, muros, pintar
  glosses: en:painted = pinté | ja:painted = pinté | fr/les = los
  en: Tras el sustantivo, «white» es el resultado, sin "de". En "the white walls" sería el color que ya tenían.
  tr: Las paredes se pintan "a" blanco. La terminación «-a» es la misma que marca un destino.
  es: Tras «de», «blanco» es un sustantivo y no concuerda con «paredes». El inglés y el alemán no ponen preposición, y el francés dice "en".
  de: Las paredes llevan el verbo "streichen", y los cuadros, "malen". «Weiß» también significa, por casualidad, "sé".
  fr: «En» introduce el nuevo color. «Peint» suena igual que "pain", pan.
  it: «Pareti» son las paredes de un cuarto. Pintarlas de blanco es tan común que tiene su verbo, "imbiancare".
  pt: Se pinta "de" un color, como en español. Una casa tiene «paredes», y un patio, un "muro".
  ja: La terminación adverbial «-く» indica el resultado. El mismo verbo sirve para untar mantequilla y ponerse crema.
seen-glasses:
  from: 059204
  labels: tú | ver | mis | lentes
  keywords: anteojos, gafas, perdidos, encontrar, buscar, espejuelos
  glosses: my = mis | de:my = mi | the = los | saw = vio
  en: «Have you seen» pregunta en realidad dónde están ahora. «Glasses» es plural aunque sea un solo par, como "lentes".
  tr: El singular "gözlük" es una cosa para el «göz-», el ojo. La armonía vocálica le da una ü a cada terminación.
  es: Buena parte de América pregunta con el pretérito simple, como Brasil. Los «lentes» van en plural; en alemán y turco, en singular.
  de: «Brille» es singular, un solo objeto. El plural "Brillen" serían varios pares.
  fr: «Lunettes» son literalmente lunitas. Al hablar rápido, «tu as» queda en "t'as".
  it: «Occhiali» viene de "occhio", ojo, como "anteojos". «Miei» es el plural irregular de "mio".
  pt: El pretérito simple «viu» funciona como "viste". «Óculos» es plural, aunque muchos brasileños dicen "meu óculos".
  ja: El japonés pregunta "¿no los viste?". La negación suaviza la pregunta y no presupone la respuesta.
close-door-leaving:
  from: 531746
  labels: cerrar | la | puerta | cuando | tú | salir
  keywords: al salir, irse, salida, cerrar, portón
  glosses: make = haz | go = vas | en/Close = cierra | tr/kapat = cierra | fr/Ferme = cierra | it/Chiudi = cierra | pt/Fecha = cierra | ja/閉めて = cierra
  en: Tras «when» va el presente, aunque aún no hayas salido. El inglés no usa aquí subjuntivo.
  tr: La terminación «-ken» significa "cuando" o "mientras", y su oración va primero. No indica persona, así que el "tú" se sobrentiende.
  es: Como la salida aún no ocurre, «cuando» pide el subjuntivo «salgas». El inglés, el alemán, el francés y el italiano usan aquí el presente.
  de: «Zu» cierra la orden, y antes de «wenn» va una coma. «Wenn» significa "cuando" y "si".
  fr: «Quand» abre una oración con su propio sujeto, en presente. El más corto "en partant", al salir, es igual de común.
  it: «Quando» lleva aquí el presente, no el subjuntivo. La terminación de «esci» ya dice "tú".
  pt: Como la salida aún no ocurre, tras «quando» el verbo va en futuro de subjuntivo. Aquí es igual al infinitivo, «sair».
  ja: «とき» es un sustantivo, "momento". Tras el verbo significa "cuando", y toda esa oración va antes del pedido.
bread-i-bought:
  from: d516ef
  labels: dónde | estar | pan | que | yo | comprar
  keywords: compras, cocina, buscar, comida, panadería, traje
  glosses: en:bought = compré | pt:bought = compré | ja:bought = compré | en/is = está | de/ist = está | fr/est = está | it/è = está
  en: «I bought» sigue al sustantivo que describe. El nexo "that" (que) se puede omitir, porque el pan es el objeto de la compra.
  tr: «Aldığım» es "que compré" en una palabra. Va antes de «ekmek», igual que un adjetivo.
  es: Aquí «que» no se puede omitir; el inglés sí lo calla. «Compré» va tras el pan; en turco y japonés, delante.
  de: El segundo «das» significa "que" y concuerda en género con «Brot». Manda los dos verbos al final, con «habe» en último lugar.
  fr: «Que» no se puede omitir. Es el nexo para un objeto, mientras que un sujeto lleva "qui".
  it: «Che» une la oración a su sustantivo y no se omite, como nuestro "que". Es igual para personas y cosas.
  pt: «Que» une la compra con el pan, como en español. «Cadê» es el "dónde está" cotidiano de Brasil.
  ja: «買った», "compré", describe el pan con solo ir delante. El japonés no tiene un nexo para esto.
eat-if-hungry:
  from: bb2834
  labels: comer | si | tú | estar | hambriento
  keywords: comida, sírvete, antojo, apetito, refri, comer
  glosses: have = tener | you-have = tienes | is-empty = estar-vacío | en/Eat = come | en/you're = tú-estás | tr/ye = come | de/Iss = come | fr/Mange = come | it/Mangia = come | pt/Come = come | pt/estiver = estuvieres | ja/食べて = come
  en: 'La parte con «if» puede ir al principio o al final. Si va primero, la sigue una coma. El hambre no se tiene: se "está".'
  tr: Una palabra apila «aç-» (hambriento), «-sa-» (si) y «-n» (tú). La condición va primero, y la orden, al final.
  es: Tras «si» va aquí el presente, donde el portugués usa un futuro de subjuntivo. El hambre se tiene, como en alemán, francés e italiano.
  de: «Wenn» manda su verbo al final. Como oración independiente sería "du hast Hunger", tienes hambre.
  fr: «Si» no altera el orden de su oración. El hambre se tiene, y «faim» va sin artículo, como en español.
  it: '"Si" se dice «se», mientras que "sì" afirma. La condición también puede ir primero: "se hai fame, mangia".'
  pt: Tras «se», "está" pasa a «estiver», el futuro de subjuntivo. Tener hambre es "estar con hambre".
  ja: La terminación «-たら» significa "si" y cierra la condición, que va primero. Tener hambre es tener la barriga vacía.
