raining:
  from: ee3841
  labels: esso | piovere
  keywords: pioggia, acquazzone, pioviggina, diluvia, ombrello, sta piovendo
  glosses: es:is = sta | pt:is = sta | tr/Yağmur = pioggia | ja/雨 = pioggia
  en: «It» non si riferisce a nulla. In una frase come questa l'inglese richiede comunque un soggetto.
  tr: Il soggetto è la pioggia stessa, e nome e verbo condividono la radice «yağ-».
  es: Come da noi, qui il verbo non ha soggetto. Va bene anche il solo "llueve".
  de: Il tedesco ha bisogno del soggetto fittizio «es». Un solo presente vale "piove" e "sta piovendo".
  fr: Qui «il» non è nessuno, ma non si può omettere. Il presente vale anche per ciò che accade ora.
  it: A noi basta un verbo per una frase intera. Inglese, tedesco e francese aggiungono un soggetto fittizio, turco e giapponese nominano la pioggia.
  pt: Come da noi non c'è soggetto. In Portogallo si dice "está a chover".
  ja: La pioggia è un nome, e cade. «-ています» mostra che sta succedendo ora.
weather-tomorrow:
  from: f0743b
  labels: come | essere | il | tempo | domani
  keywords: previsioni, meteo, temperatura, bollettino, clima
  glosses: what = che | es:will-be = starà | be = stare
  en: 'Per una previsione basta il presente «''s», perché il momento lo dà «tomorrow». Il tempo non "fa": "è".'
  tr: «Hava» è sia "aria" sia "tempo". Al presente qui "essere" non avrebbe bisogno di una parola, ma al futuro compare come «olacak».
  es: In buona parte dell'America Latina «clima» è anche il tempo di un giorno. In Spagna si chiede "¿qué tiempo hará mañana?".
  de: Il tedesco chiede come "diventa" il tempo. «Wird» indica il futuro senza un secondo verbo.
  fr: Come noi, il francese chiede che tempo farà. La t tra «fera» e «il» serve solo al suono.
  it: Il nostro «tempo» è sia il meteo sia la durata, che inglese e tedesco distinguono. E noi diciamo «farà», dove quelle due lingue qui dicono "è" o "diventa".
  pt: Il parlato forma spesso il futuro con «vai» più l'infinito. Il futuro semplice "estará" è soprattutto dello scritto.
  ja: «の» lega i primi due nomi in "il tempo di domani". Non c'è un tempo futuro, quindi «です» resta com'è.
am-cold:
  from: b897ab
  labels: io | essere | molto | freddo
  keywords: gelare, infreddolito, brividi, congelato, tremare
  en: 'In inglese non si "ha freddo": si è «cold», come il tempo o una bibita. "I have a cold" significa che hai il raffreddore.'
  tr: Aver freddo ha un verbo suo, «üşü-». L'aggettivo "soğuk" ti descriverebbe come una persona fredda.
  es: Come da noi, «frío» qui è un nome, una cosa che si ha. Per questo vuole «mucho» e non "muy".
  de: '"Ho freddo" è alla lettera "a me è freddo". "Ich bin kalt" direbbe che sei freddo di cuore o al tatto. E "kalt" non è "caldo".'
  fr: Il freddo si ha, ma lo si rafforza con «très», come un aggettivo. "Je suis froid" descrive un carattere.
  it: Diciamo «ho» freddo per una persona e "fa freddo" per il tempo. L'inglese usa "essere" per entrambi.
  pt: 'Alla lettera: "sto con molto freddo". Senza «com» diresti che sei freddo al tatto.'
  ja: «寒い» dice sia "ho freddo" sia "fa freddo". Una cosa fredda al tatto è "tsumetai".
hot-today:
  from: a7c4f2
  labels: esso | essere | caldo | oggi
  keywords: afa, calura, ondata di calore, temperatura, torrido
  en: Non avendo altro a cui riferirsi, «it» si intende come il tempo. "Warm" è un caldo piacevole, «hot» può essere troppo.
  tr: Il turco nomina un vero soggetto, «hava», il tempo. «Sıcak» va dal tiepido al torrido, come "caldo".
  es: 'Alla lettera "fa calore": «calor» è un nome. L''aggettivo "caliente" è per cose come la minestra.'
  de: Con «heute» in testa, «es» passa dopo il verbo. La ß di «heiß» è una s sorda.
  fr: Come da noi la temperatura vuole "fare", «il fait». "C'est chaud" è per ciò che tocchi o assaggi.
  it: «Caldo» inganna inglesi e tedeschi, che pensano a "cold" e "kalt". E usiamo «fa» senza soggetto, dove inglese e tedesco dicono "esso è".
  pt: «Quente» vale per le giornate e per il caffè. Altrettanto comune è "está calor", con il nome.
  ja: «ね» invita a concordare, e d'estate la frase fa da saluto. Anche gli oggetti caldi sono "atsui", ma con un altro carattere.
take-umbrella:
  from: efed70
  labels: prendere | un | ombrello | con | te
  keywords: pioggia, portare, piove, parapioggia, prendi
  glosses: 'es/Llévate = portati : portare + ti | it/Portati = portati : portare + ti | pt/Leva = porta'
  en: Per il nostro "portati" l'inglese dice "prendi" e aggiunge «with you», con te.
  tr: Lo prendi «yanına», "al tuo fianco". «Şemsiye», ombrello, viene dalla parola araba per "sole".
  es: '«Llévate» è il nostro "portati": "llevar" significa portare, e «-te» aggiunge l''idea di "con te". «Paraguas», alla lettera "para-acque", finisce in s anche al singolare.'
  de: «Mit» è la parte staccata di "mitnehmen", prendere con sé, e qui non è seguito da un pronome.
  fr: Dopo una preposizione "tu" diventa «toi». Il «parapluie» ripara dalla "pluie", la pioggia.
  it: Ci basta «-ti» per dire "con te". E l'«ombrello» deve il nome all'ombra, mentre francese, spagnolo e portoghese nominano la pioggia o l'acqua.
  pt: «Leva» significa già "porta con te", non "togli". L'ombrello è alla lettera un "ripara-pioggia".
  ja: Portare con sé è alla lettera "tenere e andare". Portare qui è "tenere e venire", "motte kite".
will-snow:
  from: b5c6ad
  labels: esso | nevicare | questa | notte
  keywords: neve, nevicata, previsioni, inverno, bufera
  glosses: at-the = alla | tr/kar = neve | ja/雪 = neve
  en: Qui «snow» è un verbo, e «will» ne fa una previsione. «Tonight» vale sia "stasera" sia "stanotte".
  tr: Neve, pioggia e grandine condividono il verbo «yağ-», quindi è il nome a dire che cosa cade. «-acak» segna il futuro.
  es: «Va a» più l'infinito è il futuro di tutti i giorni. Un meteorologo potrebbe usare il semplice "nevará".
  de: '"Stanotte" è alla lettera "oggi notte". Come da noi, «heute Nacht» può essere anche la notte scorsa, e decide il verbo.'
  fr: «Cette nuit» sono le ore in cui si dorme. Per "stasera" di' "ce soir".
  it: Qui il nostro futuro sta nella desinenza «-erà», e non serve un soggetto. Inglese, spagnolo, tedesco, francese e portoghese qui usano un ausiliare.
  pt: '"Stanotte" è alla lettera "oggi alla notte". «Vai» forma il futuro senza "a" dopo di sé.'
  ja: «降ります» vale per il presente e per il futuro. Un meteorologo direbbe con cautela "furu deshō", probabilmente cadrà.
sun-shining:
  from: 4fcef7
  labels: il | sole | splendere
  keywords: soleggiato, bel tempo, sereno, bella giornata, brillare
  glosses: pt:is = sta | de/Die = la
  en: «Is shining» riguarda questo momento. "The sun shines" enuncerebbe un fatto generale.
  tr: 'Il tema "parla-" cambia l''ultima vocale davanti a «-yor». Del sole che spunta tra le nuvole si dice che "apre": "güneş açtı".'
  es: Come da noi, descrivendo una scena il verbo può stare in testa. Per "c'è il sole" si dice "hace sol".
  de: In tedesco il sole è femminile e la luna maschile. «Scheint» qui è "splende", altrove anche "sembra".
  fr: La ll di «brille» e la fine di «soleil» suonano come la i di "ieri". Per una giornata di sole basta anche "il fait beau".
  it: Spesso mettiamo il soggetto dopo il verbo quando la novità è tutto l'evento. Inglese, tedesco e francese qui cominciano dal sole.
  pt: «-ndo» è il nostro gerundio. In Brasile la l di «sol» suona come una u.
  ja: «日» è sia "sole" sia "giorno". Il parlato informale accorcia "tette iru" in «照ってる».
windy-outside:
  from: 681bdf
  labels: esso | essere | ventoso | fuori
  keywords: ventoso, brezza, raffiche, soffia, c'è vento
  glosses: some = del | pt:is = sta | there = là | fr/y = ci
  en: Il suffisso «-y» fa di un fenomeno un aggettivo, come in "rainy" e "sunny". È il nostro "-oso".
  tr: Il soggetto è l'esterno stesso. Il suffisso «-lı», con, trasforma "vento" in "ventoso".
  es: Lo spagnolo usa il nome «viento» con «hace», fa. La Spagna preferisce "fuera" ad «afuera».
  de: «-ig» fa le veci del nostro "-oso". «Draußen» è per stare fuori, mentre andare fuori è "nach draußen".
  fr: Il francese dice "c'è del vento". Le tre parole «il y a» insieme significano "c'è".
  it: Da noi il vento «tira». Inglese, tedesco e turco qui usano un aggettivo, "ventoso".
  pt: Il vento ha un verbo suo, "ventar", come la pioggia. Da dentro casa, fuori è «lá fora», là fuori.
  ja: Non c'è un aggettivo comune per "ventoso". Inquadri la scena con «外は» e dici che il vento è forte.
thirty-degrees:
  from: 3a5a3f
  labels: esso | essere | trenta | gradi
  keywords: temperatura, Celsius, caldo, termometro, 30
  glosses: are = sono | making = facendo | pt:is = sta
  en: Negli Stati Uniti aggiungi "Celsius". Trenta gradi Fahrenheit sono appena sotto lo zero.
  tr: «Derece» resta al singolare, perché il numero mostra già che sono tanti.
  es: «Hace» resta al singolare, per quanti siano i gradi. Si dice anche "estamos a treinta grados", siamo a trenta gradi.
  de: Il verbo è plurale come il numero, ma «Grad», essendo un'unità di misura, resta al singolare.
  fr: La temperatura vuole «il fait», fa. "Il est" con un numero serve a dire l'ora.
  it: Per i gradi diciamo "ci sono", al plurale. Spagnolo, francese e portoghese qui usano "fare", al singolare.
  pt: 'Il tempo "sta facendo" trenta gradi. Il Portogallo usa un verbo plurale: "estão trinta graus".'
  ja: «三十» è "tre dieci". «気温» vale solo per l'aria; la temperatura del corpo è "taion".
storm-coming:
  from: 10873f
  labels: un | temporale | arrivare
  keywords: tempesta, fulmini, tuoni, maltempo, allerta, burrasca
  glosses: es/una = una | pt/uma = una
  en: «Storm» comprende vento, pioggia, tuoni o neve. «Is coming» dice che è già in arrivo.
  tr: «Fırtına» è soprattutto vento violento. "Bir", un, si può omettere quando nomini solo il tipo di evento.
  es: Come da noi, una novità tende a seguire il verbo. «Tormenta» è un temporale o una tempesta, non per forza di neve.
  de: «Un-» trasforma il "tempo" in maltempo, e "aufziehen", qui spezzato, è avvicinarsi. In tedesco "Sturm" riguarda soprattutto il vento.
  fr: Un «orage» ha tuoni e fulmini, come il temporale. Una tempesta di vento è una "tempête".
  it: Mettiamo il «temporale» in fondo perché è la novità, come in spagnolo e in portoghese. Inglese, tedesco e francese qui lo mettono all'inizio.
  pt: «Vem aí», alla lettera "viene lì", annuncia che qualcosa è in arrivo.
  ja: Il carattere «嵐» è "montagna" scritto sopra "vento". «が» presenta il temporale come una novità.
rain-stopped:
  from: d633bd
  labels: la | pioggia | smettere
  keywords: spiovuto, non piove più, schiarita, finita, cessata
  glosses: raining = piovere | es:stopped = smise | fr:stopped = fermata | pt:stopped = smise | ja:stopped = cessò | de/Der = il
  en: «Has stopped» lega l'evento al presente, quindi ti dice che ora non piove. Il soggetto è la pioggia.
  tr: «Dindi» è per ciò che si placa, come pioggia, vento e dolore. Va bene anche il verbo generico "durdu".
  es: Come noi, lo spagnolo di solito dice "ha smesso di piovere", con un verbo al posto del nome. La Spagna preferisce "ha dejado de llover".
  de: Il segno del participio «-ge-» finisce in mezzo ad «aufgehört», tra il prefisso «auf-» e la radice.
  fr: La pioggia "si è fermata". «Arrêtée» prende una e muta in più perché «pluie» è femminile.
  it: Per noi la pioggia qui è un verbo, «piovere», e «ha smesso» non ha soggetto. Nelle altre lingue, tranne lo spagnolo, qui il soggetto è "la pioggia".
  pt: Il passato semplice «parou» vale "ha smesso". "Tem parado" indicherebbe un fatto che si ripete.
  ja: «やんだ» è per pioggia, vento o rumore che cessano. Un'auto o un orologio si fermano con un altro verbo, "tomatta".
colder-than-yesterday:
  from: d0b2c5
  labels: esso | essere | freddo | più | di | ieri
  keywords: fresco, temperatura, calo, confronto, gelo
  en: Un aggettivo breve di solito prende «-er» dove uno lungo vorrebbe "more", più.
  tr: La desinenza «-den», da, fa le veci del nostro "di". Ieri è il punto da cui si misura, quindi precede l'aggettivo.
  es: Come da noi, «más» va davanti. Ma qui il secondo termine vuole «que», non "de".
  de: L'aggettivo "kalt", freddo, prende i due puntini insieme a «-er». Una differenza vuole «als», un'uguaglianza "wie".
  fr: La h di «hier» è muta, quindi "que" si riduce a «qu'» come davanti a vocale.
  it: Per confrontare con «ieri» usiamo «di». Spagnolo, francese e portoghese qui dicono "che".
  pt: Per il nostro "di" sono corretti sia «que» sia il più lungo "do que". Non confondere «mais», più, con "mas", ma.
  ja: L'aggettivo non cambia e "più" non serve. «より», messo dopo "ieri", fa tutto il paragone.
put-on-coat:
  from: 5f7603
  labels: mettere | tuo | il | cappotto
  keywords: giacca, giubbotto, coprirsi, indossare, freddo, vestirsi
  glosses: put = metti | yourself = ti | on = addosso | pull = tira
  en: '«On», addosso, può anche andare in fondo: "put your coat on". Con il pronome "it" deve andare in fondo: "put it on".'
  tr: Dopo una vocale "tuo" è la sola lettera «-n-». «Giy» significa sia "mettere" sia "indossare".
  es: «Pon-» è l'imperativo breve e irregolare di "poner", mettere. Con «-te», come da noi, al cappotto basta «el».
  de: '"Anziehen", indossare, unisce "ziehen" (tirare) e «an», che qui va in fondo. Con "aus" al posto di «an» il cappotto si toglie.'
  fr: «Mets» è semplicemente "metti". Al posto del nostro "-ti" c'è il possessivo.
  it: Con «-ti» il cappotto lo metti a te stesso, quindi non serve dire che è tuo. Inglese, tedesco e francese qui usano il possessivo.
  pt: «Põe» viene dall'irregolare "pôr", mettere. Un «casaco» può andare dal cardigan al cappotto.
  ja: «着て» è per gli abiti che poggiano sulle spalle. Scarpe e pantaloni vogliono "haite", i cappelli "kabutte".
love-fall:
  from: 171423
  labels: io | adorare | il | autunno
  keywords: stagione, preferita, foglie, ottobre, amare, piacere
  glosses: fall = caduta | fr:adore = adoro | en/the = la
  en: «Fall» è il nome abituale dell'autunno in America, dalla caduta delle foglie. I britannici dicono "autumn".
  tr: «Bayıl-» qui è "adorare", altrove "svenire", e ciò che adori prende la desinenza per "a". «Sonbahar-», l'autunno, è alla lettera l'"ultima primavera".
  es: Il soggetto è la stagione, che ti incanta. «Encanta» è già forte, quindi non vuole "mucho".
  de: «Herbst», autunno, è parente dell'inglese "harvest", raccolto. È maschile, quindi come oggetto vuole «den».
  fr: Per le cose "j'aime" di solito è solo "mi piace", quindi l'entusiasmo richiede «adore». La m di «automne» è muta.
  it: Con «adoro» il soggetto è la persona, mentre lo spagnolo qui costruisce la frase come facciamo noi con "piacere".
  pt: «Adoro» regge l'oggetto direttamente, a differenza del più tiepido "gosto de". In Brasile questa stagione va da marzo a giugno.
  ja: «大好き» è un aggettivo che si scrive "grande" più "piacere". Come con "piacere", ciò che ami non è l'oggetto, e prende «が».
sky-cloudy:
  from: 1fec40
  labels: il | cielo | essere | nuvoloso
  keywords: coperto, grigio, nuvole, nubi, plumbeo
  en: «Cloudy» ammette qualche squarcio di azzurro. Quando non ne resta nessuno, il cielo è "overcast", coperto.
  tr: «Gökyüzü» è il cielo, alla lettera "il volto del cielo". Cambia «-lu», con, in "-suz" ed è senza nuvole.
  es: Le nuvole vanno e vengono, quindi il verbo è «está». «Cielo», oltre che il cielo, è un vezzeggiativo, come "tesoro".
  de: «Bewölkt», nuvoloso, viene da "Wolke", nuvola. Come "cielo", «Himmel» è anche il paradiso.
  fr: «Nuageux» è "nuage", nuvola, con il suffisso «-eux», il nostro "-oso". Un cielo tutto grigio è "couvert", coperto.
  it: Con «-oso» facciamo un aggettivo da "nuvola", mentre il giapponese qui usa un verbo. E al «cielo» basta "essere", dove spagnolo e portoghese vogliono "estar".
  pt: «Nublado» ha una b, come "nube", anche se la nuvola è "nuvem". Quando il cielo si scurisce i brasiliani dicono "o tempo fechou", il tempo si è chiuso.
  ja: Il giapponese usa il verbo "annuvolarsi" in una forma che indica il risultato. Lo stesso verbo vale per gli occhiali appannati.
got-soaked:
  from: 2645de
  labels: io | diventare | completamente | fradicio
  keywords: bagnato, fradicio, zuppo, pioggia, acquazzone
  glosses: got = divenni | I-got = divenni | became = divenni | it:am = essere | de:become = diventato
  en: Qui «got» significa "sono diventato". Non si riceve nulla.
  tr: «Sırılsıklam» significa già bagnato fradicio. Si può essere anche "sırılsıklam âşık", innamorati cotti.
  es: «Quedé» dice lo stato in cui sei rimasto. Una donna dice "toda empapada", cambiando entrambe le parole.
  de: «Klatsch-», che imita il nostro "ciac", rafforza «-nass». Come da noi, "diventare" forma il passato con «bin».
  fr: 'Il francese tende a riferire il risultato: "sono fradicio". «Trempé» si dice anche del pane inzuppato, e una donna scrive "trempée".'
  it: A noi basta il riflessivo per dire il cambiamento. Inglese, tedesco, turco e giapponese qui usano "diventare".
  pt: «Ensopado», fradicio, viene da "sopa", come "inzuppato" da "zuppa", ed è anche uno stufato. Una donna dice "toda ensopada".
  ja: «びしょ-» viene da "bishobisho", parola che imita l'essere gocciolanti. «になった» segna il cambiamento di stato.
if-rains:
  from: 8ed533
  labels: se | esso | piovere | io | non | andare
  keywords: annullare, programmi, restare a casa, maltempo, pioggia
  glosses: will-not = futuro-non | will-go = andrò | pt:rains = pioverà | tr/Yağmur = pioggia | ja/雨 = pioggia | es/voy = vado | pt/vou = vado
  en: Qui dopo «if» il verbo resta al presente, anche per il futuro. «Won't» è la forma breve e irregolare di "will not".
  tr: Il suffisso «-sa» significa "se", quindi la condizione si scopre solo alla fine della sua frase.
  es: Come da noi, per un programma i due verbi possono restare al presente. «Si» senza accento è "se", con l'accento è "sì".
  de: Tutta la frase con «wenn» occupa il primo posto, quindi segue «gehe» e i due verbi sono separati solo dalla virgola.
  fr: '"Si" perde la vocale solo davanti a «il» e "ils". «Irai» è il futuro di "aller", su una radice del tutto diversa.'
  it: Noi aggiungiamo «ci» per dire dove non andiamo, cosa che le altre lingue qui non fanno. E ci basta il presente.
  pt: «Chover» sembra l'infinito ma è il congiuntivo futuro, usato dopo «se» per ciò che può ancora accadere.
  ja: Sia "se" sia "non" sono desinenze del verbo, «-たら» e «-ない». La condizione di norma viene prima.
roads-icy:
  from: fd98e9
  labels: le | strade | essere | ghiacciate
  keywords: ghiaccio, scivolose, gelo, guidare, gelate
  glosses: are = sono
  en: Il nome "ice" perde la e davanti a «-y». Uno strato troppo sottile per vedersi si chiama "black ice".
  tr: Solo il nome prende il plurale «-lar». Con «buzlu», "con ghiaccio", si ordina anche una bibita.
  es: Le «carreteras» collegano le città, mentre le vie sono "calles". «Heladas» è la stessa parola di "helado", gelato.
  de: «Glatt» significa liscio o scivoloso, e su una strada d'inverno implica il ghiaccio. Il ghiaccio stesso è il "Glatteis".
  fr: Il ghiaccio sulla strada ha un nome suo, "verglas", da cui «verglacées». L'altro ghiaccio è "glace".
  it: Segniamo il femminile plurale tre volte, con «-e», fino a «ghiacciate». In inglese e in turco l'aggettivo invece non si accorda.
  pt: «Congeladas» significa coperte di ghiaccio. In Brasile il più breve "geladas" di solito vuol dire solo molto fredde, come le bibite.
  ja: «凍っています» significa "è gelata e resta così", non "sta gelando". «道» può essere una strada o tante.
hear-thunder:
  from: c90308
  labels: tu | sentire | il | tuono
  keywords: temporale, fulmine, lampo, boato, rumore, tuonare
  glosses: did = aus. | pt:heard = hai-udito
  en: Il passato sta in «did», quindi «hear» resta alla forma base. «Thunder» non è numerabile, e un singolo tuono è "a clap of thunder".
  tr: Il tuono è alla lettera il "rumore del cielo". In questo passato la desinenza del "tu" resta sul verbo, e «mu» segue da solo.
  es: Un «trueno» è un singolo tuono. Il verbo è il nostro "udire", qui del tutto comune; in quasi tutta la Spagna si chiede "¿has oído?".
  de: Le due parti del verbo incorniciano la domanda. «Donner», tuono, compare anche in "Donnerstag", giovedì.
  fr: Tra amici si domanda con l'ordine dell'affermazione e il tono che sale. Nel parlato veloce «tu as» diventa "t'as".
  it: Il nostro «sentito» vale per udito, tatto e olfatto. Inglese, spagnolo, tedesco e francese qui usano un verbo proprio dell'udito.
  pt: «Você» vale "tu" ma vuole il verbo alla terza persona. «Trovão» finisce con una nasale accentata.
  ja: Chiedi se il suono si è sentito, e nel parlato la particella cade. «雷» comprende anche il fulmine.
look-rainbow:
  from: 5603ac
  labels: guardare | un | arcobaleno
  keywords: cielo, colori, dopo la pioggia, iride, guardare
  glosses: ja/だ = è
  en: «Look» non vuole "at" quando richiama solo l'attenzione. «-bow» è l'arco, quello che scocca le frecce.
  tr: L'arcobaleno è alla lettera la "fascia del cielo". La doppia k è il punto in cui si incontrano «gök-» e «-kuşağı».
  es: «Arcoíris» è l'arco di Iride, la dea greca dell'arcobaleno. Si può scrivere anche "arco iris".
  de: «Mal» rende l'ordine leggero e amichevole, come "guarda un po'". Al sud sentirai più facilmente "schau mal".
  fr: Il nome è "arco in cielo", senza cenno alla pioggia. Il plurale, "arcs-en-ciel", suona uguale.
  it: Nell'«arcobaleno» uniamo l'arco a un lampo, mentre inglese e tedesco nominano la pioggia. In spagnolo «guarda» significa "custodisci".
  pt: «Olha» è parente stretto di "olho", occhio. «Arco-íris» resta uguale al plurale.
  ja: «だ», l'"è" informale, aggiunge una nota di scoperta, come quando hai appena notato qualcosa.
sit-in-shade:
  from: 02ae37
  labels: noi | sedersi | a | la | ombra
  keywords: sole, caldo, fresco, riparo, riposare, sedersi
  glosses: seat = sedere | de/den = il
  en: '«''s» sta per "us", noi. «Shade» è il riparo dal sole, mentre "shadow" è la sagoma proiettata: per noi sono entrambe ombra.'
  tr: 'Qui bastano le desinenze: «-de» è "in", e «-alım» esprime una proposta.'
  es: La forma "sentemos" perde l'ultima s quando si attacca «-nos», ci. Da «sombra», ombra, viene "sombrero".
  de: Sedersi è un movimento, quindi «in» vuole l'accusativo «den». Una volta seduti si è "im Schatten".
  fr: Come da noi, «à l'ombre» è al riparo dal sole. "Dans l'ombre" è nell'ombra, nascosti.
  it: «-iamo-» esprime una proposta e «-ci» il riflessivo, in una parola. «All'» fonde preposizione e articolo, che spagnolo e francese qui tengono separati.
  pt: «Vamos», andiamo, è il modo quotidiano di proporre. «Na» fonde "em" e "a", come "nella".
  ja: La o lunga in fondo a «座ろう» ne fa una proposta. «日陰» si scrive "sole" più "ombra".
never-seen-snow:
  from: 4b09ed
  labels: io | mai | vedere | la | neve
  keywords: prima volta, inverno, nevicare, esperienza, vedere
  en: «Never» sta tra l'ausiliare e «seen», e non ha bisogno di "not". La neve in generale non ha articolo.
  tr: Come "mai", qui «hiç» si accompagna alla negazione «-me-». In una domanda significa "almeno una volta".
  es: 'Prima del verbo «nunca» nega da solo. Dopo serve anche "no", come da noi: "no he visto nunca".'
  de: «Noch nie» è "ancora mai", e lascia spazio a una prima volta.
  fr: «Jamais» prende il posto di "pas". Con «n'» circonda solo l'ausiliare, come "non ho mai", e «vu» viene dopo.
  it: Ci servono «non» e «mai» insieme, dove a inglese, tedesco, spagnolo e portoghese qui basta una negazione. E alla neve diamo l'articolo.
  pt: Il passato semplice «vi» copre tutta la tua vita finora, senza ausiliare.
  ja: Qui nessuna parola da sola significa "mai". «ことがない» dice che non esiste un'occasione in cui hai visto la neve.
fog-thick:
  from: 07f23c
  labels: la | nebbia | essere | molto | fitta
  keywords: foschia, visibilità, densa, nebbioso, nebbione
  glosses: de/Der = il | fr/Le = il
  en: «Thick», detto della nebbia, significa "fitta"; di una zuppa "densa", di un muro "spesso". La nebbia leggera si chiama "mist".
  tr: «Yoğun», qui "fitta", descrive anche il traffico intenso e una giornata piena. La ğ si sente appena.
  es: «Espesa» qui è "fitta", e si dice anche di una salsa densa. Per lo spessore di un libro o di un muro si usa "grueso".
  de: La nebbia è «dicht», fitta. Lo stesso aggettivo descrive il traffico intenso e un bosco folto.
  fr: «Brouillard», nebbia, è parente di "brouiller", confondere, e del nostro "imbrogliare". La foschia è la "brume".
  it: «Fitta» si accorda con «nebbia», mentre «molto» qui non cambia. Inglese e francese qui usano l'aggettivo che indica anche lo spessore di un muro.
  pt: I brasiliani dicono spesso che la nebbia è "forte", come la pioggia. In Portogallo la parola comune è "nevoeiro".
  ja: «濃い» qui significa "è fitta", e descrive anche un caffè forte e un colore intenso.
sun-sets:
  from: fc2bd6
  labels: quando | il | sole | tramontare
  keywords: tramonto, crepuscolo, imbrunire, quando, sera, calare
  glosses: what = che | de/die = la
  en: «Set», porre, di solito vuole un oggetto, ma detto del sole significa tramontare. "Sun" e "set" formano il nome "sunset", tramonto.
  tr: «Kaçta», "a quanto", chiede un orario. Dal verbo per "tramontare", alla lettera "affondare", viene anche "batı", l'ovest.
  es: «Se pone» è "tramonta", alla lettera "si mette". Per un orario «a qué hora» è più comune di "cuándo".
  de: Tramontare è alla lettera "andare sotto", come una nave che affonda. Cambia l'ultima parola in "auf" per chiedere dell'alba.
  fr: Per "tramontare" si usa "se coucher", che detto di una persona significa "andare a letto". «Il» riprende il soggetto per formare la domanda.
  it: «Tramonta» è alla lettera "va oltre i monti". In spagnolo il sole "si mette", in francese "si corica", in turco "affonda".
  pt: Il portoghese chiede "che ore", al plurale. Nel parlato curato si comincia con "a que horas".
  ja: Tramontare è alla lettera "affondare". «何時» resta in mezzo, esattamente dove andrà l'ora nella risposta.
summers-humid:
  from: f66f74
  labels: le | estati | qui | essere | umide
  keywords: afa, afoso, umidità, clima, estate
  glosses: are = sono | es/los = i | de/Die = i | fr/les = i | pt/Os = i
  en: Il plurale senza articolo fa un'affermazione generale. «Humid» si dice dell'aria calda e umida; per l'umido freddo si usa "damp".
  tr: Una stagione "passa" in un certo modo. La desinenza di «geçer» indica ciò che accade di norma.
  es: «Son» dice come sono di norma le estati. Per una sola giornata afosa useresti "está".
  de: «Schwül» è afoso, caldo e umido insieme. Non togliere i due puntini, perché "schwul" significa "gay".
  fr: Come da noi, un'affermazione generale vuole «les». «Humides» può far pensare anche alla pioggia; una giornata afosa è "lourd", pesante.
  it: Le nostre «estati» sono femminili, come mostrano «le» e «umide». In spagnolo, francese, portoghese e tedesco l'estate è maschile.
  pt: Il singolare "verão" al plurale diventa «verões». In Portogallo si scrive "húmidos", con la h muta.
  ja: «蒸し暑い» unisce "vapore" e "caldo". «ここ» fa da nome, quindi si dice "l'estate di qui".
dark-early:
  from: a22756
  labels: esso | diventare | buio | presto | in | inverno
  keywords: imbrunire, tramonto, giornate corte, luce, sera, notte
  en: Qui «gets» davanti a un aggettivo significa "diventa". «In winter» va bene con o senza "the".
  tr: Il cielo si scurisce, con un verbo ricavato da "kara", nero. «Kışın» ha una desinenza di tempo speciale, come "yazın", d'estate.
  es: Il suffisso «-ece» trasforma "oscuro" in "fa buio". Qui il verbo non ha soggetto.
  de: «Im» è "in dem" fuso, e va con tutte le stagioni e i mesi. «Dunkel» completa il verbo, quindi va in fondo.
  fr: Il francese dice che "fa notte". Tre stagioni vogliono «en», ma la primavera è "au printemps".
  it: Con «d'inverno» usiamo "di", dove inglese, spagnolo, tedesco, francese e portoghese qui dicono "in". E «presto» vale anche "tra poco", a differenza dell'inglese "early".
  pt: «No» non è una negazione. È "em" fuso con "o", come "nel".
  ja: L'inverno è il tema, quindi non serve "in". Sia "hayai" sia "kurai" cambiano la desinenza in «-く» davanti al verbo.
cannot-stand-heat:
  from: f67934
  labels: io | potere | non | sopportare | il | caldo
  keywords: afa, insopportabile, soffrire il caldo, odio, calura, reggere
  glosses: stand = reggere | de/die = la | fr/la = la
  en: Qui, con un oggetto, «stand» significa "sopportare", non "stare in piedi".
  tr: «Dayan-» qui è "sopportare", altrove anche "appoggiarsi", e ciò che sopporti prende la desinenza per "a". Dentro il verbo, «-amı-» è "non potere".
  es: «Soporto» è il nostro "sopporto", e come da noi non serve "potere". Sostenere qualcuno è "apoyar".
  de: '"Aushalten", sopportare, unisce "halten" (tenere) e la particella «aus», e qui non serve "potere". «Nicht» arriva tardi, subito prima di «aus».'
  fr: Qui «supporte» significa "sopporto", non "supporto". La frase vale sia se odi il caldo sia se ti fa star male.
  it: Ci basta «il» per fare dell'aggettivo un nome; inglese, spagnolo, tedesco, francese e portoghese qui hanno un nome distinto dall'aggettivo. E a «sopporto» non serve il "potere" dell'inglese.
  pt: «Aguento» significa già riuscire a reggere. La u si pronuncia, come in "guerra".
  ja: «-さ» trasforma l'aggettivo "caldo" nel nome. Poi il verbo somma «-られ-», potere, e «-ない», non.
sea-calm:
  from: 48ff7c
  labels: il | mare | essere | calmo
  keywords: onde, spiaggia, piatto, una tavola, oceano, nuotare
  glosses: fr/La = la
  en: La l di «calm» di solito è muta. In spiaggia gli americani dicono spesso "ocean" anziché «sea».
  tr: La desinenza «-di», era, si attacca direttamente all'aggettivo. Un mare piattissimo è "çarşaf gibi", come un lenzuolo.
  es: «Estaba» dipinge la scena com'era in quel momento. Marinai e poeti fanno spesso il mare femminile, "la mar".
  de: «Meer» è la parola sicura per il mare. Anche "die See" è il mare, ma "der See" è un lago.
  fr: «Mer» è femminile e suona esattamente come "mère", madre. «Était» è l'imperfetto, come "era".
  it: «Mare» non mostra il genere, ma «il» e «calmo» lo dicono maschile. In francese è femminile, in tedesco neutro.
  pt: «Estava» descrive com'era quel giorno. "Era calmo" direbbe che lì il mare era calmo di solito.
  ja: «穏やか» è un tipo di aggettivo che non cambia con il tempo, quindi il passato sta in «でした». Si dice anche di una persona mite.
wear-sunscreen:
  from: a20805
  labels: non | dimenticare | la | sole | crema
  keywords: protezione solare, abbronzante, scottatura, spiaggia, SPF, scordare
  glosses: es/el = il | pt/o = il | en/the = lo
  en: '«Sunscreen» prende il nome da ciò che fa: ti scherma dal sole. In Gran Bretagna è spesso "sun cream".'
  tr: Con l'accento subito prima di «-ma», quel suffisso è un divieto. Se accenti proprio «-ma», la parola è il nome "il dimenticare".
  es: L'imperativo negativo usa il congiuntivo, quindi "olvida" diventa «olvides». In molti paesi si dice anche "bloqueador".
  de: «Nicht» arriva proprio in fondo, quindi fino ad allora sembra "dimentica la crema solare".
  fr: Come da noi il sole è un aggettivo, «solaire», dopo il nome. L'imperativo del tu «oublie» non ha la s finale.
  it: Per vietare qualcosa a un amico usiamo «non» con l'infinito. Francese e tedesco qui tengono l'imperativo, lo spagnolo passa al congiuntivo.
  pt: «Não esquece» è come i brasiliani lo dicono a un amico. Nello scritto è "não esqueça".
  ja: La crema solare è alla lettera un "ferma-scottature". La desinenza «-ないで» chiede di non fare qualcosa.
see-stars:
  from: a329a3
  labels: uno (chiunque) | potere | vedere | le | stelle
  keywords: notte, cielo stellato, sereno, visibili, costellazioni
  glosses: one = si | es/ven = vedono | de/die = i
  en: Questo «you» è chiunque, come il nostro "si". Con i verbi di vista e udito l'inglese ama «can».
  tr: Il soggetto sono le stelle. Aggiungendo «-ün-» a «gör-», vedere, si ha "vedersi", quindi nessuno è nominato.
  es: «Se ven» è il nostro "si vedono". Il verbo è plurale perché il soggetto sono le stelle.
  de: «Man» è il nostro "si", ma tiene il verbo al singolare. Con la doppia n e la maiuscola, "Mann" è un uomo.
  fr: «On» è chiunque o, nel parlato, "noi". A differenza di "si vedono", il verbo resta al singolare.
  it: Con «si» non diciamo chi guarda, e il verbo si accorda con le stelle. Francese e tedesco qui restano al singolare, e l'inglese aggiunge "potere".
  pt: «Dá para», alla lettera "dà per", è il modo quotidiano di dire che qualcosa è possibile.
  ja: «見える» è per ciò che appare alla vista senza sforzo. Guardare di proposito è "miru".
depends-on-weather:
  from: 988bda
  labels: esso | dipendere | da | il | tempo
  keywords: forse, previsioni, meteo, programmi, condizioni
  glosses: fr/la = la
  en: «Depends» fa coppia con «on», su, non con "from" o "of". "It depends" è anche una risposta completa.
  tr: Il programma è "legato al" tempo. «Bağlı» è un aggettivo, quindi la frase non ha verbo.
  es: Le cose dipendono "di" qualcosa, e "de" più "el" devono fondersi in «del». In Spagna si dice "depende del tiempo".
  de: 'Alla lettera "pende giù dal tempo": è la stessa immagine del latino da cui viene "dipendere". «Vom» sta per "von dem".'
  fr: «Météo» sono le previsioni e, nel parlato, il tempo stesso. Va bene anche "du temps", che però può indicare la durata.
  it: Per noi si dipende "da", fuso in «dal»; l'inglese dice "su". E solo il contesto chiarisce che «tempo» qui è il meteo.
  pt: «Do» è "de" e "o" in una parola. In gran parte del Brasile l'ultima sillaba di «depende» suona "gi".
  ja: Metti «によります» dopo un nome per dire che è il fattore decisivo. "Hito ni yorimasu" è "dipende dalla persona".
think-will-rain:
  from: 9aa88f
  labels: io | pensare | che | esso | piovere
  keywords: previsioni, probabilmente, credo, pioggia, ombrello, mi sa
  glosses: tr/yağmur = pioggia | ja/雨 = pioggia
  en: Il pensiero segue «I think» direttamente. Si può inserire "that", che, ma nel parlato di solito cade.
  tr: «Sanırım» funziona come "probabilmente". Può aprire la frase, e segue una normale affermazione, senza "che".
  es: Qui «que» non si può omettere. Per le supposizioni di ogni giorno si usa «creo» più spesso di "pienso".
  de: 'Con la sola virgola a fare da legame, «wird» resta al secondo posto. Aggiungere "dass" lo manda in fondo: "dass es regnen wird".'
  fr: '"Que" non si può omettere, ma davanti a vocale si riduce a «qu''». «Va» forma il futuro vicino.'
  it: «Penso che» di solito vuole il congiuntivo, ma per una previsione possiamo usare il futuro «pioverà». Spagnolo, francese e portoghese qui ricorrono ad "andare".
  pt: «Acho que» è il "penso che" di tutti i giorni, dal verbo "achar", trovare. Il «que» deve restare.
  ja: Prima viene il pensiero, «と» lo chiude come delle virgolette, e "pensare" va in fondo. Solo quest'ultimo verbo è in forma cortese.
sunny-but-cold:
  from: 37f79e
  labels: essere (sole) | soleggiato | ma | essere (freddo) | freddo
  keywords: soleggiato, sereno, frizzante, gelido, fresco, bel tempo
  glosses: de/ist = è | pt/está = è
  en: «But» unisce due frasi intere, ognuna con il suo «it» fittizio. La forma breve è "it's sunny but cold".
  tr: «Hava» è il soggetto di entrambe le metà, quindi si dice una volta. «Ama» sta in mezzo e non vuole la virgola.
  es: «Pero» aggiunge un contrasto e vuole una virgola prima. «Hace», fa, vale sia per il sole sia per il freddo.
  de: «Aber» non tocca l'ordine delle parole, quindi «es ist» è uguale nelle due metà. Il secondo spesso si omette.
  fr: «Mais» unisce due frasi intere senza cambiarne l'ordine. «Il fait beau» è il modo abituale di dire che c'è il sole.
  it: 'Ai due lati di «ma» usiamo due verbi diversi: il sole "c''è", il freddo "fa". Inglese, tedesco, spagnolo e francese qui ripetono lo stesso verbo.'
  pt: «Mas» è "ma". Molti brasiliani lo pronunciano proprio come "mais", più, ma la grafia li distingue.
  ja: «けど», "ma", resta attaccato alla fine della prima metà, quindi la pausa viene dopo anziché prima.
stayed-because-snowed:
  from: d9f753
  labels: noi | restare | perché | esso | nevicare
  keywords: bloccati, neve, bufera, restati, motivo, nevicata
  glosses: de:are = siamo | it:are = essere | one = si | en:stayed = restammo | pt:stayed = restammo | ja:stayed = restammo | snowed = nevicò | fr:snowed = nevicato | fell = cadde | tr/Kar = neve | ja/雪 = neve
  en: Qui «because» introduce una frase intera con un soggetto suo. Un nome da solo vuole "because of", come in "because of the snow".
  tr: 'Il motivo viene prima, e «için» lo chiude. Alla lettera: "per il cadere della neve, siamo rimasti".'
  es: Dopo «porque» il verbo «nevó» è da solo una frase intera. Mostra anche che «quedamos», uguale al presente, qui è un passato.
  de: «Weil» manda il suo verbo in fondo alla frase. Nel parlato sentirai anche "weil es geschneit hat".
  fr: '"Parce que" perde l''ultima vocale davanti a «il». «On» è il "noi" di tutti i giorni, e vuole il singolare «est».'
  it: Il nostro «perché» sia spiega sia domanda. E usiamo due passati composti, dove a inglese, spagnolo e portoghese qui bastano due verbi semplici.
  pt: Dopo «porque» il verbo «nevou» è da solo una frase intera. In Brasile «ficamos» è sia "restiamo" sia "siamo rimasti".
  ja: Il motivo viene prima, chiuso da «ので», perché. Suona più morbido e cortese di "kara".
