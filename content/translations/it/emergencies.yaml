help-me:
  from: 369b20
  labels: per favore | aiutare | mi
  keywords: aiuto, SOS, emergenza, soccorso, pericolo, aiutatemi
  glosses: you = Lei | tr/yardım = aiuto | tr/edin = faccia | en/help = aiuti | de/helfen = aiuti | fr/Aidez = aiutate | pt/ajude = aiuti
  en: L'imperativo è la semplice forma base. In un vero pericolo grida solo «help».
  tr: Aiutare è alla lettera "fare aiuto a" qualcuno, quindi "mi" è «bana». Il grido in un vero pericolo è "imdat".
  es: «-me» si attacca all'imperativo. Per chiamare chiunque possa sentirti grida "¡auxilio!" o "¡socorro!".
  de: «Helfen» vuole «mir», a me, non "mich". Il grido in una parola è "Hilfe".
  fr: Dopo un imperativo affermativo "me" diventa «moi», con un trattino. In pericolo grida "au secours".
  it: Con il Lei mettiamo «mi» prima dell'imperativo, con il tu dopo. Nell'imperativo affermativo inglese, spagnolo e francese lo mettono dopo in entrambi i casi.
  pt: I brasiliani spesso mettono «me» prima dell'imperativo; in Portogallo si dice "ajude-me". In pericolo grida "socorro".
  ja: «助けて» chiede soccorso e si può gridare da solo. Per una mano in una faccenda la parola è "tetsudatte".
call-ambulance:
  from: 2f0f67
  labels: chiamare | una | ambulanza
  keywords: 118, 112, soccorso, emergenza, ferito, chiamate, medico
  glosses: an = una | you = Lei | de/einen = un
  en: L'articolo è «an» perché segue una vocale. Gli americani spesso dicono solo "call 911".
  tr: «Çağırın» è chiamare qualcuno perché venga, non telefonare per parlare. Il nome nudo che lo precede non ha bisogno di "un".
  es: Questa «a» indica chi viene chiamato, e in italiano non c'è. A più persone di' "llamen".
  de: 'Il «Krankenwagen» è l''ambulanza, alla lettera "vettura dei malati". Attento: "Ambulanz" di solito è un ambulatorio.'
  fr: «Appelez» va bene per uno sconosciuto o per una folla. In Francia spesso si nomina il servizio, "le SAMU".
  it: L'apostrofo di «un'» rivela il femminile. E dobbiamo scegliere tra "chiami" e "chiamate", mentre inglese e francese usano una sola forma per il Lei e per il voi.
  pt: «Chame» chiede che qualcuno venga. Per comporre un numero c'è un altro verbo, "ligar".
  ja: «救急車» si scrive "soccorso", "urgente", "veicolo". Anche in un'emergenza, con uno sconosciuto si usa «ください».
wallet-stolen:
  from: bb7351
  labels: mio | portafoglio | rubare
  keywords: furto, derubato, borseggiatore, ladro, scippo, soldi, portafogli
  glosses: was = fu | one = uno | es/la = la
  en: Il passivo non nomina il ladro. Una cosa è «stolen», rubata, mentre una persona è "robbed", derubata.
  tr: «Çal-» è "rubare", e «-ın-» lo rende passivo senza ausiliare.
  es: Come in "hanno rubato", il soggetto è un "loro" generico, anche se il ladro era uno. In Messico e in Spagna il portafoglio è la "cartera".
  de: Qui il passivo si forma con «wurde», "divenne". Al nord il portafoglio è di solito il "Portemonnaie".
  fr: «On» è il ladro ignoto. Chi parla compare due volte, come vittima in «m'» e come proprietario in «mon».
  it: Con «hanno» incolpiamo un "loro" senza nome, dove inglese e tedesco qui usano il passivo. «Mi» indica la vittima, e "mio" non serve.
  pt: Come da noi, un verbo plurale senza soggetto può significare "qualcuno l'ha fatto". Aggiungere "eles" indicherebbe persone note.
  ja: Il verbo è passivo, eppure il portafoglio ne resta l'oggetto. Il soggetto sottinteso è "io", la vittima del furto.
cannot-breathe:
  from: 613a04
  labels: io | potere | non | respirare
  keywords: soffoco, asma, manca l'aria, fiato, affanno, respiro
  glosses: get = ricevo | no = nessuna | fr:manage = riesco
  en: «Can't» vale anche "non riesco", e riguarda questo preciso momento. Il verbo «breathe» ha una vocale lunga, a differenza del nome "breath".
  tr: Respirare è alla lettera "prendere respiro". La sola vocale «-a-» prima di «-mı-» trasforma "non prendo" in "non riesco a prendere".
  es: «No» precede entrambi i verbi. Se hai solo il fiato corto di' "me falta el aire", mi manca l'aria.
  de: I tedeschi dicono che non ricevono aria. Si capisce anche il letterale "ich kann nicht atmen".
  fr: «Arrive» con «à» è il nostro "riesco a". Mostra che ci provi senza riuscirci.
  it: Con «riesco» diciamo che ci proviamo invano, come in francese e in portoghese. Inglese e spagnolo qui usano il semplice "potere".
  pt: «Consigo» è il nostro "riesco", mentre "posso" tende a indicare ciò che ti è permesso.
  ja: Il soggetto è il respiro, che non è fattibile. Se respirare è solo difficile di' "iki ga kurushii desu".
was-accident:
  from: 226d3f
  labels: ci | essere stato | un | incidente
  keywords: scontro, tamponamento, auto, schianto, stradale, sinistro
  en: Qui «there's» sta per "there has". Il tempo composto lo presenta come una notizia fresca. L'inglese "incident" è più in generale un episodio.
  tr: Per un evento si usa «oldu», "è successo" o "è diventato". "Kaza var" segnalerebbe un incidente che è lì adesso.
  es: «Hubo» è il passato di "hay", c'è, usato per gli eventi. Per una notizia fresca la Spagna dice "ha habido".
  de: Per "c'è stato" il tedesco dice alla lettera "esso diede". L'incidente è l'oggetto, ed è per questo che vuole «einen».
  fr: «Il y a» è costruito su "avere", quindi il suo passato è alla lettera "esso ci ha avuto".
  it: Per «incidente» inglese, spagnolo, francese e portoghese usano un parente di "accidente". In quelle lingue il parente di "incidente" indica di solito un episodio o un inconveniente.
  pt: «Houve» suona proprio come "ouve", sente. Nel parlato informale i brasiliani dicono "teve um acidente".
  ja: Il verbo delle cose che esistono vale anche per gli eventi che accadono. «が» presenta l'incidente come una novità.
house-on-fire:
  from: 14a905
  labels: la | casa | essere | in fiamme
  keywords: incendio, brucia, fiamme, fumo, pompieri, vigili del fuoco
  glosses: pt:is = sta | de/Das = il
  en: «On fire» è un'espressione fissa per "in fiamme". Per dare l'allarme grida «fire».
  tr: Basta un verbo, che si usa anche per una lampada accesa. Il grido d'allarme è "yangın var".
  es: Queste «llamas» sono fiamme, non animali. Per dare l'allarme grida "¡fuego!".
  de: Basta il presente «brennt», brucia. L'allarme abituale è "Feuer" o "es brennt".
  fr: 'La casa è "in" fuoco. Il grido d''allarme ha un''altra preposizione: "au feu", come il nostro "al fuoco".'
  it: Da noi una casa "va" «a fuoco». Inglese, spagnolo e francese qui usano "essere", e a tedesco e turco basta "brucia".
  pt: In Brasile «está pegando fogo», alla lettera "sta prendendo fuoco", vale per tutto il tempo in cui la casa brucia. In Portogallo si dice "está a arder".
  ja: «火事» è un incendio che fa danni, non un falò. Il grido d'allarme è "kaji da".
take-to-hospital:
  from: 6056fb
  labels: portare | mi | a | il | ospedale
  keywords: pronto soccorso, medico, taxi, clinica, emergenza, portatemi
  glosses: you = Lei | bring = porti
  en: Gli americani dicono «the hospital» anche quando va bene un ospedale qualsiasi. Per un paziente i britannici omettono l'articolo.
  tr: «Hastane-», ospedale, è la casa dello "hasta", il malato. «Götürün» porta qualcuno via da qui, "getirin" lo porta qui.
  es: Come da noi, «al» è "a" fuso con l'articolo. La h di «hospital» è muta, e l'accento cade in fondo.
  de: «Ins» sta per "in das" e ti porta dentro, come paziente. "Zum" sarebbe un passaggio fino all'edificio.
  fr: «Emmenez» si usa per le persone, "emportez" di norma per le cose. L'accento di «hôpital» segna una s perduta, che noi abbiamo ancora.
  it: Il nostro «porti» vale in ogni direzione, per persone e cose; inglese, turco e francese hanno più verbi. «All'» fonde preposizione e articolo.
  pt: Il brasiliano parlato può cominciare con «me», ma in Portogallo si dice "leve-me". Il pronto soccorso è il "pronto-socorro".
  ja: Portare una persona è alla lettera "condurre e andare". Non confondere «病院» con "biyōin", il salone di bellezza.
anyone-hurt:
  from: 05a6cf
  labels: essere | qualcuno | ferito
  keywords: feriti, farsi male, vittime, incidente, tutto bene
  en: Le domande preferiscono «anyone» a "someone". Qui «hurt» è un aggettivo e significa "ferito".
  tr: «Yaralı» è «yara-» (ferita) più «-lı» (con). Da solo indica una persona ferita.
  es: Come da noi, «herido» resta maschile dopo «alguien», chiunque sia la persona.
  de: «Jemand» è "qualcuno", anche nelle domande. Per domandare, il verbo va in testa.
  fr: «Blessé» significa "ferito". «Est-ce que» segna la domanda senza cambiare l'ordine delle parole.
  it: Solo la voce distingue la nostra domanda da un'affermazione. Qui inglese e tedesco spostano il verbo, il francese aggiunge una formula.
  pt: «Ferido» fa pensare a una ferita vera. Dopo una piccola caduta i brasiliani chiedono "alguém se machucou?".
  ja: Chiedi se esiste un ferito, alla lettera una "persona della ferita". «います» è il verbo di esistenza per gli esseri viventi.
daughter-missing:
  from: 35cc5e
  labels: mia | figlia | scomparire
  keywords: persa, smarrita, sparita, bambina, non la trovo, figlio
  glosses: my = mia | missing = mancante | es:disappeared = scomparve | de:vanished = sparita | pt:vanished = sparì
  en: «Missing» descrive la persona che non si trova. Con un oggetto, come in "missing me", può significare "sentire la mancanza".
  tr: «Kız-» è una ragazza qualsiasi. Aggiungendo «-ım», mia, diventa tua figlia.
  es: Lo spagnolo riferisce l'evento, al passato. Se si è solo allontanata in un negozio di' "se perdió".
  de: Come "è scomparsa", «ist verschwunden» è sia l'evento sia lo stato. Per la polizia sarebbe "vermisst".
  fr: «Fille» è sia "ragazza" sia "figlia". Qui, con «ma», è la figlia. L'ausiliare qui è "avere".
  it: Con "figlia" al singolare «mia» perde l'articolo. E il participio si accorda con la figlia, cosa che in francese e tedesco qui non accade.
  pt: «Sumiu» è la parola quotidiana del Brasile. Una denuncia, o chiunque in Portogallo, direbbe "desapareceu".
  ja: 'Alla lettera: "è diventata una che non c''è", cioè è sparita. Qui il semplice «娘» è la figlia di chi parla, mentre quella di un altro è "musumesan".'
borrow-phone:
  from: ff1e31
  labels: potere | io | usare | Suo | telefono
  keywords: prestare, telefonata, cellulare, chiamare, telefonino
  glosses: your = Suo | fr:your = vostro | borrow = prestito
  en: «Use» fa pensare a una rapida chiamata sul posto. "Borrow" potrebbe voler dire portarsi via il telefono.
  tr: Le due persone sono suffissi. «-unuz-» è il "Suo" di cortesia, e «-yim» sulla particella interrogativa è "io".
  es: Come "Suo", «su» è di cortesia ma vale anche per lui o lei. Molti chiederebbero "¿me presta su teléfono?", me lo presta?
  de: Con la maiuscola «Ihr» è il "Suo" di cortesia. Con la minuscola sarebbe "suo", di una donna, oppure "loro".
  fr: '"Usare" si dice «utiliser». Il simile "user" significherebbe logorare il telefono.'
  it: Per cortesia usiamo il possessivo della terza persona, accordato con «telefono». E gli mettiamo l'articolo, che le altre lingue qui non usano.
  pt: «Telefone» è un telefono qualsiasi. Il cellulare è "celular" in Brasile e "telemóvel" in Portogallo.
  ja: In giapponese si "prende in prestito" anche ciò che non si sposta, come un bagno. L'umile «お借り» mostra che a chiederlo sei tu.
leave-me-alone:
  from: 3da3f8
  labels: lasciare | mi | in pace
  keywords: vattene, basta, molestie, lasciami stare, smettila, importunare
  glosses: at-ease = comodo
  en: Qui «alone», solo, significa "in pace". Puoi dirlo anche in mezzo alla folla.
  tr: «Rahat», alla lettera "comodo", qui è "in pace". Con "yalnız", solo, chiederesti un po' di tempo per te.
  es: Come da noi, chiedi di essere lasciato in pace. "Déjame solo" o "sola" chiede solo un po' di tempo per sé.
  de: Detto a uno sconosciuto, "lassen Sie mich in Ruhe", con il Lei, segnala anche ai presenti che non lo conosci.
  fr: «Tranquille» è uguale per un uomo e per una donna. La sua doppia l si legge l, diversamente da quella di "fille".
  it: In «lasciami» saldiamo «-mi» all'imperativo. Per "in pace" l'inglese dice "alone", alla lettera "solo".
  pt: Cominciare con «me» è tipico del brasiliano parlato. In Portogallo si dice "deixa-me em paz".
  ja: Significa "lasciami stare", ed è la forma contratta di "hōtte oite". Per fermare chi ti molesta grida "yamete".
police-on-way:
  from: dcb5ab
  labels: la | polizia | essere | in arrivo
  keywords: sta arrivando, agenti, carabinieri, volante, soccorsi
  glosses: are = sono
  en: «Police» non ha la desinenza del plurale ma si usa come plurale, quindi vuole «are» e «their».
  tr: «Yol-» è "strada" e «-da» è "su". «Polis» può essere tutto il corpo o un singolo agente.
  es: Come da noi, «la policía» è il corpo e vuole il verbo al singolare. "El policía" è un poliziotto.
  de: Qui «die» è femminile singolare, non plurale, quindi il verbo è «ist». «Unterwegs», in arrivo, viene da "Weg", via.
  fr: «En route» significa che è partita e sta arrivando. Nelle campagne francesi ad arrivare sono "les gendarmes", simili ai carabinieri.
  it: Con «in arrivo» guardiamo alla meta, mentre le altre lingue, tranne il giapponese, qui nominano la strada.
  pt: La prima «a» è l'articolo, la seconda una preposizione. "No caminho" significherebbe lungo la strada, o d'intralcio.
  ja: Il verbo significa essere rivolti o diretti verso un luogo. Che siano diretti qui non c'è bisogno di dirlo.
he-fainted:
  from: 0343c9
  labels: lui | all'improvviso | svenire
  keywords: svenimento, perso i sensi, malore, collasso, incosciente, svenuta
  glosses: en:fainted = svenne | tr:fainted = svenne | pt:fainted = svenne | lost = perse | it:is = essere
  en: «Suddenly» può stare in testa, in fondo o prima del verbo. Parlando si dice spesso "passed out".
  tr: Senza desinenza personale il verbo riguarda lui o lei. Con una cosa come complemento, come in "buna bayıldı", significa che gli è piaciuta da matti.
  es: In spagnolo svenire è riflessivo, da cui «se». La frase va bene anche per una donna, perché il verbo non mostra il genere.
  de: «Ohnmächtig» qui è "svenuto", altrove anche "impotente". Svenuti lo si "diventa".
  fr: Il verbo per "svenire" è riflessivo, quindi il passato vuole «est». È parente del nostro "svanire".
  it: La «-o» di «svenuto» dice che era un uomo, senza bisogno di pronome. In spagnolo e francese il verbo è riflessivo.
  pt: Come da noi, il verbo non è riflessivo. «De repente» qui è "all'improvviso"; nel brasiliano parlato può significare anche "forse".
  ja: Svenire è perdere il «気», lo spirito o la coscienza. Rinvenire è "ki ga tsuku".
bleeding-a-lot:
  from: 769477
  labels: lei | sanguinare | molto
  keywords: sanguina, emorragia, ferita, taglio, primo soccorso
  glosses: es:she-is = sta | es:is = stare | pt:is = sta
  en: Il verbo "bleed" viene dal nome "blood", sangue, con una vocale cambiata, come "feed" viene da "food".
  tr: Come da noi una persona perde sangue, mentre "kanıyor", sanguina, si dice per lo più della ferita. Qui nulla indica il genere.
  es: «Sangrando» viene da "sangre", sangue. La frase è uguale per un uomo e per una donna.
  de: Si sanguina «stark», forte, come noi diciamo "piove forte". La desinenza «-et» mostra che «sie» è "lei" e non "loro".
  fr: «Beaucoup» segue il verbo. Dallo stesso verbo viene "saignant", la bistecca al sangue.
  it: Noi parliamo di perdere sangue, come il turco, quindi «molto» va con il nome. Inglese, spagnolo, tedesco, francese e portoghese qui usano il verbo "sanguinare".
  pt: Come "molto", «muito» va sia dopo un verbo sia prima di un aggettivo. In Portogallo si dice "está a sangrar".
  ja: Il soggetto è il sangue, che sta uscendo. Un medico userebbe il nome "shukketsu", emorragia.
dont-move:
  from: 21b71f
  labels: non | muoversi | restare | calmo
  keywords: fermo, immobile, panico, primo soccorso, ferito, calma
  glosses: the = la | you = Lei | be = sia | es/mueva = muova | es/calma = calma | pt/fique = resti | de/bleiben = resti | fr/restez = restate | en/stay = resti
  en: «Stay» con un aggettivo è "restare". Per quasi tutti la l di «calm» è muta.
  tr: La negazione «-ma-» sta dentro l'imperativo, prima della desinenza di cortesia. Il verbo indica il minimo movimento.
  es: Come da noi, senza «se» muoveresti qualcos'altro. Qui la calma è un nome, una cosa che si mantiene.
  de: Le istruzioni urgenti usano spesso il solo infinito, come in «nicht bewegen». La seconda metà è un vero imperativo di cortesia.
  fr: «Restez» è proprio "restate". «Calme» è singolare perché il voi di cortesia si rivolge a una sola persona.
  it: «Stia» è un congiuntivo che fa da imperativo di cortesia. E il nostro "muoversi" è riflessivo, a differenza del verbo inglese e di quello francese.
  pt: «Se mexa» è "si muova"; senza «se» il verbo può significare "mescolare". A una donna di' "fique calma".
  ja: Essere calmi è un verbo, fatto di "cadere" e "arrivare". Un solo «ください» in fondo vale per entrambe le richieste.
what-happened:
  from: 8647aa
  labels: che cosa | succedere | a | Lei
  keywords: accaduto, problema, farsi male, tutto bene, capitato
  glosses: happened = successe | de:happened = successo | fr:happened = arrivato | to-you = a-voi
  en: «What» è il soggetto, quindi questa domanda non ha bisogno di "did".
  tr: «Ne» resta subito prima del verbo. Nel parlato «ne oldu» si fonde in "n'oldu".
  es: '"Pasar" qui significa succedere. Come il nostro "Le", «le» è di cortesia, ma può valere anche "a lui" o "a lei".'
  de: «Ihnen» contiene "a" nella desinenza del caso. Come da noi, questo verbo forma il passato con «ist», non con "hat".
  fr: '"Arriver" qui significa succedere. «Il» è un soggetto fittizio e non significa "lui".'
  it: «Successo» inganna chi parla inglese, che pensa a "success". «Le» racchiude "a Lei" e precede il verbo, mentre l'inglese mette "to you" in fondo.
  pt: In Brasile la persona a cui succede qualcosa è introdotta da «com», con. «O que» sono due parole che funzionano come una.
  ja: Significa "che cosa è successo?", anche se è fatta di "come" e "fare". Medici, poliziotti e passanti cominciano spesso con questa domanda.
car-broke-down:
  from: d18a55
  labels: mia | macchina | guastarsi
  keywords: guasto, in panne, carro attrezzi, meccanico, auto, motore
  glosses: my = mia | on-me = a-me | fallen = caduta | de/eine = una
  en: Con «down», «broke» non dice che l'auto è in pezzi, ma che ha smesso di funzionare.
  tr: Come "si è guastato", «bozuldu» si dice di macchine e di cibi. La sola lettera «-m» è "mia".
  es: «Se me» lo presenta come un guaio capitato a te, come "mi si", ma in ordine inverso. In Spagna si dice "se me ha averiado el coche".
  de: L'auto "ha un guasto", al presente. Anche una gomma a terra conta come «Panne».
  fr: Guastarsi è "tomber en panne", alla lettera "cadere in panne". «Tombée» è femminile come «voiture».
  it: Con «mi» diciamo a chi è capitato il guaio, dove inglese, tedesco, francese, portoghese e turco qui dicono "mia". E per noi l'auto è la «macchina» per eccellenza.
  pt: In Brasile un'auto si rompe con lo stesso verbo di un bicchiere, senza riflessivo. In Portogallo si dice "avariou".
  ja: «故障» è un nome che indica un guasto meccanico, e «しました», ha fatto, lo trasforma in verbo.
smell-gas:
  from: 2a5751
  labels: esso | odorare | di | gas
  keywords: puzza, fuga di gas, perdita, fornello, pericolo
  glosses: is = sta
  en: «It» è solo l'aria attorno a te. Nell'inglese americano «gas» può essere quello di cucina o la benzina.
  tr: Ciò di cui senti l'odore va subito prima del verbo, senza desinenze né preposizioni.
  es: Le cose odorano "a" qualcosa. «Huele» è una forma di "oler" che acquista una h muta.
  de: Il "di" di odori e sapori è «nach», che altrove significa "dopo" o "verso".
  fr: Non serve una preposizione, solo l'articolo. Con una persona come soggetto, «sent» significa anche "sente" un odore.
  it: Noi usiamo un nome e diciamo che c'è odore. Il giapponese qui usa un aggettivo, le altre sei lingue un verbo.
  pt: Questa «a» è una preposizione, non l'articolo. I brasiliani dicono anche "que cheiro de gás", che odore di gas.
  ja: «臭い», puzzolente, si unisce a un nome e forma un nuovo aggettivo. Quella sola parola è tutta la frase.
leave-building:
  from: d044c6
  labels: uscire | da | il | edificio | subito
  keywords: evacuare, uscite, uscita, allarme antincendio, scappare, fuori
  glosses: you = Lei | en/Leave = lasci | de/Verlassen = lasci | es/Salga = esca | pt/Saia = esca | tr/çıkın = esca
  en: Come "lasciare", «leave» regge il luogo direttamente, senza "from". In fondo a un ordine, «now» aggiunge urgenza.
  tr: «-dan» indica il luogo da cui si esce. Dallo stesso verbo viene "çıkış", la scritta delle uscite.
  es: «Salga» significa "esca", non "vada su", e vuole "de" prima del luogo. Sopra l'uscita cerca la parola "salida".
  de: «Verlassen» regge un oggetto diretto. «Sofort» non ammette ritardi ed è più forte di "jetzt", adesso.
  fr: «Du» è "de" fuso con "le". Dal verbo viene "sortie", la scritta delle uscite.
  it: «Esca» è l'imperativo di cortesia di un verbo irregolare, e vuole "da". Inglese e tedesco qui dicono "lasciare", senza preposizione.
  pt: Qui «saia» è "esca", anche se la stessa grafia significa "gonna". A un gruppo di' "saiam".
  ja: «今すぐ» unisce "adesso" e "subito". Con il segno «出» comincia anche "deguchi", la scritta sopra le uscite.
being-followed:
  from: a23983
  labels: un | uomo | seguire | mi
  keywords: pedinare, inseguire, stalker, paura, molestie, pericolo
  glosses: es:is = sta
  en: «Is following» dice che succede adesso. "Follows me" sarebbe un'abitudine, o riguarderebbe i social.
  tr: Il nome «takip» ha bisogno di «ediyor» per fare da verbo. Qui «adam» è semplicemente "uomo", non un nome proprio.
  es: Come da noi, «me» può precedere entrambi i verbi o attaccarsi all'ultimo, in "siguiéndome", ma mai stare in mezzo.
  de: Il prefisso «ver-» fa del seguire una minaccia. Il semplice "folgt mir" può essere innocuo.
  fr: «Suit» viene da "suivre", seguire. Suona proprio come il "suis" di "je suis", io sono.
  it: Con «sta seguendo» sottolineiamo che succede ora, mentre tedesco e francese qui usano il presente semplice. Il pronome precede entrambi i verbi.
  pt: I brasiliani introducono uno sconosciuto con «tem», "ha", cioè "c'è", e poi dicono che cosa sta facendo.
  ja: Qui il giapponese si mette dalla parte della vittima e usa il passivo. L'uomo è segnato con «に», da.
stuck-in-elevator:
  from: f9435c
  labels: io | essere | bloccato | in | il | ascensore
  keywords: intrappolato, chiuso dentro, fermo, guasto, bloccata
  glosses: 'ja/閉じ込められました = rinchiuso-fui : rinchiudere + passivo-passato'
  en: «Stuck», bloccato, viene dal verbo "stick", come se fossi incollato lì. In Gran Bretagna l'ascensore è il "lift".
  tr: Il turco dice solo "sono rimasto in ascensore", e tutti capiscono che non è stata una scelta.
  es: Una donna dice "atrapada". In Messico l'ascensore è "el elevador".
  de: Il verbo "feststecken" si spezza, e il luogo va tra le due metà. «Im» sta per "in dem", come "nel".
  fr: «Coincé», bloccato, si dice anche di porte e cerniere incastrate. Una donna scrive "coincée", che suona uguale.
  it: «Nell'» fonde "in" e l'articolo, che inglese, spagnolo e francese tengono separati. E il participio rivela che parla un uomo.
  pt: «Preso» qui è "bloccato", ma può significare anche "in arresto", quindi il luogo conta. Una donna dice "presa".
  ja: Un solo lungo verbo unisce "chiudere" e "mettere dentro". La desinenza passiva «-られました» fa le veci di "sono stato".
contact-embassy:
  from: 540488
  labels: contattare | con | mia | ambasciata
  keywords: consolato, chiamare, arrestato, passaporto, console, avvisare
  glosses: my = mia | you = Lei | enter = entri | pass = passi | communicate-yourself = si-comunichi | pt/contato = contatto
  en: 'Come "contattare", il verbo «contact» non vuole preposizione, anche se il nome sì: "get in contact with".'
  tr: La prima parola somma «büyük-» (grande), «-elçi-» (inviato), «-liğ-» (ufficio), «-im-» (mio) e «-le» (con).
  es: In America Latina "comunicarse con" significa mettersi in contatto con qualcuno. La Spagna preferisce "póngase en contacto".
  de: «Botschaft» è sia un'ambasciata sia un messaggio, proprio come un tempo la nostra "ambasciata".
  fr: «Ambassade» è femminile, ma davanti a vocale "ma" diventa «mon».
  it: «Contatti» regge l'oggetto direttamente, mentre spagnolo, portoghese e turco qui usano "con". E qui il nostro possessivo ha l'articolo.
  pt: Si "entra in contatto" con qualcuno. In Portogallo si scrive e si dice "contacto", con la c.
  ja: «大使館» è il palazzo dell'ambasciatore. Metti subito prima il nome del tuo paese, come in "Itaria taishikan".
want-lawyer:
  from: 99f601
  labels: io | volere | un | avvocato
  keywords: legale, difensore, arrestato, diritti, assistenza legale
  en: Il secco «want» qui è giusto, perché rivendichi un diritto. Gli americani dicono anche "attorney".
  tr: Un nome nudo prima del verbo indica un avvocato qualsiasi. "Avukatımı" chiederebbe il tuo.
  es: Non aggiungere "a" prima di «un». "Quiero a un abogado" può voler dire che ne ami uno.
  de: «Will» significa "voglio". È più deciso del solito, cortese "möchte".
  fr: «Avocat» è sia l'avvocato sia l'avocado. «Veux» esige, dove "voudrais" chiederebbe.
  it: Noi distinguiamo l'«avvocato» dall'avocado, che in francese sono la stessa parola. E la persona sta nel verbo, senza pronome.
  pt: I brasiliani inseriscono una breve vocale dopo la prima d di «advogado», che così ha cinque sillabe.
  ja: Chiedi un avvocato con le stesse parole con cui ordini un caffè. Il letterale "hoshii", volere, è per lo più per le cose.
battery-dead:
  from: 5ff515
  labels: mia | batteria | essere | scarica
  keywords: telefono, cellulare, caricabatterie, ricaricare, spento, a terra
  glosses: my = mia | dead = morta | on-me = a-me | the = la | empty = vuota
  en: Una batteria «dead», morta, può aver solo bisogno di ricarica. In Gran Bretagna è spesso "flat".
  tr: A finire è la tua «şarj-», la carica, parola presa dal francese. La batteria in sé è "batarya" o "pil".
  es: Alla lettera "mi si è finita la batteria", quindi non è colpa di nessuno. Come da noi, «batería» è anche lo strumento.
  de: La batteria ricaricabile del telefono è un «Akku». La "Batterie" è la pila usa e getta, o quella dell'auto.
  fr: «À plat» qui è "scarica"; si dice anche di una gomma o di una persona a terra. Del telefono si dice spesso "je n'ai plus de batterie".
  it: Una s trasforma "carica" nel suo contrario, «scarica». Qui l'inglese dice "morta", il tedesco "vuota" e il portoghese "finita".
  pt: La batteria "è finita". «Bateria» è quella ricaricabile, mentre la pila usa e getta è la "pilha".
  ja: È la carica a "interrompersi". Lo stesso verbo vale per le scorte che finiscono o un visto che scade.
cannot-swim:
  from: a61dfb
  labels: il | bambino | sapere | non | nuotare
  keywords: annega, affoga, bagnino, piscina, acqua, mare, bambina
  glosses: "that = quel | en/can't = può-non : potere + non | de/kann = può | ja/泳げません = nuotare-può-non : nuotare + potere + non | pt/A = la"
  en: «Can't» vale sia "non sa" sia "non può".
  tr: Come da noi si usa "sapere". Il «-me» di «yüzme» forma un nome, e la negazione è «-mi-».
  es: Come da noi, un'abilità appresa vuole «sabe», sa. Per una bambina di' "la niña".
  de: «Kind» è neutro, maschio o femmina che sia. Per "saper nuotare" il tedesco usa «kann», può, non "weiß", sa.
  fr: Come "sa", «sait» dice che il bambino non ha mai imparato. "Ne peut pas" vorrebbe dire che qualcosa glielo impedisce.
  it: Per un'abilità usiamo «sa», come in spagnolo, in francese e in portoghese. Inglese e tedesco qui usano "potere".
  pt: «Criança» è sempre femminile, anche per un maschio. Come da noi, nuotare è una cosa che si sa.
  ja: In questo verbo "potere" sta in una sola vocale. "Oyogimasen" è "non nuota", «泳げません» è "non sa nuotare".
block-card:
  from: deb953
  labels: io | dovere | bloccare | mia | carta
  keywords: bancomat, carta di credito, banca, rubata, clonata, frode, blocco
  glosses: my = mia | pt:my = mio | de:must = devo | fr:must = devo | let = fare
  en: Qui «need» vuole «to» davanti a un altro verbo. Per un blocco temporaneo le banche americane dicono anche "freeze" o "lock".
  tr: Alla lettera "il mio farla chiudere è necessario". «-tır-» mostra che lo farà qualcun altro, la banca.
  es: «Necesito» regge direttamente l'infinito. La carta è la «tarjeta», mentre "carta" è una lettera.
  de: «Lassen», come il nostro "far", mostra che lo fai fare alla banca. Con «sperren» si chiude anche una strada.
  fr: «Bloquer» è la parola comune. Una banca francese dice "faire opposition".
  it: «Devo» ci basta anche dove inglese, spagnolo e portoghese qui dicono "ho bisogno". La nostra «carta» in spagnolo e portoghese è una lettera.
  pt: In Brasile «preciso» vuole "de" davanti a un nome, ma di solito non davanti a un verbo. «Cartão» è maschile.
  ja: 'Il giapponese costruisce "devo" con due negazioni: se non fermi la carta, non va bene.'
saw-nothing:
  from: e4f1c7
  labels: io | non | vedere | niente
  keywords: testimone, nulla, polizia, deposizione, vedere
  glosses: anything = alcunché | any = alcuna
  en: L'inglese standard qui nega una volta sola, quindi con «didn't» va «anything». "I saw nothing" è più enfatico.
  tr: «Hiçbir şey» è "nemmeno una cosa", e come da noi il verbo deve comunque avere la sua negazione, «-me-».
  es: Come da noi, «no» e «nada» si sostengono a vicenda. Le due lettere di «vi» contengono "io", "vedere" e il passato.
  de: «Nichts» è l'unica negazione necessaria. Senza la s finale, "nicht" è il semplice "non".
  fr: «Rien» prende il posto di "pas", quindi precede «vu», a differenza del nostro "niente".
  it: Ci serve «non» anche con «niente» in fondo. A inglese e tedesco basta una sola negazione.
  pt: 'Come da noi, due negazioni sono la regola. I brasiliani possono perfino aggiungerne una terza per enfasi: "não vi nada, não".'
  ja: Un testimone usa la forma del risultato, "non risulta visto", più del passato. «何» è "che cosa", e «-も» con una negazione ne fa "niente".
we-are-safe:
  from: bf2d14
  labels: noi | essere | tutti | al sicuro
  keywords: salvi, stiamo bene, illesi, fuori pericolo, sani e salvi
  glosses: are = siamo | one = si
  en: Come "tutti", «all» si riferisce a "noi" ma segue il verbo. «Safe» descrive sia chi è fuori pericolo sia le cose innocue.
  tr: Il turco dice "noi" due volte, in «-imiz» su "tutti" e di nuovo in «-yiz» su "al sicuro".
  es: «A salvo» non cambia mai desinenza. "Estamos seguros" spesso significa "ne siamo certi".
  de: Le persone sono "in sicurezza". Il semplice aggettivo di "wir sind sicher" può significare anche "ne siamo certi".
  fr: «On» vuole il verbo al singolare ma il plurale «tous», la cui s finale qui si pronuncia.
  it: Noi distinguiamo «al sicuro» da "sicuri", che può voler dire certi. L'inglese ha due aggettivi diversi, "safe" e "sure".
  pt: «Segurança» è la sicurezza, in tutti i sensi. Un gruppo di donne dice "todas".
  ja: «無事» si scrive "senza" e "incidente". È la parola per chi esce illeso da un pericolo.
was-earthquake:
  from: 748aab
  labels: essere | quello | un | terremoto
  keywords: scossa, sisma, tremare, assestamento, calamità
  glosses: es:was = fu | pt:was = fu
  en: «That» indica ciò che hai appena sentito. Dove i terremoti sono frequenti si dice solo "quake".
  tr: «Mi» segue la parola in dubbio. Qualcosa è successo, e chiedi se era un terremoto.
  es: In America Latina una scossa normale è un «temblor». "Terremoto" di solito si riserva a quello che fa danni.
  de: Il composto è "terra" più "tremito". «War» significa "era", mentre il tedesco "was" significa "che cosa".
  fr: Il francese lo dice per esteso, "tremore di terra". I notiziari usano il più breve "séisme".
  it: «Terremoto» unisce "terra" e "moto" in una parola, dove il francese qui ne usa tre. E non ci serve un soggetto come "quello".
  pt: «Foi» è il passato sia di "essere" sia di "andare". In Portogallo si dice "terramoto" o "sismo".
  ja: Il giapponese indica nel tempo anziché nello spazio. «今の» è "quello di poco fa".
stay-with-me:
  from: 91f379
  labels: restare | con | me
  keywords: rimani, non andare, non lasciarmi, paura, compagnia, stammi vicino
  glosses: by = presso | be = sta'
  en: Detto a chi è ferito gravemente, significa anche "resta cosciente".
  tr: Chiedi a qualcuno di restare al tuo fianco. "Mio" sta in mezzo a «yanımda», tra "fianco" e "a".
  es: 'Per "con me" non si dice "con mí": le due parole si fondono nella forma speciale «conmigo», come l''antico "meco".'
  de: «Bei» è per stare vicino a qualcuno. "Mit" è per fare qualcosa insieme.
  fr: «Reste» è proprio "resta". Dopo «avec» si usa «moi», non "me".
  it: Dopo una preposizione usiamo il tonico «me», staccato. Spagnolo e portoghese fondono "con" e "me" in una parola.
  pt: «Comigo» è "con me" in una parola. A una festa brasiliana "ficar com" qualcuno può anche voler dire baciarlo.
  ja: Chiedi a qualcuno di starti accanto. Qui «そば» significa "accanto", anche se si scrive come gli spaghetti di grano saraceno.
report-theft:
  from: 375049
  labels: io | volere | denunciare | un | furto
  keywords: denuncia, commissariato, questura, rubato, rapina, carabinieri
  en: Il nome è «theft» e il ladro è il "thief", ma il verbo comune, "steal", ha un'altra radice, come "rubare" rispetto a "furto".
  tr: «Hırsız-» è il ladro, e «-lık» indica l'azione. «Bildirmek», qui "denunciare", viene da «bil-», sapere.
  es: Come da noi, «denunciar» è la parola neutra per rivolgersi alla polizia. Il foglio che ti danno è la "denuncia".
  de: «Anzeigen» è sporgere denuncia alla polizia. «Diebstahl» comincia con «Dieb-», ladro.
  fr: «Vol» è sia il furto sia il volo. Sporgere denuncia è "porter plainte".
  it: Noi distinguiamo il «furto» dalla rapina, come il portoghese. Il francese "vol" e, nell'uso comune, lo spagnolo "robo" possono indicarli entrambi.
  pt: In Brasile il reato si "registra", e ricevi un "boletim de ocorrência". Con violenza o minacce è un "roubo", cioè una rapina.
  ja: Si consegna un modulo, il «盗難届». "Volere" non è un verbo a sé, ma il suffisso «-たい».
call-police:
  from: 5f3cb6
  labels: chiamare | la | polizia
  keywords: 112, 113, carabinieri, ladro, emergenza, agenti, chiamate
  glosses: you = Lei
  en: Qui «police» vuole «the» e indica tutto il corpo. Un suo membro è "a police officer".
  tr: «Arayın» significa sia "telefoni" sia "cerchi". La desinenza «-i» segna un oggetto determinato, quindi non serve l'articolo.
  es: «A» indica chi viene chiamato, perché la polizia è fatta di persone. A più persone di' "llamen".
  de: «Rufen» chiede alla polizia di venire. Con "an" in fondo significherebbe solo telefonarle.
  fr: Come "chiamare", «appelez» regge l'oggetto senza "à". L'altro verbo, "téléphoner", invece lo vuole.
  it: «Chiami» è l'imperativo del Lei, anche se è uguale a "tu chiami". L'oggetto non vuole "a", a differenza dello spagnolo.
  pt: Questa «a» è l'articolo "la". In Brasile «polícia» è il corpo, e un agente è un "policial".
  ja: «呼んで» chiede che qualcuno venga, e segue il suo oggetto. Si nomina anche il numero, "hyakutōban", cioè 110.
watch-out:
  from: 5fd548
  labels: fare attenzione
  keywords: attenzione, occhio, pericolo, attenta, sta' attento
  glosses: watch = guarda | de:watch = bada | do = fa'
  en: 'Qui «out» trasforma il guardare in un avvertimento, e non indica una direzione. Per nominare il pericolo aggiungi "for": "watch out for the car".'
  tr: Come da noi, dici di "fare attenzione". Anche «dikkat» da solo si può gridare, ed è la scritta dei cartelli di pericolo.
  es: 'Il nome «cuidado», cura, è tutto l''avvertimento. Per nominare il pericolo aggiungi "con": "cuidado con el perro".'
  de: Il verbo "aufpassen", fare attenzione, all'imperativo si spezza. Il nome "Vorsicht", prudenza, si può gridare a chiunque.
  fr: Come "attenzione", «attention» da solo avverte di un pericolo. Essendo un nome, va bene con amici e sconosciuti.
  it: «Attento» è un aggettivo, quindi cambia con chi ascolta. Spagnolo, francese e portoghese qui usano un nome, uguale per tutti.
  pt: '«Cuidado» è il nome "cura", quindi non cambia con chi ascolta. I brasiliani indicano anche il pericolo: "olha o carro!".'
  ja: Il giapponese grida l'aggettivo "pericoloso" invece di un ordine. "Ki o tsukete", fa' attenzione, è un consiglio dato in anticipo.
think-needs-help:
  from: 0dd865
  labels: io | credere | che | lui | aver bisogno | aiuto
  keywords: soccorso, sta male, in difficoltà, assistenza, primo soccorso, penso
  glosses: fr/besoin = bisogno
  en: «That» lega soltanto le due frasi, e nel parlato spesso cade. Dopo non c'è congiuntivo, e l'ordine non cambia.
  tr: «Sanırım» apre una frase normale, senza "che". Il resto dice che esiste il suo bisogno di aiuto, di lui o di lei.
  es: Diversamente dall'italiano, qui dopo «creo» e «que» va l'indicativo. «Necesita» va bene anche per una donna.
  de: '«Dass» manda «braucht» in fondo. Il parlato spesso lo omette e tiene l''ordine solito: "ich glaube, er braucht Hilfe".'
  fr: '"Que" non si può omettere, e davanti a vocale si riduce a «qu''». Segue l''indicativo, non il nostro congiuntivo.'
  it: Dopo «credo che» usiamo il congiuntivo «abbia», dove spagnolo, francese e portoghese qui tengono l'indicativo. E non diciamo se è un lui o una lei.
  pt: «Acho que», alla lettera "trovo che", è il modo quotidiano di dare un parere. Qui «que» non si omette, e segue l'indicativo.
  ja: Prima viene il pensiero, «と» lo chiude, e "pensare" va in fondo. Solo quest'ultimo verbo è cortese, quindi la frase tiene il semplice «だ».
