where-station:
  from: 2ea545
  labels: onde | estar | a | estação
  keywords: trem, comboio, ferroviária, metrô, como chegar, localização
  glosses: is = está | de/der = o
  en: A palavra interrogativa vem primeiro, e o verbo passa à frente do sujeito. «Is» faz o papel do nosso "fica".
  tr: O turco não tem artigo definido e aqui dispensa o verbo. «Nerede» fica onde ficaria a resposta.
  es: A localização pede «está», e não "es". Na escrita, a pergunta abre com um ponto de interrogação invertido.
  de: A ordem é igual à nossa. «Bahnhof» sozinho já é estação de trem e, por ser masculino, leva «der».
  fr: «Gare» é estação de trem. Em francês, "station" é a do metrô.
  it: '"Dove" perde a última vogal antes de «è», e os dois se pronunciam como uma palavra só.'
  pt: Para lugares que não se movem usamos «fica». Inglês, espanhol, alemão, francês e italiano usam aqui ser ou estar.
  ja: Primeiro se diz o tema, depois se pergunta sobre ele. O japonês não tem artigos.
lost-passport:
  from: 10871d
  labels: eu | perder | meu | passaporte
  keywords: documento, perder, extravio, sumiu, consulado, embaixada
  glosses: en:lost = perdi | ja:lost = perdi | de:have = tenho | fr:have = tenho
  en: O inglês costuma dizer de quem é o passaporte, com «my», mesmo quando é óbvio. «Lost» é o passado irregular de "lose".
  tr: Quem fala aparece duas vezes, em terminações. «-um-» no substantivo é "meu", e «-m» no verbo é "eu".
  es: O «-í» tônico diz "eu" e passado. "Se me perdió el pasaporte" diminui a culpa de quem fala.
  de: O passado falado vem em duas partes. «Habe» fica em segundo lugar, e «verloren» espera lá no fim.
  fr: «Ai perdu» equivale a "perdi", não a "tenho perdido". «Mon» é masculino por causa do passaporte, seja quem for o dono.
  it: Quando o dono é óbvio, o italiano usa só o artigo «il» e deixa de fora o "meu".
  pt: «Perdi» dá a notícia em uma palavra, onde alemão, francês e italiano usam auxiliar e particípio.
  ja: Não se diz "eu" nem "meu". Como ninguém é citado, entende-se que quem fala perdeu o próprio passaporte.
want-ticket:
  from: a7e390
  labels: eu | querer | comprar | uma | passagem
  keywords: bilhete, bilheteria, guichê, tarifa, trem, tíquete
  glosses: es/un = um | fr/un = um | it/un = um
  en: «To» só liga os dois verbos. A mesma palavra «ticket» serve para passagem, ingresso e multa de trânsito.
  tr: A passagem vem primeiro, e o querer, por último. «Almak» significa tanto "pegar" quanto "comprar".
  es: «Boleto» é a passagem no México, e não uma conta a pagar. Boa parte da América do Sul diz "pasaje", e a Espanha, "billete".
  de: «Möchte» manda «kaufen» para o fim. «Fahrkarte» serve para trem e ônibus, não para avião nem museu.
  fr: «Billet» é a passagem de trem ou de avião. O bilhetinho de ônibus ou metrô é "un ticket".
  it: No guichê, «vorrei» é mais gentil que o simples "voglio". O segundo verbo vem sem palavra de ligação.
  pt: Separamos a «passagem», de viagem, do ingresso, de espetáculo. Inglês, italiano e turco usam uma palavra só, como Portugal, com "bilhete".
  ja: Querer é uma terminação, «-たい», presa ao radical de "comprar". Deixar a frase no ar com «んですが» faz do desejo um pedido cortês.
train-leaves:
  from: 9b7929
  labels: quando | o | trem | sair
  keywords: partida, partir, horário, comboio, que horas, saída
  en: «Does» só está ali para montar a pergunta. Horários fixos costumam ir no presente, mesmo que sejam de amanhã.
  tr: Trens, ônibus e aviões "se levantam" quando partem. O mesmo verbo tira você da cama.
  es: Depois de «cuándo», o sujeito costuma seguir o verbo. O painel de partidas diz "salidas", do mesmo verbo.
  de: O verbo "abfahren" se divide em volta do trem, e «ab» fecha a pergunta.
  fr: Verbo e sujeito trocam de lugar depois de «quand». Na conversa também se ouve "le train part quand ?".
  it: O verbo vem logo depois de «quando», então o trem fica no fim. As partidas aparecem nas placas como "partenze".
  pt: O sujeito vem depois do verbo, como em espanhol e italiano. Nosso «trem» é parente do "train" inglês e francês; Portugal diz "comboio".
  ja: «いつ» fica no meio, onde ficaria a resposta. «電車» é, literalmente, "veículo elétrico".
seat-free:
  from: 1dfc88
  labels: estar | este | lugar | livre
  keywords: assento, ocupado, vago, sentar, cadeira, poltrona
  glosses: is = está | it = ela
  en: '«Free» aqui é desocupado, não grátis. Muitos perguntam o contrário: "is this seat taken?", está ocupado?'
  tr: O turco pergunta se está vazio. A partícula «mu» harmoniza sua vogal com a de «boş».
  es: Estar livre é um estado passageiro, por isso pede «está», como em português. «Asiento» se escreve com um s só.
  de: «Platz» é assento, espaço ou praça. No trem, muita gente encurta para "ist hier noch frei?".
  fr: A pergunta formal nomeia o lugar e o repete como «elle» depois do verbo.
  it: O que você quer saber vem primeiro, e o lugar fica para o fim. Se você apontar, basta «è libero».
  pt: As palavras são as da afirmação, e só a entonação pergunta. Inglês e alemão põem o verbo antes do sujeito; turco e japonês usam uma partícula.
  ja: Aqui "livre" é um verbo. «空いています» diz que o assento vagou e continua vago.
missed-flight:
  from: c3863f
  labels: nós | perder | nosso | voo
  keywords: avião, aeroporto, atraso, conexão, remarcar, embarque
  glosses: en:missed = perdemos | de:have = temos | fr:have = temos
  en: O voo não se perde com "lose", como as chaves. O inglês usa «missed», o mesmo verbo de sentir falta de alguém.
  tr: O turco diz "deixamos o avião fugir". O k final de "uçak" vira ğ antes da terminação «-ımız-», "nosso".
  es: Como nós, o espanhol perde o voo como perde as chaves. O verbo já mostra quem perdeu, e o "nosso" fica subentendido.
  de: «Verpasst» serve para voos, trens e oportunidades. Perder um objeto pede outro verbo, "verlieren".
  fr: «Raté» também se usa para uma prova em que se foi mal. «Vol» significa tanto "voo" quanto "roubo".
  it: 'Como em português, quem se atrasa "perde" o voo: «perso» é "perdido". O auxiliar «abbiamo» mostra quem perdeu.'
  pt: «Perdemos» serve para o voo e para as chaves, no presente e no passado. Inglês, alemão e turco têm um verbo para cada perda.
  ja: Dois verbos, "embarcar" e "atrasar-se", se unem para dizer que se perdeu a condução. O avião leva «に», como quando se embarca nele.
call-taxi:
  from: def49f
  labels: poder | você | chamar | para mim | um | táxi
  keywords: corrida, pedir, motorista, recepção, hotel, transporte
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode
  en: Parece uma pergunta sobre capacidade, mas todos ouvem um pedido. Os americanos também dizem "cab".
  tr: «Çağır-» é chamar alguém para vir. Ligar só para conversar é "aramak".
  es: «Puede» é a forma do cortês "usted". Também se pode "pedir un taxi".
  de: «Können» abre a pergunta e «rufen» a fecha. «Rufen» é chamar, e "anrufen" é telefonar.
  fr: Pôr «vous» depois do verbo é o jeito cortês de perguntar, bom para a recepção de um hotel.
  it: «Può» é a terceira pessoa usada como tratamento cortês. Para um amigo, diga "puoi".
  pt: Deixamos «para mim» no fim, com preposição. Espanhol, francês e italiano usam só um pronome antes do verbo.
  ja: O "poder" é de quem fala. «もらえますか» pergunta se posso receber o favor de você chamar.
to-airport:
  from: ba0af5
  labels: para | o | aeroporto | por favor
  keywords: táxi, motorista, terminal, voo, corrida, destino
  en: O taxista não precisa de verbo. «To» sozinho já diz que é para lá que você quer ir.
  tr: A direção é a terminação «-na». O substantivo junta «hava-», ar, e «-liman-», porto.
  es: «Al» é a união de "a" e "el", obrigatória como o nosso "ao".
  de: «Zum» é a contração de "zu dem". Uma cidade pediria outra preposição, como em "nach Berlin".
  fr: Antes de vogal o artigo se reduz a «l'», e por isso não se funde com «à» no habitual "au".
  it: «All'» é "a" fundido com o artigo, com o l dobrado. Também se ouve "in aeroporto".
  pt: Escrevemos «para o» separado, mas na fala ele vira "pro", uma fusão como a do espanhol "al" e a do alemão "zum".
  ja: «まで» vem depois do lugar e marca o fim da corrida. Qualquer destino cabe antes dele.
suitcase-not-arrived:
  from: 2dad7d
  labels: minha | mala | não | chegar
  keywords: bagagem, extraviada, extravio, perdida, esteira, aeroporto
  glosses: my = minha | the = a | de:arrived = chegado | fr:arrived = chegada | it:arrived = chegada
  en: O passado vai para «didn't», e «arrive» fica na forma básica.
  tr: A negação «-me-» fica dentro do verbo, entre "vir" e a terminação de passado «-di».
  es: A América Latina prefere o passado simples, «llegó». A Espanha diria "no ha llegado", e na Argentina a mala é "valija".
  de: Muitos verbos de deslocamento, como este, formam o passado com «ist», "é", em vez de "tem".
  fr: A negação abraça o auxiliar «est». «Arrivée» ganha um e a mais porque «valise» é feminino.
  it: O italiano diz aqui "a minha mala", com artigo. «La», «mia» e até o particípio «arrivata» concordam no feminino.
  pt: «Minha» concorda com «mala», o que o "my" inglês e o "mi" espanhol não fazem. E «chegou» dispensa auxiliar.
  ja: Como a mala ainda pode aparecer, o japonês diz que ela não está no estado de ter chegado. Esse verbo é comum para coisas enviadas.
here-on-vacation:
  from: 0a9b87
  labels: eu | estar | aqui | de (férias) | férias
  keywords: turismo, turista, imigração, fronteira, motivo da viagem, passeio
  glosses: es:I-am = estou | it:I-am = estou | ja:for = por | ja/来ました = vim
  en: «On» dá o motivo da viagem, como em "on business", a trabalho. «Vacation» é singular, e os britânicos dizem "on holiday".
  tr: «İçin», "para", vem depois do substantivo. A terminação «-yım» faz de "aqui" um "estou aqui", sem verbo.
  es: «Vacaciones» é plural mesmo para uma só viagem, como as nossas férias. Em espanhol, "feria" é feira.
  de: «Urlaub» são as férias do trabalho ou a viagem de férias. As escolares são "Ferien".
  fr: No sentido de férias, «vacances» é plural. O singular significa vacância, como a de um cargo.
  it: «In vacanza» é singular e não leva artigo. Para as férias remuneradas, os italianos dizem "in ferie".
  pt: «Férias» é plural até para uma só viagem, como em espanhol e francês. Inglês, alemão e italiano usam aqui o singular.
  ja: O japonês diz "vim", o que já implica "aqui". Na imigração, a resposta padrão é "kankō desu", turismo.
stay-two-weeks:
  from: 560af2
  labels: eu | ficar | duas | semanas
  keywords: quinze dias, quinzena, quanto tempo, estadia, imigração, duração
  glosses: "fr:go = vou | en/I'm = eu-estou : eu + estar | es/quedaré = ficarei : ficar + eu | it/Resterò = ficarei : ficar + eu | de/bleibe = fico"
  en: Um plano já feito leva «-ing»; "I'll stay" soa como decisão tomada na hora. O "for" antes de «two weeks» é opcional.
  tr: O futuro é o sufixo «-acağ-». «Hafta» dispensa o plural, porque o número já o indica.
  es: No sentido de ficar em um lugar, o verbo é pronominal. Sem «me», o verbo pode significar sobrar ou marcar um encontro.
  de: O presente basta para um plano já definido. O alemão não precisa de auxiliar de futuro aqui.
  fr: «Rester» é o verbo normal para "ficar". Como nós, os franceses costumam chamar duas semanas de "quinze jours", quinze dias.
  it: A terminação tônica «-ò» no radical de futuro «rester-» dá "ficarei". Apesar de lembrar "restou", é futuro.
  pt: 'Fazemos o futuro com «vou», como o francês. E, destas oito frases, só na nossa o número concorda em gênero: «duas» «semanas», mas "dois dias".'
  ja: O japonês não tem tempo futuro, então «-します» serve também para planos. A duração dispensa partícula.
need-visa:
  from: b4341d
  labels: eu | precisar | um | visto
  keywords: entrada, autorização, fronteira, consulado, imigração, precisar
  glosses: 'do = aux. | have = tenho | tr/ihtiyacım = necessidade-minha : necessidade + minha | fr/besoin = necessidade | de/Brauche = preciso'
  en: O «do» no início é tudo o que separa esta pergunta da afirmação. «Need» não pede preposição.
  tr: O turco pergunta "minha necessidade existe?". A coisa necessária leva a terminação «-ye», "a".
  es: O artigo cai quando a questão é se você precisa ou não, e «necesito» dispensa o nosso "de". A Espanha diz "visado".
  de: O verbo vai para o início para perguntar. «Visum» mantém o singular latino, e "Visa" é o plural.
  fr: Em francês se tem necessidade de algo. «Ai-je» é formal; na conversa se começa com "est-ce que j'ai".
  it: O sujeito é o visto, que "me serve", no sentido de ser necessário. Com dois vistos, o verbo seria "servono".
  pt: «Preciso» exige «de» antes do substantivo. Inglês, espanhol e alemão ligam o verbo direto à coisa.
  ja: Você pergunta se o visto é necessário. O japonês costuma trocar o v estrangeiro por b, por isso a palavra vira «ビザ», "biza".
bus-downtown:
  from: 32d770
  labels: este | ônibus | ir | para | o | centro
  keywords: autocarro, linha, cidade, itinerário, transporte público, baixa
  en: «Downtown» funciona como advérbio, sem preposição nem artigo. Os britânicos dizem "to the city centre".
  tr: «Gider» está no tempo dos hábitos, ideal para uma linha de ônibus. O «-e» de «merkeze» é "para".
  es: «Autobús» se entende em toda parte, mas o México também diz "camión", a Argentina, "colectivo", e Cuba, "guagua".
  de: Para o trajeto de um ônibus usa-se «fährt»; "gehen" é sobretudo ir a pé. «Ins» é a contração de "in das".
  fr: «Au» vale por "à" mais "le". Subir a voz é o jeito comum de perguntar, até a um desconhecido.
  it: «In centro» não leva artigo e serve tanto para ir quanto para estar lá.
  pt: «Ônibus» guarda a palavra latina que inglês, alemão e francês encurtaram para "bus". Em Portugal, é "autocarro".
  ja: «中心街» é, literalmente, "ruas centrais", e «に», "para", vem depois. Os moradores costumam dizer o nome da estação principal.
change-trains:
  from: f62bb1
  labels: eu | ter que | trocar | trem
  keywords: baldeação, conexão, transbordo, direto, comboio, mudar
  glosses: do = aux. | en:have = tenho | to = que | de:must = devo | fr:must = devo | de:transfer = baldear | en/trains = trens
  en: «Trains» vai no plural porque a troca envolve dois. «Have to» é o nosso "ter que".
  tr: O turco pergunta se "o meu fazer baldeação" é necessário. «Aktarma» também serve para ônibus e voos.
  es: Trocar uma coisa por outra do mesmo tipo é «cambiar de», com singular e sem artigo, como o nosso "trocar de".
  de: «Umsteigen» já significa trocar de veículo. Seus parceiros são "einsteigen", embarcar, e "aussteigen", desembarcar.
  fr: Com «de» se troca um trem por outro, como em português. Nas placas, a baldeação é "correspondance".
  it: '«Treno» vem no singular e sem o nosso "de". Mudar de casa funciona igual: "cambiare casa".'
  pt: «Preciso» faz o papel de "ter que", e a troca pede "de". O alemão diz "trocar de trem" com um verbo só.
  ja: A ação é um substantivo, «乗り換え», formado de "embarcar" e "trocar". Está nas placas de toda estação grande.
rent-car:
  from: 104f17
  labels: nós | querer | alugar | um | carro
  keywords: aluguel, aluguer, locadora, locação, automóvel, veículo
  glosses: would-like = gostaríamos | fr:would-want = quereríamos | fr/une = uma | it/un' = uma
  en: Para alugar um carro, os americanos dizem «rent», e os britânicos costumam dizer "hire".
  tr: «Araba» sem marca nenhuma é um carro qualquer. O sufixo «-la-» faz um verbo de «kira-», aluguel.
  es: O carro é «auto» ou "carro" na América Latina e "coche" na Espanha. O México prefere "rentar" a «alquilar».
  de: «Mieten» é só o que o cliente faz. Para a locadora, que cede o carro, o verbo é "vermieten".
  fr: «Louer» serve para o cliente e para a locadora, como o nosso "alugar". Procure a placa "location", locação.
  it: «Auto» é feminino apesar do o, por isso «un'» leva apóstrofo. Para imóveis o verbo é outro, "affittare".
  pt: «Queríamos» é passado, mas o desejo é presente. Francês e italiano buscam a mesma cortesia no condicional.
  ja: A frase fica no ar com «が», "mas", convidando o atendente a ajudar. Um só verbo serve para pegar emprestado e alugar.
flight-canceled:
  from: 74b39b
  labels: o | voo | cancelar
  keywords: cancelamento, avião, aeroporto, companhia aérea, anulado
  glosses: was = foi
  en: 'A passiva com «was» omite quem cancelou. A grafia britânica dobra o l: "cancelled".'
  tr: O substantivo «iptal» precisa de um verbo auxiliar, e o «-il-» dentro desse verbo forma a passiva.
  es: A fala prefere um "eles" indeterminado à passiva. "El vuelo fue cancelado" soa como anúncio de aeroporto.
  de: A passiva se forma com «wurde», "tornou-se". «Gestrichen» é riscado, como de uma lista.
  fr: Esta passiva no passado leva três palavras. O painel de partidas mostra só a última, «annulé».
  it: O italiano diz "é sido" onde dizemos "foi". «Cancellato» também significa apagado.
  pt: Um só auxiliar, «foi», basta para a passiva no passado. Francês e italiano precisam de dois.
  ja: O voo "virou" um cancelamento, sem culpados. «欠航» só se usa para aviões e navios.
nothing-to-declare:
  from: 316be3
  labels: eu | ter | nada | a (preposição) | declarar
  keywords: alfândega, aduana, fronteira, imposto, aeroporto, mercadoria
  glosses: it/ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho
  en: «Nothing» carrega toda a negação, e o verbo fica afirmativo, sem o nosso "não".
  tr: O turco não tem um verbo "ter" de uso diário. Com «yok», diz que não existe uma coisa minha a declarar.
  es: «Nada» depois do verbo exige «no» antes dele, como em português. A ligação com o infinitivo é «que», e não "a".
  de: «Verzollen» vem de "Zoll", alfândega, e só se usa para mercadorias que cruzam a fronteira.
  fr: «Rien» toma o lugar de "pas" como parceiro de «n'». Por isso não há "pas" nesta frase.
  it: «Da» antes de um verbo marca algo que está por fazer, como em "niente da fare", nada a fazer.
  pt: '«Não» e «nada» trabalham em dupla. Inglês e alemão negam uma vez só: "tenho nada".'
  ja: O verbo fica logo antes de «もの» para formar "coisas a declarar". Depois se diz que essas coisas não existem.
travel-alone:
  from: d9c5d9
  labels: eu | viajar | sozinho
  keywords: sozinho, só, viagem solo, viajar, desacompanhada
  glosses: "en/I'm = eu-estou : eu + estar | pt/Estou = Estou : estar + eu | de/reise = viajo | fr/voyage = viajo | es/sola = sozinha | fr/seule = sozinha | it/sola = sozinha"
  en: A forma em «-ing», como o nosso gerúndio, fala desta viagem. "I travel alone" descreveria um hábito.
  tr: Em turco se "faz viagem". «Yalnız» também pode significar "solitário" ou "apenas".
  es: «Sola» mostra que quem fala é mulher. Um homem diz "solo".
  de: «Reise» vale para esta viagem e para um hábito da vida toda. «Allein» não muda com o gênero.
  fr: Uma mulher escreve «seule», e um homem, "seul". Os dois soam igual.
  it: «Da sola» é "por conta própria", sem ideia de solidão. Um homem diz "da solo".
  pt: «Sozinha» é "só" com um diminutivo que já nem notamos. A palavra revela o gênero de quem fala, o que inglês, alemão, turco e japonês não fazem aqui.
  ja: Sozinho é "como uma pessoa". Troque o número, "futari de", e são dois viajando juntos.
take-our-photo:
  from: c3e15a
  labels: poder | você | tirar | nossa | foto
  keywords: fotografia, fotografar, câmera, retrato, bater foto, celular
  glosses: our = nossa | a = uma | de:us = nós | en/Can = pode | de/Können = pode | fr/Pouvez = pode | de/ein = um
  en: «Our picture» é aqui uma foto em que aparecemos, e não uma que nos pertence. O verbo é «take», pegar.
  tr: O verbo de tirar foto, «çek-», também significa "puxar". Quem aparece nela vira a terminação «-ımız-», "nossa".
  es: «Nos» salta para antes dos dois verbos. Na Espanha, o verbo usual é "hacer" ou "sacar".
  de: Em alemão se faz uma foto «von uns», "de nós", e «machen» espera até o fim.
  fr: São as pessoas que são "pegas", «en photo». Por isso «nous» é o objeto de «prendre».
  it: Em italiano se faz uma foto, e «-ci», "para nós", se prende ao verbo.
  pt: Depois do substantivo, «nossa» diz quem aparece na foto. E nós usamos «tirar», onde alemão e italiano "fazem" a foto, e inglês e francês usam "pegar".
  ja: Estender a câmera já diz "nossa". O verbo soa como o "pegar" comum, mas tem um kanji próprio para fotos.
window-seat:
  from: e17c82
  labels: eu | preferir | o | janela | assento
  keywords: corredor, poltrona, lugar, avião, janelinha, marcar
  glosses: take = pego | en/prefer = prefiro | fr/préfère = prefiro | fr/la = a
  en: «Window» descreve «seat» só por vir antes dele, sem "de". A outra opção é o "aisle seat", no corredor.
  tr: Você pede o "lado da janela", e o assento fica subentendido. «Cam» também é vidro, e seu c soa como "dj".
  es: Veículo tem «ventanilla», janelinha. A da casa é "ventana".
  de: No dia a dia, o alemão mostra preferência juntando «lieber», "de preferência", a um verbo comum.
  fr: «Côté fenêtre» é "lado janela". No avião se ouve muito "côté hublot", lado da escotilha.
  it: A janela da casa é o feminino "finestra". No trem ou no avião, ela encolhe para o masculino «finestrino».
  pt: O assento vem primeiro, e «da» introduz qual. Inglês, alemão e japonês começam pela janela.
  ja: Dizer que uma opção é boa, com «がいい», é o jeito normal de escolhê-la.
get-off-next:
  from: 8ec62d
  labels: descer | em | a | próxima | parada
  keywords: parada, paragem, ônibus, saltar, descer, desembarcar
  glosses: 'get = vá | climb = suba | descend = desça | fr/au = no : em + o | it/alla = na | tr/in = desça | ja/降りて = desça | pt/no = no : em + o'
  en: De ônibus, trem ou avião se desce com «get off»; de carro, com "get out of".
  tr: O radical puro «in», "desça", é a ordem para um amigo. A terminação de "em" aqui é «-ta», porque vem depois de k.
  es: Descer é "bajar", e embarcar é "subir". Juntar «-te» a "baja" exige acento gráfico.
  de: O verbo "aussteigen" se divide, e «aus» espera até o fim. «Haltestelle» é, literalmente, "lugar de parar".
  fr: «Au» é "à" e "le" fundidos. «Prochain arrêt» é o que diz o alto-falante.
  it: «Fermata» vem de "fermare", parar. No ônibus lotado se diz só «alla prossima».
  pt: Nosso ônibus para em um «ponto». Inglês, espanhol, francês e italiano tiram o nome do verbo parar, como a "paragem" de Portugal.
  ja: «次» é substantivo, por isso «の» o liga à parada. «停留所» é de ônibus e bonde; o trem para na "eki".
been-to-japan:
  from: 7a4d1a
  labels: você | alguma vez | ir | a (preposição) | Japão
  keywords: visitou, conhece, exterior, viagem, experiência, esteve
  glosses: 'been = estado | some = alguma | time = vez | are = é | en:have = tem | it/Sei = é : você + ser'
  en: «Been to» diz que você foi e voltou. "Gone to" sugeriria que ainda está lá.
  tr: O apóstrofo separa o nome próprio da terminação. «Hiç» é "alguma vez" na pergunta e "nunca" com negação.
  es: «Alguna vez» faz o papel do nosso "já". Também se pergunta com "has estado en", você já esteve em.
  de: O alemão pergunta se você já esteve uma vez lá. «Schon mal» é mais descontraído que "jemals".
  fr: Países masculinos, como «Japon», levam «au», e os femininos, "en". Para uma mulher, escreva "allée".
  it: «Mai» aqui é "alguma vez", mas como resposta isolada significa "nunca". A uma mulher, pergunte com "stata".
  pt: «Já» com o passado simples abrange a vida inteira, sem tempo composto. E o próprio «já» responde que sim.
  ja: Um verbo no passado mais «ことある» pergunta se essa experiência existe na sua vida.
subway-faster:
  from: bae357
  labels: o | metrô | ser | rápido | mais
  keywords: metropolitano, transporte, veloz, depressa, subterrâneo, trânsito
  glosses: de/Die = a | it/La = a
  en: Adjetivos curtos levam «-er» em vez de "more", mais. Na Grã-Bretanha, «subway» costuma ser uma passagem sob a rua.
  tr: «Daha» antes do adjetivo faz a comparação. «Hızlı» é "velocidade" mais «-lı», "com".
  es: «Más» faz a comparação, e «rápido» não muda. Em Buenos Aires, o metrô é "el subte".
  de: O U vem de "Untergrund", subsolo. O alemão compara com «-er», por mais longo que seja o adjetivo.
  fr: O s de «plus» é mudo aqui. «Rapide» descreve a coisa, e "vite", o modo como ela se move.
  it: «La metro» é feminino porque vem de "metropolitana". "Il metro" é a unidade de medida.
  pt: «Metrô» tem a tônica no fim, como em francês. Em espanhol e italiano, assim como em Portugal, a tônica é a primeira sílaba.
  ja: Os adjetivos não têm forma para "mais". Você diz que o lado do metrô, «ほう», é o rápido.
stop-here:
  from: 0b0387
  labels: parar | aqui | por favor
  keywords: táxi, motorista, encostar, descer, parar, desembarcar
  glosses: tr/durun = pare | en/Stop = pare | es/Pare = pare | de/Halten = pare | fr/Arrêtez = pare | it/fermi = pare | ja/止めて = pare
  en: O verbo puro é a mesma ordem para qualquer pessoa, então toda a cortesia fica por conta de «please».
  tr: A terminação «-un» deixa a ordem cortês. O radical «dur-» é o que se lê nas placas de "pare".
  es: «Pare» é o imperativo cortês, de "usted". É também a palavra das placas em boa parte da América do Sul.
  de: O imperativo cortês mantém «Sie». «Bitte» se encaixa no meio, entre as duas metades de "anhalten".
  fr: O motorista para a si mesmo. Sem «vous», «arrêtez» soaria como "pare com isso".
  it: 'O reflexivo «si» vem antes do imperativo cortês. Para um amigo, ele vai para o fim: "fermati".'
  pt: «Pare» dispensa o pronome reflexivo que francês e italiano pedem. No táxi, costumamos suavizar com "pode parar aqui".
  ja: «止めて» é parar alguma coisa, aqui o carro. Para pedir que um pedestre pare, diz-se "tomatte".
exchange-money:
  from: d32ff8
  labels: onde | poder | eu | trocar | dinheiro
  keywords: câmbio, moeda, dólar, euro, banco, cotação
  glosses: it:the = os | en/can = posso | de/kann = posso | fr/puis = posso | fr/l' = algum | it/soldi = dinheiros
  en: «Can» passa à frente de «I» para perguntar. «Money» é incontável e dispensa artigo.
  tr: A raiz «boz-» significa "desfazer", então você manda desfazer o dinheiro. «-dur-» mostra que outra pessoa faz isso por você.
  es: «Cambiar» é tanto mudar quanto trocar. A resposta será uma "casa de cambio".
  de: O dinheiro vem antes do seu verbo. «Geld wechseln» também é trocar uma nota grande por menores.
  fr: «Puis» substitui "peux" quando «je» vem depois. «De l'argent» é "algum dinheiro" e também "alguma prata".
  it: No dia a dia o dinheiro é plural, «i soldi». O singular "denaro" é mais formal.
  pt: Mantemos «eu» antes do verbo mesmo na pergunta. Inglês, alemão e francês o põem depois; espanhol e italiano o omitem.
  ja: «両替» só se usa para trocar dinheiro, por isso o dinheiro dispensa palavra própria.
backpack-mine:
  from: f7c213
  labels: aquela | mochila | ser | minha
  keywords: bolsa, bagagem, dono, pertence, mochilão
  glosses: mine = minha | me = mim | back = costas | es/Esa = essa | de/Der = o
  en: Sem substantivo depois, "my" vira «mine». Em português, "minha" serve para os dois casos.
  tr: «Şu» é o "aquela" para o qual se aponta. «Benim» serve antes do substantivo e também sozinho, como "minha".
  es: «Mía» é feminino por causa de «mochila», mesmo que o dono seja homem. Antes do substantivo, seria "mi".
  de: O alemão falado diz "a mochila ali" para "aquela mochila", e acrescenta que ela "pertence a mim".
  fr: O primeiro «à» diz o tipo de bolsa, e o segundo, de quem ela é. «Ce» vale por "este", "esse" e "aquele".
  it: O habitual "quel" cresce para «quello» antes de z. «Mio» é masculino porque «zaino» é.
  pt: «Aquela» é o que está longe dos dois; perto de quem ouve, é "essa". O japonês distingue assim também; o inglês diz "that" para ambos.
  ja: «の» depois de "eu" forma "minha". «リュック» é um pedaço da palavra alemã "Rucksack".
packed-bags:
  from: b36183
  labels: você | arrumar | suas | malas
  keywords: fazer a mala, bagagem, arrumar, viagem, pronto
  glosses: your = suas | the = as | de:have = tem | fr:have = tem
  en: «Bags» abrange malas e qualquer outra bagagem. «Did» pergunta e marca o passado ao mesmo tempo.
  tr: 'Em turco se "junta" a mala. O substantivo empilha três terminações: «-lar-» (plural), «-ın-» (sua) e a marca de objeto.'
  es: Como em português, diz-se "fazer as malas"; desfazê-las é "deshacer". «Maletas» são malas de qualquer tamanho.
  de: «Koffer» é igual no singular e no plural. Só «deine», no lugar de "deinen", mostra que são várias.
  fr: O francês também faz as malas, com o versátil "faire". «Tes» é "teus" ou "tuas".
  it: A expressão é "fare le valigie", fazer as malas. Basta o artigo «le», sem possessivo.
  pt: «Arrumou» serve para a mala e para o quarto. E o artigo basta, onde inglês, alemão e francês dizem aqui "suas".
  ja: Você junta as suas coisas. Entre amigos, o passado simples e a voz subindo fazem a pergunta.
just-landed:
  from: b66022
  labels: nós | agora há pouco | pousar
  keywords: aterrissar, aterrar, chegamos, avião, aeroporto, pouso
  glosses: 'en:landed = pousamos | one = a-gente | are = somos | arrived = chegamos | it/Siamo = somos : nós + ser'
  en: O nosso "acabar de" é um advérbio, «just». Os americanos o usam com o passado simples; os britânicos preferem "we've just landed".
  tr: «Az önce» é "pouco antes". O mesmo verbo serve para o avião que pousa e o passageiro que desce.
  es: 'É o nosso "acabar de", mas «acabamos» está no presente: diz-se "acabo de" onde dizemos "acabei de". «Aterrizar» vem de "tierra".'
  de: Com o passado, «gerade» é "agora há pouco". Com o presente, é "neste momento".
  fr: O francês "vem de" fazer o que acabou de fazer. «Vient» fica no presente, embora o pouso já tenha passado.
  it: Aqui «appena» é "agora há pouco", não "apenas", e fica entre o auxiliar e o verbo. Um grupo de mulheres diria "atterrate".
  pt: Usamos um verbo, "acabar de", onde inglês, alemão e italiano usam um advérbio. «A gente» leva o singular, como o "on" francês.
  ja: «ところ», "lugar", depois de um verbo no passado marca o instante seguinte. Os passageiros tendem a dizer "chegar", e não "pousar".
fasten-belt:
  from: 1dc0c9
  labels: por favor | afivelar | seu | cinto de segurança
  keywords: segurança, apertar, afivelar, avião, carro
  glosses: buckle = afivele | en/fasten = afivele | tr/bağlayın = afivele | it/Allacci = afivele | ja/締めて = afivele | it/la = a
  en: O t de «fasten» é mudo. No carro, os americanos costumam dizer só "buckle up".
  tr: «Bağla-» é afivelar e também amarrar. O nome completo é "emniyet kemeri", cinto de segurança, mas a forma curta basta.
  es: A pessoa afivela o cinto em si mesma. Como «-se» mostra quem o usa, o cinto leva só «el».
  de: O alemão afivela a pessoa e nem cita o cinto. O verbo vem de "Schnalle", fivela.
  fr: «Veuillez», como o nosso "queira", é o "por favor" formal dos avisos. «Ceinture» é qualquer cinto e aqui dispensa "de sécurité".
  it: O mesmo verbo amarra cadarços. «Allacci» fala com cortesia a uma pessoa; os avisos dizem "allacciare le cinture".
  pt: Com «coloque», nós simplesmente pomos o cinto. As outras sete frases usam verbos de atar, afivelar ou apertar.
  ja: «締めて» é apertar um cinto ou uma gravata. Soa igual ao verbo de fechar uma porta.
what-to-visit:
  from: 383708
  labels: o que | dever | nós | visitar
  keywords: pontos turísticos, atrações, passeio, conhecer, dicas, roteiro
  glosses: en/should = deveríamos | de/sollten = deveríamos | fr/devrions = deveríamos
  en: Aqui «should» pede conselho, sem impor obrigação. «Visit» serve para lugares e pessoas.
  tr: O turco pode pôr "onde" no plural, então «nereleri» pergunta por vários lugares. "Dever" é o sufixo «-meli-».
  es: «Deberíamos» é o condicional de "deber", que suaviza a obrigação em conselho.
  de: «Besichtigen» é para pontos turísticos. Visitar um amigo é "besuchen".
  fr: «Visiter» é para lugares. Para pessoas, o francês costuma dizer "rendre visite à" ou "aller voir".
  it: Segure o m duplo de «dovremmo». Com um só, "dovremo" significa "teremos que".
  pt: Nosso interrogativo é um par, «o que», e o presente «devemos» já pede conselho. Espanhol, francês e italiano usam o condicional.
  ja: Pede-se conselho com "é bom se visitarmos onde?". Como a resposta é um lugar, o interrogativo é «どこ».
out-of-gas:
  from: 13cb4f
  labels: nós | estar | sem | gasolina
  keywords: combustível, tanque vazio, posto, pane seca, abastecer, acabou
  glosses: one = a-gente | have = temos | de/kein = nenhum
  en: «Out of» diz que não sobrou nada. O «gas» americano é a gasolina, que os britânicos chamam de "petrol".
  tr: O sujeito é o combustível, que acabou. Os viajantes são só a terminação «-imiz», "nossa".
  es: «Nos quedamos sin» é "ficamos sem". Serve para tudo o que acaba, de dinheiro a bateria.
  de: «Kein» e «mehr» ficam um de cada lado da coisa que acabou. Na fala informal, combustível é "Sprit".
  fr: Com «n'», «plus» é "não mais", e aqui o s é mudo. «Essence» é a palavra comum para gasolina.
  it: Como em português, diz-se "estamos sem gasolina", e aqui não há artigo depois de «senza». O posto é o "benzinaio".
  pt: «Estamos sem» é o avesso do nosso "estar com". Alemão e francês dizem "não temos mais".
  ja: O estoque que acaba "se corta", como um fio. O mesmo verbo serve para a bateria que acaba.
ticket-valid:
  from: 688a69
  labels: ser | minha | passagem | ainda | válida
  keywords: bilhete, validade, válido, vencido, expirou, fiscal
  glosses: this = esta | en/my = minha | es/Mi = minha | de/meine = minha | fr/Mon = minha | it/mio = minha | it/Il = o | fr/il = ela
  en: «Still» pergunta se algo continua valendo. Os americanos também perguntam se a passagem está "still good".
  tr: Diga «hâlâ» com duas vogais longas. Com vogais breves, "hala" é a irmã do seu pai.
  es: «Todavía» é "ainda", e não "porém". A validade pede «es», embora tenha prazo.
  de: «Gültig» vem impresso em passagens e passaportes, muitas vezes como "gültig bis", válido até.
  fr: «Encore» significa "ainda" e também "de novo". O «il» só repete «billet» para formar a pergunta.
  it: Ponha a tônica na sílaba do meio de «ancora». Com a tônica na primeira, é a âncora do navio.
  pt: Um só verbo, «vale», diz o que inglês, espanhol, alemão, francês e italiano dizem aqui com "ser" e um adjetivo.
  ja: Você mostra a passagem e diz "esta", em vez de "minha", e depois pergunta se ainda pode ser usada.
which-platform:
  from: 58eaa7
  labels: qual | plataforma | ele | sair | de
  keywords: trem, comboio, via, linha, estação, embarque
  en: «From» fica no fim, longe do seu substantivo. Começar com "from which platform", como nós, é correto, mas formal.
  tr: '"De" é a terminação «-dan». Como «hangi» já pergunta, não é preciso partícula interrogativa.'
  es: «De» abre a pergunta, como em português, e a plataforma é «andén». Na Espanha, os painéis mostram a "vía".
  de: Pergunta-se pelo «Gleis», a via. O trem é «er» porque "Zug" é masculino, e «ab» é a parte destacada de "abfahren".
  fr: «De» abre a pergunta, e «il», o trem, vem depois do verbo. Os painéis mostram a "voie", a via.
  it: «Da» tem de ficar antes de «quale binario». A rigor, «binario» é a via, que deve o nome ao par de trilhos.
  pt: «De» vai para o início junto com o substantivo, enquanto o inglês deixa aqui a preposição no fim. E dizemos «ele», que espanhol e italiano omitem.
  ja: «何番線» pergunta "via número quanto?", e «から», "de", vem depois. A resposta põe um número no lugar de «何».
round-trip-ticket:
  from: a5e66c
  labels: uma | ida e volta | passagem | por favor
  keywords: bilhete, retorno, regresso, tarifa, trem, comprar
  glosses: return = volta | ja/一枚 = uma | es/Un = um | fr/Un = um | it/Un = um
  en: «Round-trip», "viagem redonda", é americano, e o oposto é "one-way". Os britânicos pedem um "return" ou um "single".
  tr: «Gidiş-dönüş» nomeia os dois trechos, ida e volta. O «-i» de «bileti» liga a passagem às palavras que a descrevem.
  es: Primeiro a passagem, depois o tipo, como em português. O México também diz "viaje redondo", e só de ida é "solo de ida".
  de: «Rück-» significa "de volta", mas a «Rückfahrkarte» cobre os dois trechos. No guichê também basta "hin und zurück", ida e volta.
  fr: «Aller-retour» é a viagem e também a passagem, então "billet" pode ficar de fora. Só de ida é "un aller simple".
  it: «Andata e ritorno» vem depois da passagem, e a fala costuma omitir o "di" antes. Só de ida é "solo andata".
  pt: Primeiro a passagem, depois o tipo, «de ida e volta». Inglês, alemão, turco e japonês fazem o contrário.
  ja: «往復» se escreve com os caracteres de "ir" e "voltar". A quantidade vem depois da passagem, e «一枚» conta uma coisa plana.
