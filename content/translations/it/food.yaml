coffee-please:
  from: fec939
  labels: io | volere | un | caffè | per favore
  keywords: ordinare, bar, espresso, colazione, bevanda, cappuccino
  en: L'inglese ammorbidisce la richiesta con «'d like», forma breve di "would like", gradirei. "I want" suona brusco, come il nostro "voglio".
  tr: Si ordina con «alayım», "che io prenda", messo dopo ciò che vuoi. Altrettanto comune è "alabilir miyim?", posso prendere?
  es: «Quisiera» è un congiuntivo imperfetto, "volessi", ma ammorbidisce la richiesta come il nostro "vorrei". Il pronome non serve.
  de: In tedesco si ordina con «hätte gern», "avrei volentieri". «Einen» segnala che il caffè è il complemento oggetto.
  fr: 'Il condizionale «voudrais» rende cortese la richiesta, come "vorrei". "Per favore" è un''intera frase cristallizzata: "se vi piace".'
  it: «Vorrei» racchiude persona, condizionale e verbo, che l'inglese divide in "I would like". E da noi «un caffè» è un espresso, cosa che all'estero non è scontata.
  pt: L'imperfetto «queria» ammorbidisce la richiesta, come il nostro "volevo un caffè". I brasiliani esprimono spesso il pronome «eu».
  ja: Prima si dice la cosa, poi la quantità. «お願いします» è il "per favore" delle ordinazioni, e con questo non serve un verbo per "volere".
no-meat:
  from: 74e199
  labels: io | non | mangiare | carne
  keywords: vegetariano, vegetariana, vegano, dieta, manzo, maiale
  en: Per negare questo verbo, l'inglese ha bisogno dell'ausiliare "do", a cui si appoggia "not". Di suo non aggiunge alcun significato.
  tr: Una sola parola contiene «ye-» (mangiare), «-mi-» (non), «-yor-» (azione in corso) e «-um» (io).
  es: «No» sta subito prima del verbo, come "non", e la desinenza «-o» dice "io". Qui «como» vuol dire "mangio", non "come".
  de: 'Qui il tedesco nega il nome con «kein» anziché il verbo: alla lettera, "mangio nessuna carne".'
  fr: «Ne» e «pas» racchiudono il verbo, e nel parlato «ne» cade spesso. Dopo una negazione "de la" si riduce a «de».
  it: Basta «non» davanti al verbo, e la desinenza rende inutile il pronome. Inglese, tedesco e francese devono invece dire "io".
  pt: «Não» precede il verbo. In Brasile «carne» indica spesso la carne rossa, quindi, se non mangi nemmeno il pollo, precisalo.
  ja: La desinenza «-ません» è un "non" cortese. «は» contrappone la carne alle cose che invece mangi.
bring-check:
  from: e54da5
  labels: potere | Lei | portare | mi | il | conto
  keywords: pagare, ristorante, cameriere, scontrino, pagamento
  glosses: request = chiedere | HON-check = conto | es/la = la | de/die = la | fr/l' = la | pt/a = la
  en: Come da noi, chiedere se si può vale come richiesta. Gli americani chiedono il «check», i britannici il "bill".
  tr: Il suffisso «-ebil-» significa "potere". In "hesap" la p diventa b davanti alla desinenza che segna un oggetto determinato.
  es: «Me» precede entrambi i verbi, e «puede» è la forma per "usted", il nostro Lei. In breve si dice "la cuenta, por favor".
  de: «Können» apre la domanda e manda «bringen» in fondo alla frase. In breve si dice "Zahlen, bitte".
  fr: Al ristorante si chiede «l'addition», alla lettera "l'addizione". Il conto dell'albergo è "la note".
  it: «Può» è una terza persona usata per cortesia, come in spagnolo. Il francese e il turco ricorrono invece al "voi".
  pt: 'L''ordine è quello di un''affermazione: la domanda la fa la voce. «A» è l''articolo "la", non una preposizione.'
  ja: Domandi se puoi richiedere il conto. Di portarlo non si parla, e spesso si paga alla cassa vicino all'uscita.
hungry:
  from: adc4a0
  labels: io | essere | affamato
  keywords: appetito, mangiare, cibo, affamato, languorino
  glosses: have = ho | es:have = avere | it:have = avere
  en: 'In inglese di solito non si "ha fame": si è affamati, quindi servono il verbo essere e un aggettivo.'
  tr: Un solo verbo significa "diventare affamato". Il passato indica che è già successo.
  es: La fame si ha, come da noi, ma il verbo è "tener". Si usa "tener" anche per sete, freddo e paura.
  de: Anche in tedesco di solito la fame si ha. "Ich bin hungrig", sono affamato, è corretto ma meno comune.
  fr: Come in italiano si ha fame, senza articolo. Davanti a vocale "je" si riduce a «j'».
  it: «Ho» fa della fame una cosa che si possiede. In inglese si è affamati, e in giapponese è la pancia a svuotarsi.
  pt: In Brasile di solito si dice, alla lettera, "sto con fame". La forma si usa anche in Portogallo, accanto a "tenho fome", ho fame.
  ja: Il soggetto è la pancia, che si è svuotata. Di chi sia non c'è bisogno di dirlo.
table-for-two:
  from: 62b0bc
  labels: un | tavolo | per | due | per favore
  keywords: ristorante, prenotazione, prenotare, posto, coppia
  glosses: es/Una = una | fr/Une = una | pt/Uma = una
  en: Come in italiano non serve il verbo, e «two» sta per "due persone".
  tr: 'Il suffisso «-lik» trasforma "due persone" in un aggettivo: chiedi un tavolo "da due". «Bir», un, viene dopo.'
  es: Al nostro "per" corrispondono sia "por" sia «para». Per dire a chi è destinato qualcosa si usa «para».
  de: «Einen» è la forma del complemento oggetto, perché è sottinteso un verbo come "vorremmo".
  fr: «Table» è femminile, quindi vuole «une». All'ingresso puoi dire anche "nous sommes deux", siamo in due.
  it: Noi distinguiamo il «tavolo» che si prenota dalla "tavola" apparecchiata. Inglese, spagnolo e francese usano la stessa parola per entrambi.
  pt: Il numero due cambia con il genere. Qui è «dois», ma diventa "duas" se aggiungi il femminile "pessoas", persone.
  ja: Dici soltanto in quanti siete. «二人» è una parola apposita per "due persone" e si legge "futari".
see-menu:
  from: 847735
  labels: potere | io | vedere | il | menù
  keywords: ristorante, ordinare, cameriere, piatti, lista, carta
  glosses: de/die = la | fr/la = la
  en: «May» chiede il permesso ed è un po' più formale di "can".
  tr: Il menù viene per primo e "io" per ultimo, come desinenza della particella interrogativa «miyim».
  es: In Spagna chiedi "la carta", perché lì «el menú» è di solito il pasto del giorno a prezzo fisso.
  de: La lista dei piatti è la «Speisekarte». In tedesco un "Menü" è un pasto fisso di più portate.
  fr: Davanti a «je», "peux" diventa «puis». Se chiedi "le menu" potresti ricevere il pasto a prezzo fisso.
  it: «Posso» vale sia per la capacità sia per il permesso. Accanto a "können", il tedesco ha un verbo apposta per il permesso, "dürfen".
  pt: «Cardápio» è la parola brasiliana. In Portogallo chiedi "a ementa".
  ja: Chiedi che te lo mostrino. «もらえます» presenta il gesto come un favore che ricevi.
what-recommend:
  from: fde922
  labels: che cosa | Lei | consigliare
  keywords: suggerire, specialità, consiglio, ristorante, piatto del giorno
  glosses: en:do = aus.
  en: «What» è l'oggetto ma va in testa, seguito dall'ausiliare «do», che serve solo a formare la domanda.
  tr: 'Il tempo in «-ir-» si usa per le abitudini e per le domande cortesi: il senso è vicino a "che cosa consiglierebbe?".'
  es: La e di "recomendar" diventa ie quando è accentata. Molti aggiungono "me" prima del verbo, come nel nostro "cosa mi consiglia?".
  de: Il verbo viene subito dopo l'interrogativo, come in italiano, ma poi il pronome «Sie» va detto.
  fr: Dopo «que» verbo e soggetto si scambiano di posto. Nel parlato informale si sente "vous recommandez quoi".
  it: «Cosa» è un nome diventato interrogativo, per accorciamento di "che cosa". E la persona è tutta nel verbo.
  pt: Le due parole «o que» insieme significano "che cosa". Dopo, soggetto e verbo restano nell'ordine solito.
  ja: 'Il giapponese usa un nome: "il consiglio qual è?". Cerca «おすすめ» anche sui menù.'
peanut-allergy:
  from: 526430
  labels: io | essere | allergico | a | arachidi
  keywords: allergia, noccioline, intolleranza, reazione, frutta secca
  glosses: fr/aux = alle | es/alérgica = allergica | pt/alérgica = allergica
  en: Dopo «allergic», ciò che dà allergia è introdotto da «to». Il cibo è al plurale e senza articolo, perché si parla delle arachidi in generale.
  tr: Dici che la tua allergia esiste. Non tralasciare «yer», suolo, perché "fıstık" da solo può voler dire anche pistacchio.
  es: Un uomo dice "alérgico". «Maní» in Messico è "cacahuate" e in Spagna "cacahuete".
  de: In tedesco si è allergici «gegen», contro, qualcosa. Le arachidi sono alla lettera "noci di terra", perché maturano sottoterra.
  fr: «Aux» fonde "à" e "les", come il nostro "alle". Sulle etichette cerca anche la parola "arachide".
  it: «Alle» fonde preposizione e articolo, che in inglese qui non c'è. E «allergica» rivela che parla una donna, cosa che inglese e turco non fanno.
  pt: «Amendoim» resta al singolare, e non va confuso con "amêndoa", mandorla. Un uomo dice "alérgico".
  ja: Due nomi accostati fanno "allergia alle arachidi". «アレルギー» viene dal tedesco, e per questo ha la g dura di "ghiro".
is-spicy:
  from: b616d0
  labels: essere | questo | piatto | piccante
  keywords: peperoncino, pepe, speziato, pizzica, cibo
  en: Per fare la domanda «is» va in testa. Andrebbe bene anche "hot", che però può riferirsi alla temperatura.
  tr: Qui «acı» è "piccante"; altrove significa anche "amaro" e "dolore". La paroletta «mı» trasforma l'affermazione in domanda.
  es: «Picante» si dice del peperoncino, "caliente" della temperatura. Puoi anche chiedere solo "¿pica?", pizzica?
  de: «Scharf» è piccante per un cibo e affilato per un coltello. «Gericht» qui è il piatto, altrove anche il tribunale.
  fr: Il francese curato nomina il piatto e poi lo riprende con «il» dopo il verbo. Per il solo peperoncino di' "piquant".
  it: 'A fare la domanda è solo la voce: inglese e tedesco spostano il verbo. E «piccante» non si confonde con "caldo", mentre l''inglese "hot" ha entrambi i sensi.'
  pt: «Apimentado» viene da "pimenta", che indica sia il pepe sia il peperoncino. In Portogallo si preferisce "picante".
  ja: «辛い» da solo significa già "è piccante". La stessa grafia si può leggere "tsurai", e allora significa "duro da sopportare".
water-no-ice:
  from: cef67a
  labels: acqua | senza | ghiaccio | per favore
  keywords: bere, sete, cubetti, bicchiere, naturale, ordinare
  glosses: fr/l' = la
  en: Nessuno dei due nomi ha l'articolo. Negli Stati Uniti l'acqua arriva di solito col ghiaccio, e spesso si dice solo "no ice".
  tr: Il suffisso «-suz» significa "senza" e forma un aggettivo, che precede l'acqua. "Con ghiaccio" è "buzlu".
  es: La h di «hielo» è muta. Se il ghiaccio lo vuoi, metti "con" al posto di «sin».
  de: «Eis» è sia il ghiaccio sia il gelato. Se non vuoi le bollicine, chiedi "stilles Wasser".
  fr: «De l'» è il nostro "dell'", ma qui è necessario. Il ghiaccio nelle bibite si chiama «glaçons», mentre "une glace" è un gelato.
  it: «Senza» è una parola a sé e precede «ghiaccio». Il turco ne fa un suffisso e il giapponese lo mette dopo il nome.
  pt: L'acqua «sem gelo» può comunque arrivare fredda, "gelada". Se chiedi "natural", la avrai a temperatura ambiente.
  ja: '«なし» segue ciò che non vuoi. «お水» è di norma l''acqua fredda: quella calda ha un nome suo, "oyu".'
soup-delicious:
  from: 781703
  labels: la | zuppa | essere | squisita
  keywords: buono, delizioso, complimenti, minestra, ottimo, gustoso
  glosses: was = era
  en: «Delicious» vuol già dire "buonissimo", quindi si rafforza con "absolutely" anziché con "very".
  tr: La desinenza «-ti» significa "era" e si attacca direttamente all'aggettivo.
  es: Per il sapore di un piatto assaggiato si usa «estaba», da "estar". Con "ser" descriveresti com'era sempre quella zuppa.
  de: Dopo «war» l'aggettivo non si accorda con il nome. «Köstlich» è un grande elogio; la parola di tutti i giorni è "lecker".
  fr: «Soupe» è femminile, quindi "délicieux" diventa «délicieuse».
  it: «Squisita» si accorda con «zuppa» anche dopo il verbo. In inglese e in tedesco, in questa posizione, l'aggettivo non cambia mai.
  pt: Per un cibo appena assaggiato si usa «estava», da "estar". I brasiliani dicono anche che era "uma delícia".
  ja: È l'aggettivo stesso ad andare al passato, con «-かった». «です» resta al presente e aggiunge solo cortesia.
not-ordered:
  from: 355cf8
  labels: io | non | ordinare | questo
  keywords: sbagliato, errore, reclamo, cameriere, piatto, ordinazione
  glosses: pt:ordered = ho-chiesto
  en: Il passato sta in «didn't», quindi «order» torna alla forma base.
  tr: «Sipariş» è un nome. Lo segue il verbo "fare", che prende i suffissi per "non", per il passato e per "io".
  es: Ordinare da mangiare si dice "pedir", chiedere. La «-í» accentata indica insieme "io" e il passato.
  de: «Das» va in testa per mettere in risalto il piatto non richiesto. Il verbo deve restare secondo, quindi «ich» passa dopo il verbo.
  fr: La negazione racchiude l'ausiliare «ai», non il participio. Qui «commandé» significa "ordinato", non "comandato".
  it: Qui il passato è di due parole, «ho ordinato», e «non» le precede entrambe. Spagnolo e portoghese usano un passato di una parola sola.
  pt: I brasiliani dicono «isso», a rigore "codesto", anche per il piatto che hanno davanti.
  ja: '«-いません» descrive come stanno le cose: non risulta ordinato. «は» distingue questo piatto dagli altri.'
like-cheese:
  from: e81be8
  labels: tu | apprezzare | formaggio
  keywords: piacere, latticini, gusti, preferito, adorare
  glosses: en:do = aus. | Q-you = Q-tu
  en: Con «like» il soggetto è la persona. Senza articolo «cheese» è il formaggio in generale; "the cheese" sarebbe quello nel piatto.
  tr: «Sever» è al tempo dei gusti stabili e delle abitudini. Qui dice che una cosa piace, ma lo stesso verbo significa anche "amare".
  es: Come con "piacere", il soggetto è il formaggio, quindi «gusta» si accorda con «queso».
  de: «Magst» viene dall'irregolare "mögen" e ha per soggetto la persona. Puoi chiedere anche "isst du gern Käse?", mangi volentieri formaggio?
  fr: Il soggetto è «tu», e il formaggio in generale vuole «le», come da noi. Detto di una persona, «aimes» significherebbe "ami".
  it: Il soggetto di «piace» è il formaggio, come in spagnolo. In inglese, tedesco, francese e portoghese il soggetto è la persona.
  pt: A differenza di "piacere", «gosta» ha per soggetto la persona. Prima della cosa che piace ci vuole «de».
  ja: «好き» è un aggettivo, non un verbo. Tra amici basta alzare il tono per fare la domanda.
pass-salt:
  from: d89a5d
  labels: passare | mi | il | sale
  keywords: dammi, porgere, tavola, condimento, pepe, saliera
  glosses: me = a-me | give = da' | es/la = la
  en: Quando precede la cosa, «me» non vuole "to". Se venisse dopo, diresti "to me".
  tr: Il verbo significa "porgere", alla lettera "allungare". La desinenza «-sana» fa dell'ordine un invito confidenziale, e a chi vada il sale è ovvio.
  es: «-me» si attacca all'imperativo, come da noi, e il segno sulla á mostra che l'accento tonico resta sulla prima sillaba.
  de: «Mal», alla lettera "una volta", smussa l'ordine, come il nostro "un po'" in "dammi un po' il sale".
  fr: Dopo un imperativo affermativo "me" diventa «moi» e si lega al verbo con un trattino.
  it: 'Con il tu, «-mi» si salda all''imperativo, mentre inglese e tedesco lo tengono staccato. Con il Lei passa davanti: "mi passi il sale".'
  pt: Nel brasiliano parlato la frase può tranquillamente cominciare con «me». In Portogallo si dice "passa-me o sal".
  ja: "Chiedi all'altro di prendere il sale: che te lo passi è sottinteso. Nel parlato informale la particella dell'oggetto cade."
contains-egg:
  from: b2c00c
  labels: esso | contenere | uovo
  keywords: allergia, ingredienti, vegano, uovo, intolleranza
  glosses: takes = porta
  en: Come ingrediente, «egg» può stare senza articolo e al singolare.
  tr: Chiedi se al suo interno esiste uovo. La risposta sarà «var», c'è, oppure "yok", non c'è.
  es: Alla lettera un piatto "porta" i suoi ingredienti. «Lleva» è il verbo abituale per ciò che entra in una ricetta.
  de: «Da» e «drin» significano "lì dentro", e nel parlato si dividono attorno all'uovo. Sulle etichette trovi il formale "enthält".
  fr: «Est-ce que» annuncia una domanda senza cambiare l'ordine. In «œufs» la f è muta, mentre al singolare si pronuncia.
  it: '«Uova» è femminile, ma il singolare "uovo" è maschile: una stranezza ereditata dal neutro latino. Spagnolo e portoghese qui usano il singolare.'
  pt: 'Alla lettera una ricetta "porta" i suoi ingredienti: qui «leva» significa "contiene", non "toglie". Sulle confezioni c''è scritto "contém".'
  ja: La frase parla dell'uovo, non del piatto. «入っています» dice che è entrato ed è ancora lì.
prefer-tea:
  from: 5df1ee
  labels: io | preferire | tè | anziché | caffè
  keywords: preferito, preferenza, bevanda, piuttosto, meglio
  en: «Prefer» confronta due nomi con «to», proprio come "preferire a". Le bevande però non hanno l'articolo.
  tr: Sono le desinenze a dire quale preferisci. La bevanda preferita prende «-ı», dell'oggetto, e l'altra «-ye», "a".
  es: Come in italiano, entrambe le bevande hanno l'articolo, e il secondo è dentro «al». L'accento distingue «té» dal pronome "te".
  de: Nel tedesco di tutti i giorni la preferenza si esprime con «lieber», comparativo di "gern", volentieri. Funziona con quasi ogni verbo.
  fr: «Au» è "à" più "le", come il nostro "al". Senza il verbo, "thé au café" sembrerebbe un tè al gusto di caffè.
  it: Diamo l'articolo a entrambe le bevande, e la seconda lo ha dentro «al»; l'inglese qui non lo usa. In spagnolo e portoghese questo verbo non ha l'aggiunta «-isc-».
  pt: La grammatica qui vuole «a», ma parlando molti brasiliani dicono "do que", il "che" dei paragoni.
  ja: «より» segue la bevanda che piace meno e fa da solo tutto il paragone. «紅茶», il tè nero, si scrive "tè cremisi".
not-decided:
  from: c62c0a
  labels: noi | non | decidere | ancora
  keywords: ordinare, pronti, cameriere, scegliere, un attimo
  en: «Yet» va in fondo, mentre il nostro "ancora" sta in mezzo, e lascia intendere che la decisione arriverà.
  tr: In turco una decisione si "dà". La sola lettera «-k», in fondo, significa "noi".
  es: «Todavía» significa "ancora", non "tuttavia". Seguito da «no» diventa "non ancora".
  de: «Noch nicht» è "non ancora", a parole invertite. Davanti al menù si parla di scegliere, e «gewählt» è "scelto" (altrove anche "votato").
  fr: «Pas encore» sta tra l'ausiliare e il participio. La domanda tipica del cameriere è "vous avez choisi".
  it: «Ancora» si infila tra l'ausiliare e «deciso». Qui lo spagnolo lo mette in testa alla frase, l'inglese in fondo.
  pt: Il passato semplice fa le veci di "abbiamo deciso". Alla prima persona plurale questo verbo è uguale al passato e al presente.
  ja: Dici che la cosa non è ancora decisa, senza nominare chi decide. È la risposta abituale al cameriere.
same-for-me:
  from: f0584d
  labels: io | prendere | lo | stesso
  keywords: ordinare, ristorante, anche per me, uguale, idem
  glosses: fr:go = vado | fr/la = la | fr/même = stessa
  en: «I'll have», alla lettera "avrò", è il modo normale di ordinare. Il futuro segnala una scelta fatta sul momento.
  tr: «Ben de» è "anch'io". La desinenza «-dan», da, chiede qualcosa dello stesso tipo, non proprio quel piatto.
  es: Con «para mí» si ordina senza verbo. L'articolo neutro «lo» fa di «mismo» "la stessa cosa".
  de: «Das Gleiche» è un altro dello stesso tipo. A rigore, "dasselbe" sarebbe proprio la porzione del tuo amico.
  fr: 'Si ordina con un futuro fatto di "andare" più infinito: il senso è "prenderò", senza alcun movimento. «La même chose» va bene per piatti di entrambi i generi.'
  it: Per ordinare ci basta il presente «prendo». Inglese, francese e portoghese qui usano un futuro.
  pt: I brasiliani ordinano con «vou querer», alla lettera "vado a volere", cioè "vorrò".
  ja: «にします» annuncia la tua scelta. Qui «私» si dice perché «も», anche, ha bisogno di una parola da seguire.
fork-missing:
  from: 591789
  labels: una | forchetta | mancare
  keywords: posate, coperto, cameriere, coltello, cucchiaio
  glosses: en:missing = mancante | pt:is = sta | es/un = un | pt/um = un
  en: 'Qui «missing» fa da aggettivo: "è mancante". Puoi anche rovesciare la frase e dire "we''re missing a fork".'
  tr: «Eksik» dice che un insieme è incompleto e non ha bisogno di verbo. "Kayıp" vorrebbe dire che la forchetta è andata persa.
  es: Come "manca", «falta» di solito precede ciò che manca, che è il suo soggetto. Con due forchette sarebbe "faltan".
  de: '«Es» serve solo a occupare il primo posto. Sparisce se cominci dalla forchetta: "eine Gabel fehlt".'
  fr: «Il» non indica nessuno, quindi «il manque» resta al singolare anche quando noi diremmo "mancano".
  it: Mettiamo «forchetta» dopo «manca» perché è la novità. Per fare lo stesso, a tedesco e francese serve un soggetto fittizio.
  pt: Qui i brasiliani amano la forma progressiva «está faltando», con la forchetta in fondo. In Portogallo si dice "falta um garfo".
  ja: 'Dici che le forchette non bastano: ne manca una. «一本» conta gli oggetti lunghi e sottili, come forchette, penne e bottiglie.'
eat-outside:
  from: 325ce9
  labels: potere | noi | mangiare | fuori
  keywords: terrazza, all'aperto, dehors, giardino, tavolo, esterno
  glosses: one = si | the = la | es/Podemos = possiamo
  en: «Eat outside» è mangiare all'aperto. "Eat out" è andare a mangiare al ristorante.
  tr: Davanti a questo suffisso la radice "ye-", mangiare, diventa «yi-». "Noi" è la desinenza di «miyiz».
  es: L'America Latina preferisce «afuera», la Spagna "fuera". Aggiungi "en la terraza" per chiedere i tavolini all'aperto.
  de: «Draußen» vale per lo stare fuori. Per andare fuori serve un'altra parola, "hinaus" o "raus".
  fr: «On» è il "noi" del parlato, anche con un cameriere, e vuole il verbo al singolare. I tavoli all'aperto sono "en terrasse".
  it: Il nostro «mangiare fuori» vale sia "all'aperto" sia "al ristorante". L'inglese ha due espressioni, "eat outside" e "eat out".
  pt: «A gente», alla lettera "la gente", è il "noi" quotidiano del Brasile. Senza «lá» potrebbe sembrare che tu proponga di andare al ristorante.
  ja: La desinenza «-られます» significa "potere". «外» è un nome, quindi serve «で» per indicarlo come luogo dell'azione.
want-taste:
  from: f7ec0e
  labels: tu | volere | assaggiare | lo
  keywords: provare, assaggio, morso, boccone, offrire
  glosses: en:do = aus. | Q-you = Q-tu
  en: «Want» richiede «to» davanti a un altro verbo. Nel parlato veloce i due si fondono in "wanna".
  tr: Assaggiare qualcosa è alla lettera "guardare il suo gusto". La cosa in sé compare solo nella desinenza per "suo".
  es: «-lo» si aggancia all'infinito, come da noi. Diventa "-la" per un femminile, come "la sopa".
  de: Per il cibo che stai porgendo non serve un pronome. «Mal» fa pensare a un assaggio veloce.
  fr: «Goûter», assaggiare, può stare senza oggetto quando il cibo è in vista. Come nome è la merenda dei bambini.
  it: Usiamo un verbo apposta per cibi e bevande, mentre spagnolo e portoghese qui dicono "provare". E «-lo» si salda all'infinito.
  pt: I brasiliani spesso omettono il "lo" quando è ovvio. «Provar» qui è "assaggiare", altrove anche provarsi un vestito o dimostrare.
  ja: Per offrire si chiede solo "assaggi?", senza indagare i desideri altrui. «味見» si scrive "sapore" più "guardare".
ate-too-much:
  from: 461ece
  labels: io | mangiare | troppo
  keywords: sazio, pieno, abbuffata, pancia, esagerare
  glosses: 'too = troppo | ate = ho-mangiato | de:have = ho | fr:have = ho | ja/食べすぎた = mangiato-troppo : mangiare + eccedere'
  en: '«Ate» è il passato irregolare di "eat". In questo senso «too» non può seguirlo da solo: serve anche «much».'
  tr: L'idea dell'eccesso sta in «fazla». «Çok» da solo può voler dire sia "molto" sia "troppo".
  es: «Demasiado» è il nostro "troppo". L'America Latina usa il passato semplice anche appena finito il pasto; la Spagna direbbe "he comido demasiado".
  de: Questo verbo forma il passato del parlato con «habe» e il participio, e la quantità va in mezzo.
  fr: 'Gli avverbi brevi di quantità come «trop» di solito precedono il participio: "ho troppo mangiato".'
  it: A noi basta «troppo», dopo il verbo intero. Inglese e tedesco usano due parole, e il francese lo mette prima del participio.
  pt: «Demais», troppo, qui segue la parola a cui si riferisce. Può essere anche un elogio, come in "bom demais", troppo buono.
  ja: «-すぎた» viene da un verbo che significa "oltrepassare". Attaccalo al tema di un verbo per dire che hai esagerato.
cook-tonight:
  from: cb2ccb
  labels: io | cucinare | questa | sera
  keywords: cena, cucinare, preparare, fornelli, pasto
  glosses: at-the = alla | who = che
  en: Con «I'll» ti offri di farlo, mentre "I'm cooking" sarebbe un programma. «Tonight» vale sia "stasera" sia "stanotte".
  tr: Cucinare è "fare il pasto". «Ben» sta subito prima del verbo, nel posto dell'enfasi, per dire chi lo farà.
  es: 'Come da noi, «yo» in fondo mette in risalto chi cucina: io, non un altro. Per stasera basta il presente.'
  de: Il tedesco dice "oggi sera". Con "heute Nacht" cucineresti mentre tutti dormono.
  fr: Il francese non può accentare "je" con la voce, quindi per offrirsi usa la formula «c'est moi qui», sono io che.
  it: Ci basta spostare «io» dopo il verbo per dire "ci penso io"; al francese serve un giro di frase. «Sta-» è un "questa" accorciato.
  pt: '"Stasera" è alla lettera "oggi alla notte". «Noite» comincia al tramonto e vale sia "sera" sia "notte".'
  ja: «私が» indica che a farlo sarà proprio chi parla. «作る» è semplicemente "fare", e la cena è sottintesa.
never-drink:
  from: f2249e
  labels: io | mai | bere | alcol
  keywords: astemio, astemia, birra, vino, analcolico, liquori
  en: «Never» precede il verbo e nega da solo, senza "do" né "not". Anche il semplice "I don't drink" fa pensare all'alcol.
  tr: Qui «hiç» significa "mai" insieme alla negazione «-me-». «İçki», bevanda alcolica, ha la stessa radice del verbo.
  es: «Tomo», anche "prendo", è il normale "bevo" in America Latina; la Spagna dice "bebo". Con «nunca» in testa non serve "no".
  de: «Nie» nega da solo e segue il verbo, che in questa frase deve restare al secondo posto.
  fr: «Jamais» prende il posto di "pas" e fa coppia con «ne». La doppia o di «alcool» si pronuncia come una sola o breve.
  it: «Non» e «mai» circondano il verbo, come in francese. A inglese, tedesco, spagnolo e portoghese qui basta una sola negazione.
  pt: «Nunca» prima del verbo basta da solo a negare. «Álcool» ha l'accento sulla prima sillaba.
  ja: «お酒» è qualsiasi alcolico, non solo il sakè. «全く» e la desinenza negativa insieme fanno "mai".
more-bread:
  from: a896d7
  labels: un po' | ancora | pane | per favore
  keywords: altro, cestino, panini, bis, ristorante
  en: «Bread» non è numerabile, quindi vuole «a little», senza "di". Per i panini diresti "a few more".
  tr: «Biraz» è «bir-» (un) più «-az» (poco), scritti uniti. Prima del pane non serve "di".
  es: «Un poco» vuole «de» davanti a un nome, e «más» si infila tra i due.
  de: Per chiederne dell'altro si usa «noch», proprio come "ancora". In origine «bisschen» era un piccolo morso.
  fr: «Encore» chiede dell'altro e viene per primo, come "ancora". In «pain» la vocale è nasale e la n non si sente.
  it: Tra «po'» e il pane ci serve «di», come in francese e in spagnolo. Inglese, tedesco e turco ne fanno a meno.
  pt: «Mais», "più", qui vale "ancora" e apre la richiesta, come in "mais um", un altro. Pronuncia «pão» col naso.
  ja: «もう» davanti a una quantità significa "ancora", altrove spesso "già". «パン» è un prestito dal portoghese.
how-to-eat:
  from: 55ae7e
  labels: come | uno (chiunque) | mangiare | questo
  keywords: piatto, galateo, buone maniere, bacchette, cucina tipica
  glosses: en:do = aus. | one = si
  en: Questo «you» non è chi ascolta ma la gente in generale, come il nostro "si".
  tr: 'La «-n-» di «yenir» lo rende passivo: chiedi come viene mangiato.'
  es: «Se» toglie dalla frase chi mangia, come il nostro "si". L'accento distingue l'interrogativo «cómo» da "como", che può voler dire "mangio".
  de: «Man» indica la gente in generale, come il nostro "si". «Isst» suona proprio come "ist", è.
  fr: Anche il francese chiede come "si mangia", ma il soggetto «ça» precede il verbo. È il modo abituale di dire come si fa una cosa.
  it: «Si» rende generica la domanda. Per farlo l'inglese usa "tu", il turco un passivo e il giapponese tace il soggetto.
  pt: Qui «como» è "come", anche se si scrive come "io mangio". Con «se» la domanda non riguarda nessuno in particolare.
  ja: «どうやって», "facendo come", chiede un metodo. Senza soggetto, la domanda vale per chiunque.
pizza-to-go:
  from: 8e4f74
  labels: due | pizze | da asporto
  keywords: portare via, take away, pizzeria, ordinare, pizza
  en: «To go» è americano, e il suo contrario è "for here". I britannici dicono "to take away".
  tr: L'asporto è un «paket», e «olsun» dice come lo vuoi. Dopo un numero «pizza» resta al singolare.
  es: '"Da asporto" è «para llevar», alla lettera "per portare". Se vuoi mangiare sul posto, di'' "para comer aquí".'
  de: «Mitnehmen» è un verbo usato come nome, perciò ha la maiuscola. Il plurale può essere «Pizzen» o "Pizzas".
  fr: Al banco si sceglie tra «à emporter» e "sur place", sul posto.
  it: "Qui facciamo il plurale cambiando l'ultima vocale: «pizze». Inglese, spagnolo, francese e portoghese aggiungono una s."
  pt: In Brasile l'asporto è "per il viaggio", mentre in Portogallo si dice "para levar". «Duas» è il femminile di "dois".
  ja: «二枚» conta le cose piatte, dalle pizze ai biglietti. «持ち帰り» unisce "portare" e "tornare a casa".
share-dessert:
  from: 1217ad
  labels: noi | dividere | un | dolce
  keywords: dessert, torta, a metà, condividere, ristorante
  glosses: pt/uma = una
  en: Qui «'s» sta per "us", noi, non per "is". «Dessert» ha due s, a differenza di "desert", il deserto.
  tr: 'La desinenza «-alım» serve a proporre: "facciamo". «Tatlı» è l''aggettivo "dolce" usato come nome, proprio come da noi.'
  es: 'La proposta sta in una vocale: "compartimos" è l''affermazione "noi dividiamo", «compartamos» è "dividiamo!".'
  de: «Lass uns», alla lettera "lasciaci", introduce una proposta e manda il verbo in fondo. «Nachtisch» è "nach" (dopo) più "Tisch" (tavola).
  fr: Come da noi, la forma del "noi" senza pronome esprime una proposta. La e prima di «-ons» mantiene dolce la g.
  it: "«Dividiamo» è sia un'affermazione sia una proposta: lo decide il tono. Spagnolo e turco hanno due forme diverse."
  pt: «Vamos» davanti a un infinito esprime una proposta. In spagnolo "sobremesa" non è il dolce, ma le chiacchiere dopo il pasto.
  ja: 'La desinenza «-よう» serve a proporre: "facciamo". Sia «デザート» sia «シェア» vengono dall''inglese.'
rice-cold:
  from: e5e29c
  labels: mio | riso | essere | freddo
  keywords: reclamo, scaldare, riscaldare, tiepido, cameriere
  en: Davanti al possessivo «my» non va l'articolo. «Rice» vale per il riso crudo e per quello cotto, come da noi.
  tr: Il riso cotto è «pilav-», quello crudo "pirinç". La desinenza «-ım» significa "mio".
  es: «Está» descrive lo stato in cui si trova il riso. "Es frío" farebbe pensare a un piatto che va servito freddo.
  de: Davanti a «mein» non va l'articolo. «Reis» si legge "rais", e «kalt» sembra "caldo" ma significa freddo.
  fr: «Mon» si accorda con il maschile «riz» e non vuole l'articolo. Le ultime lettere di «riz» e «froid» sono mute.
  it: "Noi mettiamo l'articolo davanti al possessivo: «il mio». Inglese, spagnolo, tedesco e francese non lo fanno."
  pt: Un cibo che si è raffreddato è «frio», uno raffreddato apposta è "gelado". In Portogallo si comincia con "o meu".
  ja: «冷めています» è un verbo per ciò che era caldo e si è raffreddato. «ご飯» è il riso cotto, e anche un pasto qualsiasi.
smells-good:
  from: 4de98d
  labels: quello | odorare | buono
  keywords: odore, aroma, profumino, profumare, cucina, complimento
  glosses: what = che | pt/cheiro = odore | ja/匂い = odore
  en: 'Dove noi usiamo un nome, l''inglese usa un verbo. In questo senso «smells» vuole un aggettivo: «good», non "well".'
  tr: Non tralasciare «güzel», perché «kokuyor» da solo di solito significa che qualcosa puzza.
  es: Qui «rico» significa "buono", come si dice del cibo; altrove anche "ricco". «Huele», odora, viene da "oler" e acquista una h muta.
  de: «Riecht» non dice se l'odore è buono, quindi qui serve «gut». Il verbo "duften" significa già da solo "profumare".
  fr: «Sent» viene da "sentir", che oltre a "sentire" significa "avere un odore". Qui vuole «bon», mai "bien".
  it: Noi esclamiamo con un nome, «profumo», che vale per un sugo come per una persona. Inglese, spagnolo, tedesco e francese qui usano un verbo.
  pt: Come da noi, «que» e un nome fanno un'esclamazione senza verbo né articolo. L'aggettivo va in fondo.
  ja: Un aggettivo e un nome sono tutta la frase. Per un cattivo odore c'è una parola apposita, "kusai".
already-eaten:
  from: acbf6f
  labels: tu | mangiare | già
  keywords: pranzo, cena, pasto, fame, pranzato, cenato
  glosses: have = hai | it:have = avere | ate = mangiato
  en: «Already» lascia intendere che ti aspetti un sì. Con "yet" la domanda è neutra.
  tr: Fare un pasto è "mangiare cibo". In questo passato il "tu" resta sul verbo, e «mi» segue senza desinenza.
  es: Qui l'America Latina usa il passato semplice, la Spagna dice "¿ya has comido?". In Messico e in Spagna spesso si intende il pranzo.
  de: «Schon» è il nostro "già", anche nelle domande. Con i due puntini, "schön" significa bello.
  fr: «Déjà» sta tra ausiliare e participio, come "già". Se aggiungi un piatto, può voler dire "hai mai mangiato" quel piatto.
  it: «Già» si infila tra «hai» e il participio, come in francese. Spagnolo e portoghese lo mettono prima del verbo.
  pt: «Já» con il passato semplice equivale a "hai già mangiato". Per rispondere di sì basta dire «já».
  ja: «ご飯», alla lettera riso cotto, indica qualsiasi pasto. Se non hai mangiato rispondi "mada", non ancora.
which-wine:
  from: 2d8475
  labels: quale | vino | essere | dolce | più
  keywords: secco, amabile, scegliere, bottiglia, confronto
  glosses: what = che | which-of-two = quale
  en: Un aggettivo breve di solito prende «-er» al posto di "more", più. «Which» presuppone una scelta tra poche cose.
  tr: «Daha» fa di ogni aggettivo un comparativo, come "più". Con «hangi» la particella interrogativa non serve.
  es: Davanti a un nome "quale" si dice di solito «qué», ma buona parte dell'America Latina dice anche "cuál vino".
  de: Il tedesco fa il comparativo con «-er», per quanto lungo sia l'aggettivo. Sulla carta dei vini "lieblich" significa amabile.
  fr: Il francese chiede "il più dolce" anche tra due. «Doux» è dolce per il vino, morbido o delicato per altre cose.
  it: Il paragone lo fa «più» e l'aggettivo non cambia. Inglese e tedesco aggiungono un suffisso, il giapponese non aggiunge nulla all'aggettivo.
  pt: «Mais» forma il comparativo. Sulle etichette brasiliane il vino da tavola dolce è indicato con "suave".
  ja: Gli aggettivi non hanno comparativo. «どちら» propone una scelta tra due, e così «甘い» significa "più dolce".
glass-red-wine:
  from: 87d44e
  labels: un | calice | rosso | vino | per favore
  keywords: bicchiere, bere, ordinare, bar, enoteca, ristorante
  glosses: es/Una = una | pt/Uma = una
  en: «Of» lega il bicchiere al contenuto, e il colore precede il vino. Un "wine glass" è solo il bicchiere da vino.
  tr: La misura sta subito prima della bevanda, senza "di". Il «kadeh» è per il vino; acqua e tè si servono nel "bardak".
  es: Il vino rosso è «tinto», non "rojo", e il colore segue il nome. La «copa» ha lo stelo, a differenza del "vaso", il bicchiere comune.
  de: Colore e bevanda formano una sola parola, «Rotwein», che segue «Glas» direttamente, senza "di".
  fr: 'Come da noi il colore segue il nome: «rouge» viene dopo «vin». Al bar basta "un verre de rouge".'
  it: «Rosso» segue il vino, mentre inglese, tedesco, turco e giapponese lo mettono prima. E dopo «calice» ci serve "di", che il tedesco non usa.
  pt: Il vino rosso è «tinto», non "vermelho", e il colore viene dopo. In Portogallo chiedi "um copo" anziché «uma taça».
  ja: Prima la bevanda, poi la quantità. «一杯» è "uno" più il classificatore di bicchieri, tazze e ciotole.
good-but-salty:
  from: e8f752
  labels: essere (buono) | buono | ma | essere (salato) | molto | salato
  keywords: sale, sapore, gusto, saporito, condimento, parere
  glosses: es/Está = è | es/está = è | de/ist = è | fr/est = è | pt/Está = è | pt/está = è
  en: «But» apre la seconda frase, dopo una virgola. Il secondo «it's» si può togliere senza cambiare il senso.
  tr: «Ama» unisce due frasi, e in nessuna serve una parola per "è". «Tuzlu» è «tuz-», sale, più «-lu», con.
  es: «Pero» è "ma" e qui aggiunge un difetto, mentre "sino" correggerebbe una negazione. In entrambe le frasi c'è «está», per il sapore di questa porzione.
  de: Dopo «aber» non occorre ripetere «es ist». L'altro "ma", "sondern", serve a correggere una negazione, come "bensì".
  fr: Un solo «c'est» vale per entrambi i lati di «mais». «Salé» ha due sillabe, a differenza di "sale", sporco.
  it: Il nostro «ma» sia obietta sia corregge, mentre spagnolo e tedesco hanno due parole. E a «è» non serve un soggetto come l'inglese "it".
  pt: «Mas» apre la seconda frase. Molti brasiliani lo pronunciano proprio come "mais", più.
  ja: «けど», "ma", chiude la prima frase anziché aprire la seconda, quindi la pausa viene dopo.
