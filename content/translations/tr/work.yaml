call-tomorrow:
  from: a3ca20
  labels: -ebilmek | sen | aramak | beni | yarın
  keywords: telefon, telefon etmek, çaldırmak, sonra, ulaşmak
  glosses: would = geniş-zaman | ja/電話して = telefon-etmek
  en: «Could» başa gelince cümle soru olur; "can" kelimesinden daha naziktir.
  tr: 'İngilizce ve Almancada başa gelen iki anlam Türkçede sondadır: yeterlik «-abil-» ekinde, "sen" ise soru ekinin üzerinde.'
  es: «Podrías» kelimesinin eki "sen" anlamını verir; «-me» (beni) mastara bitişir.
  de: «Könntest» soruyu açar, «anrufen» sona gider. Arkadaşlar "rufst du mich morgen an?" diye de sorar; o zaman fiil ikiye ayrılır.
  fr: Yer değiştiren fiil ile özne kısa çizgiyle bağlanır. «M'» (beni), ait olduğu fiilin önüne gelir.
  it: Mastar sondaki e'yi atıp «-mi» (beni) alır. "Mi potresti chiamare" de aynı ölçüde doğrudur.
  pt: Sıra düz cümledeki gibidir; soru olduğunu ses tonu gösterir. Portekiz'de "ligar-me" denir.
  ja: Aranma iyiliğini alıp alamayacağınızı sorarsınız. Kimin kimi arayacağını «もらえる» belli eder.
work-from-home:
  from: a1f6f4
  labels: ben | çalışmak | -den | ev
  keywords: uzaktan çalışma, ofis, iş, evde, hibrit
  glosses: the-home-of = evinde | me = ben | ja/仕事 = iş
  en: «Home» burada ne artikel ne de "my" (benim) alır. Geniş zaman, bunun her zamanki düzeniniz olduğunu gösterir.
  tr: 'İki kelimede dört anlam vardır ve sıra İngilizcedekinin tam tersidir: ev, «-den», çalışmak, ben.'
  es: Artikelsiz «casa» kendi eviniz demektir. «Trabajo» isim olarak "iş"tir ama burada "çalışıyorum" anlamındadır.
  de: «Von» ile «aus», «zu Hause» (evde) sözünü iki yandan sarar. Birçok kişi "ich arbeite im Homeoffice" der.
  fr: «Chez», "birinin evinde" demektir; bu yüzden ardından burada bir kişi zamiri gelir. Uzaktan çalışmanın adı "le télétravail"dır.
  it: «Da casa» artikel istemez. İtalyanlar uzaktan çalışmaya İngilizce kelimelerle "smart working" de der.
  pt: Yalın «casa» kendi evinizdir; "da casa" belli bir evi gösterirdi. Brezilyalılar "faço home office" de der.
  ja: '"Evden" değil "evde" çalışılır; «で» eylemin yerini gösterir. «しています» süregelen bir düzeni anlatır.'
have-question:
  from: c2ff5d
  labels: ben | sahip olmak | bir | soru
  keywords: sormak, merak, bilgi almak, toplantı, bir şey soracağım
  glosses: I-have = sahibim | it/Ho = sahibim
  en: 'İngilizcede "sorum var" yerine "bir soruya sahibim" denir: «have». Soruyu sormak ise "ask" fiiliyle söylenir.'
  tr: Buradaki Avrupa dilleri "sahip olmak" fiilini kullanır. Türkçe, «-m» ekiyle "benim" der ve sorunun var olduğunu söyler.
  es: Sorduğunuz şey «pregunta» olur. İngilizce "question" kelimesine benzeyen "cuestión" ise konu, mesele demektir.
  de: '"Var" yerine «habe» (sahibim) kullanılır. Daha çekingen bir söyleyiş için "hätte" deyin: bir sorum olacaktı.'
  fr: «Question» İngilizcedeki gibi yazılır ama qu, k okunur. Soru sormak "poser une question" olur.
  it: «Domanda» sıradan bir sorudur. İş başvurusu anlamına da gelebilir.
  pt: «Pergunta», birine sorduğunuz sorudur. Bir şeyi anlamayan Brezilyalılar çoğu kez "uma dúvida" (bir kuşkum) var der.
  ja: Türkçedeki gibi özne sorudur ve onun var olduğu söylenir. «質問» tek bir soru mu, birkaç soru mu olduğunu göstermez.
what-job:
  from: 5bed00
  labels: ne | siz | yapmak | iş
  keywords: meslek, kariyer, geçim, mesleğiniz ne, uğraş
  glosses: 'pt/trabalha = çalışmak | es/trabaja = çalışıyorsunuz : çalışmak + siz'
  en: 'İlk «do» soruyu kuran yardımcı fiildir. İkincisi asıl fiildir: yapmak.'
  tr: Türkçe, İtalyanca gibi doğrudan "ne iş" diye sorar; araya "için" ya da "olarak" girmez. «Ne» varken soru eki gerekmez.
  es: Kelimesi kelimesine "nede çalışıyorsunuz?" denir; «en», «qué» kelimesinden önce gelmelidir. "¿A qué se dedica?" da yaygındır.
  de: «Beruflich», "Beruf" (meslek) kelimesinden türemiş bir zarftır. O olmasa şu anda ne yaptığını sormuş olurdunuz.
  fr: «Comme» (olarak), soruyu işin türüne daraltır. "Dans la vie" (hayatta) ne yaptığınız da sorulur.
  it: «Che lavoro», Türkçedeki gibi "ne iş" demektir. Kibar «fa» üçüncü kişi çekimidir; arkadaşa "fai" denir.
  pt: Brezilyalılar "ne ile" çalıştığınızı sorar. «Quê» cümle sonunda vurgulanır ve şapka alır.
  ja: Japonca "işiniz ne?" diye sorar. İşin dinleyene ait olduğunu saygı ön eki «お-» gösterir.
am-teacher:
  from: c2d4dc
  labels: ben | olmak | öğretmen
  keywords: meslek, iş, okul, hoca, eğitimci
  en: İngilizcede burada meslek adından önce «a» (bir) gerekir. «Teacher», Türkçedeki gibi kadın için de erkek için de aynıdır.
  tr: Özne ile fiilin işini tek başına «-im» görür. Vurgu bu eke kayarsa kelime "benim öğretmenim" anlamına gelir.
  es: Meslek adı burada artikel almaz; erkekler "profesor" der. İlkokul öğretmenine genellikle "maestra" denir.
  de: «-in» eki kadını gösterir; erkekler "Lehrer" der. Meslek adı burada, Türkçedeki gibi "bir" olmadan söylenir.
  fr: Meslek, «suis» fiilini bir sıfat gibi artikelsiz izler. Erkekler "enseignant" der; sondaki t okunmaz.
  it: «Insegnante» kadın için de erkek için de aynıdır. "Faccio l'insegnante" (öğretmenlik yapıyorum) da yaygındır.
  pt: «Professora» anaokulundan üniversiteye her düzeyde ders verebilir; yalnızca profesör demek değildir. Erkekler "professor" der.
  ja: «教師» mesleğin yansız adıdır. "Sensei", "hocam" gibi bir saygı sözüdür; başkaları için kullanmak daha uygundur.
send-file:
  from: ecffd6
  labels: göndermek | bana | artikel | dosya
  keywords: belge, ek, e-posta, iletmek, yollamak, atmak
  glosses: me = bana | en/Send = gönder | de/Schick = gönder | fr/Envoie = gönder | pt/manda = gönder | ja/送って = gönder
  en: 'Fiilin hemen ardındaki «me», edat almadan "bana" demektir. Sona geçerse edat ister: "send the file to me".'
  tr: 'Belli bir dosyadan söz edildiğini artikel değil, «-yı» eki gösterir. Buradaki Avrupa dillerinde başta duran emir Türkçede sondadır: «gönder».'
  es: «-me» (bana) emrin sonuna bitişir. Aksan işareti vurgunun ilk hecede kaldığını gösterir.
  de: Alıcı "mich" (beni) değil, «mir» (bana) olur. «Datei» dijital dosyadır; kâğıt dosyaya "Akte" denir.
  fr: Olumlu emirden sonra "me", «moi» olur ve fiile kısa çizgiyle bağlanır.
  it: «File» İngilizceden alınmıştır ve "fayl" okunur. «-mi» (bana) emre bitişik yazılır.
  pt: Brezilya'da konuşma dilinde cümle rahatça «me» ile başlar. Portekiz'de "manda-me o ficheiro" denir.
  ja: Cümleyi «-て» biçimiyle bitirmek dostça bir ricadır. Başkasını anmadıkça dosyanın size gönderileceği anlaşılır.
got-email:
  from: bba9b9
  labels: siz | almak | benim | e-posta
  keywords: mail, mesaj, ileti, gelen kutusu, ulaştı mı
  glosses: arrived = ulaştı
  en: Geçmiş zamanı «did» taşır; bu yüzden «get» yalın kalır. "Receive" daha resmîdir.
  tr: Buradaki Avrupa dillerinde ayrı yazılan "benim" Türkçede ektir. Bu geçmiş zamanda "siz" fiilde kalır; soru eki «mı» eksiz gelir.
  es: «Correo», "correo electrónico" sözünün kısasıdır. Yeni olmuş bir şey için İspanya'da "¿ha recibido?" yeğlenir.
  de: 'Fiilin iki parçası soruyu çerçeveler: «haben» başta, «bekommen» (almak) sonda.'
  fr: «Vous» ile yalnızca yardımcı fiil «avez» yer değiştirir. Quebec'te e-postaya "courriel" denir.
  it: '«Email» İtalyancada dişildir; "benim" de burada artikelle kullanılır: «la mia».'
  pt: «Recebeu», "aldınız" gibi tek kelimedir. Evet demek için genellikle "recebi" (aldım) denir.
  ja: İki kişiyi de anmadan e-postanın ulaşıp ulaşmadığını sorarsınız. «メール» kâğıt mektup değil, elektronik postadır.
meeting-started:
  from: a31c62
  labels: artikel | toplantı | başlamak
  keywords: başlangıç, geç kalmak, konferans, görüşme, sürüyor
  glosses: es:started = başladı | pt:started = başladı | ja:started = başladı
  en: '«Has started» geçmişi şimdiye bağlar: toplantı başlamıştır ve şu anda sürmektedir.'
  tr: Birkaç dil bu haberi yardımcı fiille verir; Türkçede «-dı» yeter. «Toplantı» da "toplanmak" fiilinden gelir.
  es: «Ya», basit geçmişe "başladı bile" anlamını katar. Böyle haberlerde özne çoğu kez fiilden sonra gelir.
  de: «Besprechung», "sprechen" (konuşmak) fiilinden gelir ve görüşme demektir. Birçok ofiste kısaca "das Meeting" denir.
  fr: «Réunion» her türlü iş toplantısıdır. Fransızca "meeting" ise bizdeki gibi genellikle siyasi mitingdir.
  it: Bu fiil burada nesnesiz olduğu için «è» yardımcı fiilini alır. «Iniziata» da dişil «riunione» kelimesine uyar.
  pt: 'Burada doğrusu basit geçmiştir: «começou». Yardımcı fiilli "tem começado", yinelenip duran bir şeyi anlatırdı.'
  ja: «始まりました» "başladı" demektir. Toplantıyı siz başlatsaydınız fiil "hajimemashita" olurdu.
cannot-hear:
  from: 9a8be7
  labels: ben | -ebilmek | -me (olumsuzluk) | duymak | seni
  keywords: ses gelmiyor, mikrofon, sessizde, bağlantı, arama, işitmek
  glosses: en/can't = -emez
  en: İngilizce duyu fiilleriyle "can" (-ebilmek) kullanmayı sever. «Hear» duymak, "listen" ise dinlemektir.
  tr: 'İngilizce ve Almancada ayrı bir fiil olan yeterlik, Türkçede olumsuzluk eki «-mı-» önündeki tek bir ünlüdür: «-a-».'
  es: '"-ebilmek" gerekmez. "Escuchar" dinlemek diye öğretilir ama telefonda çoğu kez "oír" gibi duymak anlamına gelir.'
  de: «Kann» ikinci sırayı alır ve «hören» fiilini sona yollar; «nicht» onun hemen önünde durur.
  fr: Fransızca kısaca "seni duymuyorum" der. «Ne» ile «pas», fiille birlikte «t'» nesnesini de arasına alır.
  it: «Sento», "hissediyorum" ve "kokusunu alıyorum" anlamlarına da gelir. Telefonda duymayı anlatır ve "-ebilmek" istemez.
  pt: «Consigo», başarmak anlamındaki "-ebilmek"tir. "Não posso" şu anda uygun olmadığınızı düşündürürdü.
  ja: '"Sesin gelmiyor" sözündeki gibi özne sestir. «聞こえない» "duyulmuyor" demektir; yeterlik fiilin anlamında vardır.'
busy-today:
  from: 4d6c65
  labels: ben | olmak | çok | meşgul | bugün
  keywords: meşgulüm, işim çok, vaktim yok, program, koşturma
  glosses: 'tr/yoğunum = yoğunum : yoğun + ben'
  en: «Busy», "bizi" diye okunur. Türkçedeki "yoğun" gibi, kalabalık bir cadde ya da dolu bir gün için de kullanılır.
  tr: 'Türkçe burada "meşgul" yerine, trafiğe de yakışan "yoğun" sıfatını seçer. Özne ile fiilin yerini tek bir ek tutar: «yoğunum».'
  es: Yoğunluk geçici bir durum olduğu için "soy" değil, «estoy» kullanılır. Kadınlar "ocupada" der.
  de: «Heute» ortada, sıfattan önce durur. "Ich habe viel zu tun" (yapacak çok işim var) da aynı ölçüde yaygındır.
  fr: «Aujourd'hui» kesme işaretine rağmen tek kelimedir. Kadınlar "occupée" yazar; okunuş aynıdır.
  it: «Impegnato», "impegni"niz, yani verilmiş sözleriniz ve işleriniz olduğunu anlatır. Kadınlar "impegnata" der.
  pt: Brezilya'da konuşurken «estou» kısalıp "tô" olur. Kadınlar "ocupada" der ama «muito» değişmez.
  ja: «忙しい» tek başına yüklem olur ve samimi bir cümleyi bitirebilir. «すごく», konuşma dilinde "çok" demektir.
take-break:
  from: 6997b0
  labels: biz | vermek (mola) | bir | mola
  keywords: ara vermek, dinlenmek, teneffüs, kahve molası, soluklanmak
  glosses: 'us = biz | let = hadi | one = insan | en/take = almak | es/Tomemos = alalım : almak + -elim'
  en: «Let's» içindeki «-'s», "is" değil "us" (bizi) kısaltmasıdır. İngilizce mola için "vermek" yerine «take» (almak) der.
  tr: Mola İngilizcede "alınır", Almancada "yapılır"; Türkçede verilir. Öneriyi de «-elim» eki yapar.
  es: 'Öneriyi tek bir ünlü yapar: "tomamos" alıyoruz, «tomemos» alalım demektir. Mola için burada "vermek" yerine "almak" denir.'
  de: Mola "yapılır" ve fiil sona gelir. «Lass» tek bir arkadaşa söylenir; birkaç kişiye "lasst" dersiniz.
  fr: «On», konuşma dilinde "biz"dir; öneri de soruyla yapılır. "Faisons une pause" biraz daha resmîdir.
  it: «Facciamo» hem "yapıyoruz" hem "yapalım" demektir. İkisini yalnızca durum ve ses tonu ayırır.
  pt: «Vamos» aslında "gidiyoruz" demektir ama burada, mastardan önce "-elim" anlamını verir. Kimsenin bir yere gitmesi gerekmez.
  ja: Mola "yapılır". «しよう», "yapalım" gibi dinleyeni de işe katar; "biz" demeye gerek kalmaz.
finish-by-friday:
  from: ae4e7f
  labels: ben | bitirmek | onu | -e kadar (en geç) | cuma
  keywords: son tarih, teslim, tamamlamak, yetiştirmek, hazır
  glosses: future = geniş-zaman
  en: '«By» son tarihi koyar: en geç cuma. "Until" ise cumaya kadar süren bir işi anlatır. Türkçede ikisi de "-e kadar"dır.'
  tr: «Kadar» ismin ardından gelir ve ondan «-ya» ekini ister. Söz verirken gelecek zaman yerine geniş zaman («-ir-») kullanılabilir.
  es: Son tarih «para» (için) ile söylenir. Gün adı burada artikel alır ve küçük harfle yazılır.
  de: «Mache» ile «fertig» birlikte "bitirmek" demektir. «Bis Freitag» geleceği gösterdiği için şimdiki zaman yeter.
  fr: «D'ici» (buradan), şu an ile son tarih arasındaki süreyi ölçer. Nesne «le» fiilden önce gelir.
  it: «Entro» son tarih bildirir; cuma günü de süreye dâhildir. Vurgulu «-ò», "-eceğim" demektir.
  pt: Günler pazardan başlayarak sayılır; cuma "sexta-feira", kısaca «sexta» (altıncı) olur. Söz, şimdiki zamanla verilir.
  ja: «まで» tek başına, o güne kadar süren bir işi anlatır. «に» eklenince "en geç" anlamını kazanır.
printer-broken:
  from: ba2e6d
  labels: artikel | yazıcı | -me (olumsuzluk) | çalışmak
  keywords: bozuk, arıza, çıktı, yazdırmak, kâğıt sıkıştı, ofis
  en: "Türkçedeki gibi insan da makine de çalışır: «work». Üçüncü kişi eki s, «doesn't» üzerine geçer; asıl fiil yalın kalır."
  tr: Türkçede insanlar da makineler de "çalışır"; İspanyolca ve Almanca bu ikisini ayırır. «Yazıcı» ise «yaz-» kökünden gelir.
  es: Makineler için «funciona» denir. "Trabaja" ise bir işte çalışan insan içindir.
  de: «Nicht» fiilden sonra gelir. Konuşmada sık sık "geht nicht" (gitmiyor) dendiğini duyarsınız.
  fr: 'Fransızcada çalışan makine "yürür": «marche». "Ne fonctionne pas" biraz daha resmîdir.'
  it: «Stampante», "stampare" (basmak) fiilinden gelir. Makine için "lavora" değil, «funziona» deyin.
  pt: Baştaki «a» dişil artikeldir. Yeni çıkan bir arıza için Brezilyalılar çoğu kez "não está funcionando" der.
  ja: Çalışmayan makine "hareket etmez". İnsanların çalışmasını anlatan "hataraku", yazıcı için kullanılmaz.
agree-with-you:
  from: bcb804
  labels: ben | hemfikir olmak | ile | siz
  keywords: haklısınız, aynı fikirdeyim, kesinlikle, doğru, bence de
  glosses: to-you = size | de:to = ön-ek
  en: «Agree» başlı başına bir fiildir; önüne "am" gelmez. Kişi "-e" ile değil, «with» (ile) ile bağlanır.
  tr: İngilizce ve İspanyolcada biri "ile" hemfikir olunur. Türkçede ise ona "katılırsınız"; bağlantıyı «-e» eki kurar.
  es: 'Katıldığınızı üç kelimeyle söylersiniz: «estoy de acuerdo». «De acuerdo» tek başına "tamam" demektir.'
  de: '"Zustimmen" fiili ikiye ayrılıp kişiyi arasına alır. «Ihnen», tıpkı "size" gibi, kibar "Sie" zamirinin yönelme durumudur.'
  fr: Hemfikirlik, içinde bulunulan bir durumdur. «D'accord» cinsiyete göre değişmez; tek başına "tamam" demektir.
  it: «Lei» kadına da erkeğe de söylenen kibar "siz"dir. Kadın için "o" anlamına da geldiğinden çoğu kez büyük harfle yazılır.
  pt: 'Tek fiil yeter: «concordo». Karşıtı için ön ek değişir: "discordo".'
  ja: «私も» (ben de), dinleyeni anmadan sizi onun yanına koyar. «賛成», bir şeyden yana olmayı anlatan bir isimdir.
seeking-job:
  from: 5fb76b
  labels: ben | aramak | bir | iş
  keywords: işsiz, iş ilanı, başvuru, istihdam, eleman, kadro
  en: «For», bakmayı aramaya çevirir. «Job» sayılabilir; "work" olsaydı «a» almazdı.
  tr: Eksiz «iş» herhangi bir iş demektir; İngilizce ve Almanca burada "bir" der. Türkçede telefon etmek de aynı fiille söylenir.
  es: «Buscando» nesnesini edatsız alır; "por" ya da "para" eklemeyin. «Trabajo» burada Türkçedeki gibi artikelsizdir.
  de: «Stelle» yer, dolayısıyla kadro demektir. "Ein Job" daha gündeliktir ve çoğu kez ek iştir.
  fr: «Cherche» nesnesini doğrudan, edatsız alır. Gündelik dilde işe "un boulot" denir.
  it: «Sto» ile «-ando» biçimi, "-yor" gibi aramanın sürdüğünü gösterir. İş arayanlar ilana kısaca "cerco lavoro" yazar.
  pt: «Estou» ile «procurando» birlikte "arıyorum" demektir. Portekiz'de "estou à procura de emprego" denir.
  ja: «仕事», "iş" gibi hem yapılan çalışmayı hem de kişinin görevini karşılar. «を» onun nesne olduğunu gösterir.
forgot-password:
  from: e4de9f
  labels: ben | unutmak | benim | şifre
  keywords: parola, giriş, hesap, sıfırlamak, PIN
  glosses: pass = geçiş
  en: 'İngilizce sizi iki ayrı kelimeyle anar: «I» ve «my». «Forgot», "forget" fiilinin düzensiz geçmiş biçimidir.'
  tr: 'İki kelimede de bir «-m» vardır: isimde "benim", fiilde "ben" yerine geçer. İngilizce bunlar için iki ayrı kelime ister.'
  es: Vurgulu «-é» hem "ben"i hem geçmişi bildirir. "Se me olvidó" (aklımdan çıktı) diyerek suçu üstünüzden atabilirsiniz.
  de: Konuşma dilinde bu fiilin geçmiş zamanı «habe» ve ortaçla kurulur; ortaç sona kadar bekler.
  fr: «Mot de passe», "geçiş kelimesi" demektir. Türkçenin tersine asıl isim başta durur; ötekine «de» ile bağlanır.
  it: Sahibi belliyse «la» yeter, "benim" demek gerekmez. İngilizceden alınan «password» dişildir.
  pt: Brezilya'da «senha» kart şifresi ve sıra numarası anlamlarına da gelir. Portekiz'de "palavra-passe" denir.
  ja: Samimi «-ちゃった» eki bir "tüh" havası katar. Düz "wasureta" yalnızca olanı bildirirdi.
sign-here:
  from: d70492
  labels: imzalamak | burada | lütfen
  keywords: imza atmak, sözleşme, form, belge, evrak
  glosses: you = siz | at = -e | en/Sign = imzalayın | es/Firme = imzalayın | de/Unterschreiben = imzalayın | fr/Signez = imzalayın | it/Firmi = imzalayın | pt/Assine = imzalayın | ja/サインして = imzalayın | ja/ここ = bura
  en: «Sign» kelimesinde g okunmaz. Attığınız imzanın adı "signature"dır; orada g duyulur.
  tr: 'Buradaki Avrupa dilleri "burada" der; Türkçe o yeri nesne yapar: «burayı». «İmzalayın» fiili de "imza" isminden türer.'
  es: Bu fiilin kibar emri «-e» ile biter. "Firma" samimi emirdir; isim olarak da şirket anlamının yanında "imza" demektir.
  de: «Unterschreiben», "altına yazmak" demektir. Kibar emirde «Sie» söylenir; «bitte» araya girer.
  fr: «-ez» eki, "-in" gibi emri kibarlaştırır. «Signez» kelimesindeki gn, "banyo" kelimesindeki ny gibi okunur.
  it: «Firmi», "imzalıyorsun" ile aynı görünür ama emir olarak kibar biçimdir. Arkadaşa "firma" deyin.
  pt: «Assine», "imzalayın" demektir. İnternet sitelerinde "abone olun" anlamına da gelir.
  ja: İngilizce "sign", «して» (etmek) ile fiil olur; tıpkı "imza etmek" gibi. Japonya'da bazı evraklarda imza yerine kişisel mühür istenir.
who-in-charge:
  from: 45c862
  labels: kim | olmak | yetkili
  keywords: müdür, patron, sorumlu, amir, şikâyet
  glosses: charge = sorumluluk
  en: «In charge», sorumlu olmayı anlatan bir kalıptır. Burada ücret ya da şarj anlamı yoktur.
  tr: Buradaki Avrupa dillerinde soru kelimesi baştadır; Türkçede «kim» sondadır. Aradaki "olmak" fiiline de gerek yoktur; "yetki" ile «-li» özneyi kurar.
  es: «El encargado», bir yerin ya da işin emanet edildiği kişidir. Kadın olduğunu biliyorsanız "la encargada" deyin.
  de: «Wer», "kim" demektir ve başa gelir. «Zuständig», o konuya bakmakla görevli kişiyi anlatır.
  fr: '"Sorumlu" sıfatı, «le» ile yönetici anlamında bir isim olur. İngilizce "responsible" kelimesinin tersine a ile yazılır: «-able».'
  it: '«Chi», "ki" diye okunur. «Responsabile» aynı zamanda bir unvandır: ekip ya da birim sorumlusu.'
  pt: 'Kadın için yalnızca artikel değişir: "a responsável". Bu kelime çocuğun velisi için de kullanılır.'
  ja: «どなた», "dare" (kim) kelimesinin nazik biçimidir. «責任者», "sorumluluk" ile "kişi" kelimelerini birleştirir.
need-more-time:
  from: 06ca01
  labels: biz | ihtiyaç duymak | daha fazla | zaman
  keywords: ek süre, vakit, uzatma, gecikme, son tarih
  glosses: 'have = sahip | fr/besoin = ihtiyaç | tr/ihtiyacımız = ihtiyacımız : ihtiyaç + bizim'
  en: «Time» bu anlamda sayılamaz. "More times", "daha çok kez" demek olurdu.
  tr: İngilizce ve Almancada özne "biz"dir; Türkçede ise «ihtiyacımız» kelimesidir. Gereken şey «-a» ekini alır.
  es: «-amos» eki "biz" yerine geçer. «Tiempo» aynı zamanda "hava durumu" demektir.
  de: '"İhtiyacı olmak" tek bir fiildir: «brauchen». «Mehr», ardından hangi isim gelirse gelsin ek almaz.'
  fr: Türkçedeki gibi "ihtiyacımız var" denir. «Plus» kelimesindeki s'yi burada okuyun; yoksa "artık yok" diye anlaşılabilir.
  it: '"Bize zaman lazım" sözündeki gibi özne zamandır. "Abbiamo bisogno di più tempo" ise "biz"i özne yapar.'
  pt: «Precisamos», "ihtiyacımız var" demektir. İsimden önce «de» ister.
  ja: «必要» fiil değildir. Cümle, kime olduğunu söylemeden daha fazla zamanın gerekli olduğunu bildirir.
my-colleague:
  from: 20138d
  labels: bu | olmak | benim | iş arkadaşı
  keywords: meslektaş, tanıştırmak, ekip, mesai arkadaşı, takdim
  en: Birini tanıştırırken genellikle "she is" yerine «this is» (bu) denir. «Colleague» cinsiyet göstermez.
  tr: '"Benim" iki kez söylenir: «benim» kelimesiyle ve «-ım» ekiyle. Almanca ve İtalyancanın tersine, kişinin kadın mı erkek mi olduğu anlaşılmaz.'
  es: Tanıştırırken çoğu kez «ella» (kadın için "o") denir. «Colega» erkek için de a ile biter; İspanya'da "kanka" anlamına da gelebilir.
  de: Cinsiyetsiz «das» ile herkes tanıştırılabilir. «Meine Kollegin» kadındır; erkek için "mein Kollege" denir.
  fr: «Voici» (işte), önüne özne almadan birini tanıtır. Kişinin kadın olduğunu yalnızca «ma» gösterir.
  it: «Questa», «la» ve «mia» dişildir. «Collega» ise erkek için de aynı kalırdı.
  pt: «Minha» konuşana değil, iş arkadaşına uyar. «Colega» sınıf arkadaşı da olabilir.
  ja: «こちら» (bu taraf), bir kişiyi göstermenin kibar yoludur. "Kore" (bu) eşyalar içindir.
off-monday:
  from: 88e650
  labels: ben | -me (olumsuzluk) | çalışmak | -de | pazartesi
  keywords: izin günü, boş gün, tatil, vardiya, hafta içi
  glosses: ja/仕事 = iş
  en: Çoğul «Mondays», "pazartesileri" gibi her haftayı anlatır. Amerikalılar «on» edatını çoğu kez atar.
  tr: Gün adı edat ya da artikel istemez; "her hafta" anlamını «-leri» verir. İngilizce ve Japoncada "Ay günü" olan pazartesi, Türkçede "pazar ertesi"dir.
  es: Gün adı burada edat değil, artikel alır. «Lunes» çoğulda değişmez; her hafta olduğunu yalnızca «los» gösterir.
  de: «-s» eki, "-leri" gibi gün adını zarf yapar. Düz cümlede çekimli fiil ikinci sırada durur; bu yüzden «ich» onun arkasına geçer.
  fr: «Le lundi» tekil olsa da "her pazartesi" demektir. «Le» olmasa yalnızca bu pazartesi anlaşılırdı.
  it: «Il» artikeli bunu haftalık bir alışkanlık yapar. «Lunedì», Ay'ın ("luna") günüdür.
  pt: Pazartesi "ikinci" gündür; tam adı "segunda-feira"dır. «Às», bir edatla çoğul artikelin kaynaşmasıdır.
  ja: Japonca "pazartesi iş yok" der. Tek bir pazartesi mi, hepsi mi olduğu bağlamdan anlaşılır.
good-idea:
  from: 6af604
  labels: bu | olmak | bir | iyi | fikir
  keywords: öneri, plan, harika, mantıklı, teklif
  en: «That», karşınızdakinin az önce söylediğini gösterir. Kısaca «good idea» demek de tam bir yanıttır.
  tr: Buradaki Avrupa dillerinde sıfattan önce gelen «bir», Türkçede sıfatla ismin arasına girer. Başa alınsa sayı gibi anlaşılabilirdi.
  es: Sıfatların çoğu isimden sonra gelir ama «buena» genellikle önde durur. «Es» özne istemez.
  de: «Eine» ve «gute», dişil «Idee» kelimesine uyarak «-e» ile biter. İsmin vurgusu son hecededir.
  fr: «Bonne», isimden önce gelen birkaç kısa sıfattan biridir. "Bon" sıfatının dişilidir.
  it: «È» tek başına "o ...-dir" demektir. Vurgu işareti olmasa "ve" anlamına gelirdi.
  pt: «Boa», "bom" sıfatının dişilidir. Arkadaşlar arasında iyi bir öneriye kısaca «boa» denebilir.
  ja: «それ» dinleyenin tarafındaki şeyi, burada onun önerisini gösterir. Sondaki «ね» aynı duyguyu paylaştığınızı belli eder.
my-mistake:
  from: 234e18
  labels: ben | yapmak | bir | hata
  keywords: yanlış, kusur, özür, yanılmak, benim suçum
  glosses: en:made = yaptı
  en: İngilizcede "yapmak", yerine göre "make" ya da "do" olur. Hata için "make" kullanılır; «made» onun geçmiş biçimidir.
  tr: İngilizcenin "make" ve "do" diye ayırdığını tek başına «yap-» karşılar. Geçmiş zaman eki, p'den sonra geldiği için «-tı-» olur.
  es: 'Hata için "yapmak" yerine, suç için de kullanılan "işlemek" fiili seçilir: «cometí». "Me equivoqué" (yanıldım) da aynı ölçüde yaygındır.'
  de: «Habe» ile «gemacht» nesneyi arasına alır. «Fehler», ne kadar küçük olursa olsun her türlü hatadır.
  fr: «Erreur» dişildir ve oldukça yansızdır. "Une faute" ise kabahati ya da yazım yanlışı gibi bir kural ihlalini düşündürür.
  it: «Fatto», "fare" fiilinin düzensiz ortacıdır. Daha kısa olan "ho sbagliato" aynı şeyi tek fiille söyler.
  pt: «Cometi» (işledim) suçlar için de hatalar için de kullanılır. Hızlı konuşmada "eu errei" yeter.
  ja: «ミス», İngilizce "miss" kelimesinden gelir. «しまいました», işin olup bittiğini ve pişman olduğunuzu anlatır.
share-screen:
  from: 9cf136
  labels: -ebilmek | sen | paylaşmak | senin | ekran
  keywords: görüntülü görüşme, sunum, slayt, göstermek, çevrim içi toplantı
  glosses: would = geniş-zaman | can-you = -ebilirsin
  en: «Can you» burada yeteneği sormaz, bir ricadır. «Your» (senin) atılamaz.
  tr: '"Ekran" Fransızca "écran" kelimesinden gelir. İngilizce ve Almancada ayrı yazılan "senin" «-ın-» ekidir; ardından nesneyi gösteren «-ı» gelir.'
  es: Vurgu işareti olmayan «tu», "senin" demektir. "Sen" anlamını ise «puedes» kelimesinin «-es» eki verir.
  de: «Teilen» hem paylaşmak hem bölmektir. «Bildschirm», "resim" ile "perde" kelimelerinden oluşur.
  fr: İş arkadaşları arasında düz cümle sırası korunur; soruyu yükselen ses yapar. Bizdeki "ekran", «écran» kelimesinden gelir.
  it: Ekranın kimin olduğu belli olduğundan artikel yeter. «Schermo», s ve bir ünsüzle başladığı için artikel «lo» olur.
  pt: «Tela» aynı zamanda ressamın tuvalidir. Portekiz'de "partilhar o ecrã" denir.
  ja: «共有» "paylaşım" anlamında bir isimdir; «できる» "yapabilmek" anlamını ekler. Soru ekinin yerini yükselen ses tutar.
leave-message:
  from: 78db6b
  labels: -ebilmek | ben | bırakmak | bir | mesaj
  keywords: telefon, telesekreter, not, sesli mesaj, iletmek
  glosses: would = geniş-zaman
  en: 'Arayan, Türkçedeki gibi mesaj "bırakır": «leave». Telefonu açan ise mesajı almayı ("take") önerir.'
  tr: İngilizce, Almanca ve Fransızcada başlarda duran "ben", en sonda, «miyim» içindedir. Yalın «mesaj» da "bir" istemez.
  es: «Dejar» bir şeyi bırakmaktır; bir yerden ayrılmak "salir" olur. Birinin ileteceği mesaja "recado" da denir.
  de: «Hinterlassen», "arkada" ile "bırakmak" kelimelerinden oluşur. «Nachricht» çoğul olunca "haberler" anlamına da gelir.
  fr: Her zamanki "je peux", ters çevrilince «puis-je» olur. Nazik duyulur ve iş görüşmelerine uyar.
  it: «Posso» hem gücü yetmeyi hem izni anlatır. «Lasciare» kelimesindeki sci, ş okunur.
  pt: «Recado», birinin ileteceği mesajdır. Telefondaki yazılı mesaja "mensagem" denir.
  ja: «伝言», yani iletilecek bir söz rica edip edemeyeceğinizi sorarsınız. "Bırakmak" fiili kullanılmaz; mesajı iletmek, dinleyenin yapacağı bir iyiliktir.
she-quit:
  from: a2700b
  labels: o (kadın) | istifa etmek | artikel | geçen | ay
  keywords: işten ayrıldı, işi bıraktı, çıktı, ihbar, istifa dilekçesi
  glosses: en/quit = istifa-etti | ja/辞めた = istifa-etti | es/pasado = geçen | pt/passado = geçen
  en: «Quit» şimdiki zamanda da geçmişte de aynıdır. «Last month», "geçen ay" gibi ne artikel ne edat alır.
  tr: Buradaki dillerin çoğu istifa edenin kadın olduğunu belli eder; Türkçede bu anlaşılmaz. «Ay» da hem takvimdeki hem gökteki aydır.
  es: «Renunció» cinsiyet göstermez; belli değilse "ella" (kadın için "o") ekleyin. İspanya'da "dejó el trabajo" yeğlenir.
  de: «Sie» zamirinin burada "o" (kadın) olduğunu tekil «hat» gösterir. Birini işten çıkaran işveren de aynı fiili kullanır.
  fr: İsimden sonra gelen «dernier», "geçen" demektir. "Le dernier mois" ise "son ay" olurdu.
  it: İstifa etmek burada "kendini işten çıkarmak" diye söylenir. Kişinin kadın olduğunu yalnızca «licenziata» kelimesinin sonundaki «-a» gösterir.
  pt: «Se» olmasa başkasını işten çıkarmış olurdu. Brezilyalılar "pediu demissão" (çıkışını istedi) da der.
  ja: «先月» tek kelimeyle "geçen ay" demektir. «彼女» "kız arkadaş" anlamına da gelebildiği için çoğu kez kişinin adı söylenir.
earns-more:
  from: 6c0180
  labels: o (erkek) | kazanmak | daha fazla | -den | ben
  keywords: maaş, ücret, para, gelir, kazanç
  glosses: me = ben | of = -den | of-the = -den
  en: «Than me» (benden) konuşmada olağandır. Resmî yazıda "than I do" yeğlenir.
  tr: İngilizcedeki "than" kelimesinin işini «-den» eki görür. «O» da "he" zamirinin tersine cinsiyet göstermez.
  es: Burada «que» ardından "mí" değil, yalın «yo» gelir. «Gana», "kazanmak" gibi hem para hem maç için kullanılır.
  de: «Verdient», "hak ediyor" anlamına da gelir. İki özne karşılaştırıldığı için «als» ardından "mich" değil, «ich» gelir.
  fr: '"Je" zamiri fiilsiz duramaz; bu yüzden «que» ardından vurgulu biçim «moi» gelir.'
  it: Karşılaştırmada zamirden önce "-den" anlamını, genellikle "-in" demek olan «di» verir. «Lui», «me» ile karşıtlık kurduğu için söylenir.
  pt: «Do que», "-den" demektir; konuşurken çoğu kez «que» diye kısalır. «Ganha» yarış kazanmak ve hediye almak için de kullanılır.
  ja: «より», "-den" gibi karşılaştırılan kişiden sonra gelir. Karşılaştırmayı tek başına yapar; "daha fazla" demeye gerek kalmaz.
what-you-think:
  from: 6fdad8
  labels: ne | siz | düşünmek | bu konuda
  keywords: fikir, görüş, sizce, yorum, ne dersiniz
  en: Görüş, Türkçedeki gibi «what» (ne) ile sorulur. "How do you think?" zihninizin nasıl çalıştığını sormak olurdu.
  tr: Kişi zaten «-sunuz» ekinde vardır. İngilizce ve Almancada zorunlu olan özne zamiri («siz»), Türkçede sözü dinleyene vermek için eklenir.
  es: «Opina», görüş sahibi olmayı anlatan gündelik bir fiildir. Ardından gelen «usted», "o" diye anlaşılmasını önler.
  de: «Meinen» bir görüşte olmaktır; «dazu» eldeki konuyu gösterir. "Was meinen Sie damit?" ise "ne demek istiyorsunuz?" olur.
  fr: Küçük «en», "onun hakkında" demektir ve konuyu gösterir. Konu açıkça söylenince genellikle düşer.
  it: «Ne» soru kelimesi de olumsuzluk da değildir. "Bu konuda" demektir; az önce söylenen hakkında görüş ister.
  pt: Görüş, "bulmak" anlamına da gelen «acha» ile sorulur; "nasıl buldun?" gibi. "Pensar" daha çok düşünme eylemidir.
  ja: Japonca burada "ne" değil, «どう» (nasıl) düşündüğünüzü sorar.
client-waiting:
  from: 9a08ca
  labels: artikel | müşteri | beklemek
  keywords: ziyaretçi, randevu, danışma, müvekkil, acele
  en: «Client» profesyonel bir hizmet için para öder. Mağazadan alışveriş yapan müşteriye "customer" denir.
  tr: Birkaç dilin iki kelimeyle anlattığı süren eylemi «-iyor» eki verir. Bu çekimde üçüncü tekil kişinin eki yoktur.
  es: «Esperando» hem beklemek hem ummaktır. «Está» ile «-ando», Türkçedeki "-yor" ekinin işini görür.
  de: Almancada ayrı bir "-yor" biçimi yoktur; «wartet» hem "bekler" hem "bekliyor" demektir. Kadın müşteri "die Kundin" olur.
  fr: «Attend» hem "bekler" hem "bekliyor" demektir. Sondaki d okunmaz; «client» kelimesindeki t de öyle.
  it: Süren eylem "è" ile değil, «sta» ile kurulur. «Aspettando», "beklemek" gibi nesneli de nesnesiz de kullanılır.
  pt: Ofislerde daha resmî olan "aguardando" da kullanılır. Portekiz'de "está à espera" denir.
  ja: Müşteriden, kendisi duymasa bile saygı diliyle söz edilir. «お待ちです», "bekliyorlar" demek gibi, saygılı biçimdir.
postpone-meeting:
  from: 2c809a
  labels: biz | ertelemek | artikel | toplantı
  keywords: ileri almak, başka güne, sonraya bırakmak, tarih değişikliği, kaydırmak
  glosses: us = biz | let = hadi
  en: «Postpone», daha ileri bir zamana almaktır. Ofis dilinde "push back" (geriye itmek) de denir.
  tr: «Ertele-», "ertesi" kelimesiyle akrabadır. Bazı dillerin ayrı kelimeyle yaptığı "birlikte yapalım" önerisi «-yelim» ekindedir.
  es: '"Posponer", "poner" (koymak) gibi çekilir; bu yüzden «pospongamos» biçiminde düzensiz bir g belirir. "Aplazar" da aynı anlamdadır.'
  de: Fiili «wir» önüne almak burada "-elim" anlamını verir. «Verschieben», "kaydırmak" gibi mobilya için de kullanılır.
  fr: «Reportons» burada rapor vermek değil, ertelemektir. "Nous" atılınca "erteliyoruz", "erteleyelim" olur.
  it: Fiil, «ri-» (yeniden) ile "mandare" (göndermek) parçalarından oluşur. Toplantıyı başka bir güne gönderirsiniz.
  pt: «Adiar» içinde "dia" (gün) vardır. «Vamos», ses tonuna göre "-elim" de "-eceğiz" de olabilir.
  ja: «延期», "uzatmak" ve "süre" ile yazılır. «-ましょう», "-elim" ekinin kibar karşılığıdır.
like-my-job:
  from: a7843b
  labels: ben | sevmek | benim | iş
  keywords: hoşlanmak, memnunum, meslek, kariyer, keyif
  glosses: pt/gosto = hoşlanmak | pt/do = -den+artikel
  en: Özne, seven kişidir. «Like» bir durum bildirdiği için, Türkçedeki "seviyorum"un tersine, "-ing" ekini pek almaz.
  tr: «Sev-», İngilizcenin ayırdığı hoşlanmayı da aşkı da karşılar. İngilizce "like" genellikle "-ing" almaz; Türkçede ise «-iyor-» olağandır.
  es: '"İşim hoşuma gidiyor" sözündeki gibi özne iştir. «Gusta» size değil, «trabajo» kelimesine uyar.'
  de: '«Mag» eşyalar ve insanlar içindir. Bir işi yapmayı seviyorsanız "gern" kullanın: "ich arbeite gern".'
  fr: «Aime» bir şey için söylenince hoşlanmayı, bir kişi için söylenince sevgiyi ya da aşkı anlatır.
  it: «Piace», "hoşa gidiyor" demektir; öznesi olan iş sona gelir. Birden çok şey için "piacciono" olur.
  pt: İspanyolca "gustar" fiilinin tersine özne sizsiniz. Fiil "de" ister; o da artikelle kaynaşıp «do» olur.
  ja: «好き» sıfattır; bu yüzden sevilen şey «が» alır. «自分の», "kendi" demektir.
explain-why:
  from: 3d49b9
  labels: -ebilmek | siz | açıklamak | neden
  keywords: sebep, niçin, izah, anlatmak, gerekçe
  glosses: would = geniş-zaman | reason = neden
  en: «Why» koca bir yan cümlenin yerini tutar. "Bana" diye eklemek için "explain me" değil, "explain to me" deyin.
  tr: '"Neden" hem soru kelimesi hem isimdir; burada isim olarak ek alır: «nedenini». «Açıklayabilir» fiili de "açık" sıfatından türer.'
  es: Ayrı ve vurgu işaretiyle yazılan «por qué», "neden" demektir. Bitişik ve vurgu işaretsiz yazılırsa "çünkü" olur.
  de: «Warum» ayrı bir yan cümle sayılır; bu yüzden sondaki fiili izleyebilir. «Erklären», "açıklamak" gibi "klar" (açık) sıfatından türer.
  fr: «Pourquoi», «pour-» (için) ile «-quoi» (ne) kelimelerinin birleşimidir; tıpkı "niçin" gibi.
  it: «Perché» hem "neden" hem "çünkü" demektir; yanıt da aynı kelimeyle başlayabilir.
  pt: '«Por quê» burada cümle sonunda olduğu için şapka alır. Portekiz''de bitişik yazılır: "porquê".'
  ja: 'Türkçe cümledeki gibi burada da bir isim kullanılır: «理由» (sebep). «もらえますか», açıklamayı bir iyilik olarak alıp alamayacağınızı sorar.'
call-when-finish:
  from: 388cec
  labels: ben (arayan) | aramak | -ince | ben (bitiren) | bitirmek
  keywords: telefon, işim bitince, sonra, iş çıkışı, haber veririm
  glosses: 'future = geniş-zaman | on = ön-ek | fr:finished = bitirmiş | ja/終わったら = bitince : bitmek + -ince'
  en: İki eylem de gelecektedir ama yalnızca temel cümle "will" alır. «When» ardından geniş zamandaki «finish» geleceği anlatır.
  tr: Buradaki Avrupa dillerindeki bağlacın yerinde «-ince» eki vardır ve yan cümle başa gelir. Kişi ile zaman yalnızca «ararım» kelimesinden anlaşılır.
  es: '«Cuando» geleceği gösteriyorsa fiil dilek kipine girer: «termine». "Cuando termino" bir alışkanlığı anlatırdı.'
  de: «Wenn», «bin» fiilini yan cümlenin sonuna yollar. Hem "-ince" hem "eğer" demektir; "wann" ise "ne zaman" diye sorar.
  fr: Gelecekten söz edilirken «quand» ardından da gelecek zaman kullanılır. «J'aurai fini» (bitirmiş olacağım), önce işin biteceğini gösterir.
  it: Gündelik dilde, gelecekten söz edilse de «quando» ile bağlanan iki cümlecik şimdiki zamanda kalabilir. Her fiil kendi «-o» ekiyle "ben" der.
  pt: «Quando» ardından gelecekteki olay, dilek kipinin gelecek zamanıyla söylenir. «Terminar» mastar gibi görünse de bu biçimdir.
  ja: «-たら», tıpkı "-ince" gibi başta duran yan cümleyi kapatır. Başka cümlelerde "-se" anlamına da gelebilir.
know-someone-here:
  from: fd8d6b
  labels: ben | tanımak | biri | -en (ki o) | çalışmak | burada
  keywords: tanıdık, çalışan, referans, şirket, bağlantı
  glosses: ja/ここ = bura
  en: «Who», «someone» kelimesini niteleyen ve ondan sonra gelen yan cümleyi açar. «Works» fiilinin öznesi olduğu için atılamaz.
  tr: Buradaki Avrupa dillerindeki ilgi zamirinin işini «-an» eki görür. «Burada çalışan» sözü, o dillerdeki yan cümlenin tersine, kişiden önce gelir.
  es: Bağlantı, insanlar için de eşyalar için de «que» ile kurulur; "quien" burada yanlış olur. «A», nesnenin bir kişi olduğunu gösterir.
  de: «Der» artikel gibi görünür ama burada "ki o" demektir. Virgülden sonra gelir ve «arbeitet» fiilini yan cümlenin sonuna yollar.
  fr: O kişi «travaille» fiilinin öznesi olduğu için bağlantı «qui» ile kurulur. Nesne olsaydı "que" denirdi.
  it: «Che» insanlar için de eşyalar için de yan cümleyi bağlar; "kim" sorusu ise "chi" ile sorulur. «Qui», "burada" demektir.
  pt: «Que» insanlar için de eşyalar için de kullanılır; burada atılamaz. "Quem" daha çok sorularda ya da edattan sonra gelir.
  ja: 'Sıra Türkçedeki gibidir ama "-an" gibi bir ek yoktur: «ここで働く» (burada çalışır), doğrudan «人» (kişi) önüne gelir.'
