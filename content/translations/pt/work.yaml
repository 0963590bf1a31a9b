call-tomorrow:
  from: a3ca20
  labels: poder | você | ligar | me | amanhã
  keywords: telefonar, telefone, ligação, chamada, contato, retornar
  glosses: tr/arayabilir = ligar-poderia
  en: Pôr «could» no início faz a pergunta, e ele é mais delicado que "can", como "poderia" diante de "pode".
  tr: O sufixo «-abil-» significa "poder". A partícula interrogativa se escreve separada e leva a terminação de "você".
  es: A terminação de «podrías» diz "tu", e «-me» se prende ao infinitivo. Telefonar é "llamar", e não "ligar".
  de: «Könntest» abre a pergunta e manda «anrufen» para o fim. Entre amigos também se diz "rufst du mich morgen an?", com o verbo dividido.
  fr: Um hífen une verbo e sujeito invertidos. «M'» vem antes do verbo a que pertence.
  it: O infinitivo perde o e final e recebe «-mi». "Mi potresti chiamare" é igualmente bom.
  pt: 'No Brasil, «me» fica solto entre os dois verbos, como em francês. Aqui, espanhol e italiano prendem o pronome ao infinitivo, como Portugal: "ligar-me".'
  ja: Você pergunta se pode receber o favor de uma ligação. «もらえる» deixa claro quem liga para quem.
work-from-home:
  from: a1f6f4
  labels: eu | trabalhar | de | casa
  keywords: home office, remoto, teletrabalho, escritório, emprego
  glosses: me = mim | en/work = trabalho | de/arbeite = trabalho | fr/travaille = trabalho | ja/仕事 = trabalho
  en: «Home» aqui não leva artigo nem possessivo, como a nossa "casa". O presente simples diz que essa é a sua rotina.
  tr: A terminação «-den» significa "de" e vem depois do substantivo. Duas palavras contêm quatro ideias, na ordem inversa à nossa.
  es: Sem artigo, «casa» é aqui a casa de quem fala. O espanhol usa «desde» para lugar onde nós dizemos só "de".
  de: «Von» e «aus» envolvem «zu Hause», "em casa". Muita gente diz "ich arbeite im Homeoffice".
  fr: Aqui «chez» significa "na casa de", por isso pede uma pessoa depois. O trabalho remoto é "le télétravail".
  it: '«Da casa» não tem artigo: «da» é só a preposição "de". Os italianos também chamam o trabalho remoto de "smart working".'
  pt: Sem artigo, «casa» já é a de quem fala. O francês diz aqui de quem é a casa, e o japonês trabalha "em" casa, não "de" casa.
  ja: Trabalha-se em casa, e não de casa, pois «で» marca onde a ação acontece. «しています» indica uma rotina.
have-question:
  from: c2ff5d
  labels: eu | ter | uma | pergunta
  keywords: dúvida, perguntar, questão, reunião, esclarecer
  glosses: it/Ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho
  en: Como nós, o inglês "tem" uma pergunta, com «have», mas "fazer uma pergunta" é "ask a question".
  tr: O turco não tem um verbo "ter" de uso diário. Diz que "minha pergunta" existe, com «-m» para "minha".
  es: O que se pergunta é uma «pregunta», com o r antes do e. "Cuestión" é um assunto ou problema.
  de: Palavra por palavra como em português. Para soar mais cauteloso, troque «habe» por "hätte", teria.
  fr: «Question» é qualquer pergunta, e o qu soa como k. Fazer uma é "poser une question".
  it: «Domanda» lembra "demanda", mas é uma pergunta comum. Também pode ser a candidatura a um emprego.
  pt: Com «tenho», a pergunta é uma posse, como em inglês, espanhol, alemão, francês e italiano. Em turco e em japonês, ela apenas "existe".
  ja: O sujeito é a pergunta, que simplesmente existe. «質問» não mostra se você tem uma ou várias.
what-job:
  from: 5bed00
  labels: o que | você | fazer | trabalho
  keywords: profissão, ocupação, emprego, carreira, faz da vida
  glosses: 'do = aux. | es/trabaja = trabalha : trabalhar + você | tr/Ne = que | it/Che = que | de/machen = faz | fr/faites = faz'
  en: O primeiro «do» só monta a pergunta. O segundo é o verbo de verdade, "fazer".
  tr: O turco pergunta "que trabalho" você faz. Com o interrogativo «ne», não se acrescenta partícula de pergunta.
  es: Trabalha-se "em" algo, e não "com", e «en» tem de vir antes de «qué». Também é comum "¿a qué se dedica?".
  de: «Beruflich» é um advérbio tirado de "Beruf", profissão. Sem ele, você perguntaria o que a pessoa está fazendo agora.
  fr: «Comme», "como", restringe a pergunta a um tipo de trabalho. Também se pergunta o que você faz "dans la vie", da vida.
  it: «Che lavoro» é "que trabalho". O cortês «fa» é da terceira pessoa; a um amigo se diz "fai".
  pt: Destas oito frases, só a nossa diz trabalhar «com» algo. E deixamos «quê» no fim, enquanto inglês, alemão, francês e italiano abrem aqui com o interrogativo.
  ja: O japonês pergunta qual é o trabalho. O respeitoso «お-» mostra que é o trabalho de quem ouve.
am-teacher:
  from: c2d4dc
  labels: eu | ser | professora
  keywords: professor, profissão, docente, escola, dar aula, ensino
  glosses: en:I-am = eu-sou | I-am = sou | am = sou | a = uma | tr/Öğretmenim = professora-eu
  en: Aqui o inglês exige o artigo «a» antes da profissão. «Teacher» é igual para mulher e homem.
  tr: A terminação «-im» transforma o substantivo em frase. Com a tônica nessa terminação, a palavra passa a ser "meu professor".
  es: Aqui a profissão não leva artigo, e «profesora» tem um s só. Um homem diz "profesor". Quem ensina crianças costuma ser "maestra".
  de: A terminação «-in» marca o feminino, então um homem diz "Lehrer". Como em português, a profissão vem sem artigo.
  fr: A profissão segue «suis» sem artigo, como um adjetivo. Um homem diz "enseignant", com t mudo.
  it: «Insegnante» é igual para mulher e homem. Também é comum "faccio l'insegnante", "faço a professora".
  pt: Nossa «professora» ensina da pré-escola à universidade, enquanto o "professor" do inglês costuma ser o universitário. E dispensamos o artigo.
  ja: «教師» é o nome neutro da profissão. "Sensei" é um título de respeito, que é melhor reservar aos outros.
send-file:
  from: ecffd6
  labels: mandar | me | o | arquivo
  keywords: enviar, documento, anexo, ficheiro, e-mail, encaminhar
  glosses: tr/gönder = mande | en/Send = mande | de/Schick = mande | fr/Envoie = mande | ja/送って = mande | de/die = a
  en: 'Logo depois do verbo, «me» dispensa "to". No fim da frase, precisa dele: "send the file to me".'
  tr: A terminação de objeto «-yı» aponta um arquivo específico, no lugar do artigo. O radical puro «gönder» é o imperativo.
  es: «-me» se junta ao fim do imperativo, sem hífen. O acento gráfico mantém a tônica na primeira sílaba.
  de: Quem recebe é «mir», e não "mich". «Datei» é o arquivo digital; o arquivo de papel é "Akte".
  fr: Aqui, depois do imperativo, "me" vira «moi» e se liga ao verbo por hífen.
  it: «File» vem do inglês e se pronuncia "fail". «-mi» se escreve junto com o imperativo.
  pt: 'A fala brasileira pode abrir o pedido com «me». Espanhol, francês e italiano põem o pronome depois do verbo, como Portugal: "manda-me o ficheiro".'
  ja: Terminar na forma «-て» faz um pedido amigável. Como ninguém é citado, o arquivo é para quem fala.
got-email:
  from: bba9b9
  labels: você | receber | meu | e-mail
  keywords: mensagem, correio eletrônico, caixa de entrada, chegou, receber
  glosses: de:have = tem | fr:have = tem | it/la = a
  en: «Did» carrega o passado, e «get» fica na forma básica. "Receive" é mais formal.
  tr: No passado, a terminação de "você" fica no verbo, e a partícula interrogativa «mı» vem depois, sem nada.
  es: «Correo» é a forma curta de "correo electrónico". Para algo recente, a Espanha prefere "¿ha recibido?".
  de: As duas metades do verbo emolduram a pergunta. «Bekommen» é receber, e «E-Mail» é feminino.
  fr: Só o auxiliar «avez» troca de lugar com «vous». No Quebec, e-mail é "courriel".
  it: «Email» é feminino em italiano, e o possessivo vem com artigo, o que dá «la mia».
  pt: «Recebeu» dispensa o auxiliar que inglês, alemão, francês e italiano usam aqui. E respondemos com o verbo, "recebi", em vez de "sim".
  ja: Você pergunta se o e-mail chegou, sem citar ninguém. «メール» é só o correio eletrônico, não a carta de papel.
meeting-started:
  from: a31c62
  labels: a | reunião | começar
  keywords: início, iniciou, atrasado, conferência, andamento
  glosses: en:started = começado | de:started = começado | fr:started = começado | it:started = começada
  en: '«Has started» equivale a "começou", não a "tem começado". Liga o passado ao presente: a reunião está acontecendo.'
  tr: «-dı» é o passado simples, como em "começou". «Toplantı» vem de "toplanmak", reunir-se.
  es: «Ya» com o passado simples dá a notícia, como o nosso "já começou". Em notícias assim, o sujeito costuma seguir o verbo.
  de: «Besprechung» é uma conversa sobre um assunto, de "sprechen", falar. Muitos escritórios dizem só "das Meeting".
  fr: «Réunion» é qualquer reunião de trabalho. Em francês, "meeting" costuma ser um comício.
  it: Aqui, sem objeto, o verbo leva «è», "é", como auxiliar. Por isso «iniziata» concorda com o feminino «riunione».
  pt: Basta «começou». Nosso "tem começado" parece o tempo composto do inglês e do francês, mas fala de algo que vem se repetindo.
  ja: «始まりました» é para algo que começa. Para alguém que dá início a algo, o verbo seria "hajimemashita".
cannot-hear:
  from: 9a8be7
  labels: eu | poder | não | ouvir | você
  keywords: escutar, mudo, áudio, som, ligação, microfone
  glosses: 'pt/consigo = consigo : conseguir + eu | de/kann = posso | fr/entends = ouço'
  en: O inglês gosta de "can" com verbos dos sentidos. «Hear» é perceber um som; "listen" é escutar com atenção.
  tr: Uma única vogal, «-a-», antes da negação «-mı-» transforma "não ouço" em "não consigo ouvir".
  es: Não é preciso "conseguir". "Escuchar" é ouvir com atenção, mas em uma ligação costuma valer o mesmo que "oír".
  de: «Kann» ocupa o segundo lugar e manda «hören» para o fim, com «nicht» logo antes.
  fr: 'O francês diz só "não te ouço": «entends» é ouvir, não entender. «Ne» e «pas» cercam o objeto «t''» junto com o verbo.'
  it: «Sento» é "sinto", mas também "ouço". Em uma ligação trata-se de ouvir, e não é preciso "conseguir".
  pt: Separamos «consigo», dar conta, de "posso", ter permissão ou ocasião. Inglês e alemão podem usar o mesmo verbo para os dois.
  ja: O sujeito é a voz. «聞こえない» diz que ela não é audível, então o "conseguir" já está no sentido do verbo.
busy-today:
  from: 4d6c65
  labels: eu | estar | muito | ocupado | hoje
  keywords: atarefado, correria, agenda cheia, sem tempo, ocupada
  en: O u de «busy» soa como um i breve. A palavra também descreve uma rua movimentada ou um dia cheio.
  tr: «Yoğun-» significa "denso" e se diz do trânsito pesado e de quem tem o dia lotado.
  es: Estar ocupado é passageiro, por isso «estoy». Antes de adjetivo, "muito" é «muy», e não "mucho". Uma mulher diz "ocupada".
  de: «Heute» fica no meio, antes do adjetivo. Igualmente comum é "ich habe viel zu tun", tenho muito o que fazer.
  fr: «Aujourd'hui» é uma palavra só, apesar do apóstrofo. Uma mulher escreve "occupée", que soa igual.
  it: «Impegnato» descreve quem tem "impegni", compromissos. Uma mulher diz "impegnata".
  pt: «Estou» marca o estado passageiro, como em espanhol. Inglês, alemão, francês e italiano usam aqui o mesmo verbo de "sou".
  ja: «忙しい» já significa "está ocupado" e pode fechar uma frase informal. «すごく» é o "muito" da conversa.
take-break:
  from: 6997b0
  labels: nós | fazer | uma | pausa
  keywords: intervalo, descanso, descansar, cafezinho, parar
  glosses: "let = deixe | one = a-gente | en/Let's = deixe-nos : deixar + nos | es/Tomemos = tomemos : tomar + vamos | es/un = um"
  en: O «-'s» de «let's» é "us", nos. Onde dizemos "fazer" uma pausa, o inglês usa «take», literalmente "pegar".
  tr: Em turco se "dá" uma pausa, como nós damos um tempo. A terminação «-elim» significa "vamos".
  es: 'Uma vogal faz a sugestão: "tomamos" é a afirmação, e «tomemos» é "vamos tomar".'
  de: Faz-se uma pausa, e o verbo vem por último. «Lass» fala a um amigo; a vários se diz "lasst".
  fr: «On» é o nosso "a gente", e a pergunta serve de sugestão. "Faisons une pause" é um pouco mais formal.
  it: «Facciamo» é tanto "fazemos" quanto "vamos fazer". Só a situação e o tom distinguem os dois.
  pt: Sugerimos com «vamos», embora ninguém vá a lugar nenhum. Espanhol, italiano e turco põem a sugestão na forma do próprio verbo.
  ja: Em japonês se "faz" descanso. A forma «しよう» convida o outro a participar, por isso dispensa o "nós".
finish-by-friday:
  from: ae4e7f
  labels: eu | terminar | isso | até (prazo) | sexta-feira
  keywords: prazo, entrega, concluir, acabar, pronto, data limite
  glosses: make = faço
  en: O nosso "até" se divide em dois. «By» marca o prazo, sexta no máximo; "until" seria algo que dura até sexta.
  tr: «Kadar» vem depois do substantivo, que leva «-ya». A forma em «-ir-» é a habitual para promessas.
  es: Aqui o prazo pede «para», e não "hasta". O dia leva artigo e se escreve com minúscula.
  de: «Mache» e «fertig», juntos, significam "terminar". O presente basta, pois «bis Freitag» aponta para o futuro.
  fr: «D'ici», "daqui", mede o tempo entre agora e o prazo. O objeto «le» vem antes do verbo.
  it: «Entro» é a palavra dos prazos, e a própria sexta ainda conta. O «-ò» tônico diz "eu" e futuro.
  pt: 'Destas oito frases, só a nossa numera o dia: «sexta» é o sexto, a contar do domingo. Em espanhol, francês e italiano, é o dia de Vênus.'
  ja: «まで» sozinho é o "até" de duração. Com «に», passa a marcar um prazo.
printer-broken:
  from: ba2e6d
  labels: a | impressora | não | funcionar
  keywords: quebrada, estragada, imprimir, defeito, avariada, escritório
  glosses: de/Der = o
  en: «Work» serve para pessoas que trabalham e máquinas que funcionam. O s da terceira pessoa passa para «doesn't», e o verbo fica sem nada.
  tr: «Yazıcı» vem de «yaz-», escrever. O mesmo verbo serve para pessoas que trabalham e máquinas que funcionam.
  es: Como em português, máquina «funciona», e "trabaja" é para quem tem emprego. «Impresora» tem um s só.
  de: «Nicht» vem depois do verbo. Na fala se ouve muito "geht nicht", "não vai".
  fr: Em francês, a máquina que funciona "anda". "Ne fonctionne pas" é um pouco mais formal.
  it: «Stampante» vem de "stampare", imprimir. Para máquina, diga «funziona», e não "lavora".
  pt: Temos um verbo para máquinas, «funciona». Aqui, em inglês e em turco, as máquinas "trabalham", em francês "andam" e em japonês "se mexem".
  ja: A máquina que não funciona "não se mexe". Aqui não se usa o verbo de quem trabalha, "hataraku".
agree-with-you:
  from: bcb804
  labels: eu | concordar | com | você
  keywords: de acordo, razão, opinião, exatamente, concordar
  glosses: 'agree = concordo | es/Estoy = eu-estou : estar + eu | it/Sono = eu-estou : eu + estar | en/agree = concordo'
  en: «Agree» é um verbo pleno, como "concordar", por isso não leva "am" antes.
  tr: Concordar é juntar-se a alguém. A terminação «-e», "a", faz o papel de "com".
  es: 'São três palavras para concordar: "estou de acordo". Sozinho, «de acuerdo» significa "está bem".'
  de: O verbo "zustimmen" se divide em volta da pessoa. «Ihnen» é o dativo do cortês "Sie" e dispensa o "com".
  fr: Como no nosso "estar de acordo", é um estado. «D'accord» não muda com o gênero e, sozinho, significa "está bem".
  it: «Lei» é o tratamento cortês, para homens e mulheres. Também significa "ela"; a maiúscula, opcional, marca o tratamento cortês.
  pt: Um verbo só, «concordo», faz o serviço, como em inglês. Espanhol, francês e italiano dizem "estou de acordo".
  ja: '«私も», "eu também", põe quem fala do lado do ouvinte, que não é nomeado. «賛成» é um substantivo: o ser a favor.'
seeking-job:
  from: 5fb76b
  labels: eu | procurar | um | emprego
  keywords: trabalho, vaga, desempregado, currículo, buscar, contratando
  glosses: "en/I'm = eu-estou : eu + estar | es/Estoy = eu-estou : estar + eu | it/Sto = eu-estou : estar + eu | pt/Estou = Estou : estar + eu | en/for = por | de/suche = procuro | fr/cherche = procuro | de/eine = uma"
  en: «For» transforma "olhar" em "procurar". «Job» é contável; "work" não levaria «a».
  tr: Sem terminação, «iş» é um emprego qualquer. O mesmo verbo também significa telefonar para alguém.
  es: Procurar é "buscar", e «buscando» não leva "por" nem "para". «Trabajo» aqui dispensa o artigo.
  de: «Stelle» é um lugar ou ponto e, daí, um posto de trabalho. "Ein Job" é mais informal, muitas vezes um bico.
  fr: «Cherche» se liga direto ao objeto, sem "pour". Na fala informal, emprego é "un boulot".
  it: «Sto» com a forma em «-ando» mostra a busca em curso, como em português. Um anúncio diria só "cerco lavoro".
  pt: Usamos o gerúndio, «procurando», como espanhol e italiano. Alemão e francês ficam no presente simples, e Portugal diz "estou à procura".
  ja: «仕事» é tanto trabalho em geral quanto emprego. «を» o marca como objeto direto.
forgot-password:
  from: e4de9f
  labels: eu | esquecer | minha | senha
  keywords: login, conta, palavra-passe, redefinir, bloqueado, acesso
  glosses: forgot = esqueci | my = minha | the = a | de:have = tenho | fr:have = tenho | pass = passe
  en: Quem fala aparece duas vezes, em «I» e em «my». «Forgot» é o passado irregular de "forget".
  tr: Cada palavra tem o seu «-m». No substantivo, ele significa "minha"; no verbo, "eu".
  es: O «-é» tônico diz "eu" e passado. Dá para fugir da culpa com "se me olvidó", como se a senha tivesse escapado sozinha.
  de: O alemão falado conta o passado com «habe» e um particípio, que espera até o fim.
  fr: '«Mot de passe» é "palavra de passe": as mesmas peças do inglês "password", na ordem inversa e ligadas por «de».'
  it: Quando o dono é óbvio, basta «la», sem o "minha". O empréstimo «password» é feminino.
  pt: A mesma «senha» serve para o site, o cartão e a fila. Inglês, alemão e francês dizem "palavra de passe", como Portugal.
  ja: A terminação informal «-ちゃった» acrescenta um "ops". O simples "wasureta" só relataria o fato.
sign-here:
  from: d70492
  labels: assinar | aqui | por favor
  keywords: assinatura, contrato, formulário, documento, rubrica, firma
  glosses: tr/imzalayın = assine | en/Sign = assine | es/Firme = assine | de/Unterschreiben = assine | fr/Signez = assine | it/Firmi = assine
  en: O g de «sign» é mudo. O que você escreve é a "signature", em que o g se ouve.
  tr: «Burayı» é "este lugar" como objeto, então você assina o lugar. O verbo vem de «imza-», assinatura.
  es: Assinar é "firmar", e o imperativo cortês termina em «-e». "Firma" é o imperativo informal e também a assinatura.
  de: Assinar é "escrever embaixo". O imperativo cortês mantém «Sie», e «bitte» se encaixa no meio.
  fr: A terminação «-ez» deixa a ordem cortês. O gn de «signez» soa como o nosso nh.
  it: «Firmi» parece o informal "tu assinas", mas como imperativo é a forma cortês. A um amigo, diga "firma".
  pt: «Assine» é parente do "sign" inglês e do "signez" francês. Espanhol e italiano preferem a raiz que temos em "firma".
  ja: A palavra inglesa "sign" vira verbo com «して», "fazer". Alguns documentos japoneses pedem um carimbo pessoal no lugar da assinatura.
who-in-charge:
  from: 45c862
  labels: quem | ser | responsável
  keywords: gerente, chefe, supervisor, encarregado, reclamação
  glosses: en:is = está | charge = cargo
  en: «In charge» é uma expressão fixa para ser o responsável, como o nosso "encarregado". Aqui «charge» não é cobrar.
  tr: «Yetki-» é autoridade, e «-li» significa "com". O interrogativo «kim» vem por último.
  es: «El encargado» é o encarregado de um lugar ou de uma tarefa. Se você sabe que é mulher, diga "la encargada".
  de: «Wer» significa "quem". «Zuständig» descreve a pessoa a quem cabe cuidar do assunto.
  fr: Com «le», o adjetivo vira substantivo e nomeia o gerente, como em português. O nosso "-ável" corresponde a «-able».
  it: «Chi» soa como o "qui" de "aqui". «Responsabile» também é um cargo, o de chefe de equipe ou de setor.
  pt: O artigo faz do adjetivo «responsável» uma pessoa, como em francês e italiano. O alemão fica só no adjetivo.
  ja: «どなた» é a forma cortês de "dare", quem. «責任者» junta "responsabilidade" e "pessoa".
need-more-time:
  from: 06ca01
  labels: nós | precisar | mais | tempo
  keywords: prazo, prorrogação, adiar, atraso, precisar
  glosses: 'have = temos | tr/ihtiyacımız = necessidade-nossa : necessidade + nossa | fr/besoin = necessidade | en/need = precisamos | de/brauchen = precisamos'
  en: «Time» é incontável neste sentido. "More times" significaria "mais vezes".
  tr: O turco diz que a "nossa necessidade" existe. A coisa necessária leva a terminação «-a», "a".
  es: A terminação «-amos» faz as vezes de "nós". Ao contrário de "precisar", «necesitamos» não pede "de".
  de: O verbo se liga direto à coisa, sem "de". «Mehr» vem antes do substantivo sem terminação.
  fr: O francês tem "necessidade de mais de tempo". Pronuncie aqui o s de «plus», ou podem entender "não mais".
  it: O sujeito é o tempo, que é necessário "a nós". Em "abbiamo bisogno di più tempo", o sujeito é "nós".
  pt: «Precisamos» exige «de» antes do substantivo. Inglês, espanhol e alemão não usam preposição aqui.
  ja: «必要» não é verbo. A frase diz que mais tempo é necessário, sem dizer para quem.
my-colleague:
  from: 20138d
  labels: esta | ser | minha | colega
  keywords: apresentar, apresentação, equipe, trabalho, companheira
  glosses: my = minha | the = a | friend-my = amiga-minha
  en: As apresentações costumam começar com «this is», e não com "she is". «Colleague» não mostra o gênero.
  tr: Colega é "amigo de trabalho", de qualquer gênero. O "minha" aparece duas vezes, em «benim» e em «-ım».
  es: Nas apresentações se usa muito «ella». «Colega» termina em a também para homem, e na Espanha também pode ser "amigo", na gíria.
  de: O neutro «das» apresenta qualquer pessoa. «Meine Kollegin» é uma mulher; um homem é "mein Kollege".
  fr: «Voici», "eis", apresenta alguém sem sujeito antes. Só «ma» mostra que a colega é mulher.
  it: «Questa», «la» e «mia» estão no feminino. «Collega» ficaria igual para um homem.
  pt: «Esta» e «minha» revelam que a colega é mulher. Em inglês, turco e japonês, nada na frase diz isso.
  ja: «こちら», "esta direção", é o jeito cortês de indicar uma pessoa. "Kore" é para coisas.
off-monday:
  from: 88e650
  labels: eu | não | trabalhar | em | segunda-feira
  keywords: folga, segunda-feira, escala, turno, dia livre
  glosses: de/arbeite = trabalho | fr/travaille = trabalho | ja/仕事 = trabalho | es/Los = os | fr/le = o | it/Il = o
  en: O plural «Mondays» indica toda semana. Os americanos muitas vezes omitem «on».
  tr: Segunda-feira é o dia depois de «pazar-», domingo. A terminação «-leri» dá "às segundas", toda semana.
  es: O artigo dispensa a preposição. «Lunes» não muda no plural, então só «los» mostra que é toda semana.
  de: O «-s» transforma o dia em advérbio, "às segundas". O verbo tem de vir em segundo lugar, por isso «ich» vem depois do verbo.
  fr: «Le lundi» é toda segunda, embora esteja no singular. Sem «le», seria só esta segunda.
  it: O artigo «il» indica hábito semanal. «Lunedì» é o dia da lua, "luna".
  pt: Contamos os dias, daí «segundas»; em inglês, espanhol, alemão, francês, italiano e japonês, esse é o dia da lua. «Às» funde preposição e artigo.
  ja: O japonês diz que, quanto à segunda, não há trabalho. O contexto mostra se é uma segunda ou todas.
good-idea:
  from: 6af604
  labels: isso | ser | uma | boa | ideia
  keywords: sugestão, plano, ótimo, concordo, proposta
  glosses: this = isto
  en: «That» retoma o que o outro acabou de dizer. «Good idea» sozinho já é uma resposta completa.
  tr: '«Bir», "uma", fica entre o adjetivo e o substantivo. Se viesse antes, seria o numeral: "uma só boa ideia".'
  es: A maioria dos adjetivos segue o substantivo, mas «buena» costuma vir antes, como o nosso "boa". «Es» dispensa sujeito.
  de: «Eine» e «gute» terminam em «-e» para concordar com o feminino «Idee», que tem a tônica na última sílaba.
  fr: «Bonne» é um dos adjetivos curtos e frequentes que costumam vir antes do substantivo. É o feminino de "bon".
  it: «È» dispensa sujeito, como o nosso "é". O acento é grave, e sem ele a palavra seria "e".
  pt: Começamos direto por «é», sem o sujeito que inglês, alemão e francês exigem. E «boa» vem aqui antes do substantivo, embora nossos adjetivos costumem vir depois.
  ja: «それ» é algo do lado de quem ouve, aqui a sugestão. O «ね» final, parecido com o nosso "né", mostra que quem fala concorda.
my-mistake:
  from: 234e18
  labels: eu | cometer | um | erro
  keywords: errei, engano, culpa, desculpa, falha, equívoco
  glosses: en:made = fiz | de:have = tenho | fr:have = tenho | fr/une = uma
  en: Nosso "fazer" pode ser "make" ou "do". Com «mistake» se usa «made», e não "did".
  tr: «Yap-» é "fazer". A terminação de passado é «-tı-», e não "-dı-", porque vem depois de p.
  es: Como em português, o erro se comete. Igualmente comum é "me equivoqué", eu me enganei.
  de: «Habe» e «gemacht» cercam o objeto. «Fehler» é qualquer erro, por menor que seja.
  fr: «Erreur» é feminino e bastante neutro. "Une faute" sugere culpa ou regra quebrada, como na ortografia.
  it: «Fatto» é o particípio irregular de "fare". O mais curto "ho sbagliato" diz o mesmo com um verbo só, como "errei".
  pt: Dizemos «cometi», como o espanhol, com um verbo que serve para erros e crimes. Nas outras seis frases, o erro se "faz".
  ja: «ミス» vem do inglês "miss". «しまいました» acrescenta que está feito e que quem fala lamenta.
share-screen:
  from: 9cf136
  labels: poder | você | compartilhar | sua | tela
  keywords: videochamada, apresentação, ecrã, partilhar, mostrar, reunião online
  glosses: your = sua | tr/paylaşabilir = compartilhar-poderia | en/Can = pode | de/Kannst = pode | fr/peux = pode | it/lo = o
  en: «Can you» aqui é um pedido, e não uma pergunta sobre capacidade. «Your» diz de quem é a tela.
  tr: «Ekran-» vem do francês "écran". Leva «-ın-» para "sua" e depois «-ı» para marcar o objeto.
  es: «Tu» sem acento significa "tua". O sujeito da pergunta é só o «-es» de «puedes».
  de: «Teilen» significa compartilhar e dividir. «Bildschirm» junta "imagem" e "anteparo".
  fr: Entre colegas, as palavras ficam na ordem da afirmação, e a voz subindo faz a pergunta, como em português.
  it: É óbvio que a tela é de quem ouve, então basta o artigo. Usa-se «lo» porque «schermo» começa com s e consoante.
  pt: Nossa «tela» é a mesma do pintor. Portugal diz "ecrã", tirado do francês, como também fez o turco.
  ja: «共有» é o substantivo "compartilhamento", e «できる» acrescenta "poder fazer". O tom ascendente substitui a partícula interrogativa.
leave-message:
  from: 78db6b
  labels: poder | eu | deixar | um | recado
  keywords: mensagem, telefone, caixa postal, ligação, recepção
  glosses: tr/bırakabilir = deixar-poderia | en/Can = posso | de/Kann = posso | fr/Puis = posso | de/eine = uma
  en: Quem liga pede para deixar, «leave», um recado, e quem atende se oferece para pegá-lo, "take".
  tr: O "eu" vem por último, preso à partícula interrogativa em «miyim». «Mesaj» dispensa o "um".
  es: «Dejar» é deixar, e «mensaje» é masculino, ao contrário de "mensagem". O que alguém repassa também se chama "recado".
  de: «Hinterlassen» é "atrás" mais "deixar". O plural de «Nachricht» também significa o noticiário.
  fr: O habitual "je peux" vira «puis-je» quando se inverte. Soa cortês e combina com uma ligação de trabalho.
  it: «Posso» é igual ao nosso. O sci de «lasciare» soa como o x de "deixar".
  pt: Separamos o «recado», que alguém repassa, da mensagem. Inglês, francês e italiano usam a mesma palavra para os dois.
  ja: Você pergunta se pode pedir um «伝言», palavras repassadas. Nada é "deixado", pois é um favor de quem ouve.
she-quit:
  from: a2700b
  labels: ela | demitir-se | o | passado | mês
  keywords: demissão, pediu as contas, saiu, emprego, aviso prévio
  glosses: 'did = fez | it/è = ela-é : ser + ela | en/quit = demitiu-se | ja/辞めた = demitiu-se'
  en: «Quit» é igual no presente e no passado. «Last month» não leva artigo nem preposição.
  tr: Nada aqui diz se quem se demitiu foi mulher ou homem. «Ay» é tanto "mês" quanto "lua".
  es: «Renunció» serve para qualquer emprego e para ele ou ela; na dúvida, acrescente "ella". A Espanha prefere "dejó el trabajo".
  de: O singular «hat» mostra que «sie» é "ela". O patrão que demite alguém usa o mesmo verbo.
  fr: Depois do substantivo, «dernier» é o mês passado. "Le dernier mois" seria o último mês.
  it: 'Como nós, o italiano "se demite": «licenziata» é demitida, não licenciada. O «-a» final é o único sinal de que é mulher.'
  pt: É o «se» que mostra que ela saiu por vontade própria, como em italiano. E, destas oito frases, só a nossa põe uma preposição, em «no», antes de "mês passado".
  ja: «先月» é uma palavra só, "mês anterior". «彼女» também pode ser "namorada", por isso muitas vezes se usa o nome.
earns-more:
  from: 6c0180
  labels: ele | ganhar | mais | do que | eu
  keywords: salário, ordenado, renda, dinheiro, remuneração
  glosses: me = mim
  en: «Than me», literalmente "do que mim", é normal na fala. A escrita formal prefere "than I do".
  tr: O papel de "do que" fica com a terminação «-den», "de". «O» pode ser "ele", "ela" ou "isso".
  es: Aqui, depois de «que», vem «yo», e não "mí", e não há o "do" do nosso "do que". «Gana» também é "vence".
  de: «Verdient» também significa "merece". Depois de «als» vem «ich», e não "mich", porque se comparam dois sujeitos.
  fr: O pronome "je" não fica sem verbo, por isso depois de «que» vem a forma tônica «moi».
  it: Antes de pronome, "do que" é «di», que em geral significa "de". «Lui» aparece porque contrasta com «me».
  pt: Nosso «do que» tem duas palavras, onde as outras sete frases têm uma palavra ou uma terminação. Em seguida vem «eu», e não "mim".
  ja: «より», "do que", vem depois da pessoa com quem ele é comparado. Faz a comparação sozinho, sem palavra para "mais".
what-you-think:
  from: 6fdad8
  labels: o que | você | achar | disso
  keywords: opinião, pensa, parecer, ponto de vista, conselho
  glosses: do = aux. | es/opina = acha | de/meinen = acha | fr/pensez = acha | ja/思います = acha
  en: Pede-se opinião com «what» e «think», que é pensar e achar. O «do» só monta a pergunta.
  tr: O verbo já termina em «-sunuz», "você". Acrescentar «siz» passa a vez ao outro, como em "e você?".
  es: «Opina» é verbo do dia a dia, como o nosso "acha". «Usted» vem depois e descarta "ele" ou "ela".
  de: «Meinen» é ter uma opinião, e «dazu» aponta o assunto. "Was meinen Sie damit?" pergunta o que a pessoa quer dizer.
  fr: O pequeno «en» significa "disso" e retoma o assunto. Sem «en», seria preciso nomear o assunto nesta pergunta.
  it: «Ne» não é negação. Significa "disso" e faz da frase um pedido de opinião sobre o que acabou de ser dito.
  pt: Opinamos com «acha», o verbo de encontrar. Inglês, francês, italiano e turco usam aqui "pensar".
  ja: O japonês pergunta «どう», "como", você pensa. É o interrogativo habitual para pedir opinião.
client-waiting:
  from: 9a08ca
  labels: o | cliente | esperar
  keywords: aguardando, freguês, visitante, recepção, hora marcada
  glosses: is = está
  en: «Client» é quem paga por um serviço profissional. Quem compra em loja é "customer".
  tr: «-iyor» mostra que a espera acontece agora. Na terceira pessoa do singular, o verbo não leva terminação de pessoa.
  es: 'Tudo como em português: «esperando» vale para a espera e para a esperança, e «-ando» é o gerúndio.'
  de: O alemão não tem a forma "está esperando", então «wartet» dá conta dela. Uma mulher é "die Kundin".
  fr: «Attend» significa "espera", e não "atende". O d final é mudo, como o t de «client».
  it: Antes do gerúndio vem «sta», e não "è". «Aspettando» é só aguardar; ter esperança é "sperare".
  pt: «Está esperando» marca a ação em curso, o que alemão e francês não fazem aqui. Portugal diz "está à espera".
  ja: O cliente recebe linguagem respeitosa mesmo quando não está ouvindo. «お待ちです» é a forma honorífica de "está esperando".
postpone-meeting:
  from: 2c809a
  labels: nós | adiar | a | reunião
  keywords: remarcar, reagendar, postergar, mais tarde, transferir
  glosses: de/Verschieben = adiemos
  en: «Postpone» é sempre passar para mais tarde. No escritório também se diz "push back", empurrar para trás.
  tr: «Ertele-» é parente de "ertesi", seguinte. A terminação «-yelim» propõe fazer isso juntos.
  es: '"Posponer" se conjuga como "poner", pôr, por isso a sugestão traz um g irregular. "Aplazar" significa o mesmo.'
  de: Aqui, pôr o verbo antes de «wir» dá o sentido de "vamos". «Verschieben» é também arrastar um móvel.
  fr: «Reportons» aqui é "adiemos", e não "relatemos". Sem o sujeito "nous", a forma vale por "vamos adiar".
  it: O verbo é «ri-», "de novo", mais "mandare", mandar. Você manda a reunião para outro dia.
  pt: «Adiar» traz um "dia" dentro de si. E «vamos» serve para sugerir e para anunciar; o inglês marca a sugestão com "let's".
  ja: «延期» se escreve "estender" e "prazo". «-ましょう» é o jeito cortês de dizer "vamos".
like-my-job:
  from: a7843b
  labels: eu | gostar | meu | trabalho
  keywords: emprego, profissão, adoro, carreira, satisfeito, gostar
  glosses: en/like = gosto | de/mag = gosto | fr/aime = gosto
  en: O sujeito é quem gosta, e não há o nosso "de". «Like» nomeia um estado, por isso raramente leva "-ing".
  tr: «Sev-» serve para gostar e amar. O turco põe sentimentos sem problema na forma contínua, «-iyor-».
  es: O sujeito é o trabalho, como em "meu trabalho me agrada". «Gusta» concorda com «trabajo», e não com quem fala.
  de: «Mag» é para coisas e pessoas. Para gostar de fazer algo, use "gern", como em "ich arbeite gern".
  fr: Com coisas, «aime» é "gosto". Com pessoas, costuma ser "amo".
  it: «Piace» significa "agrada", e o sujeito, o trabalho, vem por último. Para várias coisas, vira "piacciono".
  pt: Quem gosta é o sujeito, ao contrário do espanhol e do italiano. E, destas oito frases, só na nossa o verbo pede "de", que se funde com o artigo em «do».
  ja: «好き» é adjetivo, por isso a coisa de que se gosta leva «が». «自分の» significa "o próprio".
explain-why:
  from: 3d49b9
  labels: poder | você | explicar | por quê
  keywords: motivo, razão, esclarecer, explicação, causa
  glosses: for = por | what = quê | tr/açıklayabilir = explicar-poderia | en/Can = pode | de/Können = pode | fr/Pouvez = pode
  en: «Why» vale por uma oração inteira. Para dizer "me explicar", use "explain to me", e não "explain me".
  tr: «Neden-» é "por que" e também "motivo", por isso aceita terminações de substantivo. O verbo vem de «açık-», aberto ou claro.
  es: «Por qué», separado e com acento, é o da pergunta, em qualquer posição. Junto e sem acento, é o da resposta.
  de: «Warum» conta como uma oração à parte, por isso pode vir depois do verbo final. «Erklären» vem de "klar", claro.
  fr: «Pourquoi» é «pour-», "por", e «-quoi», "quê", escritos juntos.
  it: «Perché» serve para a pergunta e para a resposta, sempre com a mesma grafia.
  pt: O nosso «por quê» muda de grafia conforme a posição, ganhando acento no fim da frase. Portugal escreve "porquê".
  ja: O japonês pede o «理由», o motivo. «もらえますか» pergunta se quem fala pode receber a explicação como um favor.
call-when-finish:
  from: 388cec
  labels: eu (ligar) | ligar | quando | eu (terminar) | terminar
  keywords: telefonar, telefone, acabar, mais tarde, depois do trabalho
  glosses: es:I-finish = termine | en/finish = termino | de/rufe = ligo
  en: As duas ações são futuras, mas só a principal leva "will". Depois de «when», o presente «finish» faz o papel do nosso "terminar".
  tr: A terminação «-ince» significa "quando", e sua oração vem primeiro. Ela não mostra pessoa nem tempo, que se deduzem de «ararım».
  es: Quando «cuando» aponta para o futuro, usa-se o presente do subjuntivo, «termine», e não "terminar". "Cuando termino" seria um hábito.
  de: «Wenn» manda o verbo «bin» para o fim da oração. Significa "quando" e "se"; já "wann" pergunta em que momento.
  fr: O francês mantém o futuro depois de «quand». «J'aurai fini», "terei terminado", mostra que terminar vem antes.
  it: Na fala do dia a dia, as duas orações ficam no presente, ligadas por «quando». Cada verbo diz "eu" com o seu «-o».
  pt: Depois de «quando», «terminar» é futuro do subjuntivo, como "fizer". Nenhuma das outras sete frases usa esse tempo.
  ja: A terminação «-たら» significa "quando" ou "assim que" e fecha sua oração, que vem primeiro. Em outras frases pode ser "se".
know-someone-here:
  from: fd8d6b
  labels: eu | conhecer | alguém | que | trabalhar | aqui
  keywords: contato, funcionário, indicação, conhecido, empresa
  glosses: works = trabalha | en/know = conheço | de/kenne = conheço | fr/connais = conheço | ja/知っています = conheço
  en: «Who» abre uma oração que descreve «someone». É o sujeito de «works», por isso não pode ser omitido.
  tr: A terminação «-an» faz o papel de "que". A descrição inteira, «burada çalışan», vem antes da pessoa.
  es: A ligação é «que», como em português, e "quien" estaria errado aqui. A novidade é o «a», que marca uma pessoa como objeto.
  de: «Der» parece o artigo, mas aqui significa "que". Vem depois de vírgula e manda «arbeitet» para o fim da oração.
  fr: O relativo é «qui» porque faz o papel de sujeito de «travaille». Para um objeto, seria "que".
  it: «Che» liga a oração, para pessoas e coisas; na pergunta, "quem" é "chi". «Qui» significa "aqui".
  pt: Um só «que» serve para pessoas e coisas, sujeito e objeto. O francês escolhe conforme a função, e o alemão, também conforme o gênero.
  ja: Nenhum "que" liga as orações. «ここで働く», "trabalha aqui", simplesmente fica antes de «人», pessoa.
