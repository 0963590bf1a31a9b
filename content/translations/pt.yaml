coffee-please:
  labels: eu | querer | um | café | por favor
  en: O inglês suaviza o pedido com «'d like», forma curta de "would like" (gostaria). "I want" (eu quero) soa ríspido.
  tr: O verbo vem depois do objeto, e a terminação «-um» quer dizer "eu". «Bir» é tanto o artigo "um" quanto o número.
  es: «Quisiera» é uma forma suavizada de "querer". A própria forma do verbo faz as vezes do pronome.
  de: Em alemão se pede com «hätte gern», "teria com prazer". «Einen» marca o café como objeto.
  fr: O condicional «voudrais» (gostaria) torna o pedido educado. O "por favor" é uma oração inteira, de forma fixa.
  it: «Vorrei» diz "eu gostaria" em uma só palavra. Peça «un caffè» e você recebe um espresso.
  pt: O verbo no passado, «queria», suaviza o pedido. Os brasileiros costumam manter o pronome «eu».
  ja: Primeiro vem o item, depois a quantidade. «お願いします» vale por "eu queria" e "por favor" ao mesmo tempo.
no-meat:
  labels: eu | não | comer | carne
  en: O inglês precisa do auxiliar "do" para apoiar o "not" (não). Ele não acrescenta nenhum sentido próprio.
  tr: Uma só palavra reúne «ye-» (comer), «-mi-» (não), «-yor-» (ação em curso) e «-um» (eu).
  es: «No» fica logo antes do verbo, e a terminação «-o» quer dizer "eu".
  de: O alemão nega o substantivo, com «kein», e não o verbo, como em "eu como nenhuma carne".
  fr: «Ne» e «pas» cercam o verbo, e na fala o «ne» costuma cair. Depois da negação, "de la" se reduz a «de».
  it: «Non» vem antes do verbo, cuja terminação dispensa o pronome.
  pt: «Não» vem antes do verbo. No Brasil, «carne» muitas vezes quer dizer carne vermelha, então mencione também o frango.
  ja: A terminação «-ません» é um "não" cortês. «は» separa a carne das coisas que você come.
bring-check:
  labels: poder | você | trazer | artigo definido | conta
  en: Perguntar se a pessoa pode funciona como pedido. Os americanos chamam a conta de «check», e os britânicos, de "bill".
  tr: O sufixo «-ebil-» é "poder". O p de "hesap" (conta) vira b antes da terminação que marca um objeto específico.
  es: «Puede» é a forma que acompanha o "usted" de cortesia. «Cuenta» também é a conta do banco.
  de: «Können» abre a pergunta e manda «bringen» lá para o fim. A versão curta é "Zahlen, bitte" (pagar, por favor).
  fr: No restaurante se pede «l'addition», a soma. A conta do hotel é "la note".
  it: «Può» é uma forma de terceira pessoa usada como tratamento de cortesia. A conta raramente vem antes de você pedir.
  pt: A ordem é a mesma de uma afirmação, e é a entonação que faz a pergunta. O artigo «a» é feminino para concordar com o substantivo.
  ja: Você pergunta se pode pedir a conta. Ninguém fala em trazê-la, e muitas vezes se paga no caixa, perto da porta.

where-station:
  labels: onde | ficar | artigo definido | estação
  en: A palavra interrogativa vem primeiro, e o verbo passa para antes do sujeito.
  tr: O turco não tem artigo definido e aqui dispensa o verbo. «Nerede» (onde) fica no lugar em que entraria a resposta.
  es: A localização pede «está», e não "es". Na escrita, a pergunta abre com um ponto de interrogação invertido.
  de: A ordem é a mesma do português. «Bahnhof», sozinho, é estação de trem e, por ser masculino, leva «der».
  fr: «Gare» é estação de trem. Em francês, "station" é a do metrô.
  it: A palavra "dove" (onde) perde a última vogal antes de «è», e as duas são ditas como uma só.
  pt: Para lugares que nunca se movem, usa-se «fica», o mesmo verbo que significa "permanecer".
  ja: Primeiro se diz o tópico, depois se pergunta sobre ele. O japonês não tem artigos.
lost-passport:
  labels: eu | perder | meu | passaporte
  en: O inglês precisa dizer de quem é o passaporte, mesmo quando é óbvio. «Lost» é o passado irregular de "lose" (perder).
  tr: Você aparece duas vezes, ambas como terminação. «-um-» no substantivo é "meu", e «-m» no verbo é "eu".
  es: O «-í» tônico indica ao mesmo tempo "eu" e o passado. Com "se me perdió el pasaporte", a culpa parece menos sua.
  de: Na fala, o passado tem duas partes. «Habe» fica na segunda posição, e «verloren» espera lá no fim.
  fr: «Ai perdu» parece "tenho perdido", mas vale por "perdi". «Mon» é masculino para concordar com o passaporte, seja de quem for.
  it: Quando o dono é óbvio, o italiano usa só o artigo «il» e deixa o "meu" de fora.
  pt: O passado de uma só palavra, «perdi», serve também para o que acabou de acontecer. Portugal acrescenta o artigo, "o meu passaporte".
  ja: Não se diz nem "eu" nem "meu". Se você não citar outra pessoa, entende-se que a perda e o passaporte são seus.
want-ticket:
  labels: eu | querer | comprar | um | passagem
  en: «To» apenas liga os dois verbos. A mesma palavra, «ticket», serve para trem, avião, show e multa de estacionamento.
  tr: A passagem vem primeiro, e o querer, por último. «Almak» significa tanto "pegar" quanto "comprar".
  es: «Boleto» é o termo usual no México para passagem. Boa parte da América do Sul diz "pasaje" para viagens, e a Espanha, "billete".
  de: «Möchte» manda «kaufen» para o fim. «Fahrkarte» vale para trem e ônibus, mas não para avião ou museu.
  fr: «Billet» é a passagem de trem ou de avião. O bilhetinho do ônibus ou do metrô é "un ticket".
  it: No guichê, «vorrei» (eu gostaria) é mais gentil que o simples "voglio" (eu quero). O segundo verbo vem sem palavra de ligação.
  pt: No Brasil, «passagem» é para viajar e "ingresso" é para espetáculos. Portugal diz "bilhete" nos dois casos.
  ja: O querer é uma terminação, «-たい», unida ao radical de "comprar". Numa afirmação, ela exprime o desejo de quem fala.

call-tomorrow:
  labels: poder | você | ligar | eu | amanhã
  en: Pôr «could» (poderia) no início forma a pergunta, e soa mais gentil que "can" (pode).
  tr: O sufixo «-abil-» significa "poder". A partícula interrogativa se escreve separada e recebe a terminação de "você".
  es: A terminação de «podrías» quer dizer "tu", e «-me» se junta ao infinitivo.
  de: Entre amigos, uma simples pergunta já é um pedido, e "anrufen" (ligar) se divide em «rufst» e «an». Depois de "könntest du" (você poderia), fica inteiro.
  fr: Um hífen une o verbo e o sujeito invertidos. «M'» vem antes do verbo a que pertence.
  it: O infinitivo perde o e final e recebe «-mi». "Mi potresti chiamare" é igualmente correto.
  pt: A ordem é a de uma afirmação, e só a entonação faz a pergunta. Em Portugal se diz "ligar-me".
  ja: Você pergunta se pode receber o favor de uma ligação. «もらえる» deixa claro quem liga para quem.
work-from-home:
  labels: eu | trabalhar | de | casa
  en: Aqui «home» não leva artigo nem possessivo. O presente simples indica que essa é a sua rotina.
  tr: A terminação «-den» significa "de" e vem depois do substantivo. Duas palavras contêm quatro ideias, na ordem inversa à do português.
  es: Sem artigo, «casa» é a sua própria casa. «Trabajo» também é o substantivo "o trabalho", mas aqui é "eu trabalho".
  de: «Von» e «aus» cercam «zu Hause», "em casa". Muita gente diz "ich arbeite im Homeoffice".
  fr: «Chez» significa "na casa de", por isso pede uma pessoa em seguida. O trabalho remoto em si é "le télétravail".
  it: «Da casa» é "de casa", sem artigo. Os italianos também chamam o trabalho remoto de "smart working", com as palavras inglesas.
  pt: Sem artigo, «casa» é o seu próprio lar, enquanto "da casa" apontaria para uma casa específica. No Brasil também se diz "faço home office".
  ja: Você trabalha "em casa", e não "de casa", pois «で» marca onde a ação acontece. «しています» indica uma rotina.
have-question:
  labels: eu | ter | um | pergunta
  en: Ter uma pergunta é com «have», e fazê-la é com "ask" (perguntar). O inglês nunca usa "make" (fazer) para isso.
  tr: O turco não tem um verbo cotidiano para "ter". Diz que "minha pergunta" existe, com «-m» para "minha".
  es: O que se pergunta é uma «pregunta», com o r antes do e. Já "cuestión" é um assunto ou um problema.
  de: Palavra por palavra como em português. Para soar menos direto, troque «habe» por "hätte", "teria".
  fr: «Question» lembra "questão", mas é a palavra comum para pergunta, e o qu soa como k. Fazer uma pergunta é "poser une question".
  it: «Domanda» lembra o português "demanda", mas é uma simples pergunta. Também pode ser a candidatura a um emprego.
  pt: «Pergunta» serve para qualquer caso. Quando algo não ficou claro, os brasileiros costumam dizer que têm "uma dúvida".
  ja: A pergunta é o sujeito, e ela simplesmente existe. «質問» não mostra se você tem uma ou várias.

miss-you:
  labels: eu | sentir falta | você
  en: Quem sente a falta é o sujeito, e a pessoa ausente é o objeto.
  tr: O turco usa o passado para um sentimento que já se instalou. O «-m» final é "eu".
  es: O objeto «te» vem antes do verbo. Na Espanha você vai ouvir "te echo de menos".
  de: Quem sente a falta é o sujeito, como em português. Igualmente comum é "du fehlst mir" (você me faz falta), que inverte os papéis, como o francês.
  fr: Os papéis se invertem, e a pessoa ausente é o sujeito. "Je te manque" quer dizer "você sente minha falta".
  it: A pessoa ausente é o sujeito, por isso a terminação de «manchi» quer dizer "você", e não "eu".
  pt: O que se sente é a ausência de alguém. A ideia se reparte entre «sinto» e «falta», com o possessivo no meio.
  ja: O japonês diz "querer ver" e deixa as duas pessoas por conta do contexto.
love-you:
  labels: eu | amar | você
  en: As mesmas três palavras servem para o par romântico, os pais ou um grande amigo. O mesmo verbo serve até para pizza.
  tr: «Seni», "você", vem primeiro, e o "eu" vem por último, na terminação «-um». O amor leva a forma contínua «-iyor-».
  es: «Te amo» é para um amor profundo. "Te quiero" é mais leve e serve também para amigos, e na Espanha é o que os casais mais dizem.
  de: A frase costuma ficar reservada ao par romântico. Família e amigos ouvem mais "ich hab dich lieb".
  fr: O objeto «t'» vem antes do verbo. Acrescentar "bien" enfraquece a frase para "gosto de você".
  it: «Ti amo» é romântico. À família e aos amigos, os italianos dizem "ti voglio bene", "te quero bem".
  pt: Os brasileiros usam «te» mesmo com quem tratam por "você". Em Portugal, ele vem depois do verbo, em "amo-te".
  ja: Nenhuma das duas pessoas é mencionada. A palavra tem peso e raramente é dita, e os casais usam mais "daisuki", "gostar muito".
very-happy:
  labels: eu | estar | muito | feliz
  en: «Happy» vale tanto para um momento de alegria quanto para uma vida feliz.
  tr: A terminação «-yum» se liga direto ao adjetivo e diz "eu estou", sem verbo separado.
  es: «Estoy» mostra como você se sente agora. "Soy muy feliz" diz que você é feliz na vida.
  de: «Glücklich» é felicidade profunda. Diante de uma boa notícia, os alemães dizem "ich freue mich sehr" (fico muito contente).
  fr: «Heureuse» mostra que quem fala é uma mulher. Um homem diz "heureux".
  it: «Felice» é igual para mulheres e homens. Uma terminação pode substituir «molto», dando "felicissima" ou, para um homem, "felicissimo".
  pt: «Estou», e não "sou", é o verbo dos estados de ânimo. Na fala cotidiana do Brasil, ele se reduz a "tô".
  ja: «嬉しい» é uma onda de alegria e dispensa verbo. A felicidade duradoura tem outra palavra, "shiawase".

your-name:
  labels: qual | ser | você | nome
  en: O inglês pergunta com um substantivo, "name" (nome), e a palavra interrogativa vai para o início.
  tr: A terminação «-ınız» é um "seu" cortês. Não é preciso nenhuma palavra para "é".
  es: O espanhol pergunta como você se chama. A uma criança ou a um colega, diga "¿cómo te llamas?".
  de: «Heißen» significa "chamar-se", sem precisar de reflexivo. O «Sie» de cortesia sempre leva maiúscula.
  fr: O primeiro «vous» é o "se" de "chamar-se". O segundo é o sujeito, posto depois do verbo para formar a pergunta.
  it: O tratamento de cortesia usa a terceira pessoa, então a frase também pode significar "como ele ou ela se chama?".
  pt: O português pergunta com "qual", e não com "o que", e muitas vezes põe um artigo antes do possessivo.
  ja: O respeitoso «お-» mostra que o nome não é o de quem fala, por isso o "seu" fica de fora. «か» marca a pergunta.
speak-english:
  labels: você | falar | inglês
  en: Aqui «do» não significa nada. Ele fica no início só para transformar a afirmação em pergunta.
  tr: O turco costuma perguntar se você sabe uma língua. «Musunuz» une a marca de pergunta a um "você" cortês.
  es: A terminação «-a» corresponde ao tratamento de cortesia, então "usted" pode ser omitido. Nomes de línguas não levam maiúscula.
  de: Para perguntar, basta levar o verbo para o início. Não é preciso um auxiliar como o "do" do inglês.
  fr: Verbo e sujeito trocam de lugar e ganham um hífen. Na fala descontraída você vai ouvir "vous parlez anglais ?".
  it: «Parla» é a forma para desconhecidos, e a um amigo se diz "parli". Só a entonação mostra que é uma pergunta.
  pt: As palavras ficam na ordem da afirmação. «Você» indica o ouvinte, mas leva a mesma forma verbal de "ele" ou "ela".
  ja: «話せます» é a forma do verbo que exprime "poder", então você pergunta pela capacidade. A terminação «-語» marca o nome de uma língua.
where-from:
  labels: onde | ser | você | de
  en: «Where» (onde) vai para o início e deixa sua preposição, «from» (de), sozinha no fim.
  tr: Uma só palavra pergunta tudo, com «nere-» (onde), «-li-» (de) e «-siniz» (você). Uma resposta é "İzmirliyim", sou de Esmirna.
  es: A preposição tem de ficar antes de «dónde». A origem pede «es», nunca "está".
  de: O alemão pergunta de onde você vem. «-her» acrescenta a «wo-», "onde", o movimento em direção a quem fala.
  fr: O francês usa o verbo "vir", e "de" se reduz a «d'» antes de «où». A resposta começa com "je viens de".
  it: Você é "de" um lugar, e a resposta costuma citar uma cidade, como em "sono di Roma". «Lei» equivale a "o senhor" ou "a senhora".
  pt: «De onde» abre a pergunta em bloco, e no Brasil o sujeito continua antes do verbo.
  ja: Você pergunta onde é a origem da pessoa. «どちら», literalmente "que direção", é um "doko" (onde) mais cortês.

headache:
  labels: eu | ter | cabeça | dor
  en: O inglês junta a parte do corpo e a dor em um só substantivo, que é contável e leva «a» (uma).
  tr: A cabeça é o sujeito. Você aparece apenas na terminação «-ım», "minha".
  es: É a cabeça que dói a você. «Me» já diz de quem ela é, por isso o espanhol usa «la», e não "minha".
  de: Uma palavra composta une «Kopf-» (cabeça) e «-schmerzen» (dores), normalmente no plural.
  fr: Em francês, você tem "dor à cabeça". Troque a parte do corpo para falar de qualquer outra dor.
  it: A dor vem primeiro, e «di» acrescenta onde ela é.
  pt: «Estou com», em vez de "tenho", é o jeito brasileiro mais comum de relatar um sintoma.
  ja: «痛い» é um adjetivo que já significa "está doendo". Aqui «です» só acrescenta cortesia.
need-doctor:
  labels: eu | precisar | um | médico
  en: «Need» se liga direto ao objeto, sem o "de" de "precisar de". «Doctor» serve para homem ou mulher.
  tr: O turco diz que a sua necessidade existe. Aquilo de que você precisa leva a terminação «-a», "para".
  es: «Médico» é o nome da profissão. Para se dirigir à pessoa, diga "doctor" ou "doctora".
  de: «Arzt» é a profissão, enquanto "Doktor" é sobretudo um título. Uma médica é "Ärztin".
  fr: Em francês, você "tem necessidade" de algo. «Médecin» é a pessoa, e "médecine" é a ciência.
  it: «Bisogno» (necessidade) é substantivo, por isso se apoia em «ho», "eu tenho". Você também vai ouvir "mi serve un medico".
  pt: «Preciso» pede «de» antes de um substantivo. Antes de um verbo, os brasileiros omitem a preposição.
  ja: Você diz que quer que um médico o examine, com «-たい» para o desejo. A versão literal, "isha ga hitsuyō desu", soa mais dura.
not-feel-well:
  labels: eu | não | sentir-se | bem
  en: Aqui «well» é um adjetivo e significa "com saúde". «Feel» não precisa do "me" de "me sinto".
  tr: Você sente «kendimi», "a mim mesmo", de certo jeito. O "não" é o pequeno «-mi-» no meio do verbo.
  es: «Me siento» pode ser "eu me sinto" ou "eu me sento". Ao lado de «bien», trata de como você se sente.
  de: O verbo exige «mich» (me), e «nicht» (não) vem depois dos dois. "Mir geht es nicht gut" é igualmente comum.
  fr: «Ne» e «pas» cercam o pronome e o verbo. Sem «me», o verbo muitas vezes significa "cheirar".
  it: Mantenha o «mi». Sem ele, "non sento bene" significa "não ouço bem".
  pt: Os brasileiros usam o gerúndio para dizer como se sentem agora. Em Portugal se diz "não me sinto bem".
  ja: A sensação é o sujeito, e ela não está boa. O adjetivo "ii" (bom) vira «よく-» antes de «-ない».

embarrassed:
  labels: eu | estar | envergonhado
  en: «Embarrassed» parece o espanhol "embarazada", que significa "grávida".
  tr: Um só verbo, no passado, diz que o sentimento tomou conta de você. Ele é igual para os dois gêneros.
  es: Nunca diga "embarazada", que lembra o português "embaraçada", mas significa "grávida". Um homem diz "avergonzado".
  de: A situação é constrangedora para você. «Peinlich» parece o inglês "painful" (doloroso), mas fala de vergonha.
  fr: «Gênée» é a palavra do dia a dia. Um homem escreve "gêné", que soa igual.
  it: «Imbarazzata» é mesmo "envergonhada", ao contrário do espanhol "embarazada", grávida. Um homem diz "imbarazzato".
  pt: Vem de "vergonha". No Brasil, "embaraçado" muitas vezes quer dizer "emaranhado". Um homem diz "envergonhado".
  ja: Um só adjetivo cobre "envergonhado" e "constrangedor". Quem fala fica subentendido.
this-is-poison:
  labels: não | tocar | isso (objeto) | isso (sujeito) | ser | veneno
  en: Até uma ordem precisa de "do" para apoiar o "not". Em alemão, «poison» (veneno) é "Gift", que em inglês quer dizer "presente".
  tr: O radical puro «dokun-» é a ordem "toque", e «-ma» a transforma em proibição.
  es: «Veneno» é qualquer substância tóxica, não só a peçonha de um animal. Depois de «no», a ordem "toca" vira «toques».
  de: «Gift» parece o inglês "gift" (presente), mas significa "veneno". Presente, em alemão, é "Geschenk".
  fr: O s de «poison» soa como z. Se soar como ss, você diz "poisson", peixe.
  it: Para proibir algo a um amigo, use «non» com o infinitivo. O objeto «-lo» se junta ao fim do verbo.
  pt: Toca-se "em" algo, então "em" e "isso" se fundem em «nisso». Na escrita cuidada, usa-se "não toque".
  ja: A terminação «-ないで» pede que alguém não faça algo, e «よ» reforça o aviso. O "isso" não é dito em nenhuma das duas partes.
water-is-hot:
  labels: artigo definido | água | estar | quente
  en: O oposto de «hot» (quente) é "cold" (frio), perigosamente parecido com o italiano "caldo", quente.
  tr: Só a ordem já faz disso uma frase. Inverta para "sıcak su" e você tem "água quente".
  es: «Agua» é feminino, mas leva «el» porque começa com um "a" tônico. Em espanhol, "caldo" é o da sopa, e não "quente", como em italiano.
  de: «Heiß» é para água quente de verdade. A água quente da torneira costuma ser "warmes Wasser".
  fr: «Chaude» vai de "quentinha" a "muito quente". A torneira com C é a quente, e a com F é a fria.
  it: «Calda» parece o português "calda" e o inglês "cold" (frio), mas significa "quente". Água fria é "acqua fredda".
  pt: «Está» fala da água neste momento. "É quente" descreveria uma água sempre quente, como a de uma fonte termal.
  ja: A água aquecida tem um substantivo próprio, «お湯». A palavra comum, "mizu", sugere que ela está fria.

how-are-you:
  labels: olá | como | estar | você
  en: É mais um cumprimento do que uma pergunta. A resposta esperada é um breve "fine, thanks" (bem, obrigado).
  tr: A terminação «-sınız», o "você" cortês, se liga direto a "como". A um amigo, diga "nasılsın".
  es: O ponto invertido abre só a parte que pergunta. Para um amigo, acrescente um s e diga "¿cómo estás?".
  de: O alemão pergunta "como vai isso para você". É uma pergunta de verdade, então prepare-se para uma resposta de verdade.
  fr: O francês pergunta como você vai. Espera-se um «bonjour» antes de qualquer outra coisa, até numa loja.
  it: A saúde pede "stare", e não "essere". «Salve» é um olá seguro para quem você não cumprimentaria com "ciao".
  pt: Nesta pergunta, o sujeito continua antes do verbo. Entre amigos, os brasileiros dizem "oi, tudo bem?".
  ja: É uma pergunta de sim ou não, "você está bem?". Serve para quem você não vê há algum tempo, e não para todo dia.
thanks:
  labels: obrigado
  en: Um substantivo no plural, "agradecimentos", um pouco mais informal que "thank you".
  tr: Um substantivo com a terminação de plural «-ler», como se fosse "agradecimentos".
  es: Sempre no plural e igual para homens e mulheres.
  de: Forma curta de "ich danke" (eu agradeço). Em resposta a uma oferta, pode significar "não, obrigado".
  fr: É parente do português "mercê". Em resposta a uma oferta, pode significar "não, obrigado".
  it: É o plural de "grazia" (graça). Pronuncie o e final.
  pt: A palavra descreve quem fala, por isso um homem diz «obrigado» e uma mulher, "obrigada".
  ja: Vem de uma palavra antiga para "raro". Acrescente "gozaimasu" com desconhecidos e superiores.
glad-to-meet:
  labels: eu | estar | contente | conhecer | você
  en: Aqui «meet» vale só para a primeira vez. Ao reencontrar a pessoa, diga "glad to see you" (que bom ver você).
  tr: Uma palavra longa diz "por termos nos conhecido", e você "ficou" contente com isso. Muitas vezes se diz só «memnun oldum».
  es: Uma mulher diz "encantada". «-lo» é a forma cortês para se dirigir a um homem, e a uma mulher se diz "conocerla".
  de: Conhecer alguém é "aprender a conhecer". O «-zu-», que introduz o infinitivo, fica no meio do verbo.
  fr: «Vous» vem antes do infinitivo. Uma mulher escreve "ravie", e a versão de uma só palavra é "enchanté".
  it: «-la» é a forma de cortesia tanto para homens quanto para mulheres. Uma mulher diz "lieta", e qualquer um pode dizer só "piacere".
  pt: O substantivo «prazer» substitui "estou contente" e muitas vezes é dito sozinho. Mais formal é "prazer em conhecê-lo".
  ja: Primeiro vem o motivo, depois o sentimento. Um primeiro encontro costuma começar com "hajimemashite".

find-restroom:
  labels: eu | procurar | artigo definido | banheiro
  en: «For» transforma "olhar" em "procurar". Os americanos evitam aqui a palavra "toilet", que os britânicos usam à vontade.
  tr: Não há artigo, mas a terminação de objeto «-i» mostra que você fala de um banheiro específico. Sem ela, qualquer um serve.
  es: «Busco» dispensa preposição. Diz-se «el baño» mesmo que ali não se tome banho, e a Espanha também usa "los aseos".
  de: Dizer «Toilette» é perfeitamente educado. Se você pedir o "Badezimmer", vai parecer que quer tomar banho.
  fr: Na França, «les toilettes» fica no plural mesmo quando há um banheiro só.
  it: «Cerco» se liga ao objeto sem preposição. O gn de «bagno» soa como o nh de "banho".
  pt: «Procurando» é buscar, e não obter, como o inglês "procure". Em Portugal, pergunte pela "casa de banho".
  ja: «トイレ» é uma redução do inglês "toilet". Uma palavra mais delicada é "otearai", o lugar de lavar as mãos.
turn-left:
  labels: virar | esquerda | em | artigo definido | esquina
  en: «Left» vem depois do verbo sem nada que corresponda ao "à". Primeiro vem a direção, e por último o ponto de referência.
  tr: Você vira a partir da esquina, «-den», para a esquerda, «-a». O verbo espera até o fim.
  es: «Esquina» é o ângulo de fora, como o de uma rua. O canto de dentro de um cômodo é um "rincón".
  de: O verbo "abbiegen" (dobrar, virar) se divide e abriga o lugar e a direção entre as suas metades.
  fr: «À gauche» não leva artigo, pois o acento não indica crase. «Coin» é esquina e nada tem a ver com o inglês "coin", moeda.
  it: «Giri» é o imperativo de cortesia, e a um amigo se diz "gira". «Angolo» é tanto esquina quanto ângulo.
  pt: Duas palavrinhas escondem um artigo cada uma. «À» é "a" mais "a", e «na» é "em" mais "a".
  ja: Com um verbo de movimento, «を» marca o lugar por onde se passa, e não um objeto.
far-from-here:
  labels: ser | sujeito neutro | longe | de | aqui
  en: «Far» (longe) é mais natural em perguntas e negações. Um sim costuma ser "it's a long way" (é um longo caminho).
  tr: «-dan» é "de", unido a «bura-», este lugar. Também se pergunta "buraya uzak mı?", é longe até aqui?
  es: «Queda», literalmente "fica", é um jeito comum de dizer onde um lugar se encontra. "Está" também serve.
  de: «Weit» parece o inglês "wide" (largo), mas aqui mede distância. Uma rua larga é "breit".
  fr: Tanto "ce" quanto "de" perdem o e antes de vogal, e assim cinco palavras soam como três.
  it: A distância se mede com «da», e não com "di". Para um lugar de nome feminino, como a estação, pergunte com "lontana".
  pt: «Daqui» é a fusão de "de" e "aqui" em uma só palavra. «Longe» fala de distância, enquanto "longo" fala de comprimento.
  ja: «から» vem depois do ponto de partida, o que dá "aqui de". «遠い» já significa "é longe".

have-reservation:
  labels: eu | ter | um | reserva
  en: «Reservation» serve para quarto, mesa ou voo. No Reino Unido você também vai ouvir "a booking".
  tr: Para dizer que tem, você diz "minha reserva existe". O dono só aparece na terminação «-um».
  es: «Reservación» é o usual no México e na América Central. A Espanha e boa parte da América do Sul dizem "reserva".
  de: Substantivos formados com «-ung» são femininos, daí «eine». Igualmente comum é "ich habe reserviert", "eu reservei".
  fr: O «-tion» soa como "sion". Acrescente "au nom de" para dizer em nome de quem está a reserva.
  it: «Prenotazione» é uma anotação feita de antemão. O verbo para reservar é "prenotare".
  pt: O substantivo é só «reserva», sem a terminação longa de outras línguas. Na maior parte do Brasil, o primeiro r soa como o h do inglês.
  ja: Uma reserva é algo que se faz, e não que se possui. «しています» diz que ela foi feita e continua valendo.
room-available:
  labels: você | ter | um | quarto | vago
  en: Aqui «available» (disponível) vem depois do substantivo. Pedir "a free room" pode dar a ideia de que você não quer pagar.
  tr: Você pergunta se "seu quarto vazio" existe. A resposta é «var», há, ou "yok", não há.
  es: «Libre» é desocupado, enquanto de graça é "gratis". No México, o quarto muitas vezes é "cuarto".
  de: «Frei» vem depois do substantivo e por isso não leva terminação. As pousadas põem «Zimmer frei» numa placa do lado de fora.
  fr: «Chambre» é um quarto de dormir. Um hotel lotado põe a placa "complet".
  it: «Camera» é um quarto, e não a "câmera" do português, que tira fotos. Para se dirigir ao hotel como um todo, use o plural "avete".
  pt: Aqui «vago» é "desocupado", mas também pode ser "impreciso". «Quarto» é ainda o que vem depois do terceiro.
  ja: «空いている», "está vago", é um verbo posto antes do substantivo que descreve. Você pergunta se existe um quarto assim.
cannot-find-key:
  labels: eu | conseguir | não | achar | meu | chave
  en: O inglês precisa de «can't» (não consigo) para uma busca sem sucesso. "I don't find my key" soa estrangeiro.
  tr: Duas palavras contêm tudo. Depois de «bul-», achar, vêm «-amı-» para "não conseguir", «-yor-» para agora e «-um» para "eu".
  es: O espanhol diz simplesmente "não encontro". A vogal o de "encontrar" vira «-ue-» quando é tônico.
  de: «Nicht» (não) só aparece depois do objeto, então a frase parece uma boa notícia até a última palavra.
  fr: Não é preciso dizer "consigo". «Ma» é feminino porque «clé» também é, seja de quem for a chave.
  it: «Non trovo» basta para "não consigo achar". Para frisar que você tentou, diga "non riesco a trovare".
  pt: «Não consigo» é para quando se tenta sem sucesso. «Achar» é o verbo do dia a dia no Brasil, ao lado de "encontrar".
  ja: A chave é o sujeito, e ela não aparece. Quem procura nem é mencionado.

how-much:
  labels: quão | muito | isso | custar
  en: «Does» só monta a pergunta e tira a terminação de «cost». "How much is this?" (quanto é isso?) é igualmente comum.
  tr: Não é preciso verbo, só "isto, que quantia?". Você também vai ouvir "kaç para", "quanto dinheiro".
  es: «Cuánto» diz tudo em uma palavra, como "quanto". «Esto» é neutro, então dá para apontar sem saber o gênero da coisa.
  de: «Das» serve para qualquer coisa que você aponte. Os alemães também perguntam "was kostet das?", "o que custa isso?".
  fr: O francês falado mantém «ça» antes do verbo. «Combien» também pode ir para o fim, como em "ça coûte combien".
  it: O sujeito «questo» vem depois do verbo. Para saber o total no caixa, pergunte "quant'è?".
  pt: Os brasileiros dizem «isso» até para o que têm na própria mão. Portugal mantém "isto" nesse caso.
  ja: «いくら» já pergunta o preço, então o verbo "custar" é dispensável. «これ» é algo que está perto de você.
pay-by-card:
  labels: poder | eu | pagar | com | cartão
  en: Depois de «by», o meio de pagamento não leva artigo. "With" (com) exige um, como em "with a card".
  tr: A ordem é quase a inversa do português. "Com" e "poder" são sufixos, e o "eu" vem por último, na palavra interrogativa «miyim».
  es: O cartão do banco é «tarjeta», aqui sem artigo. "Carta" é a do correio, a do baralho ou o cardápio.
  de: «Zahlen» (pagar) espera até o fim. Com trema, "zählen" significa "contar".
  fr: Basta subir a entonação para fazer a pergunta. Nas placas, o cartão do banco muitas vezes é só "CB".
  it: Em italiano se paga "com o cartão". «Carta» também significa "papel", e o cartão de débito costuma ser chamado de "bancomat".
  pt: Aqui «cartão» não leva artigo. No Brasil, espere ouvir de volta "crédito ou débito?".
  ja: «で» vem depois do meio de pagamento. O "poder" está na troca de uma só vogal, de "haraimasu" para "haraemasu".
like-shoes:
  labels: eu | gostar | esses | sapatos
  en: Quem gosta é o sujeito. "This" (este) vira «these» para concordar com o plural.
  tr: Quando você acaba de gostar de algo, o verbo vai para o passado. «Bu» não muda antes de um plural.
  es: São os sapatos que agradam, por isso «gustan» fica no plural e concorda com eles, não com você.
  de: Os sapatos são o sujeito e agradam a você. «Gefallen» é o verbo usual para gostar da aparência de algo.
  fr: «Bien» atenua «aime» (amo) para um simples "gosto". Se você amou os sapatos, diga "j'adore".
  it: Os sapatos são o sujeito, por isso o verbo fica no plural, «piacciono». Para uma coisa só, seria "mi piace".
  pt: A primeira impressão vai para o passado. O verbo pede "de", que se funde com "esses" em «desses».
  ja: Os sapatos "entraram no seu espírito", expressão usada para passar a gostar de algo. «靴» não tem forma de plural.

what-time:
  labels: que | hora | ser | sujeito vazio
  en: «It» não se refere a nada. O inglês usa «time» tanto para a hora do relógio quanto para o tempo em geral.
  tr: Literalmente "hora quantas". Inverta para "kaç saat" e você estará perguntando quantas horas algo dura.
  es: A do relógio é «hora», nunca "tiempo". A pergunta fica no singular, mas a maioria das respostas começa com o plural "son las".
  de: O alemão pergunta quão tarde é, mesmo de manhã cedo. "Wie viel Uhr ist es?" também serve.
  fr: Para o relógio se usa «heure». Com "quel temps", a pergunta seria sobre o tempo que faz lá fora.
  it: O italiano pergunta no plural, como o português. O singular "che ora è?" também é correto.
  pt: O verbo concorda com as horas, por isso fica no plural, «são». À uma, a resposta muda para "é uma hora".
  ja: A pergunta costuma começar com «今», "agora". Troque «何-» por um número e você tem a hora.
no-time:
  labels: eu | não | ter | tempo
  en: Aqui «time» não leva artigo. "I have no time" quer dizer o mesmo e soa um pouco mais forte.
  tr: Você diz que o seu tempo não existe, e «yok» contém toda a negação. "Vakit" (tempo) perde o i antes de «-im».
  es: «Tiempo» é o tempo que se tem e também o que faz lá fora, como em português. No relógio, é "hora".
  de: Um substantivo sem artigo costuma ser negado com "kein", aqui no feminino «keine». Esse é também o jeito usual de dizer que você está ocupado.
  fr: Em francês, o que falta é "o" tempo, aquele necessário para isso. Na fala rápida, vira "j'ai pas le temps".
  it: Aqui «tempo» é o tempo comum, e não o andamento musical. Não precisa de artigo depois de «non ho».
  pt: Numa fase corrida, os brasileiros também dizem "estou sem tempo", com "estar sem" no lugar de "não ter".
  ja: O tempo é o sujeito, e ele não existe. «ない» é a negação irregular de "aru", haver.
back-in-five:
  labels: eu | voltar | em | cinco | minutos
  en: «Be back» (estar de volta) fala do resultado, e não do trajeto. «In» conta a partir de agora.
  tr: A terminação «-ya», em geral "para", fixa o prazo em que você estará de volta. «-er-» dá o tom de promessa.
  es: O presente serve para o futuro próximo. «Vuelvo» vem de "volver", cujo o vira ue quando é tônico.
  de: O alemão diz "estou de volta" e deixa o futuro por conta da expressão de tempo. «Zurück» fecha a frase.
  fr: «Dans» quer dizer daqui a cinco minutos. "En cinq minutes" diria quanto tempo algo leva.
  it: O tempo contado a partir de agora pede «tra», que em outros casos significa "entre". "Fra" é um equivalente exato.
  pt: O presente «volto» basta para uma promessa. "Daqui a", que trata o tempo como uma distância, pode substituir «em».
  ja: «で» vem depois do tempo de que você precisa. «戻る» é voltar para onde você estava, enquanto voltar para casa é "kaeru".

raining:
  labels: sujeito vazio | chover
  en: «It» não se refere a nada. Uma frase em inglês simplesmente precisa de sujeito.
  tr: A própria chuva é o sujeito, e o substantivo e o verbo têm a mesma raiz, «yağ-».
  es: Os verbos de fenômenos do tempo não têm sujeito. "Llueve" (chove), sozinho, também serve.
  de: O alemão precisa do sujeito vazio «es». Uma só forma de presente cobre "chove" e "está chovendo".
  fr: Aqui «il» não é ninguém. O presente simples vale para o que está acontecendo agora.
  it: Um só verbo é uma frase inteira. "Sta piovendo" frisa que é neste momento.
  pt: Não há sujeito. Em Portugal se diz "está a chover".
  ja: A chuva é um substantivo, e ela cai. «-ています» mostra que isso está acontecendo agora.
weather-tomorrow:
  labels: como | estar | artigo definido | tempo | amanhã
  en: O presente «'s» (está) basta para uma previsão, pois «tomorrow» já diz quando.
  tr: «Hava» é tanto "ar" quanto "tempo". "Estar" dispensa palavra no presente, mas no futuro aparece como «olacak».
  es: Em boa parte da América Latina, «clima» é também o tempo que faz no dia. Na Espanha se pergunta "¿qué tiempo hará mañana?".
  de: O alemão pergunta como o tempo "se torna". «Wird» aponta para o futuro sem um segundo verbo.
  fr: O francês pergunta que tempo fará. O t entre «fera» e «il» só está ali por causa do som.
  it: «Tempo» é tanto o que passa quanto o que faz lá fora, como em português. Com «farà», "fará", só pode ser o da previsão.
  pt: A fala monta o futuro com «vai» mais o infinitivo. A forma de uma só palavra, "estará", é mais da escrita.
  ja: «の» une os dois primeiros substantivos em "o tempo de amanhã". Não existe tempo futuro, então «です» fica como está.
am-cold:
  labels: eu | estar | muito | frio
  en: O mesmo «cold» descreve o que a pessoa sente, o tempo e uma bebida. "I have a cold" quer dizer que você está resfriado.
  tr: Sentir frio tem um verbo próprio, «üşü-». O adjetivo "soğuk" (frio) descreveria você como antipático.
  es: Aqui «frío» é substantivo, algo que se tem. Por isso leva «mucho», e não "muy".
  de: Está frio "para mim". "Ich bin kalt" diria que você é uma pessoa fria ou que está frio ao toque.
  fr: Você "tem frio", mas o reforço é «très», como se fosse um adjetivo. "Je suis froid" (sou frio) descreve a personalidade.
  it: A pessoa tem frio, com «ho». Já o tempo faz frio, como em "fa freddo".
  pt: O frio é algo com que você está. Sem o «com», você estaria frio ao toque.
  ja: «寒い» diz tanto "estou com frio" quanto "está frio". Uma coisa fria ao toque é "tsumetai".

have-children:
  labels: você | ter | filhos
  en: «Do» apenas sinaliza a pergunta. Pergunta-se com o plural «children», embora a resposta possa ser um só.
  tr: O turco não tem um verbo cotidiano para "ter", então pergunta se o seu filho existe. O singular vale para qualquer número.
  es: «Hijos» inclui também as filhas, de qualquer idade. "Niños" são crianças, sejam de quem forem.
  de: Para perguntar, basta pôr «haben» no início. «Kinder» é a palavra que aparece em "Kindergarten", jardim de infância.
  fr: O substantivo não pode ficar sem artigo, por isso leva «des». «Enfants» são filhos de qualquer idade, não só na infância.
  it: «Figli» são filhos e filhas, mesmo adultos. O «ha» de cortesia é a mesma forma de "ele tem" ou "ela tem".
  pt: O masculino plural «filhos» abrange também as filhas. "Crianças" indica a idade, e não o parentesco.
  ja: Você pergunta se existem filhos. «お子さん» é só para os dos outros, então faz o papel de "seus".
my-wife:
  labels: esta | ser | eu | esposa
  en: Uma apresentação começa com «this» (esta), e não com "she" (ela), embora a pessoa esteja bem ali.
  tr: «Eşim» é "meu cônjuge", esposa ou marido. "Karım" significa apenas "minha mulher" e é menos formal.
  es: Na Espanha é comum dizer "mi mujer", minha mulher. O plural de «esposa» também significa "algemas".
  de: «Frau» é "mulher" até que «meine» faça dela a sua esposa. O neutro «das» apresenta qualquer pessoa.
  fr: «Voici», que vem de "veja aqui", faz o papel de "esta é". «Femme» significa tanto "mulher" quanto "esposa".
  it: «Mia» em geral pede "la" antes, mas dispensa o artigo com um parente próximo no singular.
  pt: «Esta», «a» e «minha» ficam todos no feminino para concordar. "Minha mulher" é igualmente comum.
  ja: «妻» é a palavra para a própria esposa, então o "minha" é dispensável. A esposa de outra pessoa é "okusan".
two-sisters:
  labels: eu | ter | dois | irmãs
  en: «Sisters» não diz nada sobre a idade. Para distingui-las, o inglês acrescenta "older" (mais velha) ou "younger" (mais nova).
  tr: Irmã é "irmão menina", e o substantivo fica no singular depois de «iki» (dois). A irmã mais velha é "abla".
  es: O «-as» diz que as duas são mulheres. "Dos hermanos" podem ser dois homens ou um irmão e uma irmã.
  de: «Schwestern» forma o plural com «-n». Para irmãos e irmãs juntos, a palavra do dia a dia é "Geschwister".
  fr: As letras "o" e "e" de «sœurs» se escrevem como um só sinal. O s do plural é mudo, então, de ouvido, só «deux» diz quantas são.
  it: O singular "sorella" faz o plural trocando a última vogal por «-e», e não acrescentando um s.
  pt: O número dois tem gênero. Para irmãs se usa «duas», e para irmãos, "dois".
  ja: O japonês normalmente diz qual tipo de irmã. «姉» é a mais velha, e a mais nova é "imōto". «二人» só conta pessoas.

going-home:
  labels: eu | ir | para | casa
  en: Depois de um verbo de movimento, «home» não leva "to" (para), embora se diga "to school" e "to work" para a escola e o trabalho.
  tr: A terminação «-e» faz o papel de "para". O radical "git-" (ir) vira «gid-» antes de vogal.
  es: Acrescentar «me» transforma "ir" em "ir embora". Sem artigo, «casa» é a sua própria casa.
  de: «Nach Hause» é "para casa". Depois de chegar, você está "zu Hause", em casa.
  fr: «Rentre» é o verbo para voltar ao lugar onde se mora, então «je rentre» muitas vezes basta.
  it: «A casa» é tanto "para casa" quanto "em casa". O verbo diz qual dos dois.
  pt: «Para» sugere ir a um lugar para ficar. Na fala, reduz-se a "pra".
  ja: Em japonês, não se "vai" para a própria casa. «帰る» significa voltar ao lugar a que você pertence.
turn-off-light:
  labels: poder | você | apagar | artigo definido | luz
  en: As duas partes de «turn off» podem se separar, então "turn the light off" é igualmente correto.
  tr: As luzes se fecham, como as portas. A terminação de objeto em «ışığı» mostra que se trata de uma luz específica.
  es: «Apagar» serve para uma vela ou um incêndio e também para desligar qualquer aparelho elétrico.
  de: «Kannst» manda o outro verbo para o fim, onde «aus-» (desligado) e «-machen» (fazer) se escrevem juntos.
  fr: Entre amigos, a pergunta mantém a ordem da afirmação. «Éteindre» é parente do português "extinguir".
  it: Um só verbo, «spegnere», serve para luzes, telefones, motores e chamas. O oposto é "accendere".
  pt: «Apagar» serve para luzes e chamas, e também para o que foi escrito. Para a TV ou o celular, usa-se "desligar".
  ja: A luz de um cômodo é simplesmente «電気», "eletricidade". «もらえる» pergunta se você pode receber o favor.
take-off-shoes:
  labels: por favor | tirar | você | artigo definido | sapatos
  en: O inglês diz de quem é a roupa mesmo quando é óbvio, por isso «your» (seus) não pode faltar.
  tr: Uma só palavra empilha «ayakkabı-» (sapato), «-lar-» (plural), «-ınız-» (seus) e a terminação de objeto.
  es: A terminação «-se» mostra de que pés eles saem, por isso os sapatos levam «los», e não "seus".
  de: O verbo "ausziehen" (tirar) se divide em torno do objeto. «Sie» faz parte do imperativo de cortesia, e é óbvio de quem são os sapatos.
  fr: «Vos» está no plural porque os sapatos também estão. É igual para um convidado ou para vários.
  it: No imperativo de cortesia, «si» vem antes do verbo. Com um amigo, o pronome vai para o fim, como em "togliti le scarpe".
  pt: O artigo «os» basta, pois ninguém pensaria que você fala dos sapatos de outra pessoa.
  ja: «脱いで» é só para o que se veste ou se calça. Numa casa japonesa, os sapatos são tirados logo na entrada.

help-me:
  labels: por favor | ajudar | eu
  en: O verbo puro já é o imperativo. Em perigo de verdade, grite apenas «help».
  tr: Você "faz ajuda a" alguém, por isso o "me" é «bana», "a mim". O grito em perigo de verdade é "imdat".
  es: «-me» se junta ao imperativo. Para chamar quem estiver por perto, grite "¡auxilio!" ou "¡socorro!".
  de: «Helfen» pede «mir», "a mim", e nunca "mich". O grito de uma só palavra é "Hilfe".
  fr: Depois do imperativo, "me" vira «moi» e se liga por hífen. Em perigo, grite "au secours".
  it: O imperativo de cortesia põe «mi» antes, enquanto a um amigo se diz "aiutami". O grito de uma só palavra é "aiuto".
  pt: Os brasileiros põem «me» antes do imperativo, e em Portugal se diz "ajude-me". Em perigo, o grito é "socorro".
  ja: «助けて» pede socorro e pode ser gritado sozinho. Para pedir uma mão numa tarefa, a palavra é "tetsudatte".
call-ambulance:
  labels: chamar | um | ambulância
  en: O artigo é «an» porque vem uma vogal em seguida. Os americanos muitas vezes dizem só "call 911" (ligue para o 911).
  tr: «Çağırın» é chamar alguém para vir, e não telefonar para conversar. O substantivo antes dele dispensa o "uma".
  es: Este «a» marca quem é chamado e não é um artigo. Para um grupo, diga "llamen".
  de: «Krankenwagen» é um veículo para doentes. O alemão "Ambulanz" parece "ambulância", mas costuma ser um ambulatório.
  fr: «Appelez» serve para um desconhecido ou para uma multidão. Na França é comum dizer o nome do serviço, "le SAMU".
  it: O apóstrofo em «un'» mostra que o substantivo é feminino. Para um grupo, diga "chiamate".
  pt: «Chame» pede que alguém venha. Para discar um número, o verbo é outro, "ligar".
  ja: «救急車» se escreve com "socorro", "urgente" e "veículo". Mesmo numa emergência, a um desconhecido se diz «ください».
wallet-stolen:
  labels: eu | carteira | eles | roubar
  en: A passiva deixa o ladrão de fora. "Roubado" é «stolen» para uma coisa, mas "robbed" para uma pessoa.
  tr: «Çal-» é "roubar", e «-ın-» forma a passiva sem verbo auxiliar.
  es: Quem roubou foi um "eles" sem nome, mesmo que o ladrão fosse um só. No México e na Espanha, a carteira é "cartera".
  de: A passiva se forma com «wurde», "tornou-se". No norte, a carteira costuma ser "Portemonnaie".
  fr: «On» é o ladrão desconhecido. Você aparece duas vezes, como vítima em «m'» e como dono em «mon».
  it: «Hanno» culpa um "eles" sem nome. «Mi» indica a vítima, então a carteira dispensa o "minha".
  pt: Um verbo no plural sem sujeito quer dizer "alguém fez isso". Acrescentar "eles" apontaria para pessoas conhecidas.
  ja: O verbo está na passiva, mas a carteira continua sendo o objeto. O sujeito oculto é você, que sofreu o roubo.
