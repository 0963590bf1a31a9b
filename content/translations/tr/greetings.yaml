how-are-you:
  from: c88ae3
  labels: merhaba | nasıl | olmak | siz
  keywords: selam, selamlaşma, hâl hatır, ne haber, iyi misiniz
  glosses: you-are = -siniz | are = -siniz | to-you = size
  en: Bu, sorudan çok bir selamdır. Beklenen yanıt kısa bir "fine, thanks" (iyiyim, sağ olun) olur.
  tr: Buradaki Avrupa dilleri "olmak" ya da "gitmek" fiilini kullanır. Türkçede «-sınız» doğrudan soru kelimesine gelir.
  es: 'Ters soru işareti yalnızca soran bölümü açar. Arkadaşa sorarken bir s ekleyin: "¿cómo estás?".'
  de: Almanca "size nasıl gidiyor?" diye sorar. Bu gerçek bir sorudur; gerçek bir yanıta hazır olun.
  fr: Fransızca nasıl "gittiğinizi" sorar. Dükkânda bile her şeyden önce «bonjour» demeniz beklenir.
  it: Hâl hatır "essere" ile değil, "stare" ile sorulur. «Salve», "ciao" diyemeyeceğiniz biri için güvenli bir selamdır.
  pt: Bu soruda özne fiilin önünde kalır. Brezilyalılar arkadaş arasında "oi, tudo bem?" der.
  ja: Bu, "iyi misiniz?" diye soran bir evet-hayır sorusudur. Her gün değil, bir süredir görmediğiniz birine sorulur.
thanks:
  from: e778ee
  labels: teşekkürler
  keywords: sağ ol, teşekkür ederim, eyvallah, mersi, minnet
  en: «Thanks» da "teşekkürler" gibi çoğul bir isimdir. "Thank you" sözünden biraz daha samimidir.
  tr: 'İngilizce, İspanyolca ve İtalyancada olduğu gibi Türkçede de teşekkür çoğuldur: «-ler».'
  es: Teşekkür anlamında hep çoğuldur ve kim söylerse söylesin değişmez.
  de: '"Ich danke" (teşekkür ederim) sözünün kısasıdır. Bir ikrama yanıt olarak "hayır, sağ ol" demek olabilir.'
  fr: Bizdeki "mersi" buradan gelir. Bir ikrama yanıt olarak "hayır, sağ ol" demek olabilir.
  it: '"Grazia" (lütuf) kelimesinin çoğuludur. Sondaki e''yi de okuyun.'
  pt: 'Konuşanı niteler: "minnettarım". Bu yüzden erkekler «obrigado», kadınlar "obrigada" der.'
  ja: '"Ender" anlamındaki eski bir kelimeden gelir. Tanımadıklarınıza ve büyüklerinize "gozaimasu" ekleyerek söyleyin.'
glad-to-meet:
  from: 6c2455
  labels: memnun | tanışmak | siz
  keywords: tanışma, çok memnun oldum, müşerref oldum, sevindim, takdim
  glosses: 'to = -mek | of = -den | en/Nice = hoş | en/you = sizinle | de/Sie = sizi | fr/vous = sizinle | pt/você = sizi | pt/conhecer = tanımak | es/conocerlo = tanımak-sizi : tanımak + sizi | it/conoscerla = tanımak-sizi : tanımak + sizi'
  en: Bu kalıp ilk tanışma içindir; «meet» burada tanışmaktır. Aynı kişiye yeniden rastlayınca "nice to see you" deyin.
  tr: Buradaki Avrupa dilleri "sizi" der; Türkçe "biz" diyerek tanışmayı tek kelimeye sığdırır. «Memnun oldum» sona gelir ve tek başına da söylenir.
  es: Kadınlar "encantada" der. «-lo» erkeğe söylenen kibar "sizi"dir; kadına "conocerla" denir.
  de: Tanışmak, "tanımayı öğrenmek"tir. Mastarı bağlayan «-zu-» fiilin ortasında durur.
  fr: «Vous» mastardan önce gelir. Kadınlar "ravie" yazar; tek kelimelik biçim "enchanté"dir.
  it: «-la» kadına da erkeğe de söylenen kibar "sizi"dir. El sıkışırken çoğu kez kısaca «piacere» denir.
  pt: «Prazer» (zevk) çoğu kez tek başına söylenir. Daha resmîsi "prazer em conhecê-lo"dur.
  ja: Türkçedeki gibi önce sevincin sebebi, sonra duygunun kendisi söylenir. İlk tanışma genellikle "hajimemashite" ile başlar.
good-morning:
  from: 1d9f47
  labels: iyi | sabah | herkes
  keywords: merhaba, selam, hayırlı sabahlar, iyi sabahlar, arkadaşlar
  en: Öğlene kadar kullanılır. Selamladığınız kişiler "-e" gibi bir ek almadan, virgülden sonra anılır.
  tr: Buradaki Avrupa dilleri "iyi" der; «günaydın» ise günün aydın olmasını diler. Selamlananlar «-e» ekiyle başa gelir.
  es: Selam, "iyi günler" gibi çoğuldur. «Días», a harfine rağmen erildir; bu yüzden «buenos» alır.
  de: «Zusammen» (birlikte) bütün grubu bir kerede selamlar. «Guten», düşmüş bir "dilerim" fiilinden kalan nesne biçimidir.
  fr: Fransa'da sabaha özel bir selam yoktur; «bonjour» akşama kadar sürer. «Tous» kelimesindeki s burada okunur.
  it: «Buongiorno» tek kelimeyle "iyi gün" demektir ve öğleden sonraya kadar kullanılır. Grupta yalnızca kadınlar varsa "tutte" denir.
  pt: «Bom dia» "gün" der ama öğlene kadar kullanılır. Sonrasında "boa tarde" denir.
  ja: «おはよう», "erken" kelimesinden gelir ve bir şey dilemez. Aile ve arkadaş arasında «ございます» atılır.
good-evening:
  from: 76b88d
  labels: iyi | akşam
  keywords: merhaba, selam, hayırlı akşamlar, gece, selamlaşma
  en: Oldukça resmî bir selamdır. "Good night" ise ayrılırken ya da yatarken söylenir.
  tr: 'Türkçede dilekler, İspanyolcadaki gibi çoğu kez çoğuldur: «-lar». Bu söz gelirken de giderken de söylenir.'
  es: Hava karardıktan sonra «buenas noches» hem selam hem vedadır. Ortalık aydınlıkken "buenas tardes" deyin.
  de: Saat altı sularından sonra kullanılır. Hızlı konuşmada "'n Abend" diye kısalır.
  fr: «Bonsoir» daha çok gelirken söylenir. Ayrılırken "bonne soirée" diyerek akşamın kalanı için iyi dilekte bulunun.
  it: «Buona-», «-sera» kelimesine uyarak dişildir. Birçok bölgede öğleden hemen sonra bu selama geçilir.
  pt: «Noite» hem akşam hem gecedir; aynı sözle garson da selamlanır, çocuk da yatağa gönderilir.
  ja: 'Yarım kalmış bir cümledir: "bu akşama gelince". Son harf eski konu ekidir; bu yüzden "wa" okunur.'
good-night:
  from: 94c216
  labels: iyi geceler | uyumak | iyi
  keywords: yatmak, tatlı rüyalar, Allah rahatlık versin, uyku, dinlenmek
  glosses: that = ki | en/sleep = uyu | de/schlaf = uyu | fr/dors = uyu | it/dormi = uyu | pt/durma = uyu | ja/寝て = uyu
  en: Burada isim «good», fiil ise «well» alır; Türkçede ikisi de "iyi"dir. «Good night» karşılama selamı değil, vedadır.
  tr: 'Buradaki öteki diller "iyi uyu" diye fiil kullanır. Türkçe iki dileği de aynı kalıpla kurar: «iyi» ve çoğul bir isim.'
  es: «Que» ile dilek kipi, "dilerim" denmeden bir dilek kurar. "Que descanses" (iyi dinlen) de aynı ölçüde yaygındır.
  de: '"İyi" gibi, tek kelime hem sıfat hem zarftır. İsimden önce ek alır («gute»), zarf olarak burada eksizdir.'
  fr: «Bonne nuit» yatmaya giden birine söylenir. "Bonjour" kelimesinin tersine ayrı yazılır.
  it: Aile ve arkadaşlar «buonanotte» sözünü çoğu kez "notte" diye kısaltır. "Sogni d'oro" (altın rüyalar) da eklenebilir.
  pt: «Boa noite» karşılama selamı da olabilir; yatma vakti olduğunu «durma bem» gösterir. Rahat konuşmada "dorme bem" denir.
  ja: «おやすみ» "dinlen" der ve geceden söz etmez. «ゆっくり» (yavaşça) burada "uzun uzun, rahatça" demektir.
goodbye:
  from: d84412
  labels: hoşça kalın
  keywords: güle güle, görüşürüz, Allah'a ısmarladık, veda, elveda
  en: «Goodbye», "Tanrı sizinle olsun" sözünün aşınmış biçimidir. Gündelik dilde daha da aşınıp "bye" olur.
  tr: İngilizce ve Almancada giden de kalan da aynı sözü söyleyebilir. Türkçede giden «hoşça kalın», kalan "güle güle" der.
  es: '"Allah''a ısmarladık" gibi, "a Dios" (Tanrı''ya) sözünden gelir. Daha hafif bir veda için "hasta luego" ya da "chao" denir.'
  de: '"Görüşmek üzere" gibi yeniden görüşmeyi diler. Telefonda "auf Wiederhören" (yeniden duyuşmak üzere) olur.'
  fr: «Revoir», "yeniden görmek" demektir. "Adieu" ise "elveda" gibi sonsuza dek ayrılırken söylenir.
  it: 'Kelime dört parçadan oluşur: «a-» (-e kadar), «-ri-» (yeniden), «-veder-» (görmek) ve «-ci» (birbirimizi).'
  pt: Yakında görüşmeyecek olsanız da söyleyebilirsiniz. "Tchau" daha rahattır; Brezilya'da "adeus" elveda gibi duyulur.
  ja: Aslında "mademki öyle" demekti. Kesin bir ayrılık gibi duyulabilir; bu yüzden işten çıkarken "shitsurei shimasu" denir.
see-you-tomorrow:
  from: a53995
  labels: görüşmek | -e kadar | yarın
  keywords: hoşça kal, veda, görüşmek üzere, yarına, bay bay
  glosses: you = seni | en/See = görmek
  en: Emir gibi görünür; aslında "I'll see you tomorrow" (seni yarın göreceğim) cümlesinin başı atılmıştır.
  tr: İspanyolca, Almanca ve Portekizce fiilsiz "yarına kadar" der. Türkçede «gör-» köküne gelen «-üş-», "birbirini" demektir; «görüşürüz» tek başına da vedadır.
  es: «Hasta» ardına yeniden görüşeceğiniz zamanı koyarak veda edebilirsiniz. Artikelle "la mañana" sabah demektir.
  de: Küçük harfle «morgen» yarın, büyük harfle sabahtır. Fiil gerekmez.
  fr: '«À», bir sonraki buluşmayı bildirir: "à lundi" (pazartesiye), "à bientôt" (yakında).'
  it: «A» ile bir zaman yeter. Fiilli biçimi "ci vediamo domani", tam olarak "yarın görüşürüz" demektir.
  pt: «Amanhã» içinde "manhã" (sabah) vardır. Arkadaşlar bazen bütün vedayı «até» diye kısaltır.
  ja: Japonca "yarın yine" der; görüşmekten söz etmez. Belli bir gün yoksa "mata ne" deyin.
youre-welcome:
  from: 88fd19
  labels: rica ederim
  keywords: bir şey değil, önemli değil, ne demek, estağfurullah, lafı mı olur
  glosses: you = sizi
  en: Teşekküre verilen yanıttır; burada "hoş geldiniz" anlamına gelmez. Samimi biçimi "no problem"dir.
  tr: Fransızca ve İtalyanca da teşekkürü «rica ederim» diye karşılar. "Bir şey değil" ise İspanyolca ve Portekizcedeki söze benzer.
  es: '"Bir şey değil" demeye benzer. Kolombiya ve Kosta Rika''da sık sık "con gusto" (zevkle) duyarsınız.'
  de: Kelimesi kelimesine "seve seve oldu" demektir. "Lütfen" anlamındaki "bitte" de teşekküre yanıt olur.
  fr: Bu kalıp kelimesi kelimesine "rica ederim" demektir ve teşekkürün kibar yanıtıdır. "De rien" daha samimidir.
  it: «Prego», tam olarak "rica ederim" demektir. "Buyurun", "önce siz" ve "nasıl yardımcı olabilirim?" anlamlarına da gelir.
  pt: İyilik, "bir şey değil" diye geçiştirilir. Brezilyalılar "lafı mı olur" anlamında "imagina" da der.
  ja: Alçak gönüllü bir "teşekkürü hak edecek ne yaptım ki?" anlamı taşır. Birçok kişi kısaca "ie ie" (yok yok) der.
excuse-me:
  from: 596881
  labels: affetmek | beni
  keywords: pardon, bakar mısınız, müsaade, özür dilerim, kusura bakmayın
  glosses: you = siz | en/Excuse = affedin | es/Disculpe = affedin | de/Entschuldigen = affedin | fr/Excusez = affedin | it/scusi = affedin | ja/すみません = affedersiniz
  en: Birini rahatsız etmeden önce bunu, sonrasında "sorry" deyin. Fiil, ismin tersine z sesiyle biter.
  tr: İngilizce, Almanca ve Fransızca burada emir kipini kullanır. «Affedersiniz» ise biçimce düz bir cümledir ve "beni" demez.
  es: İçinde "culpa" (kusur) vardır; kusurun kaldırılmasını ister. Birinin yanından geçerken "con permiso" deyin.
  de: Kibar emirde «Sie» söylenir. "Mich" eklerseniz odadan çıkmak için izin istemiş olursunuz.
  fr: «-ez» eki sözü kibarlaştırır; arkadaşa "excuse-moi" denir. Bir şey sormadan önce ardına "bonjour" ekleyin.
  it: 'Kibar emirde «mi» başa gelir. Arkadaşa söylerken sona geçer: "scusami".'
  pt: '"İzninizle" demektir; söze girmek ya da geçmek için kullanılır. Yaptığınız bir şey için "desculpe" deyin.'
  ja: Aynı sözle garson çağrılır, özür dilenir ve zahmet için teşekkür edilir. Biçimce olumsuz bir fiildir.
fine-and-you:
  from: d6ee29
  labels: ben | olmak | iyi | ya | sen
  keywords: nasılsın, fena değil, senden ne haber, sağ ol, hâl hatır
  glosses: en/and = ve | es/y = ve | de/und = ve | fr/et = ve | it/e = ve | pt/e = ve
  en: «And you» bütün soruyu geri yollar. Birçok Amerikalı «fine» yerine "I'm good" der.
  tr: 'Buradaki Avrupa dilleri düz "ve" bağlacını kullanır. Türkçede soruyu geri çevirmek için ayrı bir kelime vardır: «ya».'
  es: «Bien» deyin; çünkü "estoy bueno" yakışıklı olduğunuz anlamına gelebilir. Arjantin'de "¿y vos?" diye sorulur.
  de: Kelimesi kelimesine "bana iyi gidiyor" denir; bu yüzden soru da "du" değil, «dir» (sana) ile döner. "Ich bin gut" bir işte iyi olduğunuzu söylerdi.
  fr: Kelimesi kelimesine "iyi gidiyorum" denir. "Tu" fiilsiz duramaz; bu yüzden soruda «toi» kullanılır.
  it: Hâlinizi "stare" fiilinden gelen «sto» ile anlatırsınız. Vurgu işareti olmayan «e», "-dir" değil "ve" demektir.
  pt: Konuşurken «estou» kısalıp "tô" olur. "Tudo bem?" diye sorulursa kısaca "tudo" diyebilirsiniz.
  ja: «そっち» (senin taraf), kaba kaçabilecek bir "sen"den kurtarır. Sözü «は» ile açık bırakmak, "ya sen?" gibi soruyu geri verir.
sorry-late:
  from: 5b39f2
  labels: özür dilerim | ben | olmak | geç
  keywords: geç kaldım, özür, gecikme, beklettim, affedersiniz
  glosses: too = fazla | fr/Désolée = üzgün
  en: Bu, "I'm sorry that I'm late" cümlesinin ilk "I'm" ve "that" kelimeleri atılmış biçimidir.
  tr: Türkçe, kusura bakılmamasını isteyerek özür diler. İngilizce ve Almancanın "olmak" fiiliyle anlattığı gecikme de geçmiş zamanlı tek bir fiildir.
  es: İspanyolcada geç "varılır". Özrün sebebini «por» ile söylersiniz.
  de: Sözleşilen saatten sonra gelen kişi «zu spät», yani "fazla geç" olur.
  fr: Geciken kişi «en retard» olur; bizdeki "rötar" buradan gelir. "Tard" geç saat içindir. Erkekler "désolé" yazar; okunuş aynıdır.
  it: Siz de rötarlı tren gibi "gecikmede" olursunuz. Bir gruptan özür dilerken «scusi» yerine "scusate" deyin.
  pt: «Atrasada», "atrás" (geride) kelimesiyle akrabadır. Erkekler "atrasado" der.
  ja: Önce «-て» ile bağlanan sebep, sonra özür gelir. Aynı yere başka herhangi bir kusur da konabilir.
welcome-home:
  from: 705781
  labels: hoş geldiniz | -e | bizim | ev
  keywords: misafir, konuk, ev sahibi, buyurun, sefalar getirdiniz
  glosses: us = biz
  en: Bu söz misafire söylenir. «To our» olmadan "welcome home", o evde yaşayan birini karşılar.
  tr: «Evimize», İngilizcedeki üç kelimeyi ters sırayla taşır. İngilizcede "hoş bulduk" gibi kalıp bir yanıt yoktur.
  es: «Bienvenido» misafire uyar. Kadına "bienvenida", gruba "bienvenidos" deyin.
  de: Almanca "evimize" değil, "evimizde" der. «Bei uns zu Hause», "bizde, evde" demektir.
  fr: «Chez» tek başına "evinde" demektir. Misafir kim olursa olsun «bienvenue» sondaki e'yi korur.
  it: «A casa nostra» sözünde iyelik sona gelir ve artikel almaz. Kadın "benvenuta" diye karşılanır.
  pt: «À» üzerindeki aksan işareti, edatla artikelin kaynaştığını gösterir. Kadına "bem-vinda" denir.
  ja: «我が», kalıp sözlerde yaşayan eski bir "bizim"dir. «へ», "-e" anlamında ek olunca "he" değil, "e" okunur.
nice-day:
  from: 0fc942
  labels: geçirmek | bir | güzel | gün
  keywords: hoşça kalın, veda, hayırlı günler, kolay gelsin, güzel bir gün
  glosses: that = ki | you-have = sahip-olasınız | still = daha | en/Have = geçirin | pt/Tenha = sahip-olun
  en: Biçimce emirdir ama ayrılırken söylenen bir dilektir. Olağan yanıt "you too" (size de) olur.
  tr: Buradaki öteki diller tek bir gün diler; Türkçe çoğul kullanır. Aynı söz Türkçede karşılama selamı da olur.
  es: «Que» ile dilek kipindeki «tenga» bir dilek kurar. "Bueno", tekil eril isimden önce o'sunu yitirir.
  de: «Noch», günün geri kalanını gösterir. Ekler, günün söylenmeyen bir "dilerim" fiilinin nesnesi olduğunu belli eder.
  fr: «Journée», geçirdiğiniz süre olarak gündür. Bu yüzden bu söz vedadır; "bonjour" ise karşılama selamıdır.
  it: «Giornata», önünüzdeki günün tamamıdır. Ayrılırken bunu, gelirken "buongiorno" deyin.
  pt: «Tenha um», sabah selamı «bom dia» sözünü bir veda dileğine çevirir.
  ja: Karşınızdakinden iyi bir gün "geçirmesini" istersiniz. Bu, otel görevlilerinin ve sunucuların dilidir; «を» ardında kesilebilir.
long-time:
  from: ab8948
  labels: uzun | zaman | -me (olumsuzluk) | görmek
  keywords: ne zamandır, nerelerdesin, hasret, eski dost, özledim, kavuşmak
  en: 'Bu kalıp olağan kuralları bozar: öznesi yoktur ve fiilin önünde «no» durur.'
  tr: Türkçe "görüşmedik" değil, "görüşemedik" der. «-eme-», ikinizin de görüşmek istediğini nazikçe sezdirir.
  es: İspanyolca "seni görmeden bunca zaman" der. «Sin» ardından fiil mastar olur.
  de: '"Wir haben uns lange nicht gesehen" cümlesinden kısaltılmıştır. «Lange» tek başına "uzun süredir" demektir.'
  fr: «Ça fait», "oldu" gibi geçen süreyi ölçer. Devamı olan "qu'on ne s'est pas vus" (görüşmeyeli) söylenmeyebilir.
  it: 'Bugüne kadar süren durumlarda «da» ile şimdiki zaman kullanılır: ne zamandır görüşmüyoruz. «Ci», "birbirimizi" demektir.'
  pt: Bu kelimeler soru olarak "ne kadar süre?" demektir. Ünlem olarak ise tam bir selamdır.
  ja: Tek kelime "uzun zamandan sonra ilk kez" demektir. Kibar biçimi "ohisashiburi desu"dur.
happy-birthday:
  from: 2ada25
  labels: mutlu | doğum günü
  keywords: iyi ki doğdun, mutlu yıllar, nice yıllara, yaş günü, kutlama, parti
  en: «Happy» (mutlu), dilediğiniz günü niteler. İngilizcede doğum günü için "congratulations" (tebrikler) pek denmez.
  tr: 'İngilizce ve İspanyolca bir sıfatla ismi yan yana koyar. Türkçe tam bir cümle kurar: önce gün, sonra «kutlu olsun».'
  es: «Cumpleaños», yaşınızı doldurduğunuz gündür ve tekilde de s ile biter. Arkadaşlar kısaca "cumple" der.
  de: O gün için "her şeyin iyisi" dilenir. Asla erken kutlamayın; uğursuzluk sayılır.
  fr: «Anniversaire» tek başına doğum günüdür. «Joyeux» kelimesinin x'i ona z sesiyle bağlanır.
  it: «Compleanno», bir yılın tamamlanmasıdır. "Tanti auguri" (nice dilekler) de aynı ölçüde yaygındır.
  pt: «Aniversário» her şeyden önce doğum günüdür. "Parabéns" (tebrikler) de denir.
  ja: Türkçedeki gibi önce vesile, sonra kutlama söylenir. Aynı «おめでとう» düğün ve kazanılan sınav için de kullanılır.
thanks-for-help:
  from: 5bf570
  labels: teşekkür | için | sizin | yardım
  keywords: sağ olun, minnettarım, zahmet oldu, destek, iyilik
  glosses: you = size | your = sizin
  en: «Thank you», öznesi "I" düşmüş, tek parça bir sözdür. Teşekkürün sebebini «for» (için) bildirir.
  tr: «İçin» isimden sonra gelir; böylece cümle, İngilizcedekinin tersine, yardımla başlayıp teşekkürle biter.
  es: Teşekkürün sebebi "para" ile değil, «por» ile söylenir. «Su» kibar "sizin"dir.
  de: «Ihre» kelimesinin büyük harfi önemlidir. Küçük harfle, onun ya da onların yardımına teşekkür etmiş olurdunuz.
  fr: «Merci» isimden önce «pour» ya da biraz daha resmî olan "de" alır. Fiilden önce "de" kullanın.
  it: «Suo» aslında "onun" demektir; kibar "sizin" için ödünç alınmıştır. Büyük harf, isteğe bağlı bir saygı işaretidir.
  pt: «Pela», "por" ile "a" artikelinin kaynaşmasıdır. Kadınlar «obrigada», erkekler "obrigado" der.
  ja: İyilik, "için" denmeden teşekkürün hemen önünde anılır. «お手伝い», taşımak ya da toplamak gibi bir işe yardımdır.
greet-mother:
  from: 5be1b6
  labels: söylemek | selam | -e | senin | anne
  keywords: selamlar, hürmetler, saygılar, sevgiler, selamımı ilet
  glosses: pass = ilet | en/Say = söyle
  en: Dinleyen aracılığıyla kendi selamınızı gönderirsiniz. Bunu açıkça söylemek için "for me" (benden) ekleyin.
  tr: 'İngilizcedeki üç kelime «annene» içine sığar: "senin" tek bir «-n-», edat da sondaki e''dir.'
  es: «-le», anneyi daha adı geçmeden haber verir. Latin Amerika'da yetişkinler de «mamá» der; İspanya'da burada "madre" yeğlenir.
  de: '"Selam söylemek" tek fiildir; anne onun düz nesnesi olur. Çoğu kez "von mir" (benden) eklenir.'
  fr: '«Bonjour» burada bir isimdir: dinleyenin sizin adınıza ileteceği selam.'
  it: «-mi» burada "beni" değil, "benim için" demektir. «Madre» gibi tekil bir akrabalık adından önce «tua» genellikle artikel almaz.
  pt: Brezilyalılar "bir merhaba", çoğu kez de "um beijo" (bir öpücük) gönderir. «Pra», "para" kelimesinin konuşmadaki biçimidir.
  ja: Saygılı «お母さん», dinleyenin annesi diye anlaşılır. Sözü «よろしく» ile de bitirebilirsiniz.
must-go:
  from: 8f161a
  labels: ben | -meli | gitmek | şimdi
  keywords: gitmeliyim, kalkayım, acelem var, müsaade, hoşça kal, kaçtım
  glosses: have = sahip | I-have = sahibim | to = -mek | that = ki | going = gitme | there = oraya | already = artık
  en: «Have to» gündelik "zorunda olmak"tır; burada sahiplik bildirmez. Söylenişi Türkçe "hafta" kelimesini andırır.
  tr: Buradaki Avrupa dillerinde özne "ben"dir; Türkçede gerekli olan, işin kendisidir. «-me-» burada olumsuzluk değil, isim yapma ekidir.
  es: «Tengo que», "zorundayım" demektir. «Irme» kelimesindeki «-me», "gitmek" fiiline "ayrılmak" anlamını katar.
  de: «Gehen» sona kadar bekler. Arkadaşlar çoğu kez hiç hareket fiili kullanmadan "ich muss los" der.
  fr: «Aller» bir varış yeri ister; belli bir yer kastetmeseniz de boşluğu «y» doldurur.
  it: '«Ora» hem "şimdi" hem "saat" demektir. Acelesi olan İtalyanlar da bizim gibi "kaçar": "devo scappare".'
  pt: Brezilya'da "zorundayım" için genellikle «tenho que» denir. Portekiz'de ve resmî yazıda "tenho de" yeğlenir.
  ja: «-なきゃ» aslında "-mezsem" demektir. Devamı olan "olmaz", samimi konuşmada söylenmez.
take-care:
  from: edbb61
  labels: iyi bakmak | -e | kendin
  keywords: dikkat et, sağlıcakla kal, Allah'a emanet, veda, hoşça kal
  glosses: have = sahip-ol | up = ön-ek | on = üzerine | take = al | pt/Se = kendine | pt/cuida = iyi-bak
  en: Tek başına «take care» hafif bir vedadır. «Of yourself» eklenince gerçek bir ilgi gösterir.
  tr: İngilizce, Fransızca ve İtalyanca "özen" ismini kullanır. Türkçede «bak», hem gözle bakmak hem gözetmek demektir.
  es: Fiil nesnesini doğrudan aldığı için tek kelime yeter. Aynı kökten gelen "cuidado", "dikkat!" demektir.
  de: İlk «auf», «dich» ile giden bir edattır. İkincisi "aufpassen" fiilinin ayrılan parçasıdır.
  fr: Kelimesi kelimesine "özen al" denir. "Kendin" için yalın «toi» (sen) yeter.
  it: Kelimesi kelimesine "özene sahip ol" denir; «abbi», "avere" fiilinin düzensiz emridir. Daha hafif bir veda "stammi bene"dir.
  pt: «Se», "você" ile kullanılan "kendini" zamiridir; Brezilyalılar onu başa koyar. Portekiz'de "cuida-te" denir.
  ja: Karşınızdakine dikkatini bedenine, yani sağlığına vermesini söylersiniz. Tek başına «気をつけて», "dikkat et" demektir.
may-come-in:
  from: 3467db
  labels: -ebilmek | ben | içeri girmek
  keywords: içeri, kapı çalmak, izin, müsait misiniz, gelebilir miyim
  glosses: would = geniş-zaman | in = içeri
  en: İngilizce içerideki kişinin gözüyle bakar; bu yüzden "go" (gitmek) değil, «come» (gelmek) der.
  tr: «Gir-», İngilizce ve Almancanın ayrıca söylediği "içeri"yi de taşır. «-ebil-» hem gücü yetmeyi hem izni anlatır.
  es: Kapıda "entrar" (girmek) yerine «pasar» (geçmek) yeğlenir. Yanıt "pase" ya da "adelante" olur.
  de: «Herein-», içerideki kişinin gözüyle "içeri" demektir. Tek başına söylenince kapıyı çalana "girin" der.
  fr: Yükselen ses bunu soru yapar ve yeterince kibardır. "Puis-je entrer" daha resmîdir.
  it: «Entrare», "girmek" gibi, "içeri" anlamını da taşır. İtalyanlar bir eve girerken, davetli olsalar da "permesso?" der.
  pt: Yanıtta "evet" yerine fiil yinelenir; "pode" (girebilirsiniz) dendiğini duyarsınız.
  ja: İzin, "girsem de olur mu?" diye istenir. İçeri adım atarken "shitsurei shimasu" deyin.
have-seat:
  from: 6c645a
  labels: lütfen | oturmak
  keywords: sandalye, koltuk, misafir, geçin şöyle, rahatınıza bakın
  glosses: you = siz | yourself = kendinizi | fr:seat = oturtun | es:seat = yer | en/have = alın | es/Tome = alın | de/nehmen = alın
  en: «A seat» (bir koltuk) sunmak davet gibi duyulur; "sit down" ise emir gibi gelebilir.
  tr: İngilizcede ikram da rica da aynı "lütfen" ile yapılır; Türkçede ikram için «buyurun» vardır. İki emri de «-un» kibarlaştırır.
  es: Artikelsiz "yer alırsınız". "Siéntese" (oturun) sözünden biraz daha resmîdir.
  de: «Platz» ile «nehmen», "oturun" demenin nazik yoludur. «Platz» tek başına söylenirse köpeğe "yat" komutu olur.
  fr: Fransızcada kendinizi "oturtursunuz". «Je vous en prie», ikram eden ev sahibinin "buyurun" sözüdür.
  it: Misafiri rahat etmeye çağırırsınız. Kapıda «si accomodi», "içeri buyurun" demektir.
  pt: «-se», "kendinizi" demektir. Brezilyalılar gündelik dilde bunu atıp "pode sentar" (oturabilirsiniz) der.
  ja: «どうぞ», "buyurun" gibi ikram eder; «ください» rica eder. «おかけ», yere değil sandalyeye oturmak için saygılı bir sözdür.
good-trip:
  from: 385900
  labels: iyi | yolculuk
  keywords: yolun açık olsun, hayırlı yolculuklar, seyahat, iyi uçuşlar, tatil
  glosses: have = geçir
  en: İngilizce bu dileği «have a» ile kurar. Tek başına "good trip?" deseniz yolculuğun nasıl geçtiğini sormuş olurdunuz.
  tr: 'Kelime eklerle büyür: "yol", "yolcu", "yolculuk". Buradaki öteki dillerin tersine dilek bir de çoğul olur: «yolculuklar».'
  es: «-aje» ile biten hemen her isim gibi «viaje» de erildir; bu yüzden "bueno" onun önünde «buen» olur.
  de: «Reise» uzunca her yolculuktur. Arabayla yola çıkana "gute Fahrt" deyin.
  fr: «Voyage» her türlü yolculuktur. Araba kullanana "bonne route" (iyi yollar) diyebilirsiniz.
  it: «Buon» ile bir isim hemen her şey için dilek kurar; işe başlayana "buon lavoro" (iyi çalışmalar) denir.
  pt: «Viagem», İspanyolca "viaje" kelimesinin tersine dişildir; bu yüzden «boa» alır.
  ja: «を», yolculuğu hiç gelmeyen bir fiilin nesnesi yapar. Arkadaşlar çoğu kez "ki o tsukete" (dikkat et) de ekler.
get-well:
  from: 4fd44a
  labels: olmak | iyi | yakında
  keywords: geçmiş olsun, acil şifalar, hasta, şifa, hastane
  glosses: en/Get = ol | de/Werd = ol | ja/なって = ol
  en: «Get» burada "olmak, hâline gelmek" demektir; «well» ise "sağlıklı" anlamında bir sıfattır.
  tr: İngilizce ve Almancadaki ayrı "olmak" fiilinin işini «-leş» görür. Hastaya söylenen asıl kalıp ise "geçmiş olsun"dur.
  es: Fiil, "iyileşmek" gibi "mejor" (daha iyi) kelimesinden türer. Dilek olarak "que te mejores" de duyarsınız.
  de: Önceden sağlıklı olduğunuz için «wieder» (yeniden) eklenir. "Geçmiş olsun" karşılığı "gute Besserung"dur.
  fr: Türkçedeki gibi tek fiil ve "çabuk" yeter. Kartlara "bon rétablissement" (geçmiş olsun) yazılır.
  it: «Guarisci», "guarire" (iyileşmek) fiilinin emridir. «Presto» hem "yakında" hem "erken" demektir.
  pt: 'Fiil "melhor" (daha iyi) kelimesinden gelir. "Geçmiş olsun" yerine tek bir isim de yaygındır: "melhoras".'
  ja: 'Sıra Türkçedeki gibidir: çabuk, iyi, ol. Daha az tanıdığınız birine "odaiji ni" (geçmiş olsun) deyin.'
new-year:
  from: d77c15
  labels: mutlu | yeni | yıl
  keywords: yılbaşı, mutlu yıllar, iyi seneler, ocak, kutlama
  en: Bayramın adı büyük harflerle yazılır. Günün adı "New Year's" olur ama kutlamada s yoktur.
  tr: 'Buradaki Avrupa dilleri dileği fiilsiz kurar. Türkçe tam bir cümle kurar ve yılı size mal eder: «yılınız».'
  es: İsmin iki yanında birer sıfat durur. «Año» kelimesinde n üzerindeki dalgalı çizgiyi atlamayın; çizgisiz biçimi "anüs" demektir.
  de: Bunu gece yarısından sonra söyleyin. Önceki günlerde Almanlar birbirine "guten Rutsch" (iyi kayışlar) diler.
  fr: Fransızca kısaca "iyi seneler" der ve bunu ocak boyunca sürdürür. Ardından çoğu kez "et bonne santé" (ve sağlık) gelir.
  it: «Anno» kelimesindeki çift n'yi uzatın. Gece yarısı en çok, daha kısa olan "buon anno" duyulur.
  pt: Bayramın adında «novo» isimden sonra gelir. Portekiz'de sık sık "bom ano" duyarsınız.
  ja: Bu bir tebriktir; o yüzden 1 Ocak'ı bekler. Öncesinde "yoi otoshi o" (iyi seneler) deyin.
good-luck:
  from: c4d680
  labels: bol şans | -de | artikel | sınav
  keywords: başarılar, iyi şanslar, okul, imtihan, zihin açıklığı
  en: Amerikalılar sınav için «on» der; İngilizler çoğu kez "in" ya da "with" kullanır.
  tr: İngilizce ve İspanyolca "iyi" şans diler; Türkçe, Almanca gibi bolunu ister. «Şans», Fransızca "chance" kelimesinden gelir.
  es: «En», "-de" ekinin işini görür. Arkadaşlar çoğu kez «buena» kelimesini atıp yalnızca «suerte» der.
  de: Almanca da Türkçe gibi "bol" şans diler. «Glück» aynı zamanda mutluluk demektir.
  fr: «Chance», bizdeki "şans"tır. Emek şanstan önemliyse Fransızlar "bon courage" (kolay gelsin) der.
  it: 'Doğrudan "buona fortuna" demek sınav için uğursuzluk sayılır. Geleneksel yanıt "crepi"dir: kurt gebersin.'
  pt: «Na», "em" ile "a" kaynaşmasıdır. Brezilya'da okul sınavı «prova» olur; "exame" çoğu kez tıbbi tetkiktir.
  ja: Japonca şansı işe karıştırmaz; «頑張って» ile gayretinizi destekler.
very-kind:
  from: 028410
  labels: siz | olmak | çok | nazik
  keywords: kibarsınız, incesiniz, teşekkür, düşünceli, iltifat
  glosses: you-are = -siniz | are = -siniz
  en: Türkçedeki gibi çoğu kez teşekkür yerine geçer. «You're», "your" gibi okunur ama "you are" sözünün kısasıdır.
  tr: Özne ile fiilin işini «-siniz» görür ve sıfat tek başına cümle olur. Kadına da erkeğe de aynı söylenir.
  es: «Usted» ile fiil, "o" için olduğu gibi çekilir. Kısaca «muy amable» demek de yaygın bir teşekkürdür.
  de: «Freundlich» hem "güler yüzlü" hem "nazik" demektir. İngilizcede "nazik" olan "kind", Almancada çocuktur.
  fr: «Vous êtes» biçimce çoğuldur ama tek bir kadın için «gentille» tekil kalır. Erkeğe "gentil" denir.
  it: «Lei» hem kadın için "o" hem de kibar "siz"dir; erkeklere de söylenir. «Gentile», "centilmen" kelimesiyle aynı köktendir.
  pt: «Gentil» iki cinsiyette de aynıdır. Yaşça büyük bir kadına «você» yerine "a senhora" deyin.
  ja: Saygı ön eki «お-» sıfata da gelebilir ve kendinizi anlatmadığınızı gösterir.
gift-for-you:
  from: ebd573
  labels: bu | hediye | olmak | için | sen
  keywords: armağan, hatıra, vermek, sürpriz, doğum günü, sana aldım
  en: «For», hediyenin kimin için olduğunu gösterir; vermek fiiliyle ise "to" kullanılır. «Gift» yerine "present" da denebilir.
  tr: «İçin», buradaki Avrupa dillerindeki edatların tersine kişiden sonra gelir; zamir de onun önünde «senin» olur.
  es: «Para» ardından "tú", «ti» olur ve vurgu işareti almaz.
  de: «Geschenk», "schenken" (hediye etmek) fiilinden gelir. İngilizcede hediye olan "gift", Almancada zehirdir.
  fr: Edat, "tu" ya da "te" değil, vurgulu «toi» biçimini alır. «Ce» hem "bu" hem "şu" olabilir.
  it: «Per» ardından zamir "ti" değil, «te» olur. Küçük bir hediyeye alçak gönüllülükle "un pensiero" (bir düşünce) denir.
  pt: «Você» edattan sonra değişmez. Portekiz'de hediyeye çoğu kez "uma prenda" denir.
  ja: Uzatırken "bu bir hediye" dersiniz. Kime olduğunu söylemek bir şey katmaz.
write-to-me:
  from: b6301a
  labels: yazmak | bana | -ince | sen | varmak
  keywords: mesaj at, haber ver, ulaşınca, gidince, haberleşmek
  glosses: me = bana | en/Write = yaz | de/Schreib = yaz | fr/Écris = yaz | pt/escreve = yaz
  en: «When» ardından geniş zaman burada geleceği anlatır. İngilizler "write to me" der; telefon mesajı için "text me" kullanılır.
  tr: Buradaki Avrupa dillerindeki bağlacın işini, kişi de zaman da göstermeyen «-ınca» görür. Emir başta değil, sondadır.
  es: Varış henüz gerçekleşmediği için «cuando», dilek kipindeki «llegues» biçimini alır.
  de: «Wenn» fiili sona yollar; orada «an-» fiile bitişik kalır. Virgül zorunludur.
  fr: 'Gündelik dilde şimdiki zaman kullanılır: «arrives». Özenli dilde «quand» ardından gelecek zaman gelir: "tu arriveras".'
  it: «Scrivimi», "bana yaz" gibi mektubu da mesajı da kapsar. Gelecek için şimdiki zamandaki «arrivi» yeter.
  pt: «Chegar» mastar gibi görünür; aslında «quando» kelimesinin gelecekteki olaylar için istediği dilek kipidir.
  ja: «-たら», "-ınca" demektir. «連絡して», herhangi bir yolla, genellikle mesajla haber vermenizi ister.
to-your-health:
  from: bbfb9a
  labels: -e | sizin | sağlık
  keywords: şerefe, kadeh kaldırmak, içki, kutlama, sıhhatinize
  glosses: your = sizin | on = üzerine
  en: «To», "I drink to" (-e içiyorum) sözünden kalmadır. Gündelik "şerefe" ise "cheers"tır.
  tr: 'İngilizcedeki üç kelime, ters sırayla tek kelimeye sığar: sağlık, sizin, -e. Ekten önce k yumuşayıp ğ olur.'
  es: Kadeh kaldırırken genellikle kısaca «salud» denir; hapşırana da "çok yaşa" yerine bu söylenir.
  de: Birinin esenliği "üzerine" içilir. Sağlığın olağan adı "Gesundheit" ise hapşırana söylenir.
  fr: «Santé» ya da "à la vôtre" (sizinkine) diye kısalır. Kadeh tokuştururken karşınızdakinin gözüne bakın.
  it: İyelik kelimesinin istediği artikel «alla» içindedir. Arkadaş arasında "cin cin" denir.
  pt: «Saúde» kelimesindeki aksan işareti ünlüleri ayırır; üç hece okunur. Gündelik dilde "şerefe" demek için bu kelime yeter.
  ja: Kadeh kaldırma sözü «乾杯» ile biter; "kadehi kurut" diye yazılır. Saygı ön eki «ご-», sağlığın başkasının olduğunu gösterir.
congrats-wedding:
  from: 455698
  labels: tebrikler | için | sizin | düğün
  keywords: düğün, nikâh, mutluluklar, gelin, damat, hayırlı olsun
  glosses: your = sizin
  en: «Congratulations» dilek olarak hep çoğuldur ve olaydan önce «on» alır. Arkadaşlar kısaca "congrats" der.
  tr: Buradaki Avrupa dilleri düğünü bir edatla tebriğe bağlar. Türkçede edat yoktur; evliliğin kendisi fiilin nesnesi olur.
  es: Türkçedeki gibi çoğulla "mutluluklar" dilersiniz. Güney Amerika'nın çoğunda "felicitaciones", İspanya'da "enhorabuena" denir.
  de: «Hochzeit», "yüksek" ve "zaman" kelimelerinden oluşur. Karta yazarken «Glückwunsch» önüne "herzlichen" (yürekten) koyun.
  fr: «Mariage» hem düğün hem evliliktir ve tek r ile yazılır. «Votre» tek kişiye de çifte de uyar.
  it: «Auguri», gelecek için iyi dileklerdir. İki eşe birden seslenirken «Suo» yerine "vostro" deyin.
  pt: «Parabéns», "para bem" (hayra) sözünden doğmuştur. «Pelo», "por" ile "o" artikelinin kaynaşmasıdır.
  ja: Saygı ön eki «ご-», "sizin" işini görür. Genellikle Çince kökenli kelimelere gelir; yerli kelimeler çoğunlukla "o" alır.
yes-please:
  from: c24ece
  labels: evet | lütfen
  keywords: kabul, olur, tabii, tamam, alırım, ikram
  en: «Please» rica etmeye de ikramı kabul etmeye de yarar. Yalın bir «yes» kaba gelebilir.
  tr: «Lütfen», "lütuf" kelimesinden gelir; İspanyolca ve Portekizcedeki "favor" da lütuf demektir. İkram çoğu kez "alırım" diye de kabul edilir.
  es: «Sí» vurgu işaretini ister; çünkü işaretsiz "si", "eğer" demektir.
  de: Tek başına «bitte» ikramı kabul eder; tek başına "danke" ise çoğu kez geri çevirir. Daha sıcak bir evet "ja, gern"dir.
  fr: «S'il vous plaît» tam bir cümleciktir; arkadaşa "s'il te plaît" denir. "Volontiers" (seve seve) ile de kabul edebilirsiniz.
  it: İtalyanlar ikramı «grazie» (teşekkürler) ile kabul eder. "Per favore" daha çok kendi istediğiniz şeyler içindir.
  pt: 'Brezilyalılar «sim» demek yerine çoğu kez fiili yineler: "quer?" (ister misin?) sorusuna "quero" (isterim) derler.'
  ja: '«お願いします» alçak gönüllü bir fiildir: rica ediyorum. "Kudasai" sözünün tersine tek başına tam bir yanıttır.'
no-thank-you:
  from: f7594b
  labels: hayır | teşekkürler
  keywords: reddetmek, istemem, almayayım, sağ olun, gerek yok
  glosses: you = size
  en: Teşekkür, geri çevirdiğiniz ikram içindir. "No, thanks" daha samimidir.
  tr: İspanyolca ve İtalyancada teşekkür için tek kelime yeterken «teşekkür ederim» tam bir cümledir. «Hayır» sert kaçabildiği için çoğu kez atılır.
  es: «No» hem "hayır" hem "değil" demektir. İkrama yalnızca «gracias» demek çoğu kez ret sayılır.
  de: «Nein», yanıt olarak söylenen "hayır"dır. İsmi olumsuz yapmak için "kein" kullanılır.
  fr: Başınızı hafifçe iki yana sallayıp yalnızca «merci» demek de rettir. Kabul ediyorsanız mutlaka "oui" deyin.
  it: «Grazie» evetten de hayırdan da sonra gelir; kararı ilk kelime bildirir. Fiilden önceki olumsuzluk "non"dur.
  pt: «Não» hem "hayır" hem "değil" demektir. Kadınlar «obrigada», erkekler "obrigado" der.
  ja: '"Böyle iyi" diyerek reddedersiniz. «結構です» kesindir; "daijōbu desu" daha yumuşaktır.'
glad-you-came:
  from: 0dac05
  labels: ben | olmak | sevinçli | ki | sen | gelmek
  keywords: iyi ki geldin, hoş geldin, mutlu oldum, misafir, ziyaret
  glosses: are = -sin | es/venido = gelmiş | de/gekommen = gelmiş | fr/venu = gelmiş | it/venuto = gelmiş | pt/vindo = gelmiş | de/bin = -im | fr/suis = -im
  en: '«That» (ki), duyguyu sebebine bağlar. Konuşurken çoğu kez atılır: "I''m glad you came".'
  tr: Buradaki Avrupa dillerinde sona gelen yan cümle, Türkçede baştaki tek kelimedir. Bağlacın işini, fiili isimleştiren «-diğ-» görür.
  es: Beni sevindiren, gelişindir. Duygu bildiren fiilden sonra «que» atılamaz ve dilek kipindeki «hayas» gelir.
  de: «Dass», yardımcı fiil «bist» kelimesini en sona yollar. Ev sahibi çoğu kez "schön, dass" (iyi ki) diye başlar.
  fr: Duygudan sonra «que», dilek kipindeki «sois» biçimini ister. Kadınlar "contente" der; kadın misafir için "venue" yazılır.
  it: «Che», dilek kipindeki «sia» biçimini getirir; bu "ben" ve "o" için de aynı olduğundan «tu» söylenir. Dişiller "contenta" ve "venuta"dır.
  pt: Duygudan sonra «que», dilek kipindeki «tenha» biçimini ister. Rahat konuşmada "que bom que você veio" (iyi ki geldin) denir.
  ja: Sevincin sebebi başa gelir ve duyguya son «-て» ile bağlanır. «-くれ-», gelişin bana yapılmış bir iyilik olduğunu gösterir.
