call-tomorrow:
  from: a3ca20
  labels: potere | tu | chiamare | mi | domani
  keywords: telefonare, telefono, chiamata, richiamare, contattare
  glosses: Q-you = Q-tu
  en: «Could» in testa fa la domanda, ed è più gentile di "can", come "potresti" rispetto a "puoi".
  tr: Il suffisso «-abil-» significa "potere". La particella interrogativa si scrive staccata e prende la desinenza del "tu".
  es: La desinenza di «podrías» dice "tu", e «-me» si attacca all'infinito, proprio come da noi.
  de: «Könntest» apre la domanda e manda «anrufen» in fondo. Tra amici si chiede anche "rufst du mich morgen an?", dove il verbo si spezza.
  fr: Un trattino unisce verbo e soggetto invertiti. «M'» precede l'infinito, mentre noi lo attacchiamo in fondo.
  it: Il nostro «-mi» può attaccarsi all'infinito o precedere entrambi i verbi, come in spagnolo. Inglese e francese gli danno un solo posto.
  pt: L'ordine è quello di un'affermazione, e a domandare è solo la voce. In Portogallo si dice "ligar-me".
  ja: Chiedi se puoi ricevere il favore di una telefonata. «もらえる» chiarisce chi chiama chi.
work-from-home:
  from: a1f6f4
  labels: io | lavorare | da | casa
  keywords: smart working, telelavoro, remoto, ufficio, lavoro agile
  glosses: ja/仕事 = lavoro
  en: Qui «home» non vuole né "the" né "my". Il presente semplice dice che è la tua abitudine.
  tr: La desinenza «-den» significa "da" e segue il nome. Due parole contengono quattro idee, con il verbo in fondo.
  es: Senza articolo «casa» è casa propria, come da noi. «Trabajo», come "lavoro", è anche un nome, ma qui è il verbo.
  de: «Von» e «aus» racchiudono «zu Hause», a casa. Molti dicono "ich arbeite im Homeoffice".
  fr: «Chez» significa "a casa di", quindi vuole una persona dopo di sé. Il lavoro a distanza è "le télétravail".
  it: «Da casa» non ha bisogno di articolo né di possessivo. Il nostro "smart working" sembra inglese, ma in inglese si dice "remote work".
  pt: «Casa» da sola è casa propria, mentre "da casa" significherebbe "della casa". I brasiliani dicono anche "faço home office".
  ja: 'Qui si lavora "a casa", non "da casa": «で» indica dove avviene l''azione. «しています» esprime un''abitudine in corso.'
have-question:
  from: c2ff5d
  labels: io | avere | una | domanda
  keywords: chiedere, dubbio, quesito, chiarimento, informazione
  en: Una domanda la "hai", con «have», finché non la "chiedi", con "ask". Per "fare una domanda" non si usa "make".
  tr: Il turco non ha un verbo comune per "avere". Dice che "la mia domanda" esiste, con «-m» per "mia".
  es: La domanda è una «pregunta». "Cuestión" è invece una questione, un problema.
  de: Parola per parola come in italiano, più il pronome. Per essere meno diretto, cambia «habe» in "hätte", avrei.
  fr: Qui «question» è una semplice domanda, e qu si legge k. Fare una domanda è "poser une question".
  it: 'La nostra «domanda» può ingannare un anglofono: l''inglese "demand" è una pretesa. E «ho» non ha bisogno del pronome.'
  pt: «Pergunta» è una domanda qualsiasi. Se qualcosa non è chiaro, i brasiliani dicono spesso di avere "uma dúvida", un dubbio.
  ja: Il soggetto è la domanda, che semplicemente esiste. «質問» non dice se ne hai una o più d'una.
what-job:
  from: 5bed00
  labels: che cosa | Lei | fare | lavoro
  keywords: mestiere, professione, occupazione, impiego, occuparsi
  glosses: 'do = aus. | pt/trabalha = lavora | es/trabaja = lavora : lavorare + Lei'
  en: Il primo «do» serve solo a costruire la domanda. Il secondo è il verbo vero, "fare".
  tr: Come noi, il turco chiede "che lavoro" fai. Con l'interrogativo «ne» non si aggiunge la particella interrogativa.
  es: Si lavora "in" qualcosa, ed «en» deve precedere «qué». È comune anche "¿a qué se dedica?".
  de: «Beruflich», di mestiere, qui è un avverbio ricavato da "Beruf", professione. Senza, chiederesti che cosa sta facendo adesso.
  fr: «Comme», come, restringe la domanda al tipo di lavoro. Si chiede anche che cosa si fa "dans la vie", nella vita.
  it: «Che lavoro» tiene insieme interrogativo e nome, che inglese e francese qui separano. E per cortesia basta la terza persona «fa».
  pt: I brasiliani chiedono "con" che cosa lavori. In fine di frase «quê» è tonico e prende l'accento.
  ja: Il giapponese chiede qual è il lavoro. Il prefisso di rispetto «お-» mostra che è quello di chi ascolta.
am-teacher:
  from: c2d4dc
  labels: io | essere | insegnante
  keywords: professoressa, professore, maestra, docente, scuola, mestiere
  en: Davanti a una professione al singolare l'inglese di norma vuole l'articolo, qui «a». «Teacher» è uguale per donne e uomini.
  tr: La desinenza «-im» trasforma il nome in una frase, "sono insegnante". Se l'accento tonico cade su questa desinenza, la parola significa invece "il mio insegnante".
  es: Qui la professione non vuole articolo, e un uomo dice "profesor". Alle elementari di solito si è "maestra", come da noi.
  de: Il suffisso «-in» indica una donna, quindi un uomo dice "Lehrer". Davanti alla professione qui non va l'articolo.
  fr: Il mestiere segue «suis» senza articolo, come un aggettivo. Un uomo dice "enseignant", con la t muta.
  it: «Insegnante» non rivela se parla una donna o un uomo, a differenza di spagnolo, tedesco e francese. E non serve l'articolo, che l'inglese invece richiede.
  pt: Una «professora» è un'insegnante, e può insegnare a ogni livello, dall'asilo all'università. Un uomo dice "professor".
  ja: «教師» è il nome neutro del mestiere. "Sensei" è un titolo di rispetto, da riservare agli altri.
send-file:
  from: ecffd6
  labels: mandare | mi | il | file
  keywords: inviare, documento, allegato, email, inoltrare
  glosses: me = a-me | de/die = la
  en: 'Subito dopo il verbo «me» non vuole "to". Se lo sposti in fondo sì: "send the file to me".'
  tr: La desinenza dell'oggetto «-yı» indica un file preciso, quindi non serve "il". La radice nuda «gönder» è l'imperativo.
  es: Come da noi, «-me» si attacca all'imperativo. Il segno sulla á mostra che l'accento tonico resta sulla prima sillaba.
  de: Il destinatario è «mir», a me, non "mich". Una «Datei» è sempre digitale; il fascicolo di carta è una "Akte".
  fr: Dopo un imperativo affermativo "me" diventa «moi» e si lega al verbo con un trattino.
  it: Noi abbiamo preso «file» dall'inglese, mentre spagnolo, francese, tedesco e portoghese usano una parola loro. «-mi» si salda all'imperativo.
  pt: Nel brasiliano parlato la frase può tranquillamente cominciare con «me». In Portogallo si dice "manda-me o ficheiro".
  ja: Chiudere con la forma in «-て» fa una richiesta amichevole. Se non nomini altri, il file va a te.
got-email:
  from: bba9b9
  labels: Lei | ricevere | mia | email
  keywords: mail, posta elettronica, messaggio, ricevere, arrivata
  glosses: did = aus. | my = mia | es/Recibió = ha-ricevuto | pt/recebeu = ha-ricevuto
  en: Il passato sta in «did», quindi «get» resta alla forma base. "Receive" è più formale.
  tr: In questo passato la desinenza della persona resta sul verbo, e la particella interrogativa «mı» segue da sola.
  es: «Correo» sta per "correo electrónico". Per un fatto recente la Spagna preferisce "¿ha recibido?".
  de: Le due metà del verbo incorniciano la domanda. «Bekommen» significa "ricevere".
  fr: Solo l'ausiliare «avez» si scambia di posto con «vous». In Québec l'email è un "courriel".
  it: «La mia» ha articolo e possessivo insieme, mentre a inglese, spagnolo, tedesco, francese e portoghese qui basta il possessivo. «Email» è femminile, ma in francese è maschile.
  pt: Il solo «recebeu» vale sia "ricevette" sia "ha ricevuto". Per dire di sì di solito basta "recebi", l'ho ricevuta.
  ja: Chiedi se l'email è arrivata, senza nominare mittente né destinatario. «メール» è la posta elettronica, non la posta cartacea.
meeting-started:
  from: a31c62
  labels: la | riunione | iniziare
  keywords: cominciata, cominciare, meeting, ritardo, incontro, in corso
  glosses: tr:started = iniziò | es:started = iniziò | pt:started = iniziò | ja:started = iniziò
  en: '«Has started» lega il passato al presente: la riunione è in corso. In questo tempo l''ausiliare è "avere".'
  tr: «-dı» vale sia "iniziò" sia "è iniziata". «Toplantı» viene da "toplanmak", riunirsi.
  es: «Ya» con il passato semplice fa le veci di "è iniziata". In notizie come questa il soggetto segue spesso il verbo.
  de: La «Besprechung» è un discutere, da "sprechen", parlare. In molti uffici si dice semplicemente "das Meeting".
  fr: «Réunion» è qualsiasi riunione di lavoro, mentre un "meeting" di solito è un comizio. L'ausiliare qui è "avere".
  it: Qui il nostro ausiliare è «è», e «iniziata» si accorda con «riunione». Inglese, tedesco e francese qui usano "avere".
  pt: Qui ci vuole il passato semplice. "Tem começado" sembra un passato prossimo, ma descrive qualcosa che continua a ripetersi.
  ja: «始まりました» si dice di qualcosa che comincia. Se a cominciarla fossi tu, il verbo sarebbe "hajimemashita".
cannot-hear:
  from: 9a8be7
  labels: io | potere | non | sentire | ti
  keywords: audio, microfono, muto, chiamata, connessione, più forte
  en: Con i verbi dei sensi l'inglese ama aggiungere "can". «Hear» è sentire, "listen" è ascoltare.
  tr: La sola vocale «-a-» prima della negazione «-mı-» trasforma "non sento" in "non riesco a sentire".
  es: Come da noi, "potere" non serve. "Escuchar" si impara come "ascoltare", ma al telefono significa spesso "sentire", come "oír".
  de: «Kann» occupa il secondo posto e manda «hören» in fondo, con «nicht» subito prima.
  fr: Come noi, il francese dice solo "non ti sento". «Ne» e «pas» racchiudono l'oggetto «t'» insieme al verbo.
  it: Il nostro «sento» vale per suoni, odori e sentimenti, che l'inglese affida a verbi diversi. E non richiede "potere".
  pt: «Consigo» è il nostro "riesco". "Não posso" farebbe pensare che non è il momento giusto.
  ja: Il soggetto è la voce. «聞こえない» dice che non è udibile, quindi "potere" è già nel significato del verbo.
busy-today:
  from: 4d6c65
  labels: io | essere | molto | impegnato | oggi
  keywords: occupato, indaffarato, impegni, da fare, agenda, impegnata
  en: La u di «busy» si legge come la i di "big". Qui significa "impegnato", ma descrive anche una strada affollata o una giornata piena.
  tr: «Yoğun-» qui è "impegnato". Alla lettera significa "denso", e si dice anche del traffico intenso.
  es: Essere occupati è uno stato passeggero, quindi vuole «estoy», non "soy". Una donna dice "ocupada".
  de: «Heute» va in mezzo, prima dell'aggettivo. Altrettanto comune è "ich habe viel zu tun", ho molto da fare.
  fr: «Aujourd'hui» è una parola sola, nonostante l'apostrofo. Una donna scrive "occupée", che si pronuncia uguale.
  it: «Impegnato» rivela che parla un uomo, cosa che inglese, tedesco e turco non fanno. E ci basta "essere", dove spagnolo e portoghese vogliono "estar".
  pt: Nel brasiliano parlato «estou» si riduce a "tô". Una donna dice "ocupada", ma «muito» non cambia.
  ja: «忙しい» significa già "è occupato" e può chiudere una frase informale. «すごく» è il "molto" colloquiale.
take-break:
  from: 6997b0
  labels: noi | fare | una | pausa
  keywords: riposo, intervallo, caffè, staccare, sosta
  glosses: 'one = si | en/take = prendere | es/Tomemos = prendiamo : prendere + noi-esort. | es/un = un'
  en: 'La «-''s» di «let''s» sta per "us", noi, non per "is". Qui la pausa non si "fa": si "prende", con «take».'
  tr: 'Qui la pausa non si "fa": si "dà". La desinenza «-elim» serve a proporre.'
  es: 'La proposta sta in una vocale: "tomamos" è "noi prendiamo", «tomemos» è "prendiamo!".'
  de: Anche qui la pausa si fa, ma il verbo va in fondo. «Lass uns» introduce una proposta a un amico; a più amici dici "lasst uns".
  fr: «On» è il "noi" del parlato, e la domanda fa da proposta. "Faisons une pause" è un po' più formale.
  it: '«Facciamo» è sia un''affermazione sia una proposta: lo decide il tono. Noi la pausa la facciamo, inglese e spagnolo qui la "prendono".'
  pt: «Vamos», alla lettera "andiamo", davanti a un infinito esprime una proposta. Non occorre andare da nessuna parte.
  ja: Anche qui la pausa si "fa". La forma «しよう» invita l'altro a unirsi, quindi non serve una parola per "noi".
finish-by-friday:
  from: ae4e7f
  labels: io | finire | lo | entro | venerdì
  keywords: scadenza, consegna, completare, terminare, pronto
  en: «By» fissa una scadenza, come "entro". "Until" descriverebbe qualcosa che dura fino a venerdì.
  tr: «Kadar», qui "entro", segue il nome, che prende «-ya». La forma del verbo in «-ir-» è quella abituale per le promesse.
  es: Qui la scadenza si indica con «para», per. Il giorno qui ha l'articolo, che noi omettiamo.
  de: «Mache» e «fertig» insieme significano "finire". Basta il presente, perché «bis Freitag» indica già il futuro.
  fr: «D'ici», "da qui", misura il tempo tra adesso e la scadenza. L'oggetto «le» precede il verbo.
  it: Per le scadenze abbiamo una parola apposta, «entro», mentre tedesco, turco e portoghese qui usano "fino a". La «-ò» accentata dà persona e futuro.
  pt: I giorni si contano dalla domenica, quindi venerdì è «sexta», "sesta", da "sexta-feira". Per promettere basta il presente.
  ja: «まで» da solo è "fino a". Con l'aggiunta di «に» diventa "entro".
printer-broken:
  from: ba2e6d
  labels: la | stampante | non | funzionare
  keywords: rotta, guasta, stampare, inceppata, fuori servizio, ufficio
  glosses: de/Der = il
  en: «Work» è "lavorare" per le persone e "funzionare" per le macchine. La s della terza persona passa su «doesn't» e lascia nudo il verbo.
  tr: «Yazıcı», la stampante, viene da «yaz-», scrivere. Il verbo «çalış-» vale per chi lavora e per le macchine che funzionano.
  es: Come da noi, per le macchine si usa «funciona». "Trabaja" si dice soprattutto di una persona che lavora.
  de: Qui «nicht» viene dopo il verbo. Nel parlato sentirai spesso "geht nicht", non va.
  fr: Qui «marche» significa "funziona", alla lettera "cammina". "Ne fonctionne pas" è un po' più formale.
  it: Per le macchine diciamo «funziona» e per le persone "lavora". Inglese e turco usano lo stesso verbo per entrambe.
  pt: «A» qui è l'articolo "la". Per un guasto appena comparso i brasiliani dicono spesso "não está funcionando".
  ja: Di un apparecchio che non funziona si dice alla lettera che "non si muove". Il verbo di chi lavora, "hataraku", non si usa per le stampanti.
agree-with-you:
  from: bcb804
  labels: io | concordare | con | Lei
  keywords: concordo, ha ragione, opinione, esatto, condivido
  glosses: to-you = a-Lei
  en: «Agree» è un verbo a sé, come "concordare", quindi non va preceduto da "am".
  tr: Essere d'accordo è alla lettera "unirsi" a qualcuno. La desinenza «-e», "a", fa le veci di "con".
  es: Come da noi servono tre parole, ma il verbo è "estar". Da solo, «de acuerdo» significa "va bene".
  de: Il verbo "zustimmen" si spezza attorno alla persona. «Ihnen» è il dativo del "Sie" di cortesia e non vuole "con".
  fr: La costruzione è uguale alla nostra. «D'accord» non cambia con il genere, e da solo significa "va bene".
  it: Usiamo «Lei», un femminile, anche per gli uomini. E qui usiamo "essere" e un nome, dove a inglese e portoghese basta un verbo.
  pt: 'Basta un verbo, che qui è del tutto colloquiale. Per il contrario si cambia prefisso: "discordo".'
  ja: «私も», anch'io, ti mette dalla parte dell'altro senza nominarlo. «賛成» è un nome che indica l'essere a favore.
seeking-job:
  from: 5fb76b
  labels: io | cercare | un | lavoro
  keywords: impiego, occupazione, disoccupato, assunzione, posto, cercare
  glosses: pt:I-am = sto | es:I-am = sto | am = stare | de/eine = una
  en: «For» trasforma il guardare in cercare. «Job» si può contare, mentre "work", in questo senso, non vorrebbe «a».
  tr: Senza desinenze, «iş» indica un lavoro qualsiasi. Il verbo qui è "cercare", altrove anche "telefonare".
  es: «Buscando» regge l'oggetto senza preposizione, come "cercando". E come da noi «trabajo» qui non ha l'articolo.
  de: «Stelle» è un posto, e quindi anche un posto di lavoro. "Ein Job" è più colloquiale, e spesso è un lavoretto.
  fr: «Cherche» regge l'oggetto direttamente, e qui basta il presente. Nel parlato il lavoro è "un boulot".
  it: «Sto» con la forma in «-ando» mostra che la ricerca è in corso. Tedesco e francese qui usano il semplice presente.
  pt: Qui «procurando» significa "cercando", non "procurando". In Portogallo si dice "estou à procura de emprego".
  ja: «仕事» è sia il lavoro in generale sia un impiego. «を» lo segna come complemento oggetto.
forgot-password:
  from: e4de9f
  labels: io | dimenticare | mia | password
  keywords: accesso, login, account, PIN, scordato, reimpostare
  glosses: my = mia | fr/passe = passaggio
  en: L'inglese nomina due volte chi parla, con «I» e con «my». «Forgot» è il passato irregolare di "forget".
  tr: Ogni parola ha la sua «-m». Sul nome significa "mia", sul verbo significa "io".
  es: La «-é» accentata indica insieme "io" e il passato. Con "se me olvidó" sembra meno colpa tua, come con "mi è sfuggita di mente".
  de: Nel parlato questo verbo forma il passato con «habe» e il participio, che va in fondo.
  fr: 'Il francese traduce "password": «mot de passe» ha le stesse parti, in ordine inverso e unite da «de».'
  it: Quando il proprietario è ovvio ci basta «la», dove inglese, spagnolo, tedesco, francese e portoghese qui dicono "mia". «Password» è presa dall'inglese così com'è.
  pt: In Brasile «senha» è la password, ma anche il PIN della carta e il numerino della fila. In Portogallo si dice "palavra-passe".
  ja: La desinenza colloquiale «-ちゃった» aggiunge un "accidenti". Il semplice "wasureta" riferirebbe solo il fatto.
sign-here:
  from: d70492
  labels: firmare | qui | per favore
  keywords: firma, contratto, modulo, documento, sottoscrivere
  glosses: you = Lei
  en: La g di «sign» è muta. La firma è la "signature", dove la g si sente.
  tr: '«Burayı» è "questo posto" come complemento oggetto: firmi il punto. Il verbo viene da «imza-», firma.'
  es: L'imperativo di cortesia di questo verbo finisce in «-e». "Firma", come da noi, è l'imperativo del tu e anche il nome.
  de: Firmare è alla lettera "scrivere sotto", come "sottoscrivere". L'imperativo di cortesia conserva «Sie», e «bitte» si infila in mezzo.
  fr: La desinenza «-ez», del voi, rende cortese l'ordine. Il gruppo gn di «signez» si legge come in "segno".
  it: «Firmi» sembra un "tu" ma è l'imperativo del Lei. L'inglese ha una forma sola per tutti.
  pt: Qui «assine» significa "firmi", non "assegni". Su un sito web vuol dire anche "si abboni".
  ja: L'inglese "sign" diventa un verbo con «して», fare. Per alcune pratiche in Giappone serve invece un timbro personale.
who-in-charge:
  from: 45c862
  labels: chi | essere | responsabile
  keywords: capo, direttore, titolare, incaricato, reclamo
  en: «In charge» è un'espressione fissa per dire "responsabile". «Who» significa "chi".
  tr: «Yetki-» è l'autorità e «-li» significa "con". L'interrogativo «kim» va in fondo.
  es: «El encargado» è l'incaricato di un luogo o di un compito. Se sai che è una donna, di' "la encargada".
  de: «Wer» significa "chi". «Zuständig» descrive chi ha il compito di occuparsi della faccenda.
  fr: Come da noi, con «le» l'aggettivo diventa un nome per chi dirige. Il nostro "-abile" qui è «-able».
  it: Con l'articolo facciamo dell'aggettivo «responsabile» un nome, come in francese e in portoghese. «Chi» si legge proprio come il francese "qui".
  pt: 'Per una donna cambia solo l''articolo: "a responsável". Oltre a chi dirige, la parola indica chi ha la tutela di un minore.'
  ja: «どなた» è la forma cortese di "dare", chi. «責任者» unisce "responsabilità" e "persona".
need-more-time:
  from: 06ca01
  labels: noi | aver bisogno | più | tempo
  keywords: scadenza, proroga, ritardo, bisogno, servire
  glosses: fr/besoin = bisogno
  en: In questo senso «time» non ha plurale. "More times" significherebbe "più volte".
  tr: Il turco dice che "il nostro bisogno" esiste. La cosa che serve prende la desinenza «-a», che significa proprio "a".
  es: La desinenza «-amos» sostituisce "noi", che qui è il soggetto. «Tiempo», come da noi, è anche il meteo.
  de: Il soggetto è «wir», noi, e il tempo è l'oggetto. «Mehr» non prende mai desinenze, qualunque nome segua.
  fr: Il francese ha "bisogno di più di tempo". Qui pronuncia la s di «plus», o potrebbe sembrare "non più".
  it: Con «serve» il soggetto è il tempo, e «ci» è un complemento. In inglese, spagnolo, tedesco, francese e portoghese qui il soggetto è "noi".
  pt: Qui «precisamos» significa "abbiamo bisogno", non "precisiamo". Davanti a un nome vuole «de».
  ja: «必要» non è un verbo. La frase dice che è necessario più tempo, senza dire a chi.
my-colleague:
  from: 20138d
  labels: questa | essere | mia | collega
  keywords: presentare, presentazione, ufficio, collaboratrice, ti presento
  glosses: my = mia | friend-my = amica-mia
  en: Per presentare qualcuno di solito si dice «this is», non "she is". «Colleague» non rivela il genere.
  tr: Un collega è alla lettera un "amico di lavoro", uomo o donna. "Mio" è detto due volte, da «benim» e da «-ım».
  es: Nelle presentazioni si usa spesso «ella», lei. «Colega» finisce in a anche per un uomo, e in Spagna può voler dire solo "amico".
  de: Il neutro «das» presenta chiunque. «Meine Kollegin» è una donna, un uomo è "mein Kollege".
  fr: «Voici», ecco, presenta qualcuno senza bisogno di soggetto. Qui solo «ma» rivela che la collega è una donna.
  it: «Questa», «la» e «mia» segnano tre volte il femminile, anche se «collega» non cambia. Inglese e turco qui non lo segnano affatto.
  pt: «Minha» si accorda con la collega, e in Brasile non richiede l'articolo. «Colega» può essere anche una compagna di classe.
  ja: «こちら», "questa direzione", è il modo cortese di indicare una persona. "Kore" si usa per le cose.
off-monday:
  from: 88e650
  labels: io | non | lavorare | di | lunedì
  keywords: giorno libero, riposo, turno, orario, settimana
  glosses: es:the = i | at-the = alle | ja/仕事 = lavoro
  en: Il plurale «Mondays» vuol dire ogni settimana. Gli americani spesso omettono «on».
  tr: Il lunedì è il giorno dopo «pazar-», la domenica. La desinenza «-leri» lo rende "ogni lunedì".
  es: Come da noi l'abitudine sta nell'articolo, ma al plurale. «Lunes» è invariabile, quindi solo «los» dice che è ogni settimana.
  de: La «-s» trasforma il giorno in un avverbio, "di lunedì". Qui il verbo deve stare al secondo posto, quindi «ich» passa dopo il verbo.
  fr: Come da noi, «le lundi» è ogni lunedì. Senza «le» intenderesti solo questo lunedì.
  it: Ci basta l'articolo «il» per fare di «lunedì» un'abitudine, come in francese. Inglese, spagnolo e portoghese qui usano il plurale.
  pt: Il lunedì è alla lettera il "secondo" giorno, per esteso "segunda-feira". «Às» fonde preposizione e articolo, come "alle".
  ja: "Il giapponese dice: quanto al lunedì, lavoro non ce n'è. Il contesto chiarisce se è un lunedì o tutti."
good-idea:
  from: 6af604
  labels: quello | essere | una | buona | idea
  keywords: proposta, suggerimento, ottima, d'accordo, piano
  en: «That» rimanda a ciò che l'altro ha appena detto. «Good idea» da solo è già una risposta completa.
  tr: «Bir», un, sta tra l'aggettivo e il nome. Messo prima dell'aggettivo farebbe pensare a "una sola buona idea".
  es: Come da noi, di solito l'aggettivo segue il nome ma «buena» lo precede. «Es» non ha bisogno di soggetto.
  de: «Eine» e «gute» finiscono in «-e» per accordarsi con il femminile «Idee», che ha l'accento sull'ultima sillaba.
  fr: «Bonne» è tra gli aggettivi brevi e comuni che di solito precedono il nome. È il femminile di "bon".
  it: A noi «è» basta da solo, come a spagnolo e portoghese. Inglese, tedesco e francese devono aggiungere un soggetto.
  pt: «Boa» è il femminile di "bom". Tra amici basta «boa» per accogliere una buona proposta.
  ja: «それ» è qualcosa dalla parte di chi ascolta, qui la sua proposta. Il «ね» finale mostra che la pensi allo stesso modo.
my-mistake:
  from: 234e18
  labels: io | fare | un | errore
  keywords: sbaglio, sbagliato, colpa, scusa, sbagliare
  glosses: en:made = ho-fatto | fr/une = una
  en: Dei due verbi per "fare", con «mistake» si usa "make", qui al passato «made», e non "do".
  tr: «Yap-» è il nostro "fare". La desinenza del passato è «-tı-» anziché "-dı-" perché segue una p.
  es: 'Di solito un errore non si "fa": si "commette". Altrettanto comune è "me equivoqué", mi sono sbagliato.'
  de: «Habe» e «gemacht» racchiudono l'oggetto. «Fehler» è qualsiasi errore, anche piccolo.
  fr: «Erreur» è femminile, e piuttosto neutro. "Une faute" fa pensare a una colpa o a una regola violata, come in ortografia.
  it: Per un errore noi diciamo «fatto», mentre spagnolo e portoghese preferiscono "commettere". E qui a loro per il passato basta una parola.
  pt: «Cometi» va con gli errori come con i reati. Parlando in fretta basta "eu errei", ho sbagliato.
  ja: «ミス» viene dall'inglese "miss". «しまいました» aggiunge che ormai è fatta e te ne dispiace.
share-screen:
  from: 9cf136
  labels: potere | tu | condividere | tuo | schermo
  keywords: videochiamata, presentazione, slide, mostrare, riunione online
  glosses: Q-you = Q-tu | can-you = puoi | screen-your-OBJ = schermo-tuo-OBJ
  en: «Can you» qui è una richiesta, non una domanda sulle capacità. Dove a noi basta l'articolo, l'inglese dice «your».
  tr: «Ekran-», schermo, viene dal francese "écran". Prende «-ın-» per "tuo", poi «-ı» per segnare l'oggetto.
  es: «Tu» senza accento significa "tuo". Il "tu" della domanda è solo la «-es» di «puedes».
  de: «Teilen» significa sia "condividere" sia "dividere". «Bildschirm» unisce "immagine" e "schermo".
  fr: Tra colleghi l'ordine resta quello dell'affermazione, e la domanda la fa il tono che sale.
  it: Lo schermo è ovviamente tuo, quindi ci basta «lo». Le altre lingue, tranne il giapponese, qui dicono di chi è.
  pt: «Tela» è lo schermo, oltre che la tela del pittore. In Portogallo si dice "partilhar o ecrã".
  ja: «共有» è il nome "condivisione", e «できる» aggiunge "poter fare". Il tono che sale sostituisce la particella interrogativa.
leave-message:
  from: 78db6b
  labels: potere | io | lasciare | un | messaggio
  keywords: telefono, segreteria, chiamata, riferire, lasciar detto
  glosses: de/eine = una
  en: Chi chiama chiede di lasciare un messaggio, con «leave»; chi risponde si offre di "prenderlo", con "take".
  tr: '"Io" viene per ultimo, attaccato alla particella interrogativa in «miyim». «Mesaj» da solo non ha bisogno di "un".'
  es: «Dejar» è lasciare qualcosa, mentre per andarsene da un luogo si usa spesso "salir". Un messaggio da riferire è anche un "recado".
  de: «Hinterlassen», lasciare, è fatto di "hinter" (dietro) e "lassen". Il plurale di «Nachricht», messaggio, indica anche il notiziario.
  fr: Il normale "je peux", invertito, diventa «puis-je». Suona cortese ed è adatto a una telefonata di lavoro.
  it: «Posso» contiene già "io" e chiede da solo il permesso. Inglese, tedesco e francese qui dicono il pronome e lo mettono dopo il verbo.
  pt: Un «recado» è un messaggio da riferire. Quello scritto sul telefono è una "mensagem".
  ja: 'Domandi se puoi richiedere un «伝言», parole da riferire. Non si "lascia" nulla: è un favore di chi ascolta.'
she-quit:
  from: a2700b
  labels: lei | licenziarsi | il | scorso | mese
  keywords: dimissioni, dimessa, dimettersi, lasciare il lavoro, preavviso
  glosses: it:is = essere | fr/démissionné = dato-dimissioni | en/quit = si-licenziò | ja/辞めた = si-licenziò
  en: «Quit» è uguale al presente e al passato. «Last month» non vuole né articolo né preposizione.
  tr: Qui nulla dice se si è dimessa una donna o un uomo. «Ay» è sia "mese" sia "luna".
  es: «Renunció», si è dimessa, vale anche per un lui, quindi nel dubbio aggiungi "ella". La Spagna preferisce "dejó el trabajo".
  de: Il singolare «hat» mostra che «sie» è "lei" e non "loro". «Gekündigt» qui è "si è licenziata", ma lo stesso verbo lo usa il datore di lavoro che licenzia.
  fr: Dopo il nome, «dernier» significa "scorso". "Le dernier mois" sarebbe l'ultimo mese.
  it: Senza alcun pronome soggetto, la «-a» di «licenziata» dice che è una donna. Le frasi spagnola e turca non lo dicono.
  pt: Senza «se» avrebbe licenziato qualcun altro, come da noi. I brasiliani dicono anche "pediu demissão", ha dato le dimissioni.
  ja: «先月» è una parola sola, "mese precedente". «彼女», lei, può significare anche "fidanzata", perciò spesso si usa il nome.
earns-more:
  from: 6c0180
  labels: lui | guadagnare | più | di | me
  keywords: stipendio, paga, salario, soldi, reddito
  en: Il "di" dei paragoni è «than». «Than me» è normale nel parlato; lo scritto formale preferisce "than I do".
  tr: Il "di" del paragone è la desinenza «-den», da. «O» può essere lui, lei o esso.
  es: In questo paragone, dopo «que» lo spagnolo usa «yo», io, e non "mí". «Gana» qui è "guadagna", altrove anche "vince".
  de: «Verdient» qui è "guadagna", altrove anche "merita". Dopo «als» viene «ich», non "mich", perché si confrontano due soggetti.
  fr: Il pronome "je" non può stare senza verbo, quindi dopo «que» viene la forma tonica «moi».
  it: Nel paragone usiamo «di» con «me», dove spagnolo e portoghese dicono "che io". «Lui» è espresso perché si contrappone a «me».
  pt: «Do que» è il "di" dei paragoni, e nel parlato spesso resta solo «que». «Ganha» qui è "guadagna", altrove anche "vince" o "riceve" un regalo.
  ja: «より» segue la persona con cui lo si confronta. Fa il paragone da solo, senza una parola per "più".
what-you-think:
  from: 6fdad8
  labels: che cosa | Lei | pensare | ne
  keywords: opinione, parere, idea, giudizio, consiglio
  glosses: do = aus.
  en: Un parere si chiede con «what», e non serve nulla per il nostro "ne". "How do you think?" chiederebbe come funziona la tua mente.
  tr: Il verbo finisce già in «-sunuz», che indica la persona. Aggiungere «siz» passa la parola all'altro, come in "e Lei?".
  es: «Opina» è un verbo di tutti i giorni, a differenza del nostro "opinare". «Usted» lo segue ed esclude "lui" o "lei".
  de: Qui «meinen» è avere un'opinione, e «dazu» rimanda all'argomento. "Was meinen Sie damit?" chiede invece che cosa si intende.
  fr: Il piccolo «en» è il nostro "ne" e rimanda all'argomento. È necessario, a meno che l'argomento non sia nominato.
  it: «Ne» racchiude "di questo" in una sillaba, come il francese "en". Inglese, spagnolo e portoghese qui non mettono nulla al suo posto.
  pt: Per i pareri si usa «acha», "pensa", che altrove significa "trova". "Pensar" riguarda più l'atto di pensare.
  ja: Il giapponese chiede «どう», "come", pensi. È la forma normale per chiedere un parere, dove noi diciamo "che cosa".
client-waiting:
  from: 9a08ca
  labels: il | cliente | aspettare
  keywords: attesa, attendere, appuntamento, ospite, reception
  glosses: es:is = sta | pt:is = sta
  en: Un «client» paga un servizio professionale. Chi compra in un negozio è un "customer".
  tr: «-iyor» mostra che l'attesa è in corso. Alla terza persona singolare questa forma non prende desinenze personali.
  es: «Esperando» qui è "aspettando", altrove anche "sperando". Il gerundio in «-ando» funziona come il nostro.
  de: Il tedesco standard non ha una forma come "sta aspettando", quindi basta «wartet». Una donna è "die Kundin".
  fr: «Attend» è un semplice presente, che vale anche "sta aspettando". La d finale è muta, come la t di «client».
  it: Per un'azione in corso usiamo «sta» con «aspettando», dove l'inglese usa "essere". A tedesco e francese basta il presente.
  pt: Negli uffici si usa anche il più formale "aguardando". In Portogallo si dice "está à espera".
  ja: Di un cliente si parla con rispetto anche quando non sente. «お待ちです» è la forma onorifica di "sta aspettando".
postpone-meeting:
  from: 2c809a
  labels: noi | rimandare | la | riunione
  keywords: rinviare, spostare, posticipare, slittare, meeting
  en: «Postpone» sposta sempre a più tardi. Nel gergo d'ufficio una riunione si può anche "push back", cioè far slittare.
  tr: «Ertele-» è parente di "ertesi", seguente, detto di un giorno o di una settimana. La desinenza «-yelim» propone di farlo insieme.
  es: '"Posponer" si coniuga come "poner", porre, quindi nella proposta compare una g irregolare. "Aplazar" ha lo stesso senso.'
  de: Qui il verbo messo prima di «wir» esprime una proposta. «Verschieben», rimandare, è anche spostare un mobile facendolo scorrere.
  fr: Qui «reportons» significa "rimandiamo", non "riportiamo". Togliendo "nous", l'affermazione diventa una proposta.
  it: Con «ri-» e "mandare" spediamo la riunione a un altro giorno. La forma è uguale per affermare e per proporre, a differenza dello spagnolo.
  pt: Dentro «adiar», rimandare, c'è "dia", giorno. «Vamos» può essere una proposta o un futuro, secondo il tono.
  ja: «延期», rinvio, si scrive "prolungare" e "periodo". «-ましょう» è il modo cortese di proporre qualcosa.
like-my-job:
  from: a7843b
  labels: io | apprezzare | mio | lavoro
  keywords: piacere, amare, mestiere, carriera, soddisfatto
  en: A differenza di "piacere", il soggetto è la persona a cui la cosa piace. «Like» indica uno stato, quindi prende di rado "-ing".
  tr: «Sev-» vale sia "gradire" sia "amare". Il turco mette senza problemi un sentimento nella forma progressiva «-iyor-».
  es: Come con "piacere", il soggetto è il lavoro. «Gusta» si accorda con «trabajo», non con chi parla.
  de: '«Mag» dice che una cosa o una persona piace, ma il soggetto è «ich», io. Se ti piace fare qualcosa usa "gern": "ich arbeite gern".'
  fr: Con una cosa, «aime» equivale a "mi piace". Con una persona significa "amo".
  it: Il soggetto di «piace» è il lavoro, che va in fondo. Lo spagnolo fa lo stesso, ma in inglese, tedesco, francese e portoghese qui il soggetto è "io".
  pt: Il soggetto è «eu», io, mentre con "piacere" sarebbe il lavoro. Il verbo vuole "de", che si fonde con l'articolo in «do».
  ja: «好き» è un aggettivo, quindi la cosa che piace prende «が». «自分の» significa "proprio".
explain-why:
  from: 3d49b9
  labels: potere | Lei | spiegare | perché
  keywords: motivo, ragione, chiarire, spiegazione, come mai
  en: «Why» sta per un'intera frase. Per "spiegarmi" di' "explain to me", mai "explain me".
  tr: «Neden-» è sia "perché" sia "motivo", quindi può prendere le desinenze dei nomi. Il verbo, "spiegare", viene da «açık-», aperto o chiaro.
  es: «Por qué», in due parole e con l'accento, è il perché della domanda. Quello della risposta si scrive unito e senza accento.
  de: «Warum» conta come una frase a sé, quindi può seguire il verbo finale. «Erklären» viene da "klar", chiaro.
  fr: «Pourquoi» è «pour-», per, più «-quoi», che cosa. Per rispondere si usa invece "parce que".
  it: Il nostro «perché» domanda e risponde. Inglese, tedesco e francese hanno due parole diverse.
  pt: Qui «por quê» prende l'accento perché chiude la frase. In Portogallo si scrive in una parola, "porquê".
  ja: Il giapponese chiede «理由», il motivo. «もらえますか» domanda se puoi ricevere la spiegazione come un favore.
call-when-finish:
  from: 388cec
  labels: io (chiamo) | chiamare | quando | io (finisco) | finire
  keywords: telefonare, richiamare, dopo, più tardi, appena finito
  en: Entrambe le azioni sono future, ma solo la principale vuole "will". Qui, dopo «when», il presente «finish» vale da futuro.
  tr: Il suffisso «-ince» significa "quando", e la sua frase viene prima. Non indica né persona né tempo, che si capiscono da «ararım».
  es: Qui «cuando» guarda al futuro e vuole il congiuntivo, «termine». "Cuando termino" descriverebbe un'abitudine.
  de: «Wenn» manda il verbo «bin» in fondo alla sua frase. Significa sia "quando" sia "se", mentre "wann" serve a domandare.
  fr: Il francese tiene il futuro dopo «quand». «J'aurai fini», avrò finito, mostra che prima si finisce.
  it: Nel parlato possiamo lasciare al presente entrambe le frasi unite da «quando», e ogni verbo dice "io" con la sua «-o». Il francese qui usa due futuri.
  pt: Dopo «quando» un fatto futuro vuole il congiuntivo futuro, che noi non abbiamo. «Terminar» è quella forma, anche se sembra un infinito.
  ja: Il suffisso «-たら» significa "quando" o "una volta che" e chiude la sua frase, che viene prima. Altrove può significare "se".
know-someone-here:
  from: fd8d6b
  labels: io | conoscere | qualcuno | che | lavorare | qui
  keywords: contatto, dipendente, conoscente, azienda, conoscenza
  glosses: works = lavora | ja:person = uno
  en: «Who» apre una frase che descrive «someone». È il soggetto di «works», quindi non si può omettere.
  tr: Il suffisso «-an» fa le veci di "che". Tutta la descrizione, «burada çalışan», precede la persona, come un aggettivo.
  es: Il legame è «que» per persone e cose, come il nostro "che". Qui «a» segnala che l'oggetto è una persona.
  de: «Der» sembra l'articolo ma qui significa "che". Segue una virgola e manda «arbeitet» in fondo alla sua frase.
  fr: «Qui» significa "che", e si usa perché quella persona è il soggetto di «travaille». Per un oggetto sarebbe "que".
  it: Il nostro «che» vale per soggetto e oggetto, che il francese distingue. E «qui» si scrive proprio come il pronome relativo francese.
  pt: «Que» funziona come il nostro "che" e qui non si può omettere. "Quem" si usa soprattutto nelle domande o dopo una preposizione.
  ja: Nessun "che" lega le due frasi. «ここで働く», "lavora qui", sta semplicemente davanti a «人», persona.
