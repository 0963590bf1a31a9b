find-restroom:
  from: 75a1eb
  labels: eu | procurar | o | banheiro
  keywords: toalete, sanitário, casa de banho, WC, lavabo, onde
  glosses: "for = por | en/I'm = eu-estou : eu + estar | pt/Estou = Estou : estar + eu | de/suche = procuro | fr/cherche = procuro | fr/les = as | de/die = a"
  en: «For» transforma "olhar" em "procurar". Os americanos evitam aqui a palavra "toilet", que os britânicos usam à vontade.
  tr: Não há artigo, mas a terminação de objeto «-i» mostra que você fala de um em particular. Sem ela, serve qualquer banheiro.
  es: «Busco» é "procuro", sem preposição. Diz-se «el baño» mesmo que não haja onde tomar banho, e a Espanha também diz "los aseos".
  de: Dizer «Toilette» é perfeitamente educado. Se você pedir o "Badezimmer", parece que quer tomar banho.
  fr: Na França, «les toilettes» é plural mesmo quando só há um.
  it: «Cerco» é "procuro", e não o nosso "cerco", de cercar. O gn de «bagno» soa como o nh de "banho".
  pt: Nosso «banheiro» fala de banho, como em espanhol e italiano, mesmo sem chuveiro. Em Portugal se pede a "casa de banho".
  ja: «トイレ» é um pedaço de "toilet". Uma palavra mais delicada é "otearai", o lugar de lavar as mãos.
turn-left:
  from: d135b5
  labels: virar | esquerda | em | a | esquina
  keywords: dobrar, cruzamento, rua, táxi, motorista, curva
  glosses: "the = a | bend = dobre | fr/au = no : em + o | it/all' = no : em + o | tr/dönün = vire | en/Turn = vire | es/Gire = vire | fr/Tournez = vire | it/Giri = vire | ja/曲がって = vire"
  en: «Left» segue o verbo sem o nosso "à". A direção vem primeiro, e o ponto de referência, por último.
  tr: Você vira "da" esquina, «-den», "para" a esquerda, «-a». O verbo espera até o fim.
  es: «Esquina» é a da rua, como em português. O canto de uma sala é "rincón", e "canto" é sobretudo o de cantar.
  de: O verbo "abbiegen", dobrar, se divide e guarda o lugar e a direção entre as suas metades.
  fr: '«À gauche» não tem artigo: o acento não é crase. «Coin» é esquina e também canto.'
  it: «Giri» é o imperativo cortês; a um amigo se diz "gira". «Sinistra» aqui é a esquerda, e «angolo» é esquina e ângulo.
  pt: Duas palavrinhas escondem artigos, «à» e «na». Aqui o espanhol diz tudo separado, e o inglês nem usa preposição antes da direção.
  ja: Com este verbo de movimento, «を» marca o lugar por onde se passa, e não um objeto.
far-from-here:
  from: 478511
  labels: ser | isso | longe | de | aqui
  keywords: distância, perto, distante, a pé, demora
  glosses: lies = fica
  en: «Far» aparece mais em perguntas e negações. Na afirmação, costuma-se dizer "it's a long way", é um longo caminho.
  tr: «-dan» é "de", preso a «bura-», este lugar. Também se pergunta "buraya uzak mı?", é longe para cá?
  es: «Queda» é o nosso "fica", um jeito comum de dizer onde um lugar está. "Está" também serve.
  de: «Weit» mede distância, embora lembre o inglês "wide", largo. Uma rua larga é "breit".
  fr: '"Ce" e "de" perdem o e antes de vogal, e cinco palavras se dizem como três.'
  it: A distância se mede com «da», e não com "di". Para um lugar feminino, como a estação, pergunte com "lontana".
  pt: «Daqui» funde "de" e "aqui" em uma palavra. Espanhol e italiano deixam as duas separadas.
  ja: '«から» vem depois do ponto de partida: "aqui de". «遠い» já significa "é longe".'
am-lost:
  from: 07a976
  labels: eu | estar | perdido
  keywords: me perdi, perdida, ajuda, caminho, mapa, onde estou
  glosses: 'have = tenho | strayed = perdi-me | it/sono = sou : eu + ser'
  en: «Lost» aqui é um estado, "perdido". Sem o «'m», "I lost" significa "eu perdi", fui derrotado.
  tr: O turco relata o acontecimento, "eu me perdi". O mesmo verbo serve para chaves que somem.
  es: É igual ao nosso, e uma mulher diz "perdida". Também é comum "me perdí".
  de: 'Aqui «ver-» marca uma ação que deu errado: "eu me perdi andando". De carro, é "verfahren".'
  fr: Com «suis», é "estou perdido"; "j'ai perdu" é "eu perdi", por exemplo um jogo. Uma mulher escreve "perdue".
  it: O italiano diz "me perdi", e os verbos reflexivos formam o passado com "ser". Uma mulher diz "persa".
  pt: 'Com «estou», descrevemos o estado, como inglês e espanhol. Alemão, italiano e turco contam o fato: "eu me perdi".'
  ja: «道に» deixa claro que se trata de perder o caminho. Sozinho, o verbo pode significar "fiquei indeciso".
go-straight:
  from: 2cceeb
  labels: ir | reto
  keywords: reto, direto, adiante, continue, sempre em frente
  glosses: tr/gidin = vá | en/Go = vá | de/Gehen = vá | fr/Allez = vá | it/Vada = vá | ja/行って = vá
  en: «Ahead» só reforça «straight» e pode cair. Os britânicos dizem muito "straight on".
  tr: '«-düz» é reto. Repetir o começo como «düm-» reforça a ideia: "retinho".'
  es: Preste atenção na última vogal. «Derecho» é em frente, mas "a la derecha" é à direita. A Espanha diz "todo recto".
  de: «Gehen» supõe que a pessoa está a pé. A um motorista, diga "fahren Sie geradeaus".
  fr: O t de «droit» é mudo. Já em "à droite", à direita, o t se ouve.
  it: «Sempre» manda seguir sem virar, como em "sempre reto". «Vada» é o imperativo cortês de "andare", ir.
  pt: Com «em frente», fugimos da confusão do espanhol e do francês, em que "reto" e "direita" são quase a mesma palavra.
  ja: «ください» serve até para indicar o caminho, embora o beneficiado seja quem ouve. Uma ordem seca soaria rude.
show-on-map:
  from: 3317f1
  labels: mostrar | me | em | o | mapa
  keywords: apontar, localização, onde, rota, indicar
  glosses: 'it/sulla = na : em + a | tr/gösterin = mostre | en/Show = mostre | de/Zeigen = mostre | fr/Montrez = mostre | it/mostri = mostre | ja/教えて = ensine | de/der = a'
  en: O que se vai mostrar fica subentendido. O mapa pede «on», sobre, e não "in".
  tr: A mesma terminação «-da» serve para "em" e "sobre". «Bana» é a forma irregular de "ben", eu, para "a mim".
  es: «-me» se prende ao fim do imperativo. «Mapa» é masculino, como em português, e «en el» não se contrai.
  de: 'Aqui o alemão dá um objeto ao verbo mostrar: «es». «Karte» também pode ser cartão, bilhete ou cardápio.'
  fr: Aqui, depois do imperativo, "me" vira «moi». O mapa de ruas é «plan», e o de uma região, "carte".
  it: Os pronomes vêm antes do imperativo cortês, e "mi" vira «me» diante de «lo». «Mappa» é feminino.
  pt: 'No Brasil começamos com «me» sem cerimônia. Espanhol e francês põem o pronome depois do verbo, como Portugal: "mostre-me".'
  ja: Indicar o caminho é "ensinar", e «で» faz do mapa a ferramenta. "Misete" pediria só para ver algo.
how-to-beach:
  from: 91e6fb
  labels: como | eu | chegar | a (preposição) | a (artigo) | praia
  keywords: caminho, rota, mar, litoral, orla, chegar
  glosses: 'do = aux. | come = venho | de/zum = ao : a + o | it/alla = à'
  en: «Get to» significa "chegar a". A pergunta pede o trajeto, seja a pé, seja sobre rodas.
  tr: O destino abre a frase, e «nasıl» fica junto do verbo. «Plaj-» vem do francês "plage".
  es: «Llego» é "chego", com ll no lugar do nosso ch. O impessoal "¿cómo se llega?" é igualmente comum.
  de: O alemão pergunta "como eu venho à praia?", mesmo que nem quem fala nem quem ouve esteja lá.
  fr: «Comment» com infinitivo já é uma pergunta completa, então não é preciso nomear ninguém.
  it: «Alla» funde "a" e "la", como o nosso "à". Para perguntar como se chega, diga "come si arriva".
  pt: «À» funde preposição e artigo em uma letra só. Espanhol e francês dizem aqui as duas palavras separadas.
  ja: Você pergunta "é bom se eu for como?". A partícula «へ», "rumo a", se escreve "he", mas se lê "e".
can-walk:
  from: a42789
  labels: poder | eu | ir | a pé
  keywords: andando, caminhando, caminhar, perto, longe, dá para ir
  glosses: get = chegar | there = lá | on = sobre | at = a | en/Can = posso | de/Kann = posso | fr/peux = posso | ja/歩いて = andando
  en: Diz-se "by bus" e "by car", mas «on foot», sem plural nem artigo. Um jeito mais curto é "can I walk there?".
  tr: '«-yerek» funciona como o nosso gerúndio: "ir andando". A terminação de "eu" vai parar na partícula interrogativa.'
  es: Veículos levam "en", onde usamos "de", mas andar é «a pie». Muitos latino-americanos dizem "ir caminando".
  de: «Gehen» já sugere ir andando, e «zu Fuß» frisa que não é de ônibus nem de táxi.
  fr: Aqui «aller» pede um destino, representado pelo pequeno «y», "lá".
  it: O italiano vai com os dois pés, por isso «piedi» é plural. "In piedi" é de pé.
  pt: Vamos "de" ônibus, mas «a» pé, com um pé só, enquanto o italiano usa o plural. Turco e japonês preferem "andando".
  ja: Uma vogal acrescenta o "poder", mudando "ikimasu" para "ikemasu". «歩いて», andando, diz como se vai.
atm-nearby:
  from: 71a135
  labels: haver | suj. vazio | um | caixa eletrônico | por perto
  keywords: sacar, saque, dinheiro, banco, multibanco, cartão
  glosses: ATM = caixa-eletr. | the = a | nearness = vizinhança | en/there = suj.-vazio | de/es = suj. | fr/Il = suj.-vazio | fr/y = aí | it/C' = aí | de/Geldautomaten = caixa-eletr.
  en: 'Aqui «there» não aponta para lugar nenhum: só pergunta se existe. «ATM» é a sigla de "automated teller machine".'
  tr: «Var mı» pergunta se algo existe. A resposta é «var», tem, ou "yok", não tem.
  es: «Hay» é o nosso "tem"; "tiene" não serve aqui. «Cajero» é a forma curta de "cajero automático" e também o caixa de carne e osso.
  de: O alemão pergunta "isso dá?" para dizer "tem?". Por perto é «in der Nähe», "na proximidade".
  fr: «Il y a», "ele aí tem", é o nosso "tem". «Distributeur» é a forma curta de "distributeur de billets".
  it: «Bancomat» é uma marca que virou o nome da máquina e também do cartão de débito.
  pt: No Brasil, «tem» sem sujeito vale por "há". O francês também usa o verbo ter; inglês e italiano usam "ser".
  ja: «あります» é "existe" para coisas; pessoas e animais pedem "imasu". «ATM» mantém as letras latinas.
second-street:
  from: 86a9d7
  labels: pegar | a | segunda | rua
  keywords: travessa, virar, entrar, quadra, quarteirão, caminho
  glosses: tr:enter = entre | en/Take = pegue | es/Tome = pegue | de/Nehmen = pegue | fr/Prenez = pegue | it/Prenda = pegue | ja/入って = entre
  en: Como em português, a rua se pega, com «take». «Second» não se parece nada com "two".
  tr: Você entra na rua. «İkinci» é «iki-», dois, mais o sufixo que forma os ordinais.
  es: «Tome» é seguro em toda parte; "pegar" é bater ou colar. A Espanha também diz "coja", verbo que é palavrão em boa parte da América Latina.
  de: «Zweite» é "zwei", dois, mais «-te». O ß de «Straße» soa como ss depois de vogal longa.
  fr: «Deuxième» é "deux" mais «-ième». Ao contrário da maioria dos adjetivos, vem antes do substantivo.
  it: «Strada» é qualquer rua, e não só estrada; "via" é a dos endereços. Uma transversal também é "traversa".
  pt: Com «pegue», a rua se "pega", como em inglês, espanhol, alemão, francês e italiano; turco e japonês "entram" na rua. E a nossa «segunda» é também um dia da semana.
  ja: As ruas se contam com «-本-», o contador de coisas longas e finas. «-目» transforma "dois" em "segundo".
on-your-right:
  from: fc3d31
  labels: isso | estar | a (preposição) | sua | direita
  keywords: lado, mão direita, localização, onde, lado direito
  glosses: your = sua | it-is = isso-está | is = está | at-the = à | es:at = a
  en: «Right» aqui é substantivo, o seu lado direito. A mesma palavra também significa "certo".
  tr: Uma palavra é a frase inteira, feita de «sağ-» (direita), «-ınız-» (sua) e «-da» (em).
  es: «Su» é o "sua" cortês, mas também pode ser "dele" ou "dela". Também se ouve "a mano derecha".
  de: «Rechts» sozinho significa "à direita". Em vez de "à sua direita", diz-se "à direita de você", com «von Ihnen».
  fr: «Sur votre droite» serve para algo por onde você vai passar no caminho. Pronuncie o t de «droite».
  it: Aqui o possessivo traz consigo um artigo, por isso o simples "a destra" cresce para «alla Sua destra».
  pt: Localizamos com «fica», onde inglês, espanhol, alemão, francês e italiano usam aqui ser ou estar. E «à» esconde um artigo, como em italiano.
  ja: «右手» é, literalmente, a mão direita. Ao indicar o caminho, é o lado direito de quem ouve.
cross-bridge:
  from: 006812
  labels: atravessar | a | ponte
  keywords: rio, cruzar, outro lado, passar, viaduto
  glosses: go = vá | tr/geçin = atravesse | en/Cross = atravesse | es/Cruce = atravesse | fr/Traversez = atravesse | it/Attraversi = atravesse | ja/渡って = atravesse | es/el = o | fr/le = o | it/il = o
  en: «Cross» dispensa preposição, como "atravessar". A mesma palavra é o substantivo "cruz".
  tr: A terminação de objeto copia aqui a última vogal de «köprü-», e um y separa as duas, o que dá «-yü».
  es: 'O z de "cruzar" vira c antes de e, daí «cruce». Atenção: «puente» é masculino.'
  de: «Über die» indica movimento de um lado a outro. "Über der Brücke" seria em algum lugar acima da ponte.
  fr: A terminação «-ez» deixa a ordem cortês. «Pont» é masculino, e o t é mudo.
  it: O verbo é parente de "attraverso", através. «Ponte» é masculino e também nomeia o feriadão emendado.
  pt: Para nós, «a ponte» é feminina. Em espanhol, francês e italiano, a palavra é masculina.
  ja: «橋» e os pauzinhos de comer são ambos "hashi". Na fala, só o tom os distingue.
behind-church:
  from: bfb912
  labels: isso | estar | atrás | a | igreja
  keywords: fundos, detrás, catedral, referência, localização, capela
  glosses: it-is = isso-está | is = está | back = fundos
  en: «Behind» é uma palavra só, sem "de", ao contrário do seu oposto, "in front of".
  tr: 'A posição é um substantivo que pertence ao ponto de referência: o lugar fica "nas costas da igreja".'
  es: «Detrás» pede «de» antes do ponto de referência. Muitos latino-americanos dizem "atrás de", como nós.
  de: «Kirche» é feminino, mas "die" vira «der» depois de «hinter», quando se diz onde algo está.
  fr: «Derrière» se liga direto ao substantivo, sem o nosso "de". Como substantivo, é o traseiro.
  it: «Dietro la» e "dietro alla" estão ambos certos. O ch de «chiesa» soa como k.
  pt: «Atrás» se liga à igreja por "de", que se funde com o artigo em «da». Inglês, alemão, francês e italiano usam aqui uma palavra só.
  ja: «裏» é o lado oculto de algo, como os fundos de um prédio ou o verso de uma folha.
follow-me:
  from: 3ad6ae
  labels: seguir | me | por favor
  keywords: siga-me, por aqui, venha, guiar, seguir
  glosses: do = faça | en/Follow = siga | de/Folgen = siga | fr/Suivez = siga | it/segua = siga
  en: Depois do verbo, "I" vira «me». Os atendentes muitas vezes dizem "right this way", por aqui.
  tr: O substantivo «takip» e o auxiliar «edin» formam um verbo só. É também o verbo de seguir alguém nas redes.
  es: «-me» se cola sem hífen e alonga a palavra, que ganha acento gráfico para manter a tônica na primeira sílaba.
  de: Em alemão se segue "a" alguém, por isso é «mir», e não "mich".
  fr: 'O pronome vem depois do imperativo, preso por hífen. Na afirmação, vem antes: "vous me suivez".'
  it: «Prego» é o "por favor" que convida ou oferece. "Per favore" é para pedir um favor.
  pt: Com «acompanhe», convidamos a ir junto, o que soa mais gentil. Inglês, espanhol, alemão, francês, italiano e turco usam aqui "seguir".
  ja: Você pede que a pessoa grude e venha. «-きて», "venha", já aponta para quem fala.
not-from-here:
  from: 2cf5be
  labels: eu | ser | não | de | aqui
  keywords: turista, visitante, de fora, forasteiro, não conheço
  glosses: en:I-am = eu-sou | I-am = sou | am = sou
  en: «Not» vem depois de "am", sem auxiliar. É o jeito usual de dizer que você não sabe indicar o caminho.
  tr: '«-lı» nomeia quem é de um lugar, como o nosso "-ense": "Ankaralı". Aqui ele se junta ao próprio "aqui".'
  es: A origem pede «soy», como em português. «De aquí» não se funde como o nosso "daqui".
  de: Com «hier», a origem leva «von». Com cidade ou país, leva "aus", como em "aus Berlin".
  fr: Na fala rápida, «ne» some, e "je suis pas" sai como "chuis pas".
  it: Ser "de" um lugar se diz aqui com «di». Vir de algum lugar pede "da".
  pt: «Sou» fala da origem, e "estou" falaria do lugar, enquanto inglês, alemão e francês usam o mesmo verbo para os dois. Em «daqui», do "de" só sobrou o d.
  ja: Literalmente, "não sou pessoa desta área". «者» é uma palavra modesta para "pessoa", própria para falar de si.
which-exit:
  from: 28d06d
  labels: qual | saída | dever | eu | pegar
  keywords: estação, metrô, sair, acesso, portão
  glosses: fr:must = devo | en/should = devo | de/soll = devo
  en: «Which» escolhe entre opções conhecidas e leva «exit» consigo para o início da pergunta.
  tr: O turco "usa" a saída, em vez de pegá-la. Com «hangi» na frase, não é preciso partícula interrogativa.
  es: Logo antes de substantivo, "qual" costuma ser «qué». «Salida» guarda o l que a nossa "saída" perdeu.
  de: «Ausgang» é a saída para quem está a pé. Na rodovia, é "Ausfahrt".
  fr: «Quelle» é feminino para concordar com «sortie», substantivo tirado de "sortir", sair.
  it: Nesta pergunta, «devo» pede conselho, como em português. «Uscita» também é o portão de embarque.
  pt: «Qual» não muda com o gênero, ao contrário dos equivalentes alemão e francês. E o «eu» fica antes do verbo, sem inversão.
  ja: Não há verbo "dever" aqui. «-ばいい» significa "é bom se", e «出口» é a "boca de sair".
wrong-way:
  from: 861f3f
  labels: nós | pegar | o | errado | caminho
  keywords: perdidos, erramos, engano, estrada, rua, rota
  glosses: one = a-gente | de:have = temos | mistook = erramos | fr/la = a
  en: «Wrong» vem antes do substantivo. Como nós, o inglês diz «the wrong road» com artigo definido, embora houvesse muitos errados.
  tr: O turco diz "entramos no caminho errado". Depois do passado, "nós" é uma única letra, «-k».
  es: O erro está no verbo, e «de» diz qual foi o engano. Serve também para ônibus ou número errado.
  de: «Falschen» vale por "errado" e "falso". Motoristas também dizem "wir sind falsch gefahren", dirigimos errado.
  fr: O caminho errado é o "ruim", por mais bem asfaltado que seja. O certo é "la bonne route".
  it: Um verbo significa "errar", e aqui a coisa vem sem artigo. Ligar para o número errado é "sbagliare numero".
  pt: «Errado» é um adjetivo depois do substantivo; espanhol, italiano e japonês põem o erro no verbo. E «a gente» leva o singular, como o "on" francês.
  ja: O japonês diz "erramos o caminho". O erro está no verbo, por isso aqui não há adjetivo para "errado".
where-are-we:
  from: ff9dd4
  labels: onde | estar | nós | agora
  keywords: perdidos, localização, mapa, lugar, estamos
  glosses: are = estamos | is = está | one = a-gente
  en: Na pergunta, «are» vem antes de «we». «Now» sugere que vocês vêm se deslocando.
  tr: A terminação «-yiz», "nós", se prende direto à palavra para "onde", sem verbo no meio.
  es: «Dónde» leva acento nas perguntas, até nas indiretas, como "no sé dónde". No México, «ahora» muitas vezes vira "ahorita".
  de: «Wo» é "onde", embora lembre o inglês "who". "Quem" é "wer".
  fr: O francês informal deixa «où» depois do verbo, como em "a gente está onde?". «Là», literalmente "lá", muitas vezes é "agora".
  it: «Adesso» e "ora" significam "agora", e qualquer um serve aqui.
  pt: O sujeito fica antes de «está» mesmo depois de «onde». Inglês e alemão põem aqui o verbo antes do sujeito.
  ja: «んだろう» é pensar alto, como o nosso "será". Sem esse final, a pergunta provavelmente seria ouvida como "onde você está agora?".
across-from-bank:
  from: 05d23a
  labels: isso | estar | em frente | a (preposição) | o | banco
  keywords: defronte, outro lado da rua, na frente, oposto, localização
  glosses: 'it-is = isso-está | is = está | de/der = a | fr/la = a | it/alla = à : a + a'
  en: «Across» é "do outro lado", e a rua nem é citada. Os britânicos dizem "opposite the bank".
  tr: Literalmente, "no lado oposto do banco". Não tire o último a de «banka-», pois "bank" é o banco de sentar.
  es: «Enfrente» se escreve junto e costuma ser do outro lado da rua. «Del» é "de" mais "el", o nosso "do".
  de: «Gegenüber» junta "contra" e "sobre". A fala costuma acrescentar «von», que a escrita formal costuma omitir.
  fr: «En face de» é "de frente para". Bem na frente, do mesmo lado, é "devant".
  it: Como nós, o italiano fica em frente "a" um lugar. «Banca» é o banco, e «fronte» sozinho é a testa.
  pt: O nosso «em frente» pode ser do outro lado da rua ou bem na porta. Inglês, alemão e francês têm uma expressão para cada caso.
  ja: «向かい» é um substantivo, o lugar que fica de frente. «の» o liga ao ponto de referência, que vem primeiro.
write-address:
  from: 112cc6
  labels: poder | você | escrever | o | endereço | mim
  keywords: escrever, rua, papel, caneta, morada, táxi
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode | es/la = a | de/die = a | fr/l' = a
  en: «For me» faz disso um favor. O w de «write» é mudo, e "write down", anotar, é igualmente comum.
  tr: Sem «-abil-», fica "yazar mısınız", "você escreveria", que é igualmente cortês.
  es: «Dirección» é endereço, além de direção. Para saber o caminho, peça "indicaciones".
  de: O alemão anota "para cima". Depois de «können», «auf-» continua preso ao verbo.
  fr: «Adresse» é feminino e tem um d só. Para anotar, também é comum "noter".
  it: «Scrivere» tem a tônica na primeira sílaba. «Indirizzo» serve para endereço de rua e de e-mail.
  pt: Deixamos «para mim» no fim, como o inglês; espanhol, francês e italiano usam só um "me". Em Portugal, o endereço é a "morada".
  ja: «住所» é, literalmente, "lugar de morar". É o endereço físico; o de e-mail é "adoresu".
go-down-stairs:
  from: 51da1d
  labels: ir | para baixo | a | escada
  keywords: degraus, escadaria, descer, andar de baixo, subsolo
  glosses: descend = desça | en/Go = vá | de/Gehen = vá | es/las = as | it/le = as | en/stairs = escadas | es/escaleras = escadas | it/scale = escadas | en/the = as | fr/l' = o
  en: 'O inglês não usa aqui um verbo como "descer": deixa o movimento em «go» e a direção em outra palavrinha, «down».'
  tr: Você desce "da" escada. A terminação «-den» também marca o caminho por onde se vai.
  es: A direção está embutida em «baje», parente de "bajo", baixo. Escada rolante é "escalera mecánica".
  de: «Treppe» é singular, o lance inteiro. «Hin-» indica movimento para longe de quem fala, e na fala se diz muito "runter".
  fr: «Descendez» traz a direção no verbo, como "desça". «Escalier» é masculino e nomeia a escada inteira.
  it: «Scenda» é o imperativo cortês de "scendere", descer. O singular "scala" também pode ser a escada de mão.
  pt: «Desça» já contém a direção, como em espanhol, francês e italiano. Inglês e alemão usam aqui "ir" mais "para baixo".
  ja: O verbo se escreve com «下», o kanji de "baixo", que você também vê em elevadores e escadas rolantes.
see-tower:
  from: dabc41
  labels: você | ver | aquela | torre
  keywords: referência, olha, prédio, ali, enxergar, avistar
  glosses: do = aux. | there = ali | you-see = vês | de/Siehst = vê | fr/vois = vê | es/esa = essa | de/den = o
  en: «See» fica no presente simples mesmo para este instante, sem o nosso gerúndio. "Can you see" significa o mesmo.
  tr: «Şu» chama o olhar para algo novo. Depois que os dois viram a torre, usa-se outro demonstrativo turco, "o".
  es: A terminação «-es» diz "tu". Para uma torre bem distante, "aquella" pode substituir «esa».
  de: O artigo e «da», juntos, apontam. O "jenen" dos livros quase nunca se fala.
  fr: «Cette» pode ser esta ou aquela, então «là-bas» acrescenta a distância. «Tour» no feminino é torre; no masculino, volta.
  it: «Vedi» com a voz subindo é tudo de que a pergunta precisa. A torre da igreja tem nome próprio, "campanile".
  pt: Perguntamos com o gerúndio, «vendo», pelo que está à vista agora. Inglês, espanhol, alemão, francês e italiano usam aqui o presente simples.
  ja: 'O sujeito é a torre, e você pergunta se ela é visível. «あの» é o nosso "aquela": o que está longe dos dois.'
road-leads:
  from: 4939e7
  labels: onde | para | esta | estrada | levar
  keywords: rua, caminho, rota, destino, aonde, leva
  en: «Where» serve para "onde" e "para onde", por isso um "to" no fim é opcional.
  tr: Em turco a estrada "sai" em algum lugar. «Nereye» é "para onde", e "nerede" é "onde".
  es: «Adónde» é o nosso "aonde", com o "a" embutido, e também pode ser escrito separado. «Lleva» é "leva".
  de: O destino pede «-hin» no interrogativo. O simples "wo" só pergunta onde algo está.
  fr: «Où» pergunta por lugar e por destino. Sem acento, seria "ou".
  it: «Porta» aqui é verbo, "leva", e não o substantivo. Todos os caminhos "portano a Roma".
  pt: «Para» marca o destino antes de «onde», o que francês e italiano dispensam. E a nossa estrada «vai», enquanto nessas duas frases ela "leva".
  ja: Você pergunta onde a estrada vai sair. «道» é qualquer caminho, da trilha à rodovia.
shortest-way:
  from: f7ed68
  labels: qual | caminho | ser | o | curto | mais
  keywords: atalho, rápido, rota, direto, trajeto, perto
  glosses: it/la = a
  en: A terminação «-est» significa "o mais". «The shortest» pode ficar sozinho, com «way» subentendido.
  tr: «En» antes de adjetivo significa "o mais". O interrogativo vem por último, como "qual deles".
  es: Como em português, é o artigo «el» que faz de «más corto» um superlativo.
  de: O adjetivo "kurz" ganha trema, além da terminação «-este».
  fr: O artigo aparece duas vezes. É o segundo «le» que faz de «plus court» um superlativo.
  it: «Qual è» se escreve sem apóstrofo. Um só artigo, «la», basta para fazer de «più» um superlativo.
  pt: O mesmo «mais» faz comparativo e superlativo, e só o artigo os distingue. Inglês, alemão e turco têm uma marca para cada um.
  ja: O caminho curto é o caminho "perto". «一番», "número um", põe o adjetivo no superlativo.
must-turn-back:
  from: b39302
  labels: nós | ter que | virar | de volta
  keywords: retorno, retornar, meia-volta, regressar, caminho errado
  glosses: en:have = temos | to = que | one = a-gente | return = voltar | de/müssen = devemos | fr/doit = deve
  en: «Turn back» é voltar por onde se veio. Neste sentido, «have to» soa como "hafta", com o h aspirado.
  tr: O turco diz "nosso voltar é necessário", por isso o "nós" aparece como o possessivo «-miz».
  es: «Que» transforma "ter" em "ter que". «Regresar» é palavra de todo dia na América Latina; a Espanha tende a dizer "volver".
  de: «Um-» é a meia-volta e vem primeiro. Sozinho, "kehren" costuma significar varrer.
  fr: O francês faz meia-volta, ficando de frente para o caminho por onde veio. É também o termo para o retorno no trânsito.
  it: «Tornare» é voltar, e «indietro» acrescenta "para trás". Virar a esquina é "girare".
  pt: «Voltar» diz sozinho o que inglês, italiano e turco dizem aqui com um verbo e mais um "para trás".
  ja: A frase para em "se não voltarmos". O resto, "não dá", fica por conta de quem ouve.
meet-at-entrance:
  from: e0db99
  labels: nós | encontrar-se | em | a | entrada
  keywords: ponto de encontro, porta, portão, portaria, te vejo
  glosses: "one = a-gente | each-other = nos | fr:each-other = se | de/am = no : em + o | it/all' = no : em + o | de/Treffen = encontremos"
  en: O «'s» de «let's» é "us". «Meet» dispensa o nosso "nos".
  tr: «Bul-» é "achar", e «-uş-» acrescenta "um ao outro". A terminação «-alım» é "vamos".
  es: Uma simples afirmação, "nos vemos", fecha o combinado. «Entrada» também é o ingresso.
  de: Aqui, pôr o verbo antes de «wir» dá o sentido de "vamos". «Am» é a contração de "an dem".
  fr: Amigos que marcam encontro "se reencontram". "Se rencontrer" é mais para o primeiro encontro ou um casual.
  it: «Vediamo-» é "vejamos", e «-ci» acrescenta "nos". Como afirmação, é "ci vediamo". «Ingresso» aqui é a entrada.
  pt: É o «nos» que faz de «encontrar» um encontro, e não um achado. O inglês e o japonês têm um verbo que dispensa o pronome.
  ja: O som longo no fim de «会おう» significa "vamos". «で» marca o lugar onde algo acontece.
cannot-park:
  from: f216b6
  labels: você | poder | não | estacionar | aqui
  keywords: proibido, estacionamento, carro, vaga, multa, parar
  glosses: may = pode | fr/pouvez = pode
  en: «Can't» aqui significa que é proibido, e não que falta habilidade. «Park» é estacionar, além de parque.
  tr: Na negação, "poder" se reduz à vogal «-e-». Estaciona-se "para" um lugar, daí «buraya».
  es: «Estacionar» é o verbo da América Latina; a Espanha diz "aparcar". As placas costumam trazer um E riscado, como as nossas.
  de: «Dürfen» fala de permissão. Cuidado com "Sie müssen nicht", que significa "você não precisa".
  fr: O motorista francês "se" estaciona, daí o segundo «vous». «Garer» é parente de "garagem".
  it: Com uma palavra a mais, "non si può", a regra vale para todos. A placa diz "divieto di sosta".
  pt: O nosso «não pode» serve para proibição e impossibilidade. O alemão tem um verbo próprio para a permissão.
  ja: «は» destaca este lugar e sugere que em outros lugares é permitido. «駐車» soa igual à palavra para injeção.
two-kilometers:
  from: b0f1b2
  labels: isso | estar | dois | quilômetros | de distância
  keywords: distância, longe, km, milhas, perto
  glosses: it-is = isso-está | is = está | at = a
  en: «Away» depois de uma medida faz dela uma distância, como o nosso "a" em "a dois quilômetros". Os americanos pensariam em cerca de uma milha e um quarto.
  tr: «Uzakta» é "à distância", e a medida na frente diz quanta. A unidade fica no singular.
  es: O pequeno «a» antes do número marca a distância, como em português, e não pode cair.
  de: Aqui «Kilometer» não tem terminação de plural. «Entfernt» vem de "fern", longe, e segue a medida.
  fr: 'Como em português, «à» antes da medida indica a distância. Com o tempo é igual: "c''est à dix minutes".'
  it: O italiano escreve o som de k com ch em «chilometri», embora a abreviatura continue "km".
  pt: Marcamos a distância com um «a» antes da medida. Inglês, alemão, turco e japonês põem uma palavra depois da medida.
  ja: «-キロ» é a forma curta de quilômetro e de quilograma. «先» põe o lugar a essa distância à frente.
ask-someone:
  from: e64aec
  labels: nós | perguntar | a (preposição) | alguém
  keywords: informação, ajuda, perdidos, morador, pergunta
  glosses: "let = deixe | en/Let's = deixe-nos : deixar + nos"
  en: A pessoa vem logo depois de «ask», sem preposição. "Ask for someone" seria pedir para falar com alguém.
  tr: A pergunta vai a uma pessoa, por isso «biri-» leva «-ne». A palavra para "alguém" vem de "bir", um.
  es: O «-le» anuncia a pessoa antes que «a alguien» a nomeie. E «vamos» pede um "a" antes do infinitivo.
  de: «Lass uns» fala a um amigo, e "lasst uns", a vários. O «-en» de «jemanden» marca o objeto direto.
  fr: Aqui «demandons» é "vamos perguntar", mas o verbo "demander" também significa "pedir". A forma de "nós" sem pronome vale por "vamos".
  it: «Chiediamo» é "perguntamos" e "vamos perguntar", e serve também para pedir. A pessoa é introduzida por «a».
  pt: Separamos «perguntar» de "pedir", como o espanhol. Inglês, francês e italiano têm um verbo que serve para os dois.
  ja: «聞いて» é ouvir e também perguntar. Juntar «-か» a «誰-», quem, dá "alguém".
until-light:
  from: ae350e
  labels: continuar | até | o | semáforo
  keywords: sinal, farol, sinaleira, siga, em frente
  glosses: 'go = vá | do = faça | en/Continue = continue | es/Siga = continue | fr/Continuez = continue | it/Continui = continue | ja/進んで = avance | de/zur = à : a + a'
  en: Nos EUA, ao indicar o caminho, «the light», a luz, é o semáforo. Os britânicos dizem "the lights".
  tr: «Kadar» segue o ponto de referência, que leva a terminação «-a». O semáforo é simplesmente "as luzes".
  es: «Hasta» marca o ponto final no espaço e no tempo, como "até". «Siga» é continuar e também seguir.
  de: «Weiter» acrescenta "continuar a" a muitos verbos. Aqui «bis» precisa de outra preposição antes do artigo, contida em «zur».
  fr: O semáforo é um «feu», um fogo. Muitas vezes é chamado de "le feu rouge", seja qual for a cor acesa.
  it: «Fino» pede "a" depois, que se une ao artigo em «al». «Semaforo» tem a mesma tônica do nosso, sem acento gráfico.
  pt: 'No Brasil, «até» se liga direto ao artigo, enquanto alemão, francês e italiano põem aqui mais uma preposição, como Portugal: "até ao".'
  ja: «まで» vem depois do ponto onde se para. Quando este «信号» fica verde, o japonês o chama de "ao", azul.
take-you-there:
  from: 1ffd9e
  labels: eu | levar | você | lá
  keywords: acompanho, guiar, carona, mostrar o caminho, levar
  glosses: bring = trago | es/llevo = levo | fr/emmène = levo
  en: «I'll» faz uma oferta decidida na hora. «Take» é levar, e "bring" seria trazer.
  tr: A terminação «-eyim», "deixa que eu", faz a oferta. «Götür-» é levar, e seu par "getir" é trazer.
  es: «Yo» aparece porque quem fala está se oferecendo. «Lo» é o tratamento cortês para um homem; para uma mulher, "la".
  de: O alemão usa «bringe» para trazer e também para levar. O pequeno «hin» basta para dizer "até lá".
  fr: «Vous» e «y» se enfileiram antes do verbo. «Emmène» é para pessoas; para coisas se usa "emporter".
  it: Pôr «io» no fim quer dizer "quem faz sou eu". «La» é o tratamento cortês, para homem ou mulher.
  pt: «Você» serve de objeto sem mudar de forma nem de lugar. Espanhol, francês e italiano põem um pronome antes do verbo.
  ja: «ご-» e «-します» em volta de "orientação" formam um verbo humilde. Essa forma mostra que quem fala faz isso por quem ouve.
where-bus-stop:
  from: 6fa705
  labels: onde | estar | a | ônibus | parada
  keywords: parada, paragem, autocarro, transporte público, terminal, rodoviária
  glosses: en/is = está | es/está = está | de/ist = está | fr/est = está | it/è = está | ja/です = está | fr/l' = o
  en: «Bus» vem logo antes de «stop» para dizer o tipo de parada. Um terminal com muitas linhas é "bus station".
  tr: A terminação «-ı» liga a parada a «otobüs» e faz o k de "durak" virar ğ.
  es: A parada vem primeiro, e «de» diz o tipo. O ônibus é "camión" no México e "colectivo" na Argentina.
  de: Uma palavra contém «Bus-», «-halte-» (parar) e «-stelle» (lugar). A última parte faz a palavra toda ser feminina.
  fr: «Arrêt» vem de "arrêter", parar. O ônibus para em um «arrêt», mas o metrô, em uma "station".
  it: O italiano diz "a parada do ônibus", com um segundo artigo dentro de «dell'». «Fermata» vem de "fermare", parar.
  pt: No Brasil dizemos «ponto». As outras sete frases usam a ideia de parar, como a "paragem de autocarro" de Portugal.
  ja: «バス停» une o inglês "bus" ao primeiro sinal de "teiryūjo", lugar de parada.
turn-when-see:
  from: 13c229
  labels: virar | quando | você | ver | o | banco
  keywords: referência, esquina, dobrar, dirigindo, avistar, caminho
  glosses: es:you-see = vejas | it:you-see = vês | bend = dobre | will-see = verás | tr/dön = vire | en/Turn = vire | es/Gira = vire | fr/Tourne = vire | it/Gira = vire | ja/曲がって = vire | en/see = vê | de/siehst = vê | de/die = a | fr/la = a | it/la = a
  en: A ação de ver é futura, mas aqui «when» pede o presente, «see», e não "will see".
  tr: '"Quando" é a terminação «-ünce», que não mostra pessoa. Sua oração vem primeiro, e a ordem, por último.'
  es: Você ainda não viu o banco, por isso «cuando» pede o presente do subjuntivo, «veas», onde dizemos "vir".
  de: «Wenn» manda «siehst» para o fim da oração. «Ab» fecha a ordem antes que essa oração comece.
  fr: A ação de ver é futura, por isso «quand» pede o futuro, «verras». Na fala também se ouve "quand tu vois".
  it: Depois de «quando», o presente simples «vedi» basta para o futuro, e a terminação diz "tu".
  pt: «Vir» aqui é o futuro do subjuntivo de "ver". Depois de «quando», o espanhol usa o presente do subjuntivo, e o francês, o futuro.
  ja: «-たら», "assim que", fecha a primeira oração, e a ordem vem depois. O sujeito é o banco, a coisa que aparece à vista.
road-goes-north:
  from: 92e55a
  labels: pegar | a | estrada | que | ir | norte
  keywords: rodovia, rota, sentido norte, caminho, direção
  glosses: enter = entre | go = vá | en/Take = pegue | es/Toma = pegue | de/Nimm = pegue | fr/Prends = pegue | it/Prendi = pegue | es/el = o | de/den = o
  en: «That» é o sujeito de «goes», por isso não pode cair. Aqui «north» dispensa preposição e artigo.
  tr: A terminação «-en» faz o papel de "que". A descrição inteira vem antes do substantivo.
  es: «Que» liga a descrição a coisas e pessoas, como o nosso. Não varia em gênero nem em número e aqui não pode ser omitido.
  de: «Der» parece o artigo, mas aqui significa "que". É masculino por causa de «Weg» e manda «führt» para o fim.
  fr: «Qui» serve também para coisas, quando são o sujeito do verbo seguinte. Um objeto pediria "que".
  it: «Che» é o nosso "que", e soa como "quê". Não varia em gênero nem em número e aqui não pode ser omitido.
  pt: O relativo «que» não varia, ao contrário do relativo alemão. E «pro», o "para o" da fala, é uma fusão como o "al" espanhol e o "au" francês.
  ja: Não há palavra para "que". A oração «北へ向かう», "ruma para o norte", simplesmente fica antes do substantivo que descreve.
