where-station:
  from: 2ea545
  labels: dove | essere | la | stazione
  keywords: treno, ferrovia, indicazioni, trovare, si trova
  glosses: de/der = il
  en: "L'interrogativo va in testa e «is» passa davanti al soggetto: qui l'ordine è quello italiano."
  tr: Il turco non ha l'articolo determinativo, e qui non serve nemmeno "è". «Nerede» sta dove starebbe la risposta.
  es: Per dire dove si trova un edificio si usa «está», non "es". Le domande scritte si aprono con un punto interrogativo rovesciato.
  de: L'ordine è quello italiano. «Bahnhof» da solo è la stazione dei treni ed è maschile, quindi vuole «der».
  fr: «Gare» è la stazione ferroviaria. In francese la "station" è la fermata della metropolitana.
  it: Davanti a «è», "dove" perde l'ultima vocale e le due parole si saldano. Per dire dove si trova ci basta "essere", mentre lo spagnolo qui vuole "estar".
  pt: Per i luoghi che non si spostano si usa «fica», che altrove significa "resta".
  ja: Prima nomini il tema, poi fai la domanda. Il giapponese non ha articoli.
lost-passport:
  from: 10871d
  labels: io | perdere | mio | passaporto
  keywords: smarrito, smarrimento, documenti, ambasciata, consolato, perdere
  glosses: de:have = ho | fr:have = ho | en:lost = ho-perso | ja:lost = ho-perso
  en: Qui l'inglese dice di chi è, anche quando è ovvio. «Lost» è il passato irregolare di "lose".
  tr: 'Chi parla compare due volte, sempre come suffisso: «-um-» sul nome è "mio", «-m» sul verbo è "io".'
  es: La «-í» accentata indica insieme "io" e il passato. Con "se me perdió el pasaporte" sembra meno colpa tua.
  de: Qui il passato è in due parti, come il nostro, ma «habe» sta al secondo posto e «verloren» va in fondo.
  fr: «Ai perdu» corrisponde a "ho perso". Il francese però esplicita «mon», mio, dove a noi basta l'articolo.
  it: Quando il proprietario è ovvio ci basta l'articolo «il». Inglese, francese e tedesco qui dicono "mio".
  pt: 'Il passato semplice «perdi» vale anche per un fatto appena accaduto. In Portogallo si aggiunge l''articolo: "o meu passaporte".'
  ja: Non si dice né "io" né "mio". Se non nomini altri, si intende che il passaporto è tuo e l'hai perso tu.
want-ticket:
  from: a7e390
  labels: io | volere | comprare | un | biglietto
  keywords: acquistare, biglietteria, sportello, treno, tariffa
  glosses: de/eine = una | pt/uma = una
  en: «To» serve solo a legare i due verbi. «Ticket» vale per treni, aerei, spettacoli e perfino per le multe.
  tr: Prima viene il biglietto, e il volere per ultimo. «Almak» significa sia "prendere" sia "comprare".
  es: «Boleto» è la parola comune in Messico. Per i viaggi buona parte del Sudamerica dice "pasaje", la Spagna "billete".
  de: «Möchte» manda «kaufen» in fondo. La «Fahrkarte» è per treni e autobus, non per aerei o musei.
  fr: Il «billet» è per il treno o l'aereo. Quello piccolo dell'autobus o della metro è "un ticket".
  it: Dopo «vorrei» l'infinito segue senza nulla in mezzo, mentre all'inglese serve "to". Il tedesco lo manda in fondo alla frase.
  pt: In Brasile la «passagem» è per viaggiare e l'"ingresso" per gli spettacoli. In Portogallo sono entrambi "bilhete".
  ja: Il volere è un suffisso, «-たい», aggiunto al tema di "comprare". Lasciando la frase in sospeso con «んですが», il desiderio diventa una richiesta cortese.
train-leaves:
  from: 9b7929
  labels: quando | il | treno | partire
  keywords: partenza, orario, a che ora, partire, stazione
  en: «Does» serve solo a costruire la domanda. Per gli orari si usa il presente, anche se si parla di domani.
  tr: '«Kalkıyor» qui è "parte": alla lettera treni, autobus e aerei "si alzano". È lo stesso verbo di chi si alza dal letto.'
  es: «Sale» significa "esce" o "parte", non "va su". Sul tabellone delle partenze leggi "salidas", dallo stesso verbo.
  de: Il verbo "abfahren" si spezza attorno al treno, e «ab» chiude la domanda.
  fr: Dopo «quand» verbo e soggetto si scambiano di posto. Parlando si sente anche "le train part quand ?".
  it: Il verbo segue subito «quando» e il treno va in fondo. Turco e giapponese cominciano invece dal treno.
  pt: «Trem» è la parola brasiliana. In Portogallo il treno è "o comboio".
  ja: «いつ» resta in mezzo, dove starebbe la risposta. «電車» è alla lettera "veicolo elettrico".
seat-free:
  from: 1dfc88
  labels: essere | questo | posto | libero
  keywords: occupato, sedersi, disponibile, sedile, sedia
  en: 'Qui «free» significa libero, non gratis. Molti chiedono il contrario: "is this seat taken?", è occupato?'
  tr: Il turco chiede se è vuoto. La particella interrogativa «mu» adatta la sua vocale alla o di «boş».
  es: Essere libero è uno stato passeggero, quindi vuole «está» e non "es". «Asiento» è il posto a sedere.
  de: «Platz» è un posto, uno spazio o una piazza. In treno spesso si abbrevia in "ist hier noch frei?".
  fr: La domanda curata nomina il posto e poi lo riprende con «elle» dopo il verbo.
  it: Mettiamo per primo ciò che vogliamo sapere, «è libero», e il posto segue. In inglese e in tedesco qui l'aggettivo va in fondo.
  pt: Le parole sono quelle dell'affermazione "questo posto è libero". Solo l'intonazione ne fa una domanda.
  ja: Qui "libero" è un verbo. «空いています» dice che il posto si è liberato e lo è ancora.
missed-flight:
  from: c3863f
  labels: noi | perdere | nostro | volo
  keywords: aereo, aeroporto, ritardo, coincidenza, perdere
  glosses: en:missed = abbiamo-mancato | de:missed = mancato | fr:missed = mancato | de:have = abbiamo | fr:have = abbiamo | pt:lost = abbiamo-perso | let-escape-ed-we = far-scappare-noi | ja/乗り遅れました = salire-tardare
  en: Un aereo non si perde con "lose". L'inglese usa «missed», lo stesso verbo di quando senti la mancanza di qualcuno.
  tr: Perdere l'aereo è alla lettera "farlo scappare". La k finale di "uçak" si ammorbidisce in ğ davanti al suffisso «-ımız-», nostro.
  es: Come da noi, un volo si perde proprio come le chiavi. E non serve aggiungere che era il vostro.
  de: «Verpasst» si usa per voli, treni e occasioni. Per le chiavi serve "verlieren", e per una persona che manca "vermissen".
  fr: Un volo non è "perdu" ma «raté», come un esame fallito. «Vol» significa sia "volo" sia "furto".
  it: Per noi un volo è «perso» come un mazzo di chiavi. Inglese, tedesco e francese usano un verbo per il volo e un altro per le chiavi.
  pt: «Perdemos» è sia "perdiamo" sia "abbiamo perso". Lo chiarisce la situazione.
  ja: Due verbi, "salire" e "tardare", si uniscono per dire che si è perso un mezzo. L'aereo vuole «に», come quando ci sali.
call-taxi:
  from: def49f
  labels: potere | Lei | chiamare | mi | un | taxi
  keywords: tassì, prenotare, corsa, albergo, reception, radiotaxi
  glosses: pt/mim = me
  en: Come in italiano, qui la domanda con "potere" vale come richiesta. Gli americani dicono anche "cab".
  tr: «Çağır-» è chiamare qualcuno perché venga. Chiamare al telefono solo per parlare è "aramak".
  es: «Puede» è la forma per "usted", il nostro Lei. Puoi anche "pedir un taxi", chiederne uno.
  de: «Können» apre la domanda e «rufen» la chiude. «Rufen» è far venire, mentre "anrufen" è telefonare.
  fr: Mettere «vous» dopo il verbo è il modo cortese di domandare, adatto alla reception di un albergo.
  it: «Può» è una terza persona usata per cortesia, e non richiede il pronome. L'inglese dice "can you" a chiunque.
  pt: «Chamar» è far venire. Telefonare a qualcuno per parlare è "ligar".
  ja: 'Il "potere" è di chi parla: «もらえますか» chiede se si può ricevere il favore di quella chiamata.'
to-airport:
  from: ba0af5
  labels: a | il | aeroporto | per favore
  keywords: taxi, tassista, autista, terminal, volo
  en: Con un tassista il verbo non serve. «To» indica il moto a luogo; per dire che sei in aeroporto useresti "at".
  tr: La direzione è data dalla desinenza «-na». Il nome unisce «hava-», aria, e «-liman-», porto.
  es: '«Al» fonde "a" ed "el", ed è obbligatorio. Lo spagnolo ha solo due preposizioni articolate: questa e "del".'
  de: '«Zum» è la contrazione di "zu dem". Con il nome di una città serve un''altra preposizione: "nach Berlin".'
  fr: Davanti a vocale l'articolo si riduce a «l'», e quindi non si fonde con «à» nel solito "au".
  it: «All'» fonde preposizione e articolo anche davanti a vocale, dove il francese li tiene separati. Il turco usa una desinenza.
  pt: Nel brasiliano di tutti i giorni «para o» si riduce a "pro".
  ja: «まで» segue il luogo e indica la fine della corsa. Davanti puoi metterci qualsiasi destinazione.
suitcase-not-arrived:
  from: 2dad7d
  labels: mia | valigia | non | arrivare
  keywords: bagaglio, bagagli, smarrito, perso, trolley, aeroporto
  glosses: my = mia | arrived = arrivata | es:arrived = arrivò | pt:arrived = arrivò
  en: Il passato si sposta su «didn't», quindi «arrive» resta alla forma base.
  tr: La negazione «-me-» sta dentro il verbo, tra "venire" e la desinenza del passato «-di».
  es: L'America Latina preferisce il passato semplice «llegó». La Spagna direbbe "no ha llegado", e in Argentina la valigia è "valija".
  de: Come il nostro "arrivare", questo verbo forma il passato con «ist», "è". Il participio però non si accorda.
  fr: La negazione racchiude l'ausiliare «est». «Arrivée» prende una e in più perché «valise» è femminile.
  it: Noi segniamo il femminile tre volte, in «la», «mia» e «arrivata». Le altre lingue qui non mettono l'articolo davanti al possessivo.
  pt: «Mala» è la valigia. È femminile, quindi vuole «minha», che in Brasile può fare a meno dell'articolo.
  ja: Poiché può ancora spuntare, il giapponese dice che non si trova nello stato di essere arrivata. È il verbo delle cose spedite.
here-on-vacation:
  from: 0a9b87
  labels: io | essere | qui | in | vacanza
  keywords: ferie, turista, turismo, frontiera, motivo del viaggio
  glosses: came = venni | I-am = sono | de/im = nel
  en: «On», alla lettera "su", dà il motivo di un viaggio, come in "on business". I britannici dicono "on holiday".
  tr: «İçin», per, segue il nome. La desinenza «-yım» trasforma "qui" in "sono qui", senza verbo.
  es: «Vacaciones» è plurale anche per un solo viaggio, e non si è "in" ma "di" vacanze.
  de: «Urlaub» sono le ferie dal lavoro o un viaggio di vacanza. "Ferien" sono invece le vacanze scolastiche.
  fr: In questo senso «vacances» va al plurale. Il singolare indica che un posto è vacante.
  it: Noi diciamo «in vacanza» al singolare. Spagnolo, francese e portoghese vogliono il plurale anche per un solo viaggio.
  pt: «Férias» è plurale anche per un solo viaggio, come "ferie". Un singolo giorno festivo è un "feriado".
  ja: Il giapponese dice che sei venuto, e "qui" è implicito. Al controllo passaporti la risposta classica è "kankō desu", turismo.
stay-two-weeks:
  from: 560af2
  labels: io | restare | due | settimane
  keywords: quindici giorni, durata, soggiorno, rimanere, fermarsi
  glosses: fr:go = vado
  en: Per un programma già fatto si usa spesso «-ing», mentre "I'll stay" suona deciso sul momento. "For" davanti a «two weeks» è facoltativo.
  tr: Il futuro è il suffisso «-acağ-». «Hafta» non va al plurale, perché lo indica già il numero.
  es: Restare in un posto è riflessivo, come "fermarsi". Senza «me» il verbo può voler dire "rimanere d'avanzo" o "darsi appuntamento".
  de: Per un programma stabilito basta il presente, come nel nostro "resto due settimane".
  fr: Qui il futuro si forma con "andare" più l'infinito «rester». Come noi, i francesi chiamano spesso due settimane "quinze jours".
  it: La «-ò» accentata sul tema «rester-» dà persona e futuro in una parola sola. Francese e portoghese qui ricorrono ad "andare".
  pt: 'Il numero due cambia con il genere: è «duas» con il femminile «semanas», ma si dice "dois dias".'
  ja: Il giapponese non ha il futuro, quindi «-します» vale anche per i programmi. Qui la durata non richiede particelle.
need-visa:
  from: b4341d
  labels: io | aver bisogno | un | visto
  keywords: ingresso, permesso, frontiera, ambasciata, servire, necessario
  glosses: en:do = aus. | have = ho | fr/besoin = bisogno
  en: Il soggetto è la persona, non il visto. Solo «do», in testa, distingue la domanda dall'affermazione.
  tr: Il turco chiede se il tuo bisogno esiste. La cosa che serve prende la desinenza «-ye», "a".
  es: L'articolo può cadere quando la questione è se il visto serva o no. In Spagna si dice "visado".
  de: Per domandare, il verbo va in testa. «Visum» conserva il singolare latino, e il plurale è "Visa".
  fr: 'In francese si "ha bisogno di" qualcosa. «Ai-je» è formale: parlando si comincia con "est-ce que j''ai".'
  it: Con «serve» il soggetto è il visto, e «mi» è un complemento. In inglese, spagnolo, tedesco, francese e portoghese qui il soggetto è "io".
  pt: «Preciso» significa "ho bisogno" e vuole «de» davanti a un nome. «Visto», come da noi, è anche il participio di "vedere".
  ja: Chiedi se un visto è necessario. Il giapponese non ha un suono v suo, quindi "visa" diventa «ビザ», "biza".
bus-downtown:
  from: 32d770
  labels: questo | autobus | andare | a | il | centro
  keywords: bus, pullman, centro città, centro storico, linea, mezzi pubblici
  en: «Downtown» funziona come un avverbio, senza "to" e senza articolo. I britannici dicono "to the city centre".
  tr: «Gider» è al tempo di ciò che accade di norma, adatto a una linea d'autobus. La «-e» di «merkeze» è "a".
  es: «Autobús» si capisce ovunque, ma in Messico si dice anche "camión", in Argentina "colectivo" e a Cuba "guagua".
  de: Per un autobus si usa «fährt», mentre "gehen" è di solito andare a piedi. «Ins» è la contrazione di "in das".
  fr: «Au» sta per "à" più "le". Alzare il tono è il modo quotidiano di domandare, anche con uno sconosciuto.
  it: «In centro» non ha articolo e vale sia per andarci sia per starci. Spagnolo e tedesco distinguono i due casi.
  pt: «Ônibus» è uguale al singolare e al plurale. In Portogallo l'autobus è l'"autocarro".
  ja: «中心街» è alla lettera "le vie del centro", e «に», "a", lo segue. La gente del posto spesso nomina invece la stazione principale.
change-trains:
  from: f62bb1
  labels: io | dovere | cambiare | treno
  keywords: coincidenza, cambio, diretto, trasbordo, ferrovia
  glosses: en:do = aus. | that = che | de:transfer = trasbordare | de:must = devo | fr:must = devo | need = necessito
  en: «Trains» è plurale perché lo scambio ne coinvolge due. «Have to» è il "dovere" di tutti i giorni.
  tr: Il turco chiede se occorre "il mio fare un cambio". «Aktarma» vale anche per autobus e voli.
  es: Passare da una cosa a un'altra dello stesso tipo è «cambiar de», con il nome al singolare e senza articolo.
  de: «Umsteigen» significa già cambiare mezzo. I suoi compagni sono "einsteigen", salire, e "aussteigen", scendere.
  fr: Con «de» lasci un treno per un altro. Sui cartelli in stazione la coincidenza è la "correspondance".
  it: «Treno» è al singolare e segue il verbo senza articolo né preposizione. Spagnolo, francese e portoghese inseriscono "de", e l'inglese usa il plurale.
  pt: «Preciso», "ho bisogno", è un modo comune di dire "devo". I brasiliani chiamano il cambio anche "baldeação".
  ja: L'azione è un nome, «乗り換え», fatto di "salire a bordo" e "cambiare". Lo trovi sui cartelli delle grandi stazioni.
rent-car:
  from: 104f17
  labels: noi | volere | noleggiare | una | auto
  keywords: noleggio, autonoleggio, macchina, affittare, guidare
  glosses: would-want = vorremmo | would-like = vorremmo | wanted = volevamo | es/un = un | de/ein = un | pt/um = un
  en: Per noleggiare un'auto gli americani dicono «rent», i britannici di solito "hire".
  tr: «Araba» da solo indica un'auto qualsiasi. Il suffisso «-la-» ricava un verbo da «kira-», l'affitto che si paga.
  es: L'auto è «auto» o "carro" in America Latina e "coche" in Spagna. In Messico si preferisce "rentar" ad «alquilar».
  de: «Mieten» è solo ciò che fa il cliente. Per l'agenzia che dà a noleggio serve "vermieten".
  fr: «Louer» vale sia per il cliente sia per l'agenzia. Cerca l'insegna "location", che significa noleggio.
  it: Noi di solito diciamo «noleggiare» per i veicoli e "affittare" per le case. A francese, spagnolo e portoghese basta un verbo solo.
  pt: «Queríamos» è un imperfetto, ma il desiderio è presente. Come nel nostro "volevamo", il passato rende cortese la richiesta.
  ja: La frase resta in sospeso su «が», "ma", e invita l'impiegato ad aiutarti. Lo stesso verbo vale per prendere in prestito e a noleggio.
flight-canceled:
  from: 74b39b
  labels: il | volo | cancellare
  keywords: annullato, cancellazione, aereo, aeroporto, compagnia aerea, soppresso
  glosses: was = fu
  en: 'Il passivo con «was» non dice chi è stato. Nella grafia britannica la l raddoppia: "cancelled".'
  tr: Il nome «iptal» ha bisogno di un verbo di appoggio, e il suffisso «-il-» dentro quel verbo lo rende passivo.
  es: Nel parlato si usa spesso un "loro" generico, come in "hanno cancellato". "El vuelo fue cancelado" suona come un annuncio.
  de: Qui il passivo si forma con «wurde», "divenne". «Gestrichen» è "cancellato", come una voce depennata da una lista.
  fr: 'Come da noi servono tre parole, ma l''ausiliare è avere: "ha stato". Sul tabellone compare solo l''ultima, «annulé».'
  it: Per dire «è stato» usiamo "essere" come ausiliare di sé stesso. Il francese ricorre ad "avere", mentre inglese e portoghese qui usano un passato semplice, come "fu".
  pt: Qui «foi» è "fu", ma la stessa identica forma significa anche "andò".
  ja: Il volo "è diventato" una cancellazione, senza colpevoli. «欠航» si usa solo per aerei e navi.
nothing-to-declare:
  from: 316be3
  labels: io | avere | niente | da | dichiarare
  keywords: dogana, frontiera, dazio, aeroporto, merci, nulla
  glosses: that = che
  en: '«Nothing» nega da solo, quindi il verbo resta affermativo: "ho niente".'
  tr: Il turco non ha un verbo comune per "avere". Con «yok» dice che una mia cosa da dichiarare non esiste.
  es: Come da noi, «nada» dopo il verbo richiede «no» prima. Al posto del nostro "da" c'è «que».
  de: «Verzollen» viene da "Zoll", dogana, e si usa solo per le merci che passano un confine.
  fr: «Rien» prende il posto di "pas" come compagno di «n'». Qui non si usano mai tutti e due insieme.
  it: «Non» e «niente» lavorano in coppia, mentre a inglese e tedesco basta una negazione. «Da» indica ciò che va fatto.
  pt: «Não» e «nada» lavorano in coppia, come da noi. Alla dogana la corsia verde è indicata con «nada a declarar».
  ja: Il verbo sta subito prima di «もの» e forma "cose da dichiarare". Poi dici che non esistono.
travel-alone:
  from: d9c5d9
  labels: io | viaggiare | da solo
  keywords: da solo, in solitaria, single, viaggiare, senza compagnia
  glosses: pt:I-am = sto | pt:am = stare | en:am = essere | es/sola = sola | fr/seule = sola | pt/sozinha = sola
  en: La forma in «-ing» riguarda questo viaggio. "I travel alone" descriverebbe un'abitudine.
  tr: In turco si "fa viaggio". «Yalnız» qui è "da solo"; può anche indicare chi si sente solo, o significare "soltanto".
  es: «Sola» rivela che parla una donna, e non vuole il nostro "da". Un uomo dice "solo".
  de: «Reise» vale sia per questo viaggio sia per un'abitudine. «Allein» non cambia mai con il genere.
  fr: Una donna scrive «seule» e un uomo "seul". La pronuncia è la stessa.
  it: «Da sola» rivela che parla una donna, cosa che inglese, tedesco e turco non fanno. Spagnolo e francese qui non mettono la preposizione.
  pt: «Sozinha» è "só", sola, con un suffisso diminutivo, come "soletta". Un uomo dice "sozinho".
  ja: '"Da solo" è alla lettera "in una persona", come noi diciamo "in due". Cambia il numero, "futari de", e viaggiate in due.'
take-our-photo:
  from: c3e15a
  labels: potere | Lei | scattare | nostra | foto
  keywords: fotografia, scattare, macchina fotografica, fotografare, ricordo
  glosses: our = nostra | a = una | de:us = noi | take-can = scattare-può | de/ein = un
  en: 'Qui «our picture» è una foto che ritrae noi, non una che possediamo. E non si "fa": si "prende".'
  tr: Il verbo per scattare una foto, «çek-», significa anche "tirare". Le persone ritratte compaiono nel suffisso «-ımız-», nostro.
  es: «Nos» scavalca entrambi i verbi. In Spagna di solito si usa "hacer" o "sacar".
  de: Anche in tedesco una foto si "fa", e «machen» va in fondo. Chi è ritratto si indica con «von uns», "di noi".
  fr: Fotografare qualcuno è alla lettera "prenderlo in foto". Perciò «nous» è l'oggetto di «prendre».
  it: Noi una foto la "facciamo", mentre inglese e francese usano "prendere". E «-ci» si aggancia all'infinito.
  pt: Dopo il nome, «nossa» significa "di noi". «Tirar», qui "scattare", è anche il verbo per togliersi il cappotto.
  ja: A dire "a noi" basta il gesto di porgere la fotocamera. Il verbo suona come il normale "prendere", ma per le foto ha un kanji suo.
window-seat:
  from: e17c82
  labels: io | preferire | il | finestrino | posto
  keywords: corridoio, aereo, check-in, prenotazione, sedile, oblò
  glosses: of-the = della | take = prendo | fr/la = la
  en: «Window» descrive «seat» semplicemente standogli davanti. L'alternativa è l'"aisle seat", il posto sul corridoio.
  tr: Chiedi il "lato finestrino", e il posto è sottinteso. «Cam» è il finestrino e anche il vetro, e la c si legge come la g di "giallo".
  es: Come da noi, un veicolo ha una piccola finestra, la «ventanilla». Quella di casa è la "ventana".
  de: Nel tedesco di tutti i giorni la preferenza si esprime aggiungendo «lieber», piuttosto, al verbo.
  fr: «Côté fenêtre» è "lato finestra". In aereo si sente spesso "côté hublot", lato oblò.
  it: Su un mezzo la nostra finestra diventa un «finestrino», e cambia genere. Inglese, tedesco e portoghese usano la stessa parola della finestra di casa.
  pt: Prima viene il posto, e «da», che significa "della", dice quale. «Assento» suona proprio come "acento", l'accento.
  ja: Dire che un'opzione è buona, con «がいい», è il modo normale di sceglierla.
get-off-next:
  from: 8ec62d
  labels: scendere | a | la | prossima | fermata
  keywords: autobus, tram, scendere, indicazioni, metro
  glosses: "get = va' | descend = scendi | off = giù | tr/in = scendi | es/Bájate = scendi | fr/au = al : a + il | pt/no = nel : in + il"
  en: Da autobus, treni e aerei si scende con «get off», ma da un'auto con "get out of".
  tr: La radice nuda «in», scendi, è l'imperativo per un amico. La desinenza per "a" qui è «-ta», perché segue una k.
  es: Scendere è "bajar", salire è "subir". Con l'aggiunta di «-te», "baja" prende l'accento scritto.
  de: Il verbo "aussteigen", scendere, si spezza, e «aus» va in fondo. «Haltestelle» è alla lettera "luogo di sosta".
  fr: «Au» fonde "à" e "le" in una parola. «Prochain arrêt» è ciò che annuncia l'altoparlante.
  it: Ci basta un verbo, dove inglese e tedesco aggiungono una particella. E «alla» fonde preposizione e articolo.
  pt: In Brasile la fermata dell'autobus è un «ponto», un punto. In Portogallo è una "paragem".
  ja: «次» è un nome, quindi «の» lo lega alla fermata. «停留所» vale per autobus e tram, mentre i treni fermano in una "eki".
been-to-japan:
  from: 7a4d1a
  labels: tu | mai | andare | in | Giappone
  keywords: visitato, estero, viaggio, esperienza, paese, andato
  glosses: en:have = hai | some = qualche | time = volta | it:are = essere | went = andasti
  en: «Been to» significa che sei andato e tornato. "Gone to" farebbe pensare che sei ancora lì.
  tr: L'apostrofo separa un nome proprio dalla sua desinenza. «Hiç» funziona come "mai", sia nelle domande sia con la negazione.
  es: «Alguna vez», "qualche volta", fa le veci del nostro "mai". Puoi chiedere anche con "has estado en", sei stato in.
  de: Per "sei mai stato" il tedesco dice alla lettera "eri già una volta". «Schon mal» è più colloquiale di "jemals", mai.
  fr: «Japon», maschile e con iniziale consonantica, vuole «au»; i paesi femminili vogliono "en". A una donna si scrive "allée".
  it: Il nostro «mai» qui significa "almeno una volta", ma da solo è una negazione. L'inglese ha due parole, "ever" e "never".
  pt: «Já» con il passato semplice chiede di tutta la tua vita finora. Per dire di sì basta rispondere «já».
  ja: Un verbo al passato più «ことある» chiede se quell'esperienza esiste nella tua vita.
subway-faster:
  from: bae357
  labels: la | metro | essere | veloce | più
  keywords: metropolitana, rapido, mezzi, trasporti, fare prima
  glosses: es/El = il | fr/Le = il | pt/O = il
  en: Gli aggettivi brevi di solito prendono «-er» al posto di "more", più. In Gran Bretagna «subway» è di solito un sottopassaggio.
  tr: «Daha» davanti a un aggettivo fa il paragone, come "più". «Hızlı» è "velocità" seguito da «-lı», con.
  es: Il paragone lo fa «más», e «rápido» non cambia. A Buenos Aires la metro è "el subte".
  de: La U sta per "Untergrund", sottosuolo. Il tedesco fa il comparativo con «-er», per quanto lungo sia l'aggettivo.
  fr: Qui la s di «plus» è muta. «Rapide» descrive una cosa, "vite" il modo in cui si muove.
  it: «La metro» è femminile perché accorcia "metropolitana". In spagnolo, francese e portoghese è maschile.
  pt: In Brasile «metrô» ha l'accento in fondo. In Portogallo si scrive "metro", con l'accento sulla prima sillaba.
  ja: Gli aggettivi non hanno una forma per "più". Dici che il lato della metro, «ほう», è quello veloce.
stop-here:
  from: 0b0387
  labels: fermarsi | qui | per favore
  keywords: taxi, tassista, accostare, scendere, fermare
  glosses: you = Lei | fr:yourself = vi | en/Stop = si-fermi | tr/durun = si-fermi | es/Pare = fermi | pt/Pare = fermi | de/Halten = fermi | fr/Arrêtez = fermate | ja/止めて = fermare
  en: L'imperativo è uguale per un amico e per uno sconosciuto, quindi tutta la cortesia sta in «please».
  tr: La desinenza «-un» rende cortese l'ordine. Il semplice «dur-» è ciò che si legge sui segnali di stop turchi.
  es: «Pare» è l'imperativo di cortesia di "parar", fermarsi. È anche la scritta sui segnali di stop in buona parte del Sudamerica.
  de: L'imperativo di cortesia conserva «Sie». «Bitte» si infila in mezzo, tra le due metà di "anhalten".
  fr: Come da noi, chi guida "si" ferma. Senza «vous», «arrêtez» suonerebbe come "la smetta".
  it: Con il Lei, «si» precede l'imperativo; con il tu lo segue, in "fermati". Spagnolo e portoghese qui non usano il riflessivo.
  pt: «Pare» è l'ordine diretto. In taxi i brasiliani spesso lo ammorbidiscono in "pode parar aqui", può fermarsi qui.
  ja: «止めて» è fermare qualcosa, qui l'auto. Per chiedere di fermarsi a chi cammina si dice "tomatte".
exchange-money:
  from: d32ff8
  labels: dove | potere | io | cambiare | soldi
  keywords: valuta, cambio, contanti, banca, cambiavalute, denaro
  en: Per domandare, «can» passa davanti a «I». «Money» è singolare, non è numerabile e qui non ha l'articolo.
  tr: Cambiare i soldi è alla lettera "farli rompere", dalla radice «boz-». «-dur-» indica che lo fa qualcun altro per te.
  es: «Cambiar» vale anche per la valuta, come da noi. Ti indicheranno una "casa de cambio".
  de: I soldi precedono il loro verbo. «Geld wechseln» è cambiare valuta, e anche cambiare una banconota in tagli piccoli.
  fr: «Puis» sostituisce "peux" quando è seguito da «je». «De l'argent» è "del denaro", e anche "dell'argento".
  it: Per noi «i soldi» sono plurali. Inglese, spagnolo, tedesco, francese e portoghese qui usano un singolare, come "denaro".
  pt: I brasiliani tengono «eu» prima del verbo anche nelle domande. L'ufficio di cambio è indicato con "câmbio".
  ja: «両替» si usa solo per cambiare denaro, quindi per i soldi non serve un'altra parola.
backpack-mine:
  from: f7c213
  labels: quello | zaino | essere | mio
  keywords: borsa, bagaglio, zainetto, proprietario, appartenere
  en: Quando non è seguito da un nome, "my" diventa «mine».
  tr: «Şu» è il "quello" che indichi col dito. «Benim» si usa sia davanti a un nome sia da solo, come "mio".
  es: «Mía» è femminile come «mochila». Davanti al nome diventerebbe il breve "mi".
  de: Per "quello zaino" il tedesco parlato dice "lo zaino lì", e aggiunge che ti appartiene.
  fr: Il primo «à» dice che tipo di borsa è, il secondo di chi è. «Ce» vale sia "questo" sia "quello".
  it: «Quello» si adatta alla z che segue. E «mio» è uguale davanti al nome e da solo, mentre inglese e spagnolo hanno due forme.
  pt: «Aquela» indica qualcosa di lontano da entrambi. Se è vicino a chi ascolta, di' "essa".
  ja: «の» dopo "io" forma "mio". «リュック» è un'abbreviazione del tedesco "Rucksack".
packed-bags:
  from: b36183
  labels: tu | preparare | tue | valigie
  keywords: valigia, bagagli, preparare, pronto, partenza
  glosses: did = aus. | your = tue | the = le | de:have = hai | fr:have = hai | pt/arrumou = hai-sistemato
  en: «Bags» indica le valigie e ogni altro bagaglio. «Did» fa la domanda e insieme segna il passato.
  tr: 'Fare la valigia è alla lettera "raccoglierla". Il nome accumula tre suffissi: «-lar-» (plurale), «-ın-» (tuo) e quello dell''oggetto.'
  es: Come da noi, le valigie si fanno. E poi si disfano, con "deshacer".
  de: «Koffer» è uguale al singolare e al plurale. Qui solo «deine», al posto di "deinen", mostra che sono più d'una.
  fr: 'Anche in francese le valigie si fanno, con "faire". Ma si dice di chi sono: «tes» è "le tue".'
  it: Ci basta «le», perché è ovvio di chi sono le valigie. Inglese, tedesco, francese e turco dicono che sono tue.
  pt: «Arrumou» qui è "hai preparato", ma lo stesso verbo serve per riordinare una stanza. "Fazer as malas", fare le valigie, va altrettanto bene.
  ja: Fare i bagagli è alla lettera "metterli insieme". Tra amici la domanda si fa con il passato semplice e il tono che sale.
just-landed:
  from: b66022
  labels: noi | appena | atterrare
  keywords: arrivati, aereo, aeroporto, volo, atterraggio
  glosses: de:are = siamo | it:are = essere | one = si | the = la | landed = atterrati | ja:arrived = arrivati | finished = finì
  en: Con «just» gli americani usano spesso il passato semplice. I britannici preferiscono "we've just landed".
  tr: «Az önce», alla lettera "poco prima", qui è "appena". Lo stesso verbo vale per l'aereo che atterra e per il passeggero che scende.
  es: 'Il nostro "appena" è un verbo al presente: alla lettera "finiamo di atterrare", ma l''atterraggio è già avvenuto. «Aterrizar» viene da "tierra", terra.'
  de: Qui, con il passato, «gerade» significa "appena". Con il presente significa "in questo momento".
  fr: '"Venir de" con l''infinito, alla lettera "venire da", indica ciò che si è appena fatto. «Vient» è al presente, anche se l''atterraggio è concluso.'
  it: Ci basta l'avverbio «appena», tra ausiliare e participio. Spagnolo, francese e portoghese usano invece un verbo apposito.
  pt: «A gente», "la gente", è il "noi" informale e vuole il verbo al singolare. In Portogallo per gli aerei si usa "aterrar".
  ja: «ところ», "luogo", dopo un verbo al passato indica l'istante subito successivo. I passeggeri dicono "arrivare" più che "atterrare".
fasten-belt:
  from: 1dc0c9
  labels: per favore | allacciare | Sua | cintura
  keywords: cinture, sicurezza, allacciare, aereo, auto
  glosses: your = Sua | fr:your = vostra | you = Lei | es/el = il | pt/o = il
  en: La t di «fasten» è muta. In auto gli americani spesso dicono solo "buckle up".
  tr: «Bağla-» è sia "allacciare" sia "legare". Il nome completo è "emniyet kemeri", cintura di sicurezza, ma basta la forma breve.
  es: La cintura te la allacci addosso. Poiché «-se» dice già chi la indossa, basta l'articolo «el».
  de: Il tedesco allaccia la persona e non nomina affatto la cintura. Il verbo viene da "Schnalle", fibbia.
  fr: «Veuillez», imperativo di "volere", è il "per favore" formale degli annunci. «Ceinture» è una cintura qualsiasi, e qui non serve "de sécurité".
  it: «Allacci» è un congiuntivo che fa da imperativo di cortesia, come in spagnolo. E non diciamo di chi è la cintura, a differenza di inglese e francese.
  pt: In auto i brasiliani la cintura semplicemente la mettono. In aereo potresti sentire "apertem os cintos", stringete le cinture.
  ja: «締めて» è stringere una cintura o una cravatta. Suona uguale al verbo per chiudere una porta.
what-to-visit:
  from: 383708
  labels: che cosa | dovere | noi | visitare
  keywords: da vedere, attrazioni, monumenti, turismo, consigliare
  en: «Should» chiede un consiglio, come il nostro "dovremmo". «Visit» vale sia per i luoghi sia per le persone.
  tr: Il turco può mettere "dove" al plurale, quindi «nereleri» chiede più luoghi. "Dovere" è il suffisso «-meli-».
  es: '«Deberíamos» è il condizionale di "dovere": come da noi, trasforma un obbligo in un consiglio.'
  de: «Besichtigen» è visitare monumenti e luoghi. Andare a trovare un amico è "besuchen".
  fr: «Visiter» si usa per i luoghi. Per le persone di solito si dice "rendre visite à" o "aller voir".
  it: In «dovremmo» una sola m in più separa il consiglio dal futuro "dovremo". Per chi non ha le doppie è una differenza difficile da sentire.
  pt: L'interrogativo è la coppia «o que». Per una prima visita i brasiliani usano anche "conhecer", conoscere.
  ja: 'Il consiglio si chiede così: "va bene se visitiamo dove?". Poiché la risposta è un luogo, l''interrogativo è «どこ».'
out-of-gas:
  from: 13cb4f
  labels: noi | essere | senza | benzina
  keywords: carburante, serbatoio, a secco, benzinaio, distributore, gasolio
  glosses: our = nostra | have = abbiamo | one = si | de/kein = nessun
  en: Qui «out of» significa che non ne resta più. In America «gas» è la benzina, da "gasoline"; i britannici la chiamano "petrol".
  tr: Il soggetto è la benzina, che è finita. Chi viaggia compare solo nel suffisso «-imiz», nostro.
  es: «Nos quedamos sin» è "siamo rimasti senza". Vale per tutto ciò che finisce, dai soldi alla batteria.
  de: «Kein» e «mehr» stanno ai due lati di ciò che è finito. Nel parlato il carburante è "Sprit".
  fr: Con «n'», «plus» significa "non più" e la s è muta. «Essence» è la parola comune per la benzina.
  it: Ci bastano "essere" e «senza», come in portoghese. Tedesco e francese dicono di non averne più, turco e giapponese che è finita.
  pt: Come "estar com" significa avere, così «estamos sem» significa che al momento non ne avete.
  ja: Una scorta che finisce alla lettera "si spezza", come un filo. Lo stesso verbo si usa per una batteria che si scarica.
ticket-valid:
  from: 688a69
  labels: essere | mio | biglietto | ancora | valido
  keywords: scaduto, scadenza, validità, abbonamento, controllore
  en: «Still» chiede se una cosa resta vera, come "ancora". Gli americani chiedono anche se un biglietto è "still good".
  tr: Pronuncia «hâlâ» con due vocali lunghe. Con le brevi, "hala" è la sorella di tuo padre.
  es: «Todavía» è "ancora", non "tuttavia", e con "no" diventa "non ancora". Con «válido» si usa «es», anche se la validità è temporanea.
  de: «Gültig» è stampato su biglietti e passaporti, spesso come "gültig bis", valido fino a.
  fr: «Encore», come "ancora", significa sia "tuttora" sia "di nuovo". «Il» riprende «billet» solo per formare la domanda.
  it: Il nostro «ancora» vale sia "tuttora" sia "di nuovo", mentre inglese e tedesco hanno due parole. E la domanda la fa solo la voce.
  pt: Il solo verbo «vale», come in italiano, dice "è valido". «Ainda», ancora, gli sta davanti.
  ja: Lo porgi e dici "questo biglietto" anziché "il mio biglietto", poi chiedi se si può ancora usare.
which-platform:
  from: 58eaa7
  labels: quale | binario | esso | partire | da
  keywords: treno, banchina, stazione, partenza, marciapiede
  glosses: what = che | en/platform = banchina | es/andén = banchina | fr/quai = banchina | pt/plataforma = banchina
  en: «From» resta in fondo, lontano dal suo nome. Cominciare con "from which platform" è corretto ma formale.
  tr: '"Da" è la desinenza «-dan». Con «hangi» la particella interrogativa non serve.'
  es: Come da noi, la preposizione «de» apre la domanda. In Spagna i tabelloni indicano la "vía", il binario.
  de: Anche qui chiedi il binario, «Gleis». Il treno è «er» perché "Zug" è maschile, e «ab» è la parte staccata di "abfahren".
  fr: «De» apre la domanda, e «il», il treno, segue il verbo. In stazione i tabelloni indicano la "voie", il binario.
  it: «Da» deve restare davanti a «quale binario», mentre l'inglese qui lo lascia in fondo. E noi nominiamo il «binario», spagnolo e francese la banchina.
  pt: «De» va in testa insieme al suo nome. Il treno è «ele», che vale anche "lui", perché "trem" è maschile.
  ja: «何番線» chiede "binario numero quale?", e «から», da, lo segue. Nella risposta al posto di «何» c'è un numero.
round-trip-ticket:
  from: a5e66c
  labels: un | andata e ritorno | biglietto | per favore
  keywords: tariffa, treno, biglietteria, comprare, viaggio
  glosses: going = andata | de/Eine = una | pt/Uma = una
  en: «Round-trip» è americano, e il contrario è "one-way". I britannici chiedono un "return" oppure, per la sola andata, un "single".
  tr: «Gidiş-dönüş» nomina le due tratte, andata e ritorno. La «-i» di «bileti» lega il biglietto alle parole che lo descrivono.
  es: Prima il biglietto, poi il tipo, come da noi. In Messico si dice anche "viaje redondo", e la sola andata è "solo de ida".
  de: «Rück-» significa "indietro", ma la «Rückfahrkarte» vale per entrambe le tratte. Allo sportello puoi dire anche solo "hin und zurück".
  fr: «Aller-retour» indica sia il viaggio sia il biglietto, quindi "billet" si può omettere. La sola andata è "un aller simple".
  it: «Andata e ritorno» segue il biglietto, anche senza "di". Inglese, turco, tedesco e giapponese mettono prima il tipo.
  pt: Prima viene il biglietto, e «de ida e volta» ne dice il tipo. La sola andata è "só de ida", e in Portogallo il biglietto è "bilhete".
  ja: «往復» si scrive "andare" più "tornare". La quantità segue il biglietto, e «一枚» conta una cosa piatta.
