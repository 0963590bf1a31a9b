raining:
  from: ee3841
  labels: suj. vazio | chover
  keywords: chuva, garoa, chuvisco, temporal, guarda-chuva, molhado
  glosses: "is = está | tr/Yağmur = chuva | ja/雨 = chuva | en/It's = suj.-está : suj. vazio + estar | de/Es = suj.-vazio | fr/Il = suj.-vazio"
  en: «It» não se refere a nada. Esta frase inglesa simplesmente precisa de um sujeito.
  tr: O sujeito é a própria chuva, e substantivo e verbo têm a mesma raiz, «yağ-».
  es: Como em português, "chover" aqui não tem sujeito. "Llueve" sozinho também serve.
  de: O alemão precisa do sujeito vazio «es». Um só presente vale por "chove" e "está chovendo".
  fr: «Il» aqui não é ninguém. O presente simples serve para o que acontece agora.
  it: Um verbo é a frase inteira. "Sta piovendo" frisa que é agora.
  pt: A nossa oração não tem sujeito; inglês, alemão e francês põem aqui um sujeito vazio. Portugal diz "está a chover".
  ja: A chuva é um substantivo que cai. «-ています» mostra que isso acontece agora.
weather-tomorrow:
  from: f0743b
  labels: como | estar | o | tempo | amanhã
  keywords: previsão, clima, temperatura, meteorologia, vai chover
  glosses: fr/il = suj.-vazio
  en: O presente «'s» serve para a previsão, pois «tomorrow» marca o tempo. O tempo meteorológico é "weather", e não "time".
  tr: «Hava» é ar e também tempo. "Estar" dispensa palavra no presente, mas no futuro aparece como «olacak».
  es: Em boa parte da América Latina, «clima» é também o tempo do dia. A Espanha pergunta "¿qué tiempo hará mañana?".
  de: O alemão pergunta como o tempo "fica". «Wird» aponta para o futuro sem um segundo verbo.
  fr: O francês pergunta que tempo fará. O t entre «fera» e «il» só está ali pelo som.
  it: «Tempo» tem os dois sentidos do nosso. Com «farà», aqui é o clima.
  pt: Fazemos o futuro com «vai», onde espanhol, francês e italiano usam uma palavra só. O nosso "estará" é mais comum na escrita.
  ja: «の» une os dois primeiros substantivos em "o tempo de amanhã". Não há futuro, então «です» fica como está.
am-cold:
  from: b897ab
  labels: eu | estar | muito | com frio
  keywords: congelando, gelado, tremendo, friorento, morrendo de frio
  glosses: fr:have = tenho | is = está | en/cold = frio | es/frío = frio | de/kalt = frio | fr/froid = frio | it/freddo = frio | ja/寒い = frio
  en: 'O inglês diz "estou frio": o mesmo «cold» descreve a pessoa, o tempo e a bebida. "I have a cold" é estar resfriado.'
  tr: Sentir frio tem verbo próprio, «üşü-». O adjetivo "soğuk" descreveria uma pessoa fria.
  es: «Frío» aqui é substantivo, algo que se tem. Por isso leva «mucho», e não "muy".
  de: Está frio "para mim". "Ich bin kalt" seria "sou insensível" ou "estou gelado ao toque".
  fr: O francês diz "tenho frio" e reforça «froid» com «très», como se fosse adjetivo. "Je suis froid" descreve uma personalidade.
  it: A pessoa tem frio, com «ho». Para o clima, diz-se "fa freddo", faz frio.
  pt: É o «com» que faz do frio uma sensação. Espanhol, francês e italiano "têm" frio, e o inglês "está frio".
  ja: «寒い» diz "estou com frio" e "está frio". Uma coisa fria ao toque é "tsumetai".
hot-today:
  from: a7c4f2
  labels: suj. vazio | estar | quente | hoje
  keywords: calor, abafado, calorão, temperatura, onda de calor
  glosses: "is = está | en/It's = suj.-está : suj. vazio + estar | de/es = suj.-vazio | fr/Il = suj.-vazio"
  en: Sem mais nada a apontar, «it» se entende como o tempo. "Warm" é agradável; «hot» pode ser demais.
  tr: O turco nomeia um sujeito de verdade, «hava», o tempo. «Sıcak» vale por morno e quente.
  es: O tempo "faz calor", com o substantivo «calor». O adjetivo "caliente" é para coisas como sopa.
  de: Com «heute» na frente, «es» vem depois do verbo. O ß de «heiß» soa como ss.
  fr: A temperatura pede «il fait», "faz". "C'est chaud" é para algo que você toca ou prova.
  it: «Caldo» é quente, e não o caldo da sopa. O verbo é «fa», "faz", sem sujeito.
  pt: Para nós o dia «está» «quente», como o café. Espanhol, francês e italiano usam aqui "fazer".
  ja: «ね» convida a concordar, e no verão a frase serve de cumprimento. Objetos quentes também são "atsui", com outro caractere.
take-umbrella:
  from: efed70
  labels: levar | um | guarda-chuva | com | você
  keywords: sombrinha, chuva, levar, chapéu de chuva, molhar
  glosses: en/Take = leve | tr/al = pegue | de/Nimm = pegue | fr/Prends = pegue
  en: O inglês acrescenta «with you», com você, porque "take" sozinho também é só pegar.
  tr: O guarda-chuva se pega «yanına», "para o seu lado". «Şemsiye» vem da palavra árabe para sol.
  es: «-te» acrescenta a ideia de levar consigo. «Paraguas», "para-águas", termina em s mesmo quando é um só.
  de: «Mit» é o começo destacado de "mitnehmen", levar junto, e dispensa pronome depois.
  fr: Depois de preposição, "tu" vira «toi». O «parapluie» apara a "pluie", chuva, como o para-sol apara o sol.
  it: O pronome colado «-ti» faz as vezes de "com você". «Ombrello» vem de "ombra", sombra, como a nossa sombrinha.
  pt: «Leva» já diz que vai junto, sem o "com você" do inglês e do francês. E o nosso objeto "guarda" da chuva, enquanto em espanhol e francês ele a "apara".
  ja: Levar algo é "segurar e ir". Trazer é "segurar e vir", "motte kite".
will-snow:
  from: b5c6ad
  labels: suj. vazio | nevar | esta | noite
  keywords: neve, previsão, nevasca, inverno, frio
  glosses: tr/kar = neve | ja/雪 = neve | en/It = suj.-vazio | de/es = suj.-vazio | fr/Il = suj.-vazio
  en: «Snow» aqui é verbo, e «will» faz disso uma previsão. «Tonight» diz "esta noite" em uma palavra.
  tr: Neve, chuva e granizo usam o mesmo verbo, «yağ-», então o substantivo diz o que cai. «-acak» marca o futuro.
  es: «Va a» é o futuro do dia a dia, com um "a" que nós não usamos. Um meteorologista poderia dizer "nevará".
  de: Hoje à noite é "hoje noite". «Heute Nacht» também pode ser a noite passada, então o verbo é que decide.
  fr: «Cette nuit» são as horas de sono. Para o começo da noite, diga "ce soir".
  it: O futuro está na terminação «-erà». O h antes dela só mantém o som de k de "nevicare".
  pt: «Vai» se liga direto ao infinitivo, sem o "a" do espanhol. E dizemos "hoje à noite", como o alemão, onde espanhol, francês e turco dizem "esta noite".
  ja: «降ります» serve para presente e futuro. Um meteorologista se protegeria com "furu deshō", deve cair.
sun-shining:
  from: 4fcef7
  labels: o | sol | brilhar
  keywords: ensolarado, dia bonito, céu limpo, claro, fazendo sol
  glosses: is = está | de/Die = a
  en: «Is shining» fala deste momento, como "está brilhando". "The sun shines" diria um fato geral.
  tr: 'O radical "parla-" muda a última vogal antes de «-yor». Quando o sol aparece, ele "abre", como o nosso: "güneş açtı".'
  es: O verbo pode vir na frente quando se descreve uma cena. Para um simples dia de sol, diz-se "hace sol".
  de: Em alemão, o sol é feminino, e a lua, masculina. «Scheint» também significa "parece".
  fr: O ll de «brille» e o fim de «soleil» soam como o i de "pai". Um dia de sol é também só "il fait beau".
  it: O sujeito segue o verbo quando o fato inteiro é a novidade. "C'è il sole", tem sol, é mais simples.
  pt: «-ndo» marca o agora, como o "-ing" inglês. Espanhol, alemão, francês e italiano se contentam aqui com o presente simples.
  ja: «日» é "sol" e também "dia". A fala informal encurta "tette iru" para «照ってる».
windy-outside:
  from: 681bdf
  labels: suj. vazio | estar | ventoso | lá fora
  keywords: vento, ventania, brisa, rajada, vendaval
  glosses: "is = está | en/It's = suj.-está : suj. vazio + estar | de/es = suj.-vazio | fr/Il = suj.-vazio"
  en: A terminação «-y» faz de um substantivo do tempo um adjetivo, como em "rainy" e "sunny". Não se usa um verbo "ventar".
  tr: O sujeito é o próprio lado de fora. A terminação «-lı», "com", transforma "vento" em "ventoso".
  es: O espanhol usa o substantivo «viento» com «hace», "faz". A Espanha prefere "fuera" a «afuera».
  de: «-ig» forma o adjetivo, como o nosso "-oso". «Draußen» é estar fora; ir para fora é "nach draußen".
  fr: O francês diz "tem vento". As três palavras «il y a», juntas, significam "há".
  it: «Tira» costuma ser "puxa", mas dito do vento é "sopra". Também se diz "c'è vento", tem vento.
  pt: Usamos um verbo próprio para o vento, "ventar". As outras sete frases recorrem a um substantivo ou a um adjetivo.
  ja: Aqui não se usa um adjetivo como "ventoso". A frase monta a cena com «外は» e diz que o vento é forte.
thirty-degrees:
  from: 3a5a3f
  labels: suj. vazio | estar | trinta | graus
  keywords: temperatura, Celsius, calor, termômetro, 30
  glosses: "are = são | en/It's = suj.-é : suj. vazio + estar | de/Es = suj.-vazio | fr/Il = suj.-vazio"
  en: Nos EUA, acrescente "Celsius". Trinta graus Fahrenheit é pouco abaixo de zero.
  tr: «Derece» fica no singular, pois o número já mostra que são vários.
  es: «Hace» fica no singular, sejam quantos forem os graus, como o nosso "faz". Também se diz "estamos a treinta grados".
  de: O verbo vai no plural por causa do número, mas «Grad», como unidade de medida, fica no singular.
  fr: A temperatura pede «il fait». "Il est" com número é para dizer as horas.
  it: 'O italiano conta os graus como objetos: "há trinta".'
  pt: Para nós o tempo "faz" graus, como em espanhol e francês, mas essas duas frases não usam o gerúndio. Portugal diz "estão trinta graus".
  ja: «三十» é "três dezenas". «気温» é só a temperatura do ar; a do corpo é "taion".
storm-coming:
  from: 10873f
  labels: uma | tempestade | vir
  keywords: temporal, trovoada, raio, mau tempo, alerta, tormenta
  glosses: is = está | de/Ein = um | fr/Un = um | it/un = um
  en: «Storm» abrange vento, chuva, trovões ou neve. «Is coming» diz que a tempestade já está a caminho.
  tr: «Fırtına» é sobretudo vento violento. "Bir", "uma", pode ser omitido quando você só nomeia o tipo de evento.
  es: O que é novo na cena tende a seguir o verbo. «Tormenta» é a palavra comum para tempestade.
  de: «Un-» faz do tempo um tempo violento, e a tempestade "puxa para cima". Em alemão, "Sturm" é sobretudo vento.
  fr: «Orage» é a tempestade com raios e trovões. A de ventos fortes é "tempête".
  it: Em italiano, o mau tempo "chega". «Temporale» é a palavra usual para tempestade com trovoada.
  pt: «Vem aí» anuncia a novidade e deixa o sujeito para o fim, como em espanhol e italiano. Inglês, alemão e francês começam aqui pelo sujeito.
  ja: O caractere «嵐» é "montanha" escrita sobre "vento". «が» apresenta a tempestade como novidade.
rain-stopped:
  from: d633bd
  labels: a | chuva | parar
  keywords: estiou, passou, abriu o tempo, acabou, chover
  glosses: es:stopped = deixou | ja:stopped = parou | fr:stopped = parada | raining = chover | de/Der = o
  en: '«Has stopped» equivale a "parou", e não a "tem parado". Liga o fato ao presente: agora não chove.'
  tr: «Dindi» é para o que amaina, como chuva, vento e dor. O verbo geral "durdu" também serve.
  es: O espanhol costuma dizer "deixou de chover", com verbo no lugar do substantivo. A Espanha prefere "ha dejado de llover".
  de: A marca de passado «-ge-» cai no meio de «aufgehört», entre o prefixo «auf-» e o radical.
  fr: A chuva "se" parou. «Arrêtée» ganha um e mudo a mais porque «pluie» é feminino.
  it: A chuva aqui é um verbo, «piovere», e a frase não tem sujeito. Na janela, basta «ha smesso».
  pt: Basta «parou», onde inglês, alemão, francês e italiano usam auxiliar. O nosso "tem parado" diria que a chuva vive parando.
  ja: «やんだ» é para chuva, vento ou barulho que cessa. Um carro ou relógio para com outro verbo, "tomatta".
colder-than-yesterday:
  from: d0b2c5
  labels: suj. vazio | estar | frio | mais | que | ontem
  keywords: esfriou, gelado, temperatura, comparar, fresco
  glosses: "is = está | en/It's = suj.-está : suj. vazio + estar | de/Es = suj.-vazio | fr/Il = suj.-vazio"
  en: Um adjetivo curto leva «-er» onde um longo levaria "more".
  tr: A terminação «-den», "de", faz o papel de "que". Ontem é o ponto de onde se mede, por isso vem antes do adjetivo.
  es: A comparação é igual à nossa, com «más» e «que». Mas o verbo é "fazer", e não "estar".
  de: O adjetivo "kalt" ganha trema junto com «-er». A diferença pede «als», e a igualdade, "wie".
  fr: O h de «hier» é mudo, por isso "que" se reduz a «qu'», como faria antes de vogal.
  it: «Di», em geral "de", é o "que" da comparação entre hoje e «ieri».
  pt: Usamos «mais» e «que», como espanhol e francês. Inglês e alemão põem uma terminação no adjetivo, e o japonês o deixa como está.
  ja: O adjetivo não muda, e não é preciso "mais". «より», posto depois de "ontem", faz toda a comparação.
put-on-coat:
  from: 5f7603
  labels: vestir | seu | o | casaco
  keywords: agasalho, jaqueta, vestir, blusa, frio, agasalhar
  glosses: put = põe | pull = puxa | yourself = te | put-on-yourself = põe-te | tr/giy = veste | ja/着て = veste
  en: '«On» também pode ir para o fim: "put your coat on". Com o objeto "it", tem de ir.'
  tr: Depois de vogal, "seu" é uma única letra, «-n-». «Giy» significa vestir e também usar.
  es: «Pon-» é o imperativo curto e irregular de "poner", pôr. Com «-te», "em ti", o casaco só precisa de «el».
  de: A roupa se "puxa", e só a última palavra diz em que sentido. Com "aus" no lugar de «an», o casaco sai.
  fr: «Mets» é simplesmente "põe". Ao contrário da nossa frase, a francesa diz de quem é o casaco.
  it: Você põe o casaco em si, «-ti», então não precisa dizer de quem é o casaco.
  pt: '«Põe» dispensa tudo: o possessivo do inglês, do alemão e do francês, e o pronome do espanhol e do italiano.'
  ja: «着て» é para roupas que pendem dos ombros. Sapatos e calças pedem "haite", e chapéus, "kabutte".
love-fall:
  from: 171423
  labels: eu | adorar | o | outono
  keywords: estação, favorita, folhas, amo, preferida
  glosses: fr:adore = adoro | en/love = adoro | de/liebe = adoro | en/fall = outono
  en: «Fall» é o nome americano, por causa da queda das folhas. Os britânicos dizem "autumn".
  tr: «Bayıl-» também significa desmaiar, e o que se adora leva a terminação de "a". «Sonbahar-» é, literalmente, a "última primavera".
  es: O sujeito é a estação, como em "o outono me encanta". «Encanta» já é forte, por isso não leva "mucho".
  de: «Herbst» é parente do inglês "harvest", colheita. As quatro estações são masculinas, então, como objeto, «Herbst» leva «den».
  fr: Para coisas, "j'aime" costuma ser só "gosto", então o entusiasmo pede «adore». O m de «automne» é mudo.
  it: «Adoro» é entusiasmo do dia a dia, como o nosso. Aqui a estação não dispensa o artigo.
  pt: «Adoro» se liga direto ao objeto, sem o "de" de "gosto", e o sujeito é quem fala. Em espanhol, é o outono que encanta.
  ja: «大好き» é um adjetivo escrito "grande" mais "gostar". O que se adora é marcado com «が», e não como objeto.
sky-cloudy:
  from: 1fec40
  labels: o | céu | estar | nublado
  keywords: encoberto, cinza, nuvens, fechado, nuvem
  glosses: is = está
  en: «Cloudy» admite uns pedaços de azul. Quando não sobra nenhum, o céu está "overcast".
  tr: «Gökyüzü» é "a face do céu". Troque «-lu», "com", por "-suz" e o céu fica sem nuvens.
  es: As nuvens vêm e vão, por isso o verbo é «está». «Cielo» também é um tratamento carinhoso.
  de: «Bewölkt» vem de "Wolke", nuvem. «Himmel» é o céu das nuvens e o dos anjos, como o nosso.
  fr: «Nuageux» é "nuage", nuvem, com a terminação de adjetivo «-eux». O céu todo cinza está "couvert", encoberto.
  it: 'A terminação «-oso» é igual à nossa: cheio de "nuvole", nuvens. O i de «cielo» não se pronuncia.'
  pt: «Nublado» guarda um b que "nuvem" perdeu e é idêntico ao do espanhol. Inglês, alemão, francês e italiano tiram aqui o adjetivo da palavra para nuvem.
  ja: O japonês usa o verbo "nublar" em uma forma que mostra o resultado. Óculos embaçados levam o mesmo verbo.
got-soaked:
  from: 2645de
  labels: eu | ficar | completamente | ensopado
  keywords: molhado, encharcado, chuva, toró, ensopada
  glosses: 'got = fiquei | all = todo | became = fiquei | it/sono = sou : eu + ser | de/bin = sou | de/geworden = ficado'
  en: «Got» aqui significa "fiquei". Nada foi recebido.
  tr: «Sırılsıklam» já significa molhado até os ossos. Também dá para estar "sırılsıklam âşık", perdidamente apaixonado.
  es: «Quedé» é "fiquei", sem pronome. Uma mulher diz "toda empapada", mudando as duas palavras.
  de: «Klatsch-», o som de um tapa molhado, reforça «-nass». Aqui o verbo "werden", ficar, forma o passado com «bin».
  fr: O francês tende a relatar o resultado, "estou ensopado". «Trempé» também é "mergulhado", e uma mulher escreve "trempée".
  it: O reflexivo dá o sentido de "ficar". O verbo é o de molhar o biscoito no leite. Uma mulher diz "inzuppata tutta".
  pt: «Ensopado» vem de "sopa", como o italiano vem de "zuppa". E reforçamos com "todo", onde inglês e francês dizem "completamente".
  ja: «びしょ-» vem de "bishobisho", palavra que imita algo pingando. «になった» marca a mudança de estado.
if-rains:
  from: 8ed533
  labels: se | suj. vazio | chover | eu | não | ir
  keywords: chuva, cancelar, planos, ficar em casa, mau tempo
  glosses: will-go = irei | tr/Yağmur = chuva | es/voy = vou | ja/雨 = chuva | en/it = suj.-vazio | de/es = suj.-vazio | fr/il = suj.-vazio | de/gehe = vou
  en: Aqui o verbo depois de «if» fica no presente, mesmo falando do futuro. «Won't» é a contração irregular de "will not".
  tr: A terminação «-sa» significa "se", e vem no fim da oração condicional.
  es: 'Os dois verbos podem ficar no presente: "se chove", e não "se chover". «Si» sem acento é "se"; com acento, "sim".'
  de: A oração de «wenn» inteira ocupa a primeira posição, por isso «gehe» vem em seguida, e dois verbos se encontram na vírgula.
  fr: '"Si" só perde a vogal antes de «il» e "ils". «Irai» é o futuro de "aller", parecido com o nosso "irei".'
  it: O italiano acrescenta aqui «ci», "lá", para indicar o destino. O presente vale pelo futuro.
  pt: Depois de «se», «chover» é futuro do subjuntivo, como "fizer". Inglês, espanhol, alemão, francês e italiano usam aqui o presente.
  ja: '"Se" e "não" são terminações verbais, «-たら» e «-ない». A condição vem primeiro.'
roads-icy:
  from: fd98e9
  labels: as | estradas | estar | congeladas
  keywords: gelo, escorregadia, pista, dirigir, ruas, geada
  glosses: are = estão | slippery = lisas | frozen-are = congelados-estão
  en: O substantivo "ice", gelo, perde o e antes de «-y». Uma camada fina demais para se ver se chama "black ice".
  tr: Só o substantivo leva o plural «-lar». «Buzlu», "com gelo", é também como se pede uma bebida.
  es: «Carreteras» ligam cidades, e as ruas são "calles". «Heladas» é a mesma palavra de "helado", sorvete.
  de: «Glatt» é liso ou escorregadio, e em uma estrada no inverno isso implica gelo. O gelo em si é "Glatteis".
  fr: O gelo na pista tem nome próprio, "verglas", que dá «verglacées». O resto é "glace".
  it: O «-e» do feminino plural aparece no artigo, no substantivo e no adjetivo. «Ghiacciate» começa com o som de "gui".
  pt: Dizemos «congeladas», pois "geladas" costuma ser só "muito frias". O francês tem uma palavra própria para o gelo na pista.
  ja: «凍っています» significa "congelou e continua assim", e não "está congelando". «道» pode ser uma estrada ou várias.
hear-thunder:
  from: c90308
  labels: você | ouvir | o | trovão
  keywords: trovoada, raio, relâmpago, tempestade, estrondo, escutou
  glosses: de:have = tem | fr:have = tem
  en: «Did» carrega o passado, e «hear» fica na forma básica. «Thunder» é incontável; um trovão só é "a clap of thunder".
  tr: O trovão é o "barulho do céu". No passado simples, a terminação de "você" fica no verbo, e «mu» vem sozinho depois.
  es: «Trueno» é um trovão, e a trovoada tem "truenos". A maior parte da Espanha perguntaria "¿has oído?".
  de: As duas partes do verbo emolduram a pergunta. «Donner» também aparece em "Donnerstag", quinta-feira.
  fr: «Entendu» é ouvido, e não entendido. Entre amigos basta subir a voz, e na fala rápida «tu as» vira "t'as".
  it: «Sentito» pode ser ouvido, sentido ou cheirado. O objeto diz qual sentido está em ação.
  pt: «Você» leva o verbo na terceira pessoa até entre amigos. Espanhol, alemão, francês e italiano usam aqui a segunda.
  ja: Você pergunta se o som foi audível, e a fala informal omite a partícula. «雷» inclui também o relâmpago.
look-rainbow:
  from: 5603ac
  labels: olhar | um | arco-íris
  keywords: céu, cores, veja, depois da chuva, colorido
  glosses: tr/Bak = olhe | en/Look = olhe | es/Mira = olhe | de/Guck = olhe | fr/Regarde = olhe | it/Guarda = olhe | ja/見て = olhe
  en: '«Look» dispensa "at" quando só chama a atenção. «-bow» é o arco, o mesmo de atirar flechas: um arco de chuva.'
  tr: O arco-íris é a faixa do céu. O k duplo é onde «gök-» e «-kuşağı» se encontram.
  es: «Arcoíris» é o arco da deusa grega Íris, como o nosso, mas sem hífen. Também pode ser escrito "arco iris".
  de: «Mal» deixa a ordem leve e amigável, como em "olha só". No sul, é mais provável ouvir "schau mal".
  fr: O nome é "arco no céu". O plural, "arcs-en-ciel", soa igual.
  it: «Guarda» significa "olha", e não "guarda". «Arcobaleno» junta um arco e um clarão.
  pt: O nosso «arco-íris» é da deusa Íris, como o do espanhol. Em inglês e alemão, o arco é da chuva; em francês e turco, do céu.
  ja: «だ», o "é" informal, acrescenta um tom de descoberta, de quem acabou de avistar algo.
sit-in-shade:
  from: 02ae37
  labels: nós | sentar | em | a | sombra
  keywords: sol, calor, refrescar, descansar, fresco
  glosses: es:seat = sentar | de:seat = sentemos | fr:seat = sentar | it:seat = sentar | at = a | at-the = à | de/den = o
  en: 'O «''s» é "us" encurtado. A nossa sombra se divide em duas: «shade» é o abrigo do sol, e "shadow", a silhueta.'
  tr: As terminações fazem todas as ligações. «-de» é "em", e «-alım» é "vamos".
  es: '"Sentemos" perde o s final quando recebe «-nos», como em "sentemo-nos". «Sombra» é a raiz de "sombrero".'
  de: Sentar-se é movimento, por isso «in» leva «den» e significa "para dentro de". Já sentado, você está "im Schatten".
  fr: «À l'ombre» é ao abrigo do sol. "Dans l'ombre" é nas sombras, fora de vista.
  it: «-iamo-» diz "vamos", e «-ci» acrescenta "nos". «All'» é "a" e "la" fundidos antes de vogal.
  pt: Sugerimos com «vamos» e sentamos sem o pronome que espanhol, alemão, francês e italiano usam aqui. «Na» funde preposição e artigo.
  ja: O ō longo no fim de «座ろう» faz a sugestão. «日陰» se escreve "sol" mais "sombra".
never-seen-snow:
  from: 4b09ed
  labels: eu | nunca | ver | a | neve
  keywords: primeira vez, inverno, experiência, jamais, nevar
  glosses: de:have = tenho | fr:have = tenho | saw = vi
  en: «Never» fica entre o auxiliar e «seen», e dispensa "not". Neve em geral não leva artigo.
  tr: Aqui «hiç» significa "nunca" junto com a negação «-me-». Em uma pergunta, é "alguma vez".
  es: 'Antes do verbo, «nunca» nega o bastante. Depois do verbo, precisa também de "no": "no he visto nunca".'
  de: «Noch nie» é "nunca até agora", o que deixa espaço para uma primeira vez.
  fr: «Jamais» toma o lugar de "pas". Com «n'», cerca só o auxiliar, e «vu» vem depois.
  it: «Non» e «mai», juntos, dizem "nunca". Sem «non», "hai mai visto?" pergunta "você já viu?".
  pt: O passado simples «vi» cobre a vida inteira. Inglês, espanhol, alemão, francês e italiano usam aqui um auxiliar.
  ja: Aqui nenhuma palavra sozinha significa "nunca". Com «ことがない», a frase diz "não existe ocasião em que vi neve".
fog-thick:
  from: 07f23c
  labels: a | neblina | estar | muito | densa
  keywords: nevoeiro, névoa, cerração, visibilidade, densa
  glosses: is = está | de/Der = o | fr/Le = o
  en: A neblina é «thick», grossa, como uma sopa ou uma parede. Quando é fina, chama-se "mist".
  tr: «Yoğun» também descreve trânsito pesado e dia cheio. O ğ quase não se pronuncia.
  es: «Espesa» é grossa como um molho. Um livro ou uma parede é "grueso".
  de: A neblina é «dicht», compacta, como o trânsito ou uma mata. Cuidado com "Mist", que é névoa em inglês, mas esterco em alemão.
  fr: «Brouillard» é parente de "brouiller", embaralhar. Uma névoa leve é "brume".
  it: «Fitta» concorda com o feminino «nebbia», mas «molto» não muda antes de adjetivo, como o nosso "muito".
  pt: A nossa neblina é "forte", como a chuva. Nas outras sete frases, a neblina é espessa ou densa. Portugal diz "nevoeiro".
  ja: «濃い» significa "é concentrado" e também descreve café forte e cores intensas.
sun-sets:
  from: fc2bd6
  labels: quando | o | sol | pôr-se
  keywords: pôr do sol, entardecer, anoitecer, crepúsculo, poente
  glosses: at = a | it = ele | de/die = a
  en: «Set» costuma pedir objeto, mas o sol se põe sem pronome. As mesmas duas palavras formam "sunset", pôr do sol.
  tr: «Kaçta», "às quantas", pergunta a hora. O verbo "afundar" também dá "batı", o oeste.
  es: O sol "se põe", como o nosso. Para a hora do relógio, «a qué hora» é mais usual que "cuándo".
  de: O sol "vai para baixo", como um navio que afunda. Troque a última palavra por "auf" para perguntar pelo nascer do sol.
  fr: O sol vai para a cama, com o mesmo verbo de uma pessoa. «Il» repete o sujeito para formar a pergunta.
  it: «Tramonta» vem de "monte" e mostra o sol indo para trás das montanhas. O sujeito vem por último.
  pt: O nosso sol "se põe", como o do espanhol; em francês ele se deita, e em turco e japonês, afunda. Na fala, tiramos o "a" de "a que horas".
  ja: O sol afunda. «何時» fica no meio, exatamente onde virá a hora na resposta.
summers-humid:
  from: f66f74
  labels: os | verões | aqui | ser | úmidos
  keywords: verão, abafado, umidade, clima, mormaço, úmido
  glosses: are = são | it/le = as
  en: O plural sem artigo faz uma afirmação geral. «Humid» é para ar quente; o ar frio e úmido é "damp".
  tr: Uma estação "passa" de certo jeito. A terminação de «geçer» marca o que acontece em geral.
  es: «Son» diz como os verões são em geral. Para um dia abafado, você usaria "está". «Húmedos» leva h.
  de: «Schwül» é quente e úmido ao mesmo tempo, abafado. Não esqueça o trema, pois "schwul" significa "gay".
  fr: A afirmação geral precisa de «les». «Humides» também pode sugerir chuva; um dia abafado é "lourd", pesado.
  it: «Estati» termina em i, mas é feminino, como mostram «le» e «umide». O mormaço tem nome próprio, "afa".
  pt: «Verões» pede artigo na afirmação geral, o que o inglês dispensa. E o Brasil tirou o h de "úmidos", como o italiano; Portugal o mantém.
  ja: «蒸し暑い» junta "vapor" e "quente". «ここ» funciona como substantivo, então se diz "o verão daqui".
dark-early:
  from: a22756
  labels: suj. vazio | ficar | escuro | cedo | em | inverno
  keywords: anoitece, escuro, pôr do sol, dias curtos, luz do dia
  glosses: becomes = fica | become = ficar | en/It = suj.-vazio | de/es = suj.-vazio | fr/Il = suj.-vazio | tr/hava = ar
  en: «Gets» antes de adjetivo significa "fica". «In winter» funciona com ou sem "the".
  tr: O sujeito é «hava», o ar ou o tempo, que escurece, com um verbo tirado de "kara", preto. «Kışın» usa uma terminação especial de tempo, assim como "yazın", no verão.
  es: A terminação «-ece» faz de "oscuro" um verbo, como em "escurece". Como o nosso, o verbo vem aqui sem sujeito.
  de: «Im» é a fusão de "in dem" e acompanha estações e meses. «Dunkel» completa o verbo, por isso vem no fim.
  fr: O francês diz que "faz noite". Três estações levam «en», mas a primavera é "au printemps".
  it: «D'inverno» é, literalmente, "de inverno". «Presto» pode ser cedo, logo ou depressa.
  pt: Um verbo sem sujeito, "escurece", diz o que inglês e alemão dizem em três palavras. E «no» guarda um artigo que o espanhol não usa.
  ja: O inverno é o tema, por isso dispensa "em". "Hayai" e "kurai" trocam a terminação por «-く» antes do verbo.
cannot-stand-heat:
  from: f67934
  labels: eu | poder | não | aguentar | o | calor
  keywords: quente, suporto, insuportável, odeio, abafado
  glosses: de/halte = mantenho | fr/supporte = suporto | de/die = a | fr/la = a
  en: Aqui, depois de «can't», «stand» significa "aguentar" e não "ficar de pé". "Support" seria apoiar.
  tr: «Dayan-» também é "apoiar-se", e o que você aguenta leva a terminação de "a". Dentro do verbo, «-amı-» é "não conseguir".
  es: «Soporto» é "suporto", com o, e dispensa "poder". Dar apoio a alguém é "apoyar".
  de: Aguentar algo é "segurá-lo até o fim", sem precisar de "poder". «Nicht» vem tarde, logo antes do «aus» destacado.
  fr: «Supporte» é "suporto". A frase serve para quem odeia o calor e para quem passa mal com ele.
  it: «Il» transforma o adjetivo "quente" no substantivo "calor". Uma vogal separa «sopporto» de "supporto", eu apoio.
  pt: «Aguento» já traz a ideia de conseguir. Inglês, turco e japonês acrescentam aqui um "poder".
  ja: «-さ» transforma "quente" em "calor". Depois o verbo empilha «-られ-», "poder", e «-ない», "não".
sea-calm:
  from: 48ff7c
  labels: o | mar | estar | calmo
  keywords: oceano, ondas, praia, tranquilo, nadar, manso
  glosses: fr/La = a
  en: O l de «calm» costuma ser mudo. Na praia, os americanos dizem muito "ocean" em vez de «sea».
  tr: A terminação «-di», "estava", se prende direto ao adjetivo. Um mar bem liso é "çarşaf gibi", como um lençol.
  es: «Estaba» pinta a cena daquele momento, como o nosso. Marinheiros e poetas costumam dizer "la mar", no feminino.
  de: «Meer» é a palavra segura para mar. "Die See" também é o mar, mas "der See" é um lago.
  fr: «Mer» é feminino e soa igual a "mère", mãe. «Était» é o imperfeito, o passado das descrições.
  it: «Mare» termina em e, o que esconde o gênero, mas «il» e «calmo» mostram que é masculino. O mar agitado é "mosso".
  pt: «Estava» fala daquele dia, e "era" falaria de sempre. Das outras sete frases, só a espanhola faz essa escolha.
  ja: «穏やか» é do tipo de adjetivo que não muda com o tempo, então «でした» carrega o passado. Serve também para uma pessoa serena.
wear-sunscreen:
  from: a20805
  labels: não | esquecer | o | sol | protetor
  keywords: filtro solar, bloqueador, queimadura, praia, creme, esquecer
  glosses: es/olvides = esqueça | de/Vergiss = esqueça | fr/oublie = esqueça | fr/crème = creme | it/crema = creme | de/die = a | fr/la = a | it/la = a
  en: '«Sunscreen» diz o que faz: é um filtro contra o sol. Na Grã-Bretanha, muitas vezes é "sun cream".'
  tr: Com a tônica logo antes de «-ma», essa terminação significa "não". Com a tônica no próprio «-ma», a palavra é "o esquecer".
  es: A ordem negativa exige o subjuntivo, por isso "olvida" vira «olvides». Muitos países também dizem "bloqueador".
  de: «Nicht» vem lá no fim, então até ali a frase parece "esqueça o protetor".
  fr: O sol aparece como adjetivo, «solaire», depois do substantivo. O imperativo informal «oublie» não tem s final.
  it: Para dizer a um amigo que não faça algo, o italiano usa «non» com o infinitivo.
  pt: Na fala dizemos «não esquece», com a mesma forma da ordem afirmativa. Aqui o espanhol usa o subjuntivo, e o italiano, o infinitivo.
  ja: O protetor é um "freio de queimadura de sol". A terminação «-ないで» pede que alguém não faça algo.
see-stars:
  from: a329a3
  labels: a gente (em geral) | poder | ver | as | estrelas
  keywords: noite, céu limpo, estrelado, visível, observar
  glosses: one = a-gente | en/can = pode | de/kann = pode | es/ven = veem | it/vedono = veem | de/die = os
  en: Este «you» é qualquer pessoa. O inglês gosta de «can» com verbos de ver e ouvir.
  tr: O sujeito são as estrelas. Juntar «-ün-» a «gör-», ver, dá "ser visível", e ninguém é citado.
  es: «Se ven» é "veem-se". O verbo vai no plural porque o sujeito são as estrelas.
  de: «Man» são as pessoas em geral. Com n duplo e maiúscula, "Mann" é homem.
  fr: «On» é qualquer um ou, na conversa, "a gente". O francês diz aqui só "a gente vê", sem o verbo "poder".
  it: «Si» tira da frase quem vê, e o verbo concorda com as estrelas. Só para a lua, é "si vede la luna".
  pt: «Dá para» fala do possível sem sujeito nenhum, com o verbo dar. Nenhuma das outras sete frases faz assim.
  ja: «見える» é para o que aparece à vista sem esforço. Olhar de propósito é "miru".
depends-on-weather:
  from: 988bda
  labels: isso | depender | de | o | tempo
  keywords: clima, talvez, previsão, planos, condições
  glosses: that = isso | fr/la = a
  en: «Depends» faz par com «on», e não com "of", como seria o nosso "de". "It depends" também é uma resposta completa.
  tr: O plano está "atado ao" tempo. «Bağlı» é adjetivo, então a frase não tem verbo.
  es: Como em português, depende-se "de", e "de" mais "el" têm de se fundir em «del». A Espanha diz "depende del tiempo".
  de: Isso "pende do" tempo, a mesma imagem da raiz latina de "depender". «Vom» é a contração de "von dem".
  fr: «Météo» é a previsão e, no dia a dia, o próprio tempo. "Du temps" também serve, mas pode ser o do relógio.
  it: O italiano depende com "da", que se une a "il" em «dal». Como em português, só o contexto diz de que «tempo» se trata.
  pt: «Depende» dispensa o sujeito do inglês, do alemão e do francês. E pede "de", fundido em «do», onde o inglês diz "sobre".
  ja: Ponha «によります» depois de um substantivo para dizer "depende de". "Hito ni yorimasu" é "depende da pessoa".
think-will-rain:
  from: 9aa88f
  labels: eu | achar | que | suj. vazio | chover
  keywords: chuva, previsão, provavelmente, parece, guarda-chuva
  glosses: tr/yağmur = chuva | ja/雨 = chuva | en/it = suj.-vazio | de/es = suj.-vazio | fr/il = suj.-vazio | en/think = acho | de/glaube = acho | fr/pense = acho | ja/思います = acho
  en: O pensamento vem logo depois de «I think». Um "that" de ligação é possível, mas a fala costuma omiti-lo.
  tr: «Sanırım» funciona como "provavelmente". Pode abrir a frase, e uma afirmação comum vem depois, sem conectivo.
  es: O «que» não pode cair aqui. Os palpites do dia a dia usam «creo», "creio", mais que "pienso".
  de: 'Só com a vírgula como ligação, «wird» fica em segundo lugar. Com "dass", vai para o fim: "dass es regnen wird".'
  fr: O "que" não pode cair, mas se reduz a «qu'» antes de vogal. «Va» forma o futuro próximo, como o nosso "vai".
  it: «Penso che» costuma pedir o subjuntivo, mas uma previsão pode usar o futuro simples, «pioverà».
  pt: Damos palpites com «acho que», do verbo de encontrar, onde o espanhol usa "crer", e o francês, "pensar". E mantemos o «que», que inglês e alemão omitem aqui.
  ja: O pensamento vem primeiro, «と» o fecha como aspas, e "acho" vem por último. Só esse último verbo é cortês.
sunny-but-cold:
  from: 37f79e
  labels: estar (sol) | ensolarado | mas | estar (frio) | frio
  keywords: ensolarado, gelado, friozinho, dia claro, porém
  glosses: "en/It's = suj.-está : suj. vazio + estar | en/it's = suj.-está : suj. vazio + estar | de/Es = suj.-vazio | de/es = suj.-vazio | fr/Il = suj.-vazio | fr/il = suj.-vazio | de/ist = está | it/è = está | ja/晴れてる = ensolarado-está : ensolarado + estar"
  en: «But» liga duas frases completas, cada uma com seu «it» vazio. A forma curta é "it's sunny but cold".
  tr: «Hava» é o sujeito das duas metades, por isso aparece uma vez só. «Ama» fica entre elas e dispensa vírgula.
  es: «Pero» acrescenta um contraste e pede vírgula antes. O tempo "faz" tanto sol quanto frio.
  de: «Aber» não mexe na ordem, então «es ist» fica igual nas duas metades. O segundo muitas vezes cai.
  fr: «Mais» é "mas" e liga duas frases completas sem mudar a ordem. «Il fait beau» é o jeito usual de dizer que faz sol.
  it: 'As metades de cada lado de «ma» pedem verbos diferentes: "tem" sol, mas "faz" frio.'
  pt: Nenhum dos lados de «mas» tem sujeito, enquanto inglês, alemão e francês repetem um "ele" vazio nos dois.
  ja: «けど», "mas", se agarra ao fim da primeira metade, por isso a pausa vem depois dele, e não antes.
stayed-because-snowed:
  from: d9f753
  labels: nós | ficar | porque | suj. vazio | nevar
  keywords: neve, presos, nevasca, ilhados, motivo
  glosses: 'en:stayed = ficamos | ja:stayed = ficamos | for = por | one = a-gente | are = somos | fr:snowed = nevado | it:snowed = nevado | tr/Kar = neve | it/Siamo = somos : nós + ser | ja/雪 = neve | en/it = suj.-vazio | de/es = suj.-vazio | fr/il = suj.-vazio'
  en: '«Because» introduz uma oração com sujeito próprio. Um substantivo sozinho pede "because of": "because of the snow".'
  tr: O motivo vem primeiro, e «için» o fecha. Lê-se "pelo cair da neve, ficamos".
  es: Depois de «porque», «nevó» é uma oração inteira. Esse verbo mostra também que «quedamos», igual no presente, está no passado.
  de: «Weil» manda o verbo para o fim da oração. Na fala também se ouve "weil es geschneit hat".
  fr: '"Parce que" perde a última vogal antes de «il». «On» é o nosso "a gente" e leva o singular «est».'
  it: «Perché» dá o motivo, e a mesma palavra faz a pergunta. Um grupo de mulheres diz "rimaste".
  pt: Depois de «porque», «nevou» é uma oração inteira, sem o sujeito do inglês, do alemão e do francês. E «ficamos» dispensa o "nos" do espanhol.
  ja: O motivo vem primeiro, com «ので», "porque", no fim. Soa mais suave e cortês que "kara".
