find-restroom:
  from: 75a1eb
  labels: io | cercare | il | bagno
  keywords: toilette, gabinetto, WC, servizi, dov'è, servizi igienici
  glosses: pt:I-am = sto | pt:am = stare | fr/les = le | de/die = la
  en: «For» trasforma il guardare in cercare. Gli americani qui evitano la parola "toilet", che i britannici usano liberamente.
  tr: L'articolo non c'è, ma la desinenza dell'oggetto «-i» indica un bagno preciso. Senza quella desinenza, ne cercheresti uno qualsiasi.
  es: «Busco» significa "cerco". Come da noi è «el baño» anche senza vasca, e in Spagna si dice pure "los aseos".
  de: Nominare la «Toilette» è del tutto educato. Se chiedi il "Badezimmer" sembra che tu voglia fare il bagno.
  fr: In Francia «les toilettes» è plurale anche quando ce n'è una sola.
  it: «Cerco» non vuole preposizione, a differenza dell'inglese. E chiediamo il «bagno» anche senza vasca, dove tedesco e francese qui dicono "toilette".
  pt: Qui «procurando» significa "cercando", non "procurando". In Portogallo chiedi la "casa de banho".
  ja: «トイレ» è un "toilet" accorciato. Una parola più delicata è "otearai", il posto dove ci si lava le mani.
turn-left:
  from: d135b5
  labels: girare | sinistra | a | il | angolo
  keywords: svoltare, incrocio, strada, taxi, voltare
  glosses: 'you = Lei | to-the = alla | bend = pieghi | es/la = la | de/der = la | pt/na = nella : in + la'
  en: «Left» segue il verbo senza preposizione. Prima viene la direzione, in fondo il punto di riferimento.
  tr: Si gira dall'angolo, «-den», a sinistra, «-a». Il verbo va in fondo.
  es: «Esquina» è l'angolo esterno, come quello di una strada. L'angolo interno di una stanza è un "rincón".
  de: Il verbo "abbiegen", svoltare, si spezza e tiene tra le sue metà sia il luogo sia la direzione.
  fr: «À gauche» non ha articolo, come "a sinistra". «Coin» è l'angolo, e si pronuncia circa "cuèn".
  it: '"A sinistra" sta senza articolo, che spagnolo e portoghese qui mettono. E il nostro «angolo» vale per strade, stanze e geometria.'
  pt: Due parolette nascondono ciascuna un articolo. «À» è la preposizione "a" più l'articolo "a", e «na» è "em" più "a".
  ja: Con questo verbo di moto «を» segna il luogo che attraversi, non un oggetto.
far-from-here:
  from: 478511
  labels: essere | esso | lontano | da | qui
  keywords: distanza, vicino, distante, quanto dista, a piedi
  glosses: lies = resta
  en: «Far» sta bene soprattutto in domande e negazioni. In una risposta affermativa si dice spesso "it's a long way".
  tr: «-dan» è "da", aggiunto a «bura-», questo posto. Si chiede anche "buraya uzak mı?", è lontano rispetto a qui?
  es: «Queda», alla lettera "resta", è un modo comune di dire dove si trova un posto. Va bene anche "está".
  de: Qui «weit» significa "lontano". Una strada larga è "breit".
  fr: Sia "ce" sia "de" perdono la e davanti a vocale, così cinque parole si pronunciano come tre.
  it: Per la distanza abbiamo «da», distinto da "di". Spagnolo, francese e portoghese usano "de" per entrambi.
  pt: «Daqui» è "de" e "aqui" fusi in una parola. «Longe» significa lontano, mentre lungo è "longo".
  ja: '«から» segue il punto di partenza: "qui da". «遠い» significa già "è lontano".'
am-lost:
  from: 07a976
  labels: io | essere | perso
  keywords: smarrito, perdersi, persa, aiuto, strada, dove sono
  glosses: it:am = essere
  en: «Lost» è lo stato in cui ti trovi, senza riflessivo. Togli «'m», e "I lost" significa che sei stato sconfitto.
  tr: 'Come noi, il turco riferisce l''evento: "mi sono perso". Lo stesso verbo si usa quando spariscono le chiavi.'
  es: Una donna dice "perdida". Altrettanto comune è "me perdí", mi sono perso.
  de: 'Qui «ver-» indica un''azione andata storta: camminando, ti sei perso. In auto è "verfahren".'
  fr: Con «suis» ti sei perso, mentre "j'ai perdu" è "ho perso", per esempio una partita. Una donna scrive "perdue".
  it: 'Noi raccontiamo l''evento, con un riflessivo al passato. Inglese, spagnolo, francese e portoghese qui descrivono lo stato: "sono perso".'
  pt: Nel parlato «estou» si riduce spesso a "tô". Una donna dice "perdida".
  ja: «道に» chiarisce che hai perso la strada. Da solo, il verbo può voler dire che non sapevi deciderti.
go-straight:
  from: 2cceeb
  labels: andare | dritto
  keywords: diritto, avanti, proseguire, continuare, sempre avanti
  glosses: you = Lei
  en: «Ahead» rafforza soltanto «straight» e si può omettere. I britannici dicono spesso "straight on".
  tr: «-düz» è dritto. Ripeterne l'inizio in «düm-» lo rafforza, come "dritto dritto".
  es: 'Ascolta l''ultima vocale: «derecho» è dritto, ma "a la derecha" è a destra. In Spagna si dice "todo recto".'
  de: «Gehen» presuppone che l'altro sia a piedi. A chi guida di' "fahren Sie geradeaus".
  fr: La t di «droit» è muta. Se la senti, come in "à droite", ti stanno mandando a destra.
  it: Noi rafforziamo con «sempre», il francese con "tutto". E da noi "dritto" e "destra" sono ben diversi, mentre in spagnolo e francese le due parole si somigliano.
  pt: «Em frente» qui significa "dritto, in avanti", non "di fronte". I brasiliani dicono anche "vai reto", vai dritto.
  ja: Anche le indicazioni possono finire con «ください», benché a guadagnarci sia chi ascolta. Un imperativo nudo suonerebbe rude.
show-on-map:
  from: 3317f1
  labels: mostrare | mi | su | la | mappa
  keywords: cartina, piantina, indicare, dove, percorso, far vedere
  glosses: 'me = a-me | you = Lei | teach = spiegare | es/el = il | fr/le = il | pt/no = nel : in + il'
  en: La cosa da mostrare resta sottintesa, senza il nostro "lo". «Me» è la persona che la vedrà.
  tr: La sola desinenza «-da» vale "su", "in" e "a". «Bana» è la forma irregolare di "ben", io, per dire "a me".
  es: «-me» si attacca anche all'imperativo affermativo di cortesia. «Mapa» è maschile nonostante la a finale.
  de: Come noi, qui il tedesco esprime l'oggetto, con «es». «Karte» qui è la mappa, altrove anche un biglietto o un menù.
  fr: Dopo un imperativo affermativo "me" diventa «moi». La pianta di una città è un «plan», quella di una regione una "carte".
  it: Mettiamo due pronomi davanti all'imperativo, e "mi" diventa «me» prima di «lo». Inglese, spagnolo e francese qui tacciono l'oggetto.
  pt: I brasiliani cominciano tranquillamente una frase con «me». In Portogallo si dice "mostre-me".
  ja: Dare indicazioni è alla lettera "insegnare", e «で» fa della mappa lo strumento. "Misete" chiederebbe solo di vedere qualcosa.
how-to-beach:
  from: 91e6fb
  labels: come | io | arrivare | a | la | spiaggia
  keywords: mare, strada, percorso, raggiungere, lido, costa
  glosses: 'do = aus. | come = vengo | pt:arrive = arrivo | de/zum = al : a + il'
  en: «Get to» significa "raggiungere". Chiede il percorso, a piedi o su ruote.
  tr: La meta va in testa, e «nasıl» resta accanto al verbo. «Plaj-» viene dal francese "plage".
  es: Come noi, lo spagnolo chiede come si arriva. Altrettanto comune è l'impersonale "¿cómo se llega?".
  de: Il tedesco chiede come "vieni" in un posto, anche se né tu né chi ascolta siete lì.
  fr: «Comment» con il solo infinito è una domanda completa, quindi non occorre nominare nessuno.
  it: «Alla» fonde preposizione e articolo anche al femminile. Davanti a un femminile singolare spagnolo e francese li tengono separati.
  pt: L'accento su «à» mostra che preposizione e articolo si sono fusi. Parlando, i brasiliani dicono spesso "na praia".
  ja: 'Chiedi: "va bene se vado come?". La particella «へ», verso, si scrive "he" ma si legge "e".'
can-walk:
  from: a42789
  labels: potere | io | andare | a piedi
  keywords: camminare, passeggiata, vicino, lontano, raggiungibile
  glosses: get = arrivare
  en: Si dice "by bus" e "by car" ma «on foot», al singolare e senza articolo. Più breve è "can I walk there?".
  tr: '«-yerek» è il nostro gerundio: si va camminando. La desinenza per "io" finisce sulla particella interrogativa.'
  es: I veicoli di solito vogliono "en", ma a piedi è «a pie», al singolare. Molti latinoamericani dicono "ir caminando".
  de: «Gehen» fa già pensare al camminare, e «zu Fuß» sottolinea che non intendi autobus né taxi.
  fr: Qui «aller» vuole una meta, e a indicarla è il piccolo «y», il nostro "ci".
  it: Noi diciamo «piedi», al plurale. Inglese, spagnolo, tedesco, francese e portoghese qui usano il singolare.
  pt: I veicoli di solito vogliono "de", i piedi «a». I brasiliani chiedono spesso "dá para ir a pé?", si può andare a piedi?
  ja: 'In questo verbo una sola vocale aggiunge "potere": "ikimasu" diventa "ikemasu". «歩いて», camminando, dice come vai.'
atm-nearby:
  from: 71a135
  labels: essere | ci | un | bancomat | vicino
  keywords: sportello automatico, prelevare, contanti, banca, soldi, ATM
  glosses: by = per | the = la
  en: Come il nostro "ci", «there» non indica un luogo. «ATM» sta per "automated teller machine", cassiere automatico.
  tr: «Var mı» chiede se qualcosa esiste. La risposta è «var», c'è, oppure "yok", non c'è.
  es: «Hay» è "c'è" in una parola. «Cajero» sta per "cajero automático" e può essere anche un cassiere in carne e ossa.
  de: Per "c'è?" il tedesco chiede alla lettera "dà esso?". «In der Nähe» è il nostro "nelle vicinanze".
  fr: «Il y a», alla lettera "esso ci ha", è il nostro "c'è". «Distributeur» sta per "distributeur de billets", di banconote.
  it: «Bancomat» è un marchio che per noi indica sia lo sportello sia la carta. Inglese, spagnolo e francese usano altre parole.
  pt: Per "c'è" i brasiliani dicono «tem», "ha". In Portogallo chiedi un "multibanco".
  ja: «あります» è "esiste" per le cose, mentre persone e animali vogliono "imasu". «ATM» resta in lettere latine.
second-street:
  from: 86a9d7
  labels: prendere | la | seconda | strada
  keywords: via, traversa, svoltare, girare, isolato
  glosses: you = Lei
  en: Come da noi, con «take» una strada si prende. «Second» non somiglia affatto a "two", come "secondo" a "due".
  tr: Qui nella strada si "entra". «İkinci» è «iki-», due, più il suffisso che rende ordinale ogni numero.
  es: «Tome» va bene ovunque. In Spagna si dice anche "coja", da un verbo che in buona parte dell'America Latina è volgare.
  de: «Zweite» è "zwei", due, più «-te». La ß di «Straße» è una s sorda dopo vocale lunga.
  fr: «Deuxième» è "deux" più «-ième». Come i nostri ordinali, precede il nome.
  it: La nostra «seconda» non deriva da "due", mentre turco, tedesco e francese aggiungono un suffisso al numero. «Strada» vale in città e fuori.
  pt: Con «pegue», anche "afferri", i brasiliani prendono una strada o un autobus. «Segunda» qui è "seconda"; da sola significa anche lunedì.
  ja: Le strade si contano con «-本-», il classificatore delle cose lunghe e sottili. «-目» trasforma "due" in "seconda".
on-your-right:
  from: fc3d31
  labels: esso | essere | a | Sua | destra
  keywords: lato, mano destra, sulla destra, posizione, dove
  glosses: your = Sua | fr:your = vostra | you = Lei | at-the = alla | fr/sur = su
  en: Qui «right» è un nome e sta per il tuo lato destro. La stessa parola significa anche "giusto".
  tr: Una parola è tutta la frase, fatta di «sağ-» (destra), «-ınız-» (Sua) e «-da» (a).
  es: «Su» è il "Suo" di cortesia, ma può riferirsi anche a lui o a lei. Sentirai anche "a mano derecha".
  de: '«Rechts» da solo significa "a destra". Al posto del possessivo c''è «von Ihnen»: "a destra di Lei".'
  fr: «Sur votre droite» si addice a qualcosa che incontrerai lungo la strada. Pronuncia la t di «droite».
  it: Qui il possessivo si porta dietro l'articolo, così "a destra" diventa «alla Sua destra». In spagnolo e francese qui l'articolo non c'è.
  pt: «Sua» è femminile come «direita», la destra, chiunque ascolti. Il maschile "direito" è il diritto.
  ja: «右手» è alla lettera la mano destra. Nelle indicazioni è il lato destro di chi ascolta.
cross-bridge:
  from: 006812
  labels: attraversare | il | ponte
  keywords: fiume, passare, dall'altra parte, oltre, superare
  glosses: you = Lei | de/die = la | pt/a = la
  en: «Cross» non ha bisogno di preposizione, perché contiene già l'idea di "attraverso".
  tr: "La desinenza dell'oggetto qui copia l'ultima vocale di «köprü-», e una y separa le due: «-yü»."
  es: La z di "cruzar", attraversare, si scrive c davanti a e. Come nome, «cruce» è un incrocio.
  de: Qui «über die» indica il movimento da un lato all'altro. "Über der Brücke" sarebbe un punto al di sopra del ponte.
  fr: Come da noi, è il verbo a dire "attraverso", e la desinenza «-ez» lo rende cortese. La t di «pont» è muta.
  it: Il nostro verbo contiene la direzione, mentre il tedesco qui dice "vada sopra". E «ponte» è maschile, ma in portoghese è femminile.
  pt: In portoghese il ponte è femminile, «a ponte», mentre è maschile in italiano, spagnolo e francese.
  ja: «橋» e la parola per le bacchette sono entrambe "hashi". Nella pronuncia le distingue l'altezza del tono.
behind-church:
  from: bfb912
  labels: esso | essere | dietro | la | chiesa
  keywords: retro, alle spalle, duomo, cattedrale, posizione
  glosses: back = retro | of-the = della
  en: «Behind» è una parola sola, senza "of", a differenza del suo contrario "in front of".
  tr: 'La posizione è un nome posseduto dal punto di riferimento: il posto è "al retro della chiesa".'
  es: «Detrás» vuole «de» davanti al punto di riferimento. Molti latinoamericani dicono "atrás de".
  de: «Kirche» è femminile, ma "die" diventa «der» dopo «hinter», quando dici dove si trova qualcosa.
  fr: «Derrière», dietro, regge il nome direttamente, senza "de". Come nome è il didietro.
  it: Noi possiamo dire «dietro la chiesa» o "dietro alla chiesa". Qui lo spagnolo e il portoghese aggiungono "de", il francese no.
  pt: «Atrás» vuole "de", che si fonde con l'articolo in «da». Dopo un periodo di tempo, «atrás» significa "fa".
  ja: «裏» è il lato nascosto di qualcosa, come il retro di un edificio o di un foglio.
follow-me:
  from: 3ad6ae
  labels: seguire | mi | prego
  keywords: da questa parte, venga, seguimi, accompagnare, fare strada
  glosses: you = Lei | tr/lütfen = per-favore | tr/edin = faccia | ja/ください = per-favore
  en: Come oggetto, "I" diventa «me». Il personale spesso dice invece "right this way", da questa parte.
  tr: Il nome «takip» e il verbo «edin», faccia, formano un verbo solo, "seguire". Si usa anche per seguire qualcuno online.
  es: Con «-me» la parola si allunga, quindi prende l'accento scritto per mostrare che è tonica ancora la prima sillaba.
  de: Con «folgen» si segue "a" qualcuno, quindi «mir» e non "mich".
  fr: 'Il pronome segue l''imperativo affermativo, legato da un trattino. In un''affermazione viene prima: "vous me suivez".'
  it: Noi distinguiamo «prego», che invita, da "per favore", che chiede. Inglese, spagnolo e tedesco qui usano la stessa formula per entrambi.
  pt: Il personale ti chiede di accompagnarlo, più garbato di "me siga", mi segua.
  ja: Chiedi all'altro di starti attaccato e venire. «-きて», venire, indica già chi parla.
not-from-here:
  from: 2cf5be
  labels: io | essere | non | di | qui
  keywords: turista, forestiero, del posto, della zona, non lo so
  en: «Not» segue "am" senza ausiliare. È il modo abituale di dire che non sai dare indicazioni.
  tr: «-lı» indica chi è di un posto, come in "Ankaralı". Qui è aggiunto proprio a "qui".
  es: L'origine fa parte di ciò che sei, quindi vuole «soy». "No estoy aquí" significherebbe "non sono qui".
  de: Con «hier» l'origine vuole «von». Con una città o un paese vuole "aus", come in "aus Berlin".
  fr: Nel parlato veloce «ne» sparisce, e "je suis pas" diventa "chuis pas".
  it: Noi distinguiamo l'origine, con «di», dalla provenienza, con "da". Spagnolo, francese e portoghese usano "de" per entrambe.
  pt: «Sou» è il "sono" dei fatti stabili, come l'origine. La d di «daqui» è tutto ciò che resta di "de".
  ja: Dici che non sei una persona di questa zona. «者» è una parola modesta per "persona", adatta a parlare di sé.
which-exit:
  from: 28d06d
  labels: quale | uscita | dovere | io | prendere
  keywords: stazione, metro, metropolitana, uscire, da che parte
  glosses: fr:must = devo | what = che
  en: «Which» sceglie in un insieme noto, e si porta «exit» in testa alla domanda.
  tr: 'Qui un''uscita non si "prende": si "usa". Con «hangi» nella frase la particella interrogativa non serve.'
  es: 'Subito prima di un nome "quale" è di solito «qué». Attento: "salida" è l''uscita, non una salita.'
  de: Un «Ausgang» è un'uscita per chi va a piedi. In autostrada è una "Ausfahrt".
  fr: «Quelle» significa "quale", al femminile come «sortie», nome ricavato da "sortir", uscire.
  it: In questa domanda «devo» chiede un consiglio, dove l'inglese usa "should". E «uscita» vale a piedi e in auto, che il tedesco distingue.
  pt: L'accento divide «saída» in tre sillabe, "sa-í-da". «Qual» è uguale per i due generi, come "quale".
  ja: Qui non c'è un verbo "dovere". «-ばいい» significa "va bene se", e «出口» è l'uscita, alla lettera "bocca per uscire".
wrong-way:
  from: 861f3f
  labels: noi | prendere | la | sbagliata | strada
  keywords: persi, errore, direzione, percorso, sbagliare
  glosses: en:took = abbiamo-preso | one = si | bad = cattiva | the = la | ja:mistook = abbiamo-sbagliato | de/den = il | pt/o = il
  en: L'inglese dice «the wrong road», la strada sbagliata, anche se di sbagliate ce n'erano tante.
  tr: Siete "entrati" nella strada sbagliata. In questo passato "noi" è la sola lettera «-k».
  es: Come da noi lo sbaglio sta nel verbo, ma è riflessivo e vuole «de». Vale anche per un autobus o un numero sbagliato.
  de: «Falschen» vale sia "sbagliato" sia "falso". Chi guida dice anche "wir sind falsch gefahren", abbiamo sbagliato strada.
  fr: Qui «mauvaise», di solito "cattiva", significa "sbagliata". La strada giusta è "la bonne route".
  it: Ci basta il verbo "sbagliare", con il nome senza articolo. Inglese, tedesco e francese qui dicono "prendere" e aggiungono un aggettivo.
  pt: «Errado» segue il nome. «Pegou» è singolare perché «a gente», il "noi" informale, vuole il verbo alla terza persona singolare.
  ja: Avete sbagliato la strada. Come da noi l'errore sta nel verbo, quindi non serve un aggettivo.
where-are-we:
  from: ff9dd4
  labels: dove | essere | noi | adesso
  keywords: persi, posizione, mappa, ora, dove ci troviamo
  glosses: are = siamo | ja:are = essere | one = si | the = la
  en: Nella domanda «are» passa davanti a «we». «Now» fa capire che vi stavate spostando.
  tr: La desinenza «-yiz», noi, si attacca direttamente alla parola per "dove", senza verbo in mezzo.
  es: «Dónde» ha l'accento nelle domande, anche indirette come "no sé dónde". In Messico «ahora» diventa spesso "ahorita".
  de: «Wo» significa "dove", e il verbo «sind» lo segue subito, prima di «wir».
  fr: Il francese colloquiale lascia «où» dopo il verbo. «Là», alla lettera "là", spesso significa "adesso".
  it: Qui vanno bene due parole, «adesso» e "ora". E il "noi" sta tutto nel verbo, mentre inglese e tedesco lo dicono.
  pt: Il soggetto resta prima del verbo anche dopo «onde». Tra amici «está» si dice "tá".
  ja: «んだろう» è un chiedersi ad alta voce. Senza, la domanda sarebbe probabilmente intesa come "dove sei adesso?".
across-from-bank:
  from: 05d23a
  labels: esso | essere | di fronte | a | la | banca
  keywords: davanti, dirimpetto, dall'altra parte, lato opposto, posizione
  glosses: 'en/from = da | de/von = da | es/del = del : di + il | pt/ao = al : a + il'
  en: «Across» è "dall'altra parte", e la strada in mezzo non si nomina. I britannici dicono "opposite the bank".
  tr: 'Alla lettera: "al lato opposto della banca". Non perdere l''ultima a di «banka-», perché "bank" è una panchina.'
  es: '«Enfrente» è di fronte, di solito oltre la strada. «Del» è "de" più "el": la banca è maschile.'
  de: «Gegenüber», di fronte, unisce "contro" e "sopra". Nel parlato si aggiunge spesso «von», che lo scritto curato omette.
  fr: «En face de» è "di fronte a", sul lato opposto. Proprio davanti, sullo stesso lato, è "devant".
  it: Noi diciamo di «fronte» "a" un posto, come il portoghese. Spagnolo e francese qui usano "di", l'inglese "da".
  pt: «Em frente» può essere di fronte o proprio davanti. Aggiungi "do outro lado da rua" per chiarire che è oltre la strada.
  ja: «向かい» è un nome, il posto che sta di fronte. «の» lo lega al punto di riferimento, che viene prima.
write-address:
  from: 112cc6
  labels: potere | Lei | scrivere | il | indirizzo | mi
  keywords: annotare, via, foglio, penna, taxi, recapito
  glosses: en/me = me | pt/mim = me | es/la = la | de/die = la | fr/l' = la
  en: «For me», per me, presenta la richiesta come un favore. La w di «write» è muta, e altrettanto comune è "write down".
  tr: Togliendo «-abil-» si ha "yazar mısınız", scriverebbe, che è altrettanto cortese.
  es: «Dirección» è l'indirizzo, oltre che la direzione. Per farti spiegare la strada chiedi "indicaciones".
  de: '"Annotare" è alla lettera "scrivere" più "su". Dopo «können», «auf-» resta unito al suo verbo.'
  fr: «Adresse» è femminile e ha una sola d. Per un appunto è comune anche "noter".
  it: Mettiamo "mi" prima di entrambi i verbi, lontano da «scrivere»; inglese e portoghese qui dicono "per me" in fondo. «Indirizzo» vale anche per l'email.
  pt: «Anotar» è appuntare, mentre "escrever" è scrivere in generale. In Portogallo l'indirizzo di casa è la "morada".
  ja: «住所» è alla lettera "luogo in cui si abita". Si usa per gli indirizzi postali; quello email è "adoresu".
go-down-stairs:
  from: 51da1d
  labels: andare | giù | le | scale
  keywords: scendere, di sotto, gradini, scalinata, piano inferiore
  glosses: you = Lei | de/die = la | de/Treppe = scala | fr/l' = il | fr/escalier = scala | pt/a = la | pt/escada = scala
  en: L'inglese tiene il movimento in «go» e la direzione in una paroletta a parte, «down».
  tr: Si scende "dalle" scale. La desinenza «-den» indica anche il percorso per cui si passa.
  es: La direzione è dentro «baje», parente di "bajo", basso. La scala mobile è la "escalera mecánica".
  de: «Treppe» è singolare, un'intera scala. «Hin-» indica che ci si allontana da chi parla; nel parlato si dice spesso "runter".
  fr: «Descendez» è il normale "scenda", senza il tono formale di "discendere". Un solo «escalier» è tutta la scala.
  it: «Scenda» contiene già la direzione, come il verbo spagnolo, francese e portoghese. Inglese e tedesco qui dicono "andare" più "giù".
  pt: Il verbo è "descer". In «desça» la c prende la cediglia per conservare il suono s davanti ad a.
  ja: Il verbo si scrive con «下», il kanji di "giù", che vedi anche su ascensori e scale mobili.
see-tower:
  from: dabc41
  labels: tu | vedere | quella | torre
  keywords: campanile, guarda, edificio, laggiù, punto di riferimento
  glosses: do = aus. | Q-you = Q-tu | you-see = vedi | are = stai
  en: «See» resta al presente semplice anche per questo preciso momento. "Can you see" ha lo stesso senso.
  tr: «Şu» attira lo sguardo su qualcosa di nuovo. Una volta che avete visto entrambi la torre, diventa "o".
  es: La desinenza «-es» dice "tu". Per una torre molto lontana, "aquella" può sostituire «esa».
  de: A indicare sono l'articolo e «da», lì, insieme. Il "jenen" dei manuali non si dice quasi mai.
  fr: «Cette» può essere questa o quella, quindi «là-bas» aggiunge la distanza. Al femminile «tour» è una torre, al maschile un giro.
  it: «Vedi» con il tono che sale è già una domanda. E ci basta "quella", dove tedesco e francese qui aggiungono un "lì".
  pt: Per ciò che è in vista ora i brasiliani chiedono "stai vedendo". Nel parlato si riduce a "tá vendo".
  ja: Il soggetto è la torre, e chiedi se è visibile. «あの» è per le cose lontane da entrambi.
road-leads:
  from: 4939e7
  labels: dove | verso | questa | strada | portare
  keywords: via, sentiero, percorso, destinazione, condurre, dove va
  en: Come "dove", «where» vale per lo stato e per il moto, quindi un "to" finale è facoltativo.
  tr: Qui la strada "sbuca" da qualche parte. «Nereye» è "verso dove", contrapposto a "nerede", in che luogo.
  es: Come "porta", «lleva» significa anche "trasporta". «Adónde» ha "a" incorporato, e si può scrivere anche in due parole.
  de: Per chiedere la meta si aggiunge «-hin». Il semplice "wo" chiede dove si trova qualcosa.
  fr: Come "dove", «où» chiede sia un luogo sia una meta. Senza accento significherebbe "oppure".
  it: Con «porta» ci basta "dove", uguale per lo stato e per il moto. Spagnolo, tedesco, turco, portoghese e giapponese qui aggiungono "verso".
  pt: «Para», verso, precede «onde». Una «estrada» collega le città, una "rua" sta dentro una città.
  ja: Chiedi dove sbuca la strada. «道» è una via qualsiasi, dal sentiero all'autostrada.
shortest-way:
  from: f7ed68
  labels: quale | strada | essere | la | breve | più
  keywords: scorciatoia, corta, veloce, percorso, diretta
  glosses: es/el = il | de/der = il | fr/le = il | pt/o = il
  en: Il suffisso «-est» significa "il più". «The shortest» può stare da solo, con «way» sottinteso.
  tr: «En» davanti a un aggettivo significa "il più". L'interrogativo va in fondo, nella forma "quale di essi".
  es: Come da noi, è l'articolo «el» a trasformare il comparativo «más corto» in un superlativo.
  de: L'aggettivo "kurz", corto, prende i due puntini oltre al suffisso «-este».
  fr: L'articolo compare due volte. È il secondo «le» a trasformare «plus court» in un superlativo.
  it: Ci basta un solo articolo, «la», per fare di «più» un superlativo. Il francese lo ripete, inglese e tedesco qui usano un suffisso.
  pt: Come "più", «mais» serve per comparativo e superlativo. «Curto» è corto, mentre una persona bassa è "baixo".
  ja: Per un percorso breve si usa l'aggettivo "vicino". «一番», "numero uno", fa di ogni aggettivo un superlativo.
must-turn-back:
  from: b39302
  labels: noi | dovere | girare | indietro
  keywords: inversione, ritornare, dietrofront, strada sbagliata, girarsi
  glosses: 'that = che | one = si | the = la | return = tornare | tr/dönmemiz = tornare-nostro : tornare + nostro | de/umkehren = indietro-voltare : indietro + voltare'
  en: «Turn back», alla lettera "girare indietro", è tornare per dove sei venuto. In questo senso «have to» si pronuncia "hafta".
  tr: Il turco dice "il nostro tornare indietro è necessario", quindi "noi" compare nel possessivo «-miz».
  es: «Que» trasforma l'avere in dovere. «Regresar» piace all'America Latina, mentre la Spagna tende a dire "volver".
  de: «Umkehren» è "tornare indietro", e qui «um-» indica il voltarsi. Da solo, "kehren" di solito significa spazzare.
  fr: «Faire demi-tour», alla lettera "fare mezzo giro", è fare dietrofront. È anche il nome dell'inversione a U.
  it: '«Tornare» inganna chi parla inglese o francese: "turn" e "tourner" significano anzitutto girare. E noi aggiungiamo "indietro", che lo spagnolo qui non usa.'
  pt: Qui «voltar» significa "tornare", e basta da solo. «Tem que» è il "deve" di tutti i giorni.
  ja: La frase si ferma a "se non torniamo indietro". Il resto, "non va bene", lo completa chi ascolta.
meet-at-entrance:
  from: e0db99
  labels: noi | incontrarsi | a | il | ingresso
  keywords: entrata, ritrovo, appuntamento, porta, troviamoci, punto d'incontro
  glosses: "one = si | de/Treffen = incontriamo | pt/encontrar = incontrare | es/la = la | fr/l' = la | pt/na = nella : in + la"
  en: La «'s» di «let's» sta per "us", noi. «Meet» non ha bisogno del nostro "ci".
  tr: «Bul-» è "trovare" e «-uş-» aggiunge "a vicenda", come in "troviamoci". La desinenza «-alım» esprime una proposta.
  es: Una semplice affermazione, "ci vediamo", fissa il programma. «Entrada» è l'ingresso, e anche il biglietto per entrare.
  de: Qui il verbo messo prima di «wir» esprime una proposta. «Am» è la contrazione di "an dem".
  fr: Gli amici che si danno appuntamento "si ritrovano". "Se rencontrer" è più per un incontro casuale o per la prima volta.
  it: In «vediamo-» più «-ci», la posizione del pronome distingue la proposta dall'affermazione "ci vediamo". L'inglese qui usa "let's".
  pt: Con «vamos», andiamo, i brasiliani fanno una proposta. Senza «nos», «encontrar» significherebbe trovare qualcosa.
  ja: La o lunga in fondo a «会おう» esprime una proposta. «で» indica il luogo in cui avviene qualcosa.
cannot-park:
  from: f216b6
  labels: Lei | potere | non | parcheggiare | qui
  keywords: divieto di sosta, auto, vietato, posteggiare, parcheggio, sostare
  glosses: yourself = vi
  en: Qui «can't» significa che è vietato, non che non sei capace.
  tr: In questa forma negativa "potere" si riduce alla sola vocale «-e-». Qui si parcheggia "verso" un punto, da cui «buraya».
  es: «Estacionar» è il verbo dell'America Latina; la Spagna dice "aparcar". Sui cartelli c'è spesso una E barrata.
  de: «Dürfen» riguarda il permesso. Attento a "Sie müssen nicht", che significa solo che non sei obbligato.
  fr: Qui il verbo è riflessivo, "parcheggiarsi", da cui il secondo «vous». «Garer» è parente di "garage".
  it: Il nostro "può" vale per capacità e permesso; il tedesco qui usa il verbo del permesso. Basta un "si", in "non si può", e la regola vale per tutti.
  pt: «Não pode» da solo è il "non si può" di tutti i giorni. Sui cartelli si legge "proibido estacionar".
  ja: «は» isola questo punto e lascia intendere che altrove si può. «駐車» suona proprio come la parola per "iniezione".
two-kilometers:
  from: b0f1b2
  labels: esso | essere | due | chilometri | distante
  keywords: distanza, lontano, km, quanto dista, miglia
  en: «Away» dopo una misura ne fa una distanza, come il nostro "a" messo prima. Per un americano è circa un miglio e un quarto.
  tr: «Uzakta» è "a distanza", e la misura davanti dice quanta. L'unità resta al singolare.
  es: Come da noi, è la piccola «a» davanti al numero a indicare la distanza, e non si può omettere.
  de: Qui «Kilometer» è uguale al singolare. «Entfernt», distante, viene da "fern", lontano, e segue la misura.
  fr: 'Come da noi, un posto è "a" una certa distanza. Lo stesso vale per il tempo: "c''est à dix minutes".'
  it: Ci basta "a" prima della misura, dove inglese e tedesco aggiungono una parola dopo. E scriviamo «chilometri» con ch, dove inglese, spagnolo, tedesco, francese e turco hanno la k.
  pt: Questa «a» indica la distanza e non è l'articolo. In Portogallo si scrive "quilómetros", con un altro accento.
  ja: «-キロ» accorcia sia i chilometri sia i chilogrammi. «先» significa "più avanti".
ask-someone:
  from: e64aec
  labels: noi | chiedere | a | qualcuno
  keywords: domandare, informazioni, aiuto, passante, indicazioni
  en: La persona segue «ask» direttamente, senza "a". "Ask for someone" vorrebbe dire che chiedi di vederla.
  tr: Come da noi, si chiede "a" qualcuno, quindi «biri-» prende «-ne». La parola per "qualcuno" viene da "bir", uno.
  es: «-le» anticipa la persona prima che «a alguien» la nomini. Per chiedere di avere qualcosa c'è un altro verbo, "pedir".
  de: «Lass uns» si rivolge a un amico, "lasst uns" a più d'uno. La «-en» di «jemanden» segna un oggetto diretto.
  fr: «Demandons» è il nostro "domandiamo". La forma del "noi" senza pronome esprime una proposta.
  it: «Chiediamo» vale per sapere e per avere, mentre spagnolo e portoghese hanno due verbi. La persona vuole «a», che inglese e tedesco non usano.
  pt: Nel brasiliano parlato si chiede «para» qualcuno, spesso detto "pra". Lo scritto formale e il Portogallo usano "a".
  ja: «聞いて» è sia "ascoltare" sia "chiedere". Aggiungendo «-か» a «誰-», chi, si ottiene "qualcuno".
until-light:
  from: ae350e
  labels: continuare | fino a | il | semaforo
  keywords: proseguire, avanti, incrocio, dritto, continuare
  glosses: 'you = Lei | de/zur = alla : a + la'
  en: Nelle indicazioni americane «the light», la luce, è di solito il semaforo. I britannici dicono "the lights".
  tr: «Kadar» segue il punto di riferimento, che deve prendere «-a». Il semaforo è semplicemente "le luci".
  es: «Hasta» indica un termine nello spazio e nel tempo, senza "a". «Siga» significa sia "continui" sia "segua".
  de: «Weiter» aggiunge "continuare a" a molti verbi. Come "fino", qui «bis» vuole un'altra preposizione davanti all'articolo, con cui si fonde in «zur».
  fr: Il semaforo è un «feu», alla lettera "fuoco". Spesso lo si chiama "le feu rouge", di qualunque colore sia.
  it: «Fino» ha bisogno di "a", che si fonde in «al»; a spagnolo e portoghese basta una parola. Per «semaforo» l'inglese qui dice "luce", il francese "fuoco".
  pt: «Semáforo» si capisce ovunque, ma a Rio si dice "sinal" e a San Paolo "farol".
  ja: «まで» segue il punto in cui ti fermi. Quando questo «信号» è verde, il giapponese lo dice "ao", blu.
take-you-there:
  from: 1ffd9e
  labels: io | portare | Lei | lì
  keywords: accompagnare, fare strada, passaggio, guidare, ci penso io
  glosses: bring = porto
  en: «I'll» fa un'offerta decisa sul momento. Qui «take» è accompagnare altrove; "bring" è di solito portare verso chi parla o ascolta.
  tr: La desinenza «-eyim», "lascia che io", serve a offrire un aiuto. «Götür-» è portare altrove, "getir" è portare qui.
  es: «Yo» si dice perché ti stai offrendo. «Lo» è il pronome di cortesia per un uomo; per una donna è "la".
  de: Come "portare", «bringe» vale anche per accompagnare altrove. Il piccolo «hin» basta a dire "in quel posto".
  fr: «Vous» e «y» si mettono in fila prima del verbo. «Emmène» si usa per le persone; per le cose di norma c'è "emporter".
  it: Con «io» in fondo diciamo "ci penso io", e il luogo resta sottinteso. «La» vale anche per un uomo, mentre lo spagnolo distingue.
  pt: «Você» fa da oggetto senza cambiare forma. Il presente «levo», porto, basta per un'offerta.
  ja: «ご-» e «-します» attorno a "guida" formano un verbo umile. Quella forma mostra che lo faccio io per Lei.
where-bus-stop:
  from: 6fa705
  labels: dove | essere | la | autobus | fermata
  keywords: bus, pullman, mezzi pubblici, capolinea, corriera
  glosses: en/is = è | es/está = è | de/ist = è | fr/est = è | ja/です = è | fr/l' = il | pt/o = il
  en: «Bus» va subito prima di «stop» per dirne il tipo. Una grande, con molte linee, è una "bus station".
  tr: La desinenza «-ı» lega la fermata a «otobüs», e ammorbidisce in ğ la k di "durak".
  es: Prima la fermata, poi «de» ne dice il tipo, senza articolo. L'autobus è il "camión" in Messico e il "colectivo" in Argentina.
  de: Una parola contiene «Bus-», «-halte-» (fermare) e «-stelle» (posto). L'ultima parte rende femminile il tutto.
  fr: «Arrêt» viene da "arrêter", fermare. L'autobus ferma a un «arrêt», la metro a una "station".
  it: Dopo «fermata» mettiamo un secondo articolo, dentro «dell'». Spagnolo, francese e portoghese qui dicono "fermata di autobus".
  pt: In buona parte del Brasile la fermata è un «ponto», un punto. In Portogallo chiedi la "paragem de autocarro".
  ja: «バス停» unisce l'inglese "bus" al primo segno di "teiryūjo", luogo di fermata.
turn-when-see:
  from: 13c229
  labels: girare | quando | tu | vedere | la | banca
  keywords: svoltare, angolo, punto di riferimento, guidare, percorso
  glosses: you-see = tu-veda | bend = piega | es/el = il | pt/o = il
  en: Il vedere è ancora da venire, ma qui «when» vuole il presente «see», non "will see".
  tr: '"Quando" è il suffisso «-ünce», che non indica la persona. La sua frase viene prima, l''imperativo in fondo.'
  es: La banca non l'hai ancora vista, quindi «cuando» vuole il congiuntivo «veas» invece di "ves".
  de: «Wenn» manda «siehst» in fondo alla sua frase. «Ab» chiude l'imperativo prima che quella frase cominci.
  fr: Il vedere è ancora da venire, quindi «quand» vuole il futuro «verras», vedrai. Nel parlato sentirai anche "quand tu vois".
  it: Dopo «quando» ci basta il presente «vedi». Spagnolo e portoghese qui usano un congiuntivo, il francese un futuro.
  pt: Per un fatto futuro «quando» vuole il congiuntivo futuro. Qui «vir» è una forma di "ver", vedere, anche se è identico al verbo "venire".
  ja: «-たら», "una volta che", chiude la prima frase, poi segue l'ordine. Il soggetto è la banca, ciò che appare alla vista.
road-goes-north:
  from: 92e55a
  labels: prendere | la | strada | che | andare | nord
  keywords: percorso, autostrada, settentrione, direzione, guidare
  glosses: es/el = il | de/den = il
  en: «That» è il soggetto di «goes», quindi non si può omettere. «North» non ha bisogno di "to".
  tr: Il suffisso «-en» fa le veci di "che". Tutta la descrizione precede il nome, come se dicessimo "la a nord andante strada".
  es: Come il nostro "che", «que» lega una descrizione a cose e persone. Non cambia forma, e qui non si può omettere.
  de: «Der» sembra l'articolo ma qui significa "che". È maschile come «Weg», e manda «führt» in fondo.
  fr: «Qui» è il nostro "che" quando fa da soggetto al verbo seguente, anche per le cose. Un oggetto vorrebbe "que".
  it: Il nostro «che» è invariabile. Il tedesco accorda il pronome relativo con il nome, il francese distingue soggetto e oggetto.
  pt: «Que» lega la descrizione alla strada e non si può omettere. «Pro» è la forma parlata di "para o".
  ja: Non c'è una parola per "che". La frase «北へ向かう», "va verso nord", sta semplicemente davanti al nome che descrive.
