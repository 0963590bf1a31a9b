headache:
  from: cee2e8
  labels: eu | ter | cabeça | dor
  keywords: enxaqueca, doendo, analgésico, aspirina, cefaleia
  glosses: 'a = uma | my = minha | the = a | it/Ho = tenho | pt/Estou = Estou : estar + eu | en/have = tenho | de/habe = tenho | fr/ai = tenho'
  en: O inglês junta a parte do corpo e a dor em um substantivo só, e o conta com «a».
  tr: O sujeito é a cabeça. Quem fala aparece só como a terminação «-ım», "minha".
  es: Literalmente, "me dói a cabeça". «Me» já diz de quem é a cabeça, por isso o espanhol usa «la», e não "minha".
  de: Um composto une «Kopf-» (cabeça) e «-schmerzen» (dores), normalmente no plural.
  fr: O francês tem "mal na cabeça". Troque a parte do corpo para falar de outras dores.
  it: Primeiro vem a dor, e «di» diz onde ela é, como em "dor de cabeça".
  pt: «Estou com» é o nosso jeito de relatar sintomas. Inglês, alemão, francês e italiano "têm" a dor.
  ja: «痛い» é um adjetivo que já significa "dói". Aqui «です» só acrescenta cortesia.
need-doctor:
  from: d49ecc
  labels: eu | precisar | um | médico
  keywords: doutor, clínico, atendimento, clínica, doente, consulta
  glosses: 'fr:have = tenho | tr/ihtiyacım = necessidade-minha : necessidade + minha | fr/besoin = necessidade | it/bisogno = necessidade | en/need = preciso | de/brauche = preciso'
  en: «Need» se liga direto ao objeto, sem o nosso "de". «Doctor» serve para homem e mulher.
  tr: O turco diz "minha necessidade existe". Aquilo de que se precisa leva a terminação «-a», "a".
  es: «Médico» é o nome da profissão, e o verbo dispensa o "de". Para se dirigir a um, diga "doctor" ou "doctora".
  de: «Arzt» é a profissão, e "Doktor" é sobretudo um título. Uma mulher é "Ärztin".
  fr: O francês tem necessidade de algo. «Médecin» é a pessoa, e "médecine", a ciência.
  it: «Bisogno» é substantivo, por isso se apoia em «ho», "tenho". Também se ouve "mi serve un medico".
  pt: «Preciso» pede «de» antes de substantivo. Inglês, espanhol e alemão ligam o verbo direto à coisa.
  ja: O japonês diz "quero ser examinado por um médico", com «-たい» para o desejo. O literal "isha ga hitsuyō desu" soa mais duro.
not-feel-well:
  from: ea7e4e
  labels: eu | não | sentir-se | bem
  keywords: passando mal, doente, indisposto, mal-estar, enjoado
  glosses: 'pt/estou = estou : estar + eu | de/fühle = sinto | fr/sens = sinto'
  en: 'Aqui «well» é um adjetivo, "saudável". «Feel» não é reflexivo: dispensa o nosso "me".'
  tr: «Kendimi», "a mim mesmo", é o "me" de "me sinto". O "não" é o pequeno «-mi-» no meio do verbo.
  es: «Me siento» pode ser "me sinto" ou "me sento". Ao lado de «bien», fala de como você se sente.
  de: O verbo precisa de «mich», e «nicht» vem depois dos dois. "Mir geht es nicht gut" é igualmente comum.
  fr: «Ne» e «pas» cercam o pronome e o verbo. Sem «me», o verbo muitas vezes significa cheirar.
  it: Não tire o «mi». Sem ele, "non sento bene" significa "não ouço bem".
  pt: Usamos o gerúndio, «sentindo», para o estado de agora. Inglês, espanhol, alemão, francês e italiano ficam aqui no presente simples.
  ja: O sujeito é a sensação, que não está boa. O adjetivo "ii" vira «よく-» antes de «-ない».
where-hurts:
  from: 3e535d
  labels: onde | doer | você
  keywords: dor, doendo, dolorido, machucado, médico
  glosses: de:does = faz | have = tem | to-you = lhe | en/it = suj.-vazio | de/es = suj.-vazio
  en: O paciente nem é citado. «It» representa a parte do corpo que dói, pois o inglês exige um sujeito.
  tr: O interrogativo leva a terminação de "seu", então o médico pergunta "seu onde está doendo?".
  es: A dor acontece a você, e «le» é o "lhe" cortês. A uma criança se pergunta "¿dónde te duele?".
  de: O verbo "wehtun", doer, se divide em «tut», faz, e «weh», dolorido.
  fr: O sujeito é o paciente, que tem a dor. Responda "j'ai mal ici" e aponte.
  it: Doer leva duas palavras, «fa male». «Le» é o "lhe" cortês, muitas vezes escrito sem maiúscula.
  pt: Bastam duas palavras, pois «dói» dispensa sujeito e paciente. Inglês e alemão usam aqui um sujeito vazio; espanhol e italiano dizem "lhe".
  ja: «どこ» é marcado como sujeito, então a pergunta é "que lugar está dolorido?".
pharmacy-open:
  from: 651186
  labels: estar | a | farmácia | aberta
  keywords: drogaria, remédio, plantão, horário, fechada
  glosses: is = está | it = ela | opened = aberta | opened-is = aberta-está
  en: «Is» vai para o início para perguntar. Os americanos também dizem "drugstore", e os britânicos, "chemist's".
  tr: «Mı» transforma a afirmação em pergunta. Fora do horário, procure a "nöbetçi eczane", a farmácia de plantão.
  es: Estar aberta é passageiro, por isso «está». «Abierta» concorda com o substantivo, que aqui vem depois.
  de: Remédio se vende na «Apotheke». A "Drogerie" tem cosméticos e vitaminas, mas não remédios com receita.
  fr: A pergunta formal nomeia primeiro o sujeito e depois o repete como «elle», após o verbo.
  it: As palavras são as da afirmação, e só a entonação pergunta. Em «farmacia», a tônica cai no i.
  pt: Perguntamos só com a voz, sem mexer em «está». Inglês e alemão levam o verbo para o início; turco e japonês põem uma partícula no fim.
  ja: «開いています» é uma forma verbal. Diz que a loja abriu e continua aberta.
son-fever:
  from: 4d0064
  labels: meu | filho | ter | febre
  keywords: temperatura, criança, doente, gripe, febril, termômetro
  glosses: a = uma | the = a | fr/la = alguma
  en: O inglês conta a febre com «a», uma. Na Grã-Bretanha se ouve muito "has a temperature".
  tr: O turco diz "a febre do meu filho existe". "Ateş" significa tanto febre quanto fogo.
  es: «Fiebre» não leva artigo depois de «tiene». Para uma filha, só «hijo» muda, para "hija".
  de: Em alemão se "tem" febre, e «Fieber» vem sem artigo, como em português.
  fr: «De la» indica uma quantidade indefinida de febre. Em «fils», o l é mudo e o s se ouve.
  it: A febre leva artigo. «Mio» também costuma levar, mas o perde antes de nomes de parentesco como «figlio», no singular.
  pt: Um sintoma passageiro é algo «com» que se está. Inglês, espanhol, alemão, francês e italiano "têm" febre, como também se diz em Portugal.
  ja: «息子» sozinho se entende aqui como "meu filho". O dos outros é "musuko-san".
caught-cold:
  from: 9fe906
  labels: eu | pegar | um | resfriado
  keywords: gripe, gripado, coriza, espirro, constipação, doente
  glosses: en:caught = peguei | de:have = tenho | fr:have = tenho | pulled = puxei | tr/Soğuk = frio
  en: Com «a», «cold», frio, é a doença. "I got cold" falaria só da temperatura.
  tr: Você "pega frio", com o mesmo «soğuk» que descreve o tempo. Para o nariz escorrendo, diz-se "nezle oldum".
  es: Um verbo reflexivo, "resfriarse", diz "pegar um resfriado". A doença é "un resfriado", como em português.
  de: Nada se pega. «Erkältet» vem de "kalt", frio, e a frase equivale a "eu me resfriei".
  fr: O verbo é o mesmo de pegar uma bola. «Rhume» nomeia só a doença, nunca a temperatura.
  it: Os italianos costumam pegar "o" resfriado, com «il». Dentro de «raffreddore» dá para ver "freddo", frio.
  pt: «Peguei» serve para o resfriado e para o ônibus, como o "catch" inglês. Espanhol e alemão preferem um verbo reflexivo.
  ja: Em japonês você "puxa" um resfriado. «風邪» soa exatamente como a palavra para "vento".
make-appointment:
  from: c8e60f
  labels: eu | querer | marcar | uma | consulta
  keywords: agendar, horário, médico, dentista, clínica, agendamento
  glosses: an = uma | request = pedir | de/einen = um | it/un = um
  en: O artigo vira «an» antes de vogal. Dá para acrescentar "to make", mas o marcar fica subentendido.
  tr: A consulta se "pega". «Randevu» é o francês "rendez-vous" em grafia turca.
  es: «Cita» pode ser consulta médica ou encontro amoroso. Na Argentina se pede "un turno".
  de: Pede-se como em uma cafeteria. «Termin» é um horário marcado, e não um encontro amoroso; também não significa término.
  fr: «Prendre rendez-vous» é uma expressão fixa, sem artigo. Aqui não tem nada de secreto nem de romântico.
  it: «Vorrei» pode se ligar direto ao substantivo. Para dizer "marcar", acrescente "prendere" ou "fissare" depois dele.
  pt: Chamamos a ida ao médico de «consulta». As outras sete frases usam uma palavra geral para hora marcada.
  ja: A frase fica no ar com «が», "mas". Isso suaviza o pedido e convida a recepcionista a continuar.
am-pregnant:
  from: 874828
  labels: eu | estar | grávida
  keywords: gestante, gravidez, bebê, gestação, maternidade
  en: «Pregnant» é a palavra direta, para usar com o médico. "I'm expecting" é um jeito mais delicado de dar a notícia.
  tr: A terminação «-yim» transforma o adjetivo em uma frase inteira. O y separa duas vogais.
  es: «Embarazada» é grávida, e não embaraçada. Como estado passageiro, pede «estoy».
  de: «Schwanger» não tem terminação de feminino, porque aqui, como predicativo de «bin», o adjetivo não varia.
  fr: «Enceinte» também é um substantivo, "recinto" ou "caixa de som". Depois de «je suis», é "grávida".
  it: «Incinta» se escreve junto. "Sono in dolce attesa", estou em doce espera, é a versão carinhosa.
  pt: «Grávida» vem do latim para "pesada". O espanhol foi por outro caminho, com uma palavra que para nós soa como "embaraçada".
  ja: O japonês usa um verbo, "engravidar", e «-います» diz que o resultado continua valendo.
take-medication:
  from: 61b07f
  labels: você | tomar | algum | remédio
  keywords: medicamento, medicação, comprimido, pílula, uso contínuo, receita
  glosses: do = aux. | fr:some = uns | de/Nehmen = toma | fr/Prenez = toma | de/Medikamente = remédios | fr/médicaments = remédios
  en: O presente simples pergunta por um hábito. «Any» toma o lugar de "some" em uma pergunta aberta.
  tr: Remédio de uso contínuo é algo que se "usa". O singular puro «ilaç» já abrange qualquer tipo e quantidade.
  es: «Algún» é "alguno" encurtado antes de substantivo masculino. «Toma» é a forma do cortês "usted".
  de: O plural puro «Medikamente» dispensa o "algum". Pôr o verbo no início faz a pergunta.
  fr: Em francês o substantivo raramente fica sozinho, por isso «des» é obrigatório. Equivale a "uns" ou "alguns".
  it: «Qualche» vem sempre com substantivo no singular, mesmo quando se fala de vários remédios. É "algum", e não "qualquer".
  pt: Nosso «remédio» é qualquer medicamento, até o de receita. As palavras aparentadas do inglês e do francês lembram mais a receita caseira.
  ja: Em japonês o remédio se "bebe", mesmo em comprimido. «-でいます» pergunta por um hábito em curso.
twice-a-day:
  from: 9bc1c4
  labels: tomar | isso | duas | vezes | por | dia
  keywords: dose, posologia, diariamente, remédio, comprimido, frequência
  glosses: time = vez | tr/alın = tome | en/Take = tome | de/Nehmen = tome | fr/Prenez = tome | it/prenda = tome | es/Tómelo = tome-o | es/al = ao | de/am = ao | it/al = ao | ja/飲んで = beba
  en: «Twice» é "duas vezes" em uma palavra, e «a» aqui significa "por".
  tr: O turco começa pelo período, «günde», "em um dia", depois conta e termina no verbo.
  es: «-lo» se junta ao fim do imperativo, que então precisa de acento gráfico para manter a tônica.
  de: Junte «-mal» a qualquer número para contar vezes. No rótulo estará "zweimal täglich", duas vezes ao dia.
  fr: No imperativo afirmativo, «le» segue o verbo, com hífen. «Fois» termina em s até no singular.
  it: 'O imperativo cortês põe «lo» antes do verbo. Para um amigo, o pronome vai para o fim: "prendilo".'
  pt: 'Destas oito frases, só na nossa o número concorda em gênero: «duas» «vezes». E deixamos o remédio subentendido, onde inglês, espanhol, alemão, francês e italiano põem um pronome.'
  ja: 'O período vem antes da contagem: "em um dia, duas vezes". «-回» é o contador de vezes.'
something-for-cough:
  from: bd1ff1
  labels: algo | para | a | tosse | por favor
  keywords: xarope, remédio, farmácia, garganta, pastilha, tossindo
  glosses: en:a = uma | tr:a = uma
  en: Aqui «for» significa "para aliviar". O gh de «cough» soa como f.
  tr: «İçin», "para", vem depois do substantivo. «Bir şey» se escreve separado.
  es: Aqui o sintoma leva artigo, «la tos», mesmo falando de tosse em geral.
  de: Em alemão o remédio age «gegen», contra, o mal, que dispensa artigo.
  fr: O x de «toux» é mudo, então a palavra soa igual a "tout", tudo.
  it: O farmacêutico pode perguntar se a «tosse» é "secca", seca, ou "grassa", literalmente "gorda".
  pt: Depois de «para», dizemos o sintoma sem artigo, como o alemão. Espanhol, francês e italiano dizem "para a tosse".
  ja: Você pede "algo, remédio de tosse", e «何か» deixa a escolha com o farmacêutico. O produto em si é "sekidome", o para-tosse.
cannot-sleep:
  from: 5ffe08
  labels: eu | conseguir | não | dormir | em | noite
  keywords: insônia, acordado, sono, fuso horário, cansado
  glosses: "pt:manage = conseguir | the = a | de/kann = posso | fr/peux = posso | en/can't = poder-não : poder + não | es/puedo = posso : poder + eu"
  en: O inglês diz «at night» sem artigo, embora diga "in the morning". "Can" serve para poder e conseguir.
  tr: Antes da negação «-mı-», "conseguir" é só «-ya-». A terminação de «geceleri» indica noite após noite.
  es: «De noche» é à noite em geral, como o nosso "de noite". "Por la noche" também serve.
  de: Um «-s» final transforma "Nacht" em "à noite". «Kann» manda o outro verbo para o fim.
  fr: «La nuit» significa "à noite", sem preposição. Para quem tenta e não consegue, também se diz "je n'arrive pas à dormir".
  it: '«Non riesco» é "não consigo": há uma tentativa que falha. "Non posso" sugeriria que algo impede ou proíbe.'
  pt: Separamos «consigo» de "posso", como o italiano; inglês e alemão podem usar o mesmo verbo para os dois. A crase de «à» funde preposição e artigo.
  ja: Uma sílaba, «-れ-», acrescenta "conseguir". "Nemurimasen" diria apenas "não durmo".
feel-better:
  from: a855d8
  labels: eu | sentir-se | melhor | hoje
  keywords: melhorei, melhorando, recuperado, recuperação, bem, sarei
  glosses: 'it/sto = estou : estar + eu | pt/estou = estou : estar + eu | de/es = suj.-vazio | en/feel = sinto | fr/sens = sinto'
  en: «Better» é o comparativo irregular de "well", como "melhor" é o de "bem". Pode ser melhorando ou já curado.
  tr: Aqui "melhor" se diz "mais bem". «Daha», "mais", simplesmente vem antes de «iyi».
  es: «Mejor» já contém a ideia de "mais", por isso aqui não leva "más".
  de: O alemão diz que "vai melhor para mim". Com «heute» na frente, o verbo continua em segundo lugar.
  fr: O nosso "melhor" se divide em dois. «Mieux» é o comparativo de "bien"; "meilleur" é o de "bon" e não cabe aqui.
  it: A saúde pede o verbo "stare", como em "come stai?". "Mi sento meglio" também está certo.
  pt: «Melhor» serve para "bom" e para "bem", que francês e italiano distinguem. E o «me» fica entre o auxiliar e o gerúndio.
  ja: Os adjetivos não têm comparativo. «よくなった», "ficou bom", é que mostra a melhora.
twisted-ankle:
  from: 1d951f
  labels: eu | torcer | meu | o | tornozelo
  keywords: entorse, torção, pé, machuquei, inchado, lesão
  glosses: 'en:twisted = torci | ja:twisted = torci | am = sou | de:have = tenho | it/sono = sou : eu + ser | fr/la = a | it/la = a'
  en: O inglês costuma usar o possessivo, «my», com partes do corpo. "The ankle" poderia soar como o de outra pessoa.
  tr: O tornozelo é o "pulso do pé". O k de "bilek" vira ğ antes da terminação de "meu".
  es: «Me» mostra de quem é o tornozelo, que por isso leva só «el».
  de: «Mir» marca o dono, e o verbo principal espera até o fim. Para o passo em falso, diga "ich bin umgeknickt".
  fr: Verbo reflexivo forma o passado com «suis». «Tordu» fica igual para uma mulher, porque o objeto vem depois.
  it: «Mi» faz o papel de "meu" e exige o auxiliar «sono», em vez de "ho". Uma mulher diz "slogata".
  pt: Basta o artigo «o». Aqui o inglês diz "meu", e espanhol, alemão, francês e italiano acrescentam um "me".
  ja: O tornozelo é o "pescoço do pé". Do mesmo modo, o pulso é "tekubi", o pescoço da mão.
breathe-deeply:
  from: 0074eb
  labels: respirar | fundo
  keywords: inspire, respiração, pulmão, exame, profundamente, calma
  glosses: en/Breathe = respire | es/Respire = respire | de/Atmen = respire | fr/Respirez = respire | it/Respiri = respire | tr/alın = tome
  en: O verbo «breathe» tem vogal longa e um e final. O substantivo "breath" não tem nenhum dos dois.
  tr: Respirar é "tomar fôlego", e «derin» vem na frente. A terminação «-ın» deixa a ordem cortês.
  es: O adjetivo «hondo» serve de advérbio, como o nosso "fundo". "Respire profundo" também é comum na América Latina.
  de: O verbo "einatmen", inspirar, se divide e deixa «ein» no fim. Com "aus" no lugar, o pedido é para expirar.
  fr: A terminação «-ment» é o nosso "-mente". O médico também pode dizer "respirez à fond".
  it: Aqui o imperativo cortês termina em «-i». A um amigo ou a uma criança, você diria "respira".
  pt: «Fundo» vira advérbio sem terminação, como em espanhol e alemão. Inglês, francês e italiano dizem aqui "profundamente".
  ja: '«深呼吸» é um substantivo de três caracteres: "fundo", "expirar" e "inspirar". «して», "fazer", o torna verbo.'
is-serious:
  from: ef4803
  labels: ser | isso | grave
  keywords: sério, perigoso, gravidade, diagnóstico, preocupante
  en: De uma doença, «serious» significa grave. De uma pessoa, que ela não está brincando.
  tr: O turco pergunta "uma coisa séria?". "Ciddi mi?" sozinho costuma ser só um "sério?" de surpresa.
  es: «Es grave» fala da doença. "Está grave" diz que o paciente está em estado grave.
  de: «Schlimm» é a palavra comum para algo ruim e preocupante. Em alemão, "seriös" significa "respeitável".
  fr: A voz subindo faz a pergunta. A resposta que você espera é "ce n'est pas grave", que também significa "não faz mal".
  it: «Grave» é igual ao nosso, mas com o e final bem claro. O acento distingue «è», "é", da conjunção "e".
  pt: «É» dispensa o sujeito que inglês, alemão e francês usam aqui. E «grave» é a mesma palavra em espanhol, francês e italiano.
  ja: Uma doença grave é uma doença "pesada". Um caso leve é "keishō".
without-prescription:
  from: 9b11dd
  labels: eu | não | ter | receita
  keywords: farmácia, prescrição, remédio, venda livre, médica
  glosses: a = uma | the = a | my = minha | it/ho = tenho | de/habe = tenho | fr/ai = tenho | de/kein = nenhum
  en: O artigo «a» fica mesmo depois da negação. Remédio que dispensa receita é vendido "over the counter".
  tr: «Yok» é "não há" em uma palavra só. Com «-m», "minha", no substantivo, dá "não tenho".
  es: «Receta» é a do médico e a de cozinha, como a nossa. Dispensa artigo depois de «no tengo».
  de: «Kein» vale por "nenhum" e nega o substantivo. «Rezept» é receita médica ou culinária.
  fr: Depois desta negação, "une" dá lugar a «d'». O papel do médico é uma «ordonnance»; "recette" é a de cozinha.
  it: O italiano diz «la ricetta», aquela que este remédio exige. A mesma palavra serve para a receita culinária.
  pt: Nossa «receita» serve ao médico e ao cozinheiro, como em espanhol, alemão e italiano. Inglês e francês têm duas palavras.
  ja: Ter algo consigo é estar segurando. «は» muitas vezes substitui a marca de objeto em frase negativa.
quit-smoking:
  from: 83297b
  labels: eu | parar | fumar
  keywords: cigarro, larguei, deixei, tabaco, fumante, vício
  glosses: de:have = tenho | fr:have = tenho | en/quit = parei | ja/やめた = parei
  en: «Quit» é igual no passado e no presente. O hábito que se larga leva «-ing», sem "de".
  tr: O turco diz "larguei o cigarro", sem o verbo fumar. Para dizer "fumar", usa o mesmo verbo de "beber".
  es: «Dejé» sozinho é "deixei". Com «de» e um verbo, significa "parei", como em "deixei de fumar".
  de: «Aufgehört» contém o verbo "hören", ouvir, mas com «auf-» significa "parado".
  fr: «De» liga "parar" ao verbo seguinte, como em português. "Quitter" é para deixar lugares e pessoas.
  it: «Smesso» é o particípio irregular de "smettere", parar uma atividade. Liga-se ao verbo seguinte com «di».
  pt: 'Ligamos os verbos com «de», como espanhol, francês e italiano. Aqui o turco e o japonês nem dizem "fumar": largam o cigarro.'
  ja: O japonês diz "larguei o cigarro", sem o verbo fumar. «タバコ», que veio do português "tabaco", é a palavra usual para cigarro.
should-rest:
  from: 949e22
  labels: você | dever | descansar
  keywords: repouso, relaxar, deitar, conselho, cansado, descanso
  glosses: en/should = deveria | de/solltest = deveria | fr/devrais = deveria
  en: «Should» aconselha, como "deveria", e o verbo seguinte vem sem "to". «Rest» é descansar, e não restar.
  tr: Uma palavra empilha «dinlen-» (descansar), «-meli-» (dever) e «-sin» (você).
  es: '«Descansar» é igual ao nosso: "cansar" desfeito por «des-». «Deberías» é um "deves" suavizado.'
  de: Em alemão você "se" descansa. «Solltest» é conselho; "sollst" repassa uma instrução.
  fr: «Te reposer» é descansar, aqui com o pronome reflexivo. Cuidado com "rester", que significa "ficar".
  it: O condicional transforma "deve" em "deveria". «-ti», "te", se prende ao fim do infinitivo.
  pt: «Deveria» suaviza a obrigação, como em espanhol, francês e italiano. Mas descansamos sem o pronome reflexivo do alemão, do francês e do italiano.
  ja: 'O conselho é uma comparação: "o lado em que você descansou é bom". O verbo vai no passado, embora o descanso ainda esteja por vir.'
threw-up:
  from: f46fb4
  labels: eu | vomitar | esta | manhã
  keywords: vômito, enjoo, náusea, estômago, intoxicação, passei mal
  glosses: de:have = tenho | fr:have = tenho | ja:vomited = vomitei
  en: «Threw up», "joguei para cima", é uma ideia em duas palavras. "Vomited" é mais clínico.
  tr: Atenção às vogais de «kustum». Com trema, "küstüm" significa "fiquei magoado".
  es: «Mañana» sozinho é "amanhã", mas depois de «esta» é "manhã". A Espanha diria "he vomitado" para hoje mais cedo.
  de: Hoje de manhã é "hoje cedo", ou "heute Morgen". Fora do consultório se diz "ich habe mich übergeben".
  fr: «Vomi» é a palavra comum, em casa e no médico. O passado se forma com «ai», "tenho".
  it: «Sta-» é um "esta" encurtado e colado ao substantivo. Aparece também em "stasera", hoje à noite.
  pt: Dizemos «hoje de manhã», partindo de "hoje", como o alemão. Inglês, espanhol, francês, italiano e turco dizem aqui "esta manhã".
  ja: «今朝» se escreve "agora" mais "manhã", mas tem a leitura especial "kesa". Dispensa partícula.
feel-dizzy:
  from: 628259
  labels: eu | sentir-se | tonto
  keywords: tontura, vertigem, zonzo, desmaio, girando, tonta
  glosses: 'does = faz | my = minha | the = a | have = tenho | pt/Estou = Estou : estar + eu | en/feel = sinto-me | fr/des = uns'
  en: «Dizzy» abrange a sala girando e a sensação de desmaio. Para a segunda, dá para dizer "lightheaded".
  tr: O turco diz "minha cabeça está girando". O sujeito é a cabeça, então não é preciso o verbo sentir.
  es: «Mareado» vem de "mar" e vale também para enjoo de barco ou carro; "tonto" em espanhol é bobo. Uma mulher diz "mareada".
  de: Esta frase não tem sujeito. Quem sente a tontura aparece como «mir», "a mim".
  fr: O plural «des vertiges» são as tonturas. "J'ai le vertige" é o que se diz em uma sacada alta.
  it: O sujeito, «la testa», vem por último e é a cabeça inteira, não só a testa. Ela gira, e «mi» diz com quem isso acontece.
  pt: É «estou» que faz de «tonto» um sintoma, e não um defeito. Em turco e em italiano, diz-se aqui que a cabeça gira.
  ja: «がします» relata uma sensação que chega até a pessoa. Cheiros, sons e calafrios usam o mesmo molde.
open-mouth:
  from: 178896
  labels: abrir | sua | a | boca
  keywords: dentista, garganta, dentes, exame, médico
  glosses: your = sua | make = faça | open = aberta | tr/açın = abra | en/Open = abra | es/Abra = abra | fr/Ouvrez = abra | it/Apra = abra | ja/開けて = abra | de/den = o
  en: O inglês diz de quem é a boca, mesmo quando é óbvio. O dentista diz só "open wide".
  tr: '"Ağız" perde a segunda vogal quando recebe «-ınız-», o "sua" cortês.'
  es: Basta «la», pois se entende que é a boca de quem ouve. A uma criança se diz "abre la boca".
  de: No dia a dia, o alemão "faz" as coisas abertas, e «auf» vai para o fim. Com "zu" no lugar, o pedido é para fechar a boca.
  fr: Quando você mexe uma parte do próprio corpo, o francês usa o artigo, aqui «la», como nós.
  it: «Apra» é o imperativo cortês, e "apri", o informal. Segure o c duplo de «bocca».
  pt: Basta o artigo «a», como em espanhol, francês, italiano e alemão. Inglês e turco dizem "sua boca".
  ja: O caractere «口» é o desenho de uma boca aberta. Até a instrução de um médico termina em «ください».
bee-stung:
  from: 45fa66
  labels: uma | abelha | picar | me
  keywords: picada, ferroada, vespa, marimbondo, inseto, alergia
  glosses: de:stung = picado | fr:stung = picado | it:stung = picado
  en: «Stung» é o passado de "sting". Em inglês a abelha ferroa, mas o mosquito "morde", com "bite".
  tr: Não importa qual abelha foi, por isso «arı» fica sem marca, logo antes do verbo e depois de «beni».
  es: A abelha é a novidade, por isso vem no fim, embora seja o sujeito. O mesmo verbo serve para mosquitos.
  de: A vítima pode vir primeiro, porque a forma «mich» já a marca como objeto.
  fr: «M'» vem antes das duas partes do verbo. Uma mulher escreve "piquée", que soa igual.
  it: «Ape» é abelha, em duas sílabas. É feminino, por isso «un'» leva apóstrofo.
  pt: Começamos pela abelha, enquanto espanhol e italiano a deixam aqui para o fim. O Brasil põe «me» antes do verbo; Portugal diz "picou-me".
  ja: Os contratempos costumam ser contados do lado da vítima, na passiva. «に» marca a culpada, e «ハチ» inclui as vespas.
am-diabetic:
  from: 4afe26
  labels: eu | ser | diabético
  keywords: diabetes, insulina, glicose, açúcar no sangue, diabética
  glosses: en:I-am = eu-sou | I-am = sou | am = sou
  en: «Diabetic» aqui é adjetivo, por isso não leva artigo. Muita gente prefere "I have diabetes".
  tr: O termo do dia a dia é "doente de açúcar". Os médicos também usam "diyabet".
  es: Uma condição duradoura pede «soy», e não "estoy", como em português. Uma mulher diz "diabética".
  de: O alemão usa um substantivo sem artigo, como nas profissões. Uma mulher diz "Diabetikerin".
  fr: «Diabétique» já termina em e, por isso é igual para homem e mulher.
  it: 'Uma mulher diz "diabetica". Para nomear a doença, acrescente o artigo: "ho il diabete".'
  pt: «Sou» marca a condição duradoura, e "estou", a doença passageira. Inglês, alemão e francês não fazem essa distinção no verbo.
  ja: Basta nomear a doença e acrescentar «です». Os três caracteres significam "açúcar", "urina" e "doença".
wash-hands:
  from: 91905c
  labels: lavar | suas | as | mãos
  keywords: sabão, sabonete, limpar, higiene, germes, lavar
  glosses: your = suas | yourself = te | to-you = te | wash-yourself = lava-te | tr/yıka = lava | en/Wash = lava | de/Wasch = lava | fr/Lave = lava | ja/洗って = lava
  en: O imperativo é só o verbo puro. O normal é dizer «your», embora as placas possam trazer só "wash hands".
  tr: 'Três terminações seguem «el-», mão: «-ler-» para o plural, «-in-» para "suas" e «-i» para o objeto.'
  es: O «-te» no verbo diz de quem são as mãos. «Manos» é feminino, como "mãos", por isso leva «las».
  de: «Dir» marca o dono das mãos. "Wasch dich" mandaria a pessoa se lavar inteira.
  fr: O pronome "te" vira «toi» depois do imperativo afirmativo, como aqui, e torna desnecessário o "suas".
  it: Ponha a tônica na primeira sílaba de «lavati». Na segunda, a palavra significa "lavados".
  pt: «Lava» dispensa o possessivo do inglês e também o pronome "te" do espanhol, do alemão, do francês e do italiano.
  ja: «手» é uma mão ou as duas, pois os substantivos dispensam plural. Terminar em «-て» faz um pedido informal.
hurts-walking:
  from: e14153
  labels: isso | doer | quando | eu | andar
  keywords: dor, perna, pé, joelho, caminhar, mancando
  glosses: does = faz | en/walk = ando | de/laufe = ando | fr/marche = ando | ja/歩く = ando
  en: «When» aqui significa "toda vez que". «It» evita nomear o lugar dolorido.
  tr: A terminação «-yünce» significa "quando". Ela não leva marca de pessoa, então quem anda fica subentendido.
  es: «Al» antes de infinitivo é o nosso "ao andar". Quem sente a dor só aparece em «me».
  de: Aqui «wenn» significa "sempre que". «Laufe» pode ser "corro", mas no dia a dia muitas vezes é "ando".
  fr: «Marche» é o andar comum, e não marchar. «Ça fait mal» é o "dói" para todas as ocasiões.
  it: Nenhum dos verbos tem pronome, pois cada forma mostra seu sujeito. Com um m só, "camino" é lareira.
  pt: «Dói» diz em uma palavra o que alemão, francês e italiano dizem com "fazer" e mais uma. E «ando» serve até para ônibus e bicicleta.
  ja: «と» segue o verbo e aqui equivale a "sempre que". A causa vem primeiro.
eyes-itch:
  from: d48870
  labels: meus | os | olhos | coçar
  keywords: coceira, comichão, alergia, rinite, colírio, irritados
  glosses: my = meus | have = tenho | en/itch = coçam | es/pican = coçam | de/jucken = coçam | fr/démangent = coçam | it/prudono = coçam
  en: Os olhos são o sujeito de «itch», que é só sentir coceira. "My eyes are itchy" diz o mesmo com um adjetivo.
  tr: O verbo fica no singular, como é usual quando o sujeito plural não é humano.
  es: «Pican» está no plural porque os olhos, no fim, são o sujeito. O mesmo verbo descreve comida apimentada.
  de: 'Também se pode começar pela pessoa: "mir jucken die Augen". O j de «jucken» soa como o i de "iogurte".'
  fr: O francês falado relata o sintoma como "tenho os olhos que coçam". «Yeux» é o plural irregular de "œil".
  it: Os olhos coçam "a mim". «Gli» é a forma de "os" antes de vogal e soa como "lhi".
  pt: «Coçando» serve para a coceira e para o ato de coçar, que o inglês separa em "itch" e "scratch". Portugal diz "tenho comichão nos olhos".
  ja: «かゆい» é um adjetivo, "que dá coceira". Nada mostra se é um olho ou os dois.
insurance-covers:
  from: 9ff55b
  labels: meu | seguro | cobrir | isso
  keywords: cobertura, apólice, plano de saúde, convênio, reembolso, custo
  glosses: that = isso | it/La = a
  en: «Cover» é cobrir os custos, como em português. «Does» fica com a terminação da terceira pessoa, e o verbo principal vem sem nada.
  tr: O seguro "vai ao encontro" do custo, com o verbo de receber um hóspede. "Sigorta" também é o fusível.
  es: O objeto «lo» vem primeiro, e o sujeito, por último. Como o nosso, «seguro» também é adjetivo.
  de: O alemão simplesmente pergunta se o seguro paga. O objeto curto «das» se encaixa antes do sujeito.
  fr: «Assurance» é feminino, mas "ma" vira «mon» antes de vogal.
  it: Aqui o possessivo «mia» leva artigo, e o objeto «lo» vem antes do verbo.
  pt: Nosso «seguro» "cobre" a despesa, como em inglês, espanhol, francês e italiano. O alemão "paga", e o japonês "faz efeito".
  ja: Você pergunta se o seguro "faz efeito", com o verbo usado para um remédio que funciona.
broke-arm:
  from: 6e4c36
  labels: ela | quebrar | dela | o | braço
  keywords: fratura, fraturou, osso, gesso, acidente, partiu
  glosses: 'her = dela | it/è = ela-é : ela + ser'
  en: «She» é o sujeito, embora tenha sido um acidente. O inglês usa «her», "dela", onde basta o nosso artigo.
  tr: Nada aqui mostra o gênero, então também é "ele quebrou o braço". A terceira pessoa não acrescenta terminação a «kırdı».
  es: «Se» mostra que a pessoa quebrou o próprio braço. Com "le" no lugar, seria o braço de outra pessoa.
  de: «Sich» mostra que ela quebrou o próprio braço. «Hat» indica que «sie» é "ela", e não "eles".
  fr: «Cassé» não vai para o feminino, porque o que se quebrou é o braço, citado depois do verbo. O s de «bras» é mudo.
  it: Só o «-a» de «rotta» mostra que é uma mulher. Para um homem, é "si è rotto".
  pt: Com o simples «o», entende-se que ela quebrou o próprio braço. Espanhol, alemão, francês e italiano acrescentam aqui um "se".
  ja: «骨折» se escreve "osso" mais "quebrar". «彼女» também pode ser "namorada", por isso muitas vezes se usa o nome.
drink-water:
  from: ca7ac5
  labels: beber | bastante | água
  keywords: hidratar, líquidos, desidratação, sede, muita, tome
  glosses: take = tome | tr/için = beba | en/Drink = beba | de/Trinken = beba | fr/Buvez = beba | it/Beva = beba | ja/飲んで = beba
  en: «Plenty» é o quanto você precisa e mais um pouco. Pede «of» antes do substantivo.
  tr: Aqui «için» é o imperativo cortês "beba". Escreve-se igual à palavra para "para".
  es: Na América Latina se "toma" a bebida; a Espanha prefere "beba". «Mucha» mostra que «agua» é feminino, apesar de "el agua".
  de: O imperativo cortês mantém «Sie» depois do verbo. Aqui, antes de algo incontável, «viel» vem sem terminação.
  fr: «Beaucoup» pede "de" sem artigo, aqui reduzido a «d'». As três vogais de «eau» soam como um só "ô".
  it: O verbo "bere" usa o radical mais longo «bev-». «Molta» é adjetivo e concorda com «acqua».
  pt: No Brasil, «bastante» costuma querer dizer "muita", e não só o suficiente. E dispensa o "de" que inglês e francês usam aqui.
  ja: A quantidade acompanha o verbo, depois do substantivo e da partícula. «水» é água fria; a quente é "oyu".
nearest-hospital:
  from: e8d6ef
  labels: onde | estar | o | próximo | o mais | hospital
  keywords: pronto-socorro, emergência, perto, clínica, posto de saúde, urgência
  glosses: en/is = está | es/está = está | de/ist = está | fr/est = está | it/è = está | ja/です = está
  en: Um adjetivo curto diz "o mais" com a terminação «-est». Os longos precisam de outra palavra, como em "most modern".
  tr: «En» antes do adjetivo significa "o mais". O interrogativo vem por último, onde ficaria a resposta.
  es: Como em português, é o artigo «el» que faz de «más» um superlativo. «Cercano» é "próximo".
  de: «Nächste» é "nah", perto, no superlativo, e também significa "o seguinte". «Krankenhaus» é a casa dos doentes.
  fr: O artigo aparece duas vezes. O segundo, «le», transforma «plus» de "mais" em "o mais".
  it: O artigo antes de «ospedale» faz de «più» um superlativo e não se repete, como em português.
  pt: Destas oito frases, só a nossa pergunta onde o prédio «fica». E «próximo» vem com "mais", onde inglês e alemão usam uma terminação.
  ja: «一番», "número um", é como se diz "o mais". Não confunda «病院», "byōin", com "biyōin", salão de beleza.
tooth-hurts:
  from: d1c8af
  labels: meu | um | dente | doer
  keywords: dor de dente, dentista, cárie, dentes, canal
  glosses: does = faz | have = tenho | fr/une = uma
  en: O inglês diz «my tooth», como nós, embora a pessoa tenha vários dentes. O plural é o irregular "teeth".
  tr: A terminação «-im» é "meu". Não tire o pingo do primeiro i, porque "dış" significa "lado de fora".
  es: O dente é o sujeito, mas vem no fim, e «me» diz de quem é o dente. Um dente do fundo é "una muela".
  de: O verbo "wehtun" se divide em «tut» e «weh». Para dor de dente em geral, diga "ich habe Zahnschmerzen".
  fr: 'O sujeito é quem fala: "tenho dor em um dente". Para dor de dente em geral, diga "j''ai mal aux dents".'
  it: Literalmente, "me faz mal um dente", com o sujeito no fim. «Mi» dispensa o "meu".
  pt: Usamos o gerúndio, «está doendo», e dizemos "meu". Espanhol e italiano dizem "me dói um dente", quase como Portugal.
  ja: «歯» é um dente ou vários. «痛い» é adjetivo, por isso a frase dispensa o verbo doer.
come-back-if-hurts:
  from: 1ae5fa
  labels: voltar | se | isso | doer
  keywords: retorno, retornar, dor, piorar, médico, consulta
  glosses: come = venha | back = de-volta | to-you = lhe | es/Vuelva = volte | fr/Revenez = volte | it/Torni = volte
  en: Aqui, depois de «if», o verbo fica no presente, mesmo falando do futuro. As duas metades podem trocar de lugar.
  tr: '"Se" é a terminação «-sa» no verbo. A condição vem primeiro, e a ordem, por último.'
  es: «Si» sem acento é "se", e "sí" com acento é "sim". Aqui, depois de «si», vem o presente, "se dói", e não o nosso "se doer".
  de: «Wenn» manda o verbo para o fim, por isso «wehtut» fica inteiro. Sozinha, a oração é "es tut weh".
  fr: Aqui, depois de «si», vem o presente, e não o futuro. «Re-» acrescenta "de volta" a «-venez», venha.
  it: «Se» é igual ao nosso, mas aqui leva o presente, e a condição também pode vir primeiro. «Torni» é o imperativo cortês.
  pt: Depois de «se», «doer» é futuro do subjuntivo, como "fizer". Inglês, espanhol, alemão, francês e italiano usam aqui o presente.
  ja: A terminação «-たら» significa "se" e fecha a condição, que vem antes do pedido.
