have-children:
  from: 0d2da4
  labels: Lei | avere | figli
  keywords: bambini, figlio, figlia, genitore, prole
  glosses: do = aus. | your = Suo | child = figlio | you-have = ha
  en: «Do» segnala solo la domanda. «Children» vale sia "figli" sia "bambini".
  tr: Il turco non ha un verbo comune per "avere", quindi chiede se tuo figlio esiste. Il singolare vale per qualsiasi numero.
  es: Come "figli", «hijos» comprende anche le figlie, a ogni età. I "niños" sono i bambini, di chiunque siano.
  de: Per domandare basta mettere «haben» in testa. «Kinder» vale sia "figli" sia "bambini".
  fr: Qui il nome non può stare da solo, quindi prende «des». Gli «enfants» possono avere qualsiasi età.
  it: Noi distinguiamo i «figli» dai bambini, mentre inglese, tedesco e francese usano la stessa parola per entrambi. E a «ha» non serve il pronome.
  pt: Come da noi, il maschile plurale «filhos» comprende le figlie. Le "crianças" sono i bambini in generale.
  ja: Chiedi se esistono dei figli. «お子さん» si usa solo per quelli degli altri, quindi fa le veci di "Suoi".
my-wife:
  from: c4eaca
  labels: questa | essere | mia | moglie
  keywords: presentare, consorte, coniuge, sposato, Le presento, compagna
  glosses: my = mia | the = la | spouse-my = coniuge-mia
  en: Come da noi, una presentazione comincia con «this», questa, e non con "she", anche se la persona è lì accanto.
  tr: «Eşim» è "il mio coniuge", moglie o marito. "Karım" è solo "mia moglie", ed è meno formale.
  es: «Esposa» è la moglie, non la sposa nel giorno delle nozze; in Spagna si dice spesso "mi mujer". Al plurale significa anche "manette".
  de: «Frau» è "donna", ma con «meine» significa "moglie". Il neutro «das» presenta chiunque.
  fr: «Voici», ecco, viene da "vedi qui". «Femme» significa sia "donna" sia "moglie".
  it: Con "moglie" al singolare «mia» perde l'articolo, che il portoghese può tenere. E abbiamo una parola apposta, dove tedesco e francese qui dicono "donna".
  pt: «Esta», «a» e «minha» sono tutti al femminile, con l'articolo che noi togliamo. Altrettanto comune è "minha mulher", che qui significa "mia moglie".
  ja: «妻» è la parola per la propria moglie, quindi "mia" non serve. Quella di un altro è "okusan".
two-sisters:
  from: 9bd22c
  labels: io | avere | due | sorelle
  keywords: sorella, fratelli, famiglia, quanti, maggiore, minore
  en: Come "sorelle", «sisters» non dice nulla dell'età. Per distinguerle si aggiunge "older" o "younger".
  tr: «Kardeş-» vale per fratelli e sorelle, e «kız», ragazza, precisa il genere. Dopo «iki» il nome resta al singolare. La sorella maggiore è l'"abla".
  es: «-as» dice che sono entrambe donne. "Dos hermanos" potrebbero essere due fratelli, o un fratello e una sorella.
  de: «Schwestern» forma il plurale con «-n». Per fratelli e sorelle insieme la parola comune è "Geschwister".
  fr: La o e la e di «sœurs» si scrivono in un solo segno. La s del plurale è muta, quindi all'orecchio il numero lo dice solo «deux».
  it: Qui facciamo il plurale cambiando la vocale in «-e», anziché aggiungere una s. E non dobbiamo dire se sono maggiori o minori, come invece fa qui il giapponese.
  pt: Il numero due cambia con il genere. Le sorelle vogliono «duas», i fratelli "dois".
  ja: 'Il giapponese di norma precisa: «姉» è la sorella maggiore, la minore è "imōto". «二人» conta solo le persone.'
not-married:
  from: 57ef37
  labels: io | essere | non | sposato
  keywords: single, nubile, celibe, stato civile, sposato, marito
  glosses: married-be-not = sposata-sono-non | es/casada = sposata | fr/mariée = sposata | pt/casada = sposata
  en: «Not» segue "am" direttamente. Nella negazione "be" non ha bisogno dell'ausiliare "do".
  tr: «Evli», sposato, è alla lettera "con casa", come "accasato". Gli aggettivi si negano con «değil-», che prende la desinenza per "io".
  es: «Casada», sposata, risale a "casa", come "accasata". Un uomo dice "casado", e al posto di «estoy» si sente anche "soy".
  de: «Verheiratet» è lo stato, mentre "geheiratet" indica l'atto di sposarsi. Su un modulo, celibe o nubile è "ledig".
  fr: Un uomo scrive "marié", con lo stesso suono. Come nome, "la mariée" è la sposa.
  it: «Sposata» rivela che parla una donna, cosa che inglese, tedesco e turco non fanno. In spagnolo, portoghese e turco la parola deriva da "casa".
  pt: Lo stato civile di solito vuole «sou». "Estou casada" è per un periodo, come in "sposata da dieci anni". Un uomo dice "casado".
  ja: «-ていません» nega uno stato presente. Togli «-てい-» e dici che non ti sposerai.
live-with-parents:
  from: 8a9a1e
  labels: io | vivere | con | miei | genitori
  keywords: casa, mamma, papà, abitare, famiglia, dai miei
  glosses: my = miei | at = presso
  en: Il semplice «live» presenta la cosa come stabile; "I'm living" la farebbe sembrare provvisoria. "Parents" sono i genitori, non i parenti.
  tr: Qui per i genitori si dice "la mia famiglia". Sia «-m-» (mia) sia «-le» (con) sono suffissi del nome.
  es: Il plurale di "padre" indica entrambi i genitori. In America Latina è altrettanto comune "mis papás".
  de: «Bei» dice che la casa è loro, come "dai miei". "Mit" farebbe pensare a una convivenza alla pari.
  fr: «Chez» racchiude "a casa di" in una paroletta, come il "da" di "dai miei".
  it: Con «genitori» abbiamo una parola apposta, dove spagnolo e portoghese dicono "padri". E «i miei» vuole l'articolo, che le altre lingue qui non usano.
  pt: «Pais» è il plurale di "pai", padre. Con l'accento, "país" è un paese.
  ja: «と», con, viene dopo il nome. «両親» si scrive "entrambi" più "genitore".
daughter-five:
  from: ea77df
  labels: mia | figlia | essere | cinque | anni
  keywords: età, bambina, bimba, figlio, quanti anni
  glosses: my = mia
  en: 'In inglese l''età non si ha: si è, e basta il numero. La forma completa è "five years old", non "five years".'
  tr: Lei è "all'età cinque". «Yaş-» conta gli anni di vita, mentre quelli del calendario sono "yıl".
  es: Come da noi, l'età si ha. Non dimenticare la tilde su «años», perché senza la parola è volgare.
  de: In tedesco si "è" la propria età, e "Jahre alt", alla lettera "anni vecchia", si può omettere.
  fr: Come da noi ha cinque anni, e «ans» non si può omettere. «Fille» è sia "ragazza" sia, come qui, "figlia".
  it: Con «ha» gli «anni» si possiedono, come in spagnolo, francese e portoghese. Inglese e tedesco dicono che la bambina "è cinque".
  pt: Gli anni si hanno, con «tem», e al compleanno si fanno, con "fazer anos".
  ja: «-歳» è un classificatore usato solo per l'età. Qui il semplice «娘» è la figlia di chi parla; quella di un altro prende "-san".
look-like-father:
  from: 474124
  labels: tu | somigliare | a | tuo | padre
  keywords: papà, somigliare, somiglianza, uguale, tale e quale
  glosses: like = come | en:look = appari | de:look = appari | es/Te = ti | pt/se = ti | pt/parece = sembri
  en: «Look like» riguarda solo l'aspetto. "You take after your father", hai preso da tuo padre, comprende anche il carattere.
  tr: Come da noi, si somiglia "a" qualcuno. In «babana» le ultime due lettere significano "tuo" e "a".
  es: «Pareces» da solo è "sembri". Il riflessivo «te» e «a» lo trasformano in somigliare a qualcuno.
  de: «Siehst» e «ähnlich» racchiudono il padre. Il dativo «deinem» fa le veci di "a".
  fr: Come "assomigli", «ressembles» vuole «à» dopo di sé.
  it: Con «assomigli» ci basta un verbo, dove inglese e tedesco qui usano "apparire" più un'altra parola. E "tuo" perde l'articolo davanti a "padre".
  pt: In portoghese si somiglia "con" qualcuno. I brasiliani dicono anche "você é a cara do seu pai", sei la faccia di tuo padre.
  ja: La somiglianza è uno stato che dura, quindi il verbo prende «-てる». Anche il padre di un amico intimo vuole «お-» e «-さん».
brother-taller:
  from: 5e6808
  labels: mio | fratello | essere | più alto | di | me
  keywords: altezza, statura, confronto, basso, fratelli
  en: Gli aggettivi brevi di solito fanno il comparativo con «-er». «Than me» è l'inglese di tutti i giorni, "than I" è formale.
  tr: Alla lettera è "alto da me", e «-den» fa da solo il paragone. «Abim» è un fratello maggiore, "kardeşim" uno minore.
  es: «Más» è il nostro "più". In questo paragone dopo «que» viene il pronome soggetto «yo», non "mí".
  de: L'aggettivo "groß" è sia "grande" sia "alto". In «größer» prende i due puntini insieme a «-er».
  fr: Qui «grand» riguarda la statura. In "mon grand frère" significa invece "maggiore".
  it: Davanti a un pronome usiamo «di», dove spagnolo e francese dicono "che". E non dobbiamo precisare se è maggiore o minore, come invece fanno qui turco e giapponese.
  pt: «Alto» vale per la statura e per il volume, come da noi. Il nostro "di" può essere «que» o il più completo "do que".
  ja: L'aggettivo non cambia, quindi il paragone lo fa solo «より». «兄» è un fratello maggiore; il minore è "otōto".
only-child:
  from: dc57ce
  labels: io | essere | unico | figlio
  keywords: figlio unico, senza fratelli, sorelle, fratelli, famiglia
  glosses: one-person-child = una-persona-figlia | es/única = unica | fr/unique = unica | pt/única = unica
  en: Come aggettivo «only» di solito segue "the" o un possessivo, ma questa espressione vuole «an». "Child" vale anche da adulti.
  tr: Qui la desinenza «-um» è "sono", ma significa anche "mio". Le stesse due parole possono voler dire "il mio unico figlio".
  es: Come da noi, una donna è "figlia unica", senza articolo. Un uomo dice "hijo único".
  de: «Einzel-» è il "singolo" di "Einzelzimmer", camera singola. Come un mestiere, qui la parola sta senza articolo.
  fr: Come da noi, «unique» qui significa solo "senza fratelli". Un uomo dice "fils unique".
  it: In «figlia unica» entrambe le parole rivelano che parla una donna. In inglese, tedesco e turco la frase è uguale per uomini e donne.
  pt: Come da noi, entrambe le parole mostrano che parla una donna, e l'aggettivo viene dopo. Un uomo dice "filho único".
  ja: «一人» è "una persona" o "da solo". «-っ子» indica un tipo di figlio, come in "suekko", il più piccolo.
expecting-baby:
  from: 54f36c
  labels: noi | aspettare | un | bambino
  keywords: incinta, gravidanza, dolce attesa, nascita, figlio, bebè
  glosses: are = stare | en:are = essere | es:we-are = stiamo | pt:we-are = stiamo
  en: «We're expecting» basta da solo. Anche senza oggetto, si capisce che si tratta di un bambino.
  tr: Il nome nudo sta subito prima del verbo, senza "un". La desinenza «-uz» ne fa un annuncio di entrambi i genitori.
  es: «Esperando» è insieme aspettare e sperare. Accenta la fine di «bebé», perché "bebe" significa "beve".
  de: Il prefisso «er-» trasforma "warten", aspettare, in "attendersi". È comune anche "wir bekommen ein Baby", ne riceviamo uno.
  fr: Come da noi, è lo stesso verbo di chi aspetta l'autobus. La s di «nous» vi si lega come una s sonora.
  it: Usiamo lo stesso verbo per un «bambino» e per l'autobus, a differenza di inglese e tedesco. Le altre lingue qui usano una parola per "bebè".
  pt: In Brasile si scrive «bebê», con la e finale chiusa. In Portogallo "bebé", con la e aperta.
  ja: I genitori non sono nominati. È prevista la nascita di un bambino, con «予定», la parola per ogni programma.
husband-cooks:
  from: f46a6b
  labels: mio | marito | cucinare | bene
  keywords: cuoco, cucinare, fornelli, bravo, coniuge, compagno
  en: 'Come da noi, per descrivere un verbo "good" diventa «well». L''inglese qui ama anche un nome: "he''s a good cook".'
  tr: Cucinare è alla lettera "fare cibo". La desinenza «-ar» indica un'abitudine o un'abilità, non ciò che sta facendo ora.
  es: Come "cucina", «cocina» è sia il verbo sia la stanza. In Spagna "marido" è più comune di «esposo».
  de: «Mein Mann», alla lettera "il mio uomo", è il normale "mio marito". «Gut» vale sia "buono" sia "bene".
  fr: Qui «cuisine» è un verbo, anche se è pure la stanza. "Cuire", cuocere, è ciò che fa il cibo in pentola.
  it: Noi distinguiamo «bene» da "buono", mentre tedesco e turco usano la stessa parola. E in "mio marito" il possessivo non ha l'articolo.
  pt: Come da noi, il verbo «cozinha» si scrive come la stanza. Il gruppo nh suona come il nostro gn.
  ja: 'Alla lettera: "quanto al marito, è abile nella cucina". «は» pone il tema, e «が» indica in che cosa è bravo.'
marry-in-june:
  from: c6f9e8
  labels: noi | sposarsi | in | giugno
  keywords: matrimonio, nozze, fidanzati, sposarsi, data
  glosses: are = essere | married = sposati | one = si | pt/casar = sposare
  en: La forma in "-ing" vale per un futuro già organizzato. «Getting», diventando, indica il passaggio all'essere sposati.
  tr: '«Evlen-» viene da «ev-», casa: sposarsi è "accasarsi".'
  es: «Nos casamos» è anche il passato, quindi solo il contesto dice se questo giugno deve venire o è trascorso.
  de: «Heiraten» non ha bisogno del riflessivo. Qui il mese ha l'articolo, nascosto in «im».
  fr: «On» è il "noi" del parlato e vuole il verbo al singolare. Senza «se», stareste dando in sposo qualcun altro.
  it: Il nostro verbo è riflessivo, a differenza di quello inglese e tedesco. E con i mesi diciamo spesso «a», dove inglese, spagnolo, tedesco, francese e portoghese qui dicono "in".
  pt: «Vamos» più l'infinito è il futuro di tutti i giorni. Parlando, i brasiliani spesso omettono «nos».
  ja: I mesi sono numerati, quindi giugno è «六月», mese sei. «んだ» dà il tono di chi confida una notizia personale.
grandma-taught:
  from: f2a62f
  labels: mia | nonna | insegnare | mi | questo
  keywords: imparato, ricetta, tradizione, nonni, insegnare
  glosses: my = mia | me = a-me | taught = insegnò | de:taught = insegnato | fr:taught = insegnato
  en: «Taught» regge due oggetti di fila, prima chi impara e poi la cosa, senza "to".
  tr: «Anneanne-» è "madre-madre"; la madre di tuo padre è la "babaanne". Subito prima del verbo, l'enfasi è su di lei.
  es: «Enseñó» significa sia "insegnò" sia "mostrò". Sposta l'accento, ed "enseño" è "insegno".
  de: L'oggetto «das» apre la frase, e il soggetto arriva tardi. Nel parlato «beigebracht» è molto più comune di "gelehrt".
  fr: «Appris» è sia "imparato" sia "insegnato", e «m'» mostra a chi. «Mamie» è la nonna, non la mamma.
  it: La nonna è la novità, quindi la mettiamo in fondo, mentre inglese e francese qui cominciano da lei. Davanti a "lo", "mi" diventa «me».
  pt: «Avó», con la o aperta, è la nonna. Con la o chiusa, "avô" è il nonno.
  ja: «教わった» significa "mi è stato insegnato", quindi il soggetto taciuto è chi impara. Tieni lunga la a, perché "obachan" è una zia.
father-retired:
  from: 0cebd0
  labels: mio | padre | essere | in pensione
  keywords: papà, pensionato, pensionamento, lavoro, ritirarsi
  glosses: the = la
  en: «Is retired», "è in pensione", descrive la sua vita di oggi. Senza «is», la frase riferisce il giorno in cui ha smesso.
  tr: «Emekli», pensionato, viene da «emek-», fatica. Indica chi il suo lavoro l'ha fatto.
  es: «Jubilado» ricorda "giubilo", ma significa "pensionato".
  de: Come da noi, è "in pensione". «Rente» è parente del nostro "rendita".
  fr: «Retraite» è il pensionamento, l'assegno che lo accompagna, e anche una ritirata.
  it: Usiamo una preposizione e un nome, come in tedesco e in francese. Inglese, spagnolo e portoghese qui usano un participio.
  pt: «É» tratta «aposentado» come un mestiere. In Portogallo un pensionato è "reformado".
  ja: Con gli estranei tuo padre è il semplice «父». A casa lo chiameresti "otōsan".
how-met:
  from: 44b05a
  labels: come | voi | due | conoscersi
  keywords: coppia, incontrati, relazione, storia d'amore, primo incontro
  glosses: did = aus. | fr:are = siete | it:are = essere | pt:met = conosceste | ja:met = conosceste
  en: «You» è sia "tu" sia "voi", quindi «two» mostra che intendi la coppia. Il nostro "vi" è sottinteso.
  tr: «Tanı-» è "conoscere", e «-ş-» aggiunge "a vicenda". Qui la desinenza «-nız» è un vero plurale, non di cortesia.
  es: Come da noi, al passato "conoscersi" è incontrarsi la prima volta. In Spagna agli amici si chiede "¿cómo os conocisteis?".
  de: Incontrarsi la prima volta è "imparare a conoscersi". «Ihr» è il "voi" per due o più amici.
  fr: Nel parlato l'interrogativo può andare in fondo. Il primo «vous» è la coppia, il secondo è il nostro "vi".
  it: «Vi» rende il verbo reciproco e impone l'ausiliare essere, come in francese. Il tedesco usa "avere", l'inglese qui fa a meno del pronome reciproco.
  pt: '"Você" prende una semplice s del plurale in «vocês». «Conheceram» è il primo incontro, mentre ritrovarsi è "encontrar".'
  ja: «二人», due persone, sta per "voi". «知り合った» unisce "conoscere" a un verbo che aggiunge "a vicenda".
baby-sleeping:
  from: 55b3b3
  labels: il | bambino | dormire
  keywords: dorme, nanna, pisolino, neonato, silenzio, bebè
  glosses: es:is = sta | pt:is = sta
  en: Per questo momento l'inglese ha bisogno di «is» e «-ing». "The baby sleeps" descriverebbe un'abitudine.
  tr: Qui il soggetto senza articolo si intende come "il" bambino. «Bebek», il neonato, è anche la bambola.
  es: La o di "dormir" diventa u in «durmiendo». Una neonata è "la bebé".
  de: «Baby» è neutro, maschio o femmina che sia. Il verbo "schlafen" prende i due puntini in «schläft».
  fr: «Bébé» è maschile anche per una bambina. Il solo «dort» vale "dorme" e "sta dormendo".
  it: Per l'azione in corso usiamo «sta», dove l'inglese ha "è". E «bambino» va dalla culla ai dieci anni, mentre le altre lingue qui usano una parola per il neonato.
  pt: Nel parlato «está» si riduce a "tá". I brasiliani chiamano il neonato anche "neném".
  ja: «赤ちゃん», neonato, è "rosso" più l'affettuoso «-ちゃん», dal colore della pelle di un neonato.
family-big:
  from: 5e226f
  labels: nostra | famiglia | essere | grande
  keywords: grande, parenti, tanti, fratelli, allargata
  glosses: our = nostra
  en: «Big», grande, conta i membri, non la loro stazza. In Gran Bretagna «family» può avere anche il verbo al plurale.
  tr: Una famiglia con molti membri è «kalabalık», alla lettera "affollata", come una strada piena di gente.
  es: Qui «grande» riguarda le dimensioni. Davanti al nome si tronca in "gran" e tende a significare "importante".
  de: «Unsere» prende la desinenza femminile per «Familie», ma «groß» non ne prende, perché è il predicato.
  fr: «Grande» può comprendere tutti i cugini. Una "famille nombreuse" è quella con tre o più figli.
  it: Per noi una «famiglia» così è "numerosa", dove le altre lingue, tranne il turco, qui dicono "grande". E il possessivo qui tiene l'articolo, che perde con "madre".
  pt: «Nossa» è femminile come «família». Esclamato da solo significa "accidenti!".
  ja: «うち», casa, sta per "noi". "Grande" è il prefisso «大-», quindi la frase dice che siamo una grande famiglia.
who-is-oldest:
  from: c53b0f
  labels: chi | essere | il | più | vecchio
  keywords: maggiore, primogenito, età, fratelli, più vecchio
  en: Il suffisso «-est» significa "il più", e "old" si dice anche dei bambini. In famiglia puoi sentire pure "eldest".
  tr: Come da noi, il maggiore è il più grande. «En» fa il superlativo, e la «-ü» finale aggiunge "di loro".
  es: «Mayor» è "maggiore", ed «el» ne fa "il maggiore". Tra sorelle chiedi "la mayor".
  de: L'aggettivo "alt", vecchio, prende i due puntini, e la maiuscola perché fa da nome. Tra sorelle usa "die" al posto di «der».
  fr: Il francese ha un nome per il primogenito, «aîné». Ne ha uno anche per il più piccolo, "benjamin".
  it: Tra fratelli diciamo «grande», dove inglese, tedesco e portoghese qui dicono "vecchio". A fare di «più» un superlativo basta l'articolo.
  pt: «Mais velho», più vecchio, va bene anche per un bambino. In Brasile il più piccolo ha un nome apposta, "caçula".
  ja: I fratelli sono ordinati dall'alto in basso, quindi il maggiore è alla lettera "il numero uno in alto".
grandfather-died:
  from: 1bf639
  labels: mio | nonno | venire a mancare
  keywords: morto, morte, lutto, funerale, scomparso, deceduto
  glosses: es/falleció = morì | pt/faleceu = morì | ja/亡くなりました = morì
  en: '«Passed away» è il modo delicato di dire "è morto". Attento: "passed out" significa "è svenuto".'
  tr: «Vefat», dall'arabo, è più rispettoso di "öldü", è morto. Si risponde "başınız sağ olsun".
  es: '«Falleció» non significa "fallì": significa "morì", si usa per le persone, ed è più rispettoso di "murió", che vale anche per una pianta.'
  de: «Verstorben» è un "gestorben", morto, più solenne. Come da noi, forma il passato con «ist».
  fr: «Est décédé» è un passato formato con "essere". È più discreto di "est mort", e meno burocratico del nostro "deceduto".
  it: Con «è mancato» attenuiamo la notizia usando il verbo dell'assenza. L'inglese ricorre invece all'immagine del passare oltre, con "passed away".
  pt: «Faleceu» è più delicato di "morreu", è morto. Di solito si risponde "meus sentimentos", le mie condoglianze.
  ja: Il verbo suona come "sparire" ed evita il crudo "shinu", morire. «祖父» è come ci si riferisce al proprio nonno.
they-divorced:
  from: 303d93
  labels: loro | divorziare | il | scorso | anno
  keywords: separati, lasciati, divorzio, matrimonio, ex
  glosses: got = divennero | en:divorced = divorziati | pt:divorced = divorziarono | became = divennero | parted = divorziati
  en: «Last year» non vuole né articolo né preposizione. "In the last year" indicherebbe gli ultimi dodici mesi.
  tr: Il verbo, "divorziare", viene da «boş-», vuoto o libero. «-lar», il plurale dei nomi, qui significa "loro".
  es: In spagnolo qui il verbo è riflessivo, con «se». L'anno scorso è "l'anno passato", articolo compreso.
  de: A sciogliere il matrimonio è un tribunale, quindi per "hanno divorziato" qui si usa un passivo. È comune anche "sich scheiden lassen", divorziare.
  fr: Come da noi, sposarsi è riflessivo e divorziare no. Dopo il nome, «dernier» è "scorso" anziché "ultimo".
  it: «Hanno» e «anno» suonano identici, e li distingue solo la h. Il nostro verbo non è riflessivo, a differenza di spagnolo e portoghese.
  pt: «Eles» vale per un uomo e una donna insieme. I brasiliani spesso dicono solo "se separaram", si sono separati.
  ja: Una coppia è «二人», i due, più che "loro". «離婚» si scrive "separare" più "matrimonio".
pick-up-kids:
  from: 7d4d19
  labels: io | andare a prendere | i | bambini
  keywords: figli, scuola, asilo, passare a prendere, recuperare
  glosses: fr:go = vado | pt/as = le
  en: 'Qui "pick up" è andare a prendere, non sollevare. «Up» può anche seguire «the kids», e deve seguire un pronome: "pick them up".'
  tr: «Ben» subito prima del verbo dice che sarai tu a farlo. Il tempo di «alırım» è quello delle offerte.
  es: L'offerta la fa il presente, e «yo» dice che ti proponi tu. Un oggetto che indica persone precise vuole «a».
  de: Il verbo "abholen" si spezza, e «ab» va alla fine della frase.
  fr: «Chercher» da solo è "cercare". Dopo "andare" significa, come qui, andare a prendere.
  it: Usiamo due verbi, "andare" e "prendere", dove a spagnolo e portoghese qui ne basta uno. Con «io» dopo il verbo diciamo "ci penso io".
  pt: «Crianças» è sempre femminile, anche se sono tutti maschi. Qui «busco» è "vado a prendere", non "cerco".
  ja: Andare a prendere qualcuno è alla lettera "andare ad accoglierlo". Qui «私が» non si può omettere, perché il punto è chi ci andrà.
have-boyfriend:
  from: 507fe6
  labels: tu | avere | un | ragazzo
  keywords: fidanzato, single, relazione, moroso, fidanzata, compagno
  glosses: do = aus.
  en: Un «boyfriend» è un partner sentimentale, a qualsiasi età. Un amico maschio è solo un "friend".
  tr: «Erkek arkadaşın», alla lettera "il tuo amico maschio", si intende come "il tuo ragazzo". "Sevgilin var mı?" chiede lo stesso senza nominare il genere.
  es: In questa domanda di solito non c'è articolo. «Novio», il fidanzato, è anche lo sposo a un matrimonio.
  de: «Freund» è sia l'amico sia il fidanzato. In questa domanda di solito si intende il secondo.
  fr: «Copain» è un amico, ma in questa domanda di solito si intende il ragazzo. Tra amici per domandare basta il tono che sale.
  it: Con "avere", «ragazzo» qui significa fidanzato. Tedesco, francese e turco partono invece da "amico".
  pt: «Namorado», fidanzato, ha dentro "amor", come "innamorato". C'è anche un verbo, quindi puoi chiedere solo "você namora?".
  ja: Bastano due parole e il tono che sale. «彼氏» viene da «彼», lui, che da solo può indicare il fidanzato.
visit-aunt:
  from: 06894f
  labels: noi | andare a trovare | mia | zia
  keywords: parenti, visita, far visita, zii, ospiti
  glosses: my = mia | are = essere | one = si | pays = rende | tr/ziyaret = visita | fr/visite = visita | es/visitar = visitare | pt/visitar = visitare | de/besuchen = visitare
  en: Può essere in corso o un programma, e "visit" vale per persone e luoghi. Come "zia", «aunt» serve per entrambi i lati della famiglia.
  tr: «Teyze-» è la sorella di tua madre. Quella di tuo padre è la "hala", e la moglie di uno zio la "yenge".
  es: La prima «a» appartiene ad "andare a". La seconda segna una persona come oggetto, e un museo non l'avrebbe.
  de: Il prefisso «be-» trasforma "suchen", cercare, in "andare a trovare". Per i monumenti c'è "besichtigen".
  fr: A una persona si "rende visita", con «rend visite à». Il verbo "visiter" è soprattutto per i luoghi.
  it: Noi una persona la andiamo a "trovare", e a visitarla è il medico. Inglese, spagnolo e portoghese qui dicono proprio "visitare".
  pt: Tra «vamos» e l'infinito non c'è nulla. I bambini brasiliani chiamano «tia» anche le maestre e le mamme degli amici.
  ja: Il primo «に» indica chi vedrai, il secondo perché vai. «おば» senza "-san" è la zia di chi parla.
sons-twins:
  from: 64af24
  labels: nostri | figli | essere | gemelli
  keywords: gemello, gemelle, bambini, maschi, identici, fratelli
  glosses: our = nostri | are = sono
  en: «Twins» è parente di "two", due. A differenza di "figli", "sons" indica solo maschi.
  tr: «İkiz» viene da «iki-», due, e qui non ha bisogno del plurale. Tre gemelli sono "üçüz", da "üç", tre.
  es: I «gemelos» di solito sono identici, mentre quelli diversi sono "mellizos". «Son» è il nostro "sono".
  de: «Zwillinge» è parente di "zwei", due, e tre gemelli sono "Drillinge". "Sohn", figlio, al plurale prende i due puntini.
  fr: «Fils» è uguale per uno o più figli, e la l è muta. Le gemelle sono "jumelles", come il binocolo.
  it: Al plurale il nostro possessivo riprende l'articolo «i», che perde in "nostro figlio". E «gemelli» vale anche per tre, dove inglese e tedesco cambiano parola.
  pt: Come da noi, i maschili «filhos» e «gêmeos» andrebbero bene anche per un maschio e una femmina. Due femmine sono "gêmeas".
  ja: I nomi di norma non segnano il plurale, ma «-たち» indica un gruppo di persone. «双子» si scrive "paio" più "bambino".
listen-to-mom:
  from: 9e4618
  labels: ascoltare | a | tua | mamma
  keywords: madre, ubbidire, obbedire, dare retta, fai il bravo
  glosses: your = tua
  en: «Listen to» vuole la preposizione, e qui significa "da' retta". In Gran Bretagna «mom» è "mum".
  tr: La sola lettera «-n-» è "tua". Come da noi, la mamma è un oggetto diretto.
  es: «Hazle caso» è "dalle retta", non "facci caso". «-le» anticipa «tu mamá», che così compare due volte.
  de: Qui, seguito da una persona, «hör auf» significa "da' retta a". Da solo significa "smettila".
  fr: Come "ascolta", «écoute» non vuole preposizione. All'imperativo perde la s di "tu écoutes".
  it: In famiglia è «la mamma», e non serve dire di chi. Le altre lingue, tranne il giapponese, qui dicono "tua".
  pt: Il parlato mescola «escuta», l'imperativo del "tu", con «sua», che va con "você". La forma da manuale è "escute".
  ja: Si ascoltano le cose che dice. «言うことを聞いて» è la formula per chiedere a un bambino di ubbidire.
get-along:
  from: 559c31
  labels: noi | andare d'accordo | bene
  keywords: rapporto, intesa, affiatati, trovarsi bene, amici
  glosses: get = andare | along = avanti | one = si | the = la
  en: Né «get» né «along» da soli lasciano intuire il senso. I britannici dicono "get on".
  tr: «Anla-» è "capire" e «-ş-» lo rende reciproco, quindi andare d'accordo è capirsi.
  es: Significa "andiamo d'accordo", anche se il verbo "llevar" da solo è "portare". Cambia «bien» in "mal" se non andate d'accordo.
  de: Alla lettera "ci capiamo bene", ma qui riguarda la simpatia, non la lingua.
  fr: È come il nostro "intendersi". Senza «s'» il verbo di solito significa "udire".
  it: La nostra espressione dice già che va bene, senza avverbio. Le altre lingue qui aggiungono "bene" o "buono".
  pt: «A gente», "la gente", è il "noi" di tutti i giorni, con il verbo al singolare. Andare d'accordo è alla lettera "darsi bene".
  ja: «仲» è come stanno le cose tra due persone, e qui è buono. Gli amici stretti sono "nakayoshi".
uncles-car:
  from: e84596
  labels: quella | essere | la | mio | zio | auto
  keywords: macchina, di chi, proprietario, automobile, parente
  glosses: es/el = il | de/das = il | pt/o = il
  en: Il primo «-'s» sta per "is". Il secondo indica il proprietario, che viene prima, e non lascia posto a "the".
  tr: Possessore e cosa posseduta sono segnati entrambi, da «-ın» e «-sı». «Amca-» è il fratello di tuo padre; il fratello di tua madre è il "dayı".
  es: Come da noi, prima la cosa e poi il proprietario, dopo «de». In Spagna un «carro» è un carro, e l'auto è il "coche".
  de: Il parlato preferisce «von» al genitivo "meines Onkels". Il primo «das» è "quella", il secondo è l'articolo.
  fr: Come da noi, il proprietario segue «de». In francese un "car" è un pullman.
  it: Nominiamo prima l'«auto» e poi il proprietario; inglese, turco e giapponese qui fanno il contrario. «Quella» è femminile perché lo è "automobile".
  pt: «Aquele» è lontano da entrambi, mentre "esse" è vicino a chi ascolta. «Do» fonde "de" con l'articolo.
  ja: «の» funziona come "di", ma con il proprietario prima. «あれ» indica qualcosa di lontano da entrambi.
became-grandmother:
  from: 57c91d
  labels: io | diventare | nonna
  keywords: nipote, nipotino, nonno, nascita, nonni
  glosses: 'became = divenni | a = una | become-ed-I = diventata-sono | it:am = essere | de/geworden = diventata | fr/devenue = diventata | es/convertí = convertii : convertire + io'
  en: Qui davanti al nome l'inglese vuole «a». Ogni generazione in più aggiunge un "great", come in "great-grandmother", bisnonna.
  tr: «Babaanne», madre del padre, mostra che il bambino è di tuo figlio. Con quello di una figlia diventi "anneanne".
  es: Lo spagnolo non ha un unico verbo per "diventare", e qui usa "convertirse en", trasformarsi in. Un uomo dice "abuelo".
  de: «Oma» si usa anche con gli estranei, e un uomo diventa "Opa". «Bin» e «geworden» racchiudono il nuovo ruolo.
  fr: «Devenue» prende la e del femminile, ma «grand» in «grand-mère» no. Un uomo è "devenu grand-père".
  it: Con «sono» il participio si accorda con chi parla. L'inglese qui aggiunge l'articolo, e il turco precisa se la nonna è paterna o materna.
  pt: «Virei», alla lettera "ho girato", è il "sono diventata" quotidiano del Brasile. Un uomo dice "avô".
  ja: «に» indica che cosa diventi. Molti direbbero "mago ga umaremashita", è nato un nipotino.
cousin-abroad:
  from: 4abb0c
  labels: mio | cugino | studiare | all'estero
  keywords: università, Erasmus, scambio, studente, cugina, paese straniero
  en: «Cousin» non rivela il genere. «Abroad» dice da solo "all'estero", senza preposizione.
  tr: «Okuyor» qui è "studia", altrove anche "sta leggendo". All'estero è «yurt dışında», alla lettera "fuori dalla patria".
  es: All'estero è alla lettera "nello straniero", ed «extranjero» è anche la persona. Il cugino è il "primo", la cugina la "prima".
  de: «Studiert» dice che è all'università. «Cousin» si pronuncia alla francese, e una donna è una "Cousine".
  fr: «Étranger» è l'estraneo, lo straniero e l'estero. La cugina è la "cousine".
  it: Con «all'estero» abbiamo una parola distinta da "straniero", mentre spagnolo e francese usano la stessa per entrambi. E "cugino" dice il genere, a differenza dell'inglese.
  pt: Per i brasiliani il resto del mondo è l'«exterior». In Portogallo si dice "no estrangeiro".
  ja: «留学» è una parola sola per "studiare all'estero", quindi non serve aggiungere il luogo.
never-argue:
  from: 51bb7c
  labels: loro | mai | litigare
  keywords: litigio, lite, discutere, coppia, bisticciare
  en: «Never» precede il verbo e nega da solo, quindi non c'è "don't".
  tr: Come "mai", qui «hiç» si accompagna a un verbo negativo. «-mez-» è la negazione delle abitudini.
  es: «Discuten» di solito indica un litigio, più del nostro "discutono". Con «nunca» in testa non serve "no".
  de: «Nie» segue il verbo, che qui deve stare al secondo posto. Molti aggiungono "sich", tra loro.
  fr: «Jamais» prende il posto di "pas" come compagno di «ne». La desinenza «-ent» di «disputent» è muta.
  it: «Non» e «mai» fanno insieme una negazione, come in francese. «Litigano» agli inglesi ricorda "litigate", che per loro è fare causa.
  pt: «Brigam» va dal battibecco alla rissa, come nel nostro "attaccare briga". Per due donne usa "elas".
  ja: «全然» e la negazione «-ない» insieme fanno "per niente". «あの二人», quei due, è più naturale di un pronome.
marry-me:
  from: 51a1b0
  labels: volere | tu | sposare | con | me
  keywords: proposta, matrimonio, fidanzamento, nozze, sposami, sposarmi
  glosses: will = vuoi | Q-you = Q-tu
  en: Qui «will» conserva il suo antico senso di "volere". Come da noi, si sposa qualcuno direttamente, senza "with".
  tr: Ci si sposa "con" qualcuno. «-ir» seguito da «misin» fa una richiesta, quindi non serve un verbo "volere".
  es: Ci si sposa con qualcuno, al riflessivo. "Con" e "mí" si fondono sempre in «conmigo».
  de: «Willst» è il nostro "vuoi". La risposta all'altare è "ja, ich will".
  fr: «Épouser» regge l'oggetto diretto, a differenza del quotidiano "se marier avec". L'inversione «veux-tu» si addice al momento solenne.
  it: «Mi» appartiene a «sposare» ma può scavalcare entrambi i verbi. In francese qui resta accanto all'infinito.
  pt: «Comigo» è "con me" in una parola. La grammatica formale aggiunge "se" a «casar», ma pochi lo fanno in una proposta.
  ja: «くれる» chiede l'atto come una gentilezza verso chi parla, e così sono chiari sia "tu" sia "me".
brother-who-lives-here:
  from: 0c6c3c
  labels: io | avere | fratello | che | vivere | qui
  keywords: parente, famiglia, abitare, del posto, in visita
  en: La relativa segue «brother». «Who» la apre ed è anche il soggetto di «lives», quindi non si può omettere.
  tr: 'La relativa precede il nome: "un qui vivente fratello". Il suffisso «-yan» fa le veci di "che".'
  es: Come il nostro "che", «que» apre la relativa per persone e cose. Qui "quien" non può sostituirlo.
  de: Qui «der» significa "che", ed è maschile come «Bruder». La sua frase vuole una virgola e manda il verbo «wohnt» in fondo.
  fr: «Qui» è "che" come soggetto della relativa, per persone e cose. A differenza di "que", tiene la vocale davanti a «habite».
  it: Il nostro «che» non cambia per genere o numero, mentre il tedesco accorda il relativo. Turco e giapponese mettono tutta la relativa prima del nome.
  pt: «Que» segue il nome, come il nostro "che". Il "chi" delle domande, "quem", qui non va bene.
  ja: Al giapponese non serve "che". Tutta la frase «ここに住んでいる» sta subito prima di «兄», fratello maggiore, come un aggettivo.
moved-when-little:
  from: 4146a4
  labels: noi | traslocare | quando | io | essere | piccola
  keywords: infanzia, bambina, trasloco, trasferiti, cambiare casa, da piccolo
  glosses: en:moved = abbiamo-traslocato | ja:moved = abbiamo-traslocato | are = siamo | one = si | child = bambina | little-when = piccola-quando | en/was = ero | es/era = ero | de/war = ero | fr/étais = ero | pt/era = ero
  en: La frase con «when» può stare in fondo o in testa, e il suo ordine non cambia. Qui «moved» da solo significa cambiare casa.
  tr: La temporale viene prima, e il suffisso «-ken» significa "quando", senza "ero". «Ben» mostra che piccola eri solo tu.
  es: «Cuando» non ha l'accento quando lega due frasi. «Yo» si dice perché «era» vale sia "ero" sia "era". Un uomo dice "niño".
  de: «Als» è il "quando" di un singolo periodo o evento passato, non "wenn". Manda il verbo «war» in fondo alla sua frase.
  fr: Come da noi, «quand» lega un evento singolo, «a déménagé», a uno stato all'imperfetto, «étais». Un uomo dice "petit".
  it: Dopo «quando» ci basta «ero» per passare da "noi" a "io". Spagnolo e portoghese qui aggiungono il pronome, perché il loro "era" è ambiguo.
  pt: «Mudamos» può essere presente o passato, e a decidere è la frase con «quando» ed «era». Un uomo dice "pequeno".
  ja: La temporale viene prima e finisce con il nome «時», tempo, che fa da "quando". Solo l'ultimo verbo è al passato.
mom-says-coming:
  from: b986b7
  labels: mamma | dire | che | lei | venire
  keywords: madre, sta arrivando, messaggio, ha detto, arriva
  glosses: she-comes = viene | her = suo | come-that-will-her-OBJ = futuro-venire-suo-OBJ
  en: '«That» introduce ciò che è stato detto, e a differenza del nostro "che" nel parlato spesso cade: "Mom says she''s coming".'
  tr: Ciò che dice diventa una parola, "il suo futuro venire", messa prima di «söylüyor». «-eceğ-» fa le veci di "che" e del futuro.
  es: Come da noi, qui «que» non si può omettere. «Viene» non ha bisogno di pronome, perché si parla ancora di «mamá».
  de: «Dass» vuole una virgola prima e manda il suo verbo in fondo. Con una sola s, "das" è l'articolo o "quello".
  fr: '"Que" non si può omettere, e si riduce a «qu''» davanti alla vocale di «elle».'
  it: Dopo «che» non ripetiamo il soggetto, come invece fanno qui inglese, tedesco e francese. E alla mamma diamo l'articolo.
  pt: Dopo «diz», «que» è obbligatorio. I brasiliani di solito dicono i pronomi, ma "ela" può cadere se i due verbi hanno lo stesso soggetto.
  ja: Ciò che è stato detto viene prima, chiuso da «って», una paroletta colloquiale che vale "che". Il verbo "dire" va in fondo.
