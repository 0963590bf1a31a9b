your-name:
  from: 28f7d9
  labels: che cosa | essere | Suo | nome
  keywords: chiamarsi, presentarsi, presentazione, conoscersi, come ti chiami
  glosses: your = Suo | you = Lei | fr:yourself = vi
  en: L'inglese usa un sostantivo, alla lettera "che cos'è il tuo nome?", e l'interrogativo va in testa.
  tr: La desinenza «-ınız» è il "Suo" di cortesia. Non serve una parola per "è".
  es: Come da noi, si chiede come ci si chiama. A un bambino o a un coetaneo di' "¿cómo te llamas?".
  de: «Heißen» significa "chiamarsi" senza essere riflessivo. Il «Sie» di cortesia ha sempre la maiuscola.
  fr: Il primo «vous» è il riflessivo. Il secondo è il soggetto, spostato dopo il verbo per fare la domanda.
  it: Il nostro Lei è una terza persona, quindi la frase può riguardare anche un assente. Inglese, turco, portoghese e giapponese qui usano la parola "nome".
  pt: Il portoghese chiede "qual è", e come noi mette spesso l'articolo davanti al possessivo.
  ja: Il prefisso di rispetto «お-» mostra che il nome non è di chi parla, quindi "Suo" si omette. «か» segna la domanda.
speak-english:
  from: ca6df7
  labels: Lei | parlare | inglese
  keywords: lingua, parlare, capire, comunicare, sapere
  glosses: do = aus.
  en: Qui «do» non significa nulla. Sta in testa solo per trasformare l'affermazione in domanda.
  tr: Il turco di solito chiede se una lingua la "sai". «Musunuz» unisce la particella interrogativa al voi di cortesia.
  es: La desinenza «-a» è quella di "usted", il nostro Lei, che quindi si può tacere. I nomi delle lingue vanno in minuscolo, come da noi.
  de: Per domandare basta mettere il verbo in testa. Il pronome «Sie» non si può omettere.
  fr: Verbo e soggetto si scambiano di posto e prendono un trattino. Nel parlato informale sentirai "vous parlez anglais ?".
  it: 'Con «parla» non ci servono né pronome né ausiliare: la domanda la fa solo la voce. Qui l''inglese aggiunge "do", e il tedesco mette il verbo prima del soggetto.'
  pt: L'ordine resta quello dell'affermazione. «Você» vale spesso "tu", ma vuole il verbo alla terza persona, come il nostro Lei.
  ja: «話せます» è la forma del verbo che significa "potere", quindi chiedi della capacità. Il suffisso «-語» indica il nome di una lingua.
where-from:
  from: a3f391
  labels: dove | essere | Lei | di
  keywords: paese, nazionalità, origine, provenienza, da dove viene
  glosses: are = è | en:are = essere
  en: «Where» va in testa e lascia la sua preposizione «from» da sola in fondo.
  tr: Una parola chiede tutto, con «nere-» (dove), «-li-» (di) e «-siniz» (Lei). Una risposta è "İzmirliyim", sono di Smirne.
  es: Come da noi, la preposizione resta davanti a «dónde». L'origine vuole «es», non "está".
  de: Il tedesco chiede da dove vieni. «-her» aggiunge a «wo-», dove, il movimento verso chi parla.
  fr: Il francese usa "venire", e davanti a «où» "de" si riduce a «d'». La risposta comincia con "je viens de".
  it: Noi siamo "di" un posto, mentre tedesco e francese qui usano "venire". E «Lei» può stare in testa, prima dell'interrogativo.
  pt: «De onde» apre la domanda in coppia, e in Brasile il soggetto resta prima del verbo.
  ja: Chiedi dov'è l'origine della persona. «どちら», alla lettera "da che parte", è un "doko" (dove) più cortese.
three-years:
  from: 58741e
  labels: io | vivere | qui | da | tre | anni
  keywords: da quanto tempo, abitare, residente, trasferito, durata
  en: Per ciò che è cominciato in passato e dura ancora, qui l'inglese usa tre forme verbali, dove a noi basta il presente.
  tr: Qui «-dır» significa "da", e il verbo è al presente come in italiano. Dopo un numero i nomi di norma restano al singolare.
  es: Ci vivi ancora, quindi il verbo è al presente. Il nostro "da" è «desde hace», alla lettera "da… fa".
  de: Come noi, il tedesco usa il presente con «seit», da. Di solito il tempo precede il luogo.
  fr: Il presente con «depuis» dice che è ancora vero. Un passato con "pendant" indicherebbe un periodo concluso.
  it: A noi bastano il presente e «da». L'inglese usa invece un tempo composto, qui "have been living".
  pt: «Há», alla lettera "c'è", misura il tempo fino a oggi, come il nostro "da".
  ja: «三年間» racchiude in una parola il numero, "anno" e "durata". «-でいます» indica uno stato che continua.
dont-understand:
  from: 3e715a
  labels: io | non | capire
  keywords: non ho capito, comprendere, confuso, chiaro, lingua
  en: «Understand» indica uno stato, quindi resta al presente semplice anche se intendi proprio questo momento.
  tr: Il "non" è «-mı-», in mezzo alla parola. Se ti è sfuggita una frase usa il passato, "anlamadım".
  es: Il verbo è "entender". In questo verbo la e centrale diventa «-ie-» ogni volta che porta l'accento.
  de: Qui «nicht» segue il verbo. Per riferirti a una cosa precisa di' "das verstehe ich nicht".
  fr: La negazione ha due metà, «ne» e «pas», ai due lati del verbo. In «comprends» le lettere finali ds sono mute.
  it: Ci bastano due parole, mentre al francese ne servono quattro. L'aggiunta «-isc-», assente nell'infinito, fa penare chi studia l'italiano.
  pt: Per ciò che è appena stato detto i brasiliani usano il passato, come "non ho capito". Il presente "não entendo" è per una difficoltà duratura.
  ja: «分かりません» vale sia "non capisco" sia "non lo so". La negazione viene per ultima, in «-ません».
speak-slower:
  from: b278cc
  labels: parlare | più | lentamente | per favore
  keywords: piano, adagio, rallentare, troppo veloce, capire
  glosses: you = Lei
  en: Gli avverbi in «-ly» di solito fanno il comparativo con «more», più. Nel parlato sentirai anche "speak slower".
  tr: «Yavaş» è sia "lento" sia "lentamente". L'imperativo va in fondo, e «-un» lo rende cortese.
  es: Per questo verbo l'imperativo di cortesia è «hable», quello del tu "habla". «Despacio» è "lentamente", e in parte dell'America Latina anche "sottovoce", come "piano".
  de: Il tedesco fa il comparativo con «-er», per quanto lunga sia la parola. L'imperativo di cortesia conserva «Sie».
  fr: «-ment» fa di "lente" un avverbio, come il nostro "-mente". Altrettanto comune è "moins vite", meno in fretta.
  it: «Parli» sembra un "tu" ma è l'imperativo del Lei. Il paragone lo fa una parola a sé, mentre il tedesco usa un suffisso.
  pt: «Devagar» è il "piano" di tutti i giorni, mentre "lentamente" suona libresco. Tra amici si dice "fala" invece di «fale».
  ja: «ください» non è un "per favore" libero di spostarsi. Segue la forma in «-て» del verbo e alla lettera chiede di "dare" quell'azione.
what-word-means:
  from: c61253
  labels: che cosa | questa | parola | significare
  keywords: significato, vuol dire, definizione, tradurre, vocabolo
  en: L'ausiliare «does» prende la s che avrebbe "means", quindi il verbo principale resta nudo.
  tr: «Demek» è il semplice infinito "dire". Metti una parola qualsiasi davanti a «ne demek» per chiederne il significato.
  es: Come da noi, dopo «qué» viene il verbo, che spinge in fondo il soggetto «esta palabra».
  de: «Bedeutet» è ciò che significa una parola. Per ciò che intende una persona c'è un altro verbo, "meinen".
  fr: Anche in francese una parola "vuol dire" qualcosa. I due verbi «veut dire» insieme valgono "significa".
  it: Dopo «cosa» viene subito «significa», e il soggetto va in fondo. Inglese, portoghese e turco qui lo mettono prima del verbo principale.
  pt: Qui "che cosa" è in due parole, «o que». Il brasiliano parlato usa «essa» sia per "questa" sia per "quella".
  ja: Il giapponese usa il nome «意味», significato, e chiede che tipo di significato abbia la parola.
can-repeat:
  from: 15487d
  labels: potere | Lei | ripetere | quello
  keywords: di nuovo, ancora una volta, come ha detto, scusi, non ho sentito
  glosses: it = lo
  en: «That» rimanda a ciò che è appena stato detto. Noi qui omettiamo l'oggetto, l'inglese di solito lo esprime.
  tr: «Tekrar» diventa il verbo "ripetere" con l'aiuto di "etmek", fare. È questo a prendere «-ebil-», potere.
  es: 'L''oggetto «-lo» si attacca all''infinito. Come da noi può anche andare in testa: "¿lo puede repetir?".'
  de: «Können» manda in fondo il verbo principale. «Wiederholen», ripetere, è fatto di «wieder-» (di nuovo) e «-holen» (andare a prendere).
  fr: «Répéter» non ha bisogno di oggetto quando è chiaro che cosa ti è sfuggito. Basta anche un semplice "pardon ?".
  it: "Ci bastano due parole: «può» contiene il Lei e l'oggetto è sottinteso. Inglese e tedesco qui ne usano quattro."
  pt: Come noi, i brasiliani omettono l'oggetto ovvio. Spesso cade anche «você», e resta «pode repetir».
  ja: Ripetere è "dire ancora una volta". «もらえます» chiede se puoi riceverlo come favore.
learning-spanish:
  from: ca4a93
  labels: io | imparare | spagnolo
  keywords: studiare, lingua, principiante, lezioni, corso, castigliano
  glosses: am = stare | en:am = essere | es:I-am = sto | pt:I-am = sto
  en: «I'm learning» vale per un progetto di questi mesi, anche se ora non stai studiando. Il nome della lingua qui non ha l'articolo.
  tr: 'Il suffisso «-ca» qui ricava dal nome del popolo quello della lingua: da "İspanyol", spagnolo, viene «İspanyolca».'
  es: «-iendo» è il nostro "-endo". In vari paesi la lingua si chiama anche "castellano".
  de: Il presente vale anche per "sto imparando". "Ich studiere Spanisch" ne farebbe la tua materia all'università.
  fr: Come da noi, la lingua che impari vuole l'articolo, qui «l'». Per "sto imparando" basta il presente.
  it: Diamo alla lingua un articolo, «lo», come il francese. Inglese, tedesco, spagnolo e portoghese qui non lo usano.
  pt: Il Brasile esprime l'azione in corso con «-ndo», come noi. In Portogallo si dice "estou a aprender".
  ja: «スペイン語» è "Spagna" più "lingua". Il verbo è il nome «勉強», studio, seguito da "sto facendo".
how-old:
  from: f9ccda
  labels: quanto | vecchio | essere | tu
  keywords: età, compleanno, giovane, anno di nascita, quanti anni ha
  glosses: what = quale
  en: 'In inglese gli anni non si hanno: si chiede alla lettera "quanto vecchio sei". Qui «old» indica solo l''età, quindi si chiede così anche a un bambino.'
  tr: Si è "a" un'età. Per rispondere metti un numero al posto di «kaç» e cambia «-sın» in "-yım".
  es: 'Come da noi, gli anni si hanno. La risposta completa usa lo stesso verbo: "tengo veinte años".'
  de: In tedesco l'età è qualcosa che si è, come in inglese. La risposta è "ich bin zwanzig", alla lettera "io sono venti".
  fr: 'L''età si ha, e il francese colloquiale mette «quel âge» in fondo. Nella risposta ci vuole "ans": "j''ai vingt ans".'
  it: Per noi gli «anni» si hanno, come in spagnolo e portoghese. Inglese e tedesco chiedono invece quanto sei vecchio.
  pt: L'età vuole «tem», avere. Puoi chiedere anche "qual é a sua idade?", qual è la tua età?
  ja: «-歳» è il classificatore degli anni di età, e «何-» occupa il posto del numero. La versione cortese è "oikutsu desu ka".
born-in-canada:
  from: ab5841
  labels: io | nascere | in | Canada
  keywords: luogo di nascita, nato, canadese, nazionalità, origine
  glosses: was = fui | born = nata | be-born-ed-I = nata-sono | it:am = essere
  en: «Was born» è un passivo del verbo "bear", partorire. L'inglese non ha un semplice verbo attivo come "nascere".
  tr: L'apostrofo separa il nome proprio dalla desinenza, qui «-da», in. Il verbo per "nascere" si usa anche per il sole che sorge.
  es: Il verbo è "nacer", al passato semplice. «Canadá» ha l'accento sull'ultima sillaba.
  de: Come da noi si "è" nati, ma «bin» e «geboren» racchiudono il luogo. È comune anche "wurde geboren", la forma abituale con una data.
  fr: «Canada», maschile con iniziale consonantica, vuole «au», mentre i paesi femminili vogliono "en". Un uomo scrive "né".
  it: Con l'ausiliare essere, «nata» rivela che parla una donna. Il passato semplice di spagnolo e portoghese non lo dice.
  pt: 'Molti nomi di paese vogliono l''articolo. «No» è "em" (in) fuso con "o" (il), come "nel": non è una negazione.'
  ja: «で» segue il luogo in cui avviene un fatto. I nomi stranieri come «カナダ» si scrivono in katakana.
where-you-live:
  from: 24f017
  labels: dove | tu | abitare
  keywords: vivere, casa, indirizzo, quartiere, città, dove vivi
  glosses: do = aus. | are-living = abitando-stai
  en: «Live» vale sia "abitare" sia "essere vivo", come il nostro "vivere". Per questa domanda serve l'ausiliare.
  tr: Il verbo comune per abitare è "oturmak", che significa anche "stare seduti".
  es: «Dónde» ha l'accento scritto perché domanda. In Argentina il verbo è "vivís".
  de: «Wohnst» riguarda l'indirizzo, come "abiti". "Leben" è vivere in senso più ampio.
  fr: Il francese colloquiale lascia «où» in fondo, dove andrà la risposta. Senza accento, "ou" significa "oppure".
  it: «Abiti» contiene già il "tu", così ci bastano due parole. All'inglese, tra pronome e ausiliare, ne servono quattro.
  pt: «Mora» viene da "morar", abitare, parente di "dimorare". Non confonderlo con "morre", muore.
  ja: «住んでる» è la forma parlata e breve di "sunde iru". Il «の» finale fa una domanda amichevole.
like-reading:
  from: ccb5ba
  labels: io | apprezzare | leggere
  keywords: libri, lettura, hobby, passatempo, tempo libero, piacere
  en: «-ing» fa del verbo il nome di un'attività. Il soggetto è chi legge, mentre con "piacere" è il leggere.
  tr: «-ma-» fa di "leggere" un nome e «-yı» ne fa l'oggetto. Un solo verbo vale "gradire" e "amare".
  es: Come con "piacere", il soggetto è il leggere. Per questo il verbo è «gusta» e non "gusto".
  de: Qui non serve un verbo per "piacere". Aggiungi «gern», volentieri, a ciò che ami fare.
  fr: Davanti a un'attività «aime» è solo "mi piace". Davanti a una persona significa "amo".
  it: Il soggetto di «piace» è «leggere», come in spagnolo. In inglese, francese e portoghese qui il soggetto è "io".
  pt: «Gosto» ha per soggetto la persona e vuole «de» prima di ciò che piace, nome o verbo che sia.
  ja: Non c'è un verbo. «好き» è un aggettivo che significa "gradito", e il nome «読書» è la lettura di libri.
play-guitar:
  from: 6b7caf
  labels: io | suonare | la | chitarra
  keywords: musica, strumento, suonare, musicista, gruppo, hobby
  en: '«The» non indica una chitarra precisa: dopo «play» gli strumenti possono averlo, gli sport no. Il verbo è lo stesso di "giocare".'
  tr: Il verbo "çalmak" significa suonare, squillare e anche rubare. Per i giochi si usa "oynamak".
  es: «Toco» qui è "suono", altrove anche "tocco". Per giochi e sport c'è "jugar", come il nostro "giocare".
  de: Qui lo strumento non vuole l'articolo. «Spiele» vale per suonare, giocare e recitare.
  fr: 'Lo stesso verbo vale suonare e giocare: con uno strumento vuole «de», con un gioco o uno sport "à".'
  it: Per gli strumenti abbiamo «suono», distinto da "gioco". Inglese, tedesco e francese usano lo stesso verbo per suonare e giocare.
  pt: In Brasile «violão» è la chitarra acustica e "guitarra" quella elettrica. «Toco» qui è "suono", altrove anche "tocco".
  ja: Il verbo dipende dallo strumento. «弾く» è per corde e tastiere, mentre i flauti si soffiano e i tamburi si battono.
weekend-how:
  from: 927833
  labels: come | essere | tuo | settimana | fine
  keywords: fine settimana, sabato, domenica, lunedì, giorni liberi
  glosses: es:was = fu | pt:was = fu
  en: «How was», "com'era", chiede un giudizio più che un resoconto. "Good, thanks" è una risposta completa.
  tr: '"Era" è solo una desinenza, «-dı», che si attacca direttamente all''interrogativo «nasıl-».'
  es: Il weekend è la "fine di settimana", che gli amici accorciano in "finde". La Spagna preferisce cominciare con "qué tal".
  de: «War» significa "era" o "è stato". Il composto unisce "Woche", settimana, ed "Ende", fine, con una n di raccordo.
  fr: Il francese colloquiale chiede "era come" e nomina il soggetto dopo. Anche qui «week-end» è preso dall'inglese.
  it: Noi chiediamo com'è andato, dove inglese, tedesco e francese qui usano "essere". E di chi sia il weekend non lo diciamo.
  pt: «Foi» è il passato sia di "essere" sia di "andare", quindi è insieme "com'è stato" e "com'è andato".
  ja: «週末» si scrive con i caratteri di "settimana" e "fine". «だった» è la forma informale di "deshita", era.
have-cat:
  from: ac6e08
  labels: io | avere | un | gatto
  keywords: animale domestico, micio, gattino, gatta, avere
  glosses: de/eine = una
  en: «A» è l'articolo indeterminativo, il nostro "un". I britannici dicono spesso "I've got a cat".
  tr: Il turco non ha un verbo comune per "avere". Dici che il tuo gatto esiste, con «-m» per "mio".
  es: «Un gato», con una sola t, è un maschio o un gatto in generale. Se è femmina di' "una gata".
  de: La parola generica «Katze» è femminile. Il maschio è un "Kater", che indica anche i postumi di una sbornia.
  fr: La t di «chat» è muta. Se aggiungi "dans la gorge", in gola, vuol dire che sei rauco.
  it: Con «ho» il gatto lo possediamo, senza bisogno di pronome. Il turco dice che "il mio gatto esiste", il giapponese che lo si "tiene".
  pt: «Um» è sia "un" sia "uno". Nel gergo brasiliano un «gato», oltre che un gatto, è un bell'uomo.
  ja: Per un animale domestico c'è un verbo apposta, "kau", tenere un animale. «猫» non dice se il gatto è uno o più d'uno.
your-number:
  from: 8d587a
  labels: dare | mi | tuo | numero
  keywords: telefono, cellulare, contatto, chiamare, recapito
  glosses: me = a-me | pass = passa
  en: Subito dopo il verbo «me» non vuole "to". Come da noi, «number» da solo si intende di telefono.
  tr: «Numaranı» accumula «-n-» (tuo) e la desinenza dell'oggetto «-ı». La radice nuda «ver» è l'imperativo informale.
  es: «-me» si attacca all'imperativo, senza raddoppiare la m. «Tu» senza accento è "tuo", mentre "tú" è il pronome.
  de: Il verbo "geben" cambia vocale nell'imperativo «gib». Una «Nummer» identifica, una "Zahl" conta.
  fr: Dopo un imperativo affermativo "me" diventa «moi», legato da un trattino. Una quantità sarebbe un "nombre", non un «numéro».
  it: L'imperativo breve raddoppia la m di «-mi», cosa che lo spagnolo non fa. E in «il tuo» aggiungiamo un articolo che le altre lingue qui non usano.
  pt: Chiedi che ti passino il numero. Il brasiliano parlato comincia con «me», mentre in Portogallo si dice "dá-me".
  ja: 'Qui il numero non si "dà": si comunica. «教えて» qui è "dimmi", dal verbo che significa anche "insegnare".'
know-each-other:
  from: 0a5d15
  labels: voi | conoscere | a vicenda
  keywords: conoscersi, presentare, presentazione, amici, già incontrati
  glosses: do = aus. | Q-you = Q-voi | are = siete | ja/お知り合い = HON-conoscenti
  en: «You» è sia "tu" sia "voi", quindi qui è «each other», l'un l'altro, a mostrare che ti rivolgi a più persone.
  tr: La sola lettera «-ş-» significa "a vicenda". Trasforma "tanımak", conoscere, in "tanışmak", conoscersi.
  es: Con un verbo plurale «se» può significare "a vicenda". In Spagna tra amici si chiede "¿os conocéis?".
  de: «Sich» è sia riflessivo sia reciproco. Come da noi, per le persone si usa «kennen», conoscere, e per i fatti "wissen", sapere.
  fr: La parola doppia non è un errore. Il primo «vous» è il soggetto, il secondo è il nostro "vi".
  it: Ci basta «vi» per dire "a vicenda", e «-ete» vale per amici e sconosciuti. Il tedesco al plurale distingue ancora la cortesia.
  pt: «Vocês» è "voi", ma vuole il verbo alla terza plurale. "Conhecer" e "saber" si dividono il lavoro come conoscere e sapere.
  ja: Chiedi se "i due" sono conoscenti. Quel nome unisce «知り» (conoscere) e «合い» (farlo a vicenda).
favorite-movie:
  from: ee89fb
  labels: quale | essere | tuo | preferito | film
  keywords: cinema, pellicola, migliore, piacere, gusti
  glosses: de/Was = che-cosa | tr/ne = che-cosa | ja/何 = che-cosa
  en: «Favorite» precede il nome, e si chiede "che cosa" anziché "quale". I britannici scrivono "favourite" e preferiscono "film".
  tr: «En sevdiğin» è una piccola frase, "che ami di più", messa davanti al nome come un aggettivo.
  es: «Cuál» sceglie uno tra tanti, come "quale". "Qué es" chiederebbe una definizione.
  de: «Lieblings-», dalla parola per "tesoro, beniamino", si può unire a quasi ogni nome per indicare il preferito.
  fr: «Quel», «ton» e «préféré» sono al maschile come «film». Davanti al possessivo non va l'articolo.
  it: Con «qual è» chiediamo quale, dove inglese e tedesco qui chiedono che cosa. E «preferito» segue il nome, mentre in quelle due lingue lo precede.
  pt: «Favorito» viene dopo il nome. Nel parlato veloce «é» spesso cade, e resta "qual o seu".
  ja: «一番», alla lettera "numero uno", significa "il più". Una domanda informale può finire con «何», senza alcun verbo.
cannot-dance:
  from: 293274
  labels: io | non | sapere | ballare
  keywords: danzare, ballo, festa, discoteca, non sono capace
  glosses: I-know = so
  en: Per dire "saper fare" con «know» si aggiunge «how», come. Il più breve "I can't dance" dice la stessa cosa.
  tr: Ballare è "fare danza". «Etmeyi» ne fa un nome, la cosa che non sai.
  es: «Sé» più l'infinito è il nostro "so". "No puedo bailar" vorrebbe dire che qualcosa te lo impedisce.
  de: Il tedesco usa «kann» anche per le abilità, quindi la frase può voler dire sia "non so" sia "non posso ballare".
  fr: Come da noi, «sais» regge direttamente l'infinito. La negazione racchiude solo il primo verbo.
  it: Noi distinguiamo «so» da "posso", mentre il tedesco qui usa un verbo che vale per entrambi. E «ballare» segue senza il "come" dell'inglese.
  pt: '«Sei» significa "so", non "tu sei": è la forma irregolare di "saber". La ç di «dançar» si legge s.'
  ja: Un solo verbo dice tutto. "Odoru" (ballare) diventa "odoreru" (saper ballare), e «-ない» aggiunge "non".
city-beautiful:
  from: 6e6e3f
  labels: questa | città | essere | bella
  keywords: bella, stupenda, meravigliosa, complimento, turismo, paese
  glosses: wonder-beautiful = meraviglia-bella
  en: Né «this» né «beautiful» cambiano al femminile, perché i nomi inglesi non hanno genere.
  tr: '"È" non serve. «Güzel» da solo può essere un tiepido "carino", e «çok» ne fa una vera lode.'
  es: 'I nomi in «-dad», i nostri in "-tà", sono femminili: da qui «esta» e «hermosa». «Es» presenta la bellezza come una qualità stabile.'
  de: «Wunder-» (meraviglia) rafforza «-schön», che da solo può essere un semplice "carino". Dopo «ist» l'aggettivo non si accorda.
  fr: «Belle» è il femminile singolare di "beau", accordato con «ville». E «ville» è la città, non una villa.
  it: Con «-issima» diciamo "molto" dentro l'aggettivo, e nelle lodi lo usiamo spesso. Il turco qui usa una parola a sé, "çok".
  pt: «Linda» significa bellissima, non pulita, ed è più forte di "bonita". Finisce in «-a» perché «cidade» è femminile.
  ja: Il «ね» finale invita l'altro a concordare. «きれい» significa sia "bello" sia "pulito".
come-with-us:
  from: 83b153
  labels: venire | con | noi
  keywords: unisciti, invito, invitare, insieme, compagnia
  glosses: us = noi | the = la
  en: Dopo una preposizione "we" diventa «us». Anche l'inglese usa "venire", «come», perché l'altro si unisce a te.
  tr: La desinenza «-le» significa "con". Prima di essa il pronome "biz" prende la forma possessiva «bizim-».
  es: «Nosotros» è alla lettera "noialtri". Un gruppo di sole donne dice "nosotras".
  de: «Mit» può stare anche senza «uns». Il semplice «komm mit» significa "vieni anche tu".
  fr: Tra amici per "noi" si dice spesso "on", ma dopo una preposizione come «avec» ci vuole «nous».
  it: «Vieni» è sia imperativo sia indicativo presente, quindi basta alzare il tono per farne una domanda. Spagnolo e tedesco hanno due forme diverse.
  pt: «A gente», alla lettera "la gente", è il "noi" quotidiano del Brasile. Il "con noi" formale è "conosco".
  ja: «一緒に», insieme, rende superfluo "noi". «おいで» è un "vieni" affettuoso, per amici e bambini.
who-won:
  from: 9eab78
  labels: chi | vincere | la | partita
  keywords: risultato, punteggio, vincitore, calcio, sport, vincere
  glosses: de:won = vinto | fr:won = vinto | es/el = il | de/das = il | fr/le = il | pt/o = il
  en: Quando l'interrogativo è il soggetto non serve "did". «Won» suona proprio come "one", uno.
  tr: «Kim» sta subito prima del verbo, nel posto dell'enfasi. La desinenza dell'oggetto in «maçı» indica una partita precisa.
  es: Un incontro sportivo è un «partido», maschile; una "partida" è a carte o a scacchi. «Ganó» qui è "ha vinto", altrove anche "ha guadagnato".
  de: «Wer» significa "chi". «Hat» e «gewonnen» incorniciano l'oggetto.
  fr: Il passato «a gagné» si forma con "avere", come "ha vinto". Un singolo incontro sportivo è un «match», non un "jeu".
  it: Usiamo due parole, "ha" e «vinto», dove a inglese e spagnolo qui ne basta una. E alla nostra «partita» qui corrisponde il maschile spagnolo "partido".
  pt: Qui «ganhou» è "ha vinto". Lo stesso verbo significa guadagnare e ricevere un regalo.
  ja: Con due squadre si può chiedere «どっち», quale delle due. Nel parlato informale si nomina il tema e si fa solo una pausa.
what-studying:
  from: 27070f
  labels: che cosa | tu | studiare
  keywords: università, facoltà, laurea, studente, materia, corso
  en: «You» spezza il verbo in due. Rivolta a uno studente, la domanda riguarda la facoltà, non i compiti di stasera.
  tr: Studiare una materia all'università è alla lettera "leggerla", quindi la stessa domanda può significare anche "che cosa stai leggendo?".
  es: Il presente chiede il campo di studi. Dove il nostro "studi" comincia con st, «estudias» ha davanti una e.
  de: Nel senso di fare studi, «studierst» si dice dell'università. Per la scuola e per preparare un esame si usa "lernen".
  fr: «Est-ce que», alla lettera "è che", segna la domanda e lascia a «tu étudies» il suo ordine normale.
  it: Il nostro «studi» vale per scuola e università, mentre il tedesco ha due verbi. E contiene già il "tu".
  pt: '«O que» è "che cosa", in due parole. Parlando può andare in fondo: "você estuda o quê?".'
  ja: «何» prende «を» come ogni altro oggetto. Il «の» finale mostra che sei curioso di saperne di più.
used-to-soccer:
  from: 020563
  labels: io | prima | giocare | calcio
  keywords: pallone, sport, una volta, squadra, calcetto, da giovane
  glosses: de:played = giocato
  en: Qui «used to» indica un'abitudine finita, come il nostro imperfetto. In questo senso si usa solo al passato e non significa "usare".
  tr: «-rdı-» unisce il segno dell'abitudine al passato. «Eskiden», un tempo, è alla lettera "dal vecchio".
  es: «-aba» è l'imperfetto dei verbi in "-ar", e «antes» mostra che l'abitudine è finita. In Spagna e in Argentina si dice "jugaba al fútbol".
  de: Il tedesco non ha una forma verbale per le abitudini passate, quindi qui le indica «früher». Con questa parola in testa, «ich» passa dopo «habe».
  fr: «Jouais» è l'imperfetto, come "giocavo". «Foot» è la forma breve e quotidiana di "football".
  it: Diciamo «calcio» dove spagnolo, francese, portoghese e turco adattano "football". L'abitudine sta in «-av-», mentre l'inglese qui ricorre a "used to".
  pt: «Jogava» è l'imperfetto; per una sola partita sarebbe "joguei". I brasiliani dicono anche "jogar bola", giocare a pallone.
  ja: 'Qui il calcio non si "gioca": si "fa". «昔» può indicare l''antichità o solo i tuoi anni di scuola.'
you-are-right:
  from: 58c57d
  labels: tu | essere | nel giusto
  keywords: d'accordo, giusto, vero, esatto, concordo
  en: 'In inglese la ragione non si ha: si è «right», nel giusto. «You''re» suona uguale a "your", tuo.'
  tr: «Hak-» è il diritto, «-lı-» significa "che ha" e «-sın» dice "tu". Non serve un verbo a sé.
  es: Come da noi, la ragione si ha. Per un accordo pieno di' "tienes toda la razón", hai tutta la ragione.
  de: Anche in tedesco si "ha" ragione. "Richtig" si dice invece di una risposta esatta.
  fr: 'Come da noi si ha ragione, senza articolo. Allo stesso modo si ha torto: "tu as tort".'
  it: Per noi la «ragione» si ha, come in francese e in tedesco. Inglese e turco usano invece un aggettivo.
  pt: «Tem razão» è "hai ragione". I brasiliani dicono anche "você está certo", o "certa" a una donna.
  ja: Il giapponese dà ragione all'affermazione più che alla persona. «その通り» significa "proprio così".
only-joking:
  from: 64df50
  labels: io | solo | scherzare
  keywords: scherzo, battuta, per ridere, prendere in giro, scherzavo
  glosses: was = stavo | en:was = ero | tr/şaka = scherzo | ja/冗談 = scherzo
  en: «Only» si infila tra le due parole del verbo. Gli americani spesso riducono tutto a "just kidding".
  tr: Scherzare è alla lettera "fare scherzo". «-ıyordu-» somma il segno dell'azione in corso e il passato, come "stavo facendo".
  es: «Bromeando» viene da "broma", scherzo. Una barzelletta è un "chiste".
  de: Scherzare è alla lettera "fare divertimento". Come battuta veloce, «Spaß» da solo significa "scherzo!".
  fr: Il francese aggiunge in coda «c'est tout», tutto qui. La desinenza «-ais» è quella dell'imperfetto.
  it: Infiliamo "solo" tra l'ausiliare e «scherzando», come l'inglese. All'estero «scherzando» è noto ai musicisti, dagli spartiti.
  pt: «Brincando» qui è "scherzando", ma si dice anche dei bambini che giocano. Nel parlato «estava» si riduce a "tava".
  ja: Chi parla sparisce, e dici che è un semplice scherzo. «よ» insiste con chi ci aveva creduto.
how-pronounce:
  from: 328315
  labels: come | esso | pronunciare
  keywords: pronunciare, si dice, si legge, accento, suono
  glosses: one = si
  en: 'Dove noi usiamo "si", l''inglese ha un passivo. Il nome corrispondente perde una o: "pronunciation".'
  tr: Di una parola scritta si chiede come "viene letta", con «-n-» a segnare il passivo. Il verbo formale è "telaffuz etmek".
  es: '«Se» funziona come il nostro "si": è il modo abituale di dire che cosa si fa senza nominare chi lo fa.'
  de: Pronunciare è alla lettera "parlare fuori", e «aus» si stacca e va in fondo. «Man» è il nostro "si".
  fr: 'Come da noi, «se prononce» sostituisce un passivo. Ma serve un soggetto: «ça» è la parola che stai indicando.'
  it: «Si» non precisa chi pronuncia, e non ci serve altro soggetto. Inglese e turco qui usano un passivo.
  pt: L'interrogativo attira «se» davanti al verbo. In «pronuncia» l'accento cade sulla i; "pronúncia" è invece il nome.
  ja: «発音», pronuncia, si scrive "emettere suono", e «します» ne fa un verbo. Di un kanji si chiede come si legge, con "yomimasu".
come-often:
  from: 3386eb
  labels: tu | venire | qui | spesso
  keywords: frequentare, abituale, rimorchiare, attaccare bottone, locale
  glosses: do = aus. | Q-you = Q-tu
  en: Il presente semplice chiede di un'abitudine. Anche in inglese è una celebre frase per attaccare bottone.
  tr: Il movimento vuole «buraya», verso qui, anziché "burada". «-ir» è il tempo delle abitudini.
  es: «Seguido», alla lettera "seguito", vale "spesso" in buona parte dell'America Latina. In Spagna si dice "a menudo".
  de: Per la meta del venire si usa «hierher», verso qui. Il semplice "hier" è per dove sei già.
  fr: «Souvent» va subito dopo il verbo, prima del luogo, come "spesso". Per domandare basta il tono che sale.
  it: «Spesso» segue subito il verbo, mentre l'inglese qui lo mette in fondo. E il nostro "qui" vale per stato e moto, che tedesco e turco distinguono.
  pt: La frase fatta usa «sempre» nel senso di "abitualmente". Anche i brasiliani la conoscono come frase per attaccare bottone.
  ja: '«よく» significa sia "bene" sia "spesso". Due particelle si sommano: «に» per la destinazione e «は» per il tema.'
beer-on-me:
  from: 9b2be5
  labels: io | offrire | ti | una | birra
  keywords: pago io, da bere, giro, pub, bar, offrire
  glosses: give = do | fr:offer = offro | en/buy = comprare | de/ein = un
  en: 'Qui la birra non si "offre": si "compra". «''ll» esprime una proposta sul momento, e «you» dopo «buy» significa "per te".'
  tr: Il verbo "ısmarlamak" è ordinare qualcosa e pagarlo a qualcuno. La desinenza «-yayım» propone, come "lascia che io".
  es: '"Invitare" qualcuno è pagare per lui. In Spagna si aggiunge una preposizione: "te invito a una cerveza".'
  de: Offrire è "ausgeben", composto di "aus" (fuori) e "geben" (dare). Il verbo si spezza, e «aus» va in fondo.
  fr: Come da noi, «offre» chiarisce chi paga. Tra amici si dice anche "je te paie une bière".
  it: Noi una birra la "offriamo", come i francesi. Qui l'inglese dice "comprare", lo spagnolo "invitare" e il portoghese "pagare".
  pt: Una birra si "paga" a qualcuno, al presente. I brasiliani usano «te» anche con chi chiamano "você".
  ja: «おごる» è pagare da mangiare o da bere a qualcuno. Tieni lunga la vocale di «ビール», perché "biru" è un palazzo.
dont-know-either:
  from: d48c8c
  labels: io | non | sapere | neanche
  keywords: nemmeno io, neppure, boh, non ne ho idea, chissà
  glosses: 'es/tampoco = neanche : non + anche'
  en: In una frase negativa "too", anche, lascia il posto a «either», che sta in fondo.
  tr: «Ben» si dice perché «de», anche, deve seguire la parola a cui si riferisce. Questo «de» si scrive staccato.
  es: «Tampoco» è il nostro "neanche". Quando precede il verbo non si aggiunge "no".
  de: Per "neanche" il tedesco dice semplicemente «auch nicht», "anche non". «Weiß», so, si scrive come la parola per "bianco".
  fr: Dopo una negazione "aussi" (anche) è sostituito da «non plus». La risposta breve è "moi non plus", neanch'io.
  it: Spostiamo «io» in fondo per enfasi, e neghiamo due volte, con «non» e "neanche". Aggiungiamo pure un "lo" che le altre lingue qui non hanno.
  pt: «Também não» è alla lettera "anche non". Togli il verbo e hai "neanch'io".
  ja: «も» è "anche" o "neanche" secondo il verbo. Ha bisogno di una parola da seguire, quindi qui «私» non si può omettere.
my-name-is:
  from: 045cc0
  labels: mio | nome | essere | Ana
  keywords: presentarsi, presentazione, chiamarsi, nome, piacere
  glosses: en/is = è | pt/é = è | fr/appelle = chiamo
  en: 'In inglese il soggetto è «name»: "il mio nome è", con «is». In un contesto informale basta "I''m Ana".'
  tr: La desinenza «-ım» significa "mio", e non serve una parola per "è". Metti davanti "benim" per sottolineare che il nome è il tuo.
  es: Proprio come "mi chiamo". Anche "mi nombre es Ana" è corretto, ma più formale.
  de: «Heiße» dice "mi chiamo" in una parola, senza riflessivo. Con il cognome è comune anche "mein Name ist".
  fr: Come da noi ci si chiama, e "me" si riduce a «m'» davanti a vocale. Senza quel pronome staresti chiamando un'altra persona di nome Ana.
  it: Con «mi chiamo» usiamo un verbo, e "io" sta nella «-o». Inglese, turco e portoghese qui dicono "il mio nome".
  pt: «Meu» è maschile come «nome», e in Brasile non richiede l'articolo. Puoi dire anche "eu me chamo Ana".
  ja: «申します» è un "dire" umile, e «と» segna il nome come ciò che viene detto. Non aggiungere mai "-san" al tuo nome.
dont-speak-german:
  from: df4569
  labels: io | non | parlare | tedesco
  keywords: lingua, Germania, capire, straniero, non so
  en: '"Not" non può negare «speak» da solo, quindi si appoggia all''ausiliare "do", e i due si contraggono in «don''t».'
  tr: Dici che la lingua non la sai. "Konuşmuyorum", non parlo, potrebbe sembrare una scelta.
  es: «No» va subito prima del verbo, come "non". La h di «hablo» è muta, e «alemán» è il tedesco.
  de: 'Qui il tedesco mette la negazione sul nome: alla lettera "parlo nessun tedesco". «Kein» prende il posto di "nicht".'
  fr: «Ne» e «pas» racchiudono il verbo. Dopo «parle» il nome della lingua non ha bisogno di articolo.
  it: '«Tedesco» non somiglia a "Germania": è un lontano parente di "Deutsch". Spagnolo, francese, portoghese e turco partono invece dagli Alemanni.'
  pt: «Não» è sia "no" sia "non", e precede il verbo. Fa rima con «alemão», perché entrambi finiscono con la nasale «-ão».
  ja: Dici che non lo sai parlare. «は» isola il tedesco, lasciando intendere che un'altra lingua potrebbe andare.
say-in-english:
  from: 80e452
  labels: come | dire | questo | in | inglese
  keywords: tradurre, traduzione, parola, si chiama, vocabolo
  glosses: do = aus. | one = si
  en: Qui «you» è la gente in generale, come il nostro "si". Con «say» si chiede «how», come, proprio come da noi.
  tr: La «-n-» di «söylenir» dà "viene detto", senza nominare chi parla. «Nasıl» sta subito prima del verbo.
  es: «Se dice» è il nostro "si dice". Metti una parola qualsiasi al posto di «esto» per chiederne la traduzione.
  de: Per "in inglese" si usa «auf», alla lettera "su". «Man» è il nostro "si", da non confondere con "Mann", uomo.
  fr: «On» è il nostro "si", e per domandare segue il verbo. Davanti a esso la t di «dit», di solito muta, si pronuncia.
  it: «Si dice» non nomina chi parla, e dopo «dice» possiamo tacere anche "questo". Le altre lingue qui lo esprimono.
  pt: «Se diz» è il nostro "si dice". Parlando, i brasiliani chiedono spesso "como fala isso em inglês?".
  ja: Il giapponese chiede "che cosa" anziché "come", e «と» lo segna come parole dette. «で» indica la lingua come mezzo.
