headache:
  from: cee2e8
  labels: ben | sahip olmak | baş | ağrı
  keywords: baş ağrısı, migren, ağrı kesici, aspirin, zonklamak
  glosses: it/Ho = sahibim
  en: 'İngilizce organla ağrıyı tek bir isimde birleştirir ve onu «a» ile sayar: bir baş ağrım var.'
  tr: İngilizce, Almanca ve Fransızcada özne sizsiniz ve ağrıya "sahip olursunuz". Türkçede özne baştır; siz yalnızca «-ım» ekindesiniz.
  es: Kelimesi kelimesine "baş bana ağrıyor" denir. Kimin başı olduğunu «me» söylediği için "benim" yerine «la» artikeli kullanılır.
  de: «Kopf-» (baş) ile «-schmerzen» (ağrılar) tek kelimede birleşir; genellikle çoğul kullanılır.
  fr: 'Fransızcada "başımda ağrı var" denir. Başka bir ağrı için organın adını değiştirin; artikel de ona uyar: "j''ai mal au dos" (sırtım ağrıyor).'
  it: Türkçenin tersine önce ağrı söylenir; yerini «di» ekler.
  pt: «Estou com» (kelimesi kelimesine "ileyim"), Brezilya'da bir şikâyeti bildirmenin olağan yoludur.
  ja: Türkçedeki gibi özne baştır. «痛い» tek başına "ağrıyor" diyen bir sıfattır; «です» yalnızca nezaket katar.
need-doctor:
  from: d49ecc
  labels: ben | ihtiyaç duymak | bir | doktor
  keywords: hekim, doktor lazım, klinik, muayene, hastayım, sağlık ocağı
  glosses: 'have = sahip | I-have = sahibim | by = -e | fr/besoin = ihtiyaç | it/bisogno = ihtiyaç | tr/ihtiyacım = ihtiyacım : ihtiyaç + benim'
  en: «Need» nesnesini edatsız, doğrudan alır. «Doctor» kadın için de erkek için de aynıdır.
  tr: İngilizce ve Almanca burada "ihtiyaç duymak" fiilini kullanır; Türkçe ihtiyacın var olduğunu söyler. Gereken kişi «-a» ekini alır.
  es: «Médico», "hekim" gibi mesleğin adıdır. Seslenirken "doctor" ya da "doctora" deyin.
  de: «Arzt» meslektir; "Doktor" ise daha çok bir unvandır. Kadın doktora "Ärztin" denir.
  fr: Türkçedeki gibi "ihtiyacım var" denir. «Médecin» hekim, "médecine" tıptır.
  it: «Bisogno» isimdir; bu yüzden «ho» (sahibim) fiiline dayanır. "Mi serve un medico" (bana doktor lazım) da denir.
  pt: «Preciso» isimden önce «de» ister. Brezilyalılar fiilden önce bunu çoğu kez atar.
  ja: '"Doktora görünmek istiyorum" dersiniz; isteği «-たい» verir. Kelimesi kelimesine "isha ga hitsuyō desu" daha resmî kaçar.'
not-feel-well:
  from: ea7e4e
  labels: ben | -me (olumsuzluk) | hissetmek | iyi
  keywords: hastayım, rahatsızım, keyifsiz, fenayım, kötüyüm
  glosses: 'pt:feeling = hissetmekte | ja/よくない = iyi-değil : iyi + değil'
  en: «Well» burada "sağlıklı" anlamında bir sıfattır. Türkçenin tersine «feel», "kendimi" istemez.
  tr: Türkçe de Almanca ve İspanyolca gibi «kendimi» der. O dillerde ayrı bir kelime olan olumsuzluk ise fiilin ortasındaki «-mi-» ekidir.
  es: «Me siento» hem "hissediyorum" hem "oturuyorum" olabilir. «Bien» ile birlikte nasıl hissettiğinizi anlatır.
  de: Fiil, Türkçedeki gibi «mich» (kendimi) ister; «nicht» ikisinden sonra gelir. "Mir geht es nicht gut" da çok yaygındır.
  fr: «Ne» ile «pas» hem zamiri hem fiili arasına alır. «Me» olmazsa fiil çoğu kez kokuyu anlatır.
  it: «Mi» kelimesini atmayın. O olmazsa "non sento bene", "iyi duymuyorum" demektir.
  pt: Brezilyalılar şu anki hâlleri için süreklilik biçimini kullanır. Portekiz'de "não me sinto bem" denir.
  ja: '"Keyfim iyi değil" sözündeki gibi özne histir. "Ii" (iyi) sıfatı, «-ない» önünde «よく-» olur.'
where-hurts:
  from: 3e535d
  labels: nere | ağrımak | siz
  keywords: ağrı, acı, sızı, doktor, neresi acıyor, yaralanma
  glosses: your = sizin | to-you = size | does = yapar | en:does = yard.fiil | have = sahip | en/Where = nerede | es/Dónde = nerede | de/Wo = nerede | fr/Où = nerede | it/Dove = nerede | pt/Onde = nerede
  en: Hastadan hiç söz edilmez. «It», vücudun ağrıyan yeri hangisiyse onun yerini tutar.
  tr: 'Türkçede soru kelimesi bile iyelik eki alıp özne olabilir: «nereniz». Buradaki Avrupa dilleri "nerede" diye sorar.'
  es: Kelimesi kelimesine "size nerede ağrıyor?" denir; «le» kibar "size"dir. Çocuğa "¿dónde te duele?" diye sorulur.
  de: '"Wehtun" (acımak) fiili «tut» ve «weh» diye ikiye ayrılır. Hastadan söz edilmez; özne «es» olur.'
  fr: Özne hastadır ve ağrıya sahiptir. Yerini göstererek "j'ai mal ici" (burası ağrıyor) diye yanıtlayın.
  it: 'Ağrımak iki kelimeyle söylenir: «fa male». «Le» kibar "size"dir; çoğu kez küçük harfle de yazılır.'
  pt: «Dói» özne istemediği için iki kelime yeter. Yerini göstererek "dói aqui" deyin.
  ja: «どこ», "neresi ağrıyor?" sorusundaki gibi öznedir.
pharmacy-open:
  from: 651186
  labels: olmak | artikel | eczane | açık
  keywords: nöbetçi eczane, ilaç, eczacı, çalışma saatleri, kapalı
  en: Soru için «is» başa geçer. Eczaneye Amerikalılar "drugstore", İngilizler "chemist's" da der.
  tr: Buradaki Avrupa dilleri soruyu sırayla ya da ses tonuyla kurar; Türkçede sona «mı» eklemek yeter. Fiil de artikel de yoktur.
  es: Açık olmak geçici bir durumdur; bu yüzden fiil «está» olur. «Abierta», ardındaki isme uyarak dişildir.
  de: İlaç «Apotheke» denen yerde satılır. "Drogerie"de bakım ürünü ve vitamin bulunur, reçeteli ilaç bulunmaz.
  fr: Resmî soruda önce özne söylenir, sonra fiilin ardından «elle» ile yinelenir.
  it: Kelimeler düz cümledekilerle aynıdır; soru olduğunu ses tonu gösterir. «Farmacia» kelimesinde i'yi vurgulayın.
  pt: İlk kelime «a» artikeldir. Brezilya'da birçok eczanenin tabelasında "drogaria" yazar.
  ja: «開いています» bir fiildir. Dükkânın açıldığını ve hâlâ açık olduğunu söyler.
son-fever:
  from: 4d0064
  labels: benim | oğul | sahip olmak | ateş
  keywords: çocuk, ateşlendi, hasta, grip, derece, yüksek ateş
  glosses: has = sahip
  en: İngilizce ateşi «a» ile sayar. İngiltere'de sık sık "has a temperature" dendiğini duyarsınız.
  tr: Buradaki Avrupa dillerinde özne oğuldur; Türkçede onun ateşidir. İngilizcenin tersine, hastalık da alev de aynı kelimeyle söylenir.
  es: '«Fiebre», «tiene» ardından artikel almaz. Kızınız için yalnızca «hijo» değişir: "hija".'
  de: 'Özne oğuldur ve ateşe "sahiptir": «hat». «Fieber», İngilizcenin tersine artikel almaz.'
  fr: «De la», ateş miktarla ölçülürmüş gibi "biraz" demektir. «Fils» kelimesinde l okunmaz, s okunur.
  it: Ateş burada artikel alır. «Mio» da genellikle artikelle kullanılır ama «figlio» gibi tekil bir akrabalık adından önce artikel çoğunlukla düşer.
  pt: 'Geçici bir şikâyet, "birlikte olduğunuz" bir şeydir: «está com». Portekiz''de "o meu filho tem febre" de denir.'
  ja: Yalın «息子» kendi oğlunuz diye anlaşılır. Başkasının oğluna "musuko-san" denir.
caught-cold:
  from: 9fe906
  labels: ben | kapmak | bir | soğuk algınlığı
  keywords: nezle, grip, üşüttüm, burun akıntısı, hapşırık, hasta
  glosses: en:caught = kaptı
  en: «A» ile «cold» hastalığın adıdır. "I got cold" ise "üşüdüm" demek olurdu.
  tr: Türkçede soğuk "alınır" ve havayı anlatan «soğuk» kelimesi aynen kullanılır. Fransızca ve İtalyancada hastalığın ayrı bir adı vardır.
  es: Dönüşlü "resfriarse" fiili, "üşütmek" gibi tek başına yeter. Hastalığın adı "un resfriado"dur.
  de: 'Burada "kapmak" fiili kullanılmaz. «Erkältet», "kalt" (soğuk) kelimesinden türer: kendinizi üşütmüşsünüzdür.'
  fr: Fiil, top yakalamak için kullanılanla aynıdır. «Rhume» hastalığın adıdır; soğuk hava için kullanılmaz.
  it: İtalyanlar da soğuk algınlığını "alır", genellikle «il» artikeliyle. «Raffreddore» içinde "freddo" (soğuk) gizlidir.
  pt: Brezilyalılar otobüse bindiklerini de «peguei» ile söyler. Portekiz'de soğuk algınlığına "uma constipação" denir.
  ja: Japoncada soğuk algınlığı "çekilir". «風邪», "rüzgâr" kelimesiyle aynı okunur.
make-appointment:
  from: c8e60f
  labels: ben | istemek | almak (randevu) | bir | randevu
  keywords: muayene, doktor, dişçi, klinik, gün almak, rezervasyon
  glosses: like = istemek | request = istemek
  en: Artikel, ünlü sesten önce «an» olur. "To make" eklenebilir; ama randevu almak istediğiniz zaten anlaşılır.
  tr: Türkçe, Fransızcadan hem «randevu» kelimesini almıştır hem de onun gibi "almak" fiilini kullanır. İngilizce ve İtalyanca burada bu fiili söylemez.
  es: «Cita», "randevu" gibi hem doktorla hem sevgiliyle olabilir. Arjantin'de "un turno" istenir.
  de: Randevu, kafede sipariş verir gibi istenir. «Termin» ayırtılmış bir saattir; romantik buluşma için pek kullanılmaz.
  fr: «Prendre rendez-vous», kelimesi kelimesine "randevu almak"tır ve artikel istemez. Bizdeki kelime buradan gelir.
  it: «Vorrei» ismi doğrudan alabilir. "Almak" demek isterseniz ardına "prendere" ya da "fissare" ekleyin.
  pt: Doktor ya da dişçi randevusuna «consulta» denir ve takvimdeki gibi "işaretlenir".
  ja: Cümle, "alacaktım da" der gibi «が» ile açık kalır. Bu, ricayı yumuşatır ve sözü görevliye bırakır.
am-pregnant:
  from: 874828
  labels: ben | olmak | hamile
  keywords: gebe, gebelik, bebek bekliyorum, hamilelik, doğum
  en: Doktora söylenecek düz kelime «pregnant» olur. Haberi daha yumuşak vermek için "I'm expecting" (bebek bekliyorum) denir.
  tr: İngilizce ve Almancadaki özne ile fiilin işini «-yim» eki görür; sıfat tek başına cümle olur.
  es: «Embarazada», İngilizce "embarrassed" (utanmış) kelimesine benzese de "hamile" demektir. Geçici bir durum olduğu için «estoy» alır.
  de: «Schwanger» dişil eki almaz, çünkü «bin» ile kullanılan sıfat cinsiyete göre değişmez.
  fr: «Enceinte» isim olarak "sur" ya da "hoparlör" de demektir. «Je suis» ardından "hamile" anlamına gelir.
  it: '«Incinta» bitişik yazılır. Daha sevecen söyleyiş "sono in dolce attesa"dır: tatlı bir bekleyişteyim.'
  pt: «Grávida», Latince "ağır" kelimesinden gelir. Öncelikli koltukların levhasında "gestante" yazar.
  ja: Japonca "gebe kalmak" fiilini kullanır; «-います» sonucun sürdüğünü söyler.
take-medication:
  from: 61b07f
  labels: siz | almak | herhangi | ilaç
  keywords: hap, tablet, reçete, tedavi, ilaç içmek
  glosses: it:some = herhangi | fr:some = bazı
  en: Geniş zaman alışkanlığı sorar. Yanıtı bilinmeyen sorularda "some" yerine genellikle «any» kullanılır.
  tr: İlaç İngilizcede "alınır", Japoncada "içilir"; Türkçede bunların yanı sıra "kullanılır" da. Yalın «ilaç» her türü ve sayıyı kapsar.
  es: «Algún», "alguno" kelimesinin eril isimden önceki kısa biçimidir. «Toma», kibar "usted" (siz) çekimidir.
  de: Yalın çoğul «Medikamente», "herhangi bir" istemez. Soruyu, fiilin başa gelmesi kurar.
  fr: Fransızcada isim nadiren yalın durur; bu yüzden «des» gerekir. Hem "bazı" hem "herhangi" anlamını verir.
  it: Birkaç ilaç kastedilse bile «qualche» ardından, Türkçedeki "birkaç" gibi, tekil isim gelir.
  pt: «Remédio», reçeteliler de dâhil her ilacın gündelik adıdır.
  ja: Türkçede de dendiği gibi ilaç, hap bile olsa "içilir". «-でいます» süregelen bir alışkanlığı sorar.
twice-a-day:
  from: 9bc1c4
  labels: almak | onu | iki | kez | başına | gün
  keywords: doz, sabah akşam, ilaç, hap, kaç defa, kullanım
  glosses: you = siz | en/Take = alın | de/Nehmen = alın | fr/Prenez = alın | it/prenda = alın | pt/Tome = alın | es/Tómelo = alın-onu | ja/飲んで = içiniz
  en: «Twice» tek kelimeyle "iki kez" demektir; «a» burada "başına" anlamındadır.
  tr: 'Sıra İngilizcedekinin tersidir: önce süre («günde»), sonra sayı, en sonda fiil. İlaçtan hiç söz edilmez.'
  es: «-lo» (onu) emrin sonuna bitişir; vurgu yerinde kalsın diye fiil vurgu işareti alır.
  de: '"Kez" demek için herhangi bir sayıya «-mal» ekleyin. Kutunun üstünde "zweimal täglich" (günde iki kez) yazar.'
  fr: Olumlu emirde «le» fiilden sonra gelir ve kısa çizgiyle bağlanır. «Fois» tekilde de s ile biter.
  it: 'Kibar emirde «lo» fiilin önüne gelir. Arkadaşa söylerken sona bitişir: "prendilo".'
  pt: İki sayısı, «vezes» kelimesine uyarak dişil «duas» olur. İlaçtan söz edilmez; Türkçe cümlede de böyledir.
  ja: 'Sıra Türkçedeki gibidir: bir günde, iki kez. «-回», "kez" anlamındaki sayma sözüdür.'
something-for-cough:
  from: bd1ff1
  labels: bir şey | için | artikel | öksürük | lütfen
  keywords: şurup, ilaç, eczane, boğaz ağrısı, pastil
  glosses: es/la = art. | fr/la = art. | it/la = art.
  en: «For», "için" gibi burada "geçirmek için" demektir. «Cough» kelimesinin sonundaki gh, f okunur.
  tr: «İçin», buradaki Avrupa dillerindeki edatların tersine isimden sonra gelir. Onların çoğunda tek kelime olan «bir şey» ayrı yazılır.
  es: 'Şikâyet, genel olarak anılsa da burada artikel alır: «la tos».'
  de: Almancada ilaç, şikâyete «gegen» (karşı) olur; şikâyet artikel istemez.
  fr: «Toux» kelimesindeki x okunmaz; bu yüzden "tout" (her şey) ile aynı duyulur.
  it: Eczacı, «tosse» için "secca" (kuru) mı, "grassa" mı diye sorabilir. Bu ikincisi aslında "yağlı", burada balgamlı demektir.
  pt: Brezilyalılar şikâyeti çoğu kez artikelsiz söyler. Konuşurken «para» yerine "pra", «algo» yerine "alguma coisa" duyulur.
  ja: '"Bir şey, öksürük ilacı" istersiniz; «何か» seçimi eczacıya bırakır. Ürünün adı "sekidome", yani öksürük kesicidir.'
cannot-sleep:
  from: 5ffe08
  labels: ben | -ebilmek | -me (olumsuzluk) | uyumak | -de | gece
  keywords: uykusuzluk, uyku, uyanık, uykum kaçıyor, saat farkı
  glosses: en/can't = -emez | ja/眠れません = uyuyamaz
  en: İngilizcede «at night» artikelsizdir; oysa sabah için artikelle "in the morning" denir.
  tr: İngilizcedeki "can" fiilinin işini, «-mı-» önündeki «-ya-» görür. «Geceleri» de edat istemeden "her gece" der.
  es: «De noche» genel olarak "geceleri" demektir. "Por la noche" de olur.
  de: Sondaki «-s», "Nacht" (gece) kelimesini "geceleri" yapar. «Kann» öteki fiili sona yollar.
  fr: «La nuit» edatsız olarak "geceleri" demektir. Uğraşıp da uyuyamayanlar "je n'arrive pas à dormir" da der.
  it: «Non riesco», deneyip başaramadığınızı anlatır. "Non posso" bir engel ya da yasak olduğunu düşündürürdü.
  pt: «Consigo», başarmak anlamındaki "-ebilmek"tir. «À» üzerindeki aksan işareti, edatla artikelin kaynaştığını gösterir.
  ja: 'Yeterliği burada, Türkçedeki gibi tek hece verir: «-れ-». "Nemurimasen" ise "uyumuyorum" demek olurdu.'
feel-better:
  from: a855d8
  labels: ben | hissetmek | daha iyi | bugün
  keywords: iyileştim, düzeldim, toparlandım, sağlık, iyiyim
  glosses: feeling = hissetmekte
  en: «Better», "well" (iyi) kelimesinin düzensiz üstünlük biçimidir. Hem düzelmeyi hem tamamen iyileşmeyi anlatabilir.
  tr: Buradaki Avrupa dillerinde "daha iyi" için düzensiz, ayrı bir kelime vardır. Türkçede «iyi» önüne «daha» koymak yeter.
  es: «Mejor», "daha" anlamını zaten taşır; bu yüzden "más mejor" denmez.
  de: Almanca "bana daha iyi gidiyor" der. «Heute» başta olsa da fiil ikinci sırada kalır.
  fr: «Mieux», "bien" zarfının üstünlük biçimidir. "Meilleur" ise "bon" sıfatına aittir ve buraya uymaz.
  it: Sağlık, "come stai?" (nasılsın?) sorusundaki "stare" fiiliyle anlatılır. "Mi sento meglio" da doğrudur.
  pt: Brezilya'da «me», yardımcı fiille asıl fiilin arasında durur. Konuşurken «estou» çoğu kez "tô" olur.
  ja: Sıfatların üstünlük biçimi yoktur. Düzelmeyi «よくなった» (iyileşti) gösterir.
twisted-ankle:
  from: 1d951f
  labels: ben | burkmak | benim | artikel | ayak bileği
  keywords: burkulma, incinmek, sakatlanmak, şişlik, ayağım döndü
  glosses: en:twisted = burktu | ja:twisted = burktu
  en: İngilizce de Türkçe gibi organla birlikte «my» (benim) ister. "The ankle" başkasının bileği gibi duyulurdu.
  tr: İngilizcede el ve ayak bileğinin ayrı adları vardır; Türkçede ikisi de "bilek"tir. Bileğin sahibini iyelik eki gösterir.
  es: Kimin bileği olduğunu «me» gösterir; bilek için «el» artikeli yeter.
  de: Sahibi «mir» gösterir; asıl fiil sona kadar bekler. "Ayağım döndü" demek için "ich bin umgeknickt" kullanılır.
  fr: Dönüşlü fiil geçmiş zamanı «suis» ile kurar. Nesne arkadan geldiği için «tordu» kadınlarda da aynı kalır.
  it: «Mi», "benim" işini görür ve yardımcı fiili "ho" yerine «sono» yapar. Kadınlar "slogata" der.
  pt: Bileğin sizin olduğu varsayıldığı için «o» artikeli yeter. Birçok kişi kısaca "torci o pé" (ayağımı burktum) der.
  ja: Ayak bileği, "ayağın boynu"dur. El bileği de aynı biçimde "tekubi", yani elin boynudur.
breathe-deeply:
  from: 0074eb
  labels: nefes almak | derin
  keywords: soluk, solumak, akciğer, muayene, sakinleşmek
  glosses: you = siz | in = içeri | en/Breathe = nefes-alın | es/Respire = nefes-alın | de/Atmen = nefes-alın | fr/Respirez = nefes-alın | it/Respiri = nefes-alın | pt/Respire = nefes-alın | ja/深呼吸して = derin-nefes-alın
  en: «Breathe» fiilinin ünlüsü uzundur ve sonunda e vardır. İsim olan "breath" (nefes) kısa okunur ve e almaz.
  tr: Buradaki Avrupa dillerindeki tek fiilin yerine Türkçede nefes "alınır"; «derin» de öne gelir. Emri «-ın» kibarlaştırır.
  es: «Hondo» sıfatı, "derin" gibi değişmeden zarf olur. Latin Amerika'da "respire profundo" da yaygındır.
  de: '"Einatmen" fiili ikiye ayrılır; «ein» sonda kalır. Yerine "aus" koyarsanız nefes vermiş olursunuz.'
  fr: «-ment» eki sıfattan zarf yapar. Doktor "respirez à fond" da diyebilir.
  it: '"Respirare" gibi "-are" ile biten düzenli fiillerin kibar emri «-i» ile biter. Arkadaşa ya da çocuğa "respira" dersiniz.'
  pt: «Fundo» zarf eki istemez. Aynı söz, birini sakinleştirmek için de söylenir.
  ja: '«深呼吸», üç karakterden oluşan tek bir isimdir: derin, nefes ver, nefes al. «して» (etmek) onu fiil yapar.'
is-serious:
  from: ef4803
  labels: olmak | o | ciddi
  keywords: ağır mı, tehlikeli, kötü, teşhis, önemli, endişe
  en: «Serious», "ciddi" gibi, hastalık için "tehlikeli", insan için "şaka yapmayan" demektir.
  tr: İngilizce ve Almanca burada sıfatla yetinir. Türkçe «bir şey» ekler, çünkü tek başına "ciddi mi?" çoğu kez şaşkınlık bildirir.
  es: «Es grave» hastalık içindir. "Está grave" ise hastanın durumunun ağır olduğunu söyler.
  de: «Schlimm», kötü ve kaygı verici şeyler için gündelik kelimedir. Almanca "seriös" ise "saygın, güvenilir" demektir.
  fr: Yükselen ses bunu soru yapar. Duymak istediğiniz yanıt "ce n'est pas grave" olur; "önemli değil" anlamına da gelir.
  it: «Grave» iki heceli, gündelik bir kelimedir. Vurgu işareti «è» (-dir) ile "e" (ve) kelimelerini ayırır.
  pt: «Grave» güvenli seçimdir; çünkü "é sério?" genellikle "ciddi misin?" demektir.
  ja: Türkçedeki gibi ciddi hastalık "ağır"dır. Hafif olanına "keishō" denir.
without-prescription:
  from: 9b11dd
  labels: ben | değil | sahip olmak | reçete
  keywords: reçetesiz, eczane, ilaç, eczacı, doktor kâğıdı
  glosses: I-have = sahibim | it/ho = sahibim | not = değil
  en: «A» artikeli olumsuz cümlede de kalır. Reçetesiz ilaçlar "over the counter" (tezgâh üstünden) satılır.
  tr: Buradaki Avrupa dilleri "sahip olmak" fiilini kullanır. Türkçede isimdeki «-m» eki ile "var" kelimesinin olumsuzu «yok» yeter.
  es: «Receta» hem reçete hem yemek tarifidir. «No tengo» ardından artikel istemez.
  de: «Kein», "değil" ile "bir" kelimelerinin yerini tutar. «Rezept» hem reçete hem yemek tarifidir.
  fr: Bu olumsuz cümlede "une" yerini «d'» kelimesine bırakır. Doktorun verdiği kâğıt «ordonnance», yani buyruktur.
  it: 'İtalyanca «la ricetta» der: bu ilacın gerektirdiği reçete. Aynı kelime "yemek tarifi" de demektir.'
  pt: «Receita», "yemek tarifi" ve "gelir" anlamlarına da gelir. Kuşku varsa "receita médica" deyin.
  ja: Bir şeyin yanınızda olması, onu "tutuyor" olmanızdır. Olumsuz cümlede nesne ekinin yerini çoğu kez «は» alır.
quit-smoking:
  from: 83297b
  labels: ben | bırakmak | sigara içmek
  keywords: tütün, tiryaki, içmiyorum, vazgeçmek, nikotin
  glosses: to = -mek | of = -den | en/quit = bıraktı | ja/やめた = bıraktı
  en: «Quit» geçmişte de şimdiki zamanda da aynı görünür. Bırakılan alışkanlık «-ing» alır.
  tr: Buradaki Avrupa dillerinde "sigara içmeyi" bırakırsınız; "sigara içmek" tek fiildir. Türkçede, Japoncadaki gibi, sigaranın kendisi bırakılır.
  es: «Dejé» tek başına "bıraktım" ya da "izin verdim" demektir. «De» ve bir fiille, o işi yapmayı bıraktığınızı anlatır.
  de: «Aufgehört» içinde "hören" (duymak) vardır; ama «auf-» ile anlamı "bırakmak" olur.
  fr: «De», "bırakmak" fiilini sonraki fiile bağlar. Fransızca "quitter" ise yerleri ve insanları terk etmektir.
  it: «Smesso», bir işi bırakmayı anlatan "smettere" fiilinin düzensiz ortacıdır. Sonraki fiile «di» ile bağlanır.
  pt: Edat önemlidir. «De» yerine "para" derseniz sigara içmek için durmuş olursunuz.
  ja: Bırakılan, içme eylemi değil, Türkçedeki gibi sigaranın kendisidir. Portekizceden alınan «タバコ», sigaranın olağan adıdır.
should-rest:
  from: 949e22
  labels: sen | -meli | dinlenmek
  keywords: istirahat, uzanmak, yatmak, tavsiye, yorgun
  glosses: side = taraf | de/ausruhen = dinlendirmek | fr/reposer = dinlendirmek
  en: «Should» emir değil, öğüt verir; sonraki fiil "to" almadan gelir.
  tr: 'İngilizcedeki üç kelime, ters sırayla tek kelimeye dizilir: «dinlen-», «-meli-» ve «-sin».'
  es: «Descansar», "cansar" (yormak) fiilinin «des-» ile tersine çevrilmişidir. «Deberías», yumuşatılmış bir "zorundasın"dır.
  de: Almancada "kendinizi" dinlendirirsiniz. «Solltest» öğüttür; "sollst" ise başkasının talimatını aktarır.
  fr: 'Dinlenmek dönüşlü bir fiildir: «te reposer». İngilizce "rest" kelimesine benzeyen "rester" ise kalmak demektir.'
  it: Koşul kipi, zorunluluğu öğüde çevirir. «-ti» (kendini) mastarın sonuna bitişir.
  pt: «Deveria», "zorunda olmak" fiilinin koşul kipidir. Konuşurken yerini çoğu kez "devia" alır.
  ja: Öğüt bir karşılaştırmadır; kelimesi kelimesine "dinlendiğin taraf iyidir". Dinlenme henüz olmasa da fiil geçmiş zamandadır.
threw-up:
  from: f46fb4
  labels: ben | kusmak | bu | sabah
  keywords: istifra, bulantı, mide, çıkardım, gıda zehirlenmesi
  glosses: ja:vomited = kustu
  en: '«Threw up» iki kelimeyle tek bir anlam verir: kustum. "Vomited" daha tıbbi bir sözdür.'
  tr: Bazı diller yardımcı fiil, İngilizce ise iki parçalı bir fiil kullanır. Türkçede eylem, zaman ve kişi «kustum» kelimesine sığar.
  es: «Mañana» tek başına "yarın", «esta» ardından "sabah" demektir. İspanya'da aynı gün için "he vomitado" denir.
  de: '"Bu sabah" yerine "bugün erken" ya da "heute Morgen" denir. Muayenehane dışında "ich habe mich übergeben" kullanılır.'
  fr: «Vomi» evde de doktorda da kullanılan olağan kelimedir. Geçmiş zaman burada yardımcı fiil «ai» ile kurulur.
  it: «Sta-», "bu" kelimesinin kısalıp isme kaynaşmış biçimidir. "Stasera" (bu akşam) kelimesinde de vardır.
  pt: Brezilyalılar «hoje de manhã» (bugün sabahleyin) der. "Esta manhã" orada daha resmî duyulur.
  ja: '«今朝», "şimdi" ve "sabah" ile yazılır ama özel bir okunuşu vardır: "kesa". Ek istemez.'
feel-dizzy:
  from: 628259
  labels: ben | hissetmek | başı dönen
  keywords: baş dönmesi, sersemlik, vertigo, bayılacak gibi, gözüm kararıyor
  glosses: have = sahip | does = yapar | some = bazı
  en: «Dizzy» hem odanın dönmesini hem bayılacak gibi olmayı anlatır. İkincisi için "lightheaded" da denebilir.
  tr: İngilizce ve İspanyolca burada bir sıfat kullanır. Türkçe, İtalyanca gibi başı özne yapıp döndürür; "hissetmek" gerekmez.
  es: «Mareado», "mar" (deniz) kelimesine dayanır; deniz ya da araba tutmasını da anlatır. Kadınlar "mareada" der.
  de: Bu cümlenin öznesi yoktur. Başı dönen kişi yalnızca «mir» (bana) ile gösterilir.
  fr: Çoğul «des vertiges», baş dönmesi nöbetleridir. "J'ai le vertige" ise yüksek bir balkonda söylenir.
  it: Türkçedeki gibi baş döner; ama özne «la testa» sona gelir. Bunun kime olduğunu «mi» söyler.
  pt: «Tonto», «estou» ile "başı dönen", "sou" ile "budala" demektir. Kadınlar "tonta" der.
  ja: «がします», size gelen bir duyumu bildirir. Koku, ses ve ürperti için de aynı kalıp kullanılır.
open-mouth:
  from: 178896
  labels: açmak | sizin | artikel | ağız
  keywords: dişçi, boğaz, diş, muayene, doktor
  glosses: your = sizin | you = siz | en/Open = açın | es/Abra = açın | fr/Ouvrez = açın | it/Apra = açın | pt/Abra = açın | ja/開けて = açın | de/Machen = yapın
  en: İngilizce de Türkçe gibi, belli olsa bile ağzın kimin olduğunu söyler. Dişçi kısaca "open wide" (iyice açın) der.
  tr: Buradaki Avrupa dillerinin çoğu artikelle yetinir; Türkçe «-ınız-» ile sahibini söyler. "Ağız" da bu sırada ikinci ünlüsünü yitirir.
  es: Kendi ağzınızın kastedildiği belli olduğu için «la» yeter. Çocuğa "abre la boca" denir.
  de: Gündelik Almancada bir şey "açık yapılır"; «auf» sona gider. Yerine "zu" koyarsanız ağzınızı kapatırsınız.
  fr: 'Kendi vücudunuzun bir yerini oynatırken genellikle iyelik yerine artikel kullanılır: burada «la».'
  it: «Apra» kibar, "apri" samimi emirdir. «Bocca» kelimesindeki çift c'yi "kk" diye uzatın.
  pt: «A» artikeli konuşurken «abra» fiilinin sonunda erir. Brezilyalılar rahat konuşmada "abre a boca" der.
  ja: «口» karakteri açık bir ağzın resmidir. Doktorun talimatı bile «ください» (lütfen) ile biter.
bee-stung:
  from: 45fa66
  labels: bir | arı | sokmak | beni
  keywords: arı sokması, eşek arısı, böcek, ısırık, alerji, şişlik
  glosses: en:stung = soktu | es:stung = soktu | pt:stung = soktu | by = tarafından
  en: «Stung», "sting" fiilinin geçmiş biçimidir. İngilizcede arı "sokar" ama sivrisinek "ısırır".
  tr: Hangi arı olduğu önemsizdir; bu yüzden «arı» "bir" almadan, «beni» kelimesinden sonra, fiilin hemen önünde durur.
  es: Yeni bilgi arı olduğu için, özne olsa da sona gelir. Aynı fiil sivrisinek için de kullanılır.
  de: Türkçedeki gibi mağdur başa gelebilir; çünkü «mich» (beni) biçimi onun nesne olduğunu zaten gösterir.
  fr: «M'» fiilin iki parçasından da önce gelir. Kadınlar "piquée" yazar; okunuş aynıdır.
  it: «Ape» arı demektir ve iki heceyle okunur. Dişil olduğu için «un'» kesme işareti alır.
  pt: 'Brezilya''da «me» fiilden önce gelir. Portekiz''de sona bağlanır: "picou-me".'
  ja: Aksilikler çoğu kez mağdurun ağzından, edilgenle anlatılır. Faili «に» gösterir; «ハチ» yaban arılarını da kapsar.
am-diabetic:
  from: 4afe26
  labels: ben | olmak | şeker hastası
  keywords: diyabet, insülin, kan şekeri, şekerim var, kronik
  en: «Diabetic» burada sıfattır; bu yüzden artikel almaz. Birçok kişi "I have diabetes" (diyabetim var) demeyi yeğler.
  tr: Buradaki Avrupa dilleri tıp terimini kullanır; gündelik Türkçe hastalığı «şeker» diye anar. Özne ile fiilin yerinde tek bir ek vardır.
  es: Bu kalıcı hastalık "estoy" değil, «soy» alır. Kadınlar "diabética" der.
  de: Almanca, mesleklerdeki gibi artikelsiz bir isim kullanır. Kadınlar "Diabetikerin" der.
  fr: «Diabétique» zaten e ile bittiği için kadında da erkekte de aynıdır.
  it: 'Kadınlar "diabetica" der. Hastalığın adını söylemek isterseniz artikel ekleyin: "ho il diabete".'
  pt: «Sou» kalıcı durumu gösterir; geçici hastalık "estou" alır. Kadınlar "diabética" der.
  ja: Hastalığın adını söyleyip «です» eklersiniz. Adın üç karakteri "şeker", "idrar" ve "hastalık" demektir.
wash-hands:
  from: 91905c
  labels: yıkamak | senin | artikel | eller
  keywords: sabun, temizlik, hijyen, mikrop, el yıkamak
  glosses: yourself = kendine | en/Wash = yıka | de/Wasch = yıka | fr/Lave = yıka | pt/Lava = yıka | ja/洗って = yıka
  en: Emir, Türkçedeki gibi yalın fiildir. Konuşurken «your» atılmaz; levhalarda ise "wash hands" yazabilir.
  tr: '"El" üç ek alır: çoğul «-ler-», iyelik «-in-» ve belirtme «-i». Buradaki Avrupa dillerinin çoğu "senin" demez.'
  es: Ellerin kimin olduğunu fiildeki «-te» söyler. «Manos», o harfine rağmen dişildir; bu yüzden «las» alır.
  de: Ellerin sahibini «dir» gösterir. "Wasch dich" deseniz "yıkan" demiş olurdunuz.
  fr: '"Te" zamiri olumlu emirden sonra «toi» olur ve "senin" demeyi gereksiz kılar.'
  it: «Lavati» kelimesinde ilk heceyi vurgulayın. Vurgu ikinci hecedeyse "yıkanmış" demektir.
  pt: Ne "senin" ne "kendine" gerekir. «Lava» konuşma dilindeki emirdir; levhalarda "lave" yazar.
  ja: İsimler çoğul eki istemediği için «手» tek el de olabilir, iki el de. «-て» ile bitirmek samimi bir ricadır.
hurts-walking:
  from: e14153
  labels: o | ağrımak | -ince | ben | yürümek
  keywords: ağrı, bacak, ayak, diz, yürürken, topallamak
  glosses: does = yapar
  en: «When» burada "her seferinde" demektir. «It» sayesinde ağrıyan yeri adlandırmanız gerekmez.
  tr: İngilizcedeki "when" bağlacının işini «-yünce» eki görür. Kişi eki almadığı için yürüyenin kim olduğu söylenmeden anlaşılır.
  es: Mastardan önceki «al», "-ince" demektir. Siz yalnızca, ağrıyı duyan kişi olarak «me» kelimesinde görünürsünüz.
  de: «Wenn» burada "ne zaman yürüsem" anlamındadır. «Laufe» koşmak da olabilir ama gündelik dilde çoğu kez yürümektir.
  fr: «Marche», bizdeki "marş" kelimesinin kaynağıdır ama sıradan yürümektir. «Ça fait mal», "acıyor" demektir.
  it: İki fiil de öznesini çekimiyle gösterir; zamir yoktur. Tek m ile "camino" şöminedir.
  pt: «Ando» tek başına "yürürüm" demektir. Ardına "de ônibus" ya da "de bicicleta" gelirse o taşıtla gitmeyi anlatır.
  ja: «と», "-ince" gibi fiili izler ve bir şeyin hep ötekini doğurduğunu söyler. Sebep bildiren bu yan cümle başta durur.
eyes-itch:
  from: d48870
  labels: benim | artikel | gözler | kaşınmak
  keywords: kaşıntı, alerji, saman nezlesi, göz damlası, kızarıklık
  glosses: have = sahip | that = ki
  en: «Itch» fiilinin öznesi, Türkçedeki gibi gözlerdir. "My eyes are itchy" aynı şeyi sıfatla söyler.
  tr: 'Buradaki Avrupa dillerinde fiil çoğul özneye uyar. Türkçede özne insan değilse fiil genellikle tekil kalır: «kaşınıyor».'
  es: Özne sondaki gözler olduğu için «pican» çoğuldur. Aynı fiil acı yemekler için de kullanılır.
  de: Kendinizi başa alıp "mir jucken die Augen" de diyebilirsiniz. «Jucken» kelimesindeki j, y okunur.
  fr: Konuşma dilinde şikâyet "kaşınan gözlerim var" diye anlatılır. «Yeux», "œil" (göz) kelimesinin düzensiz çoğuludur.
  it: Kelimesi kelimesine "gözler bana kaşınıyor" denir. «Gli», ünlüyle başlayan eril çoğul isimlerin artikelidir.
  pt: Brezilya'da "coçar" hem kaşınmak hem kaşımaktır. Portekiz'de "tenho comichão nos olhos" denir.
  ja: «かゆい», "kaşıntılı" anlamında bir sıfattır. Tek göz mü, iki göz mü olduğu belli değildir.
insurance-covers:
  from: 9ff55b
  labels: benim | sigorta | karşılamak | bunu
  keywords: poliçe, kapsam, masraf, ödeme, sağlık sigortası, teminat
  en: «Cover» (örtmek) burada masrafı karşılamaktır. Üçüncü kişi ekini «does» alır; asıl fiil yalın kalır.
  tr: İngilizce ve Fransızcada sigorta masrafı "örter"; Türkçede "karşılar". O dillerin ayrı yazdığı "benim" de «sigortam» içindedir.
  es: Nesne «lo» başta, özne sondadır. «Seguro» sıfat olarak "güvenli" ya da "emin" demektir.
  de: Almanca doğrudan sigortanın ödeyip ödemediğini sorar. Kısa nesne «das» öznenin önüne geçer.
  fr: «Assurance» dişildir; ama "ma", ünlüden önce «mon» olur.
  it: İyelik kelimesi «mia» önüne artikel ister; nesne «lo» fiilden önce gelir.
  pt: «Seguro» seyahat sigortasına uyar. Brezilyalılar kendi sağlık sigortalarına "plano" ya da "convênio" der.
  ja: Sigortanın "etki edip etmediğini" sorarsınız; işe yarayan ilaç için de aynı fiil kullanılır.
broke-arm:
  from: 6e4c36
  labels: o (kadın) | kırmak | onun | artikel | kol
  keywords: kırık, kemik, alçı, kaza, yaralanma, kolu kırıldı
  glosses: her = onun
  en: 'Kaza da olsa özne, Türkçedeki gibi kişidir: «she». «Her», kendi kolu diye anlaşılır.'
  tr: Buradaki dillerin çoğu kişinin kadın olduğunu belli eder; Türkçede bu anlaşılmaz. Üçüncü kişide «kırdı» kişi eki de almaz.
  es: Kolun kendi kolu olduğunu «se» gösterir. Yerine "le" gelse başkasının kolunu kırmış olurdu.
  de: «Sich», kolun kendisinin olduğunu gösterir. «Hat» sayesinde «sie» zamirinin "onlar" değil "o" olduğu anlaşılır.
  fr: Kırılan şey fiilden sonra söylenen kol olduğu için «cassé» dişil eki almaz. «Bras» kelimesindeki s okunmaz.
  it: Kişinin kadın olduğunu yalnızca «rotta» kelimesindeki «-a» gösterir. Erkek için "si è rotto" denir.
  pt: «O» artikeli yeter; kendi kolu olduğu anlaşılır. Portekiz'de "partiu o braço" denir.
  ja: «骨折», "kemik" ve "kırmak" ile yazılır. «彼女» "kız arkadaş" da olabildiği için çoğu kez kişinin adı söylenir.
drink-water:
  from: ca7ac5
  labels: içmek | bol | su
  keywords: sıvı, susuzluk, susamak, çok su, sıvı kaybı
  glosses: you = siz | en/Drink = içiniz | de/Trinken = içiniz | fr/Buvez = içiniz | it/Beva = içiniz | pt/Beba = içiniz | ja/飲んで = içiniz | es/Tome = alın
  en: «Plenty», yetecek kadar ve fazlası demektir. İsimden önce «of» ister.
  tr: Buradaki Avrupa dillerinde başa gelen emir Türkçede sondadır. «İçin» burada edat değil, fiildir; «bol» da isme edatsız bağlanır.
  es: Latin Amerika'da içecek "alınır"; İspanya'da "beba" yeğlenir. "El agua" dense de «mucha», «agua» kelimesinin dişil olduğunu gösterir.
  de: Kibar emirde «Sie» fiilden sonra söylenir. «Viel», sayılamayan şeylerden önce ek istemez.
  fr: «Beaucoup» artikelsiz "de" alır; burada «d'» diye kısalmıştır. «Eau» kelimesinin üç ünlüsü tek bir o okunur.
  it: '"Bere" fiili daha uzun olan «bev-» gövdesini kullanır. «Molta», «acqua» kelimesine uyan bir sıfattır.'
  pt: Brezilya'da «bastante» genellikle yalnızca "yeterince" değil, "bol" demektir.
  ja: Miktar, isimle ekinden sonra, fiilin yanında durur. «水» soğuk sudur; sıcak suya "oyu" denir.
nearest-hospital:
  from: e8d6ef
  labels: nerede | olmak | artikel | yakın | en | hastane
  keywords: acil servis, klinik, doktor, sağlık merkezi, poliklinik
  glosses: en/nearest = en-yakın | de/nächste = en-yakın | en/is = -dir | es/está = -dir | de/ist = -dir | fr/est = -dir | it/è = -dir | ja/です = -dir
  en: 'Kısa sıfatların çoğu "en" anlamını «-est» ekiyle alır. Uzun sıfatlar genellikle ayrı bir kelime ister: "most modern".'
  tr: Birkaç dilde "daha" ile "en" aynı kelimedir; Türkçede «en» ayrıdır. Soru kelimesi de başta değil, yanıtın yerinde durur.
  es: «Más» hem "daha" hem "en" demektir. Onu "en" yapan, isimden önceki «el» artikelidir.
  de: «Nächste», "nah" (yakın) sıfatının "en" biçimidir; "sonraki" de demektir. «Krankenhaus», tıpkı "hastane" gibi, hasta evidir.
  fr: Artikel iki kez gelir. İkincisi, «le», «plus» kelimesini "daha" olmaktan çıkarıp "en" yapar.
  it: «Più» hem "daha" hem "en" demektir. Onu "en" yapan, «ospedale» önündeki artikeldir; artikel yinelenmez.
  pt: Bir binanın yeri genellikle «fica» ile söylenir. «Próximo» burada "yakın", isimden önce ise çoğunlukla "sonraki" demektir.
  ja: '"En" demek için «一番» (bir numara) kullanılır. «病院» (byōin) ile "biyōin" (kuaför) kelimelerini karıştırmayın.'
tooth-hurts:
  from: d1c8af
  labels: benim | bir | diş | ağrımak
  keywords: diş ağrısı, dişçi, çürük, dolgu, diş hekimi, sızlamak
  glosses: does = yapar | have = sahip
  en: 'Birçok dişiniz olsa da Türkçedeki gibi «my tooth» (dişim) denir. Çoğulu düzensizdir: "teeth".'
  tr: İspanyolca ve İtalyanca "bana bir diş ağrıyor" der. Türkçede ne "bana" ne "bir" gerekir; «-im» eki yeter.
  es: Özne diştir ama sona gelir; kimin olduğunu «me» söyler. Azı dişine "una muela" denir.
  de: '"Wehtun" fiili «tut» ve «weh» diye ikiye ayrılır. Genel olarak diş ağrısı için "ich habe Zahnschmerzen" deyin.'
  fr: 'Özne sizsiniz: "bir dişte ağrım var". Genel olarak diş ağrısı için "j''ai mal aux dents" deyin.'
  it: En sonda söylenen diş, size "acı yapar". «Mi» varken "benim" demeye gerek kalmaz.
  pt: Brezilyalılar şu anki ağrı için "-yor" karşılığı olan «está doendo» biçimini kullanır. Portekiz'de "dói-me um dente" denir.
  ja: «歯» tek diş de olabilir, birkaç diş de. «痛い» sıfattır; cümlede "ağrımak" fiiline gerek yoktur.
come-back-if-hurts:
  from: 1ae5fa
  labels: tekrar gelmek | -se | o | ağrımak
  keywords: kontrol, yeniden gelmek, ağrı, doktor, geçmezse
  glosses: you = siz | to-you = size | es/Vuelva = tekrar-gelin | fr/Revenez = tekrar-gelin | it/Torni = tekrar-gelin | pt/Volte = tekrar-gelin | en/Come = gelin | de/Kommen = gelin | ja/来て = gelin | ja/痛かったら = ağrılıysa | pt/doer = ağrırsa
  en: Bu tür bir koşulda «if» ardından fiil, gelecek için bile geniş zamanda kalır. Cümlenin iki yarısı yer değiştirebilir.
  tr: Buradaki Avrupa dillerindeki "eğer" bağlacının yerinde «-sa» eki vardır. Koşul başta, emir sondadır.
  es: Vurgu işareti olmayan «si» "eğer", "sí" ise "evet" demektir. Bu tür bir koşulda «si» ardından, gelecek için bile şimdiki zaman gelir.
  de: «Wenn» fiilini sona yollar; bu yüzden «wehtut» tek parça kalır. Cümlecik tek başına "es tut weh" olur.
  fr: Koşul bildiren «si» ardından gelecek zaman değil, şimdiki zaman gelir. «Re-», «-venez» (gelin) fiiline "tekrar" anlamı katar.
  it: «Se», tıpkı bizdeki "-se" gibi koşul bildirir; o yarı başa da gelebilir. «Torni» kibar emirdir.
  pt: '«Se» ardından, olabilecek bir şey özel bir gelecek zaman biçimiyle söylenir. Bu biçim burada mastarla aynıdır: «doer».'
  ja: «-たら», "-sa" gibi koşulu kapatır; koşul da Türkçedeki gibi ricadan önce gelir.
