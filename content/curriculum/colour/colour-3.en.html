<p>
  You design on an excellent screen in gentle light. Your work is then read on an old phone at midday, or by
  eyes weaker than yours. The pale grey that looked elegant may not appear at all. That is why we measure
  contrast as well as looking at it.
</p>
<h2>The numbers you need</h2>
<p>
  A contrast ratio compares the luminance of two colours, from 1:1 for identical colours to 21:1 for black and
  white. At level AA, the <a href="https://www.w3.org/TR/WCAG22/">Web Content Accessibility Guidelines</a> set
  these minimums:
</p>
<ul>
  <li><strong>Ordinary text:</strong> 4.5:1 against its background.</li>
  <li><strong>Large text:</strong> 3:1, from 24 pixels, or about 19 pixels in bold.</li>
  <li><strong>Controls and essential graphics:</strong> 3:1 against adjacent colours.</li>
</ul>
<p>
  For reference, the grey #767676 only just passes the first threshold on white, and any lighter grey fails.
  For text on a photograph or gradient, measure the weakest point behind it. Add a dark layer or move the text
  if necessary.
</p>
<h2>The minimum may not be enough for Arabic</h2>
<p>
  The formula compares two colours and knows nothing about stroke width. Many Arabic typefaces have thin joins
  and small dots, which blend with the background on screen and look paler than specified. A light weight can
  pass while readers still confuse fa with qaf. Avoid thin weights at small sizes, and for long text aim at
  7:1, the AAA threshold. Do not count a heading as large just because its size is 24, if the typeface draws
  small.
</p>
<h2>Never let colour carry meaning alone</h2>
<p>
  Some people cannot easily distinguish certain colours, most commonly reds and greens. If colour is the only
  difference between a completed and a declined payment, they lose that information. Add a word or symbol,
  write errors beneath their fields and label charts directly.
</p>
<img
  src="wallet-app.jpg"
  alt="Three wallet screens, one with a chart in which a pale bar stands beside blue bars"
  width="1200"
  height="900"
/>
<p>
  On the dark screen, the last bar differs in lightness as well as hue, so it stays distinct without colour
  vision. It still needs a label to explain why it is highlighted.
</p>
<h2>Dark mode is a second palette</h2>
<p>
  Inverting is not enough. A deep blue that works on white sinks into a dark ground, and usually needs a
  lighter, less saturated version. Shadows barely show, so lighten raised surfaces instead. Then measure every
  pair again, including placeholder text and errors.
</p>
<p>
  Collect the results in a small table, with text colours as rows and backgrounds as columns, so that a
  colleague can see what is allowed without measuring again.
</p>
<blockquote><p>Contrast belongs to two colours together, so document your colours in pairs.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>List every text and background pair in one of your screens, and measure each.</li>
  <li>Repair the failures by changing lightness while keeping the hue.</li>
  <li>Convert the screen to greyscale and add a word or symbol wherever meaning is lost.</li>
  <li>Read it outdoors on your phone, then post both versions with their ratios.</li>
</ol>
