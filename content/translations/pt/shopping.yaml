how-much:
  from: 04d7e2
  labels: quão | muito | isto | custar
  keywords: preço, valor, caro, comprar, pagar, quanto é
  glosses: es/Cuánto = quanto | fr/Combien = quanto | it/Quanto = quanto | ja/いくら = quanto
  en: «Does» só monta a pergunta e tira a terminação de «cost». "How much is this?", quanto é isto, é igualmente comum.
  tr: Não é preciso verbo, só "isto, que quantia?". Também se ouve "kaç para", quanto dinheiro.
  es: «Cuánto» leva acento porque pergunta. «Esto» é neutro, como "isto", então dá para apontar sem saber o gênero da coisa.
  de: «Das» serve para qualquer coisa que você aponte. Os alemães também perguntam "was kostet das?", o que custa isso?
  fr: 'O francês falado mantém «ça» antes do verbo. «Combien» também pode ir para o fim: "ça coûte combien".'
  it: O sujeito «questo» vem depois do verbo, como em português. Para o total no caixa, pergunte "quant'è?".
  pt: «Quanto» diz em uma palavra o que inglês, alemão e turco dizem em duas. E usamos «isso» até para o que está na nossa mão.
  ja: «いくら» já pergunta o preço, por isso dispensa o verbo custar. «これ» é algo perto de você.
pay-by-card:
  from: 85788e
  labels: poder | eu | pagar | com | cartão
  keywords: crédito, débito, aproximação, maquininha, pagamento, caixa
  glosses: en/Can = posso | de/Kann = posso | fr/peux = posso | it/la = a
  en: 'Depois de «by», o meio de pagamento não leva artigo. "With" precisa de um: "with a card".'
  tr: A ordem é quase o inverso da nossa. "Com" e "poder" são sufixos, e o "eu" vem por último, na partícula «miyim».
  es: O cartão é «tarjeta», aqui sem artigo. "Cartón" é papelão.
  de: «Zahlen» espera até o fim. Com trema, "zählen" significa "contar".
  fr: Basta subir a voz para fazer a pergunta. Nas placas, o cartão bancário costuma ser só "CB".
  it: O italiano paga "com o cartão". «Carta» também é papel, e o cartão de débito costuma ser chamado de "bancomat".
  pt: O nosso «cartão» tem forma de aumentativo. Francês e italiano pagam com a "carta".
  ja: «で» vem depois do meio de pagamento. O "poder" é uma vogal trocada, de "haraimasu" para "haraemasu".
like-shoes:
  from: 24b3c4
  labels: eu | gostar | estes | sapatos
  keywords: calçado, tênis, adorei, bonito, sapato, gosto
  glosses: please = agradam | liked = gostar | love = amo | this = estes | mind = mente | en/like = gosto
  en: O sujeito é quem gosta, e não há o nosso "de". "This" vira «these» para concordar com o plural.
  tr: Um gosto que acaba de nascer vai no passado, como o nosso "gostei". «Bu» não muda antes de plural.
  es: São os sapatos que agradam, por isso «gustan» vai no plural, concordando com eles, e não com quem fala.
  de: 'Os sapatos são o sujeito: "estes sapatos me agradam". «Gefallen» é o verbo usual para gostar da aparência de algo.'
  fr: «Bien» suaviza «aime», que vira um simples "gosto". Para adorar os sapatos, diga "j'adore".
  it: Os sapatos são o sujeito, por isso o verbo é o plural «piacciono». Para uma coisa só, seria "mi piace".
  pt: Damos a primeira impressão no passado, como o turco e o japonês. E, destas oito frases, só na nossa o verbo pede "de", que se funde em «desses».
  ja: Os sapatos "entraram na mente" de quem fala, a expressão para passar a gostar de algo. «靴» não marca o plural.
just-looking:
  from: f81e48
  labels: eu | só | olhar | obrigado
  keywords: olhadinha, dando uma olhada, vitrine, vendedor, obrigado
  glosses: "en/I'm = eu-estou : eu + estar | es/estoy = eu-estou : estar + eu | it/Sto = eu-estou : estar + eu | pt/estou = estou : estar + eu | de/schaue = olho | fr/regarde = olho"
  en: «Just» aqui significa "só" e fica entre as duas metades do verbo.
  tr: «Bak-» é olhar de propósito, em contraste com "gör-", ver. «-ıyor-» diz que é agora.
  es: «Solo» antes do verbo é "só", mas "estoy solo" é "estou sozinho". Os mexicanos dizem muito "viendo" em vez de «mirando».
  de: Aqui «nur» segue o verbo, que fica em segundo lugar. No norte se ouve "ich gucke nur".
  fr: «Juste» vem depois do verbo. Diga "bonjour" ao entrar na loja, mesmo que só vá olhar.
  it: «Guardando» significa "olhando", e não "guardando". Também se diz "do un'occhiata", dou uma olhada.
  pt: «Olhando» vem de "olho" e não tem parente nas outras sete frases. E só a nossa, com «obrigada», revela o gênero de quem fala.
  ja: «だけ», "só", vem depois daquilo que limita. Uma leve reverência costuma fazer o papel do "obrigado".
try-on:
  from: 87cfc7
  labels: poder | eu | experimentar | isso
  keywords: provar, provador, roupa, tamanho, vestir
  glosses: that = isso | en/Can = posso | de/Kann = posso | fr/peux = posso
  en: «On» mostra que se trata de roupa, e «it» tem de ficar no meio. "Try on it" está errado.
  tr: «Dene-» é qualquer tipo de experimentar. A peça na sua mão já diz o resto.
  es: Com «me», «probar» é provar uma roupa, e não uma comida. Use "la" para peça feminina, como "camisa".
  de: O prefixo «an-» mostra que é roupa e fica preso ao verbo depois de «kann». O simples "probieren" é tentar ou provar comida.
  fr: «Essayer» é parente de "ensaiar". Antes da vogal, "le" e "la" viram «l'», então o gênero da peça não importa.
  it: O pronome «-lo» se junta ao infinitivo e concorda com a peça. Para uma saia, diga "provarla"; para sapatos, "provarle".
  pt: Deixamos «experimentar» sem objeto. Inglês, espanhol, alemão, francês e italiano dizem aqui um "isso".
  ja: Pede-se permissão com "é bom mesmo se eu provar?". «試着» junta os caracteres de "tentar" e "vestir".
too-expensive:
  from: 869041
  labels: isso | ser | demais | caro | para | mim
  keywords: preço, salgado, orçamento, pechinchar, não posso pagar
  glosses: me = mim | that = isso | it-is = isso-é
  en: «Too» indica que o preço passa do limite. Algo "very expensive", muito caro, você talvez ainda comprasse.
  tr: «İçin», "para", vem depois do pronome. «Çok» é "muito" e também "demais".
  es: «Mí», mim, leva um acento que o distingue de "mi", meu. «Demasiado» vem antes de «caro».
  de: O dativo «mir» diz sozinho "para mim". Com «zu», mostra de quem é o limite ultrapassado.
  fr: «Cher» é o caro do preço e o que abre uma carta, como em português. Depois de «c'est», fica no masculino para qualquer peça.
  it: O acento de «è», "é", o separa da conjunção "e". Para uma peça feminina, diga "cara".
  pt: O "demais" vem depois de "caro", enquanto inglês, espanhol, alemão, francês e italiano o põem antes. E depois de «para», o pronome vira «mim».
  ja: «高-» é "alto" e também "caro". A terminação «-すぎます», "excede", faz dele um verbo.
bigger-size:
  from: 655b82
  labels: você | ter | um | grande | mais | tamanho
  keywords: número, grande, pequeno demais, roupa, numeração, apertado
  glosses: do = aux. | that = isso | exists = há | it/Ha = tem | de/Nummer = número | de/Haben = tem | fr/avez = tem | ja/サイズ = número | es/una = uma | de/eine = uma | fr/une = uma | it/una = uma
  en: Adjetivos curtos dizem "mais" com a terminação «-er», e "big" dobra o g antes dela.
  tr: Você pergunta se existe o tamanho maior da peça. «Beden-» também significa "corpo", e o número do sapato é "numara".
  es: «Talla» é o tamanho de roupa; sapatos têm "número", e o resto, "tamaño". "Más grande" é perfeitamente correto.
  de: O alemão pede a peça "um número maior". "Groß" ganha trema junto com «-er».
  fr: «Taille» também é a cintura, e o número do sapato é "pointure". O tamanho seguinte é "la taille au-dessus".
  it: «Ha» é o "tem" cortês. Aqui "maior" são duas palavras, e as duas vêm depois do substantivo.
  pt: Usamos a forma irregular «maior». Espanhol, francês e italiano dizem aqui "mais grande".
  ja: Os adjetivos não têm comparativo, então «もっと» acrescenta o "mais". Você pergunta se o tamanho existe, e não quem o tem.
take-this-one:
  from: e74d54
  labels: eu | levar | este
  keywords: comprar, escolher, fico com, quero, decidi
  glosses: that = isso | de/nehme = pego | fr/prends = pego | ja/します = decido
  en: «'ll» marca uma decisão tomada na hora. «One» fica no lugar do nome da peça.
  tr: «Al-» significa pegar e comprar. Como objeto, "bu" vira «bunu».
  es: «Me llevo» é levar algo consigo, com um pronome que nós não usamos. Para peça feminina, diga "esta".
  de: O alemão falado diz "isso aqui" para "este". O presente basta para anunciar a escolha.
  fr: «Celui-ci» é "este aqui", e "celui-là", aquele lá. Para peça feminina, diga "celle-ci".
  it: «Questo» fica sozinho, como "este". Aqui a escolha feita na hora vai no presente.
  pt: Nós e o espanhol compramos com «levar»; inglês, alemão, francês e italiano usam aqui o verbo de "pegar". E «vou» põe a escolha no futuro, como em inglês.
  ja: «します» costuma ser "fazer", mas depois de «に» é decidir-se por uma opção. Serve também para pedir comida.
no-bag:
  from: 765e29
  labels: eu | não | precisar | sacola
  keywords: saco, sacolinha, plástico, caixa, embalagem
  glosses: a = uma | no = nenhuma | have = tenho | tr/gerek = necessidade | fr/besoin = necessidade | de/brauche = preciso
  en: O substantivo contável mantém o «a» mesmo na negação. «Bag» serve para sacola, saco, bolsa e mala.
  tr: O turco diz "não há necessidade de sacola", sem pessoa nenhuma. «Poşet-» é a sacola plástica, do francês "pochette".
  es: «Bolsa» aqui é sacola, e dispensa artigo. Na Espanha, a bolsa de mão é o masculino "bolso".
  de: «Keine» junta "não" e "uma". «Tüte» é de papel ou plástico; uma sacola mais resistente é "Tasche".
  fr: «Pas» divide a expressão "ter necessidade". No caixa, basta "pas besoin de sac".
  it: O sujeito é a sacola, como em "a sacola não me é necessária". Em boa parte da Itália, ela se chama "busta".
  pt: Separamos a «sacola» da bolsa e da mala, e o inglês pode chamar as três de "bag". Portugal diz "saco", como o francês.
  ja: A sacola "não é necessária". Muitos clientes suavizam com "daijōbu desu", está tudo bem.
give-receipt:
  from: a23826
  labels: poder | eu | ter | o | recibo
  keywords: nota fiscal, comprovante, cupom, notinha, fatura, caixa
  glosses: take-can = pegar-pode
  en: «Could I have», "eu poderia ter", é bem mais delicado que "give me". O p de «receipt» é mudo, e a palavra não é "receita".
  tr: O turco pergunta "posso pegar o recibo?", e o "eu" vai na partícula «miyim». A terminação de objeto «-i» aponta um recibo específico.
  es: Como em português, pergunta-se se o outro poderia dá-lo. Mas o "me" vem antes dos dois verbos.
  de: «Könnte» abre a pergunta e manda «haben» para o fim. «Bon» é a forma curta de "Kassenbon", o cupom do caixa.
  fr: Pôr «je» depois do verbo faz uma pergunta muito cortês. O cupom do caixa também se chama "le ticket".
  it: «Potrei», "eu poderia", é mais suave que "posso". «Lo» é o artigo masculino antes de s mais consoante.
  pt: Como o espanhol, pedimos o recibo com «me» e «dar». Inglês, alemão, francês e italiano perguntam se "eu poderia ter".
  ja: «いただけます» é um humilde "poder receber". «レシート» é o cupom do caixa; o recibo para prestação de contas é "ryōshūsho".
return-shirt:
  from: e1f987
  labels: eu | querer | devolver | esta | camisa
  keywords: devolução, reembolso, trocar, troca, dinheiro de volta
  glosses: return = devolução
  en: Aqui, com objeto, «return» significa "devolver". Sem objeto, costuma ser "voltar".
  tr: O substantivo «iade» precisa de «etmek» para virar verbo. O k de "gömlek" vira ğ antes da terminação de objeto.
  es: «Devolver» é igual ao nosso, e "volver" é voltar. A «camisa» tem botões, ao contrário da "camiseta".
  de: «Zurückgeben», "dar de volta", vai para o fim. «Hemd» tem gola e botões; em alemão, "Shirt" é camiseta.
  fr: «Voudrais» é mais cortês que o simples "veux". «Rendre» é devolver, e «chemise» é a camisa comum, de botões.
  it: «Restituire» é uma palavra comum para devolver. As lojas chamam a devolução de "il reso".
  pt: «Devolver» é um verbo à parte, como em espanhol. O inglês usa o mesmo de "voltar", e o alemão diz "dar de volta".
  ja: «返品» é "devolver mercadoria", e querer é a terminação «-たい». Deixar a frase no ar com «が», "mas", suaviza o pedido.
anything-cheaper:
  from: b31a66
  labels: haver | suj. vazio | algo | barato | mais
  keywords: em conta, preço, econômico, promoção, acessível, menos caro
  glosses: a = uma | en/there = suj.-vazio | de/es = suj.-vazio | fr/Il = suj.-vazio | fr/y = aí | it/C' = aí
  en: Em inglês os adjetivos normalmente vêm antes do substantivo, mas vêm depois de «anything».
  tr: «Var» diz que algo existe, e «mı» faz a pergunta. Se não houver, a resposta é "yok".
  es: «Hay» é o nosso "tem" de existência; "tiene" perguntaria se o vendedor tem. «Algo» é palavra de todo dia.
  de: Depois de «etwas», o adjetivo vira substantivo, com maiúscula. «Günstig-» é em conta; "billig" pode sugerir má qualidade.
  fr: Para "mais barato", o francês costuma dizer «moins cher», menos caro. A expressão dispensa substantivo.
  it: «Qualcosa» pede «di» antes de adjetivo. «Economico» é a palavra normal para "barato".
  pt: No Brasil, «tem» sem sujeito vale por "há". Inglês, alemão e francês usam aqui um sujeito vazio.
  ja: «の» depois de adjetivo fica no lugar do substantivo, como o "um" de "um mais barato".
in-blue:
  from: 5b54c9
  labels: isso | vir | em | azul
  keywords: cor, outra cor, disponível, estoque, modelo
  glosses: that = isso | this = isto | en/it = isso | de/es = suj.-vazio
  en: Nada se move. «Come in», "vir em", é a expressão das lojas para as cores e os tamanhos em que um produto é feito.
  tr: O turco pergunta "existe o azul disto?". A terminação «-si» faz da cor um substantivo.
  es: Os produtos "vêm" em cores, como também dizemos. Dá ainda para perguntar ao vendedor "¿lo tiene en azul?".
  de: «Gibt es» é o nosso "tem", e a peça é «das». Depois de «in», a cor é substantivo e leva maiúscula.
  fr: O francês pergunta se isso "existe" em azul. Depois de «en», a cor fica no masculino, seja qual for a peça.
  it: «Blu» é o azul-escuro. Para os italianos, o "azzurro", mais claro, é outra cor.
  pt: '«Tem» pergunta tudo, sem sujeito nem objeto. E o nosso "sim" é a mesma palavra de volta: "tem".'
  ja: Você pede "o azul disto". «青» também nomeia o verde do semáforo.
sell-stamps:
  from: 56a5c0
  labels: vocês | vender | selos
  keywords: correio, postal, cartão-postal, carta, postagem, selo
  glosses: do = aux. | some = uns | Q-you = Q-vocês | de/Verkaufen = vendem | fr/vendez = vendem
  en: «You» é a loja como um todo. O presente simples pergunta o que ela costuma vender.
  tr: Mercadorias em geral ficam no singular e sem terminação. «Pul» também é escama de peixe ou lantejoula.
  es: O plural «-en» se dirige à loja e aos funcionários. Selos são "sellos" na Espanha e muitas vezes "timbres" no México.
  de: O prefixo «ver-» transforma "kaufen", comprar, em vender. «Brief-» significa carta.
  fr: Aqui o plural leva «des» onde nós não pomos artigo. Na França, a tabacaria, "tabac", costuma vender selos.
  it: Como nós, os italianos falam à loja no plural, com «-ete», mesmo que haja um só atendente.
  pt: O plural «vocês» mostra que a pergunta é sobre a loja, e não sobre o atendente. O "you" do inglês não faz essa diferença.
  ja: «-ています» pergunta o que costuma estar à venda. O simples "urimasu ka" perguntaria se eles aceitam vender.
kilo-apples:
  from: b8e7f1
  labels: um | quilo | maçãs | por favor
  keywords: fruta, feira, peso, quilograma, mercado, maçãs
  en: «Of» liga a medida à mercadoria. Nos EUA se pesa em libras, e um quilo dá cerca de 2,2 libras.
  tr: Depois de uma medida, o substantivo fica no singular, e não há palavra para "de".
  es: «Kilo» se escreve com k, e a fruta vai no plural. «Un» é artigo e número; a metade é "medio kilo".
  de: A mercadoria segue a medida sem "de". Só o trema faz de «Äpfel» o plural de "Apfel".
  fr: Uma quantidade pede o simples «de», e não "des". Acrescente "de terre" a «pommes» e você terá batatas.
  it: O italiano escreve o som de k com ch, daí «chilo». «Mele» são maçãs, e não mel nem melões.
  pt: Compramos um «quilo» de fruta no singular, como o turco. Inglês, espanhol, alemão, francês e italiano põem aqui a fruta no plural.
  ja: A mercadoria vem primeiro, e a quantidade, depois de «を». «キロ» serve para quilos e quilômetros.
when-close:
  from: c9fb0d
  labels: a (preposição) | que | hora | vocês | fechar
  keywords: horário, funcionamento, fechamento, até quando, aberto
  glosses: do = aux. | de/schließen = fecham | fr/fermez = fecham
  en: 'A pergunta costuma omitir o "at", como fazemos com o "a", mas a resposta o traz: "at six".'
  tr: 'O turco pergunta "às quantas horas". «-ta» é "a", e a resposta também o leva: "beşte", às cinco.'
  es: «Hora» fica no singular, e o "a" não cai. O plural «cierran» fala a toda a equipe.
  de: «Wann», quando, dá conta de "a que horas". Na conversa também se ouve "wann machen Sie zu?".
  fr: O francês falado deixa a pergunta para o fim, bem onde virá a resposta.
  it: O plural «-ete» se dirige à loja. Muitas lojinhas fecham também no almoço, então você pode ouvir dois horários.
  pt: Perguntamos pelas «horas», no plural, e na fala tiramos o "a". Espanhol, francês e italiano usam o singular e mantêm a preposição.
  ja: «閉まります» é o que a loja faz por si. Uma pessoa que fecha algo pede outro verbo, "shimemasu".
suits-you:
  from: 3247e2
  labels: essa | cor | cair bem | você
  keywords: fica bem, cai bem, elogio, roupa, bonita
  glosses: the = a
  en: «Suits» é ficar bonito, e "fits" é servir no tamanho. Os britânicos escrevem "colour".
  tr: As coisas caem bem "a" alguém, daí «sana». A mesma raiz dá "yakışıklı", bonitão.
  es: A cor "fica bem" em você, e "color" é masculino. Dito de uma roupa, «queda bien» também pode ser que ela serve.
  de: O que cai bem "fica de pé para você". Na fala, o artigo «die» também faz o papel de "essa".
  fr: A cor "vai bem para você". «Cette» significa "esta" e "essa".
  it: «Ti sta bene» é um elogio à roupa. Depois de um tropeço, as mesmas palavras significam "bem feito".
  pt: Para nós a «cor» combina com a pessoa, de igual para igual. E a palavra é feminina, daí «essa», enquanto em espanhol e italiano é masculina.
  ja: «その» aponta algo perto de quem ouve, como "essa", então o "você" fica claro. Na fala informal, uma pausa substitui a partícula.
cash-only:
  from: 9914ce
  labels: nós | só | aceitar | dinheiro vivo
  keywords: espécie, sem cartão, pagamento, à vista, notas, moedas
  glosses: take = pegamos | but = senão | the = as | en/accept = aceitamos | fr/acceptons = aceitamos | fr/espèces = espécies
  en: «Only» fica antes do verbo, embora limite «cash», como o nosso "só". As placas encurtam para "cash only".
  tr: '"Aceitar" aqui é o substantivo «kabul» com um verbo auxiliar. A terminação «-uz» é "nós".'
  es: Como substantivo, «efectivo» é dinheiro vivo, e não "efetivo". Pagar em dinheiro é "pagar en efectivo".
  de: «Bargeld» é, literalmente, "dinheiro nu", e nada tem a ver com bar. As placas dizem "nur Barzahlung".
  fr: «N'» com «que» significa "só", então não é uma recusa. «Espèces» é o nosso dinheiro "em espécie".
  it: «Contanti» é plural e vem de "contare", contar. «Solo» fica logo antes da palavra que limita.
  pt: No caixa, o simples «dinheiro» já quer dizer notas e moedas. As outras sete frases usam uma palavra específica para dinheiro vivo.
  ja: 'A loja constata um fato: "o pagamento é só em dinheiro". «のみ» é o gêmeo formal do cotidiano "dake".'
wrap-it:
  from: ebc84e
  labels: poder | você | embrulhar | isso
  keywords: presente, papel, embalar, pacote, embrulho
  glosses: in-pack = empacotar | en/Can = pode | de/Können = pode | fr/pouvez = pode | es/envolverlo = embrulhá-lo | it/incartarlo = embrulhá-lo
  en: O w de «wrap» é mudo. Para garantir papel e fita, diga "gift-wrap".
  tr: Você pede que "façam um pacote". No restaurante, as mesmas palavras pedem a comida para viagem.
  es: «-lo» se prende ao infinitivo e vira "-la" para algo feminino. Acrescente "para regalo" se for presente.
  de: «Einpacken» pode ser só pôr na sacola. Ponha "als Geschenk" antes para embrulhar para presente.
  fr: «L'» vem antes do verbo a que pertence, e não de «pouvez». Para presente, peça "un paquet cadeau".
  it: O verbo vem de "carta", papel, então é literalmente "empapelar".
  pt: A fala brasileira costuma omitir o objeto, e "embrulhá-lo" soa livresco. Inglês, espanhol, alemão, francês e italiano mantêm aqui o pronome.
  ja: O "poder" é de quem fala, e não do vendedor. «もらえます» pergunta se é possível receber o favor de embrulhar.
bought-yesterday:
  from: 285acc
  labels: eu | comprar | isso | ontem
  keywords: compra, comprar, devolução, reembolso, recibo
  glosses: en:bought = comprei | es:bought = comprar | ja:bought = comprei | de:have = tenho | fr:have = tenho
  en: Um tempo encerrado, como «yesterday», pede o passado simples. "I have bought" não combina com ele.
  tr: O verbo completo para comprar é "satın almak", mas se diz só «aldım», que também é "peguei".
  es: A frase abre com o objeto, «lo», que o espanhol não omite aqui. O «-é» tônico contém "eu" e o passado.
  de: O alemão falado usa o tempo composto mesmo com «gestern». As duas partes cercam o resto da frase.
  fr: «L'» esconde o gênero da peça, mas o verbo o mostra na escrita. Para peça feminina, escreva "achetée".
  it: '"Lo" se reduz a «l''» antes de «ho», cujo h é mudo. Para peça feminina, o particípio vira "comprata".'
  pt: 'No Brasil costumamos pular o objeto quando a coisa está à vista, como o japonês. As outras seis frases dizem o objeto, assim como Portugal: "comprei-o".'
  ja: Uma palavra de tempo e um verbo formam a frase inteira. «昨日» não leva partícula, e «-ました» é o passado cortês.
give-discount:
  from: 9b4f5c
  labels: poder | você | dar | me | um | desconto
  keywords: pechinchar, mais barato, abatimento, baixar o preço, negociar, promoção
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode
  en: «Give» leva dois objetos seguidos, primeiro a pessoa e depois a coisa, sem preposição.
  tr: O desconto se "faz". «İndirim» é, literalmente, um abaixamento, e é também a palavra das placas de liquidação.
  es: O vendedor lhe "faz" um desconto. Na feira também se pede "una rebaja".
  de: Quem recebe, «mir», vem antes da coisa dada. «Rabatt» é o abatimento feito antes de pagar.
  fr: '"Fazer um preço" para alguém é baixá-lo, como o nosso "fazer um precinho". A palavra formal é "réduction".'
  it: O desconto se "faz". "Un" vira «uno» antes de s mais consoante.
  pt: O nosso «desconto» se dá, como em inglês e alemão. Em espanhol, italiano e turco, o desconto aqui se "faz".
  ja: «値引き» é "puxar o preço". Pechinchar é raro no Japão, fora de feiras de usados e lojas de eletrônicos.
real-leather:
  from: f07444
  labels: ser | isto | legítimo | couro
  keywords: verdadeiro, falso, autêntico, sintético, pele, material
  en: Aqui o nome do material não leva artigo. As etiquetas dizem "genuine" onde as pessoas dizem «real».
  tr: «Mi» faz a pergunta e vem depois daquilo de que se duvida. «Deri» é couro e pele.
  es: «Auténtico» vem depois do substantivo. No México e na Espanha, o couro fino costuma ser "piel", pele.
  de: Sem artigo antes, «echtes» mostra pela terminação «-es» que «Leder» é neutro.
  fr: Aqui o nome do material leva «du». Antes do substantivo, «vrai» é "legítimo"; depois, "verídico".
  it: «Pelle» é pele e também couro macio. O couro duro de solas e cintos é "cuoio".
  pt: O nosso couro é «legítimo», e o adjetivo vem depois, como em espanhol. Inglês, alemão, francês, italiano e turco põem aqui o adjetivo antes.
  ja: «本» é mais conhecido como "livro", mas como prefixo significa "legítimo". «革» é couro.
sold-out:
  from: a63978
  labels: tudo | estar | esgotado
  keywords: acabou, sem estoque, em falta, indisponível, vendido
  glosses: is = está
  en: «Out» acrescenta a "vendido" a ideia de "até não sobrar nada", como em "run out".
  tr: O turco relata um acontecimento, "acabou tudo". «Tükendi» é também a etiqueta dos itens esgotados na internet.
  es: «Agotado» é o nosso "esgotado", tanto para o estoque quanto para a pessoa exausta.
  de: 'A palavra junta «aus-», "fora", e "vendido": vendido até o fim.'
  fr: «Épuisé» vem de "puits", poço, como se o tivessem secado. Um espetáculo esgotado está "complet".
  it: O verbo vem antes do sujeito, como em português. «Tutto esaurito» é também o aviso de teatro ou hotel lotado.
  pt: '«Esgotado» vem de "gota": o estoque secou. E «tudo» vem depois do verbo, como em italiano, enquanto as outras seis frases começam por "tudo".'
  ja: «売り切れ» é um substantivo feito de "vender" e "acabar". Acende nas máquinas de venda quando uma bebida acaba.
who-is-next:
  from: 8e6da0
  labels: quem | ser | próximo
  keywords: fila, vez, seguinte, esperando, balcão, senha
  glosses: turn = vez | fr/le = o
  en: «Next» fica sozinho, sem artigo nem substantivo. «Who's» soa igual a "whose", de quem.
  tr: «Sıradaki» é formado de «sıra-» (fila), «-da-» (em) e «-ki» (aquele que). Os atendentes muitas vezes chamam só com essa palavra.
  es: O espanhol usa um verbo, "quem segue?". Na Espanha, quem entra na fila pergunta "¿quién es el último?".
  de: «Wer» significa "quem". «Nächste» funciona como substantivo, por isso leva artigo e maiúscula.
  fr: O francês pergunta de quem é a vez. «Le tour» é a vez, e "la tour" é a torre.
  it: «Prossimo» precisa do artigo, como o nosso. No balcão também se ouve "a chi tocca?", de quem é a vez?
  pt: O artigo faz de «próximo» uma pessoa, como em alemão e italiano. Aqui o inglês dispensa o artigo, e o espanhol usa um verbo.
  ja: «どなた» é o "quem" respeitoso, próprio para clientes. A palavra comum é "dare".
lend-euros:
  from: 011fa6
  labels: emprestar | me | dez | euros
  keywords: empréstimo, emprestado, dinheiro, grana, dever
  glosses: give = dê | en/Lend = empreste | de/Leih = empreste | fr/Prête = empreste | ja/貸して = empreste
  en: '«Lend» é emprestar, e "borrow" é pegar emprestado. Muita gente inverteria: "can I borrow ten euros?".'
  tr: Emprestar dinheiro é "dar dívida". Para um objeto a ser devolvido, como um livro, usa-se "ödünç".
  es: Emprestar é "prestar". Com «-me» vem mais uma sílaba, por isso «préstame» ganha acento para manter a tônica.
  de: «Euro» fica no singular depois de número. "Leihen" é emprestar e pegar emprestado, e o pronome mostra qual.
  fr: O x de «dix» soa como z antes de «euros», ligando as duas palavras.
  it: «Euro» não muda no plural. A ordem a um amigo leva «-mi» no fim.
  pt: 'A fala brasileira pode abrir o pedido com «me». Espanhol, francês e italiano põem o pronome depois do verbo, como Portugal: "empresta-me".'
  ja: A forma em «-て» já é, sozinha, um pedido amigável. A quantia vem logo antes, sem partícula.
going-to-market:
  from: 35ac0a
  labels: eu | ir | a (preposição) | a (artigo) | feira
  keywords: mercado, compras, barraca, bazar, verduras
  glosses: "going = indo | come-back = venho | en/I'm = eu-estou : eu + estar | es/Voy = vou | es/al = ao : a + o | de/zum = ao : a + o | fr/au = ao : a + o | it/al = ao : a + o | de/gehe = vou | fr/vais = vou"
  en: «I'm going» pode dizer que quem fala está a caminho ou só prestes a sair, como "estou indo".
  tr: «Pazar-» é a feira ao ar livre, e também o domingo. Em turco, "market" é o mercadinho.
  es: '"A" e "el" se fundem em «al». «Voy» pertence ao verbo "ir", como o nosso "vou".'
  de: «Zum» é a contração de "zu dem". «Gehe» sugere ir a pé; de carro ou bicicleta, seria "fahre".
  fr: A preposição "à" e o artigo "le" se fundem em «au», que soa como "ô".
  it: «Al» une "a" e "il". «Vado» é a forma irregular de "andare", que é ir, e não andar.
  pt: Separamos a «feira» do mercado, enquanto inglês, espanhol, alemão, francês e italiano usam aqui "mercado". E «à» funde duas palavras em uma letra.
  ja: Ao sair para uma tarefa, diz-se "vou e venho". «くる» promete a volta.
pants-tight:
  from: 8b2a93
  labels: esta | calça | estar | apertada
  keywords: calças, jeans, justa, pequena, tamanho, não serve
  glosses: are = estão | is = está | this = esta | fits = fica | en/These = estas | it/Questi = estas | en/pants = calças | it/pantaloni = calças | en/tight = apertadas | it/stretti = apertadas
  en: Mesmo para uma única calça, a frase fica no plural. Na Grã-Bretanha, «pants» é roupa de baixo, então diga "trousers".
  tr: É a ordem das palavras que faz a frase. Com «dar» antes de «pantolon», seria apenas "esta calça apertada".
  es: «Me queda» diz como a roupa fica em quem fala. Uma peça pode ser «pantalón» ou "pantalones"; "calzas" é outra coisa.
  de: Uma calça é o singular «Hose», como no Brasil. Em inglês, "hose" é mangueira, que em alemão se diz "Schlauch".
  fr: Uma peça é singular, então "des pantalons" seriam várias. «Serré» também descreve um café curto e forte.
  it: A palavra vai no plural mesmo para uma única calça, e «questi» e «stretti» levam o «-i» do plural para concordar.
  pt: No Brasil, «calça» costuma ser singular; inglês e italiano, como Portugal, usam o plural. Só o acento separa «esta» de «está».
  ja: «きつい» já significa "está apertado" e também descreve trabalho pesado. As lojas muitas vezes chamam «ズボン» de "pantsu".
spent-all:
  from: 57514a
  labels: eu | gastar | todo | meu | dinheiro
  keywords: duro, sem grana, liso, falido, orçamento, acabou
  glosses: en:spent = gastei | es:spent = gastar | pt:spent = gastar | de:have = tenho | fr:have = tenho | the = os | it:my = meus | used-up = usei-todo | it/tutti = todos | it/soldi = dinheiros
  en: «All» vem antes de «my», sem artigo no meio. O inglês passa o tempo com o mesmo verbo com que gasta dinheiro.
  tr: A mesma letra trabalha duas vezes. Em «paramı», o m é "meu"; em «harcadım», é "eu".
  es: '"Gastar" é igual ao nosso, mas não há artigo antes do possessivo. Boa parte da América Latina chama o dinheiro de "plata".'
  de: Gastar é "dar para fora". O «-ge-» do passado se encaixa entre «aus-» e o verbo.
  fr: «Argent» é dinheiro e prata. «Dépensé» é parente de "despesa" e não se usa para passar o tempo, que é "passer".
  it: «Soldi», dinheiro, é plural, por isso «tutti», «i» e «miei» também estão no plural.
  pt: Depois de «todo» pomos o artigo «o» antes do possessivo, como o italiano. Inglês, espanhol, alemão e francês não põem.
  ja: O dinheiro é simplesmente "usado". A terminação «-ちゃった» acrescenta que o dinheiro se foi e que quem fala lamenta um pouco.
think-about-it:
  from: 75a612
  labels: eu | pensar | em | isso
  keywords: considerar, decidir, talvez, volto depois, indeciso
  glosses: 'that = isso | fr:go = vou | fr/y = nisso | it/Ci = nisso | it/penserò = pensarei : pensar + eu | de/denke = penso | de/nach = atrás'
  en: «Think about» é considerar algo. Na loja, costuma ser um jeito educado de sair sem comprar, como no Brasil.
  tr: A terminação «-eyim» significa "deixa eu". «Biraz» suaviza, e o assunto fica implícito.
  es: Para pesar uma decisão, usa-se «lo» com «pensar», sem preposição. "Pensar en" é mais ter algo na cabeça.
  de: «Darüber» é "sobre isso" de trás para a frente. «Nach» transforma pensar em refletir.
  fr: Uma única letra, «y», vale por "nisso". Pesar uma escolha é «réfléchir», mais que "penser".
  it: «Ci» significa "nisso", e «-ò» marca "eu" e o futuro. Cuidado com "ci penso io", que é "deixa comigo".
  pt: «Nisso» funde "em" e "isso", e vem depois do verbo. Francês e italiano têm um pronomezinho para isso, que aqui vem antes de "pensar" ou "refletir".
  ja: «-おきます» acrescenta a ideia de deixar feito para depois. O vendedor geralmente ouve isso como um não educado.
handmade:
  from: 0e84f1
  labels: este | tapete | ser | mão | feito
  keywords: artesanal, artesanato, lembrança, tecido, manual, artesão
  glosses: by = a | es:is = está
  en: «Handmade» põe "feito à mão" em uma palavra, com a mão primeiro e sem preposição.
  tr: «El yapımı» são dois substantivos, "feitura de mão", ligados pelo «-ı» final. «Halı» é o tapete de pelo; o de trama lisa é "kilim".
  es: «Hecha» é feminino por causa de «alfombra», palavra vinda do árabe. «Está», onde dizemos "é", mostra o resultado do trabalho.
  de: O composto junta "mão" e "feito", nessa ordem. O vendedor pode dizer "handgeknüpft", atado à mão.
  fr: «Fait main», "feito mão", é a forma curta de "fait à la main" usada por vendedores e etiquetas.
  it: «A mano» não leva artigo. «Fatto» concorda com a peça, então uma bolsa seria "fatta a mano".
  pt: «Feito» vem antes da mão, como em espanhol, francês e italiano. Inglês, alemão, turco e japonês põem a mão primeiro.
  ja: Neste composto, "tsukuri", feitura, se suaviza em "zukuri". «手作り» também é a palavra para comida caseira.
second-is-free:
  from: 78aafd
  labels: o | segundo | ser | grátis
  keywords: de graça, promoção, oferta, leve dois, brinde, gratuito
  en: «One» fica no lugar do substantivo e aqui não é número. «Free» é grátis e também livre.
  tr: «İki-» é "dois", «-nci-» faz "segundo", e «-si» acrescenta "deles". Avisos oficiais dizem "ücretsiz" em vez de «bedava».
  es: «Gratis» se escreve sem acento, com a mesma tônica do nosso. As placas chamam essa promoção de "2x1".
  de: O artigo segue o gênero da peça subentendida, então também pode ser "der" ou "die". "Kostenlos" é outra palavra para «gratis».
  fr: As lojas preferem «offert», dado de presente, ao simples "gratuit". Não quer dizer apenas "em oferta".
  it: «Gratis» é invariável. No restaurante, «il secondo» seria o prato principal.
  pt: O artigo basta para «segundo» valer pela peça, onde o inglês acrescenta "one". E separamos «grátis» de "livre", que o inglês junta em "free".
  ja: «-目» transforma «二つ», duas coisas, em "o segundo". «無料» se escreve "sem" e "taxa".
where-fitting-room:
  from: 62b06a
  labels: onde | estar | o | provador
  keywords: cabine, experimentar, provar, roupa, vestiário
  glosses: en/is = está | es/está = está | de/ist = está | fr/est = está | it/è = está | ja/です = está | de/die = a | fr/la = a
  en: «Fitting room» é a sala onde se vê se a roupa serve. Os americanos também dizem "dressing room", e os britânicos, "changing room".
  tr: A terminação «-i» une os dois substantivos em "cabine de prova". «Nerede» vem por último e dispensa o verbo.
  es: «Probador» vem de "probar", como o nosso provador. Para perguntar onde algo fica, use «está», e não "es".
  de: «Wo» significa "onde". «Umkleidekabine» vem de "umkleiden", trocar de roupa, e muitas vezes se reduz a "Umkleide".
  fr: A cabine vem primeiro, e a finalidade, depois. «Essayage» vem de "essayer", experimentar.
  it: «Camerino» é uma pequena "camera", um quartinho, e também o camarim do ator. "Dove" perde o e antes de «è».
  pt: «Provador» diz com um sufixo o que inglês, francês e turco dizem com "sala" ou "cabine". E, destas oito frases, só a nossa pergunta com «fica».
  ja: «試着室» se escreve "tentar", "vestir" e "sala". «どこ» fica onde virá a resposta, logo antes de «です».
pretty-but-small:
  from: 2ff54f
  labels: isso | ser (bonito) | bonito | mas | ser (pequeno) | pequeno
  keywords: lindo, fofo, tamanho, apertado, roupa, porém
  glosses: it-is = isso-é | es/Es = é | es/es = é | de/ist = é | fr/est = é | it/È = é | it/è = é
  en: Uma oração completa depois de «but» precisa de sujeito, por isso «it's» vem duas vezes. Também dá para dizer "it's pretty but small".
  tr: Cada adjetivo é uma oração inteira, sem sujeito nem verbo. «Ama» fica entre eles e dispensa vírgula.
  es: «Pero» acrescenta um porém. O outro "mas", "sino", corrige uma negação, como em "não grande, mas pequeno".
  de: Não é preciso repetir «es ist» depois de «aber». Mesmo assim, a vírgula antes de «aber» é obrigatória.
  fr: «Mais» é "mas", e liga duas orações, cada uma com seu «c'est». Depois de «c'est», os adjetivos ficam no masculino.
  it: «Ma» liga duas orações, e nenhuma precisa de sujeito. Para peça feminina, diga "carina" e "piccola".
  pt: «Mas» abre a segunda oração, e nenhuma delas tem o sujeito que inglês e francês repetem. Em francês, o nosso "mas" se escreve "mais".
  ja: Depois de «です», «が» significa "mas" e não marca sujeito. Essa partícula fecha a primeira oração, por isso a pausa vem depois.
buy-if-fits:
  from: c0fd0d
  labels: eu | comprar | isso (comprar) | se | isso (servir) | servir
  keywords: tamanho, caber, experimentar, roupa, levo, provar
  glosses: de/kaufe = compro | fr/achète = compro | ja/買います = compro
  en: As duas orações falam do futuro, mas só a principal leva «'ll». Depois de «if», o verbo fica no presente.
  tr: A condição vem primeiro, e "se" é a terminação «-sa». «Olur-», em geral "tornar-se", significa "servir" quando se fala de roupa.
  es: «Si» sem acento é "se", e "sí" é "sim". Qualquer oração pode vir primeiro, e as duas ficam no presente.
  de: «Wenn» é "se" e "quando", e manda o verbo para o fim da oração. A vírgula antes de «wenn» é obrigatória.
  fr: Aqui a condição com «si» vai no presente, e não no futuro. «Ça me va», literalmente "isso me vai", é "isso me serve".
  it: «Se» é igual ao nosso, mas aqui pede o presente. Qualquer uma das orações pode vir primeiro.
  pt: Depois de «se», «servir» é futuro do subjuntivo, onde inglês, espanhol, alemão, francês e italiano usam o presente. E omitimos o objeto, que essas línguas dizem aqui.
  ja: A condição vem primeiro, e "se" é a terminação «-ば», que a fecha. O que serve é o tamanho, e não a peça.
