how-much:
  from: 04d7e2
  labels: che | quantità | questo | costare
  keywords: prezzo, quanto viene, caro, comprare, pagare, costare
  glosses: en/How = come | en/much = molto | de/Wie = come | de/viel = molto | es/Cuánto = quanto | fr/Combien = quanto | pt/Quanto = quanto | ja/いくら = quanto
  en: «Does» costruisce solo la domanda, e toglie la desinenza a «cost». Altrettanto comune è "how much is this?".
  tr: 'Il verbo non serve: alla lettera è "questo, che quantità?". Sentirai anche "kaç para", quanti soldi.'
  es: «Cuánto» è il nostro "quanto". «Esto» è neutro, quindi puoi indicare la cosa senza saperne il genere.
  de: «Das» vale per qualsiasi cosa tu indichi. I tedeschi chiedono anche "was kostet das?", che cosa costa?
  fr: 'Il francese parlato tiene «ça» prima del verbo. «Combien» può anche andare in fondo: "ça coûte combien".'
  it: Mettiamo il soggetto «questo» dopo il verbo. E ci basta "quanto", dove inglese e tedesco qui usano due parole.
  pt: I brasiliani dicono «isso» anche per una cosa che hanno in mano. Il Portogallo in quel caso usa "isto".
  ja: «いくら» chiede già il prezzo, quindi non serve un verbo "costare". «これ» è una cosa vicina a te.
pay-by-card:
  from: 85788e
  labels: potere | io | pagare | con | carta
  keywords: bancomat, carta di credito, POS, contactless, pagamento, cassa
  en: Dopo «by» il mezzo non ha articolo. "With" invece lo vuole, come in "with a card".
  tr: Il nostro ordine è quasi rovesciato. "Con" e "potere" sono suffissi, e "io" viene per ultimo, sulla particella «miyim».
  es: La carta bancaria è la «tarjeta», qui senza articolo. "Carta" è una lettera, un menù o una carta da gioco.
  de: «Zahlen» va in fondo. Con i due puntini, "zählen" significa "contare".
  fr: Per fare la domanda basta il tono che sale. Sui cartelli la carta bancaria è spesso solo "CB".
  it: Noi paghiamo con "la" «carta», mentre le altre lingue qui non usano l'articolo. E la stessa parola indica il materiale.
  pt: «Cartão» qui non ha articolo. In Brasile aspettati la domanda "crédito ou débito?".
  ja: '«で» segue il mezzo di pagamento. In questo verbo "potere" è una sola vocale cambiata: da "haraimasu" a "haraemasu".'
like-shoes:
  from: 24b3c4
  labels: io | apprezzare | queste | scarpe
  keywords: calzature, scarpa, belle, piacere, sneakers
  glosses: please = piacciono | love = amo | this = queste | entered = entrate
  en: Il soggetto è la persona, al contrario che con "piacere". "This" diventa «these» per accordarsi con il plurale.
  tr: Per un gradimento nato adesso si usa il passato. «Bu» non cambia davanti a un plurale.
  es: Come da noi sono le scarpe a piacere, quindi «gustan» è plurale e si accorda con loro.
  de: Come da noi, il soggetto sono le scarpe. «Gefallen» è il verbo abituale quando piace l'aspetto di qualcosa.
  fr: Il soggetto è "io", e «bien» attenua «aime» in un semplice "mi piacciono". Se le adori, di' "j'adore".
  it: «Piacciono» si accorda con le scarpe, come in spagnolo e in tedesco. In inglese, francese e portoghese qui il soggetto è la persona.
  pt: Per una prima impressione si usa spesso il passato. Il verbo richiede "de", che si fonde con "esses" in «desses».
  ja: 'Alla lettera le scarpe "ti sono entrate nell''animo": si dice così quando qualcosa ti conquista. «靴» non ha plurale.'
just-looking:
  from: f81e48
  labels: io | solo | guardare | grazie
  keywords: dare un'occhiata, curiosare, vetrine, commesso, guardo
  glosses: am = stare | en:am = essere | es:I-am = sto | pt:I-am = sto | obliged = obbligata | ja/です = è
  en: Qui «just» significa "solo", e come da noi sta tra le due metà del verbo.
  tr: «Bak-» è guardare, mentre "gör-" è vedere. «-ıyor-» dice che lo stai facendo adesso.
  es: «Solo» prima del verbo significa "soltanto", ma "estoy solo" è "sono da solo". I messicani dicono spesso "viendo" per «mirando».
  de: Qui «nur» segue il verbo, che tiene il secondo posto. Al nord sentirai "ich gucke nur".
  fr: «Juste», qui "solo", segue il verbo. Entrando in negozio di' "bonjour", anche se vuoi solo guardare.
  it: «Guardando» inganna spagnoli e portoghesi, per i quali "guardar" è custodire. E mettiamo "solo" tra i due verbi, mentre spagnolo e portoghese qui lo mettono prima.
  pt: «Olhando» è parente di "olho", occhio. Una donna dice «obrigada», un uomo "obrigado".
  ja: «だけ», solo, segue ciò che limita. Al posto del grazie di solito basta un lieve inchino.
try-on:
  from: 87cfc7
  labels: potere | io | provare | lo
  keywords: vestiti, camerino, taglia, indossare, misurare, provare
  glosses: on = addosso
  en: «On», addosso, chiarisce che si tratta di abiti, e «it» deve stare in mezzo. "Try on it" è sbagliato.
  tr: «Dene-» è provare in ogni senso. Che cosa provi lo dice il capo che hai in mano.
  es: «Me» fa di «probar», provare o assaggiare, un "provarsi". Usa "la" per un capo femminile come "camisa".
  de: Il prefisso «an-» significa "addosso", e dopo «kann» resta attaccato. Il semplice "probieren" è provare in generale, o assaggiare.
  fr: «Essayer» basta da solo. Davanti alla sua vocale sia "le" sia "la" diventano «l'», quindi il genere del capo non conta.
  it: 'Il nostro «-lo» si attacca all''infinito e cambia con il capo: "provarla", "provarle". Turco, portoghese e giapponese qui tacciono l''oggetto.'
  pt: «Experimentar» è il verbo comune per provare abiti o cibi. I brasiliani omettono il "lo" quando è ovvio.
  ja: 'Il permesso si chiede così: "va bene anche se lo provo?". «試着» unisce i caratteri di "provare" e "indossare".'
too-expensive:
  from: 869041
  labels: esso | essere | troppo | caro | per | me
  keywords: prezzo, costoso, costa troppo, contrattare, permettersi
  en: «Too» è "troppo", oltre il tuo limite. Una cosa "very expensive" potresti ancora comprarla.
  tr: «İçin», per, viene dopo il pronome. «Çok» è sia "molto" sia "troppo".
  es: «Mí», me, ha un accento che lo distingue da "mi", mio. Con la doppia r, «caro» diventerebbe un'auto.
  de: Qui il dativo «mir» dice da solo "per me", e «zu» significa "troppo".
  fr: Come "caro", «cher» vale per i prezzi e in apertura di lettera. Dopo «c'est» resta maschile per qualsiasi oggetto.
  it: 'A «è» non serve un soggetto, ma l''aggettivo ne rivela il genere: "cara" per una borsa. In inglese, tedesco e francese qui non cambierebbe.'
  pt: Qui "troppo" viene dopo "caro". Dopo «para», "me" si dice «mim».
  ja: «高-» è sia "alto" sia "caro". Il suffisso «-すぎます», eccede, ne fa un verbo.
bigger-size:
  from: 655b82
  labels: Lei | avere | una | grande | più | taglia
  keywords: misura, larga, troppo piccolo, vestiti, numero, stretto
  glosses: do = aus. | you-have = ha | de/eine = una | pt/um = un
  en: Gli aggettivi brevi di solito dicono "più" con il suffisso «-er», e "big" raddoppia la g.
  tr: Chiedi se ne esiste la taglia più grande. «Beden-», taglia, significa anche "corpo"; il numero di scarpe è "numara".
  es: «Talla» è la taglia degli abiti. Le scarpe hanno un "número", le altre cose un "tamaño".
  de: Il tedesco chiede il capo "un numero più grande". "Groß" prende i due puntini insieme a «-er».
  fr: «Taille» qui è la taglia, altrove anche il girovita; il numero di scarpe è la "pointure". La taglia successiva è "la taille au-dessus".
  it: Con «ha» ci basta una sillaba per verbo e cortesia. "Più grande" segue il nome, mentre inglese, turco e giapponese lo mettono prima.
  pt: «Maior», come "maggiore", è il comparativo irregolare di "grande". "Mais grande" qui è considerato un errore.
  ja: Gli aggettivi non hanno comparativo, quindi "più" lo aggiunge «もっと». Chiedi se la taglia esiste, non chi ce l'ha.
take-this-one:
  from: e74d54
  labels: io | prendere | questo
  keywords: comprare, scegliere, acquistare, decidere, lo compro
  en: «'ll» segnala una decisione presa sul momento. «One» sta al posto del nome dell'oggetto.
  tr: «Al-» è "prendere" e, come da noi, significa anche "comprare". Come oggetto, "bu" diventa «bunu».
  es: «Me llevo» è "mi porto via". Per un oggetto femminile di' "esta".
  de: Per "questo" il tedesco parlato dice "quello qui". Come da noi, per annunciare una scelta basta il presente.
  fr: «Celui-ci» è "questo qui", "celui-là" è "quello lì". Per un oggetto femminile di' "celle-ci".
  it: «Questo» sta da solo, mentre inglese e tedesco qui aggiungono una parola. E ci basta il presente, dove inglese e portoghese usano un futuro.
  pt: «Levar», portare via, è il "prendere" di chi compra. «Vou» davanti forma il futuro di tutti i giorni.
  ja: «します» di solito è "fare", ma dopo «に» significa decidersi per una scelta. Vale anche per ordinare da mangiare.
no-bag:
  from: 765e29
  labels: io | non | aver bisogno | sacchetto
  keywords: busta, borsa, plastica, cassa, sporta, shopper
  glosses: fr/besoin = bisogno | tr/gerek = bisogno | de/keine = nessuna
  en: Qui il nome, numerabile e singolare, tiene «a» anche in una frase negativa. «Bag» vale per carta, plastica e pelle.
  tr: Il turco dice "non c'è bisogno di sacchetto", senza alcuna persona. «Poşet-» è quello di plastica, dal francese "pochette".
  es: L'articolo non serve, perché si intende un sacchetto qualsiasi. In Spagna il maschile "bolso" è la borsetta.
  de: «Keine» unisce "non" e "una". La «Tüte» è di carta o di plastica; una borsa più robusta è una "Tasche".
  fr: «Pas» spezza l'espressione "avere bisogno". Alla cassa basta "pas besoin de sac".
  it: Con «serve» il soggetto è il sacchetto, con tanto di articolo. In inglese, spagnolo, tedesco, francese e portoghese qui il soggetto è "io".
  pt: La «sacola» è la borsa della spesa con i manici, la "bolsa" è la borsetta. In Portogallo si dice "saco".
  ja: Come da noi, il sacchetto "non serve". Molti addolciscono con "daijōbu desu", a posto così.
give-receipt:
  from: a23826
  labels: potere | io | avere | lo | scontrino
  keywords: ricevuta, fattura, cassa, prova d'acquisto, ricevuta fiscale
  glosses: could = potrei | pt:could = potrebbe | could-you = potrebbe | you = Lei
  en: «Could I have», potrei avere, è molto più gentile di "give me". La p di «receipt» è muta.
  tr: Chiedi se puoi prenderlo, e "io" sta sulla particella «miyim». La desinenza dell'oggetto «-i» indica uno scontrino preciso.
  es: Lo spagnolo chiede se l'altro potrebbe darlo. "¿Podría tener...?", ricalcato su "potrei avere", suona straniero.
  de: «Könnte» apre la domanda e manda «haben» in fondo. «Bon» sta per "Kassenbon", lo scontrino di cassa.
  fr: Mettere «je» dopo il verbo fa una domanda molto cortese. Lo scontrino di cassa si chiama anche "le ticket".
  it: Con «potrei» chiediamo di "avere", mentre spagnolo e portoghese qui chiedono all'altro di "dare". E davanti a s più consonante cambiamo l'articolo in «lo».
  pt: Chiedi all'altro di darlo, con «me» prima di «dar». In Brasile la ricevuta fiscale è la "nota fiscal".
  ja: «いただけます» è un "poter ricevere" umile. «レシート» è lo scontrino; la ricevuta per le note spese è il "ryōshūsho".
return-shirt:
  from: e1f987
  labels: io | volere | restituire | questa | camicia
  keywords: reso, rimborso, cambio, rendere, riportare, vestiti
  glosses: return = reso
  en: Qui «return» significa "restituire". Senza oggetto significa di solito "tornare".
  tr: Il nome «iade» ha bisogno di «etmek» per fare da verbo. La k di "gömlek" si ammorbidisce in ğ davanti alla desinenza dell'oggetto.
  es: Qui «devolver» è restituire, non devolvere, mentre "volver" è tornare. La «camisa» ha i bottoni; la "camiseta" è una maglietta.
  de: «Zurückgeben», dare indietro, va in fondo. Lo «Hemd» ha colletto e bottoni; in tedesco uno "Shirt" è una maglietta.
  fr: «Voudrais» è più cortese del semplice "veux", come "vorrei". La «chemise» è una normale camicia.
  it: «Restituire» è distinto da "tornare", mentre l'inglese "return" vale per entrambi. E precede l'oggetto, che in tedesco e turco viene prima.
  pt: «Devolver» implica riavere i soldi. Per cambiare la camicia chiedi di "trocar".
  ja: «返品» è "rendere merce", e "volere" è il suffisso «-たい». Restare in sospeso su «が», "ma", ammorbidisce la richiesta.
anything-cheaper:
  from: b31a66
  labels: essere | ci | qualcosa | economico | più
  keywords: meno caro, prezzo, conveniente, risparmiare, a buon mercato
  glosses: a = una | ja:one = quello
  en: In inglese gli aggettivi di norma precedono il nome, ma seguono «anything», senza il nostro "di".
  tr: «Var» dice che qualcosa esiste, e «mı» ne fa una domanda. Se non c'è nulla, la risposta è "yok".
  es: «Hay» è "c'è" in una parola. Dopo «algo», qualcosa, qui l'aggettivo non vuole "di".
  de: Qui, dopo «etwas», l'aggettivo diventa un nome, con la maiuscola. «Günstig-» è conveniente, mentre "billig" può far pensare a scadente.
  fr: Per "più economico" il francese di solito dice «moins cher», meno caro. Può stare anche senza nome.
  it: Tra «qualcosa» e l'aggettivo mettiamo «di», che spagnolo e portoghese qui non usano. E diciamo «economico», dove il francese dice "meno caro".
  pt: Per "c'è" i brasiliani usano «tem», "ha", senza soggetto. Il Portogallo e lo scritto formale usano "há".
  ja: «の» dopo un aggettivo sta al posto del nome, come "uno" in "uno più economico".
in-blue:
  from: 5b54c9
  labels: esso | esserci | in | blu
  keywords: colore, azzurro, disponibile, altro colore, tinta
  en: 'Non si muove nulla: «come in», "venire in", è la formula dei negozi per i colori e le taglie di un prodotto.'
  tr: 'Il turco chiede "il suo blu esiste?". La desinenza «-si» fa del colore un nome: quello blu.'
  es: I prodotti "vengono" in certi colori. Al commesso puoi chiedere anche "¿lo tiene en azul?".
  de: «Gibt es» è "c'è", e l'oggetto è «das». Dopo «in» il colore è un nome e vuole la maiuscola.
  fr: Il francese chiede se "esiste" in blu. Dopo «en» il colore resta maschile, qualunque sia l'oggetto.
  it: Per noi «blu» e "azzurro" sono due colori. Inglese, tedesco e francese li coprono entrambi con una sola parola di base.
  pt: «Tem» da solo chiede se il negozio ce l'ha. Il sì è la stessa parola ripetuta, "tem".
  ja: Chiedi "il blu di questo". «青» indica anche il verde del semaforo.
sell-stamps:
  from: 56a5c0
  labels: voi | vendere | francobolli
  keywords: francobollo, cartolina, posta, tabaccaio, lettera, spedire
  glosses: do = aus. | Q-you = Q-voi
  en: «You» indica il negozio nel suo insieme, come il nostro "voi". Il presente semplice chiede che cosa vende di norma.
  tr: La merce in generale resta al singolare e senza desinenze. «Pul», francobollo, è anche una squama o un lustrino.
  es: Il plurale «-en» si rivolge al negozio e al personale. I francobolli sono "sellos" in Spagna e spesso "timbres" in Messico.
  de: Il prefisso «ver-» trasforma "kaufen", comprare, in "vendere". «Brief-» è la lettera.
  fr: Qui il plurale ha bisogno di «des», che noi possiamo omettere. Anche in Francia i francobolli si trovano dal tabaccaio, il "tabac".
  it: A un negozio diamo del voi, con «-ete», anche se il commesso è uno solo. Spagnolo e portoghese fanno lo stesso con il loro plurale.
  pt: Il plurale «vocês» si rivolge al negozio. Il singolare "você" riguarderebbe il commesso in persona.
  ja: «-ています» chiede che cosa è abitualmente in vendita. Il semplice "urimasu ka" chiederebbe se sono disposti a vendere.
kilo-apples:
  from: b8e7f1
  labels: un | chilo | mele | per favore
  keywords: frutta, mercato, peso, chilogrammo, spesa, fruttivendolo
  en: «Of» lega la misura alla merce, come "di". Negli Stati Uniti si pesa in libbre, e un chilo è circa 2,2 libbre.
  tr: Dopo una misura il nome resta al singolare, e non c'è una parola per "di".
  es: Come da noi, «un» è sia articolo sia numero. Per la metà di' "medio kilo", senza articolo.
  de: La merce segue la misura senza "di". Sono solo i due puntini a fare di «Äpfel» il plurale di "Apfel".
  fr: Una quantità vuole il semplice «de», non "des". Aggiungi "de terre" a «pommes» e ottieni le patate.
  it: Tra «chilo» e «mele» ci serve "di", che tedesco e turco qui non usano. E scriviamo ch dove inglese, spagnolo, tedesco, francese e turco hanno la k.
  pt: I brasiliani lasciano spesso frutta e verdura al singolare. «Quilo» si scrive con qu, ma il simbolo resta kg.
  ja: Prima viene la merce, e la quantità segue «を». «キロ» vale sia per i chilogrammi sia per i chilometri.
when-close:
  from: c9fb0d
  labels: a | che | ora | voi | chiudere
  keywords: orario, chiusura, quando, aperto fino a, negozio
  glosses: do = aus.
  en: 'La domanda di solito omette "at", il nostro "a", che però c''è nella risposta: "at six".'
  tr: 'Il turco chiede "a ore quante". «-ta» è "a", e lo prende anche la risposta: "beşte", alle cinque.'
  es: Come da noi, quella dell'orologio è la «hora», non il "tiempo". Il plurale «cierran» si rivolge a tutto il personale.
  de: «Wann», quando, vale anche "a che ora". Parlando sentirai pure "wann machen Sie zu?".
  fr: Il francese parlato lascia l'interrogativo in fondo, proprio dove andrà la risposta. "Fermer" è chiudere, non fermare.
  it: Con il plurale «-ete» ci rivolgiamo al negozio, non al commesso. E apriamo con "a", che inglese e portoghese qui omettono.
  pt: «Horas» è plurale anche nella domanda. I brasiliani spesso omettono la "a" del più curato "a que horas".
  ja: «閉まります» è ciò che il negozio fa da sé. Per una persona che chiude qualcosa c'è un altro verbo, "shimemasu".
suits-you:
  from: 3247e2
  labels: quel | colore | stare bene | ti
  keywords: donare, ti dona, complimento, vestiti, tinta
  glosses: pt/você = te | de/Die = la
  en: «Suits» si dice di ciò che ti dona, "fits" di ciò che è della tua taglia, mentre il nostro "sta bene" vale per entrambi. I britannici scrivono "colour".
  tr: Come da noi, le cose donano "a" una persona, da cui «sana». Dalla stessa radice viene "yakışıklı", bello.
  es: «Te queda bien» è "ti sta bene", alla lettera "ti resta bene". Detto di un capo, «queda bien» può riferirsi anche alla taglia.
  de: «Steht dir» significa "ti dona", anche senza una parola per "bene". Nel parlato l'articolo «die» fa anche le veci di "quel".
  fr: 'Qui «te va bien» significa "ti dona". «Cette» significa sia "questa" sia "quella": in francese il colore è femminile.'
  it: Con «ti sta bene» usiamo un verbo comune più un avverbio, come in spagnolo e in francese. Inglese, turco e giapponese qui usano un solo verbo, come "donare".
  pt: Il colore "si abbina con" te, come un capo con un altro. «Cor» è femminile, da cui «essa».
  ja: «その» indica qualcosa vicino a chi ascolta, quindi il "ti" è chiaro. Nel parlato una pausa sostituisce la particella.
cash-only:
  from: 9914ce
  labels: noi | solo | accettare | contanti
  keywords: niente carte, pagamento, pagare, soldi, contante, POS
  glosses: but = che | the = le
  en: «Only» precede il verbo, anche se limita «cash». I cartelli abbreviano in "cash only".
  tr: Qui "accettare" è il nome «kabul» con un verbo di appoggio. La desinenza «-uz» è "noi".
  es: Come nome, «efectivo» significa contanti, non "effettivo". Pagare in contanti è "pagar en efectivo".
  de: «Bargeld» sono i contanti, alla lettera "denaro nudo". Sui cartelli si legge "nur Barzahlung".
  fr: '«N''» con «que» significa "solo", come "non accettiamo che": i contanti non sono rifiutati. «Espèces», i contanti, altrove significa "specie".'
  it: Mettiamo «solo» subito prima di ciò che limita, «contanti». Inglese, spagnolo e portoghese qui lo mettono prima del verbo.
  pt: «Dinheiro» è semplicemente "denaro", ma alla cassa indica banconote e monete.
  ja: 'Il negozio constata un fatto: "il pagamento è solo in contanti". «のみ» è il gemello formale del quotidiano "dake".'
wrap-it:
  from: ebc84e
  labels: potere | Lei | incartare | lo
  keywords: regalo, pacchetto, confezione regalo, impacchettare, carta da regalo
  en: La w di «wrap» è muta. Per essere sicuro di avere carta e nastro di' "gift-wrap".
  tr: Chiedi di "fare pacchetto". Al ristorante, con le stesse parole ti preparano il cibo da portare via.
  es: Come da noi, «-lo» si attacca all'infinito e diventa "-la" al femminile. Aggiungi "para regalo" per la confezione.
  de: «Einpacken» può voler dire solo metterlo in un sacchetto. Per la confezione regalo fallo precedere da "als Geschenk".
  fr: «L'» precede l'infinito a cui appartiene, non «pouvez». Per la confezione regalo chiedi "un paquet cadeau".
  it: Il nostro verbo viene da "carta", mentre spagnolo e inglese qui dicono "avvolgere". E il pronome si salda all'infinito.
  pt: Il brasiliano parlato omette l'oggetto, e "embrulhá-lo" suona libresco. Aggiungi "para presente" se è un regalo.
  ja: Il "potere" è di chi parla, non del commesso. «もらえます» chiede se si può ricevere il favore di incartare.
bought-yesterday:
  from: 285acc
  labels: io | comprare | lo | ieri
  keywords: acquistato, acquisto, reso, rimborso, scontrino, comprare
  glosses: en:bought = ho-comprato | pt:bought = ho-comprato | ja:bought = ho-comprato
  en: Un tempo concluso come «yesterday» vuole il passato semplice. Il nostro "ho comprato", "I have bought", qui non si può usare.
  tr: Il verbo completo per comprare è "satın almak", ma si dice solo «aldım», che come da noi è anche "ho preso".
  es: Come da noi, la frase si apre con l'oggetto, «lo». La «-é» accentata indica insieme "io" e il passato.
  de: Come noi, il tedesco parlato usa il passato composto anche con «gestern». Le sue due parti racchiudono il resto della frase.
  fr: «L'» nasconde il genere dell'oggetto, ma nello scritto lo mostra il participio. Al femminile si scrive "achetée".
  it: «L'» davanti a «ho» nasconde il genere, ma lo rivela il participio. E usiamo il passato composto con "ieri", dove l'inglese vuole il passato semplice.
  pt: 'I brasiliani saltano il "lo" quando la cosa è in vista. Il Portogallo lo tiene: "comprei-o ontem".'
  ja: Una parola di tempo e un verbo fanno una frase completa. «昨日» non vuole particelle, e «-ました» è il passato cortese.
give-discount:
  from: 9b4f5c
  labels: potere | Lei | dare | mi | uno | sconto
  keywords: contrattare, trattare, prezzo, ribasso, sconticino, riduzione
  glosses: me = a-me
  en: Qui lo sconto si "dà". «Give» regge due oggetti di fila, prima la persona e poi la cosa, senza "to".
  tr: Come da noi, lo sconto si fa. «İndirim» è alla lettera un abbassamento, ed è anche la scritta dei saldi.
  es: Come da noi, il venditore ti "fa" uno sconto. Al mercato puoi chiedere anche "una rebaja".
  de: 'Qui lo sconto, «Rabatt», non si "fa": si "dà". Il destinatario «mir» precede la cosa data.'
  fr: «Faire un prix» a qualcuno significa fargli uno sconto. La parola formale per sconto è "réduction".
  it: Noi uno sconto lo "facciamo", come spagnoli e turchi. Inglese, tedesco e portoghese qui usano "dare".
  pt: I brasiliani addolciscono spesso «desconto» in "descontinho". Di solito lo si ottiene pagando "à vista", tutto subito.
  ja: «値引き» è lo sconto, e si scrive "prezzo" più "sottrarre". In Giappone si contratta di rado, tranne nei mercatini e nei negozi di elettronica.
real-leather:
  from: f07444
  labels: essere | questo | vera | pelle
  keywords: cuoio, autentica, finta, materiale, sintetica, similpelle
  glosses: some = del
  en: Qui il nome del materiale non vuole articolo. Sulle etichette c'è "genuine" dove la gente dice «real».
  tr: «Mi» fa la domanda e segue ciò che è in dubbio. Come "pelle", «deri» vale per il materiale e per il corpo.
  es: «Auténtico» segue il nome. In Messico e in Spagna il pellame fine è di solito "piel", come la nostra "pelle".
  de: Senza articolo davanti, è «echtes» a mostrare con la desinenza «-es» che «Leder» è neutro.
  fr: Qui il materiale vuole «du». Prima del nome «vrai» significa "autentico", dopo di solito "veritiero".
  it: Noi distinguiamo la «pelle» morbida dal cuoio rigido. Inglese, tedesco e francese usano per entrambi la stessa parola, diversa da quella per il corpo.
  pt: Qui «legítimo» significa "autentico", e va in fondo. In Portogallo gli articoli di pelle sono di solito "de pele".
  ja: «本» è noto soprattutto come "libro", ma come prefisso significa "autentico". «革» è la pelle.
sold-out:
  from: a63978
  labels: tutto | essere | esaurito
  keywords: finito, terminato, non disponibile, scorte, venduto
  en: Qui «out» aggiunge "finché non ne resta più", come in "run out", finire.
  tr: 'Il turco riferisce un evento: "è finito tutto". «Tükendi» è anche l''etichetta degli articoli esauriti online.'
  es: «Agotado» si dice della merce finita. Detto di una persona significa "sfinito".
  de: '«Ausverkauft» significa "esaurito": «aus-» aggiunge a "venduto" l''idea di "fino all''ultimo pezzo".'
  fr: «Épuisé», esaurito, viene da "puits", pozzo, come se fosse prosciugato. Uno spettacolo esaurito è "complet".
  it: Qui mettiamo il verbo prima del soggetto, come il portoghese. E «tutto esaurito» vale anche per teatri e alberghi, dove il francese cambia parola.
  pt: '«Esgotado», esaurito, viene da "gota", goccia: la merce è finita fino all''ultima. Come da noi, «tudo» segue volentieri il verbo.'
  ja: «売り切れ» è un nome fatto di "vendere" ed "esaurirsi". Si illumina sui distributori quando una bibita è finita.
who-is-next:
  from: 8e6da0
  labels: chi | essere | prossimo
  keywords: a chi tocca, fila, coda, turno, sportello
  glosses: turn = turno
  en: «Next» sta da solo, senza articolo né nome. «Who's» suona esattamente come "whose", di chi.
  tr: «Sıradaki» è fatto di «sıra-» (fila), «-da-» (in) e «-ki» (quello). I commessi spesso chiamano con questa sola parola.
  es: 'Lo spagnolo usa un verbo: "chi segue?". In Spagna chi si mette in fila chiede "¿quién es el último?", come da noi.'
  de: «Wer» significa "chi". «Nächste» fa da nome, quindi ha l'articolo e la maiuscola.
  fr: Il francese chiede di chi è il turno. «Le tour» è il turno, mentre "la tour" è la torre.
  it: Qui a «prossimo» serve l'articolo, come in tedesco e portoghese. L'inglese ne fa a meno, e lo spagnolo usa un verbo.
  pt: «Próximo» significa sia "prossimo" sia "vicino". Si usa il maschile quando non sai chi sarà.
  ja: «どなた» è il "chi" rispettoso, adatto ai clienti. La parola di tutti i giorni è "dare".
lend-euros:
  from: 011fa6
  labels: prestare | mi | dieci | euro
  keywords: prestito, soldi, contanti, debito, prestare
  glosses: me = a-me
  en: Chi dà usa "lend", chi riceve "borrow". Molti rovescerebbero la frase e chiederebbero "can I borrow ten euros?".
  tr: Prestare soldi è alla lettera "dare debito". Una cosa che torna indietro tale e quale, come un libro, si presta con "ödünç".
  es: Attaccare «-me» aggiunge una sillaba, quindi «préstame» prende l'accento scritto per mostrare che è tonica ancora la prima sillaba.
  de: 'Come da noi, «Euro» resta invariato dopo un numero. "Leihen" è sia prestare sia farsi prestare: lo chiarisce il pronome.'
  fr: Davanti a «euros» la x di «dix» suona come una s sonora e lega le due parole.
  it: Il nostro «euro» non cambia al plurale, mentre inglese, spagnolo, francese e portoghese aggiungono una s. «-mi» si salda all'imperativo.
  pt: Il brasiliano parlato comincia con «me», cosa che la grammatica formale disapprova. In Portogallo si dice "empresta-me".
  ja: La forma in «-て» è da sola una richiesta amichevole. La somma la precede direttamente, senza particella.
going-to-market:
  from: 35ac0a
  labels: io | andare | a | il | mercato
  keywords: spesa, bancarelle, mercatino, commissioni, fare la spesa
  glosses: 'going = andando | es/Voy = vado | pt/Vou = vado | pt/à = alla : a + la'
  en: «I'm going» può voler dire che sei per strada o che stai per uscire.
  tr: «Pazar-» è il mercato all'aperto, e anche la domenica. In turco un "market" è un negozio di alimentari.
  es: Come da noi, "a" e l'articolo si fondono in «al». «Voy» appartiene al verbo "ir", pur senza una lettera in comune.
  de: «Zum» è "zu dem" contratto. «Gehe» fa pensare che vai a piedi; in auto o in bici diresti "fahre".
  fr: La preposizione "à" e l'articolo "le" si fondono in «au», che si pronuncia o.
  it: «Al» fonde preposizione e articolo, che l'inglese tiene separati. E «vado» vale a piedi e in auto, mentre il tedesco distingue.
  pt: L'accento su «à» mostra due parole in una, come "alla". La «feira» è il mercato di strada; "mercado" è spesso un negozio di alimentari.
  ja: Uscendo per una commissione si dice "vado e torno". «くる» promette che tornerai.
pants-tight:
  from: 8b2a93
  labels: questi | pantaloni | essere | stretti
  keywords: jeans, calzoni, taglia, troppo piccoli, stringono
  glosses: are = sono | fits = resta | pt:this = questo | de:this = questo | tr/pantolon = pantalone | tr/dar = stretto | es/pantalón = pantalone | es/apretado = stretto | de/Hose = pantalone | de/eng = stretto | fr/pantalon = pantalone | fr/serré = stretto | pt/calça = pantalone | pt/apertada = stretto | ja/この = questi
  en: Come da noi, un solo capo è tutto al plurale. In Gran Bretagna «pants» sono le mutande, quindi di' "trousers".
  tr: Qui è l'ordine a fare la frase. Con «dar» prima di «pantolon» sarebbe soltanto "questi pantaloni stretti".
  es: «Me queda» dice come ti sta un capo. Un paio può essere «pantalón» o "pantalones".
  de: Un paio di pantaloni è una «Hose», femminile singolare. Anche il verbo quindi è al singolare.
  fr: Un paio è singolare, quindi "des pantalons" sarebbero più paia. «Serré» si dice anche del caffè ristretto.
  it: Per noi un solo paio è plurale, e «questi» e «stretti» prendono «-i». Tedesco, francese e turco qui usano il singolare.
  pt: 'Un accento distingue «esta», questa, da «está», è. «Calça» non è la calza: sono i pantaloni, in Portogallo "calças".'
  ja: «きつい» da solo significa "è stretto", e descrive anche un lavoro duro. Nei negozi gli «ズボン» si chiamano spesso "pantsu".
spent-all:
  from: 57514a
  labels: io | spendere | tutti | miei | soldi
  keywords: al verde, senza soldi, denaro, finito, spendere
  glosses: my = miei | en:spent = ho-speso
  en: «All» precede «my», e i soldi sono al singolare. Con lo stesso verbo l'inglese "spende" anche il tempo.
  tr: La stessa lettera ha due funzioni. In «paramı» la m è "mio", in «harcadım» è "io".
  es: Qui "gastar" è spendere; il tempo invece si passa, con "pasar". In molta America Latina i soldi sono "plata", alla lettera "argento".
  de: Spendere è "ausgeben", composto di "aus" (fuori) e "geben" (dare). Il «-ge-» del participio si infila tra «aus-» e il verbo.
  fr: «Argent» è sia il denaro sia l'argento. «Dépensé» non si usa per il tempo, che si passa, con "passer".
  it: «Soldi» è plurale, e così «tutti», «i» e «miei». Inglese, spagnolo, tedesco, francese e portoghese qui hanno il singolare.
  pt: «Todo» accompagna un nome e di solito porta con sé l'articolo «o», come da noi. Senza nome è "gastei tudo".
  ja: Spendere i soldi è alla lettera "usarli". La desinenza «-ちゃった» aggiunge che sono andati e che un po' te ne penti.
think-about-it:
  from: 75a612
  labels: io | pensare | a | ciò
  keywords: riflettere, decidere, forse, pensarci, valutare, ripasso
  glosses: fr:go = vado
  en: «Think about» è riflettere su qualcosa. Come da noi, in un negozio è spesso un modo cortese di uscire senza comprare.
  tr: La desinenza «-eyim» significa "lascia che io". «Biraz» attenua, e a che cosa penserai resta sottinteso.
  es: Per valutare una decisione "la si pensa", senza preposizione. "Pensar en" è più spesso avere in mente qualcosa.
  de: «Darüber», alla lettera "là sopra", fa le veci del nostro "ci". «Nach» trasforma il pensare in riflettere.
  fr: La sola lettera «y» è il nostro "ci". Valutare una scelta è «réfléchir» più che "penser".
  it: «Ci» racchiude "a questo", e «-ò» dà persona e futuro. Ci bastano due parole, dove l'inglese ne usa quattro.
  pt: '«Nisso» fonde "em" e "isso": si pensa "in ciò". In un negozio spesso basta «vou pensar».'
  ja: «-おきます» aggiunge l'idea di farlo in vista di dopo. Un commesso di solito lo intende come un no cortese.
handmade:
  from: 0e84f1
  labels: questo | tappeto | essere | mano | fatto
  keywords: artigianale, artigianato, souvenir, tessuto a mano, annodato
  glosses: by = a
  en: «Handmade» racchiude "fatto a mano" in una parola, con lo strumento davanti e senza preposizione.
  tr: «El yapımı» sono due nomi, "mano fattura", legati dalla «-ı» finale. Un «halı» ha il vello, il tappeto a tessitura piatta è un "kilim".
  es: «Hecha» è femminile come «alfombra», parola di origine araba. «Está» lo presenta come risultato del lavoro.
  de: Il composto mette la mano prima di "fatto", senza preposizione. Un mercante può dire "handgeknüpft", annodato a mano.
  fr: «Fait main», "fatto mano", è la forma breve di "fait à la main" usata da venditori ed etichette.
  it: Diciamo prima «fatto», poi «a mano». Inglese, tedesco, turco e giapponese cominciano dalla mano.
  pt: «Feito» è il participio irregolare di "fazer". «Tapete» è il tappeto, mentre in Brasile "carpete" è la moquette.
  ja: In questo composto "tsukuri", fattura, si ammorbidisce in "zukuri". «手作り» si dice anche del cibo fatto in casa.
second-is-free:
  from: 78aafd
  labels: il | secondo | essere | gratis
  keywords: due per uno, offerta, omaggio, promozione, gratuito, saldi
  en: Qui «one» sostituisce il nome e non è un numero. «Free» vale sia "gratis" sia "libero".
  tr: «İki-» è "due", «-nci-» ne fa "secondo" e «-si» aggiunge "di essi". Negli avvisi ufficiali «bedava» è "ücretsiz".
  es: Come da noi, «gratis» è senza pagare e "libre" è non occupato. Sui cartelli questa offerta è "2x1".
  de: L'articolo segue il genere dell'oggetto sottinteso, quindi può essere anche "der" o "die". Un sinonimo di «gratis» è "kostenlos".
  fr: I negozi preferiscono «offert», in omaggio, al semplice "gratuit". Non significa soltanto "in offerta".
  it: Basta l'articolo perché «il secondo» stia senza nome, mentre l'inglese qui aggiunge "one". «Gratis» è latino, e lo usano anche spagnolo, tedesco e portoghese.
  pt: Come da noi, basta l'articolo perché «segundo» stia per l'oggetto. Parlando, «grátis» è spesso "de graça".
  ja: «-目» trasforma «二つ», due cose, in "il secondo". «無料» si scrive "senza" e "tariffa".
where-fitting-room:
  from: 62b06a
  labels: dove | essere | il | camerino
  keywords: provare, cabina di prova, spogliatoio, vestiti, camerini
  glosses: en/is = è | es/está = è | de/ist = è | fr/est = è | ja/です = è | fr/la = la | de/die = la | en/the = la
  en: La «fitting room» è dove vedi se i vestiti ti vanno. Gli americani dicono anche "dressing room", i britannici "changing room".
  tr: La desinenza «-i» lega i due nomi in "cabina di prova". «Nerede» va in fondo e non ha bisogno di "è".
  es: «Probador» viene da "probar", provare. Per chiedere dove si trova qualcosa si usa «está», non "es".
  de: «Wo» significa "dove". «Umkleidekabine» viene da "umkleiden", cambiarsi, e spesso si accorcia in "Umkleide".
  fr: Prima la cabina, poi il suo scopo. «Essayage» viene da "essayer", provare.
  it: «Camerino» dice solo "piccola camera", mentre le altre lingue, tranne il tedesco, qui nominano il provare. Davanti a «è», "dove" perde la e.
  pt: Per un luogo fisso si usa spesso «fica», che altrove significa "resta". «Provador» viene da "provar", provare o assaggiare.
  ja: «試着室» si scrive "provare", "indossare" e "stanza". «どこ» resta dove andrà la risposta, subito prima di «です».
pretty-but-small:
  from: 2ff54f
  labels: esso | essere (carino) | carino | ma | essere (piccolo) | piccolo
  keywords: bello, taglia, stretto, vestiti, misura, grazioso
  glosses: es/Es = è | es/es = è | de/ist = è | fr/est = è | pt/É = è | pt/é = è
  en: 'Una frase intera dopo «but» vuole un soggetto suo, quindi «it''s» compare due volte. Puoi anche togliere il secondo: "it''s pretty but small".'
  tr: Qui ogni aggettivo è una frase intera, senza "è". «Ama» sta in mezzo e non vuole la virgola.
  es: «Pero» aggiunge un difetto, come "però". L'altro "ma", "sino", corregge una negazione, come "bensì".
  de: Dopo «aber» non occorre ripetere «es ist». La virgola prima di «aber» qui resta comunque.
  fr: «Mais», ma, unisce due frasi intere, ognuna con il suo «c'est». Dopo «c'est» gli aggettivi restano maschili per qualsiasi oggetto.
  it: «Ma» unisce due frasi senza soggetto espresso; inglese e francese qui lo dicono due volte. Il genere dell'oggetto lo rivelano gli aggettivi.
  pt: «Mas» è "ma", e "mais" è "più". In buona parte del Brasile suonano uguali.
  ja: Dopo «です», «が» significa "ma" e non segna il soggetto. Chiude la prima frase, quindi la pausa viene dopo.
buy-if-fits:
  from: c0fd0d
  labels: io | comprare | lo | se | esso | andare bene
  keywords: taglia, provare, vestiti, acquistare, misura, prendere
  en: Entrambe le frasi riguardano il futuro, ma solo la principale prende «'ll». Qui dopo «if» il verbo resta al presente.
  tr: La condizione viene prima, e "se" è il suffisso «-sa». «Olur-», di solito "diventa", detto di un abito significa "va bene".
  es: «Si» senza accento è il nostro "se", mentre "sí" è "sì". Le due frasi si possono scambiare, e il presente vale per entrambe.
  de: «Wenn» è sia "se" sia "quando", e manda il suo verbo in fondo. La virgola che lo precede è obbligatoria.
  fr: 'Questa condizione con «si» vuole il presente, non il futuro. Come da noi, un abito "ti va": «ça me va».'
  it: Con «se» ci basta il presente in entrambe le frasi. Qui l'inglese mette il futuro nella principale, il portoghese un congiuntivo nella condizione.
  pt: La condizione viene spesso per prima. Dopo «se», «servir» sembra un infinito ma è il congiuntivo futuro.
  ja: La condizione viene prima, e "se" è il suffisso «-ば» che la chiude. Il soggetto di "andare bene" qui è la taglia.
