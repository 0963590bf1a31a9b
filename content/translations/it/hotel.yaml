have-reservation:
  from: 8c8c0b
  labels: io | avere | una | prenotazione
  keywords: prenotato, prenotare, check-in, reception, riservato
  en: «Reservation» vale per una camera, un tavolo o un volo. In Gran Bretagna sentirai anche "a booking".
  tr: Avere si dice "la mia prenotazione esiste". Il possessore compare solo nella desinenza «-um».
  es: «Reservación» è comune in Messico e America Centrale. La Spagna e buona parte del Sudamerica dicono "reserva".
  de: I nomi con il suffisso «-ung» sono femminili, da cui «eine». Altrettanto comune è "ich habe reserviert", ho prenotato.
  fr: «-tion» si pronuncia "siòn", con vocale nasale. Aggiungi "au nom de" per dire a che nome.
  it: La nostra «prenotazione» è un annotare in anticipo. Le altre lingue, tranne il giapponese, qui partono da "riservare".
  pt: Il nome è semplicemente «reserva». In gran parte del Brasile la prima r suona come una h aspirata.
  ja: 'Qui la prenotazione non si "ha": si "fa". «しています» dice che è stata fatta ed è ancora valida.'
room-available:
  from: 3b223c
  labels: Lei | avere | una | camera | libera
  keywords: stanza, disponibile, disponibilità, alloggio, posto, prenotare
  glosses: do = aus. | empty = vuota | your = vostra | you-have = ha | de/ein = un | pt/um = un
  en: Qui «available» segue il nome. Chiedere "a free room" potrebbe far pensare che non vuoi pagare.
  tr: Chiedi se "la vostra camera vuota" esiste. La risposta è «var», c'è, oppure "yok", non c'è.
  es: «Libre» significa non occupata, come da noi. In Messico la camera è spesso un "cuarto".
  de: Qui «frei» sta dopo il nome e non prende desinenza. Le pensioni espongono il cartello «Zimmer frei».
  fr: Una «chambre» è una stanza per dormire. Un albergo che non ne ha più espone il cartello "complet".
  it: La nostra «camera» inganna chi parla inglese, lingua in cui "camera" è una macchina fotografica. E qui "libera" non può voler dire gratis, a differenza di "free".
  pt: Qui «vago» significa "libero", anche se può voler dire pure "vago". «Quarto» è la camera, oltre che il numero ordinale.
  ja: «空いている», "è libera", è un verbo messo davanti al nome che descrive. Chiedi se una camera così esiste.
cannot-find-key:
  from: b7be36
  labels: io | potere | non | trovare | mia | chiave
  keywords: persa, smarrita, tessera, chiuso fuori, chiavi
  glosses: my = mia | de:my = mio
  en: Per una ricerca che non riesce l'inglese usa «can't». Qui il letterale "I don't find" suonerebbe straniero.
  tr: Due parole contengono tutto. Dopo «bul-», trovare, vengono «-amı-» per "non potere", «-yor-» per adesso e «-um» per "io".
  es: Come noi, lo spagnolo dice solo "non trovo". La o di "encontrar" diventa «-ue-» quando è accentata.
  de: «Nicht» viene solo dopo l'oggetto, così la frase sembra una buona notizia fino all'ultima parola.
  fr: Come da noi, "potere" non serve. «Ma» è femminile come «clé», e non vuole l'articolo.
  it: A noi basta «non trovo», come a spagnoli e francesi. Inglese, turco e portoghese qui aggiungono "potere" o "riuscire".
  pt: «Não consigo» è il nostro "non riesco". «Achar» è il "trovare" quotidiano del Brasile, accanto a "encontrar".
  ja: Il soggetto è la chiave, che non salta fuori. Chi la cerca non viene nominato.
breakfast-included:
  from: 8a3c8e
  labels: essere | la | colazione | inclusa
  keywords: compresa, prima colazione, mattina, prezzo, tariffa
  glosses: of-the = della | attached-is = annessa-è | fr/Le = il | fr/compris = compreso | pt/O = il | pt/incluído = incluso | es/el = il | de/das = il
  en: In inglese i nomi dei pasti di solito non hanno l'articolo. La domanda si fa mettendo «is» in testa.
  tr: «Kahvaltı», colazione, viene da "kahve altı", "sotto il caffè", ciò che si mangia prima di berlo. «Mi» fa la domanda.
  es: In una domanda il soggetto può andare in fondo. Il «desayuno», la colazione, interrompe un "ayuno", un digiuno.
  de: «Frühstück», colazione, è alla lettera un "pezzo mattutino". Nei listini al posto di «inbegriffen» c'è spesso "inklusive".
  fr: «Compris», come "compreso", vale "incluso" e "capito". La colazione è alla lettera un "piccolo pranzo", ma in Québec è solo «déjeuner».
  it: Le parole sono quelle di un'affermazione, e domanda solo la voce. «Inclusa» si accorda con «colazione», mentre in inglese e tedesco qui non c'è accordo.
  pt: In Brasile la colazione è alla lettera il "caffè del mattino", qualunque cosa tu beva. In Portogallo si dice "pequeno-almoço".
  ja: La colazione inclusa è alla lettera "attaccata". «朝食» è la parola degli alberghi; a casa è "asagohan".
wifi-password:
  from: bc9039
  labels: quale | essere | la | wifi | password
  keywords: wi-fi, internet, codice, rete, connessione, connettersi
  glosses: fr/le = il | ja/何 = che-cosa | de/das = il
  en: Due nomi stanno fianco a fianco senza nulla che li leghi. L'ultimo, «password», è ciò che vuoi.
  tr: 'La desinenza «-si» lega i due nomi: "Wi-Fi password-sua". «-dir» è un "è" un po'' formale.'
  es: Per avere un'informazione chiedi «cuál», come "qual è". "Qué es" chiederebbe la definizione di password.
  de: Il tedesco può chiedere "come" è una password, un nome o un numero. Il wifi si chiama «WLAN», pronunciato "ve-làn".
  fr: «Code» è un sostituto breve e comune di "mot de passe". «Wifi» si pronuncia "uifì".
  it: "Dopo «qual è» usiamo due prestiti dall'inglese, ma in ordine italiano: prima la password, poi il wifi. L'inglese fa il contrario."
  pt: Prima viene la password, e «do» è il nostro "del". Nel parlato «é» spesso cade.
  ja: «の» lega i nomi come "di", ma in ordine inverso. «Wi-Fi» di solito resta in lettere latine.
price-per-night:
  from: 13588a
  labels: che | quantità | essere | esso | a | notte
  keywords: prezzo, costo, tariffa, camera, quanto viene
  glosses: en/How = come | en/much = molto | de/Wie = come | de/viel = molto | es/Cuánto = quanto | fr/combien = quanto | pt/Quanto = quanto | ja/いくら = quanto
  en: «How much» con «is» chiede un prezzo senza il verbo "costare". Nel parlato «per night» è spesso "a night".
  tr: «Geceliği» è "la sua tariffa notturna", da «gece-», notte. La stessa parola può indicare anche una camicia da notte.
  es: «Cuánto» è il nostro "quanto". Per una tariffa "a notte" si usa «por», non "para".
  de: «Pro» è il nostro "a" delle tariffe e non vuole articolo. Nel parlato è altrettanto comune "was kostet", che cosa costa.
  fr: Nel parlato «combien» resta dove andrà il prezzo nella risposta. «Par nuit» non ha articolo.
  it: Per le tariffe usiamo «a», in «a notte», dove l'inglese usa il latino "per". E per "quanto" inglese e tedesco qui usano due parole.
  pt: «Quanto» è uguale al nostro. Nella risposta potresti sentire "diária", perché gli alberghi brasiliani parlano di tariffa giornaliera.
  ja: «泊» conta i pernottamenti. Per dire "a notte" basta mettere "una notte" accanto a «いくら».
leave-luggage:
  from: 92bf21
  labels: potere | io | lasciare | miei | bagagli | qui
  keywords: valigie, valigia, deposito, deposito bagagli, borse
  glosses: my = miei | de:my = mio | es:my = mie | pt:my = mie | de/Gepäck = bagaglio | es/maletas = valigie | pt/malas = valigie
  en: «Bags» comprende anche le valigie. "Luggage" significa lo stesso ma non si usa al plurale.
  tr: 'Il nome somma tre suffissi: «-lar-» per il plurale, «-ım-» per "mio" e «-ı» per l''oggetto. "Io" arriva per ultimo, in «miyim».'
  es: «Mis» va al plurale come «maletas», ma non cambia con il genere. In Argentina le valigie sono "valijas".
  de: «Gepäck» è singolare, per quante borse tu abbia. «Lassen», che come "lasciare" vale anche permettere, va in fondo.
  fr: Come "bagagli", «bagages» è di solito plurale. Qui però il francese dice di chi sono.
  it: I bagagli sono chiaramente tuoi, quindi ci basta «i», dove le altre lingue, tranne il giapponese, qui usano un possessivo. E il breve «qui» si infila subito dopo il verbo.
  pt: «Malas» sono le valigie. «Minhas» è femminile plurale, in accordo.
  ja: «預け-» è lasciare qualcosa in custodia, ed è anche ciò che fai con i soldi in banca. «-られます» aggiunge "potere".
no-hot-water:
  from: 40849e
  labels: ci | essere | non | calda | acqua
  keywords: doccia, fredda, caldaia, scaldabagno, reclamo
  glosses: no = nessuna | ja/お湯 = acqua-calda | de/kein = nessun
  en: «There» non indica un luogo e occupa solo il posto del soggetto. «No» nega il nome, quindi al verbo non serve "not".
  tr: «Yok» è "non c'è" in una parola sola. Il suo contrario è "var".
  es: '«Hay» non cambia al plurale: vale "c''è" e "ci sono". Sul rubinetto la C sta per «caliente».'
  de: «Es gibt», alla lettera "esso dà", significa "c'è". L'acqua calda del rubinetto è "warm"; "kalt" significa "freddo".
  fr: Nella formula "il y a" la negazione racchiude «y a». Il parlato veloce riduce l'inizio a «y a pas».
  it: «C'è» usa "essere", come l'inglese, mentre francese e portoghese qui usano "avere". «Calda» inganna inglesi e tedeschi, che pensano a "cold" e "kalt".
  pt: Per "c'è" i brasiliani usano «tem», "ha", senza soggetto. Il Portogallo e lo scritto formale usano "há".
  ja: L'acqua calda ha una parola sua, «お湯», distinta da "mizu", acqua fredda. Dici che non esce.
another-towel:
  from: 93f8b6
  labels: io | aver bisogno | un | altro | asciugamano
  keywords: telo, in più, pulizie, bagno, doccia, salvietta
  glosses: one-flat-thing = un-pezzo | ja:necessary = serve | fr/une = una | pt/uma = una
  en: «Another» è "an" e "other" scritti uniti. Come "un altro", può essere uno in più o uno diverso.
  tr: '«Bir» e «daha» circondano il nome per dire "uno in più". «Lazım» non è un verbo: l''asciugamano è "necessario a me".'
  es: «Otra» da sola significa "un'altra". Metterci davanti "una", come faremmo noi, è un errore classico.
  de: «Noch ein» ne chiede uno in più, "ein anderes" uno in cambio. «Handtuch», "panno per le mani", è un asciugamano di ogni misura.
  fr: «Il me faut» è "mi occorre", con un «il» che non indica nessuno. «Serviette» è sia l'asciugamano sia il tovagliolo.
  it: Il soggetto di «serve» è l'«asciugamano», mentre in inglese e spagnolo è "io". E prima di "altro" mettiamo "un", che lo spagnolo non usa.
  pt: Per uno in più il portoghese dice «mais uma», "più una". "Outra" potrebbe indicarne anche uno in cambio.
  ja: Le cose piatte come asciugamani e biglietti si contano con «枚». «もう» davanti a un numero significa "ancora".
wake-at-seven:
  from: c8c239
  labels: svegliare | mi | a | sette | ore | per favore
  keywords: sveglia, servizio sveglia, mattina, presto, reception
  glosses: the = le | you = Lei | at-the = alle
  en: Dopo «at» un numero da solo si intende come un orario, senza articolo. In albergo questo servizio è la "wake-up call".
  tr: «Uyan-» è svegliarsi, e «-dır-» lo trasforma in svegliare un altro. "Alle" è la desinenza «-de».
  es: Come il nostro "le", «las» è femminile plurale perché sottintende "horas", ore.
  de: Con gli orari «um» indica l'ora esatta, anche se altrove significa "intorno". La sveglia è il "Wecker".
  fr: «Merci de» fa una richiesta ringraziando in anticipo. In un orario «heures» non si può omettere.
  it: Con il Lei mettiamo «mi» prima dell'imperativo, mentre lo spagnolo lo attacca in fondo. E tacciamo "ore", che il francese qui dice.
  pt: L'accento su «às» mostra la fusione con l'articolo, come in "alle". Qui «acorde» è l'imperativo di cortesia "svegli".
  ja: Sette è spesso "nana", ma davanti a «時» di norma è "shichi". La sveglia telefonica è il "mōningu kōru".
room-noisy:
  from: 6cb860
  labels: la | camera | essere | troppo | rumorosa
  keywords: rumore, chiasso, stanza, silenziosa, reclamo, dormire
  glosses: noisy-exceeds = rumorosa-eccede | de/Das = il | pt/O = il
  en: «Too» è "troppo", e fa della frase un reclamo. "Very" si limiterebbe a descrivere la camera.
  tr: «Gürültü-» è il rumore e «-lü» significa "con". Per "troppo" si usa spesso anche "çok", molto.
  es: «Ruidosa» si accorda con il nome femminile, ma «demasiado» qui è avverbio e tiene la o, come "troppo".
  de: «Laut» vale sia "forte" sia "rumoroso". Davanti a un aggettivo «zu» significa "troppo", non "a".
  fr: «Bruyante» è parente di "bruit", rumore. La «-e» del femminile fa sentire la t che la precede.
  it: '«Rumorosa» può ingannare: in inglese e spagnolo "rumor" è soprattutto una diceria. Il nostro "troppo" precede l''aggettivo, il portoghese "demais" lo segue.'
  pt: «Demais» segue l'aggettivo che rafforza. Dopo una parola positiva può essere un elogio, come in "bom demais".
  ja: '"Troppo" è un verbo, «-すぎます», eccede. Si attacca al tema di "urusai", rumoroso.'
leaving-tomorrow:
  from: 5573a4
  labels: noi | partire | domani
  keywords: partenza, check-out, andare via, lasciare la camera, ultima notte
  glosses: are = essere | go = andare
  en: La forma in «-ing» del presente vale anche per un programma già fissato. "Will" non serve.
  tr: «Ayrıl-», qui "partire", è separarsi da un luogo o da una persona. Detto da una coppia, potrebbe anche annunciare una rottura.
  es: «Vamos» da solo è "andiamo". Con «nos» diventa "ce ne andiamo".
  de: Il verbo "abreisen" si spezza, e «ab» chiude la frase. Con "an" al suo posto sareste in arrivo.
  fr: «Partons» può stare da solo, mentre con "quitter" di norma si dice che cosa si lascia. Come da noi, per un programma basta il presente.
  it: «Partiamo» contiene persona e allontanamento in una parola. Spagnolo, tedesco e portoghese qui aggiungono qualcosa ad "andare" o "viaggiare".
  pt: «Embora» trasforma "andare" in "andare via". È nato da "em boa hora", in buon'ora.
  ja: Il giapponese non ha il futuro, quindi il tempo lo dà «明日». «出発» è anche la scritta delle partenze in aeroporto.
one-more-night:
  from: 0a4bc9
  labels: potere | io | restare | una | in più | notte
  keywords: prolungare, rimanere, fermarsi, soggiorno, un'altra notte
  en: «More» sta tra il numero e il nome. «Stay» non ha bisogno di "for" davanti a una durata.
  tr: «Daha» segue ciò di cui vuoi di più. «-abil-» chiede sia il permesso sia se è possibile.
  es: Restare è riflessivo, come "fermarmi", da cui «-me». «Más» segue il nome, senza il nostro "in".
  de: «Noch», ancora, davanti a un numero significa "in più". «Bleiben» va in fondo.
  fr: «Rester» è proprio "restare". Il nostro "in più" è «de plus», messo dopo il nome.
  it: Mettiamo «in più» dopo il nome, mentre inglese, tedesco e portoghese qui mettono prima l'equivalente. «Restare» inganna gli inglesi, per i quali "rest" è riposare.
  pt: '«Mais» precede il numero: "più una notte". «Ficar» qui è "restare", altrove anche "diventare" e "trovarsi".'
  ja: «一泊» indica già il soggiorno di una notte, quindi chiedi solo se puoi "farne" un altro.
which-floor:
  from: c23202
  labels: quale | piano | essere | la | piscina | a
  keywords: nuotare, livello, dove, ascensore, pianterreno
  glosses: what = che | de/der = il
  en: «On» resta in fondo, lontano da «floor». Negli Stati Uniti il primo piano è quello a livello della strada.
  tr: La desinenza «-ta» significa "a" o "su". È la forma che prende "-da" dopo una consonante sorda come t.
  es: «En» deve aprire la domanda. La piscina è l'"alberca" in Messico e la "pileta" in Argentina.
  de: In tedesco si sta "in" un piano. Come da noi il primo piano è quello sopra il pianterreno, l'"Erdgeschoss".
  fr: Un «étage» è un livello sopra il pianterreno, che ha un nome suo, "rez-de-chaussée".
  it: La preposizione apre la domanda, mentre l'inglese qui la lascia in fondo. In inglese, poi, «piano» è il pianoforte.
  pt: «Andar» è sia il piano sia il verbo "camminare". Una posizione fissa vuole «fica».
  ja: «何» occupa il posto del numero davanti a «階», il classificatore dei piani. Il pianterreno conta come primo piano.
separate-beds:
  from: 161f9e
  labels: noi | preferire | separati | letti
  keywords: letti singoli, doppia, due letti, camera, matrimoniale
  glosses: would-have = avremmo | tr/Ayrı = separato
  en: Come aggettivo, «separate» finisce con un debole "rit". Come verbo finisce in "reit". Come aggettivo non va al plurale.
  tr: Preferire è "fare preferenza". «Yatak» resta singolare perché indica un tipo di cosa, non dei letti precisi.
  es: «Separadas» segue «camas», i letti, e ne copia il femminile plurale. Il letto per due è la "cama matrimonial".
  de: La preferenza sta nell'avverbio «lieber», piuttosto. Il verbo "bevorzugen" esiste, ma è più formale.
  fr: Qui il nome plurale ha bisogno di «des» davanti. I siti di prenotazione li chiamano "lits jumeaux", letti gemelli.
  it: Segniamo il plurale con «-i» sia su «letti» sia su «separati». L'inglese lo segna solo sul nome, il turco qui per niente.
  pt: «Preferimos» è uguale al presente e al passato. I letti singoli sono "camas de solteiro", alla lettera "letti da scapolo".
  ja: Esprimi una scelta dicendo che è buona, «がいい». Il segno «々» ripete il carattere precedente.
sheets-dirty:
  from: 1a7dad
  labels: le | lenzuola | essere | sporche
  keywords: biancheria, macchiate, pulite, cambiare, lenzuolo, reclamo
  glosses: are = sono | de/Die = la | de/schmutzig = sporca | fr/Les = i | pt/Os = i
  en: Il plurale si vede su «sheets» e «are», ma mai su «the» o su un aggettivo.
  tr: Qui il nome seguito dall'aggettivo fa una frase completa. Scambiali e hai solo "lenzuola sporche".
  es: «Están» descrive lo stato in cui si trovano. Accenta la prima sillaba di «sábanas», altrimenti dici "savane".
  de: «Bettwäsche» è un singolare per tutta la biancheria da letto, quindi il verbo è «ist». Un lenzuolo è un "Laken".
  fr: Qui «sales» significa "sporchi". In «draps» la p e la s sono mute.
  it: '"Lenzuolo" è maschile, ma «le lenzuola» è un femminile plurale in a. In spagnolo, francese e portoghese questo nome non cambia genere al plurale.'
  pt: Il singolare è "lençol". Come molti nomi in l, al plurale cambia quella lettera in «-is».
  ja: «汚れています» dice che si sono sporcate e lo sono ancora. «シーツ» viene dal plurale inglese, ma vale anche per un solo lenzuolo.
change-rooms:
  from: c2f90c
  labels: io | volere | cambiare | camera
  keywords: stanza, un'altra camera, spostarsi, cambio, diversa
  en: «Rooms» è plurale perché lo scambio ne coinvolge due. "Change the room" potrebbe voler dire riarredarla.
  tr: L'ordine è camera, cambiare, volere, io. «Değiş-» è diventare diverso, e «-tir-» dice che sei tu a farlo succedere.
  es: «Cambiar de» senza articolo è passare da una a un'altra. "Cambiar la habitación" può voler dire modificarla.
  de: «Wechseln» è cambiare scambiando, come con i soldi. Cambiare modificando è "ändern".
  fr: Dopo «changer de» il nome sta senza articolo. Lo stesso schema serve per cambiare treno o idea.
  it: Tra «cambiare» e «camera» non mettiamo nulla. Spagnolo, francese e portoghese inseriscono "de", il tedesco l'articolo.
  pt: «Queria» è un imperfetto, ma esprime un desiderio cortese per adesso. «Trocar de» vale anche per cambiarsi d'abito.
  ja: Il suffisso «-たい» significa "volere". Restare in sospeso su «が», "ma", lascia cortesemente la mossa all'addetto.
window-stuck:
  from: e7a9ca
  labels: la | finestra | non | aprirsi
  keywords: bloccata, incastrata, rotta, aria, aprire, riparare
  glosses: open = aperto | de/Das = il
  en: 'Qui «won''t» non riguarda il futuro. Parla della finestra come se si rifiutasse: "non vuole aprirsi".'
  tr: '«Aç-» è aprire qualcosa. Il passivo «-ıl-» fa della finestra il soggetto: qui "non si apre".'
  es: Con «se» la finestra "non si apre", proprio come da noi. Chi ci stia provando non importa.
  de: '«Geht» e «auf» insieme significano "si apre": qui la finestra non si apre. "Aufgehen" è ciò che fa la finestra, "aufmachen" ciò che fai tu.'
  fr: Come da noi, una cosa "si" apre. Il riflessivo «s'» resta con il suo verbo, tra «ne» e «pas».
  it: Con «si», «apre» dice ciò che accade alla finestra. Inglese e portoghese qui non usano il pronome.
  pt: Il riflessivo non serve. I brasiliani dicono anche "não quer abrir", come se la finestra non volesse.
  ja: Molti verbi giapponesi vanno in coppia. «開きません» dice che la finestra non si apre, "akemasen" che tu non la apri.
paid-online:
  from: b09959
  labels: io | già | pagare | online
  keywords: prepagato, pagamento, internet, prenotazione, conto, saldato
  glosses: en:paid = ho-pagato | pt:paid = ho-pagato | ja:paid = ho-pagato | by = con
  en: Con «already» l'inglese americano usa spesso il passato semplice. Quello britannico preferisce "I've already paid".
  tr: Si paga "da internet", con la desinenza «-ten». «Zaten» lascia intendere che non c'è bisogno di chiedere di nuovo.
  es: La u muta di «pagué» mantiene dura la g di "pagar", come la nostra h. "Por internet" è comune quanto «en línea».
  de: Entrambi gli avverbi stanno tra «habe» e «bezahlt». Non confondere «schon» con "schön", bello.
  fr: «Déjà», quello di "déjà vu", si infila tra ausiliare e participio. «En ligne» traduce "online".
  it: «Già» divide le due parti del passato, come in francese. Noi prendiamo «online» così com'è, mentre spagnolo e francese qui lo traducono.
  pt: '«Pela» fonde "por" e "a": hai pagato "attraverso internet". «Já» con il passato semplice equivale a "ho già".'
  ja: «ネット» accorcia "intānetto", e «で» lo indica come mezzo. Con un verbo al passato «もう» è "già".
dogs-allowed:
  from: 6fc523
  labels: essere | cani | ammessi
  keywords: cane, animali, animali domestici, permessi, cucciolo, accettate
  glosses: are = sono | the = i | accept = accettate
  en: Il passivo non dice chi fa la regola. Senza articolo, «dogs» indica i cani in generale.
  tr: Il singolare «köpek» sta per i cani in generale. «Kabul ediliyor» è il passivo di "kabul etmek", accettare.
  es: «Se» fa un passivo come il nostro "si". Il verbo è plurale perché «perros» è il suo soggetto.
  de: Il verbo va in testa e il participio in fondo. «Hunde», senza articolo, sono i cani in generale.
  fr: Il nome resta in testa, e «ils» lo riprende dopo il verbo per fare la domanda. Come da noi, i cani in generale vogliono «les».
  it: Mettiamo il soggetto in fondo, e «ammessi» è già accordato con esso. Per i cani in generale usiamo l'articolo «i», che inglese e tedesco qui non hanno.
  pt: Chiedi al personale, con «vocês», se accetta i cani. In Portogallo i «cachorros» sono cuccioli, e i cani sono "cães".
  ja: Chiedi se anche un cane può pernottare. La forma del verbo che significa "potere" fa le veci di "ammessi".
here-is-id:
  from: 736b69
  labels: qui | essere | mio | documento
  keywords: carta d'identità, passaporto, documenti, patente, check-in
  en: «Here is» è l'"ecco" di chi porge qualcosa, e il soggetto segue il verbo. «ID» si legge lettera per lettera, "ai-di".
  tr: «İşte» presenta senza verbo, come "ecco"; a un funzionario si dice spesso "buyurun". L'ultima k di "kimlik" si ammorbidisce davanti a «-im».
  es: «Identificación» si capisce ovunque. La carta d'identità ha nomi locali, come "cédula" e "DNI".
  de: «Ausweis» è qualsiasi tessera di riconoscimento. La carta d'identità è il "Personalausweis", il passaporto il "Reisepass".
  fr: «Voici», ecco, è nato da "vois ci", vedi qui. Qui «pièce» è un documento, altrove una moneta o una stanza.
  it: «Ecco» non è un verbo, eppure dice ciò per cui inglese, spagnolo e tedesco qui usano il verbo essere. E «documento» basta da solo, senza "d'identità".
  pt: Come da noi, «documento» da solo si intende d'identità. I brasiliani chiamano spesso la loro carta "RG".
  ja: «こちら» presenta con garbo ciò che stai porgendo. «身分証» è alla lettera "prova della condizione".
sea-view:
  from: 0cab48
  labels: essa | avere | mare | vista
  keywords: vista mare, panorama, spiaggia, balcone, camera, lungomare
  glosses: a = una | pt/para = verso | fr/la = la
  en: «Sea» precede «view» come un aggettivo. Gli alberghi americani di solito pubblicizzano una "ocean view".
  tr: La desinenza «-sı» lega «deniz» e «manzara-» in una sola idea. Poi chiedi se esiste.
  es: La vista è "al mare", e «al» fonde "a" ed "el". La Spagna preferisce il plurale "vistas".
  de: «Meerblick» è un solo composto e non vuole articolo. «Es» è neutro perché sta per "das Zimmer", la camera.
  fr: «Elle» è la camera, il femminile "chambre". La «-t-» non significa nulla e separa soltanto due vocali.
  it: Per noi la vista è «sul» mare, come in francese; lo spagnolo qui dice "al" mare, il portoghese "verso". E la camera resta sottintesa, senza pronome.
  pt: La vista punta «para», verso, il mare. Il brasiliano parlato comprime «para o» in "pro".
  ja: Non serve un nome per "vista". Con «見えます» chiedi se il mare si vede.
do-not-disturb:
  from: 42cc76
  labels: per favore | non | disturbare
  keywords: cartello, porta, privacy, dormire, pulizie
  glosses: do = aus. | request = preghiera
  en: Sui cartelli «do not» di solito si scrive per esteso e l'oggetto cade. A voce diresti "please don't disturb me".
  tr: «Rahatsız» è «rahat-», a proprio agio, più «-sız», senza. Il "non" è «-me-», dentro il verbo di appoggio.
  es: Come da noi, i cartelli usano l'infinito. Qui «molestar» significa disturbare, senza la gravità del nostro "molestare".
  de: Un avviso usa l'infinito, messo in fondo, e così evita di scegliere tra "du" e "Sie".
  fr: «Prière de» è il "si prega di" degli avvisi. Davanti a un infinito «ne» e «pas» stanno insieme.
  it: Per i cartelli abbiamo una formula impersonale apposta, «si prega di», come il francese. Inglese e spagnolo qui usano il normale "per favore".
  pt: I cartelli brasiliani usano un vero imperativo, «não perturbe». In Portogallo di solito si legge "não incomodar".
  ja: Il cartello giapponese dice "non mi svegli, per favore". «-ないで» con «ください» chiede di non fare qualcosa.
use-elevator:
  from: 07e6a8
  labels: per favore | usare | il | ascensore
  keywords: salire, piano, scale, di sopra, prendere
  glosses: you = Lei
  en: Il verbo «use» finisce con una s sonora, a differenza del nome. In Gran Bretagna l'«elevator» è il "lift".
  tr: «Asansör-» è il francese "ascenseur" in grafia turca. La desinenza dell'oggetto «-ü» ne indica uno preciso.
  es: «Use» è l'imperativo di cortesia, come "usi". In Messico si dice "elevador".
  de: Come da noi l'ascensore si prende, e «den» lo segna come oggetto. «Aufzug» viene da "tirare" e "su"; si dice anche "Fahrstuhl".
  fr: Come da noi, l'ascensore si prende. «Ascenseur» deve il nome alla salita, ma si chiama così anche quando scende.
  it: Con «prenda» trattiamo l'ascensore come un mezzo, mentre inglese e spagnolo qui lo "usano". Davanti a vocale l'articolo si riduce a «l'».
  pt: «Use» è l'imperativo di "usar", e in Brasile suona "uzi", con s sonora. Il tasto del pianterreno è spesso T, "térreo".
  ja: Il personale si rivolge agli ospiti con «ご-», un nome e «ください». La versione quotidiana è "tsukatte kudasai".
slept-well:
  from: 38fbe1
  labels: noi | dormire | molto | bene
  keywords: riposato, notte, sonno, comodo, dormire, riposare
  glosses: en:slept = abbiamo-dormito | pt:slept = abbiamo-dormito
  en: «Slept» è il passato irregolare di "sleep". Come da noi, il verbo vuole l'avverbio «well», bene, e non "good".
  tr: «İyi» è sia "buono" sia "bene". In questo passato "noi" è solo la «-k» finale.
  es: «Dormimos» è sia "dormiamo" sia "abbiamo dormito". A colazione tutti lo intenderanno al passato.
  de: «Gut» vale sia "buono" sia "bene". Precede «geschlafen», che deve chiudere la frase.
  fr: '«Très bien» va dentro il verbo, tra ausiliare e participio: "abbiamo molto bene dormito".'
  it: Con «-issimo» mettiamo "molto" dentro l'avverbio. Tutte le altre lingue qui usano due parole.
  pt: «Dormimos» può essere presente o passato. Nel brasiliano informale si dice "a gente dormiu", con il verbo al singolare.
  ja: «眠れました» è "siamo riusciti a dormire", il modo abituale di riferire una buona notte. «よく» qui è "bene", altrove anche "spesso".
clean-later:
  from: ae5f4d
  labels: potere | Lei | pulire | tardi | più
  keywords: pulizie, dopo, rifare la camera, non ora, cameriera
  en: «Later» è "late" con «-er» per "più", proprio come "più tardi". La camera è sottintesa.
  tr: «Temiz-» è l'aggettivo "pulito", e «-le-» ne fa un verbo. «Daha sonra» è alla lettera "più dopo".
  es: «Más tarde» è il nostro "più tardi". Con l'articolo, "la tarde" è il pomeriggio.
  de: «Später» aggiunge «-er», più, a "spät", tardi. «Putzen», pulire, è anche il verbo per lavarsi i denti.
  fr: La s di «plus» e la d di «tard» sono mute. Rifare tutta la camera si dice anche "faire le ménage".
  it: Mettiamo «più» davanti a «tardi», dove inglese e tedesco qui usano un suffisso. E «può» contiene già il Lei.
  pt: «Mais tarde» è un qualsiasi momento successivo, anche se «tarde» significa pure pomeriggio. Va bene anche "depois".
  ja: «後で» è "dopo", senza alcun paragone. «掃除» è pulire le stanze, non lavare abiti o piatti.
fill-form:
  from: 454b62
  labels: per favore | compilare | questo | modulo
  keywords: riempire, scheda, registrazione, dati, check-in, formulario
  glosses: you = Lei
  en: Per un modulo gli americani dicono «fill out», i britannici spesso "fill in". Entrambi significano "compilare".
  tr: «Doldurun» è lo stesso verbo di chi riempie un bicchiere. Dopo «bu» l'oggetto deve prendere la sua desinenza, qui «-u».
  es: «Llene» è semplicemente "riempia". In Spagna si dice "rellene".
  de: «Füllen» e «aus» fanno insieme "compilare", e qui «aus» va proprio in fondo.
  fr: «Veuillez», vogliate, è il "per favore" formale del personale e dei cartelli. Il modulo è un «formulaire».
  it: «Compili» e «modulo» a chi parla inglese possono ricordare l'informatica. Inglese, spagnolo, tedesco e francese qui usano il verbo "riempire".
  pt: «Preencha» è per moduli e spazi vuoti, mentre riempire un bicchiere è "encher". Il modulo dell'albergo è spesso una "ficha".
  ja: Si scrive sul modulo, che quindi prende «に». «記入» unisce i caratteri di "annotare" e "inserire".
which-hotel:
  from: 9e9d15
  labels: quale | albergo | essere | tu | in
  keywords: hotel, alloggiare, alloggio, dove dormi, soggiornare
  glosses: what = che
  en: L'inglese di tutti i giorni lascia «at» in fondo. "At which hotel" è corretto, ma rigido tra amici.
  tr: «Oteldesin» è una frase intera, "sei in albergo", fatta di «otel-», «-de-» per "in" e «-sin» per "tu".
  es: Subito prima di un nome si usa di solito «qué», come il nostro "che", anziché "cuál". La h di «hotel» è muta.
  de: «Welchem» è dativo perché sei già lì. "In welches Hotel" chiederebbe dove sei diretto.
  fr: 'Il francese colloquiale tiene l''ordine dell''affermazione e mette la domanda in fondo: "sei in quale albergo?".'
  it: Noi diciamo «albergo», dove le altre lingue qui usano una forma di "hotel". E «sei» chiude la domanda, senza pronome.
  pt: «Você» resta prima del verbo anche in una domanda. In Brasile la l finale di «hotel» suona come una u.
  ja: «泊まってる» è "stai pernottando", con la i di "-te iru" caduta nel parlato. Il «の» finale fa una domanda amichevole.
turn-on-heat:
  from: e3a54a
  labels: come | io | accendere | il | riscaldamento
  keywords: termosifone, calorifero, termostato, freddo, stufa, accendere
  glosses: do = aus. | make = faccio | how-doing = come | ja/暖房 = calorifero | es/la = la | de/die = la
  en: Accendere è «turn on», alla lettera "girare" più "su", anche se non c'è nulla da girare. Gli americani dicono «the heat», i britannici "the heating".
  tr: Per accendere riscaldamento, luci e TV il turco usa il verbo "aprire". «Nasıl» va subito prima del verbo.
  es: Qui «prendo» significa "accendo", come si usa in America Latina. In Spagna si dice "enciendo" o "pongo".
  de: Accendere è "anmachen", cioè "fare" più la particella «an», che qui va in fondo. Chiudi invece con "aus" per chiedere come si spegne.
  fr: «Comment» con un infinito chiede come si fa, senza soggetto. Come "accendere", «allumer» vale anche per una candela.
  it: Con «accendo» ci basta un verbo, lo stesso del fuoco; inglese e tedesco qui usano due parole. «Riscaldamento» ha dentro "caldo".
  pt: «Ligo» qui è "accendo", altrove anche "collego" e "telefono". In Brasile il riscaldamento centralizzato è raro, quindi chiedi della stufa.
  ja: «どうやって», "facendo come", chiede un metodo. Cerca «暖房» sul telecomando del condizionatore.
must-cancel:
  from: 1c093f
  labels: io | dovere | disdire
  keywords: annullare, cancellare, disdetta, prenotazione, rimborso
  glosses: that = che
  en: «Have to» è il "dovere" di tutti i giorni. Qui fa capire che a decidere sono state le circostanze.
  tr: Il turco dice che "il mio annullare è necessario". La persona è la «-m» di «etmem», e «lazım» non cambia con la persona.
  es: «Tengo que» è "devo". Attento a «cancelar», che in buona parte dell'America Latina può significare anche pagare un conto.
  de: «Stornieren», parente del nostro "stornare", è "disdire" per prenotazioni e ordini. Per un appuntamento o una festa il verbo è "absagen".
  fr: «Annuler» è il verbo di tutti i giorni sia per "annullare" sia per "disdire".
  it: Con «disdire» ritiriamo la parola data. Inglese, spagnolo, portoghese e giapponese qui usano un parente di "cancellare".
  pt: «Preciso», ho bisogno, in Brasile è un normale "devo". "Devo cancelar" potrebbe voler dire che probabilmente lo farai.
  ja: "Due negazioni fanno un obbligo: se non annulli, non va bene. «キャンセル» viene dall'inglese."
bed-comfortable:
  from: 7a4e1c
  labels: questo | letto | essere | così | comodo
  keywords: comodo, confortevole, morbido, materasso, dormire
  glosses: good = buona | sleep-feel = dormita | es/comodísima = comodissimo
  en: Un «so» detto con enfasi è un "molto" detto con sentimento. Tra amici «comfortable» si riduce a "comfy".
  tr: «Yatak», letto, viene da «yat-», sdraiarsi. «Rahat» descrive sia una cosa comoda sia una persona rilassata.
  es: «-ísima» è il nostro "-issima", con una sola s. L'accento, anche scritto, si sposta dalla prima sillaba di "cómoda" al suffisso.
  de: «So» significa "così" e comincia con una s sonora. «Bequem» qui è "comodo"; detto di una persona significa un po' pigra.
  fr: «Confortable» descrive le cose. Una persona che sta comoda è "à l'aise", a suo agio.
  it: Con «-issimo» mettiamo l'entusiasmo dentro l'aggettivo, come lo spagnolo. Le altre lingue qui aggiungono una parola.
  pt: Per "questa" le grammatiche danno "esta", ma i brasiliani dicono per lo più «essa», anche del letto su cui sono sdraiati.
  ja: «寝心地» è la sensazione che si prova a dormirci. Esistono parole analoghe per ciò su cui ci si siede, che si indossa o su cui si viaggia.
checkout-time:
  from: 0594b5
  labels: a | che | ora | essere | il | check-out
  keywords: lasciare la camera, partenza, orario, liberare, entro quando
  glosses: en/is = è | es/es = è | de/ist = è | fr/est = è | pt/é = è | ja/です = è | fr/le = il
  en: Il nome «checkout» è una parola sola e qui non ha articolo. Il verbo è in due parole, "check out".
  tr: «Çıkış», qui il check-out, è anche la scritta delle uscite, e il check-in è "giriş", entrata. "A" è la desinenza «-ta».
  es: L'ora di un evento vuole «es», non "está". Molti alberghi usano il prestito «check-out», altri dicono "la salida".
  de: Per "a che ora" il tedesco dice «um wie viel Uhr», alla lettera "a quanto orologio". Va bene anche la sola parola "wann", quando.
  fr: Il check-out è semplicemente il «départ», la partenza. Il personale può rispondere con "libérer la chambre", liberare la camera.
  it: Alla nostra domanda serve «a», che inglese e portoghese qui omettono. E «check-out» è maschile, come molti nostri prestiti inglesi.
  pt: «Horas» è plurale, ma «é» è singolare perché il soggetto è «o check-out». Nel parlato curato si comincia con "a que horas".
  ja: «何» occupa il posto del numero davanti a «時», ore. Con «です» non serve una parola per "a".
air-conditioning-broken:
  from: 831141
  labels: la | aria condizionata | non | funzionare
  keywords: condizionatore, climatizzatore, rotto, guasto, caldo, riparare
  glosses: es/El = il | pt/O = il
  en: «Doesn't» porta sia il "non" sia la s della terza persona. Gli americani accorciano «air conditioning» in "AC", i britannici in "air con".
  tr: «Klima» è l'apparecchio, mentre il clima è "iklim". Il "non" è «-mı-», in mezzo al verbo.
  es: Il nome è uguale al nostro, ma maschile. Parlando spesso si dice solo «el aire».
  de: «Klimaanlage» unisce «Klima-», clima, e «-anlage», impianto. «Nicht» segue il verbo.
  fr: «Marche» è anche "cammina", ma detto di un apparecchio significa "funziona". Nel parlato «climatisation» si riduce a "la clim".
  it: Noi nominiamo l'«aria», con l'aggettivo «condizionata» dopo, come in spagnolo e in portoghese. Tedesco, francese e turco qui partono da "clima".
  pt: Con il trattino, «ar-condicionado» indica l'apparecchio. I brasiliani spesso lo accorciano in "o ar", l'aria.
  ja: «エアコン» accorcia "air conditioner". «効きません» significa che non fa effetto, e si dice anche delle medicine.
key-that-works:
  from: 52c354
  labels: io | aver bisogno | una | chiave | che | funzionare
  keywords: tessera, smagnetizzata, porta, chiuso fuori, sostituire
  glosses: es:works = funzioni | pt:works = funzioni | de/einen = un
  en: «That works» segue il nome che descrive, senza congiuntivo. Qui «that» non si può omettere, perché è il soggetto di «works».
  tr: 'Il suffisso «-an» fa le veci di "che", e la descrizione precede il nome: "una funzionante chiave".'
  es: Come da noi, dopo «que» viene il congiuntivo «funcione», perché intendi una chiave qualsiasi e non una che conosci.
  de: Qui «der» significa "che", è maschile come «Schlüssel» e vuole una virgola prima. «Passt», alla lettera "si adatta", dice che è la chiave giusta.
  fr: '"Che" è «qui» quando è il soggetto del verbo seguente, anche per una cosa. Come oggetto sarebbe "que".'
  it: Dopo «che» usiamo il congiuntivo «funzioni», perché la chiave è solo desiderata. Inglese e tedesco tengono l'indicativo.
  pt: «Que» aggiunge la descrizione dopo il nome. La chiave non c'è ancora, quindi "funciona" diventa il congiuntivo «funcione».
  ja: Non c'è una parola per "che". Il verbo «使える», "si può usare", sta semplicemente davanti al nome che descrive.
