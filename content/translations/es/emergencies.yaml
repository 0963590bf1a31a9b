help-me:
  from: 369b20
  labels: por favor | ayudar | me
  keywords: auxilio, socorro, ayuda, emergencia, peligro, SOS
  glosses: do = haga | you = usted | en/help = ayude | tr/yardım = ayuda | de/helfen = ayude | fr/Aidez = ayude | it/aiuti = ayude | pt/ajude = ayude | ja/助けて = socorra
  en: La orden es el verbo en su forma básica. En un peligro real, basta gritar «help».
  tr: Se le "hace ayuda" a alguien, así que "me" es «bana», a mí. El grito de auxilio es "imdat".
  es: '«-me» se pega a la orden de usted, mientras que el italiano y el portugués de Brasil lo ponen delante. El grito es otro: "¡auxilio!".'
  de: «Helfen» lleva el dativo «mir», no "mich". El grito de auxilio es "Hilfe".
  fr: Tras una orden afirmativa, "me" pasa a «moi» y va tras un guion. En peligro, grita "au secours".
  it: La orden cortés pone «mi» primero; a un amigo le dices "aiutami". El grito de auxilio es "aiuto".
  pt: En Brasil ponen «me» antes de la orden, y en Portugal dicen "ajude-me". En peligro, grita "socorro".
  ja: «助けて» pide socorro y se puede gritar sin añadir nada. Para que te den una mano con una tarea, la palabra es "tetsudatte".
call-ambulance:
  from: 2f0f67
  labels: llamar | una | ambulancia
  keywords: 911, 112, paramédicos, emergencia, herido, urgencia
  glosses: you = usted | an = una | en/Call = llame | tr/çağırın = llame | de/Rufen = llame | de/einen = un | fr/Appelez = llame | it/Chiami = llame | pt/Chame = llame | ja/呼んで = llame
  en: El artículo es «an» porque sigue una vocal. En Estados Unidos suelen decir solo "call 911".
  tr: «Çağırın» es llamar para que vengan, no telefonear para charlar. Aquí el sustantivo no necesita "una".
  es: De las ocho frases, solo esta pone la preposición «a», como si la ambulancia fuera una persona. A un grupo se le dice "llamen"; el inglés y el francés no cambian.
  de: Un «Krankenwagen» es un vehículo para enfermos. "Ambulanz" parece ambulancia, pero suele ser un ambulatorio.
  fr: «Appelez» sirve para un desconocido o para un grupo. En Francia suele nombrarse el servicio, "le SAMU".
  it: El apóstrofo de «un'» muestra que el sustantivo es femenino. A un grupo dile "chiamate".
  pt: «Chame» pide que alguien venga. Marcar un número lleva otro verbo, "ligar".
  ja: «救急車» se escribe "rescate", "urgente" y "vehículo". Incluso en una crisis, a un desconocido se le dice «ください».
wallet-stolen:
  from: bb7351
  labels: mi | billetera | robar
  keywords: cartera, robo, ladrón, carterista, asalto, dinero
  glosses: was = fue | en:stolen = robada | became = fue | de/gestohlen = robada
  en: La pasiva omite al ladrón, y no hay "me". De una cosa se dice «stolen», pero de una persona, "robbed".
  tr: «Çal-» es "robar", y «-ın-» lo vuelve pasivo sin verbo auxiliar.
  es: «Robaron» culpa a un "ellos" sin nombre, como en italiano y portugués. El inglés, el turco y el alemán usan la pasiva.
  de: La pasiva se forma con «wurde», "se volvió". En el norte, una billetera suele ser un "Portemonnaie".
  fr: "«On» es el ladrón desconocido. Apareces dos veces: como víctima en «m'» y como dueño en «mon»."
  it: «Hanno» culpa a un "ellos" sin nombre. «Mi» nombra a la víctima, así que sobra el posesivo, como en español.
  pt: Un plural sin sujeto significa que fue alguien, como "robaron". Añadir "eles" señalaría a personas conocidas.
  ja: El verbo es pasivo, pero la billetera sigue siendo su objeto. El sujeto sobrentendido eres tú, que sufriste el robo.
cannot-breathe:
  from: 613a04
  labels: yo | poder | no | respirar
  keywords: ahogo, asma, aire, asfixia, me ahogo, atragantado
  glosses: get = recibo | fr:manage = logro
  en: «Can't» habla de este mismo momento. El verbo «breathe» tiene vocal larga, a diferencia del sustantivo "breath".
  tr: Respirar es "tomar aliento". Una sola vocal, «-a-», ante «-mı-» convierte "no tomo" en "no puedo tomar".
  es: El español dice simplemente «No puedo». El francés, el italiano y el portugués prefieren aquí "no logro".
  de: En alemán dicen que "no reciben aire". El literal "ich kann nicht atmen" también se entiende.
  fr: «Arrive» con «à» significa lograr hacer algo. Muestra que lo intentas y no puedes.
  it: «Riesco» es el "puedo" del esfuerzo. "Non posso" sugeriría que algo lo prohíbe o lo impide.
  pt: «Consigo» es para lo que logras hacer, mientras que "posso" tiende a lo que tienes permitido.
  ja: El aliento es el sujeto, y no se puede hacer. Si solo te cuesta respirar, di "iki ga kurushii desu".
was-accident:
  from: 226d3f
  labels: relleno | haber | un | accidente
  keywords: choque, colisión, atropello, auto, carretera, tránsito
  glosses: "gave = dio | tr:happened = ocurrió | en/There's = ha : relleno + ha | en/been = habido | fr/y = ahí | it/C' = ahí"
  en: Aquí «there's» es la contracción de "there has". El tiempo compuesto lo presenta como noticia fresca.
  tr: Los sucesos llevan «oldu», "ocurrió" o "se volvió". "Kaza var" avisaría de un choque que está ahí ahora.
  es: «Hubo» dice en una palabra lo que el francés dice en cuatro. Para una noticia fresca, España prefiere "ha habido".
  de: Para "hubo", el alemán dice "ello dio". El accidente es el objeto, y por eso lleva «einen».
  fr: «Il y a» se forma con "haber", como "hay", así que su pasado equivale a "ha habido".
  it: «Incidente» es la palabra normal para un choque, por grave que sea. "Accidente" se oye sobre todo al maldecir.
  pt: «Houve», hubo, suena igual que "ouve", oye. En confianza, en Brasil dicen "teve um acidente".
  ja: El verbo de las cosas que hay sirve también para los sucesos, como "haber". «が» presenta el accidente como novedad.
house-on-fire:
  from: 14a905
  labels: la | casa | estar | en llamas
  keywords: incendio, fuego, humo, bomberos, quemando, arder
  glosses: is = está | ja:is = es | ja:fire = incendio | de/Das = el
  en: «On fire» es una expresión fija para algo que se está incendiando. Para dar la alarma, grita «fire».
  tr: Basta un verbo, que también se usa para una lámpara encendida. El grito de alarma es "yangın var".
  es: El español nombra las «llamas», donde el inglés, el francés, el italiano y el portugués nombran el fuego. El turco y el alemán dicen "arde".
  de: Basta el presente simple «brennt», arde. La alarma habitual es "Feuer" o "es brennt".
  fr: 'La casa está "en fuego". El grito de alarma lleva otra preposición: "au feu".'
  it: Una casa que arde "va a fuego". Con "è", «a fuoco» significaría que está enfocada.
  pt: En Brasil, una casa está "agarrando fuego" mientras arde. En Portugal dicen "está a arder".
  ja: «火事» es un incendio, no una fogata. El grito de alarma es "kaji da".
take-to-hospital:
  from: 6056fb
  labels: llevar | me | a | el | hospital
  keywords: urgencias, emergencias, clínica, doctor, taxi, guardia
  glosses: you = usted | bring = traiga | en/Take = lleve | tr/götürün = lleve | fr/Emmenez = lleve | it/porti = lleve | pt/leve = lleve | ja/連れて行って = lleve
  en: En Estados Unidos dicen «the hospital» aunque sirva cualquiera. Los británicos omiten el artículo si se va como paciente.
  tr: «Hastane-» es la casa del "hasta", el enfermo. «Götürün» es "lleve", y "getirin", "traiga".
  es: El español distingue llevar de traer, como el turco; el alemán y el italiano usan aquí un verbo que vale para ambos. «Al» une la preposición y el artículo ante «hospital».
  de: «Ins» es la contracción de "in das" y te hace entrar como paciente. "Zum" sería solo llevarte hasta el edificio.
  fr: «Emmenez» es llevar personas, y "emportez", cosas. El acento de «hôpital» marca una s perdida, que el español conserva.
  it: «Porti» vale por "lleve" y "traiga". «All'» es "a" unida al artículo ante vocal.
  pt: El habla de Brasil puede empezar con «me», pero en Portugal dicen "leve-me". Urgencias es el "pronto-socorro".
  ja: Llevar a una persona es "guiar e ir". No confundas «病院» con "biyōin", un salón de belleza.
anyone-hurt:
  from: 05a6cf
  labels: estar | alguien | herido
  keywords: lastimado, lesionado, heridos, víctimas, accidente
  glosses: is = está
  en: 'Las preguntas suelen preferir «anyone» a "someone". «Hurt» es aquí un adjetivo: "herido".'
  tr: «Yaralı» es «yara-» (herida) más «-lı» (con). Sin sustantivo significa "un herido", como en español.
  es: El español pregunta si "hay" un «Herido», como el turco y el japonés. «Alguien» no cambia al preguntar, mientras que el inglés pasa aquí de "someone" a "anyone".
  de: «Jemand» es "alguien", en preguntas y afirmaciones. El verbo va primero para preguntar.
  fr: «Blessé» significa "herido". «Est-ce que» anuncia la pregunta sin alterar el orden.
  it: Con entonación descendente, las mismas palabras avisan que hay un herido. Los rescatistas suelen preguntar "ci sono feriti?".
  pt: «Ferido» sugiere una herida de verdad. Tras una caída leve, en Brasil preguntan "alguém se machucou?".
  ja: Preguntas si hay una "persona de herida". «います» es el "hay" de los seres vivos.
daughter-missing:
  from: 35cc5e
  labels: mi | hija | desaparecer
  keywords: perdida, se perdió, niña, extraviada, no encuentro
  glosses: en:is = está | missing = desaparecida | pt:vanished = desapareció | it:disappeared = desaparecida
  en: «Missing» describe a la persona que no aparece. Con un objeto, como en "missing me", es extrañar.
  tr: «Kız-» es cualquier niña. Añadir «-ım», "mi", la vuelve tu hija.
  es: El español cuenta el hecho, con «desapareció», mientras que el inglés describe el estado. Separa además "hija" de "niña"; el turco y el francés, no.
  de: «Ist verschwunden» es "desapareció" y "está desaparecida". La policía la registraría como "vermisst".
  fr: «Fille» es "niña" e "hija". Con «ma» se entiende que es tu hija.
  it: Con un nombre de parentesco en singular, como «figlia», «mia» va sin artículo. Para un hijo, di "mio figlio è scomparso".
  pt: «Sumiu» es la palabra cotidiana de Brasil. Un informe policial, o cualquiera en Portugal, diría "desapareceu".
  ja: Ella "dejó de estar". «娘» a secas es tu propia hija; la de otro es "musumesan".
borrow-phone:
  from: ff1e31
  labels: poder | yo | usar | su | teléfono
  keywords: prestar, llamada, celular, móvil, llamar, me presta
  glosses: your = su
  en: «Use» sugiere una llamada rápida ahí mismo. "Borrow", pedir prestado, podría implicar llevarte el teléfono.
  tr: Las dos personas son terminaciones. «-unuz-» es el "su" de cortesía, y «-yim», en la partícula interrogativa, "yo".
  es: «Su» puede ser de usted, de él o de ella, como en italiano. El francés tiene un posesivo aparte, y el alemán lo marca con mayúscula.
  de: Con mayúscula, «Ihr» es "de usted". Con minúscula sería "de ella" o "de ellos".
  fr: '"Usar" se dice «utiliser». El francés "user" significaría desgastar el teléfono.'
  it: El posesivo cortés es el de tercera persona, como "su". Es masculino por «telefono», sea de quien sea.
  pt: «Telefone» es cualquier teléfono. El celular es "celular" en Brasil y "telemóvel" en Portugal.
  ja: En japonés se "pide prestado" hasta lo que no se mueve, como un baño. El humilde «お借り» muestra que quien pide eres tú.
leave-me-alone:
  from: 3da3f8
  labels: dejar | me | en paz
  keywords: vete, basta, acoso, no molestes, aléjate, tranquila
  glosses: en/Leave = deja | tr/bırak = deja | de/Lass = deja | fr/Laisse = deja | pt/deixa = deja
  en: «Alone» no es aquí "solo", sino "sin molestar". Puedes decirlo en medio de una multitud.
  tr: «Rahat» es "a gusto". Con "yalnız", solo, estarías pidiendo un rato a solas.
  es: El español pide «paz», como el italiano y el portugués. El inglés dice "déjame solo", que para nosotros es otra cosa.
  de: A un desconocido, "lassen Sie mich in Ruhe", de usted, avisa además a los presentes que no lo conoces.
  fr: «Tranquille» es igual para hombres y mujeres. A diferencia de "fille", su ll suena como l.
  it: «-mi» se pega a la orden informal, como en "déjame". Sin «in pace», «lasciami» puede ser "suéltame".
  pt: Empezar con «me» es típico del habla de Brasil. En Portugal dicen "deixa-me em paz".
  ja: Es "hōtte oite", tíralo a un lado y déjalo, dicho de corrido. Para frenar a quien te acosa, grita "yamete".
police-on-way:
  from: dcb5ab
  labels: la | policía | estar | en camino
  keywords: patrulla, viene, agentes, llegando, ayuda, carabineros
  glosses: are = están | is = está | pt:on = a
  en: «Police» no tiene terminación de plural, pero funciona como plural, así que lleva «are» y «their».
  tr: «Yol-» es "camino" y «-da» es "en". «Polis» puede ser el cuerpo entero o un agente, como "policía".
  es: «La policía» lleva el verbo en singular, mientras que en inglés es plural. Cambiar el artículo basta para nombrar a un agente.
  de: «Die» es aquí femenino singular, no plural, así que el verbo es «ist». «Unterwegs» viene de "Weg", camino.
  fr: «En route» es nuestro "en camino". En el campo francés, quienes vienen son "les gendarmes".
  it: El italiano dice "en llegada" donde decimos "en camino". Las estaciones anuncian un tren con el mismo «in arrivo».
  pt: La primera «a» es "la", y la segunda, una preposición. "No caminho" sería "por el camino", o estorbando.
  ja: El verbo significa dirigirse a un lugar. Que vienen hacia acá se sobrentiende.
he-fainted:
  from: 0343c9
  labels: él | de repente | desmayarse
  keywords: desmayo, inconsciente, desvanecerse, cayó, conocimiento
  glosses: en:fainted = se-desmayó | tr:fainted = se-desmayó | pt:fainted = se-desmayó | lost = perdió | it:he-is = es
  en: «Suddenly» puede ir al principio, al final o antes del verbo. Al conversar se dice mucho "passed out".
  tr: Sin terminación de persona, el verbo habla de él o de ella. Con una cosa, como en "buna bayıldı", significa que le encantó.
  es: Desmayarse es reflexivo, como en francés; en italiano y portugués, no. Nada indica si «desmayó» habla de él o de ella.
  de: «Ohnmächtig» también significa "impotente". Desmayarse es "volverse" así.
  fr: El verbo es reflexivo, así que su pasado lleva «est». Es pariente de "desvanecerse".
  it: La «-o» final de «svenuto» muestra que fue un hombre. De una mujer se dice "svenuta".
  pt: El verbo no es reflexivo. En el habla de Brasil, «de repente» también puede significar "quizás".
  ja: Desmayarse es perder el «気», el espíritu o la conciencia. Volver en sí es "ki ga tsuku".
bleeding-a-lot:
  from: 769477
  labels: ella | sangrar | mucho
  keywords: sangre, herida, corte, hemorragia, primeros auxilios
  glosses: she-is = ella-está | is = está
  en: El verbo "bleed" sale del sustantivo "blood", sangre, con un cambio de vocal, igual que "feed" de "food".
  tr: Una persona "pierde sangre", mientras que "kanıyor", sangra, se dice sobre todo de la herida. Nada indica el género.
  es: «Sangrando» no dice si es él o ella. El inglés, el alemán y el francés tienen que poner el pronombre.
  de: Se sangra «stark», "fuerte", igual que llueve. La terminación «-et» muestra que «sie» es "ella" y no "ellos".
  fr: «Beaucoup» sigue al verbo. Del mismo verbo sale "saignant", la carne poco cocida.
  it: El italiano suele hablar de perder sangre, así que «molto» describe al sustantivo, que es masculino. El verbo "sangrar" es "sanguinare".
  pt: «Muito» es "mucho" tras un verbo y "muy" ante un adjetivo. En Portugal dicen "está a sangrar".
  ja: La sangre es el sujeto, y está saliendo. Un médico usaría el sustantivo "shukketsu".
dont-move:
  from: 21b71f
  labels: no | moverse | mantenerse | tranquilo
  keywords: quieto, tranquilo, cálmese, pánico, primeros auxilios
  glosses: you = usted | en/stay = quédese | tr/olun = esté | de/bleiben = quédese | fr/bougez = mueva | fr/restez = quédese | it/muova = mueva | it/stia = esté | pt/fique = quédese | ja/落ち着いて = cálmese
  en: «Stay» con un adjetivo significa "seguir estando". La l de «calm» es muda para casi todos.
  tr: La negación «-ma-» va dentro de la orden, antes de la terminación cortés. El verbo es hacer el más mínimo movimiento.
  es: Moverse necesita «se», mientras que aquí el inglés y el francés no usan pronombre. «Calma» es un sustantivo; el inglés, el alemán y el francés usan un adjetivo.
  de: Las instrucciones urgentes suelen ir en infinitivo, como «nicht bewegen». La segunda mitad es una orden cortés completa.
  fr: «Restez» es "quédese". «Calme» va en singular porque la forma cortés se dirige a una persona.
  it: «Stia» es la orden cortés de "stare", como "esté". A una mujer dile "stia calma".
  pt: «Mexa» también revuelve una olla, así que hace falta «se». A una mujer dile "fique calma".
  ja: Calmarse es un verbo, formado por "caer" y "llegar". Un solo «ください» al final sirve para ambos pedidos.
what-happened:
  from: 8647aa
  labels: qué | pasar | a | usted
  keywords: ocurrió, sucedió, qué tiene, problema, está bien
  glosses: en:happened = pasó | tr:happened = pasó | pt:happened = pasó | to-you = le | did = hizo | pt/O = lo
  en: «What» es el sujeto, así que esta pregunta no necesita "did".
  tr: «Ne» se queda justo antes del verbo. Al hablar, «ne oldu» se funde en "n'oldu".
  es: En español las cosas te "pasan", y en francés te "llegan". «Le» puede ser usted, él o ella; el inglés lo precisa.
  de: «Ihnen» lleva el "a" en su terminación de caso, como "le". Este verbo forma el pasado con «ist», no con "hat".
  fr: Los sucesos te "llegan". «Il» es un sujeto vacío y no significa "él".
  it: «Successo» es aquí "sucedido", aunque como sustantivo significa "éxito". «Le» es el "le" de usted.
  pt: En Brasil las cosas pasan "con" uno. «O que» son dos palabras que funcionan como una.
  ja: Literalmente "¿cómo hizo?". Médicos, policías y transeúntes empiezan con esta pregunta.
car-broke-down:
  from: d18a55
  labels: mi | auto | descomponerse
  keywords: avería, grúa, mecánico, carro, varado, motor
  glosses: has = tiene | a = una | fallen = caída | on-me = me | the = la | broken = rota
  en: Con «down», no hace falta que haya nada roto. El auto simplemente dejó de funcionar.
  tr: «Bozuldu» se dice de las máquinas y de la comida, igual que "se descompuso". Una sola letra, «-m», es "mi".
  es: «Se me» lo presenta como algo que te pasó, igual que en italiano. El inglés, el alemán y el francés dicen simplemente "mi auto".
  de: El auto "tiene" una avería, en presente. Una llanta pinchada también cuenta como «Panne».
  fr: Una máquina "cae" en avería, como una persona cae enferma. «Tombée» concuerda con «voiture».
  it: «Macchina», "máquina", es la palabra cotidiana para un auto. «Mi» dice de quién es la mala suerte, como en "se me".
  pt: En Brasil, un auto "se quiebra", con el mismo verbo que un vaso. En Portugal dicen "avariou".
  ja: «故障» es un sustantivo, "avería", y «しました», "hizo", lo vuelve verbo.
smell-gas:
  from: 2a5751
  labels: ello | oler | a | gas
  keywords: fuga, olor, escape, estufa, peligro, oler
  glosses: after = tras | pt:is = está | it/odore = olor | en/like = como
  en: «It» no nombra nada concreto, y se huele "como" algo. En Estados Unidos, «gas» puede ser el de cocina o la gasolina.
  tr: Lo que se huele va justo antes del verbo, sin terminación ni nexo.
  es: Se «Huele» "a" algo, como en portugués. El inglés dice "como", el alemán, "tras", y el francés no pone preposición.
  de: Los olores y sabores llevan «nach», que en otros casos significa "después de" o "hacia".
  fr: No hace falta preposición, solo el artículo. Con una persona como sujeto, «sent» también significa "siente".
  it: 'El italiano usa un sustantivo: "hay olor de gas". Para una peste de verdad, la palabra es "puzza".'
  pt: Esta «a» es preposición, como en español, no artículo. En Brasil también dicen "que cheiro de gás", qué olor a gas.
  ja: «臭い», "apestoso", se une a un sustantivo y forma un nuevo adjetivo. Esa sola palabra es toda la frase.
leave-building:
  from: d044c6
  labels: salir | de | el | edificio | ahora
  keywords: evacuar, desalojar, salida, alarma, incendio, escapar
  glosses: you = usted | en/Leave = deje | tr/çıkın = salga | de/Verlassen = abandone | it/Esca = salga | pt/Saia = salga | ja/出て = salga
  en: «Leave» lleva el lugar directamente, sin "de". Al final de una orden, «now» añade urgencia.
  tr: «-dan» marca el lugar del que sales. Del mismo verbo viene "çıkış", la palabra de los letreros de salida.
  es: '«Salga» necesita "de", que el inglés y el alemán no ponen. Ojo: su pariente italiano, "salire", significa subir.'
  de: «Verlassen» lleva objeto directo, como "abandonar". «Sofort» no admite demora y es más fuerte que "jetzt", ahora.
  fr: «Du» es "de" y "le" fundidos, como "del". Del verbo viene "sortie", la palabra de los letreros de salida.
  it: «Esca» es la orden cortés del irregular "uscire", salir. A un grupo dile "uscite".
  pt: «Saia» es aquí "salga", aunque escrito igual significa "falda". A un grupo dile "saiam".
  ja: «今すぐ» une "ahora" y "enseguida". El signo «出» también empieza "deguchi", la palabra de las salidas.
being-followed:
  from: a23983
  labels: un | hombre | seguir | me
  keywords: acosador, persiguiendo, miedo, peligro, acoso, perseguir
  glosses: is = está | has = tiene
  en: «Is following» dice que pasa ahora. "Follows me" sería un hábito, o cosa de redes sociales.
  tr: El sustantivo «takip» necesita el auxiliar «ediyor» para hacer de verbo. «Adam» significa "hombre"; aquí no es un nombre propio.
  es: «Me» va antes de los dos verbos o pegado al último, pero nunca en medio. En Brasil, en medio es justo donde suele ir.
  de: El prefijo «ver-» lo vuelve una amenaza, como "perseguir". Un simple "folgt mir" puede ser inofensivo.
  fr: «Suit» viene de "suivre", seguir. Suena igual que el "suis" de "je suis", yo soy.
  it: «Un» no lleva apóstrofo ante un masculino. «Sta seguendo» recalca que pasa ahora mismo.
  pt: En Brasil se presenta a un desconocido con «tem», que aquí es "hay", y luego se dice qué hace.
  ja: El japonés se pone del lado de la víctima y usa la pasiva. El hombre se marca con «に», "por".
stuck-in-elevator:
  from: f9435c
  labels: yo | estar | atrapado | en | el | ascensor
  keywords: elevador, encerrado, atorado, atascado, atrapada
  glosses: am = estoy | was = fui
  en: «Stuck» viene del verbo "stick", como si estuvieras pegado ahí. En el Reino Unido, el ascensor es el "lift".
  tr: El turco dice simplemente "me quedé en el ascensor", y todos entienden que no fue por gusto.
  es: «Atrapado» revela el género de quien habla, cosa que aquí no hacen el inglés, el turco, el alemán ni el japonés.
  de: El verbo "feststecken" se parte, y el lugar va entre sus mitades. «Im» es la contracción de "in dem".
  fr: «Coincé» se dice también de puertas y cierres atascados. Una mujer escribe "coincée", que suena igual.
  it: «Nell'» es "in" fundido con el artículo. Una mujer dice "bloccata".
  pt: «Preso» es "atrapado", además de "detenido", así que el lugar importa. Una mujer dice "presa".
  ja: Un verbo largo une "cerrar" y "meter". Su terminación pasiva «-られました» hace el papel de "fui".
contact-embassy:
  from: 540488
  labels: contactar | con | mi | embajada
  keywords: consulado, llamar, detenido, pasaporte, contactar, cónsul
  glosses: you = usted | the = la | enter = entre | pass = pase | en/Contact = contacte | de/Kontaktieren = contacte | fr/Contactez = contacte | it/Contatti = contacte | pt/contato = contacto | ja/連絡して = contacte
  en: 'El verbo «contact» no lleva preposición, aunque el sustantivo sí: "get in contact with".'
  tr: La primera palabra apila «büyük-» (gran), «-elçi-» (enviado), «-liğ-» (cargo), «-im-» (mi) y «-le» (con).
  es: En América uno "se comunica con" una oficina. El inglés, el alemán, el francés y el italiano la "contactan", sin preposición.
  de: «Botschaft» es una embajada y también un mensaje.
  fr: «Ambassade» es femenino, pero "ma" pasa a «mon» ante vocal.
  it: «Contatti» es aquí una orden cortés. La misma palabra es también los "contactos" de tu teléfono.
  pt: Se "entra en contacto" con alguien. En Brasil pierde la c; en Portugal se escribe y se dice "contacto".
  ja: «大使館» es la casa del embajador. Pon delante el nombre de tu país, como en "Kanada taishikan".
want-lawyer:
  from: 99f601
  labels: yo | querer | un | abogado
  keywords: abogada, defensor, detenido, legal, derechos, arrestado
  en: El directo «want» es aquí lo correcto, porque reclamas un derecho. En Estados Unidos también dicen "attorney".
  tr: Sin terminación, el sustantivo que precede al verbo es un abogado cualquiera. "Avukatımı" pediría el tuyo.
  es: Sin "a" ante «un», pides un abogado cualquiera; "quiero a un abogado" suele apuntar a uno concreto, o incluso decir que lo amas.
  de: «Will» significa "quiero". Es más firme que el cortés "möchte" de siempre.
  fr: «Avocat» es un abogado y también un aguacate. «Veux» exige, mientras que "voudrais" pediría.
  it: «Avvocato» es pariente de "abogado". Con una v y una d, "avocado" es el aguacate.
  pt: En Brasil meten una vocal breve tras la primera d de «advogado», lo que le da cinco sílabas.
  ja: Pides un abogado con las mismas palabras que un café. El literal "hoshii", querer, es sobre todo para cosas.
battery-dead:
  from: 5ff515
  labels: mi | batería | estar | agotada
  keywords: celular, descargado, cargador, pila, carga, sin batería
  glosses: is = está | dead = muerta | empty = vacía | the = la | at = a
  en: Una batería «dead», muerta, quizá solo necesite carga. En el Reino Unido suele estar "flat", plana.
  tr: Lo que se acaba es tu «şarj-», tu carga, palabra tomada del francés. La batería misma es "batarya" o "pil".
  es: Con "se me", la «Batería» se acaba sin culpa de nadie, y no hace falta posesivo. El inglés, el alemán, el francés, el italiano y el portugués dicen "mi batería".
  de: La batería recargable de un celular es un «Akku». Una "Batterie" es una pila desechable, o la del auto.
  fr: «À plat» describe también una llanta desinflada o a alguien agotado. Del celular se dice mucho "je n'ai plus de batterie".
  it: '"Carica" es "cargada", y la s inicial de «scarica» lo invierte, como nuestro "des-".'
  pt: La batería "acabó", sin "se me". «Bateria» es la recargable, y una desechable es una "pilha", pila.
  ja: Lo que "se corta" es la carga. El mismo verbo sirve cuando se acaban las provisiones o vence una visa.
cannot-swim:
  from: a61dfb
  labels: el | niño | poder | no | nadar
  keywords: se ahoga, salvavidas, piscina, agua, playa, ahogarse
  glosses: that = aquel | pt/A = la
  en: '«Can''t» vale por "no sabe" y por "no puede": lo que nunca se aprendió y lo que ahora es imposible.'
  tr: Literalmente, "el niño no sabe natación". El «-me» de «yüzme» forma un sustantivo, y la negación es «-mi-».
  es: Una habilidad se «sabe», como en francés, italiano, portugués y turco. El inglés, el alemán y el japonés dicen "no puede".
  de: «Kind» es neutro, sea niño o niña. Para habilidades, el alemán usa «kann», puede, y no "weiß", sabe.
  fr: «Sait» dice que nunca aprendió. "Ne peut pas" significaría que algo se lo impide, igual que en español.
  it: Las habilidades se saben, así que el verbo es «sa». Para una niña, di "la bambina".
  pt: «Criança» es siempre femenino, incluso para un varón. Nadar es algo que se sabe, como en español.
  ja: Una vocal aporta el "poder". "Oyogimasen" es "no nada", y «泳げません», "no sabe nadar".
block-card:
  from: deb953
  labels: yo | necesitar | bloquear | mi | tarjeta
  keywords: cancelar, congelar, crédito, banco, robada, fraude
  glosses: the = la | de:must = debo | fr:must = debo
  en: «Need» lleva «to» ante otro verbo. Los bancos de Estados Unidos también dicen "freeze" o "lock" para un bloqueo temporal.
  tr: Literalmente "mi hacerla cerrar es necesario". «-tır-» indica que lo hará otro, el banco.
  es: «Necesito» va directo al infinitivo, sin el nexo del inglés. La «tarjeta» es una "carta" en alemán, francés e italiano.
  de: «Lassen» indica que haces que el banco la bloquee. «Sperren» también es cerrar una calle.
  fr: «Bloquer» es la palabra corriente. Un banco francés lo llama "faire opposition".
  it: «Devo» vale por "debo" y "necesito". «Carta» también es papel, así que puedes añadir "di credito".
  pt: En Brasil, «preciso» lleva "de" ante un sustantivo, pero no suele llevarlo ante un verbo. «Cartão» es masculino.
  ja: 'El japonés forma "tener que" con dos negaciones: si no detienes la tarjeta, no está bien.'
saw-nothing:
  from: e4f1c7
  labels: yo | no | ver | nada
  keywords: testigo, policía, declaración, ver, presenciar
  glosses: any = ninguna
  en: El inglés estándar admite una sola negación, así que «didn't» va con «anything». "I saw nothing" es más enfático.
  tr: «Hiçbir şey» es "ni una cosa", y el verbo debe llevar además su negación, «-me-», como en español.
  es: «No» y «nada» niegan juntos, cosa que el inglés y el alemán evitan. Las dos letras de «vi» reúnen "yo", "ver" y el pasado.
  de: «Nichts» es la única negación que hace falta. Sin su s final, "nicht" significa "no".
  fr: «Rien» ocupa el lugar de "pas", así que va antes de «vu», a diferencia de un objeto corriente.
  it: «Non» es obligatorio aunque haya «niente» al final, como en español. "Nulla" también significa "nada".
  pt: 'Dos negaciones son la regla, como en español. En Brasil hasta añaden una tercera para recalcar: "não vi nada, não".'
  ja: Un testigo dice "no he visto", más que "no vi". «何» es "qué", y «-も» con una negación lo vuelve "nada".
we-are-safe:
  from: bf2d14
  labels: nosotros | estar | todos | a salvo
  keywords: bien, ilesos, seguros, fuera de peligro, sanos
  glosses: are = estamos | is = está | ja:is = es | at-the = al
  en: «All» pertenece a "we", pero sigue al verbo. «Safe» describe a quien está a salvo y también lo que es inofensivo.
  tr: 'El turco dice "nosotros" dos veces: con «-imiz» en "todos" y con «-yiz» en "a salvo".'
  es: «A salvo» no cambia de género ni de número. El turco, el alemán, el francés y el portugués dicen "en seguridad".
  de: Las personas están "en seguridad". El adjetivo de "wir sind sicher" también puede ser "estamos convencidos", como "seguros".
  fr: «On» lleva el verbo en singular, pero un «tous» en plural, cuya s final aquí suena.
  it: «Al sicuro» es a salvo. Sin «al», "siamo sicuri" significa que estamos convencidos.
  pt: «Segurança» es la seguridad, en todos sus sentidos. Un grupo de mujeres dice "todas".
  ja: «無事» se escribe "sin" e "incidente". Es la palabra para salir ileso de un peligro.
was-earthquake:
  from: 748aab
  labels: ser | eso | un | temblor
  keywords: terremoto, sismo, tembló, réplica, sacudida
  glosses: en:was = fue | de:was = fue | pt:was = fue | ja:was = fue | happened = ocurrió
  en: «That» señala lo que acabas de sentir. Donde tiembla mucho, dicen solo "quake".
  tr: «Mi» sigue a la palabra en duda. Algo pasó, y preguntas si fue un temblor.
  es: En América, un «temblor» suele ser leve, y un "terremoto", dañino. Las palabras de las otras frases valen para ambos.
  de: El compuesto une "tierra" y "temblor". «War» significa "fue" o "era".
  fr: 'El francés lo dice completo: "temblor de tierra". Las noticias usan el más corto "séisme".'
  it: «Terremoto» vale también para uno leve. Una sola sacudida es una "scossa".
  pt: «Foi» es el pasado de "ser" y de "ir", como "fue". En Portugal dicen "terramoto" o "sismo".
  ja: El japonés señala en el tiempo, no en el espacio. «今の» es "lo de recién".
stay-with-me:
  from: 91f379
  labels: quedarse | con | mí
  keywords: no te vayas, acompáñame, miedo, solo, compañía
  glosses: me = mí | by = junto-a | en/Stay = quédate | tr/kal = quédate | de/Bleib = quédate | fr/Reste = quédate | it/Resta = quédate | pt/Fica = quédate | ja/いて = quédate
  en: Dicho a alguien malherido, también significa "no pierdas el conocimiento". El verbo no es reflexivo.
  tr: Pides que se queden a tu lado. "Mi" va en medio de «yanımda», entre "lado" y "en".
  es: «Conmigo» funde preposición y pronombre, como en portugués. De las ocho frases, solo esta usa un verbo reflexivo.
  de: «Bei» es estar junto a alguien. "Mit" es hacer algo con alguien; el español dice "con" en ambos casos.
  fr: «Reste» es "quédate", sin reflexivo. Tras «avec» va la forma tónica «moi», no "me".
  it: Tras una preposición, "mi" pasa al tónico «me», al revés que en español. "Rimani con me" significa lo mismo.
  pt: «Comigo» es "conmigo". En una fiesta de Brasil, "ficar com" alguien también puede ser besarse.
  ja: Pides que estén a tu lado. Este «そば» no tiene que ver con los fideos.
report-theft:
  from: 375049
  labels: yo | querer | denunciar | un | robo
  keywords: denuncia, comisaría, hurto, asalto, delito, seguro
  glosses: fr/déclarer = declarar
  en: El robo es «theft», y el ladrón, "thief", pero el verbo es otro, "steal". Denunciar es "report", no "denounce".
  tr: «Hırsız-» es un ladrón, y «-lık» nombra el hecho. «Bildirmek» viene de «bil-», "saber".
  es: «Denunciar» es un trámite neutro, como en italiano. El inglés "reporta" el robo, el francés lo "declara" y el portugués lo "registra".
  de: «Anzeigen» es presentar una denuncia formal. «Diebstahl» empieza con «Dieb-», ladrón.
  fr: «Vol» es un robo y también un vuelo. Presentar una denuncia formal es "porter plainte".
  it: Un «furto» es un hurto, a escondidas. Con fuerza o amenazas pasa a ser una "rapina".
  pt: En Brasil el delito se "registra", y te dan un "boletim de ocorrência". Con fuerza o amenazas, es un "roubo".
  ja: Entregas un formulario, el «盗難届». "Querer" no es un verbo aparte, sino la terminación «-たい».
call-police:
  from: 5f3cb6
  labels: llamar | la | policía
  keywords: 911, 112, patrulla, ladrón, delito, emergencia
  glosses: you = usted | en/Call = llame | tr/arayın = llame | de/Rufen = llame | fr/Appelez = llame | it/Chiami = llame | pt/Chame = llame | ja/呼んで = llame
  en: «Police» lleva aquí «the», sin "a", y es el cuerpo entero. Un agente es "a police officer".
  tr: «Arayın» significa "telefonee" y "busque". La terminación «-i» marca un objeto definido, así que no hace falta "la".
  es: De las ocho frases, solo esta pone una preposición, «a», ante el objeto directo. La "a" que ves en portugués es el artículo.
  de: «Rufen» pide que la policía venga. Con "an" al final, sería solo telefonearle.
  fr: «Appelez» lleva su objeto directamente, sin "à". El otro verbo para llamar, "téléphoner", sí la necesita.
  it: «Chiami» es la orden cortés, aunque parezca el "llamas" de confianza. En Italia también se llama a "i carabinieri", otro cuerpo.
  pt: Esta «a» es "la", no la preposición. En Brasil, «polícia» es el cuerpo, y un agente es un "policial".
  ja: «呼んで» pide que alguien venga, y sigue a su objeto. También se nombra el número, "hyakutōban", el 110.
watch-out:
  from: 5fd548
  labels: tener cuidado
  keywords: ojo, aguas, atención, peligro, guarda, aviso
  glosses: en:watch = mira | do = haz
  en: '«Out» convierte "mirar" en advertencia y no indica dirección. Añade "for" para nombrar el peligro: "watch out for the car".'
  tr: Le dices a alguien que "haga atención". También basta gritar «Dikkat», que es la palabra de los letreros de peligro.
  es: El español advierte con un sustantivo, «cuidado», como el francés y el portugués. El inglés y el alemán dan una orden.
  de: El verbo "aufpassen", prestar atención, se parte en la orden. El sustantivo "Vorsicht", cuidado, se le puede gritar a cualquiera.
  fr: Basta decir «Attention» para avisar de un peligro. Como sustantivo, sirve para amigos y desconocidos.
  it: «Attento» es un adjetivo, así que a una mujer se le dice "attenta", y a un grupo, "attenti". "Attenzione" sirve para todos.
  pt: «Cuidado» es igual que en español y, como advertencia, no cambia de género. En Brasil también señalan el peligro con "olha o carro!", ¡mira el auto!
  ja: El japonés grita el adjetivo "peligroso" en vez de una orden. "Ki o tsukete", ten cuidado, es un consejo por adelantado.
think-needs-help:
  from: 0dd865
  labels: yo | creer | que | él | necesitar | ayuda
  keywords: auxilio, asistencia, se siente mal, apuros, primeros auxilios
  glosses: 'fr:has = tiene | it:has = tenga | fr/besoin = necesidad | it/bisogno = necesidad | tr/ihtiyacı = necesidad-su : necesidad + su'
  en: «That» une las dos oraciones, y al hablar suele omitirse. El orden tras él no cambia.
  tr: «Sanırım» abre una frase corriente, sin nexo. El resto dice que su necesidad de ayuda existe, sea de él o de ella.
  es: Aquí «que» no se omite, mientras que el inglés puede callarlo. Tras «creo» va el indicativo «necesita», donde el italiano pide subjuntivo.
  de: '«Dass» manda «braucht» al final. Al hablar suele omitirse, y queda el orden normal: "ich glaube, er braucht Hilfe".'
  fr: '"Que" no se omite, y se reduce a «qu''» ante vocal. Necesitar es "tener necesidad de".'
  it: A diferencia de "creo que", «credo che» pide subjuntivo, así que "ha" pasa a «abbia». La frase vale también para una mujer.
  pt: «Acho que», literalmente "hallo que", es la forma cotidiana de opinar, y aquí «que» no se omite.
  ja: Lo pensado va primero, «と» lo cierra, y "creo" va al final. Solo ese último verbo es cortés, así que la oración conserva el informal «だ».
