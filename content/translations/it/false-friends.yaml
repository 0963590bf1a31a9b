embarrassed:
  from: ffda3a
  labels: io | essere | imbarazzato
  keywords: imbarazzo, vergogna, vergognarsi, disagio, embarazada, incinta
  glosses: fr/gênée = imbarazzata
  en: «Embarrassed» è proprio "imbarazzato". Somiglia però allo spagnolo "embarazada", che significa "incinta".
  tr: Un solo verbo al passato dice che il sentimento ti ha preso. È uguale per uomini e donne.
  es: La situazione ti dà «vergüenza», vergogna. Una donna può dire anche "estoy avergonzada", ma non "embarazada", che significa "incinta".
  de: È la situazione a essere imbarazzante per te. «Peinlich» riguarda la vergogna, anche se chi parla inglese può scambiarlo per "painful", doloroso.
  fr: «Gênée» è la parola di tutti i giorni. Un uomo scrive "gêné", che suona uguale.
  it: '«Imbarazzata» fa sorridere chi parla spagnolo: per loro "embarazada" è una donna incinta. L''inglese "embarrassed" ha invece il nostro senso.'
  pt: Si sta «com vergonha», "con vergogna", uomini e donne. In Brasile "embaraçado" spesso significa "aggrovigliato".
  ja: Un solo aggettivo vale "imbarazzato" e "imbarazzante". Chi parla è sottinteso.
this-is-poison:
  from: 3a1d6c
  labels: non | toccare | lo | esso | essere | veleno
  keywords: tossico, velenoso, pericolo, attenzione, gift
  glosses: some = del
  en: Anche l'imperativo negativo si forma con "do" e "not". In tedesco «poison» si dice "Gift", che in inglese è un regalo.
  tr: La radice nuda «dokun-» è l'imperativo "tocca", e «-ma» lo trasforma in divieto.
  es: «Veneno» è il veleno, con una n al posto della nostra l. Dopo «no» l'imperativo "toca" diventa «toques», un congiuntivo.
  de: «Gift» si scrive come l'inglese "gift", regalo, ma significa veleno. Un regalo è un "Geschenk".
  fr: La s di «poison» è sonora, come in "sbaglio". Con la s sorda ottieni "poisson", il pesce.
  it: Per vietare a un amico usiamo «non» con l'infinito, dove lo spagnolo ha il congiuntivo. E l'oggetto «-lo» si attacca in fondo.
  pt: Si tocca "in" una cosa, quindi "em" e "isso" si fondono in «nisso». Nello scritto curato si trova "não toque".
  ja: La desinenza «-ないで» chiede di non fare qualcosa, e «よ» rafforza l'avvertimento. Qui nessun pronome indica la cosa.
water-is-hot:
  from: 512ce6
  labels: la | acqua | essere | calda
  keywords: bollente, fredda, rubinetto, doccia, temperatura, caldo
  glosses: de/Das = il
  en: Il contrario di «hot» è "cold", freddo, che somiglia pericolosamente al nostro "caldo".
  tr: Qui è l'ordine delle parole a fare la frase. Scambia le parole, "sıcak su", e hai "acqua calda".
  es: «Agua» è femminile ma vuole «el», perché comincia con una a accentata. In spagnolo "caldo" è il brodo.
  de: '«Heiß» è per l''acqua che scotta; l''acqua calda che esce dal rubinetto si chiama di solito "warmes Wasser". Attenzione: "kalt" significa freddo.'
  fr: «Chaude» copre dal tiepido al bollente, come "calda". Sui rubinetti C e F hanno lo stesso senso che da noi.
  it: '«Calda» inganna chi parla inglese o tedesco: ricorda "cold" e "kalt", che significano "freddo".'
  pt: «Está» dice com'è l'acqua adesso. "É quente" descriverebbe un'acqua calda di natura, come quella termale.
  ja: L'acqua scaldata ha un nome suo, «お湯». La parola comune "mizu" fa pensare che sia fredda.
pull-door:
  from: a08947
  labels: tirare | la | porta
  keywords: spingere, tirare, aprire, ingresso, maniglia
  glosses: you = Lei | en/Pull = tiri | tr/çekin = tiri | es/Jale = tiri | de/Ziehen = tiri | fr/Tirez = tirate | pt/Puxe = tiri
  en: Il contrario di «pull» è "push", spingere, che suona come il portoghese "puxe", cioè "tiri".
  tr: La desinenza dell'oggetto «-yı» indica una porta precisa. Sui cartelli si usa il più formale "çekiniz".
  es: «Jale», tiri, si legge sulle porte in Messico e in Perù. In Spagna si dice "tirar", che significa anche "buttare".
  de: Qui si tira "alla" porta, con «an». Sul cartello c'è solo «ziehen», e dall'altro lato "drücken", spingere.
  fr: '«Tirez» non è un falso amico: significa proprio "tiri". Lo stesso verbo vuol dire anche "sparare".'
  it: «Tiri» è l'imperativo del Lei, mentre sui cartelli usiamo l'infinito. L'inglese usa "pull" in entrambi i casi.
  pt: «Puxe» suona come l'inglese "push", spingere, ma significa "tiri". Su una porta da spingere c'è scritto "empurre".
  ja: «ドア», dall'inglese, è una porta a battente. Sulla maniglia vedrai spesso solo il carattere «引».
live-in-condo:
  from: 5d0990
  labels: io | abitare | in | un | condominio
  keywords: appartamento, casa, palazzo, alloggio, vivere
  glosses: live-ing-I = abitando-sto | en/condo = appartamento | de/einer = una
  en: «Condo» accorcia "condominium", ma indica il singolo appartamento di proprietà, non l'edificio. I britannici dicono "flat".
  tr: Il verbo qui è "abitare", altrove anche "sedersi". «Daire-» è un appartamento qualsiasi, proprio o in affitto, e anche un cerchio.
  es: «Departamento» ricorda "dipartimento" e l'inglese "department", ma in buona parte dell'America Latina è un appartamento. In Spagna si dice "piso".
  de: Un solo composto unisce «Eigentum-» (proprietà) e «-wohnung» (appartamento), con una s di raccordo.
  fr: In Francia si dice «appartement» sia in proprietà sia in affitto, aggiungendo "en copropriété" se serve. In Québec si dice "condo".
  it: Per noi il «condominio» è tutto l'edificio. L'inglese "condo", dalla stessa parola, è il singolo appartamento.
  pt: «Num» fonde "em" e "um". In Brasile abitare in un "condomínio" fa spesso pensare a un complesso recintato.
  ja: «マンション» viene dall'inglese "mansion", villa signorile, ma è un normale condominio in cemento.
chocolate-cake:
  from: b02c31
  labels: io | comprare | una | cioccolato | torta
  keywords: dolce, pasticceria, compleanno, dessert, cioccolata, pasta
  glosses: en:bought = ho-comprato | ja:bought = ho-comprato | es/un = un | de/einen = un | fr/un = un | pt/um = un
  en: Il nome «chocolate» descrive «cake» semplicemente standogli davanti, senza preposizione.
  tr: «Pasta» sembra la pasta italiana, ma è una torta, di solito alla crema. La nostra pasta si chiama "makarna".
  es: «Pastel» ricorda il nostro "pastello" e l'inglese "pastel", ma qui è una torta. Buona parte del Sudamerica dice "torta", la Spagna "tarta".
  de: Nei composti "Schokolade" si accorcia spesso in «Schoko-». Una "Torte" è di solito quella a strati con la crema.
  fr: «Au» introduce il gusto, come il nostro "al". Esiste anche "cake", ma indica il plumcake, che può essere salato.
  it: La nostra «torta» comprende anche le crostate, che l'inglese chiama in altro modo. Se ordini una "torta" in Messico, ti portano un panino.
  pt: La torta è un «bolo». In Brasile un "pastel" è un fagottino fritto, di solito ripieno di carne o formaggio.
  ja: Entrambe le metà vengono dall'inglese, e nel parlato "chokorēto" si accorcia in «チョコ».
bookstore-closed:
  from: d64704
  labels: la | libreria | essere | chiusa
  keywords: libri, biblioteca, libraio, orario, negozio, chiuso
  glosses: closed-is = chiusa-è | tr/kapalı = chiuso
  en: Il «bookstore» vende libri. "Library" sembra la nostra libreria, ma è la biblioteca.
  tr: Il suffisso «-çı» indica un mestiere, quindi «kitapçı» è sia il libraio sia il suo negozio.
  es: «Librería» è proprio la nostra libreria, ma inganna chi pensa all'inglese "library", biblioteca. I libri si prestano nella "biblioteca".
  de: Qui «-handlung» è un negozio, anche se da solo di solito significa "azione" o "trama". La biblioteca è la "Bücherei".
  fr: «Librairie» è proprio la libreria, ma si scambia facilmente con l'inglese "library", che in francese è "bibliothèque".
  it: '«Libreria» inganna chi parla inglese: la loro "library" è la nostra biblioteca. Spagnolo, francese e portoghese usano la parola simile nel nostro senso.'
  pt: «Livraria» ricorda l'inglese "library", biblioteca, ma come la nostra libreria i libri li vende. Per il prestito vai in "biblioteca".
  ja: «-屋» dopo la merce dà il nome al negozio. «閉まっています» significa che ha chiuso e resta chiuso, non che sta chiudendo.
party-success:
  from: 049e24
  labels: la | festa | essere | un | successo
  keywords: riuscita, trionfo, party, andata bene, esito, festeggiare
  glosses: was = fu | went = passò
  en: «Success» è proprio il nostro successo. Il simile spagnolo "suceso" è invece di solito un avvenimento.
  tr: Per dire com'è andato un evento il turco usa il verbo "passare". «-lı» trasforma il nome «başarı-», successo, in "riuscito".
  es: «Éxito» ricorda il nostro "esito" e l'inglese "exit", uscita, ma significa successo. L'uscita è la "salida".
  de: «Party» è un prestito che indica una festa. Un partito politico è una "Partei".
  fr: La festa è una «fête». "Un parti" è politico, e "une partie" è una parte o una partita.
  it: Il nostro «successo» è anche un participio, ma qui, dopo «un», è un nome. In spagnolo "suceso" è di solito un fatto accaduto.
  pt: 'Qui la somiglianza non tradisce: «sucesso» è davvero il successo. «Foi» può essere "fu" o "andò".'
  ja: «だった» è il passato informale di "da". Per un vero trionfo aggiungi "dai", grande, e di' "daiseikō".
got-letter:
  from: 2b9ecc
  labels: io | ricevere | una | lettera
  keywords: posta, busta, ricevere, corrispondenza, postino
  glosses: got = ho-ricevuto | de/einen = un
  en: Qui «got» significa "ho ricevuto", ma vale "sono diventato" davanti a un aggettivo, come in "I got tired".
  tr: Il solo verbo «al-» vale "prendere", "comprare" e "ricevere". Qui, con una lettera, si intende "ricevere".
  es: «Carta» è una lettera, un menù o una carta da gioco, ma non il materiale, che è "papel". La carta di credito è una "tarjeta".
  de: «Bekommen» significa ricevere e «Brief» è una lettera. Ingannano chi parla inglese, che pensa a "become", diventare, e a "brief", breve.
  fr: La cediglia sotto la c di «reçu», ricevuto, la fa suonare s. Come nome, la stessa parola è la ricevuta.
  it: La nostra «lettera» è sia quella postale sia quella dell'alfabeto. Spagnolo e portoghese chiamano la prima "carta".
  pt: «Carta» è una lettera o una carta da gioco, non la carta su cui scrivi. Una lettera dell'alfabeto è una "letra".
  ja: «手紙», lettera, si scrive "mano" più "carta". In cinese la stessa coppia indica la carta igienica.
relatives-coming:
  from: 4dcc19
  labels: miei | parenti | venire
  keywords: famiglia, familiari, genitori, visita, ospiti, zii
  glosses: my = miei | fr:my = mia | en:are = sono | pt:are = stanno | es/Vienen = vengono | de/kommen = vengono
  en: «Relatives» comprende zii e cugini. "Parents" sembra "parenti", ma in inglese sono solo i genitori.
  tr: Il plurale «-lar-» precede «-ım», miei. Se il soggetto è già plurale, il verbo può restare al singolare.
  es: «Parientes» sono proprio i parenti, anche se ricorda l'inglese "parents", genitori. I genitori sono i "padres".
  de: «Verwandten» è l'aggettivo "imparentati" usato come nome, quindi prende ancora le desinenze degli aggettivi.
  fr: '"Parents" può indicare i parenti, ma "mes parents" si intende come mamma e papà, perciò si dice «famille».'
  it: '«Parenti» inganna chi parla inglese o francese: in quelle lingue "parents" fa pensare ai genitori.'
  pt: «Parentes» sono proprio i parenti, anche se ricorda l'inglese "parents", genitori. I genitori sono i "pais", plurale di "pai", padre.
  ja: «親戚» può essere un parente o venti. «んだ» presenta la notizia come una spiegazione, per esempio del perché hai da fare.
tastes-weird:
  from: 4214c4
  labels: questo | latte | sapere di | strano
  keywords: acido, andato a male, gusto, scaduto, squisito, bizzarro
  glosses: does = fa | fr/goût = sapore | pt/gosto = sapore | ja/味 = sapore
  en: Il latte è il soggetto di «tastes», "sa di", e segue un aggettivo, quindi «weird» non prende "-ly".
  tr: Non c'è verbo. «-ün» segna il latte come possessore, e «tadı» è il sapore che possiede.
  es: «Sabe», come il nostro "sa", vale sia per sapere sia per i sapori. Qui «raro» significa "strano", non "raro".
  de: «Komisch» ricorda "comico" e l'inglese "comic", ma nel parlato significa per lo più "strano".
  fr: Come da noi il cibo ha un sapore, e "goûter" è ciò che fa chi assaggia. «Bizarre» è il normale "strano", più lieve di "bizzarro".
  it: 'In inglese «latte» è un caffellatte: chi lo ordina in Italia resta sorpreso davanti a un bicchiere di solo latte.'
  pt: «Esquisito» sembra il nostro "squisito" e l'inglese "exquisite", ma significa "strano". Per lodare un cibo di' "delicioso".
  ja: Per un sapore che si sente si usa «する», "fare", come per odori e suoni. Nel parlato, dopo il latte una pausa sostituisce "wa".
any-outlet:
  from: 78e215
  labels: essere | ci | una | presa | qui
  keywords: spina, corrente, caricare, elettricità, caricabatterie, elettrica
  glosses: an = una | a = una | es/un = un
  en: Come il nostro "ci", «there» non indica un luogo, quindi può stare con «here». In Gran Bretagna l'«outlet» è la "socket".
  tr: «Priz» è la presa, dal francese "prise", ma chi parla inglese può scambiarla per "prize", premio. La spina è la "fiş".
  es: «Enchufe» può essere la presa o la spina. In Spagna è anche la raccomandazione che ti procura un lavoro.
  de: Per "c'è" il tedesco dice alla lettera "esso dà". La «-dose» di «Steckdose» è una scatola, non una dose.
  fr: È "il y a", c'è, volto in domanda, con una t a separare le vocali. «Prise» viene da "prendere", come "presa".
  it: Distinguiamo la «presa» dalla spina, mentre allo spagnolo può bastare una parola. Anche il nome francese e quello portoghese vengono da "prendere".
  pt: Per "c'è" i brasiliani usano «tem», "ha", senza soggetto. In Portogallo si preferisce "há".
  ja: «コンセント» ricorda "consenso" e l'inglese "consent", ma è la presa di corrente. Il consenso è "dōi".
forgot-swimsuit:
  from: 5ec4de
  labels: io | dimenticare | mio | costume
  keywords: costume da bagno, bikini, mare, spiaggia, piscina, scordato
  en: Qui l'inglese dice «my» anche se il proprietario è ovvio. Lo «swimsuit» da uomo si chiama anche "trunks".
  tr: «Mayo-» ricorda "maionese", in inglese "mayo", ma è il costume da bagno, dal francese "maillot". La salsa è "mayonez".
  es: «Traje de baño» si capisce ovunque, e in Spagna si dice "bañador". In spagnolo "mayo" è il mese di maggio.
  de: Il «Badeanzug» è il costume intero. Il costume da uomo è la "Badehose", dove "Hose" significa pantaloni.
  fr: «Maillot» qui è il costume da bagno, ma è anche la maglia sportiva. Lontano dalla piscina aggiungi "de bain" per chiarezza.
  it: «Costume» inganna chi parla inglese, lingua in cui "costume" è anzitutto un travestimento. E ci basta l'articolo, dove inglese e francese qui dicono "mio".
  pt: Il «maiô» è il costume intero, con l'accento in fondo. Con l'accento all'inizio ottieni "maio", maggio.
  ja: «水着», "acqua" più "indossare", è il costume da uomo o da donna. Come da noi, «忘れた» vale sia non ricordare sia lasciare a casa.
no-change:
  from: ef78e6
  labels: io | non | avere | spiccioli
  keywords: monete, moneta, contanti, resto, soldi, cambiare
  en: Nel senso di spiccioli «change» non ha plurale. Qui, dopo la negazione, «any» sostituisce "some".
  tr: Gli spiccioli sono alla lettera "soldi rotti". Invece di usare un verbo "avere", il turco dice che i tuoi non esistono.
  es: «Cambio» indica gli spiccioli, oltre che il cambio di valuta. "Moneda" è una moneta o una valuta, e i soldi sono "dinero".
  de: «Kleingeld» sono le monete che hai in tasca. Il resto che ti dà il cassiere è il "Wechselgeld".
  fr: «Monnaie» ricorda l'inglese "money", soldi, ma qui indica gli spiccioli, come "moneta". Il denaro in generale è "argent".
  it: Noi distinguiamo gli «spiccioli», al plurale, dal resto. Inglese, spagnolo e francese possono usare per entrambi la stessa parola, al singolare.
  pt: «Trocado», "scambiato", indica monete e banconote piccole. Il resto che ti spetta è il "troco".
  ja: Il soggetto sono le monete, che non esistono. Il resto di un acquisto ha un altro nome, "otsuri".
folder-on-table:
  from: 57d60d
  labels: la | cartella | essere | su | il | tavolo
  keywords: cartellina, fascicolo, raccoglitore, scrivania, documenti
  glosses: 'es/la = la | fr/Le = il | fr/la = la | pt/na = sulla : su + la'
  en: «Folder», cartella, viene da "fold", piegare. Il "carpet" sta sul pavimento, a differenza della "carpeta" spagnola.
  tr: 'Qui "su" è un nome: la cartella è "alla parte superiore" del tavolo. «Dosya», cartella, viene dal francese "dossier".'
  es: «Carpeta» è una cartella, ma chi parla inglese può scambiarla per "carpet", tappeto. Il tappeto è l'"alfombra".
  de: «Mappe» ricorda "mappa" e l'inglese "map", ma è una cartella; la mappa è la "Karte". Le cose piatte su un tavolo "giacciono".
  fr: Un «dossier» è un fascicolo qualsiasi, non per forza segreto. La cartellina vuota è una "chemise", camicia.
  it: «Sul» fonde preposizione e articolo, che francese e spagnolo qui tengono separati. Una sola vocale distingue «cartella» da "cartello".
  pt: «Pasta» sembra la pasta italiana, ma qui è una cartella o una valigetta. La pasta da mangiare è "massa" o "macarrão".
  ja: «ファイル», dall'inglese "file", è la cartella stessa. "Su" è il nome «上», parte superiore, che segue il tavolo.
cell-phone-ringing:
  from: 92463f
  labels: tuo | cellulare | squillare
  keywords: telefonino, telefono, chiamata, smartphone, suonare, rispondere
  glosses: es:is = sta | pt:is = sta | cell = cella
  en: «Cell» indica le celle della rete, come il nostro "cellulare". I britannici dicono "mobile", e "handy" significa "comodo", non "cellulare".
  tr: «Çalıyor» qui è "sta squillando", altrove anche "sta suonando" musica e "sta rubando". Il nome completo è "cep telefonu", telefono da tasca.
  es: In Spagna il «celular» è il "móvil". Metti la tilde sulla prima n di «sonando», squillando, e ottieni "soñando", sognando.
  de: «Handy» è il cellulare. Sembra una parola inglese, ma in inglese "handy" significa "comodo, pratico", che in tedesco si dice "praktisch".
  fr: Qui «portable» è un nome, il cellulare. Può essere anche un computer portatile, ma lo squillo toglie il dubbio.
  it: Con «ti» diciamo di chi è il telefono, dove le altre lingue, tranne il giapponese, qui usano un possessivo. E il soggetto va in fondo.
  pt: «Tocando» qui è "squillando", altrove anche "toccando" e "suonando" musica. In Portogallo il cellulare è il "telemóvel".
  ja: «携帯», "portatile", accorcia "keitai denwa". La parte caduta è proprio quella che significa "telefono".
grew-up-farm:
  from: 398081
  labels: io | crescere | in | una | fattoria
  keywords: infanzia, campagna, cascina, podere, azienda agricola, cresciuta
  glosses: it:am = essere | de/einem = un
  en: Per dire dove hai passato l'infanzia si aggiunge «up», su, a «grew». La fattoria è vista come un terreno, quindi ci si vive «on», sopra.
  tr: «Çiftlik-», fattoria, viene da "çift", paio, come i buoi dell'aratro. Dopo la k la desinenza "-de" si indurisce in «-te».
  es: Come da noi, un solo verbo vale per piante e bambini. «Granja», fattoria, è parente del nostro "grano".
  de: «Hof» qui sta per "Bauernhof", fattoria; è anche un cortile o la corte di un re. Come il nostro "crescere", questo verbo forma il passato con «bin», sono.
  fr: «Grandi», cresciuto, viene da "grand" e qui vuole l'ausiliare avere. Qui «ferme» è la fattoria; come aggettivo significa "saldo, sodo". Una ditta è una "firme".
  it: '«Fattoria» inganna chi parla inglese: "factory" è la fabbrica. E il nostro participio rivela che parla un uomo.'
  pt: In Brasile la «fazenda» è una grande tenuta, e anche l'erario, ma non una faccenda. In Portogallo la fattoria è la "quinta".
  ja: «で» indica dove avviene qualcosa, come il crescere. Il semplice trovarsi in un posto vuole "ni".
intend-to-return:
  from: d7792d
  labels: io | avere intenzione | tornare
  keywords: ritornare, intendo, progetto, di nuovo, pretendere
  glosses: back = indietro | fr/compte = conto | pt/pretendo = intendo | en/intend = intendo
  en: «Intend» esprime un vero proposito. "Pretend" somiglia al nostro "pretendere", ma significa "fingere".
  tr: Un progetto è qualcosa a cui stai pensando. Il ritorno diventa un nome con «-me-» e un oggetto con «-yi».
  es: Subito prima di un infinito, «pienso» significa "ho intenzione di". Con "en" in mezzo il proposito è meno deciso.
  de: '"Vorhaben", avere in programma, è composto di "vor" (davanti) e "haben" (avere). Lo «-zu-», il nostro "di", si infila dentro il verbo "wiederkommen".'
  fr: «Compte» davanti a un infinito è il nostro "conto di". "Prétendre" significa di solito sostenere, affermare.
  it: Usiamo "avere" più un nome, dove inglese e spagnolo qui hanno un solo verbo. «Tornare» ricorda l'inglese "turn", girare, ma qui non ne ha il senso.
  pt: 'Qui «pretendo» significa "ho intenzione di": non è il nostro "pretendo" né l''inglese "pretend", fingere. Pretendere è "exigir".'
  ja: L'intenzione è il nome «つもり», messo dopo il progetto. «-くる» aggiunge che il ritorno è verso qui.
cheated-on-test:
  from: d0f3a9
  labels: lui | copiare | a | il | esame
  keywords: compito in classe, verifica, barare, scuola, bigliettini, studente
  glosses: 'en:cheated = barò | pt:cheated = incollò | it:has = avere | es/Copió = copiò : copiare + lui | pt/na = nella : in + la'
  en: Per "copiare a un esame" gli americani usano «on», i britannici spesso "in". Con una persona, "cheat on" significa tradirla.
  tr: «Kopya çekti» significa che ha copiato a un esame, anche usando i bigliettini. Il verbo andrebbe bene pure per una lei.
  es: Come da noi, a scuola basta «copió». In un gioco sarebbe "hizo trampa", ha barato.
  de: «Geschummelt», barato, è una parola lieve, per compiti e giochi da tavolo. Per una truffa o un tradimento serve "betrogen".
  fr: «Triché», barato, vale per esami e giochi. Attento a "passer un examen", che di norma significa sostenerlo, non superarlo.
  it: Noi distinguiamo «copiato», a scuola, da "barato", al gioco. Inglese, tedesco e francese qui usano un verbo che vale per entrambi.
  pt: In Brasile copiare a scuola è alla lettera "incollare", e il bigliettino è la "cola". In Portogallo si dice "copiou".
  ja: «カンニング-» viene dall'inglese "cunning", astuzia, ma significa copiare a un esame. "Furbo" si dice "zurui".
building-old:
  from: 3fa7ad
  labels: nostro | palazzo | essere | vecchio
  keywords: edificio, condominio, stabile, antico, appartamento
  en: Il «building» è tutto l'edificio, mentre "palace" è una reggia o una dimora sontuosa. «Old» vale per persone e cose.
  tr: «Apartman-» ricorda "appartamento" e l'inglese "apartment", ma è l'intero palazzo. Il singolo appartamento è un "daire".
  es: «Edificio» è la parola comune, mentre "palacio" è un edificio monumentale. «Viejo» fa pensare all'usura, "antiguo" può essere un elogio.
  de: «Haus» non è per forza una casa singola. In città si usa anche per il proprio condominio.
  fr: Un «immeuble» è un palazzo, alla lettera un "immobile". Il suo contrario, "meuble", è proprio un mobile.
  it: Per noi «palazzo» è anche un normale condominio. I suoi parenti "palace", "palais" e "palacio" indicano edifici signorili o monumentali, non un condominio.
  pt: «Antigo» può essere semplicemente vecchio, non antico. Davanti al nome significa "ex, di prima".
  ja: «うちの», "di casa", è il "nostro" di tutti i giorni. «古い» è per le cose, e detto dell'età di una persona sarebbe scortese.
waiting-for-bus:
  from: fac651
  labels: io | aspettare | il | autobus
  keywords: fermata, bus, pullman, attendere, attesa, mezzi
  glosses: am = stare | en:am = essere | es:I-am = sto | pt:I-am = sto
  en: Qui ciò che si aspetta è introdotto da «for». "Attend" sembra il nostro "attendere", ma significa essere presenti.
  tr: La «-ü» finale di «otobüsü» indica un autobus preciso. Senza quella desinenza ne aspetti uno qualsiasi.
  es: «Esperando» è sia "aspettando" sia "sperando". "Atender" di solito non è attendere, ma per esempio servire un cliente.
  de: Non dimenticare «auf». Senza, in questa frase «warte» non direbbe che aspetti, ma che dell'autobus fai la manutenzione.
  fr: «Attends» è proprio il nostro "attendo", ma inganna chi pensa all'inglese "attend", partecipare. Quello è "assister à".
  it: «Aspettando» regge l'oggetto senza preposizione, a differenza di inglese e tedesco. E lo distinguiamo da "sperando", che in spagnolo è lo stesso verbo.
  pt: «Ônibus» conserva quasi tutta la vecchia parola "omnibus". In Portogallo si dice "autocarro".
  ja: «待ってる» è "matte iru" senza la i, come si usa tra amici. «バス» rende anche l'inglese "bath", bagno.
clothes-dry:
  from: 2c25e1
  labels: i | vestiti | essere | asciutti
  keywords: bucato, panni, stendino, asciugatrice, abiti, asciugare
  glosses: are = sono | de/Die = la | de/trocken = asciutto | es/La = la | es/ropa = vestiario | es/seca = asciutto | pt/As = le
  en: Il nome «clothes» è sempre plurale. "Cloth" non è il suo singolare, ma la stoffa.
  tr: Il turco riferisce che il bucato si è asciugato. «Kuru-» è sia l'aggettivo "asciutto" sia la radice di quel verbo.
  es: «Ropa» ricorda la nostra "roba", ma qui indica i vestiti, al singolare. Chi parla inglese può scambiarla per "rope", corda, che in spagnolo è "cuerda".
  de: I panni stesi sono «Wäsche», un nome singolare da "waschen", lavare.
  fr: «Vêtements» sono i vestiti di ogni giorno. «Secs» vale sia "secchi" sia "asciutti", e la s del plurale è muta.
  it: Noi distinguiamo "asciutto" da "secco". Spagnolo, francese, portoghese e inglese usano di solito la stessa parola per entrambi.
  pt: «Roupas» sono i vestiti, e il singolare "roupa" può indicare tutto il bucato. Chi parla inglese può scambiarle per "ropes", corde, che in portoghese sono "cordas".
  ja: 'Qui "asciutto" è un verbo: i vestiti si sono asciugati e tali restano. Per la gola secca si usa un verbo dallo stesso suono.'
spring-soon:
  from: 1e97b2
  labels: la | primavera | arrivare | presto
  keywords: stagione, tra poco, a breve, bella stagione, marzo
  glosses: de/der = il | fr/Le = il
  en: Le stagioni possono fare a meno di "the". «Spring», la primavera, è anche una molla, un balzo e una sorgente.
  tr: «Yakında» significa sia "tra poco" sia "vicino". L'autunno è "sonbahar", l'ultima «bahar» dell'anno.
  es: Qui «pronto» significa "tra poco". Il nostro "pronto" si dice "listo".
  de: «Bald» significa "presto", nel senso di "tra poco". Inganna chi parla inglese, lingua in cui "bald" vuol dire "calvo", in tedesco "kahl".
  fr: «Bientôt» è una parola sola. Scritto staccato, "bien tôt" significa "molto di buon'ora".
  it: Il nostro «presto» vale sia "tra poco" sia "di buon'ora", che l'inglese distingue. Per i musicisti stranieri significa "veloce".
  pt: «Logo» sembra il "logo" di italiano e inglese, ma qui non è un marchio. In Brasile significa "tra poco", in Portogallo spesso "più tardi".
  ja: Il giapponese non ha il futuro. È «もうすぐ» a collocare il semplice verbo «来る» poco più avanti di adesso.
butter-in-fridge:
  from: 4714a4
  labels: il (burro) | burro | essere | in | il (frigo) | frigo
  keywords: frigorifero, cucina, colazione, latticini, asino
  glosses: 'es/La = la | de/Die = la | pt/A = la | pt/na = nella : in + la'
  en: «Fridge» accorcia "refrigerator", e acquista una d che la parola lunga non ha.
  tr: Il frigo è alla lettera un "armadio del ghiaccio", da «buz-», ghiaccio. La desinenza «-nda» dice "in", e il verbo non serve.
  es: '«Refri» è il "refrigerador" in Messico; la Spagna dice "nevera". Non chiedere "burro": in spagnolo è l''asino.'
  de: «Butter» si scrive come in inglese, ed è femminile. «Im» racchiude "in" e "dem" in due lettere, come "nel".
  fr: Come da noi, in casa di solito si dice «frigo». "Réfrigérateur" è da catalogo.
  it: '«Burro» fa ridere chi parla spagnolo o portoghese: per loro è un asino. Con quel senso la parola spagnola è passata anche in inglese.'
  pt: «Geladeira», frigo, viene da "gelar", raffreddare. Il Portogallo dice "frigorífico", che in Brasile è uno stabilimento di carni.
  ja: «ある» colloca le cose, mentre persone e animali vogliono "iru". Raddoppia la t di «バター» e ottieni un battitore di baseball.
brought-snack:
  from: ba0b2d
  labels: io | portare | uno | spuntino
  keywords: merenda, snack, stuzzichino, picnic, da mangiare
  glosses: en:brought = ho-portato | pt:brought = ho-portato
  en: «Brought», da "bring", ha solo una r in più di "bought", comprato. Uno «snack» si mangia tra i pasti, a differenza del "lunch".
  tr: '«-lık» indica a che cosa serve un oggetto: «atıştırmalık» è roba da sgranocchiare. Il nome nudo non precisa la quantità.'
  es: In Messico un «bocadillo» è uno stuzzichino, in Spagna un panino. «Traje» è anche un nome, "abito".
  de: «Mit-» aggiunge "con me", e il «-ge-» del participio gli si infila dietro.
  fr: Un «en-cas» è uno spuntino, il cibo tenuto "in caso" venga fame. In Francia "un snack" è spesso una tavola calda.
  it: Il nostro articolo diventa «uno» davanti a s più consonante. L'articolo indeterminativo spagnolo, francese e portoghese non ha questa variante.
  pt: «Lanche» viene dall'inglese "lunch", pranzo, ma è uno spuntino. Il pranzo è l'"almoço".
  ja: Portare è alla lettera "tenere e venire". Di' pure «おやつ», perché uno "sunakku" può essere un piccolo bar con intrattenitrici.
want-autograph:
  from: 3e7bcf
  labels: io | volere | suo | autografo
  keywords: firma, dedica, celebrità, fan, famoso
  glosses: his = suo | from = di
  en: Un divo dà un «autograph», un contratto richiede una "signature". «His» dice che il divo è un uomo, cosa che "suo" non fa.
  tr: «İmza-» è qualsiasi firma, celebre o no. Come il nostro "suo", «onun» vale per lui e per lei.
  es: «Su» può essere anche "loro" o il "Suo" di cortesia. La firma su un modulo è la "firma", come da noi.
  de: «Will» significa "voglio", ma chi parla inglese può scambiarlo per il "will" del futuro. Un autografo di solito è «von», di, qualcuno.
  fr: Come "suo", «son» si accorda con l'autografo e non con chi lo firma, che potrebbe essere anche una donna.
  it: Il nostro "suo" si accorda con «autografo» e non dice se è di un uomo o di una donna. Inglese, tedesco e portoghese qui lo precisano.
  pt: In Brasile "seu" si intende spesso come "tuo", quindi per "suo" si usa «dele», "di lui", dopo il nome.
  ja: «サイン» viene dall'inglese "sign", segno o cartello, ma qui è un autografo. L'insegna di un negozio è il "kanban".
friend-likable:
  from: 6bd3cb
  labels: tua | amica | essere | molto | simpatica
  keywords: simpatico, cordiale, piacevole, alla mano, simpatia, gentile
  glosses: your = tua | friend-your = amica-tua | good = buona
  en: '«Likable» è il nostro "simpatico". "Sympathetic" è un falso amico: si dice di chi ti capisce quando sei nei guai.'
  tr: «Sempatik» è proprio "simpatico", ma inganna chi pensa all'inglese "sympathetic", comprensivo. Quello è "anlayışlı".
  es: «Simpática» ha il senso della nostra parola, ma inganna chi pensa all'inglese "sympathetic", che in spagnolo è "comprensiva".
  de: «Sympathisch» è "simpatica", non l'inglese "sympathetic", comprensiva. «Deine Freundin» può essere anche "la tua ragazza".
  fr: «Sympa» accorcia "sympathique". L'amica è una donna, ma davanti a vocale "ta" diventa «ton».
  it: «Simpatica» inganna chi parla inglese, dove "sympathetic" significa "comprensiva". In spagnolo, tedesco, portoghese e turco la parola simile ha il nostro senso.
  pt: «Simpática» significa cordiale e gentile, non "comprensiva" come l'inglese "sympathetic". Finisce in -a per una donna, mentre «muito» non cambia.
  ja: È simpatico chi dà una buona «感じ», impressione. «ね» ti invita a concordare.
long-day:
  from: 371b11
  labels: che | una | lunga | giornata
  keywords: stanco, faticosa, stancante, pesante, giorno, interminabile
  glosses: ja/長い = lungo | de/ein = un
  en: «What» con «a» esclama anziché domandare. "Journey", parente di "giornata", un tempo era un giorno di cammino e oggi è un viaggio qualsiasi.
  tr: «Bir» sta tra l'aggettivo e il nome, quindi l'ordine è "lungo un giorno".
  es: «Largo» sembra il nostro "largo" e l'inglese "large", ma significa "lungo"; largo si dice "ancho". Nell'esclamazione «tan» lega nome e aggettivo.
  de: «Was für ein» è la formula per il nostro "che" esclamativo. Il suo «für» ha perso il significato di "per".
  fr: «Journée» è proprio la nostra giornata, ma inganna chi pensa all'inglese "journey", viaggio. Quello è "voyage".
  it: Noi distinguiamo la «giornata» vissuta dal "giorno" del calendario, come il francese. Inglese, spagnolo e tedesco qui usano la normale parola per "giorno".
  pt: «Dia» finisce in -a ma è maschile, da cui «longo». In portoghese "largo" ha il nostro senso, non quello spagnolo.
  ja: «一日» si legge "ichinichi" per una giornata intera, ma "tsuitachi" per il primo del mese.
glass-empty:
  from: c746ed
  labels: mio | bicchiere | essere | vuoto
  keywords: bere, riempire, rabboccare, calice, vaso, versare
  en: «Glass» indica sia il vetro sia il bicchiere. Un "vase" è un vaso, per esempio da fiori.
  tr: La k di "bardak" si ammorbidisce in ğ davanti a «-ım». Il vetro è "cam".
  es: «Vaso» sembra il nostro "vaso" e l'inglese "vase", ma è un bicchiere. I fiori vanno nel "florero".
  de: «Glas» qui è il bicchiere, ma è anche il barattolo. «Leer» si scrive come lo spagnolo "leer", leggere, ma significa "vuoto".
  fr: «Verre» è vetro e bicchiere, e suona proprio come "vert", verde. "Glace" è invece un gelato o uno specchio.
  it: Noi distinguiamo il «bicchiere» dal vetro, mentre inglese, tedesco e francese usano la stessa parola per entrambi. In spagnolo il bicchiere si chiama "vaso".
  pt: Il «copo» è un bicchiere comune, non una coppa. In Brasile il "vaso" è quello dei fiori, o perfino il water.
  ja: Il giapponese ha preso la parola due volte. «グラス», dall'inglese, è il bicchiere; il vetro è "garasu", dall'olandese.
skirt-short:
  from: f17940
  labels: questa | gonna | essere | troppo | corta
  keywords: vestiti, taglia, lunghezza, minigonna, misura, abbigliamento
  glosses: short-exceeds = corta-eccede
  en: Davanti a un aggettivo «too» significa "troppo". In fondo alla frase significa "anche".
  tr: «Çok», molto, qui vale "troppo". «Etek», la gonna, è anche la falda di una montagna.
  es: «Corta» si accorda con la gonna, ma «demasiado» non cambia. In Argentina la gonna è la "pollera".
  de: 'Qui «Rock» è la gonna: non è la musica, né l''inglese "rock", roccia. La roccia è "Fels" o "Stein".'
  fr: '«Courte» è proprio "corta". Attento invece a "robe": non è la roba, ma un vestito da donna.'
  it: La nostra «gonna» è cugina dell'inglese "gown", abito lungo. Si scrive come il "gonna" che nell'inglese parlato forma il futuro.
  pt: «Demais», troppo, segue l'aggettivo. «Saia» qui è la gonna, ma è anche l'imperativo "esca".
  ja: '"Troppo" è il verbo «-すぎる», oltrepassare, unito al tema di "corto".'
attended-class:
  from: 5ee631
  labels: io | assistere | a | la | lezione
  keywords: corso, frequentare, seguire, scuola, partecipare, classe
  glosses: 'en:attended = ho-assistito | pt:attended = ho-assistito | de/am = al : a + il | fr/au = al : a + il'
  en: «Attended» significa "ho assistito", non "ho atteso", e qui non vuole preposizione. "Assist" significa di norma aiutare.
  tr: Ci si unisce "a" una lezione, con la desinenza «-e». Lo stesso verbo significa anche essere d'accordo con qualcuno.
  es: «Asistí» è il nostro "ho assistito", ma inganna chi pensa all'inglese "assist", aiutare. Per aiutare si dice di solito "ayudar".
  de: «Teilgenommen» è "preso parte", con la parte davanti. La "Klasse" è il gruppo degli alunni, non la lezione.
  fr: «Assisté» ricorda l'inglese "assisted", aiutato, ma con "à", qui dentro «au», è essere presenti. Senza "à" è aiutare, come da noi.
  it: «Assistito» inganna chi parla inglese, dove "assist" è di norma aiutare. E il loro "attend" non è il nostro "attendere", ma assistere.
  pt: «Assisti» ricorda l'inglese "assist", aiutare, ma qui è "ho assistito", e con la TV "ho guardato". «À» è "alla" in una sola lettera.
  ja: «出席», presenza, si scrive "uscire" più "posto". Il prestito "kurasu" indica per lo più il gruppo degli studenti.
cries-because-sensitive:
  from: cfa080
  labels: lei (piange) | piangere | perché | lei (è) | essere | sensibile
  keywords: emotiva, lacrime, sensibilità, sentimenti, commuoversi, sensato
  glosses: her = suo
  en: Dopo «because» il soggetto si ripete. «Sensitive» è "sensibile"; "sensible" è un falso amico e significa "sensato".
  tr: 'Il motivo viene prima e finisce con «için», per. «Olduğu» ne fa un nome: piange "per il suo essere sensibile".'
  es: «Sensible» è proprio "sensibile", ma inganna chi pensa all'inglese "sensible", sensato. «Porque» è una parola sola, a differenza di "por qué".
  de: «Sensibel» è "sensibile", non "sensato" come l'inglese "sensible". «Weil» manda il verbo «ist» in fondo alla sua frase.
  fr: «Sensible» è "sensibile", mentre l'identica parola inglese significa "sensato". "Parce que" perde l'ultima e davanti a «elle».
  it: «Sensibile» inganna chi parla inglese, dove "sensible" significa "sensato". E il nostro «perché» serve sia a chiedere sia a spiegare.
  pt: «Sensível» è "sensibile", non "sensato" come l'inglese "sensible". Dopo «porque» non occorre ripetere «ela».
  ja: Il motivo precede il risultato, e «から», perché, lo chiude. «彼女は» fa da tema a entrambe le frasi.
if-boss-comes:
  from: 2b7111
  labels: dire | mi | se | il | capo | venire
  keywords: principale, direttore, titolare, avvertire, fammi sapere, chef
  glosses: fr:notify = avvisa | pt:notify = avvisa | pt:arrives = arriverà | de:to-me = mi
  en: Qui, dopo «if», il presente «comes» vale da futuro. In inglese uno "chef" dirige una cucina, mentre in tedesco e in francese è un «boss» qualsiasi.
  tr: «Patron» ricorda "patrono" e l'inglese "patron", mecenate o cliente, ma è il capo. Il suffisso «-se» significa "se", e la sua frase viene prima.
  es: «Si» senza accento è il nostro "se", mentre "sí" è "sì". Come da noi, il soggetto «el jefe» può seguire il verbo.
  de: «Chef» in italiano e in inglese è un cuoco, ma in tedesco è il capo. Il cuoco è il "Koch". «Wenn» vale sia "se" sia "quando".
  fr: «Chef» in italiano e in inglese è un cuoco, ma in francese è un capo qualsiasi. Dopo questo «si» il verbo resta al presente.
  it: Il nostro «se» in spagnolo e in francese si dice "si". Con un verbo di arrivo mettiamo di solito «il capo» in fondo.
  pt: Dopo questo «se» un fatto futuro vuole il congiuntivo futuro. «Chegar» è quella forma, anche se sembra un infinito.
  ja: La condizione viene prima e finisce in «-たら», che vale sia "se" sia "quando". «教えて» è "dire" oltre che "insegnare".
think-he-is-injured:
  from: ac8d85
  labels: io | credere | che | lui | essere | ferito
  keywords: ferita, infortunato, incidente, farsi male, penso, lesione
  en: «That» lega le due frasi, e nel parlato spesso cade. «Injured» significa "ferito", non "ingiuriato".
  tr: 'Il pensiero viene prima, e «-duğ-» ne fa un nome: "il suo essere ferito". Nella fretta si dice "sanırım yaralı".'
  es: Diversamente dal nostro "credo che", «creo que» vuole l'indicativo «está». Con "no creo que" si usa invece il congiuntivo.
  de: '«Dass» manda «ist» in fondo. Se lo ometti torna l''ordine solito: "ich glaube, er ist verletzt".'
  fr: «Blessé» significa "ferito", ma chi parla inglese può scambiarlo per "blessed", benedetto. Dopo «qu'» qui c'è l'indicativo, non il nostro congiuntivo.
  it: Dopo «credo che» usiamo il congiuntivo «sia». Spagnolo, francese e portoghese qui tengono l'indicativo.
  pt: «Acho que» è il "credo che" di tutti i giorni, con l'indicativo, e «que» non si omette. Per una ferita seria di' "ferido".
  ja: Il pensiero viene prima, e «と» lo chiude come fossero virgolette dette a voce. «思います», penso, termina la frase.
