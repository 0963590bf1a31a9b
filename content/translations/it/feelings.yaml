miss-you:
  from: 52fc0f
  labels: io | sentire la mancanza | te
  keywords: nostalgia, mancanza, lontano, lontananza, mancare
  glosses: 'your = tua | fr/Tu = tu | it/manchi = manchi : mancare + tu | es/extraño = sento-mancanza | tr/özledim = sentito-mancanza-ho'
  en: Al contrario di "mi manchi", il soggetto è chi sente la mancanza, e la persona assente è l'oggetto.
  tr: 'Il turco usa il passato per un sentimento ormai nato. La «-m» finale è "io": il soggetto è chi sente la mancanza.'
  es: Il soggetto è "io", e l'oggetto «te» precede il verbo. In Spagna sentirai "te echo de menos".
  de: Il soggetto è chi sente la mancanza. Altrettanto comune è "du fehlst mir", costruito come il nostro "mi manchi".
  fr: Come da noi, il soggetto è la persona assente. "Je te manque" significa "ti manco".
  it: In «manchi» il soggetto è la persona assente, come in francese. In inglese, spagnolo e turco è invece chi ne sente la mancanza.
  pt: 'Alla lettera: "sento la tua mancanza". L''idea è divisa tra «sinto» e «falta», con «sua», qui "tua", in mezzo.'
  ja: Il giapponese dice "voglio vedere" e lascia entrambe le persone al contesto.
love-you:
  from: 38884b
  labels: io | amare | ti
  keywords: amore, ti voglio bene, innamorato, affetto, San Valentino
  en: Le stesse tre parole valgono per "ti amo" e per "ti voglio bene". Lo stesso verbo si usa anche per la pizza.
  tr: «Seni», te, viene per primo, e "io" per ultimo, nella desinenza «-um». L'amore prende la forma progressiva «-iyor-».
  es: «Te amo» è per l'amore profondo. "Te quiero" è più leggero e va bene anche tra amici, e in Spagna le coppie dicono per lo più così.
  de: Per lo più si riserva al partner. A parenti e amici si dice "ich hab dich lieb", come "ti voglio bene".
  fr: 'L''oggetto «t''» precede il verbo. Aggiungere "bien" lo indebolisce: diventa "mi sei simpatico".'
  it: Noi di solito riserviamo «ti amo» alla coppia, e per gli altri abbiamo "ti voglio bene". L'inglese usa la stessa frase per tutti.
  pt: 'I brasiliani usano «te» anche con chi chiamano "você". In Portogallo va dopo il verbo: "amo-te".'
  ja: 'Nessuno dei due è nominato. È una parola solenne e rara: le coppie usano più spesso "daisuki", mi piaci tanto.'
very-happy:
  from: 784304
  labels: io | essere | molto | felice
  keywords: contento, contenta, gioia, felicità, lieto
  en: «Happy» vale sia per la contentezza di un momento sia per una vita felice.
  tr: La desinenza «-yum» si attacca all'aggettivo e dice "sono", senza un verbo a sé.
  es: «Estoy» esprime l'umore di adesso. "Soy muy feliz" dice che sei felice nella vita.
  de: «Glücklich» è una felicità profonda. Per una bella notizia i tedeschi dicono "ich freue mich sehr".
  fr: «Heureuse» rivela che parla una donna. Un uomo dice "heureux".
  it: «Felice» non cambia tra donne e uomini, a differenza del francese. E al posto di «molto» possiamo usare il suffisso "-issimo", cosa che l'inglese non può fare.
  pt: «Estou» è il "sono" degli stati d'animo. Nel brasiliano di tutti i giorni si riduce a "tô".
  ja: «嬉しい» è un moto di gioia e non ha bisogno di verbo. La felicità duratura è un'altra parola, "shiawase".
dont-worry:
  from: a0ad0b
  labels: non | preoccuparsi
  keywords: tranquillo, calma, nessun problema, rassicurare, ansia, preoccuparti
  glosses: tr:do-not = fare-non | yourself = ti | make = fa' | tr/Merak = ansia | es/preocupes = preoccupi | fr/inquiète = preoccupa | pt/preocupe = preoccupi | de/keine = nessuna
  en: L'imperativo negativo si apre con «don't», seguito dalla forma base. Il verbo non è riflessivo.
  tr: «Merak» significa sia "preoccupazione" sia "curiosità". «Et-», fare, lo rende un verbo, e «-me» lo vieta.
  es: L'imperativo negativo vuole il congiuntivo, «preocupes», non l'infinito. Senza «te» il verbo significa preoccupare qualcun altro.
  de: Le preoccupazioni, «Sorgen», uno se le "fa" da sé. Spesso si abbrevia in "keine Sorge".
  fr: Tra amici spesso cadono sia «ne» sia «pas». Ciò che resta, "t'inquiète", significa comunque "non preoccuparti".
  it: Per vietare qualcosa a un amico usiamo «non» e l'infinito. Spagnolo e portoghese usano invece il congiuntivo.
  pt: «Se» è il riflessivo che va con "você". In Portogallo un amico dice "não te preocupes".
  ja: La desinenza «-ないで» chiede di non fare qualcosa. Aggiungi "kudasai" per renderla cortese.
why-sad:
  from: ef6b45
  labels: perché | essere | tu | triste
  keywords: giù, infelice, tristezza, che hai, abbattuto
  en: Dopo «why» il verbo «are» passa davanti al soggetto.
  tr: «Neden» è alla lettera "da che cosa". La desinenza «-sün» trasforma l'aggettivo in "sei triste".
  es: Il perché della domanda si scrive in due parole, con l'accento. Unito e senza accento, "porque" è quello della risposta.
  de: Il verbo sta al secondo posto, subito dopo «warum». Altrettanto comune per chiedere perché è "wieso".
  fr: 'Tra amici, dopo «pourquoi» resta l''ordine dell''affermazione. Il francese curato inverte: "es-tu".'
  it: Con «perché» possiamo cominciare sia la domanda sia la risposta. Inglese, tedesco e francese hanno due parole diverse.
  pt: In Brasile si scrive «por que» in due parole nella domanda, e "porque" in una nella risposta.
  ja: «悲しい» significa già "è triste". Il «の» finale ne fa una garbata richiesta di spiegazione.
afraid-of-dogs:
  from: 2ae56c
  labels: io | essere | impaurito | di | cani
  keywords: cane, timore, fobia, spavento, animali, temere
  glosses: the = i | of-the = dei | tr:fear = temere
  en: 'In inglese di solito non si "ha paura": si è impauriti. Il plurale senza articolo indica i cani in generale; "the dogs" sarebbero cani precisi.'
  tr: Si teme "da" qualcosa, quindi i cani prendono «-den». Il suffisso «-ar-» nel verbo indica un tratto stabile.
  es: Si ha paura "ai" cani, e «les» li anticipa. È comune anche "me dan miedo los perros", mi fanno paura i cani.
  de: Il "di" della paura è «vor», alla lettera "davanti a". «Angst» è la parola comune per la paura, senza nulla di filosofico.
  fr: Come da noi, la paura si ha. «Des» fonde "de" e "les", proprio come "dei".
  it: Diciamo «dei» cani, con l'articolo, anche per i cani in generale. Inglese, tedesco e portoghese qui non lo usano.
  pt: I brasiliani possono indicare tutta la specie con il singolare senza articolo. In Portogallo «cachorro» è un cucciolo, e i cani sono "cães".
  ja: Il soggetto sono i cani, che fanno paura. «怖い» significa sia "spaventoso" sia "spaventato".
proud-of-you:
  from: 355ba4
  labels: io | essere | fiero | di | te
  keywords: orgoglioso, orgogliosa, orgoglio, bravo, complimenti
  en: L'aggettivo «proud» vuole «of», ma il nome corrispondente vuole "in", come in "take pride in".
  tr: La persona di cui sei fiero prende «-le», alla lettera "con". Il verbo «duy-» qui è "provare"; come "sentire", significa anche udire.
  es: 'Dopo «de», "tú" diventa «ti», senza accento: qui il nostro "te" è "ti". Una donna dice "orgullosa".'
  de: In tedesco si è fieri "su" qualcuno, e qui «auf» regge l'accusativo «dich».
  fr: La r di «fier» si pronuncia, quindi il femminile "fière" suona uguale. Dopo «de», "tu" diventa «toi».
  it: «Fiero» fa sentire che parla un uomo, mentre il francese "fier" suona come il femminile "fière". Il suo parente inglese "fierce" significa feroce.
  pt: Una donna dice "orgulhosa". Chiunque può dire "tenho orgulho de você", "ho orgoglio di te".
  ja: Pensi alla persona come al tuo orgoglio. Suona solenne; la lode di tutti i giorni è "yoku ganbatta ne", ti sei dato da fare.
angry-with-me:
  from: c551cd
  labels: essere | tu | arrabbiato | con | me
  keywords: arrabbiato, offeso, ce l'hai con me, litigio, rabbia
  glosses: Q-you = Q-tu | es/enojada = arrabbiata | fr/fâchée = arrabbiata | pt/brava = arrabbiata
  en: Come il nostro "con", «with» indica il bersaglio della rabbia. Gli americani dicono spesso "mad at me".
  tr: La rabbia è rivolta "a" qualcuno, quindi "ben" diventa «bana». «Kızgın», arrabbiato, si dice anche del metallo rovente.
  es: '"Con me" è sempre una parola sola, «conmigo». A un uomo chiedi con "enojado". La Spagna preferisce "enfadada".'
  de: Nel tedesco di tutti i giorni chi è seccato è «sauer», alla lettera "acido". "Wütend" sarebbe furioso.
  fr: La rabbia va «contre», contro. Con "avec" potrebbe far pensare che avete rotto i rapporti. Per un uomo si scrive "fâché".
  it: «Arrabbiata» rivela che parli a una donna, cosa che inglese, tedesco e turco non fanno. All'estero la parola è nota per il sugo.
  pt: In Brasile «brava» di solito significa "arrabbiata", non "brava". Un uomo è "bravo". In Portogallo si dice "zangada".
  ja: Arrabbiarsi è un verbo, e «-てる» dice che la rabbia non è passata. La domanda la fa il tono che sale.
too-tired:
  from: a0d9ff
  labels: io | essere | troppo | stanco | per | uscire
  keywords: stanca, esausto, sonno, restare a casa, stanchezza
  en: «Too» con «to» è il nostro "troppo… per". Le due parole, se accentate, suonano uguali.
  tr: Il turco dice "stanco al punto da non poter uscire". Il "non potere" è «-ama-», dentro la prima parola.
  es: Prima di «para» il semplice «muy» può valere "troppo", al posto del più lungo "demasiado". Una donna dice "cansada".
  de: Dopo «zum» il verbo diventa un nome, perciò «Ausgehen» ha la maiuscola. Significa uscire per divertirsi.
  fr: Come da noi, «trop» fa coppia con «pour» per dire ciò che non puoi fare. Una donna scrive "fatiguée".
  it: Per «uscire» ci basta un verbo, mentre all'inglese servono due parole. «Troppo» precede l'aggettivo; in portoghese lo segue.
  pt: «Demais», troppo, viene dopo l'aggettivo. Una donna dice "cansada".
  ja: '«-すぎて» aggiunge "troppo" al verbo "stancarsi". Poi la conseguenza è detta per esteso: "non posso uscire".'
feel-lonely:
  from: ec5c84
  labels: a volte | io | sentirsi | solo
  keywords: solitudine, isolato, solo, nostalgia, malinconia
  glosses: alone = sola | at-the = alle | de/fühle = sento | fr/sens = sento
  en: L'inglese distingue «lonely», il sentimento, da "alone", il fatto. E «feel» non è riflessivo.
  tr: «Yalnız» è "solo" in tutti i sensi, anche "soltanto". Si sente «kendimi», sé stessi, che nel parlato può cadere.
  es: Come da noi, «sola» può indicare un fatto, e «me siento» ne fa un sentimento. Un uomo dice "solo".
  de: Con «manchmal» al primo posto il verbo deve seguire subito, quindi «ich» passa dopo il verbo.
  fr: Per uno stato d'animo serve «me»; senza, «sens» spesso riguarda gli odori. Un uomo scrive "seul".
  it: Con «mi», «sento» indica uno stato d'animo. L'inglese qui dice "feel", senza riflessivo.
  pt: «Sozinha» è "só", sola, con un suffisso diminutivo, come "soletta". Un uomo dice "sozinho".
  ja: 'Qui non si dice "sentirsi" soli, ma "diventare" soli. Il segno «々» ripete il carattere precedente: "volta-volta".'
make-me-laugh:
  from: 6a6207
  labels: tu | fare | mi | ridere
  keywords: divertente, simpatico, battuta, buffo, risata
  glosses: bring = porti
  en: Qui, dopo «make», il secondo verbo non vuole "to", a differenza di "you want me to laugh". Il pronome sta tra i due verbi.
  tr: Qui "fare" è un suffisso. Aggiungendo «-dür-» a «gül-», ridere, si ottiene "far ridere".
  es: Come da noi, «me» è chi ride ma precede entrambi i verbi. «Reír» ha due sillabe.
  de: Far ridere è alla lettera "portare al ridere". «Lachen» è il verbo usato come nome, perciò ha la maiuscola.
  fr: Come da noi, «fais» e «rire» funzionano come un solo verbo, quindi «me» non può stare in mezzo.
  it: «Fai» e l'infinito formano un blocco, con il pronome davanti. L'inglese lo mette in mezzo, e al turco basta un suffisso.
  pt: In Brasile «me» precede «faz». In Portogallo un amico dice "fazes-me rir".
  ja: «-せて» significa "far fare", e «くれる» lo presenta come un favore a chi parla. Senza «いつも», sempre, suona facilmente sarcastico.
trust-you:
  from: 7d7544
  labels: io | fidarsi | te
  keywords: fiducia, credere, contare su, affidabile, fidarsi
  glosses: make = faccio | fr/confiance = fiducia
  en: «Trust» regge la persona direttamente, senza riflessivo né "di". Indica uno stato, quindi di solito si evita "I am trusting".
  tr: La fiducia va "a" una persona, quindi "sen" diventa «sana». «Güven-» è anche il nome "fiducia".
  es: Fidarsi di qualcuno è "confiar en", come "confidare in", ed «en» non si può omettere. «Confío» ha l'accento sulla í.
  de: Qui il verbo "vertrauen" regge il dativo, quindi la persona è «dir», non "dich".
  fr: In francese si "fa fiducia" a qualcuno. Il verbo "confier" è affidare una cosa o confidare un segreto.
  it: Il nostro verbo vuole sia «mi» sia «di». L'inglese "trust" qui non ha né riflessivo né preposizione.
  pt: Il verbo vuole «em», in. In Portogallo un amico dice "confio em ti".
  ja: Un solo verbo vale "credere" e "fidarsi". Il «よ» finale rivolge la rassicurazione a chi ascolta.
little-nervous:
  from: 174b7f
  labels: io | essere | un po' | nervoso
  keywords: agitato, teso, ansia, emozionato, nervosa, stress
  en: «A little» funziona come un solo avverbio, "un po'". E «nervous» indica agitazione, non irritazione.
  tr: «Gergin-» è "nervoso", alla lettera "teso", come una corda. Per un'agitazione piacevole i turchi dicono "heyecanlıyım", sono emozionato.
  es: Con "soy" al posto di «estoy» saresti un tipo nervoso di carattere. Una donna dice "nerviosa".
  de: «Etwas» di solito significa "qualcosa", ma davanti a un aggettivo può voler dire "un po'".
  fr: 'Non tralasciare «un»: come da noi, «peu» da solo significa "non molto". Una donna dice "nerveuse".'
  it: «Po'» è un "poco" troncato, che lo spagnolo tiene intero. Il nostro «nervoso» vale anche "irritato", a differenza dell'inglese "nervous".
  pt: In Brasile «nervoso» può voler dire sia "arrabbiato" sia "in ansia". Una donna dice "nervosa".
  ja: Il giapponese usa un verbo ricavato da «緊張», tensione. «-ています» mostra che ora sei in quello stato.
hate-waiting:
  from: d359e3
  labels: io | odiare | aspettare
  keywords: impaziente, coda, fila, attesa, detestare
  glosses: waiting = aspettare
  en: La desinenza «-ing» permette a un verbo di fare da oggetto, come il nostro infinito. "I hate to wait" ha quasi lo stesso senso.
  tr: Si odia "da" qualcosa, quindi l'infinito «beklemek-» prende la desinenza «-ten».
  es: Come da noi, ciò che odi fare va all'infinito. «Esperar» significa sia "aspettare" sia "sperare".
  de: «Es» tiene il posto dell'oggetto finché «zu warten» non arriva a dire che cosa odi.
  fr: «Déteste» è l'"odio" di tutti i giorni. «Attendre» è il normale "aspettare", senza il tono formale del nostro "attendere".
  it: Dopo «odio» l'infinito segue senza nulla in mezzo. Il tedesco qui aggiunge due parolette, e il giapponese deve farne un nome.
  pt: 'Il verbo è "odiar", ma acquista una e quando l''accento cade sulla radice: «odeio».'
  ja: «の» trasforma "aspettare" in un nome. «大嫌い» è un aggettivo, quindi l'attesa è il soggetto e non l'oggetto.
fell-in-love:
  from: b1b97f
  labels: io | cadere | innamorato | di | lei
  keywords: amore, cotta, colpo di fulmine, innamorarsi, ragazza
  glosses: it:am = essere | became = divenni
  en: Innamorarsi è alla lettera "cadere in amore". «With», con, non implica che lei ricambi.
  tr: Si diventa innamorati "a" qualcuno. «Ona» non ha genere, quindi potrebbe anche essere "lui".
  es: Come da noi, fa tutto un verbo riflessivo costruito su "amor". Vuole «de», non "con".
  de: Al posto del nostro "di" qui c'è «in». Il prefisso «ver-» e «mich» trasformano "lieben", amare, in innamorarsi.
  fr: In francese si "cade innamorati", con l'aggettivo «amoureux». Una donna dice "tombée amoureuse".
  it: Basta «mi» per passare dall'essere innamorati all'innamorarsi. Inglese e francese ricorrono invece al verbo "cadere".
  pt: Il verbo per "innamorarsi" viene da "paixão", passione, e la persona di cui ti innamori segue «por».
  ja: Di solito si dice "ha cominciato a piacermi". "Koi ni ochita", alla lettera "caddi nell'amore", è da canzoni e romanzi.
not-your-fault:
  from: dffd0c
  labels: esso | essere | non | tua | colpa
  keywords: responsabilità, senso di colpa, errore, rassicurare, incolpare
  glosses: your = tua
  en: «Not» segue direttamente il verbo essere, senza "do". L'altro modo di abbreviare è "it isn't".
  tr: Qui "tua" è segnato due volte, da «senin» e dalla desinenza «-un». «Suç-» qui è la colpa, altrove anche il reato.
  es: «Culpa» è la colpa, mentre "falta" è una mancanza o un fallo. In Spagna si tende a dire "no es culpa tuya", come da noi.
  de: «Schuld» è colpa e debito in una parola sola. Il plurale, "Schulden", indica i debiti.
  fr: Nel parlato si riduce a "c'est pas ta faute". Molti dicono anche "de ta faute".
  it: In questa espressione «tua» segue il nome e l'articolo cade. Inglese, tedesco e francese qui mettono il possessivo prima.
  pt: «Sua» qui significa "tua", perché va con "você". È comune anche "a culpa não é sua".
  ja: «せい» è la causa di qualcosa di brutto. Per la causa di qualcosa di bello c'è "okage", il nostro "grazie a".
cannot-believe:
  from: 739215
  labels: io | potere | non | credere | lo
  keywords: incredibile, assurdo, sorpresa, ma dai, stupore
  glosses: manage = riesco
  en: «Can't» è la forma breve di "cannot". L'esclamazione va bene per le notizie belle e per quelle brutte.
  tr: '"Potere" sta tutto nella vocale «-a-». Senza quella vocale, "inanmıyorum" è "non credo".'
  es: 'Al posto del nostro "ci" c''è «lo». Può precedere entrambi i verbi o attaccarsi al secondo: "no puedo creerlo".'
  de: «Kann» manda «glauben» in fondo, e tutto il resto sta tra i due verbi.
  fr: Il francese dice "non riesco a crederci". «Y» è il nostro "ci", e precede «croire».
  it: Noi crediamo "a" una cosa, perciò usiamo «ci», come il francese "y". Inglese, spagnolo e tedesco hanno un oggetto diretto.
  pt: I brasiliani esclamano semplicemente "non credo", senza "potere" e senza oggetto.
  ja: 'I pezzi si accumulano: «信じ-» (credere), «-られ-» (potere) e «-ない» (non). Spesso esprime indignazione.'
need-hug:
  from: 60aed5
  labels: io | aver bisogno | un | abbraccio
  keywords: coccole, abbracciami, conforto, abbracciare, consolare
  glosses: want = voglio | fr/besoin = bisogno | de/eine = una
  en: «Hug» è sia "abbraccio" sia "abbracciare", e «a» mostra che qui è il nome. Per "ho bisogno di" basta un verbo.
  tr: 'Alla lettera: "il mio bisogno di abbracciare esiste". La ç di "ihtiyaç" si ammorbidisce in c davanti alla desinenza.'
  es: «Abrazo» contiene "brazo", braccio. Come da noi, con «un abrazo» gli amici chiudono un messaggio.
  de: «Umarmung», abbraccio, è fatto di "intorno" e "braccio". I nomi con il suffisso «-ung» sono femminili, da cui «eine».
  fr: Come da noi, si "ha bisogno di" qualcosa. Un «câlin» è una coccola intima, non un modo di salutare.
  it: «Bisogno» è un nome, quindi vuole «ho» prima e «di» dopo. A inglese, spagnolo e tedesco basta un verbo.
  pt: Ciò che ti serve è introdotto da «de». Qui «preciso» è "ho bisogno", anche se come aggettivo è uguale al nostro.
  ja: «ほしい» dopo questa forma verbale significa "voglio che tu". «ハグ» viene dall'inglese.
all-will-be-fine:
  from: a602ee
  labels: tutto | essere | bene
  keywords: a posto, tranquillo, rassicurare, coraggio, si sistema
  glosses: good = bene
  en: Qui il futuro si forma con un ausiliare, «will». Dove noi diciamo "andrà bene", l'inglese qui dice "sarà a posto", con «fine».
  tr: Il futuro è il suffisso «-acak» su «ol-», essere o diventare. «Her şey» si scrive sempre in due parole.
  es: Qui «va a» con l'infinito esprime il futuro. La Spagna preferisce "todo irá bien", come noi.
  de: «Wird» significa "diventa". Guarda già avanti, quindi il futuro non serve.
  fr: Anche in francese le cose "vanno" bene. «Ira» è il futuro di "aller", pur non somigliandogli affatto.
  it: Qui mettiamo prima il verbo e poi il soggetto «tutto», come il portoghese. Inglese, tedesco e francese cominciano dal soggetto.
  pt: «Ficar» è finire in un certo stato, e «vai» lo mette al futuro. Il soggetto «tudo» segue entrambi.
  ja: Il giapponese non ha il futuro, quindi la previsione la fa il semplice «いく», andare. «よ» aggiunge sicurezza.
thinking-of-you:
  from: c49f20
  labels: io | pensare | a | te
  keywords: pensiero, vicinanza, affetto, ti penso, in mente
  glosses: am = stare | es:I-am = sto | pt:I-am = sto
  en: Con «of», "di", è una formula per mandare affetto o vicinanza. "About" fa pensare a una riflessione più lunga.
  tr: In turco si "pensa qualcuno", come nel nostro "ti penso". «Seni» è un oggetto diretto, senza preposizione.
  es: Si pensa "in" una persona. "Pensar de" è avere un'opinione su qualcuno.
  de: I pensieri sono rivolti «an», a, qualcuno. Il presente vale anche per "sto pensando".
  fr: Con questo verbo la persona resta dopo, in «à toi». Non può passare davanti come nel nostro "ti penso".
  it: Noi possiamo pensare qualcuno direttamente, con «ti». Inglese, spagnolo, tedesco e francese qui usano una preposizione.
  pt: 'Si pensa "in" qualcuno. In Portogallo la forma progressiva è diversa: "estou a pensar em ti".'
  ja: Pensare a una persona è alla lettera pensare "le cose di" quella persona. «のこと» segue spesso chi è oggetto di pensieri o sentimenti.
movie-made-cry:
  from: 31e04e
  labels: il | film | fare | mi | piangere
  keywords: lacrime, commovente, commosso, cinema, triste
  glosses: en:made = fece | es:made = fece | pt:made = fece | crying = piangere | that = quel | es/La = la
  en: Solo «made» va al passato, e «cry» resta alla forma base. I britannici di solito dicono "film".
  tr: Una sola lettera, «-t-», trasforma «ağla-», piangere, in "far piangere". Il «-tı» che segue è il passato.
  es: «Hizo» è il passato irregolare di "hacer". Tra amici «película», il film, si accorcia spesso in "peli".
  de: Il film "mi ha portato al piangere". «Weinen» è il verbo usato come nome, perciò ha la maiuscola.
  fr: Davanti a un infinito «fait» non si accorda mai, quindi una donna lo scrive allo stesso modo.
  it: Mettiamo tre verbi in fila, «ha fatto» più l'infinito, con «mi» davanti a tutti. Al turco per i tre verbi basta una parola.
  pt: «Fez» è "fece", e solo una vocale lo distingue da "fiz", feci. In Portogallo si dice "fez-me chorar".
  ja: Il giapponese tende a non usare come soggetto una cosa che agisce su una persona, quindi qui dice "sono stato fatto piangere da quel film".
kids-bored:
  from: ab8875
  labels: i | bambini | essere | annoiati
  keywords: noia, annoiarsi, figli, stufi, niente da fare
  glosses: are = sono | to-the = ai | pt/As = le
  en: «Bored» è come si sentono, annoiati. "Boring" direbbe che i bambini sono noiosi.
  tr: «Sıkıldı» è "si è annoiato", alla lettera "fu strizzato". Il verbo può restare al singolare, perché «-lar» indica già il plurale.
  es: Il senso lo decide il verbo. Con «están» sono annoiati, ma con "son" sono noiosi.
  de: 'Alla lettera "ai bambini è noioso": i bambini non sono il soggetto, quindi «ist» è singolare. "Die Kinder sind langweilig" dice che i noiosi sono loro.'
  fr: Come da noi, i bambini "si annoiano". La desinenza del plurale «-ent» è muta.
  it: Con «annoiano» usiamo un verbo riflessivo, dove inglese e spagnolo hanno un aggettivo. L'inglese "annoy" significa invece infastidire.
  pt: «Crianças» è femminile anche se sono tutti maschi, quindi lo sono pure «as» ed «entediadas».
  ja: «-たち» indica un gruppo di persone. «退屈» è la noia, e «-してる» dice che la provano in questo momento.
changed-mind:
  from: 7f76b1
  labels: io | cambiare | mia | idea
  keywords: ripensarci, decisione, ripensamento, opinione, parere
  glosses: my = mia | en:changed = ho-cambiato | ja:changed = cambiò
  en: «Mind», mente, qui è la decisione o l'opinione. L'espressione vuole il possessivo, qui «my», e non "the".
  tr: Il nome "fikir", idea, perde la seconda vocale davanti a «-im-», mia. La «-m» in fondo alla frase è "io".
  es: Con questo verbo, «de» e un nome senza articolo indicano che si passa da un'opinione a un'altra. Allo stesso modo si cambiano treni e lavori.
  de: «Meinung» è l'opinione, e non deriva dal possessivo «meine». Se cambi programma è comune "ich habe es mir anders überlegt".
  fr: Il francese cambia "di parere", senza possessivo. «Avis» è il parere, come in "a mio avviso"; un consiglio è "conseil".
  it: Noi cambiamo idea senza articolo, possessivo né preposizione. Inglese e tedesco aggiungono "mia", spagnolo e francese "di".
  pt: Si cambia "di idea", come "mudar de casa" è cambiare casa. «De» non lascia posto al possessivo.
  ja: "Qui non sei tu a cambiare idea: è l'idea che cambia da sé. Il soggetto è «気», mente o umore."
dont-want-talk:
  from: 419a4a
  labels: io | non | volere | parlare
  keywords: discutere, lasciami stare, non mi va, parlarne, silenzio
  en: La negazione va su «want», non su «talk». Aggiungendo "about it" rifiuteresti un solo argomento.
  tr: 'L''ordine è quasi il nostro a rovescio: "parlare, volere, non, io".'
  es: 'Tutto come in italiano: «-ar» è il nostro "-are". La h di «hablar» è muta.'
  de: «Will» significa "voglio". L'infinito lo segue senza "zu".
  fr: «Ne» e «pas» racchiudono solo «veux», e l'infinito resta fuori. "Je n'ai pas envie de parler" è più morbido, come "non mi va".
  it: «Non voglio» fa a meno di pronome e ausiliare, che l'inglese richiede. Il giapponese mette tutta la frase in una parola.
  pt: «Conversar» è il verbo di tutti i giorni per parlarsi, per nulla formale. "Falar" è parlare in generale.
  ja: Qui "volere" è un suffisso, "-tai". Diventa «-たく-» perché «-ない» possa negarlo.
you-scared-me:
  from: 2c6a32
  labels: tu | spaventare | mi
  keywords: spavento, paura, colpo, sobbalzare, sorpresa
  glosses: en:scared = hai-spaventato | pt:scared = hai-spaventato
  en: Qui «scared» è un'azione passata, uno spavento improvviso. In "I'm scared" la stessa parola indica uno stato.
  tr: «Korkut-» è «kork-», temere, con un suffisso che significa "fare". L'ultima lettera, «-n», dice chi è stato.
  es: La desinenza «-aste», come il nostro "-asti", contiene "tu" e il passato. In Spagna si dice spesso "me has asustado".
  de: Qui «erschreckt» è ciò che hai fatto a qualcun altro. Chi sobbalza è "erschrocken".
  fr: Nel francese di tutti i giorni si "fa paura" a qualcuno. Il verbo "effrayer" è più libresco.
  it: Per uno spavento di un attimo fa usiamo il passato prossimo, con «hai». Inglese e portoghese qui hanno un passato semplice.
  pt: Il verbo, "spaventare", è parente di "susto", spavento. I brasiliani esclamano anche solo "que susto!".
  ja: Il giapponese riferisce la tua reazione, "mi sono spaventato", e non nomina il colpevole.
can-you-forgive:
  from: 71a5c5
  labels: potere | tu | perdonare | mi
  keywords: scusa, perdono, scusarsi, fare pace, perdonami
  glosses: Q-you = Q-tu | can-you = puoi
  en: «Can» chiede se l'altro se la sente. «Forgive» pesa molto più di "excuse", come "perdonare" rispetto a "scusare".
  tr: «Affed-» unisce "af", perdono, a "et", fare. La t si ammorbidisce in d davanti a «-ebil-», potere.
  es: Come da noi, «-me» si attacca all'infinito. Per una piccola mancanza basta il breve "¿me perdonas?".
  de: Con «verzeihen» si perdona "a" una persona, quindi «mir» e non "mich". L'oggetto diretto sarebbe il torto.
  fr: Solo il tono che sale segna la domanda. «Pardonner» è il perdono vero, molto più forte di un "pardon" detto al volo.
  it: Il nostro infinito perde l'ultima vocale per prendere «-mi». Francese e portoghese mettono il pronome prima, staccato.
  pt: In Brasile «me» resta libero tra i due verbi. «Perdoar» è per le ferite vere, "desculpar" per le piccole mancanze.
  ja: 'Chiedi: "mi fai il favore di perdonare?". Qui «くれる» indica che il favore va a chi parla.'
bad-mood:
  from: cbc225
  labels: lui | essere | di | cattivo | umore
  keywords: malumore, nervoso, irritabile, luna storta, scontroso
  en: In un umore si sta dentro, con «in», come in un luogo, e serve l'articolo «a».
  tr: Alla lettera il suo morale è "guasto", come si dice di un apparecchio. La desinenza «-i» vale per lui e per lei.
  es: «Humor» qui è l'umore, non l'umorismo. "Malo" si accorcia in «mal» davanti a un nome maschile.
  de: In tedesco il cattivo umore si "ha", e senza articolo.
  fr: «Humeur» è l'umore, "humour" l'umorismo. È femminile, quindi lo è anche «mauvaise», pure se si parla di un uomo.
  it: La nostra frase non dice se è un lui o una lei, perché «cattivo» si accorda con «umore». Inglese, tedesco e francese qui lo dicono con il pronome.
  pt: «Mau» è "cattivo" e "mal" è "male". In Brasile suonano uguali, e perfino i madrelingua li confondono scrivendo.
  ja: 'Alla lettera: "quanto a lui, l''umore è cattivo". «は» indica la persona e «が» l''aspetto di lui che si descrive.'
so-lucky:
  from: fabe0b
  labels: tu | essere | così | fortunato
  keywords: fortuna, fortunato, beata te, beato te, invidia
  glosses: what = che | so-much = tanta | good = buona | de/ein = un
  en: Come noi, l'inglese fa della fortuna una qualità della persona. Un «so» detto con enfasi è più caloroso di "very".
  tr: «Şans-», fortuna, viene dal francese "chance". «-lı-» aggiunge "con" e «-sın» aggiunge "sei".
  es: Lo spagnolo esclama "che fortuna hai". Spesso si dice soltanto «qué suerte».
  de: «Glück» è sia fortuna sia felicità. Chi ce l'ha è fortunato, ma "du bist glücklich" significa "sei felice".
  fr: «Chance» significa fortuna, e se ne ha una certa quantità. "Chanceux", fortunato, si sente di più in Québec.
  it: Noi usiamo l'aggettivo «fortunata», rafforzato da «proprio». Spagnolo, tedesco, francese e portoghese qui dicono che la fortuna la "hai".
  pt: La fortuna è una cosa che si ha, quindi l'enfasi sta in «tanta», accordato con il femminile «sorte».
  ja: Il soggetto è la fortuna, che è buona. Un amico invidioso può anche solo sospirare "ii nā".
regret-nothing:
  from: 9d3d82
  labels: io | non | pentirsi | niente
  keywords: rimpianti, rimorso, rimpiangere, nulla, pentito
  glosses: anything = alcunché
  en: L'inglese standard nega una volta sola, quindi con «don't» va «anything». "I regret nothing" è più teatrale.
  tr: «Pişman», pentito, è un aggettivo, quindi si nega con «değil-» e non con un suffisso verbale. Si è pentiti "da" qualcosa.
  es: Come da noi, «no» e «nada» non si annullano. Quando «nada» segue il verbo servono entrambi.
  de: «Nichts» nega da solo, senza un altro "non". Senza la s finale diventa "nicht", il semplice "non".
  fr: «Rien» prende il posto di "pas", quindi qui non si usano insieme. La frase l'ha resa celebre Édith Piaf.
  it: Noi neghiamo due volte, con «non» e «niente», dove a inglese e tedesco basta una negazione. E «mi pento» è riflessivo, come in spagnolo.
  pt: «Não» attira «me» davanti al verbo, anche in Portogallo. La seconda negazione, «nada», lo rafforza soltanto.
  ja: «何も» è "che cosa" più "perfino". Insieme alla negazione «-ません» significa "niente".
music-calms:
  from: b1baf4
  labels: musica | calmare | mi
  keywords: rilassare, rilassante, canzoni, stress, tranquillizzare
  glosses: the = la
  en: «Calms» e «down» formano un solo verbo, e un pronome come «me» deve stare in mezzo. La musica in generale non ha articolo.
  tr: 'Il verbo è costruito a gradini: «sakin-» (calmo), «-leş-» (diventare) e «-tir-» (fare).'
  es: Come da noi, la musica in generale vuole l'articolo «la». «Calma» è uguale al nostro verbo.
  de: «Beruhigt», calma, viene da "ruhig", calmo. Il prefisso «be-» ne fa un'azione rivolta a qualcuno.
  fr: «Apaise», calma, viene da "paix", pace. Come da noi, «la» serve anche quando si intende tutta la musica.
  it: «La musica» può essere la musica in generale o quella che suona ora. Per la musica in generale, inglese e tedesco qui tolgono l'articolo.
  pt: I brasiliani possono omettere l'articolo con un soggetto generico. «Música» qui è la musica, ma è anche la parola comune per "canzone".
  ja: Qui il soggetto non è la musica. Si dice "quando ascolto musica mi calmo", con «と» per una conseguenza abituale.
nobody-understands:
  from: 658452
  labels: nessuno | non | capire | mi
  keywords: incompreso, incompresa, comprendere, frustrato, solo
  glosses: tr:anyone = alcuno | ja:anyone = alcuno
  en: «Nobody» nega da solo, quindi non c'è "doesn't". Conta come singolare, da cui la «-s».
  tr: «Kimse» in sé è "qualcuno". Qui vale "nessuno" grazie alla negazione «-mı-» nel verbo.
  es: 'Come da noi, prima del verbo «nadie» non vuole "no". In fondo sì: "no me entiende nadie".'
  de: «Niemand» è il negativo di "jemand", qualcuno. Parlando è altrettanto comune "keiner".
  fr: «Personne» con «ne» significa "nessuno" e non vuole "pas". Con l'articolo, "une personne" è una persona.
  it: In testa alla frase «nessuno» nega da solo. Francese, turco e giapponese vogliono comunque una negazione sul verbo.
  pt: «Ninguém» è il negativo di "alguém", qualcuno. Quando sta all'inizio, il verbo non prende "não".
  ja: «誰も» significa "nessuno" insieme a una negazione, qui «-ない». «くれ-» aggiunge l'amarezza di una gentilezza che nessuno ti fa.
hope-she-comes:
  from: 314899
  labels: io | sperare | che | lei | venire
  keywords: speranza, speriamo, augurarsi, arrivare, magari
  glosses: pt:comes = venga
  en: Dopo «hope» il presente può guardare al futuro, senza congiuntivo. Il "che", "that", di solito si omette.
  tr: «Umarım» apre la frase un po' come "speriamo". «Gelir» non ha desinenza personale e può riferirsi a lui, a lei o a una cosa.
  es: 'Come da noi, la speranza vuole il congiuntivo: "viene" diventa «venga». Aggiungi "ella" se non è chiaro di chi parli.'
  de: Nel parlato "dass", che, spesso cade, ma la virgola resta. «Kommt» mostra che «sie» è "lei" e non "loro".
  fr: A differenza del nostro "spero", «espère» qui non vuole il congiuntivo. «Viendra» è un semplice futuro.
  it: «Spero che» richiede il congiuntivo «venga», che non dice di chi si parla. Francese, inglese e tedesco qui usano l'indicativo e il pronome.
  pt: «Espero» qui è "spero", altrove anche "aspetto". «Venha» è un congiuntivo, come il nostro "venga".
  ja: In questa frase non c'è un verbo "sperare". Dici alla lettera "se lei viene, è bene", e «な» ne fa un desiderio detto quasi tra sé.
so-sorry:
  from: e6fd85
  labels: io | essere | tanto | dispiaciuto
  keywords: scusa, scusami, scuse, perdono, spiacente
  glosses: does = fa | ja/ごめん = scusa | fr/désolée = dispiaciuta
  en: Come "mi dispiace", serve sia a scusarsi sia a mostrare vicinanza per una brutta notizia. Ma il soggetto è "io".
  tr: «Üzgünüm» è alla lettera "sono triste". Per chiedere scusa apertamente di' "özür dilerim".
  es: È il nostro "mi dispiace tanto", alla lettera "lo sento molto". «Lo» sta per ciò che è successo, e nella formula non si toglie.
  de: Il soggetto è «es», ciò che è successo, e chi parla è «mir», a me, come in "mi dispiace".
  fr: «Désolée» è il normale "mi dispiace", molto più lieve del nostro "desolata". Un uomo scrive "désolé", che suona uguale.
  it: Il soggetto di «dispiace» è ciò che è successo, come in tedesco. In inglese, francese e spagnolo qui il soggetto è "io".
  pt: «Sinto muito», alla lettera "sento molto", è il "mi dispiace" delle cose serie e delle condoglianze. Per una piccolezza basta "desculpa".
  ja: «ごめん» serve a scusarsi, non a mostrare vicinanza per una brutta notizia. «ね» lo addolcisce. A uno sconosciuto di' "sumimasen".
crying-because-happy:
  from: a1dbf5
  labels: io (piango) | piangere | perché | io (felice) | essere | felice
  keywords: lacrime, gioia, commosso, commozione, emozione
  glosses: pt:am = stare | de/bin = sono | fr/suis = sono | pt/Estou = sto
  en: «Because» introduce il motivo, che mantiene l'ordine di una normale affermazione. Il motivo potrebbe anche venire per primo.
  tr: 'Il motivo viene prima, e «için» lo chiude. Alla lettera: "per il mio essere felice, sto piangendo".'
  es: «Porque», il perché della risposta, è una parola sola senza accento. Quello della domanda è in due, "por qué".
  de: «Weil» manda il verbo «bin» in fondo alla sua frase, e qui è preceduto da una virgola.
  fr: «Parce que» si scrive in due parole ma funziona come una, e l'ordine delle parole che seguono non cambia. Un uomo dice "heureux".
  it: Lo stesso «perché» che qui spiega serve anche a domandare, a differenza di inglese, tedesco e francese. Ogni verbo dice "io" da sé.
  pt: «Porque» è una parola sola quando dà un motivo. In Brasile quello della domanda è in due, "por que".
  ja: Il motivo viene prima, chiuso da «から», perché. Il «の» finale presenta la frase come una spiegazione.
