coffee-please:
  labels: io | volere | un | caffè | per favore
  en: L'inglese addolcisce la richiesta con «'d like», forma breve di "would like". Dire "I want", cioè "voglio", suona brusco.
  tr: Il verbo segue l'oggetto, e la desinenza «-um» significa "io". «Bir» è sia l'articolo "un" sia il numero "uno".
  es: «Quisiera» è una forma attenuata di "volere", come "vorrei". La forma del verbo rende superfluo il pronome.
  de: In tedesco si ordina con «hätte gern», "avrei volentieri". «Einen» indica che il caffè è il complemento oggetto.
  fr: Il condizionale «voudrais» rende cortese la richiesta. "Per favore" è un'intera frase fissa, "se vi piace".
  it: «Vorrei» racchiude in una parola "io", "volere" e la cortesia del condizionale. In Italia chi chiede «un caffè» riceve un espresso.
  pt: L'imperfetto «queria», "volevo", addolcisce la richiesta. I brasiliani spesso mantengono il pronome «eu».
  ja: Prima si dice la cosa, poi la quantità. «お願いします» vale sia "vorrei" sia "per favore".
no-meat:
  labels: io | non | mangiare | carne
  en: L'inglese ha bisogno dell'ausiliare "do" per reggere la negazione "not". L'ausiliare non aggiunge alcun significato.
  tr: Una sola parola contiene «ye-» (mangiare), «-mi-» (non), «-yor-» (azione in corso) e «-um» (io).
  es: «No» sta subito prima del verbo, e la desinenza «-o» significa "io".
  de: Il tedesco nega il nome con «kein» anziché il verbo, come se dicesse "mangio nessuna carne".
  fr: «Ne» e «pas» circondano il verbo, e nel parlato «ne» spesso cade. Dopo una negazione, "de la" si riduce a «de».
  it: «Non» precede il verbo, la cui desinenza rende superfluo il pronome.
  pt: «Não» precede il verbo. In Brasile «carne» indica spesso la carne rossa, quindi nomina anche il pollo.
  ja: La desinenza «-ません» è un "non" cortese. «は» distingue la carne dalle cose che invece mangi.
bring-check:
  labels: potere | Lei | portare | il | conto
  en: Una domanda su ciò che si può fare vale come richiesta. Gli americani chiedono il «check», i britannici il "bill".
  tr: Il suffisso «-ebil-» significa "potere". La p di "hesap" diventa b davanti alla desinenza che indica un oggetto determinato.
  es: «Puede» è la forma che va con "usted", il "Lei" di cortesia. «Cuenta» è anche il conto in banca.
  de: «Können» apre la domanda e manda «bringen» in fondo. La versione breve è "Zahlen, bitte".
  fr: Al ristorante si chiede «l'addition», cioè la somma. Il conto dell'albergo è "la note".
  it: «Può» è una terza persona usata per rivolgersi a qualcuno con cortesia. In Italia il conto arriva di rado prima che lo si chieda.
  pt: L'ordine è quello di un'affermazione, ed è la voce a fare la domanda. «A» è l'articolo "la", non una preposizione.
  ja: Domandi se puoi chiedere il conto. Nessuno parla di portarlo, e spesso si paga alla cassa vicino all'uscita.
where-station:
  labels: dove | essere | la | stazione
  en: La parola interrogativa viene per prima e il verbo passa davanti al soggetto.
  tr: Il turco non ha l'articolo determinativo e qui fa a meno di "è". «Nerede» sta dove andrebbe la risposta.
  es: Per dire dove si trova qualcosa si usa «está», non "es". Le domande scritte si aprono con un punto interrogativo capovolto.
  de: L'ordine è lo stesso dell'italiano. «Bahnhof» da solo indica la stazione ferroviaria e, essendo maschile, vuole «der».
  fr: «Gare» è la stazione ferroviaria. In francese una "station" è una fermata della metropolitana.
  it: La parola "dove" perde l'ultima vocale davanti a «è», e le due si pronunciano come una parola sola.
  pt: Per i luoghi che non si spostano si usa «fica», letteralmente "resta".
  ja: Prima si nomina il tema, poi si fa la domanda. Il giapponese non ha articoli.
lost-passport:
  labels: io | perdere | io (possessore) | passaporto
  en: L'inglese deve dire di chi è l'oggetto, anche quando è ovvio. «Lost» è il passato irregolare di "lose", "perdere".
  tr: Chi parla compare due volte, sempre come desinenza. «-um-» nel nome è "mio", e «-m» nel verbo è "io".
  es: La «-í» accentata indica sia "io" sia il passato. Con "se me perdió el pasaporte" sembra meno colpa tua.
  de: Nel parlato il passato ha due parti. «Habe» sta al secondo posto e «verloren» aspetta in fondo alla frase.
  fr: «Ai perdu» vale sia "ho perso" sia "persi". «Mon» è maschile come il passaporto, chiunque ne sia il proprietario.
  it: Quando è ovvio di chi sia una cosa, l'italiano usa il solo articolo «il» e tralascia "mio".
  pt: Il passato semplice «perdi» si usa anche per fatti appena accaduti. In Portogallo si aggiunge l'articolo, "o meu passaporte".
  ja: Non si dice né "io" né "mio". Se non nomini qualcun altro, si capisce che il passaporto è tuo e che l'hai perso tu.
want-ticket:
  labels: io | volere | comprare | un | biglietto
  en: «To» serve solo a legare i due verbi. La stessa parola «ticket» vale per treni, aerei, spettacoli e multe per divieto di sosta.
  tr: Il biglietto viene per primo e il volere per ultimo. «Almak» significa sia "prendere" sia "comprare".
  es: «Boleto» è la parola abituale in Messico. Per i viaggi, in gran parte del Sudamerica si dice "pasaje" e in Spagna "billete".
  de: «Möchte» manda «kaufen» in fondo. Una «Fahrkarte» vale per treni e autobus, non per aerei o musei.
  fr: Un «billet» è per il treno o l'aereo. Quello piccolo per l'autobus o la metropolitana è "un ticket".
  it: Allo sportello «vorrei» è più gentile del semplice "voglio". Il secondo verbo segue senza preposizione.
  pt: In Brasile una «passagem» serve per viaggiare e un "ingresso" per uno spettacolo. In Portogallo si dice "bilhete" per entrambi.
  ja: Il volere è una desinenza, «-たい», aggiunta alla radice di "comprare". In un'affermazione esprime il desiderio di chi parla.
call-tomorrow:
  labels: potere | tu | chiamare | io | domani
  en: Con «could» in testa la frase diventa una domanda. È più gentile di "can", come "potresti" rispetto a "puoi".
  tr: Il suffisso «-abil-» significa "potere". La particella interrogativa si scrive staccata e prende la desinenza di "tu".
  es: La desinenza di «podrías» significa "tu", e «-me» si attacca all'infinito.
  de: Tra amici una semplice domanda è già una richiesta, e "anrufen" si divide in «rufst» e «an». Dopo "könntest du" resta intero.
  fr: Un trattino unisce il verbo e il soggetto invertiti. «M'» va prima del verbo a cui si riferisce.
  it: L'infinito perde la e finale e prende «-mi». Va altrettanto bene "mi potresti chiamare".
  pt: L'ordine è quello di un'affermazione, e solo la voce fa la domanda. In Portogallo si dice "ligar-me".
  ja: Chiedi se puoi ricevere il favore di una telefonata. «もらえる» chiarisce chi chiama chi.
work-from-home:
  labels: io | lavorare | da | casa
  en: Qui «home» non vuole né articolo né possessivo. Il presente semplice indica che è la tua abitudine.
  tr: La desinenza «-den» significa "da" e segue il nome. Due parole contengono quattro idee, nell'ordine inverso di "io lavoro da casa".
  es: Senza articolo, «casa» è casa propria. «Trabajo», proprio come "lavoro", è anche un nome, ma qui è il verbo.
  de: «Von» e «aus» circondano «zu Hause», "a casa". Molti dicono "ich arbeite im Homeoffice".
  fr: «Chez» significa "a casa di", quindi va seguito da una persona. Il lavoro a distanza è "le télétravail".
  it: «Da casa» non vuole l'articolo. In Italia il lavoro a distanza si chiama anche "smart working", con parole prese dall'inglese.
  pt: Senza articolo «casa» è casa propria, mentre il portoghese "da casa" vorrebbe dire "dalla casa". In Brasile si dice anche "faço home office".
  ja: Si lavora a casa, non da casa, perché «で» indica dove si svolge un'azione. «しています» esprime un'abitudine che continua.
have-question:
  labels: io | avere | una | domanda
  en: Una domanda si ha con «have» e si fa con "ask", "chiedere". In inglese qui non si usa mai "make", "fare".
  tr: Il turco non ha un verbo comune per "avere". Dice che "la mia domanda" esiste, con «-m» per "mia".
  es: Una domanda è una «pregunta». Lo spagnolo "cuestión" indica invece una questione o un problema.
  de: Parola per parola, "io ho una domanda". Per un tono più cauto, sostituisci «habe» con "hätte", "avrei".
  fr: «Question» somiglia all'italiano "questione", ma qui è una domanda, e qu si legge k. Fare una domanda si dice "poser une question".
  it: «Domanda» somiglia all'inglese "demand", che però è una pretesa. In italiano è un normale quesito, o anche la candidatura per un lavoro.
  pt: «Pergunta» è una domanda qualsiasi. Quando qualcosa non è chiaro, i brasiliani dicono spesso di avere "uma dúvida", un dubbio.
  ja: La domanda è il soggetto, e semplicemente esiste. «質問» non indica se ne hai una o più d'una.
miss-you:
  labels: io | sentire la mancanza | tu
  en: Il soggetto è chi sente la mancanza, e la persona assente è l'oggetto. È il contrario dell'italiano "mi manchi".
  tr: Il turco usa il passato per un sentimento che è già nato. La «-m» finale è "io".
  es: Il soggetto è chi sente la mancanza, e l'oggetto «te» precede il verbo. In Spagna sentirai "te echo de menos".
  de: Il soggetto è chi sente la mancanza. Altrettanto comune è "du fehlst mir", che scambia i ruoli come l'italiano "mi manchi".
  fr: Come in italiano, il soggetto è la persona assente. "Je te manque" significa "ti manco".
  it: Il soggetto è la persona assente, quindi la desinenza di «manchi» indica "tu", non "io".
  pt: Si sente l'assenza di qualcuno. L'idea è divisa tra «sinto» e «falta», con "tua" nel mezzo.
  ja: Il giapponese dice "voglio vedere" e lascia entrambe le persone al contesto.
love-you:
  labels: io | amare | tu
  en: Le stesse tre parole valgono per il partner, un genitore o un caro amico. Lo stesso verbo si usa anche per la pizza.
  tr: «Seni», "ti", viene per primo, e "io" arriva per ultimo con la desinenza «-um». Per amare si usa la forma progressiva «-iyor-».
  es: «Te amo» è per l'amore profondo. "Te quiero" è più leggero e va bene anche tra amici, e in Spagna lo preferiscono anche le coppie.
  de: Di solito si riserva al partner. A familiari e amici si dice piuttosto "ich hab dich lieb", "ti voglio bene".
  fr: L'oggetto «t'» precede il verbo. Aggiungere "bien" indebolisce la frase, che diventa "mi stai simpatico".
  it: «Ti amo» è romantico. Per familiari e amici l'italiano ha un'espressione a parte, "ti voglio bene".
  pt: I brasiliani usano «te» anche con chi chiamano "você". In Portogallo va dopo il verbo, "amo-te".
  ja: Nessuna delle due persone è nominata. È una parola impegnativa e si dice di rado. Le coppie usano più spesso "daisuki", "mi piaci tanto".
very-happy:
  labels: io | essere | molto | felice
  en: «Happy» vale sia per un momento di contentezza sia per una vita felice.
  tr: La desinenza «-yum» si attacca direttamente all'aggettivo e significa "sono", senza un verbo a parte.
  es: «Estoy» esprime l'umore del momento. "Soy muy feliz" dice che sei felice nella vita.
  de: «Glücklich» è la felicità profonda. Per una bella notizia i tedeschi dicono "ich freue mich sehr".
  fr: «Heureuse» rivela che parla una donna. Un uomo dice "heureux".
  it: «Felice» è uguale per donne e uomini. Un suffisso può sostituire «molto», e si ha "felicissima" o, per un uomo, "felicissimo".
  pt: «Estou» è il "sono" degli stati d'animo. Nel parlato brasiliano di tutti i giorni si riduce a "tô".
  ja: «嬉しい» è un moto di gioia e non ha bisogno di un verbo. Per la felicità duratura c'è un'altra parola, "shiawase".
your-name:
  labels: quale | essere | Lei | nome
  en: L'inglese chiede con un sostantivo, "qual è il Suo nome?", e la parola interrogativa passa in testa.
  tr: La desinenza «-ınız» è il "Suo" di cortesia. Non serve una parola per "è".
  es: Come in italiano, si usa il verbo "chiamarsi". A un bambino o a un coetaneo si dice "¿cómo te llamas?".
  de: «Heißen» significa "chiamarsi", ma non è riflessivo. Il «Sie» di cortesia ha sempre la maiuscola.
  fr: Il primo «vous» è il pronome riflessivo. Il secondo è il soggetto, spostato dopo il verbo per fare la domanda.
  it: La forma di cortesia prende in prestito la terza persona, quindi la stessa frase può anche chiedere il nome di qualcun altro.
  pt: Il portoghese chiede "quale" e, come l'italiano, mette spesso l'articolo davanti al possessivo.
  ja: Il prefisso di rispetto «お-» indica che il nome non è il tuo, quindi "Suo" si omette. «か» segnala la domanda.
speak-english:
  labels: Lei | parlare | inglese
  en: Qui «do» non significa nulla. Sta in testa solo per trasformare l'affermazione in domanda.
  tr: In turco di solito si chiede se uno sa una lingua. «Musunuz» unisce la particella interrogativa al "Lei" di cortesia.
  es: La desinenza «-a» indica il "Lei" di cortesia, quindi "usted" si può omettere. I nomi delle lingue vanno in minuscolo.
  de: Per fare la domanda basta spostare il verbo in testa. Non serve un ausiliare come l'inglese "do".
  fr: Verbo e soggetto si scambiano di posto e si uniscono con un trattino. Nel parlato informale sentirai "vous parlez anglais ?".
  it: «Parla» è la forma per gli sconosciuti, mentre a un amico si dice "parli". Solo la voce fa capire che è una domanda.
  pt: L'ordine resta quello di un'affermazione. «Você» indica l'interlocutore, ma vuole il verbo alla terza persona, come il "Lei" italiano.
  ja: «話せます» è la forma del verbo che significa "potere", quindi chiedi se uno ne è capace. Il suffisso «-語» indica il nome di una lingua.
where-from:
  labels: dove | essere | Lei | di
  en: «Where» passa in testa e lascia la sua preposizione «from» da sola in fondo.
  tr: Una sola parola chiede tutto, con «nere-» (dove), «-li-» (di) e «-siniz» (Lei). Una risposta è "İzmirliyim", sono di Smirne.
  es: La preposizione deve restare davanti a «dónde». Per l'origine si usa «es», mai "está".
  de: Il tedesco chiede da dove si viene. «-her» aggiunge a «wo-», "dove", il movimento verso chi parla.
  fr: Il francese usa "venire", e "de" si riduce a «d'» davanti a «où». La risposta comincia con "je viens de".
  it: In italiano si è "di" un luogo, e di solito si risponde con una città, come in "sono di Roma". «Lei» è il pronome di cortesia.
  pt: «De onde» apre la domanda in blocco, e in Brasile il soggetto resta prima del verbo.
  ja: Chiedi dov'è l'origine della persona. «どちら», letteralmente "da che parte", è un "doko" (dove) più cortese.
headache:
  labels: io | avere | testa | dolore
  en: L'inglese unisce la parte del corpo e il dolore in un solo nome, e ci mette davanti l'articolo «a».
  tr: Il soggetto è la testa. Tu compari solo nella desinenza «-ım», "mia".
  es: È costruito come "mi duole la testa". «Me» dice già di chi è, quindi lo spagnolo usa «la» e non "mia".
  de: Una parola composta unisce «Kopf-» (testa) e «-schmerzen» (dolori), di norma al plurale.
  fr: In francese si ha male alla testa. Cambia la parte del corpo per indicare qualsiasi altro dolore.
  it: Prima viene il dolore, poi «di» aggiunge dove si trova.
  pt: «Estou com», "sono con", è il modo abituale in Brasile per descrivere un sintomo.
  ja: «痛い» è un aggettivo che significa già "è dolente". Qui «です» aggiunge solo cortesia.
need-doctor:
  labels: io | avere bisogno | un | medico
  en: «Need» regge direttamente l'oggetto, senza preposizione. «Doctor» vale per un uomo o per una donna.
  tr: Il turco dice che il tuo bisogno esiste. Ciò che ti serve prende la desinenza «-a», che equivale alla preposizione "a".
  es: «Médico» indica la professione. Per rivolgerti a un medico, usa "doctor" o "doctora".
  de: «Arzt» è la professione, mentre "Doktor" è soprattutto un titolo. Una donna è una "Ärztin".
  fr: Come in italiano, si ha bisogno di qualcosa. «Médecin» è il medico, mentre "médecine" è la medicina come scienza.
  it: «Bisogno» è un nome, quindi si appoggia al verbo «ho». Si dice anche "mi serve un medico".
  pt: «Preciso» significa "ho bisogno" e vuole «de» davanti a un nome. Davanti a un verbo i brasiliani lo omettono.
  ja: Dici che vuoi farti visitare da un medico, con «-たい» per il desiderio. Il letterale "isha ga hitsuyō desu" suona più rigido.
not-feel-well:
  labels: io | non | sentirsi | bene
  en: Qui «well» è un aggettivo che significa "in salute". A differenza di "sentirsi", «feel» non è riflessivo.
  tr: Senti «kendimi», "me stesso", in un certo modo. Il "non" è il piccolo «-mi-» in mezzo al verbo.
  es: «Me siento» può voler dire "mi sento" o "mi siedo". Accanto a «bien» parla di come ti senti.
  de: Il verbo vuole «mich», e «nicht» viene dopo entrambi. "Mir geht es nicht gut" è altrettanto comune.
  fr: «Ne» e «pas» racchiudono sia il pronome sia il verbo. Senza «me», il verbo significa spesso "sentire un odore" o "odorare".
  it: Il «mi» è indispensabile. Senza, "non sento bene" parla dell'udito e non della salute.
  pt: I brasiliani usano la forma progressiva per dire come si sentono in questo momento. In Portogallo si dice "não me sinto bem".
  ja: Il soggetto è la sensazione, che non è buona. L'aggettivo "ii" diventa «よく-» davanti a «-ない».
embarrassed:
  labels: io | essere | imbarazzato
  en: «Embarrassed» somiglia allo spagnolo "embarazada", che però significa "incinta".
  tr: Un solo verbo al passato dice che l'imbarazzo ti ha colto. È uguale per uomini e donne.
  es: Mai "embarazada", che in spagnolo significa "incinta". Un uomo dice "avergonzado".
  de: È la situazione a essere imbarazzante per te. «Peinlich» somiglia all'inglese "painful", "doloroso", ma parla di vergogna.
  fr: «Gênée» è la parola di tutti i giorni. Un uomo scrive "gêné", che si pronuncia allo stesso modo.
  it: «Imbarazzata» indica disagio, mentre lo spagnolo "embarazada", così simile, significa "incinta". Un uomo dice "imbarazzato".
  pt: Viene da "vergonha", vergogna. In Brasile "embaraçado" significa spesso "aggrovigliato". Un uomo dice "envergonhado".
  ja: Un solo aggettivo vale sia "imbarazzato" sia "imbarazzante". Chi parla è sottinteso.
this-is-poison:
  labels: non | toccare | esso (oggetto) | esso (soggetto) | essere | veleno
  en: Anche un ordine ha bisogno di "do" per reggere "not". In tedesco «poison» si dice "Gift", che in inglese è invece un regalo.
  tr: La sola radice «dokun-» è l'imperativo "tocca", e «-ma» lo trasforma in un divieto.
  es: «Veneno» è qualsiasi veleno, non solo quello degli animali come l'inglese "venom". Dopo «no», l'imperativo "toca" diventa «toques».
  de: «Gift» somiglia all'inglese "gift", "regalo", ma significa "veleno". In tedesco un regalo è un "Geschenk".
  fr: La s di «poison» è sonora, come in "sbaglio". Con la s sorda di "sasso" ottieni "poisson", un pesce.
  it: Per vietare qualcosa a un amico si usa «non» con l'infinito. L'oggetto «-lo» si attacca in fondo.
  pt: Si tocca "in" una cosa, quindi "em" e "isso" si fondono in «nisso». Nello scritto curato si trova "não toque".
  ja: La desinenza «-ないで» chiede di non fare qualcosa, e «よ» rafforza l'avvertimento. La cosa di cui si parla resta sempre sottintesa.
water-is-hot:
  labels: la | acqua | essere | caldo
  en: Il contrario di «hot» è "cold", "freddo", che somiglia pericolosamente all'italiano "caldo".
  tr: Basta l'ordine delle parole a farne una frase. Invertile in "sıcak su" e ottieni "acqua calda".
  es: «Agua» è femminile ma vuole «el», perché comincia con una a tonica. In spagnolo "caldo" è il brodo.
  de: «Heiß» si usa per l'acqua davvero molto calda. La normale acqua calda del rubinetto è di solito "warmes Wasser".
  fr: «Chaude» vale sia per l'acqua appena calda sia per quella che scotta. Come in Italia, il rubinetto con la C è quello caldo e con la F quello freddo.
  it: «Calda» somiglia all'inglese "cold", che significa l'opposto. "Cold water" è infatti l'acqua fredda.
  pt: «Está» dice com'è l'acqua in questo momento. "É quente" descriverebbe un'acqua sempre calda, come quella termale.
  ja: L'acqua riscaldata ha un nome tutto suo, «お湯». La parola comune "mizu" fa pensare che sia fredda.
how-are-you:
  labels: salve | come | stare | Lei
  en: È più un saluto che una domanda. Ci si aspetta un breve "fine, thanks", "bene, grazie".
  tr: La desinenza di cortesia «-sınız» si attacca direttamente a "come". A un amico si dice "nasılsın".
  es: Il punto interrogativo capovolto apre solo la parte che fa la domanda. Con un amico aggiungi una s, "¿cómo estás?".
  de: Il tedesco chiede "come va a Lei". È una domanda vera, quindi aspettati una risposta vera.
  fr: Il francese chiede "come andate". «Bonjour» va detto prima di ogni altra cosa, anche in un negozio.
  it: Per la salute si usa "stare", non "essere". «Salve» è un saluto sicuro per chi non saluteresti con "ciao".
  pt: In questa domanda il soggetto resta prima del verbo. Tra amici i brasiliani dicono "oi, tudo bem?".
  ja: È una domanda a cui si risponde sì o no, "sta bene?". Si fa a chi non si vede da un po', non tutti i giorni.
thanks:
  labels: grazie
  en: Un nome al plurale, un po' più informale di "thank you".
  tr: Un nome con la desinenza del plurale «-ler». È plurale anche l'italiano "grazie".
  es: È sempre al plurale e non cambia, chiunque lo dica.
  de: Forma breve di "ich danke", "ringrazio". In risposta a un'offerta può voler dire "no, grazie".
  fr: È parente dell'italiano "mercé". In risposta a un'offerta può voler dire "no, grazie".
  it: È il plurale di "grazia". La e finale si pronuncia, a differenza di quella muta di tante parole inglesi e francesi.
  pt: Descrive chi parla, quindi un uomo dice «obrigado» e una donna "obrigada".
  ja: Viene da un'antica parola che significava "raro". Con sconosciuti e superiori aggiungi "gozaimasu".
glad-to-meet:
  labels: io | essere | lieto | conoscere | Lei
  en: Qui «meet» vale solo per il primo incontro. Quando rivedi la persona, si dice "glad to see you".
  tr: Una lunga parola significa "che ci siamo conosciuti", e tu ne sei "diventato" lieto. «Memnun oldum» si dice spesso da solo.
  es: Una donna dice "encantada". «-lo» è la forma di cortesia per un uomo, mentre a una donna si dice "conocerla".
  de: Fare conoscenza è "imparare a conoscere" qualcuno. Lo «-zu-» che corrisponde a "di" sta in mezzo al verbo.
  fr: «Vous» precede l'infinito. Una donna scrive "ravie", e la versione in una sola parola è "enchanté".
  it: «-la» è la forma di cortesia sia per gli uomini sia per le donne. Una donna dice "lieta", e chiunque può dire solo "piacere".
  pt: Il nome «prazer», "piacere", sostituisce "sono lieto" e si dice spesso da solo. Più formale è "prazer em conhecê-lo".
  ja: Prima viene il motivo, poi il sentimento. Un primo incontro di solito si apre con "hajimemashite".
find-restroom:
  labels: io | cercare | il | bagno
  en: «For» trasforma "guardare" in "cercare". Qui gli americani evitano la parola "toilet", mentre i britannici la usano senza problemi.
  tr: Non c'è articolo, ma la desinenza dell'oggetto «-i» indica che cerchi un bagno preciso. Senza, ne va bene uno qualsiasi.
  es: «Busco», come "cerco", qui non vuole preposizioni. È «el baño» anche se non c'è la vasca, e in Spagna si dice anche "los aseos".
  de: Nominare la «Toilette» non è affatto scortese. Se chiedi del "Badezimmer", sembra che tu voglia fare il bagno.
  fr: In Francia «les toilettes» è plurale anche quando il bagno è uno solo.
  it: «Cerco» regge l'oggetto senza preposizione. Il gruppo gn di «bagno» è un suono solo, come la ñ spagnola.
  pt: «Procurando» significa "cercando", non ciò che vuol dire in italiano. In Portogallo chiedi della "casa de banho".
  ja: «トイレ» è un'abbreviazione dell'inglese "toilet". Una parola più delicata è "otearai", il posto dove ci si lava le mani.
turn-left:
  labels: girare | sinistra | a | il | angolo
  en: «Left» segue il verbo senza preposizione. Prima viene la direzione, poi il punto di riferimento.
  tr: Si gira dall'angolo, «-den», verso sinistra, «-a». Il verbo aspetta fino alla fine.
  es: «Esquina» è un angolo esterno, come quello di una strada. L'angolo interno di una stanza è un "rincón".
  de: Il verbo "abbiegen", svoltare, si divide e racchiude tra le sue due metà sia il luogo sia la direzione.
  fr: «À gauche» non vuole l'articolo. «Coin» è un angolo e non c'entra con l'inglese "coin", "moneta".
  it: «Giri» è l'imperativo di cortesia, mentre a un amico si dice "gira". «Angolo» vale sia per la strada sia per la geometria.
  pt: Due paroline nascondono ciascuna un articolo. «À» è "a" più "a", e «na» è "em" più "a".
  ja: Con un verbo di movimento, «を» indica il luogo per cui si passa, non un complemento oggetto.
far-from-here:
  labels: essere | esso | lontano | da | qui
  en: «Far» si usa soprattutto nelle domande e nelle negazioni. Per dire di sì si risponde spesso "it's a long way".
  tr: «-dan» è "da", aggiunto a «bura-», questo posto. Si chiede anche "buraya uzak mı?", è lontano fino a qui.
  es: «Queda», letteralmente "resta", è un modo comune di dire dove si trova un luogo. Va bene anche "está".
  de: «Weit» somiglia all'inglese "wide", "largo", ma qui misura la distanza. Una strada larga è "breit".
  fr: Sia "ce" sia "de" perdono la e davanti a vocale, così cinque parole si pronunciano come tre.
  it: La distanza si misura con «da», non con "di". Per un luogo femminile, come la stazione, si chiede se è "lontana".
  pt: «Daqui» è "de" più "aqui", fusi in una parola. «Longe» significa "lontano", mentre "lungo" si dice "longo".
  ja: «から» segue il punto di partenza, come a dire "qui da". «遠い» significa già "è lontano".
have-reservation:
  labels: io | avere | una | prenotazione
  en: «Reservation» vale per una camera, un tavolo o un volo. In Gran Bretagna sentirai anche "a booking".
  tr: Per esprimere "avere" si dice "la mia prenotazione esiste". Il possessore compare solo nella desinenza «-um».
  es: «Reservación» è comune in Messico e in America centrale. In Spagna e in gran parte del Sudamerica si dice "reserva".
  de: I nomi formati con «-ung» sono femminili, perciò si usa «eine». Altrettanto comune è "ich habe reserviert", "ho prenotato".
  fr: La finale «-tion» si legge più o meno "sion". Aggiungi "au nom de" per dire a che nome è la prenotazione.
  it: «Prenotazione» è, alla lettera, un annotare in anticipo. Il verbo corrispondente è "prenotare".
  pt: Il nome è semplicemente «reserva», senza suffissi lunghi. In gran parte del Brasile la prima r suona come un'h aspirata.
  ja: Una prenotazione è qualcosa che si fa, non che si possiede. «しています» dice che è stata fatta ed è ancora valida.
room-available:
  labels: Lei | avere | una | camera | libero
  en: Qui «available» segue il nome. Chiedere "a free room" potrebbe far pensare che tu voglia una camera gratis.
  tr: Chiedi se "la Sua camera vuota" esiste. La risposta è «var», c'è, oppure "yok", non c'è.
  es: «Libre» significa non occupata, mentre ciò che non si paga è "gratis". In Messico una camera è spesso un "cuarto".
  de: «Frei» sta dopo il nome e quindi non prende desinenza. Le pensioni espongono un cartello con scritto «Zimmer frei».
  fr: Una «chambre» è una stanza in cui si dorme. Un albergo che non ne ha più espone il cartello "complet".
  it: «Camera» è una stanza da letto, mentre in inglese "camera" è la macchina fotografica. Per rivolgersi all'albergo in generale si usa il plurale "avete".
  pt: Qui «vago» significa "libero", anche se può voler dire "impreciso", come in italiano. «Quarto» è la camera, ma anche il numero ordinale.
  ja: «空いている», "è libera", è un verbo posto prima del nome che descrive. Chiedi se una camera così esiste.
cannot-find-key:
  labels: io | riuscire | non | trovare | io (possessore) | chiave
  en: Per una ricerca che non dà frutti l'inglese vuole «can't». "I don't find my key", ricalcato su "non trovo", suona da straniero.
  tr: Due parole contengono tutto. Dopo «bul-», trovare, vengono «-amı-» per "non riuscire", «-yor-» per l'azione in corso e «-um» per "io".
  es: Lo spagnolo dice semplicemente "non trovo". La o di "encontrar" diventa «-ue-» quando è accentata.
  de: «Nicht» arriva solo dopo l'oggetto, così la frase sembra una buona notizia fino all'ultima parola.
  fr: Non serve il verbo "potere". «Ma» è femminile perché lo è «clé», chiunque sia il proprietario della chiave.
  it: Basta «non trovo», senza il "potere" che serve in inglese. Per sottolineare che ci hai provato, usa "non riesco a trovare".
  pt: «Não consigo», "non riesco", si usa quando si prova senza successo. «Achar» è il "trovare" di tutti i giorni in Brasile, accanto a "encontrar".
  ja: Il soggetto è la chiave, che non salta fuori. Chi la cerca non viene mai nominato.
how-much:
  labels: quanto | molto | questo | costare
  en: «Does» serve solo a costruire la domanda e toglie la desinenza a «cost». "How much is this?" è altrettanto comune.
  tr: Non serve un verbo, basta "questo, che quantità?". Sentirai anche "kaç para", "quanti soldi".
  es: «Cuánto» è una parola sola, come "quanto". «Esto» è neutro, quindi puoi indicare una cosa senza conoscerne il genere.
  de: «Das» va bene per qualsiasi cosa tu indichi. I tedeschi chiedono anche "was kostet das?", "che cosa costa questo?".
  fr: Il francese parlato lascia «ça» prima del verbo. «Combien» può anche andare in fondo, come in "ça coûte combien".
  it: Il soggetto «questo» viene dopo il verbo. Per il totale alla cassa si chiede "quant'è?".
  pt: I brasiliani dicono «isso» anche per una cosa che hanno in mano. In Portogallo in quel caso si usa "isto".
  ja: «いくら» chiede già il prezzo, quindi non serve il verbo "costare". «これ» è una cosa vicina a te.
pay-by-card:
  labels: potere | io | pagare | con | carta
  en: Dopo «by», il mezzo di pagamento non vuole l'articolo. "With" invece lo richiede, come in "with a card".
  tr: L'ordine italiano è quasi capovolto. "Con" e "potere" sono suffissi, e "io" arriva per ultimo, nella particella interrogativa «miyim».
  es: La carta di pagamento è la «tarjeta», qui senza articolo. In spagnolo "carta" è una lettera, un menù o una carta da gioco.
  de: «Zahlen» aspetta fino alla fine. Con l'umlaut, "zählen" significa "contare".
  fr: Basta un'intonazione ascendente per farne una domanda. Sui cartelli la carta di pagamento è spesso solo "CB".
  it: In italiano si paga «con la carta», con l'articolo. «Carta» è anche quella su cui si scrive, e la carta di debito si chiama spesso "bancomat".
  pt: Qui «cartão» non vuole l'articolo. In Brasile aspettati la domanda "crédito ou débito?".
  ja: «で» segue il mezzo di pagamento. Per dire "potere" basta cambiare una vocale, da "haraimasu" a "haraemasu".
like-shoes:
  labels: io | piacere | questo | scarpe
  en: Il soggetto è la persona, non le scarpe come in italiano. "This" diventa «these» per accordarsi con il plurale.
  tr: Per qualcosa che ti è appena piaciuto si usa il passato. «Bu» non cambia davanti a un plurale.
  es: Come in italiano, sono le scarpe a piacere, quindi «gustan» è plurale e si accorda con loro, non con te.
  de: Il soggetto sono le scarpe, che piacciono a te. «Gefallen» è il verbo abituale quando piace l'aspetto di qualcosa.
  fr: «Bien» attenua «aime» fino a un semplice "mi piace". Se le scarpe ti fanno impazzire, usa "j'adore".
  it: Il soggetto sono le scarpe, quindi il verbo è al plurale, «piacciono». Per una cosa sola sarebbe "mi piace".
  pt: Per una prima impressione si usa il passato. Il verbo vuole "de", che si fonde con "esses" in «desses».
  ja: Le scarpe ti sono "entrate nell'animo", un modo di dire per qualcosa che comincia a piacere. «靴» non ha una forma plurale.
what-time:
  labels: che | ora | essere | soggetto fittizio
  en: «It» non si riferisce a nulla. L'inglese usa «time» sia per l'ora dell'orologio sia per il tempo che passa.
  tr: Letteralmente "ora quante". Se inverti le parole in "kaç saat", chiedi quante ore.
  es: Quella dell'orologio è «hora», mai "tiempo". La domanda è al singolare, ma quasi tutte le risposte cominciano con il plurale "son las".
  de: Il tedesco chiede quanto è tardi, anche di prima mattina. Va bene anche "wie viel Uhr ist es?".
  fr: Per l'orologio si usa «heure». Con "quel temps" chiederesti invece che tempo fa.
  it: L'italiano fa la domanda al plurale, con «ore» come soggetto. È corretto anche il singolare "che ora è?".
  pt: Il soggetto sono le ore, quindi il verbo è al plurale, «são». All'una la risposta diventa "é uma hora".
  ja: La domanda di solito si apre con «今», "adesso". Sostituisci «何-» con un numero e hai l'ora.
no-time:
  labels: io | non | avere | tempo
  en: Qui «time» non vuole l'articolo. "I have no time" significa lo stesso e suona un po' più forte.
  tr: Dici che il tuo tempo non esiste, e «yok» contiene tutta la negazione. "Vakit" perde la i davanti a «-im».
  es: Come in italiano, «tiempo» è sia il tempo che passa sia quello che fa. Quella dell'orologio è "hora".
  de: Un nome senza articolo di solito si nega con "kein", qui al femminile «keine». È anche il modo abituale di dire che sei occupato.
  fr: In francese manca "il" tempo, quello che servirebbe per questa cosa. Nel parlato veloce diventa "j'ai pas le temps".
  it: Qui «tempo» è quello a disposizione, mentre in inglese "tempo" indica il ritmo, come in musica. Dopo «non ho» non serve l'articolo.
  pt: In un periodo pieno di impegni i brasiliani dicono anche "estou sem tempo", letteralmente "sono senza tempo".
  ja: Il soggetto è il tempo, che non esiste. «ない» è il negativo irregolare di "aru", esserci.
back-in-five:
  labels: io | tornare | tra | cinque | minuti
  en: «Be back», "essere di ritorno", indica il risultato più che il tragitto. «In» conta a partire da adesso, come "tra".
  tr: La desinenza «-ya», di solito "a", fissa il termine entro cui torni. «-er-» dà il tono di una promessa.
  es: Il presente vale anche per il futuro vicino. «Vuelvo» viene da "volver", la cui o diventa ue quando è accentata.
  de: Il tedesco dice "sono di ritorno" e affida il futuro all'espressione di tempo. «Zurück» chiude la frase.
  fr: «Dans» significa tra cinque minuti da adesso. "En cinq minutes" direbbe quanto tempo ci vuole per fare qualcosa.
  it: Per contare il tempo da adesso si usa «tra», che altrove significa "in mezzo a". "Fra" è del tutto equivalente.
  pt: Il presente «volto» basta per una promessa. "Daqui a", letteralmente "da qui a", può sostituire «em».
  ja: «で» segue il tempo che ti serve. «戻る» è tornare dov'eri, mentre tornare a casa è "kaeru".
raining:
  labels: soggetto fittizio | piovere
  en: «It» non si riferisce a nulla. Una frase inglese ha semplicemente bisogno di un soggetto.
  tr: Il soggetto è la pioggia stessa, e nome e verbo hanno in comune la radice «yağ-».
  es: I verbi meteorologici non hanno soggetto. Va bene anche il solo "llueve".
  de: Il tedesco ha bisogno del soggetto vuoto «es». Un solo presente vale sia "piove" sia "sta piovendo".
  fr: Qui «il» non è nessuno. Il presente semplice vale anche per ciò che sta accadendo ora.
  it: Un solo verbo è già una frase completa. "Sta piovendo" sottolinea che succede proprio ora.
  pt: Non c'è soggetto. In Portogallo si dice "está a chover".
  ja: La pioggia è un nome, e si dice che cade. «-ています» indica che sta succedendo ora.
weather-tomorrow:
  labels: come | essere | il | tempo | domani
  en: Per una previsione basta il presente «'s», perché «tomorrow» dice già quando.
  tr: «Hava» è sia "aria" sia "tempo". Al presente "essere" non richiede una parola, ma al futuro compare come «olacak».
  es: In gran parte dell'America Latina «clima» è anche il tempo che fa in giornata. In Spagna si chiede "¿qué tiempo hará mañana?".
  de: Il tedesco chiede come "diventa" il tempo. «Wird» indica il futuro senza un secondo verbo.
  fr: Come l'italiano, il francese chiede che tempo farà. La t tra «fera» e «il» c'è solo per ragioni di suono.
  it: «Tempo» è sia quello atmosferico sia quello che passa. Con «farà» può essere solo il primo.
  pt: Nel parlato il futuro si forma con «vai», "va", più l'infinito. La forma semplice "estará" appartiene soprattutto allo scritto.
  ja: «の» lega i primi due nomi in "il tempo di domani". Il futuro non esiste come tempo verbale, quindi «です» resta com'è.
am-cold:
  labels: io | avere | molto | freddo
  en: In inglese si "è" freddi, e lo stesso «cold» vale per le persone, il tempo e le bevande. "I have a cold" significa "ho il raffreddore".
  tr: Per "avere freddo" c'è un verbo apposito, «üşü-». L'aggettivo "soğuk" ti descriverebbe come una persona scostante.
  es: Qui «frío» è un nome, qualcosa che si ha. Per questo vuole «mucho» e non "muy".
  de: È freddo "a me". "Ich bin kalt" direbbe che sei freddo di carattere o al tatto.
  fr: Il freddo si ha, eppure si rafforza con «très», come un aggettivo. "Je suis froid" descrive il carattere.
  it: Una persona il freddo lo ha, da cui «ho». Per il tempo si usa invece "fare", come in "fa freddo".
  pt: Sei "con molto freddo". Se togli «com», sei freddo al tatto.
  ja: «寒い» significa sia "ho freddo" sia "fa freddo". Una cosa fredda al tatto è "tsumetai".
have-children:
  labels: Lei | avere | figli
  en: «Do» segnala soltanto la domanda. Si chiede con il plurale «children», anche se la risposta può essere uno solo.
  tr: Il turco non ha un verbo comune per "avere", quindi chiede se "Suo figlio" esiste. Il singolare vale per qualsiasi numero.
  es: «Hijos», come "figli", comprende anche le figlie, a qualsiasi età. I "niños" sono i bambini, di chiunque siano.
  de: Per fare la domanda basta mettere «haben» in testa. «Kinder» è la parola che trovi in "Kindergarten", l'asilo.
  fr: Il nome non può stare senza articolo, quindi prende «des». Gli «enfants» possono avere qualsiasi età, non sono solo gli infanti.
  it: «Figli» comprende maschi e femmine, anche adulti. La forma di cortesia «ha» è la stessa di "lui ha" e "lei ha".
  pt: Il maschile plurale «filhos» comprende anche le figlie. "Crianças" indica i bambini in generale, non i figli.
  ja: Chiedi se esistono dei figli. «お子さん» si usa solo per quelli degli altri, quindi fa le veci di "Suoi".
my-wife:
  labels: questo | essere | io | moglie
  en: Una presentazione comincia con «this», "questa", e non con "she", "lei", anche se la persona è lì accanto.
  tr: «Eşim» è "il mio coniuge", moglie o marito che sia. "Karım" significa solo "mia moglie" ed è meno formale.
  es: In Spagna si dice spesso "mi mujer", la mia donna. Il plurale di «esposa» significa anche "manette".
  de: «Frau» è "donna" finché «meine» non ne fa tua moglie. Il neutro «das» serve a presentare chiunque.
  fr: «Voici», da "vedi qui", è come "ecco" e fa le veci di "questa è". «Femme» significa sia "donna" sia "moglie".
  it: «Mia» di solito vuole davanti "la", ma perde l'articolo con i nomi dei parenti stretti al singolare.
  pt: «Esta», «a» e «minha» sono tutti accordati al femminile. "Minha mulher", la mia donna, è altrettanto comune.
  ja: «妻» è la parola per la propria moglie, quindi "mia" non serve. Quella di un altro è "okusan".
two-sisters:
  labels: io | avere | due | sorelle
  en: «Sisters» non dice nulla sull'età. Per distinguerle l'inglese aggiunge "older", maggiore, o "younger", minore.
  tr: Una sorella è un "fratello ragazza", e dopo «iki» il nome resta al singolare. Una sorella maggiore è una "abla".
  es: La desinenza «-as» dice che sono entrambe donne. "Dos hermanos" potrebbero essere due fratelli, oppure un fratello e una sorella.
  de: «Schwestern» forma il plurale con «-n». Per fratelli e sorelle insieme, la parola comune è "Geschwister".
  fr: La o e la e di «sœurs» si scrivono come un unico segno. La s del plurale è muta, quindi solo «deux» fa sentire quante sono.
  it: Il singolare "sorella" forma il plurale cambiando l'ultima vocale in «-e», non aggiungendo una s come in inglese o in spagnolo.
  pt: Il numero due ha un genere. Per le sorelle si usa «duas», per i fratelli "dois".
  ja: Il giapponese di norma precisa se maggiore o minore. «姉» è la sorella maggiore, la minore è "imōto". «二人» conta solo le persone.
going-home:
  labels: io | andare | a | casa
  en: Dopo un verbo di movimento «home» non vuole la preposizione "to", anche se si va "to school" e "to work".
  tr: La desinenza «-e» fa le veci di "a". La radice "git-" diventa «gid-» davanti a vocale.
  es: Con «me», "vado" diventa "me ne vado". Senza articolo, «casa» è casa propria.
  de: «Nach Hause» è "a casa" quando ci stai andando. Una volta arrivato, sei "zu Hause".
  fr: «Rentre» è il verbo per tornare dove si abita, quindi spesso basta «je rentre».
  it: «A casa» indica sia dove si va sia dove si sta. È il verbo a chiarire quale dei due.
  pt: «Para» fa pensare che si vada in un posto per restarci. Nel parlato si riduce a "pra".
  ja: In giapponese non si "va" a casa propria. «帰る» significa tornare al luogo a cui si appartiene.
turn-off-light:
  labels: potere | tu | spegnere | la | luce
  en: Le due parti di «turn off» si possono separare, quindi va altrettanto bene "turn the light off".
  tr: Le luci si chiudono, come le porte. La desinenza dell'oggetto in «ışığı» indica che si intende una luce precisa.
  es: «Apagar» è spegnere, che si tratti di una candela, di un incendio o di qualsiasi cosa elettrica.
  de: «Kannst» manda l'altro verbo in fondo, dove «aus-» (spento) e «-machen» (fare) si scrivono uniti.
  fr: Tra amici la domanda mantiene l'ordine di un'affermazione. «Éteindre» è parente dell'italiano "estinguere".
  it: Un solo verbo, «spegnere», vale per luci, telefoni, motori e fiamme. Il suo contrario è "accendere".
  pt: «Apagar» si usa per luci e fiamme, e significa anche "cancellare". Per la TV o il telefono si dice "desligar".
  ja: La luce di una stanza è semplicemente «電気», "elettricità". «もらえる» chiede se puoi ricevere il favore.
take-off-shoes:
  labels: per favore | togliere | Lei | le | scarpe
  en: L'inglese dice di chi sono gli indumenti anche quando è ovvio, quindi «your» non si può omettere.
  tr: Una sola parola mette in fila «ayakkabı-» (scarpa), «-lar-» (plurale), «-ınız-» (Sue) e la desinenza dell'oggetto.
  es: Il «-se» finale indica chi si toglie le scarpe, che quindi prendono «los» e non il possessivo.
  de: Il verbo "ausziehen" si divide attorno all'oggetto. «Sie» fa parte dell'imperativo di cortesia, e di chi siano le scarpe è ovvio.
  fr: «Vos» è plurale perché lo sono le scarpe. Non cambia, che l'ospite sia uno o più d'uno.
  it: Nell'imperativo di cortesia «si» precede il verbo. Con un amico il pronome passa in fondo, come in "togliti le scarpe".
  pt: Basta l'articolo «os», perché nessuno penserebbe alle scarpe di qualcun altro.
  ja: «脱いで» si usa solo per ciò che si indossa. In una casa giapponese le scarpe si tolgono appena varcata la porta.
help-me:
  labels: per favore | aiutare | io
  en: L'imperativo è il verbo senza desinenze. In caso di vero pericolo, grida solo «help».
  tr: Si "fa aiuto a" qualcuno, quindi "mi" è «bana», "a me". In caso di vero pericolo si grida "imdat".
  es: «-me» si attacca all'imperativo. Per chiamare chiunque possa sentirti, grida "¡auxilio!" o "¡socorro!".
  de: «Helfen» vuole «mir», "a me", e mai "mich". Il grido di una sola parola è "Hilfe".
  fr: Dopo un imperativo, "me" diventa «moi» e segue un trattino. In caso di pericolo, grida "au secours".
  it: L'imperativo di cortesia mette «mi» prima del verbo, mentre a un amico si dice "aiutami". Il grido di una sola parola è "aiuto".
  pt: I brasiliani mettono «me» prima dell'imperativo, mentre in Portogallo si dice "ajude-me". In caso di pericolo, grida "socorro".
  ja: «助けて» chiede soccorso e si può gridare da solo. Per farsi dare una mano in una faccenda, la parola è "tetsudatte".
call-ambulance:
  labels: chiamare | una | ambulanza
  en: L'articolo è «an» perché segue una vocale. Gli americani spesso dicono solo "call 911", con il numero di emergenza.
  tr: «Çağırın» è chiamare qualcuno perché venga, non telefonare per fare due chiacchiere. Il nome che lo precede non ha bisogno di articolo.
  es: Questa «a» è una preposizione che indica chi viene chiamato, e in italiano non c'è. A più persone si dice "llamen".
  de: Un «Krankenwagen» è un veicolo per i malati. Il tedesco "Ambulanz", pur così simile ad "ambulanza", di solito è un ambulatorio.
  fr: «Appelez» va bene per un solo sconosciuto o per un'intera folla. In Francia spesso si nomina il servizio, "le SAMU".
  it: L'apostrofo di «un'» indica che il nome è femminile. A più persone si dice "chiamate".
  pt: «Chame» chiede di far venire qualcuno. Per telefonare a un numero si usa un altro verbo, "ligar".
  ja: «救急車» si scrive con i caratteri di "soccorso", "urgenza" e "veicolo". Anche in un'emergenza, a uno sconosciuto si dice «ください».
wallet-stolen:
  labels: io | portafoglio | loro | rubare
  en: Il passivo lascia fuori il ladro. Una cosa è «stolen», "rubata", mentre una persona è "robbed", "derubata".
  tr: «Çal-» è "rubare", e «-ın-» lo rende passivo senza verbo ausiliare.
  es: È stato un "loro" imprecisato, anche se il ladro era uno solo. In Messico e in Spagna il portafoglio si chiama "cartera".
  de: Il passivo si forma con «wurde», "diventò". Nel nord della Germania il portafoglio è di solito un "Portemonnaie".
  fr: «On» è il ladro sconosciuto. Tu compari due volte, come vittima in «m'» e come proprietario in «mon».
  it: «Hanno» dà la colpa a un "loro" senza nome. «Mi» indica la vittima, quindi il portafoglio non ha bisogno di "mio".
  pt: Un verbo al plurale senza soggetto significa "è stato qualcuno". Aggiungere "eles" indicherebbe persone precise.
  ja: Il verbo è passivo, eppure il portafoglio resta il suo oggetto. Il soggetto sottinteso sei tu, che hai subito il furto.
