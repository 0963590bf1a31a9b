how-are-you:
  from: c88ae3
  labels: salve | come | stare | Lei
  keywords: ciao, buongiorno, saluto, come va, tutto bene, come stai
  glosses: are = essere | you-are = sta | pt:are = sta | to-you = a-Lei | go = andate
  en: È più un saluto che una domanda. La risposta attesa è un breve "fine, thanks".
  tr: La desinenza di cortesia «-sınız» si attacca direttamente a "come". A un amico di' "nasılsın".
  es: 'Il punto interrogativo rovesciato apre solo la parte che domanda. Per un amico aggiungi una s: "¿cómo estás?".'
  de: Per "come sta?" il tedesco dice alla lettera "come va a Lei?". Spesso è una domanda vera, e può ricevere una risposta vera.
  fr: Per "come sta?" il francese dice alla lettera "come andate?". «Bonjour» è d'obbligo prima di ogni altra cosa, anche in un negozio.
  it: Per la salute usiamo "stare", dove l'inglese qui ha "essere" e il francese "andare". «Salve» è una via di mezzo tra "ciao" e "buongiorno".
  pt: In questa domanda il soggetto resta prima del verbo. Tra amici i brasiliani dicono "oi, tudo bem?".
  ja: 'È una domanda da sì o no: "sta bene?". Si fa a chi non vedi da un po'', non tutti i giorni.'
thanks:
  from: e778ee
  labels: grazie
  keywords: ringraziare, ti ringrazio, grazie mille, gratitudine, grato
  en: Un nome plurale, come "grazie", un po' più informale di "thank you".
  tr: Un nome con la desinenza del plurale «-ler», proprio come il nostro "grazie".
  es: Come ringraziamento è al plurale, come da noi, e uguale per chiunque parli.
  de: Sta per "ich danke", ringrazio. In risposta a un'offerta può voler dire "no, grazie".
  fr: È il normale "grazie", parente del nostro "mercé". In risposta a un'offerta può voler dire "no, grazie".
  it: È un plurale, come in inglese, spagnolo e turco. A differenza del portoghese, non cambia con chi parla.
  pt: 'È il normale "grazie", alla lettera "obbligato", e descrive chi parla: un uomo dice «obrigado», una donna "obrigada".'
  ja: Questo "grazie" viene da un'antica parola per "raro". Con sconosciuti e superiori aggiungi "gozaimasu".
glad-to-meet:
  from: 6c2455
  labels: piacere | conoscere | Lei
  keywords: lieto, molto lieta, presentazione, presentarsi, incontrare
  glosses: en/Nice = bello
  en: Questo saluto con «meet» si usa al primo incontro. Quando rivedi la persona di' "nice to see you".
  tr: Una lunga parola dice "del nostro esserci conosciuti", e «memnun oldum» è "sono diventato lieto". Spesso si dice solo questa seconda parte.
  es: Una donna dice "encantada". A differenza del nostro "-la", «-lo» si usa con un uomo; a una donna si dice "conocerla".
  de: Fare la conoscenza di qualcuno è "imparare a conoscerlo". Lo «-zu-», il nostro "di", sta in mezzo al verbo.
  fr: «Vous» precede l'infinito. Una donna scrive "ravie", e la versione in una parola è "enchanté".
  it: Usiamo il femminile «-la» anche con gli uomini, mentre lo spagnolo distingue. E «piacere» è un nome, dove inglese, spagnolo e francese qui hanno un aggettivo.
  pt: Come da noi, il nome «prazer», piacere, si dice spesso da solo. Più formale è "prazer em conhecê-lo".
  ja: Prima viene il motivo, poi il sentimento. Un primo incontro di solito si apre con "hajimemashite".
good-morning:
  from: 1d9f47
  labels: buono | mattina | tutti
  keywords: buondì, salve, ciao, saluto, mattino, gruppo
  glosses: all = tutti | es/Buenos = buoni | en/Good = buona | de/Guten = buona
  en: Si usa di norma fino a mezzogiorno. Le persone salutate si nominano dopo una virgola, senza "a".
  tr: «Günaydın» unisce "giorno" e "luminoso". Le persone salutate vengono prima, con «-e» per "a".
  es: Il saluto è al plurale, "buoni giorni". «Días» è maschile nonostante la a, quindi vuole «buenos».
  de: «Zusammen», insieme, saluta tutto un gruppo. «Guten» è un accusativo, residuo di "vi auguro".
  fr: La Francia non ha un saluto apposta per la mattina, quindi «bonjour» dura fino a sera. Qui la s di «tous» si pronuncia.
  it: Con «buongiorno» auguriamo il giorno intero, in una parola, come i francesi. Inglese e tedesco nominano la mattina.
  pt: «Bom dia» dice "giorno" ma si usa solo fin verso mezzogiorno. Dopo è "boa tarde".
  ja: «おはよう», il buongiorno del mattino, viene dalla parola per "presto" e non augura nulla. Con parenti e amici togli «ございます».
good-evening:
  from: 76b88d
  labels: buona | sera
  keywords: buona sera, salve, saluto, stasera, serata
  glosses: tr/İyi = buone | es/Buenas = buone
  en: È un saluto piuttosto formale. "Good night" si dice invece andando via o prima di dormire.
  tr: Gli auguri turchi sono spesso al plurale, segnato da «-lar». Questo va bene sia arrivando sia andando via.
  es: Col buio «buenas noches» serve anche quando arrivi, non solo come buonanotte. Finché c'è luce di' "buenas tardes".
  de: Si usa dalle sei circa. Nel parlato veloce si riduce a "'n Abend".
  fr: «Bonsoir» si dice soprattutto arrivando. Andando via augura "bonne soirée", buona serata.
  it: «Buona-» si accorda con «-sera». In molte regioni lo diciamo già nel primo pomeriggio, ore prima di inglesi e tedeschi.
  pt: «Noite» copre sera e notte, quindi con le stesse parole si saluta un cameriere e si manda a letto un bambino.
  ja: 'È una frase lasciata a metà: "quanto a stasera". L''ultimo segno è la vecchia particella del tema, perciò si legge "wa".'
good-night:
  from: 94c216
  labels: buonanotte | dormire | bene
  keywords: buona notte, sogni d'oro, letto, nanna, riposo, sonno
  glosses: good = buona | tr:good = buone | es:good = buone | sleeps = sonni | that = che | tr/iyi = buoni | en/sleep = dormi | de/schlaf = dormi | fr/dors = dormi | pt/durma = dorma
  en: Il nome vuole «good» e il verbo «well», come "buona" e "bene". «Good night» è un congedo, non un saluto d'arrivo.
  tr: I due auguri sono costruiti allo stesso modo, «iyi» più un nome plurale. Il secondo è alla lettera "buoni sonni".
  es: «Que» e il congiuntivo fanno un augurio, con "spero" sottinteso. Altrettanto comune è "que descanses", riposa bene.
  de: Una sola parola vale "buono" e "bene". Prende la desinenza davanti al nome, «gute», e nessuna dopo il verbo.
  fr: «Bonne nuit» si dice di solito a chi va a letto. A differenza di "bonjour", si scrive in due parole.
  it: Noi scriviamo «buonanotte» in una parola e la diciamo per congedarci. La formula spagnola e quella portoghese servono anche quando si arriva.
  pt: «Boa noite» può essere anche "buonasera", quindi «durma bem» chiarisce che è ora di dormire. Nel parlato informale è "dorme bem".
  ja: «おやすみ» invita a riposare e non nomina la notte. «ゆっくり», alla lettera "lentamente", qui significa a lungo e indisturbati.
goodbye:
  from: d84412
  labels: arrivederci
  keywords: ciao, addio, congedo, a presto, saluto, arrivederla
  glosses: stay = resti
  en: «Goodbye» è un "God be with you", Dio sia con te, consumato dall'uso. Nel parlato si riduce ancora a "bye".
  tr: Lo dice chi se ne va, e alla lettera è "resti piacevolmente". Chi rimane risponde "güle güle".
  es: Viene da "a Dios", come "addio", ma è anche un normale "arrivederci". Per un congedo più leggero si dice "hasta luego" o "chao".
  de: Come "arrivederci", guarda al momento di rivedersi. Al telefono diventa "auf Wiederhören", a risentirci.
  fr: «Revoir» è "rivedere", come nel nostro saluto. "Adieu" di solito è l'addio per sempre.
  it: 'In una parola mettiamo quattro pezzi: «a-», «-ri-», «-veder-» e «-ci». Anche francese e tedesco parlano di rivedersi, ma in due parole.'
  pt: Puoi dirlo anche senza pensare di rivedervi presto. "Tchau", dal nostro "ciao", è più informale, e in Brasile "adeus" suona definitivo.
  ja: In origine significava "se è così". Può suonare definitivo, perciò al lavoro ci si congeda con "shitsurei shimasu".
see-you-tomorrow:
  from: a53995
  labels: vedere | a | domani
  keywords: ci vediamo, ciao, arrivederci, a presto, saluto
  glosses: you = te | es/Hasta = fino-a | de/Bis = fino-a | pt/Até = fino-a
  en: Sembra un ordine, ma è "I'll see you tomorrow", ti vedrò domani, senza l'inizio.
  tr: Lo «-üş-» dopo «gör-», vedere, significa "a vicenda". «Görüşürüz» da solo è un saluto quotidiano, come "ci vediamo".
  es: Metti un momento qualsiasi dopo «hasta», fino a, e hai un saluto. Con l'articolo, "la mañana" è la mattina.
  de: Con la minuscola «morgen» è domani, con la maiuscola è il mattino. Il verbo non serve.
  fr: 'Come il nostro "a", «à» indica il prossimo incontro: "à lundi", "à bientôt".'
  it: Ci bastano «a» e un momento, come in francese. Spagnolo, tedesco e portoghese dicono "fino a domani".
  pt: «Amanhã» contiene "manhã", mattina. Gli amici a volte riducono tutto il saluto a «até».
  ja: Il giapponese dice "di nuovo domani" e tace l'incontro. Se non hai in mente un giorno, di' "mata ne".
youre-welcome:
  from: 88fd19
  labels: prego
  keywords: di niente, di nulla, non c'è di che, si figuri, figurati, grazie
  glosses: you = vi | request = preghiera
  en: Alla lettera è "sei il benvenuto", ma risponde a un grazie. La versione informale è "no problem".
  tr: Alla lettera "faccio preghiera", molto vicino al nostro "prego". Tra amici si dice "bir şey değil", non è niente.
  es: È il nostro "di niente". In Colombia e in Costa Rica sentirai spesso "con gusto", con piacere.
  de: 'È il nostro "prego": alla lettera, il favore "è successo volentieri". A un grazie si risponde anche con il semplice "bitte", che vale pure "per favore".'
  fr: Questa formula, "ve ne prego", è la risposta cortese a un grazie. "De rien" è più familiare.
  it: Con «prego» rispondiamo a un grazie, cediamo il passo e accogliamo un cliente. L'inglese "you're welcome" non copre tutti questi usi.
  pt: Il favore viene liquidato come un niente. I brasiliani dicono anche "imagina", come il nostro "figurati".
  ja: L'idea è un umile "che cosa ho fatto per meritare un grazie?". Molti dicono solo "ie ie", no, no.
excuse-me:
  from: 596881
  labels: scusare | mi
  keywords: scusa, scusami, permesso, senta, disturbo, attenzione
  glosses: you = Lei | en/Excuse = scusi | es/Disculpe = scusi | de/Entschuldigen = scusi | fr/Excusez = scusate | ja/すみません = scusi
  en: Di solito si dice prima di disturbare qualcuno; dopo è più comune "sorry". Il verbo finisce con una s sonora, a differenza del nome.
  tr: 'Nella forma è un''affermazione: "Lei perdona". Per chiamare un cameriere si dice "bakar mısınız?", guarderebbe?'
  es: «Disculpe», scusi, contiene "culpa", colpa, e chiede che venga tolta. Per farti largo di' invece "con permiso".
  de: L'imperativo di cortesia conserva «Sie». Se aggiungi "mich", chiedi il permesso di allontanarti.
  fr: La desinenza «-ez» lo rende cortese; a un amico si dice "excuse-moi". Prima di chiedere qualcosa aggiungi "bonjour".
  it: Con il Lei mettiamo «mi» prima del verbo, con il tu dopo. In questa formula inglese e francese lo mettono dopo in entrambi i casi.
  pt: Chiedi licenza di interrompere o di passare, come con "permesso". Per scusarti di qualcosa di' "desculpe".
  ja: La stessa parola serve a chiamare il cameriere, chiedere scusa e ringraziare per il disturbo. Nella forma è un verbo negativo.
fine-and-you:
  from: d6ee29
  labels: io | stare | bene | e | tu
  keywords: tutto bene, tutto a posto, come stai, risposta, non c'è male
  glosses: es:I-am = sto | pt:I-am = sto | go = vado
  en: «And you» rimanda indietro tutta la domanda. Molti americani dicono "I'm good" invece di «fine».
  tr: «Ya» rigira una domanda all'altro. La normale "e", che è "ve", qui non funzionerebbe.
  es: Usa «bien», perché "estoy bueno" può voler dire che sei attraente. In Argentina si ricambia con "¿y vos?".
  de: '"Sto bene" è alla lettera "a me va bene", quindi la domanda di ritorno è «dir», a te, non "du". "Ich bin gut" direbbe che sei bravo.'
  fr: '"Sto bene" è alla lettera "vado bene". Il pronome soggetto "tu" non sta senza verbo, quindi la domanda usa «toi».'
  it: Per dire come ci sentiamo usiamo «sto», dove l'inglese ha "sono" e il francese "vado". Dopo «e» il pronome diventa necessario.
  pt: Nel parlato «estou» si riduce a "tô". Se ti chiedono "tudo bem?" puoi rispondere solo "tudo".
  ja: «そっち», "la tua parte", evita un "tu" troppo diretto. Lasciare in sospeso «は» rimanda indietro la domanda.
sorry-late:
  from: 5b39f2
  labels: scusi | io | essere | in ritardo
  keywords: scusa, scuse, tardi, ritardare, mi dispiace, fare tardi
  glosses: too = troppo | es/tarde = tardi | de/spät = tardi | fr/Désolée = dispiaciuta
  en: È "I'm sorry that I'm late", mi dispiace di essere in ritardo, senza il primo "I'm" e senza "that".
  tr: La formula di scusa è alla lettera "non guardi il difetto". Essere in ritardo è un solo verbo, qui al passato.
  es: Qui lo spagnolo non dice "essere in ritardo", ma "arrivare tardi". «Por» introduce ciò di cui ti scusi.
  de: Chi arriva dopo l'ora stabilita è «zu spät», alla lettera "troppo tardi", anche per due minuti.
  fr: Come da noi, una persona è «en retard», mentre "tard" è l'ora tarda. Un uomo scrive "désolé", che suona uguale.
  it: Noi siamo "in ritardo", con un nome, come i francesi; l'inglese usa un aggettivo. E «scusi» cambia con chi ascolta, a differenza di "sorry".
  pt: «Atrasada», in ritardo, è parente di "atrás", indietro. Un uomo dice "atrasado".
  ja: Prima viene il motivo, legato da «-て», e in fondo le scuse. Nello stesso posto può andare qualsiasi altra mancanza.
welcome-home:
  from: 705781
  labels: benvenuto | a | nostra | casa
  keywords: benvenuti, benvenuta, ospite, accogliere, visita, accomodarsi
  glosses: our = nostra | us = noi | to-the = alla | de:at = presso | de/zu = a
  en: Così si accoglie un ospite. Senza «to our», "welcome home" è il "bentornato" per chi ci abita.
  tr: «Evimize» è "casa-nostra-a". L'ospite ha una risposta fissa, "hoş bulduk", l'abbiamo trovata gradevole.
  es: 'Come da noi, «bienvenido» si accorda con l''ospite: "bienvenida" a una donna, "bienvenidos" a un gruppo.'
  de: Gli ospiti sono benvenuti "presso" qualcuno. «Bei uns zu Hause» è "da noi a casa".
  fr: «Chez» da solo significa "a casa di", come il "da" di "da noi". In questa formula «bienvenue» tiene la e finale chiunque sia l'ospite.
  it: In «a casa nostra» mettiamo il possessivo dopo il nome. Inglese, spagnolo e portoghese qui lo mettono prima.
  pt: L'accento su «à» mostra che preposizione e articolo si sono fusi. A una donna si dice "bem-vinda".
  ja: «我が» è un antico "mio" o "nostro" che sopravvive nelle formule. Come particella, «へ» si legge "e" anziché "he".
nice-day:
  from: 0fc942
  labels: avere | una | buona | giornata
  keywords: arrivederci, saluto, augurio, buon proseguimento, congedo
  glosses: tr:good = buoni | fr:good = buona | that = che | you-have = abbia | en/Have = abbia | pt/Tenha = abbia | pt/bom = buona | es/buen = buona | es/un = un | de/Einen = un | pt/um = un
  en: Ha la forma di un ordine, "abbi", ma è un augurio di congedo. La risposta abituale è "you too", altrettanto.
  tr: Si augurano "buoni giorni", al plurale. Le stesse parole servono anche come saluto cortese arrivando.
  es: «Que» con il congiuntivo «tenga» fa un augurio. "Bueno" perde la o davanti a un nome maschile singolare, come "buon".
  de: «Noch» indica ciò che resta del giorno. Le desinenze mostrano che il giorno è l'oggetto di un "Le auguro" sottinteso.
  fr: «Journée» è la giornata. Come da noi, questo è un congedo, mentre "bonjour" si dice arrivando.
  it: Basta passare da "giorno" a «giornata» per fare del saluto un congedo, come in francese. Inglese, spagnolo e portoghese qui aggiungono "avere".
  pt: «Tenha um», abbia un, trasforma il saluto del mattino «bom dia» in un augurio di congedo.
  ja: Chiedi alla persona di "trascorrere" una buona giornata. È lingua da alberghi e annunci, e si può troncare dopo «を».
long-time:
  from: ab8948
  labels: lungo | tempo | non | vedere
  keywords: secoli, una vita, rivedersi, vecchio amico, chi si rivede
  glosses: no = niente
  en: 'Questa frase fatta viola le regole solite: non ha soggetto e mette «no» davanti a un verbo.'
  tr: «-eme-» significa "non abbiamo potuto", e lascia gentilmente intendere che entrambi volevate vedervi.
  es: Lo spagnolo dice "tanto tempo senza vederti". Dopo «sin» il verbo va all'infinito, come dopo "senza".
  de: È la forma ridotta di "wir haben uns lange nicht gesehen". «Lange» da solo significa "da molto tempo".
  fr: «Ça fait» misura il tempo passato. Il resto, "qu'on ne s'est pas vus", si può tacere.
  it: Con «da» usiamo il presente, dove tedesco e turco qui hanno un passato. E «ci» basta a dire "l'un l'altro".
  pt: Come domanda, queste parole chiedono "quanto tempo?". Esclamate sono un saluto completo.
  ja: Una sola parola significa "per la prima volta dopo tanto". La forma cortese è "ohisashiburi desu".
happy-birthday:
  from: 2ada25
  labels: felice | compleanno
  keywords: auguri, tanti auguri, festa, festeggiare, biglietto
  en: «Happy» descrive il giorno che auguri. L'inglese non ha un "auguri" buono per tutto, e per un compleanno di solito non dice "congratulations".
  tr: «Kutlu olsun», sia felice, segue la ricorrenza. La canzone di compleanno dice "iyi ki doğdun", meno male che sei nato.
  es: «Cumpleaños» è il giorno in cui compi gli anni, e finisce in s anche al singolare. Tra amici si accorcia in "cumple".
  de: 'Si augura "ogni bene" per quel giorno. Non dirlo mai in anticipo: si crede che porti sfortuna.'
  fr: «Anniversaire» da solo è il compleanno. La x di «joyeux» vi si lega con una s sonora.
  it: Per noi il «compleanno» è il compiersi dell'anno, come in spagnolo. Inglese, tedesco, turco e giapponese dicono "giorno della nascita".
  pt: «Aniversário» è anzitutto il compleanno. Si dice anche "parabéns", auguri.
  ja: Nomini la ricorrenza, poi fai gli auguri. Lo stesso «おめでとう» vale per matrimoni ed esami superati.
thanks-for-help:
  from: 5bf570
  labels: grazie | per | Suo | aiuto
  keywords: ringraziare, grato, riconoscente, assistenza, favore, gentilezza
  glosses: your = Suo | fr:your = vostro | you = Lei | obliged = obbligata | pt/pela = per-la
  en: «Thank you» ha perso il suo "io" e funziona come un blocco unico. «For» introduce il motivo.
  tr: «İçin» significa "per" ma segue il nome, quindi la frase va dall'aiuto al grazie.
  es: Ciò di cui ringrazi vuole «por», il "per" della causa, non "para". «Su» è il "Suo" di cortesia.
  de: La maiuscola di «Ihre» conta. Con la minuscola ringrazieresti per l'aiuto di una terza persona o di più persone.
  fr: Davanti a un nome «merci» vuole «pour» o il più formale "de". Davanti a un verbo usa "de".
  it: Per cortesia prendiamo in prestito «Suo» dalla terza persona, come lo spagnolo. E gli mettiamo davanti l'articolo, come il portoghese.
  pt: «Pela» fonde "por" e l'articolo "a". «Obrigada» lo dice una donna, un uomo dice "obrigado".
  ja: Il favore si nomina subito prima del grazie, senza legami. «お手伝い» è l'aiuto in un compito, come portare o riordinare.
greet-mother:
  from: 5be1b6
  labels: dire | ciao | a | tua | madre
  keywords: saluti, salutare, mamma, un bacio, da parte mia
  glosses: your = tua | pass = passa
  en: 'Alla lettera "di'' ciao a": mandi il tuo saluto tramite chi ascolta. Aggiungi "for me" per rendere il nostro "-mi".'
  tr: In «annene» la sola lettera «-n-» è "tua", e l'ultima e è "a".
  es: «-le» anticipa la madre prima che sia nominata. In America Latina gli adulti dicono spesso «mamá» dove la Spagna dice "madre".
  de: Come da noi basta un verbo, con la madre come oggetto diretto. Spesso si aggiunge "von mir", da parte mia.
  fr: «Bonjour» diventa un nome, una cosa che l'altro passa per conto tuo.
  it: Il nostro «-mi» qui vale "da parte mia", e non è l'oggetto del saluto. In «tua madre» il possessivo non ha l'articolo.
  pt: I brasiliani mandano "un ciao", o spesso "um beijo", un bacio. «Pra» è la forma parlata di "para".
  ja: Il rispettoso «お母さん» si intende come la madre di chi ascolta. Puoi anche fermarti a «よろしく».
must-go:
  from: 8f161a
  labels: io | dovere | andare | ora
  keywords: andarsene, scappare, fretta, adesso, partire, saluto
  glosses: that = che
  en: «Have to», "avere da", è il "dovere" di tutti i giorni. Si pronuncia più o meno "hafta".
  tr: 'Alla lettera: "il mio andare è necessario". Qui «-me-» forma un nome, anche se è identico alla negazione.'
  es: «Tengo que» è "devo". Il «-me» di «irme» trasforma "andare" in "andarsene".
  de: «Gehen» va in fondo. Tra amici si dice spesso "ich muss los", senza alcun verbo di moto.
  fr: In questo senso «aller» vuole una meta, quindi si aggiunge «y», ci, anche se non intendi un posto preciso.
  it: Ci basta "devo", dove inglese, spagnolo e portoghese qui usano "avere" più una paroletta. E «ora» è sia avverbio sia nome.
  pt: «Tenho que» è il normale "devo" brasiliano. Il Portogallo e lo scritto formale preferiscono "tenho de".
  ja: «-なきゃ» in realtà significa "se non". Il resto, "non va bene", nel parlato si omette.
take-care:
  from: edbb61
  labels: avere cura | di | te stesso
  keywords: stammi bene, riguardati, mi raccomando, saluto, prendersi cura
  glosses: take = prendi | you = te | look = guarda | pt/Se = ti | pt/cuida = cura
  en: Come in "prenditi cura", il verbo è "prendere". «Take care» da solo è un saluto leggero; con «of yourself» mostra vera premura.
  tr: Alla lettera "guarda bene a te stesso". Il verbo «bak» significa sia "guardare" sia "badare a".
  es: Il verbo regge l'oggetto direttamente, come in "riguardati". "Cuidado", dalla stessa radice, significa "attenzione".
  de: Il primo «auf» è una preposizione che va con «dich». Il secondo è la parte staccata di "aufpassen".
  fr: 'È come "prenditi cura di te", ma senza riflessivo: basta «toi».'
  it: Qui usiamo "avere", con l'irregolare «abbi». Inglese e francese dicono "prendere" cura, e allo spagnolo basta una parola.
  pt: «Se» è il riflessivo che va con "você", e i brasiliani lo mettono all'inizio. In Portogallo si dice "cuida-te".
  ja: Inviti ad applicare la mente al corpo, cioè alla salute. «気をつけて» da solo è "fa' attenzione".
may-come-in:
  from: 3467db
  labels: potere | io | entrare
  keywords: permesso, bussare, porta, avanti, si può
  glosses: in = dentro
  en: L'inglese dice «come», venire, più "dentro", perché si mette dal punto di vista di chi è nella stanza.
  tr: La radice «gir-» significa già andare dentro. «-ebil-» vale sia per il permesso sia per la capacità.
  es: Alla porta lo spagnolo preferisce «pasar» a "entrar". La risposta è "pase" o "adelante", avanti.
  de: «Herein-» significa "dentro", visto da chi è già nella stanza. Gridato da solo risponde a chi bussa, come "avanti".
  fr: Il tono che sale ne fa una domanda, ed è abbastanza cortese. "Puis-je entrer" è più formale.
  it: «Entrare» contiene già la direzione, mentre inglese e tedesco qui aggiungono "dentro" a "venire".
  pt: Spesso la risposta ripete il verbo anziché dire sì, quindi puoi sentire "pode", può.
  ja: 'Il permesso si chiede così: "va bene anche se entro?". Entrando di'' "shitsurei shimasu".'
have-seat:
  from: 6c645a
  labels: prego | sedersi
  keywords: si sieda, siediti, sedia, ospite, accomodarsi, posto
  glosses: en:seat = posto | es:seat = posto | fr:seat = sedete | yourself = vi | you = Lei | take = prenda
  en: Offrire «a seat», un posto, suona come un invito, mentre "sit down" può sembrare un ordine.
  tr: «Buyurun» è il "prego" di chi offre, "lütfen" il "per favore" di chi chiede. «-un» rende cortesi entrambi gli imperativi.
  es: Si "prende posto", senza articolo. È un po' più formale di "siéntese".
  de: «Platz» con «nehmen», prendere posto, è il modo cortese di dire "si sieda". Detto da solo, ordina a un cane di accucciarsi.
  fr: Il verbo è riflessivo, come "sedersi". «Je vous en prie» è il "prego" di chi ospita e offre qualcosa.
  it: Con «si accomodi» invitiamo a mettersi comodi, senza nominare la sedia. Vale anche come invito a entrare.
  pt: Qui «sente-se» significa "si sieda", non "si sente". Nel parlato i brasiliani tolgono «-se» e dicono "pode sentar", può sedersi.
  ja: «どうぞ» offre e «ください» chiede. «おかけ» è un "sedersi" rispettoso, usato per le sedie più che per il pavimento.
good-trip:
  from: 385900
  labels: buono | viaggio
  keywords: partenza, partire, buon volo, buone vacanze, augurio
  glosses: have = abbi
  en: Questo augurio comincia con «have a», abbi un. "Good trip?" da solo chiederebbe com'è andata.
  tr: Il nome cresce da «yol-» (strada) a «yolcu-» (viaggiatore) a «yolculuk-» (viaggio), poi prende il plurale.
  es: «Viaje» è maschile, come quasi tutti i nomi in «-aje», quindi "bueno" si tronca in «buen», come da noi.
  de: «Reise» è un viaggio piuttosto lungo, ed è femminile. A chi parte in auto di' "gute Fahrt".
  fr: «Voyage» è un viaggio qualsiasi. A chi guida puoi dire "bonne route", buona strada.
  it: Con «buon» e un nome facciamo molti auguri, perfino "buon lavoro". L'inglese qui aggiunge un verbo e un articolo.
  pt: «Viagem», a differenza del nostro "viaggio", è femminile, quindi vuole «boa».
  ja: «を» segna il viaggio come oggetto di un verbo che resta sottinteso. Gli amici aggiungono spesso "ki o tsukete", fa' attenzione.
get-well:
  from: 4fd44a
  labels: diventare | bene | presto
  keywords: guarire, guarigione, rimettiti, malato, ospedale, auguri
  glosses: get = diventa
  en: Qui «get» significa "diventare", e «well» è un aggettivo che vale "in salute".
  tr: «-leş» trasforma "bene" in "guarire". La formula per chiunque sia malato è "geçmiş olsun", che sia passato.
  es: 'Il verbo, qui "guarisci", viene da "mejor", meglio. Lo sentirai anche come augurio: "que te mejores".'
  de: Il tedesco aggiunge «wieder», di nuovo, perché prima eri sano. L'augurio breve abituale è "gute Besserung".
  fr: Come da noi basta un verbo, ma il francese dice "in fretta" anziché "presto". Sui biglietti si scrive "bon rétablissement".
  it: Con «guarisci» ci basta un verbo, dove inglese e tedesco qui dicono "diventa sano". E «presto» vale anche "di buon'ora".
  pt: Il verbo, qui "guarisci", viene da "melhor", meglio. Altrettanto comune è il solo nome "melhoras", miglioramenti.
  ja: L'ordine è "presto, bene, diventa". A chi conosci meno di' "odaiji ni", si riguardi.
new-year:
  from: d77c15
  labels: felice | nuovo | anno
  keywords: Capodanno, buon anno, auguri, mezzanotte, gennaio, feste
  glosses: good = buono
  en: La festa vuole le maiuscole. Il giorno è "New Year's", ma l'augurio non ha la s.
  tr: 'È una frase intera: "che il Suo anno nuovo sia felice". La forma breve è "mutlu yıllar", anni felici.'
  es: 'Come da noi, un aggettivo precede il nome e l''altro lo segue. Non dimenticare la tilde su «año»: senza, la parola significa "ano".'
  de: Si dice da mezzanotte in poi. Nei giorni precedenti i tedeschi si augurano "guten Rutsch", alla lettera "buona scivolata".
  fr: Il francese augura solo un buon anno, e continua a farlo per tutto gennaio. Spesso segue "et bonne santé", e buona salute.
  it: Mettiamo un aggettivo prima di «anno» e uno dopo, come in spagnolo e in portoghese. Inglese e tedesco li mettono entrambi prima.
  pt: Nel nome della festa «Novo» segue il sostantivo. In Portogallo sentirai spesso "bom ano".
  ja: È una congratulazione, quindi aspetta il primo gennaio. Prima di' "yoi otoshi o", buon anno.
good-luck:
  from: c4d680
  labels: buona fortuna | per | il | esame
  keywords: buona fortuna, auguri, verifica, scuola, dita incrociate, crepi
  glosses: 'good = buona | much = molta | de/der = la | pt/na = nella : in + la'
  en: Gli americani augurano fortuna «on» un esame, i britannici spesso "in" o "with". Dirlo apertamente non porta male.
  tr: Si augura fortuna in abbondanza, e «şans» è il francese "chance". Gli insegnanti dicono piuttosto "başarılar", successi.
  es: «En» vale sia "in" sia "su". Tra amici «buena» spesso cade, e si augura solo «suerte».
  de: Qui il tedesco augura "molta" fortuna, non "buona". Altrove «Glück» significa anche felicità.
  fr: Qui «chance» significa fortuna. Quando conta più l'impegno, i francesi dicono "bon courage".
  it: Per scaramanzia noi evitiamo di nominare la fortuna e tiriamo in ballo il lupo. Le altre lingue, tranne il giapponese, qui augurano apertamente fortuna.
  pt: «Na» fonde "em" e "a". In Brasile un esame scolastico è una «prova», mentre "exame" è spesso quello medico.
  ja: Il giapponese lascia stare la fortuna e incoraggia il tuo impegno con «頑張って».
very-kind:
  from: 028410
  labels: Lei | essere | molto | gentile
  keywords: gentilissimo, cortese, grazie, premuroso, complimento
  glosses: are = è | fr:are = siete | en/You're = Lei-è
  en: 'Spesso sostituisce "thank you". «You''re» suona come "your" ma sta per "you are". Attenzione: "gentle" significa "delicato".'
  tr: La desinenza «-siniz» trasforma l'aggettivo in una frase intera. È uguale per un uomo e per una donna.
  es: «Usted» vuole la terza persona, come il nostro Lei. «Muy amable» da solo è un modo comune di ringraziare.
  de: «Freundlich» vale sia "cordiale" sia "gentile". Il «Sie» di cortesia vuole il verbo al plurale.
  fr: «Vous êtes» è plurale nella forma, ma «gentille» resta singolare per una sola donna. Un uomo è "gentil".
  it: Diciamo «Lei» anche agli uomini, e la frase può riguardare pure una donna assente. L'inglese "gentle" non è «gentile», ma "delicato".
  pt: «Gentil» è uguale per i due generi, come da noi. Con una donna anziana sostituisci «você» con "a senhora".
  ja: Il prefisso di rispetto «お-» può andare anche su un aggettivo, e mostra che non stai descrivendo te stesso.
gift-for-you:
  from: ebd573
  labels: questo | regalo | essere | per | te
  keywords: dono, pensiero, regalare, sorpresa, compleanno, souvenir
  en: «For» indica il destinatario, come "per". Al posto di «gift» va bene anche "present".
  tr: «İçin» viene dopo la persona, e prima di esso "sen" prende la forma possessiva «senin».
  es: Dopo «para», "tú" diventa «ti», sempre senza accento. È il contrario dell'italiano, che dopo "per" ha "te".
  de: «Geschenk» viene da "schenken", regalare. Attento alla parola tedesca "Gift", che significa veleno.
  fr: Dopo «pour» va la forma tonica «toi», non "tu" o "te". «Ce» può essere "questo" o "quello".
  it: 'Dopo «per» usiamo la forma tonica «te». In spagnolo è il contrario: "ti" è tonico e "te" atono.'
  pt: «Você» non cambia dopo una preposizione. In Portogallo un regalo è spesso "uma prenda".
  ja: Dici "questo è un regalo" mentre lo porgi. Nominare il destinatario non aggiungerebbe nulla.
write-to-me:
  from: b6301a
  labels: scrivere | mi | quando | tu | arrivare
  keywords: messaggio, fammi sapere, avvisami, arrivo, sms
  glosses: me = a-me
  en: Qui, dopo «when», il presente vale da futuro. I britannici dicono "write to me", e per un messaggio sul telefono si dice "text me".
  tr: Il suffisso «-ınca» significa "quando" e non indica né persona né tempo. L'imperativo va in fondo.
  es: L'arrivo non è ancora avvenuto, quindi «cuando» vuole il congiuntivo «llegues».
  de: «Wenn» manda il verbo in fondo, dove «an-» resta attaccato. La virgola è obbligatoria.
  fr: 'Nel parlato si usa il presente «arrives», come da noi. Il francese curato dopo «quand» mette il futuro: "tu arriveras".'
  it: In «scrivimi» il pronome si salda al verbo. E ci basta il presente «arrivi», dove spagnolo e portoghese qui vogliono un congiuntivo.
  pt: «Chegar» sembra un infinito ma è il congiuntivo futuro, che «quando» richiede per le cose a venire.
  ja: «-たら» significa "una volta che è successo". «連絡して» chiede notizie con qualsiasi mezzo, di solito un messaggio.
to-your-health:
  from: bbfb9a
  labels: a | Sua | salute
  keywords: cin cin, brindisi, brindare, bicchiere, festeggiare
  glosses: your = Sua | fr:your = vostra | de:your = Suo | to-the = alla
  en: «To» è un residuo di "I drink to", bevo a. Il brindisi di tutti i giorni è "cheers".
  tr: Tre nostre parole stanno in una, in ordine inverso. La k di "sağlık" si ammorbidisce in ğ davanti alla desinenza.
  es: «Salud» da solo è il brindisi abituale e, come da noi, anche ciò che si dice a chi starnutisce.
  de: Si beve "sul" benessere di qualcuno. "Gesundheit", la parola comune per salute, si dice dopo uno starnuto.
  fr: Si accorcia in «santé» o in "à la vôtre", alla vostra. Brindando guarda l'altro negli occhi.
  it: «Alla» contiene l'articolo che qui accompagna il possessivo. Inglese, spagnolo e francese usano la sola preposizione.
  pt: L'accento di «saúde» separa le vocali e dà tre sillabe. Quella parola da sola è il brindisi di tutti i giorni.
  ja: Un brindisi finisce con «乾杯», che si scrive "asciugare la coppa". Il rispettoso «ご-» mostra che la salute è di un altro.
congrats-wedding:
  from: 455698
  labels: auguri | per | Suo | matrimonio
  keywords: congratulazioni, felicitazioni, nozze, sposi, sposarsi, sposa
  glosses: your = Suo | fr:your = vostro | marriage-your-OBJ = nozze-Sue-OBJ
  en: Come augurio «congratulations» è sempre plurale, e davanti a un evento vuole «on». Tra amici si accorcia in "congrats".
  tr: È il matrimonio stesso l'oggetto delle congratulazioni. Gli invitati aggiungono spesso "mutluluklar", il plurale di "felicità".
  es: Si augura felicità al plurale. Buona parte del Sudamerica dice "felicitaciones", la Spagna "enhorabuena".
  de: «Hochzeit», le nozze, è fatto di "alto" e "tempo". Su un biglietto metti "herzlichen", di cuore, davanti a «Glückwunsch».
  fr: «Mariage», come "matrimonio", è sia la cerimonia sia la vita coniugale. «Votre» va bene per una persona o per la coppia.
  it: I nostri «auguri» guardano al futuro, mentre inglese e francese si congratulano. E «Suo» si rivolge a una persona sola, mentre "your" e "votre" valgono anche per la coppia.
  pt: «Parabéns» è nato da "para bem", per il bene. «Pelo» è "por" fuso con l'articolo "o".
  ja: L'onorifico «ご-» fa le veci di "Suo". Di solito va sulle parole di origine cinese, mentre quelle native prendono "o".
yes-please:
  from: c24ece
  labels: sì | per favore
  keywords: accettare, volentieri, certo, va bene, per favore, offerta
  en: Qui un'offerta si accetta con «please», dove noi diciamo "grazie". Un «yes» da solo può suonare secco.
  tr: «Lütfen» viene da "lütuf", cortesia. Un'offerta di cibo o di tè si accetta spesso con "alırım", ne prendo.
  es: «Sí» ha bisogno dell'accento, perché "si" senza accento significa "se".
  de: «Bitte» da solo accetta un'offerta, mentre "danke" da solo spesso la rifiuta. Un sì più caloroso è "ja, gern".
  fr: «S'il vous plaît» è una frase intera; a un amico si dice "s'il te plaît". Puoi accettare anche con "volontiers".
  it: Noi accettiamo un'offerta con «grazie». Tutte le altre lingue qui usano il loro "per favore".
  pt: I brasiliani spesso ripetono il verbo invece di dire «sim». Alla domanda "quer?", vuole?, rispondono "quero".
  ja: «お願いします» è un verbo umile, "faccio una richiesta". A differenza di "kudasai", è da solo una risposta completa.
no-thank-you:
  from: f7594b
  labels: no | grazie
  keywords: rifiutare, declinare, non mi interessa, a posto così, offerta
  glosses: you = Lei | obliged = obbligata
  en: Il grazie è per l'offerta che stai rifiutando. "No, thanks" è più informale.
  tr: «Hayır» può suonare brusco, perciò spesso si rifiuta con il solo «teşekkür ederim» e una mano sul petto.
  es: «No» è sia "no" sia "non". In risposta a un'offerta, «gracias» da solo è spesso inteso come un rifiuto.
  de: «Nein» è il "no" delle risposte. Davanti a un nome, come in "niente zucchero", la parola è "kein".
  fr: Anche «merci» da solo, con un piccolo cenno del capo, è un rifiuto. Per accettare ricordati di dire "oui".
  it: Il nostro «grazie» segue sia il sì sia il no. E distinguiamo "no" da "non", che in spagnolo e portoghese sono una parola sola.
  pt: «Não» è sia "no" sia "non". Una donna dice «obrigada», un uomo "obrigado".
  ja: Rifiuti dicendo che va bene così. «結構です» è netto, "daijōbu desu" è più morbido.
glad-you-came:
  from: 0dac05
  labels: io | essere | contento | che | tu | venire
  keywords: felice, contenta, che bello, benvenuto, ospite, visita
  glosses: came = venisti | you-have = abbia | fr:are = sia | pt:have = abbia | es/venido = venuto | de/gekommen = venuto | fr/venu = venuto | pt/vindo = venuto | de/bin = sono | fr/suis = sono
  en: '«That» lega il sentimento al suo motivo, senza congiuntivo. Nel parlato spesso cade: "I''m glad you came".'
  tr: 'Il motivo viene prima, in una parola. «-diğ-» fa le veci di "che" trasformando il verbo in un nome: "il tuo essere venuto".'
  es: 'Alla lettera: "mi rallegra che tu sia venuto". Come da noi, dopo un sentimento «que» vuole il congiuntivo, ma l''ausiliare «hayas» è "avere".'
  de: «Dass» manda l'ausiliare «bist» in fondo. Chi ospita comincia spesso con il solo "schön, dass", che bello che.
  fr: Come da noi, dopo un sentimento «que» vuole il congiuntivo «sois». Una donna dice "contente", e per un'ospite si scrive "venue".
  it: Qui «che» introduce il congiuntivo «sia», uguale per tre persone, perciò diciamo «tu». Lo spagnolo ha una forma propria per il "tu" e omette il pronome.
  pt: Dopo un sentimento «que» vuole il congiuntivo «tenha». Nel parlato informale si dice "que bom que você veio", che bello che sei venuto.
  ja: Il motivo viene prima, legato al sentimento dall'ultimo «-て». «-くれ-» mostra che venire è stata una gentilezza verso di me.
